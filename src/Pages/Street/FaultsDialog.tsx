import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "../../Components/Buttons";
import { Dialog } from "../../Components/Dialog";
import { ActionRow, CheckRow } from "../../Components/Rows";
import {
  FAULTS,
  FLAT_BATTERY_V,
  type Fault,
  type LampMemory,
  type SimulatedLamp,
} from "../../Simulator/SimulatedLamp";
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

function describeMemory({ mode, powerMode, meshAddress }: LampMemory): string {
  const held = [
    mode && `${mode} schedule`,
    powerMode && `${powerMode} power`,
    meshAddress !== null && "a mesh place",
  ];
  return `Holds ${held.filter(Boolean).join(", ") || "nothing"}`;
}

/** Each with the setup of a sound lamp, and of a faulty one. */
const LAMP_SWITCHES = [
  ["Switched on", "reachable", true, false],
  ["Draws current", "zeroCurrent", false, true],
  ["Battery charged", "batteryV", 12.6, FLAT_BATTERY_V],
  ["Battery holds when lit", "loadedBatteryV", null, FLAT_BATTERY_V],
] as const;

const PHONE_SWITCHES = [
  ["Bluetooth on", "bluetooth", "on", "off"],
  ["Bluetooth allowed", "permission", "granted", "denied"],
] as const;

const STRANGERS_TIME = [{ startMinute: 20 * 60, durationMin: 240, brightness: 40 }];

function LampFaults({ street, lamp }: { street: Street; lamp: SimulatedLamp }): ReactElement {
  const { hwId, fault } = lamp;
  return (
    <>
      {LAMP_SWITCHES.map(([label, field, on, off]) => (
        <CheckRow
          key={field}
          label={label}
          chosen={lamp[field] !== off}
          onPress={() => street.set(hwId, { [field]: lamp[field] === off ? on : off })}
        />
      ))}
      <ActionRow
        label="Factory reset"
        detail={describeMemory(lamp.memory)}
        onPress={() => street.reset(hwId)}
      />
      <ActionRow
        label="Change from another phone"
        onPress={() => street.alter(hwId, { mode: "time", time: STRANGERS_TIME, powerMode: "low" })}
      />
      <ActionRow
        isRepeatable
        label="Radio fault"
        detail={fault ? FAULT_NAMES[fault] : "None"}
        onPress={() => street.set(hwId, { fault: FAULTS[fault ? FAULTS.indexOf(fault) + 1 : 0] ?? null })}
      />
    </>
  );
}

/** For the phone, and for the lamp at which it stands. */
export function FaultsDialog({ street, onClose }: { street: Street; onClose: () => void }): ReactElement {
  const { phone, poles } = street;
  const [place, setPlace] = useState(Math.min(poles.length - 1, Math.round(phone.positionM / POLE_GAP_M)));
  const lamp = poles[place];
  return (
    <Dialog title="Faults" onClose={onClose}>
      <View>
        {lamp && (
          <ActionRow
            isRepeatable
            label={`Lamp at pole ${place + 1}`}
            detail={lamp.hwId + (street.lamp(lamp.hwId).lit ? ", lit" : "")}
            endIcon="skip-next"
            onPress={() => setPlace((place + 1) % poles.length)}
          />
        )}
        {lamp && <LampFaults street={street} lamp={lamp} />}
        {PHONE_SWITCHES.map(([label, field, on, off]) => (
          <CheckRow
            key={field}
            label={label}
            chosen={phone[field] === on}
            onPress={() => street.setPhone({ [field]: phone[field] === on ? off : on })}
          />
        ))}
      </View>
      <Button look="main" label="Done" onPress={onClose} />
    </Dialog>
  );
}
