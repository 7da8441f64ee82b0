import { lightFormat } from "date-fns/lightFormat";
import { unparse } from "papaparse";

import type { LampContext } from "../Lamps/Choices";
import { needsUpdate } from "../Lamps/LampStatus";
import { summarizeLamp } from "../Lamps/LampSummary";
import { sortByName } from "../Lamps/Names";
import type { Device } from "../Lamps/Records";
import { groupOf, observationsOf, orderedGroups, type Site } from "../Lamps/Site";
import { lampsOf, type GroupOrSite } from "../Lamps/Target";
import { CLOCK_NOT_SET, FINDING_NAMES, VERDICT_NAMES } from "../Wording/Phrases";
import { describeStatus, statusWordOf } from "../Wording/StatusText";
import { datedFileName, type NamedFile } from "./NamedFile";

const COLUMNS = [
  "Pole",
  "Group",
  "hwId",
  "Status",
  "Status detail",
  "Status date",
  "Findings",
  "Findings date",
  "Verdict",
  "Verdict date",
  "Battery volts",
  "Battery date",
  "Clock drift seconds",
  "Clock date",
  "Last answer",
];

/** Without it, Excel takes UTF-8 for the system's own encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** The library's own pattern misses a formula of several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

function localDate(isoTime: string | null | undefined): string {
  return isoTime ? lightFormat(isoTime, "yyyy-MM-dd HH:mm") : "";
}

function rowOf(site: Site, device: Device, time: LampContext): (string | number | undefined)[] {
  const { status, findings } = summarizeLamp(site, device, time);
  const test = site.testResults.get(device.id)?.find(({ verdict }) => verdict !== "timeout");
  const reading = site.readings.get(device.id)?.find(({ batteryV }) => batteryV !== null);
  const { drift, answeredAt } = observationsOf(site, device.hwId);
  return [
    device.name,
    groupOf(site, device)?.name,
    device.hwId,
    statusWordOf(device, status),
    describeStatus(status),
    localDate(needsUpdate(status) ? status.reportedDoneAt : status.asOf),
    findings.map(({ kind }) => FINDING_NAMES[kind]).join("; "),
    findings.map(({ foundAt }) => localDate(foundAt)).join("; "),
    test && VERDICT_NAMES[test.verdict],
    localDate(test?.startedAt),
    reading?.batteryV ?? undefined,
    localDate(reading?.takenAt),
    drift && (drift.seconds ?? CLOCK_NOT_SET),
    localDate(drift?.at),
    localDate(answeredAt),
  ];
}

/** One CSV row per lamp, by group and then by name. Dates are in the phone's local time. */
export function reportOf(site: Site, target: GroupOrSite, time: LampContext): NamedFile {
  const places = new Map(orderedGroups(site).map(({ id }, place) => [id, place]));
  const placeOf = ({ groupId }: Device): number => places.get(groupId ?? "") ?? places.size;
  const rows = sortByName(lampsOf(site, [target]))
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((device) => rowOf(site, device, time));
  const csv = unparse([COLUMNS, ...rows], {
    escapeFormulae: FORMULA_START,
    quotes: (value) => /[;\t]/.test(String(value)),
  });
  return {
    name: datedFileName("report-", time.now, "csv"),
    type: "csv",
    text: `${BYTE_ORDER_MARK}${csv}\r\n`,
  };
}
