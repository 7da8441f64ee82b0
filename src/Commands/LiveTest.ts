import { createStore } from "zustand/vanilla";

import type { TestSample } from "../Lamps/LampReports";
import type { Clock } from "../Time/Clock";
import type { ContactSetup, LampContact } from "./LampContact";
import { followLitLamp } from "./Operations/TestLamp";
import { isForOneLamp, type Run } from "./Run";

export interface LiveSample {
  runId: number;
  sample: TestSample;
  /** On the monotonic clock. */
  takenAt: number;
}

/** One lamp's test shows its samples, and keeps its link after the verdict for as long as the lamp is lit. */
export class LiveTest {
  readonly lastSample = createStore<LiveSample | undefined>(() => undefined);
  private followed?: { runId: number; lamp: LampContact };

  constructor(private readonly clock: Clock) {}

  listenerFor(run: Run): ContactSetup["onSample"] {
    if (run.operation !== "test" || !isForOneLamp(run)) return undefined;
    return (sample) =>
      this.lastSample.setState({ runId: run.id, sample, takenAt: this.clock.monotonicMs() }, true);
  }

  async follow(runId: number, lamp: LampContact): Promise<void> {
    if (!lamp.setup.onSample || !lamp.found.verdict) return;
    this.end();
    this.followed = { runId, lamp };
    await followLitLamp(lamp);
  }

  /** Ends any, or only this run's. */
  end(runId = this.followed?.runId): void {
    if (this.followed?.runId === runId) this.followed?.lamp.connection.cancel();
  }
}
