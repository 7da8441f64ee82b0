import { WHOLE_SITE } from "../../src/Lamps/Target";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

async function confirmedStreet(lamps: number, groups = 1) {
  const world = await World.holding(EVENING, lamps, undefined, groups);
  await world.ended(world.lamps.setPowerMode(world.group, "medium"));
  world.forgetFrames();
  return world;
}

test.each<[string, (world: World) => number]>([
  ["Read Data", (world) => world.lamps.readData(world.group)],
  ["Test", (world) => world.lamps.test(world.group)],
  ["Clock Sync", (world) => world.lamps.readClock(world.group)],
])(
  "%s tells two lamps changed elsewhere from one that was reset, and catching up restores that one alone",
  async (_, start) => {
    const world = await confirmedStreet(6);
    world.alterSchedule(2, DUSK);
    world.street.alter(mac(3), { powerMode: "low" });
    world.street.reset(mac(5));
    await world.ended(start(world));
    expect(world.words()).toEqual(["Confirmed", "Changed", "Changed", "Confirmed", "Waiting", "Confirmed"]);
    expect([2, 3, 5].map((n) => world.explanation(n))).toEqual([
      expect.stringContaining("Changed elsewhere: Photo schedule"),
      expect.stringContaining("Changed elsewhere: power mode Low"),
      "Was reset · Still needs: schedule, power mode, clock · Has not joined the group yet",
    ]);
    expect(await world.catchUp()).toEqual(["ok"]);
    expect([world.holds(2), world.lamp(3).powerMode, world.holds(5), world.lamp(5).powerMode]).toEqual([
      DUSK,
      "low",
      EVENING,
      "medium",
    ]);
    expect([range(6).filter((n) => world.writesTo(n).length > 0), world.status(5).word]).toEqual([
      [5],
      "Confirmed",
    ]);
  },
);

describe("a lamp that was reset", () => {
  test("and is then given only the time is owed everything", async () => {
    const world = await confirmedStreet(1);
    world.street.reset(mac(1));
    await world.ended(world.lamps.syncClock(world.group));
    expect(world.status(1)).toMatchObject({
      word: "Waiting",
      reason: "wasReset",
      owed: ["schedule", "powerMode", "mesh"],
    });
  });

  test("is restored on the same connection by a group write", async () => {
    const world = await confirmedStreet(1);
    world.street.reset(mac(1));
    expect(await world.ended(world.lamps.setPowerMode(world.group, "low"))).toEqual(["ok"]);
    expect([world.holds(1), world.status(1).word, world.lamp(1).clockOffsetS]).toEqual([
      EVENING,
      "Confirmed",
      0,
    ]);
  });

  test.each([true, false])("gets its own setting back (in a group: %s)", async (isMember) => {
    const world = await confirmedStreet(1);
    await world.save(SHORT, world.alone(1));
    if (!isMember) await world.ended(world.edits.leave(world.device(1)));
    world.street.reset(mac(1));
    await world.ended(world.lamps.readData(world.alone(1)));
    await world.restart();
    await world.catchUp();
    expect([world.holds(1), world.status(1).word, world.lamp(1).clockOffsetS]).toEqual([
      SHORT,
      world.device(1).groupId ? "Custom" : "Confirmed",
      0,
    ]);
  });

  test.each([
    ["is left as it is once another phone has set it up", true, DUSK, "Changed"],
    [
      "is restored while it is in no mesh, since its schedule may be the factory's",
      false,
      EVENING,
      "Confirmed",
    ],
  ])("%s", async (_, isInMesh, schedule, word) => {
    const world = await confirmedStreet(1);
    const { meshId, meshAddress } = world.lamp(1);
    world.street.reset(mac(1));
    await world.ended(world.lamps.readData(world.group));
    world.alterSchedule(1, DUSK);
    if (isInMesh) world.street.alter(mac(1), { meshId, meshAddress });
    await world.catchUp();
    expect([world.holds(1), world.lamp(1).powerMode, world.status(1).word]).toEqual([
      schedule,
      "medium",
      word,
    ]);
  });
});

describe("a lamp that acknowledges and keeps nothing", () => {
  test("fails, stays owed, is left by a walk, and needs a visit until it keeps a setting", async () => {
    const world = await confirmedStreet(1);
    world.set(1, { fault: "forget" });
    const runId = await world.lamps.saveSchedule(world.group, DUSK);
    await world.ended(runId);
    expect(world.results(runId)).toMatchObject([
      { status: "failed", reason: "Accepted the setting but did not keep it" },
    ]);
    expect([world.status(1).word, world.faults(1)]).toEqual(["Waiting", ["wontKeepSettings"]]);
    expect(await world.ended(world.walks.updateAsIWalk([WHOLE_SITE]))).toEqual(["failed"]);
    world.set(1, { fault: null });
    await world.catchUp();
    expect([world.holds(1), world.status(1).word, world.faults(1)]).toEqual([DUSK, "Confirmed", []]);
  });

  test("is not Confirmed by its next acknowledgement alone", async () => {
    const world = await confirmedStreet(1);
    world.set(1, { fault: "forget" });
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.ended(runId);
    world.engine.queue.retry(runId);
    await world.clock.until(() => world.writesTo(1).length === 2);
    world.set(1, { fault: "silent" });
    expect([await world.ended(runId), world.status(1).word]).toEqual([["timeout"], "Unsure"]);
  });

  test("does not become Custom, and stays owed its own setting", async () => {
    const world = await confirmedStreet(1);
    world.set(1, { fault: "forget" });
    expect(await world.ended(world.lamps.setPowerMode(world.alone(1), "low"))).toEqual(["failed"]);
    expect([world.status(1).word, world.observed(1).powerMode?.value]).toEqual(["Waiting", "medium"]);
  });

  test.each<[string, (world: World) => Promise<number | undefined>]>([
    ["the time", (world) => (world.set(1, { clockOffsetS: 600 }), world.lamps.syncClock(world.group))],
    ["a leave", (world) => world.edits.leave(world.device(1))],
    ["a join", (world) => world.move([1], world.groupIds[1]!)],
  ])("fails for %s too, which it stays owed", async (_, start) => {
    const world = await confirmedStreet(2, 2);
    world.set(1, { fault: "forget" });
    expect([await world.ended(start(world)), world.status(1).word, world.faults(1)]).toEqual([
      ["failed"],
      "Waiting",
      ["wontKeepSettings"],
    ]);
    world.set(1, { fault: null });
    expect([await world.catchUp(), world.status(1).word, world.faults(1)]).toEqual([["ok"], "Confirmed", []]);
  });
});

test("an acknowledgement stands when the read-back gets no answer", async () => {
  const world = await confirmedStreet(1);
  const runId = await world.lamps.setPowerMode(world.group, "low");
  await world.clock.until(() => world.got(1).length === 1);
  world.set(1, { fault: "silent" });
  expect([await world.ended(runId), world.status(1).word]).toEqual([["ok"], "Confirmed"]);
});

test("a clock that was measured to be wrong stays owed until it is measured again", async () => {
  const world = await confirmedStreet(1);
  world.set(1, { clockOffsetS: 600 });
  await world.ended(world.lamps.readClock(world.group));
  const runId = await world.lamps.syncClock(world.group);
  await world.clock.until(() => world.writesTo(1).length === 1);
  world.set(1, { fault: "silent" });
  expect([await world.ended(runId), world.status(1).owed]).toEqual([["timeout"], ["clock"]]);
});

test("a lamp in doubt is read first, and gets only what differs", async () => {
  const world = await confirmedStreet(1);
  world.set(1, { fault: "lostAck" });
  await world.ended(world.lamps.setPowerMode(world.group, "low"));
  world.set(1, { fault: null });
  world.forgetFrames();
  await world.catchUp();
  expect([world.got(1), world.status(1).word]).toEqual([["readSettings"], "Confirmed"]);
});

test("a Save overwrites a change made elsewhere once, and no later one", async () => {
  const world = await confirmedStreet(1);
  world.set(1, { reachable: false });
  await world.save(SHORT);
  world.alterSchedule(1, DUSK);
  world.set(1, { reachable: true });
  await world.ended(world.lamps.readData(world.group));
  await world.catchUp();
  expect(world.holds(1)).toEqual(SHORT);
  world.alterSchedule(1, DUSK);
  await world.check();
  expect([world.holds(1), world.status(1).word]).toEqual([DUSK, "Changed"]);
});

test("a lamp in another group's mesh is left alone until the user chooses", async () => {
  const world = await confirmedStreet(1);
  const { meshId } = world.lamp(1);
  world.street.alter(mac(1), { meshId: 99, meshAddress: 3, powerMode: "high" });
  await world.check();
  expect([world.status(1).word, world.writesTo(1)]).toEqual(["Changed", []]);
  expect(world.explanation(1)).toContain("Moved elsewhere");
  await world.ended(world.lamps.returnToGroupSettings(world.device(1).id));
  expect([world.status(1).word, world.lamp(1).meshId, world.lamp(1).powerMode]).toEqual([
    "Confirmed",
    meshId,
    "medium",
  ]);
});

test("the date of Confirmed is that of the oldest evidence", async () => {
  const world = await confirmedStreet(1);
  const { asOf } = world.status(1);
  await world.clock.advance(86_400_000);
  const runId = await world.lamps.setPowerMode(world.group, "low");
  await world.clock.until(() => world.got(1).length === 1);
  world.set(1, { fault: "silent" });
  await world.ended(runId);
  expect(world.status(1)).toMatchObject({ word: "Confirmed", asOf });
  world.set(1, { fault: null });
  await world.ended(world.lamps.readData(world.group));
  expect(Date.parse(world.status(1).asOf!)).toBeGreaterThan(world.clock.now() - 1000);
});

test("a lamp that refuses the read-back goes by its acknowledgements, and by its clock for a reset", async () => {
  const world = await confirmedStreet(1);
  world.set(1, { readsBack: false });
  expect([await world.save(DUSK), world.status(1).word, world.faults(1)]).toEqual([["ok"], "Confirmed", []]);
  expect(world.walks.lampsThatCannotBeRead([WHOLE_SITE], "check")).toHaveLength(1);
  world.street.reset(mac(1));
  await world.ended(world.lamps.setPowerMode(world.group, "low"));
  expect([world.holds(1), world.status(1).word]).toEqual([DUSK, "Confirmed"]);
});

test("a replaced controller gets all that its pole is meant to have, and its findings start anew", async () => {
  const world = await confirmedStreet(1);
  await world.save(SHORT, world.alone(1));
  world.set(1, { zeroCurrent: true });
  await world.check();
  const { id } = world.device(1);
  world.street.load([{ hwId: mac(2), firmware: "3.0" }]);
  expect(await world.ended(world.edits.replaceController(world.device(1), mac(2)))).toEqual(["ok"]);
  expect(world.device(2)).toMatchObject({ id, name: "Pole 1", groupId: world.group.id });
  expect([world.observed(2).firmware, world.address(2)]).toEqual(["3.0", world.lamp(2).meshAddress]);
  expect([world.holds(2), world.lamp(2).powerMode, world.status(2).word]).toEqual([
    SHORT,
    "medium",
    "Custom",
  ]);
  expect([world.faults(2), world.site.testResults.get(id)!.length]).toEqual([[], 2]);
  await expect(world.edits.replaceController(world.device(2), mac(2))).rejects.toThrow("already added");
});
