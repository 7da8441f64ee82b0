import type { LampTransport } from "../../src/Bluetooth/LampTransport";
import { openEngine, type Engine } from "../../src/Commands/Engine";
import { isRunning, resultOf } from "../../src/Commands/Run";
import { summarizeRun } from "../../src/Commands/RunSummary";
import { bindDevice, moveDevice } from "../../src/Edits/DeviceEdits";
import { createGroup } from "../../src/Edits/GroupEdits";
import { findingsOf } from "../../src/Lamps/LampHealth";
import { lampStatus } from "../../src/Lamps/LampStatus";
import { summarizeLamp } from "../../src/Lamps/LampSummary";
import { meshAddressOf } from "../../src/Lamps/MeshAddress";
import type { Schedule } from "../../src/Lamps/Records";
import { roundOf } from "../../src/Lamps/Round";
import { devicesByHwId, notesOf, observationsOf, logOf } from "../../src/Lamps/Site";
import {
  groupTarget,
  lampTarget,
  WHOLE_SITE,
  type GroupOrLamp,
  type GroupOrSite,
  type GroupTarget,
  type Target,
} from "../../src/Lamps/Target";
import type { LampProtocol } from "../../src/Protocol/LampProtocol";
import { standInProtocol } from "../../src/Protocol/StandIn/StandInProtocol";
import type { Firmware } from "../../src/Simulator/Firmware";
import type { LampSetup } from "../../src/Simulator/SimulatedLamp";
import { SimulatedRadio, type RadioTimings } from "../../src/Simulator/SimulatedRadio";
import { SimulatedTransport } from "../../src/Simulator/SimulatedTransport";
import { standInFirmware } from "../../src/Simulator/StandInFirmware";
import { POLE_GAP_M, Street } from "../../src/Simulator/Street";
import { StorageKeys } from "../../src/Storage/StorageKeys";
import type { Clock } from "../../src/Time/Clock";
import type { ImportAnswers } from "../../src/Transfer/ImportFile";
import type { ConflictAnswer } from "../../src/Transfer/MergeChoices";
import { explainStatus } from "../../src/Wording/StatusText";
import { MemoryStorage } from "./MemoryStorage";
import { DEFAULTS, idMaker, mac, range } from "./samples";
import { VirtualClock } from "./VirtualClock";

export const KEYS = new StorageKeys("site");
const never = () => new Promise<never>(() => undefined);

/** A kind of controller: both sides of its protocol, and the id of the one at pole `n`. */
export interface Controllers {
  protocol: LampProtocol;
  firmware: Firmware;
  hwIdOf: (n: number) => string;
}

export const STAND_IN: Controllers = { protocol: standInProtocol, firmware: standInFirmware, hwIdOf: mac };

export interface WorldSetup {
  controllers?: Controllers;
  timings?: Partial<RadioTimings>;
  storage?: MemoryStorage;
  idPrefix?: string;
  transport?: (radio: SimulatedRadio, protocol: LampProtocol, clock: Clock) => LampTransport;
}

/** One phone's real engine on a simulated street and a virtual clock. Lamps go by their pole's number. */
export class World {
  readonly radio: SimulatedRadio;
  readonly controllers: Controllers;
  storage: MemoryStorage;
  engine!: Engine;
  group!: GroupTarget;
  /** How far this phone's clock is ahead of the true time. */
  clockErrorMs = 0;
  private readonly newId: () => string;
  private endLife = () => undefined as void;

  constructor(
    private readonly setup: WorldSetup = {},
    readonly clock = new VirtualClock(),
    readonly street = new Street(clock, (setup.controllers ?? STAND_IN).firmware),
  ) {
    this.controllers = setup.controllers ?? STAND_IN;
    this.radio = new SimulatedRadio(street, clock, setup.timings);
    this.storage = setup.storage ?? new MemoryStorage();
    this.newId = idMaker(setup.idPrefix);
  }

  static async open(lamps: number, setup?: WorldSetup) {
    const world = new World(setup);
    world.street.load(range(lamps).map((n) => ({ hwId: world.hwId(n) })));
    await world.restart();
    return world;
  }

  /** The lamps shared out over the groups in order and joined to their meshes, with no frames on record. */
  static async withGroup(lamps: number, setup?: WorldSetup, groups = 1) {
    const world = await World.open(lamps, setup);
    await world.engine.store.change((draft) => {
      const ids = range(groups).map((n) => createGroup(draft, n === 1 ? "Main Street" : `Street ${n}`));
      world.group = groupTarget(ids[0]!);
      for (const n of range(lamps))
        moveDevice(
          draft,
          bindDevice(draft, world.hwId(n), `Pole ${n}`),
          ids[Math.floor(((n - 1) * groups) / lamps)]!,
        );
    });
    await world.catchUp();
    await world.clock.advance(40_000);
    world.forgetFrames();
    return world;
  }

  /** Every lamp holds this schedule, with no frames on record. */
  static async holding(schedule: Schedule, lamps: number, setup?: WorldSetup, groups = 1) {
    const world = await World.withGroup(lamps, setup, groups);
    await world.ended(
      world.lamps.saveSchedule(world.group, schedule, { alsoGroupIds: world.groupIds.slice(1) }),
    );
    world.forgetFrames();
    return world;
  }

  /** A fresh install on the same street. */
  async secondPhone(idPrefix = "bbbbbbbb") {
    const other = new World({ controllers: this.controllers, idPrefix }, this.clock, this.street);
    other.group = this.group;
    await other.restart();
    return other;
  }

  /** Kills the app, if it runs, and starts it anew. The dead one gets no further timer, write or frame. */
  async restart() {
    this.endLife();
    let alive = true;
    const storage = (this.storage = this.storage.afterKill());
    const clock: Clock = {
      ...this.clock,
      now: () => this.clock.now() + this.clockErrorMs,
      after: (ms, run) => this.clock.after(ms, () => alive && run()),
    };
    const { protocol } = this.controllers;
    const real =
      this.setup.transport?.(this.radio, protocol, clock) ?? new SimulatedTransport(this.radio, protocol);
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
    this.engine = await openEngine({ storage, keys: KEYS, clock, transport, protocol, newId: this.newId });
  }

  get site() {
    return this.engine.store.site;
  }

  get lamps() {
    return this.engine.lampActions;
  }

  get walks() {
    return this.engine.walkActions;
  }

  get edits() {
    return this.engine.siteActions;
  }

  get files() {
    return this.engine.fileActions;
  }

  get groupIds() {
    return [...this.site.groups.keys()];
  }

  get isIdle() {
    return !this.engine.runs.getState().some(isRunning) && this.radio.links.size === 0;
  }

  hwId(n: number) {
    return this.controllers.hwIdOf(n);
  }

  run(runId: number | undefined) {
    return this.engine.runs.getState().find((run) => run.id === runId);
  }

  isRunning(runId: number | undefined) {
    const run = this.run(runId);
    return run !== undefined && isRunning(run);
  }

  /** In the order of the run's list, and `undefined` for a lamp that has none yet. */
  results(runId: number | undefined) {
    return [...(this.run(runId)?.lamps.values() ?? [])].map(resultOf);
  }

  /** What a page says of the run, unless no result of it stands. */
  summary(runId: number | undefined, page?: Target) {
    const run = this.run(runId);
    return run && summarizeRun(this.engine.store, run, page);
  }

  round(target: GroupOrSite = WHOLE_SITE) {
    return roundOf(this.site, target, this.engine.store.context.now);
  }

  /** Waits for the run's end and for its links to close, and gives each lamp's status. */
  async ended(started: number | undefined | Promise<number | undefined>) {
    const runId = await started;
    await this.clock.until(() => !this.isRunning(runId));
    await this.clock.advance(100);
    return this.results(runId).map((result) => result?.status);
  }

  retry(runId: number | undefined, n?: number) {
    this.engine.queue.retry(runId!, n === undefined ? undefined : [this.hwId(n)]);
    return this.ended(runId);
  }

  save(schedule: Schedule, target: GroupOrLamp = this.group) {
    return this.ended(this.lamps.saveSchedule(target, schedule));
  }

  /** Updates every lamp once, from where the phone stands. */
  catchUp() {
    return this.ended(this.engine.queue.start("update", [WHOLE_SITE]));
  }

  /** Taps Finish, and ticks these poles, or else accepts the ticks that it offers. */
  finish(target: GroupOrSite = WHOLE_SITE, walkedPast?: number[]) {
    const question = this.walks.finishQuestion(target);
    return this.walks.finishRound(
      question,
      walkedPast?.map((n) => this.device(n).id) ?? question.likelyWalkedPastIds,
    );
  }

  /** Gives the id of the run. */
  async move(poles: number[], groupId: string | null, options?: { keepsOwn: boolean }) {
    const ids = poles.map((n) => this.device(n).id);
    return (await this.edits.move(ids, groupId === null ? null : { id: groupId }, options)).runId;
  }

  check(target: GroupOrSite = WHOLE_SITE) {
    return this.ended(this.walks.checkAsIWalk(target));
  }

  async bind(n: number, groupId: string | null = this.group.id) {
    await this.edits.bind({
      hwId: this.hwId(n),
      name: `Pole ${n}`,
      defaults: DEFAULTS,
      group: groupId === null ? null : { id: groupId },
    });
    await this.clock.until(() => this.isIdle);
  }

  export() {
    return this.files.exportFile().text;
  }

  /** Gives the conflicts, each of which gets `answer`. */
  async import(
    text: string | Uint8Array,
    answer: ConflictAnswer = "replace",
    removals?: Omit<ImportAnswers, "conflicts">,
  ) {
    const plan = this.files.planImport(Buffer.from(text));
    await this.files.applyImport(plan, {
      conflicts: new Map(plan.conflicts.map(({ key }) => [key, answer])),
      ...removals,
    });
    return plan.conflicts;
  }

  /** Stands the poles 30 m apart, with the phone at the first. */
  spreadOut() {
    range(this.street.lamps.size).forEach((n) => this.set(n, { positionM: (n - 1) * POLE_GAP_M }));
    this.street.setPhone({ positionM: 0 });
  }

  /** Moves the phone at a steady pace, without standing. */
  async moveTo(endM: number, metresPerSecond = 1.4) {
    while (this.street.phone.positionM < endM) {
      await this.clock.advance(500);
      this.street.setPhone({ positionM: Math.min(endM, this.street.phone.positionM + metresPerSecond / 2) });
    }
  }

  set(n: number, change: Partial<LampSetup>) {
    this.street.set(this.hwId(n), change);
  }

  /** Gives the lamp a schedule, as another phone would. */
  alterSchedule(n: number, schedule: Schedule) {
    const { mode, segments } = schedule;
    const time = segments.map((segment) => ({
      ...segment,
      startMinute: schedule.mode === "time" ? schedule.startMinute : 0,
    }));
    this.street.alter(this.hwId(n), mode === "time" ? { mode, time } : { mode, photo: segments });
  }

  device(n: number) {
    return devicesByHwId(this.site).get(this.hwId(n))!;
  }

  notes(n: number) {
    return notesOf(this.site, this.hwId(n));
  }

  observed(n: number) {
    return observationsOf(this.site, this.hwId(n));
  }

  /** The address that the phone has on record for it. */
  address(n: number) {
    return meshAddressOf(this.site, this.device(n));
  }

  alone(n: number) {
    return lampTarget(this.device(n).id);
  }

  status(n: number) {
    return lampStatus(this.engine.store, this.device(n));
  }

  /** What its row says under its status. */
  explanation(n: number) {
    const { store } = this.engine;
    return explainStatus(store, summarizeLamp(store, this.device(n)));
  }

  words() {
    return range(this.street.lamps.size).map((n) => this.status(n).word);
  }

  faults(n: number) {
    return findingsOf(this.site, this.device(n)).map(({ kind }) => kind);
  }

  log(n: number) {
    return logOf(this.site, this.alone(n));
  }

  forgetFrames() {
    this.street.restore({ ...this.street.save(), frames: [] });
  }

  /** The commands that reached the lamp. */
  got(n: number) {
    return this.street.frames().flatMap(({ hwId, command }) => (hwId === this.hwId(n) ? command : []));
  }

  /** Those of them that change a setting. */
  writesTo(n: number) {
    return this.got(n).filter((command) => !/^read|Test$/.test(command));
  }

  /** How often it was told to light. */
  testsOf(n: number) {
    return this.got(n).filter((command) => command === "startTest").length;
  }

  lamp(n: number) {
    return this.street.lamp(this.hwId(n));
  }

  /** The schedule that the simulated lamp really follows. */
  holds(n: number): Schedule | undefined {
    const { mode, time, photo } = this.lamp(n);
    if (mode === "photo") return { mode, segments: photo };
    const segments = time.map(({ durationMin, brightness }) => ({ durationMin, brightness }));
    return mode === "time" ? { mode, startMinute: time[0]!.startMinute, segments } : undefined;
  }
}
