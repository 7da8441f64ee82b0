import { chosenLighting, chosenMesh } from "../Lamps/Choices";
import { fallbackLampName } from "../Lamps/Names";
import {
  observationWithoutHistory,
  VERDICT_KINDS,
  type Observation,
  type Verdicts,
} from "../Lamps/Observations";
import {
  DATED_FIELDS,
  MODES,
  type ChoiceDates,
  type Device,
  type LightingValue,
  type Mode,
  type Schedule,
} from "../Lamps/Records";
import { byHwId, emptySite, segmentsKey, type EditableSite, type Owner, type Site } from "../Lamps/Site";
import type { SettingValue } from "../Lamps/Values";
import { isInFuture, type PhoneTime } from "../Time/Clock";
import { earliest, latest, pastDate, UNDATED } from "../Time/Dates";
import type { FileDevice, FileGroup } from "./FileFormat";
import type { CheckedFile } from "./ReadFile";

/** A record with `chosenAt` vouches that a choice without a date there is old. Otherwise the file gives no date. */
function choiceDates(chosenAt: ChoiceDates | undefined, stated: ChoiceDates, now: number): ChoiceDates {
  return Object.fromEntries(
    DATED_FIELDS.flatMap((field) => {
      const date = stated[field] ?? chosenAt?.[field] ?? (chosenAt && UNDATED);
      return date === undefined || isInFuture(date, now) ? [] : [[field, date]];
    }),
  );
}

function putSchedules(
  site: EditableSite,
  owner: Owner,
  scheduleOf: (mode: Mode) => Schedule | undefined,
): void {
  const schedules = MODES.flatMap((mode) => scheduleOf(mode) ?? []);
  if (schedules.length > 0)
    site.segments.set(segmentsKey(owner), Object.fromEntries(schedules.map((each) => [each.mode, each])));
}

function addGroup(site: EditableSite, file: CheckedFile, group: FileGroup, now: number): void {
  const { id, mode, sortOrder, createdAt, chosenAt, olderChoices, scheduleEditedAt } = group;
  const scheduleOf = (each: Mode): Schedule | undefined => file.schedules[each].get(`group:${id}`);
  const saysMore = scheduleEditedAt !== latest(chosenAt?.mode, chosenAt?.time, chosenAt?.photo);
  const stated = {
    name: group.nameEditedAt,
    powerMode: group.powerModeEditedAt,
    ...(saysMore && { mode: scheduleEditedAt, [mode]: scheduleEditedAt }),
  };
  putSchedules(site, { kind: "group", id }, scheduleOf);
  site.groups.set(id, {
    id,
    name: (/\(\d+\)$/.test(group.name) && group.chosenName) || group.name,
    // The format has no blank for the mode.
    mode: mode === "time" && !scheduleOf(mode) ? null : mode,
    powerMode: group.powerModeChosen ? group.powerMode : null,
    chosenAt: choiceDates(chosenAt, stated, now),
    olderChoices,
    sortOrder,
    createdAt,
  });
}

/** The flag alone says that what the lamp holds is its own. */
function ownValue<Value extends LightingValue>(
  own: { value: Value; origin: string } | undefined,
  heldIfCustom: Value | null | false | undefined,
): Value | undefined {
  return own ? (own.origin === "alone" ? own.value : undefined) : heldIfCustom || undefined;
}

function addDevice(site: EditableSite, file: CheckedFile, inFile: FileDevice, now: number): Device {
  const { id, hwId, groupId, formerHwIds, olderChoices, spareSchedule } = inFile;
  const rowsOf = (mode: Mode | null): Schedule | undefined =>
    mode ? file.schedules[mode].get(`device:${id}`) : undefined;
  const own = ownValue(inFile.ownSchedule, inFile.customSchedule && rowsOf(inFile.mode));
  putSchedules(site, { kind: "lamp", id }, (mode) =>
    [own, spareSchedule, mode === inFile.mode ? undefined : rowsOf(mode)].find((each) => each?.mode === mode),
  );
  const device: Device = {
    id,
    name: inFile.name ?? fallbackLampName(hwId),
    mode: own?.mode ?? null,
    powerMode: ownValue(inFile.ownPowerMode, inFile.customPowerMode && inFile.powerMode) ?? null,
    chosenAt: choiceDates(inFile.chosenAt, {}, now),
    olderChoices,
    hwId,
    groupId,
    deletedGroupId: groupId === null ? inFile.deletedGroupId : undefined,
    formerHwIds,
  };
  site.devices.set(id, device);
  return device;
}

function addObservations(
  site: EditableSite,
  file: CheckedFile,
  inFile: FileDevice,
  device: Device,
  time: PhoneTime,
): void {
  const { hwId, mode, meshAddress, observations: history = {} } = inFile;
  const known = (date: string | null | undefined): string | undefined =>
    (date && pastDate(date, time.now)) || undefined;
  const read = <Value extends SettingValue>(
    stated: Observation<Value> | undefined,
    value: Value | null | undefined,
    chosen: { value?: Value | null; at: string },
    { isElsewhere = false, at = inFile.lastSeenAt } = {},
  ): Observation<Value> | undefined =>
    stated
      ? { ...stated, value: value ?? stated.value, at: known(stated.at), unkeptAt: known(stated.unkeptAt) }
      : value === null || value === undefined
        ? undefined
        : observationWithoutHistory({ value, at: known(at) }, chosen, isElsewhere);

  const place =
    meshAddress === null
      ? site.observations.get(hwId)?.mesh?.value
      : { groupId: history.mesh?.value?.groupId ?? inFile.groupId, address: meshAddress };
  const syncedOffset = history.clock || inFile.lastSyncAt === null ? undefined : time.utcOffsetMin;
  site.observations.set(hwId, {
    schedule: read(
      history.schedule,
      mode && file.schedules[mode].get(`device:${inFile.id}`),
      chosenLighting(site, device, "schedule"),
      { isElsewhere: inFile.ownSchedule?.origin === "elsewhere" },
    ),
    powerMode: read(history.powerMode, inFile.powerMode, chosenLighting(site, device, "powerMode"), {
      isElsewhere: inFile.ownPowerMode?.origin === "elsewhere",
    }),
    clock: read(history.clock, syncedOffset, { at: UNDATED }, { at: inFile.lastSyncAt }),
    mesh: read(history.mesh, place, chosenMesh(site, device)),
    firmware: inFile.firmware || undefined,
    answeredAt: known(inFile.lastSeenAt),
    syncedAt: known(inFile.lastSyncAt),
  });
  const verdicts: Verdicts = {};
  for (const kind of VERDICT_KINDS) {
    const verdict = inFile.verdicts?.[kind];
    if (verdict && known(verdict.at)) verdicts[kind] = { ...verdict, isReported: true };
  }
  site.verdicts.set(hwId, verdicts);
}

/** The file as the site of the phone that made it. Its lamps are in order of hwId, whatever order it had. */
export function fileAsSite(file: CheckedFile, time: PhoneTime): Site {
  const site = emptySite();
  for (const { of, at } of file.removals)
    site.removals.set(of, { at: earliest(at, new Date(time.now).toISOString()) });
  for (const { hwId, groupId, meshAddress } of file.owedLeaves)
    site.observations.set(hwId, { mesh: { value: { groupId, address: meshAddress } } });
  for (const group of [...file.groups].sort((a, b) => a.sortOrder - b.sortOrder))
    addGroup(site, file, group, time.now);
  for (const inFile of [...file.devices].sort(byHwId))
    addObservations(site, file, inFile, addDevice(site, file, inFile, time.now), time);
  return site;
}
