import * as fc from "fast-check";

import type { ReadCommand, Request } from "../../src/Protocol/LampProtocol";
import { standInProtocol as protocol } from "../../src/Protocol/StandIn/StandInProtocol";
import { factoryLamp } from "../../src/Simulator/SimulatedLamp";
import { standInFirmware } from "../../src/Simulator/StandInFirmware";
import { DUSK, EVENING } from "../support/samples";

// Every frame here is written out from docs/protocol.md, with checksums from Python's binascii.crc_hqx.

const bytes = (hex: string) => Buffer.from(hex, "hex");
const hexOf = (data: Uint8Array) => Buffer.from(data).toString("hex");
const TIME = Date.UTC(2027, 0, 6, 21, 15);

/** One conversation, so that each read shows the writes before it. The sequence number is 7 throughout. */
const CONVERSATION: [Request, request: string, reply: string][] = [
  [{ command: "readSettings" }, "05070c7f77", "16078c0000000000000000000000000000000000fc89"],
  [{ command: "photoSchedule", schedule: DUSK }, "14070200f06400f03200f01900000002d046638e", "060782005b33"],
  [{ command: "powerMode", powerMode: "high" }, "0607030163bb", "060783006802"],
  [{ command: "setClock" }, "0c070407eb0106012ad43173", "06078400f195"],
  [
    { command: "readSettings" },
    "05070c7f77",
    "25078c0007eb0106012ad401000000000000000200f06400f03200f01900000002d0465f16",
  ],
  [{ command: "timeSchedule", schedule: EVENING }, "1307010438012c6400783c00b4140078505734", "060781000e60"],
  [{ command: "powerMode", powerMode: "medium" }, "0607030253d8", "060783006802"],
  [{ command: "powerMode", powerMode: "intelligent" }, "06070304331e", "060783006802"],
  [{ command: "powerMode", powerMode: "low" }, "0607030343f9", "060783006802"],
  [{ command: "meshLeave" }, "05070b0f90", "06078b00e1ab"],
  [{ command: "meshAdd", groupId: "a", address: 0x1234 }, "0b070ae40c292c12340a75", "06078a00d29a"],
  [
    { command: "readSettings" },
    "05070c7f77",
    "24078c0007eb0106012ad40301e40c292c1234010438012c6400783c00b414007850a3b4",
  ],
  [{ command: "readClock" }, "050705ee5e", "0d07850007eb0106012ad4a2f9"],
  [{ command: "startTest", seconds: 30 }, "0607081e5c9f", "06078800b4f8"],
  [{ command: "readTest" }, "0507092fd2", "0b07890001094d04ecad58"],
  [{ command: "readData" }, "050706de3d", "1407860004ec012c0001e6b800018060071c4a3b"],
  [{ command: "readDefaults" }, "050707ce1c", "13078700012c043805a001f4322e342e313e27"],
];

test.each(CONVERSATION)(
  "the app sends %j as %s, and takes %s for its acknowledgement",
  (request, frame, reply) => {
    expect(protocol.framesOf(request, 256 + 7, TIME)).toEqual([frame]);
    expect(protocol.answerTo(frame, reply)).toEqual({ isRefusal: false });
    expect(protocol.packetsOf(frame).map((packet) => packet.length <= 20)).toEqual([true]);
  },
);

test("the simulated lamp takes each request for its command, and gives those very replies", () => {
  const lamp = { ...factoryLamp("", 0, 0), aheadOfUtcMs: null };
  for (const [{ command }, frame, reply] of CONVERSATION) {
    const answer = standInFirmware.receive(lamp, bytes(frame), TIME)!;
    expect([answer.command, hexOf(answer.reply)]).toEqual([command, reply]);
  }
  expect(lamp.memory).toMatchObject({
    mode: "time",
    powerMode: "low",
    meshAddress: 0x1234,
    photo: DUSK.segments,
  });
});

function decodeLast<C extends ReadCommand>(command: C, fromEnd = 0) {
  const replies = CONVERSATION.flatMap(([request, , reply]) => (request.command === command ? reply : []));
  return protocol.decodeReply(command, [replies.at(-1 - fromEnd)!]);
}

test("the replies mean what the document says", () => {
  expect(decodeLast("readClock")).toEqual({ localTime: TIME });
  expect(decodeLast("readTest")).toEqual({ lit: true, currentA: 2.381, voltageV: 12.6 });
  expect(decodeLast("readData")).toMatchObject({
    batteryV: 12.6,
    loadW: 30,
    energyKWh: 124.6,
    co2Kg: 98.4,
    panelV: 18.2,
  });
  expect(decodeLast("readDefaults")).toEqual({
    firmware: "2.4.1",
    batteryCutOffV: 10.8,
    batteryChargeLimitV: 14.4,
    parameters: {
      "Rated power": "30 W",
      "Battery cut-off": "10.8 V",
      "Charge limit": "14.4 V",
      "Dusk threshold": "5 V",
    },
  });
  const { mesh, ...settings } = decodeLast("readSettings");
  expect(settings).toEqual({ schedule: EVENING, powerMode: "low", localTime: TIME });
  expect([mesh!.address, mesh!.isMeshOf("a"), mesh!.isMeshOf("b")]).toEqual([0x1234, true, false]);
  expect(decodeLast("readSettings", 1)).toEqual({
    schedule: DUSK,
    powerMode: "high",
    mesh: null,
    localTime: TIME,
  });
  expect(decodeLast("readSettings", 2)).toEqual({
    schedule: null,
    powerMode: null,
    mesh: null,
    localTime: null,
  });
  expect(protocol.answerTo("0607030163bb", "0c0783014c6f636b656456c6")).toEqual({
    isRefusal: true,
    text: "Locked",
  });
});

test("the last half second of a year rounds into the next", () => {
  expect(protocol.framesOf({ command: "setClock" }, 0, Date.UTC(2027, 11, 31, 23, 59, 59, 700))).toEqual([
    "0c000407ec01010000004c50",
  ]);
});

const READ_CLOCK = "050505883c";

test.each([
  ["another sequence number", "0d06850007eb01060000009858"],
  ["another command's code", "0d05860007eb010600000004d3"],
  ["the request's own echo", READ_CLOCK],
  ["no status", "05058519b4"],
  ["a short payload", "0805850007eb94aa"],
  ["a long payload", "0e05850007eb01060000000027d4"],
  ["nothing", ""],
])("a reply with %s is no answer", (_, frame) => {
  expect(protocol.answerTo(READ_CLOCK, frame)).toBeUndefined();
});

test.each([
  ["month 0", "0d05850007eb000600000083c6"],
  ["the 31st of February", "0d05850007eb021f0000002f95"],
  ["all zeros", "0d05850000000000000000f581"],
  ["all FF", "0d058500ffffffffffffffc72f"],
])("a clock of %s is an answer, and says that the clock is not set", (_, frame) => {
  expect(protocol.answerTo(READ_CLOCK, frame)).toEqual({ isRefusal: false });
  expect(protocol.decodeReply("readClock", [frame])).toEqual({ localTime: null });
});

test("no flipped bit leaves an acknowledgement standing", () => {
  const ack = bytes("060783006802");
  for (let bit = 0; bit < ack.length * 8; bit++) {
    const flipped = ack.map((byte, index) => (index === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte));
    expect(protocol.answerTo("0607030163bb", hexOf(flipped))).toBeUndefined();
  }
});

function framesIn(packets: string[]) {
  const frames = new Set<string>();
  const onPacket = protocol.joinPackets((frame) => frames.add(frame));
  for (const packet of packets) onPacket(bytes(packet));
  return [...frames];
}

const ACK = "060783006802";
const OTHER_ACK = "06068400c6a5";
const LONG =
  "30098700012c043805a001f441424344454647484950515253545556575859606162636465666768697071727374c7fb";
const PADDED =
  "3e098700012c043805a001f4322e342e310000000000000000000000000000000000000000000000000000000000000000000000000000000000000018af";
const inPackets = (frame: string) => frame.match(/.{1,40}/g)!;

test.each([
  ["another frame", [OTHER_ACK + ACK], [OTHER_ACK, ACK]],
  ["AT and a line end", [`41540d0a${ACK}41540d0a`], [ACK]],
  ["zero padding", [ACK.padEnd(40, "0")], [ACK]],
  ["each of three notifications twice", inPackets(LONG).flatMap((packet) => [packet, packet]), [LONG]],
  ["two packets that are alike", inPackets(PADDED), [PADDED]],
])("a reply that comes with %s is whole", (_, packets, frames) => {
  expect(framesIn(packets)).toEqual(frames);
});

test("a reply comes out whole after any noise, in pieces of any size", () => {
  const noise = fc.array(fc.uint8Array({ maxLength: 20 }));
  const property = fc.property(noise, fc.integer({ min: 1, max: 20 }), (packets, size) => {
    expect(framesIn([...packets.map(hexOf), ...LONG.match(new RegExp(`.{1,${2 * size}}`, "g"))!])).toEqual([
      LONG,
    ]);
  });
  fc.assert(property, { seed: 1 });
});

test("only a controller's manufacturer data gives a MAC, also with a byte appended", () => {
  const ids = ["ffffc47f51000a1b", "ffffc47f51000a1b00", "4c00c47f51000a1b", "ffffc47f", ""].map((hex) =>
    protocol.hwIdOf({ manufacturerData: bytes(hex), name: null }),
  );
  expect(ids).toEqual(["C4:7F:51:00:0A:1B", "C4:7F:51:00:0A:1B", undefined, undefined, undefined]);
});
