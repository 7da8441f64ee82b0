import { addLogEntry, addTestResult } from "../../Edits/HistoryEdits";
import { lampStatus, needsUpdate } from "../../Lamps/LampStatus";
import { settingOf, wantedValue } from "../../Lamps/LightingValues";
import type { Command, Device, LightingSetting } from "../../Lamps/Records";
import { awaitsCheck } from "../../Lamps/Round";
import { groupOf, notesOf, type Site } from "../../Lamps/Site";
import { includesLamp, lampsOf } from "../../Lamps/Target";
import type { SiteDraft } from "../../Storage/SiteDraft";
import { phoneTimeOf, type PhoneTime } from "../../Time/Clock";
import { NOT_HEARD, type Failure, type LampResult } from "../LampResult";
import { settingWrittenBy, type Operation } from "../Operation";
import { boundDevice, failureOf, type LampReference, type Run } from "../Run";
import { intendedWrite, requestFor } from "../SettingRequests";

function takesGroupValue(site: Site, device: Device, setting: LightingSetting): boolean {
  const notes = notesOf(site, device.id);
  return (
    wantedValue(site, groupOf(site, device), setting) !== undefined && !notes[setting].own && !notes.isLeaving
  );
}

/** Whether the run still has something to do at this lamp. One that is not due is dropped before its turn. */
export function isDue(
  site: Site,
  { operation, targets }: Pick<Run, "operation" | "targets">,
  lamp: LampReference,
  time: PhoneTime,
): boolean {
  if (lamp.id === undefined) return true;
  const device = boundDevice(site, lamp);
  if (!device || !includesLamp(targets, device)) return false;
  switch (operation.type) {
    case "writeSchedule":
    case "writePowerMode":
      return (
        operation.valueForLampAlone !== undefined ||
        takesGroupValue(site, device, settingWrittenBy(operation.type))
      );
    case "check":
      return awaitsCheck(site, device) || needsUpdate(lampStatus(site, device, time));
    case "catchUp":
      return needsUpdate(lampStatus(site, device, time));
    default:
      return true;
  }
}

/** The lamps that a walk should take in, or take in again. It leaves one that has refused, but for its check. */
export function newlyDueOnWalk(site: Site, run: Run, time: PhoneTime): Device[] {
  return (run.walks ? lampsOf(site, run.targets) : []).filter((device) => {
    const progress = run.lamps.get(device.hwId);
    if (progress && progress.stage !== "ended") return false;
    const isLeftAlone =
      failureOf(progress)?.isFinal && !(run.operation.type === "check" && awaitsCheck(site, device));
    return !isLeftAlone && isDue(site, run, device, time);
  });
}

const FIXED_COMMANDS: Partial<Record<Operation["type"], Command>> = {
  syncClock: "setClock",
  readClock: "readClock",
  readData: "readData",
  test: "startTest",
  identify: "startTest",
  leave: "meshLeave",
  unbind: "meshLeave",
};

/** The command that the log names for a lamp that got none. */
function mainCommandOf({ site, clock }: SiteDraft, device: Device, operation: Operation): Command {
  const fixed = FIXED_COMMANDS[operation.type];
  if (fixed) return fixed;
  const { owed, isOwedLeave } = lampStatus(site, device, phoneTimeOf(clock));
  const isWrite = operation.type === "writeSchedule" || operation.type === "writePowerMode";
  const value = isWrite ? operation.valueForLampAlone : undefined;
  const setting = isWrite ? settingWrittenBy(operation.type) : owed[0];
  // Finding the join an address would go through the whole group, for each of its lamps.
  if (setting === "mesh") return "meshAdd";
  const write = value
    ? { setting: settingOf(value), value }
    : setting && intendedWrite(site, device, setting);
  return write ? requestFor(write).command : isOwedLeave ? "meshLeave" : "readSettings";
}

/** A lamp's last error stays for as long as it explains why the lamp is owed something. */
export function recordResult(draft: SiteDraft, lamp: LampReference, result: LampResult): void {
  const device = boundDevice(draft.site, lamp);
  if (!device) return;
  if (!needsUpdate(lampStatus(draft.site, device, phoneTimeOf(draft.clock))))
    draft.editNotes(device.id, { lastError: undefined });
  else if (result.status !== "ok" && result.status !== "stopped")
    draft.editNotes(device.id, { lastError: result.reason });
}

/** For a lamp that got no frame, so that nothing else has logged it. */
export function recordUnreached(
  draft: SiteDraft,
  { operation }: Run,
  lamp: LampReference,
  failure: Failure,
): void {
  const device = boundDevice(draft.site, lamp);
  if (!device) return;
  addLogEntry(draft, device, {
    command: mainCommandOf(draft, device, operation),
    status: "timeout",
    error: failure.reason,
  });
  recordResult(draft, lamp, failure);
  // Most of a group is out of range wherever the user stands, which says nothing about those lamps.
  if (operation.type === "test" && (operation.isLive || failure !== NOT_HEARD))
    addTestResult(draft, device.id, { startedAt: draft.now, verdict: "timeout", peakCurrentA: 0 });
}
