import { useEffect, type ReactElement } from "react";

import type { RunKind } from "../../Commands/Operation";
import { succeeded } from "../../Commands/RunView";
import { Button } from "../../Components/Buttons";
import { FactCard, Notice, type Fact } from "../../Components/Cards";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { MINUTE, SECOND } from "../../Time/Clock";
import { MAX_DRIFT_S } from "../../Lamps/Limits";
import { isDrifting } from "../../Lamps/LampStatus";
import type { LampNotes } from "../../Lamps/Records";
import { notesOf } from "../../Lamps/Site";
import { dateTimeToSecond, driftText, wallClock } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";
import { useNameOf, useNow, useRunOf, useSite, useUtcOffset } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";
import { GroupResults, type Finding } from "./GroupResults";

const CLOCK_RUNS: RunKind[] = ["syncClock", "readClock"];

type Drift = NonNullable<LampNotes["drift"]>;

function findingOf({ seconds, readAt }: Drift): Finding {
  const drifting = isDrifting(seconds);
  return {
    word: `Drift ${driftText(seconds)}`,
    icon: drifting ? "alert-outline" : "clock-check-outline",
    tone: drifting ? "amber" : "text",
    rank: drifting ? -Math.abs(seconds) : 0,
    at: readAt,
  };
}

/** Without `lamp`, the phone's time alone. Only a drift that is `fresh` may be carried on to the present. */
function Clocks({ lamp }: { lamp?: { drift: Drift | null; fresh: boolean } }): ReactElement {
  const phoneTime = useNow() + useUtcOffset() * MINUTE;
  const facts: Fact[] = [["Phone time", wallClock(phoneTime)]];
  if (lamp) {
    const { drift, fresh } = lamp;
    facts.push([
      "Controller time",
      drift && fresh ? wallClock(phoneTime + drift.seconds * SECOND) : "Not read",
    ]);
    if (drift) {
      facts.push(
        [
          fresh ? "Drift" : "Last drift",
          driftText(drift.seconds),
          isDrifting(drift.seconds) ? "amber" : fresh ? "text" : "faint",
        ],
        ["Read at", dateTimeToSecond(drift.readAt), "faint"],
      );
    }
  }
  return <FactCard facts={facts} />;
}

export function ClockSync({ route }: PageProps<"ClockSync">): ReactElement {
  const { owner } = route.params;
  const { queue, lampActions } = useEngine();
  const site = useSite();
  const run = useRunOf(owner, CLOCK_RUNS);
  const sync = useAction(() => lampActions.syncClock(owner));

  useEffect(() => {
    if (queue.isRunning(owner, CLOCK_RUNS)) return;
    const runId = lampActions.readClock(owner);
    return () => queue.stop(runId);
  }, [queue, lampActions, owner]);

  const { drift } = notesOf(site, owner.id);
  const fresh = succeeded(run);
  return (
    <Page
      header={<PageHeader back={useNameOf(owner)} title="Clock Sync" />}
      shownRunId={run?.id}
      footer={<Button look="main" icon="sync" label="Sync" onPress={sync} />}
    >
      {owner.type === "group" ? (
        <GroupResults
          groupId={owner.id}
          run={run}
          findingOf={({ id }) => {
            const seen = notesOf(site, id).drift;
            return seen ? findingOf(seen) : undefined;
          }}
        >
          <Clocks />
        </GroupResults>
      ) : (
        <PageScroll>
          <Clocks lamp={{ drift, fresh }} />
          {drift && isDrifting(drift.seconds) && (
            <Notice
              title={`Off by more than ${MAX_DRIFT_S} s`}
              text="A Time schedule lights at the wrong time until the clock is set."
            />
          )}
          {run && <RunCard run={run} />}
        </PageScroll>
      )}
    </Page>
  );
}
