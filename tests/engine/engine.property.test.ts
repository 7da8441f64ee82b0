import * as fc from "fast-check";

import { meshIdOf } from "../../src/Bluetooth/Protocol/Requests";
import { POWER_MODES } from "../../src/Lamps/Records";
import { heldSchedule, sameSchedule, wantedPowerMode, wantedSchedule } from "../../src/Lamps/Schedule";
import { groupOf, notesOf, orderedGroups, type Owner } from "../../src/Lamps/Site";
import { FAULTS } from "../../src/Simulator/SimulatedLamp";
import { DEFAULTS, DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const LAMPS = 4;
const pole = fc.integer({ min: 1, max: LAMPS });

interface Scene {
  world: World;
  group: Owner | undefined;
  lamp: Owner | undefined;
  n: number;
  /** Picks among a move's own choices. */
  pick: <T>(choices: readonly T[]) => T;
  files: string[];
}

const MOVES = {
  saveGroup: ({ world, group, pick }) =>
    group && world.lamps.saveSchedule(group, pick([EVENING, DUSK, SHORT])),
  saveLamp: ({ world, lamp, pick }) => lamp && world.lamps.saveSchedule(lamp, pick([EVENING, DUSK, SHORT])),
  powerGroup: ({ world, group, pick }) =>
    group && world.lamps.setPowerMode(group, pick(POWER_MODES.slice(0, 2))),
  powerLamp: ({ world, lamp, pick }) => lamp && world.lamps.setPowerMode(lamp, pick(POWER_MODES.slice(0, 2))),
  sync: ({ world, group }) => group && world.lamps.syncClock(group),
  read: ({ world, lamp }) => lamp && world.lamps.readData(lamp),
  catchUp: ({ world, group }) => group && world.lamps.sendToTheRest(group.id),
  walk: ({ world, group }) => group && world.lamps.updateAsIWalk(group.id),
  retry: ({ world, pick }) => world.engine.queue.retry(pick(world.engine.queue.views.getState())?.id ?? 0),
  stop: ({ world, pick }) => world.engine.queue.stop(pick(world.engine.queue.views.getState())?.id ?? 0),
  move: ({ world, group, lamp }) => group && lamp && world.edits.join(group.id, [lamp.id], group),
  leave: ({ world, lamp, n }) => lamp && world.edits.leave(world.device(n), lamp),
  removeAnyway: ({ world, lamp }) => lamp && world.edits.removeAnyway(lamp.id),
  unbindOrBind: ({ world, group, lamp, n, pick }) =>
    lamp
      ? world.edits[pick(["unbind", "unbindAnyway"] as const)](world.device(n))
      : world.edits.bind({ hwId: mac(n), name: "", defaults: DEFAULTS, group: group ?? null }),
  replaceGroup: async ({ world, group }) => {
    if (group) await world.edits.deleteGroup(group.id);
    await world.edits.createGroup(`Street ${world.clock.now()}`.slice(0, 20) + world.site.groups.size);
  },
  export: ({ world, files }) => files.push(world.edits.exportFile().text),
  import: ({ world, files, pick }) => {
    const plan = world.edits.planImport(new TextEncoder().encode(pick(files)));
    return world.edits.applyImport(plan, new Set(plan.conflicts.map(({ key }) => key)));
  },
  fault: ({ world, n, pick }) => world.set(n, { fault: pick(FAULTS) }),
  loseAcks: ({ world, n }) => world.set(n, { fault: "lostAck" }),
  mend: ({ world, n }) => world.set(n, { fault: null, reachable: true }),
  leaveRange: ({ world, n }) => world.set(n, { reachable: false }),
  bluetooth: ({ world, pick }) => world.street.setPhone({ bluetooth: pick(["on", "on", "off"] as const) }),
  background: ({ world, pick }) => world.engine.queue.setForeground(pick([true, true, false])),
  travel: ({ world, pick }) => (world.clock.offsetMin = pick([60, 120])),
  fillDisk: ({ world, pick }) => {
    let writesLeft = pick([0, 1, 2, 3]);
    world.storage.beforeWrite = () => writesLeft-- === 0 && Promise.reject(new Error("disk full"));
  },
  kill: ({ world }) => world.restart(),
} satisfies Record<string, (scene: Scene) => unknown>;

const move = fc.record({
  name: fc.constantFrom(...(Object.keys(MOVES) as (keyof typeof MOVES)[])),
  n: pole,
  groupPlace: fc.constantFrom(0, 0, 1),
  choice: fc.nat(59),
  thenMs: fc.constantFrom(0, 150, 700, 1250, 1400, 1550, 2000, 4500, 12_000),
});

/** The first thing that the app claims and the street contradicts. */
function findLie(world: World) {
  const addresses = new Set<string>();
  for (const n of range(LAMPS)) {
    const device = world.device(n);
    if (!device) continue;
    const real = world.lamp(n);
    const { doubts } = notesOf(world.site, device.id);
    if (device.mode && !doubts.schedule && !sameSchedule(heldSchedule(world.site, device), world.holds(n)))
      return `${n}: schedule`;
    if (device.powerMode && !doubts.powerMode && device.powerMode !== real.powerMode)
      return `${n}: power mode`;

    const group = groupOf(world.site, device);
    if (!group) continue;
    if (device.meshAddress !== null && addresses.has(group.id + device.meshAddress))
      return `${n}: shared address`;
    addresses.add(group.id + device.meshAddress);
    if (world.status(n).word !== "Confirmed") continue;
    const schedule = wantedSchedule(world.site, group);
    if (schedule && !sameSchedule(schedule, world.holds(n))) return `${n}: Confirmed without the schedule`;
    if (schedule?.mode === "time" && Math.abs(real.clockOffsetS) > 2)
      return `${n}: Confirmed without the time`;
    if ((wantedPowerMode(group) ?? real.powerMode) !== real.powerMode)
      return `${n}: Confirmed without the power mode`;
    if (real.meshId !== meshIdOf(group.id) || real.meshAddress !== device.meshAddress)
      return `${n}: Confirmed outside the mesh`;
  }
  return undefined;
}

test("no lamp ever reads Confirmed without its group's settings, and one catch-up settles everything", async () => {
  const property = fc.asyncProperty(
    fc.array(move, { minLength: 10, maxLength: 45, size: "max" }),
    async (moves) => {
      const world = await World.withGroup(LAMPS);
      await world.edits.createGroup("Harbour");
      await world.save(EVENING);
      const files = [world.edits.exportFile().text];
      const watch = async (ms: number, isDone = () => false) => {
        await world.clock.advance(ms, () => findLie(world) !== undefined || isDone());
        expect(findLie(world)).toBeUndefined();
      };

      for (const { name, n, groupPlace, choice, thenMs } of moves) {
        const groupId = orderedGroups(world.site)[groupPlace]?.id;
        const scene: Scene = {
          world,
          n,
          files,
          group: groupId ? { type: "group", id: groupId } : undefined,
          lamp: world.device(n) && world.alone(n),
          pick: (choices) => choices[choice % choices.length]!,
        };
        await Promise.resolve(MOVES[name](scene)).catch((error) =>
          expect(error.message).toMatch(/disk full|already a group/),
        );
        await watch(thenMs);
      }

      world.storage.beforeWrite = () => undefined;
      world.street.setPhone({ bluetooth: "on" });
      world.engine.queue.setForeground(true);
      for (const n of range(LAMPS)) world.set(n, { fault: null, reachable: true });
      await watch(120_000, () => world.isIdle);
      for (const groupId of world.site.groups.keys()) world.lamps.sendToTheRest(groupId);
      await watch(60_000, () => world.isIdle);
      expect(world.isIdle).toBe(true);
      for (const n of range(LAMPS)) if (world.device(n)?.groupId) expect(world.status(n).owed).toEqual([]);
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20270106),
    numRuns: Number(process.env.RUNS ?? 150),
  });
});
