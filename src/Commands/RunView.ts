import type { Owner } from "../Lamps/Site";
import type { RunKind } from "./Operation";
import type { Outcome } from "./LampResult";
import type { LampRef } from "./ConnectedLamp";

export type LampResult = { lamp: LampRef } & (Outcome | { status: "pending" | "sending" });

/** A run as the screens see it. */
export interface RunView {
  id: number;
  kind: RunKind;
  owner: Owner;
  running: boolean;
  /** By hwId. */
  results: ReadonlyMap<string, LampResult>;
  unfinished: number;
}

export function isMissed({ status }: LampResult): boolean {
  return status === "failed" || status === "timeout" || status === "stopped";
}

export function isRunOf(run: RunView, owner: Owner, kinds: readonly RunKind[]): boolean {
  return run.owner.type === owner.type && run.owner.id === owner.id && kinds.includes(run.kind);
}

export function hasMisses(run: RunView): boolean {
  return [...run.results.values()].some(isMissed);
}

/** Whether the run has ended with every lamp ok. */
export function succeeded(run: RunView | undefined): boolean {
  return run !== undefined && !run.running && !hasMisses(run);
}
