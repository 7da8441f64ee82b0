import { str as crc32 } from "crc-32";

import { MAX_MESH_ADDRESS } from "./Limits";
import type { Device } from "./Records";
import { membersOf, notesOf, type Site } from "./Site";

/** Stored data and files of format 1 count addresses up from 1, and their lamps keep them. */
const FIRST_DERIVED_ADDRESS = 0x1000;

/** The same on every phone. A later `attempt` is for when the earlier ones are taken. */
function derivedAddress(hwId: string, attempt: number): number {
  const hash = crc32(`${hwId} ${attempt}`) >>> 0;
  return FIRST_DERIVED_ADDRESS + (hash % (MAX_MESH_ADDRESS - FIRST_DERIVED_ADDRESS));
}

/** The addresses of controllers that are off the group's list but have not yet left its mesh. */
function addressesStillHeld(site: Site, groupId: string): Set<number> {
  return new Set(
    [...site.owedLeaves.values()].flatMap((leave) =>
      (leave.groupId ?? groupId) === groupId ? (leave.meshAddress ?? []) : [],
    ),
  );
}

/** The address to join with: the one that the member holds, unless it clashes, or else a free one. */
export function meshAddressFor(site: Site, device: Device, groupId: string): number {
  if (device.meshAddress !== null && !notesOf(site, device.id).hasAddressClash) return device.meshAddress;
  const taken = addressesStillHeld(site, groupId);
  for (const { hwId, meshAddress } of membersOf(site, groupId)) {
    if (meshAddress !== null) taken.add(meshAddress);
    // It may be joining at this moment, here or on another phone, and would win a clash.
    else if (hwId < device.hwId) taken.add(derivedAddress(hwId, 0));
  }
  let attempt = 0;
  while (taken.has(derivedAddress(device.hwId, attempt))) attempt++;
  return derivedAddress(device.hwId, attempt);
}

/** The ids of the members that must give up their address. Of two with the same, the lower hwId keeps it. */
export function losersOfAddressClashes(site: Site, groupId: string): Set<string> {
  const stillHeld = addressesStillHeld(site, groupId);
  const keepers = new Map<number, Device>();
  const losers = new Set<string>();
  for (const device of membersOf(site, groupId)) {
    if (device.meshAddress === null) continue;
    const rival = keepers.get(device.meshAddress);
    if (stillHeld.has(device.meshAddress) || (rival && rival.hwId < device.hwId)) losers.add(device.id);
    else {
      if (rival) losers.add(rival.id);
      keepers.set(device.meshAddress, device);
    }
  }
  return losers;
}
