import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import type { Run } from "../../Commands/Run";
import { Hint } from "../../Components/Cards";
import { HorizontalStack } from "../../Components/Layout";
import { PageList } from "../../Components/Page";
import { LampCard } from "../../Components/Runs/LampCard";
import { RunCard } from "../../Components/Runs/RunCard";
import { StatusLabel, type StatusLabelProps } from "../../Components/StatusLabels";
import { ThemedText } from "../../Components/ThemedText";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { membersOf } from "../../Lamps/Site";
import { useSite } from "../../Providers/EngineState";
import { dateTime } from "../../Wording/Phrases";
import { useShownProgress } from "../../Providers/RunState";
import type { Navigator } from "../Routes";

/** What a lamp last answered. */
export interface ShownFinding extends StatusLabelProps {
  at: string;
  /** The lowest comes first. */
  rank: number;
}

interface GroupResultsProps {
  groupId: string;
  /** The page's title. */
  back: string;
  run: Run | undefined;
  findingOf: (device: Device) => ShownFinding | undefined;
  children?: ReactNode;
}

/** A group's lamps, each with its last finding and date whether or not the run has reached it. */
export function GroupResults({ groupId, back, run, findingOf, children }: GroupResultsProps): ReactElement {
  const navigation = useNavigation<Navigator>();
  const shownProgress = useShownProgress();
  const lamps = sortByName(membersOf(useSite(), groupId))
    .map((device) => ({ id: device.id, device, finding: findingOf(device) }))
    .sort((a, b) => (a.finding?.rank ?? Number.MAX_VALUE) - (b.finding?.rank ?? Number.MAX_VALUE));

  const renderLamp = ({ item: { device, finding } }: { item: (typeof lamps)[number] }): ReactElement => (
    <LampCard
      testID={`finding-${device.hwId}`}
      onPress={() => navigation.navigate("DeviceDetail", { deviceId: device.id, back })}
      runId={run?.id}
      progress={shownProgress(run, device)}
      retryName={device.name}
    >
      <HorizontalStack wrap spread>
        <ThemedText kind="row">{device.name}</ThemedText>
        {finding && <StatusLabel {...finding} />}
      </HorizontalStack>
      <Hint>{finding ? dateTime(finding.at) : "No finding yet"}</Hint>
    </LampCard>
  );

  return (
    <PageList data={lamps} renderItem={renderLamp}>
      {children}
      {run && <RunCard run={run} />}
      {lamps.length === 0 && <Hint centred>This group has no lamps yet.</Hint>}
    </PageList>
  );
}
