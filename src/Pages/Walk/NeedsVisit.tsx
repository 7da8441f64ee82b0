import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { isRunning, resultOf } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Findings } from "../../Components/Findings";
import { Card, layout, VerticalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { Row } from "../../Components/Rows";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { PausedRunNotice } from "../../Components/Runs/RunCard";
import { Icon, ThemedText } from "../../Components/ThemedText";
import type { LampSummary } from "../../Lamps/LampSummary";
import { groupOf } from "../../Lamps/Site";
import { lampTarget } from "../../Lamps/Target";
import { useLampLabel, useLampSummaries, useSite } from "../../Providers/EngineState";
import { useCurrentRun, useRunFor } from "../../Providers/RunState";
import { SIZE } from "../../Providers/Theme";
import { nameOfTarget } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { useWalkActions } from "./useWalkActions";

const TITLE = "Needs a visit";

function PoleCard({
  lamp,
  label,
  namesGroup,
  onOpen,
}: {
  lamp: LampSummary;
  label: string;
  namesGroup: boolean;
  onOpen: () => void;
}): ReactElement {
  const { device } = lamp;
  const site = useSite();
  const { checkThisPole } = useWalkActions();
  const check = useRunFor(lampTarget(device.id), ["check"]);
  const progress = check?.lamps.get(device.hwId);
  // The findings above say what a check found. Only one that is not through needs a line of its own.
  const isThrough = resultOf(progress)?.found?.isChecked;
  return (
    <Card testID={`visit-${device.hwId}`} style={layout.bare}>
      <Row onPress={onOpen}>
        <VerticalStack>
          <ThemedText kind="row">{label}</ThemedText>
          <Findings site={site} lamp={lamp} />
          <Hint>
            {namesGroup ? `${groupOf(site, device)?.name ?? "In no group"} · ${device.hwId}` : device.hwId}
          </Hint>
        </VerticalStack>
        <Icon name="chevron-right" />
      </Row>
      <View style={styles.check}>
        {check && progress && !isThrough && <LampProgressRow runId={check.id} progress={progress} />}
        <Button
          isCompact
          icon="clipboard-check-outline"
          label="Check this pole"
          accessibilityHint={label}
          disabled={check && isRunning(check)}
          onPress={() => checkThisPole(device.id)}
        />
      </View>
    </Card>
  );
}

export function NeedsVisit({ navigation, route }: PageProps<"NeedsVisit">): ReactElement {
  const { target, back } = route.params;
  const site = useSite();
  const { shareReport } = useWalkActions();
  const labelOf = useLampLabel();
  const lamps = useLampSummaries(target).filter(({ findings }) => findings.length > 0);
  const check = useCurrentRun(({ operation }) => operation === "check");

  const renderLamp = ({ item }: { item: LampSummary }): ReactElement => (
    <PoleCard
      lamp={item}
      label={labelOf(item.device)}
      namesGroup={target.kind === "site"}
      onOpen={() => navigation.navigate("DeviceDetail", { deviceId: item.device.id, back: TITLE })}
    />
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
        <PausedRunNotice run={check} />
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({ check: { paddingHorizontal: SIZE.margin, paddingBottom: 12, gap: 8 } });
