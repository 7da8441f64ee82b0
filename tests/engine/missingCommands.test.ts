// A controller that lacks one command loses that part alone.

import { unjudgedParts } from "../../src/Lamps/LampHealth";
import type { Command } from "../../src/Lamps/Records";
import { WHOLE_SITE } from "../../src/Lamps/Target";
import { MODBUS_WITH_READ_BACK } from "../support/modbus/ModbusControllers";
import { awayFromLamps, twoPhones } from "../support/phones";
import { readWorkbook } from "../support/readWorkbook";
import { DUSK, EVENING, SHORT } from "../support/samples";
import { STAND_IN, World } from "../support/World";

const WRITES: Command[] = ["timeSchedule", "photoSchedule", "powerMode", "setClock", "meshAdd", "meshLeave"];
const READS: Command[] = ["readClock", "readData", "readDefaults", "startTest", "readTest", "readSettings"];
const CASES = [...WRITES, ...READS].flatMap((command) =>
  (["refuses", "ignores"] as const).flatMap((how) =>
    [false, true].map((isDark) => [how, command, isDark] as const),
  ),
);

/** As the screens do it: a tap reads and lights the controller, and Save binds it. */
async function tapAndSave(world: World) {
  const runId = world.lamps.inspect(world.hwId(1));
  await world.ended(runId);
  const { hasAnswered, ...found } = world.results(runId)[0]!.found!;
  expect(hasAnswered).toBe(true);
  await world.edits.bind({ ...found, hwId: world.hwId(1), name: "Pole 1", group: world.group });
  await world.clock.until(() => world.isIdle);
}

describe.each([
  ["the stand-in", STAND_IN],
  ["a protocol without sequence numbers", MODBUS_WITH_READ_BACK],
])("on %s", (_, controllers) => {
  test.each(CASES)(
    "a lamp that %s %s (dark: %s) gets all else, and is listed only for that",
    async (how, command, isDark) => {
      const schedule =
        command === "photoSchedule"
          ? { ...DUSK, segments: DUSK.segments.map((each) => ({ ...each, brightness: 50 })) }
          : SHORT;
      const world = await World.holding(schedule, 0, { controllers });
      await world.lamps.setPowerMode(world.group, "low");
      world.street.load([{ hwId: world.hwId(1), [how]: [command], zeroCurrent: isDark, clockOffsetS: 900 }]);
      await tapAndSave(world);

      const canBeTested = !/Test$/.test(command);
      const refusesSetting = how === "refuses" && WRITES.includes(command) && command !== "meshLeave";
      const faults = [
        ...(isDark && canBeTested ? ["dark"] : []),
        ...(refusesSetting ? ["wontKeepSettings"] : []),
      ];
      const expectAllElse = () => {
        const { mode, powerMode, meshAddress, clockOffsetS } = world.lamp(1);
        expect([
          mode !== null,
          powerMode === "low",
          meshAddress !== null,
          Math.abs(clockOffsetS) < 3,
        ]).toEqual([
          !command.endsWith("Schedule"),
          command !== "powerMode",
          command !== "meshAdd",
          command !== "setClock",
        ]);
        expect(world.faults(1)).toEqual(faults);
      };
      expectAllElse();

      await world.walks.checkAsIWalk(WHOLE_SITE);
      await world.clock.until(() => world.isIdle, 200_000);
      expect(world.walks.finishQuestion(WHOLE_SITE).likelyWalkedPastIds).toEqual([]);
      expectAllElse();
      const unjudged = canBeTested ? (command === "readDefaults" ? ["battery"] : []) : ["light"];
      expect(unjudgedParts(world.site, world.device(1))).toEqual(unjudged);
      const [row] = await readWorkbook((await world.files.reportFile(WHOLE_SITE)).bytes);
      const isOwed = WRITES.includes(command) && command !== "meshLeave";
      expect(row!.Result).toBe(
        faults.length > 0 ? "Repair" : isOwed ? "Update" : unjudged.length > 0 ? "Not checked" : "OK",
      );
    },
  );
});

test("a lamp that answers nothing gets one more frame, and 3 s", async () => {
  const world = await World.holding(EVENING, 1);
  world.set(1, { fault: "silent" });
  await world.ended(world.lamps.setPowerMode(world.group, "low"));
  const frames = world.street.frames();
  expect(world.got(1)).toEqual(["powerMode", "powerMode", "powerMode", "readClock"]);
  expect(world.clock.now() - frames[0]!.at).toBeLessThanOrEqual(12_200);
});

test("a walk asks once more for a part that timed out, and then goes on", async () => {
  const world = await World.holding(EVENING, 1);
  world.set(1, { ignores: ["startTest"], zeroCurrent: true });
  const runId = await world.walks.checkAsIWalk(WHOLE_SITE);
  await world.clock.until(() => world.got(1).includes("readSettings"));
  world.set(1, { ignores: [] });
  await world.ended(runId);
  expect([world.faults(1), world.testsOf(1)]).toEqual([["dark"], 4]);
});

test("a lamp that refuses every read can be bound, and stays Not checked yet", async () => {
  const world = await World.holding(EVENING, 0);
  world.street.load([{ hwId: world.hwId(1), refuses: READS }]);
  await tapAndSave(world);
  await world.check();
  expect([world.faults(1), world.holds(1)]).toEqual([["notCheckedYet"], EVENING]);
  world.set(1, { refuses: [] });
  await world.check();
  expect(world.faults(1)).toEqual([]);
});

test("a lamp that will not join stays owed it, and a stranger's change on it is still left", async () => {
  const world = await World.holding(EVENING, 0);
  world.street.load([{ hwId: world.hwId(1), ignores: ["meshAdd"] }]);
  await tapAndSave(world);
  expect(await world.save(SHORT)).toEqual(["ok"]);
  world.alterSchedule(1, DUSK);
  await world.check();
  expect([world.status(1).owed, world.status(1).elsewhere, world.holds(1)]).toEqual([
    ["mesh"],
    ["schedule"],
    DUSK,
  ]);
});

test.each(["refuses", "ignores"])("a member that %s the leave stays on the list, and bound", async (how) => {
  const world = await World.holding(EVENING, 1);
  world.set(1, { [how]: ["meshLeave"] });
  for (const action of ["unbind", "leave"] as const)
    expect(await world.ended(world.edits[action](world.device(1)))).not.toEqual(["ok"]);
  expect([world.device(1).groupId, world.lamp(1).meshAddress]).toEqual([world.group.id, expect.any(Number)]);
});

test("a lamp from a file that ignores the read-back gets its settings once the user allows it", async () => {
  const [office, phone] = await twoPhones(1);
  await awayFromLamps(office, () => office.save(DUSK));
  await phone.import(office.export(), "newer");
  phone.set(1, { ignores: ["readSettings"] });
  await phone.ended(phone.walks.updateAsIWalk([WHOLE_SITE]));
  expect(phone.holds(1)).toEqual(EVENING);
  await phone.walks.allowSendingAgain(phone.walks.lampsThatCannotBeRead([WHOLE_SITE], "update"));
  await phone.ended(phone.walks.updateAsIWalk([WHOLE_SITE]));
  expect([phone.holds(1), phone.words(), phone.faults(1)]).toEqual([DUSK, ["Confirmed"], []]);
});

test("a walk's second asking that finds a setting missing, and is then stopped, is not ok", async () => {
  const world = await World.holding(EVENING, 1);
  await awayFromLamps(world, () => world.lamps.setPowerMode(world.group, "low"));
  const count = (wanted: Command) => world.street.frames().filter(({ command }) => command === wanted).length;
  world.set(1, { fault: "forget", ignores: ["readSettings"] });
  const runId = world.walks.updateAsIWalk([WHOLE_SITE]);
  await world.clock.until(() => count("readClock") > 0);
  world.set(1, { ignores: [] });
  await world.clock.until(() => count("powerMode") === 2);
  await world.clock.advance(500);
  world.engine.queue.stop(runId);
  expect(await world.ended(runId)).not.toContain("ok");
  expect(world.lamp(1).powerMode).toBeNull();
});
