// The judge's own idea of when two values are the same. It takes no rule from the app.

import type { Schedule } from "../../../src/Lamps/Records";
import type { LampMemory } from "../../../src/Simulator/SimulatedLamp";

export const JUDGED_SETTINGS = ["schedule", "powerMode", "mesh"] as const;
export type JudgedSetting = (typeof JUDGED_SETTINGS)[number];

/** Text that is equal for values that do the same. `null` is a blank, or no mesh. */
export type Values = Record<JudgedSetting, string | null>;

/** What the judge must know of a kind of controller. */
export interface ControllerTraits {
  meshIdOf: (groupId: string) => number;
  brightnessStep: number;
  /** A phone that has begun such a schedule cannot tell its remains from a change made elsewhere. */
  writesInParts: boolean;
}

/** No schedule of these tests has two neighbouring segments that could be one. */
export function scheduleText(schedule: Schedule, brightnessStep = 1) {
  const segments = schedule.segments
    .filter(({ durationMin }) => durationMin > 0)
    .map(({ durationMin, brightness }) => {
      return `${durationMin}@${Math.round(brightness / brightnessStep) * brightnessStep}`;
    });
  return [schedule.mode === "time" ? `from ${schedule.startMinute}` : "from dusk", ...segments].join(" ");
}

export function valuesIn({ mode, time, photo, powerMode, meshId }: LampMemory): Values {
  const schedule: Schedule | null =
    mode === "time"
      ? { mode, startMinute: time[0]!.startMinute, segments: time.filter(Boolean) }
      : mode && { mode, segments: photo.filter(Boolean) };
  return { schedule: schedule && scheduleText(schedule), powerMode, mesh: meshId?.toString() ?? null };
}
