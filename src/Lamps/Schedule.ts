import { MAX_NIGHT_MIN, PHOTO_RUN_TIMES } from "./Limits";
import type { Mode, Schedule, Segment, StoredSchedule, TimeSchedule } from "./Records";
import type { Site } from "./Site";

/** A group's schedules are what it wants, and a device's what it holds. */
export interface ScheduleOwner {
  type: "group" | "device";
  id: string;
}

export function minutesOf(segments: Segment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationMin, 0);
}

/** The segments that count towards the night's limit: all but the morning lighting. */
export function eveningSegments(schedule: Schedule): Segment[] {
  return schedule.mode === "time" ? schedule.segments : schedule.segments.slice(0, PHOTO_RUN_TIMES);
}

export function totalMinutesOf(schedule: Schedule): number {
  return minutesOf(eveningSegments(schedule));
}

export function fitsTheNight(schedule: Schedule): boolean {
  return totalMinutesOf(schedule) <= MAX_NIGHT_MIN;
}

export function neverLights(schedule: Schedule): boolean {
  return schedule.segments.every(({ durationMin, brightness }) => durationMin === 0 || brightness === 0);
}

/** Minutes from the midnight before the first start; past 1439 on the next day. */
export function startOfSegment(schedule: TimeSchedule, index: number): number {
  return schedule.startMinute + minutesOf(schedule.segments.slice(0, index));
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

export function scheduleKey(owner: ScheduleOwner): string {
  return `${owner.type}:${owner.id}`;
}

export function storedSchedule(site: Site, owner: ScheduleOwner, mode: Mode): StoredSchedule | undefined {
  return (mode === "time" ? site.timeSegments : site.photoSegments).get(scheduleKey(owner));
}
