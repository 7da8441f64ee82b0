import type { ReactElement, ReactNode } from "react";

import { OPERATIONS } from "../../Commands/Operations/OperationTable";
import { isForOneLamp, isRunning, type Run, isActiveWalk } from "../../Commands/Run";
import { summarizeRun, type RunSummary } from "../../Commands/RunSummary";
import type { Target } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useKnowledge } from "../../Providers/EngineState";
import { SETTING_NAMES, counted } from "../../Wording/Phrases";
import { Button } from "../Buttons";
import { Card, HorizontalStack, VerticalStack } from "../Layout";
import { ObstacleNotice } from "../ObstacleNotice";
import { ThemedText, Hint } from "../ThemedText";
import { LampProgressRow } from "./LampProgressRow";

interface RunCardProps {
  run: Run;
  /** Only its lamps are counted, where the run covers more. */
  page?: Target;
  children?: ReactNode;
}

/** Says why the run cannot go on, and what to do about it. */
export function PausedRunNotice({ run }: { run: Run | undefined }): ReactElement | undefined {
  const obstacle = useObstacle();
  return run && obstacle && isRunning(run) ? <ObstacleNotice obstacle={obstacle} /> : undefined;
}

/** "2 ok · 1 timeout" */
export function countsText({ counts }: RunSummary): string {
  return Object.entries(counts)
    .flatMap(([ending, count]) => (count > 0 || ending === "ok" ? `${count} ${ending}` : []))
    .join(" · ");
}

/** A run's state and, once it has ended, its summary with Retry. */
export function RunOutcome({ run, page }: RunCardProps): ReactElement {
  const { queue } = useEngine();
  const summary = summarizeRun(useKnowledge(), run, page);
  const { unfinished, counts, holdingHwIds, retryHwIds, missedOutside } = summary;
  const { title, forces } = OPERATIONS[run.operation];
  const [single] = isForOneLamp(run) || page?.kind === "lamp" ? run.lamps.values() : [];
  const hasEnded = unfinished === 0;
  // An update or a check goes on by the button that began it.
  const canRetry =
    hasEnded && retryHwIds.length > 0 && run.operation !== "update" && run.operation !== "check";
  return (
    <HorizontalStack>
      <VerticalStack role="status">
        <Hint>{title}</Hint>
        {single ? (
          <LampProgressRow progress={single} isWholeRun />
        ) : (
          <ThemedText
            kind="label"
            tone={counts.failed > 0 ? "bad" : "text"}
            testID={hasEnded ? "run-summary" : undefined}
          >
            {countsText(summary) + (hasEnded ? "" : " so far")}
          </ThemedText>
        )}
        {forces && holdingHwIds.length > 0 && (
          <Hint>{`Not reached, but already on this ${SETTING_NAMES[forces]}: ${counted(holdingHwIds.length, "lamp")}`}</Hint>
        )}
        {forces && missedOutside > 0 && (
          <Hint>{`Missed in other groups: ${counted(missedOutside, "lamp")}`}</Hint>
        )}
      </VerticalStack>
      {canRetry && <Button label="Retry" onPress={() => queue.retry(run.id, retryHwIds)} />}
    </HorizontalStack>
  );
}

/** A walk under way has the activity bar instead, and a round has its own count. */
export function RunCard({ run, page, children }: RunCardProps): ReactElement {
  const isRound = run.operation === "check" && !isForOneLamp(run);
  return (
    <>
      <PausedRunNotice run={run} />
      {!isActiveWalk(run) && !isRound && (
        <Card style={{ paddingVertical: 6 }}>
          <RunOutcome run={run} page={page} />
          {children}
        </Card>
      )}
    </>
  );
}
