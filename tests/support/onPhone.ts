import { BleTransport } from "../../src/Bluetooth/Ble/BleTransport";
import { FakeBlePlx, MODBUS_GATT, type OS } from "./FakeBlePlx";
import type { WorldSetup } from "./World";

/** A world's setup that runs the real transport, through ble-plx's own JavaScript, on a fake of `os`. */
export function onPhone(os: OS, apiLevel?: number) {
  const phone: WorldSetup & { native: FakeBlePlx } = {
    native: undefined!,
    transport: (radio, protocol, clock) => {
      phone.native = new FakeBlePlx(os, radio, clock, apiLevel, phone.controllers && MODBUS_GATT);
      return new BleTransport(protocol, clock);
    },
  };
  return phone;
}
