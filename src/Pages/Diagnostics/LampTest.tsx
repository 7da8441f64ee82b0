import { useEffect, useState, type ReactElement } from "react";

import type { TestSample } from "../../Bluetooth/Protocol/Replies";
import { LIT_SECONDS, PASS_ABOVE_A, VERDICT_SECONDS } from "../../Commands/Operations/TestLamp";
import { Button } from "../../Components/Buttons";
import { FactCard, Hint, StatusCard } from "../../Components/Cards";
import { ThemedText } from "../../Components/ThemedText";
import { Card, HorizontalStack } from "../../Components/Layout";
import { StatusLabel, VERDICT_LABELS } from "../../Components/StatusLabels";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { SECOND } from "../../Time/Clock";
import type { TestResult } from "../../Lamps/Records";
import { dateTimeToSecond } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";
import { useNameOf, useNow, useRunOf, useSite } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";
import { GroupResults, type Finding } from "./GroupResults";

const RULE = `The test lights a lamp for ${LIT_SECONDS} s. It passes if it draws more than ${PASS_ABOVE_A} A within ${VERDICT_SECONDS} s.`;
const WORST_FIRST: TestResult["verdict"][] = ["fail", "timeout", "pass"];
const LIVE_MS = 2 * SECOND;

function findingOf({ verdict, peakCurrentA, startedAt }: TestResult): Finding {
  const label = VERDICT_LABELS[verdict];
  const word = verdict === "timeout" ? label.word : `${label.word} · ${peakCurrentA.toFixed(2)} A`;
  return { ...label, word, rank: WORST_FIRST.indexOf(verdict), at: startedAt };
}

function LiveState({ sample, at }: { sample: TestSample; at: number }): ReactElement {
  const live = useNow() - at < LIVE_MS;
  return (
    <FactCard
      title={live ? "Live state" : "Last state"}
      greyed={!live}
      facts={[
        ["Lamp", sample.lit ? "On" : "Off"],
        ["Current", `${sample.currentA.toFixed(2)} A`],
        ["Voltage", `${sample.voltageV.toFixed(2)} V`],
      ]}
    />
  );
}

export function LampTest({ route }: PageProps<"LampTest">): ReactElement {
  const { owner } = route.params;
  const { clock, queue, lampActions } = useEngine();
  const { testResults } = useSite();
  const run = useRunOf(owner, ["test"]);
  const [live, setLive] = useState<{ sample: TestSample; at: number }>();
  // One lamp's test is a live view, which ends with the page. A group's goes on.
  const watchedRunId = owner.type === "device" ? run?.id : undefined;
  useEffect(
    () => (watchedRunId === undefined ? undefined : () => queue.stop(watchedRunId)),
    [queue, watchedRunId],
  );

  const start = (): void => {
    if (owner.type === "group") return void lampActions.test(owner);
    setLive(undefined);
    lampActions.test(owner, (sample) => setLive({ sample, at: clock.now() }));
  };

  const verdicts = [...(run?.results.values() ?? [])].flatMap(({ status, lamp }) =>
    status === "ok" ? (testResults.get(lamp.id ?? "")?.[0]?.verdict ?? []) : [],
  );
  const failed = verdicts.filter((verdict) => verdict === "fail").length;
  const history = testResults.get(owner.id) ?? [];
  return (
    <Page
      header={<PageHeader back={useNameOf(owner)} title="Test" />}
      shownRunId={run?.id}
      footer={<Button look="main" icon="play" label="Start" disabled={run?.running} onPress={start} />}
    >
      {owner.type === "group" ? (
        <GroupResults
          groupId={owner.id}
          run={run}
          findingOf={({ id }) => {
            const latest = testResults.get(id)?.[0];
            return latest && findingOf(latest);
          }}
        >
          <Hint centred>{RULE}</Hint>
          {verdicts.length > 0 && (
            <StatusCard
              {...VERDICT_LABELS[failed > 0 ? "fail" : "pass"]}
              word={`${verdicts.length - failed} lit, ${failed} dark`}
            />
          )}
        </GroupResults>
      ) : (
        <PageScroll>
          <Hint centred>{RULE}</Hint>
          {verdicts[0] && <StatusCard testID="verdict" {...VERDICT_LABELS[verdicts[0]]} />}
          {live && <LiveState {...live} />}
          {run && <RunCard run={run} />}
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
      )}
    </Page>
  );
}
