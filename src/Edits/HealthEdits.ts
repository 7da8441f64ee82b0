import { isBatteryLow, isBatteryTooHigh } from "../Lamps/LampHealth";
import type { BatteryFigures, LampDefaults } from "../Lamps/LampReports";
import type { VerdictKind } from "../Lamps/Observations";
import { type TestResult } from "../Lamps/Records";
import { observationsOf, verdictsOf } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { isTooFarAhead } from "../Time/Dates";

function judge(draft: SiteDraft, hwId: string, kind: VerdictKind, isFault: boolean, figure?: number): void {
  draft.editVerdicts(hwId, { [kind]: { isFault, at: draft.dateFor(hwId), figure } });
}

/** What one check, test or reading has measured. Without a figure or a limit, nothing is raised and nothing cleared. */
export function judgeBattery(
  draft: SiteDraft,
  hwId: string,
  { reading, test }: BatteryFigures,
  { batteryCutOffV: cutOffV, batteryChargeLimitV: chargeLimitV }: Partial<LampDefaults>,
): void {
  const figures = [reading, test].flatMap((figure) => figure ?? []);
  const lowest = (isUnderLoad: boolean): number | undefined =>
    figures
      .flatMap((figure) => (figure.isUnderLoad === isUnderLoad ? figure.volts : []))
      .sort((a, b) => a - b)[0];
  const [atRest, underLoad] = [lowest(false), lowest(true)];
  const before = verdictsOf(draft.site, hwId);

  if (cutOffV && atRest !== undefined)
    judge(draft, hwId, "batteryAtRest", isBatteryLow(atRest, cutOffV), atRest);
  if (cutOffV && underLoad !== undefined) {
    const isLow = isBatteryLow(underLoad, cutOffV);
    // A lamp that its schedule has lit may be dimmed, so only a test shows that the battery bears the full load again.
    if (isLow || test?.isUnderLoad || !before.batteryUnderLoad?.isFault)
      judge(draft, hwId, "batteryUnderLoad", isLow, underLoad);
    if (!isLow && atRest === undefined && before.batteryAtRest?.isFault)
      judge(draft, hwId, "batteryAtRest", false);
  }
  // A load pulls the voltage down, and can hide that it is too high.
  const highest = Math.max(...figures.map(({ volts }) => volts));
  if (chargeLimitV && (atRest !== undefined || isBatteryTooHigh(highest, chargeLimitV)))
    judge(draft, hwId, "batteryCharge", isBatteryTooHigh(highest, chargeLimitV), highest);
}

export function judgeLight(
  draft: SiteDraft,
  hwId: string,
  { verdict, peakCurrentA }: Omit<TestResult, "id" | "startedAt">,
): void {
  if (verdict !== "timeout") judge(draft, hwId, "light", verdict === "fail", peakCurrentA);
}

/** Dated by its start, so that each verdict that it gave is as late or later. */
export function recordCheck(draft: SiteDraft, hwId: string, startedAt: string): void {
  draft.editNotes(hwId, { awaitsCheck: undefined });
  draft.editVerdicts(hwId, {
    check: { isFault: false, at: startedAt },
    walkedPast: undefined,
    unchecked: undefined,
  });
}

/** It is Not checked yet until a check has run to its end. */
export function recordUnchecked(draft: SiteDraft, hwId: string): void {
  draft.editNotes(hwId, { awaitsCheck: undefined });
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
