import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { askYesOrNo } from "../../Components/ConfirmHost";
import { ActionRow } from "../../Components/Rows";
import { useAction } from "../../Components/useAction";
import type { LampSummary } from "../../Lamps/LampSummary";
import { LIGHTING_SETTINGS, type Device, type LightingSetting } from "../../Lamps/Records";
import { type Target, groupOrLampOf, type GroupOrLamp, lampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { counted, lampNames, SETTING_NAMES } from "../../Wording/Phrases";
import type { Navigator } from "../Routes";
import { PowerModeSheet } from "./PowerModeSheet";

const ADVICE =
  "If a colleague did that, import their file first. Restore sends what is chosen on this phone.";

/** The way back for lamps that were changed elsewhere: a row that names them or, on a lamp's page, a button. */
export function Restore({ target, lamps }: { target: Target; lamps: LampSummary[] }): ReactElement | null {
  const navigation = useNavigation<Navigator>();
  const { store, lampActions } = useEngine();
  const [powerModeFor, setPowerModeFor] = useState<GroupOrLamp>();
  const changed = lamps.filter(({ status }) => status.elsewhere.length > 0);
  const title = `${counted(changed.length, "lamp")} changed elsewhere`;

  const leadToChoice = async (device: Device, setting: LightingSetting): Promise<void> => {
    const text = `${device.name} has no ${SETTING_NAMES[setting]} to go back to. Choose one.`;
    const yes = setting === "schedule" ? "Lamp Control" : "Power Mode";
    if (!(await askYesOrNo({ title: "Nothing is chosen", text, yes }))) return;
    if (setting === "powerMode") setPowerModeFor(groupOrLampOf(device));
    else navigation.navigate("LampControl", { target: groupOrLampOf(device) });
  };
  const restore = useAction(async () => {
    const text = `${lampNames(store.site, changed)}.\n\n${ADVICE}`;
    if (target.kind !== "lamp" && !(await askYesOrNo({ title, text, yes: "Restore" }))) return;
    const named = changed.map(({ device }) => lampTarget(device.id));
    await lampActions.restore(target, named);
    for (const { device, status } of changed)
      for (const setting of LIGHTING_SETTINGS)
        if (status.elsewhere.includes(setting) && !status.needs[setting].chosen.value)
          return leadToChoice(device, setting);
  });
  if (changed.length === 0) return null;

  const row = { testID: `${target.kind}-changed`, label: title, onPress: restore };
  return (
    <>
      {target.kind === "lamp" ? (
        <Button look="main" icon="backup-restore" label="Restore" onPress={restore} />
      ) : (
        <ActionRow icon="swap-horizontal" tone="amber" {...row} />
      )}
      {powerModeFor && <PowerModeSheet target={powerModeFor} onClose={() => setPowerModeFor(undefined)} />}
    </>
  );
}
