// Reads the values of choices from the documented fields of an export file, and none of their dates.

import type { Schedule } from "../../../src/Lamps/Records";

export const MODES = ["time", "photo"] as const;
export const FIELDS = ["name", "groupId", "hwId", "mode", ...MODES, "powerMode"] as const;
export type Field = (typeof FIELDS)[number];

export const isSchedule = (field: Field) => field === "time" || field === "photo";

/** A group's or a pole's. A schedule is JSON, and `null` is not chosen. Only a pole has a `hwId`. */
export type ChosenValues = Record<Field, string | null>;

interface Row {
  ownerId: string;
  startMinute?: number;
  durationMin: number;
  brightness: number;
}

function scheduleJson(mode: Schedule["mode"], startMinute: number | undefined, rows: Omit<Row, "ownerId">[]) {
  const segments = rows.map(({ durationMin, brightness }) => ({ durationMin, brightness }));
  return segments.length > 0 ? JSON.stringify({ mode, startMinute, segments }) : null;
}

/** The flag alone says that what the lamp holds was chosen for it. */
function ownChoice<T>(
  stated: { value: T; origin: string; chosen?: T } | undefined,
  isCustom: boolean,
  held: T,
) {
  if (stated) return stated.origin === "alone" ? stated.value : (stated.chosen ?? null);
  return isCustom ? held : null;
}

/** By the record's id. */
export function choicesInFile(text: string) {
  const file = JSON.parse(text);
  const choices = new Map<string, ChosenValues>();
  const scheduleInRows = (id: string, mode: Schedule["mode"]) => {
    const rows = (file[`${mode}Segments`] as Row[]).filter(({ ownerId }) => ownerId === id);
    return scheduleJson(mode, rows[0]?.startMinute, rows);
  };

  for (const { id, name, chosenName = name, mode, powerMode, powerModeChosen } of file.groups) {
    choices.set(id, {
      name: chosenName,
      groupId: null,
      hwId: null,
      mode: scheduleInRows(id, mode) && mode,
      time: scheduleInRows(id, "time"),
      photo: scheduleInRows(id, "photo"),
      powerMode: powerModeChosen ? powerMode : null,
    });
  }

  for (const device of file.devices) {
    const held = JSON.parse(scheduleInRows(device.id, device.mode ?? "time") ?? "null");
    const own = ownChoice(device.ownSchedule, device.customSchedule, held);
    const powerMode = ownChoice(device.ownPowerMode, device.customPowerMode, device.powerMode);
    // The rows of the mode that a lamp holds are what it holds.
    const [time = null, photo = null] = MODES.map((mode) => {
      const stated = [own, device.spareSchedule].find((each) => each?.mode === mode);
      if (stated) return scheduleJson(mode, stated.startMinute, stated.segments);
      return mode === device.mode ? null : scheduleInRows(device.id, mode);
    });
    const { name, hwId, groupId, deletedGroupId = null } = device;
    const mode = own?.mode ?? null;
    choices.set(device.id, { name, hwId, groupId: groupId ?? deletedGroupId, mode, time, photo, powerMode });
  }
  return choices;
}
