import type { Knowledge } from "./Choices";
import { findingsOf, type Finding } from "./LampHealth";
import { isDone, lampStatus, needsUpdate, type LampStatus } from "./LampStatus";
import { mustGiveUpAddress } from "./MeshAddress";
import type { Device } from "./Records";
import { observationsOf, type Site } from "./Site";

/** A lamp with its settings' status and its health. */
export interface LampSummary {
  device: Device;
  status: LampStatus;
  findings: Finding[];
}

/** All that a lamp's summary depends on, besides its own record. */
function inputsOf({ site, context }: Knowledge, device: Device): unknown[] {
  const { hwId } = device;
  return [
    site.groups,
    site.segments,
    site.removals,
    site.observations.get(hwId),
    site.verdicts.get(hwId),
    site.lampNotes.get(hwId),
    mustGiveUpAddress(site, device),
    context.now,
    context.utcOffsetMin,
    context.keptSchedule,
  ];
}

const summaries = new WeakMap<Device, { inputs: unknown[]; summary: LampSummary }>();

/** The same object until something about this lamp changes, since a page asks for all its lamps at every result. */
export function summarizeLamp(known: Knowledge, device: Device): LampSummary {
  const inputs = inputsOf(known, device);
  const last = summaries.get(device);
  if (last?.inputs.every((input, place) => input === inputs[place])) return last.summary;
  const summary = { device, status: lampStatus(known, device), findings: findingsOf(known.site, device) };
  summaries.set(device, { inputs, summary });
  return summary;
}

/** Unsure and Waiting share a rank, or each row would jump while its frame is in the air. */
export function byNeedForAttention(a: LampSummary, b: LampSummary): number {
  const rank = ({ status, findings }: LampSummary): number =>
    findings.length > 0 ? 0 : needsUpdate(status) ? 1 : isDone(status) ? 3 : 2;
  return rank(a) - rank(b);
}

export interface LampTally {
  lamps: number;
  confirmed: number;
  needUpdate: number;
  needVisit: number;
  reportedDone: number;
  /** The oldest of those reports. */
  reportedDoneAt?: string;
  lastSyncAt?: string;
}

/** All that is left to do is to hear from the lamps themselves what a file has told. */
export function isAllReportedDone({ needUpdate, reportedDone }: LampTally): boolean {
  return needUpdate > 0 && reportedDone === needUpdate;
}

export function tallyLamps(site: Site, lamps: readonly LampSummary[]): LampTally {
  const count = (counts: (lamp: LampSummary) => boolean): number => lamps.filter(counts).length;
  const reports = lamps.flatMap(({ status }) => status.reportedDoneAt ?? []).sort();
  return {
    lamps: lamps.length,
    confirmed: count(({ status }) => isDone(status)),
    needUpdate: count(({ status }) => needsUpdate(status)),
    needVisit: count(({ findings }) => findings.length > 0),
    reportedDone: reports.length,
    reportedDoneAt: reports[0],
    lastSyncAt: lamps
      .flatMap(({ device }) => observationsOf(site, device.hwId).syncedAt ?? [])
      .sort()
      .at(-1),
  };
}
