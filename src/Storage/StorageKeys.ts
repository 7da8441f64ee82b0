const STORAGE_VERSION = 3;

/** The part of AsyncStorage that the app uses. Only a single key's write or removal is taken to be atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** By key. iOS can list a key that has no value. */
export type StoredValues = Map<string, string | null>;

export async function readValues(
  storage: KeyValueStore,
  isWanted: (key: string) => boolean,
): Promise<StoredValues> {
  const keys = (await storage.getAllKeys()).filter(isWanted);
  return new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
}

/** The names of one site's keys. Sites with different prefixes share nothing. */
export class StorageKeys {
  readonly journalRange: string;

  constructor(
    readonly prefix: string,
    readonly version = STORAGE_VERSION,
  ) {
    this.journalRange = `${prefix}:v${version}:journalRange`;
  }

  collection(collection: string): string {
    return `${this.prefix}:v${this.version}:${collection}`;
  }

  /** Of a collection that is too long for one key. */
  continuation(collection: string, name: string): string {
    return `${this.collection(collection)}:${name}`;
  }

  journalEntry(entry: number): string {
    return `${this.prefix}:v${this.version}:journal:${entry}`;
  }

  /** The checksum keeps a second damage to the same key from overwriting the first one's copy. */
  damagedCopy(key: string, checksum: number): string {
    return `${this.prefix}:damaged:${checksum}${key.slice(this.prefix.length)}`;
  }

  isDamagedCopy(key: string): boolean {
    return key.startsWith(`${this.prefix}:damaged:`);
  }

  owns(key: string): boolean {
    return key.startsWith(`${this.prefix}:`);
  }

  /** `undefined` for a key that holds no current data of this site. */
  versionOf(key: string): number | undefined {
    const version = this.owns(key) ? /^:v(\d+):/.exec(key.slice(this.prefix.length))?.[1] : undefined;
    return version === undefined ? undefined : Number(version);
  }

  journalEntryOf(key: string): number | undefined {
    const entry = Number(key.slice(key.lastIndexOf(":") + 1));
    return key === this.journalEntry(entry) ? entry : undefined;
  }
}
