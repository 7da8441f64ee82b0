import type { PhoneNotes } from "../../Lamps/Records";
import { notesOf, PHONE_NOTES_KEY, phoneNotesOf, type Site } from "../../Lamps/Site";
import { WHOLE_SITE } from "../../Lamps/Target";
import { latest, UNDATED } from "../../Time/Dates";

/** Up to 1.2.0 a round had no date: it was the lamps that had a walk's note. */
export function withRoundDates(site: Site): Site {
  const rounds: PhoneNotes["rounds"] = {};
  for (const { hwId, groupId } of phoneNotesOf(site).rounds ? [] : site.devices.values()) {
    const [id, { walk }] = [groupId ?? WHOLE_SITE.id, notesOf(site, hwId)];
    if (walk) rounds[id] = { beganAt: UNDATED, walkedAt: latest(walk.at, rounds[id]?.walkedAt) };
  }
  if (Object.keys(rounds).length === 0) return site;
  return { ...site, phoneNotes: new Map([[PHONE_NOTES_KEY, { ...phoneNotesOf(site), rounds }]]) };
}
