import { createStore } from "zustand/vanilla";

import { SECOND, type Cancel } from "../Time/Clock";
import { ownerKey } from "../Lamps/Schedule";
import type { Owner, Site } from "../Lamps/Site";
import type { Operation, RunKind } from "./Operation";
import { noteUnreached } from "./Results";
import { Run } from "./Run";
import { isMissed, isRunOf, type RunView } from "./RunView";
import { ConnectionPool, type RadioSetup } from "./ConnectionPool";
import type { LampRef } from "./ConnectedLamp";

const TICK_MS = 250;
const DOUBLE_TAP_MS = SECOND;
const KEPT_ENDED_RUNS = 30;

function topicOf({ kind, owner }: Operation): string {
  return `${kind} ${ownerKey(owner)}`;
}

/** The app's one queue. It listens for the lamps of every run and hands them to the pool as heard. */
export class CommandQueue {
  /** The last to start or end comes first. An ended run stays for its page to show. */
  readonly views = createStore<RunView[]>(() => []);
  private runs: Run[] = [];
  private readonly pool: ConnectionPool;
  private lastStart = { request: "", at: 0, runId: 0 };
  private followedSite?: Site;
  private releaseScan?: Cancel;
  private cancelTick?: Cancel;

  constructor(private readonly setup: RadioSetup) {
    this.pool = new ConnectionPool(setup, () => this.advance());
    setup.scan.status.subscribe((status) => {
      if (status !== "listening") for (const run of this.runs) run.forgetWhoIsInRange();
      this.advance();
    });
  }

  /** Returns the run's id. */
  start(operation: Operation, lamps: LampRef[]): number {
    const { clock, scan } = this.setup;
    const request = JSON.stringify([topicOf(operation), operation.value, lamps.map(({ hwId }) => hwId)]);
    const last = this.lastStart;
    const isRepeat = request === last.request && clock.now() - last.at < DOUBLE_TAP_MS;
    if (isRepeat && this.find(last.runId)?.view.running) return last.runId;

    this.withdrawFrom(lamps, [operation.kind, ...(operation.supersedes ?? [])]);
    const run = new Run(last.runId + 1, operation, () => scan.listenedMs());
    for (const { id, hwId } of lamps) run.add({ id, hwId });
    this.lastStart = { request, at: clock.now(), runId: run.id };
    this.runs = [
      run,
      ...this.runs.filter(
        (older, age) =>
          older.jobs.size > 0 || (age < KEPT_ENDED_RUNS && topicOf(older.operation) !== topicOf(operation)),
      ),
    ];
    this.endLiveViews();
    this.advance();
    return run.id;
  }

  /** Goes again to the lamps that did not succeed, or to one of them. The others keep their results. */
  retry(runId: number, onlyHwId?: string): void {
    const run = this.find(runId);
    if (!run) return;
    if (!run.view.running) run.walking = false;
    for (const result of run.view.results.values()) {
      if (isMissed(result) && (onlyHwId ?? result.lamp.hwId) === result.lamp.hwId) run.add(result.lamp);
    }
    this.runs = [run, ...this.runs.filter((other) => other !== run)];
    this.lastStart.request = "";
    this.advance();
  }

  stop(runId: number): void {
    this.find(runId)?.stop();
    for (const call of this.pool.calls.values()) if (call.job.run.id === runId) this.pool.cancel(call);
    this.lastStart.request = "";
    this.advance();
  }

  /** Cancels all that is unsent to these lamps, after a move, an unbinding or an import. */
  withdraw(lamps: LampRef[]): void {
    this.withdrawFrom(lamps);
    this.advance();
  }

  isRunning(owner: Owner, kinds: readonly RunKind[]): boolean {
    return this.runs.some(({ view }) => view.running && isRunOf(view, owner, kinds));
  }

  isLinked(hwId: string): boolean {
    return this.pool.calls.has(hwId);
  }

  setForeground(inForeground: boolean): void {
    this.setup.scan.setForeground(inForeground);
    if (!inForeground) this.pool.pauseAll();
  }

  private find(runId: number): Run | undefined {
    return this.runs.find((run) => run.id === runId);
  }

  private withdrawFrom(lamps: LampRef[], kinds?: RunKind[]): void {
    this.lastStart.request = "";
    for (const run of this.runs) {
      if (kinds && !kinds.includes(run.operation.kind)) continue;
      for (const { hwId } of lamps) {
        run.drop(hwId);
        const call = this.pool.calls.get(hwId);
        if (call?.job.run !== run) continue;
        call.visit.withdrawn = true;
        this.pool.cancel(call);
      }
    }
  }

  private endLiveViews(): void {
    for (const call of this.pool.calls.values()) if (call.stage === "staying") this.pool.cancel(call);
  }

  private hear(hwId: string): void {
    const becameReady = this.runs.filter((run) => run.hear(hwId));
    if (becameReady.length > 0) this.advance();
  }

  private advance(): void {
    this.dialNext();
    this.publish();
    if (this.runs.some((run) => run.jobs.size > 0)) {
      this.releaseScan ??= this.setup.scan.hold(({ hwId }) => this.hear(hwId));
      this.cancelTick ??= this.setup.clock.after(TICK_MS, () => this.tick());
    } else {
      this.releaseScan?.();
      this.releaseScan = undefined;
    }
  }

  /** The user's latest request goes first, and a walk last. */
  private dialNext(): void {
    const { pool } = this;
    if (!this.setup.scan.isListening || !pool.hasFreeLine) return;
    for (const run of [...this.runs].sort((a, b) => Number(a.walking) - Number(b.walking))) {
      const job = run.next(this.setup.store.site, (hwId) => this.isLinked(hwId));
      if (job) return pool.call(job);
    }
  }

  private tick(): void {
    this.cancelTick = undefined;
    const { site } = this.setup.store;
    for (const run of [...this.runs]) {
      // A lamp is silent while this phone is linked to it, which is no sign of its absence.
      for (const [hwId, { stage }] of this.pool.calls) if (stage !== "dialling") run.hear(hwId);
      if (site !== this.followedSite) run.follow(site);
      void this.expire(run);
    }
    this.followedSite = site;
    this.advance();
  }

  private async expire(run: Run): Promise<void> {
    const overdue = run.takeOverdue();
    if (overdue.length === 0) return;
    await this.pool.note((draft) => overdue.forEach(([job, miss]) => noteUnreached(draft, job, miss)));
    for (const [job, miss] of overdue) run.finish(job, miss);
    this.advance();
  }

  private publish(): void {
    const shown = this.views.getState();
    const wasRunning = new Set(shown.flatMap(({ id, running }) => (running ? id : [])));
    const justEnded = (run: Run): number => Number(run.jobs.size === 0 && wasRunning.has(run.id));
    this.runs.sort((a, b) => justEnded(b) - justEnded(a));
    const views = this.runs.map((run) => run.view).filter((view) => view.results.size > 0);
    if (views.length !== shown.length || views.some((view, index) => view !== shown[index])) {
      this.views.setState(views, true);
    }
  }
}
