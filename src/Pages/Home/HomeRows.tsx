import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Hint } from "../../Components/Cards";
import { HealthFaults } from "../../Components/HealthFaults";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { Row } from "../../Components/Rows";
import { lampStatusLabel, StatusLabel } from "../../Components/StatusLabels";
import { Icon, ThemedText } from "../../Components/ThemedText";
import { needsUpdate } from "../../Lamps/LampStatus";
import type { LampSummary, LampTally } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import { findingsOf, groupOf, type Site } from "../../Lamps/Site";
import { counted, dateTime } from "../../Wording/Phrases";
import { explainTally } from "../../Wording/StatusText";
import { GroupBadges, tallyLabel } from "../Group/GroupLabels";

interface HomeRowProps {
  testID: string;
  site: Site;
  onPress: () => void;
}

export function GroupRow({
  site,
  group,
  tally,
  ...row
}: HomeRowProps & { group: Group; tally: LampTally }): ReactElement {
  const explanation = explainTally(tally);
  return (
    <Row {...row}>
      <VerticalStack style={styles.group}>
        <ThemedText kind="row">{group.name}</ThemedText>
        <HorizontalStack wrap>
          <GroupBadges site={site} group={group} />
        </HorizontalStack>
        <HorizontalStack wrap style={styles.labels}>
          <StatusLabel {...tallyLabel(tally)} />
          {tally.needVisit > 0 && (
            <StatusLabel icon="wrench-outline" tone="bad" word={`${tally.needVisit} to repair`} />
          )}
        </HorizontalStack>
        {explanation !== "" && <Hint>{explanation}</Hint>}
        <Hint>{`${counted(tally.lamps, "lamp")} · ${tally.lastSyncAt ? `Last sync ${dateTime(tally.lastSyncAt)}` : "Never synced"}`}</Hint>
      </VerticalStack>
      <Icon name="chevron-right" />
    </Row>
  );
}

/** An ungrouped lamp, or one that a search has found. */
export function LampRow({
  site,
  lamp,
  isFound,
  ...row
}: HomeRowProps & { lamp: LampSummary; isFound: boolean }): ReactElement {
  const { device, status, faults } = lamp;
  const group = groupOf(site, device);
  return (
    <Row aria-label={device.name} {...row}>
      <Icon name="lightbulb-outline" />
      <VerticalStack>
        <HorizontalStack wrap spread>
          <ThemedText kind="row">{device.name}</ThemedText>
          {(group || needsUpdate(status)) && <StatusLabel {...lampStatusLabel(lamp)} />}
        </HorizontalStack>
        <HealthFaults faults={faults} findings={findingsOf(site, device.id)} />
        <Hint>
          {isFound
            ? `${group?.name ?? "In no group"} · ${device.hwId}`
            : `Firmware ${device.firmware ?? "unknown"}`}
        </Hint>
      </VerticalStack>
      <Icon name="chevron-right" />
    </Row>
  );
}

const styles = StyleSheet.create({ group: { gap: 6, paddingVertical: 2 }, labels: { columnGap: 14 } });
