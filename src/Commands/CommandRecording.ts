import type { Reply } from "../Bluetooth/Protocol/Replies";
import type { Request } from "../Bluetooth/Protocol/Requests";
import { SECOND, wallTime } from "../Time/Clock";
import { claimedAddress, setDoubt } from "../Edits/DeviceEdits";
import { addLogEntry, addReading, closeLogEntry, saveDefaults } from "../Edits/HistoryEdits";
import type { Command, Device, Doubt, Setting } from "../Lamps/Records";
import { sameSchedule, saveSchedule, wantedPowerMode, wantedSchedule } from "../Lamps/Schedule";
import { groupOf, notesOf, type CustomFlag, type SiteDraft, type Site } from "../Lamps/Site";
import type { Exchange } from "./LampConnection";

const SETTING_WRITTEN_BY: Partial<Record<Command, Setting>> = {
  timeSchedule: "schedule",
  photoSchedule: "schedule",
  powerMode: "powerMode",
  setClock: "clock",
  meshAdd: "mesh",
  meshLeave: "mesh",
};

const CUSTOM_FLAGS: Partial<Record<Setting, CustomFlag>> = {
  schedule: "customSchedule",
  powerMode: "customPowerMode",
};

/** What was stored before a frame went out, for use when its fate is known. */
interface Ticket {
  request: Request;
  logId: string;
  deviceBefore: Device;
  doubtBefore: Doubt | undefined;
  utcOffsetMin: number;
}

function isWhatGroupWants(site: Site, device: Device, request: Request): boolean {
  const group = groupOf(site, device);
  if (!group) return false;
  if ("schedule" in request) return sameSchedule(request.schedule, wantedSchedule(site, group));
  return request.command === "powerMode" && request.powerMode === wantedPowerMode(group);
}

/** Stores the doubt first: from here on the lamp may hold either value, whatever becomes of the app. */
export function noteSending(draft: SiteDraft, deviceId: string, request: Request, alone: boolean): Ticket {
  const deviceBefore = draft.device(deviceId);
  const setting = SETTING_WRITTEN_BY[request.command];
  const flag = setting && CUSTOM_FLAGS[setting];
  const doubtBefore = setting && notesOf(draft.site, deviceId).doubts[setting];
  if (setting) setDoubt(draft, deviceId, setting, "unanswered");
  if (flag && alone && !isWhatGroupWants(draft.site, deviceBefore, request))
    draft.editDevice(deviceId, { [flag]: true });
  const logId = addLogEntry(draft, { deviceId, command: request.command, status: "pending", error: null });
  return { request, logId, deviceBefore, doubtBefore, utcOffsetMin: draft.clock.utcOffsetMin() };
}

/** The only place where a lamp is recorded, without a doubt, as holding a setting. */
function noteAcknowledged(draft: SiteDraft, device: Device, { request, utcOffsetMin }: Ticket): void {
  const { id } = device;
  switch (request.command) {
    case "timeSchedule":
    case "photoSchedule":
      saveSchedule(draft, { type: "device", id }, request.schedule);
      // Every schedule goes with the time, so the lamp is owed it until that is acknowledged too.
      draft.editNotes(id, { syncAsked: true });
      return draft.editDevice(id, { mode: request.schedule.mode });
    case "powerMode":
      return draft.editDevice(id, { powerMode: request.powerMode });
    case "setClock":
      draft.editDevice(id, { lastSyncAt: draft.now });
      return draft.editNotes(id, { syncAsked: false, syncUtcOffsetMin: utcOffsetMin, drift: null });
    case "meshAdd": {
      // The lamp may have been moved while the frame was in the air.
      const address = claimedAddress(draft.site, device);
      const stillRight = device.groupId === request.groupId && address === request.address;
      draft.editDevice(id, { meshAddress: stillRight ? address : null });
      return draft.editNotes(
        id,
        stillRight ? { reservedAddress: null } : { leaveOwed: device.groupId === null },
      );
    }
    case "meshLeave":
      draft.editDevice(id, { meshAddress: null });
      return draft.editNotes(id, { leaveOwed: false });
  }
}

function noteRead(draft: SiteDraft, deviceId: string, reply: Reply): void {
  if (reply.measurements) addReading(draft, deviceId, reply.measurements);
  if (reply.defaults) saveDefaults(draft, deviceId, reply.defaults);
  if (reply.wallTime !== undefined) {
    const seconds = Math.round((reply.wallTime - wallTime(draft.clock)) / SECOND) || 0;
    draft.editNotes(deviceId, { drift: { seconds, readAt: draft.now } });
  }
}

export function noteAnswer(
  draft: SiteDraft,
  device: Device,
  ticket: Ticket,
  { answer, attempts }: Exchange,
): void {
  const { request, deviceBefore } = ticket;

  const setting = SETTING_WRITTEN_BY[request.command];
  const flag = setting && CUSTOM_FLAGS[setting];
  closeLogEntry(
    draft,
    ticket.logId,
    answer.ok ? { status: "ok", error: null } : { status: "failed", error: answer.reason },
  );
  if (!setting) return answer.ok ? noteRead(draft, device.id, answer.reply) : undefined;

  if (answer.ok) {
    noteAcknowledged(draft, device, ticket);
    setDoubt(draft, device.id, setting, undefined);
    draft.editNotes(device.id, { acknowledgedAt: draft.now });
    if (flag && device[flag] && isWhatGroupWants(draft.site, device, request))
      draft.editDevice(device.id, { [flag]: false });
  } else if (attempts === 1 && notesOf(draft.site, device.id).doubts[setting] === "unanswered") {
    // A refusal shows that this frame changed nothing. It says nothing about earlier ones.
    setDoubt(draft, device.id, setting, ticket.doubtBefore);
    if (flag && !deviceBefore[flag]) draft.editDevice(device.id, { [flag]: false });
  }
}
