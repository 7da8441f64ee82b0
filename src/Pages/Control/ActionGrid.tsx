import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PressableSurface } from "../../Components/PressableSurface";
import { Icon, ThemedText, type IconName } from "../../Components/ThemedText";
import type { GroupOrLamp } from "../../Lamps/Target";
import { useNameOf } from "../../Providers/EngineState";
import { usePalette } from "../../Providers/Theme";
import type { Navigator } from "../Routes";
import { PowerModeSheet } from "./PowerModeSheet";

interface ActionGridProps {
  target: GroupOrLamp;
  /** Its own, or that of its lamp. */
  groupId: string | null;
  /** A group without lamps has none to sync, test or read. */
  isEmpty?: boolean;
}

/** The six actions that a group and a single lamp share. */
export const ActionGrid = memo(function ActionGrid({
  target,
  groupId,
  isEmpty,
}: ActionGridProps): ReactElement {
  const { navigate } = useNavigation<Navigator>();
  const back = useNameOf(target);
  const openMesh = (): void =>
    groupId ? navigate("MeshSetting", { groupId, back }) : navigate("MoveToGroup", { deviceId: target.id });
  const palette = usePalette();
  const [choosingPower, setChoosingPower] = useState(false);
  const actions: [label: string, icon: IconName, onPress: () => void, disabled?: boolean][] = [
    ["Lamp Control", "lightbulb-on-outline", () => navigate("LampControl", { target })],
    ["Power Mode", "flash-outline", () => setChoosingPower(true)],
    ["Clock Sync", "clock-check-outline", () => navigate("ClockSync", { target }), isEmpty],
    ["Test", "clipboard-pulse-outline", () => navigate("LampTest", { target }), isEmpty],
    ["Read Data", "gauge", () => navigate("ReadData", { target }), isEmpty],
    ["Mesh Setting", "lan", openMesh],
  ];
  return (
    <View style={styles.grid}>
      {actions.map(([label, icon, onPress, disabled]) => (
        <PressableSurface
          key={label}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={[styles.cell, { backgroundColor: palette.card }]}
        >
          <Icon name={icon} size={20} />
          <ThemedText kind="label" centred style={styles.label}>
            {label}
          </ThemedText>
        </PressableSurface>
      ))}
      {choosingPower && <PowerModeSheet target={target} onClose={() => setChoosingPower(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  cell: { flexBasis: "30%", flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: 7 },
  label: { fontSize: 14 },
});
