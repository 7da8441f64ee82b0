import { MAX_BRIGHTNESS, MAX_NIGHT_MIN, PHOTO_RUN_TIMES } from "../Lamps/Limits";
import type { Mode } from "../Lamps/Records";
import { storedSchedule, totalProblem, type Schedule, type Segment } from "../Lamps/Schedule";
import { groupOf, type Owner, type Site } from "../Lamps/Site";
import { timeOfDay } from "../Wording/Phrases";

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
  /** What the form says so far, with zero for each field in error. For drawing only, unless `problem` is unset. */
  schedule: Schedule;
  startError?: string;
  rowErrors: SegmentErrors[];
  totalError?: string;
  /** The first error of all. */
  problem?: string;
}

const SUGGESTED_START = 18 * 60;
const SUGGESTIONS: Record<Mode, Schedule> = {
  time: { mode: "time", startMinute: SUGGESTED_START, segments: [{ durationMin: 360, brightness: 100 }] },
  photo: {
    mode: "photo",
    segments: [
      ...[100, 70, 50, 30].map((brightness) => ({ durationMin: 120, brightness })),
      { durationMin: 60, brightness: 70 },
    ],
  },
};

export const NEW_ROW: SegmentFields = { hours: "1", minutes: "0", brightness: "50" };

function formFor(mode: Mode, schedule: Schedule = SUGGESTIONS[mode]): ScheduleForm {
  return {
    mode,
    start: schedule.mode === "time" ? timeOfDay(schedule.startMinute) : "",
    rows: schedule.segments.map(({ durationMin, brightness }) => ({
      hours: String(Math.floor(durationMin / 60)),
      minutes: String(durationMin % 60),
      brightness: String(brightness),
    })),
  };
}

export function rowTitle(mode: Mode, index: number): string {
  if (mode === "time") return `Time ${index + 1}`;
  return index < PHOTO_RUN_TIMES ? `Run time ${index + 1}` : "Morning lighting";
}

/** Full-width digits and signs become plain ones. */
function tidy(text: string): string {
  return text.normalize("NFKC").trim().toLowerCase();
}

/** Minutes since midnight for "18:30", "18.30", "1830", "18" or "6:30 pm". "7:5" could mean two times. */
export function readTimeOfDay(text: string): number | undefined {
  const match = /^(\d{1,2}?)(?: *[:.,h]? *(\d\d))? *(?:([ap])\.?m\.?)?$/.exec(tidy(text));
  if (!match) return undefined;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return undefined;
  return (half ? (hour % 12) + (half === "p" ? 12 : 0) : hour) * 60 + minute;
}

function readNumber(text: string, unit: string, max: number): number | undefined {
  const digits = new RegExp(`^(\\d+) *(?:${unit})?$`).exec(tidy(text))?.[1];
  return digits !== undefined && Number(digits) <= max ? Number(digits) : undefined;
}

function readRow(row: SegmentFields, title: string): { segment: Segment; errors: SegmentErrors } {
  const errors: SegmentErrors = {};
  const read = (field: keyof SegmentFields, unit: string, max: number, blank = ""): number => {
    const value = readNumber(row[field].trim() || blank, unit, max);
    if (value === undefined) errors[field] = `${title} ${field}: type a whole number from 0 to ${max}.`;
    return value ?? 0;
  };
  const hours = read("hours", "h", MAX_NIGHT_MIN / 60, row.minutes.trim() && "0");
  const durationMin = hours * 60 + read("minutes", "min", MAX_NIGHT_MIN, "0");
  if (durationMin > MAX_NIGHT_MIN) {
    errors.minutes = `${title} lasts ${durationMin} min; the limit is ${MAX_NIGHT_MIN} min (12 h).`;
  }
  return { segment: { durationMin, brightness: read("brightness", "%", MAX_BRIGHTNESS) }, errors };
}

export function readForm(form: ScheduleForm): FormReading {
  const rows = form.rows.map((row, index) => readRow(row, rowTitle(form.mode, index)));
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
  const problem = startError ?? rowErrors.flatMap((errors) => Object.values(errors))[0] ?? totalError;
  return { schedule, startError, rowErrors, totalError, problem };
}

export type ScheduleForms = Record<Mode, ScheduleForm>;

/** What Lamp Control opens with. A lamp that holds no schedule starts from its group's. */
export function openingForms(site: Site, owner: Owner): { mode: Mode; forms: ScheduleForms } {
  const device = owner.type === "device" ? site.devices.get(owner.id) : undefined;
  const group = device ? groupOf(site, device) : site.groups.get(owner.id);
  const formOf = (mode: Mode): ScheduleForm =>
    formFor(
      mode,
      storedSchedule(site, owner, mode) ??
        (group && storedSchedule(site, { type: "group", id: group.id }, mode)),
    );
  return {
    mode: device?.mode ?? group?.mode ?? "time",
    forms: { time: formOf("time"), photo: formOf("photo") },
  };
}

export function sameForm(a: ScheduleForm, b: ScheduleForm): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
