import type { z } from "zod";

import {
  MAX_FILE_MB,
  MAX_GROUPS,
  MAX_LAMPS,
  MAX_TIME_SEGMENTS,
  MINUTES_PER_DAY,
  PHOTO_RUN_TIMES,
} from "../Lamps/Limits";
import { messageOf, Problem } from "../Lamps/Problem";
import type { Device, Group, Mode, StoredSchedule } from "../Lamps/Records";
import { ownerKey, startOfSegment, totalProblem } from "../Lamps/Schedule";
import type { Site } from "../Lamps/Site";
import { MODE_NAMES, timeOfDay } from "../Wording/Phrases";
import {
  FILE_FORMAT,
  FILE_VERSION,
  fileDeviceSchema,
  fileGroupSchema,
  filePhotoSegmentSchema,
  fileTimeSegmentSchema,
  type FileSegment,
} from "./FileFormat";

/** A file that passed every check. Its devices are in order of hwId, whatever order it had. */
export interface CheckedFile {
  groups: Group[];
  devices: Device[];
  /** By owner key. */
  schedules: Record<Mode, Map<string, StoredSchedule>>;
}

type Fields = Record<string, unknown>;

const MAX_OWNERS = MAX_GROUPS + MAX_LAMPS;
const LISTS = {
  groups: { noun: "Group", limit: MAX_GROUPS },
  devices: { noun: "Device", limit: MAX_LAMPS },
  timeSegments: { noun: "Time segment", limit: MAX_OWNERS * MAX_TIME_SEGMENTS },
  photoSegments: { noun: "Photo segment", limit: MAX_OWNERS * (PHOTO_RUN_TIMES + 1) },
} satisfies Partial<Record<keyof Site, unknown>>;
type List = keyof typeof LISTS;

function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function quote(value: unknown): string {
  if (typeof value === "object" && value !== null) return Array.isArray(value) ? "a list" : "an object";
  return typeof value === "string" ? `“${value.slice(0, 40)}${value.length > 40 ? "…" : ""}”` : String(value);
}

function nameRecord(list: List, index: number, record: unknown): string {
  const label = isFields(record) ? (record.name ?? record.id) : undefined;
  return `${LISTS[list].noun} ${index + 1}${typeof label === "string" ? ` (${quote(label)})` : ""}`;
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * 1024 * 1024) {
    throw new Problem(`The file is larger than the limit of ${MAX_FILE_MB} MB.`);
  }
}

function parseJson(bytes: Uint8Array): unknown {
  let text: string;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Problem("The file is not UTF-8 text. Pick an exported file, or save this one as UTF-8.");
  }
  if (!text.trim()) throw new Problem("The file is empty.");
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Problem(
      `The file is not complete JSON: it was cut short or damaged, or is another kind of file (${messageOf(error)}).`,
    );
  }
}

function checkEnvelope(file: unknown): Fields {
  if (!isFields(file) || file.format !== FILE_FORMAT) {
    throw new Problem(`The file is not a Street Lamp Control export: its format is not “${FILE_FORMAT}”.`);
  }
  if (file.version === FILE_VERSION) return file;
  if (typeof file.version === "number" && file.version > FILE_VERSION) {
    throw new Problem(
      `The file has version ${file.version}, from a newer app. Update this app to import it.`,
    );
  }
  throw new Problem(
    `The file's version must be the number ${FILE_VERSION}; it is ${quote(file.version ?? "missing")}.`,
  );
}

function readList<T extends { id: string }>(file: Fields, list: List, schema: z.ZodType<T>): T[] {
  const records: unknown = file[list];
  if (!Array.isArray(records)) throw new Problem(`The file has no list of ${list}.`);
  if (records.length > LISTS[list].limit) {
    throw new Problem(`The file has ${records.length} ${list}; the limit is ${LISTS[list].limit}.`);
  }
  const parsed = records.map((record: unknown, index) => {
    if (!isFields(record)) throw new Problem(`${nameRecord(list, index, record)} is not a record.`);
    const { data, error } = schema.safeParse(record);
    if (!error) return data;
    const field = String(error.issues[0]?.path[0]);
    const cause =
      field in record ? `${error.issues[0]?.message}; it is ${quote(record[field])}` : "is missing";
    throw new Problem(`${nameRecord(list, index, record)}: ${field} ${cause}.`);
  });
  checkUnique(list, parsed, "id");
  return parsed;
}

function checkUnique<T>(list: List, records: T[], field: keyof T & string): void {
  const firstWith = new Map<unknown, number>();
  records.forEach((record, index) => {
    const first = firstWith.get(record[field]);
    if (first !== undefined) {
      const twin = nameRecord(list, first, records[first]);
      throw new Problem(
        `${nameRecord(list, index, record)}: duplicate ${field} ${quote(record[field])}, as in ${twin}.`,
      );
    }
    firstWith.set(record[field], index);
  });
}

function joinSegments(mode: Mode, rows: FileSegment[], ownerName: string): StoredSchedule {
  const refuse = (cause: string): never => {
    throw new Problem(`The ${MODE_NAMES[mode]} schedule of ${ownerName}: ${cause}`);
  };
  rows.sort((a, b) => a.index - b.index);
  for (let place = 1; place <= Math.max(rows.length, mode === "photo" ? PHOTO_RUN_TIMES + 1 : 1); place++) {
    const index = rows[place - 1]?.index ?? Infinity;
    if (index < place) refuse(`two segments have index ${index}.`);
    if (index > place) refuse(`the segment with index ${place} is missing.`);
  }
  const segments = rows.map(({ id, durationMin, brightness }) => ({ id, durationMin, brightness }));
  const schedule: StoredSchedule =
    mode === "time" ? { mode, startMinute: rows[0]?.startMinute ?? 0, segments } : { mode, segments };
  const problem = totalProblem(schedule);
  if (problem) refuse(problem);
  if (schedule.mode === "time") {
    rows.forEach(({ startMinute }, index) => {
      const due = startOfSegment(schedule, index) % MINUTES_PER_DAY;
      if (startMinute === due) return;
      refuse(
        `segment ${index + 1} must start where segment ${index} ends, at ${timeOfDay(due)} (startMinute ${due}), with no gap or overlap.`,
      );
    });
  }
  return schedule;
}

function readSchedules(
  mode: Mode,
  rows: FileSegment[],
  ownerNames: Map<string, string>,
): Map<string, StoredSchedule> {
  const byOwner = new Map<string, FileSegment[]>();
  rows.forEach((row, index) => {
    const key = ownerKey({ type: row.ownerType, id: row.ownerId });
    if (!ownerNames.has(key)) {
      const record = nameRecord(`${mode}Segments`, index, row);
      throw new Problem(`${record}: ownerId ${quote(row.ownerId)} is no ${row.ownerType} in this file.`);
    }
    if (!byOwner.get(key)?.push(row)) byOwner.set(key, [row]);
  });
  return new Map(
    [...byOwner].map(([key, own]) => [key, joinSegments(mode, own, ownerNames.get(key) ?? key)]),
  );
}

/** Checks the whole file, and throws a `Problem` that names the first bad record and its cause. */
export function readExportFile(bytes: Uint8Array): CheckedFile {
  checkFileSize(bytes.length);
  const file = checkEnvelope(parseJson(bytes));
  const groups = readList(file, "groups", fileGroupSchema);
  const devices = readList(file, "devices", fileDeviceSchema);
  checkUnique("devices", devices, "hwId");

  const ownerNames = new Map<string, string>();
  for (const { id, name } of groups) ownerNames.set(ownerKey({ type: "group", id }), `group ${quote(name)}`);
  for (const { id, name } of devices)
    ownerNames.set(ownerKey({ type: "device", id }), `device ${quote(name)}`);
  devices.forEach((device, index) => {
    if (device.groupId === null || ownerNames.has(ownerKey({ type: "group", id: device.groupId }))) return;
    throw new Problem(
      `${nameRecord("devices", index, device)}: groupId ${quote(device.groupId)} is no group in this file.`,
    );
  });

  return {
    groups,
    devices: devices.sort((a, b) => (a.hwId < b.hwId ? -1 : 1)),
    schedules: {
      time: readSchedules("time", readList(file, "timeSegments", fileTimeSegmentSchema), ownerNames),
      photo: readSchedules("photo", readList(file, "photoSegments", filePhotoSegmentSchema), ownerNames),
    },
  };
}
