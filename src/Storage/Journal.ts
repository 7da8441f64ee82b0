import { str as crc32 } from "crc-32";

import { COLLECTIONS, type Collection, type Site } from "../Lamps/Site";
import { encodeList } from "./ChecksummedList";
import type { Change } from "./SiteDraft";
import type { KeyValueStore, StorageKeys } from "./StorageKeys";

const CHANGES_PER_ENTRY = 250;
const SHORTEST_JOURNAL_TO_FOLD = 32_000;

/** The entries that count. Writing it commits a change, and it shows up an entry that has gone missing. */
export interface JournalRange {
  first: number;
  last: number;
}

export interface JournalState {
  /** `undefined` until the collections' keys have been written for the first time. */
  range: JournalRange | undefined;
  /** Collections whose own key lacks something that the journal has. */
  behind: Set<Collection>;
  /** In characters, as are the collections'. */
  journalLength: number;
  collectionLengths: Map<Collection, number>;
  /** What a fold makes needless. */
  keysToRemove: Set<string>;
  /** To be copied before their keys are written again. */
  damagedValues: Map<string, string>;
  isFoldOverdue: boolean;
}

function encodeJournalRange({ first, last }: JournalRange): string {
  return JSON.stringify([first, last, crc32(`${first} ${last}`)]);
}

export function decodeJournalRange(text: string | null | undefined): JournalRange | undefined {
  const [first = 0, last = 0] = text?.match(/\d+/g)?.map(Number) ?? [];
  return text === encodeJournalRange({ first, last }) ? { first, last } : undefined;
}

/**
 * Stores each change as a small entry, so that it is whole or absent after a kill and costs the same on any
 * site. An entry holds whole records, so replaying it over a collection that already has it does no harm.
 */
export class Journal {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly keys: StorageKeys,
    private readonly state: JournalState,
  ) {}

  /** Folding waits for the journal to reach a quarter of what it would rewrite, which keeps its cost per change flat. */
  get isFoldDue(): boolean {
    const { behind, collectionLengths, journalLength, isFoldOverdue } = this.state;
    const toRewrite = [...behind].reduce((sum, name) => sum + (collectionLengths.get(name) ?? 0), 0);
    return isFoldOverdue || journalLength >= Math.max(SHORTEST_JOURNAL_TO_FOLD, toRewrite / 4);
  }

  /** `site` is the one that the changes apply to. */
  async append(site: Site, changes: Change[]): Promise<void> {
    const { state } = this;
    let { first, last } = state.range ?? (await this.fold(site));
    let length = 0;
    for (let start = 0; start < changes.length; start += CHANGES_PER_ENTRY) {
      const key = this.keys.journalEntry(++last);
      const text = encodeList(changes.slice(start, start + CHANGES_PER_ENTRY));
      state.keysToRemove.add(key);
      await this.storage.setItem(key, text);
      length += text.length;
    }
    await this.commit({ first, last });
    state.journalLength += length;
    for (const [collection] of changes) state.behind.add(collection);
  }

  /** Rewrites the collections that are behind, and empties the journal. */
  async fold(site: Site): Promise<JournalRange> {
    const { state, storage, keys } = this;
    for (const [key, text] of state.damagedValues) {
      if (text) await storage.setItem(keys.damagedCopy(key, crc32(text) >>> 0), text);
      state.damagedValues.delete(key);
    }
    for (const collection of state.range ? state.behind : COLLECTIONS) {
      const text = encodeList([...site[collection]]);
      await storage.setItem(keys.collection(collection), text);
      state.collectionLengths.set(collection, text.length);
      state.behind.delete(collection);
    }
    const last = state.range?.last ?? 0;
    const range = { first: last + 1, last };
    await this.commit(range);
    state.journalLength = 0;
    if (state.keysToRemove.size > 0) await storage.multiRemove([...state.keysToRemove]);
    state.keysToRemove.clear();
    state.isFoldOverdue = false;
    return range;
  }

  private async commit(range: JournalRange): Promise<void> {
    await this.storage.setItem(this.keys.journalRange, encodeJournalRange(range));
    this.state.range = range;
  }
}
