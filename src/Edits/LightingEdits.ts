import { groupFollowedBy, lightingOf } from "../Lamps/Choices";
import { earlierSchedulesOf } from "../Lamps/EarlierSchedules";
import { overrideOf } from "../Lamps/Overrides";
import type { Device, LightingSetting, LightingValue, Schedule } from "../Lamps/Records";
import { membersOf } from "../Lamps/Site";
import { sameValue, settingOf, withoutSegmentIds } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { choicesFor, choose } from "./ChoiceEdits";
import { orderUnlessHeld } from "./Orders";

export interface GroupChoice<Value extends LightingValue = LightingValue> {
  groupId: string;
  value: Value;
}

export function followGroup(draft: SiteDraft, device: Device, setting: LightingSetting): void {
  choose(draft, device, setting === "schedule" ? { mode: null } : { powerMode: null });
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
  { groupId, value }: GroupChoice,
  keepsOwn: boolean,
): Device[] {
  const setting = settingOf(value);
  const members = membersOf(draft.site, groupId).map((device) => ({
    device,
    kept: keepsOwn ? overrideOf(draft.site, device, [value], draft.context) : undefined,
  }));
  choose(draft, draft.group(groupId), choicesFor(value));
  return members.flatMap(({ device, kept }) => {
    for (const own of kept?.ownValues ?? []) choose(draft, device, choicesFor(own));
    if (kept) return [];
    followGroup(draft, device, setting);
    orderUnlessHeld(draft, device.id, setting);
    return device;
  });
}

/** To be called before the Save. One that changes nothing leaves the Save before it to be undone. */
export function noteSave(draft: SiteDraft, choices: GroupChoice<Schedule>[]): void {
  const id = draft.newId();
  const saves = choices.map(({ groupId, value }) => {
    const before = lightingOf(draft.site, draft.group(groupId), "schedule").value;
    return { groupId, lastSave: { id, before: withoutSegmentIds(before), after: value } };
  });
  if (saves.every(({ lastSave }) => sameValue(lastSave.before, lastSave.after))) return;
  for (const { groupId, lastSave } of saves)
    draft.put("earlierSchedules", groupId, { replaced: earlierSchedulesOf(draft.site, groupId), lastSave });
}
