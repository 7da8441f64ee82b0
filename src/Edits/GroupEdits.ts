import { setMembership } from "./DeviceEdits";
import { MAX_GROUPS } from "../Lamps/Limits";
import { checkedGroupName } from "../Lamps/Names";
import { Problem } from "../Lamps/Problem";
import type { Device, PowerMode } from "../Lamps/Records";
import { removeSchedules, saveSchedule, type Schedule } from "../Lamps/Schedule";
import { customMembers, membersOf, orderedGroups, type CustomFlag, type SiteDraft } from "../Lamps/Site";

export function createGroup(draft: SiteDraft, typedName: string): string {
  if (draft.site.groups.size >= MAX_GROUPS) {
    throw new Problem(`This phone holds ${MAX_GROUPS} groups, which is the limit. Delete one first.`);
  }
  const id = draft.newId();
  draft.put("groups", id, {
    id,
    name: checkedGroupName(draft.site, typedName),
    sortOrder: (orderedGroups(draft.site).at(-1)?.sortOrder ?? -1) + 1,
    mode: "time",
    powerMode: "high",
    createdAt: draft.now,
    powerModeChosen: false,
    lastMeshAddress: 0,
  });
  return id;
}

export function renameGroup(draft: SiteDraft, groupId: string, typedName: string): void {
  draft.editGroup(groupId, { name: checkedGroupName(draft.site, typedName, groupId) });
}

export function placeGroup(draft: SiteDraft, groupId: string, position: number): void {
  const groups = orderedGroups(draft.site).filter((group) => group.id !== groupId);
  groups.splice(position, 0, draft.group(groupId));
  groups.forEach((group, sortOrder) => {
    if (group.sortOrder !== sortOrder) draft.editGroup(group.id, { sortOrder });
  });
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
  for (const schedule of spare ? [spare, active] : [active]) {
    saveSchedule(draft, { type: "group", id: groupId }, schedule);
  }
  draft.editGroup(groupId, { mode: active.mode });
  endCustom(draft, groupId, "customSchedule");
}

export function wantPowerMode(draft: SiteDraft, groupId: string, powerMode: PowerMode): void {
  draft.editGroup(groupId, { powerMode, powerModeChosen: true });
  endCustom(draft, groupId, "customPowerMode");
}

export function wantClockSync(draft: SiteDraft, groupId: string): void {
  for (const device of membersOf(draft.site, groupId)) draft.editNotes(device.id, { syncAsked: true });
}

function endCustom(draft: SiteDraft, groupId: string, flag: CustomFlag): void {
  for (const { id } of customMembers(draft.site, { type: "group", id: groupId }, flag)) {
    draft.editDevice(id, { [flag]: false });
  }
}
