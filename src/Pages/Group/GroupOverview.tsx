import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { StreetDrawing, type PoleState } from "../../Components/StreetDrawing";
import type { StatusWord } from "../../Lamps/LampStatus";
import type { LampSummary, LampTally } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";
import { groupTarget } from "../../Lamps/Target";
import { explainTally } from "../../Wording/StatusText";
import { useRound } from "../Walk/useRound";
import { GroupBadges } from "./GroupLabels";

/** In a lower window the drawing would push the lamps themselves out of view. */
const DRAWING_WINDOW_HEIGHT = 720;

const POLE_STATES: Record<StatusWord, PoleState> = {
  Unsure: "unsure",
  Waiting: "waiting",
  Changed: "changed",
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
  const hasDrawing = useWindowDimensions().height >= DRAWING_WINDOW_HEIGHT && lamps.length > 0;
  const Frame = hasDrawing ? Card : View;
  return (
    <Frame style={{ gap: 8 }}>
      {hasDrawing && <StreetDrawing poles={lamps.map(poleStateOf)} />}
      <HorizontalStack wrap centred>
        <GroupBadges site={site} group={group} tally={tally} />
      </HorizontalStack>
      {explanation !== "" && <Hint centred>{explanation}</Hint>}
      {children}
    </Frame>
  );
}
