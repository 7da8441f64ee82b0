import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button, IconButton } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Dialog } from "../../Components/Dialog";
import { ThemedText } from "../../Components/ThemedText";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { ActionRow, ChoiceRow } from "../../Components/Rows";
import { FAULTS, type Fault } from "../../Simulator/SimulatedLamp";
import { POLE_GAP_M, type Street } from "../../Simulator/Street";

const FAULT_NAMES: Record<Fault, string> = {
  silent: "Ignores everything",
  drop: "Drops the link mid-write",
  refuse: "Refuses commands",
  lostAck: "Obeys without answering",
  lateAck: "Answers after 4 s",
  corrupt: "Garbles its answers",
};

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
                label="Previous lamp"
                disabled={place === 0}
                onPress={() => setPlace(place - 1)}
              />
              <VerticalStack>
                <ThemedText kind="row" centred>{`Lamp at pole ${place + 1}`}</ThemedText>
                <Hint centred>{lamp.hwId + (street.lamp(lamp.hwId).lit ? ", lit" : "")}</Hint>
              </VerticalStack>
              <IconButton
                icon="chevron-right"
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
            <ActionRow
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
