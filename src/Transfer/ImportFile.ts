import { claimedAddress } from "../Edits/DeviceEdits";
import { MAX_GROUPS, MAX_LAMPS } from "../Lamps/Limits";
import { isOwedLeave } from "../Lamps/LampStatus";
import { Problem } from "../Lamps/Problem";
import { MODES, type Device, type Group, type LampNotes, type StoredSchedule } from "../Lamps/Records";
import {
  ownerKey,
  putSchedule,
  removeSchedules,
  sameSchedule,
  storedSchedule,
  wantedPowerMode,
} from "../Lamps/Schedule";
import { devicesByHwId, notesOf, orderedGroups, type SiteDraft, type Owner, type Site } from "../Lamps/Site";
import type { CheckedFile } from "./ReadFile";

/** A record of the file that the phone has too: a group by its id, a lamp by its hwId. */
export interface Conflict {
  key: string;
  type: Owner["type"];
  nameHere: string;
  nameInFile: string;
}

/** The records of the file that were added or put in place of the phone's. */
export interface ImportOutcome {
  groups: Group[];
  devices: Device[];
}

const groupKey = (group: Group): string => `group:${group.id}`;
const deviceKey = (device: Device): string => `device:${device.hwId}`;

function schedulesIn(file: CheckedFile, owner: Owner): StoredSchedule[] {
  return MODES.flatMap((mode) => file.schedules[mode].get(ownerKey(owner)) ?? []);
}

function sameSettings(site: Site, here: Group, file: CheckedFile, inFile: Group): boolean {
  const owner: Owner = { type: "group", id: here.id };
  return (
    here.name === inFile.name &&
    here.mode === inFile.mode &&
    wantedPowerMode(here) === wantedPowerMode(inFile) &&
    MODES.every((mode) =>
      sameSchedule(storedSchedule(site, owner, mode), file.schedules[mode].get(ownerKey(owner))),
    )
  );
}

export function findConflicts(site: Site, file: CheckedFile): Conflict[] {
  const known = devicesByHwId(site);
  const groups = file.groups.flatMap((group): Conflict[] => {
    const here = site.groups.get(group.id);
    if (!here || sameSettings(site, here, file, group)) return [];
    return [{ key: groupKey(group), type: "group", nameHere: here.name, nameInFile: group.name }];
  });
  const devices = file.devices.flatMap((device): Conflict[] => {
    const here = known.get(device.hwId);
    return here
      ? [{ key: deviceKey(device), type: "device", nameHere: here.name, nameInFile: device.name }]
      : [];
  });
  return [...groups, ...devices];
}

export function checkRoom(site: Site, file: CheckedFile): void {
  const known = devicesByHwId(site);
  const lamps = known.size + file.devices.filter((device) => !known.has(device.hwId)).length;
  const groups = site.groups.size + file.groups.filter((group) => !site.groups.has(group.id)).length;
  if (lamps > MAX_LAMPS)
    throw new Problem(`This import would make ${lamps} lamps; the limit is ${MAX_LAMPS}.`);
  if (groups > MAX_GROUPS)
    throw new Problem(`This import would make ${groups} groups; the limit is ${MAX_GROUPS}.`);
}

function importGroups(draft: SiteDraft, groups: Group[]): void {
  // Groups that are all new go after the phone's own, instead of in between them.
  const last = orderedGroups(draft.site).at(-1);
  const allNew = groups.every((group) => !draft.site.groups.has(group.id));
  const first = Math.min(...groups.map((group) => group.sortOrder));
  const shift = last && allNew ? Math.max(0, last.sortOrder + 1 - first) : 0;
  for (const group of groups) {
    const usedHere = draft.site.groups.get(group.id)?.lastMeshAddress ?? 0;
    draft.put("groups", group.id, {
      ...group,
      sortOrder: group.sortOrder + shift,
      lastMeshAddress: Math.max(group.lastMeshAddress, usedHere),
    });
  }
}

/** The file may be older than the lamp's state, so all that it says the lamp holds is in doubt. */
function notesFromFile(
  before: Site,
  device: Device,
  hasSchedule: boolean,
  here: Device | undefined,
): Partial<LampNotes> {
  return {
    doubts: {
      ...(here && notesOf(before, here.id).doubts),
      ...((hasSchedule || device.mode !== null) && { schedule: "file" }),
      ...(device.powerMode !== null && { powerMode: "file" }),
      ...(device.lastSyncAt !== null && { clock: "file" }),
      ...(device.meshAddress !== null && { mesh: "file" }),
    },
    leaveOwed:
      device.groupId === null && here !== undefined && (here.groupId !== null || isOwedLeave(before, here)),
  };
}

/** Readings, tests and the log are about the lamp itself, so they follow it to its id in the file. */
function carryHistory(draft: SiteDraft, before: Site, newIds: Map<string, string>): void {
  for (const collection of ["readings", "defaults", "testResults"] as const) {
    for (const oldId of newIds.keys()) draft.remove(collection, oldId);
    for (const [oldId, newId] of newIds) {
      const history = before[collection].get(oldId);
      if (history) draft.put(collection, newId, history);
    }
  }
  for (const entry of before.commandLog.values()) {
    const deviceId = newIds.get(entry.deviceId);
    if (deviceId) draft.put("commandLog", entry.id, { ...entry, deviceId });
  }
}

/** Returns a function that gives an imported lamp its address, or none if another lamp of the group has it. */
function meshAddressKeeper(draft: SiteDraft): (device: Device) => number | null {
  const taken = new Set<string>();
  for (const device of draft.site.devices.values()) {
    taken.add(`${device.groupId} ${claimedAddress(draft.site, device)}`);
  }
  return ({ groupId, meshAddress }) => {
    if (groupId === null || meshAddress === null) return meshAddress;
    if (taken.has(`${groupId} ${meshAddress}`)) return null;
    taken.add(`${groupId} ${meshAddress}`);
    if (meshAddress > draft.group(groupId).lastMeshAddress)
      draft.editGroup(groupId, { lastMeshAddress: meshAddress });
    return meshAddress;
  };
}

/** Returns a function that stores a schedule, with a new id for any segment whose id is in use here. */
function scheduleKeeper(draft: SiteDraft): (owner: Owner, schedule: StoredSchedule) => void {
  const schedules = [...draft.site.timeSegments.values(), ...draft.site.photoSegments.values()];
  const taken = new Set(schedules.flatMap(({ segments }) => segments.map(({ id }) => id)));
  return (owner, schedule) => {
    const segments = schedule.segments.map((segment) =>
      taken.has(segment.id) ? { ...segment, id: draft.newId() } : segment,
    );
    putSchedule(draft, owner, { ...schedule, segments });
  };
}

/** Merges the file into the site. A conflict is skipped unless its key is in `replace`. */
export function importFile(draft: SiteDraft, file: CheckedFile, replace: ReadonlySet<string>): ImportOutcome {
  const before = draft.site;
  checkRoom(before, file);
  const skipped = new Set(findConflicts(before, file).flatMap(({ key }) => (replace.has(key) ? [] : key)));
  const groups = file.groups.filter((group) => !skipped.has(groupKey(group)));
  const devices = file.devices.filter((device) => !skipped.has(deviceKey(device)));
  const known = devicesByHwId(before);
  const formerIds = devices.flatMap((device) => known.get(device.hwId)?.id ?? []);

  for (const { id } of groups) removeSchedules(draft, { type: "group", id });
  for (const id of formerIds) {
    removeSchedules(draft, { type: "device", id });
    draft.remove("devices", id);
    draft.remove("lampNotes", id);
  }

  importGroups(draft, groups);
  const keepSchedule = scheduleKeeper(draft);
  const keepAddress = meshAddressKeeper(draft);
  for (const { id } of groups) {
    const owner: Owner = { type: "group", id };
    for (const schedule of schedulesIn(file, owner)) keepSchedule(owner, schedule);
  }
  const newIds = new Map<string, string>();
  for (const device of devices) {
    const here = known.get(device.hwId);
    const id = draft.site.devices.has(device.id) ? draft.newId() : device.id;
    const schedules = schedulesIn(file, { type: "device", id: device.id });
    draft.put("devices", id, { ...device, id, meshAddress: keepAddress(device) });
    draft.editNotes(id, notesFromFile(before, device, schedules.length > 0, here));
    for (const schedule of schedules) keepSchedule({ type: "device", id }, schedule);
    if (here && here.id !== id) newIds.set(here.id, id);
  }
  carryHistory(draft, before, newIds);
  return { groups, devices };
}
