import type { ReactElement } from "react";

import { isRunning } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { Findings } from "../../Components/Findings";
import { LampRow } from "../../Components/LampRow";
import { Card, layout } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { PausedRunNotice } from "../../Components/Runs/RunCard";
import { Hint } from "../../Components/ThemedText";
import type { LampSummary } from "../../Lamps/LampSummary";
import { lampTarget } from "../../Lamps/Target";
import { useLampLabel, useLampSummaries, useSite } from "../../Providers/EngineState";
import { useCurrentRun, useRunFor } from "../../Providers/RunState";
import { SIZE } from "../../Providers/Theme";
import { nameOfTarget, describePlace } from "../../Wording/Phrases";
import { useOpenLamp } from "../Device/useOpenLamp";
import type { PageProps } from "../Routes";
import { useWalkActions } from "./useWalkActions";

const TITLE = "Needs a visit";

function PoleCard({ lamp, name }: { lamp: LampSummary; name: string }): ReactElement {
  const { device } = lamp;
  const openLamp = useOpenLamp(TITLE);
  const { checkThisPole } = useWalkActions();
  const check = useRunFor(lampTarget(device.id), ["check"]);
  return (
    <Card testID={`visit-${device.hwId}`} style={layout.bare}>
      <LampRow
        name={name}
        headline={<Findings lamp={lamp} />}
        progress={check?.lamps.get(device.hwId)}
        onPress={() => openLamp(device.id)}
      >
        <Hint>{describePlace(useSite(), device)}</Hint>
      </LampRow>
      <Button
        isCompact
        icon="clipboard-check-outline"
        label="Check this pole"
        accessibilityHint={name}
        disabled={check && isRunning(check)}
        style={{ marginHorizontal: SIZE.margin, marginBottom: 12 }}
        onPress={() => checkThisPole(device.id)}
      />
    </Card>
  );
}

export function NeedsVisit({ route }: PageProps<"NeedsVisit">): ReactElement {
  const { target, back } = route.params;
  const site = useSite();
  const { shareReport } = useWalkActions();
  const labelOf = useLampLabel();
  const lamps = useLampSummaries(target).filter(({ findings }) => findings.length > 0);
  const check = useCurrentRun(({ operation }) => operation === "check");

  const renderLamp = ({ item }: { item: LampSummary }): ReactElement => (
    <PoleCard lamp={item} name={labelOf(item.device)} />
  );
  return (
    <Page
      back={back}
      title={TITLE}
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
