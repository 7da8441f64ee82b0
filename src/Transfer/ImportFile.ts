import { addOlderChoices, putChoices } from "../Edits/ChoiceEdits";
import {
  controllersOf,
  forgetController,
  formerControllersAfter,
  limitUnboundControllers,
  unbindDevices,
} from "../Edits/DeviceEdits";
import { deleteGroup, nextSortOrder, noteRemoval, tellGroupNamesApart } from "../Edits/GroupEdits";
import { editObservation } from "../Edits/ObservationEdits";
import { setOrder } from "../Edits/Orders";
import { ownerOf } from "../Lamps/Choices";
import { lampNeeds } from "../Lamps/LampNeeds";
import { KEPT_FORMER_HW_IDS, MAX_GROUPS, MAX_LAMPS } from "../Lamps/Limits";
import { Problem } from "../Lamps/Problem";
import { isLamp, SETTINGS, type Device, type Group } from "../Lamps/Records";
import { devicesByHwId, notesOf, observationsOf, removalKey, segmentsKey, type Site } from "../Lamps/Site";
import { sameValue } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { dateAfter, earliest, latest } from "../Time/Dates";
import { planImport, recordsOf, removalKeysOf, type ImportPlan, type Match } from "./ImportPlan";
import { choicesToTake, findSkippedSettings, mergeChoices, type ConflictAnswers } from "./MergeChoices";
import { mergeObservations } from "./MergeObservations";

export interface ImportAnswers {
  conflicts: ConflictAnswers;
  /** To remove what the file's phone has removed. */
  removes?: boolean;
  /** To bring back what this phone has removed. */
  restores?: boolean;
}

function checkRoom(records: (Group | Device)[]): void {
  const lamps = records.filter(isLamp).length;
  const groups = records.length - lamps;
  if (lamps > MAX_LAMPS)
    throw new Problem(`This import would make ${lamps} lamps; the limit is ${MAX_LAMPS}.`);
  if (groups > MAX_GROUPS)
    throw new Problem(`This import would make ${groups} groups; the limit is ${MAX_GROUPS}.`);
}

/** Refuses, before any question, a file that no answer would make fit. */
export function checkLeastRoom({ phone, added, removedInFile }: ImportPlan): void {
  const removable = new Set(removedInFile);
  checkRoom([...recordsOf(phone), ...added].filter((record) => !removable.has(record)));
}

/** A restored record is dated anew, so that its removal does not come back. */
function addRecord(
  draft: SiteDraft,
  { file, removedOnPhone }: ImportPlan,
  inFile: Group | Device,
  sortOrder = 0,
): void {
  const id = isLamp(inFile) && draft.site.devices.has(inFile.id) ? draft.newId() : inFile.id;
  const removals = removalKeysOf(inFile).flatMap((key) => draft.site.removals.get(key)?.at ?? []);
  const presence = removedOnPhone.includes(inFile)
    ? dateAfter(draft.context.now, [...removals, inFile.chosenAt.presence])
    : inFile.chosenAt.presence;
  const dates = Object.entries({ ...inFile.chosenAt, presence }).filter(([, date]) => date);
  const record = { id, chosenAt: Object.fromEntries(dates) };
  if (isLamp(inFile)) draft.put("devices", id, { ...inFile, ...record });
  else draft.put("groups", id, { ...inFile, ...record, sortOrder });
  const schedules = file.segments.get(segmentsKey(ownerOf(inFile)));
  if (schedules) draft.put("segments", segmentsKey({ ...ownerOf(inFile), id }), schedules);
  for (const key of removalKeysOf(inFile)) draft.remove("removals", key);
}

/** A new group keeps its place among those that both sides have; otherwise it goes last. */
function importGroups(
  draft: SiteDraft,
  plan: ImportPlan,
  added: Group[],
  { conflicts }: ImportAnswers,
): void {
  const matches = plan.matches.filter((match): match is Match<Group> => !isLamp(match.onPhone));
  const places = new Set([...draft.site.groups.values()].map(({ sortOrder }) => sortOrder));
  for (const group of added) {
    const keepsItsPlace = (places.size === 0 || matches.length > 0) && !places.has(group.sortOrder);
    addRecord(draft, plan, group, keepsItsPlace ? group.sortOrder : nextSortOrder(draft));
  }
  for (const match of matches) {
    mergeChoices(draft, match, choicesToTake(match, conflicts.get(match.key)));
    draft.editGroup(match.onPhone.id, {
      createdAt: earliest(match.onPhone.createdAt, match.inFile.createdAt),
    });
  }
  tellGroupNamesApart(draft);
}

/** Gives the file's poles whose controller stays on another pole of this phone. */
function importPoles(
  draft: SiteDraft,
  plan: ImportPlan,
  added: Device[],
  { conflicts }: ImportAnswers,
): Device[] {
  const matches = plan.matches
    .filter((match): match is Match<Device> => isLamp(match.onPhone))
    .map((match) => ({ match, taken: choicesToTake(match, conflicts.get(match.key)) }));
  const swaps = new Set(
    matches.filter(({ taken }) => taken.some(({ field, isSame }) => field === "hwId" && !isSame)),
  );
  const inUse = new Set(devicesByHwId(draft.site).keys());
  for (const { match } of swaps) inUse.delete(match.onPhone.hwId);
  const refused: Device[] = [];
  // A pole that cannot have its new controller keeps the old one, which may be what another was to get.
  for (let swap; (swap = [...swaps].find(({ match }) => inUse.has(match.inFile.hwId))); swaps.delete(swap)) {
    swap.taken = swap.taken.filter(({ field }) => field !== "hwId");
    inUse.add(swap.match.onPhone.hwId);
    refused.push(swap.match.inFile);
  }

  for (const { match } of swaps) {
    forgetController(draft, match.onPhone);
    inUse.add(match.inFile.hwId);
  }
  for (const { match, taken } of matches) {
    const { onPhone, inFile } = match;
    mergeChoices(draft, match, taken);
    if (draft.device(onPhone.id).hwId !== inFile.hwId) continue;
    const former = new Set([
      ...formerControllersAfter(onPhone, inFile.hwId),
      ...controllersOf(inFile).slice(0, -1),
    ]);
    if (former.size > 0)
      draft.editDevice(onPhone.id, { formerHwIds: [...former].slice(0, KEPT_FORMER_HW_IDS) });
  }
  for (const device of added) {
    if (inUse.has(device.hwId)) refused.push(device);
    else addRecord(draft, plan, device);
  }
  // Each lamp is in its group exactly if that group is here.
  for (const device of [...draft.site.devices.values()]) {
    const isMisplaced =
      device.groupId === null
        ? draft.site.groups.has(device.deletedGroupId ?? "")
        : !draft.site.groups.has(device.groupId);
    if (isMisplaced) putChoices(draft, ownerOf(device), {}, {});
  }
  return refused;
}

/** An order was for the phone's own choice, and is done once any phone has seen the lamp follow it. */
function closeOrders(draft: SiteDraft, before: Site, device: Device): void {
  const { hwId } = device;
  const old = before.devices.get(device.id);
  if (!old) return;
  if (old.groupId !== device.groupId) draft.editNotes(hwId, { leaveSentAt: undefined });
  const { orderedAt = {} } = notesOf(draft.site, hwId);
  if (!SETTINGS.some((setting) => orderedAt[setting])) return;
  const [was, is] = [lampNeeds({ site: before, context: draft.context }, old), lampNeeds(draft, device)];
  for (const setting of SETTINGS) {
    const { chosen, observed } = is[setting];
    const doneAt = setting === "clock" ? observationsOf(draft.site, hwId).syncedAt : observed.at;
    const isDone =
      sameValue(observed.value, chosen.value) &&
      doneAt !== was[setting].observed.at &&
      latest(doneAt) > latest(orderedAt[setting]);
    // The order is what finishes a value that may be half written.
    const isReplaced = !sameValue(was[setting].chosen.value, chosen.value) && observed.doubt !== "unanswered";
    if (isDone || isReplaced) setOrder(draft, hwId, setting, false);
  }
}

/** Merges the file into the site. Gives the file's poles whose controller this phone has on another pole. */
export function importFile(draft: SiteDraft, asked: ImportPlan, answers: ImportAnswers): Device[] {
  const [before, file] = [draft.site, asked.file];
  // Lamps may have answered while the user was choosing.
  const plan = asked.phone === before ? asked : planImport(before, file, draft.context.now);
  const removed = answers.removes ? plan.removedInFile : [];
  unbindDevices(draft, removed.filter(isLamp));
  for (const record of removed) if (!isLamp(record)) deleteGroup(draft, record.id);

  const added = [...plan.added, ...(answers.restores ? plan.removedOnPhone : [])];
  const groups = added.filter((record): record is Group => !isLamp(record));
  importGroups(draft, plan, groups, answers);
  const refused = importPoles(draft, plan, added.filter(isLamp), answers);
  const present = recordsOf(draft.site);
  checkRoom(present);

  const presentKeys = new Set(present.flatMap(removalKeysOf));
  for (const [key, { at }] of file.removals)
    if (!presentKeys.has(key) && at > latest(before.removals.get(key)?.at)) noteRemoval(draft, key, at);
  const [bound, boundInFile] = [devicesByHwId(draft.site), devicesByHwId(file)];
  const skippedSettingsOf = findSkippedSettings(plan, answers.conflicts);
  // After a Skip, the file's older choices may be newer than the one that is kept.
  for (const { onPhone, inFile } of plan.matches)
    if (skippedSettingsOf(inFile).length === 0)
      addOlderChoices(draft, ownerOf(onPhone), inFile.olderChoices ?? []);
  for (const hwId of file.observations.keys()) {
    const isNewOwedLeave = !boundInFile.has(hwId) && !draft.site.observations.has(hwId);
    if (bound.has(hwId) || isNewOwedLeave)
      mergeObservations(draft, { siteBefore: before, file }, hwId, skippedSettingsOf(boundInFile.get(hwId)));
  }
  limitUnboundControllers(draft);
  for (const device of bound.values()) closeOrders(draft, before, device);
  for (const { hwId } of added.filter(isLamp)) {
    // It has left its mesh, unless it is still owed the leave or the file has seen it since.
    const { mesh } = observationsOf(draft.site, hwId);
    const wasRemovedSince = latest(before.removals.get(removalKey("lamp", hwId))?.at) > latest(mesh?.at);
    if (wasRemovedSince && mesh?.value && !before.observations.has(hwId))
      editObservation(draft, hwId, "mesh", { doubt: "removal" });
  }
  return refused;
}
