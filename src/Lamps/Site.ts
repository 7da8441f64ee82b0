import type { z } from "zod";

import type { Clock } from "../Time/Clock";
import { Problem } from "./Problem";
import { COLLECTION_SCHEMAS, type Device, type Group, type LampNotes } from "./Records";

export type Collection = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTIONS = Object.keys(COLLECTION_SCHEMAS) as Collection[];

type RecordOf<C extends Collection> = z.infer<(typeof COLLECTION_SCHEMAS)[C]>;

/** Everything that the app knows, as an immutable value. */
export type Site = { readonly [C in Collection]: ReadonlyMap<string, RecordOf<C>> };

/** One record's new value, or `null` for its removal. */
export type Change = [collection: Collection, key: string, value: unknown];

export interface Owner {
  type: "group" | "device";
  id: string;
}

const NO_NOTES: LampNotes = {
  doubts: {},
  reservedAddress: null,
  leaveOwed: false,
  syncAsked: false,
  syncUtcOffsetMin: null,
  drift: null,
  acknowledgedAt: null,
  lastError: null,
};

export function notesOf(site: Site, deviceId: string): LampNotes {
  return site.lampNotes.get(deviceId) ?? NO_NOTES;
}

export function groupOf(site: Site, device: Device): Group | undefined {
  return device.groupId === null ? undefined : site.groups.get(device.groupId);
}

export function membersOf(site: Site, groupId: string | null): Device[] {
  return [...site.devices.values()].filter((device) => device.groupId === groupId);
}

export type CustomFlag = "customSchedule" | "customPowerMode";

/** The members whose own setting a write to `owner` replaces. None, if `owner` is one lamp. */
export function customMembers(site: Site, owner: Owner, flag: CustomFlag): Device[] {
  return owner.type === "group" ? membersOf(site, owner.id).filter((device) => device[flag]) : [];
}

/** A group's members, or the one lamp. */
export function lampsOf(site: Site, owner: Owner): Device[] {
  if (owner.type === "group") return membersOf(site, owner.id);
  const device = site.devices.get(owner.id);
  return device ? [device] : [];
}

export function nameOf(site: Site, owner: Owner): string | undefined {
  return (owner.type === "group" ? site.groups : site.devices).get(owner.id)?.name;
}

export function devicesByHwId(site: Site): Map<string, Device> {
  return new Map([...site.devices.values()].map((device) => [device.hwId, device]));
}

export function orderedGroups(site: Pick<Site, "groups">): Group[] {
  return [...site.groups.values()].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

/** A change in the making. It copies a collection at its first edit, so the site it began from stays whole. */
export class SiteDraft {
  readonly changes: Change[] = [];
  readonly now: string;
  private readonly copies = new Map<Collection, Map<string, unknown>>();

  constructor(
    public site: Site,
    readonly clock: Clock,
    readonly newId: () => string,
  ) {
    this.now = new Date(clock.now()).toISOString();
  }

  put<C extends Collection>(collection: C, key: string, value: RecordOf<C>): void {
    this.editable(collection).set(key, value);
    this.changes.push([collection, key, value]);
  }

  remove(collection: Collection, key: string): void {
    if (!this.site[collection].has(key)) return;
    this.editable(collection).delete(key);
    this.changes.push([collection, key, null]);
  }

  group(id: string): Group {
    const group = this.site.groups.get(id);
    if (!group) throw new Problem("This group no longer exists.");
    return group;
  }

  device(id: string): Device {
    const device = this.site.devices.get(id);
    if (!device) throw new Problem("This lamp is no longer bound.");
    return device;
  }

  editGroup(id: string, change: Partial<Group>): void {
    this.put("groups", id, { ...this.group(id), ...change });
  }

  editDevice(id: string, change: Partial<Device>): void {
    this.put("devices", id, { ...this.device(id), ...change });
  }

  editNotes(deviceId: string, change: Partial<LampNotes>): void {
    this.put("lampNotes", deviceId, { ...notesOf(this.site, deviceId), ...change });
  }

  private editable(collection: Collection): Map<string, unknown> {
    let copy = this.copies.get(collection);
    if (!copy) {
      copy = new Map<string, unknown>(this.site[collection]);
      this.copies.set(collection, copy);
      this.site = { ...this.site, [collection]: copy };
    }
    return copy;
  }
}
