import { POLE_GAP_M } from "../../src/Simulator/Street";
import { DUSK, EVENING, range } from "../support/samples";
import { World } from "../support/World";

/** A group that is owed a schedule which reached nobody. */
async function owedGroup(lamps: number) {
  const world = await World.withGroup(lamps);
  world.engine.queue.stop(await world.lamps.saveSchedule(world.group, EVENING));
  return world;
}

test("one walk along forty poles confirms them all, each on one connection", async () => {
  const world = await World.withGroup(40);
  for (const n of range(40)) world.set(n, { positionM: (n - 1) * POLE_GAP_M });
  await world.save(EVENING);
  await world.ended(world.lamps.setPowerMode(world.group, "intelligent"));
  expect(world.words().filter((word) => word === "Confirmed")).toHaveLength(5);

  const dial = jest.spyOn(world.radio, "dial");
  const runId = world.lamps.updateAsIWalk(world.group.id);
  for (const n of range(40)) {
    world.street.setPhone({ positionM: n * POLE_GAP_M });
    await world.clock.advance(20_000);
  }
  expect(world.run(runId)!.running).toBe(false);
  expect(world.words()).toEqual(Array(40).fill("Confirmed"));
  expect(range(40).map((n) => [world.holds(n), world.lamp(n).powerMode])).toEqual(
    Array(40).fill([EVENING, "intelligent"]),
  );
  expect(dial).toHaveBeenCalledTimes(35);
});

test("a missed lamp is tried again after a growing pause, and one that refused is left", async () => {
  const world = await owedGroup(2);
  world.set(1, { fault: "drop" });
  world.set(2, { fault: "refuse" });
  const runId = world.lamps.updateAsIWalk(world.group.id);
  await world.clock.until(() => world.got(1).length === 4);
  const [a, b, c, d] = world.street
    .frames()
    .flatMap(({ hwId, at }) => (hwId === world.device(1).hwId ? at : []));
  expect([b! - a!, c! - b!, d! - c!].map((gap) => Math.floor(gap / 5000) * 5)).toEqual([5, 10, 20]);
  world.set(1, { fault: null });
  expect(await world.ended(runId)).toEqual(["ok", "failed"]);
  expect(world.got(2)).toEqual(["timeSchedule", "setClock"]);
});

test("it ends after ten minutes without progress, and says who is left and why", async () => {
  const world = await owedGroup(2);
  world.set(2, { reachable: false });
  const runId = world.lamps.updateAsIWalk(world.group.id);
  await world.clock.advance(599_000);
  expect(world.run(runId)!.running).toBe(true);
  await world.clock.advance(5000);
  expect([...world.run(runId)!.results.values()]).toMatchObject([
    { status: "ok" },
    { error: "Not in range or powered off" },
  ]);
});

test("another command gets in between its lamps", async () => {
  const world = await owedGroup(20);
  const walkId = world.lamps.updateAsIWalk(world.group.id);
  await world.clock.advance(1500);
  expect(await world.ended(world.lamps.readData(world.alone(20)))).toEqual(["ok"]);
  expect(world.run(walkId)!.unfinished).toBeGreaterThan(8);
});

test("a Save during the walk reaches the lamps that were already passed", async () => {
  const world = await owedGroup(2);
  world.set(2, { reachable: false });
  const runId = world.lamps.updateAsIWalk(world.group.id);
  await world.clock.advance(5000);
  world.set(1, { reachable: false });
  await world.save(DUSK);
  for (const n of [1, 2]) world.set(n, { reachable: true });
  await world.ended(runId);
  expect([world.holds(1), world.holds(2)]).toEqual([DUSK, DUSK]);
});
