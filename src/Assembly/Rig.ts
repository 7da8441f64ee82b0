import { BleTransport } from "../Bluetooth/Ble/BleTransport";
import { systemClock } from "../Lamps/Clock";
import type { Rig } from "./RigType";

export async function openRig(): Promise<Rig> {
  return { transport: new BleTransport(systemClock), storagePrefix: "lamps" };
}
