import { chosenLighting } from "../Lamps/Choices";
import { lampNeeds } from "../Lamps/LampNeeds";
import { KEPT_FORMER_HW_IDS, KEPT_OWED_LEAVES, MAX_LAMPS } from "../Lamps/Limits";
import { checkedLampName } from "../Lamps/Names";
import { overrideOf, valuesAfterMove } from "../Lamps/Overrides";
import { isOurMesh } from "../Lamps/OverwriteRules";
import { Problem } from "../Lamps/Problem";
import { LIGHTING_SETTINGS, type Device } from "../Lamps/Records";
import {
  COLLECTIONS_BY_HW_ID,
  devicesByHwId,
  observationsOf,
  removalKey,
  segmentsKey,
  type Site,
} from "../Lamps/Site";
import { sendsWith } from "../Lamps/ValueHistory";
import type { SiteDraft } from "../Storage/SiteDraft";
import { choose } from "./ChoiceEdits";
import { noteRemoval } from "./GroupEdits";
import { followGroup, keepOrEndOwn } from "./LightingEdits";
import { orderEverything, orderJoin } from "./Orders";

function checkUnbound(site: Site, hwId: string): void {
  const twin = devicesByHwId(site).get(hwId);
  if (twin) throw new Problem(`This controller is already added, as “${twin.name}”.`);
}

/** The present one comes last. */
export function controllersOf({ formerHwIds = [], hwId }: Device): string[] {
  return [...formerHwIds, hwId];
}

export function bindDevice(draft: SiteDraft, hwId: string, typedName: string): string {
  checkUnbound(draft.site, hwId);
  if (draft.site.devices.size >= MAX_LAMPS) {
    throw new Problem(`This phone holds ${MAX_LAMPS} lamps, which is the limit. Unbind one first.`);
  }
  const [id, name, at] = [draft.newId(), checkedLampName(typedName), draft.dateFor(hwId)];
  const chosenAt = { presence: at, name: at, hwId: at };
  draft.put("devices", id, { id, name, mode: null, powerMode: null, chosenAt, hwId, groupId: null });
  draft.remove("removals", removalKey("lamp", hwId));
  return id;
}

/** With `keepsOwn`, a lamp keeps its own settings, and one in another mesh is not moved. */
export function moveDevice(
  draft: SiteDraft,
  deviceId: string,
  groupId: string | null,
  keepsOwn = false,
): void {
  const device = draft.device(deviceId);
  if (device.groupId === groupId) return;
  const group = groupId === null ? undefined : draft.group(groupId);
  const values = valuesAfterMove(draft.site, device, group);
  const kept = keepsOwn ? overrideOf(draft, device, values) : undefined;
  if (kept?.isMovedElsewhere) return;
  choose(draft, device, { groupId });
  for (const value of values) keepOrEndOwn(draft, device, value, kept);
  orderJoin(draft, deviceId);
}

/** "Use the group's settings". Where the group has none, what the lamp was changed to is accepted. */
export function returnToGroup(draft: SiteDraft, deviceId: string): void {
  for (const setting of LIGHTING_SETTINGS) followGroup(draft, draft.device(deviceId), setting);
  const device = draft.device(deviceId);
  const needs = lampNeeds(draft, device);
  for (const setting of LIGHTING_SETTINGS) {
    const { state, chosen, observed } = needs[setting];
    if (state !== "elsewhere" || chosen.value) continue;
    const sent = sendsWith(observed, observed.value, draft.dateFor(device.hwId));
    draft.editObservations(device.hwId, { [setting]: { ...observed, sent } });
  }
  orderEverything(draft, device);
}

/** Drops all that is known of a pole's controller, but for a place in our mesh that it has yet to leave. */
export function forgetController(draft: SiteDraft, { id, hwId, groupId }: Device): void {
  const { mesh = {} } = observationsOf(draft.site, hwId);
  const mayHaveJoined = mesh.doubt === "unanswered" && groupId !== null;
  for (const collection of COLLECTIONS_BY_HW_ID) draft.remove(collection, hwId);
  draft.remove("defaults", id);
  if (isOurMesh(mesh)) draft.put("observations", hwId, { mesh });
  else if (mayHaveJoined) draft.put("observations", hwId, { mesh: { value: { groupId, address: null } } });
}

/** Keeps the newest owed leaves. */
export function limitUnboundControllers(draft: SiteDraft): void {
  const bound = devicesByHwId(draft.site);
  const unbound = [...draft.site.observations.keys()].filter((hwId) => !bound.has(hwId));
  for (const hwId of unbound.slice(0, -KEPT_OWED_LEAVES)) draft.remove("observations", hwId);
}

/** Deletes all that is stored under the lamps' ids. */
export function removeLampRecords(draft: SiteDraft, deviceIds: ReadonlySet<string>): void {
  for (const id of deviceIds) {
    draft.remove("segments", segmentsKey({ kind: "lamp", id }));
    for (const collection of ["devices", "readings", "defaults", "testResults"] as const)
      draft.remove(collection, id);
  }
  for (const entry of [...draft.site.commandLog.values()]) {
    if (deviceIds.has(entry.deviceId)) draft.remove("commandLog", entry.id);
  }
  limitUnboundControllers(draft);
}

export function unbindDevices(draft: SiteDraft, devices: Device[]): void {
  for (const device of devices) {
    const at = draft.dateOfChoice(device);
    forgetController(draft, device);
    for (const hwId of controllersOf(device)) noteRemoval(draft, removalKey("lamp", hwId), at);
  }
  removeLampRecords(draft, new Set(devices.map(({ id }) => id)));
}

export function formerControllersAfter(device: Device, hwId: string): string[] {
  return controllersOf(device)
    .filter((each) => each !== hwId)
    .slice(-KEPT_FORMER_HW_IDS);
}

/** The new controller is owed all that is chosen for the pole, or else what the old one held. */
export function replaceController(draft: SiteDraft, deviceId: string, hwId: string): void {
  checkUnbound(draft.site, hwId);
  const old = draft.device(deviceId);
  const observations = observationsOf(draft.site, old.hwId);
  forgetController(draft, old);
  choose(draft, old, { hwId });
  draft.editDevice(deviceId, { formerHwIds: formerControllersAfter(old, hwId) });
  for (const setting of LIGHTING_SETTINGS) {
    const lost = observations[setting]?.lost ?? observations[setting]?.value;
    if (lost && !chosenLighting(draft.site, draft.device(deviceId), setting).value)
      draft.editObservations(hwId, { [setting]: { lost } });
  }
  orderEverything(draft, draft.device(deviceId));
  limitUnboundControllers(draft);
}
