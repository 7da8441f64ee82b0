import type { LampContext } from "../Lamps/Choices";
import { isUnsettled } from "../Lamps/LampNeeds";
import { lampStatus } from "../Lamps/LampStatus";
import type { Device } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import { includesLamp, type Target } from "../Lamps/Target";
import type { LampResult } from "./LampResult";
import { OPERATIONS } from "./Operations/OperationTable";
import { boundDevice, resultOf, type Run } from "./Run";

/** What one page says of a run. It counts exactly the results of that page's lamps. */
export interface RunSummary {
  total: number;
  unfinished: number;
  counts: Record<LampResult["status"], number>;
  /** Not reached by a write, but known to hold its value, so that nothing is owed. */
  holding: Device[];
  /** The others that are not ok, or not yet. */
  missed: Device[];
  retryHwIds: string[];
  changedElsewhere: Device[];
}

export function summarizeRun(site: Site, context: LampContext, run: Run, page?: Target): RunSummary {
  const { forces, settings } = OPERATIONS[run.operation];
  const summary: RunSummary = {
    total: 0,
    unfinished: 0,
    counts: { ok: 0, failed: 0, timeout: 0, stopped: 0 },
    holding: [],
    missed: [],
    retryHwIds: [],
    changedElsewhere: [],
  };
  for (const progress of run.lamps.values()) {
    const device = boundDevice(site, progress.lamp);
    if (page && device && !includesLamp([page], device)) continue;
    const result = resultOf(progress);
    const status = result && device && settings.length > 0 ? lampStatus(site, device, context) : undefined;
    summary.total++;
    if (progress.stage !== "ended") summary.unfinished++;
    if (result) summary.counts[result.status]++;
    if (device && status?.elsewhere.length && result?.found) summary.changedElsewhere.push(device);
    if (result?.status === "ok") continue;

    const need =
      forces && forces !== "mesh" && result?.status !== "failed" ? status?.needs[forces] : undefined;
    if (device && need?.state === "held" && !isUnsettled(need)) summary.holding.push(device);
    else {
      if (device) summary.missed.push(device);
      if (result) summary.retryHwIds.push(progress.lamp.hwId);
    }
  }
  return summary;
}
