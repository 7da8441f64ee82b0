import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { MAX_TIME_SEGMENTS, PHOTO_RUN_TIMES } from "../Lamps/Limits";
import { fallbackLampName, groupNameSchema, lampNameSchema } from "../Lamps/Names";
import {
  deviceSchema,
  groupSchema,
  meshAddressSchema,
  MODES,
  POWER_MODES,
  segmentSchema,
  startMinuteSchema,
  wholeNumber,
} from "../Lamps/Records";

export const FILE_FORMAT = "street-lamp-control";
export const FILE_VERSION = 1;

function text(error: string): z.ZodString {
  return z.string({ error }).trim();
}

function oneOf<const T extends readonly [string, ...string[]]>(words: T): z.ZodType<T[number]> {
  const error = `must be one of ${words.join(", ")}`;
  return text(error).toLowerCase().pipe(z.enum(words, { error }));
}

const ID_RULE = "must be an id of 1 to 64 letters, digits or the signs . _ : -";
const id = text(ID_RULE).regex(/^[\w.:-]{1,64}$/, ID_RULE);

const MAC_RULE = "must be a MAC address such as C4:7F:51:00:0A:1B";
const macAddress = text(MAC_RULE)
  .toUpperCase()
  .regex(/^(?:[0-9A-F]{2}[:\- ]?){5}[0-9A-F]{2}$/, MAC_RULE)
  .transform((typed) => typed.replace(/[:\- ]/g, "").replace(/..(?=.)/g, "$&:"));

// A time without a zone would mean another instant on every phone.
const TIME_RULE = "must be an ISO date with its time zone, such as 2027-01-06T20:15:00Z";
const ISO_SHAPE = /^\d{4}-?\d\d-?\d\d(?:[T ][\d:.,]{4,18}(?:Z|[+-]\d\d(?::?\d\d)?))?$/;
const isoTime = text(TIME_RULE)
  .toUpperCase()
  .regex(ISO_SHAPE, TIME_RULE)
  .transform((typed) => parseISO(/[T ]/.test(typed) ? typed : `${typed}T00:00Z`))
  .pipe(z.date({ error: TIME_RULE }))
  .transform((date) => date.toISOString());

const flag = z.boolean({ error: "must be true or false" });
const FIRMWARE_RULE = "must be text of at most 64 characters";

export const fileGroupSchema = groupSchema.extend({
  id,
  name: groupNameSchema,
  mode: oneOf(MODES),
  powerMode: oneOf(POWER_MODES),
  createdAt: isoTime,
  powerModeChosen: flag.default(true),
  lastMeshAddress: meshAddressSchema.default(0),
});

export const fileDeviceSchema = deviceSchema
  .extend({
    id,
    hwId: macAddress,
    name: z.preprocess(
      (name) => (typeof name === "string" && !name.trim() ? null : name),
      lampNameSchema.nullable(),
    ),
    groupId: id.nullable(),
    firmware: z.string({ error: FIRMWARE_RULE }).max(64, FIRMWARE_RULE).nullable(),
    lastSeenAt: isoTime.nullable(),
    lastSyncAt: isoTime.nullable(),
    mode: oneOf(MODES).nullable().default(null),
    powerMode: oneOf(POWER_MODES).nullable().default(null),
    customSchedule: flag.default(false),
    customPowerMode: flag.default(false),
  })
  .transform((device) => ({ ...device, name: device.name ?? fallbackLampName(device.hwId) }));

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
