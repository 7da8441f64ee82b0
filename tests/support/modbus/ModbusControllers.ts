// The lamp's side of the second protocol. It shares no code or table with the app's side.

import type { Command } from "../../../src/Lamps/Records";
import type { Firmware } from "../../../src/Simulator/Firmware";
import { batteryVoltsOf, isDrawingCurrent, type SimulatedLamp } from "../../../src/Simulator/SimulatedLamp";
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
  const brightness = b + 5 - ((b + 5) % 10);
  const replaced = <T>(list: T[], item: T) => Object.assign([...list], { [place]: item });
  if (register >> 8 === 0xe1) {
    memory.time = replaced(memory.time, {
      startMinute: memory.time[place]?.startMinute ?? 0,
      durationMin: a,
      brightness,
    });
    return "timeSchedule";
  }
  if (register >> 8 === 0xe2) {
    memory.photo = replaced(memory.photo, { durationMin: a, brightness });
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

/** Models with a full meter count hundredths of a volt, and the others tenths. */
const stepsPerVolt = (lamp: SimulatedLamp) => (lamp.fullMeter ? 100 : 10);

/** There are always four time slots and five photo slots, and those not in use read as zeros. */
function settingsBlock({ memory }: SimulatedLamp) {
  const inUse = memory.mode ? memory[memory.mode] : [];
  return [
    { high: 100, medium: 70, low: 40, intelligent: 255, none: 0 }[memory.powerMode ?? "none"],
    memory.meshId ?? 0,
    memory.meshAddress ?? 0,
    [null, "time", "photo"].indexOf(memory.mode),
    memory.time[0]?.startMinute ?? 0,
    ...[0, 1, 2, 3, 4].flatMap((slot) => [inUse[slot]?.durationMin ?? 0, inUse[slot]?.brightness ?? 0]),
  ];
}

function readRegisters(lamp: SimulatedLamp, register: number, now: number): [Command, number[]] {
  const steps = (volts: number | null) => (volts === null ? 0xffff : Math.round(volts * stepsPerVolt(lamp)));
  const battery = steps(batteryVoltsOf(lamp, now));
  const isDrawing = isDrawingCurrent(lamp, now);
  const seconds = lamp.aheadOfUtcMs === null ? 0 : Math.round((now + lamp.aheadOfUtcMs) / 1000);
  const clock = [Math.floor(seconds / 0x10000), seconds % 0x10000];
  const text = Buffer.from(lamp.firmware.padEnd(20, "\0"));
  const registers: Record<number, [Command, number[]]> = {
    0x020c: ["readClock", clock],
    0x0101: ["readData", [battery, isDrawing ? 30 : 0, 1246]],
    0x0104: ["readTest", [Number(now < lamp.litUntil), isDrawing ? 240 : 0, battery]],
    0xe00d: ["readDefaults", [steps(lamp.cutOffV), steps(14.4)]],
    0x000c: ["readDefaults", Array.from({ length: 10 }, (_, place) => text.readUInt16BE(2 * place))],
    0xe400: ["readSettings", [...clock, ...settingsBlock(lamp)]],
  };
  return registers[register]!;
}

const firmware: Firmware = {
  manufacturerDataOf: () => new Uint8Array(),
  otherAdvertisedDataOf: ({ hwId }) => ({
    serviceData: { "0000ffd0-0000-1000-8000-00805f9b34fb": Buffer.from(`\x01${hwId}`) },
  }),

  receive(lamp, packet, now) {
    if (crcOf(packet) !== 0) return undefined;
    const request = Buffer.from(packet);
    const [unit, code, register] = [request[0]!, request[1]!, request.readUInt16BE(2)];
    const refusal = (reason: number) => frameOf(unit, code | 0x80, reason);
    const data = (...values: number[]) =>
      frameOf(unit, code, 2 * values.length, ...values.flatMap((value) => [value >> 8, value & 0xff]));

    // Each link has a challenge and a unit address of its own.
    const challenge = (lamp.linkNumber * 40503 + 977) & 0xffff;
    const linkUnit = 2 + (lamp.linkNumber % 200);
    if (register === 0xf000) return { command: "logIn", reply: data(challenge) };
    if (code === 0x17) {
      const expected = crcOf([challenge >> 8, challenge & 0xff, ...Buffer.from(lamp.password ?? "0000")]);
      return {
        command: "logIn",
        reply: request.readUInt16LE(11) === expected ? data(linkUnit, stepsPerVolt(lamp)) : refusal(0x20),
      };
    }

    const lacksRegister = register === 0xe400 && !lamp.readsBack;
    const reason = unit !== linkUnit ? 0x21 : lamp.fault === "refuse" ? 4 : lacksRegister ? 2 : 0;
    if (code === 3) {
      const [command, values] = readRegisters(lamp, register, now);
      const cause = reason || Number(lamp.refuses.includes(command));
      return { command, reply: cause ? refusal(cause) : data(...values) };
    }
    const values = Array.from({ length: request.readUInt16BE(4) }, (_, place) =>
      request.readUInt16BE(7 + 2 * place),
    );
    const command = writeRegisters(structuredClone(lamp), register, values, now);
    const cause = reason || Number(lamp.refuses.includes(command));
    if (!cause) writeRegisters(lamp, register, values, now);
    return { command, reply: cause ? refusal(cause) : frameOf(...request.subarray(0, 6)) };
  },
};

/** To give a lamp another password than the app's, set its `password`. */
export const MODBUS_WITH_READ_BACK: Controllers = {
  protocol: modbusProtocol,
  firmware,
  hwIdOf: (n) => `SL-${String(n).padStart(5, "0")}`,
};

export const MODBUS: Controllers = {
  ...MODBUS_WITH_READ_BACK,
  protocol: { ...modbusProtocol, canReadSettings: false },
};
