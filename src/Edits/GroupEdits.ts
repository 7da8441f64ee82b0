import { choicesOf, ownerOf } from "../Lamps/Choices";
import { KEPT_REMOVALS, MAX_GROUPS } from "../Lamps/Limits";
import { checkedGroupName, distinctGroupNames } from "../Lamps/Names";
import { Problem } from "../Lamps/Problem";
import type { Group } from "../Lamps/Records";
import { membersOf, orderedGroups, removalKey, segmentsKey } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { choose, putChoices } from "./ChoiceEdits";
import { orderJoin } from "./Orders";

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

export function tellGroupNamesApart(draft: SiteDraft): void {
  for (const [id, name] of distinctGroupNames([...draft.site.groups.values()])) {
    const chosenName = choicesOf(draft.site, draft.group(id)).name;
    draft.editGroup(id, { name, chosenName: name === chosenName ? undefined : chosenName });
  }
}

/** Adds a group that has chosen nothing yet. */
export function addBlankGroup(draft: SiteDraft, id: string, name: string): void {
  const sortOrder = nextSortOrder(draft);
  draft.put("groups", id, {
    id,
    name,
    mode: null,
    powerMode: null,
    chosenAt: {},
    sortOrder,
    createdAt: draft.now,
  });
}

/** It starts with the schedules and power mode of `model`. */
export function createGroup(draft: SiteDraft, typedName: string, model?: Group): string {
  if (draft.site.groups.size >= MAX_GROUPS) {
    throw new Problem(`This phone holds ${MAX_GROUPS} groups, which is the limit. Delete one first.`);
  }
  const id = draft.newId();
  const name = checkedGroupName(draft.site, typedName);
  addBlankGroup(draft, id, "");
  choose(draft, draft.group(id), { ...(model && choicesOf(draft.site, model)), name });
  return id;
}

export function renameGroup(draft: SiteDraft, groupId: string, typedName: string): void {
  const name = checkedGroupName(draft.site, typedName, groupId);
  if (name !== draft.group(groupId).name) choose(draft, draft.group(groupId), { name });
  tellGroupNamesApart(draft);
}

export function placeGroup(draft: SiteDraft, groupId: string, position: number): void {
  const groups = orderedGroups(draft.site).filter((group) => group.id !== groupId);
  groups.splice(position, 0, draft.group(groupId));
  renumber(draft, groups);
}

export function noteRemoval(draft: SiteDraft, key: string, at: string): void {
  draft.put("removals", key, { at });
  draft.keepNewest("removals", KEPT_REMOVALS);
}

/** No choice of its members is changed, so that it gets them back if it is restored. */
export function deleteGroup(draft: SiteDraft, groupId: string): void {
  const at = draft.dateOfChoice(draft.group(groupId));
  for (const member of membersOf(draft.site, groupId)) {
    putChoices(draft, ownerOf(member), { groupId: null }, {});
    draft.editDevice(member.id, { deletedGroupId: groupId });
    orderJoin(draft, member.id);
  }
  draft.remove("segments", segmentsKey({ kind: "group", id: groupId }));
  draft.remove("earlierSchedules", groupId);
  draft.remove("groups", groupId);
  noteRemoval(draft, removalKey("group", groupId), at);
  tellGroupNamesApart(draft);
}
