import { createContext, useContext, useEffect, type ReactElement, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { useStore, createStore } from "zustand";

import { isObstacle } from "../Bluetooth/LampTransport";
import type { Engine } from "../Commands/Engine";
import { isRunning } from "../Commands/Run";
import { ScreenAwake } from "../Platform/ScreenAwake";

export interface AppEngine extends Engine {
  /** Hands every stored value, as it is, to the share sheet. */
  shareStoredData: () => Promise<void>;
}

const EngineContext = createContext<AppEngine | null>(null);

export function useEngine(): AppEngine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error("useEngine needs an EngineProvider above it");
  return engine;
}

const isWantedByPage = createStore(() => false);

/** For a page that works without a run. */
export function useScreenAwake(isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted) return undefined;
    isWantedByPage.setState(true, true);
    return () => isWantedByPage.setState(false, true);
  }, [isWanted]);
}

export function EngineProvider({ engine, children }: PropsWithChildren<{ engine: AppEngine }>): ReactElement {
  const running = useStore(engine.runs, (runs) => runs.some(isRunning));
  const wanted = useStore(isWantedByPage);
  const paused = useStore(engine.scan.status, isObstacle);

  useEffect(() => {
    // iOS is "inactive" under its own prompts and panels, where Bluetooth still works.
    const follow = (state: string): void => engine.setForeground(state !== "background");
    follow(AppState.currentState);
    const watch = AppState.addEventListener("change", follow);
    return () => watch.remove();
  }, [engine]);

  return (
    <EngineContext value={engine}>
      {(running || wanted) && !paused && <ScreenAwake />}
      {children}
    </EngineContext>
  );
}
