import type { z } from "zod";

import {
  COLLECTION_SCHEMAS,
  type Device,
  type Findings,
  type Group,
  type LampNotes,
  type LogEntry,
  type PhoneNotes,
} from "./Records";

export type Collection = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTIONS = Object.keys(COLLECTION_SCHEMAS) as Collection[];

export type RecordOf<C extends Collection> = z.infer<(typeof COLLECTION_SCHEMAS)[C]>;

/** Everything that the app knows, as an immutable value. */
export type Site = { readonly [C in Collection]: ReadonlyMap<string, RecordOf<C>> };

export const BLANK_NOTES: LampNotes = { schedule: {}, powerMode: {}, clock: {}, mesh: {} };
/** One object, so that a row of a lamp without findings sees no change. */
const NO_FINDINGS: Findings = {};
export const PHONE_NOTES_KEY = "phone";

export function notesOf(site: Site, deviceId: string): LampNotes {
  return site.lampNotes.get(deviceId) ?? BLANK_NOTES;
}

export function findingsOf(site: Site, deviceId: string): Findings {
  return site.findings.get(deviceId) ?? NO_FINDINGS;
}

export function phoneNotesOf(site: Site): PhoneNotes {
  return site.phoneNotes.get(PHONE_NOTES_KEY) ?? {};
}

export function groupOf(site: Site, device: Device): Group | undefined {
  return device.groupId === null ? undefined : site.groups.get(device.groupId);
}

export function membersOf(site: Site, groupId: string | null): Device[] {
  return [...site.devices.values()].filter((device) => device.groupId === groupId);
}

export function devicesByHwId(site: Site): Map<string, Device> {
  return new Map([...site.devices.values()].map((device) => [device.hwId, device]));
}

export function byHwId(a: { hwId: string }, b: { hwId: string }): number {
  return a.hwId < b.hwId ? -1 : 1;
}

export function orderedGroups(site: Pick<Site, "groups">): Group[] {
  return [...site.groups.values()].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

/** Newest first. */
export function logOfLamp(site: Site, deviceId: string): LogEntry[] {
  return [...site.commandLog.values()].filter((entry) => entry.deviceId === deviceId).reverse();
}

/** Newest first: all that its members got, and what other lamps got while they were members. */
export function logOfGroup(site: Site, groupId: string): LogEntry[] {
  return [...site.commandLog.values()]
    .filter((entry) => entry.groupId === groupId || site.devices.get(entry.deviceId)?.groupId === groupId)
    .reverse();
}
