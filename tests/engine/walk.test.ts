import { groupTarget, WHOLE_SITE } from "../../src/Lamps/Target";
import { DUSK, EVENING, mac, range } from "../support/samples";
import { World } from "../support/World";

/** A group that is owed a schedule which reached nobody. */
async function owedGroup(lamps: number) {
  const world = await World.withGroup(lamps);
  world.engine.queue.stop(await world.lamps.saveSchedule(world.group, EVENING));
  return world;
}

describe("Update as I walk", () => {
  test("gives six groups one schedule in one pass, each lamp on one connection", async () => {
    const world = await World.withGroup(120, undefined, 6);
    world.spreadOut();
    await world.ended(
      world.lamps.saveSchedule(world.group, EVENING, { alsoGroupIds: world.groupIds.slice(1) }),
    );
    expect(world.words().filter((word) => word === "Confirmed")).toHaveLength(3);

    const dial = jest.spyOn(world.radio, "dial");
    const runId = world.walks.updateAsIWalk([WHOLE_SITE]);
    await world.moveTo(119 * 30);
    expect([world.isRunning(runId), world.words()]).toEqual([false, Array(120).fill("Confirmed")]);
    expect(range(120).map((n) => world.holds(n))).toEqual(Array(120).fill(EVENING));
    expect(dial).toHaveBeenCalledTimes(117);
  });

  test("is widened by a second, and leaves a third group alone", async () => {
    const world = await World.withGroup(3, undefined, 3);
    const [, second, third] = world.groupIds;
    world.engine.queue.stop(
      await world.lamps.saveSchedule(world.group, DUSK, { alsoGroupIds: [second!, third!] }),
    );
    const runId = world.walks.updateAsIWalk([world.group]);
    expect(world.walks.updateAsIWalk([groupTarget(second!)])).toBe(runId);
    expect([await world.ended(runId), range(3).map((n) => world.holds(n))]).toEqual([
      ["ok", "ok"],
      [DUSK, DUSK, undefined],
    ]);
  });

  test("delivers the leave that an ungrouped lamp is owed", async () => {
    const world = await World.withGroup(2);
    await world.edits.removeAnyway(world.device(2).id);
    expect([await world.ended(world.walks.updateAsIWalk([WHOLE_SITE])), world.lamp(2).meshAddress]).toEqual([
      ["ok"],
      null,
    ]);
  });

  test("tries a missed lamp again after a growing pause, and leaves one that refused", async () => {
    const world = await owedGroup(2);
    world.set(1, { fault: "drop" });
    world.set(2, { fault: "refuse" });
    const runId = world.walks.updateAsIWalk([world.group]);
    await world.clock.until(() => world.got(1).length === 4);
    const [a, b, c, d] = world.street.frames().flatMap(({ hwId, at }) => (hwId === mac(1) ? at : []));
    expect([b! - a!, c! - b!, d! - c!].map((gap) => Math.floor(gap / 5000) * 5)).toEqual([5, 10, 20]);
    world.set(1, { fault: null });
    expect(await world.ended(runId)).toEqual(["ok", "failed"]);
    expect(world.writesTo(2)).toEqual(["timeSchedule", "setClock"]);
  });

  test("ends after ten minutes in which no lamp was served, and says who is left and why", async () => {
    const world = await owedGroup(2);
    world.set(2, { reachable: false });
    const runId = world.walks.updateAsIWalk([world.group]);
    await world.clock.advance(599_000);
    expect(world.isRunning(runId)).toBe(true);
    await world.clock.advance(5000);
    expect(world.results(runId)).toMatchObject([{ status: "ok" }, { reason: "Not in range or powered off" }]);
  });

  test("gives a dead lamp its reason at Stop", async () => {
    const world = await owedGroup(2);
    world.set(2, { reachable: false });
    const runId = world.walks.updateAsIWalk([world.group]);
    await world.clock.advance(20_000);
    world.engine.queue.stopAll();
    expect([await world.ended(runId), world.explanation(2)]).toEqual([
      ["ok", "timeout"],
      expect.stringContaining("Not in range"),
    ]);
  });

  test("lets another command in between its lamps", async () => {
    const world = await owedGroup(20);
    const walkId = world.walks.updateAsIWalk([world.group]);
    await world.clock.advance(1500);
    expect(await world.ended(world.lamps.readData(world.alone(20)))).toEqual(["ok"]);
    expect(world.results(walkId).filter((result) => !result).length).toBeGreaterThan(8);
  });

  test("brings a Save made meanwhile to the lamps that were already passed", async () => {
    const world = await owedGroup(2);
    world.set(2, { reachable: false });
    const runId = world.walks.updateAsIWalk([world.group]);
    await world.clock.advance(5000);
    world.set(1, { reachable: false });
    await world.save(DUSK);
    for (const n of [1, 2]) world.set(n, { reachable: true });
    await world.ended(runId);
    expect([world.holds(1), world.holds(2)]).toEqual([DUSK, DUSK]);
  });
});

describe("Check as I walk", () => {
  const listOf = (world: World) =>
    Object.fromEntries(
      range(world.street.lamps.size).flatMap((n) =>
        world.faults(n).length > 0 ? [[n, world.faults(n).join()]] : [],
      ),
    );

  test("lists every fault of forty poles and no good lamp, in one pass with a kill halfway", async () => {
    const world = await World.withGroup(40);
    await world.save(EVENING);
    world.spreadOut();
    for (const n of [4, 31]) world.set(n, { zeroCurrent: true });
    for (const n of [9, 40]) world.set(n, { batteryV: 10.4 });
    world.set(17, { reachable: false });
    world.set(22, { fault: "silent" });
    world.set(25, { fault: "refuse" });
    world.set(28, { fault: "forget", clockOffsetS: 900 });
    world.set(12, { clockOffsetS: -400 });
    world.street.reset(mac(35));
    world.forgetFrames();

    await world.walks.checkAsIWalk(world.group);
    await world.moveTo(20 * 30);
    await world.restart();
    expect(world.round()).toMatchObject({ total: 40, unchecked: { length: 19 } });
    await world.walks.checkAsIWalk(world.group);
    await world.moveTo(39 * 30);
    await world.finish(world.group);
    await world.restart();

    expect(listOf(world)).toEqual({
      4: "dark",
      9: "lowBattery",
      17: "notAnswering",
      22: "notAnswering",
      25: "wontKeepSettings,notCheckedYet",
      28: "wontKeepSettings",
      31: "dark",
      40: "lowBattery",
    });
    expect([world.holds(35), Math.abs(world.lamp(12).clockOffsetS) <= 1, world.round().since]).toEqual([
      EVENING,
      true,
      undefined,
    ]);
    expect(range(40).filter((n) => world.testsOf(n) > 1)).toEqual([]);

    for (const n of range(40))
      world.set(n, { zeroCurrent: false, batteryV: 12.5, reachable: true, fault: null, positionM: null });
    expect([await world.check(), listOf(world)]).toEqual([Array(40).fill("ok"), {}]);
  });

  test("ends by itself when all have answered, and a second round checks them all again", async () => {
    const world = await World.withGroup(2);
    world.set(2, { batteryV: 10.4 });
    for (const rounds of [1, 2]) {
      expect([await world.check(), world.round().since]).toEqual([["ok", "failed"], undefined]);
      expect(world.testsOf(1)).toBe(rounds);
    }
  });

  test("keeps the last finding of a lamp that it did not reach, and only a whole check takes it off the list", async () => {
    const world = await World.withGroup(1);
    world.set(1, { zeroCurrent: true });
    await world.check();
    world.set(1, { reachable: false });
    await world.walks.checkAsIWalk(WHOLE_SITE);
    await world.finish(WHOLE_SITE, [1]);
    world.set(1, { reachable: true, fault: "corrupt" });
    await world.ended(world.lamps.readClock(world.group));
    expect(world.faults(1)).toEqual(["dark", "notAnswering"]);
    world.set(1, { fault: null });
    await world.ended(world.lamps.readClock(world.group));
    expect(world.faults(1)).toEqual(["dark", "notCheckedYet"]);
    await world.check();
    expect(world.faults(1)).toEqual(["dark"]);
  });

  test("for one group says nothing of another, also while a walk updates both", async () => {
    const world = await World.withGroup(4, undefined, 2);
    for (const n of [2, 4]) world.set(n, { reachable: false });
    world.engine.queue.stop(await world.lamps.saveSchedule(groupTarget(world.groupIds[1]!), DUSK));
    world.walks.updateAsIWalk([WHOLE_SITE]);
    await world.walks.checkAsIWalk(world.group);
    await world.clock.advance(10_000);
    expect(world.walks.finishQuestion(world.group).unchecked).toEqual([world.device(2)]);
    await world.finish(world.group, [2]);
    expect([listOf(world), world.holds(3), world.lamp(3).lit]).toEqual([{ 2: "notAnswering" }, DUSK, false]);
  });

  test("that starts during an update also checks the lamps that the update has left or is serving", async () => {
    const world = await owedGroup(3);
    world.set(1, { fault: "refuse" });
    for (const n of [2, 3]) world.set(n, { reachable: false });
    world.walks.updateAsIWalk([world.group]);
    await world.clock.advance(5000);
    world.set(2, { reachable: true });
    await world.clock.until(() => world.got(2).length > 0);
    await world.walks.checkAsIWalk(world.group);
    await world.clock.advance(10_000);
    expect(world.round().unchecked.map(({ name }) => name)).toEqual(["Pole 3"]);
  });

  test("does not list a lamp that is answering as Finish is tapped", async () => {
    const world = await World.withGroup(1);
    await world.walks.checkAsIWalk(WHOLE_SITE);
    await world.clock.until(() => world.got(1).includes("readData"));
    expect(world.walks.finishQuestion(WHOLE_SITE).unchecked).toEqual([]);
    await world.finish();
    expect(world.faults(1)).toEqual([]);
  });
});
