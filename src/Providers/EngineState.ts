import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { isObstacle, type Obstacle } from "../Bluetooth/LampTransport";
import type { RunKind } from "../Commands/Errand";
import type { RunView } from "../Commands/Run";
import { MINUTE, SECOND, type Cancel } from "../Lamps/Clock";
import { nameOf, type Owner, type Site } from "../Lamps/Site";
import { useEngine } from "./EngineProvider";

export function useSite(): Site {
  return useStore(useEngine().store.state);
}

export function useNameOf(owner: Owner): string {
  return useStore(useEngine().store.state, (site) => nameOf(site, owner) ?? "");
}

export function useRuns(): RunView[] {
  return useStore(useEngine().queue.views);
}

export function isRunOf(run: RunView, owner: Owner, kinds: readonly RunKind[]): boolean {
  return run.owner.type === owner.type && run.owner.id === owner.id && kinds.includes(run.kind);
}

/** The run that a page shows: the newest that is going, or else the one that ended last. */
export function useRunOf(owner: Owner, kinds: readonly RunKind[]): RunView | undefined {
  return useStore(useEngine().queue.views, (runs) => {
    const own = runs.filter((run) => isRunOf(run, owner, kinds));
    return own.find((run) => run.running) ?? own[0];
  });
}

export function useObstacle(): Obstacle | undefined {
  return useStore(useEngine().scan.status, (status) => (isObstacle(status) ? status : undefined));
}

function watchTimeZone(onChange: () => void): Cancel {
  const timer = setInterval(onChange, MINUTE);
  const watch = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    watch.remove();
  };
}

/** A change of it makes the members of a Time group owed a sync. */
export function useUtcOffset(): number {
  const { clock } = useEngine();
  return useSyncExternalStore(watchTimeZone, () => clock.utcOffsetMin());
}

/** The time, renewed several times a second so that no second is shown late. */
export function useNow(): number {
  const { clock } = useEngine();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), SECOND / 4);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
