import type { ReactElement } from "react";

import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { StreetDrawing, type PoleState } from "../../Components/StreetDrawing";
import type { StatusWord } from "../../Lamps/LampStatus";
import type { LampSummary, LampTally } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import { awaitsCheck } from "../../Lamps/Round";
import type { Site } from "../../Lamps/Site";
import { explainTally } from "../../Wording/StatusText";
import { GroupBadges } from "./GroupLabels";

const POLE_STATES: Record<StatusWord, PoleState> = {
  Unsure: "unsure",
  Waiting: "waiting",
  Custom: "custom",
  Confirmed: "confirmed",
};

function poleStateOf(site: Site, { device, status, faults }: LampSummary): PoleState {
  if (faults.length > 0) return "faulty";
  return awaitsCheck(site, device) ? "unchecked" : POLE_STATES[status.word];
}

interface GroupOverviewProps {
  site: Site;
  group: Group;
  lamps: LampSummary[];
  tally: LampTally;
}

/** The group's poles, and what it wants of them. */
export function GroupOverview({ site, group, lamps, tally }: GroupOverviewProps): ReactElement {
  const explanation = explainTally(tally);
  return (
    <Card>
      {lamps.length > 0 && <StreetDrawing poles={lamps.map((lamp) => poleStateOf(site, lamp))} />}
      <HorizontalStack wrap centred>
        <GroupBadges site={site} group={group} />
      </HorizontalStack>
      {explanation !== "" && <Hint centred>{explanation}</Hint>}
    </Card>
  );
}
