import { str as crc32 } from "crc-32";
import { z } from "zod";

import { indexOf, type MapIndex } from "./Maps";
import { observationsSchema, verdictsSchema, type Observations, type Verdicts } from "./Observations";
import {
  dateSchema,
  defaultsSchema,
  deviceSchema,
  earlierSchedulesSchema,
  groupSchema,
  lampNotesSchema,
  logEntrySchema,
  phoneNotesSchema,
  readingSchema,
  schedulesSchema,
  testResultSchema,
  type Device,
  type Group,
  type LampNotes,
  type LogEntry,
  type PhoneNotes,
} from "./Records";

export const COLLECTION_SCHEMAS = {
  // By id.
  groups: groupSchema,
  devices: deviceSchema,
  commandLog: logEntrySchema,
  // By `segmentsKey`, `removalKey` and group id.
  segments: schedulesSchema,
  removals: z.object({ at: dateSchema }),
  earlierSchedules: earlierSchedulesSchema,
  // By hwId. An unbound controller has observations for as long as it is owed a leave.
  observations: observationsSchema,
  verdicts: verdictsSchema,
  lampNotes: lampNotesSchema,
  // By device id.
  readings: z.array(readingSchema),
  defaults: defaultsSchema,
  testResults: z.array(testResultSchema),
  // One record.
  phoneNotes: phoneNotesSchema,
};

export type Collection = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTIONS = Object.keys(COLLECTION_SCHEMAS) as Collection[];

export const COLLECTIONS_BY_HW_ID: readonly Collection[] = ["observations", "verdicts", "lampNotes"];

export type RecordOf<C extends Collection> = z.infer<(typeof COLLECTION_SCHEMAS)[C]>;

/** Everything that the app knows, as an immutable value. */
export type Site = { readonly [C in Collection]: ReadonlyMap<string, RecordOf<C>> };

export type EditableSite = { [C in Collection]: Map<string, RecordOf<C>> };

export function emptySite(): EditableSite {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])) as EditableSite;
}

export const PHONE_NOTES_KEY = "phone";

/** What choices are made for. */
export interface Owner {
  kind: "group" | "lamp";
  id: string;
}

export function segmentsKey({ kind, id }: Owner): string {
  return `${kind}:${id}`;
}

/** A lamp goes by a checksum of its hwId, so that its removal does not name it. */
export function removalKey(kind: Owner["kind"], groupIdOrHwId: string): string {
  return `${kind}:${kind === "group" ? groupIdOrHwId : crc32(groupIdOrHwId) >>> 0}`;
}

/** Also of those that were deleted, since a lamp can still be in their mesh. */
export function knownGroupIds({ groups, removals }: Site): string[] {
  const prefix = removalKey("group", "");
  const removed = [...removals.keys()].filter((key) => key.startsWith(prefix));
  return [...groups.keys(), ...removed.map((key) => key.slice(prefix.length))];
}

/** One object, so that a row of a lamp without a record sees no change. */
const NOTHING = {};

export function observationsOf(site: Site, hwId: string): Observations {
  return site.observations.get(hwId) ?? NOTHING;
}

export function verdictsOf(site: Site, hwId: string): Verdicts {
  return site.verdicts.get(hwId) ?? NOTHING;
}

export function notesOf(site: Site, hwId: string): LampNotes {
  return site.lampNotes.get(hwId) ?? NOTHING;
}

export function phoneNotesOf(site: Site): PhoneNotes {
  return site.phoneNotes.get(PHONE_NOTES_KEY) ?? {};
}

export function groupOf(site: Site, device: Device): Group | undefined {
  return device.groupId === null ? undefined : site.groups.get(device.groupId);
}

export function membersOf(site: Pick<Site, "devices">, groupId: string | null): Device[] {
  return [...site.devices.values()].filter((device) => device.groupId === groupId);
}

const BY_HW_ID: MapIndex<Device, ReadonlyMap<string, Device>> = {
  build: (devices) => new Map([...devices.values()].map((device) => [device.hwId, device])),
};

export function devicesByHwId({ devices }: Site): ReadonlyMap<string, Device> {
  return indexOf(devices, BY_HW_ID);
}

export function byHwId(a: { hwId: string }, b: { hwId: string }): number {
  return a.hwId < b.hwId ? -1 : 1;
}

export function orderedGroups(site: Pick<Site, "groups">): Group[] {
  return [...site.groups.values()].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

/** Newest first. A group's has all that its members got, and what other lamps got while they were members. */
export function logOf(site: Site, { kind, id }: Owner): LogEntry[] {
  const isAbout = ({ deviceId, groupId }: LogEntry): boolean =>
    kind === "lamp" ? deviceId === id : groupId === id || site.devices.get(deviceId)?.groupId === id;
  return [...site.commandLog.values()].filter(isAbout).reverse();
}
