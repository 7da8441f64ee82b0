// A lamp's status word, and when a value on a lamp may be replaced.

import { summarizeLamp, tallyLamps } from "../../src/Lamps/LampSummary";
import { groupTarget } from "../../src/Lamps/Target";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const DAY = 86_400_000;

describe("a lamp reads", () => {
  test("No schedule, with what it holds, until somebody chooses one", async () => {
    const world = await World.open(12);
    world.group = groupTarget(await world.edits.createGroup("Harbour"));
    world.alterSchedule(1, DUSK);
    for (const n of range(12)) await world.bind(n);
    const lamps = range(12).map((n) => summarizeLamp(world.engine.store, world.device(n)));
    expect([world.words(), tallyLamps(world.site, lamps).confirmed]).toEqual([
      Array(12).fill("No schedule"),
      0,
    ]);
    expect([world.explanation(1), world.explanation(2)]).toEqual([
      expect.stringContaining("It holds Photo schedule"),
      expect.stringContaining("It holds none"),
    ]);
    expect([world.writesTo(1), world.holds(1), world.holds(2)]).toEqual([["meshAdd"], DUSK, undefined]);
  });

  test("Unsure before Waiting, and Waiting before Custom", async () => {
    const world = await World.holding(EVENING, 1);
    await world.save(SHORT, world.alone(1));
    const words = world.words();
    world.engine.queue.stop(await world.lamps.setPowerMode(world.group, "low"));
    words.push(...world.words());
    world.set(1, { fault: "silent" });
    await world.catchUp();
    expect([...words, ...world.words()]).toEqual(["Custom", "Waiting", "Unsure"]);
    expect([world.holds(1), world.lamp(1).powerMode]).toEqual([SHORT, null]);
  });

  test("Confirmed if it holds a schedule that lights alike", async () => {
    const world = await World.holding(SHORT, 1);
    const padded = { ...SHORT, segments: [...SHORT.segments, { durationMin: 0, brightness: 100 }] };
    world.alterSchedule(1, padded);
    await world.check();
    expect([world.words(), world.writesTo(1), world.holds(1)]).toEqual([["Confirmed"], [], padded]);
  });

  test("Confirmed although it is dark", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { zeroCurrent: true });
    await world.check();
    expect([world.words(), world.faults(1), world.holds(1)]).toEqual([["Confirmed"], ["dark"], EVENING]);
  });

  test("Confirmed in a Photo group whatever the phone's UTC offset", async () => {
    const world = await World.holding(DUSK, 1);
    world.clock.offsetMin = 120;
    expect([world.words(), await world.catchUp(), world.got(1)]).toEqual([["Confirmed"], [], []]);
  });

  test("Was reset outside any group too, and gets back the schedule that it kept from its former group", async () => {
    const world = await World.holding(EVENING, 1);
    await world.ended(world.edits.leave(world.device(1)));
    world.street.reset(mac(1));
    await world.ended(world.lamps.readData(world.alone(1)));
    expect([world.words(), world.explanation(1)]).toEqual([["Waiting"], expect.stringMatching(/^Was reset/)]);
    await world.restart();
    await world.catchUp();
    expect([world.holds(1), world.lamp(1).meshId, world.lamp(1).clockOffsetS]).toEqual([EVENING, null, 0]);
  });
});

describe("a value on a lamp is left", () => {
  test("if another phone gave it after an unchanged Save had missed the lamp", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { reachable: false });
    await world.save(EVENING);
    expect(world.words()).toEqual(["Confirmed"]);
    world.alterSchedule(1, DUSK);
    world.set(1, { reachable: true });
    await world.check();
    expect([world.words(), world.holds(1)]).toEqual([["Changed"], DUSK]);
  });

  test("if it is the older choice's, put back by somebody after the lamp held the present one", async () => {
    const world = await World.holding(EVENING, 1);
    await world.save(DUSK);
    world.alterSchedule(1, EVENING);
    await world.check();
    await world.catchUp();
    expect([world.words(), world.holds(1)]).toEqual([["Changed"], EVENING]);
  });

  test("by a write of another setting, and through a restart", async () => {
    const world = await World.holding(EVENING, 1);
    world.alterSchedule(1, DUSK);
    await world.ended(world.lamps.setPowerMode(world.group, "low"));
    await world.restart();
    await world.check();
    expect([world.words(), world.writesTo(1), world.holds(1)]).toEqual([["Changed"], ["powerMode"], DUSK]);
  });

  test("if it was first seen after a choice that a file brought", async () => {
    const installer = await World.holding(EVENING, 1);
    const office = await installer.secondPhone();
    await office.import(installer.export());
    office.engine.queue.stop(await office.lamps.saveSchedule(office.group, DUSK));
    await installer.clock.advance(DAY);
    await installer.import(office.export(), "newer");
    installer.alterSchedule(1, SHORT);
    await installer.check();
    expect([installer.words(), installer.holds(1)]).toEqual([["Changed"], SHORT]);
  });
});

describe("a value on a lamp is replaced", () => {
  test("by an unchanged Save, where the lamp is in range", async () => {
    const world = await World.holding(EVENING, 1);
    world.alterSchedule(1, DUSK);
    await world.save(EVENING);
    expect([world.words(), world.holds(1)]).toEqual([["Confirmed"], EVENING]);
  });

  test("on binding, whatever schedule and mesh the controller came with", async () => {
    const world = await World.holding(EVENING, 0);
    world.street.load([{ hwId: mac(1) }]);
    world.alterSchedule(1, DUSK);
    world.street.alter(mac(1), { meshId: 99, meshAddress: 3 });
    await world.bind(1);
    expect([world.words(), world.holds(1), world.lamp(1).meshAddress]).toEqual([
      ["Confirmed"],
      EVENING,
      world.address(1),
    ]);
  });

  test("by a move, also one that this phone had not seen yet", async () => {
    const world = await World.holding(EVENING, 2, undefined, 2);
    world.alterSchedule(1, DUSK);
    await world.ended(world.move([1], world.groupIds[1]!));
    expect([world.status(1).word, world.holds(1)]).toEqual(["Confirmed", EVENING]);
  });

  test.each([
    ["an older choice gave it", EVENING],
    ["was seen before that choice, and again after it", SHORT],
  ])("by a choice that a file brought, if it is a value that %s", async (_, held) => {
    const installer = await World.holding(EVENING, 1);
    const office = await installer.secondPhone();
    await office.import(installer.export());
    installer.alterSchedule(1, held);
    await installer.ended(installer.lamps.readData(installer.group));
    await installer.clock.advance(DAY);
    office.engine.queue.stop(await office.lamps.saveSchedule(office.group, DUSK));
    await installer.clock.advance(60_000);
    await installer.ended(installer.lamps.readData(installer.group));
    await installer.import(office.export(), "newer");
    expect(installer.words()).toEqual(["Waiting"]);
    await installer.catchUp();
    expect([installer.words(), installer.holds(1)]).toEqual([["Confirmed"], DUSK]);
  });
});

test("a reset lamp in a group without a schedule gets back the last that it held", async () => {
  const world = await World.holding(EVENING, 1);
  await world.ended(world.move([1], await world.edits.createGroup("Harbour")));
  world.street.reset(mac(1));
  await world.check();
  expect([world.holds(1), world.lamp(1).powerMode, world.lamp(1).meshAddress]).toEqual([
    EVENING,
    null,
    world.address(1),
  ]);
});

describe("once the phone's clock is put back a year", () => {
  async function savedInFuture() {
    const world = await World.withGroup(2);
    world.clockErrorMs = 365 * DAY;
    await world.save(EVENING);
    world.clockErrorMs = 0;
    return world;
  }

  test("a Save still reaches a lamp that it missed", async () => {
    const world = await savedInFuture();
    world.set(2, { reachable: false });
    await world.save(DUSK);
    world.set(2, { reachable: true });
    await world.catchUp();
    expect([world.words(), world.holds(2), world.lamp(2).clockOffsetS]).toEqual([
      ["Confirmed", "Confirmed"],
      DUSK,
      0,
    ]);
  });

  test("a new Save has a true date, so that another phone takes it as the newer", async () => {
    const world = await savedInFuture();
    const crew = await world.secondPhone();
    await crew.import(world.export());
    world.set(2, { reachable: false });
    await world.save(DUSK);
    world.set(2, { reachable: true });
    await crew.import(world.export(), "newer");
    await crew.catchUp();
    expect([world.holds(1), world.holds(2)]).toEqual([DUSK, DUSK]);
  });

  test("a missed lamp's row still says why it was missed", async () => {
    const world = await savedInFuture();
    world.set(2, { reachable: false });
    await world.save(DUSK);
    expect(world.explanation(2)).toContain("Not in range");
  });

  test("a change made elsewhere is still left", async () => {
    const world = await savedInFuture();
    world.alterSchedule(2, DUSK);
    await world.check();
    expect([world.words(), world.holds(2)]).toEqual([["Confirmed", "Changed"], DUSK]);
  });
});

test("neither looking at a lamp nor saving what was there dates a choice", async () => {
  const world = await World.holding(EVENING, 1);
  const dates = () => [world.site.groups.get(world.group.id)!.chosenAt, world.device(1).chosenAt];
  const before = dates();
  await world.clock.advance(60_000);
  await world.check();
  await world.save(EVENING);
  await world.edits.renameLamp(world.device(1).id, "Pole 1");
  await world.edits.renameGroup(world.group.id, "Main Street");
  expect([dates(), world.holds(1)]).toEqual([before, EVENING]);
});
