import { SECOND } from "../Time/Clock";

/** Several advertisements, and only a few steps of a walk. */
export const RECENT_MS = 3 * SECOND;
/** A walk changes the nearest signals most, and further ones would add little but noise. */
const NEAREST_COUNT = 3;
/** Noise alone takes the sum of three trends past this once in 200 times (chi-squared, 3 degrees of freedom). */
const CLEAR_TREND = 12.8;
/** Less than that, since a walk changes every signal and one alone may have had a van in its way. */
const MAX_TREND_OF_ONE = 10;

export interface SignalSample {
  atMs: number;
  rssi: number;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function mean(values: number[]): number {
  return sum(values) / values.length;
}

/** The last few of a controller's samples, which come oldest first. */
export function recentSamples(samples: SignalSample[]): SignalSample[] {
  const lastMs = samples.at(-1)?.atMs ?? 0;
  return samples.filter(({ atMs }) => lastMs - atMs < RECENT_MS);
}

export function averageSignal(samples: SignalSample[]): number {
  return mean(samples.map(({ rssi }) => rssi));
}

/** The squared correlation of signal and time, times the count. Noise of any strength makes it 1 on average. */
function trendOf(samples: SignalSample[]): number {
  const meanMs = mean(samples.map(({ atMs }) => atMs));
  const meanRssi = averageSignal(samples);
  const covariance = sum(samples.map(({ atMs, rssi }) => (atMs - meanMs) * (rssi - meanRssi)));
  const timeSpread = sum(samples.map(({ atMs }) => (atMs - meanMs) ** 2));
  const signalSpread = sum(samples.map(({ rssi }) => (rssi - meanRssi) ** 2));
  return covariance === 0 ? 0 : (samples.length * covariance ** 2) / (timeSpread * signalSpread);
}

/** Whether the nearest controllers' signals rose or fell by more than their noise explains. */
export function hasPhoneMoved(samplesOfEach: SignalSample[][]): boolean {
  const nearest = [...samplesOfEach]
    .sort((a, b) => averageSignal(b) - averageSignal(a))
    .slice(0, NEAREST_COUNT);
  return sum(nearest.map((samples) => Math.min(trendOf(samples), MAX_TREND_OF_ONE))) > CLEAR_TREND;
}
