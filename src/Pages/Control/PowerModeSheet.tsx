import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "../../Components/Cards";
import { layout } from "../../Components/Layout";
import { ChoiceRow } from "../../Components/Rows";
import { Sheet } from "../../Components/Sheet";
import { useAction } from "../../Components/useAction";
import { POWER_MODES, type PowerMode } from "../../Lamps/Records";
import { wantedPowerMode } from "../../Lamps/Schedule";
import { customMembers, notesOf, type Owner, type Site } from "../../Lamps/Site";
import { POWER_MODE_NAMES, someNames } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";

const EFFECTS: Record<PowerMode, string> = {
  high: "Full output",
  medium: "Output capped at 70%",
  low: "Output capped at 40%",
  intelligent: "The controller dims as its battery falls",
};

function currentChoice(site: Site, { type, id }: Owner): PowerMode | null | undefined {
  const group = type === "group" && site.groups.get(id);
  if (group) return wantedPowerMode(group);
  return notesOf(site, id).doubts.powerMode ? undefined : site.devices.get(id)?.powerMode;
}

export function PowerModeSheet({ owner, onClose }: { owner: Owner; onClose: () => void }): ReactElement {
  const { lampActions } = useEngine();
  const site = useSite();
  const current = currentChoice(site, owner);
  const custom = customMembers(site, owner, "customPowerMode");
  const choose = useAction((powerMode: PowerMode) => {
    // First, since a toast about a failed save would sit under the sheet.
    onClose();
    return lampActions.setPowerMode(owner, powerMode);
  });
  return (
    <Sheet title="Power Mode" onClose={onClose}>
      {custom.length > 0 && (
        <Notice
          title="Replaces custom settings"
          text={`Your choice replaces the power mode set for ${someNames(custom)} alone.`}
        />
      )}
      <View role="radiogroup" aria-label="Output" style={layout.stack}>
        {POWER_MODES.map((mode) => (
          <ChoiceRow
            key={mode}
            label={POWER_MODE_NAMES[mode]}
            detail={EFFECTS[mode]}
            chosen={mode === current}
            onPress={() => choose(mode)}
          />
        ))}
      </View>
    </Sheet>
  );
}
