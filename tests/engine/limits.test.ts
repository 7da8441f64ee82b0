// Rules at the edge of what other tests reach, judged by a lamp's status word, what it holds and what it was sent.

import { unjudgedParts } from "../../src/Lamps/LampHealth";
import { DUSK, EVENING, SHORT } from "../support/samples";
import { World } from "../support/World";

const HOUR_S = 3600;

async function confirmedLamp() {
  const world = await World.withGroup(1);
  await world.save(EVENING);
  world.forgetFrames();
  return world;
}

test.each([
  [59, "Confirmed", []],
  [-59, "Confirmed", []],
  [62, "Waiting", ["setClock"]],
  [-62, "Waiting", ["setClock"]],
])("a Time lamp whose clock is %i s off reads %s", async (clockOffsetS, word, writes) => {
  const world = await confirmedLamp();
  world.set(1, { clockOffsetS });
  await world.ended(world.lamps.readClock(world.group));
  expect(world.words()).toEqual([word]);
  await world.catchUp();
  expect([world.writesTo(1), world.words()]).toEqual([writes, ["Confirmed"]]);
});

test.each([
  [35.9, "only set right", DUSK],
  [-35.9, "only set right", DUSK],
  [36.1, "taken for a reset", EVENING],
  [-36.1, "taken for a reset", EVENING],
])("the clock of a lamp without read-back that is %d h off is %s", async (hours, _, schedule) => {
  const world = await World.open(1);
  world.set(1, { readsBack: false });
  world.group = { kind: "group", id: await world.edits.createGroup("Main Street") };
  await world.bind(1);
  await world.save(EVENING);
  world.alterSchedule(1, DUSK);
  world.set(1, { clockOffsetS: hours * HOUR_S });
  await world.ended(world.lamps.readClock(world.group));
  await world.catchUp();
  expect(world.holds(1)).toEqual(schedule);
  expect(Math.abs(world.lamp(1).clockOffsetS)).toBeLessThanOrEqual(1);
});

test("an import that replaces this phone's schedule ends its order, so a lamp changed elsewhere is left", async () => {
  const installer = await confirmedLamp();
  const office = await installer.secondPhone();
  await office.import(installer.export());
  installer.set(1, { reachable: false });
  await installer.save(SHORT);
  await installer.clock.advance(60_000);
  await office.save(DUSK);
  await installer.import(office.export(), "newer");

  const strangers = { ...SHORT, startMinute: 21 * 60 };
  installer.alterSchedule(1, strangers);
  installer.set(1, { reachable: true });
  await installer.catchUp();
  expect([installer.holds(1), installer.words()]).toEqual([strangers, ["Changed"]]);
});

test.each([
  ["removed", (world: World) => world.edits.removeAnyway(world.device(1).id)],
  ["unbound", (world: World) => world.edits.unbindAnyway(world.device(1))],
])("a new lamp avoids the mesh address of one that was %s without an answer", async (_, takeOffList) => {
  const usualAddress = (await World.withGroup(2)).lamp(2).meshAddress;
  const world = await World.withGroup(1);
  world.street.alter(world.hwId(1), { meshAddress: usualAddress });
  await world.check();
  world.set(1, { reachable: false });
  await takeOffList(world);

  world.street.load([{ hwId: world.hwId(2) }]);
  await world.bind(2);
  expect([null, usualAddress]).not.toContain(world.lamp(2).meshAddress);
  // A second join would mean that the two shared an address for a while.
  expect(world.writesTo(2)).toEqual(["meshAdd"]);
});

test("a lamp that answers a check but gives it no verdict is not listed, and its light is not judged until it gives one", async () => {
  const world = await confirmedLamp();
  const checked = world.walks.checkAsIWalk(world.group);
  await world.clock.until(() => world.got(1).includes("readData"));
  world.set(1, { fault: "refuse" });
  await world.clock.until(() => world.testsOf(1) === 1);
  world.set(1, { fault: null });
  await world.ended(checked);
  expect([world.lamp(1).lit, world.faults(1), unjudgedParts(world.site, world.device(1))]).toEqual([
    false,
    [],
    ["light"],
  ]);
  await world.check();
  expect(unjudgedParts(world.site, world.device(1))).toEqual([]);
});
