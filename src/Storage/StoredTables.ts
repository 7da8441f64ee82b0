import { COLLECTION_SCHEMAS, COLLECTIONS, type Collection, type Site } from "../Lamps/Site";
import type { Change } from "./SiteDraft";

/** A collection, or the recent changes to any of them. */
export type StoredPart = Collection | "journal";

/** Collects the records that can be read at start-up, and notes what cannot. */
export class SiteBuilder {
  readonly damagedParts = new Set<StoredPart>();
  readonly damagedKeys = new Set<string>();
  readonly tables = Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])) as Record<
    Collection,
    Map<string, unknown>
  >;

  apply([collection, key, value]: Change): void {
    if (value === null) this.tables[collection].delete(key);
    else this.tables[collection].set(key, value);
  }

  noteDamage(part: StoredPart, storageKey: string): void {
    this.damagedParts.add(part);
    this.damagedKeys.add(storageKey);
  }

  /** Leaves out each record that is not what its collection holds. */
  build(storageKeyOf: (collection: Collection) => string): Site {
    for (const collection of COLLECTIONS) {
      for (const [key, record] of this.tables[collection]) {
        if (COLLECTION_SCHEMAS[collection].safeParse(record).success) continue;
        this.tables[collection].delete(key);
        this.noteDamage(collection, storageKeyOf(collection));
      }
    }
    return this.tables as Site;
  }
}
