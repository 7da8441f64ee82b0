import type { LightingSetting, LightingValue, SettingNotes } from "../../Lamps/Records";

export interface LightingWrite {
  setting: LightingSetting;
  value: LightingValue;
  /** It becomes the lamp's own setting, once the lamp is known to hold it. */
  isForLampAlone?: boolean;
}

export interface MeshWrite {
  setting: "mesh";
  /** `null` is a leave. */
  place: { groupId: string; address: number } | null;
}

export type SettingWrite = LightingWrite | MeshWrite | { setting: "clock" };

/** A write on its way, with the notes on its setting from before it went out. */
export type SentWrite<Write extends SettingWrite = SettingWrite> = Write & { notesBefore: SettingNotes };
