import { z } from "zod";

import { latest } from "../Time/Dates";
import { dateSchema, meshAddressSchema, POWER_MODES, scheduleSchema } from "./Records";
import { sameValue, type SettingValue } from "./Values";

/** What a controller last acknowledged or reported of one setting, to any phone. */
export interface Observation<Value> {
  /** `null` is a blank, or a clock that is wrong. */
  value?: Value | null;
  at?: string;
  /** When it last told this phone so. Without it, the value is known only from a file. */
  heardAt?: string;
  /** Why the lamp may hold something else by now. Only the lamp clears it. */
  doubt?: "unanswered" | "damage";
  /** The date of the choice that gave it this value, or else of the first sight of it. */
  since?: string;
  /** The date of the latest choice that it was seen to hold. `UNDATED` also once a value on record has changed. */
  heldChoiceAt?: string;
  /** What it held before it was reset. */
  lost?: Value;
  /** When it refused a write, or acknowledged and dropped one, and went on holding this value. */
  unkeptAt?: string;
}

/** For data that says what a lamp holds, and whether that was changed elsewhere, but not since when. */
export function observationWithoutHistory<Value extends SettingValue>(
  { value, at }: Pick<Observation<Value>, "value" | "at">,
  chosen: { value?: Value | null; at: string },
  wasChangedElsewhere: boolean,
): Observation<Value> {
  if (sameValue(value, chosen.value)) return { value, at, since: chosen.at, heldChoiceAt: chosen.at };
  return wasChangedElsewhere
    ? { value, at, since: latest(at, chosen.at), heldChoiceAt: chosen.at }
    : { value, at };
}

function observationSchema<Value>(value: z.ZodType<Value>): z.ZodType<Observation<Value>> {
  return z
    .object({
      value: value.nullable(),
      at: dateSchema,
      heardAt: dateSchema,
      doubt: z.enum(["unanswered", "damage"]),
      since: dateSchema,
      heldChoiceAt: dateSchema,
      lost: value,
      unkeptAt: dateSchema,
    })
    .partial();
}

/** `null` seconds: the clock is not set. */
const driftSchema = z.object({ seconds: z.number().nullable(), at: dateSchema });
export type Drift = z.infer<typeof driftSchema>;

/** All that one controller has told of its settings. */
export const observationsSchema = z
  .object({
    schedule: observationSchema(scheduleSchema),
    powerMode: observationSchema(z.enum(POWER_MODES)),
    clock: observationSchema(z.number()),
    mesh: observationSchema(
      z.object({ groupId: z.string().nullable(), address: meshAddressSchema.nullable() }),
    ),
    firmware: z.string(),
    answeredAt: dateSchema,
    syncedAt: dateSchema,
    drift: driftSchema,
    /** How far off its clock was when it last had to be corrected. */
    correctedDrift: driftSchema,
  })
  .partial();
export type Observations = z.infer<typeof observationsSchema>;

/** `check` is the last whole check, and `walkedPast` the last time that the user got none. */
export const VERDICT_KINDS = [
  "light",
  "batteryAtRest",
  "batteryUnderLoad",
  "batteryCharge",
  "check",
  "walkedPast",
] as const;
export type VerdictKind = (typeof VERDICT_KINDS)[number];

const verdictSchema = z.object({
  isFault: z.boolean(),
  at: dateSchema,
  /** The amperes or volts that were judged. */
  figure: z.number().optional(),
  /** Known only from a file. */
  isReported: z.boolean().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** The latest verdict of each kind on one controller. */
export const verdictsSchema = z.partialRecord(z.enum(VERDICT_KINDS), verdictSchema.optional());
export type Verdicts = z.infer<typeof verdictsSchema>;
