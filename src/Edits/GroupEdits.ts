import { MAX_GROUPS } from "../Lamps/Limits";
import { checkedGroupName } from "../Lamps/Names";
import { Problem } from "../Lamps/Problem";
import type { Device, Group, PowerMode, Schedule } from "../Lamps/Records";
import { membersOf, orderedGroups } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { setMembership } from "./DeviceEdits";
import { orderGroupValue } from "./Orders";
import { removeSchedules, saveSchedule } from "./ScheduleEdits";

function renumber(draft: SiteDraft, groups: Group[]): void {
  groups.forEach(({ id }, sortOrder) => draft.editGroup(id, { sortOrder }));
}

/** The sort order for a group that goes last. A file may have used up the numbers, which are then renewed. */
export function nextSortOrder(draft: SiteDraft): number {
  const groups = orderedGroups(draft.site);
  const next = (groups.at(-1)?.sortOrder ?? -1) + 1;
  if (Number.isSafeInteger(next)) return next;
  renumber(draft, groups);
  return groups.length;
}

/** Adds a group that has chosen nothing yet. */
export function addBlankGroup(draft: SiteDraft, id: string, name: string): void {
  draft.put("groups", id, {
    id,
    name,
    sortOrder: nextSortOrder(draft),
    mode: "time",
    powerMode: "high",
    createdAt: draft.now,
    powerModeChosen: false,
  });
}

export function createGroup(draft: SiteDraft, typedName: string): string {
  if (draft.site.groups.size >= MAX_GROUPS) {
    throw new Problem(`This phone holds ${MAX_GROUPS} groups, which is the limit. Delete one first.`);
  }
  const id = draft.newId();
  addBlankGroup(draft, id, checkedGroupName(draft.site, typedName));
  return id;
}

export function renameGroup(draft: SiteDraft, groupId: string, typedName: string): void {
  draft.editGroup(groupId, {
    name: checkedGroupName(draft.site, typedName, groupId),
    nameEditedAt: draft.now,
  });
}

export function placeGroup(draft: SiteDraft, groupId: string, position: number): void {
  const groups = orderedGroups(draft.site).filter((group) => group.id !== groupId);
  groups.splice(position, 0, draft.group(groupId));
  renumber(draft, groups);
}

/** Returns its former members. */
export function deleteGroup(draft: SiteDraft, groupId: string): Device[] {
  const members = membersOf(draft.site, groupId);
  for (const { id } of members) setMembership(draft, id, null);
  removeSchedules(draft, { type: "group", id: groupId });
  draft.remove("groups", groupId);
  return members;
}

/** Makes `active` the group's mode and schedule. `spare`, of the other mode, is only stored. */
export function wantSchedule(draft: SiteDraft, groupId: string, active: Schedule, spare?: Schedule): void {
  draft.editGroup(groupId, { mode: active.mode, scheduleEditedAt: draft.now });
  for (const schedule of spare ? [spare, active] : [active]) {
    saveSchedule(draft, { type: "group", id: groupId }, schedule);
  }
  for (const member of membersOf(draft.site, groupId)) orderGroupValue(draft, member, "schedule");
}

export function wantPowerMode(draft: SiteDraft, groupId: string, powerMode: PowerMode): void {
  draft.editGroup(groupId, { powerMode, powerModeChosen: true, powerModeEditedAt: draft.now });
  for (const member of membersOf(draft.site, groupId)) orderGroupValue(draft, member, "powerMode");
}
