import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { failureOf, isRunning, succeeded, type Run } from "../../Commands/Run";
import { openRoundOf } from "../../Lamps/Round";
import type { Site } from "../../Lamps/Site";
import { announce } from "../../Platform/ScreenReader";
import { useKeyboardShown } from "../../Platform/useKeyboardShown";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { useRuns } from "../../Providers/RunState";
import { usePalette } from "../../Providers/Theme";
import { nameOfTargets } from "../../Wording/Phrases";
import { Button } from "../Buttons";
import { ProgressBar, spokenNotice, type NoticeProps } from "../Cards";
import { Card, HorizontalStack, VerticalStack } from "../Layout";
import { OBSTACLE_TEXTS } from "../ObstacleNotice";
import { ThemedText } from "../ThemedText";
import { showToast } from "../Toasts";
import { hasFailedLamp, namesNotOk, OPERATION_TITLES, progressOf, summaryOf } from "./RunText";

function RunningBar({ run, others }: { run: Run; others: number }): ReactElement {
  const { queue } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  // A round counts the lamps that it did before a Stop or a restart too.
  const round = run.operation.type === "check" ? openRoundOf(site) : undefined;
  const progress = round
    ? { done: round.total - round.unchecked.length, total: round.total }
    : progressOf(run);
  return (
    <Card style={[styles.bar, { borderColor: usePalette().lamplight }]}>
      <HorizontalStack>
        <Button label="Stop" icon="stop" onPress={() => queue.stopAll()} style={styles.stop} />
        <VerticalStack>
          <ThemedText kind="label" numberOfLines={1}>
            {OPERATION_TITLES[run.operation.type] + (others > 0 ? ` and ${others} more` : "")}
          </ThemedText>
          <ThemedText kind="detail" tone={obstacle ? "amber" : "faint"} numberOfLines={2}>
            {obstacle
              ? `Paused: ${OBSTACLE_TEXTS[obstacle].title}`
              : `${progress.done}/${progress.total} done · ${nameOfTargets(site, run.targets)}`}
          </ThemedText>
          <ProgressBar {...progress} />
        </VerticalStack>
      </HorizontalStack>
    </Card>
  );
}

/** A toast speaks for itself. One lamp that did as it was told, or that the user stopped, needs none. */
function tellEnd(run: Run, site: Site, isShown: boolean): void {
  const [first] = run.lamps.values();
  const failure = run.lamps.size === 1 ? failureOf(first) : undefined;
  const isNews = run.lamps.size !== 1 || (failure !== undefined && failure.status !== "stopped");
  const names = namesNotOk(site, run);
  const left = run.operation.type === "unbind" ? "It is still bound" : names && `Not ok: ${names}`;
  const notice: NoticeProps = {
    title: `${nameOfTargets(site, run.targets)}: ${summaryOf(run)}`,
    text: [
      OPERATION_TITLES[run.operation.type],
      failure?.reason,
      (!failure || run.operation.type === "unbind") && left,
    ]
      .filter(Boolean)
      .join(". "),
    ...(hasFailedLamp(run) && { tone: "bad" }),
    ...(succeeded(run) && { icon: "check", tone: "good" }),
  };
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
        if (run && wasRunning && !isRunning(run)) tellEnd(run, store.site, run.id === shownRunId);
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
