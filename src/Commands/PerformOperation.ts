import { addLogEntry, addTestResult } from "../Edits/HistoryEdits";
import { lampNeeds } from "../Lamps/LampNeeds";
import { messageOf } from "../Lamps/Problem";
import { SETTINGS } from "../Lamps/Records";
import type { SiteDraft } from "../Storage/SiteDraft";
import { requestFor } from "./ContactPlan";
import { LampFailed, NOT_HEARD, PausedByPhone, type Failure, type LampResult } from "./LampResult";
import { OPERATIONS } from "./Operations/OperationTable";
import { boundDevice, isForOneLamp, type LampReference, type Run } from "./Run";
import type { SettingsContact } from "./SettingsContact";

function recordFailure(draft: SiteDraft, hwId: string, { status, reason }: Failure): void {
  if (status !== "stopped") draft.editNotes(hwId, { lastFailure: { reason, at: draft.dateFor(hwId) } });
}

/** Gives `undefined` if the phone cut the work short, which is then to be done again. Never throws. */
export async function performOperation(
  lamp: SettingsContact,
  { operation, walks }: Run,
): Promise<LampResult | undefined> {
  const { found } = lamp;
  const { perform, settings } = OPERATIONS[operation];
  let failure: Failure | undefined;
  try {
    await lamp.connection.logIn();
    await perform(lamp);
    // A walk asks once more for what timed out. If all was well without it, so it is if that is cut short.
    const wasWell = !lamp.failure;
    if (walks && lamp.forgetTimeouts())
      await perform(lamp).catch(
        (error: unknown) => (wasWell && lamp.isSettled(settings)) || Promise.reject(error),
      );
    failure = lamp.failure;
    // Any contact brings out what a bound lamp holds, and delivers an owed leave. Neither is what the result is about.
    await lamp.settle([]).catch(() => undefined);
  } catch (error) {
    if (error instanceof PausedByPhone) return undefined;
    if (!(error instanceof LampFailed)) return { status: "failed", reason: messageOf(error), found };
    failure = error.failure;
  } finally {
    found.hasAnswered ||= lamp.connection.hasAnswered;
    await lamp.record();
  }
  const cause = failure;
  // A test's verdict and a check's findings are on record already.
  if (cause && !found.verdict) await lamp.record((draft, { hwId }) => recordFailure(draft, hwId, cause));
  return { ...(failure ?? { status: "ok" }), found };
}

/** For a lamp that got no frame, so that nothing else has logged it. */
export function recordUnreached(draft: SiteDraft, run: Run, lamp: LampReference, failure: Failure): void {
  const device = boundDevice(draft.site, lamp);
  if (!device) return;
  const needs = lampNeeds(draft, device);
  const { command, forces = SETTINGS.find((setting) => needs[setting].state === "owed") } =
    OPERATIONS[run.operation];
  const value = forces && needs[forces].chosen.value;
  addLogEntry(draft, device, {
    command: command ?? (forces && value !== undefined ? requestFor(forces, value).command : "readSettings"),
    status: "timeout",
    error: failure.reason,
  });
  recordFailure(draft, device.hwId, failure);
  // Most of a group is out of range wherever the user stands, which says nothing about those lamps.
  if (run.operation === "test" && (isForOneLamp(run) || failure !== NOT_HEARD))
    addTestResult(draft, device.id, { startedAt: draft.now, verdict: "timeout", peakCurrentA: 0 });
}
