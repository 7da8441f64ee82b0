import { suggestName } from "../../src/Lamps/NameSuggestion";
import type { LampSetup } from "../../src/Simulator/SimulatedLamp";
import { DEFAULTS, DUSK, EVENING, mac } from "../support/samples";
import { World } from "../support/World";

/** A group that has chosen EVENING, and a controller that is not bound yet. */
async function newController(setup: Partial<LampSetup> = {}) {
  const world = await World.holding(EVENING, 0);
  world.street.load([{ hwId: mac(1), ...setup }]);
  return world;
}

/** As the screens do it: a tap reads and lights the controller, and Save binds it. */
async function tapAndSave(world: World) {
  const runId = world.lamps.inspect(mac(1));
  await world.ended(runId);
  await world.edits.bind({
    ...world.results(runId)[0]!.found,
    hwId: mac(1),
    name: "Pole 1",
    group: world.group,
  });
  await world.clock.until(() => world.isIdle);
}

async function bindAs(names: string[]) {
  const world = await World.open(0);
  for (const [n, name] of names.entries())
    await world.edits.bind({ hwId: mac(n + 1), name, defaults: DEFAULTS, group: null });
  return world;
}

describe("binding", () => {
  test("starts with a tap that lights the lamp and stores nothing", async () => {
    const world = await newController();
    const before = world.site;
    expect(await world.ended(world.lamps.inspect(mac(1)))).toEqual(["ok"]);
    expect([world.site, world.writesTo(1), world.lamp(1).lit]).toEqual([before, [], true]);
  });

  test.each([
    [{}, []],
    [{ zeroCurrent: true }, ["dark"]],
    [{ batteryV: 10.4 }, ["lowBattery"]],
    [{ batteryV: 13.8, loadedBatteryV: 10.2 }, ["lowBattery"]],
  ])("a lamp with %j gives it the group's settings, and finds %j at the pole", async (setup, faults) => {
    const world = await newController(setup);
    await tapAndSave(world);
    expect([world.faults(1), world.words(), world.holds(1)]).toEqual([faults, ["Confirmed"], EVENING]);
  });

  test("records the battery at rest, although the tap has lit the lamp", async () => {
    const world = await newController({ batteryV: 13.8, loadedBatteryV: 12.2 });
    await tapAndSave(world);
    expect(world.site.readings.get(world.device(1).id)).toMatchObject([{ batteryV: 13.8 }]);
  });

  test("a lamp that has gone out of range is finished by a walk", async () => {
    const world = await newController({ reachable: false });
    await world.bind(1);
    expect([world.words(), world.faults(1)]).toEqual([["Waiting"], ["notCheckedYet"]]);
    await world.restart();
    world.set(1, { reachable: true });
    await world.ended(world.walks.updateAsIWalk([world.group]));
    expect([world.words(), world.holds(1)]).toEqual([["Confirmed"], EVENING]);
  });

  test.each<[string, (world: World) => unknown]>([
    ["leaves range", (world) => world.set(1, { reachable: false })],
    ["taps Stop", (world) => world.engine.queue.stopAll()],
    ["closes the app", (world) => world.restart()],
  ])("a dark lamp leaves it Not checked yet if the user %s during its test", async (_, cutShort) => {
    const world = await newController({ zeroCurrent: true });
    await world.edits.bind({ hwId: mac(1), name: "Pole 1", group: world.group });
    await world.clock.until(() => world.got(1).includes("readTest"));
    expect(world.faults(1)).toEqual([]);
    await cutShort(world);
    await world.clock.advance(20_000);
    expect(world.faults(1)).toEqual(["notCheckedYet"]);
    world.set(1, { reachable: true });
    await world.check();
    expect(world.faults(1)).toEqual(["dark"]);
  });

  test("a controller again cancels the leave that it was owed", async () => {
    const world = await World.holding(EVENING, 1);
    const { meshId } = world.lamp(1);
    await world.edits.unbindAnyway(world.device(1));
    await world.bind(1);
    expect(world.writesTo(1)).not.toContain("meshLeave");
    expect([world.words(), world.lamp(1).meshId]).toEqual([["Confirmed"], meshId]);
  });
});

describe("the suggested name", () => {
  test.each([
    [[], "Pole 1"],
    [["Gate"], "Pole 1"],
    [["Pole 7"], "Pole 8"],
    [["A4-009 north"], "A4-010 north"],
    [["HR-006", "HR-005"], "HR-004"],
    [["HR-001", "HR-101", "HR-100"], "HR-099"],
    [["Pole 11", "Pole 10"], "Pole 9"],
    [["Pole 3", "Pole 5"], "Pole 7"],
    [["Pole 9", "Pole 7"], "Pole 5"],
    [["Pole 3", "Pole 6"], "Pole 7"],
    [["Pole 9", "Pole 6"], "Pole 7"],
    [["Pole 3", "Pole 20"], "Pole 21"],
    [["Pole 2", "Pole 1"], "Pole 3"],
    [["Pole 3", "Pole 1", "Pole 2"], "Pole 4"],
    [["Quay 5", "Pole 4"], "Pole 5"],
    [["Lamp 00:01"], "Pole 1"],
    [["Pole 12", "Pole 13", "Pole 13a"], "Pole 14"],
    [["Pole 12", "Pole 13", "Pole 13a", "Pole 13b"], "Pole 14"],
    [["Pole 1a", "Pole 2a"], "Pole 3a"],
    [["A-42/1", "A-43/1"], "A-44/1"],
    [["HR-03", "HR-04", "Church gate"], "HR-05"],
  ])("after %j is %s", async (names, next) => {
    expect(suggestName((await bindAs(names)).site, null)).toBe(next);
  });

  test("follows the lamps of its group, through edits and a restart", async () => {
    const world = await World.withGroup(5, undefined, 2);
    for (const n of [4, 5]) await world.edits.renameLamp(world.device(n).id, n === 4 ? "Gate" : "Pole 1");
    await world.restart();
    expect(world.groupIds.map((id) => suggestName(world.site, id))).toEqual(["Pole 4", "Pole 2"]);
  });
});

describe("an Unbind that got no answer", () => {
  test.each(["silent", "lostAck"] as const)(
    "(%s) is dropped by a restart, and the lamp ends as a bound member in its mesh",
    async (fault) => {
      const world = await World.holding(EVENING, 1);
      const { meshId } = world.lamp(1);
      world.set(1, { fault });
      expect(await world.ended(world.edits.unbind(world.device(1)))).toEqual(["timeout"]);
      await world.restart();
      world.set(1, { fault: null });
      await world.ended(world.lamps.readData(world.alone(1)));
      expect(world.device(1).groupId).toBe(world.group.id);
      await world.catchUp();
      expect([world.words(), world.lamp(1).meshId, world.holds(1)]).toEqual([["Confirmed"], meshId, EVENING]);
    },
  );

  test("is finished by Retry", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { fault: "silent" });
    const runId = await world.edits.unbind(world.device(1));
    await world.ended(runId);
    world.set(1, { fault: null });
    await world.retry(runId);
    expect([world.site.devices.size, world.lamp(1).meshId]).toEqual([0, null]);
  });
});

test("a pole outside any group gives its new controller the schedule that the old one held", async () => {
  const world = await World.holding(DUSK, 1);
  await world.ended(world.edits.leave(world.device(1)));
  world.street.load([{ hwId: mac(2) }]);
  await world.ended(world.edits.replaceController(world.device(1), mac(2)));
  expect([world.device(2).name, world.holds(2), world.lamp(2).meshId]).toEqual(["Pole 1", DUSK, null]);
});
