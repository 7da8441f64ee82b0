import type { ReactElement, ReactNode } from "react";

import type { RunView } from "../../Commands/RunView";
import { Hint } from "../../Components/Cards";
import { ThemedText } from "../../Components/ThemedText";
import { Card } from "../../Components/Layout";
import { StatusLabel, type StatusLabelProps } from "../../Components/StatusLabels";
import { PageList } from "../../Components/Page";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { RunCard } from "../../Components/Runs/RunCard";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { membersOf } from "../../Lamps/Site";
import { dateTime } from "../../Wording/Phrases";
import { useSite } from "../../Providers/EngineState";

/** What a lamp last answered. */
export interface Finding extends StatusLabelProps {
  at: string;
  /** The lowest comes first. */
  rank: number;
}

interface GroupResultsProps {
  groupId: string;
  run: RunView | undefined;
  findingOf: (device: Device) => Finding | undefined;
  children?: ReactNode;
}

/** A group's lamps with their part in a run. An answer from before the run is greyed, with its time. */
export function GroupResults({ groupId, run, findingOf, children }: GroupResultsProps): ReactElement {
  const lamps = sortByName(membersOf(useSite(), groupId))
    .map((device) => ({ id: device.id, device, finding: findingOf(device) }))
    .sort((a, b) => (a.finding?.rank ?? Number.MAX_VALUE) - (b.finding?.rank ?? Number.MAX_VALUE));

  const renderLamp = ({ item: { device, finding } }: { item: (typeof lamps)[number] }): ReactElement => {
    const result = run?.results.get(device.hwId);
    const fresh = result?.status === "ok";
    return (
      <Card testID={`finding-${device.hwId}`}>
        <ThemedText kind="row">{device.name}</ThemedText>
        {run && result && (
          <LampProgressRow runId={run.id} result={result} retryName={device.name}>
            {fresh && finding && <StatusLabel {...finding} />}
          </LampProgressRow>
        )}
        {finding && <Hint>{(fresh ? "" : `Latest: ${finding.word} · `) + dateTime(finding.at)}</Hint>}
      </Card>
    );
  };

  return (
    <PageList data={lamps} renderItem={renderLamp}>
      {children}
      {run && <RunCard run={run} />}
      {lamps.length === 0 && <Hint centred>This group has no lamps yet.</Hint>}
    </PageList>
  );
}
