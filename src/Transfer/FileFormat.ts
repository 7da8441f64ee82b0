import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { cleanLampText } from "../Lamps/LampReports";
import { KEPT_FORMER_HW_IDS, MAX_TEXT_FROM_LAMP, MAX_TIME_SEGMENTS, PHOTO_RUN_TIMES } from "../Lamps/Limits";
import { comparableName, groupNameSchema, lampNameSchema } from "../Lamps/Names";
import {
  deviceSchema,
  groupSchema,
  meshAddressSchema,
  MODES,
  ownOriginSchema,
  POWER_MODES,
  scheduleSchema,
  startMinuteSchema,
  storedSegmentSchema,
  wholeNumber,
} from "../Lamps/Records";
import { fitsTheNight } from "../Lamps/Schedule";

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

export const FILE_TYPES = {
  json: { mimeType: "application/json", UTI: "public.json" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
};

export interface NamedFile {
  name: string;
  text: string;
  type: keyof typeof FILE_TYPES;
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
const isoTime = text(TIME_RULE)
  .toUpperCase()
  .regex(ISO_SHAPE, TIME_RULE)
  .transform((typed) => parseISO(/[T ]/.test(typed) ? typed : `${typed}T00:00Z`))
  .pipe(z.date({ error: TIME_RULE }))
  .transform((date) => date.toISOString());

/** A field that the app adds to the format's core. `null` is as good as leaving it out. */
function added<T>(schema: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const flag = z.boolean({ error: "must be true or false" });
const FIRMWARE_RULE = `must be text of at most ${MAX_TEXT_FROM_LAMP} characters`;

export const fileGroupSchema = groupSchema.extend({
  id,
  name: groupNameSchema,
  mode: oneOf(MODES),
  powerMode: oneOf(POWER_MODES),
  createdAt: isoTime,
  powerModeChosen: flag.default(true),
  nameEditedAt: added(isoTime),
  scheduleEditedAt: added(isoTime),
  powerModeEditedAt: added(isoTime),
});

/** Its ids are still as typed, since only the protocol can read them. */
export const fileDeviceSchema = deviceSchema.extend({
  id,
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
  lastSeenAt: isoTime.nullable(),
  lastSyncAt: isoTime.nullable(),
  mode: oneOf(MODES).nullable().default(null),
  powerMode: oneOf(POWER_MODES).nullable().default(null),
  formerHwIds: added(
    z.array(text("must be text"), { error: "must be a list" }).max(KEPT_FORMER_HW_IDS, "is too long a list"),
  ),
  customSchedule: flag.default(false),
  customPowerMode: flag.default(false),
  ownSchedule: added(
    z.object({
      value: scheduleSchema.refine(fitsTheNight, "must last at most 12 h"),
      origin: ownOriginSchema,
    }),
  ),
  ownPowerMode: added(z.object({ value: oneOf(POWER_MODES), origin: ownOriginSchema })),
  confirmedAt: added(isoTime),
});
export type FileDevice = z.infer<typeof fileDeviceSchema> & { name: string };

export const fileOwedLeaveSchema = z.object({
  hwId: text("must be text"),
  groupId: id.nullable(),
  meshAddress: meshAddressSchema.nullable(),
});
export type FileOwedLeave = z.infer<typeof fileOwedLeaveSchema>;

export const filePhotoSegmentSchema = storedSegmentSchema.extend({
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
