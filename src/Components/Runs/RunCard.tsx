import type { ReactElement, ReactNode } from "react";

import { isMissed, type RunView } from "../../Commands/Run";
import { sortByName } from "../../Lamps/Names";
import { someNames } from "../../Lamps/Wording";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { Button } from "../Buttons";
import { Hint } from "../Cards";
import { Words } from "../Ink";
import { Card, Line, Lines } from "../Layout";
import { ObstacleNotice } from "../ObstacleNotice";
import { ResultLine } from "./ResultLine";
import { RUN_TITLES, summaryOf } from "./RunWords";

interface RunCardProps {
  run: RunView;
  canRetry?: boolean;
  children?: ReactNode;
}

/** A run's state and, once it has ended, its summary with Retry. A single lamp's result is in it too. */
export function RunCard({ run, canRetry = true, children }: RunCardProps): ReactElement {
  const { queue } = useEngine();
  const { devices } = useSite();
  const obstacle = useObstacle();
  const results = [...run.results.values()];
  const left = results.filter((result) => result.status !== "ok");
  const leftNames = someNames(sortByName(left.flatMap(({ lamp }) => devices.get(lamp.id ?? "") ?? [])));
  const single = run.owner.type === "device" ? results[0] : undefined;
  return (
    <>
      {run.running && obstacle && <ObstacleNotice obstacle={obstacle} />}
      <Card>
        <Line>
          <Lines aria-live="polite">
            <Hint>{RUN_TITLES[run.kind]}</Hint>
            {run.running ? (
              <Words kind="row">{obstacle ? "Paused" : "Under way…"}</Words>
            ) : (
              <Words kind="row" testID="run-summary">
                {summaryOf(run)}
              </Words>
            )}
          </Lines>
          {canRetry && !run.running && results.some(isMissed) && (
            <Button look="main" icon="refresh" label="Retry" onPress={() => queue.retry(run.id)} />
          )}
        </Line>
        {single && <ResultLine runId={run.id} result={single} />}
        {!single && left.length > 0 && <Hint>{`${run.running ? "To go" : "Missed"}: ${leftNames}`}</Hint>}
        {children}
      </Card>
    </>
  );
}
