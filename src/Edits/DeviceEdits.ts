import { bareValue, heldValue, intendedValue, wantedValue } from "../Lamps/LightingValues";
import { KEPT_FORMER_HW_IDS, KEPT_OWED_LEAVES, MAX_LAMPS } from "../Lamps/Limits";
import { checkedLampName, fallbackLampName } from "../Lamps/Names";
import { Problem } from "../Lamps/Problem";
import { LIGHTING_SETTINGS, type Device, type OwedLeave } from "../Lamps/Records";
import { BLANK_NOTES, devicesByHwId, groupOf, notesOf, type Site } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { orderEverythingAgain, orderGroupValue, orderMeshJoin } from "./Orders";
import { removeSchedules } from "./ScheduleEdits";

const NOTHING_KNOWN = { firmware: null, meshAddress: null, lastSyncAt: null, mode: null, powerMode: null };

function checkUnbound(site: Site, hwId: string): void {
  const twin = devicesByHwId(site).get(hwId);
  if (twin) throw new Problem(`This controller is already added, as “${twin.name}”.`);
}

export function bindDevice(draft: SiteDraft, hwId: string, typedName: string): string {
  checkUnbound(draft.site, hwId);
  if (draft.site.devices.size >= MAX_LAMPS) {
    throw new Problem(`This phone holds ${MAX_LAMPS} lamps, which is the limit. Unbind one first.`);
  }
  const id = draft.newId();
  const name = checkedLampName(typedName.trim() || fallbackLampName(hwId));
  draft.put("devices", id, { id, hwId, name, groupId: null, lastSeenAt: draft.now, ...NOTHING_KNOWN });
  draft.put("lampNotes", id, BLANK_NOTES);
  return id;
}

export function oweLeave(draft: SiteDraft, hwId: string, leave: OwedLeave): void {
  draft.put("owedLeaves", hwId, leave);
  draft.keepNewest("owedLeaves", KEPT_OWED_LEAVES);
}

/** Remembers the mesh that a member may still be in, as it is taken off its group's list. */
export function oweLeaveOfGroup(draft: SiteDraft, { id, hwId, groupId, meshAddress }: Device): void {
  if (groupId === null || (meshAddress === null && !notesOf(draft.site, id).mesh.doubt)) return;
  const earlier = draft.site.owedLeaves.get(hwId);
  // After a join without an answer, it is in one of two meshes.
  const isCertain = !earlier || earlier.groupId === groupId;
  oweLeave(draft, hwId, {
    groupId: isCertain ? groupId : null,
    meshAddress: meshAddress ?? earlier?.meshAddress ?? null,
  });
}

/** Deletes all that is stored under the lamps' ids. */
export function removeLampRecords(draft: SiteDraft, deviceIds: ReadonlySet<string>): void {
  for (const id of deviceIds) {
    removeSchedules(draft, { type: "device", id });
    for (const collection of [
      "devices",
      "lampNotes",
      "findings",
      "readings",
      "defaults",
      "testResults",
    ] as const)
      draft.remove(collection, id);
  }
  for (const entry of [...draft.site.commandLog.values()]) {
    if (deviceIds.has(entry.deviceId)) draft.remove("commandLog", entry.id);
  }
}

export function unbindDevice(draft: SiteDraft, deviceId: string): void {
  oweLeaveOfGroup(draft, draft.device(deviceId));
  removeLampRecords(draft, new Set([deviceId]));
}

/** Changes the list alone: the lamp's own mesh place is then owed a change. */
export function changeGroupOnList(draft: SiteDraft, deviceId: string, groupId: string | null): void {
  oweLeaveOfGroup(draft, draft.device(deviceId));
  draft.editDevice(deviceId, { groupId, meshAddress: null });
  draft.editNotes(deviceId, { isLeaving: undefined, hasAddressClash: undefined, reportedDoneAt: undefined });
  for (const setting of [...LIGHTING_SETTINGS, "mesh"] as const)
    draft.editSettingNotes(deviceId, setting, { isOrdered: undefined });
}

/** The user's move. It replaces those of the lamp's own settings that the new group has chosen. */
export function setMembership(draft: SiteDraft, deviceId: string, groupId: string | null): void {
  if (draft.device(deviceId).groupId === groupId) return;
  changeGroupOnList(draft, deviceId, groupId === null ? null : draft.group(groupId).id);
  const device = draft.device(deviceId);
  const group = groupOf(draft.site, device);
  if (!group) return;
  for (const setting of LIGHTING_SETTINGS)
    if (wantedValue(draft.site, group, setting)) orderGroupValue(draft, device, setting);
  orderMeshJoin(draft, deviceId);
}

/** Drops what was known of a pole's controller. The pole's history stays. */
export function forgetController(draft: SiteDraft, device: Device): void {
  oweLeaveOfGroup(draft, device);
  removeSchedules(draft, { type: "device", id: device.id });
  draft.put("lampNotes", device.id, BLANK_NOTES);
  draft.remove("findings", device.id);
  draft.remove("defaults", device.id);
}

/** The new controller is owed all that the pole was meant to have, or else what the old one held. */
export function replaceController(draft: SiteDraft, deviceId: string, hwId: string): void {
  checkUnbound(draft.site, hwId);
  const old = draft.device(deviceId);
  const ownSettings = LIGHTING_SETTINGS.map((setting) => {
    const inherited = intendedValue(draft.site, old, setting)
      ? undefined
      : heldValue(draft.site, old, setting);
    const own = inherited
      ? { value: bareValue(inherited), origin: "alone" as const }
      : notesOf(draft.site, deviceId)[setting].own;
    return [setting, own] as const;
  });
  forgetController(draft, old);
  const formerHwIds = [...(old.formerHwIds ?? []), old.hwId]
    .filter((each) => each !== hwId)
    .slice(-KEPT_FORMER_HW_IDS);
  draft.editDevice(deviceId, { hwId, formerHwIds, lastSeenAt: null, ...NOTHING_KNOWN });
  for (const [setting, own] of ownSettings) draft.editSettingNotes(deviceId, setting, { own });
  orderEverythingAgain(draft, draft.device(deviceId));
}
