import { BleTransport } from "../Bluetooth/Ble/BleTransport";
import { standInProtocol } from "../Protocol/StandIn/StandInProtocol";
import { systemClock } from "../Time/Clock";
import type { LampEnvironment } from "./LampEnvironmentType";

export async function openLampEnvironment(): Promise<LampEnvironment> {
  const protocol = standInProtocol;
  return { protocol, transport: new BleTransport(protocol, systemClock), storagePrefix: "lamps" };
}
