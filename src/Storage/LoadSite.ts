import { z } from "zod";

import { Problem } from "../Lamps/Problem";
import { COLLECTIONS, type Collection, type Site } from "../Lamps/Site";
import { decodeList } from "./ChecksummedList";
import { decodeJournalRange, type JournalRange, type JournalState } from "./Journal";
import { SiteBuilder, type StoredPart } from "./StoredTables";
import {
  readValues,
  STORAGE_VERSION,
  type KeyValueStore,
  type StorageKeys,
  type StoredValues,
} from "./StorageKeys";

export interface LoadedSite {
  /** All that was intact. */
  site: Site;
  damagedParts: StoredPart[];
  journal: JournalState;
}

const recordSchema = z.tuple([z.string(), z.unknown()]);
const changeSchema = z.tuple([z.enum(COLLECTIONS), z.string(), z.unknown()]);

/** Replays the journal over the collections. Gives the collections that it changed. */
function readCurrentVersion(
  values: StoredValues,
  keys: StorageKeys,
  range: JournalRange,
  builder: SiteBuilder,
): Set<Collection> {
  const readList = <T>(key: string, part: StoredPart, schema: z.ZodType<T>): T[] => {
    const { items, isWhole } = decodeList(values.get(key));
    const valid = items.flatMap((item) => {
      const { success, data } = schema.safeParse(item);
      return success ? [data] : [];
    });
    if (!isWhole || valid.length < items.length) builder.noteDamage(part, key);
    return valid;
  };
  for (const collection of COLLECTIONS) {
    for (const [key, record] of readList(keys.collection(collection), collection, recordSchema))
      builder.apply([collection, key, record]);
  }
  const changed = new Set<Collection>();
  for (let entry = range.first; entry <= range.last; entry++) {
    for (const change of readList(keys.journalEntry(entry), "journal", changeSchema)) {
      builder.apply(change);
      changed.add(change[0]);
    }
  }
  return changed;
}

/** Reads and checks everything, and writes nothing. Only data from a newer app is refused. */
export async function loadSite(storage: KeyValueStore, keys: StorageKeys): Promise<LoadedSite> {
  const values = await readValues(storage, (key) => keys.versionOf(key) !== undefined);
  const storedKeys = [...values.keys()];
  if (storedKeys.some((key) => (keys.versionOf(key) ?? 0) > STORAGE_VERSION))
    throw new Problem("The stored data is from a newer version of this app. Update the app to open it.");

  const builder = new SiteBuilder();
  const olderKeys = storedKeys.filter((key) => keys.versionOf(key) === 1);
  const entries = storedKeys.flatMap((key) => keys.journalEntryOf(key) ?? []).sort((a, b) => a - b);
  const holdsRecords = (collection: Collection): boolean =>
    decodeList(values.get(keys.collection(collection))).items.length > 0;
  let range = decodeJournalRange(values.get(keys.journalRange));
  let behind = new Set<Collection>();

  // The range is written last, so without it a first start or a migration has not been completed.
  if (!range && olderKeys.length === 0 && (entries.length > 0 || COLLECTIONS.some(holdsRecords))) {
    range = { first: entries[0] ?? 1, last: entries.at(-1) ?? 0 };
    if (entries.length > 0) builder.noteDamage("journal", keys.journalRange);
  }
  if (range) behind = readCurrentVersion(values, keys, range, builder);
  const site = builder.build((name) => keys.collection(name));

  const damagedParts = [...builder.damagedParts];
  const lengthOf = (key: string): number => values.get(key)?.length ?? 0;
  const isLive = (entry: number): boolean =>
    range !== undefined && entry >= range.first && entry <= range.last;
  return {
    site,
    damagedParts,
    journal: {
      range,
      behind: new Set([...behind, ...damagedParts.filter((part) => part !== "journal")]),
      journalLength: entries
        .filter(isLive)
        .reduce((sum, entry) => sum + lengthOf(keys.journalEntry(entry)), 0),
      collectionLengths: new Map(COLLECTIONS.map((name) => [name, lengthOf(keys.collection(name))])),
      keysToRemove: new Set([...olderKeys, ...entries.map((entry) => keys.journalEntry(entry))]),
      damagedValues: new Map([...builder.damagedKeys].map((key) => [key, values.get(key) ?? ""])),
      isFoldOverdue: damagedParts.length > 0 || olderKeys.length > 0,
    },
  };
}
