import { keptValue, lightingOf, type LampContext } from "./Choices";
import { lampStatus, type LampStatus } from "./LampStatus";
import { LIGHTING_SETTINGS, type Device, type Group, type LightingValue } from "./Records";
import type { Site } from "./Site";
import { sameValue, settingOf } from "./Values";

/** A lamp whose own setting, or other mesh, is in the way of what its group is to get. */
export interface Override {
  device: Device;
  /** What Keep their own makes the lamp's own choice. */
  ownValues: LightingValue[];
  isMovedElsewhere: boolean;
}

function ownValueAgainst(status: LampStatus, value: LightingValue, context: LampContext): LightingValue[] {
  const setting = settingOf(value);
  const { chosen, observed } = status.needs[setting];
  const isElsewhere = status.elsewhere.includes(setting) || status.elsewhere.includes("mesh");
  const own = isElsewhere ? observed.value : status.own.includes(setting) ? chosen.value : undefined;
  return own && !sameValue(own, keptValue(value, context)) ? [own] : [];
}

export function overrideOf(
  site: Site,
  device: Device,
  values: LightingValue[],
  context: LampContext,
): Override | undefined {
  const status = lampStatus(site, device, context);
  const ownValues = values.flatMap((value) => ownValueAgainst(status, value, context));
  const isMovedElsewhere = status.elsewhere.includes("mesh");
  return ownValues.length > 0 || isMovedElsewhere ? { device, ownValues, isMovedElsewhere } : undefined;
}

/** What the lamp is sent if it moves into the group: the group's settings, or else its own. */
export function valuesAfterMove(site: Site, device: Device, group: Group | undefined): LightingValue[] {
  return LIGHTING_SETTINGS.flatMap(
    (setting) => lightingOf(site, group, setting).value ?? lightingOf(site, device, setting).value ?? [],
  );
}
