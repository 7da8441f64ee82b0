import { str as crc32 } from "crc-32";

import { choicesOf, lightingOf, type LampContext } from "../Lamps/Choices";
import { lampNeeds, wasGivenByChoice, type Need } from "../Lamps/LampNeeds";
import { MINUTES_PER_DAY } from "../Lamps/Limits";
import { meshAddressOf } from "../Lamps/MeshAddress";
import { VERDICT_KINDS, type Verdicts } from "../Lamps/Observations";
import {
  DATED_FIELDS,
  isLamp,
  LIGHTING_SETTINGS,
  SETTINGS,
  type ChoiceDates,
  type Device,
  type Group,
  type LightingValue,
  type Mode,
  type Schedule,
} from "../Lamps/Records";
import { startOfSegment } from "../Lamps/Schedule";
import {
  byHwId,
  devicesByHwId,
  groupOf,
  observationsOf,
  orderedGroups,
  verdictsOf,
  type Site,
} from "../Lamps/Site";
import { keyOfValue, sameJson, sameValue, withoutSegmentIds, type SettingValue } from "../Lamps/Values";
import { latest, UNDATED } from "../Time/Dates";
import { FILE_FORMAT, FILE_VERSION, type FileSegment } from "./FileFormat";
import { datedFileName, type NamedFile } from "./NamedFile";

/** A lamp's are those of the schedule that it holds and, for the other mode, those of its own. */
function segmentsOf(site: Site, owners: (Group | Device)[], mode: Mode): FileSegment[] {
  const takenIds = new Set<string>();
  return owners.flatMap((owner) => {
    const ownerType = isLamp(owner) ? "device" : "group";
    const held = isLamp(owner) ? observationsOf(site, owner.hwId).schedule?.value : undefined;
    const schedule: Schedule | null = held?.mode === mode ? held : choicesOf(site, owner)[mode];
    if (!schedule) return [];
    const ownerCode = crc32(`${ownerType} ${owner.id}`) >>> 0;
    return schedule.segments.map(({ id: givenId, durationMin, brightness }, place): FileSegment => {
      let id = givenId;
      for (let code = ownerCode; id === undefined || takenIds.has(id); code++)
        id = `${mode}-${code}-${place + 1}`;
      takenIds.add(id);
      const startMinute =
        schedule.mode === "time" ? startOfSegment(schedule, place) % MINUTES_PER_DAY : undefined;
      return { id, ownerType, ownerId: owner.id, index: place + 1, startMinute, durationMin, brightness };
    });
  });
}

function bare(value: SettingValue | null | undefined): SettingValue | undefined {
  return withoutSegmentIds(value) ?? undefined;
}

/** Tells an import whether what is chosen for the lamp was edited in the file by hand. */
export function checksumOfChoices(site: Site, device: Device): number {
  const chosen = LIGHTING_SETTINGS.map(
    (setting) =>
      lightingOf(site, device, setting).value ?? lightingOf(site, groupOf(site, device), setting).value,
  );
  return crc32([device.groupId, ...chosen.map(keyOfValue)].join());
}

/** Also for a record without any, since it vouches that a choice with no date is old. */
function datesOf({ chosenAt }: Group | Device): ChoiceDates {
  const dates: ChoiceDates = {};
  for (const field of DATED_FIELDS) if (chosenAt[field]) dates[field] = chosenAt[field];
  return dates;
}

function exportGroup(group: Group): object {
  const { id, name, sortOrder, mode, powerMode, createdAt, chosenName, chosenAt } = group;
  return {
    id,
    name,
    sortOrder,
    mode: mode ?? "time",
    powerMode: powerMode ?? "high",
    createdAt,
    powerModeChosen: powerMode !== null,
    nameEditedAt: chosenAt.name || undefined,
    scheduleEditedAt: latest(chosenAt.mode, chosenAt.time, chosenAt.photo) || undefined,
    powerModeEditedAt: chosenAt.powerMode || undefined,
    chosenName,
    chosenAt: datesOf(group),
    olderChoices: group.olderChoices,
  };
}

/** With `hasOwnField`, the value stands here only if it is a blank. */
function exportObservation({ observed }: Need<SettingValue>, hasOwnField = false): object | undefined {
  const { value, at, since, heldChoiceAt, lost, unkeptAt } = observed;
  if (value === undefined && lost === undefined && unkeptAt === undefined) return undefined;
  return {
    value: hasOwnField && value !== null ? undefined : value,
    at: at || undefined,
    since: since || undefined,
    heldChoiceAt,
    lost: bare(lost),
    unkeptAt,
  };
}

/** Spelled out only where the flag does not say it all. */
function exportOwn(
  { state, observed }: Need<LightingValue>,
  own: LightingValue | undefined,
): [isCustom: boolean, spelledOut?: object] {
  const [held, chosen] = [observed.value, bare(own)];
  if (held && state === "elsewhere") return [true, { value: bare(held), origin: "elsewhere", chosen }];
  if (!own) return [false];
  return [
    sameValue(own, held),
    sameJson(chosen, bare(held)) ? undefined : { value: chosen, origin: "alone" },
  ];
}

function exportDevice(site: Site, device: Device, context: LampContext): object {
  const { id, hwId, name, groupId, formerHwIds, deletedGroupId } = device;
  const { firmware = null, answeredAt = null, syncedAt = null } = observationsOf(site, hwId);
  const needs = lampNeeds(site, device, context);
  const { schedule, powerMode, clock, mesh } = needs;
  const [customSchedule, ownSchedule] = exportOwn(schedule, lightingOf(site, device, "schedule").value);
  const [customPowerMode, ownPowerMode] = exportOwn(powerMode, lightingOf(site, device, "powerMode").value);
  const heldMode = schedule.observed.value?.mode ?? null;
  const chosen = SETTINGS.map((setting) => needs[setting]).filter(({ state }) => state !== "free");
  const isDone = schedule.state === "held" && chosen.every(({ state }) => state === "held");
  const verdicts: Verdicts = {};
  for (const kind of VERDICT_KINDS) {
    const verdict = verdictsOf(site, hwId)[kind];
    if (verdict) verdicts[kind] = { isFault: verdict.isFault, at: verdict.at };
  }
  return {
    id,
    hwId,
    name,
    groupId,
    firmware,
    meshAddress:
      (mesh.state === "elsewhere" ? mesh.observed.value?.address : meshAddressOf(site, device)) ?? null,
    lastSeenAt: answeredAt,
    lastSyncAt: syncedAt,
    mode: heldMode,
    powerMode: powerMode.observed.value ?? null,
    formerHwIds,
    deletedGroupId,
    customSchedule,
    customPowerMode,
    ownSchedule,
    ownPowerMode,
    spareSchedule: heldMode && heldMode !== device.mode ? bare(choicesOf(site, device)[heldMode]) : undefined,
    confirmedAt: (isDone && chosen.map(({ observed }) => observed.at ?? UNDATED).sort()[0]) || undefined,
    chosenAt: datesOf(device),
    olderChoices: device.olderChoices,
    observations: {
      choices: checksumOfChoices(site, device),
      schedule: exportObservation(schedule, true),
      powerMode: exportObservation(powerMode, true),
      clock: exportObservation(clock),
      mesh: exportObservation(mesh),
    },
    verdicts,
  };
}

function owedLeavesOf(site: Site): { hwId: string }[] {
  const bound = devicesByHwId(site);
  return [...site.observations].flatMap(([hwId, { mesh }]) => {
    const place = mesh && wasGivenByChoice(mesh) && mesh.value;
    const isOnItsList = place && place.groupId !== null && place.groupId === bound.get(hwId)?.groupId;
    return place && !isOnItsList ? { hwId, groupId: place.groupId, meshAddress: place.address } : [];
  });
}

export function exportSite(wholeSite: Site, context: LampContext): NamedFile {
  // Orders stay on this phone, so the file has each lamp as another phone would judge it.
  const site: Site = { ...wholeSite, lampNotes: new Map() };
  const groups = orderedGroups(site);
  const devices = [...site.devices.values()].sort(byHwId);
  // The format has no blank for a group's mode, and says so by "time" with no Time segments.
  const groupsWithMode = groups.filter(({ mode }) => mode !== null);
  const owedLeaves = owedLeavesOf(site).sort(byHwId);
  const removals = [...site.removals].sort().map(([of, { at }]) => ({ of, at }));
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    exportedAt: new Date(context.now).toISOString(),
    groups: groups.map(exportGroup),
    devices: devices.map((device) => exportDevice(site, device, context)),
    timeSegments: segmentsOf(site, [...groupsWithMode, ...devices], "time"),
    photoSegments: segmentsOf(site, [...groups, ...devices], "photo"),
    owedLeaves: owedLeaves.length > 0 ? owedLeaves : undefined,
    removals: removals.length > 0 ? removals : undefined,
  };
  return {
    name: datedFileName("", context.now, "json"),
    type: "json",
    text: `${JSON.stringify(file, null, "\t")}\n`,
  };
}
