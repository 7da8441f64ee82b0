import { createStore } from "zustand/vanilla";

import type { SharedScan } from "../Bluetooth/SharedScan";
import type { TestSample } from "../Lamps/LampReports";
import { phoneTimeOf } from "../Time/Clock";
import { ConnectedLamp, type ConnectedLampSetup } from "./ConnectedLamp";
import type { ConnectionPool } from "./ConnectionPool";
import type { LampConnection } from "./LampConnection";
import { PausedByPhone, STOPPED, type LampResult } from "./LampResult";
import { isDue, newlyDueOnWalk, recordResult, recordUnreached } from "./Operations/OperationRules";
import { performOperation } from "./Operations/PerformOperation";
import { followLitLamp } from "./Operations/TestLamp";
import {
  afterFailedDial,
  dialLimitMs,
  endedWith,
  restingAfterMiss,
  waitingAgain,
  waitingFrom,
} from "./ProgressRules";
import type { LampProgress, Run, UnfinishedLamp } from "./Run";
import type { RunList } from "./RunList";

interface RunnerSetup extends Omit<ConnectedLampSetup, "onSample"> {
  runs: RunList;
  pool: ConnectionPool;
  scan: SharedScan;
}

export interface LiveSample {
  runId: number;
  sample: TestSample;
  /** On the monotonic clock. */
  takenAt: number;
}

/** Takes one lamp of a run from its dial to its result. */
export class OperationRunner {
  /** The last sample of a live test. */
  readonly liveSample = createStore<LiveSample | undefined>(() => undefined);
  private liveTest?: { runId: number; connection: LampConnection };

  constructor(private readonly setup: RunnerSetup) {}

  /** Ends the live view that follows a test's verdict: any, or only this run's. */
  endLiveTest(runId = this.liveTest?.runId): void {
    if (this.liveTest?.runId === runId) this.liveTest?.connection.cancel();
  }

  async serve(runId: number, progress: UnfinishedLamp): Promise<void> {
    const { runs, pool, scan } = this.setup;
    runs.update(runId, { set: [{ ...progress, stage: "connecting" }] });
    await pool.withConnection(progress.lamp.hwId, dialLimitMs(progress), async (connection, dial) => {
      if (dial === "connected") await this.perform(runId, progress, connection);
      else await this.handleFailedDial(runId, progress, connection, dial === "noRoom");
      if (connection.cutBy instanceof PausedByPhone && connection.cutBy.obstacle)
        scan.block(connection.cutBy.obstacle);
    });
  }

  /** The run, unless the lamp has been withdrawn from it meanwhile. */
  private runServing(runId: number, { lamp }: LampProgress): Run | undefined {
    const run = this.setup.runs.find(runId);
    const stage = run?.lamps.get(lamp.hwId)?.stage;
    return stage === "connecting" || stage === "sending" ? run : undefined;
  }

  private setProgress(runId: number, progress: LampProgress): void {
    if (this.runServing(runId, progress)) this.setup.runs.update(runId, { set: [progress] });
  }

  private async handleFailedDial(
    runId: number,
    progress: UnfinishedLamp,
    connection: LampConnection,
    hadNoRoom: boolean,
  ): Promise<void> {
    const run = this.runServing(runId, progress);
    const now = this.setup.scan.listenedMs();
    if (!run) return;
    if (connection.isCancelled) return this.finish(runId, progress, STOPPED);
    if (hadNoRoom || connection.cutBy instanceof PausedByPhone)
      return this.setProgress(runId, waitingAgain(progress, now));
    const next = afterFailedDial(progress, now);
    if ("stage" in next) return this.setProgress(runId, next);
    await this.setup.store.record((draft) => recordUnreached(draft, run, progress.lamp, next));
    this.finish(runId, progress, next);
  }

  private async perform(runId: number, progress: UnfinishedLamp, connection: LampConnection): Promise<void> {
    const { store, clock, scan } = this.setup;
    const operation = this.runServing(runId, progress)?.operation;
    if (!operation) return;
    this.setProgress(runId, { ...progress, stage: "sending" });
    const isLive = operation.type === "test" && operation.isLive;
    const onSample = (sample: TestSample): void => {
      if (isLive) this.liveSample.setState({ runId, sample, takenAt: clock.monotonicMs() }, true);
    };
    const lamp = new ConnectedLamp({ ...this.setup, onSample }, connection, progress.lamp);
    const result = await performOperation(lamp, operation);
    if (!result) {
      if (connection.isCancelled) return this.finish(runId, progress, STOPPED);
      return this.setProgress(runId, waitingAgain(progress, scan.listenedMs()));
    }
    await store.record((draft) => recordResult(draft, progress.lamp, result));
    const followsLive = isLive && result.found?.verdict !== undefined;
    if (followsLive) {
      this.endLiveTest();
      this.liveTest = { runId, connection };
    }
    this.finish(runId, progress, result, connection.isCancelled);
    if (followsLive) await followLitLamp(lamp);
  }

  private finish(runId: number, progress: UnfinishedLamp, result: LampResult, wasCancelled = false): void {
    const run = this.runServing(runId, progress);
    if (!run) return;
    const now = this.setup.scan.listenedMs();
    const wasServed =
      result.status === "ok" || result.isFinal || (result.found?.verdict ?? "timeout") !== "timeout";
    const { site } = this.setup.store;
    const time = phoneTimeOf(this.setup.clock);
    if (
      result.status !== "ok" &&
      run.walks &&
      !wasServed &&
      !wasCancelled &&
      isDue(site, run, progress.lamp, time)
    )
      return this.setProgress(runId, restingAfterMiss(progress, result, now));

    const ended = endedWith(progress, result.status === "stopped" ? (progress.lastMiss ?? result) : result);
    // What it told may have made a finished lamp due again, such as by an address clash, and then the walk is not over.
    const stillToDo = run.walks
      ? newlyDueOnWalk(site, { ...run, lamps: new Map(run.lamps).set(ended.lamp.hwId, ended) }, time)
      : [];
    this.setup.runs.update(runId, {
      set: [ended, ...stillToDo.map((lamp) => waitingFrom(lamp, now))],
      fields: { lastServedAt: wasServed ? now : run.lastServedAt },
    });
  }
}
