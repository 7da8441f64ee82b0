import { setMembership, unbindDevice } from "../../Edits/DeviceEdits";
import { owedTo } from "../../Lamps/LampStatus";
import type { Clock } from "../../Time/Clock";
import { SETTINGS, type Command, type Device, type PowerMode, type Setting } from "../../Lamps/Records";
import type { Schedule } from "../../Lamps/Schedule";
import { groupOf, type SiteDraft, type Owner, type Site } from "../../Lamps/Site";
import type { Operation } from "../Operation";
import type { Step } from "../ConnectedLamp";
import { groupRequest, owedLeave, plain, scheduleRequest } from "./Steps";

/** Sends the group's value as it is when the lamp's turn comes, so a retry never sends an old one. */
function fromGroup(
  setting: Setting,
  isWanted: (draft: SiteDraft, device: Device) => boolean = () => true,
): Step {
  return (visit) =>
    visit.write((draft, device) => {
      const group = groupOf(draft.site, device);
      return group && isWanted(draft, device) ? groupRequest(draft, group, device, setting) : undefined;
    });
}

export function scheduleErrand(owner: Owner, schedule: Schedule): Operation {
  const request = scheduleRequest(schedule);
  const write: Step =
    owner.type === "group" ? fromGroup("schedule") : (visit) => visit.write(() => request, { alone: true });
  return {
    kind: "schedule",
    owner,
    value: schedule,
    command: request.command,
    steps: [write, plain("setClock"), owedLeave],
  };
}

export function powerModeErrand(owner: Owner, powerMode: PowerMode): Operation {
  const write: Step =
    owner.type === "group"
      ? fromGroup("powerMode")
      : (visit) => visit.write(() => ({ command: "powerMode", powerMode }), { alone: true });
  return { kind: "powerMode", owner, value: powerMode, command: "powerMode", steps: [write, owedLeave] };
}

export function syncClockErrand(owner: Owner): Operation {
  const steps = [plain("setClock"), plain("readClock"), owedLeave];
  return { kind: "syncClock", owner, command: "setClock", supersedes: ["readClock"], steps };
}

/** Gives each lamp all that it is owed, on one connection. */
export function catchUpErrand(kind: "catchUp" | "walk" | "join", owner: Owner, clock: Clock): Operation {
  const owed = (site: Site, device: Device): Setting[] => owedTo(site, device, clock.utcOffsetMin());
  const everythingOwed: Step[] = SETTINGS.map((setting) =>
    fromGroup(setting, ({ site }, device) => owed(site, device).includes(setting)),
  );
  return {
    kind,
    owner,
    supersedes: ["catchUp"],
    steps: everythingOwed,
    isDue: (site, device) => owed(site, device).length > 0,
    command: (site, device) => {
      const commands: Record<Setting, Command> = {
        schedule: `${groupOf(site, device)?.mode ?? "time"}Schedule`,
        powerMode: "powerMode",
        clock: "setClock",
        mesh: "meshAdd",
      };
      return commands[owed(site, device)[0] ?? "mesh"];
    },
  };
}

/** The list changes only with the lamp's acknowledgement. */
export function leaveErrand(kind: "leave" | "unbind", owner: Owner): Operation {
  const onAcknowledged = (draft: SiteDraft, { id }: Device): void => {
    if (kind === "unbind") return unbindDevice(draft, id);
    setMembership(draft, id, null);
    draft.editNotes(id, { leaveOwed: false });
  };
  const leave: Step = (visit) => visit.write(() => ({ command: "meshLeave" }), { onAcknowledged });
  return { kind, owner, command: "meshLeave", steps: [leave] };
}
