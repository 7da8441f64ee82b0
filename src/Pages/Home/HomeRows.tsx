import type { ReactElement } from "react";

import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { Row } from "../../Components/Rows";
import { StatusLabel } from "../../Components/StatusLabels";
import { Icon, ThemedText, Hint } from "../../Components/ThemedText";
import { lightingOf } from "../../Lamps/Choices";
import { type LampSummary, tallyLamps, isAllReportedDone } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";
import { counted, dateTime } from "../../Wording/Phrases";
import { GroupBadges, tallyLabel } from "../Group/GroupLabels";

interface GroupRowProps {
  site: Site;
  group: Group;
  lamps: LampSummary[];
  /** The round's count is then the page's only one. */
  isInRound: boolean;
  onPress: () => void;
}

export function GroupRow({ site, group, lamps, isInRound, onPress }: GroupRowProps): ReactElement {
  const schedule = lightingOf(site, group, "schedule").value;
  const tally = tallyLamps(site, lamps);
  const lastSync = tally.lastSyncAt ? `Last sync ${dateTime(tally.lastSyncAt)}` : "Never synced";
  return (
    <Row testID={`group-${group.id}`} onPress={onPress}>
      <VerticalStack style={{ gap: 6, paddingVertical: 2 }}>
        <HorizontalStack spread>
          <ThemedText kind="row">{group.name}</ThemedText>
          <Icon name="chevron-right" />
        </HorizontalStack>
        <HorizontalStack wrap>
          <GroupBadges site={site} group={group} />
        </HorizontalStack>
        {schedule && <NightChart schedule={schedule} size="small" />}
        {lamps.length > 0 && !isInRound && !isAllReportedDone(tally) && (
          <StatusLabel {...tallyLabel(tally)} />
        )}
        <Hint>{`${counted(lamps.length, "lamp")} · ${lastSync}`}</Hint>
      </VerticalStack>
    </Row>
  );
}
