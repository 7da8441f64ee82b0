import { oweLeave } from "../Edits/DeviceEdits";
import { markAddressClashes } from "../Edits/Evidence/MeshEvidence";
import { sameValue, wantedValue } from "../Lamps/LightingValues";
import { MAX_GROUPS, MAX_LAMPS } from "../Lamps/Limits";
import { Problem } from "../Lamps/Problem";
import { LIGHTING_SETTINGS, type Device } from "../Lamps/Records";
import { devicesByHwId, groupOf, notesOf, type Site } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { schedulesInFile } from "./FileValues";
import { importGroups } from "./ImportGroups";
import { importLamp, skipLamp } from "./ImportLamps";
import { lampConflictKey, planImport, type ConflictChoice, type ImportPlan } from "./ImportPlan";
import { importSchedules, type SchedulesToStore } from "./ImportSchedules";
import type { CheckedFile } from "./ReadFile";

/** What was added, or changed in favour of the file. */
export interface ImportOutcome {
  groupIds: string[];
  devices: Device[];
}

export function checkRoom(site: Site, plan: ImportPlan): void {
  const lamps = site.devices.size + plan.lamps.filter(({ onPhone }) => !onPhone).length;
  const groups = site.groups.size + plan.groups.filter(({ onPhone }) => !onPhone).length;
  if (lamps > MAX_LAMPS)
    throw new Problem(`This import would make ${lamps} lamps; the limit is ${MAX_LAMPS}.`);
  if (groups > MAX_GROUPS)
    throw new Problem(`This import would make ${groups} groups; the limit is ${MAX_GROUPS}.`);
}

/** The phone knows better about a lamp whose own record it kept. */
function importOwedLeaves(draft: SiteDraft, file: CheckedFile, imported: Device[]): void {
  const kept = devicesByHwId(draft.site);
  for (const { hwId } of imported) kept.delete(hwId);
  for (const { hwId, ...leave } of file.owedLeaves) if (!kept.has(hwId)) oweLeave(draft, hwId, leave);
}

/** A lamp's own setting ends when its group comes to want the same. */
function endOwnSettingsThatGroupsWant(draft: SiteDraft): void {
  for (const device of draft.site.devices.values()) {
    for (const setting of LIGHTING_SETTINGS) {
      const { own } = notesOf(draft.site, device.id)[setting];
      if (own && sameValue(own.value, wantedValue(draft.site, groupOf(draft.site, device), setting)))
        draft.editSettingNotes(device.id, setting, { own: undefined });
    }
  }
}

/** Merges the file into the site. A conflict without a choice is skipped. */
export function importFile(
  draft: SiteDraft,
  file: CheckedFile,
  choices: ReadonlyMap<string, ConflictChoice>,
): ImportOutcome {
  // Planned again, since lamps may have answered while the user was choosing.
  const plan = planImport(draft.site, file, draft.clock.now());
  checkRoom(draft.site, plan);
  const schedules: SchedulesToStore = [];
  const { idsOnPhone, changedIds } = importGroups(draft, plan, choices, schedules);

  const devices: Device[] = [];
  for (const match of plan.lamps) {
    const { inFile, onPhone, newer } = match;
    const choice = choices.get(lampConflictKey(match));
    if (onPhone && choice !== "replace" && !(choice === "newer" && newer === "file")) {
      skipLamp(draft, file, inFile, onPhone.id);
      continue;
    }
    const device = importLamp(draft, file, match, idsOnPhone.get(inFile.groupId ?? "") ?? null);
    schedules.push([
      { type: "device", id: device.id },
      schedulesInFile(file, { type: "device", id: inFile.id }),
    ]);
    devices.push(device);
  }
  importSchedules(draft, schedules);
  importOwedLeaves(draft, file, devices);
  endOwnSettingsThatGroupsWant(draft);
  for (const groupId of draft.site.groups.keys()) markAddressClashes(draft, groupId);
  return { groupIds: [...changedIds], devices };
}
