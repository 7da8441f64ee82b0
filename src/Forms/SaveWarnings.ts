import { wantedSchedule, withOwnSetting } from "../Lamps/LightingValues";
import type { Schedule } from "../Lamps/Records";
import { neverLights, sameSchedule } from "../Lamps/Schedule";
import { groupOf, notesOf, type Site } from "../Lamps/Site";
import { groupTarget, lampsOf, type GroupOrLamp } from "../Lamps/Target";
import { NAMES_IN_A_WARNING, someNames } from "../Wording/Phrases";

/** Says that saving this schedule for one member will make it Custom, if it will. */
export function becomesCustomText(site: Site, target: GroupOrLamp, schedule: Schedule): string | undefined {
  const device = target.kind === "lamp" ? site.devices.get(target.id) : undefined;
  const group = device && groupOf(site, device);
  if (!group || notesOf(site, device.id).schedule.own || sameSchedule(schedule, wantedSchedule(site, group)))
    return undefined;
  return "Saving makes this lamp Custom: it stops following its group's schedule.";
}

interface ScheduleToSave {
  target: GroupOrLamp;
  alsoGroupIds: string[];
  schedule: Schedule;
  isEdited: boolean;
}

/** What the user is asked about before the schedule is saved. */
export function warningsBeforeSave(
  site: Site,
  { target, alsoGroupIds, schedule, isEdited }: ScheduleToSave,
): string[] {
  const members = target.kind === "group" ? lampsOf(site, [target, ...alsoGroupIds.map(groupTarget)]) : [];
  const custom = withOwnSetting(site, members, ["schedule"]);
  const moved = members.filter(({ id }) => notesOf(site, id).isInOtherMesh);
  return [
    neverLights(schedule) && "This schedule never lights the lamps.",
    custom.length > 0 && `This replaces the custom schedule of ${someNames(custom, NAMES_IN_A_WARNING)}.`,
    moved.length > 0 && `It also goes to ${someNames(moved, NAMES_IN_A_WARNING)}, moved elsewhere.`,
    !isEdited && becomesCustomText(site, target, schedule),
  ].flatMap((warning) => warning || []);
}
