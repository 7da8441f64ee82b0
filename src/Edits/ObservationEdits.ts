// The only edits that take a lamp's word for what it holds.

import { isClockWrong, lampNeeds, type Need } from "../Lamps/LampNeeds";
import { usableSchedule, type MeshPlace, type SettingsReport } from "../Lamps/LampReports";
import type { Observation } from "../Lamps/Observations";
import { isNewOrReset } from "../Lamps/OverwriteRules";
import { LIGHTING_SETTINGS, SETTINGS, type Device, type Setting } from "../Lamps/Records";
import { knownGroupIds, notesOf, observationsOf, type Site } from "../Lamps/Site";
import { historyAfterSight } from "../Lamps/ValueHistory";
import {
  isSchedule,
  sameValue,
  type MeshValue,
  type SettingValue,
  type SettingValues,
} from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { latest } from "../Time/Dates";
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
  const likely = [device.groupId, observationsOf(site, device.hwId).mesh?.value?.groupId];
  const groupId =
    likely.find((id) => id && place.isMeshOf(id)) ?? knownGroupIds(site).find((id) => place.isMeshOf(id));
  return { groupId: groupId ?? null, address: place.address };
}

export function valuesOfReport(site: Site, device: Device, report: SettingsReport): HeldValues {
  return {
    schedule: usableSchedule(report.schedule) ?? null,
    powerMode: report.powerMode,
    mesh: report.mesh && meshValueOf(site, device, report.mesh),
  };
}

/** `wasReset`: it has lost this setting, or its place in the mesh and so all of them. */
function observationAfter(
  { observed, chosen, state, isOrdered }: Need<SettingValue>,
  sight: { value: SettingValue | null; at: string },
  { wasReset, isFromFactory }: Record<"wasReset" | "isFromFactory", boolean>,
): Observation<SettingValue> {
  const { value, at } = sight;
  const isKnown = sameValue(value, observed.value);
  const isChosen = sameValue(value, chosen.value);
  const history = historyAfterSight(observed, sight, { isKnown, isChosen, isFromFactory });
  // A schedule that lights alike keeps the shape, and the ids, that it has on record.
  const seen = { value: isKnown && isSchedule(value) ? observed.value : value, at, ...history };
  if (isChosen) return seen;
  if (isKnown)
    return { ...seen, lost: observed.lost, unkeptAt: state === "owed" ? observed.unkeptAt : undefined };
  const isStillOwed = isOrdered || isFromFactory || history.sent !== undefined;
  const lost = wasReset ? (observed.lost ?? observed.value) : isStillOwed ? observed.lost : undefined;
  return { ...seen, lost: lost ?? undefined };
}

/** The lamp has acknowledged or reported these values. */
export function recordHeld(draft: SiteDraft, device: Device, held: HeldValues): void {
  const { id, hwId } = device;
  const needs = lampNeeds(draft, device);
  const { chosen, observed } = needs.mesh;
  const joinOrderedAt = notesOf(draft.site, hwId).orderedAt?.mesh;
  const isOutsideMesh = held.mesh === null && !!chosen.value;
  const hasLostMesh = isOutsideMesh && !!observed.value && !observed.doubt;
  const isNew = isOutsideMesh && (observed.value !== null || isNewOrReset(draft.site, device, needs.mesh));
  for (const setting of SETTINGS) {
    const value = held[setting];
    if (value === undefined) continue;
    const isLighting = setting === "schedule" || setting === "powerMode";
    const origin = {
      wasReset: isLighting ? value === null || hasLostMesh : setting === "mesh" && hasLostMesh,
      isFromFactory: isLighting && isNew,
    };
    const observation = observationAfter(needs[setting], { value, at: draft.dateFor(hwId) }, origin);
    // Nobody asks where a clock's value came from.
    const { at, unkeptAt } = observation;
    const kept = setting === "clock" ? { value, at, unkeptAt } : observation;
    draft.editObservations(hwId, {
      [setting]: { ...kept, heardAt: draft.now },
    });
    const isOrderDone = setting !== "clock" && sameValue(value, needs[setting].chosen.value);
    if (isOrderDone) setOrder(draft, hwId, setting, false);
  }

  // A join orders whatever the first word after it shows to differ.
  for (const setting of LIGHTING_SETTINGS)
    if (setting in held && joinOrderedAt && latest(needs[setting].observed.heardAt) <= joinOrderedAt)
      orderUnlessHeld(draft, id, setting);
  const hasLeft = held.mesh !== undefined && held.mesh?.groupId !== device.groupId;
  if (hasLeft && notesOf(draft.site, hwId).leaveSentAt) moveDevice(draft, id, null);
}

export function recordSync(draft: SiteDraft, hwId: string): void {
  const { drift } = observationsOf(draft.site, hwId);
  const at = draft.dateFor(hwId);
  const corrected = drift && isClockWrong(drift.seconds) && { correctedDrift: { ...drift, at } };
  draft.editObservations(hwId, { syncedAt: at, ...corrected });
  setOrder(draft, hwId, "clock", false);
}

/** `driftS` is `null` for a clock that is not set. Gives the clock's value. */
export function recordDrift(draft: SiteDraft, hwId: string, driftS: number | null): number | null {
  draft.editObservations(hwId, { drift: { seconds: driftS, at: draft.dateFor(hwId) } });
  return isClockWrong(driftS) ? null : draft.context.utcOffsetMin;
}

/** For a lamp that cannot report its settings, a clock that is unset or days off is the one sign of a reset. */
export function recordResetIfClockShowsOne(draft: SiteDraft, device: Device, driftS: number | null): void {
  if (driftS !== null && Math.abs(driftS) < DAYS_OFF_S) return;
  recordHeld(draft, device, { schedule: null, powerMode: null, mesh: null });
  orderEverything(draft, draft.device(device.id));
  setOrder(draft, device.hwId, "clock", true);
}
