import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "../../Components/Cards";
import { layout } from "../../Components/Layout";
import { RadioRow } from "../../Components/Rows";
import { Sheet } from "../../Components/Sheet";
import { useAction } from "../../Components/useAction";
import { overridesInGroups, replacedText } from "../../Forms/SaveWarnings";
import { settingOfLamp } from "../../Forms/SettingOfLamp";
import { groupFollowedBy, lightingOf } from "../../Lamps/Choices";
import { POWER_MODES, type Device, type PowerMode } from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";
import type { GroupOrLamp } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { POWER_CAPS, POWER_MODE_NAMES } from "../../Wording/Phrases";
import { AlsoApplyTo } from "./AlsoApplyTo";
import { askBeforeChoice } from "./askBeforeChoice";

const EFFECTS: Record<PowerMode, string> = {
  high: "Full output",
  medium: `Output capped at ${POWER_CAPS.medium}%`,
  low: `Output capped at ${POWER_CAPS.low}%`,
  intelligent: "The controller dims as its battery falls",
};

/** A choice is sent at once, so that it makes a member Custom is said beforehand. */
function customWarning(site: Site, device: Device): string | undefined {
  const group = groupFollowedBy(site, device);
  const { value } = lightingOf(site, group, "powerMode");
  const choice = value ? `Any choice but the group's ${POWER_MODE_NAMES[value]}` : "A choice here";
  return group && `${choice} makes this lamp Custom.`;
}

type PowerModeSheetProps = { target: GroupOrLamp; onClose: () => void };

export function PowerModeSheet({ target, onClose }: PowerModeSheetProps): ReactElement {
  const { store, lampActions } = useEngine();
  const site = useSite();
  const [alsoGroupIds, setAlsoGroupIds] = useState<string[]>([]);
  const device = target.kind === "lamp" ? site.devices.get(target.id) : undefined;
  const current = device
    ? settingOfLamp(store, device, "powerMode")
    : lightingOf(site, site.groups.get(target.id), "powerMode").value;
  const warning = device && customWarning(site, device);

  const choose = useAction(async (powerMode: PowerMode) => {
    const answer = await askBeforeChoice(store.site, {
      yes: "Save anyway",
      warnings: [replacedText(store.site, alsoGroupIds, powerMode)],
      overrides: device ? [] : overridesInGroups(store, [target.id, ...alsoGroupIds], powerMode),
    });
    if (!answer) return;
    // First, since a toast about a failed save would sit under the sheet.
    onClose();
    await lampActions.setPowerMode(target, powerMode, { ...answer, alsoGroupIds });
  });

  return (
    <Sheet title="Power Mode" onClose={onClose}>
      {warning !== undefined && <Notice icon="tune-variant" tone="custom" title={warning} />}
      {!device && (
        <AlsoApplyTo
          site={site}
          setting="powerMode"
          ownGroupId={target.id}
          chosenIds={alsoGroupIds}
          onChange={setAlsoGroupIds}
        />
      )}
      <View role="radiogroup" aria-label="Output" style={layout.stack}>
        {POWER_MODES.map((mode) => (
          <RadioRow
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
