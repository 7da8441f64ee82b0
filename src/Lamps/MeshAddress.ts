import { str as crc32 } from "crc-32";

import { MAX_MESH_ADDRESS } from "./Limits";
import { indexOf, type MapIndex } from "./Maps";
import type { Observations } from "./Observations";
import type { Device } from "./Records";
import { devicesByHwId, membersOf, observationsOf, type Site } from "./Site";

/** Stored data and files of format 1 count addresses up from 1, and their lamps keep them. */
const FIRST_DERIVED_ADDRESS = 0x1000;

/** The same on every phone. A later `attempt` is for when the earlier ones are taken. */
function derivedAddress(hwId: string, attempt: number): number {
  const hash = crc32(`${hwId} ${attempt}`) >>> 0;
  return FIRST_DERIVED_ADDRESS + (hash % (MAX_MESH_ADDRESS - FIRST_DERIVED_ADDRESS));
}

/** The address that a member holds in its own group's mesh. */
export function meshAddressOf(site: Site, { hwId, groupId }: Device): number | null {
  const place = observationsOf(site, hwId).mesh?.value;
  return place && groupId !== null && place.groupId === groupId ? place.address : null;
}

/** By address. Counting is cheap on a large site, and nearly always settles whether there is a rival. */
const HOLDER_COUNTS: MapIndex<Observations, Uint16Array> = {
  partOf: (observations) => observations?.mesh?.value?.address,
  build(observations) {
    const counts = new Uint16Array(MAX_MESH_ADDRESS + 1);
    for (const { mesh } of observations.values()) {
      const held = mesh?.value?.address ?? -1;
      counts[held] = (counts[held] ?? 0) + 1;
    }
    return counts;
  },
};

/** The other controllers, bound or not, that hold this address in the mesh of the lamp's group. */
function rivalsFor(site: Site, { hwId, groupId }: Device, address: number): string[] {
  const holdsIt = (holder: string): boolean => observationsOf(site, holder).mesh?.value?.address === address;
  if (indexOf(site.observations, HOLDER_COUNTS)[address] === Number(holdsIt(hwId))) return [];
  return [...site.observations.keys()].filter(
    (holder) =>
      holder !== hwId && holdsIt(holder) && observationsOf(site, holder).mesh?.value?.groupId === groupId,
  );
}

export function addressRivalsOf(site: Site, device: Device): string[] {
  const address = meshAddressOf(site, device);
  return address === null ? [] : rivalsFor(site, device, address);
}

/** Of two members with one address, the lower hwId keeps it. So does a controller that has yet to leave. */
export function mustGiveUpAddress(site: Site, device: Device): boolean {
  return addressRivalsOf(site, device).some(
    (rival) => rival < device.hwId || devicesByHwId(site).get(rival)?.groupId !== device.groupId,
  );
}

/** The address to join with: the one that the member holds, unless it clashes, or else a free one. */
export function addressToJoinWith(site: Site, device: Device): number {
  const held = meshAddressOf(site, device);
  if (held !== null && !mustGiveUpAddress(site, device)) return held;
  // They may be joining at this moment, here or on another phone, and would win a clash.
  const claimed = new Set(
    membersOf(site, device.groupId)
      .filter((member) => member.hwId < device.hwId && meshAddressOf(site, member) === null)
      .map(({ hwId }) => derivedAddress(hwId, 0)),
  );
  for (let attempt = 0; ; attempt++) {
    const address = derivedAddress(device.hwId, attempt);
    if (!claimed.has(address) && rivalsFor(site, device, address).length === 0) return address;
  }
}
