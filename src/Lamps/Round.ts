// A round is the date at which it began. Every check since then counts, for four days.

import { DAY, isInFuture } from "../Time/Clock";
import { earliest, latest, usableDate } from "../Time/Dates";
import { sortByName } from "./Names";
import type { Device, LampNotes, PhoneNotes } from "./Records";
import { notesOf, observationsOf, phoneNotesOf, type Site } from "./Site";
import { lampsOf, WHOLE_SITE, type GroupOrSite } from "./Target";

const COUNTS_FOR_MS = 4 * DAY;
/** A longer gap is more likely a stretch that the user left out. */
const LONGEST_GAP_WALKED_PAST = 3;

type Rounds = NonNullable<PhoneNotes["rounds"]>;

export interface RoundProgress {
  total: number;
  unchecked: Device[];
  /** The date of the first check, if there is one. */
  since?: string;
  /** Whether any of its lamps has been heard in it. */
  hasBegun: boolean;
}

function isRecent(date: string, now: number): boolean {
  return now - Date.parse(date) <= COUNTS_FOR_MS && !isInFuture(date, now);
}

export function openRounds(site: Site, now: number): Rounds {
  const { rounds = {} } = phoneNotesOf(site);
  return Object.fromEntries(Object.entries(rounds).filter(([, { walkedAt }]) => isRecent(walkedAt, now)));
}

/** When the page's round began. Home also shows a round that only a group has begun. */
export function roundStart(site: Site, { kind, id }: GroupOrSite, now: number): string | undefined {
  const own = phoneNotesOf(site).rounds?.[id];
  if (own && isRecent(own.walkedAt, now)) return own.beganAt;
  const [first, ...others] =
    kind === "site" ? Object.values(openRounds(site, now)).map(({ beganAt }) => beganAt) : [];
  return first === undefined ? undefined : earliest(first, ...others);
}

/** Gives the function that finds what a lamp came to in the round that began at `start`. */
export function notesInRound(
  site: Site,
  start: string | undefined,
  now: number,
): (lamp: { hwId: string }) => LampNotes["walk"] {
  const from = latest(start, new Date(now - COUNTS_FOR_MS).toISOString());
  const until = new Date(now + DAY).toISOString();
  return ({ hwId }) => {
    const { walk } = notesOf(site, hwId);
    return start !== undefined && walk && walk.at > from && walk.at <= until ? walk : undefined;
  };
}

/** In its group's round, or else in the site's. */
export function countsAsChecked(site: Site, device: Device, now: number): boolean {
  if (notesOf(site, device.hwId).walk?.outcome !== "checked") return false;
  const ofGroup = roundStart(site, { kind: "group", id: device.groupId ?? WHOLE_SITE.id }, now);
  return notesInRound(site, ofGroup ?? roundStart(site, WHOLE_SITE, now), now)(device) !== undefined;
}

export function roundOf(
  site: Site,
  target: GroupOrSite,
  now: number,
  start = roundStart(site, target, now),
): RoundProgress {
  const noteOf = notesInRound(site, start, now);
  const lamps = lampsOf(site, [target]);
  const round: RoundProgress = { total: lamps.length, unchecked: [], hasBegun: false };
  for (const device of lamps) {
    const note = noteOf(device);
    round.hasBegun ||= note !== undefined;
    if (note?.outcome === "checked") round.since = earliest(note.at, round.since ?? note.at);
    else round.unchecked.push(device);
  }
  return round;
}

/** The lamps that were dialled and never answered, and a few unheard ones between two poles checked without a pause. */
export function likelyWalkedPast(site: Site, target: GroupOrSite, now: number): Device[] {
  const start = roundStart(site, target, now);
  const noteOf = notesInRound(site, start, now);
  const likely: Device[] = [];
  const gaps = new Map<string | null, { stretch?: string; unheard: Device[] }>();
  for (const device of sortByName(lampsOf(site, [target]))) {
    const { outcome, stretch } = noteOf(device) ?? {};
    const gap = gaps.get(device.groupId);
    if (outcome === "silent") likely.push(device);
    else if (outcome === undefined) gap?.unheard.push(device);
    else if (outcome === "checked") {
      if (stretch && gap?.stretch === stretch && gap.unheard.length <= LONGEST_GAP_WALKED_PAST)
        likely.push(...gap.unheard);
      gaps.set(device.groupId, { stretch, unheard: [] });
    }
  }
  // Unless it has answered anything since, such as an update.
  return likely.filter(
    (device) =>
      usableDate(observationsOf(site, device.hwId).answeredAt, now) <= latest(noteOf(device)?.at ?? start),
  );
}
