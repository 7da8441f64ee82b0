import type { ReactElement, ReactNode } from "react";

import { resultOf, type Run } from "../../Commands/Run";
import { LampRow } from "../../Components/LampRow";
import { PageList } from "../../Components/Page";
import { RunCard } from "../../Components/Runs/RunCard";
import { StatusLabel, type StatusLabelProps } from "../../Components/StatusLabels";
import { ThemedText, Hint } from "../../Components/ThemedText";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { GroupTarget } from "../../Lamps/Target";
import { useLampLabel, useLampSummaries } from "../../Providers/EngineState";
import { useOpenLamp } from "../Device/useOpenLamp";

/** What a lamp last answered. */
export interface LastResult extends StatusLabelProps {
  when: string;
  note?: string;
  /** The lowest comes first. */
  rank: number;
}

interface GroupResultsProps {
  target: GroupTarget;
  /** The page's title. */
  back: string;
  run: Run | undefined;
  lastResultOf: (lamp: LampSummary) => LastResult | undefined;
  children?: ReactNode;
}

/** A group's lamps, each with its last finding and date whether or not the run has reached it. */
export function GroupResults({ target, back, run, lastResultOf, children }: GroupResultsProps): ReactElement {
  const openLamp = useOpenLamp(back);
  const labelOf = useLampLabel();
  const lamps = useLampSummaries(target)
    .map((lamp) => ({ id: lamp.device.id, device: lamp.device, last: lastResultOf(lamp) }))
    .sort((a, b) => (a.last?.rank ?? Number.MAX_VALUE) - (b.last?.rank ?? Number.MAX_VALUE));

  const renderLamp = ({ item: { device, last } }: { item: (typeof lamps)[number] }): ReactElement => {
    const progress = run?.lamps.get(device.hwId);
    // Only what has just been read looks live. A fault keeps its colour at any age.
    const keepsTone = resultOf(progress)?.status === "ok" || last?.tone === "bad" || last?.tone === "amber";
    return (
      <LampRow
        testID={`finding-${device.hwId}`}
        name={labelOf(device)}
        headline={last && <StatusLabel {...last} tone={keepsTone ? last.tone : "faint"} />}
        progress={progress}
        onPress={() => openLamp(device.id)}
      >
        <Hint>{last ? last.when : "No result yet"}</Hint>
        {!!last?.note && (
          <ThemedText kind="label" tone="amber">
            {last.note}
          </ThemedText>
        )}
      </LampRow>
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
