import { notesOf } from "../../src/Lamps/Site";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

describe("a command", () => {
  test.each([
    ["silent", "timeout", "No answer from the lamp", 3, "Unsure"],
    ["lostAck", "timeout", "No answer from the lamp", 3, "Unsure"],
    ["corrupt", "timeout", "No answer from the lamp", 3, "Unsure"],
    ["drop", "failed", "Connection lost — retry", 1, "Unsure"],
    ["refuse", "failed", "Controller is locked", 1, "Waiting"],
    ["lateAck", "ok", null, 2, "Confirmed"],
  ] as const)("to a lamp with the fault %s ends as %s", async (fault, status, error, frames, word) => {
    const world = await World.withGroup(1);
    world.set(1, { fault });
    expect(await world.ended(world.lamps.setPowerMode(world.group, "low"))).toEqual([status]);
    expect(world.log(1)[0]).toMatchObject({ command: "powerMode", status, error });
    expect(world.got(1)).toHaveLength(frames);
    expect(world.device(1).powerMode).toBe(status === "ok" ? "low" : null);
    expect([world.status(1).word, world.isIdle]).toEqual([word, true]);
  });

  test("is repeated twice, 3 s apart, and its timeout ends the visit", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "silent" });
    await world.save(EVENING);
    const times = world.street.frames().map(({ at }) => at - world.street.frames()[0]!.at);
    expect(times).toEqual([0, 3000, 6000]);
    expect(world.got(1)).not.toContain("setClock");
  });

  test("never takes a late answer to an earlier one for its own", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "lateAck" });
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.got(1).length === 2);
    world.set(1, { fault: "silent" });
    expect(await world.ended(runId)).toEqual(["timeout"]);
    expect(world.device(1)).toMatchObject({ mode: "time", lastSyncAt: null });
  });

  test("sets the clock to the time of the attempt that got through", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "silent", clockOffsetS: -300 });
    const runId = await world.lamps.syncClock(world.group);
    await world.clock.until(() => world.got(1).length === 2);
    world.set(1, { fault: null });
    await world.ended(runId);
    expect(Math.abs(world.lamp(1).clockOffsetS)).toBeLessThanOrEqual(1);
    expect(Math.abs(notesOf(world.site, world.device(1).id).drift!.seconds)).toBeLessThanOrEqual(1);
  });
});

describe("the queue", () => {
  test("keeps one command open and at most three links, across runs", async () => {
    const world = await World.withGroup(9, { timings: { maxLinks: 8 } });
    await world.lamps.saveSchedule(world.group, EVENING);
    world.lamps.readData(world.group);
    let mostLinks = 0;
    await world.clock.until(() => ((mostLinks = Math.max(mostLinks, world.radio.links.size)), world.isIdle));
    const gaps = world.street.frames().map(({ at }, index, frames) => at - (frames[index - 1]?.at ?? 0));
    expect([gaps.length, mostLinks]).toEqual([27, 3]);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(149);
  });

  test.each([1, 2])("reaches every lamp from a phone that allows %i links", async (maxLinks) => {
    const world = await World.withGroup(12, { timings: { maxLinks } });
    expect(await world.save(DUSK)).toEqual(Array(12).fill("ok"));
  });

  test("lets all absent lamps share 9 s of listening", async () => {
    const world = await World.withGroup(20);
    for (const n of range(20)) world.set(n, { reachable: false });
    const runId = await world.lamps.saveSchedule(world.group, SHORT);
    await world.clock.advance(8900);
    expect(world.run(runId)!.unfinished).toBe(20);
    await world.clock.advance(400);
    expect(world.run(runId)!.running).toBe(false);
  });

  test("gives up on a lamp that is heard but will not connect, and says so", async () => {
    const world = await World.withGroup(1);
    world.radio.timings.maxLinks = 0;
    const dial = jest.spyOn(world.radio, "dial");
    expect(await world.save(SHORT)).toEqual(["timeout"]);
    expect([dial.mock.calls.length, world.log(1)[0]!.error]).toEqual([3, "Heard, but it would not connect"]);
  });

  test.each([
    [
      "Bluetooth is off",
      (world: World, away: boolean) => world.street.setPhone({ bluetooth: away ? "off" : "on" }),
    ],
    [
      "permission is withdrawn",
      (world: World, away: boolean) => world.street.setPhone({ permission: away ? "denied" : "granted" }),
    ],
    [
      "the app is in the background",
      (world: World, away: boolean) => world.engine.queue.setForeground(!away),
    ],
  ])("pauses while %s, blames no lamp, and goes on", async (_, setAway) => {
    const world = await World.withGroup(6);
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.street.frames().length === 3);
    setAway(world, true);
    await world.clock.advance(120_000);
    expect([world.run(runId)!.unfinished, world.radio.links.size, world.street.frames().length]).toEqual([
      5, 0, 3,
    ]);
    setAway(world, false);
    expect(await world.ended(runId)).toEqual(Array(6).fill("ok"));
    expect(range(6).map((n) => world.holds(n))).toEqual(Array(6).fill(EVENING));
  });

  test("sends nothing after Stop, and Retry takes up the rest", async () => {
    const world = await World.withGroup(6);
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.clock.until(() => world.street.frames().length === 2);
    world.engine.queue.stop(runId);
    expect((await world.ended(runId)).sort()).toEqual([
      "ok",
      "ok",
      "stopped",
      "stopped",
      "stopped",
      "stopped",
    ]);
    await world.clock.advance(5000);
    expect([world.street.frames().length, world.isIdle]).toEqual([2, true]);
    expect(await world.retry(runId)).toEqual(Array(6).fill("ok"));
  });

  test("does not bring back a lamp that was unbound while its answer was on the way", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "lateAck" });
    await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.got(1).length === 2);
    await world.edits.unbindAnyway(world.device(1));
    await world.clock.advance(20_000);
    expect([world.site.devices.size, world.site.lampNotes.size, world.site.commandLog.size]).toEqual([
      0, 0, 0,
    ]);
    expect([world.site.timeSegments.size, world.isIdle]).toEqual([1, true]);
  });

  test("stops listening once it has been idle for a while", async () => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    expect(world.engine.scan.isListening).toBe(true);
    await world.clock.advance(11_000);
    expect(world.engine.scan.isListening).toBe(false);
  });
});

describe("a test", () => {
  const verdicts = (world: World, n: number) =>
    world.site.testResults.get(world.device(n).id)?.map(({ verdict }) => verdict);

  test("gives each lamp of a group its verdict", async () => {
    const world = await World.withGroup(5);
    world.set(2, { zeroCurrent: true });
    world.set(3, { fault: "silent" });
    world.set(4, { reachable: false });
    world.set(5, { fault: "refuse" });
    expect(await world.ended(world.lamps.test(world.group))).toEqual([
      "ok",
      "ok",
      "timeout",
      "timeout",
      "failed",
    ]);
    expect(range(5).map((n) => verdicts(world, n))).toEqual([
      ["pass"],
      ["fail"],
      ["timeout"],
      ["timeout"],
      undefined,
    ]);
    expect([world.lamp(1).lit, world.isIdle]).toEqual([true, true]);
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

  test("with a live view follows the lamp until it goes dark, then hangs up", async () => {
    const world = await World.withGroup(1);
    const lit: boolean[] = [];
    await world.ended(world.lamps.test(world.alone(1), (sample) => lit.push(sample.lit)));
    expect(world.engine.queue.isLinked(mac(1))).toBe(true);
    await world.clock.advance(33_000);
    expect([lit[0], lit.at(-1), world.isIdle]).toEqual([true, false, true]);
  });
});

test("a reading has the lamp's own CO₂ figure, or else an estimate", async () => {
  const world = await World.withGroup(2);
  await world.ended(world.lamps.readData(world.group));
  const [own, derived] = [1, 2].map((n) => world.site.readings.get(world.device(n).id)![0]!);
  expect(own).toMatchObject({
    batteryV: 12.6,
    energyKWh: 124.6,
    co2Kg: 98.4,
    co2Estimated: false,
    panelV: 18.2,
  });
  expect(derived).toMatchObject({ co2Kg: 124.6 * 0.785, co2Estimated: true, panelV: null });
});
