import type { ReactElement } from "react";

import { ModeBadges, STATUS_LABELS, type StatusLabelProps } from "../../Components/StatusLabels";
import type { GroupTally } from "../../Lamps/LampStatus";
import type { Group } from "../../Lamps/Records";
import { wantedPowerMode, wantedSchedule } from "../../Lamps/Schedule";
import type { Site } from "../../Lamps/Site";

export function tallyLabel({ confirmed, members, owed }: GroupTally): StatusLabelProps {
  const word = `${confirmed} of ${members} confirmed`;
  if (members === 0) return { word, icon: "circle-outline", tone: "faint" };
  return { ...STATUS_LABELS[confirmed === members ? "Confirmed" : owed > 0 ? "Waiting" : "Custom"], word };
}

/** What the group wants. Always shown beside its tally, since some lamps may not have it. */
export function GroupBadges({ site, group }: { site: Site; group: Group }): ReactElement {
  return (
    <ModeBadges
      mode={wantedSchedule(site, group)?.mode}
      powerMode={wantedPowerMode(group)}
      noMode="No schedule yet"
    />
  );
}
