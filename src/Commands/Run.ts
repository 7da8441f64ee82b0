import { MINUTE, SECOND } from "../Time/Clock";
import { lampsOf, type Site } from "../Lamps/Site";
import type { Operation } from "./Operation";
import { ACK_MS, ATTEMPTS } from "./LampConnection";
import { NOT_HEARD, type Miss, type Outcome } from "./LampResult";
import type { LampResult, RunView } from "./RunView";
import { boundDevice, type LampRef } from "./ConnectedLamp";

const LISTEN_MS = ATTEMPTS * ACK_MS;
/** Under a dial's time limit, so that a lamp which let a dial time out must be heard again. */
const FRESH_MS = 2.5 * SECOND;
const WALK_IDLE_MS = 10 * MINUTE;
const FIRST_REST_MS = 5 * SECOND;
const LONGEST_REST_MS = MINUTE;

/** One lamp's unfinished part of a run. Its times are on the scan's listening clock. */
export interface Job {
  run: Run;
  lamp: LampRef;
  /** When it was last heard, or else when the wait for it began. */
  heardAt: number;
  failedDials: number;
  hadEarlyDial: boolean;
  misses: number;
  restUntil: number;
  active: boolean;
}

/** Which lamps of one run are left, which of them are in range, and how the others ended. */
export class Run {
  readonly jobs = new Map<string, Job>();
  /** A walk waits for lamps to come into range and tries them again, instead of timing them out. */
  walking: boolean;
  private readonly results = new Map<string, LampResult>();
  /** In the order in which they were heard. */
  private readonly inRange = new Set<Job>();
  private progressAt: number;
  private cachedView?: RunView;

  constructor(
    readonly id: number,
    readonly operation: Operation,
    private readonly listenedMs: () => number,
  ) {
    this.walking = operation.kind === "walk";
    this.progressAt = listenedMs();
  }

  get view(): RunView {
    const { kind, owner } = this.operation;
    const unfinished = this.jobs.size;
    this.cachedView ??= {
      id: this.id,
      kind,
      owner,
      running: unfinished > 0,
      results: new Map(this.results),
      unfinished,
    };
    return this.cachedView;
  }

  /** Also ends the rest of a lamp that a walk has missed. */
  add(lamp: LampRef): void {
    const resting = this.jobs.get(lamp.hwId);
    if (resting) {
      resting.restUntil = 0;
      return;
    }
    const heardAt = this.listenedMs();
    const job = {
      run: this,
      lamp,
      heardAt,
      failedDials: 0,
      hadEarlyDial: false,
      misses: 0,
      restUntil: 0,
      active: false,
    };
    this.jobs.set(lamp.hwId, job);
    this.show({ lamp, status: "pending" });
  }

  /** Takes the lamp out of the run, result and all. */
  drop(hwId: string): void {
    const job = this.jobs.get(hwId);
    if (job) this.inRange.delete(job);
    this.jobs.delete(hwId);
    if (this.results.delete(hwId)) this.cachedView = undefined;
  }

  /** Whether this made a lamp ready to be dialled. */
  hear(hwId: string): boolean {
    const job = this.jobs.get(hwId);
    if (!job) return false;
    job.heardAt = this.listenedMs();
    if (job.active || job.heardAt < job.restUntil || this.inRange.has(job)) return false;
    this.inRange.add(job);
    return true;
  }

  forgetWhoIsInRange(): void {
    this.inRange.clear();
  }

  next(site: Site, isLinked: (hwId: string) => boolean): Job | undefined {
    for (const job of this.inRange) {
      if (isLinked(job.lamp.hwId) || job.active) continue;
      if (!this.isDue(site, job.lamp)) this.drop(job.lamp.hwId);
      else if (this.listenedMs() - job.heardAt > FRESH_MS) this.inRange.delete(job);
      else return job;
    }
    return undefined;
  }

  markSending(job: Job): void {
    if (this.holds(job)) this.show({ lamp: job.lamp, status: "sending" });
  }

  /** The lamp is to be visited again, from the start. */
  putBack(job: Job): void {
    job.active = false;
    if (this.holds(job)) this.show({ lamp: job.lamp, status: "pending" });
  }

  finish(job: Job, outcome: Outcome): void {
    if (!this.holds(job)) return;
    job.active = false;
    this.inRange.delete(job);
    if (outcome.status === "ok") this.progressAt = this.listenedMs();
    if (this.walking && "error" in outcome && !outcome.refused) {
      job.restUntil = this.listenedMs() + Math.min(LONGEST_REST_MS, FIRST_REST_MS * 2 ** job.misses++);
      job.failedDials = 0;
    } else this.jobs.delete(job.lamp.hwId);
    this.show({ lamp: job.lamp, ...outcome });
  }

  /** Ends the lamps that are not being visited. One that a walk has missed keeps the reason. */
  stop(): void {
    this.walking = false;
    for (const job of this.jobs.values())
      if (!job.active) this.finish(job, this.lastMiss(job) ?? { status: "stopped" });
  }

  /** The lamps that have been listened for long enough. They count as active until they are finished. */
  takeOverdue(): [Job, Miss][] {
    const now = this.listenedMs();
    const walkIsOver = this.walking && now - this.progressAt >= WALK_IDLE_MS;
    if (this.walking && !walkIsOver) return [];
    this.walking = false;
    const overdue = [...this.jobs.values()].filter(
      (job) => !job.active && (walkIsOver || now - job.heardAt >= LISTEN_MS),
    );
    for (const job of overdue) job.active = true;
    return overdue.map((job) => [job, this.lastMiss(job) ?? { status: "timeout", error: NOT_HEARD }]);
  }

  /** Drops the lamps that are no longer due and, on a walk, takes in those that have become so. */
  follow(site: Site): void {
    if (this.jobs.size === 0) return;
    for (const { lamp, active } of this.jobs.values())
      if (!active && !this.isDue(site, lamp)) this.drop(lamp.hwId);
    if (!this.walking) return;
    for (const { id, hwId } of lampsOf(site, this.operation.owner)) {
      const refused = "refused" in (this.results.get(hwId) ?? {});
      if (!refused && !this.jobs.has(hwId) && this.isDue(site, { id, hwId })) this.add({ id, hwId });
    }
  }

  /** A lamp that has been unbound, or has left the group that the run is for, has no part in it. */
  private isDue(site: Site, lamp: LampRef): boolean {
    if (lamp.id === undefined) return true;
    const { owner, isDue } = this.operation;
    const device = boundDevice(site, lamp);
    if (!device || (owner.type === "group" && device.groupId !== owner.id)) return false;
    return isDue?.(site, device) ?? true;
  }

  private lastMiss(job: Job): Miss | undefined {
    const result = this.results.get(job.lamp.hwId);
    return result && "error" in result ? result : undefined;
  }

  private holds(job: Job): boolean {
    return this.jobs.get(job.lamp.hwId) === job;
  }

  private show(result: LampResult): void {
    this.results.set(result.lamp.hwId, result);
    this.cachedView = undefined;
  }
}
