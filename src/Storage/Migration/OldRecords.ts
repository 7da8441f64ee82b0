// The records of format 2. Those that format 1 has too come with a schema, since it has no checksums.

import { z } from "zod";

import {
  meshAddressSchema,
  MODES,
  POWER_MODES,
  type LightingSetting,
  type LightingValue,
  type Mode,
  type PhoneNotes,
  type Schedule,
  type Setting,
  type TestResult,
} from "../../Lamps/Records";
import type { Collection, Site } from "../../Lamps/Site";

export const oldGroupSchema = z.object({
  id: z.string(),
  name: z.string(),
  sortOrder: z.int(),
  mode: z.enum(MODES),
  powerMode: z.enum(POWER_MODES),
  createdAt: z.string(),
  powerModeChosen: z.boolean(),
});
export type OldGroup = z.infer<typeof oldGroupSchema> & {
  nameEditedAt?: string;
  scheduleEditedAt?: string;
  powerModeEditedAt?: string;
};

/** `mode`, `powerMode` and `meshAddress` are what the lamp holds. */
export const oldDeviceSchema = z.object({
  id: z.string(),
  hwId: z.string(),
  name: z.string(),
  groupId: z.string().nullable(),
  firmware: z.string().nullable(),
  meshAddress: meshAddressSchema.nullable(),
  lastSeenAt: z.string().nullable(),
  lastSyncAt: z.string().nullable(),
  mode: z.enum(MODES).nullable(),
  powerMode: z.enum(POWER_MODES).nullable(),
});
export type OldDevice = z.infer<typeof oldDeviceSchema> & { formerHwIds?: string[] };

export interface OldSettingNotes {
  checkedAt?: string;
  doubt?: "unanswered" | "file" | "damage";
  isOrdered?: boolean;
  wasReset?: boolean;
  own?: { value: LightingValue; origin: "alone" | "elsewhere" };
  /** What the lamp may report without anybody else having changed it. With an origin, it is then its own. */
  alsoExpected?: { value: LightingValue; origin?: "alone" | "elsewhere" };
}

export interface OldLampNotes extends Record<Setting, OldSettingNotes> {
  clockUtcOffsetMin?: number;
  drift?: { seconds: number | null; readAt: string };
  isInOtherMesh?: boolean;
  isLeaving?: boolean;
  refusesReadBack?: boolean;
  reportedDoneAt?: string;
  lastError?: string;
}

export interface OldFindings {
  test?: Omit<TestResult, "id">;
  battery?: { volts: number; at: string };
  batteryCutOffV?: number;
  notAnsweringAt?: string;
  unkept?: Partial<Record<Setting, { at: string }>>;
  checkedInRoundId?: string;
}

export interface OldSite extends Pick<Site, "readings" | "defaults" | "testResults" | "commandLog"> {
  groups: Map<string, OldGroup>;
  devices: Map<string, OldDevice>;
  // By `group:<id>` for what a group wants, and by `device:<id>` for what a lamp holds or last held.
  timeSegments: Map<string, Schedule>;
  photoSegments: Map<string, Schedule>;
  // By device id.
  lampNotes: Map<string, OldLampNotes>;
  findings: Map<string, OldFindings>;
  // By hwId.
  owedLeaves: Map<string, { groupId: string | null; meshAddress: number | null }>;
  phoneNotes: Map<string, PhoneNotes & { round?: { id: string } }>;
}
export type OldCollection = keyof OldSite;

/** The collection that has taken over from each. */
export const SUCCESSORS: Record<OldCollection, Collection> = {
  groups: "groups",
  devices: "devices",
  timeSegments: "segments",
  photoSegments: "segments",
  lampNotes: "observations",
  owedLeaves: "observations",
  findings: "verdicts",
  readings: "readings",
  defaults: "defaults",
  testResults: "testResults",
  commandLog: "commandLog",
  phoneNotes: "phoneNotes",
};

export function oldSchedule(old: OldSite, owner: string, mode: Mode | null): Schedule | undefined {
  return mode ? old[`${mode}Segments`].get(owner) : undefined;
}

export function oldHeldValue(
  old: OldSite,
  { id, mode, powerMode }: OldDevice,
  setting: LightingSetting,
): LightingValue | undefined {
  return setting === "schedule" ? oldSchedule(old, `device:${id}`, mode) : (powerMode ?? undefined);
}
