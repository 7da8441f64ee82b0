import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { Engine } from "../../Commands/Engine";
import { Button, IconButton } from "../../Components/Buttons";
import { layout, HorizontalStack } from "../../Components/Layout";
import { LevelSlider } from "../../Components/LevelSlider";
import { PressableSurface } from "../../Components/PressableSurface";
import { Icon, ThemedText, Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { SIZE, usePalette } from "../../Providers/Theme";
import { addAllLamps } from "../../Simulator/DemoStreet";
import { POLE_GAP_M, type Street } from "../../Simulator/Street";
import { SiteStore } from "../../Storage/SiteStore";
import { FaultsDialog } from "./FaultsDialog";

interface StreetPanelProps {
  street: Street;
  engine: Engine | undefined;
}

function AddAllLamps({ street, store }: { street: Street; store: SiteStore }): ReactElement | null {
  const isEmpty = useStore(store.state, ({ devices }) => devices.size === 0);
  const addAll = useAction(() => store.change((draft) => addAllLamps(draft, street)));
  return isEmpty ? <Button look="link" icon="playlist-plus" label="Add all lamps" onPress={addAll} /> : null;
}

function Road({ street, engine }: StreetPanelProps): ReactElement {
  useStore(street.revision);
  const [showFaults, setShowFaults] = useState(false);
  const lamps = street.poles;
  const roadM = Math.max(POLE_GAP_M, ...lamps.map((lamp) => lamp.positionM ?? 0));
  const { positionM } = street.phone;
  const moveTo = (metres: number): void =>
    street.setPhone({ positionM: Math.max(0, Math.min(roadM, metres)) });
  const heard = lamps.filter((lamp) => street.rssiOf(lamp) !== undefined).length;
  return (
    <View style={styles.road}>
      <HorizontalStack>
        <IconButton
          icon="chevron-double-left"
          isRepeatable
          label="Walk to the previous pole"
          onPress={() => moveTo(positionM - POLE_GAP_M)}
        />
        <View style={layout.fill}>
          <LevelSlider
            label="Position on the road"
            value={positionM}
            max={roadM}
            step={POLE_GAP_M / 2}
            onChange={moveTo}
          />
        </View>
        <IconButton
          icon="chevron-double-right"
          isRepeatable
          label="Walk to the next pole"
          onPress={() => moveTo(positionM + POLE_GAP_M)}
        />
      </HorizontalStack>
      <HorizontalStack spread>
        <Hint>{`At pole ${Math.round(positionM / POLE_GAP_M) + 1}, ${heard} of ${lamps.length} in range`}</Hint>
        <Button look="link" label="Faults" onPress={() => setShowFaults(true)} />
      </HorizontalStack>
      {engine && <AddAllLamps street={street} store={engine.store} />}
      {showFaults && <FaultsDialog street={street} onClose={() => setShowFaults(false)} />}
    </View>
  );
}

/** Says on every screen that no real lamp is involved, and opens the controls of the street. */
export function StreetPanel({ street, engine }: StreetPanelProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View style={{ backgroundColor: usePalette().inset }}>
      <PressableSurface
        aria-label="Simulated street"
        aria-expanded={open}
        style={styles.toggle}
        onPress={() => setOpen(!open)}
      >
        <Icon name="road-variant" tone="accent" size={18} />
        <ThemedText kind="label" tone="accent">
          Simulated street
        </ThemedText>
        <Icon name={open ? "chevron-up" : "chevron-down"} tone="accent" size={18} />
      </PressableSurface>
      {open && <Road street={street} engine={engine} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, borderRadius: 0 },
  road: { width: "100%", maxWidth: SIZE.column, alignSelf: "center", paddingHorizontal: SIZE.margin },
});
