import type { SimulatedLamp } from "./SimulatedLamp";

const RANGE_M = 75;
const POLE_HEIGHT_M = 6;
/** For ten times the distance. Open air takes 20 dB, and a street with its cars and trees more. */
const FADE_DB = 30;

/** The signal `distanceM` along the road from a pole, or `undefined` beyond its range. */
export function signalAt(distanceM: number, rssiAtPole: number): number | undefined {
  if (distanceM > RANGE_M) return undefined;
  return Math.round(rssiAtPole - FADE_DB * Math.log10(Math.hypot(distanceM, POLE_HEIGHT_M) / POLE_HEIGHT_M));
}

/** Repeatable numbers of a normal distribution, with a mean of 0 and a standard deviation of 1. */
export function normalNoise(seed: number): () => number {
  let state = seed;
  // A counter through MurmurHash3's finaliser, so that neighbouring seeds give unlike numbers.
  const uniform = (): number => {
    state = (state + 0x9e3779b9) | 0;
    const once = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
    return (((twice ^ (twice >>> 16)) >>> 0) + 1) / 2 ** 32;
  };
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** `place` is the lamp's index in the street. */
export interface PlacedLamp {
  lamp: SimulatedLamp;
  place: number;
}

/** The lamps by stretch of road, so that those far from the phone are never looked at. */
export class RoadIndex {
  /** Lamps without a position are under `null`. */
  private readonly stretches = new Map<number | null, PlacedLamp[]>();

  constructor(lamps: SimulatedLamp[]) {
    lamps.forEach((lamp, place) => {
      const key = lamp.positionM === null ? null : Math.floor(lamp.positionM / RANGE_M);
      const stretch = this.stretches.get(key) ?? [];
      stretch.push({ lamp, place });
      this.stretches.set(key, stretch);
    });
  }

  /** Every lamp in range of `positionM`, and a few beyond. */
  around(positionM: number): PlacedLamp[] {
    const here = Math.floor(positionM / RANGE_M);
    return [null, here - 1, here, here + 1].flatMap((key) => this.stretches.get(key) ?? []);
  }
}
