import { str as crc32 } from "crc-32";

import { choicesOf, lightingOf } from "../Lamps/Choices";
import { MINUTES_PER_DAY } from "../Lamps/Limits";
import { meshAddressOf } from "../Lamps/MeshAddress";
import { VERDICT_KINDS, type Observation, type Verdicts } from "../Lamps/Observations";
import { isOurMesh } from "../Lamps/OverwriteRules";
import {
  DATED_FIELDS,
  isLamp,
  type ChoiceDates,
  type Device,
  type Group,
  type LightingValue,
  type Mode,
  type Schedule,
} from "../Lamps/Records";
import { startOfSegment } from "../Lamps/Schedule";
import { byHwId, devicesByHwId, observationsOf, orderedGroups, verdictsOf, type Site } from "../Lamps/Site";
import { sameJson, sameValue, withoutSegmentIds, type SettingValue } from "../Lamps/Values";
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

/** Also for a record without any, since it vouches that a choice with no date is old. */
function datesOf({ chosenAt }: Group | Device): ChoiceDates {
  const dates: ChoiceDates = {};
  for (const field of DATED_FIELDS) if (chosenAt[field]) dates[field] = chosenAt[field];
  return dates;
}

function exportGroup(group: Group): object {
  const { id, name, sortOrder, mode, powerMode, createdAt, chosenName } = group;
  return {
    id,
    name,
    sortOrder,
    mode: mode ?? "time",
    powerMode: powerMode ?? "high",
    createdAt,
    powerModeChosen: powerMode !== null,
    chosenName,
    chosenAt: datesOf(group),
    olderChoices: group.olderChoices,
  };
}

/** With `hasOwnField`, the value stands here only if it is a blank. */
function exportObservation(
  observed: Observation<SettingValue> = {},
  hasOwnField = false,
): object | undefined {
  const { value, at, since, otherSeenAt, factoryAt, sent, lost, unkeptAt } = observed;
  if ((value ?? lost ?? unkeptAt ?? sent) === undefined && value !== null) return undefined;
  const dates = { at: at || undefined, since: since || undefined, otherSeenAt, factoryAt, sent };
  return { value: hasOwnField && value !== null ? undefined : value, ...dates, lost: bare(lost), unkeptAt };
}

/** Spelled out only where the flag does not say it all. */
function exportOwn(
  held: LightingValue | null | undefined,
  own: LightingValue | undefined,
): [isCustom: boolean, spelledOut?: object] {
  if (!own) return [false];
  return [
    sameValue(own, held),
    sameJson(bare(own), bare(held)) ? undefined : { value: bare(own), origin: "alone" },
  ];
}

function exportDevice(site: Site, device: Device): object {
  const { id, hwId, name, groupId, formerHwIds, deletedGroupId } = device;
  const { schedule, powerMode, clock, mesh, firmware, answeredAt, syncedAt } = observationsOf(site, hwId);
  const [customSchedule, ownSchedule] = exportOwn(
    schedule?.value,
    lightingOf(site, device, "schedule").value,
  );
  const [customPowerMode, ownPowerMode] = exportOwn(powerMode?.value, device.powerMode ?? undefined);
  const heldMode = schedule?.value?.mode ?? null;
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
    firmware: firmware ?? null,
    meshAddress: mesh?.value && !isOurMesh(mesh) ? mesh.value.address : meshAddressOf(site, device),
    lastSeenAt: answeredAt ?? null,
    lastSyncAt: syncedAt ?? null,
    mode: heldMode,
    powerMode: powerMode?.value ?? null,
    formerHwIds,
    deletedGroupId,
    customSchedule,
    customPowerMode,
    ownSchedule,
    ownPowerMode,
    spareSchedule: heldMode && heldMode !== device.mode ? bare(choicesOf(site, device)[heldMode]) : undefined,
    chosenAt: datesOf(device),
    olderChoices: device.olderChoices,
    observations: {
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
    const place = mesh && isOurMesh(mesh) && mesh.value;
    const isOnItsList = place && place.groupId !== null && place.groupId === bound.get(hwId)?.groupId;
    return place && !isOnItsList ? { hwId, groupId: place.groupId, meshAddress: place.address } : [];
  });
}

export function exportSite(site: Site, now: number): NamedFile {
  const groups = orderedGroups(site);
  const devices = [...site.devices.values()].sort(byHwId);
  // The format has no blank for a group's mode, and says so by "time" with no Time segments.
  const groupsWithMode = groups.filter(({ mode }) => mode !== null);
  const owedLeaves = owedLeavesOf(site).sort(byHwId);
  const removals = [...site.removals].sort().map(([of, { at }]) => ({ of, at }));
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    exportedAt: new Date(now).toISOString(),
    groups: groups.map(exportGroup),
    devices: devices.map((device) => exportDevice(site, device)),
    timeSegments: segmentsOf(site, [...groupsWithMode, ...devices], "time"),
    photoSegments: segmentsOf(site, [...groups, ...devices], "photo"),
    owedLeaves: owedLeaves.length > 0 ? owedLeaves : undefined,
    removals: removals.length > 0 ? removals : undefined,
  };
  return {
    name: datedFileName("", now, "json"),
    type: "json",
    text: `${JSON.stringify(file, null, "\t")}\n`,
  };
}
