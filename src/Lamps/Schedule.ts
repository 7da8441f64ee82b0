import { MAX_NIGHT_MIN, MINUTES_PER_DAY, PHOTO_RUN_TIMES } from "./Limits";
import type { Schedule, Segment, TimeSchedule } from "./Records";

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

/** Equal for two schedules that light alike, however their segments are cut. */
export function lightPatternOf(schedule: Schedule): string {
  const evening = eveningSegments(schedule);
  const spans: [from: number, to: number, brightness: number][] = [];
  let minute = schedule.mode === "time" ? schedule.startMinute : 0;
  for (const { durationMin, brightness } of evening) {
    const from = minute % MINUTES_PER_DAY;
    const last = spans.at(-1);
    minute += durationMin;
    if (durationMin === 0 || brightness === 0) continue;
    if (last?.[1] === from && last[2] === brightness) last[1] = minute % MINUTES_PER_DAY;
    else spans.push([from, minute % MINUTES_PER_DAY, brightness]);
  }
  const morning = schedule.segments
    .slice(evening.length)
    .flatMap(({ durationMin, brightness }) =>
      durationMin * brightness > 0 ? [durationMin, brightness] : [],
    );
  return JSON.stringify([schedule.mode, spans, morning]);
}
