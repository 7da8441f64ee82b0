import type { KeyValueStore } from "../../src/Storage/StoredFormat";

/** AsyncStorage at its weakest: only a single key's write or removal is atomic. */
export class MemoryStorage implements KeyValueStore {
  values = new Map<string, string>();
  largestBytes = 0;
  /** Runs before each key is written or removed. It may throw, or never resolve. */
  beforeWrite: (key: string) => unknown = () => undefined;

  constructor(values: Iterable<readonly [string, string]> = []) {
    this.values = new Map(values);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    await this.beforeWrite(key);
    this.largestBytes = Math.max(this.largestBytes, Buffer.byteLength(value));
    this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      await this.beforeWrite(key);
      this.values.delete(key);
    }
  }
}
