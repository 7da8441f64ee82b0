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
