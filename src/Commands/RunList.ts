import { createStore } from "zustand/vanilla";

import { copyOf } from "../Lamps/Maps";
import { isRunning, type LampProgress, type Run } from "./Run";

const KEPT_ENDED_RUNS = 50;

function topicOf({ operation, targets }: Run): string {
  return JSON.stringify([operation, targets]);
}

/** Sets some lamps' progress, drops others by hwId, and changes other fields. */
export interface RunChange {
  set?: LampProgress[];
  drop?: string[];
  fields?: Partial<Run>;
}

/** Holds the runs, for the queue alone to change. */
export class RunList {
  /** The last to start or end comes first. An ended run stays for its page to show. */
  readonly state = createStore<Run[]>(() => []);
  private lastId = 0;

  get all(): Run[] {
    return this.state.getState();
  }

  get running(): Run[] {
    return this.all.filter(isRunning);
  }

  find(runId: number): Run | undefined {
    return this.all.find(({ id }) => id === runId);
  }

  /** It takes the place of an ended run that did the same for the same lamps. */
  add(fields: Omit<Run, "id">): Run {
    const run = { ...fields, id: ++this.lastId };
    const kept = this.all.filter(
      (older, age) => isRunning(older) || (age < KEPT_ENDED_RUNS && topicOf(older) !== topicOf(run)),
    );
    this.state.setState(run.lamps.size > 0 ? [run, ...kept] : kept, true);
    return run;
  }

  /** A run without lamps is gone. */
  update(runId: number, { set = [], drop = [], fields }: RunChange): void {
    const before = this.find(runId);
    if (!before || (set.length + drop.length === 0 && !fields)) return;
    const lamps = copyOf(before.lamps);
    for (const hwId of drop) lamps.delete(hwId);
    for (const progress of set) lamps.set(progress.lamp.hwId, progress);
    const run = { ...before, ...fields, lamps };
    const others = this.all.filter((other) => other !== before);
    if (lamps.size === 0) this.state.setState(others, true);
    else if (isRunning(run) !== isRunning(before)) this.state.setState([run, ...others], true);
    else
      this.state.setState(
        this.all.map((other) => (other === before ? run : other)),
        true,
      );
  }
}
