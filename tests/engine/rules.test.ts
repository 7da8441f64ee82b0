// Faults that the property test has found, each in the fewest steps.

import { WHOLE_SITE } from "../../src/Lamps/Target";
import { MODBUS_WITH_READ_BACK } from "../support/modbus/ModbusControllers";
import { DUSK, EVENING, SHORT } from "../support/samples";
import { World, type WorldSetup } from "../support/World";

async function twoPhones(setup?: WorldSetup) {
  const office = await World.withGroup(1, setup);
  await office.save(EVENING);
  const installer = await office.secondPhone();
  await installer.import(office.export());
  await installer.catchUp();
  office.forgetFrames();
  return [office, installer] as const;
}

test("a lamp that is unbound during its check leaves the run, and is not lit", async () => {
  const world = await World.withGroup(1);
  const runId = world.lamps.check(world.device(1).id);
  await world.clock.until(() => world.got(1).length > 0);
  await world.edits.unbindAnyway(world.device(1));
  expect(world.results(runId)).toEqual([]);
  await world.clock.advance(10_000);
  expect(world.got(1)).not.toContain("startTest");
});

test("an older choice is known again on a controller that has rounded it", async () => {
  const [office, installer] = await twoPhones({ controllers: MODBUS_WITH_READ_BACK });
  office.set(1, { reachable: false });
  await office.save({ ...SHORT, segments: [{ durationMin: 90, brightness: 44 }] });
  await installer.import(office.export(), "newer");
  await office.save(DUSK);
  office.set(1, { reachable: true });
  await installer.catchUp();
  const third = await office.secondPhone("cccccccc");
  await third.import(office.export());
  await third.catchUp();
  expect([third.words(), third.lamp(1).mode]).toEqual([["Confirmed"], "photo"]);
});

test("a write that an import overtakes is no change made elsewhere, and has no result", async () => {
  const [office, installer] = await twoPhones();
  await office.save(DUSK, office.alone(1));
  const runId = await installer.lamps.saveSchedule(installer.group, SHORT);
  await office.clock.until(() => office.got(1).includes("timeSchedule"));
  await installer.import(office.export(), "newer");
  await office.clock.until(() => installer.isIdle);
  expect([installer.status(1).elsewhere, installer.holds(1)]).toEqual([[], DUSK]);
  expect(installer.results(runId)).toEqual([]);
});

test("a schedule that a catch-up left half written is finished", async () => {
  const [office, installer] = await twoPhones({ controllers: MODBUS_WITH_READ_BACK });
  const dimmed = { ...EVENING, segments: EVENING.segments.map((each) => ({ ...each, brightness: 10 })) };
  office.set(1, { reachable: false });
  await office.save(dimmed);
  await installer.import(office.export(), "newer");
  office.set(1, { reachable: true });
  installer.walks.updateAsIWalk([WHOLE_SITE]);
  await office.clock.until(() => office.got(1).includes("timeSchedule"));
  await installer.restart();
  await installer.catchUp();
  expect([installer.words(), installer.holds(1)]).toEqual([["Confirmed"], dimmed]);
});

test("a half-written schedule is replaced also if an import has changed the choice", async () => {
  const [office] = await twoPhones({ controllers: MODBUS_WITH_READ_BACK });
  const file = office.export();
  await office.lamps.saveSchedule(office.group, SHORT);
  await office.clock.until(() => office.got(1).includes("timeSchedule"));
  await office.restart();
  await office.import(file, "replace");
  await office.catchUp();
  expect([office.words(), office.holds(1)]).toEqual([["Confirmed"], EVENING]);
});

test("a mode that is chosen again keeps its schedule, though another phone has replaced that with none", async () => {
  const [office, installer] = await twoPhones();
  const withoutOwn = office.export();
  await installer.save(SHORT, installer.alone(1));
  await office.import(installer.export(), "newer");
  await office.import(withoutOwn, "replace");
  await installer.save(DUSK, installer.alone(1));
  await installer.save(SHORT, installer.alone(1));
  await installer.import(office.export(), "newer");
  await installer.catchUp();
  expect([installer.words(), installer.holds(1)]).toEqual([["Custom"], SHORT]);
});

test("deleting its group orders nothing over a change made elsewhere", async () => {
  const world = await World.withGroup(1);
  await world.save(SHORT, world.alone(1));
  world.alterSchedule(1, DUSK);
  await world.check();
  await world.edits.deleteGroup(world.group.id);
  await world.catchUp();
  expect([world.lamp(1).meshId, world.holds(1)]).toEqual([null, DUSK]);
});

test("an ungrouped lamp is left in the mesh of a newer move that the user has skipped", async () => {
  const [office, installer] = await twoPhones();
  await office.edits.removeAnyway(office.device(1).id);
  await office.catchUp();
  await installer.ended(installer.move([1], await installer.edits.createGroup("Quay")));
  await office.import(installer.export(), "skip");
  await office.check();
  expect([office.device(1).groupId, office.lamp(1).meshId]).toEqual([null, expect.any(Number)]);
});

test("a power mode that nobody has chosen is Changed once it is changed elsewhere, until the user accepts it", async () => {
  const [office] = await twoPhones();
  office.street.alter(office.hwId(1), { powerMode: "low" });
  await office.check();
  expect([office.words(), office.explanation(1)]).toEqual([
    ["Changed"],
    expect.stringMatching(/power mode Low/),
  ]);

  const newcomer = await office.secondPhone("cccccccc");
  await newcomer.import(office.export());
  await newcomer.catchUp();
  expect(newcomer.words()).toEqual(["Changed"]);

  await office.ended(office.lamps.returnToGroupSettings(office.device(1).id));
  expect([office.words(), office.lamp(1).powerMode]).toEqual([["Confirmed"], "low"]);
});

test("a lamp that is Moved elsewhere is not given the time", async () => {
  const [office] = await twoPhones();
  office.street.alter(office.hwId(1), { meshId: 99 });
  office.street.lamps.get(office.hwId(1))!.aheadOfUtcMs = null;
  await office.ended(office.lamps.readData(office.group));
  expect([office.words(), office.status(1).owed]).toEqual([["Changed"], []]);
});

test("Keep their own keeps a change made elsewhere also where the new group has no such setting", async () => {
  const world = await World.withGroup(1);
  await world.ended(world.lamps.setPowerMode(world.alone(1), "high"));
  world.street.alter(world.hwId(1), { powerMode: "low" });
  await world.check();
  await world.ended(world.move([1], await world.edits.createGroup("Quay"), { keepsOwn: true }));
  expect([world.device(1).powerMode, world.lamp(1).powerMode]).toEqual(["low", "low"]);
});
