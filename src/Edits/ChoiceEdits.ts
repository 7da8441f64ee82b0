import { choicesOf, chosenLighting, chosenMesh, lightingOf, ownerOf, type Choices } from "../Lamps/Choices";
import { earlierSchedulesOf } from "../Lamps/EarlierSchedules";
import { KEPT_EARLIER_SCHEDULES, KEPT_OLDER_CHOICES } from "../Lamps/Limits";
import { valuesOfGroup } from "../Lamps/Overrides";
import {
  CHOICE_FIELDS,
  LIGHTING_SETTINGS,
  MODES,
  type ChoiceDates,
  type Device,
  type Group,
  type LightingValue,
  type OlderChoice,
} from "../Lamps/Records";
import { withoutSegmentIds } from "../Lamps/Schedule";
import { segmentsKey, type Owner, type Site } from "../Lamps/Site";
import { checksumOfValue, sameJson, sameValue, type SettingValue } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { latest, pastDate } from "../Time/Dates";

function recordOf(draft: SiteDraft, { kind, id }: Owner): Group | Device {
  return kind === "group" ? draft.group(id) : draft.device(id);
}

function valuesInForce(site: Site, record: Group | Device): SettingValue[] {
  if (!("hwId" in record)) return valuesOfGroup(site, record);
  const chosen = LIGHTING_SETTINGS.map((setting) => chosenLighting(site, record, setting));
  return [...chosen, chosenMesh(site, record)].flatMap(({ value }) => value ?? []);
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

function keepReplacedSchedules(draft: SiteDraft, siteBefore: Site, before: Group): void {
  const [was, is] = [choicesOf(siteBefore, before), choicesOf(draft.site, draft.group(before.id))];
  const inForce = lightingOf(draft.site, draft.group(before.id), "schedule").value;
  const justReplaced = [
    lightingOf(siteBefore, before, "schedule"),
    ...MODES.flatMap((mode) =>
      sameValue(was[mode], is[mode]) ? [] : { value: was[mode], at: latest(before.chosenAt[mode]) },
    ),
  ].flatMap(({ value, at }) =>
    value ? { schedule: withoutSegmentIds(value), from: at, until: draft.now } : [],
  );
  const replaced = [...justReplaced, ...earlierSchedulesOf(draft.site, before.id)]
    .filter(
      ({ schedule }, place, all) => all.findIndex((each) => sameValue(each.schedule, schedule)) === place,
    )
    .filter(({ schedule }) => !sameValue(schedule, inForce))
    .slice(0, KEPT_EARLIER_SCHEDULES);
  if (!sameJson(replaced, earlierSchedulesOf(draft.site, before.id)))
    draft.put("earlierSchedules", before.id, { ...draft.site.earlierSchedules.get(before.id), replaced });
}

/** Every choice is stored through here, whether the user or a file made it. */
export function putChoices(
  draft: SiteDraft,
  owner: Owner,
  change: Partial<Choices>,
  dates: ChoiceDates,
): void {
  const before = recordOf(draft, owner);
  // The draft edits its collections in place.
  const key = segmentsKey(owner);
  const siteBefore = { ...draft.site, segments: new Map([[key, draft.site.segments.get(key) ?? {}]]) };
  const valuesBefore = valuesInForce(draft.site, before);
  const { name, groupId, hwId, mode, time, photo, powerMode } = {
    ...choicesOf(draft.site, before),
    ...change,
  };
  const shared = { mode, powerMode, chosenAt: { ...before.chosenAt, ...dates } };

  const schedules = { time: time ?? undefined, photo: photo ?? undefined };
  if (!time && !photo) draft.remove("segments", key);
  else if (!sameJson(schedules, draft.site.segments.get(key))) draft.put("segments", key, schedules);
  if ("hwId" in before) {
    const exists = groupId === null || draft.site.groups.has(groupId);
    const membership = { groupId: exists ? groupId : null, deletedGroupId: exists ? undefined : groupId };
    draft.editDevice(owner.id, { ...shared, ...membership, name, hwId: hwId ?? before.hwId });
  } else {
    draft.editGroup(
      owner.id,
      change.name === undefined ? shared : { ...shared, name, chosenName: undefined },
    );
    keepReplacedSchedules(draft, siteBefore, before);
  }

  const values = valuesInForce(draft.site, recordOf(draft, owner));
  const until = latest(...Object.values(dates)) || draft.now;
  const replaced = valuesBefore.filter((old) => !values.some((value) => sameValue(old, value)));
  addOlderChoices(
    draft,
    owner,
    replaced.map((value) => ({ checksum: checksumOfValue(value), until })),
  );
}

/** Later than the choices that it replaces, also where another phone's clock was a little ahead. */
export function dateOfNewChoice(
  { context: { now } }: SiteDraft,
  ...replaced: (string | undefined)[]
): string {
  const previous = Date.parse(latest(...replaced.map((date) => pastDate(date, now)))) || 0;
  return new Date(Math.max(now, previous + 1)).toISOString();
}

/** The user's choices. Only those that change something are stored and dated. */
export function choose(draft: SiteDraft, record: Group | Device, change: Partial<Choices>): void {
  const owner = ownerOf(record);
  const latestRecord = recordOf(draft, owner);
  const bare = (value: Choices[keyof Choices]): unknown =>
    value && typeof value === "object" ? withoutSegmentIds(value) : value;
  const present = choicesOf(draft.site, latestRecord);
  const fields = CHOICE_FIELDS.filter(
    (field) => change[field] !== undefined && !sameJson(bare(change[field]), bare(present[field])),
  );
  if (fields.length === 0) return;
  const at = dateOfNewChoice(draft, ...Object.values(latestRecord.chosenAt));
  putChoices(
    draft,
    owner,
    Object.fromEntries(fields.map((field) => [field, bare(change[field] ?? null)])),
    Object.fromEntries(fields.map((field) => [field, at])),
  );
}

/** The choices that put this value in force. */
export function choicesFor(value: LightingValue): Partial<Choices> {
  return typeof value === "string" ? { powerMode: value } : { mode: value.mode, [value.mode]: value };
}
