import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Notice } from "../../Components/Cards";
import { useAction } from "../../Components/useAction";
import { phoneNotesOf } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import type { StoredPart } from "../../Storage/StoredTables";
import type { Navigator } from "../Routes";

const HISTORY_NAMES: Partial<Record<StoredPart, string>> = {
  commandLog: "the command log",
  readings: "readings",
  testResults: "test history",
  defaults: "default parameters",
  findings: "the list of poles to repair",
  phoneNotes: "a round's progress",
};

const CONFIGURATION_NAMES: Partial<Record<StoredPart, string>> = {
  groups: "groups",
  devices: "lamps",
  timeSegments: "Time schedules",
  photoSegments: "Photo schedules",
  lampNotes: "what the lamps confirmed",
  owedLeaves: "owed mesh leaves",
  journal: "recent changes",
};

/** Stays on Home, across restarts, until the user has taken note. */
export function DamageNotice({ navigation }: { navigation: Navigator }): ReactElement | undefined {
  const { siteActions, shareStoredData } = useEngine();
  const parts = phoneNotesOf(useSite()).damagedParts;
  const saveCopy = useAction(shareStoredData);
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
      {costsConfiguration && (
        <Button look="link" label="Go to import" onPress={() => navigation.navigate("Settings")} />
      )}
      <Button look="link" label="Save a copy of the data" onPress={saveCopy} />
    </Notice>
  );
}
