import type { ReactElement } from "react";

import { ModeBadges, STATUS_LABELS, type StatusLabelProps } from "../../Components/StatusLabels";
import { lightingOf } from "../../Lamps/Choices";
import { isAllReportedDone, type LampTally } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import type { Site } from "../../Lamps/Site";

/** Green only when no lamp needs anything, a visit included. */
export function tallyLabel(tally: LampTally): StatusLabelProps {
  const { confirmed, lamps, needUpdate, needVisit } = tally;
  const word = `${confirmed} of ${lamps} confirmed`;
  if (lamps === 0) return { word: "No lamps yet", icon: "circle-outline", tone: "faint" };
  if (isAllReportedDone(tally)) return { word, icon: "file-check-outline", tone: "faint" };
  if (confirmed < lamps)
    return { word, icon: needUpdate > 0 ? "timer-sand" : "alert-outline", tone: "amber" };
  return { ...STATUS_LABELS.Confirmed, word, ...(needVisit > 0 && { tone: "faint" }) };
}

/** What is chosen for the group, which some of its lamps may not hold. */
export function GroupBadges({ site, group }: { site: Site; group: Group }): ReactElement {
  return (
    <ModeBadges
      schedule={lightingOf(site, group, "schedule").value}
      powerMode={lightingOf(site, group, "powerMode").value}
      noSchedule="No schedule"
    />
  );
}
