import type { ReactElement } from "react";

import { FactCard, type Fact } from "../../Components/Cards";
import { isBatteryLow } from "../../Lamps/LampHealth";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { Doubt, Setting } from "../../Lamps/Records";
import { findingsOf, groupOf, notesOf, type Site } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { dateTime, MODE_NAMES, POWER_MODE_NAMES, VERDICT_NAMES, volts } from "../../Wording/Phrases";
import { describeMeshPlace } from "../../Wording/StatusText";

const DOUBT_TEXTS: Record<Doubt, string> = {
  unanswered: "unsure, no answer",
  file: "unsure, from a file",
  damage: "unsure, record damaged",
};

export function LampFacts({ site, lamp: { device } }: { site: Site; lamp: LampSummary }): ReactElement {
  const { hwIdFormat } = useEngine().protocol;
  const notes = notesOf(site, device.id);
  const findings = findingsOf(site, device.id);
  const held = (label: string, setting: Setting, value: string | null): Fact => {
    const { doubt, checkedAt } = notes[setting];
    if (doubt) return [label, `${value ?? "Unknown"} (${DOUBT_TEXTS[doubt]})`, "bad"];
    return [label, value ?? (checkedAt ? "None" : "Unknown")];
  };
  const { mode, powerMode, lastSyncAt, lastSeenAt } = device;
  const { test, battery } = findings;
  return (
    <>
      <FactCard
        title="What it holds"
        facts={[
          held("Schedule", "schedule", mode && MODE_NAMES[mode]),
          held("Output", "powerMode", powerMode && POWER_MODE_NAMES[powerMode]),
          held("Last sync", "clock", lastSyncAt ? dateTime(lastSyncAt) : "Never"),
          ["Mesh", describeMeshPlace(site, device), notes.mesh.doubt && "bad"],
        ]}
      />
      <FactCard
        title="Health"
        facts={[
          [
            "Last test",
            test ? `${VERDICT_NAMES[test.verdict]} · ${dateTime(test.startedAt)}` : "None",
            test?.verdict === "fail" ? "bad" : undefined,
          ],
          [
            "Battery",
            battery ? `${volts(battery.volts)} · ${dateTime(battery.at)}` : "Not read",
            isBatteryLow(findings) ? "bad" : undefined,
          ],
        ]}
      />
      <FactCard
        title="Controller"
        facts={[
          ["Group", groupOf(site, device)?.name ?? "None"],
          [hwIdFormat.label, device.hwId],
          ["Firmware", device.firmware ?? "Unknown"],
          ["Last answer", lastSeenAt ? dateTime(lastSeenAt) : "Never"],
        ]}
      />
    </>
  );
}
