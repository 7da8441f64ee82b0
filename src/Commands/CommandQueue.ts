import type { SharedScan } from "../Bluetooth/SharedScan";
import type { WalkOutcome } from "../Lamps/Records";
import { devicesByHwId } from "../Lamps/Site";
import { lampsOf, mergeTargets, type Target } from "../Lamps/Target";
import type { Cancel } from "../Time/Clock";
import type { ConnectionPool, DialEnding } from "./ConnectionPool";
import type { LampConnection } from "./LampConnection";
import type { ContactSetup } from "./LampContact";
import { NOT_HEARD, PausedByPhone, STOPPED, walkOutcomeOf, type Found, type LampResult } from "./LampResult";
import type { LiveTest } from "./LiveTest";
import { performOperation, recordUnreached } from "./PerformOperation";
import {
  afterContact,
  afterFailedDial,
  dialLimitMs,
  hasBeenSilentTooLong,
  isFresh,
  isReadyToDial,
  LISTEN_MS,
  reasonToGiveUp,
  waitingAgain,
  waitingFrom,
  WALK_IDLE_MS,
} from "./ProgressRules";
import {
  failureOf,
  isActiveWalk,
  unfinishedLamps,
  type LampProgress,
  type LampReference,
  type Operation,
  type Run,
  type UnfinishedLamp,
} from "./Run";
import type { RunChange, RunList } from "./RunList";
import { basisOf, hwIdsAffectedBy, isDue, isOvertaken, upkeepOf } from "./RunUpkeep";
import { SettingsContact } from "./SettingsContact";

const TICK_MS = 250;

interface QueueSetup extends ContactSetup {
  runs: RunList;
  pool: ConnectionPool;
  scan: SharedScan;
  liveTest: LiveTest;
}

/** The app's one queue, and the one owner of progress. It listens for the lamps of every run, and serves each as it is heard. */
export class CommandQueue {
  /** Told how far a run has got with a lamp, before the lamp's progress shows it. */
  onWalkOutcome: (run: Run, hwId: string, outcome: WalkOutcome) => Promise<void> | void = () => undefined;
  /** When each lamp was last heard, on the listening clock, in the order in which they came into range. */
  private readonly heardAt = new Map<string, number>();
  private releaseScan?: Cancel;
  private cancelTick?: Cancel;

  constructor(private readonly setup: QueueSetup) {
    const { pool, scan, store, runs } = setup;
    pool.onRoom = () => this.advance();
    scan.status.subscribe(() => this.advance());
    store.onChanges = (changes) =>
      runs.all.length > 0 && this.followSite(hwIdsAffectedBy(store.site, changes));
  }

  /** Gives the run's id. It replaces the unsent work of the same operation on the same lamps, except a walk's. */
  start(
    operation: Operation,
    targets: Target[],
    lamps: LampReference[] = lampsOf(this.setup.store.site, targets),
    found?: Found,
  ): number {
    this.withdraw(lamps, operation);
    return this.addRun({ operation, targets, walks: false }, lamps, found);
  }

  /** A second walk of the same operation widens the first. */
  walk(operation: Operation, targets: Target[]): number {
    const { runs, store } = this.setup;
    const walk = runs.all.find((run) => run.operation === operation && isActiveWalk(run));
    if (!walk) return this.addRun({ operation, targets, walks: true }, lampsOf(store.site, targets));
    runs.update(walk.id, {
      fields: { targets: mergeTargets([...walk.targets, ...targets]), lastServedAt: this.now },
    });
    this.followSite();
    return walk.id;
  }

  /** Goes again to those of the lamps that did not succeed. The others keep their results. */
  retry(runId: number, hwIds: string[] = [...(this.setup.runs.find(runId)?.lamps.keys() ?? [])]): void {
    const run = this.setup.runs.find(runId);
    if (!run) return;
    const missed = hwIds.flatMap((hwId) => (failureOf(run.lamps.get(hwId)) && run.lamps.get(hwId)) ?? []);
    this.setup.liveTest.end();
    this.setup.runs.update(runId, {
      set: missed.map(({ lamp }) => waitingFrom(lamp, basisOf(this.setup.store, run, lamp), this.now)),
      fields: { walks: isActiveWalk(run) },
    });
    this.followSite(new Set(hwIds));
  }

  /** No further frame goes out, but the answer to one in the air still counts. */
  stop(runId: number): void {
    this.setup.liveTest.end(runId);
    const run = this.setup.runs.find(runId);
    const unfinished = run ? unfinishedLamps(run) : [];
    if (!run || unfinished.length === 0) return;
    for (const { lamp, stage } of unfinished) if (stage !== "waiting") this.setup.pool.cancel(lamp.hwId);
    this.giveUp(run, unfinished);
    this.advance();
  }

  stopAll(): void {
    for (const { id } of this.setup.runs.running) this.stop(id);
  }

  /** Waits no more for lamps outside these targets, and lets those under way end. With `servesHeard`, also those in range. */
  narrowWalk(walk: Run, targets: Target[], { servesHeard = false } = {}): void {
    if (targets.length > 0) {
      this.setup.runs.update(walk.id, { fields: { targets } });
      return this.followSite();
    }
    const left = unfinishedLamps(walk).filter(
      ({ lamp, stage, lastMiss }) =>
        stage === "waiting" && !(servesHeard && !lastMiss && isFresh(this.heardAt.get(lamp.hwId), this.now)),
    );
    this.apply(walk, { drop: left.map(({ lamp }) => lamp.hwId), fields: { walks: false } });
    this.advance();
  }

  /** Cancels what is unsent to these lamps, of one operation or of any. A walk keeps them. */
  withdraw(lamps: LampReference[], operation?: Operation): void {
    for (const run of this.setup.runs.running) {
      if (run.walks || run.operation !== (operation ?? run.operation)) continue;
      const drop = lamps.flatMap(({ hwId }) =>
        (run.lamps.get(hwId)?.stage ?? "ended") === "ended" ? [] : hwId,
      );
      this.apply(run, { drop });
    }
    this.advance();
  }

  /** Brings every run up to date with what is known of these lamps, or of all. */
  followSite(hwIds?: ReadonlySet<string>): void {
    const { runs, store } = this.setup;
    for (const run of runs.all) {
      const lamps =
        hwIds ?? new Set([...run.lamps.keys(), ...(run.walks ? devicesByHwId(store.site).keys() : [])]);
      this.apply(run, upkeepOf({ site: store.site, context: store.context }, run, lamps, this.now));
    }
    this.advance();
  }

  private get now(): number {
    return this.setup.scan.listenedMs();
  }

  private apply(run: Run, change: RunChange): void {
    this.setup.runs.update(run.id, change);
    for (const hwId of change.drop ?? []) {
      const stage = run.lamps.get(hwId)?.stage;
      if (stage === "connecting" || stage === "sending") this.setup.pool.cancel(hwId);
    }
  }

  private addRun(
    request: Pick<Run, "operation" | "targets" | "walks">,
    lamps: LampReference[],
    found?: Found,
  ): number {
    const { runs, store, liveTest } = this.setup;
    const known = { site: store.site, context: store.context };
    const waiting = lamps
      .filter((lamp) => isDue(known, request, lamp))
      .map((lamp) => ({ ...waitingFrom(lamp, basisOf(known, request, lamp), this.now), found }));
    const run = runs.add({
      ...request,
      lastServedAt: this.now,
      lamps: new Map(waiting.map((progress) => [progress.lamp.hwId, progress])),
      leftAlone: new Map(),
    });
    liveTest.end();
    this.advance();
    return run.id;
  }

  private ended(run: Run, { lamp }: LampProgress, result: LampResult): LampProgress {
    return { lamp, stage: "ended", basis: basisOf(this.setup.store, run, lamp), result };
  }

  /** Ends those of the lamps that are waiting, and with them the run's walking. */
  private giveUp(run: Run, lamps: UnfinishedLamp[]): void {
    const ended = lamps
      .filter(({ stage }) => stage === "waiting")
      .map((progress) => ({
        progress,
        failure: reasonToGiveUp(progress, this.heardAt.get(progress.lamp.hwId), this.now),
      }));
    const unheard = ended.filter(({ failure }) => failure === NOT_HEARD);
    void this.setup.store.record((draft) =>
      unheard.forEach(({ progress }) => recordUnreached(draft, run, progress.lamp, NOT_HEARD)),
    );
    this.setup.runs.update(run.id, {
      set: ended.map(({ progress, failure }) => this.ended(run, progress, failure)),
      fields: { walks: false },
    });
  }

  private hear(hwId: string): void {
    const { now } = this;
    if (!isFresh(this.heardAt.get(hwId), now)) this.heardAt.delete(hwId);
    this.heardAt.set(hwId, now);
    const isWaiting = (run: Run): boolean => isReadyToDial(run.lamps.get(hwId), now);
    if (this.setup.runs.all.some(isWaiting)) this.serveNext();
    for (const run of this.setup.runs.all)
      if (run.walks && isWaiting(run)) void this.onWalkOutcome(run, hwId, "heard");
  }

  /** The user's latest request goes first, then a check's walk, which does all that an update does. */
  private serveNext(): void {
    const { runs, scan, pool } = this.setup;
    if (!scan.isListening || !pool.hasRoom) return;
    const rank = ({ walks, operation }: Run): number => (!walks ? 0 : operation === "check" ? 1 : 2);
    for (const run of runs.running.sort((a, b) => rank(a) - rank(b))) {
      for (const [hwId, heardAt] of this.heardAt) {
        const progress = run.lamps.get(hwId);
        if (isReadyToDial(progress, heardAt) && isFresh(heardAt, this.now) && !pool.has(hwId))
          return void this.serve(run.id, progress);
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
    const { now, heardAt } = this;
    // A lamp is silent while this phone is linked to it, which is no sign of its absence.
    for (const hwId of this.setup.pool.connectedHwIds) heardAt.set(hwId, now);
    for (const [hwId, at] of heardAt) if (now - at > LISTEN_MS) heardAt.delete(hwId);
    for (const run of this.setup.runs.running) {
      if (run.walks && now - run.lastServedAt < WALK_IDLE_MS) continue;
      const overdue = unfinishedLamps(run).filter(
        (progress) =>
          run.walks ||
          (progress.stage === "waiting" &&
            hasBeenSilentTooLong(progress, heardAt.get(progress.lamp.hwId), now)),
      );
      if (overdue.length > 0) this.giveUp(run, overdue);
    }
    this.advance();
  }

  /** The run, unless the lamp has been withdrawn from it meanwhile. */
  private runServing(runId: number, { lamp }: LampProgress): Run | undefined {
    const run = this.setup.runs.find(runId);
    const stage = run?.lamps.get(lamp.hwId)?.stage;
    return stage === "connecting" || stage === "sending" ? run : undefined;
  }

  private async serve(runId: number, progress: UnfinishedLamp): Promise<void> {
    const { runs, pool, scan } = this.setup;
    runs.update(runId, { set: [{ ...progress, stage: "connecting" }] });
    await pool.withConnection(progress.lamp.hwId, dialLimitMs(progress), async (connection, dial) => {
      const run = this.runServing(runId, progress);
      if (run && dial === "connected") await this.makeContact(run, progress, connection);
      else if (run) await this.handleFailedDial(run, progress, connection, dial);
      if (connection.cutBy instanceof PausedByPhone && connection.cutBy.obstacle)
        scan.block(connection.cutBy.obstacle);
    });
  }

  private async handleFailedDial(
    run: Run,
    progress: UnfinishedLamp,
    connection: LampConnection,
    dial: DialEnding,
  ): Promise<void> {
    if (connection.isCancelled) return this.finish(run.id, progress, STOPPED, connection);
    const isPhonesFault = dial === "noRoom" || connection.cutBy instanceof PausedByPhone;
    const next = isPhonesFault ? waitingAgain(progress, this.now) : afterFailedDial(progress, this.now);
    if ("stage" in next) return this.setup.runs.update(run.id, { set: [next] });
    await this.setup.store.record((draft) => recordUnreached(draft, run, progress.lamp, next));
    await this.finish(run.id, progress, next, connection);
  }

  private async makeContact(run: Run, progress: UnfinishedLamp, connection: LampConnection): Promise<void> {
    const { runs, liveTest } = this.setup;
    const { hwId } = progress.lamp;
    runs.update(run.id, { set: [{ ...progress, stage: "sending" }] });
    // This contact is newer than any failure that the lamp has.
    for (const { id, lamps } of runs.all) {
      const other = lamps.get(hwId);
      if (other?.stage === "ended" && failureOf(other)) runs.update(id, { drop: [hwId] });
      else if (other?.stage === "waiting" && other.lastMiss)
        runs.update(id, { set: [{ ...other, lastMiss: undefined }] });
    }
    const setup = { ...this.setup, onSample: liveTest.listenerFor(run) };
    const lamp = new SettingsContact(setup, connection, progress.lamp, { ...progress.found });
    const result = await performOperation(lamp, run);
    await this.finish(run.id, { ...progress, found: lamp.found }, result, connection);
    await liveTest.follow(run.id, lamp);
  }

  /** Without a result, the phone has cut the link. */
  private async finish(
    runId: number,
    progress: UnfinishedLamp,
    result: LampResult | undefined,
    connection: LampConnection,
  ): Promise<void> {
    const { hasAnswered } = connection;
    const { lamp } = progress;
    const served = this.runServing(runId, progress);
    if (served && result) await this.onWalkOutcome(served, lamp.hwId, walkOutcomeOf(result, hasAnswered));
    const run = this.runServing(runId, progress);
    if (!run) return;
    const basis = basisOf(this.setup.store, run, lamp);
    const isNeedless = result?.status === "timeout" && !isDue(this.setup.store, run, lamp);
    if (isNeedless || isOvertaken(run, progress.basis, basis))
      return this.setup.runs.update(runId, { drop: [lamp.hwId] });
    const ending = { walks: run.walks, isCancelled: connection.isCancelled, hasAnswered };
    const next = afterContact({ ...progress, basis }, result, ending, this.now);
    const isFinal = result?.status !== "ok" && result?.isFinal;
    this.setup.runs.update(runId, {
      set: ["stage" in next ? next : this.ended(run, progress, next)],
      fields: {
        leftAlone: isFinal ? new Map(run.leftAlone).set(lamp.hwId, basis.choices) : run.leftAlone,
        lastServedAt: "stage" in next ? run.lastServedAt : this.now,
      },
    });
    this.followSite(new Set([lamp.hwId]));
  }
}
