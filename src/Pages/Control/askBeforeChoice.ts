import { ask } from "../../Components/ConfirmHost";
import { overrideTexts } from "../../Forms/SaveWarnings";
import type { Override } from "../../Lamps/Overrides";
import type { Site } from "../../Lamps/Site";

interface ChoiceQuestion {
  /** The label of the answer that goes ahead, and with a question mark the title. */
  yes: string;
  warnings?: (string | false | undefined)[];
  overrides: Override[];
}

/** The one question about all that a choice replaces, if it replaces anything. Gives nothing on Cancel. */
export async function askBeforeChoice(
  site: Site,
  { yes, warnings = [], overrides }: ChoiceQuestion,
): Promise<{ keepsOwn: boolean } | undefined> {
  const text = [...warnings, ...overrideTexts(site, overrides)].filter(Boolean).join("\n\n");
  const careful = overrides.length > 0 ? "Keep their own" : undefined;
  const answer = text === "" ? "yes" : await ask({ title: `${yes}?`, text, yes, careful });
  return answer === "no" ? undefined : { keepsOwn: answer === "careful" };
}
