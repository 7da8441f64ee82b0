import { MAX_NIGHT_MIN, PHOTO_RUN_TIMES } from "../Lamps/Limits";
import type { LightingValue, Mode, Schedule } from "../Lamps/Records";
import { eveningSegments, fitsTheNight, minutesOf, totalMinutesOf } from "../Lamps/Schedule";
import { isPowerMode } from "../Lamps/Values";
import { duration, MODE_NAMES, POWER_MODE_NAMES, timeOfDay } from "./Phrases";

export function segmentTitle(mode: Mode, index: number): string {
  if (mode === "time") return `Time ${index + 1}`;
  return index < PHOTO_RUN_TIMES ? `Run time ${index + 1}` : "Morning lighting";
}

/** "18:00–06:00", or "8 h from dusk" */
export function eveningHours(schedule: Schedule): string {
  const total = totalMinutesOf(schedule);
  if (schedule.mode === "photo") return `${duration(total)} from dusk`;
  return `${timeOfDay(schedule.startMinute)}–${timeOfDay(schedule.startMinute + total)}`;
}

export function scheduleHours(schedule: Schedule): string {
  const morning = minutesOf(schedule.segments) - totalMinutesOf(schedule);
  return eveningHours(schedule) + (morning > 0 ? `, ${duration(morning)} before dawn` : "");
}

/** "Low", or "Time 18:00–06:00 at 100%, 50%" */
export function briefValue(value: LightingValue): string {
  if (isPowerMode(value)) return POWER_MODE_NAMES[value];
  const levels = value.segments.flatMap(({ durationMin, brightness }) =>
    durationMin > 0 ? `${brightness}%` : [],
  );
  return `${MODE_NAMES[value.mode]} ${scheduleHours(value)} at ${levels.join(", ") || "0%"}`;
}

/** In full, so that two values that differ never read alike. */
export function describeValue(value: LightingValue | null | undefined): string {
  if (!value || isPowerMode(value)) return value ? POWER_MODE_NAMES[value] : "None";
  const evening = eveningSegments(value).length;
  const parts = value.segments.flatMap(({ durationMin, brightness }, index) =>
    durationMin === 0 ? [] : `${index < evening ? "" : "morning "}${duration(durationMin)} at ${brightness}%`,
  );
  const start = value.mode === "time" ? timeOfDay(value.startMinute) : "dusk";
  return `${MODE_NAMES[value.mode]} schedule from ${start}: ${parts.join(", ") || "off"}`;
}

export function totalProblem(schedule: Schedule): string | undefined {
  if (fitsTheNight(schedule)) return undefined;
  const total = totalMinutesOf(schedule);
  return `The total duration is ${duration(total)}, or ${total} min; the limit is ${MAX_NIGHT_MIN} min (${duration(MAX_NIGHT_MIN)}).`;
}
