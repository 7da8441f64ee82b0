// How one lamp's progress moves on. Every `now` is on the scan's listening clock.

import { LONGEST_DIAL_MS } from "../Bluetooth/LampTransport";
import { MINUTE, SECOND } from "../Time/Clock";
import { ACK_MS, ATTEMPTS } from "./LampConnection";
import { NO_CONNECTION, NOT_HEARD, STOPPED, type Failure, type LampResult } from "./LampResult";
import type { Basis, LampProgress, LampReference, UnfinishedLamp } from "./Run";

export const LISTEN_MS = ATTEMPTS * ACK_MS;
/** Under a dial's time limit, so that a lamp which let a dial time out must be heard again. */
const FRESH_MS = 2.5 * SECOND;
/** On Android a failed dial can hold up the next for seconds, so the last one gets longer. */
const DIAL_LIMITS_MS = [3 * SECOND, 3 * SECOND, LONGEST_DIAL_MS];
const DIAL_PAUSE_MS = 500;
const FIRST_REST_MS = 5 * SECOND;
const LONGEST_REST_MS = MINUTE;
export const WALK_IDLE_MS = 10 * MINUTE;

export function waitingFrom({ id, hwId }: LampReference, basis: Basis, now: number): UnfinishedLamp {
  return { lamp: { id, hwId }, stage: "waiting", basis, readyAt: now, failedDials: 0, misses: 0 };
}

export function isFresh(heardAt: number | undefined, now: number): boolean {
  return heardAt !== undefined && now - heardAt <= FRESH_MS;
}

export function isReadyToDial(
  progress: LampProgress | undefined,
  heardAt: number,
): progress is UnfinishedLamp {
  return progress?.stage === "waiting" && heardAt >= progress.readyAt;
}

export function dialLimitMs({ failedDials }: UnfinishedLamp): number {
  return DIAL_LIMITS_MS[failedDials] ?? LONGEST_DIAL_MS;
}

export function hasBeenSilentTooLong(
  { readyAt }: UnfinishedLamp,
  heardAt: number | undefined,
  now: number,
): boolean {
  return now - Math.max(readyAt, heardAt ?? 0) >= LISTEN_MS;
}

/** Why a lamp that is still waiting gets no more time. */
export function reasonToGiveUp(progress: UnfinishedLamp, heardAt: number | undefined, now: number): Failure {
  return progress.lastMiss ?? (hasBeenSilentTooLong(progress, heardAt, now) ? NOT_HEARD : STOPPED);
}

/** Back in the queue, with no try used up. */
export function waitingAgain(progress: UnfinishedLamp, now: number): UnfinishedLamp {
  return { ...progress, stage: "waiting", readyAt: now };
}

/** The next try after a pause, or the failure once the tries are used up. */
export function afterFailedDial(progress: UnfinishedLamp, now: number): UnfinishedLamp | Failure {
  const failedDials = progress.failedDials + 1;
  if (failedDials >= DIAL_LIMITS_MS.length) return NO_CONNECTION;
  return { ...waitingAgain(progress, now + failedDials * DIAL_PAUSE_MS), failedDials };
}

/**
 * The lamp's result, or its next try. Without a result, the phone has cut the link. A walk tries a missed lamp
 * again after a pause that doubles each time, and the first time at once if the lamp was answering.
 */
export function afterContact(
  progress: UnfinishedLamp,
  result: LampResult | undefined,
  { walks, isCancelled, hasAnswered }: { walks: boolean; isCancelled: boolean; hasAnswered: boolean },
  now: number,
): UnfinishedLamp | LampResult {
  const { misses, lastMiss } = progress;
  if (result?.status === "stopped" || (!result && isCancelled)) return lastMiss ?? result ?? STOPPED;
  if (!result) return waitingAgain(progress, now);
  if (result.status === "ok" || result.isFinal || !walks || isCancelled) return result;
  const restMs = hasAnswered && misses === 0 ? 0 : Math.min(LONGEST_REST_MS, FIRST_REST_MS * 2 ** misses);
  return { ...waitingAgain(progress, now + restMs), failedDials: 0, misses: misses + 1, lastMiss: result };
}
