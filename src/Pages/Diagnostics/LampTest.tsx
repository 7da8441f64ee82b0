import type { ReactElement } from "react";

import type { LiveSample } from "../../Commands/LiveTest";
import { LIT_SECONDS, PASS_ABOVE_A, VERDICT_SECONDS } from "../../Commands/Operations/TestLamp";
import { isRunning, resultOf, type Run } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { FactCard, Hint, StatusCard } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { Page, PageScroll } from "../../Components/Page";
import { TargetPageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { StatusLabel, VERDICT_LABELS, type StatusLabelProps } from "../../Components/StatusLabels";
import { ThemedText } from "../../Components/ThemedText";
import { useAnnouncement } from "../../Components/useAnnouncement";
import type { Verdict } from "../../Lamps/Observations";
import type { TestResult } from "../../Lamps/Records";
import { membersOf, verdictsOf } from "../../Lamps/Site";
import { lampsOf } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite, useTicking } from "../../Providers/EngineState";
import { useWhileShown } from "../../Providers/useWhileShown";
import { SECOND } from "../../Time/Clock";
import { dateTime, dateTimeToSecond, figure, volts } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { GroupResults, type LastResult } from "./GroupResults";
import { useRunOfThisOpening } from "./useRunOfThisOpening";

const TITLE = "Test";
const RULE = `The test lights a lamp for ${LIT_SECONDS} s. It passes if it draws more than ${PASS_ABOVE_A} A within ${VERDICT_SECONDS} s.`;
const LIVE_MS = 2 * SECOND;

function verdictLabel(verdict: TestResult["verdict"], currentA: number | undefined): StatusLabelProps {
  const label = VERDICT_LABELS[verdict];
  if (verdict === "timeout" || currentA === undefined) return label;
  return { ...label, word: `${label.word} · ${figure(currentA, 2, "A")}` };
}

function lastResultOf({ isFault, figure: currentA, at, isReported }: Verdict): LastResult {
  return { ...verdictLabel(isFault ? "fail" : "pass", currentA), rank: isFault ? 0 : 1, at, isReported };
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

/** Counts each member's last measured verdict, but no earlier Pass of a lamp that this test has not judged. */
function GroupTest({ groupId, run }: { groupId: string; run: Run | undefined }): ReactElement {
  const site = useSite();
  const verdicts = membersOf(site, groupId).map(({ hwId }) => {
    const { light } = verdictsOf(site, hwId);
    const progress = run?.lamps.get(hwId);
    const isOutdated = progress && !light?.isFault && resultOf(progress)?.found?.verdict !== "pass";
    return isOutdated ? undefined : light;
  });
  const [lit = 0, dark = 0, untested = 0] = [false, true, undefined].map(
    (isFault) => verdicts.filter((verdict) => verdict?.isFault === isFault).length,
  );
  return (
    <GroupResults
      groupId={groupId}
      back={TITLE}
      run={run}
      lastResultOf={({ hwId }) => {
        const { light } = verdictsOf(site, hwId);
        return light && lastResultOf(light);
      }}
    >
      <Hint centred>{RULE}</Hint>
      {lit + dark > 0 && (
        <StatusCard
          {...VERDICT_LABELS[dark > 0 ? "fail" : untested > 0 ? "timeout" : "pass"]}
          {...(!run && dark === 0 && { tone: "faint" })}
          word={`${run ? "" : "Last tests: "}${lit} lit, ${dark} dark${untested > 0 ? `, ${untested} not tested` : ""}`}
        />
      )}
    </GroupResults>
  );
}

function HistoryCard({ label, when }: { label: StatusLabelProps; when: string }): ReactElement {
  return (
    <Card testID="test-result" accessible>
      <HorizontalStack wrap spread>
        <StatusLabel {...label} tone={label.tone === "good" ? "faint" : label.tone} />
        <Hint>{when}</Hint>
      </HorizontalStack>
    </Card>
  );
}

function SingleLampTest({ deviceId, run }: { deviceId: string; run: Run | undefined }): ReactElement {
  const live = useWhileShown(useEngine().liveSample, (latest) =>
    latest?.runId === run?.id ? latest : undefined,
  );
  const site = useSite();
  const history = site.testResults.get(deviceId) ?? [];
  const device = site.devices.get(deviceId);
  const light = device && verdictsOf(site, device.hwId).light;
  const reported = light?.isReported ? light : undefined;
  const [progress] = run?.lamps.values() ?? [];
  const verdict = resultOf(progress)?.found?.verdict;
  useAnnouncement(verdict && VERDICT_LABELS[verdict].word);
  return (
    <PageScroll>
      <Hint centred>{RULE}</Hint>
      {verdict && <StatusCard testID="verdict" {...VERDICT_LABELS[verdict]} />}
      {live && <LiveState {...live} />}
      {run && <RunCard run={run} />}
      <ThemedText kind="section">History</ThemedText>
      {reported && <HistoryCard label={lastResultOf(reported)} when={`Reported ${dateTime(reported.at)}`} />}
      {history.length === 0 && !reported && <Hint>This lamp has not been tested yet.</Hint>}
      {history.map((result) => (
        <HistoryCard
          key={result.id}
          label={verdictLabel(result.verdict, result.peakCurrentA)}
          when={dateTimeToSecond(result.startedAt)}
        />
      ))}
    </PageScroll>
  );
}

export function LampTest({ route }: PageProps<"LampTest">): ReactElement {
  const { target } = route.params;
  const { lampActions } = useEngine();
  const run = useRunOfThisOpening(target, ["test"]);
  const isEmpty = lampsOf(useSite(), [target]).length === 0;
  return (
    <Page
      header={<TargetPageHeader target={target} title={TITLE} />}
      shownRunId={run?.id}
      footer={
        isEmpty ? undefined : (
          <Button
            look="main"
            icon="play"
            label="Start"
            disabled={run && isRunning(run)}
            onPress={() => lampActions.test(target)}
          />
        )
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
