import type { ReactElement } from "react";

import { isRunning, type Run } from "../../Commands/Run";
import { Button, ButtonPair } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { PausedRunNotice, RunCard } from "../../Components/Runs/RunCard";
import { Icon, ThemedText } from "../../Components/ThemedText";
import { needsUpdate } from "../../Lamps/LampStatus";
import { tallyLamps, type LampSummary } from "../../Lamps/LampSummary";
import { openRoundOf } from "../../Lamps/Round";
import { WHOLE_SITE } from "../../Lamps/Target";
import { useSite } from "../../Providers/EngineState";
import { useActiveWalk } from "../../Providers/RunState";
import { counted } from "../../Wording/Phrases";
import { explainTally } from "../../Wording/StatusText";
import type { Navigator } from "../Routes";
import { NeedsVisitRow } from "../Walk/NeedsVisit";
import { RoundStatus } from "../Walk/RoundStatus";
import { useWalkActions } from "../Walk/useWalkActions";

/** "114 lamps waiting in 6 groups" */
function waitingText(waiting: LampSummary[]): string {
  const groupIds = waiting.flatMap(({ device }) => device.groupId ?? []);
  const ungrouped = waiting.length - groupIds.length;
  if (groupIds.length === 0) return `${counted(ungrouped, "ungrouped lamp")} waiting`;
  const inGroups = `${counted(groupIds.length, "lamp")} waiting in ${counted(new Set(groupIds).size, "group")}`;
  return ungrouped > 0 ? `${inGroups}, and ${ungrouped} ungrouped` : inGroups;
}

interface SiteStatusProps {
  lamps: LampSummary[];
  /** The walk over the whole site, going or ended. */
  run: Run | undefined;
  navigation: Navigator;
}

/** The work that is left on the whole site, and the walks that do it. */
export function SiteStatus({ lamps, run, navigation }: SiteStatusProps): ReactElement {
  const { updateAsIWalk, checkAsIWalk, shareReport } = useWalkActions();
  const round = openRoundOf(useSite());
  const tally = tallyLamps(lamps);
  const waiting = lamps.filter(({ status }) => needsUpdate(status));
  const explanation = explainTally(tally);
  const isWalking = run !== undefined && isRunning(run);
  // A paused round goes on as it was. One that is running is widened to every lamp.
  const isChecking = useActiveWalk()?.operation.type === "check";
  const check = (): void => checkAsIWalk((!isChecking && round?.targets[0]) || WHOLE_SITE);
  return (
    <>
      {(waiting.length > 0 || round) && (
        <Card testID="site-status">
          {waiting.length > 0 && (
            <>
              <HorizontalStack role="status">
                <Icon name="timer-sand" tone="amber" />
                <ThemedText kind="row">{waitingText(waiting)}</ThemedText>
              </HorizontalStack>
              {explanation !== "" && <Hint>{explanation}</Hint>}
              {!isWalking && (
                <Button
                  look="main"
                  icon="walk"
                  label="Update as I walk"
                  onPress={() => updateAsIWalk([WHOLE_SITE])}
                />
              )}
            </>
          )}
          {round && <RoundStatus progress={round} />}
        </Card>
      )}
      {run && (isWalking ? <PausedRunNotice run={run} /> : <RunCard run={run} />)}
      {tally.needVisit > 0 && (
        <NeedsVisitRow
          testID="site-needs-visit"
          count={tally.needVisit}
          onPress={() => navigation.navigate("NeedsVisit", { target: WHOLE_SITE, back: "Home" })}
        />
      )}
      <ButtonPair
        first={{
          icon: "clipboard-check-outline",
          label: "Check as I walk",
          disabled: isChecking && round?.targets[0]?.kind === "site",
          onPress: check,
        }}
        second={{
          icon: "share-variant-outline",
          label: "Share report",
          onPress: () => shareReport(WHOLE_SITE),
        }}
      />
    </>
  );
}
