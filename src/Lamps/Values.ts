import { str as crc32 } from "crc-32";

import type { LightingSetting, LightingValue, PowerMode, Schedule, Setting } from "./Records";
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

export function settingOf(value: LightingValue): LightingSetting {
  return typeof value === "string" ? "powerMode" : "schedule";
}

/** Anything but a schedule comes back as it is. */
export function withoutSegmentIds<Value extends SettingValue | string | null | undefined>(
  value: Value,
): Value {
  if (typeof value !== "object" || value === null || !("mode" in value)) return value;
  const segments = value.segments.map(({ durationMin, brightness }) => ({ durationMin, brightness }));
  return { ...value, segments };
}

const lightPatterns = new WeakMap<Schedule, string>();

/** Equal for values that do the same. A mesh's address is no part of it. */
export function keyOfValue(value: SettingValue | null | undefined): string {
  if (typeof value !== "object" || value === null) return String(value);
  if (!("mode" in value)) return `mesh ${value.groupId}`;
  const pattern = lightPatterns.get(value) ?? lightPatternOf(value);
  lightPatterns.set(value, pattern);
  return pattern;
}

export function sameValue(a: SettingValue | null | undefined, b: SettingValue | null | undefined): boolean {
  return a === b || keyOfValue(a) === keyOfValue(b);
}

export function checksumOfValue(value: SettingValue): number {
  return crc32(keyOfValue(value));
}

export function sameJson(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
