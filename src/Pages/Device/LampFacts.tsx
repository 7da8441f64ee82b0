import type { ReactElement } from "react";

import { FactCard } from "../../Components/Cards";
import { unjudgedParts } from "../../Lamps/LampHealth";
import type { Device } from "../../Lamps/Records";
import { groupOf, observationsOf, verdictsOf, type Site } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { dateTime, describeCorrection, dateOfVerdict } from "../../Wording/Phrases";

/** Its figures are on Test and Read Data. */
export function LampFacts({ site, device }: { site: Site; device: Device }): ReactElement {
  const { hwIdFormat } = useEngine().protocol;
  const { check } = verdictsOf(site, device.hwId);
  const { syncedAt, answeredAt, firmware, correctedDrift: drift } = observationsOf(site, device.hwId);
  const unjudged = unjudgedParts(site, device);
  return (
    <FactCard
      facts={[
        ["Last check", check ? dateOfVerdict(check) : "Never", check?.isReported ? "faint" : "text"],
        unjudged.length > 0 && ["Not judged", `The ${unjudged.join(" and the ")}`, "amber"],
        !!drift && ["Clock corrected", `${describeCorrection(drift)} · ${dateTime(drift.at)}`],
        ["Last sync", syncedAt ? dateTime(syncedAt) : "Never"],
        ["Last answer", answeredAt ? dateTime(answeredAt) : "Never"],
        ["Group", groupOf(site, device)?.name ?? "None"],
        [hwIdFormat.label, device.hwId],
        ["Firmware", firmware ?? "Unknown"],
      ]}
    />
  );
}
