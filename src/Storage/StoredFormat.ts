import { z } from "zod";

import { Problem } from "../Lamps/Problem";
import { COLLECTIONS, type Collection } from "../Lamps/Site";

export const STORAGE_VERSION = 1;

/** The part of AsyncStorage that the app uses. Only `setItem` is taken to be atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The names of one site's keys. Sites with different prefixes share nothing. */
export class StorageKeys {
  constructor(readonly prefix: string) {}

  collection(collection: Collection): string {
    return `${this.prefix}:v${STORAGE_VERSION}:${collection}`;
  }

  journal(entry: number, part: number): string {
    return `${this.prefix}:v${STORAGE_VERSION}:journal:${entry}:${part}`;
  }

  owns(key: string): boolean {
    return key.startsWith(`${this.prefix}:v`);
  }

  versionOf(key: string): number {
    return parseInt(key.slice(`${this.prefix}:v`.length), 10);
  }

  journalPlace(key: string): { entry: number; part: number } | undefined {
    const match = /:journal:(\d+):(\d+)$/.exec(key);
    return match ? { entry: Number(match[1]), part: Number(match[2]) } : undefined;
  }
}

/** `through` is the last journal entry that the records include. */
export const storedCollectionSchema = z.object({
  through: z.int(),
  records: z.array(z.tuple([z.string(), z.unknown()])),
});

/** An entry counts once its part 0 is there, which is written last. */
export const journalPartSchema = z.object({
  parts: z.int().min(1),
  changes: z.array(z.tuple([z.enum(COLLECTIONS), z.string(), z.unknown()])),
});

export function newerData(): Problem {
  return new Problem("The stored data is from a newer version of this app. Update the app to open it.");
}

export function damagedData(what: string): Problem {
  return new Problem(`The stored data is damaged (${what}).`);
}

export function writeValue(value: object): string {
  return JSON.stringify({ version: STORAGE_VERSION, ...value });
}

export function readValue<T>(text: string | null | undefined, schema: z.ZodType<T>, what: string): T {
  let value: unknown;
  try {
    value = JSON.parse(text ?? "");
  } catch {
    throw damagedData(what);
  }
  const version = z.object({ version: z.int() }).safeParse(value).data?.version ?? 0;
  if (version > STORAGE_VERSION) throw newerData();
  const { data, error } = schema.safeParse(value);
  if (error || version !== STORAGE_VERSION) throw damagedData(what);
  return data;
}
