import {
  choicesOf,
  chosenLighting,
  chosenMesh,
  keptValue,
  lightingOf,
  ownerOf,
  type Choices,
} from "../Lamps/Choices";
import { KEPT_OLDER_CHOICES } from "../Lamps/Limits";
import {
  CHOICE_FIELDS,
  isLamp,
  LIGHTING_SETTINGS,
  type ChoiceDates,
  type Device,
  type Group,
  type LightingValue,
  type OlderChoice,
} from "../Lamps/Records";
import { segmentsKey, type Owner } from "../Lamps/Site";
import { checksumOfValue, isPowerMode, sameJson, withoutSegmentIds } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { latest } from "../Time/Dates";
import { keepReplacedSchedules, storedSchedulesOf } from "./EarlierScheduleEdits";

function recordOf(draft: SiteDraft, { kind, id }: Owner): Group | Device {
  return kind === "group" ? draft.group(id) : draft.device(id);
}

/** Of the values as a controller keeps them, since that is how they will be found on a lamp. */
function checksumsInForce({ site, context }: SiteDraft, record: Group | Device): number[] {
  const lighting = LIGHTING_SETTINGS.map((setting) => {
    const { value } = isLamp(record)
      ? chosenLighting(site, record, setting)
      : lightingOf(site, record, setting);
    return keptValue(value, context);
  });
  const mesh = isLamp(record) ? chosenMesh(site, record).value : undefined;
  return [...lighting, mesh].flatMap((value) => (value ? checksumOfValue(value) : []));
}

export function addOlderChoices(draft: SiteDraft, owner: Owner, added: OlderChoice[]): void {
  if (added.length === 0) return;
  const olderChoices = [...(recordOf(draft, owner).olderChoices ?? []), ...added]
    .sort((a, b) => (a.until === b.until ? a.checksum - b.checksum : a.until < b.until ? 1 : -1))
    .filter(({ checksum }, place, all) => all.findIndex((each) => each.checksum === checksum) === place)
    .slice(0, KEPT_OLDER_CHOICES);
  if (owner.kind === "group") draft.editGroup(owner.id, { olderChoices });
  else draft.editDevice(owner.id, { olderChoices });
}

function putSchedules(draft: SiteDraft, owner: Owner, { time, photo }: Choices): void {
  const key = segmentsKey(owner);
  const schedules = { time: time ?? undefined, photo: photo ?? undefined };
  if (!time && !photo) draft.remove("segments", key);
  else if (!sameJson(schedules, draft.site.segments.get(key))) draft.put("segments", key, schedules);
}

function putGroupChoices(
  draft: SiteDraft,
  group: Group,
  change: Partial<Choices>,
  chosenAt: ChoiceDates,
): void {
  const schedulesBefore = storedSchedulesOf(draft.site, group);
  const choices = { ...choicesOf(draft.site, group), ...change };
  putSchedules(draft, ownerOf(group), choices);
  draft.editGroup(group.id, { mode: choices.mode, powerMode: choices.powerMode, chosenAt });
  if (change.name !== undefined) draft.editGroup(group.id, { name: change.name, chosenName: undefined });
  keepReplacedSchedules(draft, group.id, schedulesBefore);
}

function putLampChoices(
  draft: SiteDraft,
  device: Device,
  change: Partial<Choices>,
  chosenAt: ChoiceDates,
): void {
  const choices = { ...choicesOf(draft.site, device), ...change };
  const { name, groupId, hwId, mode, powerMode } = choices;
  const isGroupDeleted = groupId !== null && !draft.site.groups.has(groupId);
  putSchedules(draft, ownerOf(device), choices);
  draft.editDevice(device.id, {
    name,
    hwId: hwId ?? device.hwId,
    groupId: isGroupDeleted ? null : groupId,
    deletedGroupId: isGroupDeleted ? groupId : undefined,
    mode,
    powerMode,
    chosenAt,
  });
}

/** Every choice is stored through here, whether the user or a file made it. */
export function putChoices(
  draft: SiteDraft,
  owner: Owner,
  change: Partial<Choices>,
  dates: ChoiceDates,
): void {
  const record = recordOf(draft, owner);
  const before = checksumsInForce(draft, record);
  const chosenAt = { ...record.chosenAt, ...dates };
  if (isLamp(record)) putLampChoices(draft, record, change, chosenAt);
  else putGroupChoices(draft, record, change, chosenAt);

  const after = checksumsInForce(draft, recordOf(draft, owner));
  const until = latest(...Object.values(dates)) || draft.now;
  const replaced = before.flatMap((checksum) => (after.includes(checksum) ? [] : { checksum, until }));
  addOlderChoices(draft, owner, replaced);
}

/** The user's choices. Only those that change something are stored and dated. */
export function choose(draft: SiteDraft, record: Group | Device, change: Partial<Choices>): void {
  const owner = ownerOf(record);
  const stored = recordOf(draft, owner);
  const present = choicesOf(draft.site, stored);
  const fields = CHOICE_FIELDS.filter(
    (field) =>
      change[field] !== undefined &&
      !sameJson(withoutSegmentIds(change[field]), withoutSegmentIds(present[field])),
  );
  if (fields.length === 0) return;
  // A new schedule in force dates its mode too, so that of two phones' Saves the later wins whole.
  const { mode = present.mode } = change;
  const dated = mode && fields.includes(mode) ? [...fields, "mode"] : fields;
  const at = draft.dateOfChoice(stored);
  const values = Object.fromEntries(fields.map((field) => [field, withoutSegmentIds(change[field])]));
  putChoices(draft, owner, values, Object.fromEntries(dated.map((field) => [field, at])));
}

/** The choices that put this value in force. */
export function choicesFor(value: LightingValue): Partial<Choices> {
  return isPowerMode(value) ? { powerMode: value } : { mode: value.mode, [value.mode]: value };
}
