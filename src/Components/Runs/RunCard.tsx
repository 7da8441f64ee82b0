import type { ReactElement, ReactNode } from "react";

import { hasFailures, isForOneLamp, isRunning, type Run } from "../../Commands/Run";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { Button } from "../Buttons";
import { Hint } from "../Cards";
import { Card, HorizontalStack, VerticalStack } from "../Layout";
import { ObstacleNotice } from "../ObstacleNotice";
import { ThemedText } from "../ThemedText";
import { LampProgressRow } from "./LampProgressRow";
import { hasFailedLamp, namesNotOk, OPERATION_TITLES, summaryOf } from "./RunText";

interface RunCardProps {
  run: Run;
  /** In place of repeating the run as it was. */
  onRetry?: () => void;
  children?: ReactNode;
}

/** Says why the run cannot go on, and what to do about it. */
export function PausedRunNotice({ run }: { run: Run | undefined }): ReactElement | undefined {
  const obstacle = useObstacle();
  return run && obstacle && isRunning(run) ? <ObstacleNotice obstacle={obstacle} /> : undefined;
}

/** A run's state and, once it has ended, its summary with Retry. A single lamp's result is in it too. */
export function RunSummary({ run, onRetry, showsLamp }: RunCardProps & { showsLamp: boolean }): ReactElement {
  const { queue } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  const running = isRunning(run);
  const [single] = showsLamp ? run.lamps.values() : [];
  const names = single ? "" : namesNotOk(site, run);
  // A round goes on by its own button.
  const canRetry = !running && hasFailures(run) && run.operation.type !== "check";
  return (
    <HorizontalStack>
      <VerticalStack role="status">
        <HorizontalStack wrap>
          <Hint>{`${OPERATION_TITLES[run.operation.type]}:`}</Hint>
          <ThemedText
            kind={single ? "detail" : "label"}
            tone={hasFailedLamp(run) && !running ? "bad" : single ? "faint" : "text"}
            testID={running ? undefined : "run-summary"}
          >
            {running ? (obstacle ? "Paused" : "Under way…") : summaryOf(run)}
          </ThemedText>
        </HorizontalStack>
        {single && <LampProgressRow runId={run.id} progress={single} />}
        {names !== "" && <Hint>{`${running ? "To go" : "Not ok"}: ${names}`}</Hint>}
      </VerticalStack>
      {canRetry && <Button label="Retry" onPress={onRetry ?? (() => queue.retry(run.id))} />}
    </HorizontalStack>
  );
}

export function RunCard({ run, onRetry, children }: RunCardProps): ReactElement {
  return (
    <>
      <PausedRunNotice run={run} />
      <Card style={{ paddingVertical: 8 }}>
        <RunSummary run={run} onRetry={onRetry} showsLamp={isForOneLamp(run)} />
        {children}
      </Card>
    </>
  );
}
