import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";

import { openEngine, type Engine } from "../Commands/Engine";
import { systemClock } from "../Time/Clock";
import { messageOf } from "../Lamps/Problem";
import type { StartupFailure } from "../Pages/Home/UnreadableData";
import { shareFile } from "../Platform/Files";
import { readStoredValues } from "../Storage/LoadSite";
import { StorageKeys } from "../Storage/StoredFormat";
import { openLampEnvironment } from "./LampEnvironment";
import type { LampEnvironment } from "./LampEnvironmentType";

type Startup = Pick<LampEnvironment, "banner"> & ({ engine: Engine } | { failure: StartupFailure });

async function shareStoredData(keys: StorageKeys): Promise<void> {
  const values = Object.fromEntries(await readStoredValues(AsyncStorage, keys));
  await shareFile({ name: "street-lamps-stored-data.json", text: JSON.stringify(values, null, 2) });
}

async function start(environment: LampEnvironment, report: (startup: Startup) => void): Promise<void> {
  const { transport, banner } = environment;
  const keys = new StorageKeys(environment.storagePrefix);
  try {
    const engine = await openEngine({
      transport,
      keys,
      storage: AsyncStorage,
      clock: systemClock,
      newId: randomUUID,
    });
    report({ banner, engine });
  } catch (error) {
    const failure = {
      cause: messageOf(error),
      tryAgain: () => start(environment, report),
      saveCopy: () => shareStoredData(keys),
    };
    report({ banner, failure });
  }
}

/** Assembles the app. Undefined until the stored site has opened or has failed to. */
export function useStartup(): Startup | undefined {
  const [startup, setStartup] = useState<Startup>();
  useEffect(() => void openLampEnvironment().then((environment) => start(environment, setStartup)), []);
  return startup;
}
