import { useEffect, useEffectEvent, useState } from "react";

import { OPERATIONS } from "../Commands/Operations/OperationTable";
import { isActiveWalk, isForOneLamp, isRunFor, isRunning, type Operation, type Run } from "../Commands/Run";
import type { Target } from "../Lamps/Target";
import { useEngine } from "./EngineProvider";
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

export function useRunFor(target: Target, operations: readonly Operation[]): Run | undefined {
  return useCurrentRun((run) => isRunFor(run, target, operations));
}

/** The walk that covers this page. */
export function useActiveWalk(target: Target, operation: Operation): Run | undefined {
  return useCurrentRun((run) => isActiveWalk(run) && isRunFor(run, target, [operation]));
}

/** What only looks at one lamp is of no use once its page is gone. The rest goes on. */
function endsWithItsPage(run: Run): boolean {
  return isForOneLamp(run) && OPERATIONS[run.operation].settings.length === 0;
}

/** Tells the runs that had ended when the page opened. A result has no date, so theirs would pass for fresh. */
export function useEndedBeforeOpening(): (run: Run) => boolean {
  const { runs } = useEngine();
  const [ids] = useState(() => runs.getState().flatMap((run) => (isRunning(run) ? [] : run.id)));
  return ({ id }) => ids.includes(id);
}

/** The run that a page is there for, on this opening. `startOnOpening` is called unless one is going already. */
export function usePageRun(
  target: Target,
  operations: readonly Operation[],
  startOnOpening?: () => unknown,
): Run | undefined {
  const { runs, queue } = useEngine();
  const ownRuns = useEffectEvent(() => runs.getState().filter((run) => isRunFor(run, target, operations)));
  const start = useEffectEvent(() => startOnOpening?.());
  useEffect(() => {
    if (!ownRuns().some(isRunning)) start();
    return () =>
      ownRuns()
        .filter(endsWithItsPage)
        .forEach(({ id }) => queue.stop(id));
  }, [queue]);
  const endedBeforeOpening = useEndedBeforeOpening();
  return useCurrentRun((run) => isRunFor(run, target, operations) && !endedBeforeOpening(run));
}
