import { LampConnection } from "../../src/Commands/LampConnection";
import type { LampProtocol, ReadCommand } from "../../src/Protocol/LampProtocol";
import { SimulatedTransport } from "../../src/Simulator/SimulatedTransport";
import { MODBUS, MODBUS_WITH_READ_BACK } from "../support/modbus/ModbusControllers";
import { DUSK, EVENING, SHORT } from "../support/samples";
import { STAND_IN, World, type Controllers } from "../support/World";

/** A link to lamp 1 with no engine behind it. */
async function linkTo(world: World) {
  const { clock, radio, controllers } = world;
  const { protocol } = controllers;
  const transport = new SimulatedTransport(radio, protocol);
  const stop = await transport.scan({ onHeard: () => undefined, onBlocked: () => undefined });
  await clock.advance(1000);
  stop();
  async function settled<T>(promise: Promise<T>) {
    let isDone = false;
    promise.catch(() => undefined).then(() => (isDone = true));
    await clock.until(() => isDone);
    return promise;
  }
  const connection = new LampConnection({ transport, protocol, clock, nextSequence: () => 1 }, world.hwId(1));
  await settled(connection.open(5000, () => undefined));
  const send: LampConnection["send"] = (request) => settled(connection.send(request));
  return {
    send,
    logIn: () => settled(connection.logIn()),
    close: () => settled(connection.close()),
    async read<C extends ReadCommand>(command: C) {
      const answer = await send({ command });
      if (answer.isRefusal) throw new Error(answer.text);
      return connection.decodeReply(command, answer.acknowledgements);
    },
  };
}

async function loggedIn(controllers: Controllers) {
  const world = await World.open(1, { controllers });
  const link = await linkTo(world);
  await link.logIn();
  return { world, link };
}

const changed = (controllers: Controllers, members: Partial<LampProtocol>) => ({
  ...controllers,
  protocol: { ...controllers.protocol, ...members },
});

describe("a login", () => {
  test("is needed anew on each link", async () => {
    const { world, link } = await loggedIn(MODBUS);
    await link.send({ command: "powerMode", powerMode: "low" });
    await link.close();
    const next = await linkTo(world);
    expect(await next.send({ command: "powerMode", powerMode: "high" })).toMatchObject({
      failure: { reason: "Not logged in" },
    });
    expect(world.lamp(1).powerMode).toBe("low");
    await next.logIn();
    await next.send({ command: "powerMode", powerMode: "high" });
    expect(world.lamp(1).powerMode).toBe("high");
  });

  test("gives each of several open links its own scale of volts", async () => {
    const world = await World.open(2, { controllers: MODBUS });
    world.set(1, { fullMeter: true, cutOffV: 11.25 });
    world.set(2, { fullMeter: false, cutOffV: 10.5 });
    const runIds = [1, 2].map((n) => world.lamps.inspect(world.hwId(n)));
    for (const runId of runIds) await world.ended(runId);
    expect(runIds.flatMap((runId) => world.results(runId))).toMatchObject([
      { found: { defaults: { batteryCutOffV: 11.25 } } },
      { found: { defaults: { batteryCutOffV: 10.5 } } },
    ]);
  });

  test("that is refused is said as such, sends no command, and is no reason for a repair", async () => {
    const world = await World.withGroup(1, { controllers: MODBUS });
    world.set(1, { password: "4711" });
    const runId = await world.lamps.saveSchedule(world.group, EVENING);
    await world.ended(runId);
    expect(world.results(runId)).toMatchObject([
      { status: "failed", reason: "Login refused: Wrong password" },
    ]);
    expect([world.got(1), world.faults(1), world.status(1).word]).toEqual([[], [], "Waiting"]);
  });

  test("that gets no answer is tried three times, 3 s apart", async () => {
    const world = await World.open(1, { controllers: MODBUS });
    world.set(1, { fault: "silent" });
    const link = await linkTo(world);
    const [deliver, startedAt] = [jest.spyOn(world.street, "deliver"), world.clock.now()];
    await expect(link.logIn()).rejects.toThrow("No answer from the lamp");
    expect([deliver.mock.calls.length, world.clock.now() - startedAt]).toEqual([3, 9000]);
  });
});

describe("a controller that rounds and pads", () => {
  test("keeps what its protocol declares, at every brightness", async () => {
    const { link } = await loggedIn(MODBUS_WITH_READ_BACK);
    for (let brightness = 0; brightness <= 100; brightness++) {
      const schedule = { ...DUSK, segments: DUSK.segments.map((segment) => ({ ...segment, brightness })) };
      await link.send({ command: "photoSchedule", schedule });
      const held = (await link.read("readSettings")).schedule!;
      expect(held).toEqual(MODBUS_WITH_READ_BACK.protocol.keptSchedule!(schedule));
      expect(held.segments[0]!.brightness % 10).toBe(0);
    }
  });

  test("reports blanks at first, and then its settings with one segment as four", async () => {
    const { link } = await loggedIn(MODBUS_WITH_READ_BACK);
    expect(await link.read("readSettings")).toMatchObject({ schedule: null, powerMode: null, mesh: null });
    await link.send({ command: "timeSchedule", schedule: EVENING });
    await link.send({ command: "timeSchedule", schedule: SHORT });
    await link.send({ command: "powerMode", powerMode: "intelligent" });
    await link.send({ command: "meshAdd", groupId: "a", address: 7 });
    const { schedule, powerMode, mesh } = await link.read("readSettings");
    const padding = Array(3).fill({ durationMin: 0, brightness: 0 });
    expect(schedule).toEqual({ ...SHORT, segments: [...SHORT.segments, ...padding] });
    expect([powerMode, mesh!.address, mesh!.isMeshOf("a"), mesh!.isMeshOf("b")]).toEqual([
      "intelligent",
      7,
      true,
      false,
    ]);
  });
});

test("a value that cannot be encoded fails with its cause, and leaves no doubt", async () => {
  const controllers = changed(STAND_IN, {
    framesOf(request, ...rest) {
      if (request.command === "powerMode") throw new Error("It has no Intelligent mode");
      return STAND_IN.protocol.framesOf(request, ...rest);
    },
  });
  const world = await World.withGroup(1, { controllers });
  const runId = await world.lamps.setPowerMode(world.group, "intelligent");
  await world.ended(runId);
  expect(world.results(runId)).toMatchObject([
    { status: "failed", reason: "This controller cannot take that value: It has no Intelligent mode" },
  ]);
  expect([world.writesTo(1), world.faults(1), world.status(1).word]).toEqual([[], [], "Waiting"]);
});

test("a number too large for its field is not sent as another", () => {
  expect(() => STAND_IN.protocol.framesOf({ command: "startTest", seconds: 256 }, 0, 0)).toThrow(
    "256 is not a whole number from 0 to 255",
  );
});

test("a controller that advertises no id is known by the system's", async () => {
  const controllers = changed(STAND_IN, { hwIdOf: ({ systemId }) => systemId });
  controllers.firmware = { ...STAND_IN.firmware, manufacturerDataOf: () => new Uint8Array() };
  const world = await World.withGroup(1, { controllers });
  expect([await world.save(EVENING), world.holds(1)]).toEqual([["ok"], EVENING]);
});

describe.each([
  ["stand-in", STAND_IN],
  ["second protocol", MODBUS_WITH_READ_BACK],
])("a simulated lamp on the %s", (_, controllers) => {
  test("acknowledges at once and holds a setting only after its delay, with its clock right", async () => {
    const { world, link } = await loggedIn(controllers);
    world.set(1, { applyDelayMs: 5000, clockOffsetS: 900 });
    await link.send({ command: "timeSchedule", schedule: EVENING });
    await link.send({ command: "setClock" });
    expect([(await link.read("readSettings")).schedule, world.lamp(1).clockOffsetS]).toEqual([null, 900]);
    await link.close();
    await world.clock.advance(5000);
    expect(world.holds(1)).toEqual(EVENING);
    expect(Math.abs(world.lamp(1).clockOffsetS)).toBeLessThanOrEqual(1);
  });

  test("reports its loaded voltage only while it draws current", async () => {
    const { world, link } = await loggedIn(controllers);
    const volts = async () => [
      (await link.read("readData")).batteryV,
      (await link.read("readTest")).voltageV,
    ];
    world.set(1, { batteryV: 13.8, loadedBatteryV: 10.2 });
    expect(await volts()).toEqual([13.8, 13.8]);
    await link.send({ command: "startTest", seconds: 30 });
    expect(await volts()).toEqual([10.2, 10.2]);
    world.set(1, { zeroCurrent: true });
    expect(await volts()).toEqual([13.8, 13.8]);
  });

  test("can report no cut-off, and a load that it was not told to draw", async () => {
    const { world, link } = await loggedIn(controllers);
    world.set(1, { cutOffV: null, stuckLoad: true, panelV: 0 });
    const { parameters, batteryChargeLimitV } = await link.read("readDefaults");
    expect([Object.values(parameters).includes("Not measured"), batteryChargeLimitV]).toEqual([true, 14.4]);
    expect(await link.read("readData")).toMatchObject({
      loadW: 30,
      panelV: controllers === STAND_IN ? 0 : null,
    });
  });
});
