import { MAX_DRIFT_S } from "./Limits";
import { sortByName } from "./Names";
import { SETTINGS, type Device, type Doubt, type Group, type LampNotes, type Setting } from "./Records";
import { heldSchedule, sameSchedule, wantedPowerMode, wantedSchedule } from "./Schedule";
import { groupOf, membersOf, notesOf, type Site } from "./Site";

export type StatusWord = "Unsure" | "Waiting" | "Custom" | "Confirmed";

export interface MemberStatus {
  word: StatusWord;
  /** What catching up would send. */
  owed: Setting[];
  unsure: { setting: Setting; doubt: Doubt }[];
  custom: Setting[];
}

export interface Member {
  device: Device;
  notes: LampNotes;
  status: MemberStatus;
}

export interface GroupTally {
  members: number;
  confirmed: number;
  owed: number;
  lastSyncAt: string | null;
}

interface Comparison {
  wanted: boolean;
  differs: boolean;
  custom?: boolean;
}

export function isDrifting(seconds: number): boolean {
  return Math.abs(seconds) > MAX_DRIFT_S;
}

function compare(
  site: Site,
  group: Group,
  device: Device,
  utcOffsetMin: number,
): Record<Setting, Comparison> {
  const notes = notesOf(site, device.id);
  const schedule = wantedSchedule(site, group);
  const powerMode = wantedPowerMode(group);
  const followsClock = schedule?.mode === "time" || (device.customSchedule && device.mode === "time");
  const clockIsOff = notes.syncUtcOffsetMin !== utcOffsetMin || isDrifting(notes.drift?.seconds ?? 0);
  return {
    schedule: {
      wanted: schedule !== undefined,
      differs: !sameSchedule(schedule, heldSchedule(site, device)),
      custom: device.customSchedule,
    },
    powerMode: {
      wanted: powerMode !== undefined,
      differs: powerMode !== (device.powerMode ?? undefined),
      custom: device.customPowerMode,
    },
    clock: { wanted: true, differs: notes.syncAsked || (followsClock && clockIsOff) },
    mesh: { wanted: true, differs: device.meshAddress === null },
  };
}

/** Derived by value from what the group wants and what the lamp acknowledged; never stored. */
export function memberStatus(site: Site, group: Group, device: Device, utcOffsetMin: number): MemberStatus {
  const comparisons = compare(site, group, device, utcOffsetMin);
  const { doubts } = notesOf(site, device.id);
  const status: MemberStatus = { word: "Confirmed", owed: [], unsure: [], custom: [] };
  for (const setting of SETTINGS) {
    const { wanted, differs, custom } = comparisons[setting];
    const doubt = doubts[setting];
    if (!wanted && !custom) continue;
    if (doubt) status.unsure.push({ setting, doubt });
    if (doubt || differs) (custom ? status.custom : status.owed).push(setting);
  }
  if (status.unsure.length > 0) status.word = "Unsure";
  else if (status.owed.length > 0) status.word = "Waiting";
  else if (status.custom.length > 0) status.word = "Custom";
  return status;
}

export function owedTo(site: Site, device: Device, utcOffsetMin: number): Setting[] {
  const group = groupOf(site, device);
  return group ? memberStatus(site, group, device, utcOffsetMin).owed : [];
}

export function isOwedLeave(site: Site, device: Device): boolean {
  return device.groupId === null && (device.meshAddress !== null || notesOf(site, device.id).leaveOwed);
}

// Unsure and Waiting share a rank, or each row would jump while its frame is in the air.
const ATTENTION: Record<StatusWord, number> = { Unsure: 0, Waiting: 0, Custom: 1, Confirmed: 2 };

/** Members that need attention first, then by name. */
export function rosterOf(site: Site, group: Group, utcOffsetMin: number): Member[] {
  return sortByName(membersOf(site, group.id))
    .map((device) => ({
      device,
      notes: notesOf(site, device.id),
      status: memberStatus(site, group, device, utcOffsetMin),
    }))
    .sort((a, b) => ATTENTION[a.status.word] - ATTENTION[b.status.word]);
}

export const EMPTY_TALLY: GroupTally = { members: 0, confirmed: 0, owed: 0, lastSyncAt: null };

export function addToTally(tally: GroupTally, { device, status }: Omit<Member, "notes">): GroupTally {
  return {
    members: tally.members + 1,
    confirmed: tally.confirmed + (status.word === "Confirmed" ? 1 : 0),
    owed: tally.owed + (status.owed.length > 0 ? 1 : 0),
    lastSyncAt: (device.lastSyncAt ?? "") > (tally.lastSyncAt ?? "") ? device.lastSyncAt : tally.lastSyncAt,
  };
}

/** By group id, in one pass over the lamps. A group without members is absent. */
export function tallyGroups(site: Site, utcOffsetMin: number): Map<string, GroupTally> {
  const tallies = new Map<string, GroupTally>();
  for (const device of site.devices.values()) {
    const group = groupOf(site, device);
    if (!group) continue;
    const status = memberStatus(site, group, device, utcOffsetMin);
    tallies.set(group.id, addToTally(tallies.get(group.id) ?? EMPTY_TALLY, { device, status }));
  }
  return tallies;
}

/** The lamps that would lose a setting of their own on moving into the group. */
export function losingCustomTo(site: Site, group: Group, devices: Device[]): Device[] {
  return devices.filter(
    (device) =>
      (device.customSchedule && wantedSchedule(site, group) !== undefined) ||
      (device.customPowerMode && group.powerModeChosen),
  );
}
