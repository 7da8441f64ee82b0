import { createStore, type StoreApi } from "zustand/vanilla";

import { SECOND, type Cancel, type Clock } from "../Time/Clock";
import { messageOf, Problem } from "../Lamps/Problem";
import { SiteDraft, type Change, type Site } from "../Lamps/Site";
import { loadSite, type LoadedSite } from "./LoadSite";
import { writeValue, type KeyValueStore, type StorageKeys } from "./StoredFormat";

const CHANGES_PER_PART = 500;
const MAX_JOURNAL_KEYS = 200;
const QUIET_BEFORE_FOLD_MS = 3 * SECOND;

export interface StoreSetup {
  storage: KeyValueStore;
  keys: StorageKeys;
  clock: Clock;
  newId: () => string;
}

/**
 * The site, in memory and on the phone. A change is one small journal entry, so it is whole or absent
 * after a kill and costs the same on any site. Quiet moments fold the journal into the collections' keys.
 */
export class SiteStore {
  readonly state: StoreApi<Site>;
  private readonly journal: Omit<LoadedSite, "site">;
  private lastTask: Promise<unknown> = Promise.resolve();
  private cancelFold?: Cancel;

  private constructor(
    private readonly setup: StoreSetup,
    { site, ...journal }: LoadedSite,
  ) {
    this.state = createStore(() => site);
    this.journal = journal;
  }

  static async open(setup: StoreSetup): Promise<SiteStore> {
    return new SiteStore(setup, await loadSite(setup.storage, setup.keys));
  }

  get site(): Site {
    return this.state.getState();
  }

  /** Edits run in turn on the latest site. Nobody sees a change until it is stored. */
  change<T>(edit: (draft: SiteDraft) => T): Promise<T> {
    return this.inTurn(async () => {
      const draft = new SiteDraft(this.site, this.setup.clock, this.setup.newId);
      const result = edit(draft);
      if (draft.changes.length === 0) return result;
      try {
        await this.append(draft.changes);
      } catch (error) {
        throw new Problem(`Could not save on this phone: ${messageOf(error)}`);
      }
      this.state.setState(draft.site, true);
      this.planFold();
      return result;
    });
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private async append(changes: Change[]): Promise<void> {
    const entry = this.journal.lastEntry + 1;
    const parts = Math.ceil(changes.length / CHANGES_PER_PART);
    const written: string[] = [];
    try {
      for (let part = parts - 1; part >= 0; part--) {
        const key = this.setup.keys.journal(entry, part);
        const slice = changes.slice(part * CHANGES_PER_PART, (part + 1) * CHANGES_PER_PART);
        written.push(key);
        this.journal.journalKeys.add(key);
        await this.setup.storage.setItem(key, writeValue({ parts, changes: slice }));
      }
    } catch (error) {
      // Gives the room back. Should this fail too, the next change takes the same entry number.
      await this.removeJournalKeys(written).catch(() => undefined);
      throw error;
    }
    this.journal.lastEntry = entry;
    for (const [collection] of changes) this.journal.behind.add(collection);
  }

  private planFold(): void {
    this.cancelFold?.();
    const delay = this.journal.journalKeys.size >= MAX_JOURNAL_KEYS ? 0 : QUIET_BEFORE_FOLD_MS;
    // A failed fold loses nothing: the journal stays, and the next change tries again.
    this.cancelFold = this.setup.clock.after(delay, () =>
      this.inTurn(() => this.fold()).catch(() => undefined),
    );
  }

  private async fold(): Promise<void> {
    const { behind, journalKeys, lastEntry } = this.journal;
    for (const collection of behind) {
      const value = writeValue({ through: lastEntry, records: [...this.site[collection]] });
      await this.setup.storage.setItem(this.setup.keys.collection(collection), value);
      behind.delete(collection);
    }
    await this.removeJournalKeys([...journalKeys]);
  }

  /** Heads go first, so that no kill leaves an entry without one of its parts. */
  private async removeJournalKeys(keys: string[]): Promise<void> {
    const isHead = (key: string): boolean => this.setup.keys.journalPlace(key)?.part === 0;
    for (const batch of [keys.filter(isHead), keys.filter((key) => !isHead(key))]) {
      if (batch.length > 0) await this.setup.storage.multiRemove(batch);
    }
    for (const key of keys) this.journal.journalKeys.delete(key);
  }
}
