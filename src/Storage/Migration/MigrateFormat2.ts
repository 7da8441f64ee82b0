import { isBatteryLow } from "../../Lamps/LampHealth";
import type { Verdicts } from "../../Lamps/Observations";
import { LIGHTING_SETTINGS, MODES, type Device, type Group, type Schedule } from "../../Lamps/Records";
import {
  emptySite,
  PHONE_NOTES_KEY,
  segmentsKey,
  type EditableSite,
  type Owner,
  type Site,
} from "../../Lamps/Site";
import type { PhoneTime } from "../../Time/Clock";
import { earliest, UNDATED } from "../../Time/Dates";
import type { StoredPart } from "../StoredTables";
import { migrateObservations, type OldLamp } from "./MigrateObservations";
import { oldSchedule, SUCCESSORS, type OldGroup, type OldLampNotes, type OldSite } from "./OldRecords";

const DOUBTED = { doubt: "damage" } as const;
const LOST_NOTES: OldLampNotes = { schedule: DOUBTED, powerMode: DOUBTED, clock: DOUBTED, mesh: DOUBTED };

/** Of two schedules with one mode, the first stays. */
function addSchedule(site: EditableSite, owner: Owner, schedule: Schedule): void {
  const key = segmentsKey(owner);
  site.segments.set(key, { [schedule.mode]: schedule, ...site.segments.get(key) });
}

function groupFrom(old: OldSite, group: OldGroup, mayHaveLostSchedule: boolean): Group {
  const { id, name, mode, sortOrder, createdAt, scheduleEditedAt } = group;
  // The old formats have no blank for the mode.
  const isBlank = mode === "time" && !oldSchedule(old, `group:${id}`, mode) && !mayHaveLostSchedule;
  return {
    id,
    name,
    mode: isBlank ? null : mode,
    powerMode: group.powerModeChosen ? group.powerMode : null,
    chosenAt: {
      name: group.nameEditedAt,
      mode: scheduleEditedAt,
      [mode]: scheduleEditedAt,
      powerMode: group.powerModeEditedAt,
    },
    sortOrder,
    createdAt,
  };
}

function addOwnChoices(site: EditableSite, old: OldSite, { device: stored, notes }: OldLamp): Device {
  const { id, name, hwId, groupId, formerHwIds } = stored;
  const device: Device = { id, name, mode: null, powerMode: null, chosenAt: {}, hwId, groupId, formerHwIds };
  for (const setting of LIGHTING_SETTINGS) {
    const { own, alsoExpected } = notes[setting];
    if (own?.origin === "alone") {
      if (typeof own.value === "string") device.powerMode = own.value;
      else device.mode = own.value.mode;
    }
    // A schedule that went to it alone and got no answer stays in its form, though not in force.
    for (const { value, origin } of [own, alsoExpected].flatMap((each) => each ?? []))
      if (origin === "alone" && typeof value === "object") addSchedule(site, { kind: "lamp", id }, value);
  }
  for (const mode of MODES) {
    const spare = mode !== stored.mode && oldSchedule(old, `device:${id}`, mode);
    if (spare) addSchedule(site, { kind: "lamp", id }, spare);
  }
  return device;
}

/** A check was not dated, but it left a reading and a test. */
function dateOfCheck(old: OldSite, { device: { id, lastSeenAt }, findings }: OldLamp): string | undefined {
  const dates = [old.readings.get(id)?.[0]?.takenAt, old.testResults.get(id)?.[0]?.startedAt];
  if (!findings.checkedInRoundId || !lastSeenAt) return undefined;
  return earliest(lastSeenAt, ...dates.flatMap((date) => date ?? []));
}

function verdictsFrom({ findings }: OldLamp, checkedAt: string | undefined): Verdicts {
  const { test, battery, batteryCutOffV, notAnsweringAt } = findings;
  const verdicts: Verdicts = {};
  if (test)
    verdicts.light = { isFault: test.verdict === "fail", at: test.startedAt, figure: test.peakCurrentA };
  if (battery && batteryCutOffV) {
    const isFault = isBatteryLow(battery.volts, batteryCutOffV);
    verdicts.batteryAtRest = { isFault, at: battery.at, figure: battery.volts };
  }
  if (notAnsweringAt) verdicts.walkedPast = { isFault: true, at: notAnsweringAt };
  else if (checkedAt) verdicts.check = { isFault: false, at: checkedAt };
  return verdicts;
}

function addLamp(site: EditableSite, old: OldSite, lamp: OldLamp, time: PhoneTime): void {
  const { notes, findings } = lamp;
  const { id, hwId, lastSeenAt } = lamp.device;
  const device = addOwnChoices(site, old, lamp);
  const { observations, orderedAt } = migrateObservations(site, device, old, lamp, time);
  const checkedAt = dateOfCheck(old, lamp);
  const isInOpenRound = findings.checkedInRoundId === old.phoneNotes.get(PHONE_NOTES_KEY)?.round?.id;
  site.devices.set(id, device);
  site.observations.set(hwId, observations);
  site.verdicts.set(hwId, verdictsFrom(lamp, checkedAt));
  site.lampNotes.set(hwId, {
    orderedAt,
    leaveSentAt: notes.isLeaving ? new Date(time.now).toISOString() : undefined,
    refusesReadBack: notes.refusesReadBack,
    lastFailure: notes.lastError ? { reason: notes.lastError, at: lastSeenAt ?? UNDATED } : undefined,
    walk: checkedAt && isInOpenRound ? { outcome: "checked", at: checkedAt } : undefined,
  });
  const defaults = old.defaults.get(id);
  if (defaults) site.defaults.set(id, { ...defaults, batteryCutOffV: findings.batteryCutOffV });
}

/** Today's site, in which each lamp keeps its status. It dates no choice that had no date. */
export function migrateFormat2(old: OldSite, damagedParts: ReadonlySet<StoredPart>, time: PhoneTime): Site {
  const { readings, testResults, commandLog } = old;
  const site = { ...emptySite(), defaults: new Map(old.defaults) };
  for (const [key, schedule] of [...old.timeSegments, ...old.photoSegments])
    if (key.startsWith("group:"))
      addSchedule(site, { kind: "group", id: key.slice("group:".length) }, schedule);
  for (const [id, group] of old.groups)
    site.groups.set(id, groupFrom(old, group, damagedParts.has("segments")));
  for (const [hwId, { groupId, meshAddress }] of old.owedLeaves)
    site.observations.set(hwId, { mesh: { value: { groupId, address: meshAddress } } });
  for (const [id, device] of old.devices) {
    const notes = old.lampNotes.get(id);
    const lostItsGroup = device.groupId !== null && !old.groups.has(device.groupId);
    const lostItsBasis = !notes || lostItsGroup || damagedParts.has("journal");
    addLamp(
      site,
      old,
      { device, notes: notes ?? LOST_NOTES, findings: old.findings.get(id) ?? {}, lostItsBasis },
      time,
    );
  }
  const successors: Partial<Record<string, string>> = SUCCESSORS;
  for (const [key, { exportedAt, damagedParts: parts }] of old.phoneNotes)
    site.phoneNotes.set(key, {
      exportedAt,
      damagedParts: parts && [...new Set(parts.map((part) => successors[part] ?? part))],
    });
  return { ...site, readings, testResults, commandLog };
}
