import { putSchedule, removeSchedules } from "../Edits/ScheduleEdits";
import type { StoredSchedule } from "../Lamps/Records";
import type { ScheduleOwner } from "../Lamps/Schedule";
import type { SiteDraft } from "../Storage/SiteDraft";

/** All the schedules that each of these owners is to have. */
export type SchedulesToStore = [ScheduleOwner, StoredSchedule[]][];

/** A segment keeps its id unless another owner on the phone has it. */
export function importSchedules(draft: SiteDraft, toStore: SchedulesToStore): void {
  for (const [owner] of toStore) removeSchedules(draft, owner);
  const remaining = [...draft.site.timeSegments.values(), ...draft.site.photoSegments.values()];
  const takenIds = new Set(
    remaining.flatMap(({ mode, segments }) => segments.map(({ id }) => `${mode} ${id}`)),
  );
  for (const [owner, schedules] of toStore) {
    for (const schedule of schedules) {
      const segments = schedule.segments.map((segment) => {
        const id = takenIds.has(`${schedule.mode} ${segment.id}`) ? draft.newId() : segment.id;
        takenIds.add(`${schedule.mode} ${id}`);
        return { ...segment, id };
      });
      putSchedule(draft, owner, { ...schedule, segments });
    }
  }
}
