import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { createStore, useStore } from "zustand";

import { openEngine } from "../Commands/Engine";
import { messageOf } from "../Lamps/Problem";
import type { StartupFailure } from "../Pages/Home/UnreadableData";
import { shareFile } from "../Platform/Files";
import type { AppEngine } from "../Providers/EngineProvider";
import { GuardedStorage } from "../Storage/GuardedStorage";
import { StorageKeys } from "../Storage/StorageKeys";
import { systemClock } from "../Time/Clock";
import { datedFileName } from "../Transfer/NamedFile";
import { openLampEnvironment } from "./LampEnvironment";
import type { LampEnvironment } from "./LampEnvironmentType";

type Startup = Pick<LampEnvironment, "Banner"> & ({ engine: AppEngine } | { failure: StartupFailure });

/** One per process: Android mounts the app anew after a change of font size or language, and JavaScript lives on. */
export const processStartup = createStore<Startup | "starting" | undefined>(() => undefined);

async function start(environment: LampEnvironment, storage: GuardedStorage): Promise<void> {
  const { transport, protocol, Banner } = environment;
  const keys = new StorageKeys(environment.storagePrefix);
  const shareStoredData = async (): Promise<void> => {
    const values = Object.fromEntries(await storage.readWhatCanBeRead((key) => keys.owns(key)));
    const name = datedFileName("stored-data-", systemClock.now(), "json");
    await shareFile({ name, type: "json", text: JSON.stringify(values, null, 2) });
  };
  try {
    const engine = await openEngine({
      transport,
      protocol,
      keys,
      storage,
      clock: systemClock,
      newId: randomUUID,
    });
    processStartup.setState({ Banner, engine: { ...engine, shareStoredData } }, true);
  } catch (error) {
    const failure = {
      cause: messageOf(error),
      tryAgain: () => start(environment, storage),
      saveCopy: shareStoredData,
    };
    processStartup.setState({ Banner, failure }, true);
  }
}

/** Assembles the app. Undefined until the stored site has opened or has failed to. */
export function useStartup(): Startup | undefined {
  useEffect(() => {
    if (processStartup.getState()) return;
    processStartup.setState("starting", true);
    void openLampEnvironment().then((environment) => start(environment, new GuardedStorage(AsyncStorage)));
  }, []);
  return useStore(processStartup, (startup) => (startup === "starting" ? undefined : startup));
}
