import { chosenLighting } from "../../Lamps/Choices";
import { isClockWrong } from "../../Lamps/LampNeeds";
import { type Observation, type Observations } from "../../Lamps/Observations";
import {
  MODES,
  SETTINGS,
  type Device,
  type LampNotes,
  type LightingSetting,
  type LightingValue,
  type Setting,
} from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";
import { observationWithoutHistory, sendsWith } from "../../Lamps/ValueHistory";
import { sameJson, sameValue, type MeshValue, type SettingValue } from "../../Lamps/Values";
import type { PhoneTime } from "../../Time/Clock";
import { UNDATED } from "../../Time/Dates";
import {
  oldHeldValue,
  oldSchedule,
  type OldDevice,
  type OldFindings,
  type OldLampNotes,
  type OldSite,
} from "./OldRecords";

export interface OldLamp {
  device: OldDevice;
  notes: OldLampNotes;
  findings: OldFindings;
  /** Damage has taken what told an owed value from one of the lamp's own, so nothing is overwritten unasked. */
  lostItsBasis: boolean;
}

/** What the old records say of one setting. */
interface OldSetting<Value> {
  held: Value | null | undefined;
  chosen: { value?: Value | null; at: string };
  /** It stays, though it is not the chosen value. */
  isLeft?: boolean;
  /** The lamp may hold this instead, and nobody else has changed it then. */
  alsoExpected?: Value;
  lost?: Value;
  isOrdered?: boolean;
}

function lighting(
  site: Site,
  device: Device,
  old: OldSite,
  lamp: OldLamp,
  setting: LightingSetting,
): OldSetting<LightingValue> {
  const { own, alsoExpected, doubt, checkedAt, wasReset, isOrdered } = lamp.notes[setting];
  const value = oldHeldValue(old, lamp.device, setting);
  const isBlank = (setting === "schedule" ? lamp.device.mode : lamp.device.powerMode) === null;
  const chosen = chosenLighting(site, device, setting);
  const isElsewhere = own?.origin === "elsewhere" && value !== undefined;
  // Only a lamp that was written to has had a sync, so what it holds was once chosen for it.
  const wasOnceChosen = !chosen.value && !isElsewhere && lamp.device.lastSyncAt !== null;
  // A reset left the schedules on record, and only one alone tells which mode the lamp was in.
  const [only, other] = MODES.flatMap((mode) => oldSchedule(old, `device:${device.id}`, mode) ?? []);
  const lastHeld = own?.value ?? (setting === "schedule" && !other ? only : undefined);
  const wasOverruledAlone = doubt === "unanswered" && alsoExpected?.origin === "alone";
  return {
    held: value ?? (isBlank && (checkedAt || doubt === "file") ? null : undefined),
    chosen: wasOnceChosen ? { value, at: UNDATED } : chosen,
    isLeft: isElsewhere || lamp.lostItsBasis,
    alsoExpected: alsoExpected?.origin ? undefined : alsoExpected?.value,
    // A new controller inherits a value from elsewhere as a reset one does.
    lost: wasReset || (own && !value && !chosen.value) ? (lastHeld ?? chosen.value) : undefined,
    isOrdered: isOrdered && chosen.value !== undefined && !isElsewhere && !wasOverruledAlone,
  };
}

function mesh(
  old: OldSite,
  { device: { hwId, groupId, meshAddress }, notes }: OldLamp,
): OldSetting<MeshValue> {
  const { doubt, checkedAt, wasReset, isOrdered } = notes.mesh;
  const leave = old.owedLeaves.get(hwId);
  const ofGroup = groupId === null ? undefined : { groupId, address: meshAddress };
  const [joined, former, strangers] = [
    meshAddress === null ? undefined : ofGroup,
    leave && { groupId: leave.groupId, address: leave.meshAddress },
    notes.isInOtherMesh ? { groupId: null, address: null } : undefined,
  ];
  return {
    held: joined ?? former ?? strangers ?? (checkedAt || doubt === "file" ? null : undefined),
    chosen: { value: ofGroup, at: UNDATED },
    isLeft: strangers && !former,
    alsoExpected: joined && former,
    lost: wasReset ? ofGroup : undefined,
    isOrdered: isOrdered && ofGroup !== undefined,
  };
}

function clock({ notes: { clock, clockUtcOffsetMin, drift } }: OldLamp, time: PhoneTime): OldSetting<number> {
  const offset = clockUtcOffsetMin ?? (clock.doubt === "file" ? time.utcOffsetMin : undefined);
  return {
    held: drift && isClockWrong(drift.seconds) ? null : offset,
    chosen: { at: UNDATED },
    isOrdered: clock.isOrdered,
  };
}

function observationOf(
  { device, notes, findings }: OldLamp,
  setting: Setting,
  { held: value, chosen, isLeft = false, alsoExpected, lost }: OldSetting<SettingValue>,
): Observation<SettingValue> {
  const { doubt, checkedAt } = notes[setting];
  const rest = {
    doubt: doubt === "file" ? undefined : doubt,
    ...(alsoExpected !== undefined && { sent: sendsWith({}, alsoExpected, device.lastSeenAt ?? UNDATED) }),
    lost,
    unkeptAt: findings.unkept?.[setting]?.at,
  };
  if (value === undefined) return rest;
  const at = (doubt === "file" ? notes.reportedDoneAt : checkedAt) ?? device.lastSeenAt ?? undefined;
  const hasHistory = value !== null && (isLeft || alsoExpected === undefined);
  return {
    ...(hasHistory ? observationWithoutHistory({ value, at }, chosen, isLeft) : { value, at }),
    heardAt: doubt === "file" ? undefined : (checkedAt ?? UNDATED),
    ...rest,
  };
}

/**
 * An order also stood, unseen, for a value that the lamp was known to hold. Today that is owed only with a join,
 * which orders everything, and then only to a lamp that was shown as owed something.
 */
function ordersThatStand(
  settings: Record<Setting, OldSetting<SettingValue>>,
  notes: OldLampNotes,
): Setting[] {
  const ordered = SETTINGS.filter((setting) => settings[setting].isOrdered);
  const shown = ordered.filter((setting) => {
    const { held, chosen } = settings[setting];
    // A lamp that was moved out of its group and back has no address there, whatever place it has yet to leave.
    const isSame = setting === "mesh" ? sameJson : sameValue;
    return setting === "clock" || notes[setting].doubt || !isSame(held, chosen.value);
  });
  return shown.length > 0 && ordered.includes("mesh") ? ordered : shown;
}

/** `site` has the groups and the lamp's own schedules already. */
export function migrateObservations(
  site: Site,
  device: Device,
  old: OldSite,
  lamp: OldLamp,
  time: PhoneTime,
): { observations: Observations; orderedAt: LampNotes["orderedAt"] } {
  const { firmware, lastSeenAt, lastSyncAt } = lamp.device;
  const { drift } = lamp.notes;
  const settings: Record<Setting, OldSetting<SettingValue>> = {
    schedule: lighting(site, device, old, lamp, "schedule"),
    powerMode: lighting(site, device, old, lamp, "powerMode"),
    clock: clock(lamp, time),
    mesh: mesh(old, lamp),
  };
  const observations: Observations = {
    ...Object.fromEntries(SETTINGS.map((each) => [each, observationOf(lamp, each, settings[each])])),
    firmware: firmware ?? undefined,
    answeredAt: lastSeenAt ?? undefined,
    syncedAt: lastSyncAt ?? undefined,
    drift: drift && { seconds: drift.seconds, at: drift.readAt },
  };
  // The old formats date no order, and an earlier date would let older evidence end it.
  const now = new Date(time.now).toISOString();
  return {
    observations,
    orderedAt: Object.fromEntries(ordersThatStand(settings, lamp.notes).map((each) => [each, now])),
  };
}
