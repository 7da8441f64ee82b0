import { memo, type ReactElement } from "react";

import { failureOf, type LampProgress } from "../../Commands/Run";
import { Hint } from "../../Components/Cards";
import { Findings } from "../../Components/Findings";
import { HorizontalStack } from "../../Components/Layout";
import { LampCard } from "../../Components/Runs/LampCard";
import { lampStatusLabel, StatusLabel } from "../../Components/StatusLabels";
import { ThemedText } from "../../Components/ThemedText";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { Site } from "../../Lamps/Site";
import { useLampContext } from "../../Providers/EngineState";
import { explainStatus } from "../../Wording/StatusText";

interface MemberRowProps {
  site: Site;
  lamp: LampSummary;
  name: string;
  runId?: number;
  progress?: LampProgress;
  onOpen: (deviceId: string) => void;
}

function MemberRowBody({ site, lamp, name, onOpen, ...inRun }: MemberRowProps): ReactElement {
  const { device, status } = lamp;
  const { now } = useLampContext();
  const explanation = explainStatus(site, device, status, now, failureOf(inRun.progress)?.reason);
  return (
    <LampCard testID={`member-${device.hwId}`} onPress={() => onOpen(device.id)} {...inRun}>
      <HorizontalStack wrap spread>
        <ThemedText kind="row">{name}</ThemedText>
        <StatusLabel {...lampStatusLabel(lamp)} />
      </HorizontalStack>
      <Findings site={site} lamp={lamp} />
      {explanation !== "" && <Hint>{explanation}</Hint>}
    </LampCard>
  );
}

/** The site is new at every result of any lamp, but a summary only when its own lamp's records are. */
function showsTheSame(before: MemberRowProps, after: MemberRowProps): boolean {
  return (Object.keys(after) as (keyof MemberRowProps)[]).every(
    (key) => key === "site" || before[key] === after[key],
  );
}

/** A member's status and health and, under them, its part in the run that the page shows. */
export const MemberRow = memo(MemberRowBody, showsTheSame);
