import type { LampContext } from "../Lamps/Choices";
import { datesOfLamp, datesOfRecord } from "../Lamps/HeldDates";
import { carryIndexes, copyOf } from "../Lamps/Maps";
import type { Observations, Verdicts } from "../Lamps/Observations";
import { Problem } from "../Lamps/Problem";
import type { Device, Group, LampNotes, PhoneNotes } from "../Lamps/Records";
import {
  notesOf,
  observationsOf,
  PHONE_NOTES_KEY,
  phoneNotesOf,
  verdictsOf,
  type Collection,
  type RecordOf,
  type Site,
} from "../Lamps/Site";
import { sameJson } from "../Lamps/Values";
import { dateAfter } from "../Time/Dates";

/** One record's new value, or `null` for its removal. */
export type Change = [collection: Collection, key: string, value: unknown];

function changesNothing<T extends object>(record: T, change: Partial<T>): boolean {
  return (Object.keys(change) as (keyof T)[]).every((field) => sameJson(change[field], record[field]));
}

/** A change in the making. It copies a collection at its first edit, so the site it began from stays whole. */
export class SiteDraft {
  readonly now: string;
  private readonly lastChanges = new Map<string, Change>();
  private readonly lampDates = new Map<string, string>();
  private readonly copies = new Map<Collection, Map<string, unknown>>();

  constructor(
    public site: Site,
    readonly context: LampContext,
    readonly newId: () => string,
  ) {
    this.now = new Date(context.now).toISOString();
  }

  get changes(): Change[] {
    return [...this.lastChanges.values()];
  }

  /** The date of what this change learns of a lamp. */
  dateFor(hwId: string): string {
    const date = this.lampDates.get(hwId) ?? dateAfter(this.context.now, datesOfLamp(this.site, hwId));
    this.lampDates.set(hwId, date);
    return date;
  }

  /** The date of a new choice for a group or a lamp, which also comes after `others`. */
  dateOfChoice(record: Group | Device, ...others: (string | undefined)[]): string {
    return dateAfter(this.context.now, [...datesOfRecord(this.site, record), ...others]);
  }

  put<C extends Collection>(collection: C, key: string, value: RecordOf<C>): void {
    this.editable(collection, key, value).set(key, value);
    this.lastChanges.set(`${collection} ${key}`, [collection, key, value]);
  }

  remove(collection: Collection, key: string): void {
    if (!this.site[collection].has(key)) return;
    this.editable(collection, key).delete(key);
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

  editObservations(hwId: string, change: Observations): void {
    this.edit("observations", hwId, observationsOf(this.site, hwId), change);
  }

  editVerdicts(hwId: string, change: Verdicts): void {
    this.edit("verdicts", hwId, verdictsOf(this.site, hwId), change);
  }

  editNotes(hwId: string, change: LampNotes): void {
    this.edit("lampNotes", hwId, notesOf(this.site, hwId), change);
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

  /** For giving `key` this record, or none. */
  private editable(collection: Collection, key: string, record?: unknown): Map<string, unknown> {
    const original = this.site[collection];
    const copy = this.copies.get(collection) ?? copyOf<unknown>(original);
    if (copy !== original) {
      this.copies.set(collection, copy);
      this.site = { ...this.site, [collection]: copy };
    }
    carryIndexes(original, copy, original.get(key), record);
    return copy;
  }
}
