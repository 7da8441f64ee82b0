import type { Request } from "../../Bluetooth/Protocol/Requests";
import { reserveMeshAddress } from "../../Edits/DeviceEdits";
import { isOwedLeave } from "../../Lamps/LampStatus";
import type { Device, Group, Setting } from "../../Lamps/Records";
import { wantedPowerMode, wantedSchedule, type Schedule } from "../../Lamps/Schedule";
import type { SiteDraft } from "../../Lamps/Site";
import type { Step } from "../ConnectedLamp";

export function scheduleRequest(schedule: Schedule): Request {
  return schedule.mode === "time"
    ? { command: "timeSchedule", schedule }
    : { command: "photoSchedule", schedule };
}

/** The frame that gives a member one of its group's current settings, if the group has chosen it. */
export function groupRequest(
  draft: SiteDraft,
  group: Group,
  device: Device,
  setting: Setting,
): Request | undefined {
  const schedule = wantedSchedule(draft.site, group);
  const powerMode = wantedPowerMode(group);
  switch (setting) {
    case "schedule":
      return schedule && scheduleRequest(schedule);
    case "powerMode":
      return powerMode && { command: "powerMode", powerMode };
    case "clock":
      return { command: "setClock" };
    case "mesh":
      return {
        command: "meshAdd",
        groupId: group.id,
        address: reserveMeshAddress(draft, device.id, group.id),
      };
  }
}

export function plain(command: "setClock" | "readClock" | "readData" | "readDefaults"): Step {
  return (visit) => visit.send({ command });
}

/** A lamp that left its group without an answer gets the leave at its next contact. */
export const owedLeave: Step = (visit) =>
  visit.write((draft, device) => (isOwedLeave(draft.site, device) ? { command: "meshLeave" } : undefined));
