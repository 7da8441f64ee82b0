// What is chosen for one lamp alone, and how a group's choices treat it.

import { overridesInGroups, overrideTexts, replacedText } from "../../src/Forms/SaveWarnings";
import { choicesOf } from "../../src/Lamps/Choices";
import { overrideOf } from "../../src/Lamps/Overrides";
import type { LightingValue } from "../../src/Lamps/Records";
import { groupTarget } from "../../src/Lamps/Target";
import { phoneWith } from "../support/phones";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const DIMMED = { ...EVENING, segments: EVENING.segments.map((segment) => ({ ...segment, brightness: 10 })) };

/** The poles that a group's Save of this value would name. */
const overridden = (world: World, value: LightingValue) =>
  range(world.street.lamps.size).filter((n) => overrideOf(world.engine.store, world.device(n), [value]));

describe("a choice for one lamp", () => {
  test.each([{ fault: "drop" }, { fault: "silent" }, { reachable: false }] as const)(
    "that missed it (%j) is sent by Update this lamp, also after a restart",
    async (trouble) => {
      const world = await World.holding(EVENING, 1);
      world.set(1, trouble);
      await world.save(DUSK, world.alone(1));
      await world.restart();
      world.set(1, { fault: null, reachable: true });
      expect(await world.ended(world.lamps.update(world.device(1).id))).toEqual(["ok"]);
      expect([world.status(1).word, world.holds(1)]).toEqual(["Custom", DUSK]);
    },
  );

  test("is stored while Bluetooth is off, and only the latest is sent", async () => {
    const world = await World.holding(EVENING, 1);
    world.street.setPhone({ bluetooth: "off" });
    await world.lamps.saveSchedule(world.alone(1), DUSK);
    await world.clock.advance(30_000);
    expect(world.explanation(1)).toMatch(/^Still needs: schedule · Its own: Photo/);
    const runId = await world.lamps.saveSchedule(world.alone(1), SHORT);
    world.street.setPhone({ bluetooth: "on" });
    expect(await world.ended(runId)).toEqual(["ok"]);
    expect([world.writesTo(1), world.holds(1)]).toEqual([["timeSchedule", "setClock"], SHORT]);
  });

  test("keeps its own Time schedule when it is given a Photo schedule", async () => {
    const world = await World.holding(EVENING, 1);
    await world.save(SHORT, world.alone(1));
    await world.save(DUSK, world.alone(1));
    await world.restart();
    expect(choicesOf(world.site, world.device(1))).toMatchObject({ mode: "photo", time: SHORT, photo: DUSK });
    expect(world.holds(1)).toEqual(DUSK);
  });

  test("that equals its group's makes it follow the group again", async () => {
    const world = await World.holding(EVENING, 1);
    await world.save(SHORT, world.alone(1));
    await world.save(EVENING, world.alone(1));
    expect([world.status(1).word, overridden(world, DUSK), world.holds(1)]).toEqual([
      "Confirmed",
      [],
      EVENING,
    ]);
  });

  test("that it dropped once is sent by a check, which takes it off the list", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { fault: "forget" });
    await world.ended(world.lamps.setPowerMode(world.alone(1), "low"));
    expect(world.faults(1)).toEqual(["wontKeepSettings"]);
    world.set(1, { fault: null });
    expect([await world.check(), world.faults(1), world.lamp(1).powerMode]).toEqual([["ok"], [], "low"]);
  });

  test("that it dropped is no reason for a visit once the user has taken it back", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { fault: "forget" });
    await world.save(DUSK, world.alone(1));
    world.set(1, { fault: null });
    await world.ended(world.lamps.returnToGroupSettings(world.device(1).id));
    expect([world.faults(1), world.holds(1)]).toEqual([[], EVENING]);
  });
});

describe("a group's choice", () => {
  /** Pole 1 follows the group. 2 has its own schedule, 3 was changed elsewhere, and 4 is in another mesh. */
  async function mixedStreet() {
    const world = await World.holding(EVENING, 4);
    await world.save(DIMMED, world.alone(2));
    world.alterSchedule(3, SHORT);
    world.street.alter(mac(4), { meshId: 99 });
    await world.ended(world.lamps.readData(world.group));
    world.forgetFrames();
    return world;
  }

  test("names the members that it would override, setting by setting", async () => {
    const world = await mixedStreet();
    expect([DUSK, SHORT, "low" as const].map((value) => overridden(world, value))).toEqual([
      [2, 3, 4],
      [2, 4],
      [4],
    ]);
  });

  test("names a member whose own write went unanswered", async () => {
    const world = await World.holding(EVENING, 2);
    world.set(2, { fault: "lostAck" });
    await world.save(DIMMED, world.alone(2));
    expect([overridden(world, DUSK), world.holds(2)]).toEqual([[2], DIMMED]);
  });

  test("replaces every schedule, and takes no lamp out of another mesh", async () => {
    const world = await mixedStreet();
    await world.save(DUSK);
    expect(range(4).map((n) => world.holds(n))).toEqual(Array(4).fill(DUSK));
    expect([world.words(), world.lamp(4).meshId]).toEqual([
      ["Confirmed", "Confirmed", "Confirmed", "Changed"],
      99,
    ]);
  });

  test("with Keep their own writes none of them, and makes each value the pole's own", async () => {
    const world = await mixedStreet();
    expect(await world.ended(world.lamps.saveSchedule(world.group, DUSK, { keepsOwn: true }))).toEqual([
      "ok",
    ]);
    await world.check();
    expect(range(4).filter((n) => world.writesTo(n).length > 0)).toEqual([1]);
    expect(world.words()).toEqual(["Confirmed", "Custom", "Custom", "Changed"]);
    for (const n of [2, 3]) world.street.reset(mac(n));
    await world.check();
    expect(range(4).map((n) => world.holds(n))).toEqual([DUSK, DIMMED, SHORT, EVENING]);
  });

  test("of a power mode leaves a member's own schedule", async () => {
    const world = await mixedStreet();
    await world.ended(world.lamps.setPowerMode(world.group, "low", { keepsOwn: true }));
    expect(range(4).map((n) => world.lamp(n).powerMode)).toEqual(["low", "low", "low", null]);
    expect([world.holds(2), world.holds(3)]).toEqual([DIMMED, SHORT]);
  });

  test.each([
    [false, [DUSK, DUSK, DUSK, DUSK], 4],
    [true, [DUSK, DIMMED, SHORT, EVENING], 3],
  ])("reaches lamps that move in (Keep their own: %s)", async (keepsOwn, schedules, joined) => {
    const world = await mixedStreet();
    const harbour = groupTarget(await world.edits.createGroup("Harbour"));
    await world.save(DUSK, harbour);
    await world.ended(world.move(range(4), harbour.id, { keepsOwn }));
    expect(range(4).map((n) => world.holds(n))).toEqual(schedules);
    expect(range(4).filter((n) => world.lamp(n).meshId === world.lamp(1).meshId)).toEqual(range(joined));
  });
});

test("the row of a lamp that was dimmed elsewhere says how bright it is", async () => {
  const world = await World.holding(EVENING, 1);
  world.alterSchedule(1, DIMMED);
  await world.check();
  expect(world.explanation(1)).toMatch(/^Changed elsewhere: Time schedule from 18:00: .* at 10%/);
  expect(world.holds(1)).toEqual(DIMMED);
});

test.each([false, true])(
  "an own setting outlives a spell in which its group has the same (Keep their own: %s)",
  async (keepsOwn) => {
    const world = await World.holding(EVENING, 2);
    await world.ended(world.lamps.setPowerMode(world.alone(2), "high"));
    await world.ended(world.lamps.setPowerMode(world.group, "high", { keepsOwn }));
    expect([world.words(), overridden(world, "low")]).toEqual([["Confirmed", "Custom"], [2]]);
    await world.ended(world.lamps.setPowerMode(world.group, "low", { keepsOwn: true }));
    expect(range(2).map((n) => world.lamp(n).powerMode)).toEqual(["low", "high"]);
  },
);

test("Also apply to names a group with no schedule, whose lamps hold one", async () => {
  const world = await World.holding(EVENING, 1);
  const harbour = await world.edits.createGroup("Harbour");
  await world.ended(world.move([1], harbour));
  expect(replacedText(world.site, [harbour], DUSK)).toMatch(/Harbour: Time 18:00/);
  expect(replacedText(world.site, [harbour], EVENING)).toBeUndefined();
});

test("a Save's question tells lamps of one name in several groups apart", async () => {
  const world = await World.holding(EVENING, 2, undefined, 2);
  await world.edits.renameLamp(world.device(2).id, "Pole 1");
  for (const n of [1, 2]) await world.save(SHORT, world.alone(n));
  expect(overrideTexts(world.site, overridesInGroups(world.engine.store, world.groupIds, DUSK))).toEqual([
    "This replaces the custom schedule of Pole 1 (Main Street), Pole 1 (Street 2).",
    "Keep their own still saves it for all the others.",
  ]);
});

describe("a Changed lamp", () => {
  async function changedStreet() {
    const world = await World.holding(EVENING, 3);
    await world.save(DIMMED, world.alone(2));
    for (const n of [1, 2]) world.alterSchedule(n, SHORT);
    world.street.alter(mac(3), { meshId: 99 });
    await world.check();
    return world;
  }

  test("is restored to its own setting, or its group's, and to its mesh, also when it is reached later", async () => {
    const world = await changedStreet();
    expect(world.words()).toEqual(Array(3).fill("Changed"));
    world.set(2, { reachable: false });
    await world.ended(world.lamps.restore(world.group));
    await world.restart();
    world.set(2, { reachable: true });
    await world.catchUp();
    expect([world.holds(1), world.holds(2), world.lamp(3).meshId]).toEqual([
      EVENING,
      DIMMED,
      world.lamp(1).meshId,
    ]);
    expect(world.words()).toEqual(["Confirmed", "Custom", "Confirmed"]);
  });

  test("can keep its value as its own, with no write", async () => {
    const world = await changedStreet();
    world.forgetFrames();
    await world.lamps.keepAsOwn(world.device(1).id);
    await world.catchUp();
    expect([world.status(1).word, world.got(1), world.holds(1)]).toEqual(["Custom", [], SHORT]);
  });

  test("in a group with no power mode stays Changed after Restore, and shows its cap once that is accepted", async () => {
    const world = await World.holding(EVENING, 1);
    world.street.alter(mac(1), { powerMode: "low" });
    await world.check();
    await world.ended(world.lamps.restore(world.group));
    expect(world.words()).toEqual(["Changed"]);
    await world.ended(world.lamps.returnToGroupSettings(world.device(1).id));
    expect([world.words(), world.explanation(1)]).toEqual([
      ["Confirmed"],
      expect.stringContaining("capped at 40%"),
    ]);
  });
});

describe("an ungrouped lamp", () => {
  test("has No schedule with a power mode alone, is Confirmed with its own schedule, and can be Changed", async () => {
    const world = await World.open(1);
    await world.bind(1, null);
    await world.ended(world.lamps.setPowerMode(world.alone(1), "low"));
    const words = world.words();
    await world.save(EVENING, world.alone(1));
    words.push(...world.words());
    world.alterSchedule(1, SHORT);
    await world.check();
    expect([...words, ...world.words()]).toEqual(["No schedule", "Confirmed", "Changed"]);
    await world.ended(world.lamps.restore(world.alone(1)));
    expect(world.holds(1)).toEqual(EVENING);
  });

  test("that keeps its former group's schedule is only reported on a phone that has it from a file", async () => {
    const world = await World.holding(EVENING, 1);
    await world.ended(world.edits.leave(world.device(1)));
    const other = await phoneWith(world);
    expect([world.words(), other.words(), other.status(1).reportedDoneAt]).toEqual([
      ["Confirmed"],
      ["Unsure"],
      expect.any(String),
    ]);
    await other.catchUp();
    expect([other.words(), other.holds(1)]).toEqual([["Confirmed"], EVENING]);
  });
});

test("lamps that were unbound and come back in an older file are owed a join, and were not reset", async () => {
  const world = await World.holding(EVENING, 1);
  const file = world.export();
  await world.ended(world.edits.unbind(world.device(1)));
  await world.edits.deleteGroup(world.group.id);
  await world.import(file);
  expect([world.status(1).owed, world.status(1).reportedDoneAt]).toEqual([["mesh"], undefined]);
  await world.ended(world.lamps.readData(world.group));
  expect(world.explanation(1)).not.toContain("reset");
  await world.catchUp();
  expect([world.words(), world.lamp(1).meshAddress]).toEqual([["Confirmed"], world.address(1)]);
});
