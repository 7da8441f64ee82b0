import { setImmediate } from "node:timers/promises";

import type { Clock } from "../../src/Time/Clock";

export const START = Date.parse("2027-01-06T20:15:00.000Z");

/** Time that passes only when a test says so, with every promise settled between two timers. */
export class VirtualClock implements Clock {
  offsetMin = 60;
  private time = START;
  /** Latest first. */
  private timers: { at: number; run?: () => void }[] = [];

  now = () => Math.round(this.time);
  monotonicMs = () => this.time - START;
  utcOffsetMin = () => this.offsetMin;

  after = (ms: number, run: () => void) => {
    const timer: (typeof this.timers)[number] = { at: this.time + ms, run };
    const place = this.timers.findLastIndex(({ at }) => at > timer.at) + 1;
    this.timers.splice(place, 0, timer);
    return () => void (timer.run = undefined);
  };

  /** Lets up to `ms` pass, and tells whether it stopped early because `isDone`. */
  async advance(ms: number, isDone = () => false) {
    const end = this.time + ms;
    await setImmediate();
    while (!isDone()) {
      const timer = this.timers.at(-1);
      if (!timer || timer.at > end) {
        this.time = end;
        return false;
      }
      this.timers.pop();
      if (!timer.run) continue;
      this.time = timer.at;
      timer.run();
      await setImmediate();
    }
    return true;
  }

  async until(isDone: () => boolean, limitMs = 3_600_000) {
    if (!(await this.advance(limitMs, isDone))) throw new Error(`Still waiting after ${limitMs} ms`);
  }

  /** Lets time pass until the promise settles. */
  async finish<T>(promise: Promise<T>) {
    let settled = false;
    promise.finally(() => (settled = true)).catch(() => undefined);
    await this.until(() => settled);
    return promise;
  }
}
