import { COLLECTION_SCHEMAS } from "../Lamps/Records";
import { COLLECTIONS, type Change, type Collection, type Site } from "../Lamps/Site";
import {
  damagedData,
  journalPartSchema,
  newerData,
  readValue,
  STORAGE_VERSION,
  storedCollectionSchema,
  type KeyValueStore,
  type StorageKeys,
} from "./StoredFormat";

export interface LoadedSite {
  site: Site;
  lastEntry: number;
  /** Collections whose own key is behind the journal. */
  behind: Set<Collection>;
  journalKeys: Set<string>;
}

type StoredValues = Map<string, string | null>;

export async function readStoredValues(storage: KeyValueStore, keys: StorageKeys): Promise<StoredValues> {
  const own = (await storage.getAllKeys()).filter((key) => keys.owns(key));
  return new Map(own.length > 0 ? await storage.multiGet(own) : []);
}

function readEntry(values: StoredValues, keys: StorageKeys, entry: number): Change[] {
  const readPart = (part: number): { parts: number; changes: Change[] } =>
    readValue(values.get(keys.journal(entry, part)), journalPartSchema, "recent changes");
  const head = readPart(0);
  const changes = head.changes;
  for (let part = 1; part < head.parts; part++) changes.push(...readPart(part).changes);
  return changes;
}

/** Reads and checks every collection, then replays the journal over them. Writes nothing. */
export async function loadSite(storage: KeyValueStore, keys: StorageKeys): Promise<LoadedSite> {
  const values = await readStoredValues(storage, keys);
  if ([...values.keys()].some((key) => keys.versionOf(key) > STORAGE_VERSION)) throw newerData();

  const tables = {} as Record<Collection, Map<string, unknown>>;
  const through = {} as Record<Collection, number>;
  for (const collection of COLLECTIONS) {
    const key = keys.collection(collection);
    const stored = values.has(key)
      ? readValue(values.get(key), storedCollectionSchema, collection)
      : { through: 0, records: [] };
    tables[collection] = new Map(stored.records);
    through[collection] = stored.through;
  }

  const journalKeys = new Set([...values.keys()].filter((key) => keys.journalPlace(key)));
  const entries = [...journalKeys]
    .flatMap((key) => keys.journalPlace(key) ?? [])
    .flatMap(({ entry, part }) => (part === 0 ? entry : []))
    .sort((a, b) => a - b);
  const behind = new Set<Collection>();
  for (const entry of entries) {
    for (const [collection, key, value] of readEntry(values, keys, entry)) {
      if (entry <= through[collection]) continue;
      behind.add(collection);
      if (value === null) tables[collection].delete(key);
      else tables[collection].set(key, value);
    }
  }

  for (const collection of COLLECTIONS) {
    for (const record of tables[collection].values()) {
      if (!COLLECTION_SCHEMAS[collection].safeParse(record).success) throw damagedData(collection);
    }
  }
  const site = tables as Site;
  for (const { groupId } of site.devices.values()) {
    if (groupId !== null && !site.groups.has(groupId)) throw damagedData("a lamp's group is missing");
  }
  return { site, lastEntry: Math.max(0, ...entries, ...Object.values(through)), behind, journalKeys };
}
