// The one answer to whether a value on a lamp may be replaced. Any other is Changed, and is left.

import { latest, usableDate, UNDATED } from "../Time/Dates";
import { groupFollowedBy, type Knowledge } from "./Choices";
import type { LampNeeds, Need } from "./LampNeeds";
import type { Observation } from "./Observations";
import type { Device, Setting } from "./Records";
import { observationsOf, type Site } from "./Site";
import { wasSent } from "./ValueHistory";
import { checksumOfValue, type SettingValue } from "./Values";

type Case = Pick<Need<SettingValue>, "chosen" | "observed" | "isOrdered">;

/** It is in no mesh though its group should give it one, and has not had its lighting since. */
export function isNewOrReset(site: Site, { hwId }: Device, { chosen, observed }: Case): boolean {
  const hasHadLighting = latest(observationsOf(site, hwId).syncedAt) > latest(observed.since, chosen.at);
  return !!chosen.value && observed.value === null && !hasHadLighting;
}

/** It is an older choice's value or was seen before this choice, and the lamp has held no other since. */
function isOlderThanChoice(
  { site, context }: Knowledge,
  device: Device,
  { chosen, observed }: Case,
): boolean {
  const { value, since = UNDATED, otherSeenAt } = observed;
  const chosenAt = usableDate(chosen.at, context.now);
  if (otherSeenAt !== undefined && usableDate(otherSeenAt, context.now) >= chosenAt) return false;
  const older = [device, groupFollowedBy(site, device)].flatMap((owner) => owner?.olderChoices ?? []);
  return since <= chosenAt || older.some(({ checksum }) => checksum === checksumOfValue(value));
}

/** For a value that differs from the chosen one. A lighting setting comes with the lamp's `mesh`. */
export function mayBeOverwritten(
  known: Knowledge,
  device: Device,
  setting: Case,
  mesh?: LampNeeds["mesh"],
): boolean {
  const { isOrdered, observed } = setting;
  const { value, factoryAt, unkeptAt } = observed;
  if (isOrdered) return true;
  if (mesh?.state === "elsewhere") return false;
  if (!value || factoryAt || unkeptAt || (mesh && isNewOrReset(known.site, device, mesh))) return true;
  return wasSent(observed, value) || isOlderThanChoice(known, device, setting);
}

/** One of these phones put the lamp in this mesh, and so may take it out. An owed leave has no history. */
export function isOurMesh(observed: Observation<SettingValue>): boolean {
  return !!observed.value && (!observed.since || wasSent(observed, observed.value));
}

/** Where nothing is chosen any value will do, but not one that a stranger put in the place of another. */
export function wasChangedUnchosen(observed: Observation<SettingValue>): boolean {
  const { value, otherSeenAt, factoryAt } = observed;
  return !!value && otherSeenAt !== undefined && !factoryAt && !wasSent(observed, value);
}

/** An order, the time and a frame that got no answer may go out to a lamp that has not told what it holds. */
export function mayBeSentUnread(needs: LampNeeds, setting: Setting): boolean {
  const { state, isOrdered, observed, chosen } = needs[setting];
  if (state === "free" || state === "elsewhere" || chosen.value === undefined) return false;
  if (observed.doubt === "unanswered") return true;
  return state === "owed" && (isOrdered || setting === "clock" || chosen.value === null);
}
