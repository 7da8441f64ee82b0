// The only edits that take a lamp's word for what it holds.

import { groupFollowedBy } from "../Lamps/Choices";
import { isClockWrong, lampNeeds, type LampNeeds, type Need } from "../Lamps/LampNeeds";
import { usableSchedule, type MeshPlace, type SettingsReport } from "../Lamps/LampReports";
import type { Observation } from "../Lamps/Observations";
import { LIGHTING_SETTINGS, SETTINGS, type Device, type Setting } from "../Lamps/Records";
import { notesOf, observationsOf, type Site } from "../Lamps/Site";
import {
  checksumOfValue,
  sameValue,
  type MeshValue,
  type SettingValue,
  type SettingValues,
} from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { earliest, latest, UNDATED } from "../Time/Dates";
import { moveDevice } from "./DeviceEdits";
import { orderEverything, orderUnlessHeld, setOrder } from "./Orders";

/** More than any change of time zone. */
const DAYS_OFF_S = 36 * 3600;
const UNKNOWN_MESH: MeshValue = { groupId: null, address: null };

/** `null` is a blank, a clock that is wrong, or no mesh. */
export type HeldValues = { [S in Setting]?: SettingValues[S] | null };

export function editObservation(
  draft: SiteDraft,
  hwId: string,
  setting: Setting,
  change: Observation<never>,
): void {
  draft.editObservations(hwId, { [setting]: { ...observationsOf(draft.site, hwId)[setting], ...change } });
}

/** A lamp knows its mesh by a number, which is matched to the groups that it could be in. */
function meshValueOf(site: Site, device: Device, place: MeshPlace): MeshValue {
  const likely = [
    device.groupId,
    observationsOf(site, device.hwId).mesh?.value?.groupId,
    device.deletedGroupId,
  ];
  const groupId = [...likely, ...site.groups.keys()].find((id) => id && place.isMeshOf(id));
  return { groupId: groupId ?? null, address: place.address };
}

export function valuesOfReport(site: Site, device: Device, report: SettingsReport): HeldValues {
  return {
    schedule: usableSchedule(report.schedule) ?? null,
    powerMode: report.powerMode,
    mesh: report.mesh && meshValueOf(site, device, report.mesh),
  };
}

/**
 * Where a value that was not on record comes from. `thisPhone` sent it for a choice that has been replaced since.
 * An `old` one is from the factory, or from such a choice on another phone.
 */
type Origin = "reset" | "thisPhone" | "old" | "elsewhere";

function originOf(site: Site, device: Device, needs: LampNeeds, held: HeldValues, setting: Setting): Origin {
  const value = held[setting];
  const isOutsideMesh = held.mesh === null && !!needs.mesh.chosen.value;
  const hasLostMesh = isOutsideMesh && !!needs.mesh.observed.value && !needs.mesh.observed.doubt;
  const isBlankLighting = value === null && (setting === "schedule" || setting === "powerMode");
  if (isBlankLighting || (hasLostMesh && setting !== "clock")) return "reset";

  const { at, doubt } = needs[setting].observed;
  const asOlderChoice = [device, groupFollowedBy(site, device)]
    .flatMap((owner) => owner?.olderChoices ?? [])
    .filter(({ checksum }) => value && checksum === checksumOfValue(value));
  if (asOlderChoice.length > 0 && doubt === "unanswered") return "thisPhone";
  return isOutsideMesh || asOlderChoice.some(({ until }) => until > latest(at)) ? "old" : "elsewhere";
}

/** The dates of a value that was not on record, and what the lamp is still to get back. */
function historyOfNewValue(
  { observed, isOrdered }: Need<SettingValue>,
  origin: Origin,
  now: string,
): Observation<SettingValue> {
  const { value, heldChoiceAt, lost } = observed;
  if (origin === "reset") return { since: UNDATED, lost: lost ?? value ?? undefined };
  if (origin === "thisPhone") return { since: UNDATED, lost };
  if (origin === "old") return { since: UNDATED, heldChoiceAt, lost };
  const isFirstSight = value === undefined;
  return {
    since: now,
    heldChoiceAt: isFirstSight ? heldChoiceAt : latest(heldChoiceAt),
    lost: isOrdered ? lost : undefined,
  };
}

function observationAfter(
  need: Need<SettingValue>,
  value: SettingValue | null,
  origin: Origin,
  now: string,
): Observation<SettingValue> {
  const { observed, chosen, state } = need;
  // A mesh that was no known group's may since have become known.
  const isKnown =
    sameValue(value, observed.value) || (value !== null && sameValue(observed.value, UNKNOWN_MESH));
  const history = isKnown ? observed : historyOfNewValue(need, origin, now);
  const { since = UNDATED, heldChoiceAt, lost, unkeptAt } = history;
  // A schedule that lights alike keeps the shape, and the ids, that it has on record.
  const keepsShape = isKnown && typeof value === "object" && value !== null && "mode" in value;
  const seen = { value: keepsShape ? observed.value : value, at: now, heardAt: now };
  return sameValue(value, chosen.value)
    ? { ...seen, since: earliest(since, chosen.at), heldChoiceAt: chosen.at }
    : { ...seen, since, heldChoiceAt, lost, unkeptAt: state === "owed" ? unkeptAt : undefined };
}

/** The lamp has acknowledged or reported these values. */
export function recordHeld(draft: SiteDraft, device: Device, held: HeldValues): void {
  const { id, hwId } = device;
  const needs = lampNeeds(draft.site, device, draft.context);
  for (const setting of SETTINGS) {
    const value = held[setting];
    if (value === undefined) continue;
    const origin = originOf(draft.site, device, needs, held, setting);
    draft.editObservations(hwId, { [setting]: observationAfter(needs[setting], value, origin, draft.now) });
    const isOrderDone = setting !== "clock" && sameValue(value, needs[setting].chosen.value);
    if (isOrderDone) setOrder(draft, hwId, setting, false);
  }

  if (needs.mesh.isOrdered)
    for (const setting of LIGHTING_SETTINGS) if (setting in held) orderUnlessHeld(draft, id, setting);
  const hasLeft = held.mesh !== undefined && held.mesh?.groupId !== device.groupId;
  if (hasLeft && notesOf(draft.site, hwId).leaveSentAt) moveDevice(draft, id, null);
}

export function recordSync(draft: SiteDraft, hwId: string): void {
  const { drift } = observationsOf(draft.site, hwId);
  const corrected = drift && isClockWrong(drift.seconds) && { correctedDrift: { ...drift, at: draft.now } };
  draft.editObservations(hwId, { syncedAt: draft.now, ...corrected });
  setOrder(draft, hwId, "clock", false);
}

/** `driftS` is `null` for a clock that is not set. Gives the clock's value. */
export function recordDrift(draft: SiteDraft, hwId: string, driftS: number | null): number | null {
  draft.editObservations(hwId, { drift: { seconds: driftS, at: draft.now } });
  return isClockWrong(driftS) ? null : draft.context.utcOffsetMin;
}

/** For a lamp that cannot report its settings, a clock that is unset or days off is the one sign of a reset. */
export function recordResetIfClockShowsOne(draft: SiteDraft, device: Device, driftS: number | null): void {
  if (driftS !== null && Math.abs(driftS) < DAYS_OFF_S) return;
  recordHeld(draft, device, { schedule: null, powerMode: null, mesh: null });
  orderEverything(draft, draft.device(device.id));
  setOrder(draft, device.hwId, "clock", true);
}
