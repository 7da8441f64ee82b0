import { latest } from "../Time/Dates";
import { lightingOf } from "./Choices";
import type { Device, EarlierSchedule, Group, LastSave, Mode, Schedule } from "./Records";
import { membersOf, orderedGroups, type Site } from "./Site";
import { sameValue } from "./Values";

/** Newest first. */
export function earlierSchedulesOf(site: Site, groupId: string): EarlierSchedule[] {
  return site.earlierSchedules.get(groupId)?.replaced ?? [];
}

/** Unless the group's schedule has changed since. */
export function lastSaveOf(site: Site, groupId: string): LastSave | undefined {
  const { lastSave } = site.earlierSchedules.get(groupId) ?? {};
  return sameValue(lastSave?.after, lightingOf(site, site.groups.get(groupId), "schedule").value)
    ? lastSave
    : undefined;
}

export interface Undo extends Partial<Pick<LastSave, "id" | "at">> {
  groups: { group: Group; value: Schedule; spare?: Schedule }[];
  /** The lamps that get their own schedule back. */
  own: { device: Device; mode: Mode }[];
  /** All whose schedule it changes. */
  lamps: Device[];
  /** They have had the Save's schedule, but had none before it, have changed since or were split off. */
  left: Group[];
}

/** What undoing the group's last Save does to every group of that Save. */
export function undoOfLastSave(site: Site, groupId: string): Undo {
  const { id, at, after } = site.earlierSchedules.get(groupId)?.lastSave ?? {};
  const undo: Undo = { id, at, groups: [], own: [], lamps: [], left: [] };
  for (const group of after ? orderedGroups(site) : []) {
    const save = lastSaveOf(site, group.id);
    if (!save || save.id !== id) {
      const wasSplitOff =
        group.createdAt > latest(at) && sameValue(lightingOf(site, group, "schedule").value, after);
      const hasChanged = earlierSchedulesOf(site, group.id).some(
        ({ schedule, until }) => until > latest(at) && sameValue(schedule, after),
      );
      if (wasSplitOff || hasChanged) undo.left.push(group);
      continue;
    }
    const own = (save.own ?? []).flatMap(({ id: deviceId, mode, endedAt }) => {
      const device = site.devices.get(deviceId);
      const { mode: modeAt, groupId: movedAt, [mode]: scheduleAt } = device?.chosenAt ?? {};
      return device && latest(modeAt, movedAt, scheduleAt) === endedAt ? { device, mode } : [];
    });
    const value = sameValue(save.before, after) ? undefined : save.before;
    if (value) undo.groups.push({ group, value, spare: save.spare });
    if (!save.before) undo.left.push(group);
    undo.own.push(...own);
    undo.lamps.push(
      ...(value ? membersOf(site, group.id).filter(({ mode }) => !mode) : own.map(({ device }) => device)),
    );
  }
  return undo;
}
