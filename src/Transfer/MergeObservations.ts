import { VERDICT_KINDS, type Observation, type Observations } from "../Lamps/Observations";
import { observationsOf, verdictsOf, type Site } from "../Lamps/Site";
import { sameJson, sameValue, type MeshValue, type SettingValue } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { earliest, latest, pastDate, UNDATED } from "../Time/Dates";

/** Of one value. A sight from before the lamp held a newer choice was of an earlier spell. */
function firstSight(mine: Observation<unknown>, theirs: Observation<unknown>): string | undefined {
  if (latest(mine.heldChoiceAt) > latest(theirs.since, theirs.heldChoiceAt)) return mine.since;
  if (latest(theirs.heldChoiceAt) > latest(mine.since, mine.heldChoiceAt)) return theirs.since;
  return mine.since && earliest(mine.since, theirs.since ?? UNDATED);
}

function laterObservation<Value extends SettingValue>(
  mine: Observation<Value> | undefined,
  theirs: Observation<Value> | undefined,
  now: number,
  isSame: (a: Value | null | undefined, b: Value | null | undefined) => boolean = sameValue,
): Observation<Value> | undefined {
  if (!mine || !theirs) return mine ?? theirs;
  const isLater =
    theirs.value !== undefined && (mine.value === undefined || latest(theirs.at) > pastDate(mine.at, now));
  const [later, earlier] = isLater ? [theirs, mine] : [mine, theirs];
  const held = [mine.heldChoiceAt, theirs.heldChoiceAt];
  const merged = {
    ...mine,
    at: later.at,
    lost: later.lost,
    heldChoiceAt: held.some((date) => date !== undefined) ? latest(...held) : undefined,
    // A refusal leaves no observation, so it can be newer than both.
    unkeptAt:
      latest(later.unkeptAt, latest(earlier.unkeptAt) >= latest(later.at) ? earlier.unkeptAt : UNDATED) ||
      undefined,
  };
  if (isSame(mine.value, theirs.value)) return { ...merged, since: firstSight(mine, theirs) };
  return isLater ? { ...merged, value: theirs.value, since: theirs.since, heardAt: undefined } : merged;
}

/** A side that does not know a group cannot name its mesh, and so says less than the side that does. */
function unlessOtherNamesIt(
  observation: Observation<MeshValue> | undefined,
  observer: Site,
  other: Observation<MeshValue> | undefined,
): Observation<MeshValue> | undefined {
  const [place, named] = [observation?.value, other?.value];
  const isSameMesh = place?.groupId === null && named?.groupId && !observer.groups.has(named.groupId);
  return isSameMesh && place.address === named.address ? undefined : observation;
}

/** Takes from the file what is later than the phone's, kind by kind. `siteBefore` is the phone before the import. */
export function mergeObservations(draft: SiteDraft, siteBefore: Site, file: Site, hwId: string): void {
  const { now } = draft.context;
  const [mine, theirs] = [observationsOf(draft.site, hwId), observationsOf(file, hwId)];
  const isLater = (field: "answeredAt" | "syncedAt"): boolean =>
    latest(theirs[field]) > pastDate(mine[field], now);
  const merged: Observations = {
    schedule: laterObservation(mine.schedule, theirs.schedule, now),
    powerMode: laterObservation(mine.powerMode, theirs.powerMode, now),
    clock: laterObservation(mine.clock, theirs.clock, now),
    mesh: laterObservation(
      unlessOtherNamesIt(mine.mesh, siteBefore, theirs.mesh),
      unlessOtherNamesIt(theirs.mesh, file, mine.mesh),
      now,
      sameJson,
    ),
    firmware: isLater("answeredAt") ? (theirs.firmware ?? mine.firmware) : (mine.firmware ?? theirs.firmware),
    answeredAt: (isLater("answeredAt") ? theirs : mine).answeredAt,
    syncedAt: (isLater("syncedAt") ? theirs : mine).syncedAt,
  };
  draft.editObservations(hwId, merged);
  for (const kind of VERDICT_KINDS) {
    const verdict = verdictsOf(file, hwId)[kind];
    if (verdict && verdict.at > pastDate(verdictsOf(draft.site, hwId)[kind]?.at, now))
      draft.editVerdicts(hwId, { [kind]: verdict });
  }
}
