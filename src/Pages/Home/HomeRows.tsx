import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack, layout, VerticalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { ActionRow, Row } from "../../Components/Rows";
import { StatusLabel } from "../../Components/StatusLabels";
import { Icon, ThemedText } from "../../Components/ThemedText";
import { lightingOf } from "../../Lamps/Choices";
import type { LampTally } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";
import { usePalette } from "../../Providers/Theme";
import { counted, dateTime } from "../../Wording/Phrases";
import { explainTally } from "../../Wording/StatusText";
import { GroupBadges, lacksSchedule, tallyLabel } from "../Group/GroupLabels";

interface HomeRowProps {
  testID: string;
  site: Site;
  onPress: () => void;
}

interface GroupRowProps extends HomeRowProps {
  group: Group;
  tally: LampTally;
  onSetSchedule: () => void;
}

export function GroupRow({ site, group, tally, onSetSchedule, ...row }: GroupRowProps): ReactElement {
  const palette = usePalette();
  const schedule = lightingOf(site, group, "schedule").value;
  const explanation = explainTally(tally);
  const lastSync = tally.lastSyncAt ? `Last sync ${dateTime(tally.lastSyncAt)}` : "Never synced";
  return (
    <Card style={layout.bare}>
      <Row {...row}>
        <VerticalStack style={styles.group}>
          <HorizontalStack spread>
            <ThemedText kind="row">{group.name}</ThemedText>
            <Icon name="chevron-right" />
          </HorizontalStack>
          <HorizontalStack wrap>
            <GroupBadges site={site} group={group} tally={tally} />
          </HorizontalStack>
          {schedule && <NightChart schedule={schedule} size="small" />}
          {tally.lamps > 0 && (
            <HorizontalStack wrap style={styles.labels}>
              <StatusLabel {...tallyLabel(group, tally)} />
              {tally.needVisit > 0 && (
                <StatusLabel icon="wrench-outline" tone="bad" word={`${tally.needVisit} to repair`} />
              )}
            </HorizontalStack>
          )}
          {explanation !== "" && <Hint>{explanation}</Hint>}
          <Hint>{`${counted(tally.lamps, "lamp")} · ${lastSync}`}</Hint>
        </VerticalStack>
      </Row>
      {lacksSchedule(group, tally) && (
        <ActionRow
          icon="lightbulb-on-outline"
          label="Set a schedule"
          aria-label={`Set a schedule for ${group.name}`}
          style={[styles.below, { borderTopColor: palette.page }]}
          onPress={onSetSchedule}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, paddingVertical: 2 },
  labels: { columnGap: 14 },
  below: { borderTopWidth: 1, borderRadius: 0 },
});
