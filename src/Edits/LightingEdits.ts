import { choicesOf, groupFollowedBy, lightingOf } from "../Lamps/Choices";
import { earlierSchedulesOf, lastSaveOf, undoOfLastSave } from "../Lamps/EarlierSchedules";
import { lampNeeds } from "../Lamps/LampNeeds";
import { overrideOf, ownChoiceAgainst, type Override } from "../Lamps/Overrides";
import { Problem } from "../Lamps/Problem";
import {
  LIGHTING_SETTINGS,
  type Device,
  type LastSave,
  type LightingSetting,
  type LightingValue,
  type Schedule,
} from "../Lamps/Records";
import { membersOf, phoneNotesOf } from "../Lamps/Site";
import { sameValue, settingOf, withoutSegmentIds } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { latest } from "../Time/Dates";
import { choicesFor, choose } from "./ChoiceEdits";
import { orderUnlessHeld, setOrder } from "./Orders";

export function followGroup(draft: SiteDraft, device: Device, setting: LightingSetting): void {
  choose(draft, device, setting === "schedule" ? { mode: null } : { powerMode: null });
}

/** For a lamp whose group is to give it `value`. An own setting that does the same was not named, and so stays. */
export function keepOrEndOwn(
  draft: SiteDraft,
  device: Device,
  value: LightingValue,
  kept: Override | undefined,
): void {
  const own = kept?.ownValues.find((each) => settingOf(each) === settingOf(value));
  if (own) choose(draft, device, choicesFor(own));
  else if (ownChoiceAgainst(draft, device, value)) followGroup(draft, device, settingOf(value));
}

/** Makes what was changed elsewhere the lamp's own choice. */
export function keepAsOwn(draft: SiteDraft, device: Device): void {
  const needs = lampNeeds(draft, device);
  for (const { state, observed } of LIGHTING_SETTINGS.map((setting) => needs[setting]))
    if (state === "elsewhere" && observed.value) choose(draft, device, choicesFor(observed.value));
}

/** The same value as its group's ends the lamp's own setting. Gives the lamp, which is to be written. */
export function chooseForLamp(draft: SiteDraft, device: Device, value: LightingValue): Device[] {
  const setting = settingOf(value);
  const ofGroup = lightingOf(draft.site, groupFollowedBy(draft.site, device), setting).value;
  if (sameValue(value, ofGroup)) followGroup(draft, device, setting);
  else choose(draft, device, choicesFor(value));
  orderUnlessHeld(draft, device.id, setting);
  return [device];
}

/** Gives the members that are to be written. With `keepsOwn`, those with a setting of their own are not. */
export function chooseForGroup(
  draft: SiteDraft,
  groupId: string,
  value: LightingValue,
  keepsOwn: boolean,
): Device[] {
  const members = membersOf(draft.site, groupId).map((device) => ({
    device,
    kept: keepsOwn ? overrideOf(draft, device, [value]) : undefined,
  }));
  for (const { device, kept } of members) keepOrEndOwn(draft, device, value, kept);
  choose(draft, draft.group(groupId), choicesFor(value));
  return members.flatMap(({ device, kept }) => {
    if (kept) return [];
    orderUnlessHeld(draft, device.id, settingOf(value));
    return device;
  });
}

function putLastSave(draft: SiteDraft, groupId: string, lastSave: LastSave | undefined): void {
  draft.put("earlierSchedules", groupId, { replaced: earlierSchedulesOf(draft.site, groupId), lastSave });
}

/** Notes all that it replaces, for Undo. Saving the first group's last Save again goes on with that one. */
export function saveForGroups(
  draft: SiteDraft,
  groupIds: string[],
  after: Schedule,
  keepsOwn: boolean,
): Device[] {
  const [firstId = ""] = groupIds;
  const standing = lastSaveOf(draft.site, firstId);
  const id = standing && sameValue(standing.after, after) ? standing.id : draft.newId();
  return groupIds.flatMap((groupId) => {
    const group = draft.group(groupId);
    const earlier = lastSaveOf(draft.site, groupId);
    const before = withoutSegmentIds(lightingOf(draft.site, group, "schedule").value);
    const spare = group.mode === after.mode ? null : choicesOf(draft.site, group)[after.mode];
    const members = chooseForGroup(draft, groupId, after, keepsOwn);
    const own = members.flatMap((was) => {
      const { mode, chosenAt } = draft.device(was.id);
      return was.mode && !mode ? { id: was.id, mode: was.mode, endedAt: latest(chosenAt.mode) } : [];
    });
    if (earlier?.id === id)
      putLastSave(draft, groupId, { ...earlier, own: [...(earlier.own ?? []), ...own] });
    else if (groupId === firstId || own.length > 0 || !sameValue(before, after))
      putLastSave(draft, groupId, { id, at: draft.now, before, after, spare: spare ?? undefined, own });
    return members;
  });
}

/** Gives the groups that it changes, and the lamps that are to be written. */
export function undoLastSave(draft: SiteDraft, groupId: string): { groupIds: string[]; lamps: Device[] } {
  const { id, at, groups, own, lamps } = undoOfLastSave(draft.site, groupId);
  if (groups.length + own.length === 0) throw new Problem("There is no Save to undo.");
  for (const { group, value, spare } of groups)
    choose(draft, group, { ...(spare && choicesFor(spare)), ...choicesFor(value) });
  for (const { device, mode } of own) choose(draft, device, { mode });
  for (const [each, { lastSave }] of [...draft.site.earlierSchedules])
    if (lastSave?.id === id) putLastSave(draft, each, undefined);
  // Another phone may have had the Save by now, and written it.
  const { exportedAt } = phoneNotesOf(draft.site);
  const wasExported = exportedAt !== undefined && exportedAt >= latest(at);
  for (const device of lamps)
    if (wasExported) setOrder(draft, device.hwId, "schedule", true);
    else orderUnlessHeld(draft, device.id, "schedule");
  const groupIds = [
    ...groups.map(({ group }) => group.id),
    ...lamps.flatMap((device) => device.groupId ?? []),
  ];
  return { groupIds: [...new Set(groupIds)], lamps };
}
