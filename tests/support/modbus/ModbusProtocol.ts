// A second protocol, shaped like the Modbus controllers on sale. It proves that one drops in with no change in src/.

import type { PowerMode, Schedule } from "../../../src/Lamps/Records";
import type { LampProtocol, ReadCommand, Replies, Request } from "../../../src/Protocol/LampProtocol";

const [READ, WRITE, EXCEPTION] = [0x03, 0x10, 0x80];
const OUTPUT_PERCENT: Record<PowerMode, number> = { high: 100, medium: 70, low: 40, intelligent: 0xff };
const EXCEPTIONS: Record<number, string> = { 3: "Illegal data value", 4: "Device failure" };

/** With CRC-16/MODBUS, low byte first. */
function withChecksum(bytes: Iterable<number>) {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  }
  return Buffer.from([...bytes, crc & 0xff, crc >> 8]).toString("hex");
}

const words = (...values: number[]) => values.flatMap((value) => [(value >> 8) & 0xff, value & 0xff]);
const read = (register: number, count: number) => withChecksum([1, READ, ...words(register, count)]);
const write = (register: number, ...values: number[]) =>
  withChecksum([1, WRITE, ...words(register, values.length), 2 * values.length, ...words(...values)]);

/** A frame for each segment, then one that makes the mode active. */
function scheduleFrames(schedule: Schedule) {
  const table = schedule.mode === "time" ? 0xe100 : 0xe200;
  return [
    ...schedule.segments.map(({ durationMin, brightness }, place) =>
      write(table + 2 * place, durationMin, brightness),
    ),
    schedule.mode === "time"
      ? write(0xe01d, 1, schedule.segments.length, schedule.startMinute)
      : write(0xe01d, 2, 5, 0),
  ];
}

/** These controllers have 16 bits for a mesh. */
export const modbusMeshIdOf = (groupId: string) =>
  [...groupId].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % 65521, 7) + 1;

function framesOf(request: Request, _sequence: number, localTime: number): string[] {
  const seconds = Math.round(localTime / 1000);
  switch (request.command) {
    case "timeSchedule":
    case "photoSchedule":
      return scheduleFrames(request.schedule);
    case "powerMode":
      return [write(0xe001, OUTPUT_PERCENT[request.powerMode])];
    case "setClock":
      return [write(0x020c, Math.floor(seconds / 65536), seconds % 65536)];
    case "meshAdd":
      return [write(0xe300, modbusMeshIdOf(request.groupId), request.address)];
    case "meshLeave":
      return [write(0xe300, 0, 0)];
    case "startTest":
      return [write(0x010a, request.seconds)];
    case "readClock":
      return [read(0x020c, 2)];
    case "readData":
      return [read(0x0101, 3)];
    case "readDefaults":
      return [read(0xe00d, 1), read(0x000c, 10)];
    case "readTest":
      return [read(0x0104, 3)];
    case "readSettings":
      throw new Error("These controllers cannot report their settings");
  }
}

const DECODERS: {
  [C in ReadCommand]?: (word: (place: number) => number, data: Buffer[], raw: string) => Replies[C];
} = {
  readClock: (word) => ({ localTime: (word(0) * 65536 + word(1)) * 1000 || null }),
  readData: (word, _, raw) => ({
    batteryV: word(0) / 10,
    loadW: word(1),
    energyKWh: word(2) / 10,
    co2Kg: null,
    panelV: null,
    raw,
  }),
  readDefaults: (word, data) => ({
    batteryCutOffV: word(0) / 10,
    parameters: { "Over-discharge voltage": `${word(0) / 10} V` },
    firmware: data[1]!.toString(),
  }),
  readTest: (word) => ({ lit: word(0) === 1, currentA: word(1) / 100, voltageV: word(2) / 10 }),
};

export const modbusProtocol: LampProtocol = {
  serviceUuid: "0000ffd0-0000-1000-8000-00805f9b34fb",
  requestUuid: "0000ffd1-0000-1000-8000-00805f9b34fb",
  replyUuid: "0000fff1-0000-1000-8000-00805f9b34fb",
  writesWithResponse: false,
  hwIdFormat: {
    label: "Serial number",
    description: "a serial number such as SL-00042",
    read: (text) => (/^SL-\d{5}$/i.test(text) ? text.toUpperCase() : undefined),
  },
  hwIdOf: ({ manufacturerData }) => /SL-\d{5}/.exec(Buffer.from(manufacturerData).toString("latin1"))?.[0],
  canReadSettings: false,
  hasSequenceNumbers: false,
  framesOf,
  packetsOf: (frame) => [Buffer.from(frame, "hex")],

  joinPackets(onFrame) {
    let earlier = Buffer.alloc(0);
    return (packet) => {
      const candidates = [Buffer.from(packet), Buffer.concat([earlier, packet])];
      earlier = Buffer.from(packet);
      const whole = candidates.find((bytes) => withChecksum(bytes.subarray(0, -2)) === bytes.toString("hex"));
      if (whole) onFrame(whole.toString("hex"));
    };
  },

  answerTo(sent, received) {
    const [request, reply] = [Buffer.from(sent, "hex"), Buffer.from(received, "hex")];
    if (reply[1] === request[1]! + EXCEPTION) return { isRefusal: true, text: EXCEPTIONS[reply[2]!] ?? "" };
    const echoes =
      request[1] === WRITE
        ? received.startsWith(sent.slice(0, 12))
        : reply[2] === 2 * request.readUInt16BE(4);
    return reply[1] === request[1] && echoes ? { isRefusal: false } : undefined;
  },

  decodeReply(command, acknowledgements) {
    const data = acknowledgements.map((frame) => Buffer.from(frame, "hex").subarray(3, -2));
    return DECODERS[command]!((place) => data[0]!.readUInt16BE(2 * place), data, acknowledgements.join(""));
  },
};
