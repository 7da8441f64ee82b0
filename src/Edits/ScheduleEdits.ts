import { asSchedule } from "../Lamps/LightingValues";
import type { LightingSetting, LightingValue, Schedule, StoredSchedule } from "../Lamps/Records";
import { sameSchedule, scheduleKey, storedSchedule, type ScheduleOwner } from "../Lamps/Schedule";
import type { SiteDraft } from "../Storage/SiteDraft";

export function putSchedule(draft: SiteDraft, owner: ScheduleOwner, schedule: StoredSchedule): void {
  draft.put(`${schedule.mode}Segments`, scheduleKey(owner), schedule);
}

/** Stores the schedule, each segment under the id that its place had before. */
export function saveSchedule(draft: SiteDraft, owner: ScheduleOwner, schedule: Schedule): void {
  const before = storedSchedule(draft.site, owner, schedule.mode);
  if (sameSchedule(before, schedule)) return;
  const segments = schedule.segments.map(({ durationMin, brightness }, index) => ({
    id: before?.segments[index]?.id ?? draft.newId(),
    durationMin,
    brightness,
  }));
  putSchedule(draft, owner, { ...schedule, segments });
}

export function removeSchedules(draft: SiteDraft, owner: ScheduleOwner): void {
  draft.remove("timeSegments", scheduleKey(owner));
  draft.remove("photoSegments", scheduleKey(owner));
}

/** Puts a value, or none, on record as the one that the lamp holds. */
export function setHeldValue(
  draft: SiteDraft,
  id: string,
  setting: LightingSetting,
  value: LightingValue | undefined,
): void {
  if (setting === "powerMode")
    return draft.editDevice(id, { powerMode: typeof value === "string" ? value : null });
  const schedule = asSchedule(value);
  if (schedule) saveSchedule(draft, { type: "device", id }, schedule);
  draft.editDevice(id, { mode: schedule?.mode ?? null });
}
