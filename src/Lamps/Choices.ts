import type { PhoneTime } from "../Time/Clock";
import { latest, UNDATED } from "../Time/Dates";
import {
  isLamp,
  type ChoiceField,
  type Device,
  type Group,
  type LightingSetting,
  type Mode,
  type PhotoSchedule,
  type PowerMode,
  type Schedule,
  type TimeSchedule,
} from "./Records";
import { notesOf, observationsOf, removalKey, segmentsKey, type Owner, type Site } from "./Site";
import { isSchedule, sameValue, type SettingValues } from "./Values";

/** What a lamp's needs depend on, besides the site. */
export interface LampContext extends PhoneTime {
  /** What the controllers really keep of a schedule. */
  keptSchedule: (schedule: Schedule) => Schedule;
}

export interface Knowledge {
  site: Site;
  context: LampContext;
}

/** A group's or a lamp's choices, as they are compared between phones. `null` is none. */
export interface Choices {
  name: string;
  groupId: string | null;
  hwId: string | null;
  mode: Mode | null;
  time: TimeSchedule | null;
  photo: PhotoSchedule | null;
  powerMode: PowerMode | null;
}

/** Without a value, nobody has chosen one. */
export interface Chosen<Value> {
  value?: Value | null;
  at: string;
}

export function ownerOf(record: Group | Device): Owner {
  return { kind: isLamp(record) ? "lamp" : "group", id: record.id };
}

export function choicesOf(site: Site, record: Group | Device): Choices {
  const { time = null, photo = null } = site.segments.get(segmentsKey(ownerOf(record))) ?? {};
  const lighting = { mode: record.mode, time, photo, powerMode: record.powerMode };
  return isLamp(record)
    ? {
        ...lighting,
        name: record.name,
        hwId: record.hwId,
        groupId: record.groupId ?? record.deletedGroupId ?? null,
      }
    : { ...lighting, name: record.chosenName ?? record.name, hwId: null, groupId: null };
}

export function sameChoice(a: Choices[ChoiceField], b: Choices[ChoiceField]): boolean {
  return isSchedule(a) && isSchedule(b) ? sameValue(a, b) : a === b;
}

/** What is chosen for this group, or for this lamp alone. */
export function lightingOf<S extends LightingSetting>(
  site: Site,
  record: Group | Device | undefined,
  setting: S,
): { value?: SettingValues[S]; at: string } {
  if (!record) return { at: UNDATED };
  const { mode, powerMode, chosenAt } = record;
  const [value, at] =
    setting === "powerMode"
      ? [powerMode, latest(chosenAt.powerMode)]
      : mode === null
        ? [null, latest(chosenAt.mode)]
        : [site.segments.get(segmentsKey(ownerOf(record)))?.[mode], latest(chosenAt.mode, chosenAt[mode])];
  return { value: (value ?? undefined) as SettingValues[S] | undefined, at };
}

/** A member to which a leave has gone out follows its group no longer. */
export function groupFollowedBy(site: Site, { hwId, groupId }: Device): Group | undefined {
  return groupId === null || notesOf(site, hwId).leaveSentAt ? undefined : site.groups.get(groupId);
}

/** Its own setting, or else its group's, or else what it held before a reset. */
export function chosenLighting<S extends LightingSetting>(
  site: Site,
  device: Device,
  setting: S,
): { value?: SettingValues[S]; at: string } {
  const own = lightingOf(site, device, setting);
  if (own.value) return own;
  const ofGroup = lightingOf(site, groupFollowedBy(site, device), setting);
  if (ofGroup.value) return { value: ofGroup.value, at: latest(ofGroup.at, own.at, device.chosenAt.groupId) };
  return { value: observationsOf(site, device.hwId)[setting]?.lost as SettingValues[S], at: UNDATED };
}

export function chosenMesh(site: Site, device: Device): Chosen<SettingValues["mesh"]> {
  const group = groupFollowedBy(site, device);
  const deletion = device.deletedGroupId && site.removals.get(removalKey("group", device.deletedGroupId))?.at;
  return {
    value: group ? { groupId: group.id, address: null } : null,
    at: latest(device.chosenAt.groupId, deletion, notesOf(site, device.hwId).leaveSentAt),
  };
}

export function keptValue<Value extends Schedule | PowerMode | undefined>(
  value: Value,
  { keptSchedule }: LampContext,
): Value {
  return isSchedule(value) ? (keptSchedule(value) as Value) : value;
}
