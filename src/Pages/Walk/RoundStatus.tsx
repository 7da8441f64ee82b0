import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Hint, ProgressBar } from "../../Components/Cards";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { sortByName } from "../../Lamps/Names";
import type { RoundProgress } from "../../Lamps/Round";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { useActiveWalk } from "../../Providers/RunState";
import { nameOfTargets, someNames } from "../../Wording/Phrases";

/** How far the maintenance round has come, whether it is running or paused. */
export function RoundStatus({
  progress: { targets, total, unchecked },
}: {
  progress: RoundProgress;
}): ReactElement {
  const { walkActions } = useEngine();
  const site = useSite();
  const isChecking = useActiveWalk()?.operation.type === "check";
  const finish = useAction(() => walkActions.finishRound());
  const done = total - unchecked.length;
  return (
    <>
      <HorizontalStack testID="round-status">
        <VerticalStack role="status">
          <ThemedText kind="row">{`${done} of ${total} checked`}</ThemedText>
          <Hint>{`${nameOfTargets(site, targets)}${isChecking ? "" : " · paused"}`}</Hint>
        </VerticalStack>
        <Button label="Finish" icon="flag-checkered" onPress={finish} />
      </HorizontalStack>
      <ProgressBar done={done} total={total} />
      <Hint>{`Finishing now lists ${someNames(sortByName(unchecked))} for a visit.`}</Hint>
    </>
  );
}
