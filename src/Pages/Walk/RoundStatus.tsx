import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { StatusCard } from "../../Components/Cards";
import { HorizontalStack, layout } from "../../Components/Layout";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { RoundProgress } from "../../Lamps/Round";
import type { GroupOrSite } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useWhileShown } from "../../Providers/useWhileShown";
import { dayAndMonth } from "../../Wording/Phrases";
import type { Navigator } from "../Routes";

function checkedText({ total, unchecked }: RoundProgress): string {
  return `${total - unchecked.length} of ${total} checked`;
}

/** How far the round of a page's lamps has come, and its Finish. */
export function RoundStatus({ target, round }: { target: GroupOrSite; round: RoundProgress }): ReactElement {
  const navigation = useNavigation<Navigator>();
  const { walkActions } = useEngine();
  const finish = useAction(async () => {
    const question = walkActions.finishQuestion(target);
    if (question.unchecked.length > 0) navigation.navigate("FinishRound", { target });
    else await walkActions.finishRound(question, []);
  });
  return (
    <HorizontalStack testID="round-status">
      <ThemedText kind="label" role="status" style={layout.fill}>
        {checkedText(round) + (round.since ? ` since ${dayAndMonth(round.since)}` : "")}
      </ThemedText>
      <Button isCompact label="Finish" onPress={finish} />
    </HorizontalStack>
  );
}

export function FinishedRound({ target }: { target: GroupOrSite }): ReactElement | undefined {
  const round = useWhileShown(useEngine().walkActions.endedRounds, (rounds) => rounds[target.id]);
  return round && <StatusCard testID="round-finished" icon="flag" word={`Finished: ${checkedText(round)}`} />;
}
