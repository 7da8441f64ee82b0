import type { ReactElement } from "react";

import type { Run } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { Card, HorizontalStack } from "../../Components/Layout";
import { RunCard } from "../../Components/Runs/RunCard";
import { Icon, ThemedText, Hint } from "../../Components/ThemedText";
import { needsUpdate } from "../../Lamps/LampStatus";
import { isAllReportedDone, type LampSummary, tallyLamps } from "../../Lamps/LampSummary";
import { WHOLE_SITE } from "../../Lamps/Target";
import { useSite } from "../../Providers/EngineState";
import { counted } from "../../Wording/Phrases";
import { reportedDoneText, describeReasons } from "../../Wording/StatusText";
import type { WalkButtons } from "../Group/useWalkButtons";
import { LampAlerts } from "../Walk/LampAlerts";
import { RoundStatus, FinishedRound } from "../Walk/RoundStatus";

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
  walks: WalkButtons;
  /** The walk over the whole site, going or ended. */
  run: Run | undefined;
}

/** The work that is left on the whole site, and the walks that do it. */
export function SiteStatus({ lamps, walks: { round, update, check }, run }: SiteStatusProps): ReactElement {
  const tally = tallyLamps(useSite(), lamps);
  const isReported = isAllReportedDone(tally);
  return (
    <>
      {(round || tally.needUpdate > 0) && (
        <Card testID="site-status">
          {round ? (
            <RoundStatus target={WHOLE_SITE} round={round} />
          ) : (
            <HorizontalStack role="status">
              {isReported ? <Icon name="file-check-outline" /> : <Icon name="timer-sand" tone="amber" />}
              <ThemedText kind="row">{isReported ? reportedDoneText(tally) : waitingText(lamps)}</ThemedText>
            </HorizontalStack>
          )}
          <Hint>{describeReasons(lamps)}</Hint>
          {update && <Button {...update} />}
        </Card>
      )}
      <FinishedRound target={WHOLE_SITE} />
      {run && <RunCard run={run} />}
      <LampAlerts target={WHOLE_SITE} lamps={lamps} back="Home" />
      {check && <Button {...check} />}
    </>
  );
}
