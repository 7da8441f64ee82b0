// A run's result for a lamp stands until something newer is known of that lamp.

import { groupTarget } from "../../src/Lamps/Target";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

/** A Save of DUSK has missed Pole 2, which is in range again. */
async function afterPartialWrite() {
  const world = await World.holding(EVENING, 3);
  world.set(2, { reachable: false });
  const runId = await world.lamps.saveSchedule(world.group, DUSK);
  await world.ended(runId);
  world.set(2, { reachable: true });
  return { world, runId };
}

describe("a miss", () => {
  test("leaves the row, the summary and Retry when the lamp is updated from its own page", async () => {
    const { world, runId } = await afterPartialWrite();
    expect(world.summary(runId)).toMatchObject({ counts: { ok: 2, timeout: 1 }, retryHwIds: [mac(2)] });
    await world.ended(world.lamps.update(world.device(2).id));
    expect(world.summary(runId)).toMatchObject({ counts: { ok: 2, timeout: 0 }, retryHwIds: [] });
    expect([world.status(2).word, world.holds(2)]).toEqual(["Confirmed", DUSK]);
  });

  test("stands through a rename, a choice of another setting and a contact with another lamp", async () => {
    const { world, runId } = await afterPartialWrite();
    await world.edits.renameLamp(world.device(2).id, "Gate");
    world.engine.queue.stop(await world.lamps.setPowerMode(world.group, "low"));
    await world.ended(world.lamps.readData(world.alone(1)));
    expect(world.summary(runId)!.retryHwIds).toEqual([mac(2)]);
    await world.retry(runId);
    expect(world.holds(2)).toEqual(DUSK);
  });

  test("goes with a newer choice of that setting, so that Retry never sends the older one", async () => {
    const { world, runId } = await afterPartialWrite();
    world.engine.queue.stop(await world.lamps.saveSchedule(world.alone(2), SHORT));
    expect([await world.retry(runId), world.got(2), world.holds(2)]).toEqual([["ok", "ok"], [], EVENING]);
  });

  test("has no reason once the lamp has answered Read Data, also after a restart", async () => {
    const { world } = await afterPartialWrite();
    expect(world.explanation(2)).toContain("Not in range or powered off");
    await world.ended(world.lamps.readData(world.alone(2)));
    expect(world.explanation(2)).toBe("Still needs: schedule");
    await world.restart();
    expect([world.explanation(2), world.holds(2)]).toEqual(["Still needs: schedule", EVENING]);
  });

  test.each([
    ["bound", true],
    ["unbound", false],
  ])("of Identify on a %s lamp goes when the lamp answers", async (_, isBound) => {
    const world = await (isBound ? World.withGroup(1) : World.open(1));
    world.set(1, { fault: "silent" });
    const runId = world.lamps.identify(mac(1));
    expect(await world.ended(runId)).toEqual(["timeout"]);
    world.set(1, { fault: null });
    await world.ended(world.lamps.inspect(mac(1)));
    expect([world.results(runId), world.lamp(1).lit]).toEqual([[], true]);
  });

  test("is told apart from a fault when every missed lamp was only out of range", async () => {
    const world = await World.holding(EVENING, 6);
    world.spreadOut();
    const runId = await world.lamps.saveSchedule(world.group, DUSK);
    await world.ended(runId);
    const reasons = () =>
      world.results(runId).flatMap((result) => (result?.status === "ok" ? [] : result?.reason));
    expect(reasons()).toEqual(Array(3).fill("Not in range or powered off"));
    world.set(4, { positionM: 0, fault: "silent" });
    await world.retry(runId);
    expect([reasons()[0], world.holds(4)]).toEqual(["No answer from the lamp", EVENING]);
  });
});

describe("a group's test", () => {
  test("no longer shows a dark lamp that was mended and tested alone", async () => {
    const world = await World.withGroup(3);
    world.set(2, { zeroCurrent: true });
    const runId = world.lamps.test(world.group);
    await world.ended(runId);
    world.set(2, { zeroCurrent: false });
    await world.ended(world.lamps.test(world.alone(2)));
    expect(world.summary(runId)).toMatchObject({ counts: { ok: 2, failed: 0 }, retryHwIds: [] });
    expect([world.faults(2), world.lamp(2).lit]).toEqual([[], true]);
  });

  test("no longer counts as ok a lamp that has since failed alone", async () => {
    const world = await World.withGroup(3);
    const runId = world.lamps.test(world.group);
    await world.ended(runId);
    world.set(2, { zeroCurrent: true });
    await world.ended(world.lamps.test(world.alone(2)));
    expect([world.summary(runId)!.counts.ok, world.faults(2), world.testsOf(2)]).toEqual([2, ["dark"], 2]);
  });
});

describe("a summary", () => {
  test("says that lamps hold a schedule which was saved again after a wrong one never reached them", async () => {
    const world = await World.holding(EVENING, 12);
    world.spreadOut();
    await world.save(SHORT);
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    await world.ended(runId);
    expect(world.summary(runId)).toMatchObject({
      counts: { ok: 3, timeout: 9 },
      holdingHwIds: { length: 9 },
      retryHwIds: [],
    });
    expect(world.words()).toEqual(Array(12).fill("Confirmed"));
    expect(range(12).map((n) => world.holds(n))).toEqual(Array(12).fill(EVENING));
  });

  test("does not say that a lamp holds the value while a frame to it is unanswered", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { fault: "lostAck" });
    await world.save(SHORT);
    world.set(1, { reachable: false });
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    await world.ended(runId);
    expect(world.summary(runId)).toMatchObject({ holdingHwIds: [], retryHwIds: [mac(1)] });
    expect(world.holds(1)).toEqual(SHORT);
  });

  test("of a write to several groups counts only the lamps of the page's group", async () => {
    const world = await World.holding(EVENING, 6, undefined, 2);
    const other = groupTarget(world.groupIds[1]!);
    world.set(5, { reachable: false });
    const runId = await world.lamps.saveSchedule(world.group, DUSK, { alsoGroupIds: [other.id] });
    await world.ended(runId);
    expect(world.summary(runId, world.group)).toMatchObject({
      counts: { ok: 3, timeout: 0 },
      missedOutside: 1,
    });
    expect(world.summary(runId, other)).toMatchObject({ retryHwIds: [mac(5)], missedOutside: 0 });
    expect(range(6).map((n) => world.holds(n))).toEqual([DUSK, DUSK, DUSK, DUSK, EVENING, DUSK]);
  });

  test("keeps an ok that a later contact bears out, and drops one that it does not", async () => {
    const { world, runId } = await afterPartialWrite();
    world.set(2, { reachable: false });
    await world.ended(world.lamps.readData(world.group));
    expect(world.summary(runId)!.counts).toMatchObject({ ok: 2, timeout: 1 });
    world.alterSchedule(1, SHORT);
    await world.ended(world.lamps.readData(world.group));
    expect(world.summary(runId)!.counts).toMatchObject({ ok: 1, timeout: 1 });
    expect(range(3).map((n) => world.holds(n))).toEqual([SHORT, EVENING, DUSK]);
  });
});

test("Remove anyway of a dead lamp claims no leave, although another lamp has just left", async () => {
  const world = await World.holding(EVENING, 2);
  await world.ended(world.edits.leave(world.device(1)));
  world.set(2, { reachable: false });
  const runId = await world.edits.leave(world.device(2));
  expect(await world.ended(runId)).toEqual(["timeout"]);
  await world.edits.removeAnyway(world.device(2).id);
  expect(world.results(runId)).not.toContainEqual(expect.objectContaining({ status: "ok" }));
  expect(world.explanation(2)).toContain("Has not left its old group yet");
  expect([world.lamp(1).meshId, world.lamp(2).meshId]).toEqual([null, expect.any(Number)]);
});

test("a Save to a lamp that forgets is read twice, fails in the log, and renews no date", async () => {
  const world = await World.holding(EVENING, 1);
  const { syncedAt } = world.observed(1);
  await world.clock.advance(60_000);
  world.set(1, { fault: "forget" });
  expect(await world.save(DUSK)).toEqual(["failed"]);
  const [first, second, ...more] = world.street.frames().filter(({ command }) => command === "readSettings");
  expect([second!.at - first!.at >= 1000, more]).toEqual([true, []]);
  expect(world.log(1).find(({ command }) => command === "photoSchedule")).toMatchObject({
    status: "failed",
    error: "Accepted the setting but did not keep it",
  });
  expect([world.observed(1).syncedAt, world.holds(1)]).toEqual([syncedAt, EVENING]);
});
