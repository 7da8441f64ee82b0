import type { Collection } from "../Lamps/Site";

/** A collection, or the recent changes to any of them. */
export type StoredPart<Name extends string = Collection> = Name | "journal";

/** Collects the records of one format that can be read at start-up, and notes what cannot. */
export class StoredTables<Name extends string> {
  readonly tables: Record<Name, Map<string, unknown>>;
  readonly damagedParts = new Set<StoredPart<Name>>();
  readonly damagedKeys = new Set<string>();

  constructor(readonly names: readonly Name[]) {
    this.tables = Object.fromEntries(names.map((name) => [name, new Map()])) as typeof this.tables;
  }

  apply([name, key, value]: [Name, string, unknown]): void {
    if (value === null) this.tables[name].delete(key);
    else this.tables[name].set(key, value);
  }

  noteDamage(part: StoredPart<Name>, storageKey: string): void {
    this.damagedParts.add(part);
    this.damagedKeys.add(storageKey);
  }
}
