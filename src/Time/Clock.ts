export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970, UTC. It jumps when the phone's clock is set, so it is for dates alone. */
  now(): number;
  /** Milliseconds since some start. It never jumps, so every duration comes from it. */
  monotonicMs(): number;
  /** Minutes by which the phone's local time is ahead of UTC. */
  utcOffsetMin(): number;
  after(ms: number, run: () => void): Cancel;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonicMs: () => performance.now(),
  utcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** What the phone's clock says at one moment. */
export interface PhoneTime {
  now: number;
  utcOffsetMin: number;
}

export function phoneTimeOf(clock: Clock): PhoneTime {
  return { now: clock.now(), utcOffsetMin: clock.utcOffsetMin() };
}

/** Lamps know no time zone, so their time is a local reading counted as if it were UTC. */
export function localTimeOf(clock: Clock): number {
  return clock.now() + clock.utcOffsetMin() * MINUTE;
}

/** Gives a function that tells whether, at any of its calls so far, the phone's local time had been set or changed zone. */
export function watchForClockJump(clock: Clock): () => boolean {
  const lead = (): number => localTimeOf(clock) - clock.monotonicMs();
  const leadAtStart = lead();
  let hasJumped = false;
  return () => (hasJumped ||= Math.abs(lead() - leadAtStart) > SECOND);
}

/** For what this phone dated itself. Its clock may be put right by a minute. */
export function isInFuture(isoTime: string | null | undefined, now: number): boolean {
  return Date.parse(isoTime ?? "") > now + MINUTE;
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
