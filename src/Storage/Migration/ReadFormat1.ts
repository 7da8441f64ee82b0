import { z } from "zod";

import { scheduleSchema } from "../../Lamps/Records";
import { COLLECTION_SCHEMAS } from "../../Lamps/Site";
import type { StorageKeys, StoredValues } from "../StorageKeys";
import type { StoredTables } from "../StoredTables";
import { migrateFormat1, format1DeviceSchema, format1NotesSchema } from "./MigrateFormat1";
import { oldGroupSchema, type OldCollection } from "./OldRecords";

const SCHEMAS = {
  groups: oldGroupSchema,
  devices: format1DeviceSchema,
  timeSegments: scheduleSchema,
  photoSegments: scheduleSchema,
  lampNotes: format1NotesSchema,
  readings: COLLECTION_SCHEMAS.readings,
  defaults: COLLECTION_SCHEMAS.defaults,
  testResults: COLLECTION_SCHEMAS.testResults,
  commandLog: COLLECTION_SCHEMAS.commandLog,
};
const COLLECTIONS = Object.keys(SCHEMAS) as (keyof typeof SCHEMAS)[];

/** `through` is the last journal entry that the records include. */
const collectionSchema = z.object({ through: z.int(), records: z.array(z.tuple([z.string(), z.unknown()])) });

/** An entry counts once its part 0 is there. */
const journalPartSchema = z.object({
  parts: z.int().min(1),
  changes: z.array(z.tuple([z.enum(COLLECTIONS), z.string(), z.unknown()])),
});

function parseValue<T>(text: string | null | undefined, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}

/** Fills the tables with the stored data of format 1, in the records of format 2. */
export function readFormat1(
  values: StoredValues,
  keys: StorageKeys,
  tables: StoredTables<OldCollection>,
): void {
  const keyOf = (name: string): string => keys.collection(name);
  const through = new Map<string, number>();
  for (const collection of COLLECTIONS) {
    // A collection that never held anything has no key.
    if (!values.has(keyOf(collection))) continue;
    const stored = parseValue(values.get(keyOf(collection)), collectionSchema);
    if (!stored) tables.noteDamage(collection, keyOf(collection));
    through.set(collection, stored?.through ?? 0);
    for (const [key, record] of stored?.records ?? []) tables.apply([collection, key, record]);
  }

  const lastFolded = Math.max(0, ...through.values());
  const entries = [...values.keys()]
    .flatMap((key) => /:v1:journal:(\d+):0$/.exec(key)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => a - b);
  entries.forEach((entry, place) => {
    if (entry > Math.max(lastFolded, entries[place - 1] ?? 0) + 1) tables.damagedParts.add("journal");
    for (let part = 0, parts = 1; part < parts; part++) {
      const key = keyOf(`journal:${entry}:${part}`);
      const stored = parseValue(values.get(key), journalPartSchema);
      if (!stored && entry > lastFolded) tables.noteDamage("journal", key);
      parts = stored?.parts ?? parts;
      for (const change of stored?.changes ?? [])
        if (entry > (through.get(change[0]) ?? 0)) tables.apply(change);
    }
  });

  for (const collection of COLLECTIONS) {
    for (const [key, record] of tables.tables[collection]) {
      const { data = null } = SCHEMAS[collection].safeParse(record);
      if (data === null) tables.noteDamage(collection, keyOf(collection));
      tables.apply([collection, key, data]);
    }
  }
  migrateFormat1(tables.tables, (collection) => tables.noteDamage(collection, keyOf(collection)));
}
