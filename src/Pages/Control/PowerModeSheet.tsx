import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "../../Components/Cards";
import { layout } from "../../Components/Layout";
import { ChoiceRow } from "../../Components/Rows";
import { Sheet } from "../../Components/Sheet";
import { useAction } from "../../Components/useAction";
import { wantedPowerMode, withOwnSetting } from "../../Lamps/LightingValues";
import { POWER_MODES, type PowerMode } from "../../Lamps/Records";
import { groupOf, membersOf, notesOf, type Site } from "../../Lamps/Site";
import type { GroupOrLamp } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { NAMES_IN_A_WARNING, POWER_MODE_NAMES, someNames } from "../../Wording/Phrases";

const EFFECTS: Record<PowerMode, string> = {
  high: "Full output",
  medium: "Output capped at 70%",
  low: "Output capped at 40%",
  intelligent: "The controller dims as its battery falls",
};

function currentChoice(site: Site, { kind, id }: GroupOrLamp): PowerMode | null | undefined {
  const group = kind === "group" && site.groups.get(id);
  if (group) return wantedPowerMode(group);
  return notesOf(site, id).powerMode.doubt ? undefined : site.devices.get(id)?.powerMode;
}

/** A choice is sent at once, so what it does to custom settings is said beforehand. */
function warningFor(site: Site, { kind, id }: GroupOrLamp): string | undefined {
  if (kind === "group") {
    const custom = withOwnSetting(site, membersOf(site, id), ["powerMode"]);
    return custom.length > 0
      ? `Your choice replaces the custom power mode of ${someNames(custom, NAMES_IN_A_WARNING)}.`
      : undefined;
  }
  const device = site.devices.get(id);
  const group = device && groupOf(site, device);
  const wanted = group && wantedPowerMode(group);
  return (
    group &&
    `${wanted ? `Any choice but the group's ${POWER_MODE_NAMES[wanted]}` : "A choice here"} makes this lamp Custom.`
  );
}

export function PowerModeSheet({
  target,
  onClose,
}: {
  target: GroupOrLamp;
  onClose: () => void;
}): ReactElement {
  const { lampActions } = useEngine();
  const site = useSite();
  const current = currentChoice(site, target);
  const warning = warningFor(site, target);
  const choose = useAction((powerMode: PowerMode) => {
    // First, since a toast about a failed save would sit under the sheet.
    onClose();
    return lampActions.setPowerMode(target, powerMode);
  });
  return (
    <Sheet title="Power Mode" onClose={onClose}>
      {warning !== undefined && <Notice icon="tune-variant" tone="custom" title={warning} />}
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
