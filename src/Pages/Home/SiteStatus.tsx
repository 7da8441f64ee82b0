import type { ReactElement } from "react";

import { isRunning, type Run } from "../../Commands/Run";
import { Button, ButtonPair } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { AlertRow } from "../../Components/Rows";
import { PausedRunNotice, RunCard } from "../../Components/Runs/RunCard";
import { Icon, ThemedText } from "../../Components/ThemedText";
import { needsUpdate } from "../../Lamps/LampStatus";
import { isAllReportedDone, type LampSummary, type LampTally } from "../../Lamps/LampSummary";
import { WHOLE_SITE } from "../../Lamps/Target";
import { counted, needVisitText } from "../../Wording/Phrases";
import { explainTally } from "../../Wording/StatusText";
import { Restore } from "../Control/Restore";
import { confirmedText } from "../Group/GroupLabels";
import { useWalkButtons } from "../Group/useWalkButtons";
import type { Navigator } from "../Routes";
import { RoundStatus } from "../Walk/RoundStatus";
import { useWalkActions } from "../Walk/useWalkActions";

/** "114 lamps waiting in 6 groups" */
function waitingText(lamps: LampSummary[]): string {
  const waiting = lamps.filter(({ status }) => needsUpdate(status));
  const groupIds = waiting.flatMap(({ device }) => device.groupId ?? []);
  const ungrouped = waiting.length - groupIds.length;
  if (groupIds.length === 0) return `${counted(ungrouped, "ungrouped lamp")} waiting`;
  const inGroups = `${counted(groupIds.length, "lamp")} waiting in ${counted(new Set(groupIds).size, "group")}`;
  return ungrouped > 0 ? `${inGroups}, and ${ungrouped} ungrouped` : inGroups;
}

interface SiteStatusProps {
  lamps: LampSummary[];
  tally: LampTally;
  /** The walk over the whole site, going or ended. */
  run: Run | undefined;
  navigation: Navigator;
}

/** The work that is left on the whole site, and the walks that do it. */
export function SiteStatus({ lamps, tally, run, navigation }: SiteStatusProps): ReactElement {
  const { shareReport } = useWalkActions();
  const { update, check, isInRound } = useWalkButtons(WHOLE_SITE, tally);
  const isReported = isAllReportedDone(tally);
  const [headline, detail] = isReported
    ? [explainTally(tally), confirmedText(tally)]
    : [waitingText(lamps), explainTally(tally)];
  return (
    <>
      {(tally.needUpdate > 0 || isInRound) && (
        <Card testID="site-status">
          {tally.needUpdate > 0 && (
            <>
              <HorizontalStack role="status">
                {isReported ? <Icon name="file-check-outline" /> : <Icon name="timer-sand" tone="amber" />}
                <ThemedText kind="row">{headline}</ThemedText>
              </HorizontalStack>
              {detail !== "" && <Hint>{detail}</Hint>}
              {update && <Button {...update} />}
            </>
          )}
          <RoundStatus target={WHOLE_SITE} />
        </Card>
      )}
      {run && (isRunning(run) ? <PausedRunNotice run={run} /> : <RunCard run={run} />)}
      {tally.needVisit > 0 && (
        <AlertRow
          testID="site-needs-visit"
          label={needVisitText(tally.needVisit)}
          onPress={() => navigation.navigate("NeedsVisit", { target: WHOLE_SITE, back: "Home" })}
        />
      )}
      <Restore target={WHOLE_SITE} lamps={lamps} />
      <ButtonPair
        first={check}
        second={{
          icon: "share-variant-outline",
          label: "Share report",
          onPress: () => shareReport(WHOLE_SITE),
        }}
      />
    </>
  );
}
