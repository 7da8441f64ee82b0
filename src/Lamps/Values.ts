import { str as crc32 } from "crc-32";

import {
  MODES,
  POWER_MODES,
  type LightingSetting,
  type LightingValue,
  type PowerMode,
  type Schedule,
  type Setting,
} from "./Records";
import { lightPatternOf } from "./Schedule";

/** `null` is a mesh that is no known group's, or an address that is not known. */
export interface MeshValue {
  groupId: string | null;
  address: number | null;
}

/** A clock's value is the UTC offset, in minutes, at which it is right. */
export interface SettingValues {
  schedule: Schedule;
  powerMode: PowerMode;
  clock: number;
  mesh: MeshValue;
}
export type SettingValue = SettingValues[Setting];

export function isPowerMode(value: unknown): value is PowerMode {
  return POWER_MODES.some((mode) => mode === value);
}

export function isSchedule(value: unknown): value is Schedule {
  return MODES.some((mode) => mode === (value as Partial<Schedule> | null | undefined)?.mode);
}

export function settingOf(value: LightingValue): LightingSetting {
  return isPowerMode(value) ? "powerMode" : "schedule";
}

/** Anything but a schedule comes back as it is. */
export function withoutSegmentIds<Value>(value: Value): Value {
  if (!isSchedule(value)) return value;
  const segments = value.segments.map(({ durationMin, brightness }) => ({ durationMin, brightness }));
  return { ...value, segments };
}

const lightPatterns = new WeakMap<Schedule, string>();

/** Equal for values that do the same. A mesh's address is no part of it. */
export function keyOfValue(value: SettingValue | null | undefined): string {
  if (!isSchedule(value)) return value && typeof value === "object" ? `mesh ${value.groupId}` : String(value);
  const pattern = lightPatterns.get(value) ?? lightPatternOf(value);
  lightPatterns.set(value, pattern);
  return pattern;
}

export function sameValue(a: SettingValue | null | undefined, b: SettingValue | null | undefined): boolean {
  return a === b || keyOfValue(a) === keyOfValue(b);
}

export function checksumOfValue(value: SettingValue | null | undefined): number {
  return crc32(keyOfValue(value));
}

export function sameJson(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
