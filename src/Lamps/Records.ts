import { z } from "zod";

import {
  MAX_BRIGHTNESS,
  MAX_MESH_ADDRESS,
  MAX_NIGHT_MIN,
  MAX_TIME_SEGMENTS,
  MINUTES_PER_DAY,
  PHOTO_RUN_TIMES,
} from "./Limits";

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

export const MODES = ["time", "photo"] as const;
export type Mode = (typeof MODES)[number];

export const POWER_MODES = ["high", "medium", "low", "intelligent"] as const;
export type PowerMode = (typeof POWER_MODES)[number];

/** The settings that a user chooses, for a group or for one lamp. The schedule includes its mode. */
export const LIGHTING_SETTINGS = ["schedule", "powerMode"] as const;
export type LightingSetting = (typeof LIGHTING_SETTINGS)[number];

/** What a lamp can be owed, in the order in which it is sent. */
export const SETTINGS = [...LIGHTING_SETTINGS, "clock", "mesh"] as const;
export type Setting = (typeof SETTINGS)[number];

const COMMANDS = [
  "timeSchedule",
  "photoSchedule",
  "powerMode",
  "setClock",
  "readClock",
  "readData",
  "readDefaults",
  "startTest",
  "readTest",
  "meshAdd",
  "meshLeave",
  "readSettings",
] as const;
export type Command = (typeof COMMANDS)[number];

/** An ISO date, or `UNDATED`. */
export const dateSchema = z.string();
export const meshAddressSchema = wholeNumber(0, MAX_MESH_ADDRESS);
export const startMinuteSchema = wholeNumber(0, MINUTES_PER_DAY - 1);

/** It has an id only if a file gave it one, which the next export gives back. */
export const segmentSchema = z.object({
  id: z.string().optional(),
  durationMin: wholeNumber(0, MAX_NIGHT_MIN),
  brightness: wholeNumber(0, MAX_BRIGHTNESS),
});

/** Each segment starts where the one before ends, so only the first start is kept. */
const timeScheduleSchema = z.object({
  mode: z.literal("time"),
  startMinute: startMinuteSchema,
  segments: z.array(segmentSchema).min(1).max(MAX_TIME_SEGMENTS),
});

/** Four run times from dusk, then the morning lighting. */
const photoScheduleSchema = z.object({
  mode: z.literal("photo"),
  segments: z.array(segmentSchema).length(PHOTO_RUN_TIMES + 1),
});

export const scheduleSchema = z.discriminatedUnion("mode", [timeScheduleSchema, photoScheduleSchema]);

export type Segment = z.infer<typeof segmentSchema>;
export type TimeSchedule = z.infer<typeof timeScheduleSchema>;
export type PhotoSchedule = z.infer<typeof photoScheduleSchema>;
export type Schedule = TimeSchedule | PhotoSchedule;
export type LightingValue = Schedule | PowerMode;

/** The Time and Photo schedules that are chosen for a group, or for one lamp. */
export const schedulesSchema = z.object({ time: timeScheduleSchema, photo: photoScheduleSchema }).partial();

export const CHOICE_FIELDS = ["name", "groupId", "hwId", "mode", "time", "photo", "powerMode"] as const;
export type ChoiceField = (typeof CHOICE_FIELDS)[number];

/** `presence` dates the choice to have it at all, which outranks an older removal. */
export const DATED_FIELDS = [...CHOICE_FIELDS, "presence"] as const;
export type ChoiceDates = Partial<Record<(typeof DATED_FIELDS)[number], string>>;

/** What a group and a lamp have alike. `null` is not chosen, and a lamp then follows its group. */
const ownerSchema = z.object({
  id: z.string(),
  name: z.string(),
  mode: z.enum(MODES).nullable(),
  powerMode: z.enum(POWER_MODES).nullable(),
  chosenAt: z.partialRecord(z.enum(DATED_FIELDS), dateSchema.optional()),
  /** Checksums of values that were chosen before, which another phone may have written meanwhile. */
  olderChoices: z.array(z.object({ checksum: z.int(), until: dateSchema })).optional(),
});
export type OlderChoice = NonNullable<z.infer<typeof ownerSchema>["olderChoices"]>[number];

export const groupSchema = ownerSchema.extend({
  sortOrder: z.int({ error: "must be a whole number" }),
  createdAt: dateSchema,
  /** Set while `name` carries a number, because an older group has this name. */
  chosenName: z.string().optional(),
});
export type Group = z.infer<typeof groupSchema>;

/** A pole, with the choices made for it alone. What its controller holds is among the observations. */
export const deviceSchema = ownerSchema.extend({
  hwId: z.string(),
  groupId: z.string().nullable(),
  /** The deleted group that it is in again if that is restored. */
  deletedGroupId: z.string().optional(),
  /** The pole's earlier controllers, by which another phone knows it for the same pole. */
  formerHwIds: z.array(z.string()).optional(),
});
export type Device = z.infer<typeof deviceSchema>;

export function isLamp(record: Group | Device): record is Device {
  return "hwId" in record;
}

const lastSaveSchema = z.object({
  /** The groups of one Save share it. */
  id: z.string(),
  at: dateSchema.optional(),
  before: scheduleSchema.optional(),
  after: scheduleSchema,
  /** What it replaced of the mode that was not in force. */
  spare: scheduleSchema.optional(),
  /** The members whose own schedule it ended. Each still stores it. */
  own: z.array(z.object({ id: z.string(), mode: z.enum(MODES), endedAt: dateSchema })).optional(),
});
export type LastSave = z.infer<typeof lastSaveSchema>;

export const earlierSchedulesSchema = z.object({
  /** Newest first. */
  replaced: z.array(z.object({ schedule: scheduleSchema, from: dateSchema, until: dateSchema })),
  lastSave: lastSaveSchema.optional(),
});
export type EarlierSchedule = z.infer<typeof earlierSchedulesSchema>["replaced"][number];

/** What a check came to in a round, from the least to the most. `silent`: dialled, and it never answered. */
export const WALK_OUTCOMES = ["heard", "silent", "answered", "checked"] as const;
export type WalkOutcome = (typeof WALK_OUTCOMES)[number];

/** The dealings of this phone with one controller, which no file carries. */
export const lampNotesSchema = z
  .object({
    orderedAt: z.partialRecord(z.enum(SETTINGS), dateSchema.optional()),
    /** A leave has gone out, and the lamp is taken off its group's list once that is known to have worked. */
    leaveSentAt: dateSchema,
    refusesReadBack: z.boolean(),
    lastFailure: z.object({ reason: z.string(), at: dateSchema }),
    /** Two checks have one `stretch` if a walk listened all the way between them. */
    walk: z.object({ outcome: z.enum(WALK_OUTCOMES), at: dateSchema, stretch: z.string().optional() }),
    /** A check that no walk will repeat is under way. If it is cut short, the lamp is Not checked yet. */
    awaitsCheck: z.boolean(),
  })
  .partial();
export type LampNotes = z.infer<typeof lampNotesSchema>;

/** A figure is `null` where the lamp did not measure it. */
export const readingSchema = z.object({
  id: z.string(),
  takenAt: dateSchema,
  batteryV: z.number().nullable(),
  loadW: z.number().nullable(),
  energyKWh: z.number().nullable(),
  co2Kg: z.number().nullable(),
  co2Estimated: z.boolean(),
  panelV: z.number().nullable(),
  raw: z.string(),
});
export type Reading = z.infer<typeof readingSchema>;

export const defaultsSchema = z.object({
  json: z.string(),
  readAt: dateSchema,
  batteryCutOffV: z.number().nullish(),
  batteryChargeLimitV: z.number().nullish(),
});

export const testResultSchema = z.object({
  id: z.string(),
  startedAt: dateSchema,
  verdict: z.enum(["pass", "fail", "timeout"]),
  peakCurrentA: z.number(),
  /** The lowest during the test. */
  batteryV: z.number().optional(),
});
export type TestResult = z.infer<typeof testResultSchema>;

export const logEntrySchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  /** The lamp's group at the time. */
  groupId: z.string().optional(),
  command: z.enum(COMMANDS),
  status: z.enum(["pending", "ok", "failed", "timeout"]),
  sentAt: dateSchema,
  error: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const phoneNotesSchema = z
  .object({
    exportedAt: dateSchema,
    /** By the id of the page's target: when its round began, and when a walk last went on with it. */
    rounds: z.record(z.string(), z.object({ beganAt: dateSchema, walkedAt: dateSchema })),
    /** The parts of the stored data that were found damaged, until the user has taken note. */
    damagedParts: z.array(z.string()),
  })
  .partial();
export type PhoneNotes = z.infer<typeof phoneNotesSchema>;
