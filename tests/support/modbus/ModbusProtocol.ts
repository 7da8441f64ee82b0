// A second protocol, shaped like the Modbus controllers on sale. It proves that one drops in with no change in src/.

import { NOT_MEASURED, plausible } from "../../../src/Lamps/LampReports";
import { POWER_MODES, type PowerMode, type Schedule } from "../../../src/Lamps/Records";
import { ByteReader, fromHex } from "../../../src/Protocol/Bytes";
import type {
  Exchange,
  LampProtocol,
  LinkProtocol,
  ReadCommand,
  Replies,
  Request,
} from "../../../src/Protocol/LampProtocol";
import { answerTo, checksum, dataOf, frameOf, joinPackets, read, write, writeThenRead } from "./ModbusFrames";

const SERVICE_UUID = "0000ffd0-0000-1000-8000-00805f9b34fb";
const PASSWORD = "0000";
const LOGIN_UNIT = 1;
const BRIGHTNESS_STEP = 10;
const MODE_CODES = { time: 1, photo: 2 };
const OUTPUT_PERCENT: Record<PowerMode, number> = { high: 100, medium: 70, low: 40, intelligent: 0xff };

/** A frame for each segment, then one that makes the mode active. */
function scheduleBodies(schedule: Schedule): number[][] {
  const [table, startMinute] = schedule.mode === "time" ? [0xe100, schedule.startMinute] : [0xe200, 0];
  return [
    ...schedule.segments.map(({ durationMin, brightness }, place) =>
      write(table + 2 * place, durationMin, brightness),
    ),
    write(0xe01d, MODE_CODES[schedule.mode], schedule.segments.length, startMinute),
  ];
}

/** These controllers have 16 bits for a mesh. */
export function modbusMeshIdOf(groupId: string): number {
  return [...groupId].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % 65521, 7) + 1;
}

function bodiesOf(request: Request, localTime: number): number[][] {
  const seconds = Math.round(localTime / 1000);
  switch (request.command) {
    case "timeSchedule":
    case "photoSchedule":
      return scheduleBodies(request.schedule);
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
      return [read(0xe00d, 2), read(0x000c, 10)];
    case "readTest":
      return [read(0x0104, 3)];
    case "readSettings":
      return [read(0xe400, 17)];
  }
}

function decodeTime(data: ByteReader): number | null {
  return data.uint(4) * 1000 || null;
}

/** A time schedule comes as four segments, of which those not in use last 0 minutes. */
function decodeSchedule(data: ByteReader): Schedule | null {
  const [modeCode, startMinute] = [data.uint(2), data.uint(2)];
  const segments = Array.from({ length: 5 }, () => ({ durationMin: data.uint(2), brightness: data.uint(2) }));
  if (modeCode === MODE_CODES.time) return { mode: "time", startMinute, segments: segments.slice(0, 4) };
  return modeCode === MODE_CODES.photo ? { mode: "photo", segments } : null;
}

function voltsText(volts: number): string {
  return plausible(volts, "V") === null ? NOT_MEASURED : `${volts} V`;
}

const DECODERS: { [C in ReadCommand]: (data: ByteReader, stepsPerVolt: number, raw: string) => Replies[C] } =
  {
    readClock: (data) => ({ localTime: decodeTime(data) }),
    readData: (data, stepsPerVolt, raw) => ({
      batteryV: data.uint(2) / stepsPerVolt,
      loadW: data.uint(2),
      energyKWh: data.uint(2) / 10,
      co2Kg: null,
      panelV: null,
      raw,
    }),
    readDefaults(data, stepsPerVolt) {
      const [batteryCutOffV, batteryChargeLimitV] = [
        data.uint(2) / stepsPerVolt,
        data.uint(2) / stepsPerVolt,
      ];
      const parameters = {
        "Over-discharge voltage": voltsText(batteryCutOffV),
        "Charging limit voltage": voltsText(batteryChargeLimitV),
      };
      return { batteryCutOffV, batteryChargeLimitV, parameters, firmware: data.restAsText() };
    },
    readTest: (data, stepsPerVolt) => ({
      lit: data.uint(2) === 1,
      currentA: data.uint(2) / 100,
      voltageV: data.uint(2) / stepsPerVolt,
    }),
    readSettings(data) {
      const [localTime, percent, meshId, address] = [
        decodeTime(data),
        data.uint(2),
        data.uint(2),
        data.uint(2),
      ];
      return {
        localTime,
        powerMode: POWER_MODES.find((mode) => OUTPUT_PERCENT[mode] === percent) ?? null,
        mesh: meshId === 0 ? null : { address, isMeshOf: (groupId) => modbusMeshIdOf(groupId) === meshId },
        schedule: decodeSchedule(data),
      };
    },
  };

function linkProtocolOf(unit: number, stepsPerVolt: number): LinkProtocol {
  return {
    framesOf: (request, _sequence, localTime) =>
      bodiesOf(request, localTime).map((body) => frameOf(unit, body)),
    answerTo,
    decodeReply(command, acknowledgements) {
      const data = Uint8Array.from(acknowledgements.flatMap((frame) => [...dataOf(frame)]));
      return DECODERS[command](new ByteReader(data), stepsPerVolt, acknowledgements.join(""));
    },
  };
}

/** The right response to its challenge gets the unit address for this link, and the scale of its voltages. */
async function logIn(exchange: Exchange): Promise<LinkProtocol> {
  const challenge = dataOf(await exchange(() => frameOf(LOGIN_UNIT, read(0xf000, 1))));
  const response = checksum([...challenge, ...new TextEncoder().encode(PASSWORD)]);
  const granted = await exchange(() => frameOf(LOGIN_UNIT, writeThenRead(0xf001, response, 0xf002, 2)));
  const data = new ByteReader(dataOf(granted));
  return linkProtocolOf(data.uint(2), data.uint(2));
}

function readSerialNumber(text: string): string | undefined {
  return /^SL-\d{5}$/i.test(text) ? text.toUpperCase() : undefined;
}

export const modbusProtocol: LampProtocol = {
  serviceUuid: SERVICE_UUID,
  requestUuid: "0000ffd1-0000-1000-8000-00805f9b34fb",
  replyUuid: "0000fff1-0000-1000-8000-00805f9b34fb",
  writesWithResponse: false,
  hwIdFormat: {
    label: "Serial number",
    description: "a serial number such as SL-00042",
    read: readSerialNumber,
  },
  // The service data is a version byte and then the serial number.
  hwIdOf: ({ serviceData }) =>
    readSerialNumber(String.fromCharCode(...(serviceData?.[SERVICE_UUID]?.subarray(1) ?? []))),
  canReadSettings: true,
  hasSequenceNumbers: false,
  logIn,
  keptSchedule: (schedule) => ({
    ...schedule,
    segments: schedule.segments.map(({ durationMin, brightness }) => ({
      durationMin,
      brightness: Math.round(brightness / BRIGHTNESS_STEP) * BRIGHTNESS_STEP,
    })),
  }),
  packetsOf: (frame) => [fromHex(frame)],
  joinPackets,
  // Until the login has given a link its own.
  ...linkProtocolOf(LOGIN_UNIT, 1),
};
