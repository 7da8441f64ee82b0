import { mac, range } from "./samples";

/** The minute at which the schedule of "Street n" starts. */
export const startOf = (n: number) => 18 * 60 + 10 * n;

/** An export file: the lamps shared out in order over "Street 1" and on, each with its own start and Medium. */
export function groupsFile(lamps: number, groups: number) {
  const createdAt = "2020-01-06T20:15:00.000Z";
  return JSON.stringify({
    format: "street-lamp-control",
    version: 1,
    exportedAt: createdAt,
    groups: range(groups).map((n) => ({
      id: `g${n}`,
      name: `Street ${n}`,
      sortOrder: n,
      mode: "time",
      powerMode: "medium",
      createdAt,
    })),
    devices: range(lamps).map((n) => ({
      id: `d${n}`,
      hwId: mac(n),
      name: `Pole ${n}`,
      groupId: `g${Math.ceil((n * groups) / lamps)}`,
      firmware: "2.4.1",
      meshAddress: null,
      lastSeenAt: null,
      lastSyncAt: null,
    })),
    timeSegments: range(groups).map((n) => ({
      id: `s${n}`,
      ownerType: "group",
      ownerId: `g${n}`,
      index: 1,
      startMinute: startOf(n),
      durationMin: 600,
      brightness: 100,
    })),
    photoSegments: [],
  });
}
