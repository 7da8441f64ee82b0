import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ActionRow } from "../../Components/Rows";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { GroupOrSite } from "../../Lamps/Target";
import { needVisitText } from "../../Wording/Phrases";
import { Restore } from "../Control/Restore";
import type { Navigator } from "../Routes";

interface LampAlertsProps {
  target: GroupOrSite;
  lamps: LampSummary[];
  /** The page's name. */
  back: string;
}

/** Leads to the lamps that no walk puts right. */
export function LampAlerts({ target, lamps, back }: LampAlertsProps): ReactElement {
  const navigation = useNavigation<Navigator>();
  const toVisit = lamps.filter(({ findings }) => findings.length > 0).length;
  return (
    <>
      {toVisit > 0 && (
        <ActionRow
          icon="wrench-outline"
          tone="bad"
          testID={target.kind === "site" ? "site-needs-visit" : "needs-visit"}
          label={needVisitText(toVisit)}
          onPress={() => navigation.navigate("NeedsVisit", { target, back })}
        />
      )}
      <Restore target={target} lamps={lamps} />
    </>
  );
}
