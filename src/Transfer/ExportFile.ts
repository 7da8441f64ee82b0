import { format } from "date-fns/format";

import { lampStatus } from "../Lamps/LampStatus";
import { heldValue, sameValue } from "../Lamps/LightingValues";
import { MINUTES_PER_DAY } from "../Lamps/Limits";
import {
  deviceSchema,
  groupSchema,
  type Device,
  type LightingSetting,
  type Mode,
  type SettingNotes,
} from "../Lamps/Records";
import { startOfSegment, storedSchedule, type ScheduleOwner } from "../Lamps/Schedule";
import { byHwId, notesOf, orderedGroups, type Site } from "../Lamps/Site";
import type { PhoneTime } from "../Time/Clock";
import { FILE_FORMAT, FILE_VERSION, type FileSegment, type NamedFile } from "./FileFormat";

/** Every file that the app makes starts with it. */
export const FILE_NAME_PREFIX = "street-lamps-";

export function datedFileName(stem: string, now: number, type: NamedFile["type"]): string {
  return `${FILE_NAME_PREFIX}${stem}${format(now, "yyyy-MM-dd-HHmm")}.${type}`;
}

function segmentsOf(site: Site, owner: ScheduleOwner, mode: Mode): FileSegment[] {
  const schedule = storedSchedule(site, owner, mode);
  if (!schedule) return [];
  return schedule.segments.map(({ id, durationMin, brightness }, index) => ({
    id,
    ownerType: owner.type,
    ownerId: owner.id,
    index: index + 1,
    ...(schedule.mode === "time" && { startMinute: startOfSegment(schedule, index) % MINUTES_PER_DAY }),
    durationMin,
    brightness,
  }));
}

function exportDevice(site: Site, device: Device, time: PhoneTime): object {
  const notes = notesOf(site, device.id);
  const status = lampStatus(site, device, time);
  const holdsOwn = (setting: LightingSetting): boolean =>
    notes[setting].own !== undefined && sameValue(notes[setting].own.value, heldValue(site, device, setting));
  // Spelled out only where the flag does not say it all.
  const ownBeyondFlag = (setting: LightingSetting): SettingNotes["own"] =>
    holdsOwn(setting) && notes[setting].own?.origin === "alone" ? undefined : notes[setting].own;
  const isConfirmed = device.groupId !== null && status.word === "Confirmed";
  return {
    // Parsing puts the fields in one order, however the record came to be.
    ...deviceSchema.parse(device),
    customSchedule: holdsOwn("schedule"),
    customPowerMode: holdsOwn("powerMode"),
    ownSchedule: ownBeyondFlag("schedule"),
    ownPowerMode: ownBeyondFlag("powerMode"),
    confirmedAt: isConfirmed ? (status.asOf ?? device.lastSeenAt ?? undefined) : status.reportedDoneAt,
  };
}

export function exportSite(site: Site, time: PhoneTime): NamedFile {
  const groups = orderedGroups(site);
  const devices = [...site.devices.values()].sort(byHwId);
  const owners = [
    ...groups.map(({ id }): ScheduleOwner => ({ type: "group", id })),
    ...devices.map(({ id }): ScheduleOwner => ({ type: "device", id })),
  ];
  const owedLeaves = [...site.owedLeaves].map(([hwId, leave]) => ({ hwId, ...leave })).sort(byHwId);
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    exportedAt: new Date(time.now).toISOString(),
    groups: groups.map((group) => groupSchema.parse(group)),
    devices: devices.map((device) => exportDevice(site, device, time)),
    timeSegments: owners.flatMap((owner) => segmentsOf(site, owner, "time")),
    photoSegments: owners.flatMap((owner) => segmentsOf(site, owner, "photo")),
    owedLeaves: owedLeaves.length > 0 ? owedLeaves : undefined,
  };
  return {
    name: datedFileName("", time.now, "json"),
    type: "json",
    text: `${JSON.stringify(file, null, 2)}\n`,
  };
}
