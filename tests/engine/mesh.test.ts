import { MAX_GROUPS } from "../../src/Lamps/Limits";
import { orderedGroups, logOf } from "../../src/Lamps/Site";
import { meshIdOf } from "../../src/Protocol/StandIn/Requests";
import { DEFAULTS, DUSK, EVENING, mac, range } from "../support/samples";
import { World } from "../support/World";

const bind = (world: World, n: number, id: string) =>
  world.edits.bind({ hwId: mac(n), name: `Pole ${n}`, defaults: DEFAULTS, group: { id } });

describe("the mesh", () => {
  test("gives a thousand lamps a thousand addresses in one pass", async () => {
    const world = await World.withGroup(1000, { timings: { advertiseMs: 2000 } });
    expect(new Set(range(1000).map((n) => world.lamp(n).meshAddress)).size).toBe(1000);
    expect(world.words()).toEqual(Array(1000).fill("No schedule"));
  });

  test("does not take the answer to a join for that of a move made meanwhile", async () => {
    const world = await World.withGroup(1);
    const id = await world.edits.createGroup("Harbour");
    await world.move([1], id);
    await world.clock.until(() => world.writesTo(1).length === 1);
    world.engine.queue.stop(await world.move([1], world.group.id));
    await world.clock.advance(5000);
    expect([world.lamp(1).meshId, world.status(1).owed]).toEqual([meshIdOf(id), ["mesh"]]);
  });

  test.each(["lostAck", "silent"] as const)(
    "says that a leave went unanswered (%s), and catching up completes it",
    async (fault) => {
      const world = await World.withGroup(1);
      world.set(1, { fault });
      await world.ended(world.edits.leave(world.device(1)));
      expect(world.explanation(1)).toContain("No answer yet to: place in the group");
      world.set(1, { fault: null });
      await world.catchUp();
      expect([
        world.device(1).groupId,
        world.lamp(1).meshAddress,
        world.writesTo(1).includes("meshAdd"),
      ]).toEqual([null, null, false]);
      expect(logOf(world.site, world.group).map(({ command }) => command)).toContain("meshLeave");
    },
  );

  test("keeps a lamp on the list until it acknowledges the leave", async () => {
    const world = await World.withGroup(1);
    world.set(1, { reachable: false });
    const runId = await world.edits.leave(world.device(1));
    expect(await world.ended(runId)).toEqual(["timeout"]);
    expect(world.device(1).groupId).toBe(world.group.id);
    world.set(1, { reachable: true });
    expect(await world.retry(runId)).toEqual(["ok"]);
    expect([world.device(1).groupId, world.address(1), world.lamp(1).meshAddress]).toEqual([
      null,
      null,
      null,
    ]);
  });

  test.each([
    ["removed anyway", (world: World) => world.edits.removeAnyway(world.device(1).id)],
    ["ungrouped by a deletion", (world: World) => world.edits.deleteGroup(world.group.id)],
  ])("sends the leave once, at the next contact, to a lamp that was %s", async (_, remove) => {
    const world = await World.withGroup(1);
    await remove(world);
    await world.restart();
    await world.ended(world.lamps.readClock(world.alone(1)));
    await world.ended(world.lamps.readClock(world.alone(1)));
    expect([world.writesTo(1), world.lamp(1).meshAddress]).toEqual([["meshLeave"], null]);
  });

  test("moves a lamp with one join, which cancels an owed leave and replaces a custom setting", async () => {
    const world = await World.withGroup(1);
    await world.save(DUSK, world.alone(1));
    await world.edits.removeAnyway(world.device(1).id);
    const id = await world.edits.createGroup("Harbour");
    await world.save(EVENING, { kind: "group", id });
    await world.ended(world.move([1], id));
    expect(world.writesTo(1)).not.toContain("meshLeave");
    expect([world.lamp(1).meshId, world.holds(1), world.status(1).word]).toEqual([
      meshIdOf(id),
      EVENING,
      "Confirmed",
    ]);
  });

  test("unbinds a member by its leave, and deletes its segments, readings and tests", async () => {
    const world = await World.withGroup(1);
    await world.save(DUSK, world.alone(1));
    await world.ended(world.lamps.readData(world.alone(1)));
    await world.ended(world.lamps.test(world.alone(1)));
    await world.edits.unbind(world.device(1));
    await world.clock.until(() => world.isIdle);
    expect(world.lamp(1).meshAddress).toBeNull();
    const kept = Object.entries(world.site).flatMap(([name, records]) => (records.size > 0 ? name : []));
    expect(kept).toEqual(["groups", "removals"]);
  });

  test.each(["leave", "unbind"] as const)(
    "gives no ok for a group's write to a lamp whose %s got through meanwhile",
    async (way) => {
      const world = await World.withGroup(2);
      world.set(2, { reachable: false });
      const leaveId = await world.edits[way](world.device(2));
      await world.ended(leaveId);
      const saveId = await world.lamps.saveSchedule(world.group, EVENING);
      expect(await world.ended(saveId)).toEqual(["ok", "timeout"]);
      world.set(2, { reachable: true });
      await world.retry(leaveId);
      expect(await world.retry(saveId)).toEqual(["ok"]);
      expect(world.writesTo(2)).toEqual(["meshLeave"]);
    },
  );

  test("gives one of two members with the same address another, and writes no setting", async () => {
    const world = await World.holding(EVENING, 2);
    const { meshAddress } = world.lamp(2);
    world.street.alter(mac(1), { meshAddress });
    await world.ended(world.lamps.readData(world.alone(1)));
    expect(world.explanation(2)).toBe("Shares its mesh address · Still needs: place in the group");
    await world.catchUp();
    expect([world.writesTo(1), world.writesTo(2), world.words()]).toEqual([
      [],
      ["meshAdd"],
      ["Confirmed", "Confirmed"],
    ]);
    expect([world.lamp(1).meshAddress, world.lamp(2).meshAddress === meshAddress]).toEqual([
      meshAddress,
      false,
    ]);
  });

  test.each<[string, (world: World) => Promise<unknown>]>([
    ["Remove", (world) => world.ended(world.edits.leave(world.device(1)))],
    ["Unbind", (world) => world.ended(world.edits.unbind(world.device(1)))],
    ["a deletion of its group", (world) => world.edits.deleteGroup(world.group.id)],
  ])("leaves a lamp in another group's mesh on %s", async (_, remove) => {
    const world = await World.holding(EVENING, 1);
    world.street.alter(mac(1), { meshId: 99 });
    await world.check();
    await remove(world);
    await world.catchUp();
    expect([world.device(1)?.groupId ?? null, world.writesTo(1), world.lamp(1).meshId]).toEqual([
      null,
      [],
      99,
    ]);
  });

  test("owes no leave to a removed lamp that another phone has meanwhile put in its own mesh", async () => {
    const world = await World.holding(EVENING, 1);
    await world.edits.removeAnyway(world.device(1).id);
    world.street.alter(mac(1), { meshId: 99 });
    await world.catchUp();
    expect([world.writesTo(1), world.lamp(1).meshId]).toEqual([[], 99]);
  });

  test("sends nothing more to the members of a deleted group", async () => {
    const world = await World.withGroup(4);
    await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.advance(700);
    await world.edits.deleteGroup(world.group.id);
    await world.clock.advance(20_000);
    expect([world.street.frames(), world.isIdle, world.site.segments.size]).toEqual([[], true, 0]);
  });
});

describe("the lists", () => {
  test("take a controller only once", async () => {
    const world = await World.withGroup(1);
    await expect(bind(world, 1, world.group.id)).rejects.toThrow("already added, as “Pole 1”");
  });

  test.each([
    ["   ", "1 to 30 characters"],
    ["\u200B", "a character that can be seen"],
    ["Main\u00A0\u200BStreet", "already a group named"],
    ["x".repeat(31), "1 to 30 characters"],
    [" main STREET ", "already a group named “Main Street”"],
  ])("refuse the group name %j, and with it the binding", async (newName, message) => {
    const world = await World.withGroup(0);
    const binding = { hwId: mac(1), name: "Pole 2", defaults: DEFAULTS, group: { newName } };
    await expect(world.edits.bind(binding)).rejects.toThrow(message);
    expect(world.site.devices.size).toBe(0);
  });

  test("keep the groups' order, and refuse one past the limit", async () => {
    const world = await World.open(0);
    const ids = await Promise.all(range(MAX_GROUPS).map((n) => world.edits.createGroup(`Street ${n}`)));
    await world.edits.placeGroup(ids[2]!, 0);
    await world.restart();
    expect(
      orderedGroups(world.site)
        .slice(0, 4)
        .map(({ name }) => name),
    ).toEqual([3, 1, 2, 4].map((n) => `Street ${n}`));
    await expect(world.edits.createGroup("One more")).rejects.toThrow("200 groups, which is the limit");
  });
});
