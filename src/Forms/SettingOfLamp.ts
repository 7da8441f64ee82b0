import { chosenLighting, type LampContext } from "../Lamps/Choices";
import { lampNeeds } from "../Lamps/LampNeeds";
import type { Device, LightingSetting } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import type { SettingValues } from "../Lamps/Values";

/** What a lamp's form starts from: what is chosen for it or, if nothing is or it was changed elsewhere, what it holds. */
export function settingOfLamp<S extends LightingSetting>(
  site: Site,
  device: Device,
  setting: S,
  context: LampContext,
): SettingValues[S] | undefined {
  const { state, observed } = lampNeeds(site, device, context)[setting];
  const held = state === "free" || state === "elsewhere" ? observed.value : undefined;
  return held ?? chosenLighting(site, device, setting).value;
}
