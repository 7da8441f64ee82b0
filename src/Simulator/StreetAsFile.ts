import { FILE_FORMAT, FILE_VERSION } from "../Transfer/FileFormat";
import type { Street } from "./Street";

/** An export file with the street's lamps in one group, as an office might hand it to an installer. */
export function streetAsFile(street: Street): Uint8Array {
  const group = {
    id: "simulated-street",
    name: "Demo Street",
    sortOrder: 0,
    mode: "time",
    powerMode: "medium",
    createdAt: "2027-01-01",
  };
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    groups: [group],
    devices: street.poles.map(({ hwId }, place) => ({
      id: `simulated-${place + 1}`,
      hwId,
      name: `Pole ${place + 1}`,
      groupId: group.id,
      firmware: null,
      meshAddress: null,
      lastSeenAt: null,
      lastSyncAt: null,
    })),
    timeSegments: [
      {
        id: "simulated-night",
        ownerType: "group",
        ownerId: group.id,
        index: 1,
        startMinute: 1080,
        durationMin: 720,
        brightness: 80,
      },
    ],
    photoSegments: [],
  };
  return new TextEncoder().encode(JSON.stringify(file));
}
