import { lightingOf } from "../Lamps/Choices";
import { earlierSchedulesOf } from "../Lamps/EarlierSchedules";
import { KEPT_EARLIER_SCHEDULES } from "../Lamps/Limits";
import { MODES, type EarlierSchedule, type Group } from "../Lamps/Records";
import { segmentsKey, type Site } from "../Lamps/Site";
import { sameJson, sameValue, withoutSegmentIds } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { latest } from "../Time/Dates";

type StoredSchedule = Omit<EarlierSchedule, "until"> & { isInForce: boolean };

/** The group's Time and Photo schedules, the one in force first. */
export function storedSchedulesOf(site: Site, group: Group): StoredSchedule[] {
  const schedules = site.segments.get(segmentsKey({ kind: "group", id: group.id }));
  return MODES.flatMap((mode) => {
    const schedule = schedules?.[mode];
    const isInForce = mode === group.mode;
    const from = latest(group.chosenAt[mode], isInForce ? group.chosenAt.mode : undefined);
    return schedule ? { schedule: withoutSegmentIds(schedule), from, isInForce } : [];
  }).sort((a, b) => Number(b.isInForce) - Number(a.isInForce));
}

/** Adds those of `before` that have gone out of force, or out of store, to the group's earlier schedules. */
export function keepReplacedSchedules(draft: SiteDraft, groupId: string, before: StoredSchedule[]): void {
  const group = draft.group(groupId);
  const stored = storedSchedulesOf(draft.site, group);
  const inForce = lightingOf(draft.site, group, "schedule").value;
  const earlier = earlierSchedulesOf(draft.site, groupId);
  const justReplaced = before
    .filter((old) => old.isInForce || !stored.some(({ schedule }) => sameValue(schedule, old.schedule)))
    .map(({ schedule, from }) => ({ schedule, from, until: draft.now }));
  const replaced = [...justReplaced, ...earlier]
    .filter(
      ({ schedule }, place, all) => all.findIndex((each) => sameValue(each.schedule, schedule)) === place,
    )
    .filter(({ schedule }) => !sameValue(schedule, inForce))
    .slice(0, KEPT_EARLIER_SCHEDULES);
  if (!sameJson(replaced, earlier))
    draft.put("earlierSchedules", groupId, { ...draft.site.earlierSchedules.get(groupId), replaced });
}
