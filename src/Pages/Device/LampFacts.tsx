import type { ReactElement } from "react";

import { FactCard, type Fact } from "../../Components/Cards";
import { unjudgedParts } from "../../Lamps/LampHealth";
import type { Verdict } from "../../Lamps/Observations";
import type { Device } from "../../Lamps/Records";
import { groupOf, observationsOf, verdictsOf, type Site } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { latest } from "../../Time/Dates";
import { dateTime, figure, VERDICT_NAMES, volts, describeCorrection } from "../../Wording/Phrases";

function verdictFact(label: string, { isFault, isReported, at }: Verdict, outcome?: string): Fact {
  const text = [outcome, `${isReported ? "reported " : ""}${dateTime(at)}`].filter(Boolean).join(" · ");
  return [label, text, isFault ? "bad" : isReported ? "faint" : undefined];
}

function lightFact(light: Verdict | undefined): Fact {
  if (!light) return ["Last test", "None"];
  const current = light.figure === undefined ? "" : `, ${figure(light.figure, 2, "A")}`;
  return verdictFact("Last test", light, VERDICT_NAMES[light.isFault ? "fail" : "pass"] + current);
}

function batteryFact(label: string, verdict: Verdict): Fact {
  const word = verdict.isFault ? "Low" : "Not low";
  return verdictFact(label, verdict, verdict.figure === undefined ? word : volts(verdict.figure));
}

/** A reading is not judged unless the lamp has told both a voltage and its cut-off. */
function batteryFacts(site: Site, { id, hwId }: Device): Fact[] {
  const { batteryAtRest: atRest, batteryUnderLoad: underLoad } = verdictsOf(site, hwId);
  const reading = site.readings.get(id)?.[0];
  const isUnjudged = reading && reading.takenAt > latest(atRest?.at, underLoad?.at);
  if (isUnjudged) return [["Battery", `${volts(reading.batteryV)} · ${dateTime(reading.takenAt)}`]];
  return [
    ...(atRest ? [batteryFact("Battery at rest", atRest)] : []),
    ...(underLoad ? [batteryFact("Battery under load", underLoad)] : []),
  ];
}

function healthFacts(site: Site, device: Device): Fact[] {
  const { check, light } = verdictsOf(site, device.hwId);
  const { correctedDrift } = observationsOf(site, device.hwId);
  const unjudged = unjudgedParts(site, device);
  const facts: Fact[] = [check ? verdictFact("Last check", check) : ["Last check", "Never"]];
  if (unjudged.length > 0) facts.push(["Not judged", `The ${unjudged.join(" and the ")}`, "amber"]);
  facts.push(lightFact(light), ...batteryFacts(site, device));
  if (correctedDrift) facts.push(["Clock corrected", describeCorrection(correctedDrift)]);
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
