import { useKeepAwake } from "expo-keep-awake";
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { isObstacle } from "../Bluetooth/LampTransport";
import type { Engine } from "../Commands/Engine";

const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error("useEngine needs an EngineProvider above it");
  return engine;
}

function Awake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function EngineProvider({ engine, children }: { engine: Engine; children: ReactNode }): ReactElement {
  const running = useStore(engine.queue.views, (runs) => runs.some((run) => run.running));
  const paused = useStore(engine.scan.status, isObstacle);

  useEffect(() => {
    // iOS is "inactive" under its own prompts and panels, where Bluetooth still works.
    const watch = AppState.addEventListener("change", (state) =>
      engine.queue.setForeground(state !== "background"),
    );
    return () => watch.remove();
  }, [engine]);

  return (
    <EngineContext value={engine}>
      {running && !paused && <Awake />}
      {children}
    </EngineContext>
  );
}
