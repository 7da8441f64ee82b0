// Ordinary habits of controllers, none of which may get a healthy lamp listed for repair.

import { findingsOf } from "../../src/Lamps/LampHealth";
import { WHOLE_SITE } from "../../src/Lamps/Target";
import type { Request } from "../../src/Protocol/LampProtocol";
import { describeFinding } from "../../src/Wording/StatusText";
import { MODBUS, MODBUS_WITH_READ_BACK } from "../support/modbus/ModbusControllers";
import { DUSK, EVENING, range, SHORT } from "../support/samples";
import { STAND_IN, World } from "../support/World";

const atBrightness = (...levels: number[]) => ({
  ...EVENING,
  segments: levels.map((brightness) => ({ durationMin: 305, brightness })),
});
const TYPED = atBrightness(99, 34);
const KEPT = atBrightness(100, 30);

async function checkAll(world: World) {
  await world.walks.allowSendingAgain(world.walks.lampsThatCannotBeRead([WHOLE_SITE], "check"));
  return world.walks.checkAsIWalk(WHOLE_SITE);
}

describe.each([
  ["without read-back", MODBUS],
  ["with read-back", MODBUS_WITH_READ_BACK],
])("a controller that rounds, pads and wants a login, %s", (_, controllers) => {
  test("is put right by one walk, and a second finds only the poles that need repair", async () => {
    const world = await World.withGroup(12, { controllers }, 2);
    world.spreadOut();
    await world.ended(
      world.lamps.saveSchedule(world.group, TYPED, { alsoGroupIds: world.groupIds.slice(1) }),
    );
    world.walks.updateAsIWalk([WHOLE_SITE]);
    await world.moveTo(330);
    expect([world.words(), world.isIdle]).toEqual([Array(12).fill("Confirmed"), true]);

    world.set(3, { zeroCurrent: true });
    world.set(6, { batteryV: 13.8, loadedBatteryV: 10.2 });
    world.set(8, { reachable: false });
    world.street.reset(world.hwId(10));
    world.street.setPhone({ positionM: 0 });
    await checkAll(world);
    await world.moveTo(330);
    await world.finish();
    expect(range(12).flatMap((n) => world.faults(n).map((kind) => [n, kind]))).toEqual([
      [3, "dark"],
      [6, "lowBattery"],
      [8, "notAnswering"],
    ]);
    expect(range(12).map((n) => world.holds(n))).toEqual(Array(12).fill(KEPT));
  });

  test("is owed nothing by a change that it would round away", async () => {
    const world = await World.holding(TYPED, 1, { controllers });
    world.set(1, { reachable: false });
    await world.save(atBrightness(97, 31));
    expect([world.words(), world.holds(1)]).toEqual([["Confirmed"], KEPT]);
  });

  test("says that its login was refused, ends a check's walk, and has nobody ticked or listed", async () => {
    const world = await World.holding(EVENING, 3, { controllers });
    world.set(2, { password: "4711" });
    const runId = await checkAll(world);
    await world.clock.advance(60_000);
    expect([world.isIdle, world.results(runId)[1]]).toMatchObject([
      true,
      { status: "failed", reason: "Login refused: Wrong password" },
    ]);
    expect(world.walks.finishQuestion(WHOLE_SITE)).toMatchObject({
      unchecked: [world.device(2)],
      likelyWalkedPastIds: [],
    });
    await world.finish();
    expect([range(3).flatMap((n) => world.faults(n)), world.got(2), world.holds(2)]).toEqual([
      [],
      [],
      EVENING,
    ]);
  });
});

test("a schedule that is read back padded and rounded is Confirmed, and written once", async () => {
  const world = await World.withGroup(1, { controllers: MODBUS_WITH_READ_BACK });
  expect(await world.save(TYPED)).toEqual(["ok"]);
  world.forgetFrames();
  await world.restart();
  await world.check();
  expect([world.words(), world.writesTo(1), world.holds(1)]).toEqual([["Confirmed"], [], KEPT]);
});

test("a rounding that the protocol does not declare fails, and the row says what it holds", async () => {
  const protocol = { ...MODBUS_WITH_READ_BACK.protocol, keptSchedule: undefined };
  const world = await World.withGroup(1, { controllers: { ...MODBUS_WITH_READ_BACK, protocol } });
  expect([await world.save(TYPED), world.words()]).toEqual([["failed"], ["Waiting"]]);
  const [finding] = findingsOf(world.site, world.device(1));
  expect(describeFinding(world.site, world.device(1), finding!)).toMatch(/holds .* at 100%, .* at 30%/);
  expect(world.holds(1)).toEqual(KEPT);
});

describe.each([
  ["the stand-in", STAND_IN],
  ["the second protocol", MODBUS_WITH_READ_BACK],
  ["the second protocol without read-back", MODBUS],
])("a lamp on %s that applies a write 500 ms after its ack", (_, controllers) => {
  test("is ok for a schedule, a power mode, the time and a move, and is not listed", async () => {
    const world = await World.holding(EVENING, 2, { controllers }, 2);
    world.set(1, { applyDelayMs: 500 });
    expect(await world.save(SHORT)).toEqual(["ok"]);
    expect(await world.ended(world.lamps.setPowerMode(world.group, "low"))).toEqual(["ok"]);
    await world.clock.advance(1000);
    world.set(1, { clockOffsetS: 900 });
    expect(await world.ended(world.lamps.syncClock(world.group))).toEqual(["ok"]);
    expect([world.holds(1), world.lamp(1).powerMode]).toEqual([SHORT, "low"]);
    expect(await world.ended(world.move([1], world.groupIds[1]!))).toEqual(["ok"]);
    await world.clock.advance(1000);
    expect([world.faults(1), world.status(1).word]).toEqual([[], "Confirmed"]);
    expect([world.holds(1), world.lamp(1).meshId]).toEqual([EVENING, world.lamp(2).meshId]);
  });

  test.each(["leave", "unbind"] as const)("is out of its group and its mesh after one %s", async (way) => {
    const world = await World.holding(EVENING, 1, { controllers });
    world.set(1, { applyDelayMs: 500 });
    await world.ended(world.edits[way](world.device(1)));
    await world.clock.advance(1000);
    expect([world.device(1)?.groupId ?? null, world.lamp(1).meshId]).toEqual([null, null]);
    expect([await world.catchUp(), world.writesTo(1)]).toEqual([[], ["meshLeave"]]);
  });

  test("is restored by one check after a reset", async () => {
    const world = await World.holding(EVENING, 1, { controllers });
    world.set(1, { applyDelayMs: 500 });
    world.street.reset(world.hwId(1));
    expect([await world.check(), world.faults(1), world.words()]).toEqual([["ok"], [], ["Confirmed"]]);
    expect(world.holds(1)).toEqual(EVENING);
  });
});

describe("a value that cannot be encoded", () => {
  const REASON = "This controller cannot take that value: It has no Photo mode";

  async function owedPhotoSchedule() {
    const framesOf = (request: Request, sequence: number, localTime: number) => {
      if (request.command === "photoSchedule") throw new Error("It has no Photo mode");
      return STAND_IN.protocol.framesOf(request, sequence, localTime);
    };
    const controllers = { ...STAND_IN, protocol: { ...STAND_IN.protocol, framesOf } };
    const world = await World.holding(EVENING, 1, { controllers });
    await world.save(DUSK);
    return world;
  }

  test("ends a walk with its cause, and leaves no doubt and no finding", async () => {
    const world = await owedPhotoSchedule();
    const runId = world.walks.updateAsIWalk([WHOLE_SITE]);
    await world.clock.advance(10_000);
    expect([world.isIdle, world.results(runId)]).toMatchObject([
      true,
      [{ status: "failed", reason: REASON }],
    ]);
    expect([world.words(), world.faults(1), world.holds(1)]).toEqual([["Waiting"], [], EVENING]);
  });

  test("keeps back neither another setting nor a check", async () => {
    const world = await owedPhotoSchedule();
    await world.ended(world.lamps.setPowerMode(world.group, "low"));
    world.set(1, { zeroCurrent: true });
    await world.check();
    expect([world.faults(1), world.lamp(1).powerMode, world.holds(1)]).toEqual([["dark"], "low", EVENING]);
  });

  test("is owed no longer once another is chosen", async () => {
    const world = await owedPhotoSchedule();
    expect([await world.save(SHORT), world.words(), world.holds(1)]).toEqual([["ok"], ["Confirmed"], SHORT]);
  });
});

test("a lamp that cannot be read is not Unsure for good when its group goes after an unanswered Save", async () => {
  const world = await World.holding(EVENING, 1);
  world.set(1, { readsBack: false, fault: "lostAck" });
  await world.save(DUSK);
  world.set(1, { fault: null });
  await world.edits.deleteGroup(world.group.id);
  await world.catchUp();
  const unreadable = world.walks.lampsThatCannotBeRead([WHOLE_SITE], "update");
  expect(unreadable).toEqual([world.device(1)]);
  await world.walks.allowSendingAgain(unreadable);
  expect([world.words(), world.holds(1)]).toEqual([["No schedule"], DUSK]);
});
