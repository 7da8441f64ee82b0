import { decodeList } from "./ChecksummedList";
import { decodeJournalRange, type JournalRange } from "./Journal";
import type { StorageKeys, StoredValues } from "./StorageKeys";
import type { StoredPart, StoredTables } from "./StoredTables";

export function journalEntriesIn(values: StoredValues, keys: StorageKeys): number[] {
  return [...values.keys()].flatMap((key) => keys.journalEntryOf(key) ?? []).sort((a, b) => a - b);
}

export function olderKeysIn(values: StoredValues, keys: StorageKeys): string[] {
  return [...values.keys()].filter((key) => (keys.versionOf(key) ?? Infinity) < keys.version);
}

export function continuationsIn(values: StoredValues, keys: StorageKeys, collection: string): string[] {
  return [...values.keys()].filter((key) => key.startsWith(keys.continuation(collection, "")));
}

/** The range is written last, so without it a first start or a migration has not been completed. */
function rangeOf<Name extends string>(
  values: StoredValues,
  keys: StorageKeys,
  stored: StoredTables<Name>,
): JournalRange | undefined {
  const range = decodeJournalRange(values.get(keys.journalRange));
  if (range || olderKeysIn(values, keys).length > 0) return range;
  const entries = journalEntriesIn(values, keys);
  const holdsRecords = (name: Name): boolean =>
    decodeList(values.get(keys.collection(name))).items.length > 0;
  if (entries.length > 0) stored.noteDamage("journal", keys.journalRange);
  else if (!stored.names.some(holdsRecords)) return undefined;
  return { first: entries[0] ?? 1, last: entries.at(-1) ?? 0 };
}

/**
 * Reads the collections and replays the journal over them, as formats 2 and 3 have them. Records were validated
 * when they were written, so their checksums vouch for them. Gives nothing if the format was never written whole.
 */
export function readJournaled<Name extends string>(
  values: StoredValues,
  keys: StorageKeys,
  stored: StoredTables<Name>,
): { range: JournalRange; changes: [Name, string, unknown][] } | undefined {
  const range = rangeOf(values, keys, stored);
  if (!range) return undefined;
  const readList = <Item>(key: string, part: StoredPart<Name>): Item[] => {
    const { items, isWhole } = decodeList(values.get(key));
    if (!isWhole) stored.noteDamage(part, key);
    return items as Item[];
  };
  const readRecords = (name: Name, key: string): [string, unknown][] =>
    readList<[string, unknown] | string>(key, name).flatMap((item) =>
      typeof item === "string" ? readRecords(name, keys.continuation(name, item)) : [item],
    );
  for (const name of stored.names) {
    const linked = readRecords(name, keys.collection(name));
    // Damage may have taken the item that names a continuation.
    const further = stored.damagedParts.has(name) ? continuationsIn(values, keys, name) : [];
    for (const key of further) stored.noteDamage(name, key);
    const table = (stored.tables[name] = new Map(linked));
    for (const [id, record] of further.flatMap((key) => readRecords(name, key)))
      if (!table.has(id)) table.set(id, record);
  }
  const changes: [Name, string, unknown][] = [];
  for (let entry = range.first; entry <= range.last; entry++)
    changes.push(...readList<[Name, string, unknown]>(keys.journalEntry(entry), "journal"));
  for (const change of changes) stored.apply(change);
  return { range, changes };
}
