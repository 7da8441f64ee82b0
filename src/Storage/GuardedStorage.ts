import { Problem } from "../Lamps/Problem";
import type { KeyValueStore, StoredValues } from "./StorageKeys";

/**
 * When iOS fails to read a value, it drops the key from its list in memory, and the next write stores that list.
 * Only a new process finds the value again, so until then this refuses to list or write anything.
 */
export class GuardedStorage implements KeyValueStore {
  private unreadKeys: string[] = [];

  constructor(private readonly storage: KeyValueStore) {}

  async getAllKeys(): Promise<readonly string[]> {
    const keys = await this.storage.getAllKeys();
    if (this.unreadKeys.some((key) => !keys.includes(key)))
      throw new Problem("Part of the stored data could not be read. Close the app fully, and open it again.");
    this.unreadKeys = [];
    return keys;
  }

  async multiGet(keys: readonly string[]): ReturnType<KeyValueStore["multiGet"]> {
    try {
      return await this.storage.multiGet(keys);
    } catch (error) {
      this.unreadKeys.push(...keys);
      throw error;
    }
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.unreadKeys.length > 0) await this.getAllKeys();
    return this.storage.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    if (this.unreadKeys.length > 0) await this.getAllKeys();
    return this.storage.multiRemove(keys);
  }

  /** Key by key, since one value that cannot be read fails all that were asked for with it. */
  async readWhatCanBeRead(isWanted: (key: string) => boolean): Promise<StoredValues> {
    const keys = (await this.storage.getAllKeys()).filter(isWanted);
    const values: StoredValues = new Map();
    for (const key of keys) values.set(key, (await this.multiGet([key]).catch(() => []))[0]?.[1] ?? null);
    return values;
  }
}
