import type { LightingSetting, LightingValue } from "../Lamps/Records";

/** What a run does at each of its lamps. */
export type Operation =
  /** Sends the group's value as it is when the lamp's turn comes, or else `valueForLampAlone`. */
  | { type: "writeSchedule" | "writePowerMode"; valueForLampAlone?: LightingValue }
  /** A live test keeps its link after the verdict, for as long as the lamp is lit. */
  | { type: "test"; isLive: boolean }
  | { type: "readData"; withDefaults: boolean }
  | { type: "catchUp" | "join" | "check" | "syncClock" | "readClock" }
  | { type: "leave" | "unbind" | "inspect" | "identify" };

export type OperationType = Operation["type"];

export function settingWrittenBy(type: "writeSchedule" | "writePowerMode"): LightingSetting {
  return type === "writeSchedule" ? "schedule" : "powerMode";
}
