// Data and files of 1.2.0 tell where a value came from by `heldChoiceAt`: the date of the latest choice that the lamp
// was seen to hold. A value that dates from no later was given by that choice.

import { lampNeeds } from "../../Lamps/LampNeeds";
import type { Observation } from "../../Lamps/Observations";
import { SETTINGS } from "../../Lamps/Records";
import { devicesByHwId } from "../../Lamps/Site";
import { sendsWith } from "../../Lamps/ValueHistory";
import { sameValue, type SettingValue } from "../../Lamps/Values";
import { latest, usableDate } from "../../Time/Dates";
import type { SiteDraft } from "../SiteDraft";

/** What was left on a lamp stays left. */
export function upgradedObservation<Value extends SettingValue>(
  { heldChoiceAt, ...observed }: Observation<Value>,
  wasLeft: boolean,
): Observation<Value> {
  if (heldChoiceAt === undefined) return observed;
  return latest(observed.since) <= heldChoiceAt && !wasLeft
    ? { ...observed, sent: sendsWith({}, observed.value, latest(observed.at)) }
    : { ...observed, otherSeenAt: latest(observed.since, heldChoiceAt) };
}

export function upgradeHistories(draft: SiteDraft): void {
  const { site, context } = draft;
  for (const [hwId, observations] of site.observations) {
    if (SETTINGS.every((setting) => observations[setting]?.heldChoiceAt === undefined)) continue;
    const device = devicesByHwId(site).get(hwId);
    const needs = device && lampNeeds({ site, context }, device);
    for (const setting of SETTINGS) {
      const observed: Observation<SettingValue> | undefined = observations[setting];
      const { value, at } = needs?.[setting].chosen ?? {};
      const heldAt = usableDate(observed?.heldChoiceAt, context.now);
      const hasHeldChoice =
        value === null
          ? heldAt > latest(at, device?.chosenAt.presence)
          : heldAt >= usableDate(at, context.now);
      const wasLeft = value !== undefined && hasHeldChoice && !sameValue(value, observed?.value);
      draft.editObservations(hwId, { [setting]: observed && upgradedObservation(observed, wasLeft) });
    }
  }
}
