import type { Command } from "../Lamps/Records";
import type { AdvertisedData } from "../Protocol/LampProtocol";
import type { SimulatedLamp } from "./SimulatedLamp";

/** The lamp's side of a protocol. The street adds every fault but `refuse` and `refuses`. */
export interface Firmware {
  manufacturerDataOf(lamp: SimulatedLamp): Uint8Array;
  otherAdvertisedDataOf?(
    lamp: SimulatedLamp,
  ): Pick<AdvertisedData, "serviceData" | "serviceUuids" | "rawBytes">;
  /**
   * Obeys one packet at the true time `now`, changing nothing but `lamp`. Gives `undefined` for anything but
   * a good request.
   */
  receive(
    lamp: SimulatedLamp,
    packet: Uint8Array,
    now: number,
  ): { command: Command | "logIn"; reply: Uint8Array } | undefined;
}
