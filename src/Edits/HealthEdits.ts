import { millivoltsOverLimit } from "../Lamps/LampHealth";
import type { LampDefaults } from "../Lamps/LampReports";
import type { VerdictKind } from "../Lamps/Observations";
import { WALK_OUTCOMES, type Device, type TestResult, type WalkOutcome } from "../Lamps/Records";
import { walkNoteOf } from "../Lamps/Round";
import { observationsOf, verdictsOf } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { isTooFarAhead } from "../Time/Dates";

function judge(draft: SiteDraft, hwId: string, kind: VerdictKind, isFault: boolean, figure?: number): void {
  draft.editVerdicts(hwId, { [kind]: { isFault, at: draft.dateFor(hwId), figure } });
}

/** Without a figure or a limit, nothing is raised and nothing cleared. */
export function judgeBatteryAtRest(
  draft: SiteDraft,
  hwId: string,
  volts: number | null,
  { batteryCutOffV, batteryChargeLimitV }: LampDefaults,
): void {
  if (volts === null) return;
  if (batteryCutOffV)
    judge(draft, hwId, "batteryAtRest", millivoltsOverLimit(volts, batteryCutOffV) < 0, volts);
  if (batteryChargeLimitV)
    judge(draft, hwId, "batteryCharge", millivoltsOverLimit(volts, batteryChargeLimitV) > 0, volts);
}

export function judgeTest(
  draft: SiteDraft,
  { id, hwId }: Device,
  test: Omit<TestResult, "id" | "startedAt">,
): void {
  const { verdict, peakCurrentA, batteryV } = test;
  if (verdict !== "timeout") judge(draft, hwId, "light", verdict === "fail", peakCurrentA);
  const cutOffV = draft.site.defaults.get(id)?.batteryCutOffV;
  if (batteryV === undefined || !cutOffV) return;
  const isLow = millivoltsOverLimit(batteryV, cutOffV) < 0;
  // Only a measured current shows that the battery was under load.
  if (verdict === "pass") judge(draft, hwId, "batteryUnderLoad", isLow, batteryV);
  else if (isLow) judge(draft, hwId, "batteryAtRest", true, batteryV);
}

/** Dated by its start, so that each verdict that it gave is as late or later. */
export function recordCheck(draft: SiteDraft, hwId: string, startedAt: string): void {
  draft.editVerdicts(hwId, {
    check: { isFault: false, at: startedAt },
    walkedPast: undefined,
    unchecked: undefined,
  });
}

/** It is Not checked yet until a check has run to its end. */
export function recordUnchecked(draft: SiteDraft, hwId: string): void {
  judge(draft, hwId, "unchecked", true);
}

/** A check or an answer that is dated too far ahead would pass for a later one, so it is dropped. */
export function recordWalkedPast(draft: SiteDraft, hwId: string): void {
  const { site, context } = draft;
  if (isTooFarAhead(verdictsOf(site, hwId).check?.at, context.now))
    draft.editVerdicts(hwId, { check: undefined });
  if (isTooFarAhead(observationsOf(site, hwId).answeredAt, context.now))
    draft.editObservations(hwId, { answeredAt: undefined });
  judge(draft, hwId, "walkedPast", true);
}

/** A lamp keeps the most that a round's walks have got from it. */
export function noteWalkOutcome(draft: SiteDraft, hwId: string, outcome: WalkOutcome): void {
  const before = walkNoteOf(draft.site, hwId, draft.context.now)?.outcome;
  if (!before || WALK_OUTCOMES.indexOf(outcome) > WALK_OUTCOMES.indexOf(before))
    draft.editNotes(hwId, { walk: { outcome, at: draft.now } });
}

/** Finish: none of the lamps counts as checked any more. */
export function closeRound(draft: SiteDraft, lamps: Device[]): void {
  for (const { hwId } of lamps) draft.editNotes(hwId, { walk: undefined });
}
