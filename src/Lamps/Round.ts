// A round is not stored: it is the lamps that a walk has checked lately, until a Finish covers them.

import { DAY, isInFuture } from "../Time/Clock";
import { earliest, usableDate } from "../Time/Dates";
import { sortByName } from "./Names";
import type { Device, LampNotes } from "./Records";
import { notesOf, observationsOf, type Site } from "./Site";

const COUNTS_FOR_MS = 4 * DAY;
/** A longer gap is more likely a stretch that the user left out. */
const LONGEST_GAP_WALKED_PAST = 3;

export interface RoundProgress {
  total: number;
  unchecked: Device[];
  /** The date of the first check, if there is one. */
  since?: string;
}

export function walkNoteOf(site: Site, hwId: string, now: number): LampNotes["walk"] {
  const { walk } = notesOf(site, hwId);
  return walk && now - Date.parse(walk.at) <= COUNTS_FOR_MS && !isInFuture(walk.at, now) ? walk : undefined;
}

export function countsAsChecked(site: Site, { hwId }: Device, now: number): boolean {
  return walkNoteOf(site, hwId, now)?.outcome === "checked";
}

export function roundOf(site: Site, lamps: Device[], now: number): RoundProgress {
  const [first, ...later] = lamps.flatMap(({ hwId }) => {
    const note = walkNoteOf(site, hwId, now);
    return note?.outcome === "checked" ? note.at : [];
  });
  return {
    total: lamps.length,
    unchecked: lamps.filter((device) => !countsAsChecked(site, device, now)),
    since: first && earliest(first, ...later),
  };
}

/** Whether it has answered anything, such as an update, since a walk last tried it or the round began. */
function hasAnsweredSince(site: Site, { hwId }: Device, since: string | undefined, now: number): boolean {
  const from = walkNoteOf(site, hwId, now)?.at ?? since;
  return from !== undefined && usableDate(observationsOf(site, hwId).answeredAt, now) > from;
}

/** The lamps that were dialled and never answered, and a few unheard ones between two checked poles. */
export function likelyWalkedPast(site: Site, lamps: Device[], now: number): Device[] {
  const likely: Device[] = [];
  const unheardSinceChecked = new Map<string | null, Device[]>();
  for (const device of sortByName(lamps)) {
    const outcome = walkNoteOf(site, device.hwId, now)?.outcome;
    const gap = unheardSinceChecked.get(device.groupId);
    if (outcome === "silent") likely.push(device);
    else if (outcome === undefined) gap?.push(device);
    else if (outcome === "checked") {
      if (gap && gap.length <= LONGEST_GAP_WALKED_PAST) likely.push(...gap);
      unheardSinceChecked.set(device.groupId, []);
    }
  }
  const { since } = roundOf(site, lamps, now);
  return likely.filter((device) => !hasAnsweredSince(site, device, since, now));
}
