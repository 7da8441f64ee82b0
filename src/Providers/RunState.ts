import { useEffect, useEffectEvent } from "react";

import type { OperationType } from "../Commands/Operation";
import { progressStillTrue } from "../Commands/ProgressStillTrue";
import {
  isActiveWalk,
  isForOneLamp,
  isRunFor,
  isRunning,
  type LampProgress,
  type Run,
} from "../Commands/Run";
import type { Device } from "../Lamps/Records";
import type { Target } from "../Lamps/Target";
import { useEngine } from "./EngineProvider";
import { usePhoneTime, useSite } from "./EngineState";
import { useWhileShown } from "./useWhileShown";

/** The newest that is going, or else the one that ended last. */
export function currentRunAmong(runs: Run[]): Run | undefined {
  return runs.find(isRunning) ?? runs[0];
}

export function useRuns(): Run[] {
  return useWhileShown(useEngine().runs, (runs) => runs);
}

export function useCurrentRun(isOfInterest: (run: Run) => boolean): Run | undefined {
  return useWhileShown(useEngine().runs, (runs) => currentRunAmong(runs.filter(isOfInterest)));
}

export function useRunFor(target: Target, types: readonly OperationType[]): Run | undefined {
  return useCurrentRun((run) => isRunFor(run, target, types));
}

export function useActiveWalk(): Run | undefined {
  return useCurrentRun(isActiveWalk);
}

/** Gives what a page may show of a lamp's part in a run, which can have ended long ago. */
export function useShownProgress(): (run: Run | undefined, device: Device) => LampProgress | undefined {
  const site = useSite();
  const time = usePhoneTime();
  return (run, device) => run && progressStillTrue(site, run, device, time);
}

/** A group's runs and a clock's sync go on without their page. The rest are of no use once it is gone. */
function endsWithItsPage(run: Run): boolean {
  return isForOneLamp(run) && run.operation.type !== "syncClock";
}

/** The run that a page is there for. `startOnOpening` is called unless one is going already. */
export function usePageRun(
  target: Target,
  types: readonly OperationType[],
  startOnOpening?: () => unknown,
): Run | undefined {
  const { runs, queue } = useEngine();
  const ownRuns = useEffectEvent(() => runs.getState().filter((run) => isRunFor(run, target, types)));
  const start = useEffectEvent(() => startOnOpening?.());
  useEffect(() => {
    if (!ownRuns().some(isRunning)) start();
    return () =>
      ownRuns()
        .filter(endsWithItsPage)
        .forEach(({ id }) => queue.stop(id));
  }, [queue]);
  return useRunFor(target, types);
}
