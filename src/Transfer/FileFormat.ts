import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { cleanLampText } from "../Lamps/LampReports";
import {
  KEPT_FORMER_HW_IDS,
  KEPT_OLDER_CHOICES,
  MAX_TEXT_FROM_LAMP,
  MAX_TIME_SEGMENTS,
  PHOTO_RUN_TIMES,
} from "../Lamps/Limits";
import { comparableName, groupNameSchema, lampNameSchema } from "../Lamps/Names";
import { VERDICT_KINDS, type Observation } from "../Lamps/Observations";
import {
  DATED_FIELDS,
  groupSchema,
  meshAddressSchema,
  MODES,
  POWER_MODES,
  scheduleSchema,
  segmentSchema,
  startMinuteSchema,
  wholeNumber,
} from "../Lamps/Records";
import { fitsTheNight } from "../Lamps/Schedule";
import { withoutSegmentIds } from "../Lamps/Values";
import { UNDATED } from "../Time/Dates";

export const FILE_FORMAT = "street-lamp-control";
export const FILE_VERSION = 1;

/** How a protocol spells its controllers' ids. */
export interface HwIdFormat {
  /** What the screens call one. */
  label: string;
  /** Completes "hwId must be …". */
  description: string;
  /** The one spelling of an id as people may type it, or `undefined` if the text is none. */
  read(text: string): string | undefined;
}

function text(error: string): z.ZodString {
  return z.string({ error }).trim();
}

function oneOf<const T extends readonly [string, ...string[]]>(words: T): z.ZodType<T[number]> {
  const error = `must be one of ${words.join(", ")}`;
  return text(error).toLowerCase().pipe(z.enum(words, { error }));
}

const ID_RULE = "must be an id of 1 to 64 letters, digits or the signs . _ : -";
const id = text(ID_RULE).regex(/^[\w.:-]{1,64}$/, ID_RULE);

// A time without a zone would mean another instant on every phone. A zone can carry a year past four digits.
const TIME_RULE = "must be an ISO date with its time zone, such as 2027-01-06T20:15:00Z";
const ISO_SHAPE = /^(?:\d{4}|[+-]\d{6})-?\d\d-?\d\d(?:[T ][\d:.,]{4,18}(?:Z|[+-]\d\d(?::?\d\d)?))?$/;
const AS_STORED = z.regexes.datetime({ precision: 3 });

/** `UNDATED` if it is no date. A file has tens of thousands, nearly all of which need no parsing. */
function storedDate(typed: string): string {
  if (AS_STORED.test(typed)) return typed;
  const spelling = typed.trim().toUpperCase();
  if (!ISO_SHAPE.test(spelling)) return UNDATED;
  return parseISO(/[T ]/.test(spelling) ? spelling : `${spelling}T00:00Z`).toJSON() ?? UNDATED;
}

const isoTime = z.string({ error: TIME_RULE }).overwrite(storedDate).min(1, TIME_RULE);

/** A field that the app adds to the format's core. `null` is as good as leaving it out. */
function added<T>(schema: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const flag = z.boolean({ error: "must be true or false" });
const FIRMWARE_RULE = `must be text of at most ${MAX_TEXT_FROM_LAMP} characters`;

/** An object with any of these keys. Unlike a record, it ignores others. */
function anyOf<Key extends string, T>(
  keys: readonly Key[],
  schema: z.ZodType<T>,
): z.ZodType<Partial<Record<Key, T>>> {
  const fields: z.ZodType = z.object(Object.fromEntries(keys.map((key) => [key, schema.optional()])));
  return fields as z.ZodType<Partial<Record<Key, T>>>;
}

const schedule = scheduleSchema.refine(fitsTheNight, "it lasts too long").transform(withoutSegmentIds);
const powerMode = oneOf(POWER_MODES);
const origin = z.enum(["alone", "elsewhere"]);

const ownerFields = {
  id,
  chosenAt: added(anyOf(DATED_FIELDS, isoTime)),
  olderChoices: added(z.array(z.object({ checksum: z.int(), until: isoTime })).max(KEPT_OLDER_CHOICES)),
};

export const fileGroupSchema = z.object({
  ...ownerFields,
  name: groupNameSchema.transform((name) => (comparableName(name) ? name : "Unnamed group")),
  sortOrder: groupSchema.shape.sortOrder,
  mode: oneOf(MODES),
  powerMode,
  createdAt: isoTime,
  powerModeChosen: flag.default(true),
  nameEditedAt: added(isoTime),
  scheduleEditedAt: added(isoTime),
  powerModeEditedAt: added(isoTime),
  chosenName: added(groupNameSchema),
});
export type FileGroup = z.infer<typeof fileGroupSchema>;

function observation<Value>(value: z.ZodType<Value>): z.ZodOptional<z.ZodType<Observation<Value>>> {
  const anyDate = isoTime.or(z.literal(UNDATED));
  const dates = { at: isoTime, since: isoTime, factoryAt: isoTime, unkeptAt: isoTime };
  const history = {
    otherSeenAt: anyDate,
    heldChoiceAt: anyDate,
    sent: z.record(z.string().max(11), anyDate),
  };
  return z
    .object({ value: value.nullable(), lost: value, ...dates, ...history })
    .partial()
    .optional();
}

/** Its hwIds are still as typed, since only the protocol can read them. */
export const fileDeviceSchema = z.object({
  ...ownerFields,
  hwId: text("must be text"),
  name: z.preprocess(
    (name) => (typeof name === "string" && name.length < 1000 && !comparableName(name) ? null : name),
    lampNameSchema.nullable(),
  ),
  groupId: id.nullable(),
  firmware: z
    .string({ error: FIRMWARE_RULE })
    .max(MAX_TEXT_FROM_LAMP, FIRMWARE_RULE)
    .transform(cleanLampText)
    .nullable(),
  meshAddress: meshAddressSchema.nullable(),
  lastSeenAt: isoTime.nullable(),
  lastSyncAt: isoTime.nullable(),
  mode: oneOf(MODES).nullable().default(null),
  powerMode: powerMode.nullable().default(null),
  formerHwIds: added(
    z.array(text("must be text"), { error: "must be a list" }).max(KEPT_FORMER_HW_IDS, "is too long a list"),
  ),
  deletedGroupId: added(id),
  customSchedule: flag.default(false),
  customPowerMode: flag.default(false),
  ownSchedule: added(z.object({ value: schedule, origin, chosen: added(schedule) })),
  ownPowerMode: added(z.object({ value: powerMode, origin, chosen: added(powerMode) })),
  spareSchedule: added(schedule),
  confirmedAt: added(isoTime),
  observations: added(
    z.object({
      schedule: observation(schedule),
      powerMode: observation(powerMode),
      clock: observation(z.number()),
      mesh: observation(z.object({ groupId: id.nullable(), address: meshAddressSchema.nullable() })),
    }),
  ),
  verdicts: added(anyOf(VERDICT_KINDS, z.object({ isFault: flag, at: isoTime }))),
});
export type FileDevice = z.infer<typeof fileDeviceSchema>;

export const fileOwedLeaveSchema = z.object({
  hwId: text("must be text"),
  groupId: id.nullable(),
  meshAddress: meshAddressSchema.nullable(),
});

export const fileRemovalSchema = z.object({
  of: text("must be text").regex(/^(group:[\w.:-]{1,64}|lamp:\d{1,10})$/, "must name a group or a lamp"),
  at: isoTime,
});

export const filePhotoSegmentSchema = segmentSchema.extend({
  id,
  ownerType: oneOf(["group", "device"]),
  ownerId: id,
  index: wholeNumber(1, PHOTO_RUN_TIMES + 1),
});

export const fileTimeSegmentSchema = filePhotoSegmentSchema.extend({
  index: wholeNumber(1, MAX_TIME_SEGMENTS),
  startMinute: startMinuteSchema,
});

export type FileSegment = z.infer<typeof filePhotoSegmentSchema> & { startMinute?: number };
