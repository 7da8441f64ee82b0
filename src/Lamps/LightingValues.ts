import type { Device, Group, LightingSetting, LightingValue, PowerMode, Schedule } from "./Records";
import { sameSchedule, storedSchedule } from "./Schedule";
import { groupOf, notesOf, type Site } from "./Site";

type MaybeValue = LightingValue | undefined;

export function settingOf(value: LightingValue): LightingSetting {
  return typeof value === "string" ? "powerMode" : "schedule";
}

export function asSchedule(value: MaybeValue): Schedule | undefined {
  return typeof value === "string" ? undefined : value;
}

export function sameValue(a: MaybeValue, b: MaybeValue): boolean {
  return typeof a === "object" && typeof b === "object" ? sameSchedule(a, b) : a === b;
}

/** Without the ids that a stored schedule's segments have. */
export function bareValue(value: LightingValue): LightingValue {
  if (typeof value === "string") return value;
  const segments = value.segments.map(({ durationMin, brightness }) => ({ durationMin, brightness }));
  return { ...value, segments };
}

export function wantedSchedule(site: Site, group: Group): Schedule | undefined {
  return storedSchedule(site, { type: "group", id: group.id }, group.mode);
}

export function wantedPowerMode(group: Group): PowerMode | undefined {
  return group.powerModeChosen ? group.powerMode : undefined;
}

/** What the group wants, if it has chosen this setting. */
export function wantedValue(site: Site, group: Group | undefined, setting: LightingSetting): MaybeValue {
  return group && (setting === "schedule" ? wantedSchedule(site, group) : wantedPowerMode(group));
}

export function heldSchedule(site: Site, device: Device): Schedule | undefined {
  return device.mode ? storedSchedule(site, { type: "device", id: device.id }, device.mode) : undefined;
}

/** What the lamp is on record as holding. */
export function heldValue(site: Site, device: Device, setting: LightingSetting): MaybeValue {
  return setting === "schedule" ? heldSchedule(site, device) : (device.powerMode ?? undefined);
}

/** What the lamp is meant to have: its own setting, or else its group's. */
export function intendedValue(site: Site, device: Device, setting: LightingSetting): MaybeValue {
  return notesOf(site, device.id)[setting].own?.value ?? wantedValue(site, groupOf(site, device), setting);
}

/** Those of the lamps that have a setting of their own. */
export function withOwnSetting(site: Site, devices: Device[], settings: LightingSetting[]): Device[] {
  return devices.filter(({ id }) => settings.some((setting) => notesOf(site, id)[setting].own));
}
