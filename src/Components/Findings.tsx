import type { ReactElement } from "react";

import type { HealthFault } from "../Lamps/LampHealth";
import type { Findings } from "../Lamps/Records";
import { dateTime } from "../Wording/Phrases";
import { describeHealthFault } from "../Wording/StatusText";
import { Hint } from "./Cards";
import { HorizontalStack } from "./Layout";
import { HEALTH_ICONS, StatusLabel } from "./StatusLabels";

/** A lamp's reasons for a visit, each with its date. */
export function HealthFaults({
  faults,
  findings,
}: {
  faults: HealthFault[];
  findings: Findings;
}): ReactElement {
  return (
    <>
      {faults.map(({ kind, foundAt }) => (
        <HorizontalStack key={kind} wrap style={{ rowGap: 0 }}>
          <StatusLabel tone="bad" icon={HEALTH_ICONS[kind]} word={describeHealthFault(kind, findings)} />
          <Hint>{dateTime(foundAt)}</Hint>
        </HorizontalStack>
      ))}
    </>
  );
}
