import { Platform } from "react-native";
import type { BleManager } from "react-native-ble-plx";

import { BleScanner } from "../../src/Bluetooth/Ble/BleScanner";
import { standInProtocol } from "../../src/Protocol/StandIn/StandInProtocol";
import { VirtualClock } from "../support/VirtualClock";

const SERVICE = "0000ffd0-0000-1000-8000-00805f9b34fb";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["android", "C4:7F:51:00:0A:1B", "AgEG", Uint8Array.of(2, 1, 6)],
  ["ios", "68753A44-4D6F-1226-9C60-0050E4C00067", btoa('{"rssi":-60}'), undefined],
] as const)(
  "on %s, the protocol gets each part of an advertisement",
  async (os, id, rawScanRecord, rawBytes) => {
    jest.replaceProperty(Platform, "OS", os);
    const device = {
      id,
      rssi: -60,
      localName: "SLC",
      manufacturerData: null,
      serviceData: { [SERVICE]: "AQI=" },
      serviceUUIDs: [SERVICE],
      rawScanRecord,
    };
    const manager = {
      onStateChange(listener: (state: string) => void) {
        void Promise.resolve("PoweredOn").then(listener);
        return { remove: () => undefined };
      },
      startDeviceScan: async (_: unknown, __: unknown, listener: (error: null, heard: object) => void) =>
        listener(null, device),
    };
    const [hwIdOf, onHeard] = [jest.fn(({ systemId }) => systemId), jest.fn()];
    const scanner = new BleScanner(
      manager as unknown as BleManager,
      { ...standInProtocol, hwIdOf },
      new VirtualClock(),
    );
    await scanner.start({ onHeard, onBlocked: () => undefined });
    expect(hwIdOf).toHaveBeenCalledWith({
      name: "SLC",
      manufacturerData: new Uint8Array(),
      serviceData: { [SERVICE]: Uint8Array.of(1, 2) },
      serviceUuids: [SERVICE],
      rawBytes,
      systemId: id,
    });
    expect(onHeard).toHaveBeenCalledWith({ hwId: id, name: "SLC", rssi: -60 });
  },
);
