import { choicesOf } from "../Lamps/Choices";
import { isLamp, type ChoiceField, type Device, type Group } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import { counted, MODE_NAMES, needVisitText, someNames } from "./Phrases";
import { describeValue } from "./ScheduleText";

type Records = (Group | Device)[];

export const CHOICE_TITLES: Record<ChoiceField, string> = {
  name: "Name",
  groupId: "Group",
  hwId: "Controller",
  mode: "Mode",
  time: "Time schedule",
  photo: "Photo schedule",
  powerMode: "Power mode",
};

export function describeConflict(onPhone: Group | Device): string {
  return `This ${isLamp(onPhone) ? `lamp (${onPhone.hwId})` : "group"} is already here, and differs in the file.`;
}

/** `site` is that side's. */
export function describeChoice(site: Site, record: Group | Device, field: ChoiceField): string {
  const choices = choicesOf(site, record);
  if (field === "name" || field === "hwId") return choices[field] ?? "";
  if (field === "groupId")
    return choices.groupId === null
      ? "No group"
      : (site.groups.get(choices.groupId)?.name ?? "A deleted group");
  if (choices[field] === null) return isLamp(record) ? "Follows its group" : "None";
  return field === "mode" ? MODE_NAMES[choices.mode ?? "time"] : describeValue(choices[field]);
}

/** "1 group and 3 lamps" */
export function countRecords(records: Records): string {
  const lamps = records.filter(isLamp).length;
  const groups = records.length - lamps;
  return [groups > 0 && counted(groups, "group"), lamps > 0 && counted(lamps, "lamp")]
    .filter(Boolean)
    .join(" and ");
}

export function describeRemovals(removedInFile: Records, removedOnPhone: Records): string {
  return [
    removedInFile.length > 0 &&
      `The file's phone has removed ${countRecords(removedInFile)} that this phone has: ${someNames(removedInFile)}.`,
    removedOnPhone.length > 0 &&
      `This phone has removed ${countRecords(removedOnPhone)} that the file has: ${someNames(removedOnPhone)}.`,
  ]
    .filter(Boolean)
    .join("\n\n");
}

const OUTCOME_LINES = {
  changed: (changed) => `Changed ${countRecords(changed)}: ${someNames(changed)}.`,
  removed: (removed) => `Removed ${countRecords(removed)}.`,
  newlyNeedVisit: (lamps) => `${needVisitText(lamps.length)}: ${someNames(lamps)}.`,
  noLongerNeedVisit: (lamps) => `Off the list for a visit: ${someNames(lamps)}.`,
  numberedGroups: (groups) => `Groups of the same name were both kept: see ${someNames(groups)}.`,
  namesakes: (lamps) => `${countRecords(lamps)} share a name within a group: ${someNames(lamps)}.`,
  controllersInUse: (lamps) =>
    `The file's controller for ${someNames(lamps)} is on another pole here, and stays there.`,
} satisfies Record<string, (records: Records) => string>;
type OutcomeKind = keyof typeof OUTCOME_LINES;

/** With one line of text for each kind of change. */
export function describeOutcome(
  outcome: Record<OutcomeKind | "added", Records> & { newStatuses: ReadonlyMap<string, number> },
): { title: string; lines: string[] } {
  const kinds = (Object.keys(OUTCOME_LINES) as OutcomeKind[]).filter((kind) => outcome[kind].length > 0);
  const lines = kinds.map((kind) => OUTCOME_LINES[kind](outcome[kind]));
  for (const [word, count] of outcome.newStatuses)
    lines.push(
      word === "Reported done"
        ? `The file reports ${counted(count, "lamp")} as done.`
        : `${counted(count, "lamp")} now ${count === 1 ? "reads" : "read"} ${word}.`,
    );
  const imported = countRecords(outcome.added) || (lines.length > 0 && "the file's changes");
  return { title: imported ? `Imported ${imported}` : "No setting or status has changed", lines };
}
