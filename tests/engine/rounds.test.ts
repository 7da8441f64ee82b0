// Which lamps count as checked, and what Finish makes of the others.

import { groupTarget, WHOLE_SITE, type GroupOrSite } from "../../src/Lamps/Target";
import { DUSK, EVENING, range } from "../support/samples";
import { World } from "../support/World";

const DAY = 86_400_000;

const poles = (world: World) => range(world.street.lamps.size);
const tests = (world: World) => poles(world).map((n) => world.testsOf(n));
const listed = (world: World) => poles(world).filter((n) => world.faults(n).length > 0);
const checked = (world: World) =>
  poles(world).filter((n) => !world.round().unchecked.includes(world.device(n)));

function ticked(world: World, target: GroupOrSite = WHOLE_SITE) {
  const { likelyWalkedPastIds } = world.walks.finishQuestion(target);
  return poles(world).filter((n) => likelyWalkedPastIds.includes(world.device(n).id));
}

/** A check's walk that comes within range of these poles only, and is still on. */
async function walkPast(world: World, inRange: number[], target: GroupOrSite = WHOLE_SITE) {
  for (const n of poles(world)) world.set(n, { reachable: inRange.includes(n) });
  const runId = await world.walks.checkAsIWalk(target);
  await world.clock.advance(15_000);
  return runId;
}

/** Lets days pass with the app closed. */
async function daysLater(world: World, days: number) {
  world.engine.queue.stopAll();
  await world.restart();
  await world.clock.advance(days * DAY);
}

describe("Finish", () => {
  test("after 5 of 40 asks about the rest, ticks none, and lists none", async () => {
    const world = await World.holding(EVENING, 40);
    await walkPast(world, range(5));
    expect(world.walks.finishQuestion(WHOLE_SITE).unchecked).toEqual(
      range(35).map((n) => world.device(n + 5)),
    );
    await world.finish();
    await world.clock.advance(1000);
    expect([listed(world), checked(world), world.isIdle]).toEqual([[], [], true]);
    expect(tests(world)).toEqual([...Array(5).fill(1), ...Array(35).fill(0)]);
  });

  test.each<[string, (world: World) => unknown]>([
    ["Bluetooth was off", (world) => world.street.setPhone({ bluetooth: "off" })],
    [
      "storage was full",
      (world) => (world.storage.beforeWrite = () => Promise.reject(new Error("disk full"))),
    ],
  ])("blames no lamp if %s", async (_, obstruct) => {
    const world = await World.holding(EVENING, 4);
    world.engine.queue.stop(await world.lamps.saveSchedule(world.group, DUSK));
    obstruct(world);
    await walkPast(world, range(4));
    world.storage.beforeWrite = () => undefined;
    expect([checked(world), ticked(world)]).toEqual([[], []]);
    await world.finish();
    expect([listed(world), world.holds(1)]).toEqual([[], EVENING]);
  });

  test("ticks a lamp that was dialled in vain, and up to three unheard ones between two checked poles", async () => {
    const world = await World.holding(EVENING, 14);
    world.set(13, { fault: "silent" });
    await walkPast(world, [2, 6, 11, 13]);
    expect(ticked(world)).toEqual([3, 4, 5, 13]);
    await world.finish();
    expect([listed(world), world.faults(4)]).toEqual([[3, 4, 5, 13], ["notAnswering"]]);
  });

  test("looks for gaps in each group by itself, in the order of the names", async () => {
    const world = await World.holding(EVENING, 8, undefined, 2);
    await world.edits.renameLamp(world.device(5).id, "Pole 10");
    await walkPast(world, [1, 3, 5, 7]);
    expect(ticked(world)).toEqual([2, 8]);
  });

  test("lists exactly the lamps that the user ticks", async () => {
    const world = await World.holding(EVENING, 4);
    await walkPast(world, [1, 3]);
    await world.finish(WHOLE_SITE, [4]);
    expect(listed(world)).toEqual([4]);
  });

  test("does not list a ticked lamp that was checked while the question was open", async () => {
    const world = await World.holding(EVENING, 4);
    await walkPast(world, [1, 3]);
    const question = world.walks.finishQuestion(WHOLE_SITE);
    world.set(2, { reachable: true });
    await world.clock.advance(10_000);
    await world.walks.finishRound(question, question.likelyWalkedPastIds);
    expect([question.likelyWalkedPastIds.length, listed(world), world.testsOf(2)]).toEqual([1, [], 1]);
  });

  test("lets the test of a dark lamp end, lists it, and leaves no round behind", async () => {
    const world = await World.holding(EVENING, 2);
    await world.check();
    world.set(1, { zeroCurrent: true });
    world.set(2, { reachable: false });
    const runId = await world.walks.checkAsIWalk(WHOLE_SITE);
    await world.clock.until(() => world.testsOf(1) === 2);
    await world.clock.advance(4000);
    expect(world.walks.finishQuestion(WHOLE_SITE).unchecked).toEqual([world.device(2)]);
    await world.finish();
    expect([await world.ended(runId), world.faults(1), checked(world)]).toEqual([["failed"], ["dark"], []]);
  });

  test("of a group ends neither the site's count nor its walk", async () => {
    const world = await World.holding(EVENING, 6, undefined, 2);
    world.set(5, { zeroCurrent: true });
    await walkPast(world, [1, 2, 4]);
    expect(ticked(world, world.group)).toEqual([]);
    await world.finish(world.group);
    expect([checked(world), listed(world), world.round(world.group).since]).toEqual([
      [1, 2, 4],
      [],
      undefined,
    ]);
    world.set(5, { reachable: true });
    await world.clock.advance(15_000);
    expect([checked(world), listed(world)]).toEqual([[1, 2, 4, 5], [5]]);
  });

  test("of one of two groups leaves the other's walk", async () => {
    const world = await World.holding(EVENING, 4, undefined, 2);
    for (const id of world.groupIds) await walkPast(world, [1, 3], groupTarget(id));
    await world.finish(world.group);
    for (const n of [2, 4]) world.set(n, { reachable: true });
    await world.clock.advance(15_000);
    expect([tests(world), world.isIdle]).toEqual([[1, 0, 1, 1], true]);
  });

  test.each<[string, (world: World, isOn: boolean) => unknown]>([
    ["a phone call", (world, isOn) => world.engine.setForeground(isOn)],
    ["Bluetooth", (world, isOn) => world.street.setPhone({ bluetooth: isOn ? "on" : "off" })],
    ["Stop", (world, isOn) => (isOn ? world.walks.checkAsIWalk(WHOLE_SITE) : world.engine.queue.stopAll())],
  ])("ticks no pole that was passed while %s had stopped the listening", async (_, listen) => {
    const world = await World.holding(EVENING, 8);
    await walkPast(world, [1]);
    await listen(world, false);
    await world.clock.advance(5000);
    for (const n of [5, 7]) world.set(n, { reachable: true });
    await listen(world, true);
    await world.clock.advance(15_000);
    expect([checked(world), ticked(world)]).toEqual([[1, 5, 7], [6]]);
  });

  test("leaves a dark lamp whose test then loses its link as Not checked yet", async () => {
    const world = await World.holding(EVENING, 2);
    world.set(1, { zeroCurrent: true });
    world.set(2, { reachable: false });
    await world.walks.checkAsIWalk(WHOLE_SITE);
    await world.clock.until(() => world.got(1).includes("readTest"));
    await world.finish();
    expect(listed(world)).toEqual([]);
    world.set(1, { reachable: false });
    await world.clock.until(() => world.isIdle);
    expect(world.faults(1)).toEqual(["notCheckedYet"]);
  });
});

describe("a round", () => {
  test("survives Stop, which lists nothing, a restart and a night, and goes on with the rest", async () => {
    const world = await World.holding(EVENING, 4);
    world.set(4, { fault: "silent" });
    await walkPast(world, [1, 3, 4]);
    const { since } = world.round();
    await daysLater(world, 1);
    expect([checked(world), listed(world), world.round().since]).toEqual([[1, 3], [], since]);
    world.set(4, { fault: null });
    const runId = await walkPast(world, range(4));
    expect([await world.ended(runId), tests(world)]).toEqual([
      ["ok", "ok"],
      [1, 1, 1, 1],
    ]);
    expect(world.round().since).toBeUndefined();
  });

  test.each([
    [3.9, [1, 1, 1], []],
    [4.1, [2, 2, 1], [1]],
  ])("that was stopped %d days ago is taken up only within four", async (days, lit, found) => {
    const world = await World.holding(EVENING, 3);
    await walkPast(world, [1, 2]);
    world.set(1, { zeroCurrent: true });
    await daysLater(world, days);
    await walkPast(world, range(3));
    expect([tests(world), listed(world)]).toEqual([lit, found]);
  });

  test("checks a pole that needs a visit once on each new walk, so that it leaves the list when mended", async () => {
    const world = await World.holding(EVENING, 3);
    world.set(1, { zeroCurrent: true });
    world.engine.queue.stop(await walkPast(world, [1, 2]));
    expect([listed(world), tests(world)]).toEqual([[1], [1, 1, 0]]);
    world.set(1, { zeroCurrent: false });
    await walkPast(world, [1, 2]);
    expect([listed(world), tests(world)]).toEqual([[], [2, 1, 0]]);
  });

  test("does not count lamps that a walk only updated", async () => {
    const world = await World.holding(EVENING, 6, undefined, 2);
    world.set(5, { zeroCurrent: true });
    const checkId = await walkPast(world, [1, 2], world.group);
    for (const n of [4, 5, 6]) world.set(n, { reachable: true });
    world.engine.queue.stop(await world.lamps.saveSchedule(groupTarget(world.groupIds[1]!), DUSK));
    await world.ended(world.walks.updateAsIWalk([WHOLE_SITE]));
    expect([checked(world), world.summary(checkId)!.counts.ok]).toEqual([[1, 2], 2]);
    expect([tests(world), world.holds(5)]).toEqual([[1, 1, 0, 0, 0, 0], DUSK]);
  });

  test("of a group that was stopped does not narrow a check from Home", async () => {
    const world = await World.holding(EVENING, 4, undefined, 2);
    world.engine.queue.stop(await walkPast(world, [1], world.group));
    await walkPast(world, range(4));
    expect(tests(world)).toEqual([1, 1, 1, 1]);
  });

  test("of the site that was stopped does not widen a group's check", async () => {
    const world = await World.holding(EVENING, 4, undefined, 2);
    world.engine.queue.stop(await walkPast(world, [1]));
    await walkPast(world, range(4), world.group);
    expect(tests(world)).toEqual([1, 1, 0, 0]);
  });

  test("blames no lamp that answered an update after a restart", async () => {
    const world = await World.holding(EVENING, 3);
    await walkPast(world, [1, 3]);
    await world.restart();
    world.engine.queue.stop(await world.lamps.saveSchedule(world.group, DUSK));
    world.set(2, { reachable: true });
    await world.ended(world.walks.updateAsIWalk([WHOLE_SITE]));
    expect([checked(world), ticked(world), world.holds(2)]).toEqual([[1, 3], [], DUSK]);
  });

  test("whose walk gives up after ten idle minutes lists nothing, and stays", async () => {
    const world = await World.holding(EVENING, 3);
    await walkPast(world, [1, 3]);
    await world.clock.advance(600_000);
    expect([world.isIdle, listed(world), checked(world), ticked(world)]).toEqual([true, [], [1, 3], [2]]);
    expect(tests(world)).toEqual([1, 0, 1]);
  });

  test("starts anew once its last unchecked lamp is unbound", async () => {
    const world = await World.holding(EVENING, 2);
    const runId = await walkPast(world, [1]);
    await world.edits.unbindAnyway(world.device(2));
    await world.ended(runId);
    await world.check();
    expect([world.round().since, tests(world)]).toEqual([undefined, [2, 0]]);
  });

  test("does not finish itself before a pole that needs a visit is checked again, if that is in range", async () => {
    const world = await World.holding(EVENING, 2);
    world.set(1, { zeroCurrent: true });
    world.engine.queue.stop(await walkPast(world, [1]));
    world.set(1, { zeroCurrent: false });
    await walkPast(world, [1, 2]);
    expect([listed(world), checked(world), tests(world)]).toEqual([[], [], [2, 1]]);
  });

  test("brings a Save made meanwhile to a lamp that it has checked", async () => {
    const world = await World.holding(EVENING, 2);
    await walkPast(world, [1]);
    world.set(1, { reachable: false });
    await world.save(DUSK);
    world.set(1, { reachable: true });
    await world.clock.advance(10_000);
    expect([checked(world), world.holds(1)]).toEqual([[1], DUSK]);
  });

  test("of the site counts a group that was checked from its own page", async () => {
    const world = await World.holding(EVENING, 6, undefined, 2);
    world.engine.queue.stop(await walkPast(world, [1, 4]));
    await world.ended(walkPast(world, [1, 2, 3], world.group));
    expect([checked(world), tests(world)]).toEqual([
      [1, 2, 3, 4],
      [1, 1, 1, 1, 0, 0],
    ]);
    await world.ended(walkPast(world, [1, 2, 3], world.group));
    expect([checked(world), tests(world)]).toEqual([
      [1, 2, 3, 4],
      [2, 2, 2, 1, 0, 0],
    ]);
  });

  test("that was stopped counts Check this pole, and ends with the last one", async () => {
    const world = await World.holding(EVENING, 3);
    world.engine.queue.stop(await walkPast(world, [1]));
    for (const n of [2, 3]) world.set(n, { reachable: true });
    await world.ended(world.lamps.check(world.device(2).id));
    expect(checked(world)).toEqual([1, 2]);
    await world.ended(world.lamps.check(world.device(3).id));
    expect([checked(world), world.walks.endedRounds.getState()[""]]).toEqual([
      [],
      expect.objectContaining({ total: 3, unchecked: [] }),
    ]);
  });

  test("does not come back next month with Check this pole", async () => {
    const world = await World.holding(EVENING, 2);
    await walkPast(world, [1]);
    await daysLater(world, 5);
    await world.ended(world.lamps.check(world.device(1).id));
    expect(checked(world)).toEqual([]);
  });

  test("is begun neither by Check this pole nor by the check that ends a binding", async () => {
    const world = await World.open(2);
    world.group = groupTarget(await world.edits.createGroup("Harbour"));
    for (const n of [1, 2]) await world.bind(n);
    world.set(1, { zeroCurrent: true });
    await world.ended(world.lamps.check(world.device(1).id));
    expect([checked(world), listed(world), tests(world)]).toEqual([[], [1], [2, 1]]);
  });
});

describe("a check whose link breaks", () => {
  async function brokenDuringTest() {
    const world = await World.holding(EVENING, 2);
    world.set(1, { batteryV: 10.4 });
    world.set(2, { reachable: false });
    await world.walks.checkAsIWalk(WHOLE_SITE);
    await world.clock.until(() => world.got(1).includes("readData"));
    world.set(1, { fault: "drop" });
    await world.clock.advance(2000);
    return world;
  }

  test("keeps what was measured, and is not whole", async () => {
    const world = await brokenDuringTest();
    expect([world.faults(1), checked(world), world.lamp(1).lit]).toEqual([["lowBattery"], [], false]);
  });

  test("goes on where it was left", async () => {
    const world = await brokenDuringTest();
    world.set(1, { fault: null });
    await world.clock.advance(20_000);
    expect([checked(world), world.lamp(1).lit]).toEqual([[1], true]);
    expect(world.got(1).filter((command) => command === "readData")).toHaveLength(1);
  });
});

test.each([
  ["three hours", DAY / 8],
  ["a year", 365 * DAY],
])("a round counts no check of the last one, made while the phone was %s ahead", async (_, errorMs) => {
  const world = await World.holding(EVENING, 3);
  world.clockErrorMs = errorMs;
  await walkPast(world, range(3));
  world.clockErrorMs = 0;
  world.set(2, { zeroCurrent: true });
  await walkPast(world, [1, 2]);
  expect([tests(world), checked(world), listed(world)]).toEqual([[2, 2, 1], [1, 2], [2]]);
});
