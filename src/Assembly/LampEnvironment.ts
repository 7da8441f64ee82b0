import { BleTransport } from "../Bluetooth/Ble/BleTransport";
import { systemClock } from "../Time/Clock";
import type { LampEnvironment } from "./LampEnvironmentType";

export async function openLampEnvironment(): Promise<LampEnvironment> {
  return { transport: new BleTransport(systemClock), storagePrefix: "lamps" };
}
