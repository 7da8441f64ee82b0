import { chosenLighting, chosenMesh, type Chosen } from "../Lamps/Choices";
import { fallbackLampName } from "../Lamps/Names";
import { VERDICT_KINDS, type Observation, type Verdicts } from "../Lamps/Observations";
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
import { observationWithoutHistory } from "../Lamps/ValueHistory";
import { sameValue, type SettingValue } from "../Lamps/Values";
import { upgradedObservation } from "../Storage/Migration/UpgradeHistory";
import { type PhoneTime } from "../Time/Clock";
import { isTooFarAhead, latest, usableDate, UNDATED } from "../Time/Dates";
import type { FileDevice, FileGroup } from "./FileFormat";
import type { CheckedFile } from "./ReadFile";

/** A record with `chosenAt` vouches that a choice without a date there is old. Otherwise the file gives no date. */
function choiceDates(
  chosenAt: ChoiceDates | undefined,
  now: number,
  editedAt: ChoiceDates = {},
): ChoiceDates {
  const dates: ChoiceDates = {};
  for (const field of DATED_FIELDS) {
    const date = chosenAt ? (chosenAt[field] ?? UNDATED) : editedAt[field];
    if (date !== undefined && !isTooFarAhead(date, now)) dates[field] = date;
  }
  return dates;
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
  const editedAt = {
    name: group.nameEditedAt,
    mode: scheduleEditedAt,
    [mode]: scheduleEditedAt,
    powerMode: group.powerModeEditedAt,
  };
  const unnumbered = /^(.+) \(\d+\)$/s.exec(group.name)?.[1];
  putSchedules(site, { kind: "group", id }, scheduleOf);
  site.groups.set(id, {
    id,
    name: unnumbered && group.chosenName?.startsWith(unnumbered) ? group.chosenName : group.name,
    // The format has no blank for the mode.
    mode: mode === "time" && !scheduleOf(mode) ? null : mode,
    powerMode: group.powerModeChosen ? group.powerMode : null,
    chosenAt: choiceDates(chosenAt, now, editedAt),
    olderChoices,
    sortOrder,
    createdAt,
  });
}

/** The flag alone says that what the lamp holds is its own. */
function ownValue<Value extends LightingValue>(
  own: { value: Value; origin: string; chosen?: Value } | undefined,
  heldIfCustom: Value | null | false | undefined,
): Value | undefined {
  return own ? (own.origin === "alone" ? own.value : own.chosen) : heldIfCustom || undefined;
}

function addDevice(site: EditableSite, file: CheckedFile, inFile: FileDevice, now: number): Device {
  const { id, hwId, groupId, formerHwIds, olderChoices, spareSchedule } = inFile;
  const rowsOf = (mode: Mode | null): Schedule | undefined =>
    mode ? file.schedules[mode].get(`device:${id}`) : undefined;
  const own = ownValue(inFile.ownSchedule, inFile.customSchedule && rowsOf(inFile.mode));
  putSchedules(site, { kind: "lamp", id }, (mode) => {
    const spelledOut = [own, spareSchedule].find((each) => each?.mode === mode);
    const rows = mode === inFile.mode ? undefined : rowsOf(mode);
    // Without `chosenAt`, its segments can be older than an own schedule that it does not hold.
    return inFile.chosenAt || sameValue(rows, spelledOut) ? (rows ?? spelledOut) : (spelledOut ?? rows);
  });
  const device: Device = {
    id,
    name: inFile.name ?? fallbackLampName(hwId),
    mode: own?.mode ?? null,
    powerMode: ownValue(inFile.ownPowerMode, inFile.customPowerMode && inFile.powerMode) ?? null,
    chosenAt: choiceDates(inFile.chosenAt, now),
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
  const { hwId, mode, meshAddress, lastSyncAt, confirmedAt, observations: stated = {} } = inFile;
  const known = (date: string | null | undefined): string | undefined =>
    (date && usableDate(date, time.now)) || undefined;
  const read = <Value extends SettingValue>(
    history: Observation<Value> | undefined,
    value: Value | null | undefined,
    chosen: Chosen<Value>,
    { isElsewhere = false, at = confirmedAt ?? inFile.lastSeenAt } = {},
  ): Observation<Value> | undefined => {
    if (!history)
      return value === null || value === undefined
        ? undefined
        : observationWithoutHistory({ value, at: known(at) }, chosen, isElsewhere);
    const { lost, since } = history;
    const usable = isTooFarAhead(history.at, time.now) ? { lost, since } : history;
    return upgradedObservation({ ...usable, value: value ?? history.value }, isElsewhere);
  };

  const place =
    meshAddress === null
      ? site.observations.get(hwId)?.mesh?.value
      : { groupId: (stated.mesh?.value ?? inFile).groupId, address: meshAddress };
  const chosenPlace = chosenMesh(site, device);
  const syncedOffset = stated.clock || lastSyncAt === null ? undefined : time.utcOffsetMin;
  site.observations.set(hwId, {
    schedule: read(
      stated.schedule,
      mode && file.schedules[mode].get(`device:${inFile.id}`),
      chosenLighting(site, device, "schedule"),
      { isElsewhere: inFile.ownSchedule?.origin === "elsewhere" },
    ),
    powerMode: read(stated.powerMode, inFile.powerMode, chosenLighting(site, device, "powerMode"), {
      isElsewhere: inFile.ownPowerMode?.origin === "elsewhere",
    }),
    clock: read(stated.clock, syncedOffset, { at: UNDATED }, { at: confirmedAt ?? lastSyncAt }),
    mesh: read(stated.mesh, place, chosenPlace, {
      isElsewhere: latest(stated.mesh?.heldChoiceAt) > latest(chosenPlace.at, device.chosenAt.presence),
    }),
    firmware: inFile.firmware || undefined,
    answeredAt: known(inFile.lastSeenAt),
    syncedAt: known(lastSyncAt),
  });
  const verdicts: Verdicts = {};
  for (const kind of VERDICT_KINDS) {
    const verdict = inFile.verdicts?.[kind];
    if (verdict && known(verdict.at))
      verdicts[kind] = { isFault: verdict.isFault, at: verdict.at, isReported: true };
  }
  site.verdicts.set(hwId, verdicts);
}

/** Such dates count as missing, which the user is told before the import. */
export function hasDatesTooFarAhead({ groups, devices, removals }: CheckedFile, now: number): boolean {
  return [
    ...groups.map((group) => latest(...Object.values(group.chosenAt ?? {}), group.scheduleEditedAt)),
    ...devices.map(({ chosenAt = {}, lastSeenAt, verdicts }) =>
      latest(...Object.values(chosenAt), lastSeenAt ?? UNDATED, verdicts?.walkedPast?.at),
    ),
    ...removals.map(({ at }) => at),
  ].some((date) => isTooFarAhead(date, now));
}

/** The file as the site of the phone that made it. Its lamps are in order of hwId, whatever order it had. */
export function fileAsSite(file: CheckedFile, time: PhoneTime): Site {
  const site = emptySite();
  for (const { of, at } of file.removals)
    site.removals.set(of, { at: usableDate(at, time.now) || new Date(time.now).toISOString() });
  for (const { hwId, groupId, meshAddress } of file.owedLeaves)
    site.observations.set(hwId, { mesh: { value: { groupId, address: meshAddress } } });
  for (const group of [...file.groups].sort((a, b) => a.sortOrder - b.sortOrder))
    addGroup(site, file, group, time.now);
  for (const inFile of [...file.devices].sort(byHwId))
    addObservations(site, file, inFile, addDevice(site, file, inFile, time.now), time);
  return site;
}
