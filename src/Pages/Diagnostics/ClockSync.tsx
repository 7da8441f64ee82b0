import type { ReactElement } from "react";

import { resultOf } from "../../Commands/Run";
import { ButtonPair } from "../../Components/Buttons";
import { FactCard, type Fact } from "../../Components/Cards";
import { Page, PageScroll } from "../../Components/Page";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { isClockWrong } from "../../Lamps/LampNeeds";
import type { Drift, Observations } from "../../Lamps/Observations";
import { observationsOf } from "../../Lamps/Site";
import { lampsOf } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite, useTicking } from "../../Providers/EngineState";
import { usePageRun } from "../../Providers/RunState";
import { localTimeOf, SECOND, MINUTE } from "../../Time/Clock";
import {
  CLOCK_NOT_SET,
  dateTimeToSecond,
  driftText,
  localTimeText,
  dateTime,
  describeCorrection,
} from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { GroupResults, type LastResult } from "./GroupResults";

const TITLE = "Clock Sync";

function lastResultOf({ drift, correctedDrift }: Observations): LastResult | undefined {
  if (!drift) return undefined;
  const { seconds, at } = drift;
  const isNews = correctedDrift && Date.parse(at) - Date.parse(correctedDrift.at) < MINUTE;
  const isWrong = isClockWrong(seconds);
  return {
    word: seconds === null ? CLOCK_NOT_SET : `Drift ${driftText(seconds)}`,
    icon: isWrong ? "alert-outline" : "clock-check-outline",
    tone: isWrong ? "amber" : "text",
    rank: isWrong ? -Math.abs(seconds ?? Number.MAX_SAFE_INTEGER) : 0,
    when: dateTime(at),
    note: isNews ? describeCorrection(correctedDrift) : undefined,
  };
}

/** Only a drift that is fresh may be carried on to the present. */
function Clocks({ drift, isFresh }: { drift?: Drift; isFresh?: boolean }): ReactElement {
  const { clock } = useEngine();
  const phoneTime = useTicking(() => localTimeOf(clock));
  const facts: Fact[] = [["Phone time", localTimeText(phoneTime)]];
  if (drift?.seconds === null) facts.push(["Controller time", CLOCK_NOT_SET, "amber"]);
  else if (drift)
    facts.push(
      ["Controller time", isFresh ? localTimeText(phoneTime + drift.seconds * SECOND) : "Not read"],
      ["Drift", driftText(drift.seconds), isClockWrong(drift.seconds) ? "amber" : isFresh ? "text" : "faint"],
    );
  return <FactCard facts={[...facts, !!drift && ["Read at", dateTimeToSecond(drift.at), "faint"]]} />;
}

export function ClockSync({ route }: PageProps<"ClockSync">): ReactElement {
  const { target } = route.params;
  const { lampActions } = useEngine();
  const site = useSite();
  const read = (): number => lampActions.readClock(target);
  const drifts = lampsOf(site, [target]).flatMap(({ hwId }) => observationsOf(site, hwId).drift ?? []);
  // A group opens with what is on record: most of its lamps are out of range from any one place.
  const opensWithRecord = target.kind === "group" && drifts.length > 0;
  const run = usePageRun(target, ["syncClock", "readClock"], opensWithRecord ? undefined : read);
  const sync = useAction(() => lampActions.syncClock(target));

  const [progress] = run?.lamps.values() ?? [];
  return (
    <Page
      target={target}
      title={TITLE}
      shownRunId={run?.id}
      footer={
        <ButtonPair
          first={{ label: "Refresh", onPress: read }}
          second={{ look: "main", label: "Sync", onPress: sync }}
        />
      }
    >
      {target.kind === "group" ? (
        <GroupResults
          target={target}
          back={TITLE}
          run={run}
          lastResultOf={({ device }) => lastResultOf(observationsOf(site, device.hwId))}
        >
          <Clocks />
        </GroupResults>
      ) : (
        <PageScroll>
          <Clocks drift={drifts[0]} isFresh={resultOf(progress)?.found?.driftS !== undefined} />
          {run && <RunCard run={run} />}
        </PageScroll>
      )}
    </Page>
  );
}
