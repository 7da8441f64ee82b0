import type { Advertisement } from "../Bluetooth/LampTransport";
import type { SharedScan } from "../Bluetooth/SharedScan";
import { SECOND, type Cancel, type Clock } from "../Time/Clock";

const SEARCH_MS = 15 * SECOND;
/** Time to look up at one pole and walk to the next. */
const WALKING_SEARCH_MS = 60 * SECOND;
/** A walk brings a new pole into range about every 20 s, so a search that has ended watches a little longer for one. */
const WATCH_AFTER_END_MS = 10 * SECOND;
/** By then a phone that stands still has heard all that is in range. */
const ALL_HEARD_MS = 6 * SECOND;
/** Several advertisements, and only a few steps of a walk. */
const RECENT_MS = 3 * SECOND;
/** More than noise makes of an average, and less than the step to a pole across the road. */
const CLEARLY_LOUDER_DB = 6;
/** Two advertising intervals, so that the first list is whole and is sorted by more than one sample. */
const FIRST_LIST_MS = SECOND;
const REFRESH_MS = 600;
const WEAKEST_RSSI = -127;
const SILENCE_MS = 4 * SECOND;
/** A smaller change is noise, and would only make a row's figure flicker. */
const SHOWN_STEP_DB = 3;

/** `rssi` is an average. */
export interface FoundController extends Advertisement {
  rssi: number;
  isSilent: boolean;
}

export interface SearchState {
  found: FoundController[];
  /** Of the controllers that are unbound and not silent. None once a walk would go unnoticed. */
  strongestHwId?: string;
  /** A bound lamp that is clearly louder, and in whose place nothing is marked. */
  nearestHwId?: string;
  secondsLeft: number;
}

interface SearchOptions {
  isBound?: (hwId: string) => boolean;
  /** A lamp that this phone is linked to does not advertise, but is there. */
  isLinked?: (hwId: string) => boolean;
  /** The lamp that has just been bound. The user stands under it, about to walk to the next pole. */
  justBoundHwId?: string;
}

interface HeardController {
  name: string | null;
  samples: { atMs: number; rssi: number }[];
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
 * Listens for 15 s, and on for as long as new controllers show that the phone moves. Newcomers join the end, unbound
 * and strong ones first, so that no row moves under a finger.
 */
export function searchForLamps(
  scan: SharedScan,
  clock: Clock,
  onChange: (state: SearchState) => void,
  { isBound = () => false, isLinked = () => false, justBoundHwId }: SearchOptions = {},
): Cancel {
  const startMs = scan.listenedMs();
  let endMs = startMs + (justBoundHwId ? WALKING_SEARCH_MS : SEARCH_MS);
  let [reportedMs, linkedMs, pauses] = [startMs, startMs, scan.pauses];
  const heard = new Map<string, HeardController>();
  const shown = new Map<string, FoundController>();

  /** The phone may be somewhere else after a pause, so all that was heard before it counts as silent. */
  const forgetAcrossPause = (): void => {
    if (pauses === scan.pauses) return;
    pauses = scan.pauses;
    for (const [hwId, { name }] of heard) heard.set(hwId, { name, samples: [], lastSignMs: -Infinity });
  };

  const onHeard = ({ hwId, name, rssi }: Advertisement): void => {
    forgetAcrossPause();
    const atMs = scan.listenedMs();
    const earlier = heard.get(hwId);
    if (!earlier && atMs - startMs > ALL_HEARD_MS) endMs = atMs + WALKING_SEARCH_MS;
    const { samples = [] } = earlier ?? {};
    const recent =
      rssi === null ? samples : [...samples.filter((each) => atMs - each.atMs < RECENT_MS), { atMs, rssi }];
    heard.set(hwId, { name: name ?? earlier?.name ?? null, samples: recent, lastSignMs: atMs });
  };

  const rowsBySignal = (nowMs: number): FoundController[] =>
    [...heard]
      .map(([hwId, controller]) => {
        if (isLinked(hwId)) controller.lastSignMs = nowMs;
        const { name, samples, lastSignMs } = controller;
        const rssi =
          Math.round(samples.reduce((sum, each) => sum + each.rssi, 0) / samples.length) || WEAKEST_RSSI;
        return { hwId, name, rssi, isSilent: nowMs - lastSignMs > RECENT_MS };
      })
      .sort((a, b) => b.rssi - a.rssi);

  const report = (): boolean => {
    forgetAcrossPause();
    const nowMs = scan.listenedMs();
    if (reportedMs >= endMs) {
      const isWatching = nowMs < endMs + WATCH_AFTER_END_MS;
      if (!isWatching) onChange({ found: [...shown.values()], secondsLeft: 0 });
      return isWatching;
    }
    reportedMs = nowMs;
    const rows = nowMs - startMs < FIRST_LIST_MS ? [] : rowsBySignal(nowMs);
    // A row keeps its place, since a map keeps the order in which it first got each key.
    for (const row of [...rows.filter(({ hwId }) => !isBound(hwId)), ...rows]) {
      const { rssi = row.rssi } = shown.get(row.hwId) ?? {};
      shown.set(row.hwId, Math.abs(rssi - row.rssi) < SHOWN_STEP_DB ? { ...row, rssi } : row);
    }
    const live = scan.isListening ? rows.filter(({ isSilent }) => !isSilent) : [];
    const [loudest, strongest] = [live[0], live.find(({ hwId }) => !isBound(hwId))];
    // It does not advertise while it is being checked.
    if (justBoundHwId && isLinked(justBoundHwId)) linkedMs = nowMs;
    const isLouder = loudest && strongest && loudest.rssi - strongest.rssi > CLEARLY_LOUDER_DB;
    const nearestHwId =
      (nowMs - linkedMs < FIRST_LIST_MS && justBoundHwId) || (isLouder ? loudest.hwId : undefined);
    onChange({
      found: [...shown.values()],
      nearestHwId,
      strongestHwId: nearestHwId ? undefined : strongest?.hwId,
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
