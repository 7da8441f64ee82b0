import { KEPT_TESTS } from "../../src/Lamps/Limits";
import { EVENING, mac, range } from "../support/samples";
import { World } from "../support/World";

const verdicts = (world: World, n: number) =>
  world.site.testResults.get(world.device(n).id)?.map(({ verdict }) => verdict);

describe("a test", () => {
  test("gives each lamp of a group its verdict, and a dark lamp is never ok", async () => {
    const world = await World.withGroup(6);
    world.set(2, { zeroCurrent: true });
    world.set(3, { fault: "silent" });
    world.set(4, { reachable: false });
    world.set(5, { fault: "refuse" });
    world.set(6, { zeroCurrent: true, measuresCurrent: false });
    const runId = world.lamps.test(world.group);
    expect(await world.ended(runId)).toEqual(["ok", "failed", "timeout", "timeout", "failed", "timeout"]);
    expect(range(6).map((n) => verdicts(world, n))).toEqual([
      ["pass"],
      ["fail"],
      ["timeout"],
      undefined,
      undefined,
      ["timeout"],
    ]);
    expect([world.results(runId)[1], world.results(runId)[5]]).toMatchObject([
      { found: { verdict: "fail" } },
      { reason: "Current: Not measured" },
    ]);
    expect([world.lamp(1).lit, world.isIdle, range(6).flatMap((n) => world.faults(n))]).toEqual([
      true,
      true,
      ["dark"],
    ]);
  });

  test.each([
    [4500, "pass"],
    [5400, "fail"],
  ])("of a lamp that draws current after %i ms is a %s", async (ms, verdict) => {
    const world = await World.withGroup(1);
    world.set(1, { zeroCurrent: true });
    const runId = world.lamps.test(world.alone(1));
    await world.clock.until(() => world.got(1).length === 1);
    await world.clock.advance(ms);
    world.set(1, { zeroCurrent: false });
    await world.ended(runId);
    expect(verdicts(world, 1)).toEqual([verdict]);
  });

  test("whose lamp falls silent after a sample of 0 A is a timeout", async () => {
    const world = await World.withGroup(1);
    world.set(1, { zeroCurrent: true });
    const runId = world.lamps.test(world.group);
    await world.clock.until(() => world.got(1).length === 2);
    world.set(1, { fault: "silent" });
    expect([await world.ended(runId), verdicts(world, 1), world.faults(1)]).toEqual([
      ["timeout"],
      ["timeout"],
      [],
    ]);
  });

  test("from out of range never hides or evicts a Fail, and only a Pass clears it", async () => {
    const world = await World.withGroup(1);
    world.set(1, { zeroCurrent: true });
    await world.ended(world.lamps.test(world.group));
    world.set(1, { reachable: false });
    for (const target of [world.group, ...Array(KEPT_TESTS + 2).fill(world.alone(1))])
      await world.ended(world.lamps.test(target));
    await world.restart();
    expect([verdicts(world, 1), world.faults(1)]).toEqual([
      [...Array(KEPT_TESTS - 1).fill("timeout"), "fail"],
      ["dark"],
    ]);
    world.set(1, { reachable: true, zeroCurrent: false });
    await world.ended(world.lamps.test(world.group));
    expect(world.faults(1)).toEqual([]);
  });

  test("of one lamp takes its older result out of the group's run", async () => {
    const world = await World.withGroup(2);
    world.set(2, { zeroCurrent: true });
    const runId = world.lamps.test(world.group);
    await world.ended(runId);
    await world.ended(world.lamps.test(world.alone(2)));
    expect(await world.ended(runId)).toEqual(["ok"]);
  });

  test("of one lamp follows it until it goes dark, then hangs up", async () => {
    const world = await World.withGroup(1);
    const lit: boolean[] = [];
    world.engine.liveSample.subscribe((live) => lit.push(live!.sample.lit));
    await world.ended(world.lamps.test(world.alone(1)));
    expect(world.engine.isLinked(mac(1))).toBe(true);
    await world.clock.advance(33_000);
    expect([lit[0], lit.at(-1), world.isIdle]).toEqual([true, false, true]);
  });

  test.each([100, 300, 400, 450])("that is left %i ms after a Pass leaves a clean log", async (ms) => {
    const world = await World.withGroup(1);
    const runId = world.lamps.test(world.alone(1));
    await world.ended(runId);
    await world.clock.advance(ms);
    world.engine.queue.stop(runId);
    await world.clock.advance(500);
    expect([world.isIdle, world.log(1).filter(({ status }) => status !== "ok")]).toEqual([true, []]);
  });
});

describe("a reading", () => {
  const latest = (world: World, n: number) => world.site.readings.get(world.device(n).id)![0]!;

  test("has the lamp's own CO₂ figure, or else an estimate", async () => {
    const world = await World.withGroup(2);
    await world.ended(world.lamps.readData(world.group));
    expect(latest(world, 1)).toMatchObject({
      batteryV: 12.6,
      energyKWh: 124.6,
      co2Kg: 98.4,
      co2Estimated: false,
      panelV: 18.2,
    });
    expect(latest(world, 2)).toMatchObject({ co2Kg: 124.6 * 0.785, co2Estimated: true, panelV: null });
  });

  test("finds a battery under its own cut-off plus 5%, which an unmeasured one does not clear", async () => {
    const world = await World.withGroup(2);
    world.set(1, { batteryV: 11.33 });
    world.set(2, { batteryV: 11.34 });
    await world.ended(world.lamps.readData(world.group));
    expect([world.faults(1), world.faults(2)]).toEqual([["lowBattery"], []]);
    world.set(1, { batteryV: 655.35 });
    await world.ended(world.lamps.readData(world.group));
    expect([latest(world, 1).batteryV, world.faults(1)]).toEqual([null, ["lowBattery"]]);
    world.set(1, { batteryV: 12.5 });
    await world.ended(world.lamps.readData(world.group));
    expect(world.faults(1)).toEqual([]);
  });

  test("of the firmware has no padding, on record or in an export", async () => {
    const world = await World.withGroup(1);
    world.set(1, { firmware: "2.4.1\0\0\0" });
    await world.ended(world.lamps.readData(world.alone(1)));
    expect([world.observed(1).firmware, JSON.parse(world.export()).devices[0].firmware]).toEqual([
      "2.4.1",
      "2.4.1",
    ]);
  });

  test("of a clock that is not set is an answer, and a sync is owed", async () => {
    const world = await World.withGroup(1);
    await world.save(EVENING);
    world.street.lamps.get(mac(1))!.aheadOfUtcMs = null;
    expect(await world.ended(world.lamps.readClock(world.group))).toEqual(["ok"]);
    expect(world.explanation(1)).toBe("Clock not set · Still needs: clock");
  });
});
