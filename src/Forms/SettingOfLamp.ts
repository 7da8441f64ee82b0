import { chosenLighting, type Knowledge } from "../Lamps/Choices";
import { lampNeeds } from "../Lamps/LampNeeds";
import type { Device, LightingSetting } from "../Lamps/Records";
import type { SettingValues } from "../Lamps/Values";

/** What a lamp's form starts from: what is chosen for it or, if nothing is or it was changed elsewhere, what it holds. */
export function settingOfLamp<S extends LightingSetting>(
  known: Knowledge,
  device: Device,
  setting: S,
): SettingValues[S] | undefined {
  const { state, observed } = lampNeeds(known, device)[setting];
  const held = state === "free" || state === "elsewhere" ? observed.value : undefined;
  return held ?? chosenLighting(known.site, device, setting).value;
}
