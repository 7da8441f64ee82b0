import { WHOLE_SITE } from "../../src/Lamps/Target";
import { MODBUS } from "../support/modbus/ModbusControllers";
import { DUSK as TYPED_DUSK, EVENING, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const DUSK = MODBUS.protocol.keptSchedule!(TYPED_DUSK);
const withGroup = (lamps: number) => World.withGroup(lamps, { controllers: MODBUS });

test("a controller is read, bound and written, and a walk finishes the street", async () => {
  const world = await World.open(9, { controllers: MODBUS });
  const inspection = world.lamps.inspect("SL-00001");
  await world.ended(inspection);
  expect(world.results(inspection)).toMatchObject([
    { found: { defaults: { firmware: "2.4.1", batteryCutOffV: 10.8 } } },
  ]);
  world.group = { kind: "group", id: await world.edits.createGroup("Harbour") };
  for (const n of range(9)) await world.bind(n);
  world.spreadOut();
  expect(await world.save(EVENING)).toEqual([...Array(3).fill("ok"), ...Array(6).fill("timeout")]);
  world.walks.updateAsIWalk([WHOLE_SITE]);
  await world.moveTo(240);
  expect([world.words(), range(9).map((n) => world.holds(n))]).toEqual([
    Array(9).fill("Confirmed"),
    Array(9).fill(EVENING),
  ]);
  expect(new Set(range(9).map((n) => world.lamp(n).meshAddress)).size).toBe(9);
});

test("a refusal in mid-schedule leaves the lamp Unsure, also when the group goes back to the old one", async () => {
  const world = await withGroup(1);
  await world.save(EVENING);
  world.forgetFrames();
  const runId = await world.lamps.saveSchedule(world.group, SHORT);
  await world.clock.until(() => world.writesTo(1).length === 1);
  world.set(1, { fault: "refuse" });
  await world.ended(runId);
  expect(world.results(runId)).toMatchObject([{ status: "failed", reason: "Device failure" }]);
  await world.save(EVENING);
  expect([world.status(1).word, world.holds(1)]).toEqual(["Unsure", expect.not.objectContaining(EVENING)]);
  world.set(1, { fault: null });
  await world.catchUp();
  expect([world.status(1).word, world.holds(1)]).toEqual(["Confirmed", EVENING]);
});

test("a file moves to a second phone, which sends its settings again only once the user allows it", async () => {
  const first = await withGroup(2);
  await first.save(DUSK);
  const second = await first.secondPhone();
  await second.import(first.export().replaceAll("SL-", "sl-"));
  expect({ ...JSON.parse(second.export()), exportedAt: 0 }).toEqual({
    ...JSON.parse(first.export()),
    exportedAt: 0,
  });
  await expect(second.import(first.export().replace("SL-00001", "AA:BB:CC:00:00:01"))).rejects.toThrow(
    "must be a serial number",
  );

  first.alterSchedule(2, SHORT);
  expect([await second.catchUp(), second.words(), second.holds(2)]).toEqual([
    ["failed", "failed"],
    ["Unsure", "Unsure"],
    SHORT,
  ]);
  await second.walks.allowSendingAgain(second.walks.lampsThatCannotBeRead([WHOLE_SITE], "update"));
  expect(second.walks.lampsThatCannotBeRead([WHOLE_SITE], "update")).toEqual([]);
  expect([await second.catchUp(), second.words(), second.holds(2)]).toEqual([
    ["ok", "ok"],
    ["Confirmed", "Confirmed"],
    DUSK,
  ]);
});

test.each([
  ["unset", () => undefined],
  ["days off", (world: World) => world.set(1, { clockOffsetS: -3 * 86_400 })],
])(
  "a clock that is %s counts as a reset, also where the user asked only for the time",
  async (_, moveClock) => {
    const world = await withGroup(1);
    await world.save(DUSK);
    world.street.reset(world.hwId(1));
    moveClock(world);
    await world.ended(world.lamps.syncClock(world.group));
    expect(world.explanation(1)).toBe("Was reset · Still needs: schedule · Has not joined the group yet");
    expect(world.walks.lampsThatCannotBeRead([WHOLE_SITE], "update")).toEqual([]);
    await world.catchUp();
    expect([world.holds(1), world.status(1).word]).toEqual([DUSK, "Confirmed"]);
  },
);

test("a round asks once, sends the settings again, and finds the faults", async () => {
  const world = await withGroup(3);
  await world.save(EVENING);
  world.alterSchedule(1, DUSK);
  world.set(2, { zeroCurrent: true });
  world.set(3, { batteryV: 10.4 });
  await world.walks.allowSendingAgain(world.walks.lampsThatCannotBeRead([WHOLE_SITE], "check"));
  expect(world.walks.lampsThatCannotBeRead([WHOLE_SITE], "check")).toEqual([]);
  await world.check();
  expect([world.holds(1), range(3).map((n) => world.faults(n))]).toEqual([
    EVENING,
    [[], ["dark"], ["lowBattery"]],
  ]);
});

test("an update that times out at its login leaves no result once the lamp is owed nothing", async () => {
  const world = await World.withGroup(1, { controllers: MODBUS });
  await world.save(EVENING);
  world.set(1, { fault: "silent" });
  await world.save(DUSK);
  const runId = world.lamps.update(world.device(1).id);
  await world.clock.advance(3000);
  world.engine.queue.stop(await world.lamps.saveSchedule(world.group, EVENING));
  await world.ended(runId);
  expect([world.results(runId), world.words(), world.holds(1)]).toEqual([[], ["Confirmed"], EVENING]);
});
