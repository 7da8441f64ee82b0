import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { ProgressBar, StatusCard } from "../../Components/Cards";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { RoundProgress } from "../../Lamps/Round";
import type { GroupOrSite } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useWhileShown } from "../../Providers/useWhileShown";
import { dayAndMonth } from "../../Wording/Phrases";
import type { Navigator } from "../Routes";

/** How far the round of a page's lamps has come, and its Finish. */
export function RoundStatus({ target, round }: { target: GroupOrSite; round: RoundProgress }): ReactElement {
  const navigation = useNavigation<Navigator>();
  const { walkActions } = useEngine();
  const finish = useAction(async () => {
    const question = walkActions.finishQuestion(target);
    if (question.unchecked.length > 0) navigation.navigate("FinishRound", { target });
    else await walkActions.finishRound(question, []);
  });
  const { total, unchecked, since } = round;
  const done = total - unchecked.length;
  return (
    <HorizontalStack testID="round-status">
      <VerticalStack role="status" style={{ gap: 6 }}>
        <ThemedText kind="label">
          {`${done} of ${total} checked${since ? ` since ${dayAndMonth(since)}` : ""}`}
        </ThemedText>
        <ProgressBar done={done} total={total} />
      </VerticalStack>
      <Button isCompact label="Finish" onPress={finish} />
    </HorizontalStack>
  );
}

export function FinishedRound({ target }: { target: GroupOrSite }): ReactElement | undefined {
  const round = useWhileShown(useEngine().walkActions.endedRounds, (rounds) => rounds[target.id]);
  const count = round && `${round.total - round.unchecked.length} of ${round.total} checked`;
  return round && <StatusCard testID="round-finished" icon="flag-checkered" word={`Finished: ${count}`} />;
}
