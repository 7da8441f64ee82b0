import type { ReactElement, ReactNode } from "react";

import { hasMisses, type RunView } from "../../Commands/RunView";
import { boundDevice } from "../../Commands/Visit";
import { sortByName } from "../../Lamps/Names";
import { someNames } from "../../Lamps/Wording";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { Button, IconButton } from "../Buttons";
import { Hint } from "../Cards";
import { Words } from "../Ink";
import { Card, Line, Lines } from "../Layout";
import { ObstacleNotice } from "../ObstacleNotice";
import { ResultLine } from "./ResultLine";
import { RUN_TITLES, summaryOf } from "./RunWords";

interface RunCardProps {
  run: RunView;
  /** For a page whose list of results starts out of sight. */
  onShowLamps?: () => void;
  children?: ReactNode;
}

function LampsLeft({ run }: { run: RunView }): ReactElement | null {
  const site = useSite();
  const left = [...run.results.values()].flatMap(({ status, lamp }) =>
    status === "ok" ? [] : (boundDevice(site, lamp) ?? []),
  );
  return left.length > 0 ? (
    <Hint>{`${run.running ? "To go" : "Missed"}: ${someNames(sortByName(left))}`}</Hint>
  ) : null;
}

/** A run's state and, once it has ended, its summary with Retry. A single lamp's result is in it too. */
export function RunCard({ run, onShowLamps, children }: RunCardProps): ReactElement {
  const { queue } = useEngine();
  const obstacle = useObstacle();
  const [single] = run.owner.type === "device" ? run.results.values() : [];
  const state = (
    <Words
      kind={single ? "detail" : "row"}
      tone={single ? "faint" : "ink"}
      testID={run.running ? undefined : "run-summary"}
    >
      {run.running ? (obstacle ? "Paused" : "Under way…") : summaryOf(run)}
    </Words>
  );
  return (
    <>
      {run.running && obstacle && <ObstacleNotice obstacle={obstacle} />}
      <Card>
        <Line>
          <Lines aria-live="polite">
            <Line wrap>
              <Hint>{RUN_TITLES[run.kind] + (single ? ":" : "")}</Hint>
              {single && state}
            </Line>
            {single ? <ResultLine runId={run.id} result={single} /> : state}
          </Lines>
          {!run.running && hasMisses(run) && (
            <Button look="main" label="Retry" onPress={() => queue.retry(run.id)} />
          )}
          {onShowLamps && (
            <IconButton icon="chevron-double-down" label="Show each lamp" onPress={onShowLamps} />
          )}
        </Line>
        {!single && <LampsLeft run={run} />}
        {children}
      </Card>
    </>
  );
}
