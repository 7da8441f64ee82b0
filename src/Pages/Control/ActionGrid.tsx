import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PressableSurface } from "../../Components/PressableSurface";
import { Icon, ThemedText, type IconName } from "../../Components/ThemedText";
import type { GroupOrLamp } from "../../Lamps/Target";
import { usePalette } from "../../Providers/Theme";
import type { Navigator } from "../Routes";
import { PowerModeSheet } from "./PowerModeSheet";

interface ActionGridProps {
  target: GroupOrLamp;
  navigation: Navigator;
  onMesh: () => void;
  /** A group without lamps has none to sync, test or read. */
  isEmpty?: boolean;
}

/** The six actions that a group and a single lamp share. */
export const ActionGrid = memo(function ActionGrid({
  target,
  navigation,
  onMesh,
  isEmpty,
}: ActionGridProps): ReactElement {
  const palette = usePalette();
  const [choosingPower, setChoosingPower] = useState(false);
  const actions: [label: string, icon: IconName, onPress: () => void, disabled?: boolean][] = [
    ["Lamp Control", "lightbulb-on-outline", () => navigation.navigate("LampControl", { target })],
    ["Power Mode", "flash-outline", () => setChoosingPower(true)],
    ["Clock Sync", "clock-check-outline", () => navigation.navigate("ClockSync", { target }), isEmpty],
    ["Test", "clipboard-pulse-outline", () => navigation.navigate("LampTest", { target }), isEmpty],
    ["Read Data", "gauge", () => navigation.navigate("ReadData", { target }), isEmpty],
    ["Mesh Setting", "lan", onMesh],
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
