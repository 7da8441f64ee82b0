import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button, IconButton } from "../../Components/Buttons";
import { Dialog } from "../../Components/Dialog";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { ActionRow, ChoiceRow } from "../../Components/Rows";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { FAULTS, FLAT_BATTERY_V, type Fault, type LampMemory } from "../../Simulator/SimulatedLamp";
import { POLE_GAP_M, type Street } from "../../Simulator/Street";

const FAULT_NAMES: Record<Fault, string> = {
  silent: "Ignores everything",
  drop: "Drops the link mid-write",
  refuse: "Refuses commands",
  lostAck: "Obeys without answering",
  lateAck: "Answers after 4 s",
  corrupt: "Garbles its answers",
  forget: "Acknowledges and keeps nothing",
};

const CHARGED_BATTERY_V = 12.6;

function describeMemory({ mode, powerMode, meshAddress }: LampMemory): string {
  const held = [
    mode && `${mode} schedule`,
    powerMode && `${powerMode} power`,
    meshAddress !== null && "a mesh place",
  ];
  return `Holds ${held.filter(Boolean).join(", ") || "nothing"}`;
}

function Switch({ label, on, onFlip }: { label: string; on: boolean; onFlip: () => void }): ReactElement {
  return <ChoiceRow role="checkbox" label={label} chosen={on} filled={false} onPress={onFlip} />;
}

export function FaultsDialog({ street, onClose }: { street: Street; onClose: () => void }): ReactElement {
  const lamps = [...street.lamps.values()];
  const { bluetooth, permission, positionM } = street.phone;
  const [place, setPlace] = useState(Math.min(lamps.length - 1, Math.round(positionM / POLE_GAP_M)));
  const lamp = lamps[place];
  return (
    <Dialog title="Faults" onClose={onClose}>
      <View>
        {lamp && (
          <>
            <HorizontalStack>
              <IconButton
                icon="chevron-left"
                isRepeatable
                label="Previous lamp"
                disabled={place === 0}
                onPress={() => setPlace(place - 1)}
              />
              <VerticalStack>
                <ThemedText kind="row" centred>
                  {lamp.isSpare ? "Spare controller" : `Lamp at pole ${place + 1}`}
                </ThemedText>
                <Hint centred>{lamp.hwId + (street.lamp(lamp.hwId).lit ? ", lit" : "")}</Hint>
              </VerticalStack>
              <IconButton
                icon="chevron-right"
                isRepeatable
                label="Next lamp"
                disabled={place === lamps.length - 1}
                onPress={() => setPlace(place + 1)}
              />
            </HorizontalStack>
            <Switch
              label="Switched on"
              on={lamp.reachable}
              onFlip={() => street.set(lamp.hwId, { reachable: !lamp.reachable })}
            />
            <Switch
              label="Draws current"
              on={!lamp.zeroCurrent}
              onFlip={() => street.set(lamp.hwId, { zeroCurrent: !lamp.zeroCurrent })}
            />
            <Switch
              label="Battery charged"
              on={lamp.batteryV > FLAT_BATTERY_V}
              onFlip={() =>
                street.set(lamp.hwId, {
                  batteryV: lamp.batteryV > FLAT_BATTERY_V ? FLAT_BATTERY_V : CHARGED_BATTERY_V,
                })
              }
            />
            <Switch
              label="Battery sags when lit"
              on={lamp.loadedBatteryV !== null}
              onFlip={() =>
                street.set(lamp.hwId, {
                  loadedBatteryV: lamp.loadedBatteryV === null ? FLAT_BATTERY_V : null,
                })
              }
            />
            <ActionRow
              label="Factory reset"
              detail={describeMemory(lamp.memory)}
              endIcon="backup-restore"
              onPress={() => street.reset(lamp.hwId)}
            />
            <ActionRow
              label="Change from another phone"
              endIcon="cellphone-wireless"
              onPress={() =>
                street.alter(lamp.hwId, {
                  mode: "time",
                  time: [{ startMinute: 20 * 60, durationMin: 240, brightness: 40 }],
                  powerMode: "low",
                })
              }
            />
            <ActionRow
              isRepeatable
              label="Radio fault"
              detail={lamp.fault ? FAULT_NAMES[lamp.fault] : "None"}
              endIcon="sync"
              onPress={() =>
                street.set(lamp.hwId, {
                  fault: FAULTS[lamp.fault ? FAULTS.indexOf(lamp.fault) + 1 : 0] ?? null,
                })
              }
            />
          </>
        )}
        <ThemedText kind="row" centred>
          This phone
        </ThemedText>
        <Switch
          label="Bluetooth on"
          on={bluetooth === "on"}
          onFlip={() => street.setPhone({ bluetooth: bluetooth === "on" ? "off" : "on" })}
        />
        <Switch
          label="Bluetooth allowed"
          on={permission === "granted"}
          onFlip={() => street.setPhone({ permission: permission === "granted" ? "denied" : "granted" })}
        />
      </View>
      <Button look="main" label="Done" onPress={onClose} />
    </Dialog>
  );
}
