// What the user is told before a choice replaces something.

import { groupFollowedBy, lightingOf, type Knowledge } from "../Lamps/Choices";
import { sortByName } from "../Lamps/Names";
import { overrideOf, type Override } from "../Lamps/Overrides";
import type { Device, Group, LightingValue } from "../Lamps/Records";
import { membersOf, type Site } from "../Lamps/Site";
import type { GroupOrLamp } from "../Lamps/Target";
import { sameValue, settingOf } from "../Lamps/Values";
import { NAMES_IN_A_WARNING, SETTING_NAMES, someNames } from "../Wording/Phrases";
import { briefValue } from "../Wording/ScheduleText";

/** Whether choosing this value for one lamp ends its following its group. */
export function makesCustom(site: Site, target: GroupOrLamp, value: LightingValue): boolean {
  const device = target.kind === "lamp" ? site.devices.get(target.id) : undefined;
  const group = device && groupFollowedBy(site, device);
  const setting = settingOf(value);
  if (!group || sameValue(value, lightingOf(site, group, setting).value)) return false;
  const own = lightingOf(site, device, setting).value;
  return !own || sameValue(own, lightingOf(site, group, setting).value);
}

/** A line for each value, with the groups that have it. */
export function listByValue(entries: { group: Group; value: LightingValue }[]): string {
  const groupsByText = new Map<string, Group[]>();
  for (const { group, value } of entries) {
    const text = briefValue(value);
    groupsByText.set(text, [...(groupsByText.get(text) ?? []), group]);
  }
  return [...groupsByText]
    .map(([text, groups]) => `• ${someNames(groups, NAMES_IN_A_WARNING)}: ${text}`)
    .join("\n");
}

/** Names what the further groups of a choice have now, where that is something else. */
export function replacedText(site: Site, alsoGroupIds: string[], value: LightingValue): string | undefined {
  const setting = settingOf(value);
  const replaced = alsoGroupIds.flatMap((id) => {
    const group = site.groups.get(id);
    const present = lightingOf(site, group, setting).value;
    return group && present && !sameValue(present, value) ? { group, value: present } : [];
  });
  return replaced.length > 0
    ? `This replaces the ${SETTING_NAMES[setting]} of:\n${listByValue(replaced)}`
    : undefined;
}

function overridesAmong(
  { site, context }: Knowledge,
  devices: Device[],
  values: LightingValue[],
): Override[] {
  return sortByName(devices).flatMap((device) => overrideOf(site, device, values, context) ?? []);
}

export function overridesInGroups(known: Knowledge, groupIds: string[], value: LightingValue): Override[] {
  return groupIds.flatMap((id) => overridesAmong(known, membersOf(known.site, id), [value]));
}

export function overrideTexts(overrides: Override[]): string[] {
  const namesOf = (some: Override[]): string =>
    someNames(
      some.map(({ device }) => device),
      NAMES_IN_A_WARNING,
    );
  const moved = overrides.filter(({ isMovedElsewhere }) => isMovedElsewhere);
  const custom = overrides.filter(({ isMovedElsewhere }) => !isMovedElsewhere);
  const settings = new Set(
    custom.flatMap(({ ownValues }) => ownValues.map((value) => SETTING_NAMES[settingOf(value)])),
  );
  return [
    custom.length > 0 && `This replaces the custom ${[...settings].join(" and ")} of ${namesOf(custom)}.`,
    moved.length > 0 && `It also goes to ${namesOf(moved)}, moved elsewhere.`,
  ].flatMap((text) => text || []);
}
