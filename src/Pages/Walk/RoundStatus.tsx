import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { ProgressBar } from "../../Components/Cards";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { GroupOrSite } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { dayAndMonth } from "../../Wording/Phrases";
import type { Navigator } from "../Routes";
import { useRound } from "./useRound";

/** How far the round of a page's lamps has come, and its Finish. */
export function RoundStatus({ target }: { target: GroupOrSite }): ReactElement | undefined {
  const navigation = useNavigation<Navigator>();
  const { walkActions } = useEngine();
  const round = useRound(target);
  const finish = useAction(async () => {
    const question = walkActions.finishQuestion(target);
    if (question.unchecked.length > 0) navigation.navigate("FinishRound", { target });
    else await walkActions.finishRound(question, []);
  });
  if (!round) return undefined;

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
