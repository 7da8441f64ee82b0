import { bindDevice, setMembership } from "../../src/Edits/DeviceEdits";
import { recordClockReport, recordClockSet } from "../../src/Edits/Evidence/ClockEvidence";
import { recordLighting } from "../../src/Edits/Evidence/LightingEvidence";
import { createGroup, wantPowerMode, wantSchedule } from "../../src/Edits/GroupEdits";
import { addLogEntry, addReading, addTestResult, saveDefaults } from "../../src/Edits/HistoryEdits";
import { KEPT_READINGS, KEPT_TESTS } from "../../src/Lamps/Limits";
import type { SiteDraft } from "../../src/Storage/SiteDraft";
import { DUSK, EVENING, mac, range } from "./samples";

const PARAMETERS = {
  "Rated power": "30 W",
  "Battery cut-off": "10.8 V",
  "Charge limit": "14.4 V",
  "Dusk threshold": "5 V",
};

/** A site in long use: every lamp is confirmed in the first group and has full histories, and every fourth is dark. */
export function fillSite(draft: SiteDraft, lamps: number, groups: number, name = (n: number) => `Pole ${n}`) {
  const groupIds = range(groups).map((n) => createGroup(draft, `Street ${n}`));
  for (const id of groupIds) {
    wantSchedule(draft, id, EVENING, DUSK);
    wantPowerMode(draft, id, "medium");
  }
  for (const n of range(lamps)) {
    const id = bindDevice(draft, mac(n), name(n));
    setMembership(draft, id, groupIds[0]!);
    recordLighting(draft, id, "schedule", EVENING);
    recordLighting(draft, id, "powerMode", "medium");
    recordClockSet(draft, id);
    recordClockReport(draft, id, 0, true);
    draft.editDevice(id, { meshAddress: n });
    draft.editNotes(id, { mesh: { checkedAt: draft.now } });
    saveDefaults(draft, id, { firmware: "2.4.1", batteryCutOffV: 10.8, parameters: PARAMETERS });
    const measured = {
      batteryV: 12.63,
      loadW: 29.7,
      energyKWh: 1234.567,
      co2Kg: 987.654,
      panelV: 18.21,
      raw: "ab".repeat(20),
    };
    for (let count = 0; count < KEPT_READINGS; count++) addReading(draft, id, measured);
    const test =
      n % 4 === 0
        ? ({ verdict: "fail", peakCurrentA: 0 } as const)
        : ({ verdict: "pass", peakCurrentA: 2.345 } as const);
    for (let count = 0; count < KEPT_TESTS; count++)
      addTestResult(draft, id, { startedAt: draft.now, ...test });
    for (const command of ["timeSchedule", "readSettings"] as const)
      addLogEntry(draft, draft.device(id), { command, status: "ok", error: null });
  }
  return groupIds[0]!;
}
