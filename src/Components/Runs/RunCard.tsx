import type { ReactElement, ReactNode } from "react";

import { hasMisses, type RunView } from "../../Commands/RunView";
import { boundDevice } from "../../Commands/ConnectedLamp";
import { sortByName } from "../../Lamps/Names";
import { someNames } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { Button, IconButton } from "../Buttons";
import { Hint } from "../Cards";
import { ThemedText } from "../ThemedText";
import { Card, HorizontalStack, VerticalStack } from "../Layout";
import { ObstacleNotice } from "../ObstacleNotice";
import { LampProgressRow } from "./LampProgressRow";
import { RUN_TITLES, summaryOf } from "./RunText";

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
    <ThemedText
      kind={single ? "detail" : "row"}
      tone={single ? "faint" : "text"}
      testID={run.running ? undefined : "run-summary"}
    >
      {run.running ? (obstacle ? "Paused" : "Under way…") : summaryOf(run)}
    </ThemedText>
  );
  return (
    <>
      {run.running && obstacle && <ObstacleNotice obstacle={obstacle} />}
      <Card>
        <HorizontalStack>
          <VerticalStack aria-live="polite">
            <HorizontalStack wrap>
              <Hint>{RUN_TITLES[run.kind] + (single ? ":" : "")}</Hint>
              {single && state}
            </HorizontalStack>
            {single ? <LampProgressRow runId={run.id} result={single} /> : state}
          </VerticalStack>
          {!run.running && hasMisses(run) && (
            <Button look="main" label="Retry" onPress={() => queue.retry(run.id)} />
          )}
          {onShowLamps && (
            <IconButton icon="chevron-double-down" label="Show each lamp" onPress={onShowLamps} />
          )}
        </HorizontalStack>
        {!single && <LampsLeft run={run} />}
        {children}
      </Card>
    </>
  );
}
