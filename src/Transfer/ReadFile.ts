import type { z } from "zod";

import {
  KEPT_OWED_LEAVES,
  KEPT_REMOVALS,
  MAX_GROUPS,
  MAX_LAMPS,
  MAX_TIME_SEGMENTS,
  MINUTES_PER_DAY,
  PHOTO_RUN_TIMES,
} from "../Lamps/Limits";
import { Problem } from "../Lamps/Problem";
import type { Mode, Schedule } from "../Lamps/Records";
import { startOfSegment } from "../Lamps/Schedule";
import { MODE_NAMES, timeOfDay } from "../Wording/Phrases";
import { totalProblem } from "../Wording/ScheduleText";
import {
  FILE_FORMAT,
  FILE_VERSION,
  fileDeviceSchema,
  fileGroupSchema,
  fileOwedLeaveSchema,
  filePhotoSegmentSchema,
  fileRemovalSchema,
  fileTimeSegmentSchema,
  type FileDevice,
  type FileGroup,
  type FileSegment,
  type HwIdFormat,
} from "./FileFormat";
import { parseJsonFile } from "./ParseJson";

/** A file that passed every check. */
export interface CheckedFile {
  groups: FileGroup[];
  devices: FileDevice[];
  /** By `ownerType:ownerId`. */
  schedules: Record<Mode, Map<string, Schedule>>;
  owedLeaves: z.infer<typeof fileOwedLeaveSchema>[];
  removals: z.infer<typeof fileRemovalSchema>[];
}

type Fields = Record<string, unknown>;

const MAX_OWNERS = MAX_GROUPS + MAX_LAMPS;
const LISTS = {
  groups: { noun: "Group", limit: MAX_GROUPS },
  devices: { noun: "Device", limit: MAX_LAMPS },
  timeSegments: { noun: "Time segment", limit: MAX_OWNERS * MAX_TIME_SEGMENTS },
  photoSegments: { noun: "Photo segment", limit: MAX_OWNERS * (PHOTO_RUN_TIMES + 1) },
  owedLeaves: { noun: "Owed leave", limit: KEPT_OWED_LEAVES + MAX_LAMPS },
  removals: { noun: "Removal", limit: KEPT_REMOVALS },
};
type List = keyof typeof LISTS;

/** "group “Main Street”", by `ownerType:ownerId`. */
type OwnerNames = ReadonlyMap<string, string>;

function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function quote(value: unknown): string {
  if (typeof value === "object" && value !== null) return Array.isArray(value) ? "a list" : "an object";
  return typeof value === "string" ? `“${value.slice(0, 40)}${value.length > 40 ? "…" : ""}”` : String(value);
}

/** By its place in the list and its name, or for a segment by its owner. */
function nameRecord(list: List, place: number, record: unknown, ownerNames?: OwnerNames): string {
  const { noun } = LISTS[list];
  const { name, index, ownerType, ownerId } = isFields(record) ? record : ({} as Fields);
  const owner =
    typeof ownerType === "string" &&
    typeof ownerId === "string" &&
    ownerNames?.get(`${ownerType}:${ownerId}`);
  if (owner) return `${typeof index === "number" ? `${noun} ${index}` : `A ${noun}`} of ${owner}`;
  return `${noun} ${place + 1}${typeof name === "string" ? ` (${quote(name)})` : ""}`;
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

function readList<T>(records: unknown, list: List, schema: z.ZodType<T>, ownerNames?: OwnerNames): T[] {
  if (!Array.isArray(records)) throw new Problem(`The file has no list of ${list}.`);
  if (records.length > LISTS[list].limit) {
    throw new Problem(`The file has ${records.length} ${list}; the limit is ${LISTS[list].limit}.`);
  }
  return records.map((record: unknown, place) => {
    if (!isFields(record)) throw new Problem(`${nameRecord(list, place, record)} is not a record.`);
    const { data, error } = schema.safeParse(record);
    if (!error) return data;
    const { path = [], message } = error.issues[0] ?? {};
    const field = String(path[0]);
    const rule = path.length > 1 || isFields(record[field]) ? `is not valid (${message})` : message;
    const cause = field in record ? `${rule}; it is ${quote(record[field])}` : "is missing";
    throw new Problem(`${nameRecord(list, place, record, ownerNames)}: ${field} ${cause}.`);
  });
}

function checkUnique<T>(list: List, records: T[], field: keyof T & string, ownerNames?: OwnerNames): void {
  const firstWith = new Map<unknown, number>();
  records.forEach((record, place) => {
    const first = firstWith.get(record[field]);
    if (first !== undefined) {
      const twin = nameRecord(list, first, records[first], ownerNames);
      throw new Problem(
        `${nameRecord(list, place, record, ownerNames)}: duplicate ${field} ${quote(record[field])}, as in ${twin}.`,
      );
    }
    firstWith.set(record[field], place);
  });
}

function joinSegments(mode: Mode, rows: FileSegment[], ownerName: string): Schedule {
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
  const schedule: Schedule =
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

function readSchedules(file: Fields, mode: Mode, ownerNames: OwnerNames): Map<string, Schedule> {
  const list = `${mode}Segments` as const;
  const schema = mode === "time" ? fileTimeSegmentSchema : filePhotoSegmentSchema;
  const rows = readList<FileSegment>(file[list], list, schema, ownerNames);
  checkUnique(list, rows, "id", ownerNames);
  const byOwner = new Map<string, FileSegment[]>();
  rows.forEach((row, place) => {
    const key = `${row.ownerType}:${row.ownerId}`;
    if (!ownerNames.has(key)) {
      const record = nameRecord(list, place, row);
      throw new Problem(`${record}: ownerId ${quote(row.ownerId)} is no ${row.ownerType} in this file.`);
    }
    if (!byOwner.get(key)?.push(row)) byOwner.set(key, [row]);
  });
  return new Map(
    [...byOwner].map(([key, own]) => [key, joinSegments(mode, own, ownerNames.get(key) ?? key)]),
  );
}

/** Checks the whole file, and throws a `Problem` that names the first bad record and its cause. */
export function readExportFile(bytes: Uint8Array, hwIdFormat: HwIdFormat): CheckedFile {
  const file = checkEnvelope(parseJsonFile(bytes));
  const readHwId = (typed: string, record: string, field = "hwId"): string => {
    const hwId = hwIdFormat.read(typed);
    if (hwId === undefined)
      throw new Problem(`${record}: ${field} must be ${hwIdFormat.description}; it is ${quote(typed)}.`);
    return hwId;
  };

  const groups = readList(file.groups, "groups", fileGroupSchema);
  checkUnique("groups", groups, "id");
  const groupIds = new Set(groups.map(({ id }) => id));
  const devices = readList(file.devices, "devices", fileDeviceSchema).map((device, place): FileDevice => {
    const record = nameRecord("devices", place, device);
    if (device.groupId !== null && !groupIds.has(device.groupId))
      throw new Problem(`${record}: groupId ${quote(device.groupId)} is no group in this file.`);
    const hwId = readHwId(device.hwId, record);
    const formerHwIds = device.formerHwIds?.map((typed) => readHwId(typed, record, "each of formerHwIds"));
    return { ...device, hwId, formerHwIds };
  });
  checkUnique("devices", devices, "id");
  checkUnique("devices", devices, "hwId");

  const ownerNames = new Map<string, string>();
  for (const [type, owners] of [
    ["group", groups],
    ["device", devices],
  ] as const)
    for (const { id, name } of owners) ownerNames.set(`${type}:${id}`, `${type} ${quote(name ?? id)}`);
  return {
    groups,
    devices,
    schedules: {
      time: readSchedules(file, "time", ownerNames),
      photo: readSchedules(file, "photo", ownerNames),
    },
    owedLeaves: readList(file.owedLeaves ?? [], "owedLeaves", fileOwedLeaveSchema).map((leave, place) => ({
      ...leave,
      hwId: readHwId(leave.hwId, nameRecord("owedLeaves", place, leave)),
    })),
    removals: readList(file.removals ?? [], "removals", fileRemovalSchema),
  };
}
