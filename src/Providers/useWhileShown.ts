import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import type { Cancel } from "../Time/Clock";

interface Source<State> {
  getState: () => State;
  subscribe: (onChange: () => void) => Cancel;
}

const toNotify = new Set<() => void>();
let frame: number | undefined;

/** All in one callback, so that React renders once however many stores have changed. */
function notifyAtNextFrame(onChange: () => void): void {
  toNotify.add(onChange);
  if (frame !== undefined) cancelAnimationFrame(frame);
  frame = requestAnimationFrame(() => {
    const listeners = [...toNotify];
    toNotify.clear();
    for (const listener of listeners) listener();
  });
}

/**
 * Follows a store on the page in view, at most once per frame: one lamp's turn makes several changes in a row.
 * Pages under the top one stay mounted, and catch up when they come back.
 */
export function useWhileShown<State, Part>(store: Source<State>, select: (state: State) => Part): Part {
  const isShown = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void): Cancel => {
      if (!isShown) return () => undefined;
      const unsubscribe = store.subscribe(() => notifyAtNextFrame(onChange));
      return () => {
        unsubscribe();
        toNotify.delete(onChange);
      };
    },
    [store, isShown],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
