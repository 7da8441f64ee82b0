import type { Device } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import { sameTarget, type Target } from "../Lamps/Target";
import type { Failure, LampResult } from "./LampResult";
import type { Operation, OperationType } from "./Operation";

/** A controller that is not bound yet has no id, and nothing about it is stored. */
export interface LampReference {
  id?: string;
  hwId: string;
}

/** Its times are on the scan's listening clock, which stands still while the phone cannot listen. */
export interface UnfinishedLamp {
  lamp: LampReference;
  stage: "waiting" | "connecting" | "sending";
  /** It is dialled once it has been heard at this time or later. */
  readyAt: number;
  failedDials: number;
  /** How often a walk has missed it, and why it did last. */
  misses: number;
  lastMiss?: Failure;
}

export type LampProgress = UnfinishedLamp | { lamp: LampReference; stage: "ended"; result: LampResult };

export interface Run {
  id: number;
  operation: Operation;
  /** One, unless a Save applies to several groups or a walk has been widened. */
  targets: Target[];
  /** A walk waits for lamps to come into range and tries them again, instead of timing them out. */
  walks: boolean;
  /** When a lamp last answered it, on the listening clock. */
  lastServedAt: number;
  /** By hwId. */
  lamps: ReadonlyMap<string, LampProgress>;
}

/** The lamp's record, unless it is not bound, or no longer. */
export function boundDevice(site: Site, { id, hwId }: LampReference): Device | undefined {
  const device = id === undefined ? undefined : site.devices.get(id);
  return device?.hwId === hwId ? device : undefined;
}

export function unfinishedLamps(run: Run): UnfinishedLamp[] {
  return [...run.lamps.values()].filter((progress) => progress.stage !== "ended");
}

export function isRunning(run: Run): boolean {
  for (const { stage } of run.lamps.values()) if (stage !== "ended") return true;
  return false;
}

export function isActiveWalk(run: Run): boolean {
  return run.walks && isRunning(run);
}

/** Also for a lamp that a walk has missed and will try again. */
export function resultOf(progress: LampProgress | undefined): LampResult | undefined {
  return progress?.stage === "ended"
    ? progress.result
    : progress?.stage === "waiting"
      ? progress.lastMiss
      : undefined;
}

export function failureOf(progress: LampProgress | undefined): Failure | undefined {
  const result = resultOf(progress);
  return result?.status === "ok" ? undefined : result;
}

export function hasFailures(run: Run): boolean {
  return [...run.lamps.values()].some(failureOf);
}

/** Whether the run has ended with every lamp ok. */
export function succeeded(run: Run | undefined): boolean {
  return run !== undefined && !isRunning(run) && !hasFailures(run);
}

export function isForOneLamp({ targets }: Run): boolean {
  return targets.every(({ kind }) => kind === "lamp" || kind === "controller");
}

/** A run for the whole site is also one for each group. */
export function isRunFor(run: Run, target: Target, types: readonly OperationType[]): boolean {
  const covers = (each: Target): boolean =>
    sameTarget(each, target) || (each.kind === "site" && target.kind === "group");
  return types.includes(run.operation.type) && run.targets.some(covers);
}
