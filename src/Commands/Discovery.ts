import type { Advertisement } from "../Bluetooth/LampTransport";
import type { SharedScan } from "../Bluetooth/SharedScan";
import { SECOND, type Cancel, type Clock } from "../Time/Clock";
import { averageSignal, hasPhoneMoved, RECENT_MS, recentSamples, type SignalSample } from "./SignalHistory";

const SEARCH_MS = 15 * SECOND;
/** Time to look up at one pole and walk to the next. */
const WALKING_SEARCH_MS = 60 * SECOND;
/** The first 15 s of a walk can pass for noise, so a search that has ended watches a little longer for one. */
const WATCH_AFTER_END_MS = 10 * SECOND;
/** Two advertising intervals, so that the first list is whole and is sorted by more than one sample. */
const FIRST_LIST_MS = SECOND;
const REFRESH_MS = 600;
const SILENCE_MS = 4 * SECOND;
/** A smaller change is noise, and would only make a row's figure flicker. */
const SHOWN_STEP_DB = 3;

/** `rssi` is an average. */
export interface FoundController extends Advertisement {
  isSilent: boolean;
}

export interface SearchState {
  found: FoundController[];
  /** Of the controllers that are unbound and not silent. None once a walk would go unnoticed. */
  strongestHwId?: string;
  secondsLeft: number;
}

interface SearchOptions {
  isBound?: (hwId: string) => boolean;
  /** A lamp that this phone is linked to does not advertise, but is there. */
  isLinked?: (hwId: string) => boolean;
  /** The user is about to walk to the next pole. */
  expectsWalk?: boolean;
}

interface HeardController {
  name: string | null;
  samples: SignalSample[];
  lastSignMs: number;
}

export const SEARCH_START: SearchState = { found: [], secondsLeft: SEARCH_MS / SECOND };

/** Calls `report` at each refresh for as long as it returns true. */
function listen(
  scan: SharedScan,
  clock: Clock,
  onHeard: (heard: Advertisement) => void,
  report: () => boolean,
): Cancel {
  const release = scan.hold(onHeard);
  const refresh = (): void => {
    if (report()) cancelRefresh = clock.after(REFRESH_MS, refresh);
    else release();
  };
  let cancelRefresh = clock.after(REFRESH_MS, refresh);
  return () => {
    cancelRefresh();
    release();
  };
}

/**
 * Listens for 15 s, and on for as long as the signals show that the phone moves. Newcomers join the end, unbound
 * and strong ones first, so that no row moves under a finger.
 */
export function searchForLamps(
  scan: SharedScan,
  clock: Clock,
  onChange: (state: SearchState) => void,
  { isBound = () => false, isLinked = () => false, expectsWalk = false }: SearchOptions = {},
): Cancel {
  const startMs = scan.listenedMs();
  let endMs = startMs + (expectsWalk ? WALKING_SEARCH_MS : SEARCH_MS);
  let reportedMs = startMs;
  let found: FoundController[] = [];
  const heard = new Map<string, HeardController>();
  const order = new Set<string>();

  const onHeard = ({ hwId, name, rssi }: Advertisement): void => {
    const atMs = scan.listenedMs();
    const { name: earlierName = null, samples = [] } = heard.get(hwId) ?? {};
    samples.push({ atMs, rssi });
    heard.set(hwId, { name: name ?? earlierName, samples, lastSignMs: atMs });
  };

  const prolongIfMoving = (nowMs: number): void => {
    const controllers = [...heard.values()];
    if (!hasPhoneMoved(controllers.map(({ samples }) => samples))) return;
    endMs = nowMs + WALKING_SEARCH_MS;
    for (const controller of controllers) controller.samples = recentSamples(controller.samples);
  };

  const report = (): boolean => {
    const nowMs = scan.listenedMs();
    if (nowMs >= endMs) prolongIfMoving(nowMs);
    if (reportedMs >= endMs) {
      const isWatching = nowMs < endMs + WATCH_AFTER_END_MS;
      if (!isWatching) onChange({ found, secondsLeft: 0 });
      return isWatching;
    }
    reportedMs = nowMs;
    const rows = new Map<string, FoundController>();
    for (const [hwId, controller] of nowMs - startMs < FIRST_LIST_MS ? [] : heard) {
      if (isLinked(hwId)) controller.lastSignMs = nowMs;
      const { name, samples, lastSignMs } = controller;
      const rssi = Math.round(averageSignal(recentSamples(samples)));
      rows.set(hwId, { hwId, name, rssi, isSilent: nowMs - lastSignMs > RECENT_MS });
    }
    const bySignal = [...rows.values()].sort((a, b) => b.rssi - a.rssi);
    const unbound = bySignal.filter(({ hwId }) => !isBound(hwId));
    for (const { hwId } of [...unbound, ...bySignal]) order.add(hwId);
    // A row keeps its place, since the order only grows.
    found = [...order]
      .flatMap((hwId) => rows.get(hwId) ?? [])
      .map((row, place) => {
        const { rssi = row.rssi } = found[place] ?? {};
        return Math.abs(rssi - row.rssi) < SHOWN_STEP_DB ? { ...row, rssi } : row;
      });
    onChange({
      found,
      strongestHwId: scan.isListening ? unbound.find(({ isSilent }) => !isSilent)?.hwId : undefined,
      secondsLeft: Math.max(0, Math.ceil((endMs - nowMs) / SECOND)),
    });
    return true;
  };
  return listen(scan, clock, onHeard, report);
}

export type Presence = "unknown" | "heard" | "absent";

/** Tells whether one lamp is in range. A lamp that this phone is linked to is silent, but there. */
export function watchPresence(
  scan: SharedScan,
  clock: Clock,
  lamp: { hwId: string; isLinked: () => boolean },
  onChange: (presence: Presence) => void,
): Cancel {
  let lastSign = scan.listenedMs();
  return listen(
    scan,
    clock,
    ({ hwId }) => {
      if (hwId !== lamp.hwId) return;
      lastSign = scan.listenedMs();
      onChange("heard");
    },
    () => {
      if (lamp.isLinked()) lastSign = scan.listenedMs();
      if (scan.listenedMs() - lastSign > SILENCE_MS) onChange("absent");
      return true;
    },
  );
}
