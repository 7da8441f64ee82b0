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

/** What a lamp can be owed, in the order in which it is sent. */
export const SETTINGS = ["schedule", "powerMode", "clock", "mesh"] as const;
export type Setting = (typeof SETTINGS)[number];

export const COMMANDS = [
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
  /** Addresses count upwards, since a lamp that left without an answer may still use its own. */
  lastMeshAddress: meshAddressSchema,
});
export type Group = z.infer<typeof groupSchema>;

/** `meshAddress`, `lastSyncAt`, `mode` and `powerMode` are what the lamp acknowledged. */
export const deviceSchema = z.object({
  id: z.string(),
  hwId: z.string(),
  name: z.string(),
  groupId: z.string().nullable(),
  firmware: z.string().nullable(),
  meshAddress: meshAddressSchema.nullable(),
  lastSeenAt: isoTime.nullable(),
  lastSyncAt: isoTime.nullable(),
  mode: z.enum(MODES).nullable(),
  powerMode: z.enum(POWER_MODES).nullable(),
  /** Sent to this lamp alone since the group last wrote it. */
  customSchedule: z.boolean(),
  customPowerMode: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const segmentSchema = z.object({
  id: z.string(),
  durationMin: wholeNumber(0, MAX_NIGHT_MIN),
  brightness: wholeNumber(0, MAX_BRIGHTNESS),
});

const timeSegmentsSchema = z.object({
  mode: z.literal("time"),
  startMinute: startMinuteSchema,
  segments: z.array(segmentSchema).min(1).max(MAX_TIME_SEGMENTS),
});

const photoSegmentsSchema = z.object({
  mode: z.literal("photo"),
  segments: z.array(segmentSchema).length(PHOTO_RUN_TIMES + 1),
});
export type StoredSchedule = z.infer<typeof timeSegmentsSchema | typeof photoSegmentsSchema>;

const doubtSchema = z.enum(["unanswered", "file"]);
export type Doubt = z.infer<typeof doubtSchema>;

/** What only this phone knows about a lamp. Never exported. */
const lampNotesSchema = z.object({
  doubts: z.partialRecord(z.enum(SETTINGS), doubtSchema),
  reservedAddress: meshAddressSchema.nullable(),
  leaveOwed: z.boolean(),
  syncAsked: z.boolean(),
  syncUtcOffsetMin: z.number().nullable(),
  drift: z.object({ seconds: z.number(), readAt: isoTime }).nullable(),
  acknowledgedAt: isoTime.nullable(),
  lastError: z.string().nullable(),
});
export type LampNotes = z.infer<typeof lampNotesSchema>;

const readingSchema = z.object({
  id: z.string(),
  takenAt: isoTime,
  batteryV: z.number(),
  loadW: z.number(),
  energyKWh: z.number(),
  co2Kg: z.number(),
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

const logEntrySchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  command: z.enum(COMMANDS),
  status: z.enum(["pending", "ok", "failed", "timeout"]),
  sentAt: isoTime,
  error: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** Groups, devices and log entries are keyed by id, segments by owner, and the rest by device id. */
export const COLLECTION_SCHEMAS = {
  groups: groupSchema,
  devices: deviceSchema,
  timeSegments: timeSegmentsSchema,
  photoSegments: photoSegmentsSchema,
  lampNotes: lampNotesSchema,
  readings: z.array(readingSchema),
  defaults: z.object({ json: z.string(), readAt: isoTime }),
  testResults: z.array(testResultSchema),
  commandLog: logEntrySchema,
};
