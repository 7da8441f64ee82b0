import type { ReactElement, ReactNode } from "react";

import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { StreetDrawing, type PoleState } from "../../Components/StreetDrawing";
import type { StatusWord } from "../../Lamps/LampStatus";
import type { LampSummary, LampTally } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import { groupTarget } from "../../Lamps/Target";
import type { Site } from "../../Lamps/Site";
import { explainTally } from "../../Wording/StatusText";
import { useRound } from "../Walk/useRound";
import { GroupBadges } from "./GroupLabels";

const POLE_STATES: Record<StatusWord, PoleState> = {
  Unsure: "unsure",
  Waiting: "waiting",
  Custom: "custom",
  "No schedule": "no schedule",
  Confirmed: "confirmed",
};

interface GroupOverviewProps {
  site: Site;
  group: Group;
  lamps: LampSummary[];
  tally: LampTally;
  children?: ReactNode;
}

/** The group's poles, and what is chosen for them. */
export function GroupOverview({ site, group, lamps, tally, children }: GroupOverviewProps): ReactElement {
  const unchecked = new Set(useRound(groupTarget(group.id))?.unchecked);
  const poleStateOf = ({ device, status, findings }: LampSummary): PoleState =>
    findings.length > 0 ? "faulty" : unchecked.has(device) ? "unchecked" : POLE_STATES[status.word];
  const explanation = explainTally(tally);
  return (
    <Card>
      {lamps.length > 0 && <StreetDrawing poles={lamps.map(poleStateOf)} />}
      <HorizontalStack wrap centred>
        <GroupBadges site={site} group={group} tally={tally} />
      </HorizontalStack>
      {explanation !== "" && <Hint centred>{explanation}</Hint>}
      {children}
    </Card>
  );
}
