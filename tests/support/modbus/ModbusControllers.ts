import type { Command } from "../../../src/Lamps/Records";
import type { Firmware } from "../../../src/Simulator/Firmware";
import type { SimulatedLamp } from "../../../src/Simulator/SimulatedLamp";
import type { Controllers } from "../World";
import { modbusProtocol } from "./ModbusProtocol";

const CRC_TABLE = Array.from({ length: 256 }, (_, byte) =>
  Array.from({ length: 8 }).reduce<number>((crc) => (crc >>> 1) ^ (crc & 1 ? 0xa001 : 0), byte),
);
const crcOf = (bytes: Iterable<number>) =>
  [...bytes].reduce((crc, byte) => (crc >> 8) ^ CRC_TABLE[(crc ^ byte) & 0xff]!, 0xffff);

function frameOf(...bytes: number[]) {
  return Uint8Array.of(...bytes, crcOf(bytes) & 0xff, crcOf(bytes) >> 8);
}

/** A segment takes effect as it is written, so a schedule that is cut short stays half written. */
function writeRegisters(
  lamp: SimulatedLamp,
  register: number,
  [a = 0, b = 0, c = 0]: number[],
  now: number,
): Command {
  const { memory } = lamp;
  const place = (register & 0xff) / 2;
  const replaced = <T>(list: T[], item: T) => Object.assign([...list], { [place]: item });
  if (register >> 8 === 0xe1) {
    memory.time = replaced(memory.time, {
      startMinute: memory.time[place]?.startMinute ?? 0,
      durationMin: a,
      brightness: b,
    });
    return "timeSchedule";
  }
  if (register >> 8 === 0xe2) {
    memory.photo = replaced(memory.photo, { durationMin: a, brightness: b });
    return "photoSchedule";
  }
  switch (register) {
    case 0xe01d:
      memory.mode = a === 1 ? "time" : "photo";
      if (a === 1)
        memory.time = Array.from({ length: b }, (_, index) => ({
          durationMin: 0,
          brightness: 0,
          ...memory.time[index],
          startMinute: c,
        }));
      else
        memory.photo = Array.from(
          { length: 5 },
          (_, index) => memory.photo[index] ?? { durationMin: 0, brightness: 0 },
        );
      return `${memory.mode}Schedule`;
    case 0xe001:
      memory.powerMode = ({ 100: "high", 70: "medium", 40: "low" } as const)[a as 100] ?? "intelligent";
      return "powerMode";
    case 0x020c:
      lamp.aheadOfUtcMs = (a * 0x10000 + b) * 1000 - now;
      return "setClock";
    case 0xe300:
      [memory.meshId, memory.meshAddress] = a === 0 ? [null, null] : [a, b];
      return a === 0 ? "meshLeave" : "meshAdd";
    default:
      lamp.litUntil = now + a * 1000;
      return "startTest";
  }
}

function readRegisters(lamp: SimulatedLamp, register: number, now: number): [Command, number[]] {
  const volts = Math.round(lamp.batteryV * 10);
  const isLit = now < lamp.litUntil;
  const isDrawing = isLit && !lamp.zeroCurrent;
  const seconds = lamp.aheadOfUtcMs === null ? 0 : Math.round((now + lamp.aheadOfUtcMs) / 1000);
  const text = Buffer.from(lamp.firmware.padEnd(20, "\0"));
  const registers: Record<number, [Command, number[]]> = {
    0x020c: ["readClock", [Math.floor(seconds / 0x10000), seconds % 0x10000]],
    0x0101: ["readData", [volts, isDrawing ? 30 : 0, 1246]],
    0x0104: ["readTest", [Number(isLit), isDrawing ? 240 : 0, volts]],
    0xe00d: ["readDefaults", [108]],
    0x000c: ["readDefaults", Array.from({ length: 10 }, (_, place) => text.readUInt16BE(2 * place))],
  };
  return registers[register]!;
}

const firmware: Firmware = {
  manufacturerDataOf: ({ hwId }) => Buffer.from(`\x01\x02${hwId}`),

  receive(lamp, packet, now) {
    if (crcOf(packet) !== 0) return undefined;
    const request = Buffer.from(packet);
    const register = request.readUInt16BE(2);
    const isRefusing = lamp.fault === "refuse";
    const refusal = frameOf(1, request[1]! | 0x80, 4);
    if (request[1] === 3) {
      const [command, values] = readRegisters(lamp, register, now);
      return {
        command,
        reply: isRefusing
          ? refusal
          : frameOf(1, 3, 2 * values.length, ...values.flatMap((value) => [value >> 8, value & 0xff])),
      };
    }
    const values = Array.from({ length: request.readUInt16BE(4) }, (_, place) =>
      request.readUInt16BE(7 + 2 * place),
    );
    const command = writeRegisters(isRefusing ? structuredClone(lamp) : lamp, register, values, now);
    return { command, reply: isRefusing ? refusal : frameOf(...request.subarray(0, 6)) };
  },
};

export const MODBUS: Controllers = {
  protocol: modbusProtocol,
  firmware,
  hwIdOf: (n) => `SL-${String(n).padStart(5, "0")}`,
};
