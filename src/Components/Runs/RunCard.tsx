import type { ReactElement, ReactNode } from "react";

import { OPERATIONS } from "../../Commands/Operations/OperationTable";
import { isForOneLamp, isRunning, type Run } from "../../Commands/Run";
import { summarizeRun } from "../../Commands/RunSummary";
import type { Target } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useLampContext, useObstacle, useSite } from "../../Providers/EngineState";
import { Button } from "../Buttons";
import { Hint } from "../Cards";
import { Card, HorizontalStack, VerticalStack } from "../Layout";
import { ObstacleNotice } from "../ObstacleNotice";
import { ThemedText } from "../ThemedText";
import { LampProgressRow } from "./LampProgressRow";
import { countsText, remarksOn } from "./RunText";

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

/** A run's state and, once it has ended, its summary with Retry. A single lamp's result is in it too, unless the page has rows for that. */
export function RunSummary({ run, page, hasOwnRows }: RunCardProps & { hasOwnRows?: boolean }): ReactElement {
  const { queue } = useEngine();
  const obstacle = useObstacle();
  const summary = summarizeRun(useSite(), useLampContext(), run, page);
  const { unfinished, counts, retryHwIds } = summary;
  const running = unfinished > 0;
  const isOneLamp = !hasOwnRows && (isForOneLamp(run) || page?.kind === "lamp");
  const single =
    isOneLamp && [...run.lamps.values()].find(({ lamp }) => page?.kind !== "lamp" || lamp.id === page.id);
  // A round goes on by its own button.
  const canRetry = !running && retryHwIds.length > 0 && (run.operation !== "check" || isForOneLamp(run));
  return (
    <HorizontalStack>
      <VerticalStack role="status">
        <HorizontalStack wrap>
          <Hint>{`${OPERATIONS[run.operation].title}:`}</Hint>
          <ThemedText
            kind={single ? "detail" : "label"}
            tone={counts.failed > 0 && !running ? "bad" : single ? "faint" : "text"}
            testID={running ? undefined : "run-summary"}
          >
            {running ? (obstacle ? "Paused" : "Under way…") : countsText(summary)}
          </ThemedText>
        </HorizontalStack>
        {single && <LampProgressRow runId={run.id} progress={single} />}
        {remarksOn(run, summary, { namesMisses: !single }).map((remark) => (
          <Hint key={remark}>{remark}</Hint>
        ))}
      </VerticalStack>
      {canRetry && <Button label="Retry" onPress={() => queue.retry(run.id, retryHwIds)} />}
    </HorizontalStack>
  );
}

export function RunCard({ run, page, children }: RunCardProps): ReactElement {
  return (
    <>
      <PausedRunNotice run={run} />
      <Card style={{ paddingVertical: 8 }}>
        <RunSummary run={run} page={page} />
        {children}
      </Card>
    </>
  );
}
