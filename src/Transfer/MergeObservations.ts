import { VERDICT_KINDS, type Observation, type Observations } from "../Lamps/Observations";
import type { Setting } from "../Lamps/Records";
import { devicesByHwId, knownGroupIds, observationsOf, verdictsOf, type Site } from "../Lamps/Site";
import { mergedHistory, wasSent } from "../Lamps/ValueHistory";
import { sameJson, sameValue, type MeshValue, type SettingValue } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { latest, usableDate, UNDATED } from "../Time/Dates";

function laterObservation<Value extends SettingValue>(
  mine: Observation<Value> | undefined,
  theirs: Observation<Value> | undefined,
  now: number,
  isSame: (a: Value | null | undefined, b: Value | null | undefined) => boolean = sameValue,
): Observation<Value> | undefined {
  if (!mine || !theirs) return mine ?? theirs;
  const mineAt = usableDate(mine.at, now);
  const isLater = theirs.value !== undefined && (mine.value === undefined || latest(theirs.at) > mineAt);
  const [later, earlier] = isLater ? [theirs, { ...mine, at: mineAt }] : [mine, theirs];
  const isKnown = !isLater || isSame(mine.value, theirs.value);
  const history = mergedHistory(later, earlier);
  // The file's phone has sent it something else since, and got no answer.
  const isInDoubt = Object.keys(history.sent ?? {}).length > Number(wasSent(history, later.value));
  return {
    ...mine,
    ...history,
    value: isKnown ? mine.value : theirs.value,
    at: later.at,
    heardAt: isKnown && !isInDoubt ? mine.heardAt : undefined,
    doubt: isLater && mine.doubt === "removal" ? undefined : mine.doubt,
    lost: later.lost,
    // A refusal leaves no observation, so it can be newer than both.
    unkeptAt:
      latest(later.unkeptAt, latest(earlier.unkeptAt) >= latest(later.at) ? earlier.unkeptAt : UNDATED) ||
      undefined,
  };
}

/** A side cannot name the mesh of a group that it lacks. If the other may have put the lamp there, its sight says nothing. */
function meshUnlessUnnamed(observer: Site, other: Site, hwId: string): Observation<MeshValue> | undefined {
  const { mesh } = observationsOf(observer, hwId);
  if (mesh?.value?.groupId !== null) return mesh;
  const theirs = observationsOf(other, hwId).mesh ?? {};
  const likelyIds = [theirs.value?.groupId, devicesByHwId(other).get(hwId)?.groupId];
  const nameable = new Set(knownGroupIds(observer));
  const mayBeTheirs = knownGroupIds(other).some(
    (groupId) =>
      !nameable.has(groupId) && (likelyIds.includes(groupId) || wasSent(theirs, { groupId, address: null })),
  );
  return mayBeTheirs ? { sent: mesh.sent, doubt: mesh.doubt } : mesh;
}

/**
 * Takes from the file what is later than the phone's, kind by kind. `siteBefore` is the phone before the import.
 * The history of a `skipped` choice's value does not come in, so that such a value is left.
 */
export function mergeObservations(
  draft: SiteDraft,
  { siteBefore, file }: { siteBefore: Site; file: Site },
  hwId: string,
  skipped: Setting[],
): void {
  const { now } = draft.context;
  const mine = observationsOf(draft.site, hwId);
  const theirs = { ...observationsOf(file, hwId), mesh: meshUnlessUnnamed(file, draft.site, hwId) };
  for (const [setting, seen] of skipped.map((each) => [each, theirs[each]] as const))
    Object.assign(theirs, { [setting]: seen && { ...seen, sent: undefined, since: seen.at } });
  const isLater = (field: "answeredAt" | "syncedAt"): boolean =>
    latest(theirs[field]) > usableDate(mine[field], now);
  const merged: Observations = {
    schedule: laterObservation(mine.schedule, theirs.schedule, now),
    powerMode: laterObservation(mine.powerMode, theirs.powerMode, now),
    clock: laterObservation(mine.clock, theirs.clock, now),
    mesh: laterObservation(
      mine.mesh && meshUnlessUnnamed(siteBefore, file, hwId),
      theirs.mesh,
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
    if (verdict && verdict.at > usableDate(verdictsOf(draft.site, hwId)[kind]?.at, now))
      draft.editVerdicts(hwId, { [kind]: verdict });
  }
}
