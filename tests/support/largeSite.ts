import { setMembership, bindDevice } from "../../src/Edits/DeviceEdits";
import { createGroup, wantPowerMode, wantSchedule } from "../../src/Edits/GroupEdits";
import { addLogEntry, addReading, addTestResult, saveDefaults } from "../../src/Edits/HistoryEdits";
import { KEPT_READINGS, KEPT_TESTS } from "../../src/Lamps/Limits";
import { saveSchedule } from "../../src/Lamps/Schedule";
import type { SiteDraft } from "../../src/Lamps/Site";
import { DUSK, EVENING, mac, range } from "./samples";

const PARAMETERS = {
  "Rated power": "30 W",
  "Battery cut-off": "10.8 V",
  "Charge limit": "14.4 V",
  "Dusk threshold": "5 V",
};

/** A site in long use: every lamp is confirmed in the first group, holds both schedules and has full histories. */
export function fillSite(draft: SiteDraft, lamps: number, groups: number, name = (n: number) => `Pole ${n}`) {
  const groupIds = range(groups).map((n) => createGroup(draft, `Street ${n}`));
  for (const id of groupIds) {
    wantSchedule(draft, id, EVENING, DUSK);
    wantPowerMode(draft, id, "medium");
  }
  draft.editGroup(groupIds[0]!, { lastMeshAddress: lamps });
  for (const n of range(lamps)) {
    const id = bindDevice(draft, mac(n), name(n));
    setMembership(draft, id, groupIds[0]!);
    for (const schedule of [DUSK, EVENING]) saveSchedule(draft, { type: "device", id }, schedule);
    draft.editDevice(id, { mode: "time", powerMode: "medium", meshAddress: n, lastSyncAt: draft.now });
    draft.editNotes(id, { syncUtcOffsetMin: draft.clock.utcOffsetMin(), acknowledgedAt: draft.now });
    saveDefaults(draft, id, { firmware: "2.4.1", parameters: PARAMETERS });
    const measured = {
      batteryV: 12.63,
      loadW: 29.7,
      energyKWh: 1234.567,
      co2Kg: null,
      panelV: 18.21,
      raw: "ab".repeat(20),
    };
    for (let count = 0; count < KEPT_READINGS; count++) addReading(draft, id, measured);
    for (let count = 0; count < KEPT_TESTS; count++)
      addTestResult(draft, id, { startedAt: draft.now, verdict: "timeout", peakCurrentA: 12.345 });
    for (const command of ["timeSchedule", "setClock"] as const) {
      addLogEntry(draft, { deviceId: id, command, status: "timeout", error: "Not in range or powered off" });
    }
  }
  return groupIds[0]!;
}
