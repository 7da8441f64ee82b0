import * as fc from "fast-check";

import { needsUpdate } from "../../src/Lamps/LampStatus";
import { orderedGroups } from "../../src/Lamps/Site";
import { groupTarget, WHOLE_SITE, type GroupTarget, type LampTarget } from "../../src/Lamps/Target";
import { meshIdOf } from "../../src/Protocol/StandIn/Requests";
import { FAULTS } from "../../src/Simulator/SimulatedLamp";
import { MODBUS } from "../support/modbus/ModbusControllers";
import { modbusMeshIdOf } from "../support/modbus/ModbusProtocol";
import { DEFAULTS, DUSK, EVENING, range, SHORT } from "../support/samples";
import { STRANGERS_VALUES, StreetJudge } from "../support/StreetJudge";
import { STAND_IN, World } from "../support/World";

const LAMPS = 4;
const POLES = range(LAMPS);
const HOUR = 3_600_000;

interface Scene {
  world: World;
  judge: StreetJudge;
  group: GroupTarget | undefined;
  lamp: LampTarget | undefined;
  /** One or the other. */
  target: GroupTarget | LampTarget | undefined;
  n: number;
  /** Picks among a move's own choices. */
  pick: <T>(choices: readonly T[]) => T;
  /** Every export so far, from either phone. */
  files: string[];
}
type Moves = Record<string, (scene: Scene) => unknown>;

const polesOf = (world: World, { id }: GroupTarget | LampTarget) =>
  POLES.filter((n) => [world.device(n)?.id, world.device(n)?.groupId].includes(id));
const runIdIn = ({ world, pick }: Scene) => pick(world.engine.runs.getState())?.id ?? 0;

async function allowWhatCannotBeRead(world: World, judge: StreetJudge, purpose: "update" | "check") {
  const devices = world.walks.lampsThatCannotBeRead([WHOLE_SITE], purpose);
  for (const n of POLES) if (devices.includes(world.device(n))) judge.noteUsersSay(world, n);
  await world.walks.allowSendingAgain(devices);
}

/** By the name of the engine's action. */
const ACTIONS: Moves = {
  saveSchedule({ world, judge, target, pick }) {
    const alsoGroupIds =
      target?.kind === "group" && pick([0, 0, 0, 0, 1])
        ? [...world.site.groups.keys()].filter((id) => id !== target.id)
        : [];
    for (const each of target ? [target, ...alsoGroupIds.map(groupTarget)] : [])
      for (const n of polesOf(world, each)) judge.noteUsersSay(world, n, ["schedule"]);
    const typed = pick([EVENING, DUSK, SHORT]);
    const schedule = world.controllers.protocol.keptSchedule?.(typed) ?? typed;
    return target && world.lamps.saveSchedule(target, schedule, { alsoGroupIds });
  },
  setPowerMode({ world, judge, target, pick }) {
    for (const n of target ? polesOf(world, target) : []) judge.noteUsersSay(world, n, ["powerMode"]);
    return target && world.lamps.setPowerMode(target, pick(["high", "medium", "low"] as const));
  },
  returnToGroupSettings: ({ world, judge, lamp, n }) =>
    lamp &&
    world.device(n).groupId &&
    (judge.noteUsersSay(world, n), world.lamps.returnToGroupSettings(lamp.id)),
  syncClock: ({ world, target }) => target && world.lamps.syncClock(target),
  readClock: ({ world, target }) => target && world.lamps.readClock(target),
  readData: ({ world, target }) => target && world.lamps.readData(target),
  test: ({ world, target }) => target && world.lamps.test(target),
  inspect: ({ world, lamp, n }) => !lamp && world.lamps.inspect(world.hwId(n)),
  identify: ({ world, n }) => world.lamps.identify(world.hwId(n)),

  sendToTheRest: ({ world, target }) => world.walks.sendToTheRest([target ?? WHOLE_SITE]),
  updateAsIWalk: ({ world, group }) => world.walks.updateAsIWalk([group ?? WHOLE_SITE]),
  checkAsIWalk: ({ world, group }) => world.walks.checkAsIWalk(group ?? WHOLE_SITE),
  finishRound: ({ world }) => world.walks.finishRound(),
  allowSendingAgain: ({ world, judge, pick }) =>
    allowWhatCannotBeRead(world, judge, pick(["update", "check"] as const)),
  retry: (scene) => scene.world.engine.queue.retry(runIdIn(scene)),
  stop: (scene) => scene.world.engine.queue.stop(runIdIn(scene)),
  stopAll: ({ world }) => world.engine.queue.stopAll(),

  bind({ world, judge, group, lamp, n }) {
    if (!lamp) judge.noteUsersSay(world, n);
    return (
      !lamp && world.edits.bind({ hwId: world.hwId(n), name: "", defaults: DEFAULTS, group: group ?? null })
    );
  },
  replaceController({ world, judge, lamp, n }) {
    const free = POLES.find((other) => !world.device(other));
    return (
      lamp &&
      free &&
      (judge.noteUsersSay(world, free), world.edits.replaceController(world.device(n), world.hwId(free)))
    );
  },
  join: ({ world, judge, group, lamp, n }) =>
    group && lamp && (judge.noteUsersSay(world, n), world.edits.join(group.id, [lamp.id], group)),
  leave: ({ world, lamp, n }) => lamp && world.edits.leave(world.device(n)),
  removeAnyway: ({ world, lamp }) => lamp && world.edits.removeAnyway(lamp.id),
  unbind: ({ world, lamp, n }) => lamp && world.edits.unbind(world.device(n)),
  unbindAnyway: ({ world, lamp, n }) => lamp && world.edits.unbindAnyway(world.device(n)),
  renameLamp: ({ world, lamp, pick }) => lamp && world.edits.renameLamp(lamp.id, pick(["Gate", "Corner"])),
  createGroup: ({ world, pick }) => world.edits.createGroup(pick(["Main Street", "Harbour", "Quay"])),
  renameGroup: ({ world, group, pick }) =>
    group && world.edits.renameGroup(group.id, pick(["Main Street", "Harbour", "Quay"])),
  placeGroup: ({ world, group }) => group && world.edits.placeGroup(group.id, 0),
  deleteGroup: ({ world, group }) => group && world.edits.deleteGroup(group.id),
  dismissDamage: ({ world }) => world.edits.dismissDamage(),

  exportFile: ({ world, files }) => files.push(world.export()),
  noteExported: ({ world }) => world.files.noteExported(),
  reportFile: ({ world }) =>
    expect(world.files.reportFile(WHOLE_SITE).text.split("\r\n")).toHaveLength(world.site.devices.size + 2),
  applyImport: ({ world, files, pick }) =>
    world.import(pick(files), pick(["replace", "skip", "newer", "replace", "newer"] as const)),
};

const TROUBLES: Moves = {
  fault: ({ world, n, pick }) => world.set(n, { fault: pick(FAULTS) }),
  loseAcks: ({ world, n }) => world.set(n, { fault: "lostAck" }),
  mend: ({ world, n }) => world.set(n, { fault: null, reachable: true }),
  leaveRange: ({ world, n }) => world.set(n, { reachable: false }),
  bluetooth: ({ world, pick }) => world.street.setPhone({ bluetooth: pick(["on", "on", "off"] as const) }),
  background: ({ world, pick }) => world.engine.setForeground(pick([true, true, false])),
  travel: ({ world, pick }) => (world.clock.offsetMin = pick([60, 120])),
  jumpPhoneClock({ world, judge, pick }) {
    const errorMs = pick([0, 10_000, 3 * HOUR, -3 * HOUR]);
    // A phone can tell that its clock was set back, but not that it was set forward.
    if (errorMs > world.clockErrorMs + 60_000) for (const n of POLES) judge.noteChangeUnseen(n, [world]);
    world.clockErrorMs = errorMs;
  },
  fillDisk({ world, pick }) {
    let writesLeft = pick([0, 1, 2, 3]);
    world.storage.beforeWrite = () => writesLeft-- === 0 && Promise.reject(new Error("disk full"));
  },
  async kill({ world, judge }) {
    // What could not be stored dies with the app, and the lamps are known as of their earlier date.
    if (world.engine.store.unsavedReason.getState())
      for (const n of POLES) judge.noteChangeUnseen(n, [world]);
    await world.restart();
    judge.watchRuns(world);
  },
};

/** Nobody else can reach a lamp while a phone is linked to it. */
function byStranger(change: (scene: Scene, hwId: string) => unknown) {
  return (scene: Scene) => {
    const { world, judge, n } = scene;
    if (world.street.linkedLamps.has(world.street.lamps.get(world.hwId(n))!)) return;
    judge.noteChangeUnseen(n);
    change(scene, world.hwId(n));
  };
}

const OUTSIDE_CHANGES: Moves = {
  reset: byStranger(({ world }, hwId) => world.street.reset(hwId)),
  alterSchedule: byStranger(({ world, n }) => world.alterSchedule(n, STRANGERS_VALUES.schedule)),
  alterPowerMode: byStranger(({ world }, hwId) =>
    world.street.alter(hwId, { powerMode: STRANGERS_VALUES.powerMode }),
  ),
  alterAddress: byStranger(
    ({ world, n }, hwId) => world.lamp(n).meshId && world.street.alter(hwId, { meshAddress: 7 }),
  ),
  alterMesh: byStranger(({ world }, hwId) => world.street.alter(hwId, { meshId: 99, meshAddress: 7 })),
};

test("every action of the engine is a move", async () => {
  const world = await World.open(0);
  const actions = [world.lamps, world.walks, world.edits, world.files].flatMap((each) =>
    Object.getOwnPropertyNames(Object.getPrototypeOf(each)),
  );
  const partsOfOthers = ["constructor", "planImport", "lampsThatCannotBeRead", "startLeave", "regroup"];
  expect(actions.filter((name) => !(name in ACTIONS) && !partsOfOthers.includes(name))).toEqual([]);
});

test.each([
  ["one phone on the stand-in protocol", STAND_IN, meshIdOf, 1, {}],
  ["one phone on a protocol that cannot read back", MODBUS, modbusMeshIdOf, 1, {}],
  ["two phones that trade files, among changes made elsewhere", STAND_IN, meshIdOf, 2, OUTSIDE_CHANGES],
])(
  "with %s, no status or result is untrue, and a round settles everything",
  async (_, controllers, meshId, phoneCount, outside) => {
    const moves = { ...ACTIONS, ...TROUBLES, ...outside };
    const frequent = [
      "saveSchedule",
      "setPowerMode",
      "sendToTheRest",
      "applyImport",
      "exportFile",
      "join",
      "mend",
      "fault",
      ...Object.keys(outside),
    ];
    const move = fc.record({
      name: fc.constantFrom(...Object.keys(moves), ...frequent, ...frequent),
      phone: fc.nat(phoneCount - 1),
      n: fc.constantFrom(...POLES),
      groupPlace: fc.constantFrom(0, 0, 0, 1, 9),
      isForGroup: fc.boolean(),
      choice: fc.nat(419),
      thenMs: fc.constantFrom(0, 150, 700, 1250, 1400, 1550, 2000, 4500, 12_000),
    });

    const property = fc.asyncProperty(
      fc.array(move, { minLength: 10, maxLength: 50, size: "max" }),
      async (steps) => {
        const first = await World.withGroup(LAMPS, { controllers });
        await first.edits.createGroup("Harbour");
        await first.save(EVENING);
        first.set(LAMPS, { zeroCurrent: true });
        const files = [first.export()];
        const phones = phoneCount === 1 ? [first] : [first, await first.secondPhone()];
        await phones[1]?.import(files[0]!);
        const judge = new StreetJudge(phones, LAMPS, meshId);
        const watch = async (ms: number, isDone = () => false) => {
          await first.clock.advance(ms, () => (judge.look(), judge.complaints.length > 0 || isDone()));
          expect(judge.complaints).toEqual([]);
        };

        for (const { name, phone, n, groupPlace, isForGroup, choice, thenMs } of steps) {
          const world = phones[phone]!;
          const groupId = orderedGroups(world.site)[groupPlace]?.id;
          const [group, lamp] = [
            groupId ? groupTarget(groupId) : undefined,
            world.device(n) && world.alone(n),
          ];
          const pick = <T>(choices: readonly T[]) => choices[choice % choices.length]!;
          const scene = { world, judge, n, files, group, lamp, target: isForGroup ? group : lamp, pick };
          await Promise.resolve(moves[name]!(scene)).catch((error) =>
            expect(error.message).toMatch(/disk full|already a group/),
          );
          await watch(thenMs);
        }

        first.street.setPhone({ bluetooth: "on" });
        for (const n of POLES) first.set(n, { fault: null, reachable: true });
        for (const world of phones) {
          world.storage.beforeWrite = () => undefined;
          world.engine.setForeground(true);
        }
        const isIdle = () => phones.every((world) => world.isIdle);
        await watch(240_000, isIdle);
        for (const [place, world] of phones.entries()) {
          if (phoneCount > 1) await world.import(phones[1 - place]!.export());
        }
        for (const world of phones) {
          await world.walks.finishRound();
          await allowWhatCannotBeRead(world, judge, "check");
          await world.walks.checkAsIWalk(WHOLE_SITE);
          await watch(120_000, isIdle);
          expect([
            isIdle(),
            POLES.filter((n) => world.device(n) && needsUpdate(world.status(n))).map((n) =>
              world.explanation(n),
            ),
          ]).toEqual([true, []]);
          expect([...world.site.commandLog.values()].filter(({ status }) => status === "pending")).toEqual(
            [],
          );
          const places = POLES.flatMap((n) =>
            world.device(n)?.groupId && world.lamp(n).meshId === meshId(world.device(n).groupId!)
              ? `${world.lamp(n).meshId} ${world.lamp(n).meshAddress}`
              : [],
          );
          expect(places).toEqual([...new Set(places)]);
        }
      },
    );
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 20270106),
      numRuns: Number(process.env.RUNS ?? 100),
      // Shrinking a failure takes minutes.
      endOnFailure: !process.env.SHRINK,
    });
  },
);
