// The only edits that take a lamp's word for what it holds.

import { groupFollowedBy } from "../Lamps/Choices";
import { isClockWrong, lampNeeds, type Need } from "../Lamps/LampNeeds";
import { usableSchedule, type MeshPlace, type SettingsReport } from "../Lamps/LampReports";
import type { Observation } from "../Lamps/Observations";
import { LIGHTING_SETTINGS, type Device, type Setting } from "../Lamps/Records";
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

interface Sighting {
  value: SettingValue | null;
  /** No later than the choices: it is from the factory, or from a choice that has been replaced. */
  isOld: boolean;
  /** The lamp has lost what it held. */
  isReset: boolean;
}

function observationAfter(
  { observed, chosen, state, isOrdered }: Need<SettingValue>,
  { value, isOld, isReset }: Sighting,
  now: string,
): Observation<SettingValue> {
  const isSame = sameValue(value, observed.value);
  const { since = UNDATED, ...rest }: Observation<SettingValue> = isSame
    ? observed
    : isReset
      ? { lost: observed.lost ?? observed.value ?? undefined }
      : {
          since: isOld ? UNDATED : now,
          heldChoiceAt: observed.heldChoiceAt,
          lost: isOld || isOrdered ? observed.lost : undefined,
        };
  // A schedule that lights alike keeps the shape, and the ids, that it has on record.
  const kept = isSame && value && typeof value === "object" && "mode" in value ? observed.value : value;
  const seen = { value: kept, at: now, heardAt: now };
  if (sameValue(value, chosen.value))
    return { ...seen, since: earliest(since, chosen.at), heldChoiceAt: chosen.at };
  const { heldChoiceAt, lost, unkeptAt } = rest;
  return { ...seen, since, heldChoiceAt, lost, unkeptAt: state === "free" ? undefined : unkeptAt };
}

/** The lamp has acknowledged or reported these values. */
export function recordHeld(draft: SiteDraft, device: Device, held: HeldValues): void {
  const { site, now } = draft;
  const { id, hwId } = device;
  const needs = lampNeeds(site, device, draft.context);
  const olderChoices = [device, groupFollowedBy(site, device)].flatMap((owner) => owner?.olderChoices ?? []);
  const isOutsideMesh = held.mesh === null && !!needs.mesh.chosen.value;
  const hasLostMesh = isOutsideMesh && !needs.mesh.observed.doubt && !!needs.mesh.observed.value;

  for (const [setting, value] of Object.entries(held) as [Setting, SettingValue | null][]) {
    const need: Need<SettingValue> = needs[setting];
    const wasChosenMeanwhile = olderChoices.some(
      ({ checksum, until }) =>
        value && checksum === checksumOfValue(value) && until > latest(need.observed.at),
    );
    // A mesh that was no known group's may since have become known.
    const wasUnknownMesh = setting === "mesh" && value && needs.mesh.observed.value?.groupId === null;
    const observed = wasUnknownMesh ? { ...need.observed, value } : need.observed;
    const isLighting = setting === "schedule" || setting === "powerMode";
    const isReset = setting !== "clock" && (hasLostMesh || (isLighting && value === null));
    const sighting = { value, isOld: isOutsideMesh || wasChosenMeanwhile, isReset };
    draft.editObservations(hwId, { [setting]: observationAfter({ ...need, observed }, sighting, now) });
    if (setting !== "clock" && sameValue(value, need.chosen.value)) setOrder(draft, hwId, setting, false);
  }

  if (needs.mesh.isOrdered)
    for (const setting of LIGHTING_SETTINGS) if (setting in held) orderUnlessHeld(draft, id, setting);
  const hasLeft = held.mesh !== undefined && held.mesh?.groupId !== device.groupId;
  if (hasLeft && notesOf(site, hwId).leaveSentAt) moveDevice(draft, id, null);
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
