import { createHash } from "node:crypto";

import type { PhotoSchedule, TimeSchedule } from "../../src/Lamps/Records";

export const EVENING: TimeSchedule = {
  mode: "time",
  startMinute: 18 * 60,
  segments: [
    { durationMin: 300, brightness: 100 },
    { durationMin: 120, brightness: 60 },
    { durationMin: 180, brightness: 20 },
    { durationMin: 120, brightness: 80 },
  ],
};

export const SHORT: TimeSchedule = {
  mode: "time",
  startMinute: 20 * 60,
  segments: [{ durationMin: 90, brightness: 40 }],
};

export const DUSK: PhotoSchedule = {
  mode: "photo",
  segments: [
    { durationMin: 240, brightness: 100 },
    { durationMin: 240, brightness: 50 },
    { durationMin: 240, brightness: 25 },
    { durationMin: 0, brightness: 0 },
    { durationMin: 720, brightness: 70 },
  ],
};

export const DEFAULTS = { firmware: "2.4.1", batteryCutOffV: 10.8, parameters: { "Rated power": "30 W" } };

/** The MAC of pole `n`, counted from 1. */
export function mac(n: number) {
  return `AA:BB:CC:00:${n.toString(16).padStart(4, "0").toUpperCase().replace(/^../, "$&:")}`;
}

export function range(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Repeatable ids of a real one's length. */
export function idMaker(prefix = "00000000") {
  let count = 0;
  return () => `${prefix}-0000-4000-8000-${String(++count).padStart(12, "0")}`;
}

/** Repeatable numbers from 0 up to 1. */
export function seededRandom(seed: number) {
  let count = 0;
  return () => createHash("sha256").update(`${seed} ${count++}`).digest().readUInt32BE() / 2 ** 32;
}
