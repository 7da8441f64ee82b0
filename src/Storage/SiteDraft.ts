import { Problem } from "../Lamps/Problem";
import type { Device, Findings, Group, LampNotes, PhoneNotes, Setting, SettingNotes } from "../Lamps/Records";
import {
  findingsOf,
  notesOf,
  PHONE_NOTES_KEY,
  phoneNotesOf,
  type Collection,
  type RecordOf,
  type Site,
} from "../Lamps/Site";
import type { Clock } from "../Time/Clock";

/** One record's new value, or `null` for its removal. */
export type Change = [collection: Collection, key: string, value: unknown];

function changesNothing<T extends object>(record: T, change: Partial<T>): boolean {
  return (Object.keys(change) as (keyof T)[]).every((field) => change[field] === record[field]);
}

/** A change in the making. It copies a collection at its first edit, so the site it began from stays whole. */
export class SiteDraft {
  readonly now: string;
  private readonly lastChanges = new Map<string, Change>();
  private readonly copies = new Map<Collection, Map<string, unknown>>();

  constructor(
    public site: Site,
    readonly clock: Clock,
    readonly newId: () => string,
  ) {
    this.now = new Date(clock.now()).toISOString();
  }

  get changes(): Change[] {
    return [...this.lastChanges.values()];
  }

  put<C extends Collection>(collection: C, key: string, value: RecordOf<C>): void {
    this.editable(collection).set(key, value);
    this.lastChanges.set(`${collection} ${key}`, [collection, key, value]);
  }

  remove(collection: Collection, key: string): void {
    if (!this.site[collection].has(key)) return;
    this.editable(collection).delete(key);
    this.lastChanges.set(`${collection} ${key}`, [collection, key, null]);
  }

  /** Removes the records that were added first. */
  keepNewest(collection: Collection, count: number): void {
    for (const oldest of this.site[collection].keys()) {
      if (this.site[collection].size <= count) return;
      this.remove(collection, oldest);
    }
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
    this.edit("groups", id, this.group(id), change);
  }

  editDevice(id: string, change: Partial<Device>): void {
    this.edit("devices", id, this.device(id), change);
  }

  editNotes(deviceId: string, change: Partial<LampNotes>): void {
    this.edit("lampNotes", deviceId, notesOf(this.site, deviceId), change);
  }

  editSettingNotes(deviceId: string, setting: Setting, change: SettingNotes): void {
    const notes = notesOf(this.site, deviceId)[setting];
    if (!changesNothing(notes, change)) this.editNotes(deviceId, { [setting]: { ...notes, ...change } });
  }

  editFindings(deviceId: string, change: Findings): void {
    this.edit("findings", deviceId, findingsOf(this.site, deviceId), change);
  }

  editPhoneNotes(change: PhoneNotes): void {
    this.edit("phoneNotes", PHONE_NOTES_KEY, phoneNotesOf(this.site), change);
  }

  private edit<C extends Collection>(
    collection: C,
    key: string,
    record: RecordOf<C>,
    change: Partial<RecordOf<C>>,
  ): void {
    if (!changesNothing(record, change)) this.put(collection, key, { ...record, ...change });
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
