import { judgeTest } from "../../Edits/HealthEdits";
import { addTestResult } from "../../Edits/HistoryEdits";
import { plausible, type TestSample } from "../../Lamps/LampReports";
import type { TestResult } from "../../Lamps/Records";
import { SECOND } from "../../Time/Clock";
import type { LampContact } from "../LampContact";
import { finalFailure, LampFailed, NO_ANSWER, type Failure } from "../LampResult";

export const LIT_SECONDS = 30;
export const PASS_ABOVE_A = 0.05;
export const VERDICT_SECONDS = 5;
/** The last sample is asked for as the window closes, and needs this long to come back. */
const TRAVEL_MS = 500;
const SAMPLE_GAP_MS = 350;
const SPARSE_SAMPLES = 2;

const DARK: Failure = { status: "failed", reason: `Dark: no current within ${VERDICT_SECONDS} s` };
const CURRENT_NOT_MEASURED: Failure = { status: "timeout", reason: "Current: Not measured", isFinal: true };

/** Gives false if the lamp refuses. */
export async function lightLamp(lamp: LampContact): Promise<boolean> {
  const answer = await lamp.send({ command: "startTest", seconds: LIT_SECONDS });
  if (answer.isRefusal) lamp.fail(finalFailure(answer.text));
  else lamp.found.litAt = lamp.setup.clock.monotonicMs();
  return !answer.isRefusal;
}

async function takeSample(lamp: LampContact): Promise<TestSample | undefined> {
  const reply = await lamp.read("readTest", { isRepeated: true });
  if (!reply) return undefined;
  const sample = {
    lit: reply.lit,
    currentA: plausible(reply.currentA, "A"),
    voltageV: plausible(reply.voltageV, "V"),
  };
  lamp.setup.onSample?.(sample);
  return sample;
}

type Measured = Omit<TestResult, "id" | "startedAt">;

/** Fail needs the whole window measured. Gives nothing if the lamp refuses. */
async function measure(lamp: LampContact, samplesSparsely: boolean): Promise<Measured | undefined> {
  const { clock } = lamp.setup;
  const closesAt = clock.monotonicMs() + VERDICT_SECONDS * SECOND;
  const measured: Measured = { verdict: "fail", peakCurrentA: 0 };
  for (let samples = 1; ; samples++) {
    const askedAt = clock.monotonicMs();
    const sample = await takeSample(lamp);
    if (!sample) return undefined;
    const left = closesAt - clock.monotonicMs();
    const currentA = sample.currentA ?? 0;
    // Current in an answer that came too late does not say when it began.
    if (currentA > PASS_ABOVE_A && left < -TRAVEL_MS) throw new LampFailed(NO_ANSWER);
    measured.peakCurrentA = Math.max(measured.peakCurrentA, currentA);
    if (sample.voltageV !== null)
      measured.batteryV = Math.min(sample.voltageV, measured.batteryV ?? Infinity);
    if (currentA > PASS_ABOVE_A) return { ...measured, verdict: "pass" };
    if (sample.currentA === null) measured.verdict = "timeout";
    if (askedAt >= closesAt) break;
    const gapMs = samplesSparsely && samples >= SPARSE_SAMPLES ? Infinity : SAMPLE_GAP_MS;
    await lamp.connection.pause(Math.max(0, Math.min(gapMs, Math.ceil(left))));
  }
  lamp.fail(measured.verdict === "fail" ? DARK : CURRENT_NOT_MEASURED);
  return measured;
}

/** Each sample can be lost, so with `samplesSparsely` a lamp that is slow to light is asked again only at the end. */
export async function testLamp(lamp: LampContact, { samplesSparsely = false } = {}): Promise<void> {
  const startedAt = new Date(lamp.setup.clock.now()).toISOString();
  const keep = (measured: Measured = { verdict: "timeout", peakCurrentA: 0 }): Promise<unknown> =>
    lamp.record((draft, device) => {
      addTestResult(draft, device.id, { startedAt, ...measured });
      judgeTest(draft, device, measured);
    });
  try {
    if (!(await lightLamp(lamp))) return;
    const measured = await measure(lamp, samplesSparsely);
    lamp.found.verdict = measured?.verdict;
    await keep(measured);
  } catch (error) {
    if (error instanceof LampFailed && error.failure.status !== "stopped") await keep();
    throw error;
  }
}

/** Samples until the lamp goes dark. The verdict stands, however this ends. */
export async function followLitLamp(lamp: LampContact): Promise<void> {
  const { clock } = lamp.setup;
  const endsAt = clock.monotonicMs() + (LIT_SECONDS + 1) * SECOND;
  try {
    do await lamp.connection.pause(SAMPLE_GAP_MS);
    while ((await takeSample(lamp))?.lit && clock.monotonicMs() < endsAt);
  } catch {
    // The link has ended, and with it the live view.
  }
}
