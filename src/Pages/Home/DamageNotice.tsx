import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Notice } from "../../Components/Cards";
import { useAction } from "../../Components/useAction";
import { phoneNotesOf } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import type { StoredPart } from "../../Storage/StoredTables";
import { SaveCopy } from "./UnreadableData";

const HISTORY_NAMES: Partial<Record<StoredPart, string>> = {
  commandLog: "the command log",
  readings: "readings",
  testResults: "test history",
  defaults: "default parameters",
  verdicts: "the list of poles to repair",
  earlierSchedules: "earlier schedules",
  removals: "the list of what was removed",
  phoneNotes: "the date of the last export",
};

const CONFIGURATION_NAMES: Partial<Record<StoredPart, string>> = {
  groups: "groups",
  devices: "lamps",
  segments: "schedules",
  observations: "what the lamps confirmed",
  lampNotes: "pending writes and a round's progress",
  journal: "recent changes",
};

/** Stays on Home, across restarts, until the user has taken note. */
export function DamageNotice(): ReactElement | undefined {
  const { siteActions, shareStoredData } = useEngine();
  const parts = phoneNotesOf(useSite()).damagedParts;
  const dismiss = useAction(() => siteActions.dismissDamage());
  if (!parts) return undefined;

  const namesIn = (names: Partial<Record<string, string>>): string[] =>
    parts.flatMap((part) => names[part] ?? []);
  const costsConfiguration = namesIn(CONFIGURATION_NAMES).length > 0;
  const lost = [...namesIn(CONFIGURATION_NAMES), ...namesIn(HISTORY_NAMES)].join(", ");
  const advice = costsConfiguration
    ? "All that was intact is here, and a lamp reads Unsure where its settings can no longer be proved. Look over your groups, or import an exported file under Settings."
    : "Your groups, lamps and settings are whole.";
  return (
    <Notice
      tone={costsConfiguration ? "bad" : "amber"}
      title="Some stored data was damaged"
      text={`Lost in part or whole: ${lost}. ${advice}`}
    >
      <Button label="Continue" onPress={dismiss} />
      <SaveCopy look="link" saveCopy={shareStoredData} />
    </Notice>
  );
}
