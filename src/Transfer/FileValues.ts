import { bareValue } from "../Lamps/LightingValues";
import {
  MODES,
  type LightingSetting,
  type LightingValue,
  type SettingNotes,
  type StoredSchedule,
} from "../Lamps/Records";
import { scheduleKey, type ScheduleOwner } from "../Lamps/Schedule";
import type { FileDevice } from "./FileFormat";
import type { CheckedFile } from "./ReadFile";

export function schedulesInFile(file: CheckedFile, owner: ScheduleOwner): StoredSchedule[] {
  return MODES.flatMap((mode) => file.schedules[mode].get(scheduleKey(owner)) ?? []);
}

export function heldValueInFile(
  file: CheckedFile,
  device: FileDevice,
  setting: LightingSetting,
): LightingValue | undefined {
  if (setting === "powerMode") return device.powerMode ?? undefined;
  return device.mode
    ? file.schedules[device.mode].get(scheduleKey({ type: "device", id: device.id }))
    : undefined;
}

/** A file may have only the flag, which says that what the lamp holds is its own. */
export function ownSettingInFile(
  file: CheckedFile,
  device: FileDevice,
  setting: LightingSetting,
): SettingNotes["own"] {
  const [own, isCustom] =
    setting === "schedule"
      ? [device.ownSchedule, device.customSchedule]
      : [device.ownPowerMode, device.customPowerMode];
  const held = heldValueInFile(file, device, setting);
  return own ?? (isCustom && held ? { value: bareValue(held), origin: "alone" } : undefined);
}
