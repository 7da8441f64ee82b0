import type { ReactElement } from "react";

import type { LiveSample } from "../../Commands/OperationRunner";
import { LIT_SECONDS, PASS_ABOVE_A, VERDICT_SECONDS } from "../../Commands/Operations/TestLamp";
import { isRunning, resultOf, type Run } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { FactCard, Hint, StatusCard } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { Page, PageScroll } from "../../Components/Page";
import { TargetPageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { StatusLabel, VERDICT_LABELS } from "../../Components/StatusLabels";
import { ThemedText } from "../../Components/ThemedText";
import { useAnnouncement } from "../../Components/useAnnouncement";
import type { TestResult } from "../../Lamps/Records";
import { findingsOf, membersOf } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite, useTicking } from "../../Providers/EngineState";
import { usePageRun, useShownProgress } from "../../Providers/RunState";
import { useWhileShown } from "../../Providers/useWhileShown";
import { SECOND } from "../../Time/Clock";
import { dateTimeToSecond, figure, volts } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { GroupResults, type ShownFinding } from "./GroupResults";

const TITLE = "Test";
const RULE = `The test lights a lamp for ${LIT_SECONDS} s. It passes if it draws more than ${PASS_ABOVE_A} A within ${VERDICT_SECONDS} s.`;
const LIVE_MS = 2 * SECOND;

function findingOf({ verdict, peakCurrentA, startedAt }: Omit<TestResult, "id">): ShownFinding {
  const label = VERDICT_LABELS[verdict];
  const word = verdict === "timeout" ? label.word : `${label.word} · ${figure(peakCurrentA, 2, "A")}`;
  return { ...label, word, rank: verdict === "fail" ? 0 : 1, at: startedAt };
}

function LiveState({ sample, takenAt }: LiveSample): ReactElement {
  const { clock } = useEngine();
  const isLive = useTicking(() => clock.monotonicMs()) - takenAt < LIVE_MS;
  return (
    <FactCard
      title={isLive ? "Live state" : "Last state"}
      greyed={!isLive}
      facts={[
        ["Lamp", sample.lit ? "On" : "Off"],
        ["Current", figure(sample.currentA, 2, "A")],
        ["Voltage", volts(sample.voltageV)],
      ]}
    />
  );
}

/** Counts each member's last measured verdict, from whichever run. */
function GroupTest({ groupId, run }: { groupId: string; run: Run | undefined }): ReactElement {
  const site = useSite();
  const verdicts = membersOf(site, groupId).map(({ id }) => findingsOf(site, id).test?.verdict);
  const [lit = 0, dark = 0, untested = 0] = ["pass", "fail", undefined].map(
    (kind) => verdicts.filter((verdict) => verdict === kind).length,
  );
  return (
    <GroupResults
      groupId={groupId}
      back={TITLE}
      run={run}
      findingOf={({ id }) => {
        const { test } = findingsOf(site, id);
        return test && findingOf(test);
      }}
    >
      <Hint centred>{RULE}</Hint>
      {lit + dark > 0 && (
        <StatusCard
          {...VERDICT_LABELS[dark > 0 ? "fail" : untested > 0 ? "timeout" : "pass"]}
          word={`${lit} lit, ${dark} dark${untested > 0 ? `, ${untested} not tested` : ""}`}
        />
      )}
    </GroupResults>
  );
}

function SingleLampTest({ deviceId, run }: { deviceId: string; run: Run | undefined }): ReactElement {
  const live = useWhileShown(useEngine().liveSample, (latest) =>
    latest?.runId === run?.id ? latest : undefined,
  );
  const site = useSite();
  const shownProgress = useShownProgress();
  const history = site.testResults.get(deviceId) ?? [];
  const device = site.devices.get(deviceId);
  const progress = device && shownProgress(run, device);
  const verdict = resultOf(progress)?.found?.verdict;
  useAnnouncement(verdict && VERDICT_LABELS[verdict].word);
  return (
    <PageScroll>
      <Hint centred>{RULE}</Hint>
      {verdict && <StatusCard testID="verdict" {...VERDICT_LABELS[verdict]} />}
      {live && progress && <LiveState {...live} />}
      {run && progress && <RunCard run={run} />}
      <ThemedText kind="section">History</ThemedText>
      {history.length === 0 && <Hint>This lamp has not been tested yet.</Hint>}
      {history.map((result) => (
        <Card key={result.id} testID="test-result" accessible>
          <HorizontalStack wrap spread>
            <StatusLabel {...findingOf(result)} />
            <Hint>{dateTimeToSecond(result.startedAt)}</Hint>
          </HorizontalStack>
        </Card>
      ))}
    </PageScroll>
  );
}

export function LampTest({ route }: PageProps<"LampTest">): ReactElement {
  const { target } = route.params;
  const { lampActions } = useEngine();
  const run = usePageRun(target, ["test"]);
  return (
    <Page
      header={<TargetPageHeader target={target} title={TITLE} />}
      shownRunId={run?.id}
      footer={
        <Button
          look="main"
          icon="play"
          label="Start"
          disabled={run && isRunning(run)}
          onPress={() => lampActions.test(target)}
        />
      }
    >
      {target.kind === "group" ? (
        <GroupTest groupId={target.id} run={run} />
      ) : (
        <SingleLampTest deviceId={target.id} run={run} />
      )}
    </Page>
  );
}
