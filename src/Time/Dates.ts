// Stored dates are ISO text in UTC, which compares as the instants do.

import { isInFuture } from "./Clock";

/** Older than any date. */
export const UNDATED = "";

export function latest(...dates: (string | undefined)[]): string {
  return dates.reduce<string>((later, date = UNDATED) => (date > later ? date : later), UNDATED);
}

export function earliest(first: string, ...dates: string[]): string {
  return dates.reduce((earlier, date) => (date < earlier ? date : earlier), first);
}

/** A date in the future counts as missing. */
export function usableDate(date: string | undefined, now: number): string {
  return date === undefined || isInFuture(date, now) ? UNDATED : date;
}
