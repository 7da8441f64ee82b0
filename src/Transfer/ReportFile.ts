import { lightFormat } from "date-fns/lightFormat";
import { unparse } from "papaparse";

import { needsUpdate } from "../Lamps/LampStatus";
import { summarizeLamp } from "../Lamps/LampSummary";
import { sortByName } from "../Lamps/Names";
import type { Device } from "../Lamps/Records";
import { findingsOf, groupOf, notesOf, orderedGroups, type Site } from "../Lamps/Site";
import { lampsOf, type GroupOrSite } from "../Lamps/Target";
import type { PhoneTime } from "../Time/Clock";
import { CLOCK_NOT_SET, HEALTH_FAULT_NAMES, VERDICT_NAMES } from "../Wording/Phrases";
import { describeStatus, statusWordOf } from "../Wording/StatusText";
import { datedFileName } from "./ExportFile";
import type { NamedFile } from "./FileFormat";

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

function rowOf(site: Site, device: Device, time: PhoneTime): (string | number | undefined)[] {
  const { status, faults } = summarizeLamp(site, device, time);
  const { test, battery } = findingsOf(site, device.id);
  const notes = notesOf(site, device.id);
  return [
    device.name,
    groupOf(site, device)?.name,
    device.hwId,
    statusWordOf(device, status),
    describeStatus(status, notes),
    localDate(needsUpdate(status) ? status.reportedDoneAt : status.asOf),
    faults.map(({ kind }) => HEALTH_FAULT_NAMES[kind]).join("; "),
    faults.map(({ foundAt }) => localDate(foundAt)).join("; "),
    test && VERDICT_NAMES[test.verdict],
    localDate(test?.startedAt),
    battery?.volts,
    localDate(battery?.at),
    notes.drift && (notes.drift.seconds ?? CLOCK_NOT_SET),
    localDate(notes.drift?.readAt),
    localDate(device.lastSeenAt),
  ];
}

/** One CSV row per lamp, by group and then by name. Dates are in the phone's local time. */
export function reportOf(site: Site, target: GroupOrSite, time: PhoneTime): NamedFile {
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
