import type { ReactElement } from "react";

import { ModeBadges, STATUS_MARKS, type MarkProps } from "../../Components/Marks";
import type { GroupTally } from "../../Lamps/MemberStatus";
import type { Group } from "../../Lamps/Records";
import { wantedPowerMode, wantedSchedule } from "../../Lamps/Schedule";
import type { Site } from "../../Lamps/Site";

export function tallyMark({ confirmed, members, owed }: GroupTally): MarkProps {
  const word = `${confirmed} of ${members} confirmed`;
  if (members === 0) return { word, icon: "circle-outline", tone: "faint" };
  return { ...STATUS_MARKS[confirmed === members ? "Confirmed" : owed > 0 ? "Waiting" : "Custom"], word };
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
