import type { ReactElement } from "react";

import { FactCard, type Fact } from "../../Components/Cards";
import { unjudgedParts } from "../../Lamps/LampHealth";
import { doubtAbout, type Doubt } from "../../Lamps/LampNeeds";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { Observation, Verdict } from "../../Lamps/Observations";
import type { Device } from "../../Lamps/Records";
import { groupOf, observationsOf, verdictsOf, type Site } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { latest } from "../../Time/Dates";
import {
  CLOCK_NOT_SET,
  dateTime,
  driftText,
  figure,
  MODE_NAMES,
  POWER_MODE_NAMES,
  VERDICT_NAMES,
  volts,
} from "../../Wording/Phrases";
import { describeMeshPlace } from "../../Wording/StatusText";

const DOUBT_TEXTS: Record<Doubt, string> = {
  unanswered: "unsure, no answer",
  file: "reported by a file",
  damage: "unsure, record damaged",
  removal: "reported by a file",
};

function heldFact(label: string, observed: Observation<unknown>, value: string | null | undefined): Fact {
  const doubt = doubtAbout(observed);
  const text = value ?? (observed.value === null ? "None" : "Unknown");
  return doubt
    ? [label, `${text} (${DOUBT_TEXTS[doubt]})`, doubt === "file" ? "faint" : "bad"]
    : [label, text];
}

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
  if (correctedDrift) {
    const { seconds, at } = correctedDrift;
    const error = seconds === null ? CLOCK_NOT_SET : `Was ${driftText(seconds)}`;
    facts.push(["Clock corrected", `${error} · ${dateTime(at)}`]);
  }
  return facts;
}

export function LampFacts({ site, lamp }: { site: Site; lamp: LampSummary }): ReactElement {
  const { hwIdFormat } = useEngine().protocol;
  const { device, status } = lamp;
  const { schedule, powerMode, clock, mesh } = status.needs;
  const { syncedAt, answeredAt, firmware } = observationsOf(site, device.hwId);
  const mode = schedule.observed.value?.mode;
  const output = powerMode.observed.value;
  return (
    <>
      <FactCard title="Health" facts={healthFacts(site, device)} />
      <FactCard
        title="What it holds"
        facts={[
          heldFact("Schedule", schedule.observed, mode && MODE_NAMES[mode]),
          heldFact("Output", powerMode.observed, output && POWER_MODE_NAMES[output]),
          heldFact("Last sync", clock.observed, syncedAt ? dateTime(syncedAt) : "Never"),
          ["Mesh", describeMeshPlace(status), mesh.observed.doubt && "bad"],
        ]}
      />
      <FactCard
        title="Controller"
        facts={[
          ["Group", groupOf(site, device)?.name ?? "None"],
          [hwIdFormat.label, device.hwId],
          ["Firmware", firmware ?? "Unknown"],
          ["Last answer", answeredAt ? dateTime(answeredAt) : "Never"],
        ]}
      />
    </>
  );
}
