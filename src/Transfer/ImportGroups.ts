import { changeGroupOnList } from "../Edits/DeviceEdits";
import { nextSortOrder } from "../Edits/GroupEdits";
import { removeSchedules } from "../Edits/ScheduleEdits";
import { freeGroupName } from "../Lamps/Names";
import { LIGHTING_SETTINGS, MODES, type Group, type StoredSchedule } from "../Lamps/Records";
import { storedSchedule } from "../Lamps/Schedule";
import { membersOf, orderedGroups, phoneNotesOf } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { schedulesInFile } from "./FileValues";
import {
  groupConflictKey,
  type ConflictChoice,
  type GroupAspect,
  type GroupMatch,
  type ImportPlan,
} from "./ImportPlan";
import type { SchedulesToStore } from "./ImportSchedules";

const FIELDS_OF: Record<GroupAspect, (keyof Group)[]> = {
  identity: ["id", "createdAt"],
  name: ["name", "nameEditedAt"],
  schedule: ["mode", "scheduleEditedAt"],
  powerMode: ["powerMode", "powerModeChosen", "powerModeEditedAt"],
};

export interface ImportedGroups {
  /** The id on the phone of each group of the file. */
  idsOnPhone: Map<string, string>;
  changedIds: Set<string>;
}

function aspectsToTake({ differences }: GroupMatch, choice: ConflictChoice): Set<GroupAspect> {
  return new Set(
    differences.flatMap(({ aspect, newer }) =>
      choice === "replace" || (choice === "newer" && newer === "file") ? aspect : [],
    ),
  );
}

/** The phone's group takes the id of the file's, so that both phones mean one mesh by it. */
function moveToNewId(draft: SiteDraft, oldId: string, newId: string): void {
  for (const { id } of membersOf(draft.site, oldId)) changeGroupOnList(draft, id, newId);
  removeSchedules(draft, { type: "group", id: oldId });
  draft.remove("groups", oldId);
  const { round } = phoneNotesOf(draft.site);
  if (round?.groupIds)
    draft.editPhoneNotes({
      round: { ...round, groupIds: round.groupIds.map((id) => (id === oldId ? newId : id)) },
    });
}

/** Gives the group's id from now on. */
function mergeGroup(draft: SiteDraft, onPhone: Group, inFile: Group, taken: Set<GroupAspect>): string {
  const fields = [...taken].flatMap((aspect) => FIELDS_OF[aspect]).map((field) => [field, inFile[field]]);
  const merged: Group = { ...draft.group(onPhone.id), ...Object.fromEntries(fields) };
  draft.put("groups", merged.id, merged);
  if (merged.id !== onPhone.id) moveToNewId(draft, onPhone.id, merged.id);
  // What the user had ordered was the phone's value, and is no leave to overwrite a lamp with the file's.
  for (const { id } of membersOf(draft.site, merged.id))
    for (const setting of LIGHTING_SETTINGS)
      if (taken.has(setting)) draft.editSettingNotes(id, setting, { isOrdered: undefined });
  return merged.id;
}

/** A new group keeps its place among those that both sides have; otherwise it goes last. */
function addGroup(draft: SiteDraft, group: Group, keepsItsPlace: boolean): void {
  draft.put("groups", group.id, {
    ...group,
    sortOrder: keepsItsPlace ? group.sortOrder : nextSortOrder(draft),
  });
}

export function importGroups(
  draft: SiteDraft,
  { file, groups }: ImportPlan,
  choices: ReadonlyMap<string, ConflictChoice>,
  schedules: SchedulesToStore,
): ImportedGroups {
  const imported: ImportedGroups = { idsOnPhone: new Map(), changedIds: new Set() };
  const placesOnPhone = new Set(orderedGroups(draft.site).map(({ sortOrder }) => sortOrder));
  const sharesOrder =
    placesOnPhone.size === 0 || groups.some(({ onPhone, inFile }) => onPhone?.id === inFile.id);
  for (const match of [...groups].sort((a, b) => a.inFile.sortOrder - b.inFile.sortOrder)) {
    const { onPhone, inFile } = match;
    const taken = aspectsToTake(match, choices.get(groupConflictKey(match)) ?? "skip");
    imported.idsOnPhone.set(inFile.id, onPhone?.id ?? inFile.id);
    if (onPhone && taken.size === 0) continue;

    const own: StoredSchedule[] =
      onPhone && !taken.has("schedule")
        ? MODES.flatMap((mode) => storedSchedule(draft.site, { type: "group", id: onPhone.id }, mode) ?? [])
        : schedulesInFile(file, { type: "group", id: inFile.id });
    if (!onPhone) addGroup(draft, inFile, sharesOrder && !placesOnPhone.has(inFile.sortOrder));
    const id = onPhone ? mergeGroup(draft, onPhone, inFile, taken) : inFile.id;
    schedules.push([{ type: "group", id }, own]);
    imported.idsOnPhone.set(inFile.id, id);
    imported.changedIds.add(id);
  }
  // Last to first, so that of two groups with one name the later gets the number.
  for (const id of [...imported.changedIds].reverse())
    draft.editGroup(id, { name: freeGroupName(draft.site, draft.group(id).name, id) });
  return imported;
}
