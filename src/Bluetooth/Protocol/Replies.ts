import { SECOND } from "../../Time/Clock";
import type { LampDefaults, Measurements } from "../../Edits/HistoryEdits";
import type { Command } from "../../Lamps/Records";
import { ByteReader } from "./Bytes";
import { parseFrame } from "./Frames";
import { COMMAND_CODES } from "./Requests";

export const REPLY_FLAG = 0x80;
export const STATUS_OK = 0;
export const STATUS_REFUSED = 1;

export interface TestSample {
  lit: boolean;
  currentA: number;
  voltageV: number;
}

/** What an acknowledgement carries. Each read fills its own field; a write fills none. */
export interface Reply {
  wallTime?: number;
  measurements?: Measurements;
  defaults?: LampDefaults;
  sample?: TestSample;
}

export type Answer = { ok: true; reply: Reply } | { ok: false; reason: string };

export function decodeWallTime(payload: ByteReader): number {
  const [year, month, day, seconds] = [payload.uint(2), payload.uint(1), payload.uint(1), payload.uint(3)];
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || seconds >= 86400) throw new RangeError("No such time");
  return date.getTime() + seconds * SECOND;
}

function scaled(value: number | null, divisor: number): number | null {
  return value === null ? null : value / divisor;
}

function decodeReply(command: Command, payload: ByteReader, raw: string): Reply {
  switch (command) {
    case "readClock":
      return { wallTime: decodeWallTime(payload) };
    case "readData":
      return {
        measurements: {
          batteryV: payload.uint(2) / 100,
          loadW: payload.uint(2) / 10,
          energyKWh: payload.uint(4) / 1000,
          co2Kg: scaled(payload.optionalUint(4), 1000),
          panelV: scaled(payload.optionalUint(2), 100),
          raw,
        },
      };
    case "readDefaults": {
      const parameters = {
        "Rated power": `${payload.uint(2) / 10} W`,
        "Battery cut-off": `${payload.uint(2) / 100} V`,
        "Charge limit": `${payload.uint(2) / 100} V`,
        "Dusk threshold": `${payload.uint(2) / 100} V`,
      };
      return { defaults: { parameters, firmware: payload.restAsText() } };
    }
    case "readTest":
      return {
        sample: {
          lit: payload.uint(1) > 0,
          currentA: payload.uint(2) / 1000,
          voltageV: payload.uint(2) / 100,
        },
      };
    default:
      return {};
  }
}

/** The answer to this very request, or `undefined` for a frame that is garbled, short, long or another's. */
export function decodeAnswer(raw: string, command: Command, sequence: number): Answer | undefined {
  const frame = parseFrame(raw);
  if (frame?.code !== (COMMAND_CODES[command] | REPLY_FLAG) || frame.sequence !== sequence % 256)
    return undefined;
  const payload = new ByteReader(frame.payload);
  try {
    if (payload.uint(1) !== STATUS_OK)
      return { ok: false, reason: payload.restAsText().trim() || "Refused by the lamp" };
    const reply = decodeReply(command, payload, raw);
    return payload.remaining === 0 ? { ok: true, reply } : undefined;
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}
