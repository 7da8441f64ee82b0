import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { HealthFaults } from "../../Components/HealthFaults";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { Row } from "../../Components/Rows";
import { LampCard } from "../../Components/Runs/LampCard";
import { Icon, ThemedText } from "../../Components/ThemedText";
import { layout } from "../../Components/Layout";
import type { LampSummary } from "../../Lamps/LampSummary";
import { findingsOf, groupOf } from "../../Lamps/Site";
import { useLampSummaries, useSite } from "../../Providers/EngineState";
import { nameOfTarget, needVisitText } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { useWalkActions } from "./useWalkActions";

const TITLE = "Needs a visit";

/** Leads to the list of poles to repair. */
export function NeedsVisitRow({
  count,
  testID,
  onPress,
}: {
  count: number;
  testID: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Row testID={testID} aria-label={needVisitText(count)} onPress={onPress}>
      <Icon name="wrench-outline" tone="bad" />
      <ThemedText kind="row" tone="bad" style={layout.fill}>
        {needVisitText(count)}
      </ThemedText>
      <Icon name="chevron-right" />
    </Row>
  );
}

export function NeedsVisit({ navigation, route }: PageProps<"NeedsVisit">): ReactElement {
  const { target, back } = route.params;
  const site = useSite();
  const { shareReport } = useWalkActions();
  const lamps = useLampSummaries(target).filter(({ faults }) => faults.length > 0);

  const renderLamp = ({ item: { device, faults } }: { item: LampSummary }): ReactElement => (
    <LampCard
      testID={`visit-${device.hwId}`}
      onPress={() => navigation.navigate("DeviceDetail", { deviceId: device.id, back: TITLE })}
    >
      <ThemedText kind="row">{device.name}</ThemedText>
      <HealthFaults faults={faults} findings={findingsOf(site, device.id)} />
      <Hint>{`${groupOf(site, device)?.name ?? "In no group"} · ${device.hwId}`}</Hint>
    </LampCard>
  );
  return (
    <Page
      header={<PageHeader back={back} title={TITLE} />}
      footer={
        <Button
          look="main"
          icon="share-variant-outline"
          label="Share report"
          onPress={() => shareReport(target)}
        />
      }
    >
      <PageList data={lamps} keyExtractor={({ device }) => device.id} renderItem={renderLamp}>
        <Hint centred>
          {`${nameOfTarget(site, target)}. ${lamps.length > 0 ? "A pole leaves this list when a later check finds it well." : "No fault is on record."}`}
        </Hint>
      </PageList>
    </Page>
  );
}
