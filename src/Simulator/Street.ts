import { createStore } from "zustand/vanilla";

import type { Obstacle } from "../Bluetooth/LampTransport";
import type { Command } from "../Lamps/Records";
import { MINUTE, SECOND, type Clock } from "../Time/Clock";
import type { Firmware } from "./Firmware";
import { RoadIndex, signalAt, type PlacedLamp } from "./Signal";
import {
  blankMemory,
  factoryLamp,
  type LampMemory,
  type LampSetup,
  type SimulatedLamp,
} from "./SimulatedLamp";

export const POLE_GAP_M = 30;
const SAVED_FRAMES = 2000;

export interface Phone {
  bluetooth: "on" | "off";
  permission: "granted" | "denied";
  positionM: number;
}

interface ReceivedFrame {
  hwId: string;
  command: Command;
  at: number;
}

/** A clock that is not set counts as standing at the start of 1970. */
export type LampState = LampMemory & { clockOffsetS: number };

export interface SavedStreet {
  lamps: SimulatedLamp[];
  phone: Phone;
  frames: ReceivedFrame[];
}

/** The simulated world: the lamps along a road, and where the phone stands. `clock` tells the true time. */
export class Street {
  /** Counts every change, for whoever shows or stores the street. */
  readonly revision = createStore(() => 0);
  /** Those that some phone is connected to. They do not advertise. */
  readonly linkedLamps = new Set<SimulatedLamp>();
  lamps = new Map<string, SimulatedLamp>();
  phone: Phone = { bluetooth: "on", permission: "granted", positionM: 2 * POLE_GAP_M };
  private received: ReceivedFrame[] = [];
  /** Made when it is first needed after a lamp has moved. */
  private index?: RoadIndex;

  constructor(
    private readonly clock: Clock,
    readonly firmware: Firmware,
  ) {}

  /** Replaces the street with new lamps. */
  load(setups: LampSetup[]): void {
    const lamps = setups.map((setup, place) =>
      this.apply(factoryLamp(setup.hwId, place, this.zoneMs), setup),
    );
    this.restore({ lamps, phone: this.phone, frames: [] });
  }

  set(hwId: string, change: Partial<LampSetup>): void {
    this.apply(this.find(hwId), change);
    if (change.positionM !== undefined) this.index = undefined;
    this.changed();
  }

  setPhone(change: Partial<Phone>): void {
    this.phone = { ...this.phone, ...change };
    this.changed();
  }

  /** A factory reset: no settings, no mesh, no clock. */
  reset(hwId: string): void {
    Object.assign(this.find(hwId), { memory: blankMemory(), aheadOfUtcMs: null });
    this.changed();
  }

  /** Changes what the lamp holds, as another phone would. */
  alter(hwId: string, { clockOffsetS, ...memory }: Partial<LampState>): void {
    Object.assign(this.find(hwId).memory, memory);
    this.set(hwId, { clockOffsetS });
  }

  /** What the controller really holds. */
  lamp(hwId: string): LampState & { lit: boolean } {
    const { memory, aheadOfUtcMs, litUntil } = this.find(hwId);
    const clockOffsetS = Math.round(((aheadOfUtcMs ?? -this.clock.now()) - this.zoneMs) / SECOND) || 0;
    return { ...memory, clockOffsetS, lit: this.clock.now() < litUntil };
  }

  /** Every request that reached a lamp, oldest first, without the steps of a login. */
  frames(): ReceivedFrame[] {
    return [...this.received];
  }

  get poles(): SimulatedLamp[] {
    return [...this.lamps.values()].filter(({ isSpare }) => !isSpare);
  }

  get obstacle(): Obstacle | undefined {
    if (this.phone.permission === "denied") return "permissionDenied";
    return this.phone.bluetooth === "off" ? "bluetoothOff" : undefined;
  }

  /** The lamp's signal at the phone, or `undefined` if it has none there. */
  rssiOf(lamp: SimulatedLamp): number | undefined {
    const distance = Math.abs((lamp.positionM ?? this.phone.positionM) - this.phone.positionM);
    return lamp.reachable && this.lamps.get(lamp.hwId) === lamp ? signalAt(distance, lamp.rssi) : undefined;
  }

  lampsInRange(): PlacedLamp[] {
    this.index ??= new RoadIndex([...this.lamps.values()]);
    return this.index.around(this.phone.positionM).filter(({ lamp }) => this.rssiOf(lamp) !== undefined);
  }

  /** Hands the lamp a packet, and returns its reply, if it gives one. */
  deliver(lamp: SimulatedLamp, packet: Uint8Array): Uint8Array | undefined {
    const { fault } = lamp;
    const now = this.clock.now();
    const obeying = { ...lamp, memory: { ...lamp.memory } };
    const { command, reply } = this.firmware.receive(obeying, packet, now) ?? {};
    if (!command) return undefined;
    const hearsIt = fault !== "silent" && fault !== "drop" && !lamp.ignores.some((each) => each === command);
    if (hearsIt) lamp.litUntil = obeying.litUntil;
    if (hearsIt && fault !== "forget") this.keep(lamp, obeying, packet, now);
    if (command !== "logIn") this.received.push({ hwId: lamp.hwId, command, at: now });
    this.changed();
    if (!hearsIt || fault === "lostAck") return undefined;
    return fault === "corrupt"
      ? reply?.map((byte, place) => (place === reply.length - 1 ? ~byte : byte))
      : reply;
  }

  save(): SavedStreet {
    return { lamps: [...this.lamps.values()], phone: this.phone, frames: this.received.slice(-SAVED_FRAMES) };
  }

  /** A lamp that was saved without some field gets it from the factory. */
  restore({ lamps, phone, frames }: SavedStreet): void {
    this.lamps = new Map(
      lamps.map((lamp, place) => [lamp.hwId, { ...factoryLamp(lamp.hwId, place, 0), ...lamp }]),
    );
    this.index = undefined;
    this.phone = phone;
    this.received = frames;
    this.changed();
  }

  private get zoneMs(): number {
    return this.clock.utcOffsetMin() * MINUTE;
  }

  /** A slow lamp obeys again later, on top of earlier writes, and as of `sentAt`, so that its clock loses nothing. */
  private keep(lamp: SimulatedLamp, obeyed: SimulatedLamp, packet: Uint8Array, sentAt: number): void {
    const hold = ({ memory, aheadOfUtcMs }: SimulatedLamp): void =>
      void Object.assign(lamp, { memory, aheadOfUtcMs });
    if (lamp.applyDelayMs === 0) return hold(obeyed);
    this.clock.after(lamp.applyDelayMs, () => {
      const later = { ...obeyed, memory: { ...lamp.memory }, aheadOfUtcMs: lamp.aheadOfUtcMs };
      this.firmware.receive(later, packet, sentAt);
      hold(later);
      this.changed();
    });
  }

  private find(hwId: string): SimulatedLamp {
    const lamp = this.lamps.get(hwId);
    if (!lamp) throw new Error(`The street has no lamp ${hwId}`);
    return lamp;
  }

  private apply(lamp: SimulatedLamp, { clockOffsetS, ...change }: Partial<LampSetup>): SimulatedLamp {
    if (clockOffsetS !== undefined) lamp.aheadOfUtcMs = this.zoneMs + clockOffsetS * SECOND;
    const given = Object.entries(change).filter(([, value]) => value !== undefined);
    return Object.assign(lamp, Object.fromEntries(given));
  }

  private changed(): void {
    this.revision.setState((count) => count + 1, true);
  }
}
