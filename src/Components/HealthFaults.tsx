import type { ReactElement } from "react";

import type { HealthFault } from "../Lamps/LampHealth";
import type { Findings } from "../Lamps/Records";
import { describeHealthFault } from "../Wording/StatusText";
import { HEALTH_ICONS, StatusLabel } from "./StatusLabels";

/** A lamp's reasons for a visit, each with its date. */
export function HealthFaults({
  faults,
  findings,
}: {
  faults: HealthFault[];
  findings: Findings | undefined;
}): ReactElement {
  return (
    <>
      {faults.map((fault) => (
        <StatusLabel
          key={fault.kind}
          tone="bad"
          icon={HEALTH_ICONS[fault.kind]}
          word={describeHealthFault(fault, findings ?? {})}
        />
      ))}
    </>
  );
}
