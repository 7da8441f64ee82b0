import { choicesOf, type LampContext, type Knowledge } from "../Lamps/Choices";
import { MAX_BRIGHTNESS, MAX_NIGHT_MIN } from "../Lamps/Limits";
import { messageOf } from "../Lamps/Problem";
import type { Mode, Schedule, Segment } from "../Lamps/Records";
import { totalMinutesOf } from "../Lamps/Schedule";
import { groupOf } from "../Lamps/Site";
import type { GroupOrLamp } from "../Lamps/Target";
import { sameValue } from "../Lamps/Values";
import { duration, timeOfDay } from "../Wording/Phrases";
import { describeValue, segmentTitle, totalProblem } from "../Wording/ScheduleText";
import { settingOfLamp } from "./SettingOfLamp";
import { readTimeOfDay, readWholeNumber } from "./TypedNumbers";

export interface SegmentFields {
  hours: string;
  minutes: string;
  brightness: string;
}

/** A schedule as it is being typed. */
export interface ScheduleForm {
  mode: Mode;
  start: string;
  rows: SegmentFields[];
}

export type SegmentErrors = Partial<SegmentFields>;

export interface FormReading {
  /** What the form says so far, with zero for a field that is no number. For drawing only, unless `problem` is unset. */
  schedule: Schedule;
  startError?: string;
  rowErrors: SegmentErrors[];
  totalError?: string;
  /** The first error of all. */
  problem?: string;
  /** What the controller makes of the schedule, if it keeps a coarser one or cannot keep it at all. */
  controllerNote?: string;
}

const SUGGESTED_START = 18 * 60;
const NEW_SEGMENT: Segment = { durationMin: 60, brightness: 50 };

/** Each lights the whole night, so that saving it unread leaves no road dark. */
const SUGGESTIONS: Record<Mode, Schedule> = {
  time: {
    mode: "time",
    startMinute: SUGGESTED_START,
    segments: [{ durationMin: MAX_NIGHT_MIN, brightness: 100 }],
  },
  photo: {
    mode: "photo",
    segments: [
      ...[100, 70, 50, 50].map((brightness) => ({ durationMin: 180, brightness })),
      { durationMin: 240, brightness: 70 },
    ],
  },
};

function fieldsOf({ durationMin, brightness }: Segment): SegmentFields {
  return {
    hours: String(Math.floor(durationMin / 60)),
    minutes: String(durationMin % 60),
    brightness: String(brightness),
  };
}

export function formFor(schedule: Schedule): ScheduleForm {
  const start = schedule.mode === "time" ? timeOfDay(schedule.startMinute) : "";
  return { mode: schedule.mode, start, rows: schedule.segments.map(fieldsOf) };
}

/** A row to add, no longer than what is left of the night. */
export function newRowAfter(schedule: Schedule): SegmentFields {
  const left = Math.max(0, MAX_NIGHT_MIN - totalMinutesOf(schedule));
  return fieldsOf({ ...NEW_SEGMENT, durationMin: Math.min(NEW_SEGMENT.durationMin, left) });
}

function readRow(row: SegmentFields, title: string): { segment: Segment; errors: SegmentErrors } {
  const errors: SegmentErrors = {};
  const read = (field: keyof SegmentFields, unit: string, max: number, blank = ""): number => {
    const value = readWholeNumber(row[field].trim() || blank, unit);
    if (value === undefined || value > max)
      errors[field] = `${title} ${field}: type a whole number from 0 to ${max}.`;
    return value ?? 0;
  };
  const hours = read("hours", "h", MAX_NIGHT_MIN / 60, row.minutes.trim() && "0");
  const durationMin = hours * 60 + read("minutes", "min", MAX_NIGHT_MIN, "0");
  if (durationMin > MAX_NIGHT_MIN && !errors.hours && !errors.minutes) {
    errors.minutes = `${title} lasts ${duration(durationMin)}; the limit is ${duration(MAX_NIGHT_MIN)}.`;
  }
  const brightness = read("brightness", "%", MAX_BRIGHTNESS);
  return { segment: { durationMin, brightness: errors.brightness ? 0 : brightness }, errors };
}

function askController(
  schedule: Schedule,
  { keptSchedule }: LampContext,
): Pick<FormReading, "problem" | "controllerNote"> {
  try {
    const kept = keptSchedule(schedule);
    if (sameValue(kept, schedule)) return {};
    return { controllerNote: `The controller will keep this as ${describeValue(kept)}.` };
  } catch (error) {
    return { problem: messageOf(error), controllerNote: messageOf(error) };
  }
}

export function readForm(form: ScheduleForm, context: LampContext): FormReading {
  const rows = form.rows.map((row, index) => readRow(row, segmentTitle(form.mode, index)));
  const segments = rows.map((row) => row.segment);
  const rowErrors = rows.map((row) => row.errors);
  const startMinute = form.mode === "time" ? readTimeOfDay(form.start) : 0;
  const schedule: Schedule =
    form.mode === "time"
      ? { mode: "time", startMinute: startMinute ?? SUGGESTED_START, segments }
      : { mode: "photo", segments };
  const startError =
    startMinute === undefined
      ? "Start time: type a time from 00:00 to 23:59 with two digits for the minutes, such as 18:05 or 1805."
      : undefined;
  const totalError = totalProblem(schedule);
  const problem = startError ?? totalError ?? rowErrors.flatMap((errors) => Object.values(errors))[0];
  const reading = { schedule, startError, rowErrors, totalError, problem };
  return problem ? reading : { ...reading, ...askController(schedule, context) };
}

export type ScheduleForms = Record<Mode, ScheduleForm>;

/** What Lamp Control opens with. On a lamp's other tab, its own schedule comes before its group's. */
export function openingForms(known: Knowledge, target: GroupOrLamp): { mode: Mode; forms: ScheduleForms } {
  const { site } = known;
  const device = target.kind === "lamp" ? site.devices.get(target.id) : undefined;
  const group = device ? groupOf(site, device) : site.groups.get(target.id);
  const active = device && settingOfLamp(known, device, "schedule");
  const formOf = (mode: Mode): ScheduleForm =>
    formFor(
      (active?.mode === mode ? active : undefined) ??
        (device && choicesOf(site, device)[mode]) ??
        (group && choicesOf(site, group)[mode]) ??
        SUGGESTIONS[mode],
    );
  return {
    mode: active?.mode ?? group?.mode ?? "time",
    forms: { time: formOf("time"), photo: formOf("photo") },
  };
}
