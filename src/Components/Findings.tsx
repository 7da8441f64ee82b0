import type { ReactElement } from "react";

import type { LampSummary } from "../Lamps/LampSummary";
import type { Site } from "../Lamps/Site";
import { dateTime } from "../Wording/Phrases";
import { describeFinding } from "../Wording/StatusText";
import { Hint } from "./Cards";
import { HorizontalStack } from "./Layout";
import { FINDING_ICONS, StatusLabel } from "./StatusLabels";

/** A lamp's reasons for a visit, each with its date. */
export function Findings({
  site,
  lamp: { device, findings },
}: {
  site: Site;
  lamp: LampSummary;
}): ReactElement {
  return (
    <>
      {findings.map((finding) => (
        <HorizontalStack key={finding.kind} wrap style={{ rowGap: 0 }}>
          <StatusLabel
            tone={finding.kind === "notCheckedYet" ? "amber" : "bad"}
            icon={FINDING_ICONS[finding.kind]}
            word={describeFinding(site, device, finding)}
          />
          <Hint>{dateTime(finding.foundAt)}</Hint>
        </HorizontalStack>
      ))}
    </>
  );
}
