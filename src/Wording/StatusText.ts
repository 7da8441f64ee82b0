import type { HealthFault } from "../Lamps/LampHealth";
import { needsUpdate, type LampStatus, type OwedReason, type StatusWord } from "../Lamps/LampStatus";
import type { LampTally } from "../Lamps/LampSummary";
import {
  LIGHTING_SETTINGS,
  type Device,
  type Doubt,
  type Findings,
  type LampNotes,
  type Setting,
} from "../Lamps/Records";
import { notesOf, type Site } from "../Lamps/Site";
import {
  CLOCK_NOT_SET,
  counted,
  dateTime,
  dayAndMonth,
  HEALTH_FAULT_NAMES,
  POWER_MODE_NAMES,
  MODE_NAMES,
  SETTING_NAMES,
  volts,
} from "./Phrases";
import { scheduleHours } from "./ScheduleText";

const OWED_REASON_TEXTS: Record<OwedReason, string> = {
  wasReset: "Was reset",
  clockNotSet: CLOCK_NOT_SET,
  clockDrifted: "Clock drifted",
  summerTimeBegan: "Summer time began",
  summerTimeEnded: "Summer time ended",
  timeZoneChanged: "The phone's time zone changed",
  phoneClockSetBack: "The phone's clock was set back",
  addressClash: "Shares its mesh address",
};

/** An ungrouped lamp has no group's wishes to be Confirmed in or to differ from. */
export function statusWordOf({ groupId }: Device, status: LampStatus): StatusWord | "In no group" {
  return groupId === null && !needsUpdate(status) ? "In no group" : status.word;
}

function describeDoubts({ unsure, isOwedLeave, reportedDoneAt }: LampStatus): string | undefined {
  const has = (kind: Doubt): boolean => unsure.some(({ doubt }) => doubt === kind);
  const unanswered = unsure.flatMap(({ setting, doubt }) =>
    doubt !== "unanswered" ? [] : setting === "mesh" && isOwedLeave ? "mesh leave" : SETTING_NAMES[setting],
  );
  if (unanswered.length > 0) return `No answer yet to: ${unanswered.join(", ")}`;
  if (has("damage")) return "Its stored record was damaged";
  if (!has("file")) return undefined;
  return `Known only from a file${reportedDoneAt ? `, reported done ${dateTime(reportedDoneAt)}` : ""}`;
}

function describeOwed({ owed, isOwedLeave, unsure }: LampStatus): string | undefined {
  const isCertain = (setting: Setting): boolean => !unsure.some((each) => each.setting === setting);
  const names = [
    ...owed.filter(isCertain).map((setting) => SETTING_NAMES[setting]),
    ...(isOwedLeave && isCertain("mesh") ? ["mesh leave"] : []),
  ];
  return names.length > 0 ? `Owed: ${names.join(", ")}` : undefined;
}

function describeOwnSettings(notes: LampNotes, origin: "alone" | "elsewhere"): string | undefined {
  const values = LIGHTING_SETTINGS.flatMap((setting) => {
    const { own } = notes[setting];
    if (own?.origin !== origin) return [];
    const { value } = own;
    return typeof value === "string"
      ? `power mode ${POWER_MODE_NAMES[value]}`
      : `${MODE_NAMES[value.mode]} schedule ${scheduleHours(value)}`;
  });
  return values.length > 0
    ? `${origin === "alone" ? "Its own" : "Changed elsewhere"}: ${values.join("; ")}`
    : undefined;
}

/** Why a lamp has its status, with each setting named once. Empty for a lamp that has all that is wanted. */
export function describeStatus(status: LampStatus, notes: LampNotes): string {
  return [
    status.reason && OWED_REASON_TEXTS[status.reason],
    describeDoubts(status),
    describeOwed(status),
    status.custom.includes("mesh") && "Moved elsewhere: it is in another group's mesh",
    describeOwnSettings(notes, "elsewhere"),
    describeOwnSettings(notes, "alone"),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** With the date of the evidence, or the last error unless that is `shownError` and stands beside it already. */
export function explainStatus(status: LampStatus, notes: LampNotes, shownError?: string): string {
  const last = needsUpdate(status)
    ? notes.lastError !== shownError && notes.lastError
    : status.asOf && `As of ${dateTime(status.asOf)}`;
  return [describeStatus(status, notes), last].filter(Boolean).join("\n");
}

/** "Dark", "Low battery, 10.40 V" */
export function describeHealthFault(kind: HealthFault["kind"], { battery }: Findings): string {
  return HEALTH_FAULT_NAMES[kind] + (kind === "lowBattery" && battery ? `, ${volts(battery.volts)}` : "");
}

/** "Summer time began", "5 of 6 reported done, 6 Jan", or nothing. */
export function explainTally({
  lamps,
  needUpdate,
  mainReason,
  reportedDone,
  reportedDoneAt,
}: LampTally): string {
  const share = mainReason && mainReason.lamps < needUpdate ? ` (${counted(mainReason.lamps, "lamp")})` : "";
  return [
    mainReason && OWED_REASON_TEXTS[mainReason.reason] + share,
    reportedDoneAt && `${reportedDone} of ${lamps} reported done, ${dayAndMonth(reportedDoneAt)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function describeMeshPlace(site: Site, { id, hwId, groupId, meshAddress }: Device): string {
  const { mesh, isLeaving, isInOtherMesh, hasAddressClash } = notesOf(site, id);
  if (isLeaving) return mesh.doubt ? "No answer yet to: mesh leave" : "Leaves at next contact";
  if (isInOtherMesh) return groupId === null ? "In another phone's mesh" : "Moved elsewhere";
  if (groupId === null)
    return site.owedLeaves.has(hwId) ? "Leaves at next contact" : mesh.checkedAt ? "None" : "Unknown";
  if (meshAddress === null)
    return mesh.doubt === "unanswered" ? "No answer yet to: mesh join" : "Has not joined yet";
  return `Mesh address ${meshAddress}${mesh.doubt ? ", unsure" : hasAddressClash ? ", shared" : ""}`;
}
