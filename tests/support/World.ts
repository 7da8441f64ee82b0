import type { LampTransport } from "../../src/Bluetooth/LampTransport";
import { openEngine, type Engine } from "../../src/Commands/Engine";
import type { Clock } from "../../src/Time/Clock";
import { bindDevice, setMembership } from "../../src/Edits/DeviceEdits";
import { createGroup } from "../../src/Edits/GroupEdits";
import { logOf } from "../../src/Edits/HistoryEdits";
import { memberStatus } from "../../src/Lamps/LampStatus";
import type { Schedule } from "../../src/Lamps/Schedule";
import { devicesByHwId, groupOf, type Owner } from "../../src/Lamps/Site";
import type { LampSetup } from "../../src/Simulator/SimulatedLamp";
import { SimulatedRadio, type RadioTimings } from "../../src/Simulator/SimulatedRadio";
import { SimulatedTransport } from "../../src/Simulator/SimulatedTransport";
import { Street } from "../../src/Simulator/Street";
import { StorageKeys } from "../../src/Storage/StoredFormat";
import { MemoryStorage } from "./MemoryStorage";
import { idMaker, mac, range } from "./samples";
import { VirtualClock } from "./VirtualClock";

export const KEYS = new StorageKeys("site");
const never = () => new Promise<never>(() => undefined);

export interface WorldSetup {
  timings?: Partial<RadioTimings>;
  storage?: MemoryStorage;
  idPrefix?: string;
  transport?: (radio: SimulatedRadio, clock: Clock) => LampTransport;
}

/** The real engine on a simulated street and a virtual clock. Lamps go by their pole's number. */
export class World {
  readonly clock = new VirtualClock();
  readonly street = new Street(this.clock);
  readonly radio: SimulatedRadio;
  storage: MemoryStorage;
  engine!: Engine;
  group!: Owner;
  private readonly newId: () => string;
  private endLife = () => undefined as void;

  constructor(private readonly setup: WorldSetup = {}) {
    this.radio = new SimulatedRadio(this.street, this.clock, setup.timings);
    this.storage = setup.storage ?? new MemoryStorage();
    this.newId = idMaker(setup.idPrefix);
  }

  static async open(lamps: number, setup?: WorldSetup) {
    const world = new World(setup);
    world.street.load(range(lamps).map((n) => ({ hwId: mac(n) })));
    await world.restart();
    return world;
  }

  /** Every lamp bound into one group and joined to its mesh, with no frames on record. */
  static async withGroup(lamps: number, setup?: WorldSetup) {
    const world = await World.open(lamps, setup);
    await world.engine.store.change((draft) => {
      world.group = { type: "group", id: createGroup(draft, "Main Street") };
      for (const n of range(lamps))
        setMembership(draft, bindDevice(draft, mac(n), `Pole ${n}`), world.group.id);
    });
    await world.ended(world.lamps.sendToTheRest(world.group.id));
    await world.clock.advance(40_000);
    world.street.restore({ ...world.street.save(), frames: [] });
    return world;
  }

  /** Kills the app, if it runs, and starts it anew. The dead one gets no further timer, write or frame. */
  async restart() {
    this.endLife();
    let alive = true;
    const before = this.storage;
    const storage = (this.storage = new MemoryStorage(before.values));
    const clock: Clock = { ...this.clock, after: (ms, run) => this.clock.after(ms, () => alive && run()) };
    const real = this.setup.transport?.(this.radio, clock) ?? new SimulatedTransport(this.radio);
    const stops: (() => void)[] = [];
    const transport: LampTransport = {
      scan: async (listener, options) => {
        const stop = await (alive ? real.scan(listener, options) : never());
        stops.push(stop);
        return stop;
      },
      connect: (hwId, listener) => (alive ? real.connect(hwId, listener) : never()),
      write: (hwId, frame) => (alive ? real.write(hwId, frame) : never()),
      disconnect: (hwId) => (alive ? real.disconnect(hwId) : never()),
    };
    this.endLife = () => {
      alive = false;
      storage.beforeWrite = never;
      for (const stop of stops) stop();
      for (const hwId of this.street.lamps.keys()) void real.disconnect(hwId);
    };
    this.engine = await openEngine({ storage, keys: KEYS, clock, transport, newId: this.newId });
  }

  get site() {
    return this.engine.store.site;
  }

  get lamps() {
    return this.engine.lampActions;
  }

  get edits() {
    return this.engine.siteActions;
  }

  get isIdle() {
    return this.engine.queue.views.getState().every((run) => !run.running) && this.radio.links.size === 0;
  }

  run(runId: number) {
    return this.engine.queue.views.getState().find((run) => run.id === runId);
  }

  /** Waits for the run's end and for its links to close, and gives each lamp's result in the order of the list. */
  async ended(started: number | Promise<number>) {
    const runId = await started;
    await this.clock.until(() => !this.run(runId)?.running);
    await this.clock.advance(100);
    return [...(this.run(runId)?.results.values() ?? [])].map((result) => result.status);
  }

  retry(runId: number, n?: number) {
    this.engine.queue.retry(runId, n === undefined ? undefined : mac(n));
    return this.ended(runId);
  }

  save(schedule: Schedule, owner = this.group) {
    return this.ended(this.lamps.saveSchedule(owner, schedule));
  }

  set(n: number, change: Partial<LampSetup>) {
    this.street.set(mac(n), change);
  }

  device(n: number) {
    return devicesByHwId(this.site).get(mac(n))!;
  }

  alone(n: number): Owner {
    return { type: "device", id: this.device(n).id };
  }

  status(n: number) {
    const device = this.device(n);
    return memberStatus(this.site, groupOf(this.site, device)!, device, this.clock.offsetMin);
  }

  words() {
    return range(this.street.lamps.size).map((n) => this.status(n).word);
  }

  log(n: number) {
    return logOf(this.site, new Set([this.device(n).id]));
  }

  /** The commands that reached the lamp. */
  got(n: number) {
    return this.street.frames().flatMap(({ hwId, command }) => (hwId === mac(n) ? command : []));
  }

  lamp(n: number) {
    return this.street.lamp(mac(n));
  }

  /** The schedule that the simulated lamp really follows. */
  holds(n: number): Schedule | undefined {
    const { mode, time, photo } = this.lamp(n);
    if (mode === "photo") return { mode, segments: photo };
    const segments = time.map(({ durationMin, brightness }) => ({ durationMin, brightness }));
    return mode === "time" ? { mode, startMinute: time[0]!.startMinute, segments } : undefined;
  }
}
