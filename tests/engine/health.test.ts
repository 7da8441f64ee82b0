// What puts a pole on the list of those that need a visit, and what takes it off.

import { findingsOf, unjudgedParts } from "../../src/Lamps/LampHealth";
import { WHOLE_SITE } from "../../src/Lamps/Target";
import type { LampSetup } from "../../src/Simulator/SimulatedLamp";
import { describeFinding } from "../../src/Wording/StatusText";
import { DUSK, EVENING, mac } from "../support/samples";
import { STAND_IN, World } from "../support/World";

const checkPole = (world: World) => world.ended(world.lamps.check(world.device(1).id));
const unjudged = (world: World) => unjudgedParts(world.site, world.device(1));
const row = (world: World) =>
  findingsOf(world.site, world.device(1)).map((finding) =>
    describeFinding(world.site, world.device(1), finding),
  );

async function checkedLamp(setup: Partial<LampSetup>) {
  const world = await World.holding(EVENING, 1);
  world.set(1, setup);
  await checkPole(world);
  return world;
}

describe("a battery", () => {
  const SAGGING = { batteryV: 13.8, loadedBatteryV: 10.2 };

  test.each([
    [{ batteryV: 11.34 }, []],
    [{ batteryV: 11.33 }, ["Low battery, 11.33 V"]],
    [{ batteryV: 13.8, loadedBatteryV: 11.34 }, []],
    [SAGGING, ["Low battery, 13.80 V at rest, 10.20 V under load"]],
    [{ batteryV: 15.45 }, []],
    [{ batteryV: 15.84 }, []],
    [{ batteryV: 15.85 }, ["Battery too high, 15.85 V"]],
    [{ batteryV: 17, stuckLoad: true }, ["Battery too high, 17.00 V"]],
    [{ ...SAGGING, stuckLoad: true }, ["Low battery, 10.20 V under load"]],
    [{ batteryV: 13, loadedBatteryV: 12.4, stuckLoad: true }, []],
    [{ batteryV: 17 }, ["Battery too high, 17.00 V"]],
    [{ batteryV: 10.4, zeroCurrent: true }, ["Dark", "Low battery, 10.40 V"]],
  ])("with %j, between limits of 10.8 V and 14.4 V, gives %j", async (setup, findings) => {
    const world = await checkedLamp(setup);
    expect([row(world), unjudged(world), world.lamp(1).lit]).toEqual([findings, [], true]);
  });

  test("that was low under load is cleared only under load", async () => {
    const world = await checkedLamp(SAGGING);
    await world.clock.advance(60_000);
    world.set(1, { loadedBatteryV: 12.4 });
    await world.ended(world.lamps.readData(world.group));
    expect(world.faults(1)).toEqual(["lowBattery"]);
    world.set(1, { zeroCurrent: true });
    await checkPole(world);
    expect(world.faults(1)).toEqual(["dark", "lowBattery"]);
    world.set(1, { measuresCurrent: false });
    await checkPole(world);
    expect(world.faults(1)).toEqual(["dark", "lowBattery"]);
    world.set(1, { zeroCurrent: false, measuresCurrent: true });
    await checkPole(world);
    expect(world.faults(1)).toEqual([]);
  });

  test("that sags is found also where the lamp does not measure its current, and can be cleared", async () => {
    const world = await checkedLamp({ ...SAGGING, measuresCurrent: false });
    expect(world.faults(1)).toEqual(["lowBattery"]);
    await world.clock.advance(60_000);
    world.set(1, { loadedBatteryV: 12.4 });
    await checkPole(world);
    expect(world.faults(1)).toEqual([]);
  });

  test("that was low throughout leaves the list with one check after it is replaced", async () => {
    const world = await checkedLamp({ batteryV: 10.4 });
    world.set(1, { batteryV: 12.6 });
    expect([await checkPole(world), world.faults(1)]).toEqual([["ok"], []]);
  });

  test("that was too high is cleared only with the lamp off, and a check that cannot says so", async () => {
    const world = await checkedLamp({ batteryV: 17, loadedBatteryV: 14 });
    await checkPole(world);
    await world.ended(world.lamps.readData(world.group));
    expect(row(world)).toEqual(["Battery too high, 17.00 V, only a check with the lamp off can clear it"]);
    world.set(1, { batteryV: 13.8 });
    await world.clock.advance(31_000);
    await world.ended(world.lamps.readData(world.group));
    expect(world.faults(1)).toEqual([]);
  });

  test.each([{}, { measuresCurrent: false }])(
    "that a reading found low under load (%j) outlasts every other reading",
    async (setup) => {
      const world = await World.holding(EVENING, 1);
      world.set(1, { ...SAGGING, ...setup });
      await world.ended(world.lamps.identify(mac(1)));
      for (const change of [{}, { loadedBatteryV: 12.4 }, { stuckLoad: true }]) {
        world.set(1, change);
        await world.ended(world.lamps.readData(world.group));
        expect(world.faults(1)).toEqual(["lowBattery"]);
        await world.clock.advance(60_000);
      }
      await checkPole(world);
      expect(world.faults(1)).toEqual([]);
    },
  );

  test("that was low at rest leaves the list with a check at night, once it is replaced", async () => {
    const world = await checkedLamp({ batteryV: 10.4 });
    world.set(1, { batteryV: 12.6, stuckLoad: true });
    expect([await checkPole(world), world.faults(1), unjudged(world)]).toEqual([["ok"], [], []]);
  });

  test("on a controller with no meter is under load for as long as the app has lit its lamp", async () => {
    const { protocol } = STAND_IN;
    const decodeReply: typeof protocol.decodeReply = (command, frames) => ({
      ...protocol.decodeReply(command, frames),
      loadW: null,
    });
    const world = await World.holding(EVENING, 1, {
      controllers: { ...STAND_IN, protocol: { ...protocol, decodeReply } },
    });
    world.set(1, { batteryV: 17, loadedBatteryV: 14, measuresCurrent: false });
    for (let times = 0; times < 2; times++) await checkPole(world);
    expect(world.faults(1)).toEqual(["batteryTooHigh"]);
    world.set(1, { batteryV: 13 });
    await world.clock.advance(31_000);
    await checkPole(world);
    expect(world.faults(1)).toEqual([]);
  });

  test("has no figure at rest if its lamp was lit when it was bound", async () => {
    const world = await World.holding(EVENING, 0);
    world.street.load([{ hwId: mac(1), batteryV: 17, loadedBatteryV: 14 }]);
    await world.ended(world.lamps.identify(mac(1)));
    await world.bind(1);
    const { batteryAtRest, batteryUnderLoad, batteryCharge } = world.site.verdicts.get(mac(1))!;
    expect([batteryAtRest, batteryCharge, batteryUnderLoad?.figure]).toEqual([undefined, undefined, 14]);
  });

  test("is judged by the cut-off of each check, so the finding goes when a wrong one is corrected", async () => {
    const world = await checkedLamp({ batteryV: 12.6, cutOffV: 21.6 });
    expect(world.faults(1)).toEqual(["lowBattery"]);
    world.set(1, { cutOffV: 10.8 });
    await checkPole(world);
    expect(world.faults(1)).toEqual([]);
  });

  test.each([
    [12.6, []],
    [10.4, ["lowBattery"]],
  ])("is not judged once no cut-off is reported, and a verdict on %d V stands", async (batteryV, faults) => {
    const world = await checkedLamp({ batteryV });
    world.set(1, { cutOffV: null, batteryV: 23 - batteryV });
    await checkPole(world);
    expect([world.faults(1), unjudged(world)]).toEqual([faults, ["battery"]]);
  });
});

test.each([
  [false, []],
  [true, ["dark"]],
])("a current that is not measured raises and clears nothing (was dark: %s)", async (zeroCurrent, faults) => {
  const world = await checkedLamp({ zeroCurrent });
  world.set(1, { zeroCurrent: !zeroCurrent, measuresCurrent: false });
  await checkPole(world);
  expect([world.faults(1), unjudged(world), world.testsOf(1)]).toEqual([faults, ["light"], 2]);
});

test("a panel at 0 V and a load at noon are both on record", async () => {
  const world = await checkedLamp({ panelV: 0, stuckLoad: true });
  expect(world.site.readings.get(world.device(1).id)![0]).toMatchObject({ panelV: 0, loadW: 30 });
});

test.each([
  ["Time", EVENING],
  ["Photo", DUSK],
])(
  "a %s lamp's clock that is 11 h out is corrected at every check, and is no finding",
  async (_, schedule) => {
    const world = await World.holding(schedule, 1);
    for (const clockOffsetS of [11 * 3600, -11 * 3600]) {
      world.set(1, { clockOffsetS });
      expect([await world.check(), world.faults(1)]).toEqual([["ok"], []]);
      expect(Math.abs(world.observed(1).correctedDrift!.seconds! - clockOffsetS)).toBeLessThanOrEqual(1);
      expect(Math.abs(world.lamp(1).clockOffsetS)).toBeLessThanOrEqual(1);
    }
  },
);

test.each(["refuse", "forget"] as const)(
  "a lamp that will not keep a setting (%s) is listed with what it holds instead",
  async (fault) => {
    const world = await World.holding(DUSK, 1);
    world.set(1, { fault });
    await world.save(EVENING);
    expect(row(world)).toEqual([expect.stringMatching(/^Won't keep settings, holds Photo schedule/)]);
    expect(world.holds(1)).toEqual(DUSK);
  },
);

test("a pole that was walked past is listed, although the phone's clock was a year ahead at its last check", async () => {
  const world = await World.holding(EVENING, 1);
  world.clockErrorMs = 365 * 86_400_000;
  await world.check();
  world.clockErrorMs = 0;
  await world.finish(WHOLE_SITE, [1]);
  expect(row(world)).toEqual(["Not answering"]);
  await checkPole(world);
  expect([row(world), world.lamp(1).clockOffsetS]).toEqual([[], 0]);
});

describe("a pole stays listed until a whole check", () => {
  test("if it was Not answering and answers an update", async () => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { reachable: false });
    await world.save(DUSK);
    await world.finish(WHOLE_SITE, [1]);
    world.set(1, { reachable: true });
    await world.catchUp();
    expect([row(world), world.holds(1)]).toEqual([["Not checked yet"], DUSK]);
    await checkPole(world);
    expect([row(world), world.lamp(1).lit]).toEqual([[], true]);
  });

  test("if its new controller has only been read and tested", async () => {
    const world = await World.holding(EVENING, 1);
    world.street.load([{ hwId: mac(2), reachable: false }]);
    await world.ended(world.edits.replaceController(world.device(1), mac(2)));
    world.set(2, { reachable: true });
    expect(await world.ended(world.lamps.readData(world.alone(2)))).toEqual(["ok"]);
    expect(await world.ended(world.lamps.test(world.alone(2)))).toEqual(["ok"]);
    expect([world.faults(2), world.lamp(2).lit]).toEqual([["notCheckedYet"], true]);
    await world.check();
    expect(world.faults(2)).toEqual([]);
  });

  test("if it was dark and its new controller misses its first contact", async () => {
    const world = await checkedLamp({ zeroCurrent: true });
    world.street.load([{ hwId: mac(2), firmware: "3.0", reachable: false }]);
    await world.ended(world.edits.replaceController(world.device(1), mac(2)));
    await world.restart();
    world.set(2, { reachable: true });
    await world.catchUp();
    expect([world.faults(2), world.holds(2), world.observed(2).firmware]).toEqual([
      ["notCheckedYet"],
      EVENING,
      "3.0",
    ]);
    await world.check();
    expect([world.faults(2), world.lamp(2).lit]).toEqual([[], true]);
  });
});
