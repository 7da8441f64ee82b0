import type { LampContext } from "../Lamps/Choices";
import { needsUpdate } from "../Lamps/LampStatus";
import { sortByName } from "../Lamps/Names";
import type { Drift, Observation } from "../Lamps/Observations";
import type { Device, LightingValue } from "../Lamps/Records";
import { groupOf, orderedGroups, type Site } from "../Lamps/Site";
import { lampsOf, type GroupOrSite } from "../Lamps/Target";
import { latest } from "../Time/Dates";
import {
  CLOCK_NOT_SET,
  counted,
  dateTime,
  dayWithYear,
  FINDING_NAMES,
  nameOfTarget,
  VERDICT_NAMES,
} from "../Wording/Phrases";
import { describeValue } from "../Wording/ScheduleText";
import { describeFinding, describeStatus } from "../Wording/StatusText";
import { datedFileName, type BinaryFile } from "./NamedFile";
import { reportRow, RESULTS, type ReportRow } from "./ReportRow";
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
  if (value === undefined || doubt) return undefined;
  return value ? describeValue(value) : "Not set";
}

function secondsOf(drift: Drift | undefined): Cell {
  return drift && (drift.seconds ?? CLOCK_NOT_SET);
}

/** What a client reads. */
const COLUMNS: ReportColumn[] = [
  text("Result", 13, ({ result }) => result),
  text("Pole", 18, ({ device }) => device.name),
  text("Group", 18, ({ site, device }) => groupOf(site, device)?.name),
  text("Findings", 22, ({ findings }) => findings.map(({ kind }) => FINDING_NAMES[kind]).join("; ")),
  text("Schedule", 46, ({ observations }) => describeHeld(observations.schedule)),
  text("Power mode", 15, ({ observations }) => describeHeld(observations.powerMode)),
  figure("Battery volts", "0.00", ({ reading }) => reading?.batteryV),
  date("Check date", ({ checkedAt }) => checkedAt),
];

const MORE_COLUMNS: ReportColumn[] = [
  text("Source", 20, sourceOf),
  text("Not judged", 14, ({ unjudged }) => unjudged.join("; ")),
  date("Findings date", ({ findings }) => latest(...findings.map(({ foundAt }) => foundAt))),
  text("Findings detail", 80, describeFindings),
  text("Status", 13, ({ status }) => status.word),
  text("Status detail", 50, ({ status }) => describeStatus(status)),
  date("Status date", ({ status }) => (needsUpdate(status) ? status.reportedDoneAt : status.asOf)),
  text("Verdict", 9, ({ light }) => light && VERDICT_NAMES[light.isFault ? "fail" : "pass"]),
  date("Verdict date", ({ light }) => light?.at),
  figure("Test current amps", "0.00", ({ test }) => test?.peakCurrentA),
  // A dark lamp puts no load on its battery.
  figure("Battery volts under load", "0.00", ({ test }) => (test?.verdict === "pass" ? test.batteryV : null)),
  figure("Panel volts", "0.00", ({ reading }) => reading?.panelV),
  figure("Load watts", "0.0", ({ reading }) => reading?.loadW),
  date("Battery date", ({ reading }) => reading?.takenAt),
  figure("Clock corrected seconds", undefined, ({ correctedDrift }) => secondsOf(correctedDrift)),
  figure("Clock drift seconds", undefined, ({ drift }) => secondsOf(drift)),
  date("Clock date", ({ drift }) => drift?.at),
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
  const totals = RESULTS.map((each) => `${rows.filter(({ result }) => result === each).length} ${each}`);
  const name = nameOfTarget(site, target);
  const day = dayWithYear(new Date(context.now).toISOString());
  const bytes = await writeWorkbook({
    name: "Poles",
    heading: [`${name}, ${day}`, `${counted(rows.length, "pole")}: ${totals.join(", ")}`],
    columns: COLUMNS,
    moreColumns: MORE_COLUMNS,
    rows,
    standsOut: ({ result }) => result === "Repair",
  });
  // Letters and digits alone are safe in a file's name on every system.
  const words = target.kind === "group" ? (name.match(/[\p{L}\p{N}]+/gu) ?? []) : [];
  return {
    name: datedFileName(["report", ...words, ""].join("-"), context.now, "xlsx"),
    type: "xlsx",
    bytes,
  };
}
