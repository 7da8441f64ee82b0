import { keptValue, lightingOf, type Knowledge } from "./Choices";
import { lampNeeds } from "./LampNeeds";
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

/** The lamp's own choice, unless that does the same as `value`. */
export function ownChoiceAgainst(
  { site, context }: Knowledge,
  device: Device,
  value: LightingValue,
): LightingValue | undefined {
  const own = lightingOf(site, device, settingOf(value)).value;
  return sameValue(keptValue(own, context), keptValue(value, context)) ? undefined : own;
}

export function overrideOf(known: Knowledge, device: Device, values: LightingValue[]): Override | undefined {
  const needs = lampNeeds(known, device);
  const isMovedElsewhere = needs.mesh.state === "elsewhere";
  const ownValues = values.flatMap((value) => {
    const { state, observed } = needs[settingOf(value)];
    const isHeldInstead =
      (state === "elsewhere" || isMovedElsewhere) &&
      !sameValue(observed.value, keptValue(value, known.context));
    return (isHeldInstead && observed.value) || (ownChoiceAgainst(known, device, value) ?? []);
  });
  return ownValues.length > 0 || isMovedElsewhere ? { device, ownValues, isMovedElsewhere } : undefined;
}

/** What the lamp is sent if it moves into the group: the group's settings, or else its own. */
export function valuesAfterMove(site: Site, device: Device, group: Group | undefined): LightingValue[] {
  return LIGHTING_SETTINGS.flatMap(
    (setting) => lightingOf(site, group, setting).value ?? lightingOf(site, device, setting).value ?? [],
  );
}
