import { z } from "zod";

import { dateSchema, meshAddressSchema, POWER_MODES, scheduleSchema } from "./Records";

/** Where the value that a lamp holds came from, as far as any phone knows. */
export interface ValueHistory {
  /** The first sight of it. */
  since?: string;
  /** The last sight of another value, before that. */
  otherSeenAt?: string;
  /** When it was seen on a lamp that was new or reset. */
  factoryAt?: string;
  /** By checksum, when a phone sent this value or, since it was last seen, another. */
  sent?: Record<string, string>;
  /** What format 3 had in place of the last three. Storage/Migration/UpgradeHistory.ts reads it. */
  heldChoiceAt?: string;
}

/** What a controller last acknowledged or reported of one setting, to any phone. */
export interface Observation<Value> extends ValueHistory {
  /** `null` is a blank, or a clock that is wrong. */
  value?: Value | null;
  at?: string;
  /** When it last told this phone so. Without it, the value is known only from a file. */
  heardAt?: string;
  /** Why the lamp may hold something else by now, such as its `removal` after a file was made. Only the lamp clears it. */
  doubt?: "unanswered" | "damage" | "removal";
  /** What it held before it was reset. */
  lost?: Value;
  /** When it refused a write, or acknowledged and dropped one, and went on holding this value. */
  unkeptAt?: string;
}

function observationSchema<Value>(value: z.ZodType<Value>): z.ZodType<Observation<Value>> {
  return z
    .object({
      value: value.nullable(),
      at: dateSchema,
      heardAt: dateSchema,
      doubt: z.enum(["unanswered", "damage", "removal"]),
      since: dateSchema,
      otherSeenAt: dateSchema,
      factoryAt: dateSchema,
      sent: z.record(z.string(), dateSchema),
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

/** `check` is the last check that ran to its end. Since then the user may have `walkedPast`, or left it `unchecked`. */
export const VERDICT_KINDS = [
  "light",
  "batteryAtRest",
  "batteryUnderLoad",
  "batteryCharge",
  "check",
  "walkedPast",
  "unchecked",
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
