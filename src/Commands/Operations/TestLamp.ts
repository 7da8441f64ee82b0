import type { TestSample } from "../../Bluetooth/Protocol/Replies";
import type { Request } from "../../Bluetooth/Protocol/Requests";
import { SECOND } from "../../Time/Clock";
import { addTestResult } from "../../Edits/HistoryEdits";
import type { Owner } from "../../Lamps/Site";
import type { Operation } from "../Operation";
import { NO_ANSWER, StepEnded } from "../LampResult";
import type { Step, ConnectedLamp } from "../ConnectedLamp";
import { owedLeave } from "./Steps";

export const LIT_SECONDS = 30;
export const PASS_ABOVE_A = 0.05;
export const VERDICT_SECONDS = 5;
/** The last sample is asked for as the window closes, and needs this long to come back. */
const TRAVEL_MS = 500;
const SAMPLE_GAP_MS = 350;
const START: Request = { command: "startTest", seconds: LIT_SECONDS };

type OnSample = (sample: TestSample) => void;

function isTimeout(error: unknown): boolean {
  return error instanceof StepEnded && error.outcome.status === "timeout";
}

async function takeSample(visit: ConnectedLamp, onSample: OnSample): Promise<TestSample | undefined> {
  const { sample } = await visit.poll({ command: "readTest" });
  if (sample) onSample(sample);
  return sample;
}

/** Adds each current measured within the window to `currents`, and stops at the first that passes. */
async function measure(visit: ConnectedLamp, currents: number[], onSample: OnSample): Promise<void> {
  await visit.send(START);
  const closesAt = visit.clock.now() + VERDICT_SECONDS * SECOND;
  for (;;) {
    const sample = await takeSample(visit, onSample);
    const left = closesAt - visit.clock.now();
    if (!sample || left < -TRAVEL_MS) return;
    currents.push(sample.currentA);
    if (sample.currentA > PASS_ABOVE_A || left <= 0) return;
    await visit.pause(Math.min(SAMPLE_GAP_MS, left));
  }
}

async function judge(visit: ConnectedLamp, onSample: OnSample): Promise<void> {
  const startedAt = new Date(visit.clock.now()).toISOString();
  const currents: number[] = [];
  let answered = true;
  await measure(visit, currents, onSample).catch((error: unknown) => {
    if (!isTimeout(error)) throw error;
    answered = false;
  });
  const peakCurrentA = Math.max(0, ...currents);
  const verdict = currents.length === 0 ? "timeout" : peakCurrentA > PASS_ABOVE_A ? "pass" : "fail";
  await visit.change((draft, { id }) => addTestResult(draft, id, { startedAt, verdict, peakCurrentA }));
  if (!answered || verdict === "timeout") throw new StepEnded({ status: "timeout", error: NO_ANSWER });
}

/** With `onSample` the link stays after the verdict, for as long as the lamp is lit. */
export function testErrand(owner: Owner, onSample?: OnSample): Operation {
  let darkAt = 0;
  const test: Step = (visit) => {
    darkAt = visit.clock.now() + (LIT_SECONDS + 1) * SECOND;
    return judge(visit, onSample ?? (() => undefined));
  };
  const watch = async (visit: ConnectedLamp, report: OnSample): Promise<void> => {
    while (visit.clock.now() < darkAt) {
      await visit.pause(SAMPLE_GAP_MS);
      await takeSample(visit, report);
    }
  };
  return {
    kind: "test",
    owner,
    command: "startTest",
    steps: [test, owedLeave],
    stay: onSample && ((visit) => watch(visit, onSample)),
    onUnreached: (draft, { id }) =>
      addTestResult(draft, id, { startedAt: draft.now, verdict: "timeout", peakCurrentA: 0 }),
  };
}

/** Lights a lamp, so that the installer sees which pole it is. */
export function identifyErrand(hwId: string): Operation {
  const steps: Step[] = [(visit) => visit.send(START)];
  return { kind: "identify", owner: { type: "device", id: hwId }, command: "startTest", steps };
}
