import type { Advertisement } from "../Bluetooth/LampTransport";
import type { SharedScan } from "../Bluetooth/SharedScan";
import { SECOND, type Cancel, type Clock } from "../Time/Clock";

const SEARCH_MS = 15 * SECOND;
/** Over one advertising interval, so that the first list is whole and can be sorted by signal. */
const REFRESH_MS = 600;
const SILENCE_MS = 4 * SECOND;

interface SearchState {
  found: Advertisement[];
  secondsLeft: number;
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

/** Listens for 15 s. Newcomers join the end, strongest first, so that no row moves under a finger. */
export function searchForLamps(
  scan: SharedScan,
  clock: Clock,
  onChange: (state: SearchState) => void,
): Cancel {
  const endsAt = scan.listenedMs() + SEARCH_MS;
  const latest = new Map<string, Advertisement>();
  const order = new Set<string>();
  return listen(
    scan,
    clock,
    (heard) => latest.set(heard.hwId, { ...heard, name: heard.name ?? latest.get(heard.hwId)?.name ?? null }),
    () => {
      for (const { hwId } of [...latest.values()].sort((a, b) => b.rssi - a.rssi)) order.add(hwId);
      const secondsLeft = Math.max(0, Math.ceil((endsAt - scan.listenedMs()) / SECOND));
      onChange({ found: [...order].flatMap((hwId) => latest.get(hwId) ?? []), secondsLeft });
      return secondsLeft > 0;
    },
  );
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
