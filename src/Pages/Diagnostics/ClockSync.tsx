import type { ReactElement } from "react";

import { resultOf } from "../../Commands/Run";
import { ButtonPair } from "../../Components/Buttons";
import { FactCard, type Fact } from "../../Components/Cards";
import { Page, PageScroll } from "../../Components/Page";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { isClockWrong } from "../../Lamps/LampNeeds";
import type { Drift, Observations } from "../../Lamps/Observations";
import type { Device } from "../../Lamps/Records";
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
function lampClockFacts(phoneTime: number, drift: Drift | undefined, isFresh: boolean): Fact[] {
  if (!drift) return [["Controller time", "Not read"]];
  const { seconds, at } = drift;
  const readAtFact: Fact = ["Read at", dateTimeToSecond(at), "faint"];
  if (seconds === null) return [["Controller time", CLOCK_NOT_SET, "amber"], readAtFact];
  return [
    ["Controller time", isFresh ? localTimeText(phoneTime + seconds * SECOND) : "Not read"],
    [
      isFresh ? "Drift" : "Last drift",
      driftText(seconds),
      isClockWrong(seconds) ? "amber" : isFresh ? "text" : "faint",
    ],
    readAtFact,
  ];
}

/** Without `lamp`, the phone's time alone. */
function Clocks({ lamp }: { lamp?: { drift: Drift | undefined; isFresh: boolean } }): ReactElement {
  const { clock } = useEngine();
  const phoneTime = useTicking(() => localTimeOf(clock));
  return (
    <FactCard
      facts={[
        ["Phone time", localTimeText(phoneTime)],
        ...(lamp ? lampClockFacts(phoneTime, lamp.drift, lamp.isFresh) : []),
      ]}
    />
  );
}

export function ClockSync({ route }: PageProps<"ClockSync">): ReactElement {
  const { target } = route.params;
  const { lampActions } = useEngine();
  const site = useSite();
  const read = (): number => lampActions.readClock(target);
  const lamps = lampsOf(site, [target]);
  const driftOf = (device: Device | undefined): Drift | undefined =>
    device && observationsOf(site, device.hwId).drift;
  // A group opens with what is on record: most of its lamps are out of range from any one place.
  const opensWithRecord = target.kind === "group" && lamps.some(driftOf);
  const run = usePageRun(target, ["syncClock", "readClock"], opensWithRecord ? undefined : read);
  const sync = useAction(() => lampActions.syncClock(target));

  const drift = driftOf(lamps[0]);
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
          <Clocks lamp={{ drift, isFresh: resultOf(progress)?.found?.driftS !== undefined }} />
          {run && <RunCard run={run} />}
        </PageScroll>
      )}
    </Page>
  );
}
