import { MAX_NIGHT_MIN, PHOTO_RUN_TIMES } from "./Limits";
import type { Device, Group, Mode, PowerMode, StoredSchedule } from "./Records";
import type { SiteDraft, Owner, Site } from "./Site";

export interface Segment {
  durationMin: number;
  brightness: number;
}

/** Each segment starts where the one before ends, so only the first start is kept. */
export interface TimeSchedule {
  mode: "time";
  startMinute: number;
  segments: Segment[];
}

/** Four run times from dusk, then the morning lighting. */
export interface PhotoSchedule {
  mode: "photo";
  segments: Segment[];
}

export type Schedule = TimeSchedule | PhotoSchedule;

export function minutesOf(segments: Segment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationMin, 0);
}

/** The segments that count towards the night's limit: all but the morning lighting. */
export function eveningSegments(schedule: Schedule): Segment[] {
  return schedule.mode === "time" ? schedule.segments : schedule.segments.slice(0, PHOTO_RUN_TIMES);
}

/** Minutes from the midnight before the first start; past 1439 on the next day. */
export function startOfSegment(schedule: TimeSchedule, index: number): number {
  return schedule.startMinute + minutesOf(schedule.segments.slice(0, index));
}

export function totalProblem(schedule: Schedule): string | undefined {
  const total = minutesOf(eveningSegments(schedule));
  if (total <= MAX_NIGHT_MIN) return undefined;
  return `The total duration is ${total} min; the limit is ${MAX_NIGHT_MIN} min (12 h).`;
}

export function sameSchedule(a: Schedule | undefined, b: Schedule | undefined): boolean {
  if (!a || !b) return a === b;
  return (
    a.mode === b.mode &&
    (a.mode !== "time" || b.mode !== "time" || a.startMinute === b.startMinute) &&
    a.segments.length === b.segments.length &&
    a.segments.every(
      ({ durationMin, brightness }, index) =>
        durationMin === b.segments[index]?.durationMin && brightness === b.segments[index].brightness,
    )
  );
}

export function ownerKey(owner: Owner): string {
  return `${owner.type}:${owner.id}`;
}

export function storedSchedule(site: Site, owner: Owner, mode: Mode): StoredSchedule | undefined {
  return site[`${mode}Segments`].get(ownerKey(owner));
}

export function wantedSchedule(site: Site, group: Group): Schedule | undefined {
  return storedSchedule(site, { type: "group", id: group.id }, group.mode);
}

export function wantedPowerMode(group: Group): PowerMode | undefined {
  return group.powerModeChosen ? group.powerMode : undefined;
}

export function heldSchedule(site: Site, device: Device): Schedule | undefined {
  return device.mode ? storedSchedule(site, { type: "device", id: device.id }, device.mode) : undefined;
}

export function putSchedule(draft: SiteDraft, owner: Owner, schedule: StoredSchedule): void {
  draft.put(`${schedule.mode}Segments`, ownerKey(owner), schedule);
}

/** Stores the schedule, each segment under the id that its place had before. */
export function saveSchedule(draft: SiteDraft, owner: Owner, schedule: Schedule): void {
  const before = storedSchedule(draft.site, owner, schedule.mode);
  if (sameSchedule(before, schedule)) return;
  const segments = schedule.segments.map(({ durationMin, brightness }, index) => ({
    id: before?.segments[index]?.id ?? draft.newId(),
    durationMin,
    brightness,
  }));
  putSchedule(draft, owner, { ...schedule, segments });
}

export function removeSchedules(draft: SiteDraft, owner: Owner): void {
  draft.remove("timeSegments", ownerKey(owner));
  draft.remove("photoSegments", ownerKey(owner));
}
