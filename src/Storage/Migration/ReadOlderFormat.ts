import type { Collection, Site } from "../../Lamps/Site";
import type { PhoneTime } from "../../Time/Clock";
import { readJournaled } from "../ReadJournaled";
import { StorageKeys, type StoredValues } from "../StorageKeys";
import { StoredTables } from "../StoredTables";
import { migrateFormat2 } from "./MigrateFormat2";
import { SUCCESSORS, type OldCollection, type OldSite } from "./OldRecords";
import { readFormat1 } from "./ReadFormat1";

/** Reads format 2, or else format 1 by way of format 2, as today's site. With neither, the site is empty. */
export function readOlderFormat(
  values: StoredValues,
  { prefix }: StorageKeys,
  today: StoredTables<Collection>,
  time: PhoneTime,
): Site {
  const stored = new StoredTables(Object.keys(SUCCESSORS) as OldCollection[]);
  if (!readJournaled(values, new StorageKeys(prefix, 2), stored))
    readFormat1(values, new StorageKeys(prefix, 1), stored);
  for (const key of stored.damagedKeys) today.damagedKeys.add(key);
  for (const part of stored.damagedParts)
    today.damagedParts.add(part === "journal" ? part : SUCCESSORS[part]);
  return migrateFormat2(stored.tables as OldSite, today.damagedParts, time);
}
