import { MAX_LAMPS, MAX_MESH_ADDRESS } from "../Lamps/Limits";
import { checkedLampName, fallbackLampName } from "../Lamps/Names";
import { Problem } from "../Lamps/Problem";
import type { Device, Doubt, Setting } from "../Lamps/Records";
import { removeSchedules } from "../Lamps/Schedule";
import { devicesByHwId, membersOf, notesOf, type SiteDraft, type Site } from "../Lamps/Site";

export function bindDevice(draft: SiteDraft, hwId: string, typedName: string): string {
  const twin = devicesByHwId(draft.site).get(hwId);
  if (twin) throw new Problem(`This controller is already added, as “${twin.name}”.`);
  if (draft.site.devices.size >= MAX_LAMPS) {
    throw new Problem(`This phone holds ${MAX_LAMPS} lamps, which is the limit. Unbind one first.`);
  }
  const id = draft.newId();
  draft.put("devices", id, {
    id,
    hwId,
    name: checkedLampName(typedName.trim() || fallbackLampName(hwId)),
    groupId: null,
    firmware: null,
    meshAddress: null,
    lastSeenAt: draft.now,
    lastSyncAt: null,
    mode: null,
    powerMode: null,
    customSchedule: false,
    customPowerMode: false,
  });
  return id;
}

export function unbindDevice(draft: SiteDraft, deviceId: string): void {
  removeSchedules(draft, { type: "device", id: deviceId });
  for (const collection of ["devices", "lampNotes", "readings", "defaults", "testResults"] as const) {
    draft.remove(collection, deviceId);
  }
  for (const entry of [...draft.site.commandLog.values()]) {
    if (entry.deviceId === deviceId) draft.remove("commandLog", entry.id);
  }
}

/** Changes the list alone. The lamp is then owed a join, or a leave if it now has no group. */
export function setMembership(draft: SiteDraft, deviceId: string, groupId: string | null): void {
  if (draft.device(deviceId).groupId === groupId) return;
  draft.editDevice(deviceId, {
    groupId: groupId === null ? null : draft.group(groupId).id,
    meshAddress: null,
    ...(groupId !== null && { customSchedule: false, customPowerMode: false }),
  });
  draft.editNotes(deviceId, { reservedAddress: null, leaveOwed: groupId === null, syncAsked: false });
}

/** The address that the lamp acknowledged, or else the one kept for it. */
export function claimedAddress(site: Site, device: Device): number | null {
  return device.meshAddress ?? notesOf(site, device.id).reservedAddress;
}

/** The member's address in its group, stored before it is sent so that no other lamp can be given it. */
export function reserveMeshAddress(draft: SiteDraft, deviceId: string, groupId: string): number {
  const own = claimedAddress(draft.site, draft.device(deviceId));
  if (own !== null) return own;

  let address = draft.group(groupId).lastMeshAddress + 1;
  if (address <= MAX_MESH_ADDRESS) draft.editGroup(groupId, { lastMeshAddress: address });
  else {
    const taken = new Set(membersOf(draft.site, groupId).map((member) => claimedAddress(draft.site, member)));
    for (address = 1; taken.has(address);) address++;
  }
  draft.editNotes(deviceId, { reservedAddress: address });
  return address;
}

export function setDoubt(
  draft: SiteDraft,
  deviceId: string,
  setting: Setting,
  doubt: Doubt | undefined,
): void {
  const doubts = { ...notesOf(draft.site, deviceId).doubts };
  if (doubt) doubts[setting] = doubt;
  else delete doubts[setting];
  draft.editNotes(deviceId, { doubts });
}
