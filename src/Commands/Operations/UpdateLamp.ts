import type { SettingWrite } from "../../Edits/Evidence/SettingWrite";
import { orderClockSync } from "../../Edits/Orders";
import { lampStatus, type LampStatus } from "../../Lamps/LampStatus";
import { heldValue, sameValue, settingOf, wantedValue } from "../../Lamps/LightingValues";
import {
  SETTINGS,
  type Device,
  type LightingSetting,
  type LightingValue,
  type Setting,
} from "../../Lamps/Records";
import { groupOf, notesOf, type Site } from "../../Lamps/Site";
import { phoneTimeOf } from "../../Time/Clock";
import type { ConnectedLamp } from "../ConnectedLamp";
import { finalFailure, type Failure } from "../LampResult";
import { intendedWrite, MESH_LEAVE } from "../SettingRequests";

/** A read-back can bring out more that is owed, such as after a reset, and so can a Save made meanwhile. */
const MAX_PASSES = 4;

const CANNOT_REPORT = finalFailure("It cannot report its settings, so they must be sent again");
const STILL_OWED: Failure = { status: "failed", reason: "Its settings changed while they were being sent" };
const CHANGED_ELSEWHERE = finalFailure("Changed elsewhere, so it was left as it is");

function statusOf(lamp: ConnectedLamp, site: Site, device: Device): LampStatus {
  return lampStatus(site, device, phoneTimeOf(lamp.setup.clock));
}

function isSettled(lamp: ConnectedLamp, settings: readonly Setting[]): boolean {
  if (!lamp.device) return true;
  const { owed, unsure, isOwedLeave } = statusOf(lamp, lamp.site, lamp.device);
  const open = [...owed, ...unsure.map(({ setting }) => setting), ...(isOwedLeave ? ["mesh"] : [])];
  return !settings.some((setting) => open.includes(setting));
}

/** Only what the user has ordered, and the time, may be sent without asking the lamp what it holds. */
function mustBeReadFirst(lamp: ConnectedLamp, settings: readonly Setting[]): boolean {
  if (!lamp.device || lamp.isReadBack) return false;
  // Setting its clock would hide a reset.
  if (!lamp.canReadBack) return !lamp.hasWritten;
  const { owed, unsure } = statusOf(lamp, lamp.site, lamp.device);
  const notes = notesOf(lamp.site, lamp.device.id);
  return settings.some(
    (setting) =>
      unsure.some((each) => each.setting === setting) ||
      (setting !== "clock" && owed.includes(setting) && !notes[setting].isOrdered),
  );
}

function owedWrite(
  lamp: ConnectedLamp,
  site: Site,
  device: Device,
  setting: Setting,
): SettingWrite | undefined {
  const notes = notesOf(site, device.id);
  const { isOrdered, doubt } = notes[setting];
  if (notes.isLeaving || lamp.failedSettings.has(setting)) return undefined;
  const mayOverwrite = setting === "clock" || lamp.hasReported || doubt === "unanswered";
  const isToBeSent = isOrdered || (mayOverwrite && statusOf(lamp, site, device).owed.includes(setting));
  return isToBeSent ? intendedWrite(site, device, setting) : undefined;
}

/** A lamp that can tell is asked first, since it may have joined another mesh. */
function owedLeave(lamp: ConnectedLamp, site: Site, device: Device): SettingWrite | undefined {
  const mayLeave = (lamp.hasReported || !lamp.canReadBack) && !lamp.failedSettings.has("mesh");
  return mayLeave && statusOf(lamp, site, device).isOwedLeave ? MESH_LEAVE : undefined;
}

/** Sends what is owed of these settings, and any owed leave, and ends with the lamp's own word on them. */
export async function sendOwedSettings(lamp: ConnectedLamp, settings: readonly Setting[]): Promise<void> {
  if (mustBeReadFirst(lamp, settings)) await lamp.readBack();
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    for (const setting of settings)
      await lamp.write(({ site }, device) => owedWrite(lamp, site, device, setting));
    await lamp.write(({ site }, device) => owedLeave(lamp, site, device));
    if (lamp.isReadBack) return;
    try {
      await lamp.readBack();
    } catch (error) {
      // With nothing to say against them, the acknowledgements stand.
      if (lamp.hasWritten && isSettled(lamp, settings)) return;
      throw error;
    }
  }
}

function failUnlessSettled(lamp: ConnectedLamp, settings: readonly Setting[]): void {
  if (!isSettled(lamp, settings)) lamp.fail(lamp.hasReported ? STILL_OWED : CANNOT_REPORT);
}

export async function catchUp(lamp: ConnectedLamp): Promise<void> {
  await sendOwedSettings(lamp, SETTINGS);
  failUnlessSettled(lamp, SETTINGS);
}

/** The member gets all that it is owed, on the one connection. */
export async function writeGroupValue(lamp: ConnectedLamp, setting: LightingSetting): Promise<void> {
  await sendOwedSettings(lamp, SETTINGS);
  failUnlessSettled(lamp, [setting]);
  const { site, device } = lamp;
  if (
    device &&
    !sameValue(heldValue(site, device, setting), wantedValue(site, groupOf(site, device), setting))
  )
    lamp.fail(CHANGED_ELSEWHERE);
}

export async function writeValueForLampAlone(lamp: ConnectedLamp, value: LightingValue): Promise<void> {
  const setting = settingOf(value);
  if (mustBeReadFirst(lamp, [setting])) await lamp.readBack();
  await lamp.write(() => ({ setting, value, isForLampAlone: true }));
  const settings: Setting[] = setting === "schedule" ? [setting, "clock"] : [setting];
  await sendOwedSettings(lamp, settings);
  failUnlessSettled(lamp, settings);
}

export async function syncClock(lamp: ConnectedLamp): Promise<void> {
  await lamp.record((draft, { id }) => orderClockSync(draft, id));
  await sendOwedSettings(lamp, ["clock"]);
  failUnlessSettled(lamp, ["clock"]);
}

/** The acknowledgement takes the lamp off its group's list. */
export async function leaveMesh(lamp: ConnectedLamp): Promise<void> {
  await lamp.write((_, { groupId }) => (groupId === null ? undefined : MESH_LEAVE));
  await sendOwedSettings(lamp, ["mesh"]);
  failUnlessSettled(lamp, ["mesh"]);
}
