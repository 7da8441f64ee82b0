import { judgeBattery, judgeLight } from "../../Edits/HealthEdits";
import { addTestResult } from "../../Edits/HistoryEdits";
import { plausible, type TestSample } from "../../Lamps/LampReports";
import type { TestResult } from "../../Lamps/Records";
import { verdictsOf } from "../../Lamps/Site";
import { SECOND } from "../../Time/Clock";
import type { LampContact } from "../LampContact";
import { LampFailed, NO_ANSWER, type Failure } from "../LampResult";

export const LIT_SECONDS = 30;
export const PASS_ABOVE_A = 0.05;
export const VERDICT_SECONDS = 5;
/** The last sample is asked for as the window closes, and needs this long to come back. */
const TRAVEL_MS = 500;
const SAMPLE_GAP_MS = 350;

const DARK: Failure = { status: "failed", reason: `Dark: no current within ${VERDICT_SECONDS} s` };
const CURRENT_NOT_MEASURED: Failure = { status: "timeout", reason: "Current: Not measured", isFinal: true };

/** Gives false if the lamp refuses or ignores it. */
export async function lightLamp(lamp: LampContact): Promise<boolean> {
  const { clock, litUntil } = lamp.setup;
  // It may obey without an answer.
  const onAttempt = (): unknown =>
    litUntil.set(lamp.connection.hwId, clock.monotonicMs() + LIT_SECONDS * SECOND + TRAVEL_MS);
  const { failure } = await lamp.send({ command: "startTest", seconds: LIT_SECONDS }, { onAttempt });
  lamp.fail(failure);
  if (!failure) lamp.found.litAt = clock.monotonicMs();
  return !failure;
}

/** By the limits that the lamp has just reported or, in a test that asks for none, by its last. */
export function recordBattery(lamp: LampContact): void {
  const { battery = {}, defaults } = lamp.found;
  if (lamp.missed.has("readDefaults")) return;
  lamp.recordSoon((draft, { id, hwId }) =>
    judgeBattery(draft, hwId, battery, defaults ?? draft.site.defaults.get(id) ?? {}),
  );
}

async function takeSample(lamp: LampContact): Promise<TestSample | undefined> {
  const reply = await lamp.read("readTest", { isRepeated: true });
  if (!reply) return void lamp.fail(lamp.missed.get("readTest"));
  const sample = {
    lit: reply.lit,
    currentA: plausible(reply.currentA, "A"),
    voltageV: plausible(reply.voltageV, "V"),
  };
  lamp.setup.onSample?.(sample);
  return sample;
}

type Measured = Omit<TestResult, "id" | "startedAt">;

/** Fail needs the whole window measured. Gives nothing if the lamp gives no sample. */
async function measure(
  lamp: LampContact,
  meanwhile?: () => Promise<unknown>,
): Promise<Measured | "late" | undefined> {
  const { clock } = lamp.setup;
  const closesAt = clock.monotonicMs() + VERDICT_SECONDS * SECOND;
  const measured: Measured = { verdict: "fail", peakCurrentA: 0 };
  for (let samples = 1; ; samples++) {
    const askedAt = clock.monotonicMs();
    const sample = await takeSample(lamp);
    if (!sample) return undefined;
    const currentA = sample.currentA ?? 0;
    measured.peakCurrentA = Math.max(measured.peakCurrentA, currentA);
    if (sample.voltageV !== null)
      measured.batteryV = Math.min(sample.voltageV, measured.batteryV ?? Infinity);
    // Current in an answer that came too late does not say when it began.
    if (currentA > PASS_ABOVE_A)
      return clock.monotonicMs() > closesAt + TRAVEL_MS ? "late" : { ...measured, verdict: "pass" };
    if (sample.currentA === null) measured.verdict = "timeout";
    if (askedAt >= closesAt) break;
    await meanwhile?.();
    const gapMs = meanwhile && samples > 1 ? Infinity : SAMPLE_GAP_MS;
    await lamp.connection.pause(Math.max(0, Math.min(gapMs, Math.ceil(closesAt - clock.monotonicMs()))));
  }
  lamp.fail(measured.verdict === "fail" ? DARK : CURRENT_NOT_MEASURED);
  return measured;
}

/** A check gives the work that can be done while a lamp is slow to light. It samples less, since each sample can be lost. */
export async function testLamp(lamp: LampContact, meanwhile?: () => Promise<unknown>): Promise<void> {
  const startedAt = new Date(lamp.setup.clock.now()).toISOString();
  const keep = (measured: Measured = { verdict: "timeout", peakCurrentA: 0 }): void => {
    lamp.recordSoon((draft, { id, hwId }) => {
      addTestResult(draft, id, { startedAt, ...measured });
      judgeLight(draft, hwId, measured);
    });
    if (measured.batteryV === undefined) return;
    // A dark lamp puts no load on its battery. One without a meter is taken to have lit, unless it is known to be dark.
    const wasDark = verdictsOf(lamp.setup.store.site, lamp.connection.hwId).light?.isFault;
    const isUnderLoad = measured.verdict === "timeout" ? !wasDark : measured.verdict === "pass";
    const test = { volts: measured.batteryV, isUnderLoad };
    lamp.found.battery = { ...lamp.found.battery, test };
    recordBattery(lamp);
  };
  try {
    if (!(await lightLamp(lamp)))
      return lamp.missed.get("startTest")?.status === "timeout" ? keep() : undefined;
    let measured = await measure(lamp, meanwhile);
    if (measured === "late" && meanwhile && (await lightLamp(lamp)))
      measured = await measure(lamp, meanwhile);
    if (measured === "late") throw new LampFailed(NO_ANSWER);
    lamp.found.verdict = measured?.verdict;
    keep(measured);
  } catch (error) {
    if (error instanceof LampFailed && error.failure.status !== "stopped") keep();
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
  await lamp.record();
}
