import type { Command } from "../Lamps/Records";
import type { SimulatedLamp } from "./SimulatedLamp";

/** The lamp's side of a protocol. The street adds every fault but `refuse`. */
export interface Firmware {
  manufacturerDataOf(lamp: SimulatedLamp): Uint8Array;
  /** Obeys one packet at the true time `now`. Gives `undefined` for anything but a good request. */
  receive(
    lamp: SimulatedLamp,
    packet: Uint8Array,
    now: number,
  ): { command: Command; reply: Uint8Array } | undefined;
}
