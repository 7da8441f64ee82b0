import { createStore, type StoreApi } from "zustand/vanilla";

import type { LampContext } from "../Lamps/Choices";
import { messageOf, Problem } from "../Lamps/Problem";
import { COLLECTION_SCHEMAS, type Site } from "../Lamps/Site";
import { phoneTimeOf, SECOND, type Cancel, type Clock } from "../Time/Clock";
import { Journal } from "./Journal";
import type { LoadedSite } from "./LoadSite";
import { SiteDraft, type Change } from "./SiteDraft";
import type { KeyValueStore, StorageKeys } from "./StorageKeys";

const SAVE_AGAIN_MS = 2 * SECOND;

export interface StoreSetup {
  storage: KeyValueStore;
  keys: StorageKeys;
  clock: Clock;
  newId: () => string;
  keptSchedule: LampContext["keptSchedule"];
}

function saveProblem(cause: string): Problem {
  return new Problem(`Could not save on this phone: ${cause}`);
}

/** The site, in memory and on the phone. Edits run in turn, each on the latest site. */
export class SiteStore {
  readonly state: StoreApi<Site>;
  /** Why something that `record` has shown is not stored yet. */
  readonly unsavedReason = createStore<string | undefined>(() => undefined);
  /** Called with each edit's changes, once the site has them. */
  onChanges: (changes: Change[]) => void = () => undefined;
  private readonly journal: Journal;
  private unsaved: Change[] = [];
  private lastTask: Promise<unknown> = Promise.resolve();
  private cancelUpkeep?: Cancel;

  constructor(
    private readonly setup: StoreSetup,
    { site, journal }: LoadedSite,
  ) {
    this.state = createStore(() => site);
    this.journal = new Journal(setup.storage, setup.keys, journal);
  }

  get site(): Site {
    return this.state.getState();
  }

  get context(): LampContext {
    return { ...phoneTimeOf(this.setup.clock), keptSchedule: this.setup.keptSchedule };
  }

  /** For what is chosen or about to be done. Nobody sees it until it is stored, and it rejects if that fails. */
  change<T>(edit: (draft: SiteDraft) => T): Promise<T> {
    return this.inTurn(async () => {
      const { result, site, changes } = this.applyToDraft(edit);
      if (changes.length > 0) await this.save(changes);
      this.publish(site, changes);
      return result;
    });
  }

  /** For what has already happened. It holds even if it cannot be stored, and is then stored as soon as it can. */
  record<T>(edit: (draft: SiteDraft) => T): Promise<T> {
    return this.inTurn(async () => {
      const { result, site, changes } = this.applyToDraft(edit);
      this.unsaved = this.unsaved.concat(changes);
      this.publish(site, changes);
      await this.saveRecorded();
      return result;
    });
  }

  private publish(site: Site, changes: Change[]): void {
    this.state.setState(site, true);
    this.onChanges(changes);
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private applyToDraft<T>(edit: (draft: SiteDraft) => T): { result: T; site: Site; changes: Change[] } {
    const draft = new SiteDraft(this.site, this.context, this.setup.newId);
    const result = edit(draft);
    const { site, changes } = draft;
    for (const [collection, , record] of changes) {
      const issue =
        record === null ? undefined : COLLECTION_SCHEMAS[collection].safeParse(record).error?.issues[0];
      if (issue) throw saveProblem(`${[collection, ...issue.path].join(" ")}: ${issue.message}`);
    }
    return { result, site, changes };
  }

  private async save(changes: Change[]): Promise<void> {
    try {
      await this.journal.append(this.site, this.unsaved.concat(changes));
    } catch (error) {
      throw saveProblem(messageOf(error));
    }
    this.unsaved = [];
    this.unsavedReason.setState(undefined, true);
    this.planFold();
  }

  private async saveRecorded(): Promise<void> {
    if (this.unsaved.length === 0) return this.planFold();
    try {
      await this.save([]);
    } catch (error) {
      this.unsavedReason.setState(messageOf(error), true);
      this.planUpkeep(SAVE_AGAIN_MS, () => this.saveRecorded());
    }
  }

  private planFold(): void {
    if (!this.journal.isFoldDue) return;
    // A failed fold loses nothing: the journal stays, and the next change tries again.
    this.planUpkeep(
      0,
      async () => this.unsaved.length === 0 && this.journal.fold(this.site).catch(() => undefined),
    );
  }

  private planUpkeep(ms: number, task: () => Promise<unknown>): void {
    this.cancelUpkeep?.();
    this.cancelUpkeep = this.setup.clock.after(ms, () => void this.inTurn(task));
  }
}
