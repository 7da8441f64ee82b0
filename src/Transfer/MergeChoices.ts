import { putChoices } from "../Edits/ChoiceEdits";
import { ownerOf, type Choices } from "../Lamps/Choices";
import type { ChoiceDates, ChoiceField, Device, Setting } from "../Lamps/Records";
import type { SiteDraft } from "../Storage/SiteDraft";
import { latest } from "../Time/Dates";
import type { Comparison, ImportPlan, Match } from "./ImportPlan";

/** `newer` takes the newer of each choice, and leaves those that the dates do not settle. */
export type ConflictAnswer = "replace" | "skip" | "newer" | "newerElseReplace";

/** By the conflict's key. One without an answer is skipped. */
export type ConflictAnswers = ReadonlyMap<string, ConflictAnswer>;

/** Those of the file's choices that the phone takes. A match without differences needs no answer. */
export function choicesToTake(
  { comparisons, differences }: Match,
  answer: ConflictAnswer = "skip",
): Comparison[] {
  if (answer === "skip" && differences.length > 0) return [];
  return comparisons.filter(
    (each) =>
      each.newer === "file" ||
      (differences.includes(each) &&
        (answer === "replace" || (answer === "newerElseReplace" && !each.newer))),
  );
}

/** A newer choice keeps its date. Any other is a new choice on this phone. */
export function mergeChoices(draft: SiteDraft, { onPhone, inFile }: Match, taken: Comparison[]): void {
  const owner = ownerOf(onPhone);
  const change: Partial<Choices> = Object.fromEntries(taken.map((each) => [each.field, each.inFile]));
  const dates: ChoiceDates = Object.fromEntries(
    taken.map(({ field, newer, inFileAt }) => [
      field,
      newer === "file" ? inFileAt || undefined : draft.dateOfChoice(onPhone, inFileAt),
    ]),
  );
  if (taken.length > 0) putChoices(draft, owner, change, dates);
  if (latest(inFile.chosenAt.presence) > latest(onPhone.chosenAt.presence))
    putChoices(draft, owner, {}, { presence: inFile.chosenAt.presence });
}

const FIELDS_BEHIND: [Setting, ChoiceField[]][] = [
  ["schedule", ["groupId", "mode", "time", "photo"]],
  ["powerMode", ["groupId", "powerMode"]],
  ["mesh", ["groupId"]],
];

/** Gives the function that tells, after the merge, for which settings of a group or lamp the file still has a newer choice. */
export function findSkippedSettings(
  { matches }: ImportPlan,
  answers: ConflictAnswers,
): (inFile?: Partial<Pick<Device, "id" | "groupId">>) => Setting[] {
  const skipped = new Map(
    matches
      .filter(({ key }) => (answers.get(key) ?? "skip") === "skip")
      .map(({ inFile, differences }) => [inFile.id, differences.filter(({ newer }) => newer === "file")]),
  );
  return (inFile) => {
    const newer = [inFile?.id, inFile?.groupId].flatMap((id) => skipped.get(id ?? "") ?? []);
    return FIELDS_BEHIND.flatMap(([setting, fields]) =>
      newer.some(({ field }) => fields.includes(field)) ? setting : [],
    );
  };
}
