import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { isObstacle, type Obstacle } from "../Bluetooth/LampTransport";
import { hwIdsInContact } from "../Commands/Run";
import type { Knowledge } from "../Lamps/Choices";
import { summarizeLamp, type LampSummary } from "../Lamps/LampSummary";
import { lampsWithNamesake, sortByName } from "../Lamps/Names";
import type { Device } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import { lampsOf, type Target } from "../Lamps/Target";
import { MINUTE, SECOND, type Cancel } from "../Time/Clock";
import { nameOfTarget } from "../Wording/Phrases";
import { useEngine } from "./EngineProvider";
import { useWhileShown } from "./useWhileShown";

export function useSite(): Site {
  return useWhileShown(useEngine().store.state, (site) => site);
}

export function useNameOf(target: Target): string {
  return useWhileShown(useEngine().store.state, (site) => nameOfTarget(site, target));
}

export function useObstacle(): Obstacle | undefined {
  return useWhileShown(useEngine().scan.status, (status) => (isObstacle(status) ? status : undefined));
}

function watchPhoneClock(onChange: () => void): Cancel {
  const timer = setInterval(onChange, MINUTE);
  const watch = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    watch.remove();
  };
}

/** Its time is rounded up to the minute, so that nothing just recorded lies in its future. */
export function useKnowledge(): Knowledge {
  const site = useSite();
  const { clock, store } = useEngine();
  const now = useSyncExternalStore(watchPhoneClock, () => Math.ceil(clock.now() / MINUTE) * MINUTE);
  const utcOffsetMin = useSyncExternalStore(watchPhoneClock, () => clock.utcOffsetMin());
  return useMemo(
    () => ({ site, context: { ...store.context, now, utcOffsetMin } }),
    [site, store, now, utcOffsetMin],
  );
}

/** The target's lamps in the order of their names, each with its status and health. */
export function useLampSummaries({ kind, id }: Target): LampSummary[] {
  const known = useKnowledge();
  const inContact = useWhileShown(useEngine().runs, (runs) => hwIdsInContact(runs).join());
  return useMemo(() => {
    const hwIds = inContact.split(",");
    return sortByName(lampsOf(known.site, [{ kind, id } as Target])).map((device) => {
      const lamp = summarizeLamp(known, device);
      // The doubt is stored before each frame, and is no news while the answer may still come.
      const isAwaited = lamp.status.word === "Unsure" && hwIds.includes(device.hwId);
      return isAwaited ? { ...lamp, status: { ...lamp.status, word: "Waiting" } } : lamp;
    });
  }, [known, kind, id, inContact]);
}

/** Gives a lamp's name, with the end of its hwId if another lamp of its group has that name too. */
export function useLampLabel(): (device: Device) => string {
  const { devices } = useSite();
  return useMemo(() => {
    const namesakes = new Set(lampsWithNamesake(devices.values()));
    return (device) => (namesakes.has(device) ? `${device.name} (${device.hwId.slice(-5)})` : device.name);
  }, [devices]);
}

/** Renders again several times a second, so that no second is shown late, and gives what `read` then says. */
export function useTicking<T>(read: () => T): T {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), SECOND / 4);
    return () => clearInterval(timer);
  }, []);
  return read();
}
