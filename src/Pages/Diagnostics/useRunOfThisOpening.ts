import { useState } from "react";

import { isRunning, type Operation, type Run } from "../../Commands/Run";
import type { Target } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { usePageRun } from "../../Providers/RunState";

/** Tells the runs that had ended when the page opened. A result has no date, so theirs would pass for fresh. */
export function useEndedBeforeOpening(): (run: Run) => boolean {
  const { runs } = useEngine();
  const [ids] = useState(() => runs.getState().flatMap((run) => (isRunning(run) ? [] : run.id)));
  return ({ id }) => ids.includes(id);
}

/** The page's run, unless it is from an earlier opening: what that found is on record, with its date. */
export function useRunOfThisOpening(
  target: Target,
  operations: readonly Operation[],
  startOnOpening?: () => unknown,
): Run | undefined {
  const endedBeforeOpening = useEndedBeforeOpening();
  const run = usePageRun(target, operations, startOnOpening);
  return run && !endedBeforeOpening(run) ? run : undefined;
}
