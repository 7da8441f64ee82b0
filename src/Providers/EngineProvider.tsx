import { createContext, useContext, useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import { createStore, useStore } from "zustand";

import { isObstacle } from "../Bluetooth/LampTransport";
import type { Engine } from "../Commands/Engine";
import { isRunning } from "../Commands/Run";
import { ScreenAwake } from "../Platform/ScreenAwake";

interface EngineAccess {
  engine: Engine;
  /** Hands every stored value, as it is, to the share sheet. */
  shareStoredData: () => Promise<void>;
}

const EngineContext = createContext<(Engine & Omit<EngineAccess, "engine">) | null>(null);

export function useEngine(): Engine & Omit<EngineAccess, "engine"> {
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

export function EngineProvider({
  engine,
  shareStoredData,
  children,
}: EngineAccess & { children: ReactNode }): ReactElement {
  const running = useStore(engine.runs, (runs) => runs.some(isRunning));
  const wanted = useStore(isWantedByPage);
  const paused = useStore(engine.scan.status, isObstacle);
  const access = useMemo(() => ({ ...engine, shareStoredData }), [engine, shareStoredData]);

  useEffect(() => {
    // iOS is "inactive" under its own prompts and panels, where Bluetooth still works.
    const follow = (state: string): void => engine.setForeground(state !== "background");
    follow(AppState.currentState);
    const watch = AppState.addEventListener("change", follow);
    return () => watch.remove();
  }, [engine]);

  return (
    <EngineContext value={access}>
      {(running || wanted) && !paused && <ScreenAwake />}
      {children}
    </EngineContext>
  );
}
