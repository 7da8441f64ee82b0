import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Answers } from "../../Components/ConfirmHost";
import { Dialog } from "../../Components/Dialog";
import { ActionRow } from "../../Components/Rows";
import { useAction } from "../../Components/useAction";
import type { LampSummary } from "../../Lamps/LampSummary";
import { LIGHTING_SETTINGS } from "../../Lamps/Records";
import { type Target, groupOrLampOf } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { counted, lampNames, SETTING_NAMES } from "../../Wording/Phrases";
import type { Navigator } from "../Routes";
import { PowerModeSheet } from "./PowerModeSheet";

const ADVICE =
  "If a colleague did that, import their file first. Restore sends what is chosen on this phone.";

/** The way back for lamps that were changed elsewhere: a row that names them or, on a lamp's page, a button. */
export function Restore({
  target,
  lamps,
}: {
  target: Target;
  lamps: LampSummary[];
}): ReactElement | undefined {
  const navigation = useNavigation<Navigator>();
  const { store, lampActions } = useEngine();
  const [step, setStep] = useState<"naming" | "nothingChosen" | "powerMode">();
  const changed = lamps.filter(({ status }) => status.elsewhere.length > 0);
  const [unchosen] = changed.flatMap(({ device, status: { needs } }) =>
    LIGHTING_SETTINGS.filter(
      (setting) => needs[setting].state === "elsewhere" && !needs[setting].chosen.value,
    ).map((setting) => ({ setting, device, owner: groupOrLampOf(device) })),
  );
  const close = (): void => setStep(undefined);
  const restore = useAction(async () => {
    setStep(unchosen && "nothingChosen");
    await lampActions.restore(target);
  });
  if (changed.length === 0) return undefined;

  const title = `${counted(changed.length, "lamp")} changed elsewhere`;
  const choose = (): void => {
    setStep(unchosen?.setting === "powerMode" ? "powerMode" : undefined);
    if (unchosen?.setting === "schedule") navigation.navigate("LampControl", { target: unchosen.owner });
  };
  return (
    <>
      {target.kind === "lamp" ? (
        <Button look="main" icon="backup-restore" label="Restore" onPress={restore} />
      ) : (
        <ActionRow
          testID={`${target.kind}-changed`}
          icon="swap-horizontal"
          tone="amber"
          label={title}
          onPress={() => setStep("naming")}
        />
      )}
      {step === "naming" && (
        <Dialog
          title={title}
          text={`${lampNames(
            store.site,
            changed.map(({ device }) => device),
          )}.\n\n${ADVICE}`}
          onClose={close}
        >
          <Answers yes="Restore" onAnswer={(answer) => (answer === "yes" ? restore() : close())} />
        </Dialog>
      )}
      {step === "nothingChosen" && unchosen && (
        <Dialog
          title="Nothing is chosen"
          text={`${unchosen.device.name} has no ${SETTING_NAMES[unchosen.setting]} to go back to. Choose one.`}
          onClose={close}
        >
          <Button
            look="main"
            label={unchosen.setting === "schedule" ? "Lamp Control" : "Power Mode"}
            onPress={choose}
          />
          <Button look="link" label="Cancel" onPress={close} />
        </Dialog>
      )}
      {step === "powerMode" && unchosen && <PowerModeSheet target={unchosen.owner} onClose={close} />}
    </>
  );
}
