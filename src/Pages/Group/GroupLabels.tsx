import type { ReactElement } from "react";

import { ModeBadges, STATUS_LABELS, type StatusLabelProps } from "../../Components/StatusLabels";
import type { LampTally } from "../../Lamps/LampSummary";
import { wantedPowerMode, wantedSchedule } from "../../Lamps/LightingValues";
import type { Group } from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";

/** Green only when no lamp needs anything, a repair included. */
export function tallyLabel({ confirmed, lamps, needUpdate, needVisit }: LampTally): StatusLabelProps {
  const word = `${confirmed} of ${lamps} confirmed`;
  if (lamps === 0) return { word, icon: "circle-outline", tone: "faint" };
  if (confirmed < lamps) return { ...STATUS_LABELS[needUpdate > 0 ? "Waiting" : "Custom"], word };
  return { ...STATUS_LABELS.Confirmed, word, ...(needVisit > 0 && { tone: "faint" }) };
}

/** What the group wants. Always shown beside its tally, since some lamps may not have it. */
export function GroupBadges({ site, group }: { site: Site; group: Group }): ReactElement {
  return (
    <ModeBadges
      schedule={wantedSchedule(site, group)}
      powerMode={wantedPowerMode(group)}
      noSchedule="No schedule yet"
    />
  );
}
