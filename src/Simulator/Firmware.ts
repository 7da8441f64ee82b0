import { ByteReader, fromHex, uint } from "../Bluetooth/Protocol/Bytes";
import { buildFrame, type Frame } from "../Bluetooth/Protocol/Frames";
import { decodeWallTime, REPLY_FLAG, STATUS_OK, STATUS_REFUSED } from "../Bluetooth/Protocol/Replies";
import { COMMAND_CODES, encodeWallTime, POWER_MODE_CODES } from "../Bluetooth/Protocol/Requests";
import { SECOND } from "../Time/Clock";
import {
  MAX_BRIGHTNESS,
  MAX_NIGHT_MIN,
  MAX_TIME_SEGMENTS,
  MINUTES_PER_DAY,
  PHOTO_RUN_TIMES,
} from "../Lamps/Limits";
import { COMMANDS, POWER_MODES, type Command } from "../Lamps/Records";
import { minutesOf, type Segment } from "../Lamps/Schedule";
import type { SimulatedLamp } from "./SimulatedLamp";

const RATED_W = 30;
const UNMEASURED = 0xff;

function check(condition: boolean): asserts condition {
  if (!condition) throw new RangeError("Bad request");
}

function readSegments(payload: ByteReader): Segment[] {
  const segments: Segment[] = [];
  while (payload.remaining > 0) segments.push({ durationMin: payload.uint(2), brightness: payload.uint(1) });
  check(
    segments.every(
      ({ durationMin, brightness }) => durationMin <= MAX_NIGHT_MIN && brightness <= MAX_BRIGHTNESS,
    ),
  );
  return segments;
}

function text(value: string): number[] {
  return [...new TextEncoder().encode(value)];
}

function loadW(lamp: SimulatedLamp, now: number): number {
  return now < lamp.litUntil && !lamp.zeroCurrent ? RATED_W : 0;
}

function meter(lamp: SimulatedLamp): number[] {
  return lamp.fullMeter ? [...uint(4, 98_400), ...uint(2, 1820)] : Array<number>(6).fill(UNMEASURED);
}

type Handler = (lamp: SimulatedLamp, payload: ByteReader, now: number) => number[] | void;

/** Each obeys one command, and returns what its reply carries. */
const HANDLERS: Record<Command, Handler> = {
  timeSchedule({ memory }, payload) {
    const first = payload.uint(2);
    const segments = readSegments(payload);
    check(first < MINUTES_PER_DAY && minutesOf(segments) <= MAX_NIGHT_MIN);
    check(segments.length > 0 && segments.length <= MAX_TIME_SEGMENTS);
    memory.mode = "time";
    memory.time = segments.map((segment, index) => ({
      startMinute: (first + minutesOf(segments.slice(0, index))) % MINUTES_PER_DAY,
      ...segment,
    }));
  },
  photoSchedule({ memory }, payload) {
    const segments = readSegments(payload);
    check(segments.length === PHOTO_RUN_TIMES + 1 && minutesOf(segments.slice(0, -1)) <= MAX_NIGHT_MIN);
    memory.mode = "photo";
    memory.photo = segments;
  },
  powerMode({ memory }, payload) {
    const code = payload.uint(1);
    const powerMode = POWER_MODES.find((mode) => POWER_MODE_CODES[mode] === code);
    check(powerMode !== undefined);
    memory.powerMode = powerMode;
  },
  setClock(lamp, payload, now) {
    lamp.aheadOfUtcMs = decodeWallTime(payload) - now;
  },
  readClock: (lamp, _, now) => encodeWallTime(now + lamp.aheadOfUtcMs),
  readData: (lamp, _, now) => [
    ...uint(2, Math.round(lamp.batteryV * 100)),
    ...uint(2, loadW(lamp, now) * 10),
    ...uint(4, 124_600),
    ...meter(lamp),
  ],
  readDefaults: (lamp) => [
    ...[RATED_W * 10, 1080, 1440, 500].flatMap((value) => uint(2, value)),
    ...text(lamp.firmware),
  ],
  startTest(lamp, payload, now) {
    lamp.litUntil = now + payload.uint(1) * SECOND;
  },
  readTest: (lamp, _, now) => [
    Number(now < lamp.litUntil),
    ...uint(2, Math.round((loadW(lamp, now) / lamp.batteryV) * 1000)),
    ...uint(2, Math.round(lamp.batteryV * 100)),
  ],
  meshAdd({ memory }, payload) {
    [memory.meshId, memory.meshAddress] = [payload.uint(4), payload.uint(2)];
  },
  meshLeave({ memory }) {
    memory.meshId = memory.meshAddress = null;
  },
};

export function commandOf(frame: Frame): Command | undefined {
  return COMMANDS.find((command) => COMMAND_CODES[command] === frame.code);
}

function obey(lamp: SimulatedLamp, frame: Frame, now: number): number[] {
  if (lamp.fault === "refuse") return [STATUS_REFUSED, ...text("Controller is locked")];
  try {
    const command = commandOf(frame);
    check(command !== undefined);
    return [STATUS_OK, ...(HANDLERS[command](lamp, new ByteReader(frame.payload), now) ?? [])];
  } catch (error) {
    if (error instanceof RangeError) return [STATUS_REFUSED, ...text("Bad request")];
    throw error;
  }
}

/** What the controller does with one request: it changes the lamp, and returns the reply's bytes, if any. */
export function runFirmware(lamp: SimulatedLamp, frame: Frame, now: number): Uint8Array | undefined {
  if (lamp.fault === "silent" || lamp.fault === "drop") return undefined;
  const reply = fromHex(buildFrame(frame.sequence, frame.code | REPLY_FLAG, obey(lamp, frame, now)));
  if (lamp.fault === "lostAck") return undefined;
  return lamp.fault === "corrupt"
    ? reply.map((byte, index) => (index === reply.length - 1 ? ~byte : byte))
    : reply;
}
