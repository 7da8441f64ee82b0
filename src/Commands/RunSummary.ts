import type { Knowledge } from "../Lamps/Choices";
import { lampNeeds, isUnsure } from "../Lamps/LampNeeds";
import { includesLamp, type Target, WHOLE_SITE } from "../Lamps/Target";
import type { LampResult } from "./LampResult";
import { OPERATIONS } from "./Operations/OperationTable";
import { boundDevice, resultOf, type Run, failureOf } from "./Run";

/** What one page says of a run. It counts exactly the results of that page's lamps. */
export interface RunSummary {
  unfinished: number;
  counts: Record<LampResult["status"], number>;
  /** Not reached by a write, but known to hold its value. */
  holdingHwIds: string[];
  retryHwIds: string[];
  /** How many lamps of other pages the run has missed. */
  missedOutside: number;
}

export function summarizeRun(known: Knowledge, run: Run, page: Target = WHOLE_SITE): RunSummary {
  const { forces } = OPERATIONS[run.operation];
  const summary: RunSummary = {
    unfinished: 0,
    counts: { ok: 0, failed: 0, timeout: 0, stopped: 0 },
    holdingHwIds: [],
    retryHwIds: [],
    missedOutside: 0,
  };
  for (const [hwId, progress] of run.lamps) {
    const device = boundDevice(known.site, progress.lamp);
    const status = resultOf(progress)?.status;
    const isUnreached = status === "timeout" || status === "stopped";
    const need = device && isUnreached && forces && forces !== "mesh" && lampNeeds(known, device)[forces];
    const holds = need && need.state === "held" && !isUnsure(need);
    if (device && !includesLamp([page], device)) {
      if (failureOf(progress) && !holds) summary.missedOutside++;
      continue;
    }
    if (progress.stage !== "ended") summary.unfinished++;
    if (status) summary.counts[status]++;
    if (holds) summary.holdingHwIds.push(hwId);
    else if (status === "failed" || status === "timeout") summary.retryHwIds.push(hwId);
  }
  return summary;
}
