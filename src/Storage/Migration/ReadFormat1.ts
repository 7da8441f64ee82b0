import { z } from "zod";

import type { Site } from "../Lamps/Site";
import { migrateVersion1 } from "./MigrateVersion1";
import type { SiteBuilder } from "./SiteBuilder";
import type { StoredValues } from "./StorageKeys";

const COLLECTIONS = [
  "groups",
  "devices",
  "timeSegments",
  "photoSegments",
  "lampNotes",
  "readings",
  "defaults",
  "testResults",
  "commandLog",
] as const;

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

/** Reads stored data of format 1 as today's site. With no such data, the site is empty. */
export function readVersion1(values: StoredValues, prefix: string, builder: SiteBuilder): Site {
  const keyOf = (name: string): string => `${prefix}:v1:${name}`;
  const through = new Map<string, number>();
  for (const collection of COLLECTIONS) {
    // A collection that never held anything has no key.
    if (!values.has(keyOf(collection))) continue;
    const stored = parseValue(values.get(keyOf(collection)), collectionSchema);
    if (!stored) builder.noteDamage(collection, keyOf(collection));
    through.set(collection, stored?.through ?? 0);
    for (const [key, record] of stored?.records ?? []) builder.apply([collection, key, record]);
  }

  const lastFolded = Math.max(0, ...through.values());
  const entries = [...values.keys()]
    .flatMap((key) => /:v1:journal:(\d+):0$/.exec(key)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => a - b);
  entries.forEach((entry, place) => {
    if (entry > Math.max(lastFolded, entries[place - 1] ?? 0) + 1) builder.damagedParts.add("journal");
    for (let part = 0, parts = 1; part < parts; part++) {
      const key = keyOf(`journal:${entry}:${part}`);
      const stored = parseValue(values.get(key), journalPartSchema);
      if (!stored && entry > lastFolded) builder.noteDamage("journal", key);
      parts = stored?.parts ?? parts;
      for (const change of stored?.changes ?? [])
        if (entry > (through.get(change[0]) ?? 0)) builder.apply(change);
    }
  });
  return migrateVersion1(builder, keyOf);
}
