export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970, UTC. */
  now(): number;
  /** Minutes by which the phone's local time is ahead of UTC. */
  utcOffsetMin(): number;
  after(ms: number, run: () => void): Cancel;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export const systemClock: Clock = {
  now: () => Date.now(),
  utcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** Lamps know no time zone, so their time is a wall-clock reading counted as if it were UTC. */
export function wallTime(clock: Clock): number {
  return clock.now() + clock.utcOffsetMin() * MINUTE;
}

export function sleep(clock: Clock, ms: number): Promise<void> {
  return new Promise((resolve) => clock.after(ms, resolve));
}

/** The promise's value, or `undefined` once `ms` have passed without one. */
export function within<T>(clock: Clock, ms: number, promise: Promise<T>): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => resolve(undefined));
    promise.then(resolve, reject).finally(cancel);
  });
}
