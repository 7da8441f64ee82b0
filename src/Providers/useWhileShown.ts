import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import type { Cancel } from "../Time/Clock";

interface Source<State> {
  getState: () => State;
  subscribe: (onChange: () => void) => Cancel;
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
    [store, isShown],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
