import { lightingOf } from "../Lamps/Choices";
import type { Finding } from "../Lamps/LampHealth";
import { doubtAbout, type LampNeeds, type OwedReason } from "../Lamps/LampNeeds";
import { needsUpdate, type LampStatus } from "../Lamps/LampStatus";
import type { LampTally } from "../Lamps/LampSummary";
import {
  LIGHTING_SETTINGS,
  type Device,
  type LightingSetting,
  type LightingValue,
  type Setting,
} from "../Lamps/Records";
import { groupOf, notesOf, observationsOf, verdictsOf, type Site } from "../Lamps/Site";
import { latest, usableDate } from "../Time/Dates";
import {
  CLOCK_NOT_SET,
  counted,
  dateTime,
  dayAndMonth,
  FINDING_NAMES,
  POWER_CAPS,
  SETTING_NAMES,
  volts,
} from "./Phrases";
import { describeValue } from "./ScheduleText";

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

/** A lamp that is on record in its group's mesh may also have been told to leave, by an Unbind that was dropped. */
function meshStepName({ mesh: { chosen, observed } }: LampNeeds): string {
  if (!chosen.value) return "mesh leave";
  const mayHaveLeft = observed.doubt === "unanswered" && observed.value?.groupId === chosen.value.groupId;
  return mayHaveLeft ? "mesh change" : SETTING_NAMES.mesh;
}

function settingNames({ needs }: LampStatus, settings: Setting[]): string {
  return settings
    .map((setting) => (setting === "mesh" ? meshStepName(needs) : SETTING_NAMES[setting]))
    .join(", ");
}

function describeDoubts(status: LampStatus): string | undefined {
  const { unsure, needs, reportedDoneAt } = status;
  const unanswered = unsure.filter((setting) => needs[setting].observed.doubt === "unanswered");
  if (unanswered.length > 0) return `No answer yet to: ${settingNames(status, unanswered)}`;
  if (unsure.some((setting) => needs[setting].observed.doubt === "damage"))
    return "Its stored record was damaged";
  if (unsure.length === 0) return undefined;
  return `Known only from a file${reportedDoneAt ? `, reported done ${dateTime(reportedDoneAt)}` : ""}`;
}

function describeLighting(setting: LightingSetting, value: LightingValue | null | undefined): string {
  if (!value) return `no ${SETTING_NAMES[setting]}`;
  return setting === "powerMode" ? `power mode ${describeValue(value)}` : describeValue(value);
}

function listLighting(
  { needs }: LampStatus,
  settings: readonly Setting[],
  side: "chosen" | "observed",
): string {
  return LIGHTING_SETTINGS.filter((setting) => settings.includes(setting))
    .map((setting) => describeLighting(setting, needs[setting][side].value))
    .join("; ");
}

/** Why a lamp has its status, with each setting named once. Empty for a lamp that holds all that is chosen. */
export function describeStatus(status: LampStatus): string {
  const { reason, needs, owed, elsewhere, own, word } = status;
  const certainlyOwed = owed.filter((setting) => needs[setting].observed.doubt !== "unanswered");
  const changed = listLighting(status, elsewhere, "observed");
  const [held, powerMode] = [needs.schedule.observed.value, needs.powerMode.observed.value];
  const cap = powerMode && POWER_CAPS[powerMode];
  return [
    reason && OWED_REASON_TEXTS[reason],
    describeDoubts(status),
    certainlyOwed.length > 0 && `Owed: ${settingNames(status, certainlyOwed)}`,
    elsewhere.includes("mesh") && "Moved elsewhere: it is in another group's mesh",
    changed && `Changed elsewhere: ${changed}`,
    own.length > 0 && `Its own: ${listLighting(status, own, "chosen")}`,
    needs.schedule.state === "free" && word !== "No schedule" && "No schedule",
    word === "No schedule" &&
      held !== undefined &&
      (held ? `It holds ${describeValue(held)}` : "It holds none"),
    needs.powerMode.state === "free" && cap && `Power mode ${describeValue(powerMode)}: capped at ${cap}%`,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** With the date of the evidence, or the last failure unless that is `shownFailure` and stands beside it already. */
export function explainStatus(
  site: Site,
  { hwId }: Device,
  status: LampStatus,
  now: number,
  shownFailure?: string,
): string {
  const { lastFailure } = notesOf(site, hwId);
  const isNews = lastFailure && lastFailure.at >= usableDate(observationsOf(site, hwId).answeredAt, now);
  const last = needsUpdate(status)
    ? isNews && lastFailure.reason !== shownFailure && lastFailure.reason
    : status.asOf && `As of ${dateTime(status.asOf)}`;
  return [describeStatus(status), last].filter(Boolean).join("\n");
}

/** What the group has where the lamp differs from it, or nothing. */
export function describeGroupsValues(site: Site, device: Device, { own, elsewhere }: LampStatus): string {
  const values = LIGHTING_SETTINGS.filter((setting) => [...own, ...elsewhere].includes(setting)).flatMap(
    (setting) => {
      const { value } = lightingOf(site, groupOf(site, device), setting);
      return value ? describeLighting(setting, value) : [];
    },
  );
  return values.length > 0 ? `The group's: ${values.join("; ")}` : "";
}

function findingDetail(site: Site, { hwId }: Device, { kind, foundAt }: Finding): string {
  const { batteryAtRest, batteryUnderLoad, batteryCharge, check } = verdictsOf(site, hwId);
  const observations = observationsOf(site, hwId);
  if (kind === "batteryTooHigh") {
    const stands = latest(check?.at) > foundAt && "only a check with the lamp off can clear it";
    return [batteryCharge?.figure && volts(batteryCharge.figure), stands].filter(Boolean).join(", ");
  }
  if (kind === "lowBattery") {
    // A good figure from before the last check says nothing any more.
    const [atRest, underLoad] = [batteryAtRest, batteryUnderLoad].map((each) =>
      each?.isFault || latest(each?.at) >= latest(check?.at) ? each?.figure : undefined,
    );
    if (underLoad === undefined || underLoad === atRest) return atRest === undefined ? "" : volts(atRest);
    return `${atRest === undefined ? "" : `${volts(atRest)} at rest, `}${volts(underLoad)} under load`;
  }
  const unkept = LIGHTING_SETTINGS.flatMap((setting) => {
    const { unkeptAt, value } = observations[setting] ?? {};
    return kind === "wontKeepSettings" && unkeptAt && value !== undefined
      ? describeLighting(setting, value)
      : [];
  });
  return unkept.length > 0 ? `holds ${unkept.join("; ")}` : "";
}

/** "Dark", "Low battery, 13.80 V at rest, 10.20 V under load", "Dark, reported" */
export function describeFinding(site: Site, device: Device, finding: Finding): string {
  const detail = findingDetail(site, device, finding);
  return [FINDING_NAMES[finding.kind], detail, finding.isReported && "reported"].filter(Boolean).join(", ");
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

export function describeMeshPlace({ needs: { mesh } }: LampStatus): string {
  const { chosen, observed, state, reason } = mesh;
  const isUnanswered = observed.doubt === "unanswered";
  if (state === "elsewhere") return "Moved elsewhere";
  if (state === "free")
    return observed.value ? "In another phone's mesh" : observed.value === null ? "None" : "Unknown";
  if (!chosen.value) return isUnanswered ? "No answer yet to: mesh leave" : "Leaves at next contact";
  if (observed.value?.groupId !== chosen.value.groupId || observed.value.address === null)
    return isUnanswered ? "No answer yet to: mesh join" : "Has not joined yet";
  const remark = doubtAbout(observed) ? ", unsure" : reason === "addressClash" ? ", shared" : "";
  return `Mesh address ${observed.value.address}${remark}`;
}
