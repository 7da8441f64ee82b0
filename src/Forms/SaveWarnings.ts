// What the user is told before a choice replaces something.

import { groupFollowedBy, lightingOf, type Knowledge } from "../Lamps/Choices";
import type { Undo } from "../Lamps/EarlierSchedules";
import { lampNeeds } from "../Lamps/LampNeeds";
import { sortByName } from "../Lamps/Names";
import { overrideOf, type Override } from "../Lamps/Overrides";
import type { Group, LightingValue } from "../Lamps/Records";
import { membersOf, observationsOf, type Site } from "../Lamps/Site";
import type { GroupOrLamp } from "../Lamps/Target";
import { sameValue, settingOf } from "../Lamps/Values";
import { lampNames, NAMES_IN_A_WARNING, SETTING_NAMES, someNames } from "../Wording/Phrases";
import { briefValue } from "../Wording/ScheduleText";

/** Whether choosing this value for one lamp ends its following its group. */
export function makesCustom(site: Site, target: GroupOrLamp, value: LightingValue): boolean {
  const device = target.kind === "lamp" ? site.devices.get(target.id) : undefined;
  const group = device && groupFollowedBy(site, device);
  const setting = settingOf(value);
  if (!group || sameValue(value, lightingOf(site, group, setting).value)) return false;
  return !lightingOf(site, device, setting).value;
}

/** A line for each value, with the groups that have it. */
function listByValue(entries: { group: Group; value: LightingValue }[]): string {
  const groupsByText = new Map<string, Group[]>();
  for (const { group, value } of entries) {
    const text = briefValue(value);
    groupsByText.set(text, [...(groupsByText.get(text) ?? []), group]);
  }
  return [...groupsByText]
    .map(([text, groups]) => `• ${someNames(groups, NAMES_IN_A_WARNING)}: ${text}`)
    .join("\n");
}

/** Names what the further groups of a choice have now, or else their lamps, where that is something else. */
export function replacedText(site: Site, alsoGroupIds: string[], value: LightingValue): string | undefined {
  const setting = settingOf(value);
  const replaced = alsoGroupIds.flatMap((id) => {
    const group = site.groups.get(id);
    const chosen = lightingOf(site, group, setting).value;
    const present = chosen
      ? [chosen]
      : membersOf(site, id).map(({ hwId }) => observationsOf(site, hwId)[setting]?.value);
    const other = present.find((each) => each && !sameValue(each, value));
    return group && other ? { group, value: other } : [];
  });
  return replaced.length > 0
    ? `This replaces the ${SETTING_NAMES[setting]} of:\n${listByValue(replaced)}`
    : undefined;
}

export function overridesInGroups(known: Knowledge, groupIds: string[], value: LightingValue): Override[] {
  return groupIds
    .flatMap((id) => sortByName(membersOf(known.site, id)))
    .flatMap((device) => overrideOf(known, device, [value]) ?? []);
}

export function overrideTexts(site: Site, overrides: Override[]): string[] {
  const moved = overrides.filter(({ isMovedElsewhere }) => isMovedElsewhere);
  const custom = overrides.filter(({ isMovedElsewhere }) => !isMovedElsewhere);
  const settings = new Set(
    custom.flatMap(({ ownValues }) => ownValues.map((value) => SETTING_NAMES[settingOf(value)])),
  );
  return [
    custom.length > 0 &&
      `This replaces the custom ${[...settings].join(" and ")} of ${lampNames(site, custom)}.`,
    moved.length > 0 && `It also goes to ${lampNames(site, moved)}, moved elsewhere.`,
    overrides.length > 0 && "Keep their own still saves it for all the others.",
  ].flatMap((text) => text || []);
}

export function undoTexts(known: Knowledge, { groups, own, lamps, left }: Undo): string[] {
  const changed = lamps.flatMap((device) => {
    const { schedule, mesh } = lampNeeds(known, device);
    return schedule.state === "elsewhere" || mesh.state === "elsewhere" ? { device } : [];
  });
  return [
    groups.length > 0 && `This brings back:\n${listByValue(groups)}`,
    own.length > 0 && `It gives back the custom schedule of ${lampNames(known.site, own)}.`,
    changed.length > 0 && `It overwrites ${lampNames(known.site, changed)}, changed elsewhere.`,
    left.length > 0 &&
      `It leaves ${someNames(left, NAMES_IN_A_WARNING)}: changed since, or with no schedule before.`,
  ].flatMap((text) => text || []);
}
