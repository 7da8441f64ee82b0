import { lightingOf, type Knowledge } from "../Lamps/Choices";
import type { Finding } from "../Lamps/LampHealth";
import { doubtAbout, type OwedReason, type LampNeeds } from "../Lamps/LampNeeds";
import { needsUpdate, type LampStatus } from "../Lamps/LampStatus";
import type { LampTally, LampSummary } from "../Lamps/LampSummary";
import {
  LIGHTING_SETTINGS,
  type Device,
  type LightingSetting,
  type LightingValue,
  type Setting,
} from "../Lamps/Records";
import { groupOf, notesOf, observationsOf, verdictsOf, type Site } from "../Lamps/Site";
import { latest, usableDate, UNDATED } from "../Time/Dates";
import {
  CLOCK_NOT_SET,
  dateTime,
  dayAndMonth,
  FINDING_NAMES,
  POWER_CAPS,
  SETTING_NAMES,
  volts,
} from "./Phrases";
import { describeValue, briefValue } from "./ScheduleText";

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

function settingNames(settings: Setting[]): string {
  return settings.map((setting) => SETTING_NAMES[setting]).join(", ");
}

function describeMeshStep({ chosen, observed }: LampNeeds["mesh"]): string | undefined {
  if (!chosen.value) return "Has not left its old group yet";
  const hasJoined = observed.value?.groupId === chosen.value.groupId && observed.value.address !== null;
  return hasJoined && observed.doubt !== "removal" ? undefined : "Has not joined the group yet";
}

function describeDoubts(status: LampStatus): string | undefined {
  const { unsure, needs, reportedDoneAt } = status;
  const unanswered = unsure.filter((setting) => needs[setting].observed.doubt === "unanswered");
  if (unanswered.length > 0) return `No answer yet to: ${settingNames(unanswered)}`;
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
  const meshStep = certainlyOwed.includes("mesh") && describeMeshStep(needs.mesh);
  const toSend = certainlyOwed.filter((setting) => setting !== "mesh" || !meshStep);
  const changed = listLighting(status, elsewhere, "observed");
  const [held, powerMode] = [needs.schedule.observed.value, needs.powerMode.observed.value];
  const cap = powerMode && POWER_CAPS[powerMode];
  return [
    reason && OWED_REASON_TEXTS[reason],
    describeDoubts(status),
    toSend.length > 0 && `Still needs: ${settingNames(toSend)}`,
    meshStep,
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

/** With the last failure, unless that is `shownFailure` and stands beside it already. */
export function explainStatus(
  { site, context }: Knowledge,
  { device, status }: LampSummary,
  shownFailure?: string,
): string {
  const { at = UNDATED, reason } = notesOf(site, device.hwId).lastFailure ?? {};
  const isNews =
    needsUpdate(status) && at >= usableDate(observationsOf(site, device.hwId).answeredAt, context.now);
  return [describeStatus(status), isNews && reason !== shownFailure && reason].filter(Boolean).join("\n");
}

export function describeGroupsValues(site: Site, device: Device): string {
  return LIGHTING_SETTINGS.flatMap((setting) => lightingOf(site, groupOf(site, device), setting).value ?? [])
    .map(briefValue)
    .join("; ");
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

/** "Summer time began", or nothing. */
export function describeReasons(lamps: LampSummary[]): string {
  const reasons = new Set(lamps.flatMap(({ status }) => status.reason ?? []));
  return [...reasons].map((reason) => OWED_REASON_TEXTS[reason]).join(" · ");
}

/** "5 of 6 reported done, 6 Jan", or nothing. */
export function reportedDoneText({ lamps, reportedDone, reportedDoneAt }: LampTally): string | undefined {
  return reportedDoneAt && `${reportedDone} of ${lamps} reported done, ${dayAndMonth(reportedDoneAt)}`;
}

export function describeMeshPlace({ needs: { mesh } }: LampStatus): string {
  const { observed, state } = mesh;
  if (observed.doubt === "unanswered") return `No answer yet to: ${SETTING_NAMES.mesh}`;
  if (state === "elsewhere") return "Moved elsewhere";
  if (state === "free") return "In no group";
  return (
    describeMeshStep(mesh) ??
    `Mesh address ${observed.value?.address}${doubtAbout(observed) ? ", unsure" : ""}`
  );
}
