import { addTestResult } from "../../Edits/HistoryEdits";
import { plausible, type TestSample } from "../../Lamps/LampReports";
import type { TestResult } from "../../Lamps/Records";
import { SECOND } from "../../Time/Clock";
import type { ConnectedLamp } from "../ConnectedLamp";
import { finalFailure, LampFailed, NO_ANSWER, type Failure } from "../LampResult";

export const LIT_SECONDS = 30;
export const PASS_ABOVE_A = 0.05;
export const VERDICT_SECONDS = 5;
/** The last sample is asked for as the window closes, and needs this long to come back. */
const TRAVEL_MS = 500;
const SAMPLE_GAP_MS = 350;

const DARK: Failure = { status: "failed", reason: `Dark: no current within ${VERDICT_SECONDS} s` };
const CURRENT_NOT_MEASURED: Failure = { status: "timeout", reason: "Current: Not measured", isFinal: true };

/** Gives false if the lamp refuses. */
export async function lightLamp(lamp: ConnectedLamp): Promise<boolean> {
  const answer = await lamp.ask({ command: "startTest", seconds: LIT_SECONDS });
  if (answer.isRefusal) lamp.fail(finalFailure(answer.text));
  else lamp.found.litAt = lamp.setup.clock.monotonicMs();
  return !answer.isRefusal;
}

async function takeSample(lamp: ConnectedLamp): Promise<TestSample | undefined> {
  const reply = await lamp.read("readTest", { isRepeated: true });
  if (!reply) return undefined;
  const sample = {
    lit: reply.lit,
    currentA: plausible(reply.currentA, "A"),
    voltageV: plausible(reply.voltageV, "V"),
  };
  lamp.setup.onSample(sample);
  return sample;
}

/** Fail needs the whole window measured. */
async function measure(lamp: ConnectedLamp): Promise<Pick<TestResult, "verdict" | "peakCurrentA">> {
  const { clock } = lamp.setup;
  const closesAt = clock.monotonicMs() + VERDICT_SECONDS * SECOND;
  let [peakCurrentA, isWholeMeasured] = [0, true];
  for (;;) {
    const askedAt = clock.monotonicMs();
    const sample = await takeSample(lamp);
    if (!sample) return { verdict: "timeout", peakCurrentA };
    const left = closesAt - clock.monotonicMs();
    const currentA = sample.currentA ?? 0;
    // Current in an answer that came too late does not say when it began.
    if (currentA > PASS_ABOVE_A && left < -TRAVEL_MS) throw new LampFailed(NO_ANSWER);
    peakCurrentA = Math.max(peakCurrentA, currentA);
    isWholeMeasured &&= sample.currentA !== null;
    if (currentA > PASS_ABOVE_A) return { verdict: "pass", peakCurrentA };
    if (askedAt >= closesAt) break;
    await lamp.connection.pause(Math.max(0, Math.min(SAMPLE_GAP_MS, Math.ceil(left))));
  }
  lamp.fail(isWholeMeasured ? DARK : CURRENT_NOT_MEASURED);
  return { verdict: isWholeMeasured ? "fail" : "timeout", peakCurrentA };
}

export async function testLamp(lamp: ConnectedLamp): Promise<void> {
  const startedAt = new Date(lamp.setup.clock.now()).toISOString();
  const keep = (result: Pick<TestResult, "verdict" | "peakCurrentA">): Promise<void> => {
    lamp.found.verdict = result.verdict;
    return lamp.record((draft, { id }) => addTestResult(draft, id, { startedAt, ...result }));
  };
  try {
    if (await lightLamp(lamp)) await keep(await measure(lamp));
  } catch (error) {
    if (error instanceof LampFailed && error.failure.status !== "stopped")
      await keep({ verdict: "timeout", peakCurrentA: 0 });
    throw error;
  }
}

/** Samples until the lamp goes dark. The verdict stands, however this ends. */
export async function followLitLamp(lamp: ConnectedLamp): Promise<void> {
  const { clock } = lamp.setup;
  const endsAt = clock.monotonicMs() + (LIT_SECONDS + 1) * SECOND;
  try {
    do await lamp.connection.pause(SAMPLE_GAP_MS);
    while ((await takeSample(lamp))?.lit && clock.monotonicMs() < endsAt);
  } catch {
    // The link has ended, and with it the live view.
  }
}
