import type { ReactElement } from "react";

import { resultOf } from "../../Commands/Run";
import { ButtonPair } from "../../Components/Buttons";
import { FactCard, Notice, type Fact } from "../../Components/Cards";
import { Page, PageScroll } from "../../Components/Page";
import { TargetPageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { isClockWrong } from "../../Lamps/LampNeeds";
import { MAX_DRIFT_S } from "../../Lamps/Limits";
import type { Drift } from "../../Lamps/Observations";
import type { Device } from "../../Lamps/Records";
import { observationsOf } from "../../Lamps/Site";
import { lampsOf } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite, useTicking } from "../../Providers/EngineState";
import { localTimeOf, SECOND } from "../../Time/Clock";
import { CLOCK_NOT_SET, dateTimeToSecond, driftText, localTimeText } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { GroupResults, type LastResult } from "./GroupResults";
import { useRunOfThisOpening } from "./useRunOfThisOpening";

const TITLE = "Clock Sync";

function lastResultOf(drift: Drift | undefined): LastResult | undefined {
  if (!drift) return undefined;
  const { seconds, at } = drift;
  const isWrong = isClockWrong(seconds);
  return {
    word: seconds === null ? CLOCK_NOT_SET : `Drift ${driftText(seconds)}`,
    icon: isWrong ? "alert-outline" : "clock-check-outline",
    tone: isWrong ? "amber" : "text",
    rank: isWrong ? -Math.abs(seconds ?? Number.MAX_SAFE_INTEGER) : 0,
    at,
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
  const run = useRunOfThisOpening(target, ["syncClock", "readClock"], opensWithRecord ? undefined : read);
  const sync = useAction(() => lampActions.syncClock(target));

  const drift = driftOf(lamps[0]);
  const [progress] = run?.lamps.values() ?? [];
  return (
    <Page
      header={<TargetPageHeader target={target} title={TITLE} />}
      shownRunId={run?.id}
      footer={
        lamps.length === 0 ? undefined : (
          <ButtonPair
            first={{ icon: "refresh", label: "Refresh", onPress: read }}
            second={{ look: "main", icon: "sync", label: "Sync", onPress: sync }}
          />
        )
      }
    >
      {target.kind === "group" ? (
        <GroupResults
          groupId={target.id}
          back={TITLE}
          run={run}
          lastResultOf={(device) => lastResultOf(driftOf(device))}
        >
          <Clocks />
        </GroupResults>
      ) : (
        <PageScroll>
          <Clocks lamp={{ drift, isFresh: resultOf(progress)?.found?.driftS !== undefined }} />
          {drift && isClockWrong(drift.seconds) && (
            <Notice
              title={
                drift.seconds === null ? "It does not know the time" : `Off by more than ${MAX_DRIFT_S} s`
              }
              text="A Time schedule lights at the wrong time until the clock is set."
            />
          )}
          {run && <RunCard run={run} />}
        </PageScroll>
      )}
    </Page>
  );
}
