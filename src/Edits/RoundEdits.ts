import { WALK_OUTCOMES, type WalkOutcome } from "../Lamps/Records";
import { notesInRound, openRounds, roundOf, roundStart } from "../Lamps/Round";
import { WHOLE_SITE, type GroupOrSite } from "../Lamps/Target";
import type { SiteDraft } from "../Storage/SiteDraft";
import { dateAfter } from "../Time/Dates";

/** Goes on with the page's round, or the site's, unless that has no lamp left to check. Home begins every group's too. */
export function walkRound(draft: SiteDraft, target: GroupOrSite): void {
  const { site, context } = draft;
  const rounds = openRounds(site, context.now);
  const start = roundStart(site, target, context.now) ?? rounds[WHOLE_SITE.id]?.beganAt;
  const goesOn = start !== undefined && roundOf(site, target, context.now, start).unchecked.length > 0;
  const noted = [...site.lampNotes.values()].map(({ walk }) => walk?.at);
  const newStart = dateAfter(context.now, noted);
  for (const id of [target.id, ...(target.kind === "site" ? site.groups.keys() : [])])
    rounds[id] = { beganAt: goesOn ? (rounds[id]?.beganAt ?? start) : newStart, walkedAt: draft.now };
  draft.editPhoneNotes({ rounds });
}

/** A group's Finish leaves the site's round as it is. */
export function closeRound(draft: SiteDraft, target: GroupOrSite): void {
  const { [target.id]: _closed, ...others } = openRounds(draft.site, draft.context.now);
  draft.editPhoneNotes({ rounds: target.kind === "site" ? {} : others });
}

/** A lamp keeps the most that a round has got from it, and the date of its latest check. */
export function noteWalkOutcome(
  draft: SiteDraft,
  hwId: string,
  outcome: WalkOutcome,
  stretch?: string,
): void {
  const { site, context } = draft;
  const start = roundStart(site, WHOLE_SITE, context.now);
  const before = notesInRound(site, start, context.now)({ hwId })?.outcome;
  const isMore =
    !before || outcome === "checked" || WALK_OUTCOMES.indexOf(outcome) > WALK_OUTCOMES.indexOf(before);
  if (start === undefined || !isMore) return;
  const starts = Object.values(openRounds(site, context.now)).map(({ beganAt }) => beganAt);
  draft.editNotes(hwId, { walk: { outcome, at: dateAfter(context.now, starts), stretch } });
}
