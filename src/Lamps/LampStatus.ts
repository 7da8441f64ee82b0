import { isInFuture, type PhoneTime } from "../Time/Clock";
import { asSchedule, heldValue, intendedValue, sameValue, wantedValue } from "./LightingValues";
import { MAX_DRIFT_S } from "./Limits";
import {
  SETTINGS,
  type Device,
  type Doubt,
  type LampNotes,
  type LightingSetting,
  type Setting,
} from "./Records";
import { groupOf, notesOf, type Site } from "./Site";

export type StatusWord = "Unsure" | "Waiting" | "Custom" | "Confirmed";

/** Why a lamp is owed something, where the user did not bring that about. */
export type OwedReason =
  | "wasReset"
  | "clockNotSet"
  | "clockDrifted"
  | "summerTimeBegan"
  | "summerTimeEnded"
  | "timeZoneChanged"
  | "phoneClockSetBack"
  | "addressClash";

export interface LampStatus {
  word: StatusWord;
  /** What catching up would send. */
  owed: Setting[];
  isOwedLeave: boolean;
  reason?: OwedReason;
  unsure: { setting: Setting; doubt: Doubt }[];
  custom: Setting[];
  /** The date of the oldest evidence for what the lamp is meant to have. */
  asOf?: string;
  /** A file says that the lamp has all that its group wants, and nothing else is known. */
  reportedDoneAt?: string;
}

interface Comparison {
  /** Whether the lamp is meant to have any particular value. */
  matters: boolean;
  differs: boolean;
  isCustom?: boolean;
  reason?: OwedReason;
}

/** `null` is a clock that is not set. */
export function isClockWrong(driftS: number | null): boolean {
  return driftS === null || Math.abs(driftS) > MAX_DRIFT_S;
}

/** The phone's clock was ahead when it last vouched for the lamp's, so the lamp's is ahead too. */
export function wasSyncedInFuture(device: Device, notes: LampNotes, now: number): boolean {
  return isInFuture(device.lastSyncAt, now) || isInFuture(notes.clock.checkedAt, now);
}

function compareLighting(site: Site, device: Device, notes: LampNotes, setting: LightingSetting): Comparison {
  const { own } = notes[setting];
  const intended = intendedValue(site, device, setting);
  const matters = intended !== undefined;
  return {
    matters,
    differs: matters && !sameValue(intended, heldValue(site, device, setting)),
    isCustom: !!own,
  };
}

function reasonToSync(device: Device, notes: LampNotes, time: PhoneTime): OwedReason | undefined {
  const shiftMin = time.utcOffsetMin - (notes.clockUtcOffsetMin ?? time.utcOffsetMin);
  if (shiftMin === 60) return "summerTimeBegan";
  if (shiftMin === -60) return "summerTimeEnded";
  if (shiftMin !== 0) return "timeZoneChanged";
  if (wasSyncedInFuture(device, notes, time.now)) return "phoneClockSetBack";
  return notes.drift && isClockWrong(notes.drift.seconds) ? "clockDrifted" : undefined;
}

export function followsClock(site: Site, device: Device): boolean {
  const schedules = [
    wantedValue(site, groupOf(site, device), "schedule"),
    notesOf(site, device.id).schedule.own?.value,
  ];
  return schedules.some((schedule) => asSchedule(schedule)?.mode === "time");
}

function compareClock(site: Site, device: Device, notes: LampNotes, time: PhoneTime): Comparison {
  if (notes.drift?.seconds === null) return { matters: true, differs: true, reason: "clockNotSet" };
  const isOrdered = notes.clock.isOrdered ?? false;
  if (!followsClock(site, device)) return { matters: isOrdered, differs: isOrdered };
  const reason = reasonToSync(device, notes, time);
  const neverSynced =
    device.lastSyncAt === null || (notes.clockUtcOffsetMin === undefined && !notes.clock.doubt);
  return { matters: true, differs: isOrdered || neverSynced || reason !== undefined, reason };
}

function compareMesh(device: Device, { isInOtherMesh, hasAddressClash }: LampNotes): Comparison {
  if (device.groupId === null) return { matters: false, differs: false };
  if (hasAddressClash) return { matters: true, differs: true, reason: "addressClash" };
  return { matters: true, differs: device.meshAddress === null, isCustom: isInOtherMesh };
}

/** Derived by value from what the lamp is meant to have and what it is known to hold; never stored. */
export function lampStatus(site: Site, device: Device, time: PhoneTime): LampStatus {
  const notes = notesOf(site, device.id);
  const comparisons: Record<Setting, Comparison> = {
    schedule: compareLighting(site, device, notes, "schedule"),
    powerMode: compareLighting(site, device, notes, "powerMode"),
    clock: compareClock(site, device, notes, time),
    mesh: compareMesh(device, notes),
  };
  const isOwedLeave = notes.isLeaving || (device.groupId === null && site.owedLeaves.has(device.hwId));
  const status: LampStatus = { word: "Confirmed", owed: [], isOwedLeave, unsure: [], custom: [] };
  const evidence: (string | undefined)[] = [];

  for (const setting of SETTINGS) {
    const { matters, differs, isCustom, reason } = comparisons[setting];
    const { doubt, isOrdered, wasReset, checkedAt } = notes[setting];
    // A file's word on the clock counts for every member: a wrong one is how a reset shows without read-back.
    const doubtMatters = matters || doubt !== "file" || (setting === "clock" && device.groupId !== null);
    const mayBeSent = !notes.isLeaving && (isOrdered || !notes.isInOtherMesh);
    if (doubt && doubtMatters) status.unsure.push({ setting, doubt });
    if (isCustom) status.custom.push(setting);
    if (matters) evidence.push(checkedAt);
    if (matters && (differs || doubt) && mayBeSent) {
      status.owed.push(setting);
      status.reason = wasReset ? "wasReset" : (status.reason ?? reason);
    }
  }

  if (status.unsure.length > 0) status.word = "Unsure";
  else if (status.owed.length > 0 || isOwedLeave) status.word = "Waiting";
  else if (status.custom.length > 0) status.word = "Custom";
  if (!evidence.includes(undefined)) status.asOf = evidence.sort()[0];
  const isDoneIfFileIsRight =
    status.word === "Unsure" &&
    status.unsure.every(({ doubt }) => doubt === "file") &&
    SETTINGS.every((setting) => !comparisons[setting].differs && !comparisons[setting].isCustom);
  if (isDoneIfFileIsRight) status.reportedDoneAt = notes.reportedDoneAt;
  return status;
}

/** Whether reaching the lamp would settle something. */
export function needsUpdate({ word }: LampStatus): boolean {
  return word === "Unsure" || word === "Waiting";
}
