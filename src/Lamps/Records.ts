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

const isoTime = z.string();
export const meshAddressSchema = wholeNumber(0, MAX_MESH_ADDRESS);
export const startMinuteSchema = wholeNumber(0, MINUTES_PER_DAY - 1);

/** What the group wants. */
export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  sortOrder: z.int({ error: "must be a whole number" }),
  mode: z.enum(MODES),
  powerMode: z.enum(POWER_MODES),
  createdAt: isoTime,
  /** False while `powerMode` is a default that nobody picked, which is never sent. */
  powerModeChosen: z.boolean(),
  nameEditedAt: isoTime.optional(),
  scheduleEditedAt: isoTime.optional(),
  powerModeEditedAt: isoTime.optional(),
});
export type Group = z.infer<typeof groupSchema>;

/** `meshAddress`, `lastSyncAt`, `mode` and `powerMode` are what the lamp acknowledged or reported. */
export const deviceSchema = z.object({
  id: z.string(),
  hwId: z.string(),
  name: z.string(),
  groupId: z.string().nullable(),
  firmware: z.string().nullable(),
  meshAddress: meshAddressSchema.nullable(),
  /** Its last answer. */
  lastSeenAt: isoTime.nullable(),
  lastSyncAt: isoTime.nullable(),
  mode: z.enum(MODES).nullable(),
  powerMode: z.enum(POWER_MODES).nullable(),
  /** The pole's earlier controllers, by which another phone knows it for the same pole. */
  formerHwIds: z.array(z.string()).optional(),
});
export type Device = z.infer<typeof deviceSchema>;

const segmentSchema = z.object({
  durationMin: wholeNumber(0, MAX_NIGHT_MIN),
  brightness: wholeNumber(0, MAX_BRIGHTNESS),
});
export const storedSegmentSchema = z.object({ id: z.string(), ...segmentSchema.shape });

const timeSegments = <T extends z.ZodType>(segment: T): z.ZodArray<T> =>
  z.array(segment).min(1).max(MAX_TIME_SEGMENTS);
const photoSegments = <T extends z.ZodType>(segment: T): z.ZodArray<T> =>
  z.array(segment).length(PHOTO_RUN_TIMES + 1);

/** Each segment starts where the one before ends, so only the first start is kept. */
const timeScheduleSchema = z.object({
  mode: z.literal("time"),
  startMinute: startMinuteSchema,
  segments: timeSegments(segmentSchema),
});

/** Four run times from dusk, then the morning lighting. */
const photoScheduleSchema = z.object({ mode: z.literal("photo"), segments: photoSegments(segmentSchema) });

export const scheduleSchema = z.discriminatedUnion("mode", [timeScheduleSchema, photoScheduleSchema]);
const storedTimeScheduleSchema = timeScheduleSchema.extend({
  segments: timeSegments(storedSegmentSchema),
});
const storedPhotoScheduleSchema = photoScheduleSchema.extend({
  segments: photoSegments(storedSegmentSchema),
});

export type Segment = z.infer<typeof segmentSchema>;
export type TimeSchedule = z.infer<typeof timeScheduleSchema>;
export type PhotoSchedule = z.infer<typeof photoScheduleSchema>;
export type Schedule = TimeSchedule | PhotoSchedule;
export type StoredSchedule = z.infer<typeof storedTimeScheduleSchema | typeof storedPhotoScheduleSchema>;

const lightingValueSchema = z.union([z.enum(POWER_MODES), scheduleSchema]);
export type LightingValue = Schedule | PowerMode;

/** Sent to this lamp alone, or changed by somebody else. */
export const ownOriginSchema = z.enum(["alone", "elsewhere"]);

const settingNotesSchema = z
  .object({
    /** When the lamp last acknowledged or reported this setting. */
    checkedAt: isoTime,
    /** Why the value on record may not be the lamp's. Only the lamp clears it. */
    doubt: z.enum(["unanswered", "file", "damage"]),
    /** The user has asked for it on this phone, so it is sent whatever the lamp holds by now. */
    isOrdered: z.boolean(),
    /** The lamp reported a blank where it had a value. */
    wasReset: z.boolean(),
    /** The lamp is meant to have this instead of its group's. */
    own: z.object({ value: lightingValueSchema, origin: ownOriginSchema }),
    /** A value that the lamp may report without anybody else having changed it. With an origin, it is then its own. */
    alsoExpected: z.object({ value: lightingValueSchema, origin: ownOriginSchema.optional() }),
  })
  .partial();
export type SettingNotes = z.infer<typeof settingNotesSchema>;
export type Doubt = NonNullable<SettingNotes["doubt"]>;

/** What this phone knows of a lamp's settings, besides their values. */
const lampNotesSchema = z.object({
  schedule: settingNotesSchema,
  powerMode: settingNotesSchema,
  clock: settingNotesSchema,
  mesh: settingNotesSchema,
  /** The phone's UTC offset when the lamp's clock was last known to be right. */
  clockUtcOffsetMin: z.number().optional(),
  /** `null` seconds: the clock is not set. */
  drift: z.object({ seconds: z.number().nullable(), readAt: isoTime }).optional(),
  isInOtherMesh: z.boolean().optional(),
  hasAddressClash: z.boolean().optional(),
  /** A leave has gone out, and the lamp is taken off its group's list once that is known to have worked. */
  isLeaving: z.boolean().optional(),
  refusesReadBack: z.boolean().optional(),
  /** When the phone that made an imported file last confirmed the lamp. */
  reportedDoneAt: isoTime.optional(),
  lastError: z.string().optional(),
});
export type LampNotes = z.infer<typeof lampNotesSchema>;

/** A mesh that a controller may still be in, although no list here has it there. `null`: not known. */
const owedLeaveSchema = z.object({
  groupId: z.string().nullable(),
  meshAddress: meshAddressSchema.nullable(),
});
export type OwedLeave = z.infer<typeof owedLeaveSchema>;

/** A figure is `null` where the lamp did not measure it. */
const readingSchema = z.object({
  id: z.string(),
  takenAt: isoTime,
  batteryV: z.number().nullable(),
  loadW: z.number().nullable(),
  energyKWh: z.number().nullable(),
  co2Kg: z.number().nullable(),
  co2Estimated: z.boolean(),
  panelV: z.number().nullable(),
  raw: z.string(),
});
export type Reading = z.infer<typeof readingSchema>;

const testResultSchema = z.object({
  id: z.string(),
  startedAt: isoTime,
  verdict: z.enum(["pass", "fail", "timeout"]),
  peakCurrentA: z.number(),
});
export type TestResult = z.infer<typeof testResultSchema>;

/** The latest finding of each kind about a pole's present controller. */
const findingsSchema = z
  .object({
    /** Never a timeout. */
    test: testResultSchema.omit({ id: true }),
    battery: z.object({ volts: z.number(), at: isoTime }),
    batteryCutOffV: z.number(),
    notAnsweringAt: isoTime,
    unkept: z.partialRecord(z.enum(SETTINGS), z.object({ how: z.enum(["refused", "dropped"]), at: isoTime })),
    checkedInRoundId: z.string(),
    /** The user has had its clock read, by Clock Sync or a check. */
    wasClockChecked: z.boolean(),
  })
  .partial();
export type Findings = z.infer<typeof findingsSchema>;

const logEntrySchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  /** The lamp's group at the time. */
  groupId: z.string().optional(),
  command: z.enum(COMMANDS),
  status: z.enum(["pending", "ok", "failed", "timeout"]),
  sentAt: isoTime,
  error: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** A maintenance round. `groupIds` is `null` for every bound lamp. */
const roundSchema = z.object({ id: z.string(), groupIds: z.array(z.string()).nullable() });
export type Round = z.infer<typeof roundSchema>;

const phoneNotesSchema = z
  .object({
    round: roundSchema,
    exportedAt: isoTime,
    /** The parts of the stored data that were found damaged, until the user has taken note. */
    damagedParts: z.array(z.string()),
  })
  .partial();
export type PhoneNotes = z.infer<typeof phoneNotesSchema>;

/**
 * Groups, devices and log entries are keyed by id, segments by owner, owed leaves by hwId, and the rest by
 * device id. `phoneNotes` has one record.
 */
export const COLLECTION_SCHEMAS = {
  groups: groupSchema,
  devices: deviceSchema,
  timeSegments: storedTimeScheduleSchema,
  photoSegments: storedPhotoScheduleSchema,
  lampNotes: lampNotesSchema,
  owedLeaves: owedLeaveSchema,
  findings: findingsSchema,
  readings: z.array(readingSchema),
  defaults: z.object({ json: z.string(), readAt: isoTime }),
  testResults: z.array(testResultSchema),
  commandLog: logEntrySchema,
  phoneNotes: phoneNotesSchema,
};
