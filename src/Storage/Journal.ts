import { str as crc32 } from "crc-32";

import { COLLECTIONS, COLLECTIONS_BY_HW_ID, type Collection, type Site } from "../Lamps/Site";
import { encodeLinkedLists, encodeList, nameOfList } from "./ChecksummedList";
import type { Change } from "./SiteDraft";
import { readValues, type KeyValueStore, type StorageKeys } from "./StorageKeys";

const CHANGES_PER_ENTRY = 250;
const SHORTEST_JOURNAL_TO_FOLD = 32_000;
/** In characters. Android cannot read back a value of about 2 MB. */
const LONGEST_VALUE = 1_500_000;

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
  /** The further keys of each collection, in use or left behind by a kill. */
  continuations: Map<Collection, string[]>;
  /** What a fold makes needless. */
  keysToRemove: Set<string>;
  /** To be copied before their keys are written again. */
  damagedValues: Map<string, string>;
  /** Of unbound lamps, which must leave the storage at once. */
  erasedIds: Set<string>;
  isFoldOverdue: boolean;
}

const NAMING_A_LAMP: Collection[] = ["devices", ...COLLECTIONS_BY_HW_ID];

/** The id and the hwId of each lamp that these changes unbind. */
export function idsErasedBy(changes: Change[]): string[] {
  const removals = changes.filter(
    ([collection, , record]) => record === null && NAMING_A_LAMP.includes(collection),
  );
  return removals.some(([collection]) => collection === "devices") ? removals.map(([, key]) => key) : [];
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

  /** Folding waits for the journal to reach a third of what it would rewrite, which keeps its cost per change flat. */
  get isFoldDue(): boolean {
    const { behind, collectionLengths, journalLength, erasedIds, isFoldOverdue } = this.state;
    const toRewrite = [...behind].reduce((sum, name) => sum + (collectionLengths.get(name) ?? 0), 0);
    return (
      isFoldOverdue ||
      erasedIds.size > 0 ||
      journalLength >= Math.max(SHORTEST_JOURNAL_TO_FOLD, toRewrite / 3)
    );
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
    for (const id of idsErasedBy(changes)) state.erasedIds.add(id);
  }

  /** Rewrites the collections that are behind, and empties the journal. */
  async fold(site: Site): Promise<JournalRange> {
    const { state, storage, keys } = this;
    for (const [key, text] of state.damagedValues) {
      if (text) await storage.setItem(keys.damagedCopy(key, crc32(text) >>> 0), text);
      state.damagedValues.delete(key);
    }
    if (state.erasedIds.size > 0) await this.eraseFromDamagedCopies([...state.erasedIds]);
    for (const collection of state.range ? state.behind : COLLECTIONS) {
      await this.writeCollection(collection, [...site[collection]]);
      state.behind.delete(collection);
    }
    const last = state.range?.last ?? 0;
    const range = { first: last + 1, last };
    await this.commit(range);
    state.journalLength = 0;
    if (state.keysToRemove.size > 0) await storage.multiRemove([...state.keysToRemove]);
    state.keysToRemove.clear();
    state.erasedIds.clear();
    state.isFoldOverdue = false;
    return range;
  }

  /** The first key is written last, and its continuations have new names, so a kill leaves the old ones whole. */
  private async writeCollection(collection: Collection, records: unknown[]): Promise<void> {
    const { state, storage, keys } = this;
    const [first, ...rest] = encodeLinkedLists(records, LONGEST_VALUE);
    const continuations = new Map(
      rest.map((text) => [keys.continuation(collection, nameOfList(text)), text]),
    );
    for (const [key, text] of continuations) await storage.setItem(key, text);
    await storage.setItem(keys.collection(collection), first);
    const stale = state.continuations.get(collection)?.filter((key) => !continuations.has(key)) ?? [];
    if (stale.length > 0) await storage.multiRemove(stale);
    state.continuations.set(collection, [...continuations.keys()]);
    state.collectionLengths.set(collection, first.length);
  }

  private async eraseFromDamagedCopies(ids: string[]): Promise<void> {
    const { storage, keys } = this;
    for (const [key, text] of await readValues(storage, (each) => keys.isDamagedCopy(each))) {
      const lines = text?.split("\n") ?? [];
      const kept = lines.filter((line) => !ids.some((id) => line.includes(`${id}"`)));
      if (kept.length < lines.length) await storage.setItem(key, kept.join("\n"));
    }
  }

  private async commit(range: JournalRange): Promise<void> {
    await this.storage.setItem(this.keys.journalRange, encodeJournalRange(range));
    this.state.range = range;
  }
}
