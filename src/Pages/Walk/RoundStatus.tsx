import { useState, type ReactElement } from "react";

import type { FinishQuestion } from "../../Commands/Actions/WalkActions";
import { Button } from "../../Components/Buttons";
import { ProgressBar } from "../../Components/Cards";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { RoundProgress } from "../../Lamps/Round";
import type { GroupOrSite } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { dayAndMonth } from "../../Wording/Phrases";
import { useRound } from "./useRound";
import { WalkedPastQuestion } from "./FinishRound";

function OpenRound({ target, round }: { target: GroupOrSite; round: RoundProgress }): ReactElement {
  const { walkActions } = useEngine();
  const [question, setQuestion] = useState<FinishQuestion>();
  const finish = useAction(async () => {
    const asked = walkActions.finishQuestion(target);
    if (asked.unchecked.length > 0) setQuestion(asked);
    else await walkActions.finishRound(asked, []);
  });
  const { total, unchecked, since } = round;
  const done = total - unchecked.length;
  return (
    <>
      <HorizontalStack testID="round-status">
        <VerticalStack role="status" style={{ gap: 6 }}>
          <ThemedText kind="label">
            {`${done} of ${total} checked${since ? ` since ${dayAndMonth(since)}` : ""}`}
          </ThemedText>
          <ProgressBar done={done} total={total} />
        </VerticalStack>
        <Button isCompact label="Finish" icon="flag-checkered" onPress={finish} />
      </HorizontalStack>
      {question && <WalkedPastQuestion question={question} onClose={() => setQuestion(undefined)} />}
    </>
  );
}

/** How far the round of a page's lamps has come, and its Finish. An open question goes when the round ends by itself. */
export function RoundStatus({ target }: { target: GroupOrSite }): ReactElement | undefined {
  const round = useRound(target);
  return round && <OpenRound target={target} round={round} />;
}
