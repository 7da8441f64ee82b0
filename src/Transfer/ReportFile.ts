import type { LampContext } from "../Lamps/Choices";
import { needsUpdate } from "../Lamps/LampStatus";
import { sortByName } from "../Lamps/Names";
import type { Drift, Observation } from "../Lamps/Observations";
import type { Device, LightingValue } from "../Lamps/Records";
import { groupOf, orderedGroups, type Site } from "../Lamps/Site";
import { lampsOf, type GroupOrSite } from "../Lamps/Target";
import { latest } from "../Time/Dates";
import { CLOCK_NOT_SET, dateTime, FINDING_NAMES, VERDICT_NAMES } from "../Wording/Phrases";
import { describeValue } from "../Wording/ScheduleText";
import { describeFinding, describeStatus } from "../Wording/StatusText";
import { datedFileName, type BinaryFile } from "./NamedFile";
import { reportRow, type ReportRow } from "./ReportRow";
import { writeWorkbook, type Cell, type Column } from "./Workbook";

type ReportColumn = Column<ReportRow>;

function text(title: string, width: number, cell: (row: ReportRow) => string | undefined): ReportColumn {
  return { title, width, cell };
}

function figure(title: string, format: string | undefined, cell: ReportColumn["cell"]): ReportColumn {
  return { title, width: title.length + 3, format, cell };
}

function date(title: string, isoTimeOf: (row: ReportRow) => string | undefined): ReportColumn {
  const cell = (row: ReportRow): Cell => {
    const isoTime = isoTimeOf(row);
    return isoTime && new Date(isoTime);
  };
  return { title, width: 17, format: "yyyy-mm-dd hh:mm", cell };
}

function sourceOf({ evidence }: ReportRow): string | undefined {
  if (evidence.length === 0) return undefined;
  if (evidence.every(({ isReported }) => isReported)) return "A file";
  return evidence.some(({ isReported }) => isReported) ? "This phone and a file" : "This phone";
}

function describeFindings({ site, device, findings }: ReportRow): string {
  return findings
    .map((finding) => {
      const when = finding.foundAt && ` (${dateTime(finding.foundAt)})`;
      return describeFinding(site, device, finding) + when;
    })
    .join("; ");
}

function describeHeld({ value, doubt }: Observation<LightingValue> = {}): string | undefined {
  return value === undefined || doubt ? undefined : describeValue(value);
}

function secondsOf(drift: Drift | undefined): Cell {
  return drift && (drift.seconds ?? CLOCK_NOT_SET);
}

const COLUMNS: ReportColumn[] = [
  text("Result", 13, ({ result }) => result),
  text("Pole", 20, ({ device }) => device.name),
  text("Group", 20, ({ site, device }) => groupOf(site, device)?.name),
  text("Source", 20, sourceOf),
  date("Check date", ({ checkedAt }) => checkedAt),
  text("Not judged", 14, ({ unjudged }) => unjudged.join("; ")),
  text("Findings", 24, ({ findings }) => findings.map(({ kind }) => FINDING_NAMES[kind]).join("; ")),
  date("Findings date", ({ findings }) => latest(...findings.map(({ foundAt }) => foundAt))),
  text("Findings detail", 80, describeFindings),
  text("Status", 13, ({ status }) => status.word),
  text("Status detail", 50, ({ status }) => describeStatus(status)),
  date("Status date", ({ status }) => (needsUpdate(status) ? status.reportedDoneAt : status.asOf)),
  text("Schedule", 72, ({ observations }) => describeHeld(observations.schedule)),
  text("Power mode", 13, ({ observations }) => describeHeld(observations.powerMode)),
  text("Verdict", 9, ({ light }) => light && VERDICT_NAMES[light.isFault ? "fail" : "pass"]),
  date("Verdict date", ({ light }) => light?.at),
  figure("Test current amps", "0.00", ({ test }) => test?.peakCurrentA),
  // A dark lamp puts no load on its battery.
  figure("Battery volts under load", "0.00", ({ test }) => (test?.verdict === "pass" ? test.batteryV : null)),
  figure("Battery volts", "0.00", ({ reading }) => reading?.batteryV),
  figure("Panel volts", "0.00", ({ reading }) => reading?.panelV),
  figure("Load watts", "0.0", ({ reading }) => reading?.loadW),
  date("Battery date", ({ reading }) => reading?.takenAt),
  figure("Clock corrected seconds", undefined, ({ correctedDrift }) => secondsOf(correctedDrift)),
  figure("Clock drift seconds", undefined, ({ observations }) => secondsOf(observations.drift)),
  date("Clock date", ({ observations }) => observations.drift?.at),
  text("Firmware", 12, ({ observations }) => observations.firmware),
  text("hwId", 20, ({ device }) => device.hwId),
  date("Last answer", ({ observations }) => observations.answeredAt),
];

/** One row per lamp, by group and then by name. */
export async function reportOf(site: Site, target: GroupOrSite, context: LampContext): Promise<BinaryFile> {
  const places = new Map(orderedGroups(site).map(({ id }, place) => [id, place]));
  const placeOf = ({ groupId }: Device): number => places.get(groupId ?? "") ?? places.size;
  const rows = sortByName(lampsOf(site, [target]))
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((device) => reportRow(site, device, context));
  return {
    name: datedFileName("report-", context.now, "xlsx"),
    type: "xlsx",
    bytes: await writeWorkbook({ name: "Poles", frozenColumns: 2 }, COLUMNS, rows),
  };
}
