import { memo, useState, type ReactElement } from "react";

import { ThemedText } from "../../Components/ThemedText";
import { ActionRow } from "../../Components/Rows";
import type { Owner } from "../../Lamps/Site";
import type { Navigator } from "../Routes";
import { PowerModeSheet } from "./PowerModeSheet";

interface ControlRowsProps {
  owner: Owner;
  navigation: Navigator;
  onMesh: () => void;
}

/** The actions that a group and a single lamp share. */
export const ControlRows = memo(function ControlRows({
  owner,
  navigation,
  onMesh,
}: ControlRowsProps): ReactElement {
  const [choosingPower, setChoosingPower] = useState(false);
  return (
    <>
      <ThemedText kind="section">Actions</ThemedText>
      <ActionRow
        icon="lightbulb-on-outline"
        label="Lamp Control"
        onPress={() => navigation.navigate("LampControl", { owner })}
      />
      <ActionRow
        icon="flash-outline"
        label="Power Mode"
        endIcon="dots-horizontal"
        onPress={() => setChoosingPower(true)}
      />
      <ActionRow
        icon="clock-check-outline"
        label="Clock Sync"
        onPress={() => navigation.navigate("ClockSync", { owner })}
      />
      <ActionRow
        icon="clipboard-pulse-outline"
        label="Test"
        onPress={() => navigation.navigate("LampTest", { owner })}
      />
      <ActionRow icon="gauge" label="Read Data" onPress={() => navigation.navigate("ReadData", { owner })} />
      <ActionRow icon="lan" label="Mesh Setting" onPress={onMesh} />
      {choosingPower && <PowerModeSheet owner={owner} onClose={() => setChoosingPower(false)} />}
    </>
  );
});
