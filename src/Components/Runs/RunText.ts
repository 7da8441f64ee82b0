import { NOT_HEARD } from "../../Commands/LampResult";
import { failureOf, type Run } from "../../Commands/Run";
import type { RunSummary } from "../../Commands/RunSummary";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { someNames } from "../../Wording/Phrases";

const ENDINGS = ["ok", "failed", "timeout", "stopped"] as const;

function namesOf(lamps: Device[]): string {
  return someNames(sortByName(lamps));
}

/** "2 ok · 1 timeout" */
export function countsText({ counts }: RunSummary): string {
  return ENDINGS.flatMap((ending) =>
    counts[ending] > 0 || ending === "ok" ? `${counts[ending]} ${ending}` : [],
  ).join(" · ");
}

/** A lamp that the run has not got to is not named with those that gave trouble. */
function missesTexts({ lamps }: Run, { missed, counts }: RunSummary): string[] {
  const headingOf = ({ hwId }: Device): string => {
    const progress = lamps.get(hwId);
    if (progress?.stage !== "ended" || progress.result.status === "stopped") return "To go";
    if (failureOf(progress)?.reason !== NOT_HEARD.reason) return "Not ok";
    // With no lamp reached at all, the user may be anywhere.
    return counts.ok > 0 ? "Not heard from here, further down the street or off" : "Not heard from here";
  };
  return [...new Set(missed.map(headingOf))]
    .sort()
    .map((heading) => `${heading}: ${namesOf(missed.filter((lamp) => headingOf(lamp) === heading))}`);
}

/** What the counts do not say, a sentence each. */
export function remarksOn(run: Run, summary: RunSummary, { namesMisses = true } = {}): string[] {
  const { holding, changedElsewhere } = summary;
  return [
    namesMisses && missesTexts(run, summary),
    holding.length > 0 &&
      `${holding.length} not reached already ${holding.length === 1 ? "holds" : "hold"} it, so nothing is owed`,
    changedElsewhere.length > 0 && `Changed elsewhere and left: ${namesOf(changedElsewhere)}`,
  ].flatMap((remark) => remark || []);
}
