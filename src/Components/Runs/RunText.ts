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

function missesText({ missed, unfinished, counts, areMissesOutOfRange }: RunSummary): string {
  if (unfinished > 0) return `To go: ${namesOf(missed)}`;
  // With no lamp reached at all, the user may be anywhere.
  const isFurtherOn = areMissesOutOfRange && counts.ok > 0;
  return isFurtherOn
    ? `Not heard from here, further down the street or off: ${namesOf(missed)}`
    : `Not ok: ${namesOf(missed)}`;
}

/** What the counts do not say, a sentence each. */
export function remarksOn(summary: RunSummary, { namesMisses = true } = {}): string[] {
  const { missed, holding, restoredAfterReset, changedElsewhere } = summary;
  return [
    namesMisses && missed.length > 0 && missesText(summary),
    holding.length > 0 &&
      `${holding.length} not reached already ${holding.length === 1 ? "holds" : "hold"} it, so nothing is owed`,
    restoredAfterReset.length > 0 && `Was reset and is restored: ${namesOf(restoredAfterReset)}`,
    changedElsewhere.length > 0 && `Changed elsewhere and left: ${namesOf(changedElsewhere)}`,
  ].flatMap((remark) => remark || []);
}
