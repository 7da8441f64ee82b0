import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { OPERATIONS } from "../../Commands/Operations/OperationTable";
import { failureOf, isForOneLamp, isRunning, type Run } from "../../Commands/Run";
import { summarizeRun } from "../../Commands/RunSummary";
import type { Knowledge } from "../../Lamps/Choices";
import { announce } from "../../Platform/ScreenReader";
import { useKeyboardShown } from "../../Platform/useKeyboardShown";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { useRuns } from "../../Providers/RunState";
import { usePalette } from "../../Providers/Theme";
import { nameOfTargets } from "../../Wording/Phrases";
import { Button } from "../Buttons";
import { spokenNotice, type NoticeProps } from "../Cards";
import { Card, HorizontalStack, VerticalStack } from "../Layout";
import { OBSTACLE_TEXTS } from "../ObstacleNotice";
import { ThemedText } from "../ThemedText";
import { showToast } from "../Toasts";
import { countsText } from "./RunCard";

function RunningBar({ run, others }: { run: Run; others: number }): ReactElement {
  const { queue } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  return (
    <Card style={[styles.bar, { borderColor: usePalette().lamplight }]}>
      <HorizontalStack>
        <Button label="Stop" icon="stop" onPress={() => queue.stopAll()} style={styles.stop} />
        <VerticalStack>
          <ThemedText kind="label" numberOfLines={1}>
            {OPERATIONS[run.operation].title + (others > 0 ? ` and ${others} more` : "")}
          </ThemedText>
          <ThemedText kind="detail" tone={obstacle ? "amber" : "faint"} numberOfLines={2}>
            {obstacle ? `Paused: ${OBSTACLE_TEXTS[obstacle].title}` : nameOfTargets(site, run.targets)}
          </ThemedText>
        </VerticalStack>
      </HorizontalStack>
    </Card>
  );
}

/** A toast speaks for itself. One lamp that did as it was told, or that the user stopped, needs none. */
function tellEnd(run: Run, known: Knowledge, isShown: boolean): void {
  const summary = summarizeRun(known, run);
  const [single] = isForOneLamp(run) ? run.lamps.values() : [];
  const failure = failureOf(single);
  // A round may span several walks, so one walk's counts would mislead.
  const outcome = run.operation === "check" && !single ? "the walk has ended" : countsText(summary);
  const notice: NoticeProps = {
    title: `${nameOfTargets(known.site, run.targets)}: ${failure?.reason ?? outcome}`,
    text: failure && run.operation === "unbind" ? "It is still bound" : OPERATIONS[run.operation].title,
    ...(summary.counts.failed > 0 && { tone: "bad" }),
    ...(summary.counts.ok === run.lamps.size && { icon: "check", tone: "good" }),
  };
  const isNews = run.lamps.size > 1 || summary.retryHwIds.length > 0;
  if (isNews && !isShown) showToast(notice);
  else announce(spokenNotice(notice));
}

/** One bar and one Stop for all that is under way. It also tells the end of each run, once. */
export function ActivityBar({ shownRunId }: { shownRunId?: number }): ReactElement | undefined {
  const { runs, store } = useEngine();
  const running = useRuns().filter(isRunning);
  const isTyping = useKeyboardShown();

  useEffect(
    () =>
      runs.subscribe(([run], before) => {
        // A run that has just ended comes first.
        const wasRunning = before.some((old) => old.id === run?.id && isRunning(old));
        if (run && wasRunning && !isRunning(run)) tellEnd(run, store, run.id === shownRunId);
      }),
    [runs, store, shownRunId],
  );

  const shown = running.find(({ walks }) => walks) ?? running[0];
  // Above a keyboard the bar would cover the field that is being typed in.
  return shown && !isTyping ? <RunningBar run={shown} others={running.length - 1} /> : undefined;
}

const styles = StyleSheet.create({
  bar: { padding: 10, paddingVertical: 8, borderWidth: 1, boxShadow: "0 2px 10px #00000055" },
  stop: { paddingHorizontal: 14 },
});
