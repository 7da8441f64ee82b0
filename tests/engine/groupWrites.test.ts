import { choicesOf } from "../../src/Lamps/Choices";
import { byNeedForAttention, summarizeLamp, tallyLamps } from "../../src/Lamps/LampSummary";
import { sortByName } from "../../src/Lamps/Names";
import { DUSK, EVENING, SHORT } from "../support/samples";
import { World } from "../support/World";

describe("a group write", () => {
  test("gives every member the active schedule and the time, and nothing that nobody chose", async () => {
    const world = await World.withGroup(3);
    world.set(2, { clockOffsetS: -4000 });
    expect(await world.save(EVENING)).toEqual(["ok", "ok", "ok"]);
    expect(world.holds(2)).toEqual(EVENING);
    expect(world.lamp(2).time.map((segment) => segment.startMinute)).toEqual([1080, 1380, 60, 240]);
    expect(Math.abs(world.lamp(2).clockOffsetS)).toBeLessThanOrEqual(1);
    expect(world.writesTo(2)).toEqual(["timeSchedule", "setClock"]);
    expect(world.words()).toEqual(["Confirmed", "Confirmed", "Confirmed"]);
    expect(world.isIdle).toBe(true);
  });

  test("keeps the other mode's schedule on a switch, and does not send it", async () => {
    const world = await World.withGroup(1);
    await world.ended(world.lamps.saveSchedule(world.group, DUSK, { spare: EVENING }));
    expect(world.writesTo(1)).toEqual(["photoSchedule", "setClock"]);
    expect(choicesOf(world.site, world.site.groups.get(world.group.id)!).time).toMatchObject(EVENING);
  });

  test("is stored for a group without members, and reaches a lamp that joins later", async () => {
    const world = await World.withGroup(1);
    const id = await world.edits.createGroup("Harbour");
    await world.save(DUSK, { kind: "group", id });
    await world.ended(world.lamps.setPowerMode({ kind: "group", id }, "low"));
    await world.ended(world.move([1], id));
    expect(world.holds(1)).toEqual(DUSK);
    expect(world.writesTo(1)).toEqual(["photoSchedule", "powerMode", "setClock", "meshAdd"]);
  });

  test("over the night's limit is refused, with nothing stored or sent", async () => {
    const world = await World.withGroup(1);
    const long = { ...SHORT, segments: [400, 400].map((durationMin) => ({ durationMin, brightness: 50 })) };
    await expect(world.lamps.saveSchedule(world.group, long)).rejects.toThrow("800 min; the limit is 720");
    expect([world.site.segments.size, world.street.frames()]).toEqual([0, []]);
  });

  test("retries only the missed lamps, one or all, and keeps the others' results", async () => {
    const world = await World.withGroup(3);
    world.set(2, { reachable: false });
    world.set(3, { reachable: false });
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    expect(await world.ended(runId)).toEqual(["ok", "timeout", "timeout"]);
    expect(world.log(2)[0]).toMatchObject({
      command: "timeSchedule",
      status: "timeout",
      error: "Not in range or powered off",
    });
    world.set(2, { reachable: true });
    world.set(3, { reachable: true });
    expect(await world.retry(runId, 3)).toEqual(["ok", "timeout", "ok"]);
    expect(await world.retry(runId)).toEqual(["ok", "ok", "ok"]);
    expect([1, 2, 3].map((n) => world.writesTo(n).length)).toEqual([2, 2, 2]);
    expect(world.notes(2).lastFailure).toBeUndefined();
  });

  test("goes to every member again on a later Save of the same", async () => {
    const world = await World.withGroup(1);
    for (const schedule of [SHORT, SHORT]) await world.save(schedule);
    expect(world.writesTo(1)).toEqual(["timeSchedule", "setClock", "timeSchedule", "setClock"]);
  });

  test("gives a member all that it is owed on Retry", async () => {
    const world = await World.withGroup(1);
    world.set(1, { reachable: false });
    await world.save(EVENING);
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.ended(runId);
    world.set(1, { reachable: true });
    expect([await world.retry(runId), world.holds(1), world.lamp(1).powerMode]).toEqual([
      ["ok"],
      EVENING,
      "low",
    ]);
  });

  test("drops a missed lamp once an import has taken the value away", async () => {
    const world = await World.withGroup(1);
    const file = world.export();
    world.set(1, { reachable: false });
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.ended(runId);
    await world.import(file, "replace");
    world.set(1, { reachable: true });
    expect([await world.retry(runId), world.got(1)]).toEqual([[], []]);
  });

  test("to several groups is stored for all or for none", async () => {
    const world = await World.withGroup(1);
    await expect(world.lamps.saveSchedule(world.group, DUSK, { alsoGroupIds: ["gone"] })).rejects.toThrow(
      "no longer exists",
    );
    expect(world.site.segments.size).toBe(0);
  });

  test("supersedes the unsent part of an older one", async () => {
    const world = await World.withGroup(8);
    await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.street.frames().length > 0);
    expect(await world.save(DUSK)).toEqual(Array(8).fill("ok"));
    expect(world.street.frames().filter(({ command }) => command === "timeSchedule")).toHaveLength(1);
    expect(world.words()).toEqual(Array(8).fill("Confirmed"));
  });

  test("lists members that need attention first, then as people count", async () => {
    const world = await World.withGroup(11);
    world.set(9, { reachable: false });
    await world.save(SHORT);
    const lamps = sortByName([...world.site.devices.values()]).map((device) =>
      summarizeLamp(world.engine.store, device),
    );
    expect(lamps.sort(byNeedForAttention).map(({ device }) => device.name)).toEqual(
      [9, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11].map((n) => `Pole ${n}`),
    );
    expect(tallyLamps(world.site, lamps)).toMatchObject({ lamps: 11, confirmed: 10, needUpdate: 1 });
  });
});

describe("a doubt", () => {
  test("outlasts the group's return to the old value, and a refusal", async () => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    world.set(1, { fault: "lostAck" });
    await world.save(DUSK);
    expect(world.holds(1)).toEqual(DUSK);
    expect(world.observed(1).schedule?.value).toMatchObject(SHORT);
    world.set(1, { fault: "refuse" });
    await world.save(SHORT);
    expect(world.status(1)).toMatchObject({ word: "Unsure", owed: ["schedule"] });
    world.set(1, { fault: null });
    await world.catchUp();
    expect([world.status(1).word, world.holds(1)]).toEqual(["Confirmed", SHORT]);
  });

  test("stays when a lamp obeys one attempt unheard and refuses the next", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "lostAck" });
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.clock.until(() => world.writesTo(1).length === 1);
    world.set(1, { fault: "refuse" });
    expect(await world.ended(runId)).toEqual(["failed"]);
    expect(world.status(1).word).toBe("Unsure");
  });

  test("survives a kill between the frame and its answer", async () => {
    const world = await World.withGroup(1);
    await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.writesTo(1).length === 1);
    await world.restart();
    expect(world.status(1).word).toBe("Unsure");
    expect(world.log(1)[0]).toMatchObject({
      command: "timeSchedule",
      status: "failed",
      error: "Interrupted",
    });
  });

  test("that cannot be stored keeps its frame from being sent", async () => {
    const world = await World.withGroup(1);
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    world.storage.beforeWrite = () => Promise.reject(new Error("disk full"));
    expect(await world.ended(runId)).toEqual(["failed"]);
    expect(world.results(runId)[0]).toMatchObject({
      reason: "Could not save on this phone: disk full",
    });
    expect([world.writesTo(1), world.status(1).word]).toEqual([[], "Waiting"]);
  });

  test("that cannot be stored is not held against the lamp", async () => {
    const world = await World.withGroup(1);
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    const [row, log] = [world.explanation(1), world.log(1)];
    world.storage.beforeWrite = () => Promise.reject(new Error("disk full"));
    await world.ended(runId);
    world.storage.beforeWrite = () => undefined;
    expect([world.explanation(1), world.log(1), world.faults(1)]).toEqual([row, log, []]);
    expect([await world.retry(runId), world.holds(1)]).toEqual([["ok"], EVENING]);
  });
});

describe("a setting sent to one lamp alone", () => {
  test.each([null, "lostAck"] as const)(
    "is Custom once the lamp is known to hold it (fault %s), until a group write",
    async (fault) => {
      const world = await World.withGroup(2);
      await world.save(EVENING);
      world.set(1, { fault });
      await world.save(DUSK, world.alone(1));
      expect(world.status(1).word).toBe(fault ? "Unsure" : "Custom");
      world.set(1, { fault: null });
      await world.catchUp();
      expect([world.status(1).word, world.holds(1), world.explanation(1)]).toEqual([
        "Custom",
        DUSK,
        expect.stringContaining("Its own"),
      ]);
      await world.save(EVENING);
      expect([world.status(1).word, world.holds(1)]).toEqual(["Confirmed", EVENING]);
    },
  );

  test("that never arrives stays owed, in place of the group's", async () => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    world.engine.queue.stop(await world.lamps.saveSchedule(world.group, EVENING));
    world.set(1, { fault: "drop" });
    await world.save(DUSK, world.alone(1));
    expect(world.status(1)).toMatchObject({ owed: ["schedule"], own: ["schedule"] });
    world.set(1, { fault: null });
    await world.catchUp();
    expect([world.status(1).word, world.holds(1)]).toEqual(["Custom", DUSK]);
  });

  test("is not Custom if a group write has overtaken it in the air", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { fault: "lateAck" });
    await world.lamps.setPowerMode(world.alone(1), "low");
    await world.clock.until(() => world.got(1).length === 2);
    await world.ended(world.lamps.setPowerMode(world.group, "high"));
    expect([world.status(1).word, world.lamp(1).powerMode]).toEqual(["Confirmed", "high"]);
  });

  test("stays Custom in a group that has not chosen it, and ends with Use the group's settings", async () => {
    const world = await World.withGroup(1);
    await world.save(DUSK, world.alone(1));
    const id = await world.edits.createGroup("Harbour");
    await world.ended(world.move([1], id));
    expect(world.status(1)).toMatchObject({ word: "Custom", own: ["schedule"] });
    await world.save(EVENING, { kind: "group", id });
    await world.save(SHORT, world.alone(1));
    await world.ended(world.lamps.returnToGroupSettings(world.device(1).id));
    expect([world.status(1).word, world.holds(1)]).toEqual(["Confirmed", EVENING]);
  });

  test.each([{ reachable: false }, { fault: "refuse" as const }])(
    "is stored, and changes no badge, when the lamp is %j",
    async (trouble) => {
      const world = await World.withGroup(1);
      await world.save(EVENING);
      world.set(1, trouble);
      await world.save(DUSK, world.alone(1));
      expect(world.status(1).word).toBe("Waiting");
      expect(world.observed(1).schedule?.value).toMatchObject(EVENING);
      world.set(1, { reachable: true, fault: null });
      await world.catchUp();
      expect([world.holds(1), world.status(1).word]).toEqual([DUSK, "Custom"]);
    },
  );

  test("is not overwritten by the Retry of an older group write", async () => {
    const world = await World.withGroup(2);
    world.set(1, { reachable: false });
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    await world.ended(runId);
    world.set(1, { reachable: true });
    await world.save(DUSK, world.alone(1));
    await world.retry(runId);
    expect(world.holds(1)).toEqual(DUSK);
  });
});

describe("a member is owed the time", () => {
  test("in a Time group, once the phone's UTC offset has changed", async () => {
    const world = await World.withGroup(1);
    await world.save(EVENING);
    world.clock.offsetMin = 120;
    expect([world.explanation(1), Math.round(world.lamp(1).clockOffsetS / 60)]).toEqual([
      "Summer time began · Still needs: clock",
      -60,
    ]);
    await world.catchUp();
    expect(Math.abs(world.lamp(1).clockOffsetS)).toBeLessThanOrEqual(1);
    expect(world.status(1).word).toBe("Confirmed");
  });

  test("in a Time group, once it was seen to drift past 60 s", async () => {
    const world = await World.withGroup(2);
    await world.save(EVENING);
    world.set(1, { clockOffsetS: 55 });
    world.set(2, { clockOffsetS: 86400 });
    await world.ended(world.lamps.readClock(world.group));
    expect(world.words()).toEqual(["Confirmed", "Waiting"]);
  });

  test("once the phone's clock is corrected after a sync, also when that sync no longer lies in the future", async () => {
    const world = await World.withGroup(1);
    world.clockErrorMs = 3 * 3_600_000;
    await world.save(EVENING);
    world.clockErrorMs = 0;
    expect(world.status(1)).toMatchObject({ owed: ["clock"], reason: "phoneClockSetBack" });
    await world.clock.advance(4 * 3_600_000);
    expect(world.status(1).owed).toEqual(["clock"]);
    await world.catchUp();
    expect([world.status(1).word, world.lamp(1).clockOffsetS]).toEqual(["Confirmed", 0]);
  });

  test("if the zone changed between two attempts and back", async () => {
    const world = await World.withGroup(1);
    await world.save(EVENING);
    world.forgetFrames();
    world.set(1, { fault: "lateAck" });
    const runId = await world.lamps.syncClock(world.group);
    await world.clock.until(() => world.writesTo(1).length === 1);
    world.clock.offsetMin = 120;
    await world.clock.until(() => world.writesTo(1).length === 2);
    world.clock.offsetMin = 60;
    world.set(1, { fault: "silent" });
    await world.ended(runId);
    expect([Math.round(world.lamp(1).clockOffsetS / 60), world.status(1).owed]).toEqual([60, ["clock"]]);
  });

  test("in any group, after a Clock Sync that missed it", async () => {
    const world = await World.withGroup(2);
    await world.save(DUSK);
    world.set(2, { reachable: false });
    await world.ended(world.lamps.syncClock(world.group));
    expect([world.status(1).owed, world.status(2).owed]).toEqual([[], ["clock"]]);
  });
});
