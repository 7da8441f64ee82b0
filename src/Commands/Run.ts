import { indexOf, type MapIndex } from "../Lamps/Maps";
import type { Observations } from "../Lamps/Observations";
import type { Device } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import { sameTarget, type Target } from "../Lamps/Target";
import type { Failure, Found, LampResult } from "./LampResult";

/** What a run does at each of its lamps. */
export type Operation =
  | "writeSchedule"
  | "writePowerMode"
  | "update"
  | "check"
  | "syncClock"
  | "readClock"
  | "readData"
  | "test"
  | "identify"
  | "inspect"
  | "leave"
  | "unbind";

/** A controller that is not bound yet has no id, and nothing about it is stored. */
export interface LampReference {
  id?: string;
  hwId: string;
}

/** What was known of a lamp when its progress was set, to tell when something newer is. */
export interface Basis {
  choices: string;
  states: string;
  findings: string;
  observations?: Observations;
}

/** Its times are on the scan's listening clock, which stands still while the phone cannot listen. */
export interface UnfinishedLamp {
  lamp: LampReference;
  stage: "waiting" | "connecting" | "sending";
  basis: Basis;
  /** It is dialled once it has been heard at this time or later. */
  readyAt: number;
  failedDials: number;
  /** How often a walk has missed it, and why it did last. */
  misses: number;
  lastMiss?: Failure;
  /** What it told on earlier links. */
  found?: Found;
}

export type LampProgress =
  UnfinishedLamp | { lamp: LampReference; stage: "ended"; basis: Basis; result: LampResult };

export interface Run {
  id: number;
  operation: Operation;
  /** One, unless a choice applies to several groups or a walk has been widened. */
  targets: Target[];
  /** A walk waits for lamps to come into range and tries them again, instead of timing them out. */
  walks: boolean;
  /** When a lamp last answered it, on the listening clock. */
  lastServedAt: number;
  /** By hwId. A result is taken out as soon as something newer is known. */
  lamps: ReadonlyMap<string, LampProgress>;
  /** The lamps at which a walk can do no more, each with the choices that this holds for. */
  leftAlone: ReadonlyMap<string, string>;
}

/** The lamp's record, unless it is not bound, or no longer. */
export function boundDevice(site: Site, { id, hwId }: LampReference): Device | undefined {
  const device = id === undefined ? undefined : site.devices.get(id);
  return device?.hwId === hwId ? device : undefined;
}

export function unfinishedLamps({ lamps }: Run): UnfinishedLamp[] {
  return [...lamps.values()].filter((progress) => progress.stage !== "ended");
}

export function hwIdsInContact(runs: Run[]): string[] {
  const lamps = runs.filter(isRunning).flatMap(unfinishedLamps);
  return lamps.filter(({ stage }) => stage === "sending").map(({ lamp }) => lamp.hwId);
}

const HAS_UNFINISHED: MapIndex<LampProgress, boolean> = {
  build(lamps) {
    for (const { stage } of lamps.values()) if (stage !== "ended") return true;
    return false;
  },
};

export function isRunning({ lamps }: Run): boolean {
  return indexOf(lamps, HAS_UNFINISHED);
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

export function isForOneLamp({ targets }: Run): boolean {
  return targets.every(({ kind }) => kind === "lamp" || kind === "controller");
}

/** A run for the whole site is also one for each group. */
export function isRunFor(run: Run, target: Target, operations: readonly Operation[]): boolean {
  const covers = (each: Target): boolean =>
    sameTarget(each, target) || (each.kind === "site" && target.kind === "group");
  return operations.includes(run.operation) && run.targets.some(covers);
}
