import { str as crc32 } from "crc-32";

import { choicesOf, lightingOf, type LampContext } from "../Lamps/Choices";
import { wasGivenByChoice } from "../Lamps/LampNeeds";
import { lampStatus } from "../Lamps/LampStatus";
import { MINUTES_PER_DAY } from "../Lamps/Limits";
import { meshAddressOf } from "../Lamps/MeshAddress";
import { VERDICT_KINDS, type Observation } from "../Lamps/Observations";
import {
  DATED_FIELDS,
  LIGHTING_SETTINGS,
  type Device,
  type Group,
  type Mode,
  type Schedule,
} from "../Lamps/Records";
import { startOfSegment, withoutSegmentIds } from "../Lamps/Schedule";
import { byHwId, devicesByHwId, observationsOf, orderedGroups, verdictsOf, type Site } from "../Lamps/Site";
import { sameValue } from "../Lamps/Values";
import { latest } from "../Time/Dates";
import { FILE_FORMAT, FILE_VERSION, type FileSegment } from "./FileFormat";
import { datedFileName, type NamedFile } from "./NamedFile";

/** A lamp's are those of the schedule that it holds and, for the other mode, those of its own. */
function segmentsOf(site: Site, owners: (Group | Device)[], mode: Mode): FileSegment[] {
  const takenIds = new Set<string>();
  return owners.flatMap((owner) => {
    const ownerType = "hwId" in owner ? "device" : "group";
    const held = "hwId" in owner ? observationsOf(site, owner.hwId).schedule?.value : undefined;
    const schedule: Schedule | null = held?.mode === mode ? held : choicesOf(site, owner)[mode];
    return (schedule?.segments ?? []).map(({ id: givenId, durationMin, brightness }, place): FileSegment => {
      let id = givenId;
      for (let attempt = 0; id === undefined || takenIds.has(id); attempt++)
        id = `${mode}-${crc32(`${ownerType} ${owner.id} ${attempt}`) >>> 0}-${place + 1}`;
      takenIds.add(id);
      const start = schedule?.mode === "time" && {
        startMinute: startOfSegment(schedule, place) % MINUTES_PER_DAY,
      };
      return { id, ownerType, ownerId: owner.id, index: place + 1, ...start, durationMin, brightness };
    });
  });
}

function historyOf({ chosenAt, olderChoices }: Group | Device): object {
  const dates = DATED_FIELDS.map((field) => [field, chosenAt[field] || undefined]);
  return { chosenAt: Object.fromEntries(dates), olderChoices };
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
    ...historyOf(group),
  };
}

/** With `hasOwnField`, the value stands here only if it is a blank. */
function exportObservation(observation: Observation<unknown> = {}, hasOwnField = false): object | undefined {
  const { value, at, since, heldChoiceAt, lost, unkeptAt } = observation;
  if (value === undefined && lost === undefined && unkeptAt === undefined) return undefined;
  return {
    value: hasOwnField && value !== null ? undefined : value,
    at,
    since: since || undefined,
    heldChoiceAt,
    lost,
    unkeptAt,
  };
}

function exportDevice(site: Site, device: Device, context: LampContext): object {
  const { id, hwId, name, groupId, formerHwIds, deletedGroupId } = device;
  const { schedule, powerMode, clock, mesh, firmware, answeredAt, syncedAt } = observationsOf(site, hwId);
  const status = lampStatus(site, device, context);
  const [ownSchedule, ownPowerMode] = LIGHTING_SETTINGS.map((setting) => {
    const { state, observed } = status.needs[setting];
    const own = lightingOf(site, device, setting).value;
    const value = own ?? (state === "elsewhere" ? observed.value : undefined);
    const origin = own ? "alone" : "elsewhere";
    return value
      ? { value: typeof value === "string" ? value : withoutSegmentIds(value), origin }
      : undefined;
  });
  const heldMode = schedule?.value?.mode ?? null;
  const spare = heldMode && heldMode !== device.mode && choicesOf(site, device)[heldMode];
  const verdicts = VERDICT_KINDS.flatMap((kind) => {
    const verdict = verdictsOf(site, hwId)[kind];
    return verdict ? [[kind, { isFault: verdict.isFault, at: verdict.at }]] : [];
  });
  return {
    id,
    hwId,
    name,
    groupId,
    firmware: firmware ?? null,
    meshAddress: meshAddressOf(site, device),
    lastSeenAt: answeredAt ?? null,
    lastSyncAt: syncedAt ?? null,
    mode: heldMode,
    powerMode: powerMode?.value ?? null,
    formerHwIds,
    deletedGroupId,
    customSchedule: !!ownSchedule && sameValue(ownSchedule.value, schedule?.value),
    customPowerMode: !!ownPowerMode && sameValue(ownPowerMode.value, powerMode?.value),
    ownSchedule,
    ownPowerMode,
    spareSchedule: spare ? withoutSegmentIds(spare) : undefined,
    confirmedAt: status.word === "Confirmed" ? status.asOf : status.reportedDoneAt,
    ...historyOf(device),
    observations: {
      schedule: exportObservation(schedule, true),
      powerMode: exportObservation(powerMode, true),
      clock: exportObservation(clock),
      mesh: exportObservation(mesh),
    },
    verdicts: verdicts.length > 0 ? Object.fromEntries(verdicts) : undefined,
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

export function exportSite(site: Site, context: LampContext): NamedFile {
  const groups = orderedGroups(site);
  const devices = [...site.devices.values()].sort(byHwId);
  const owedLeaves = owedLeavesOf(site).sort(byHwId);
  const removals = [...site.removals].sort().map(([of, { at }]) => ({ of, at }));
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    exportedAt: new Date(context.now).toISOString(),
    groups: groups.map(exportGroup),
    devices: devices.map((device) => exportDevice(site, device, context)),
    timeSegments: segmentsOf(site, [...groups, ...devices], "time"),
    photoSegments: segmentsOf(site, [...groups, ...devices], "photo"),
    owedLeaves: owedLeaves.length > 0 ? owedLeaves : undefined,
    removals: removals.length > 0 ? removals : undefined,
  };
  return {
    name: datedFileName("", context.now, "json"),
    type: "json",
    text: `${JSON.stringify(file, null, 2)}\n`,
  };
}
