import { memo, type ReactElement } from "react";

import { failureOf } from "../../Commands/Run";
import { Hint } from "../../Components/Cards";
import { HealthFaults } from "../../Components/HealthFaults";
import { HorizontalStack } from "../../Components/Layout";
import { LampCard, type LampInRun } from "../../Components/Runs/LampCard";
import { lampStatusLabel, StatusLabel } from "../../Components/StatusLabels";
import { ThemedText } from "../../Components/ThemedText";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { Findings, LampNotes } from "../../Lamps/Records";
import { explainStatus } from "../../Wording/StatusText";

interface MemberRowProps extends LampInRun {
  lamp: LampSummary;
  notes: LampNotes;
  findings: Findings;
  onOpen: (deviceId: string) => void;
}

function MemberRowBody({ lamp, notes, findings, onOpen, ...inRun }: MemberRowProps): ReactElement {
  const { device, status, faults } = lamp;
  const explanation = explainStatus(status, notes, failureOf(inRun.progress)?.reason);
  return (
    <LampCard testID={`member-${device.hwId}`} onPress={() => onOpen(device.id)} {...inRun}>
      <HorizontalStack wrap spread>
        <ThemedText kind="row">{device.name}</ThemedText>
        <StatusLabel {...lampStatusLabel(lamp)} />
      </HorizontalStack>
      <HealthFaults faults={faults} findings={findings} />
      {explanation !== "" && <Hint>{explanation}</Hint>}
    </LampCard>
  );
}

/** Summaries are made anew at every change of the site, so they are compared by value. */
function showsTheSame(
  { lamp: lampBefore, ...before }: MemberRowProps,
  { lamp, ...after }: MemberRowProps,
): boolean {
  return (
    (Object.keys(after) as (keyof typeof after)[]).every((key) => before[key] === after[key]) &&
    lampBefore.device === lamp.device &&
    JSON.stringify(lampBefore.status) === JSON.stringify(lamp.status)
  );
}

/** A member's status and health and, under them, its part in the run that the page shows. */
export const MemberRow = memo(MemberRowBody, showsTheSame);
