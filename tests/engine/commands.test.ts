import { unfinishedLamps } from "../../src/Commands/Run";
import { chooseForGroup } from "../../src/Edits/LightingEdits";
import { MODBUS } from "../support/modbus/ModbusControllers";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { STAND_IN, World } from "../support/World";

const HOUR = 3_600_000;

describe("a command", () => {
  test.each([
    ["silent", "timeout", "No answer from the lamp", 3, "Unsure"],
    ["lostAck", "timeout", "No answer from the lamp", 3, "Unsure"],
    ["corrupt", "timeout", "No answer from the lamp", 3, "Unsure"],
    ["drop", "failed", "Connection lost — retry", 1, "Unsure"],
    ["refuse", "failed", "Controller is locked", 1, "Waiting"],
    ["lateAck", "ok", null, 2, "Confirmed"],
  ] as const)("to a lamp with the fault %s ends as %s", async (fault, status, error, frames, word) => {
    const world = await World.holding(EVENING, 1);
    world.set(1, { fault });
    expect(await world.ended(world.lamps.setPowerMode(world.group, "low"))).toEqual([status]);
    expect(world.log(1).find(({ command }) => command === "powerMode")).toMatchObject({ status, error });
    expect(world.writesTo(1)).toHaveLength(frames);
    expect(world.observed(1).powerMode?.value).toBe(status === "ok" ? "low" : null);
    expect([world.status(1).word, world.isIdle]).toEqual([word, true]);
  });

  test("is repeated twice, 3 s apart, and ends the work on a lamp that then answers no read either", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "silent" });
    await world.save(EVENING);
    const times = world.street.frames().map(({ at }) => at - world.street.frames()[0]!.at);
    expect([times, world.got(1)]).toEqual([
      [0, 3000, 6000, 9000],
      [...Array(3).fill("timeSchedule"), "readClock"],
    ]);
  });

  test.each([
    ["with", STAND_IN],
    ["without", MODBUS],
  ])(
    "never takes a late answer to an earlier one of its kind for its own, %s sequence numbers",
    async (_, controllers) => {
      const world = await World.withGroup(1, { controllers });
      await world.lamps.setPowerMode(world.group, "low");
      await world.clock.until(() => world.got(1).length === (controllers === MODBUS ? 1 : 0));
      world.set(1, { fault: "lateAck" });
      await world.clock.until(() => world.writesTo(1).length === 2);
      world.set(1, { fault: null });
      // The second value follows on the same link, with the late answer to the first one's repeat still on its way.
      await world.engine.store.change((draft) => chooseForGroup(draft, world.group.id, "high", false));
      await world.clock.until(() => world.got(1).at(-1)!.startsWith("read"));
      world.set(1, { fault: "silent" });
      await world.clock.until(() => world.isIdle);
      expect(world.writesTo(1)).toHaveLength(5);
      expect([world.lamp(1).powerMode, world.observed(1).powerMode?.value, world.status(1).word]).toEqual([
        "low",
        "low",
        "Unsure",
      ]);
    },
  );

  test("sets the clock to the time of the attempt that got through", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "silent", clockOffsetS: -300 });
    const runId = await world.lamps.syncClock(world.group);
    await world.clock.until(() => world.got(1).length === 2);
    world.set(1, { fault: null });
    await world.ended(runId);
    expect(Math.abs(world.lamp(1).clockOffsetS)).toBeLessThanOrEqual(1);
    expect(Math.abs(world.observed(1).drift!.seconds!)).toBeLessThanOrEqual(1);
  });

  test.each([0, -300])(
    "that is answered after 4 s measures a drift of %i s as just that",
    async (clockOffsetS) => {
      const world = await World.withGroup(1);
      world.set(1, { fault: "lateAck", clockOffsetS });
      await world.ended(world.lamps.readClock(world.group));
      expect(world.observed(1).drift!.seconds).toBe(clockOffsetS);
    },
  );

  test.each(range(4))("ends its log entry although storage write %i of the run fails", async (doomed) => {
    const world = await World.withGroup(2);
    world.set(2, { reachable: false });
    const runId = await world.lamps.setPowerMode(world.group, "low");
    let count = 0;
    world.storage.beforeWrite = (key) =>
      /journal:/.test(key) && ++count === doomed && Promise.reject(new Error("disk full"));
    const reasons: unknown[] = [];
    world.engine.store.unsavedReason.subscribe((reason) => reasons.push(reason));
    await world.ended(runId);
    await world.clock.advance(3000);
    expect(JSON.stringify([reasons, world.results(runId)])).toContain(
      "Could not save on this phone: disk full",
    );
    const before = world.site;
    expect(world.log(1).map(({ status }) => status)).not.toContain("pending");
    await world.restart();
    expect([world.site, world.notes(2).lastFailure?.reason]).toEqual([before, "Not in range or powered off"]);
  });
});

describe("the queue", () => {
  test("keeps at most three links, and one command open on each, across runs", async () => {
    const world = await World.withGroup(9, { timings: { maxLinks: 8 } });
    await world.lamps.saveSchedule(world.group, EVENING);
    world.lamps.readClock(world.group);
    let mostLinks = 0;
    await world.clock.until(() => ((mostLinks = Math.max(mostLinks, world.radio.links.size)), world.isIdle));
    const gaps = range(9).flatMap((n) => {
      const times = world.street.frames().flatMap(({ hwId, at }) => (hwId === mac(n) ? at : []));
      return times.map((at, place) => at - (times[place - 1] ?? 0));
    });
    expect([gaps.length, mostLinks]).toEqual([36, 3]);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(149);
  });

  test("serves the other lamps while one is slow to answer", async () => {
    const world = await World.withGroup(6);
    world.set(2, { fault: "silent" });
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.clock.until(() => unfinishedLamps(world.run(runId)!).length === 1);
    expect([world.got(2).length < 3, range(6).filter((n) => world.lamp(n).powerMode)]).toEqual([
      true,
      [1, 3, 4, 5, 6],
    ]);
  });

  test.each([1, 2])("reaches every lamp from a phone that allows %i links", async (maxLinks) => {
    const world = await World.withGroup(12, { timings: { maxLinks } });
    expect(await world.save(DUSK)).toEqual(Array(12).fill("ok"));
  });

  test("lets all absent lamps share 9 s of listening", async () => {
    const world = await World.withGroup(20);
    for (const n of range(20)) world.set(n, { reachable: false });
    const runId = await world.lamps.saveSchedule(world.group, SHORT);
    await world.clock.advance(8900);
    expect(unfinishedLamps(world.run(runId)!)).toHaveLength(20);
    await world.clock.advance(400);
    expect(world.isRunning(runId)).toBe(false);
  });

  test("is not disturbed when the phone's clock jumps ahead in a write, or back in a test", async () => {
    const world = await World.withGroup(40);
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.clock.advance(200);
    world.clockErrorMs = 10_000;
    expect(await world.ended(runId)).toEqual(Array(40).fill("ok"));
    world.set(1, { zeroCurrent: true });
    const testId = world.lamps.test(world.alone(1));
    await world.clock.advance(3000);
    world.clockErrorMs = -HOUR;
    await world.clock.advance(5000);
    expect(world.results(testId)).toMatchObject([{ found: { verdict: "fail" } }]);
  });

  test("gives up on a lamp that is heard but will not connect, after three tries with pauses", async () => {
    const world = await World.withGroup(1, { timings: { advertiseMs: 20 } });
    Object.assign(world.radio.timings, { maxLinks: 0, dialMs: 10 });
    const dials: number[] = [];
    const dial = world.radio.dial.bind(world.radio);
    world.radio.dial = (link) => (dials.push(world.clock.now()), dial(link));
    expect(await world.save(SHORT)).toEqual(["timeout"]);
    expect([dials.length, world.log(1)[0]!.error]).toEqual([3, "Heard, but it would not connect"]);
    expect(Math.min(dials[1]! - dials[0]!, dials[2]! - dials[1]!)).toBeGreaterThanOrEqual(500);
  });

  test.each([
    [
      "Bluetooth is off",
      (world: World, away: boolean) => world.street.setPhone({ bluetooth: away ? "off" : "on" }),
    ],
    [
      "permission is withdrawn",
      (world: World, away: boolean) => world.street.setPhone({ permission: away ? "denied" : "granted" }),
    ],
    ["the app is in the background", (world: World, away: boolean) => world.engine.setForeground(!away)],
  ])("pauses while %s, blames no lamp, and goes on", async (_, setAway) => {
    const world = await World.withGroup(6);
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.street.frames().length === 1);
    setAway(world, true);
    await world.clock.advance(120_000);
    expect([world.results(runId), world.radio.links.size, world.street.frames().length]).toEqual([
      Array(6).fill(undefined),
      0,
      1,
    ]);
    setAway(world, false);
    expect(await world.ended(runId)).toEqual(Array(6).fill("ok"));
    expect(range(6).map((n) => world.holds(n))).toEqual(Array(6).fill(EVENING));
  });

  test("sends nothing after Stop, counts an answer that was on its way, and Retry takes up the rest", async () => {
    const world = await World.withGroup(6);
    const runId = await world.lamps.setPowerMode(world.group, "low");
    await world.clock.until(() => world.street.frames().length === 1);
    world.engine.queue.stop(runId);
    expect((await world.ended(runId)).sort()).toEqual(["ok", ...Array(5).fill("stopped")]);
    await world.clock.advance(5000);
    expect([world.street.frames().length, world.isIdle]).toEqual([1, true]);
    expect(await world.retry(runId)).toEqual(Array(6).fill("ok"));
  });

  test("does not bring back a lamp that was unbound while its answer was on the way", async () => {
    const world = await World.withGroup(1);
    world.set(1, { fault: "lateAck" });
    await world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.until(() => world.got(1).length === 2);
    await world.edits.unbindAnyway(world.device(1));
    await world.clock.advance(20_000);
    expect([world.site.devices.size, world.site.lampNotes.size, world.site.commandLog.size]).toEqual([
      0, 0, 0,
    ]);
    expect([world.site.segments.size, world.isIdle]).toEqual([1, true]);
  });

  test("stops listening once it has been idle for a while", async () => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    expect(world.engine.scan.isListening).toBe(true);
    await world.clock.advance(11_000);
    expect(world.engine.scan.isListening).toBe(false);
  });

  test("ends the notice of Bluetooth being off when it comes back just after a run", async () => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    world.street.setPhone({ bluetooth: "off" });
    await world.clock.advance(500);
    expect(world.engine.scan.status.getState()).toBe("bluetoothOff");
    world.street.setPhone({ bluetooth: "on" });
    await world.clock.advance(1000);
    expect(world.engine.scan.status.getState()).toBe("listening");
  });
});
