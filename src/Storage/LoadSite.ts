import { Problem } from "../Lamps/Problem";
import { COLLECTIONS, type Site } from "../Lamps/Site";
import { phoneTimeOf, type Clock } from "../Time/Clock";
import { idsErasedBy, type JournalState } from "./Journal";
import { readOlderFormat } from "./Migration/ReadOlderFormat";
import { withRoundDates } from "./Migration/UpgradeRound";
import { continuationsIn, journalEntriesIn, olderKeysIn, readJournaled } from "./ReadJournaled";
import { readValues, type KeyValueStore, type StorageKeys } from "./StorageKeys";
import { StoredTables, type StoredPart } from "./StoredTables";

export interface LoadedSite {
  /** All that was intact. */
  site: Site;
  damagedParts: StoredPart[];
  journal: JournalState;
}

/** Reads and checks everything, and writes nothing. */
export async function loadSite(storage: KeyValueStore, keys: StorageKeys, clock: Clock): Promise<LoadedSite> {
  const values = await readValues(storage, (key) => keys.versionOf(key) !== undefined);
  if ([...values.keys()].some((key) => (keys.versionOf(key) ?? 0) > keys.version))
    throw new Problem("The stored data is from a newer version of this app. Update the app to open it.");

  const stored = new StoredTables(COLLECTIONS);
  const { range, changes = [] } = readJournaled(values, keys, stored) ?? {};
  const site = range ? (stored.tables as Site) : readOlderFormat(values, keys, stored, phoneTimeOf(clock));

  const damagedParts = [...stored.damagedParts];
  const olderKeys = olderKeysIn(values, keys);
  const entries = journalEntriesIn(values, keys);
  const lengthOf = (key: string): number => values.get(key)?.length ?? 0;
  const isLive = (entry: number): boolean =>
    range !== undefined && entry >= range.first && entry <= range.last;
  return {
    site: withRoundDates(site),
    damagedParts,
    journal: {
      range,
      behind: new Set([
        ...changes.map(([collection]) => collection),
        ...damagedParts.filter((part) => part !== "journal"),
      ]),
      journalLength: entries
        .filter(isLive)
        .reduce((sum, entry) => sum + lengthOf(keys.journalEntry(entry)), 0),
      collectionLengths: new Map(COLLECTIONS.map((name) => [name, lengthOf(keys.collection(name))])),
      continuations: new Map(COLLECTIONS.map((name) => [name, continuationsIn(values, keys, name)])),
      keysToRemove: new Set([...olderKeys, ...entries.map((entry) => keys.journalEntry(entry))]),
      damagedValues: new Map([...stored.damagedKeys].map((key) => [key, values.get(key) ?? ""])),
      erasedIds: new Set(idsErasedBy(changes)),
      isFoldOverdue: damagedParts.length > 0 || olderKeys.length > 0 || !entries.every(isLive),
    },
  };
}
