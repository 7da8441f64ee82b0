import type { SharedScan } from "../Bluetooth/SharedScan";
import type { Site } from "../Lamps/Site";
import { lampsOf, mergeTargets, type Target } from "../Lamps/Target";
import type { SiteStore } from "../Storage/SiteStore";
import { phoneTimeOf, type Cancel, type Clock } from "../Time/Clock";
import type { ConnectionPool } from "./ConnectionPool";
import type { OperationRunner } from "./OperationRunner";
import { NOT_HEARD } from "./LampResult";
import type { Operation } from "./Operation";
import { isDue, newlyDueOnWalk, recordUnreached } from "./Operations/OperationRules";
import {
  endedWith,
  hasBeenSilentTooLong,
  isFresh,
  isReadyToDial,
  reasonToGiveUp,
  waitingFrom,
  WALK_IDLE_MS,
} from "./ProgressRules";
import {
  failureOf,
  isActiveWalk,
  unfinishedLamps,
  type LampReference,
  type Run,
  type UnfinishedLamp,
} from "./Run";
import type { RunList } from "./RunList";

const TICK_MS = 250;

interface QueueSetup {
  runs: RunList;
  pool: ConnectionPool;
  runner: OperationRunner;
  scan: SharedScan;
  store: SiteStore;
  clock: Clock;
}

/** The app's one queue. It listens for the lamps of every run, and has each served as it is heard. */
export class CommandQueue {
  /** When each lamp of a run was last heard, on the listening clock, in the order in which they came into range. */
  private readonly heardAt = new Map<string, number>();
  private followedSite?: Site;
  private releaseScan?: Cancel;
  private cancelTick?: Cancel;

  constructor(private readonly setup: QueueSetup) {
    setup.pool.onRoom = () => this.advance();
    setup.scan.status.subscribe(() => this.advance());
  }

  /** Gives the run's id. It replaces the unsent work of the same type on the same lamps, except a walk's. */
  start(
    operation: Operation,
    targets: Target[],
    lamps: LampReference[] = lampsOf(this.setup.store.site, targets),
  ): number {
    this.withdraw(lamps, (run) => run.operation.type === operation.type && !run.walks);
    return this.addRun({ operation, targets, walks: false }, lamps);
  }

  /** There is one walk at a time. Another widens it, and a check outranks catching up. */
  walk(operation: Operation, targets: Target[]): number {
    const walk = this.setup.runs.all.find(isActiveWalk);
    if (!walk)
      return this.addRun({ operation, targets, walks: true }, lampsOf(this.setup.store.site, targets));
    const fields = {
      operation: walk.operation.type === "check" ? walk.operation : operation,
      targets: mergeTargets([...walk.targets, ...targets]),
      lastServedAt: this.now,
    };
    this.setup.runs.update(walk.id, { fields });
    this.followSite({ ...walk, ...fields });
    this.advance();
    return walk.id;
  }

  /** Goes again to the lamps that did not succeed, or to one of them. The others keep their results. */
  retry(runId: number, onlyHwId?: string): void {
    const run = this.setup.runs.find(runId);
    if (!run) return;
    const missed = [...run.lamps.values()].flatMap((progress) =>
      failureOf(progress) && (onlyHwId ?? progress.lamp.hwId) === progress.lamp.hwId ? progress.lamp : [],
    );
    this.setup.runner.endLiveTest();
    this.setup.runs.update(runId, {
      set: missed.flatMap((lamp) => (this.isDue(run, lamp) ? waitingFrom(lamp, this.now) : [])),
      drop: missed.flatMap((lamp) => (this.isDue(run, lamp) ? [] : lamp.hwId)),
      fields: { walks: isActiveWalk(run) },
    });
    this.advance();
  }

  /** No further frame goes out, but the answer to one in the air still counts. */
  stop(runId: number): void {
    this.setup.runner.endLiveTest(runId);
    const run = this.setup.runs.find(runId);
    const unfinished = run ? unfinishedLamps(run) : [];
    if (!run || unfinished.length === 0) return;
    this.cancelLinks(unfinished);
    this.giveUp(run, unfinished);
    this.advance();
  }

  stopAll(): void {
    for (const { id } of this.setup.runs.running) this.stop(id);
  }

  /** Cancels what is unsent to these lamps. A walk keeps those that are still due. */
  withdraw(lamps: LampReference[], isAffected: (run: Run) => boolean = () => true): void {
    for (const run of this.setup.runs.running.filter(isAffected)) {
      const unfinished = lamps.flatMap(({ hwId }) => {
        const progress = run.lamps.get(hwId);
        return progress && progress.stage !== "ended" ? progress : [];
      });
      const leaving = run.walks ? unfinished.filter(({ lamp }) => !this.isDue(run, lamp)) : unfinished;
      this.cancelLinks(leaving);
      this.setup.runs.update(run.id, { drop: leaving.map(({ lamp }) => lamp.hwId) });
    }
    this.advance();
  }

  /** Also drops their results, which say nothing about a lamp that has been moved, bound or imported anew. */
  forget(lamps: LampReference[]): void {
    this.withdraw(lamps);
    for (const run of this.setup.runs.all)
      this.setup.runs.update(run.id, {
        drop: lamps.flatMap(({ hwId }) => (run.lamps.get(hwId)?.stage === "ended" ? hwId : [])),
      });
  }

  private get now(): number {
    return this.setup.scan.listenedMs();
  }

  private isDue(run: Pick<Run, "operation" | "targets">, lamp: LampReference): boolean {
    return isDue(this.setup.store.site, run, lamp, phoneTimeOf(this.setup.clock));
  }

  private addRun(request: Pick<Run, "operation" | "targets" | "walks">, lamps: LampReference[]): number {
    const due = lamps.filter((lamp) => this.isDue(request, lamp));
    const run = this.setup.runs.add({
      ...request,
      lastServedAt: this.now,
      lamps: new Map(due.map((lamp) => [lamp.hwId, waitingFrom(lamp, this.now)])),
    });
    this.setup.runner.endLiveTest();
    this.advance();
    return run.id;
  }

  private cancelLinks(lamps: UnfinishedLamp[]): void {
    for (const { lamp, stage } of lamps) if (stage !== "waiting") this.setup.pool.cancel(lamp.hwId);
  }

  /** Ends those of the lamps that are waiting, and with them the run's walking. */
  private giveUp(run: Run, lamps: UnfinishedLamp[]): void {
    const ended = lamps.flatMap((progress) =>
      progress.stage === "waiting"
        ? { progress, failure: reasonToGiveUp(progress, this.heardAt.get(progress.lamp.hwId), this.now) }
        : [],
    );
    const unheard = ended.filter(({ failure }) => failure === NOT_HEARD);
    void this.setup.store.record((draft) =>
      unheard.forEach(({ progress }) => recordUnreached(draft, run, progress.lamp, NOT_HEARD)),
    );
    this.setup.runs.update(run.id, {
      set: ended.map(({ progress, failure }) => endedWith(progress, failure)),
      fields: { walks: false },
    });
  }

  private hear(hwId: string): void {
    const { now } = this;
    if (!isFresh(this.heardAt.get(hwId) ?? now, now)) this.heardAt.delete(hwId);
    this.heardAt.set(hwId, now);
    if (this.setup.runs.all.some((run) => isReadyToDial(run.lamps.get(hwId), now))) this.serveNext();
  }

  /** The user's latest request goes first, and a walk last. */
  private serveNext(): void {
    const { runs, scan, pool, runner } = this.setup;
    if (!scan.isListening || !pool.hasRoom) return;
    for (const run of runs.running.sort((a, b) => Number(a.walks) - Number(b.walks))) {
      for (const [hwId, heardAt] of this.heardAt) {
        const progress = run.lamps.get(hwId);
        if (!isReadyToDial(progress, heardAt) || !isFresh(heardAt, this.now) || pool.has(hwId)) continue;
        if (this.isDue(run, progress.lamp)) return void runner.serve(run.id, progress);
        runs.update(run.id, { drop: [hwId] });
      }
    }
  }

  private advance(): void {
    this.serveNext();
    if (this.setup.runs.running.length > 0) {
      this.releaseScan ??= this.setup.scan.hold(({ hwId }) => this.hear(hwId));
      this.cancelTick ??= this.setup.clock.after(TICK_MS, () => this.tick());
    } else {
      this.releaseScan?.();
      this.releaseScan = undefined;
      this.heardAt.clear();
    }
  }

  private tick(): void {
    this.cancelTick = undefined;
    const { runs, pool, store } = this.setup;
    // A lamp is silent while this phone is linked to it, which is no sign of its absence.
    for (const hwId of pool.connectedHwIds) this.heardAt.set(hwId, this.now);
    if (store.site !== this.followedSite) for (const run of runs.running) this.followSite(run);
    this.followedSite = store.site;
    for (const run of runs.running) {
      const unfinished = unfinishedLamps(run);
      const overdue = unfinished.filter((progress) =>
        run.walks
          ? this.now - run.lastServedAt >= WALK_IDLE_MS
          : progress.stage === "waiting" &&
            hasBeenSilentTooLong(progress, this.heardAt.get(progress.lamp.hwId), this.now),
      );
      if (overdue.length > 0) this.giveUp(run, overdue);
    }
    this.advance();
  }

  /** Drops the waiting lamps that are no longer due and, on a walk, takes in those that have become so. */
  private followSite(run: Run): void {
    this.setup.runs.update(run.id, {
      drop: unfinishedLamps(run).flatMap(({ lamp, stage }) =>
        stage === "waiting" && !this.isDue(run, lamp) ? lamp.hwId : [],
      ),
      set: newlyDueOnWalk(this.setup.store.site, run, phoneTimeOf(this.setup.clock)).map((lamp) =>
        waitingFrom(lamp, this.now),
      ),
    });
  }
}
