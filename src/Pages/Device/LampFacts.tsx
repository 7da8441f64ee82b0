import type { ReactElement } from "react";

import { FactCard, type Fact } from "../../Components/Cards";
import { unjudgedParts } from "../../Lamps/LampHealth";
import type { Verdict } from "../../Lamps/Observations";
import type { Device } from "../../Lamps/Records";
import { groupOf, observationsOf, verdictsOf, type Site } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { dateTime, VERDICT_NAMES, volts, describeCorrection, dateOfVerdict } from "../../Wording/Phrases";

function verdictFact(label: string, verdict: Verdict | undefined, outcome?: string): Fact {
  if (!verdict) return [label, "Never"];
  const text = [outcome, dateOfVerdict(verdict)].filter(Boolean).join(" · ");
  return [label, text, verdict.isFault ? "bad" : verdict.isReported ? "faint" : undefined];
}

function batteryFacts(label: string, verdict: Verdict | undefined): Fact[] {
  return verdict?.figure === undefined ? [] : [verdictFact(label, verdict, volts(verdict.figure))];
}

function healthFacts(site: Site, device: Device): Fact[] {
  const { check, light, batteryAtRest, batteryUnderLoad } = verdictsOf(site, device.hwId);
  const { correctedDrift } = observationsOf(site, device.hwId);
  const unjudged = unjudgedParts(site, device);
  const facts: Fact[] = [
    verdictFact("Last check", check),
    verdictFact("Last test", light, VERDICT_NAMES[light?.isFault ? "fail" : "pass"]),
    ...batteryFacts("Battery at rest", batteryAtRest),
    ...batteryFacts("Battery under load", batteryUnderLoad),
  ];
  if (unjudged.length > 0) facts.push(["Not judged", `The ${unjudged.join(" and the ")}`, "amber"]);
  if (correctedDrift)
    facts.push(["Clock corrected", `${describeCorrection(correctedDrift)} · ${dateTime(correctedDrift.at)}`]);
  return facts;
}

export function LampFacts({ site, device }: { site: Site; device: Device }): ReactElement {
  const { hwIdFormat } = useEngine().protocol;
  const { syncedAt, answeredAt, firmware } = observationsOf(site, device.hwId);
  return (
    <FactCard
      facts={[
        ...healthFacts(site, device),
        ["Last sync", syncedAt ? dateTime(syncedAt) : "Never"],
        ["Last answer", answeredAt ? dateTime(answeredAt) : "Never"],
        ["Group", groupOf(site, device)?.name ?? "None"],
        [hwIdFormat.label, device.hwId],
        ["Firmware", firmware ?? "Unknown"],
      ]}
    />
  );
}
