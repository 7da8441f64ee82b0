// Stored dates are ISO text in UTC, which compares as the instants do.

import { DAY } from "./Clock";

/** Older than any date. */
export const UNDATED = "";

export function latest(...dates: (string | undefined)[]): string {
  return dates.reduce<string>((later, date = UNDATED) => (date > later ? date : later), UNDATED);
}

export function earliest(first: string, ...dates: string[]): string {
  return dates.reduce((earlier, date) => (date < earlier ? date : earlier), first);
}

/** Another phone's clock may be up to a day ahead. A date beyond that counts as missing. */
export function isTooFarAhead(date: string | null | undefined, now: number): boolean {
  return Date.parse(date ?? UNDATED) > now + DAY;
}

export function usableDate(date: string | undefined, now: number): string {
  return date === undefined || isTooFarAhead(date, now) ? UNDATED : date;
}

/** Now, or just after the latest of these where a clock was ahead. */
export function dateAfter(now: number, dates: (string | undefined)[]): string {
  const [present, limit] = [new Date(now).toISOString(), new Date(now + DAY).toISOString()];
  const last = dates.reduce<string>((a, b = UNDATED) => (b > a && b <= limit ? b : a), UNDATED);
  return last < present ? present : new Date(Date.parse(last) + 1).toISOString();
}
