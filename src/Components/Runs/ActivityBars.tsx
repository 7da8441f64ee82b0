import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { succeeded, type RunView } from "../../Commands/RunView";
import { nameOf, type Site } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useNameOf, useObstacle, useRuns } from "../../Providers/EngineState";
import { usePalette } from "../../Providers/Theme";
import { Button } from "../Buttons";
import { ProgressBar } from "../Cards";
import { ThemedText } from "../ThemedText";
import { Card, HorizontalStack, VerticalStack } from "../Layout";
import { OBSTACLE_TEXTS } from "../ObstacleNotice";
import { showToast } from "../Toasts";
import { progressOf, RUN_TITLES, summaryOf } from "./RunText";

const MAX_BARS = 2;

function ActivityBar({ run }: { run: RunView }): ReactElement {
  const { queue } = useEngine();
  const obstacle = useObstacle();
  const ownerName = useNameOf(run.owner);
  const progress = progressOf(run);
  return (
    <Card style={[styles.bar, { borderColor: usePalette().lamplight }]}>
      <HorizontalStack>
        {/* At the left, where the second half of a double tap on Save cannot land. */}
        <Button label="Stop" icon="stop" onPress={() => queue.stop(run.id)} style={styles.stop} />
        <VerticalStack>
          <ThemedText kind="label" numberOfLines={1}>
            {RUN_TITLES[run.kind]}
          </ThemedText>
          <ThemedText kind="detail" tone={obstacle ? "amber" : "faint"} numberOfLines={2}>
            {obstacle
              ? `Paused: ${OBSTACLE_TEXTS[obstacle].title}`
              : [`${progress.done}/${progress.total} done`, ownerName].filter(Boolean).join(" · ")}
          </ThemedText>
          <ProgressBar {...progress} />
        </VerticalStack>
      </HorizontalStack>
    </Card>
  );
}

/** One lamp that did as it was told is no news. */
function announceEnd(run: RunView, site: Site): void {
  const results = [...run.results.values()];
  if (results.length === 1 && !results.some((result) => "error" in result)) return;
  showToast({
    title: `${nameOf(site, run.owner) ?? run.owner.id}: ${summaryOf(run)}`,
    text: RUN_TITLES[run.kind],
    ...(succeeded(run) && { icon: "check", tone: "good" }),
  });
}

/** Keeps progress and Stop in reach on every page, and tells the end of a run that the page does not show. */
export function ActivityBars({ shownRunId }: { shownRunId?: number }): ReactElement {
  const { queue, store } = useEngine();
  const running = useRuns().filter((run) => run.running);

  useEffect(
    () =>
      queue.views.subscribe((runs, before) => {
        const wasRunning = (run: RunView): boolean => before.some((old) => old.running && old.id === run.id);
        for (const run of runs)
          if (!run.running && run.id !== shownRunId && wasRunning(run)) announceEnd(run, store.site);
      }),
    [queue, store, shownRunId],
  );

  return (
    <>
      {running.slice(0, MAX_BARS).map((run) => (
        <ActivityBar key={run.id} run={run} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 10, paddingVertical: 8, borderWidth: 1, boxShadow: "0 2px 10px #00000055" },
  stop: { paddingHorizontal: 14 },
});
