import { format } from "date-fns/format";

import { MINUTES_PER_DAY } from "../Lamps/Limits";
import type { Mode } from "../Lamps/Records";
import { startOfSegment, storedSchedule } from "../Lamps/Schedule";
import { orderedGroups, type Owner, type Site } from "../Lamps/Site";
import { FILE_FORMAT, FILE_VERSION, type FileSegment } from "./FileFormat";

export interface NamedFile {
  name: string;
  text: string;
}

function segmentsOf(site: Site, owner: Owner, mode: Mode): FileSegment[] {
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

export function exportSite(site: Site, now: number): NamedFile {
  const groups = orderedGroups(site);
  const devices = [...site.devices.values()].sort((a, b) => (a.hwId < b.hwId ? -1 : 1));
  const owners = [
    ...groups.map(({ id }): Owner => ({ type: "group", id })),
    ...devices.map(({ id }): Owner => ({ type: "device", id })),
  ];
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    exportedAt: new Date(now).toISOString(),
    groups,
    devices,
    timeSegments: owners.flatMap((owner) => segmentsOf(site, owner, "time")),
    photoSegments: owners.flatMap((owner) => segmentsOf(site, owner, "photo")),
  };
  return {
    name: `street-lamps-${format(now, "yyyy-MM-dd-HHmm")}.json`,
    text: `${JSON.stringify(file, null, 2)}\n`,
  };
}
