import type { ReactElement } from "react";

import type { LiveSample } from "../../Commands/LiveTest";
import { LIT_SECONDS, PASS_ABOVE_A, VERDICT_SECONDS } from "../../Commands/Operations/TestLamp";
import { isRunning, resultOf, type Run } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { FactCard, StatusCard } from "../../Components/Cards";
import { FindingsNotice } from "../../Components/Findings";
import { Card, HorizontalStack } from "../../Components/Layout";
import { Page, PageScroll } from "../../Components/Page";
import { RunCard } from "../../Components/Runs/RunCard";
import { StatusLabel, VERDICT_LABELS, type StatusLabelProps } from "../../Components/StatusLabels";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { useAnnouncement } from "../../Components/useAnnouncement";
import { isAboutBattery } from "../../Lamps/LampHealth";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { TestResult } from "../../Lamps/Records";
import { verdictsOf, type Site } from "../../Lamps/Site";
import type { LampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite, useTicking, useLampSummaries } from "../../Providers/EngineState";
import { usePageRun } from "../../Providers/RunState";
import { useWhileShown } from "../../Providers/useWhileShown";
import { SECOND } from "../../Time/Clock";
import { dateTimeToSecond, figure, volts, dateOfVerdict } from "../../Wording/Phrases";
import { describeFinding } from "../../Wording/StatusText";
import type { PageProps } from "../Routes";
import { GroupResults, type LastResult } from "./GroupResults";

const TITLE = "Test";
const RULE = `The test lights a lamp for ${LIT_SECONDS} s. It passes if it draws more than ${PASS_ABOVE_A} A within ${VERDICT_SECONDS} s.`;
const LIVE_MS = 2 * SECOND;

function verdictLabel(verdict: TestResult["verdict"], currentA: number | undefined): StatusLabelProps {
  const label = VERDICT_LABELS[verdict];
  if (verdict === "timeout" || currentA === undefined) return label;
  return { ...label, word: `${label.word} · ${figure(currentA, 2, "A")}` };
}

function lastResultOf(site: Site, { device, findings }: LampSummary, run?: Run): LastResult | undefined {
  const { light } = verdictsOf(site, device.hwId);
  if (!light) return undefined;
  const isSaidByResult = resultOf(run?.lamps.get(device.hwId))?.status === "ok";
  return {
    ...verdictLabel(light.isFault ? "fail" : "pass", light.figure),
    ...(isSaidByResult && { word: figure(light.figure ?? null, 2, "A") }),
    rank: light.isFault ? 0 : 1,
    when: dateOfVerdict(light),
    note: findings
      .filter(isAboutBattery)
      .map((each) => describeFinding(site, device, each))
      .join("\n"),
  };
}

function LiveState({ sample, takenAt }: LiveSample): ReactElement {
  const { clock } = useEngine();
  const isLive = useTicking(() => clock.monotonicMs()) - takenAt < LIVE_MS;
  return (
    <FactCard
      title={isLive ? "Live state" : "Last state"}
      greyed={!isLive}
      facts={[
        ["Lamp", sample.lit ? (isLive ? "On" : "Was lit") : "Off"],
        ["Current", figure(sample.currentA, 2, "A")],
        ["Voltage", volts(sample.voltageV)],
      ]}
    />
  );
}

function HistoryCard({ when, ...label }: StatusLabelProps & { when: string }): ReactElement {
  return (
    <Card testID="test-result" accessible>
      <HorizontalStack wrap spread>
        <StatusLabel {...label} tone={label.tone === "good" ? "faint" : label.tone} />
        <Hint>{when}</Hint>
      </HorizontalStack>
    </Card>
  );
}

function SingleLampTest({ target, run }: { target: LampTarget; run: Run | undefined }): ReactElement {
  const live = useWhileShown(useEngine().liveSample, (latest) =>
    latest?.runId === run?.id ? latest : undefined,
  );
  const site = useSite();
  const [lamp] = useLampSummaries(target);
  const history = site.testResults.get(target.id) ?? [];
  const reported = lamp && verdictsOf(site, lamp.device.hwId).light?.isReported && lastResultOf(site, lamp);
  const [progress] = run?.lamps.values() ?? [];
  const verdict = resultOf(progress)?.found?.verdict;
  useAnnouncement(verdict && VERDICT_LABELS[verdict].word);
  return (
    <PageScroll>
      <Hint centred>{RULE}</Hint>
      {verdict && <StatusCard testID="verdict" {...VERDICT_LABELS[verdict]} />}
      {lamp && <FindingsNotice lamp={lamp} only={isAboutBattery} />}
      {live && <LiveState {...live} />}
      {run && <RunCard run={run} />}
      <ThemedText kind="section">History</ThemedText>
      {reported && <HistoryCard {...reported} />}
      {history.length === 0 && !reported && <Hint>This lamp has not been tested yet.</Hint>}
      {history.map(({ id, verdict, peakCurrentA, startedAt }) => (
        <HistoryCard key={id} {...verdictLabel(verdict, peakCurrentA)} when={dateTimeToSecond(startedAt)} />
      ))}
    </PageScroll>
  );
}

export function LampTest({ route }: PageProps<"LampTest">): ReactElement {
  const { target } = route.params;
  const { lampActions } = useEngine();
  const run = usePageRun(target, ["test"]);
  const site = useSite();
  const start = (): number => lampActions.test(target);
  return (
    <Page
      target={target}
      title={TITLE}
      shownRunId={run?.id}
      footer={
        <Button look="main" icon="play" label="Start" disabled={run && isRunning(run)} onPress={start} />
      }
    >
      {target.kind === "group" ? (
        <GroupResults
          target={target}
          back={TITLE}
          run={run}
          lastResultOf={(lamp) => lastResultOf(site, lamp, run)}
        >
          <Hint centred>{RULE}</Hint>
        </GroupResults>
      ) : (
        <SingleLampTest target={target} run={run} />
      )}
    </Page>
  );
}
