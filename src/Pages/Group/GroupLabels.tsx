import type { ReactElement } from "react";

import { ModeBadges, STATUS_LABELS, type StatusLabelProps } from "../../Components/StatusLabels";
import { lightingOf } from "../../Lamps/Choices";
import { isAllReportedDone, type LampTally } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";

export function lacksSchedule({ mode }: Group, { lamps }: LampTally): boolean {
  return mode === null && lamps > 0;
}

export function confirmedText({ confirmed, lamps }: LampTally): string {
  return `${confirmed} of ${lamps} confirmed`;
}

/** Green only when no lamp needs anything, a repair included. */
export function tallyLabel(group: Group, tally: LampTally): StatusLabelProps {
  const { confirmed, lamps, needUpdate, needVisit } = tally;
  const word = confirmedText(tally);
  if (lamps === 0) return { word: "No lamps yet", icon: "circle-outline", tone: "faint" };
  if (lacksSchedule(group, tally)) return { ...STATUS_LABELS["No schedule"], word };
  if (isAllReportedDone(tally)) return { word, icon: "file-check-outline", tone: "faint" };
  if (confirmed < lamps) return { ...STATUS_LABELS[needUpdate > 0 ? "Waiting" : "Changed"], word };
  return { ...STATUS_LABELS.Confirmed, word, ...(needVisit > 0 && { tone: "faint" }) };
}

interface GroupBadgesProps {
  site: Site;
  group: Group;
  tally: LampTally;
}

/** What is chosen for the group. Always shown beside its tally, since some lamps may not hold it. */
export function GroupBadges({ site, group, tally }: GroupBadgesProps): ReactElement {
  return (
    <ModeBadges
      schedule={lightingOf(site, group, "schedule").value}
      powerMode={lightingOf(site, group, "powerMode").value}
      noSchedule="No schedule"
      noScheduleTone={lacksSchedule(group, tally) ? "amber" : undefined}
    />
  );
}
