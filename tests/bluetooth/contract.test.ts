import { BleTransport } from "../../src/Bluetooth/Ble/BleTransport";
import type { Advertisement, LampTransport } from "../../src/Bluetooth/LampTransport";
import type { Request } from "../../src/Protocol/LampProtocol";
import { standInProtocol as protocol } from "../../src/Protocol/StandIn/StandInProtocol";
import { SimulatedRadio } from "../../src/Simulator/SimulatedRadio";
import { SimulatedTransport } from "../../src/Simulator/SimulatedTransport";
import { standInFirmware } from "../../src/Simulator/StandInFirmware";
import { Street } from "../../src/Simulator/Street";
import { FakeBlePlx } from "../support/FakeBlePlx";
import { DUSK, mac } from "../support/samples";
import { VirtualClock } from "../support/VirtualClock";

const LAMP = mac(1);
const FIRMWARE = "2.4.1 (build 2026-11-30, rev. Ω)";
const frameOf = (request: Request) => protocol.framesOf(request, 7, 0)[0]!;

describe.each(["simulator", "android", "ios"] as const)("LampTransport on %s", (kind) => {
  let clock: VirtualClock, street: Street, radio: SimulatedRadio, transport: LampTransport;
  let native: FakeBlePlx | undefined;
  let heard: Advertisement[];
  const onBlocked = jest.fn();
  const link = { onDialled: jest.fn(), onFrame: jest.fn(), onLost: jest.fn() };

  const scan = () =>
    clock.finish(
      transport.scan({ onHeard: (each) => heard.push(each), onBlocked }, { mayAskPermission: true }),
    );
  const hearLamp = () => scan().then(() => clock.until(() => heard.length > 0));
  const connect = () => hearLamp().then(() => clock.finish(transport.connect(LAMP, link)));

  beforeEach(() => {
    jest.clearAllMocks();
    heard = [];
    clock = new VirtualClock();
    street = new Street(clock, standInFirmware);
    street.load([
      { hwId: LAMP, name: "SLC", rssi: -61, firmware: FIRMWARE },
      { hwId: mac(2), reachable: false },
    ]);
    radio = new SimulatedRadio(street, clock);
    native = kind === "simulator" ? undefined : new FakeBlePlx(kind, radio, clock);
    transport = native ? new BleTransport(protocol, clock) : new SimulatedTransport(radio, protocol);
  });

  afterEach(async () => {
    await FakeBlePlx.reset();
    expect(native?.abuses ?? []).toEqual([]);
  });

  test("hears the lamps in range again and again, by MAC, until it is stopped", async () => {
    const stop = await scan();
    await clock.advance(1500);
    stop();
    const count = heard.length;
    await clock.advance(1500);
    expect(count).toBeGreaterThanOrEqual(3);
    expect(heard).toEqual(Array(count).fill({ hwId: LAMP, name: "SLC", rssi: -61 }));
  });

  test.each([
    [{ bluetooth: "off" }, "bluetoothOff"],
    [{ permission: "denied" }, "permissionDenied"],
  ] as const)("does not scan with %j", async (change, fault) => {
    street.setPhone(change);
    await expect(scan()).rejects.toMatchObject({ fault });
    await clock.advance(1000);
    expect(heard).toEqual([]);
  });

  test("carries the longest request whole", async () => {
    await connect();
    await clock.finish(transport.write(LAMP, frameOf({ command: "photoSchedule", schedule: DUSK })));
    expect(street.lamp(LAMP).photo).toEqual(DUSK.segments);
    expect(
      protocol.answerTo(frameOf({ command: "photoSchedule", schedule: DUSK }), link.onFrame.mock.calls[0][0]),
    ).toEqual({ isRefusal: false });
    expect(link.onDialled).toHaveBeenCalledTimes(1);
  });

  test("joins a reply that comes in pieces, also after a garbled one", async () => {
    await connect();
    for (const fault of ["corrupt", null] as const) {
      street.set(LAMP, { fault });
      await clock.finish(transport.write(LAMP, frameOf({ command: "readDefaults" })));
    }
    expect(link.onFrame).toHaveBeenCalledTimes(1);
    expect(protocol.decodeReply("readDefaults", link.onFrame.mock.calls[0]).firmware).toBe(FIRMWARE);
  });

  test("refuses to dial a lamp that it has not heard, or to write without a link", async () => {
    await expect(transport.connect(LAMP, link)).rejects.toMatchObject({ fault: "unreachable" });
    await expect(transport.write(LAMP, "00")).rejects.toMatchObject({ fault: "linkLost" });
    await expect(transport.disconnect("not a MAC")).resolves.toBeUndefined();
  });

  test("closes a link without reporting it lost, as often as asked", async () => {
    await connect();
    await clock.finish(transport.disconnect(LAMP));
    await clock.finish(transport.disconnect(LAMP));
    await clock.advance(1000);
    expect([radio.links.size, link.onLost.mock.calls]).toEqual([0, []]);
  });

  test("dials a lamp again as soon as it has hung up on it", async () => {
    await connect();
    radio.timings.disconnectMs = 1000;
    await clock.finish(transport.disconnect(LAMP).then(() => transport.connect(LAMP, link)));
    await clock.finish(transport.write(LAMP, frameOf({ command: "photoSchedule", schedule: DUSK })));
    expect([street.lamp(LAMP).photo, radio.links.size, link.onLost.mock.calls]).toEqual([
      DUSK.segments,
      1,
      [],
    ]);
  });

  test("gives up a redial that waits for the last link's end, and leaves no link", async () => {
    await connect();
    radio.timings.disconnectMs = 1000;
    await clock.finish(transport.disconnect(LAMP));
    const connecting = transport.connect(LAMP, link).catch((error) => error.fault);
    await clock.advance(200);
    await clock.finish(transport.disconnect(LAMP));
    await clock.advance(3000);
    expect([await connecting, radio.links.size]).toEqual(["unreachable", 0]);
  });

  test.each([100, 500])("gives up a connection %i ms in, and leaves no link", async (ms) => {
    await hearLamp();
    const connecting = transport.connect(LAMP, link).catch((error) => error.fault);
    await clock.advance(ms);
    await clock.finish(transport.disconnect(LAMP));
    await clock.advance(2000);
    expect([await connecting, radio.links.size]).toEqual(["unreachable", 0]);
  });

  test("reports a broken link once", async () => {
    await connect();
    street.set(LAMP, { fault: "drop" });
    const writing = transport.write(LAMP, frameOf({ command: "readClock" }));
    await expect(clock.finish(writing)).rejects.toMatchObject({ fault: "linkLost" });
    await clock.advance(1000);
    expect(link.onLost.mock.calls).toMatchObject([[{ fault: "linkLost" }]]);
  });

  test("blames the phone, not the lamp, when Bluetooth goes off", async () => {
    await connect();
    street.setPhone({ bluetooth: "off" });
    await clock.advance(1000);
    expect(link.onLost.mock.calls).toMatchObject([[{ fault: "bluetoothOff" }]]);
    expect(onBlocked.mock.calls).toEqual([["bluetoothOff"]]);
  });
});
