import { lightingOf } from "./Choices";
import type { EarlierSchedule, Group, Schedule } from "./Records";
import { orderedGroups, type Site } from "./Site";
import { sameValue } from "./Values";

/** Newest first. */
export function earlierSchedulesOf(site: Site, groupId: string): EarlierSchedule[] {
  return site.earlierSchedules.get(groupId)?.replaced ?? [];
}

/** What undoing the group's last Save gives each group of that Save. It leaves those changed since. */
export function undoOfLastSave(site: Site, groupId: string): { group: Group; schedule: Schedule }[] {
  const saveId = site.earlierSchedules.get(groupId)?.lastSave?.id;
  return orderedGroups(site).flatMap((group) => {
    const { id, before, after } = site.earlierSchedules.get(group.id)?.lastSave ?? {};
    const stands = id === saveId && sameValue(after, lightingOf(site, group, "schedule").value);
    return before && stands && !sameValue(before, after) ? { group, schedule: before } : [];
  });
}
