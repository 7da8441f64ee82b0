import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { isObstacle, type Obstacle } from "../Bluetooth/LampTransport";
import type { RunKind } from "../Commands/Operation";
import { isRunOf, type RunView } from "../Commands/RunView";
import { MINUTE, SECOND, type Cancel } from "../Time/Clock";
import { nameOf, type Owner, type Site } from "../Lamps/Site";
import { useEngine } from "./EngineProvider";

interface Source<State> {
  getState: () => State;
  subscribe: (onChange: () => void) => Cancel;
}

const neverNotify = (): Cancel => () => undefined;

/** Pages under the top one stay mounted. They catch up when they come back, not at every result. */
function useWhileShown<State, Part>(store: Source<State>, select: (state: State) => Part): Part {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : neverNotify, () => select(store.getState()));
}

/** One lamp's visit stores several changes in a row, and a screen needs only the last of each frame. */
function oncePerFrame<State>(store: Source<State>): Source<State> {
  return {
    getState: store.getState,
    subscribe(onChange) {
      let frame: number | undefined;
      const unsubscribe = store.subscribe(() => {
        frame ??= requestAnimationFrame(() => {
          frame = undefined;
          onChange();
        });
      });
      return () => {
        unsubscribe();
        if (frame !== undefined) cancelAnimationFrame(frame);
      };
    },
  };
}

export function useSite(): Site {
  const { state } = useEngine().store;
  return useWhileShown(
    useMemo(() => oncePerFrame(state), [state]),
    (site) => site,
  );
}

export function useNameOf(owner: Owner): string {
  return useWhileShown(useEngine().store.state, (site) => nameOf(site, owner) ?? "");
}

export function useRuns(): RunView[] {
  return useWhileShown(useEngine().queue.views, (runs) => runs);
}

/** The run that a page shows: the newest that is going, or else the one that ended last. */
export function useRunOf(owner: Owner, kinds: readonly RunKind[]): RunView | undefined {
  return useWhileShown(useEngine().queue.views, (runs) => {
    const own = runs.filter((run) => isRunOf(run, owner, kinds));
    return own.find((run) => run.running) ?? own[0];
  });
}

/** As `useRunOf`, but not a run that had ended before the page opened. */
export function useNewRunOf(owner: Owner, kinds: readonly RunKind[]): RunView | undefined {
  const run = useRunOf(owner, kinds);
  const [runAtOpening] = useState(run);
  return run === runAtOpening && !run?.running ? undefined : run;
}

export function useObstacle(): Obstacle | undefined {
  return useWhileShown(useEngine().scan.status, (status) => (isObstacle(status) ? status : undefined));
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
