import { rosterOf, tallyGroups } from "../../src/Lamps/LampStatus";
import { heldSchedule, storedSchedule } from "../../src/Lamps/Schedule";
import { notesOf } from "../../src/Lamps/Site";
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
    expect(world.got(2)).toEqual(["timeSchedule", "setClock"]);
    expect(world.words()).toEqual(["Confirmed", "Confirmed", "Confirmed"]);
    expect(world.isIdle).toBe(true);
  });

  test("keeps the other mode's schedule on a switch, and does not send it", async () => {
    const world = await World.withGroup(1);
    await world.ended(world.lamps.saveSchedule(world.group, DUSK, EVENING));
    expect(world.got(1)).toEqual(["photoSchedule", "setClock"]);
    expect(storedSchedule(world.site, world.group, "time")).toMatchObject(EVENING);
  });

  test("is stored for a group without members, and reaches a lamp that joins later", async () => {
    const world = await World.withGroup(1);
    const id = await world.edits.createGroup("Harbour");
    await world.save(DUSK, { type: "group", id });
    await world.ended(world.lamps.setPowerMode({ type: "group", id }, "low"));
    await world.ended(world.edits.join(id, [world.device(1).id], world.alone(1)));
    expect(world.holds(1)).toEqual(DUSK);
    expect(world.got(1)).toEqual(["photoSchedule", "powerMode", "setClock", "meshAdd"]);
  });

  test("over the night's limit is refused, with nothing stored or sent", async () => {
    const world = await World.withGroup(1);
    const long = { ...SHORT, segments: [400, 400].map((durationMin) => ({ durationMin, brightness: 50 })) };
    await expect(world.lamps.saveSchedule(world.group, long)).rejects.toThrow("800 min; the limit is 720");
    expect([world.site.timeSegments.size, world.street.frames()]).toEqual([0, []]);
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
    expect(world.street.frames()).toHaveLength(6);
    expect(notesOf(world.site, world.device(2).id).lastError).toBeNull();
  });

  test("starts one run on a double tap, and a new one on a later Save", async () => {
    const world = await World.withGroup(2);
    const [first, second] = await Promise.all([1, 2].map(() => world.lamps.saveSchedule(world.group, SHORT)));
    expect(second).toBe(first);
    await world.ended(first!);
    await world.save(SHORT);
    expect(world.got(1)).toEqual(["timeSchedule", "setClock", "timeSchedule", "setClock"]);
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
    const names = rosterOf(world.site, world.site.groups.get(world.group.id)!, 60).map(
      ({ device }) => device.name,
    );
    expect(names).toEqual([9, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11].map((n) => `Pole ${n}`));
    expect(tallyGroups(world.site, 60).get(world.group.id)).toMatchObject({
      members: 11,
      confirmed: 10,
      owed: 1,
    });
  });
});

describe("a doubt", () => {
  test("outlasts the group's return to the old value, and a refusal", async () => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    world.set(1, { fault: "lostAck" });
    await world.save(DUSK);
    expect(world.holds(1)).toEqual(DUSK);
    expect(heldSchedule(world.site, world.device(1))).toMatchObject(SHORT);
    world.set(1, { fault: "refuse" });
    await world.save(SHORT);
    expect(world.status(1)).toMatchObject({ word: "Unsure", owed: ["schedule"] });
    world.set(1, { fault: null });
    await world.ended(world.lamps.sendToTheRest(world.group.id));
    expect([world.status(1).word, world.holds(1)]).toEqual(["Confirmed", SHORT]);
  });

  test("stays when a lamp obeys one attempt unheard and refuses the next", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "lostAck" });
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.clock.until(() => world.got(1).length === 1);
    world.set(1, { fault: "refuse" });
    expect(await world.ended(runId)).toEqual(["failed"]);
    expect(world.status(1).word).toBe("Unsure");
  });

  test("survives a kill between the frame and its answer", async () => {
    const world = await World.withGroup(1);
    await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.got(1).length === 1);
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
    expect([...world.run(runId)!.results.values()][0]).toMatchObject({
      error: "Could not save on this phone: disk full",
    });
    expect([world.got(1), world.status(1).word]).toEqual([[], "Waiting"]);
  });
});

describe("a setting sent to one lamp alone", () => {
  test.each([
    [null, "Custom"],
    ["lostAck", "Unsure"],
  ] as const)(
    "is left alone by catching up (fault %s), and replaced by a group write",
    async (fault, word) => {
      const world = await World.withGroup(2);
      await world.save(EVENING);
      world.set(1, { fault });
      await world.save(DUSK, world.alone(1));
      world.set(1, { fault: null });
      await world.ended(world.lamps.sendToTheRest(world.group.id));
      expect([world.status(1).word, world.holds(1)]).toEqual([word, DUSK]);
      await world.save(EVENING);
      expect([world.status(1).word, world.holds(1)]).toEqual(["Confirmed", EVENING]);
    },
  );

  test.each([{ reachable: false }, { fault: "refuse" as const }])(
    "changes nothing when the lamp is %j",
    async (trouble) => {
      const world = await World.withGroup(1);
      await world.save(EVENING);
      world.set(1, trouble);
      await world.save(DUSK, world.alone(1));
      expect(world.status(1).word).toBe("Confirmed");
      expect(heldSchedule(world.site, world.device(1))).toMatchObject(EVENING);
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
    expect([world.status(1).owed, Math.round(world.lamp(1).clockOffsetS / 60)]).toEqual([["clock"], -60]);
    await world.ended(world.lamps.sendToTheRest(world.group.id));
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

  test("in any group, after a Clock Sync that missed it", async () => {
    const world = await World.withGroup(2);
    await world.save(DUSK);
    world.set(2, { reachable: false });
    await world.ended(world.lamps.syncClock(world.group));
    expect([world.status(1).owed, world.status(2).owed]).toEqual([[], ["clock"]]);
  });
});
