import type { ReactElement } from "react";

import type { Finding } from "../Lamps/LampHealth";
import type { LampSummary } from "../Lamps/LampSummary";
import { useEngine } from "../Providers/EngineProvider";
import { dayWithYear } from "../Wording/Phrases";
import { describeFinding } from "../Wording/StatusText";
import { Notice } from "./Cards";
import { FINDING_ICONS, StatusLabel } from "./StatusLabels";

/** A lamp's reasons for a visit, each with its date. */
export function Findings({ lamp: { device, findings } }: { lamp: LampSummary }): ReactElement[] {
  const { site } = useEngine().store;
  return findings.map((finding) => (
    <StatusLabel
      key={finding.kind}
      tone={finding.kind === "notCheckedYet" ? "amber" : "bad"}
      icon={FINDING_ICONS[finding.kind]}
      word={describeFinding(site, device, finding)}
      detail={dayWithYear(finding.foundAt)}
    />
  ));
}

interface FindingsNoticeProps {
  lamp: LampSummary;
  only?: (finding: Finding) => boolean;
}

export function FindingsNotice({ lamp, only = Boolean }: FindingsNoticeProps): ReactElement | null {
  const findings = lamp.findings.filter(only);
  return findings.length === 0 ? null : (
    <Notice tone="bad" icon="wrench-outline" title="Needs a visit">
      <Findings lamp={{ ...lamp, findings }} />
    </Notice>
  );
}
