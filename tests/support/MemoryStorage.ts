import type { KeyValueStore } from "../../src/Storage/StorageKeys";

/** iOS keeps a longer value in a file of its own. */
const INLINE_LENGTH = 1024;

/**
 * AsyncStorage at its weakest, which is on iOS. A removal, and a write that shrinks a value out of its own file,
 * delete the file before the list of keys is rewritten, so a kill in between leaves a key without a value.
 * A failed read drops its key from the list in memory, and the next write of that list loses the value for good.
 */
export class MemoryStorage implements KeyValueStore {
  values: Map<string, string | null>;
  largestBytes = 0;
  writtenBytes = 0;
  /** Runs before each key is written or removed. It may throw, or never resolve. */
  beforeWrite: (key: string) => unknown = () => undefined;
  /** The next read of each of these fails. */
  readonly unreadableKeys = new Set<string>();
  private readonly keysWithoutFile = new Set<string>();
  private readonly droppedValues = new Map<string, string | null>();

  constructor(values: Iterable<readonly [string, string | null]> = []) {
    this.values = new Map(values);
  }

  afterKill() {
    return new MemoryStorage(
      [...this.droppedValues, ...this.values].map(([key, value]) => [
        key,
        this.keysWithoutFile.has(key) ? null : value,
      ]),
    );
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    const failed = keys.filter((key) => this.unreadableKeys.delete(key));
    for (const key of keys.filter((each) => failed.includes(each) || this.values.get(each) === null)) {
      this.droppedValues.set(key, this.values.get(key) ?? null);
      this.values.delete(key);
    }
    if (failed.length > 0) throw new Error("Failed to read storage file.");
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    await this.prepareWrite(key, value);
    this.largestBytes = Math.max(this.largestBytes, Buffer.byteLength(value));
    this.writtenBytes += Buffer.byteLength(value);
    this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      await this.prepareWrite(key, "");
      this.values.delete(key);
    }
  }

  private async prepareWrite(key: string, value: string) {
    if (value.length <= INLINE_LENGTH && (this.values.get(key)?.length ?? 0) > INLINE_LENGTH)
      this.keysWithoutFile.add(key);
    try {
      await this.beforeWrite(key);
    } finally {
      this.keysWithoutFile.delete(key);
    }
    if (value.length <= INLINE_LENGTH || !this.values.has(key)) this.droppedValues.clear();
  }
}
