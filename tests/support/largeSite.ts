import { choose } from "../../src/Edits/ChoiceEdits";
import { bindDevice, moveDevice } from "../../src/Edits/DeviceEdits";
import { createGroup } from "../../src/Edits/GroupEdits";
import { judgeBatteryAtRest, judgeTest, recordWholeCheck } from "../../src/Edits/HealthEdits";
import { addLogEntry, addReading, addTestResult, saveDefaults } from "../../src/Edits/HistoryEdits";
import { recordDrift, recordHeld, recordSync } from "../../src/Edits/ObservationEdits";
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
  for (const id of groupIds)
    choose(draft, draft.group(id), { mode: "time", time: EVENING, photo: DUSK, powerMode: "medium" });
  for (const n of range(lamps)) {
    const id = bindDevice(draft, mac(n), name(n));
    moveDevice(draft, id, groupIds[0]!);
    recordSync(draft, mac(n));
    recordHeld(draft, draft.device(id), {
      schedule: EVENING,
      powerMode: "medium",
      clock: recordDrift(draft, mac(n), 0),
      mesh: { groupId: groupIds[0]!, address: n },
    });
    const defaults = {
      firmware: "2.4.1",
      batteryCutOffV: 10.8,
      batteryChargeLimitV: 14.4,
      parameters: PARAMETERS,
    };
    saveDefaults(draft, draft.device(id), defaults);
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
        ? ({ verdict: "fail", peakCurrentA: 0, batteryV: 12.63 } as const)
        : ({ verdict: "pass", peakCurrentA: 2.345, batteryV: 12.41 } as const);
    for (let count = 0; count < KEPT_TESTS; count++)
      addTestResult(draft, id, { startedAt: draft.now, ...test });
    judgeBatteryAtRest(draft, mac(n), measured.batteryV, defaults);
    judgeTest(draft, draft.device(id), test);
    recordWholeCheck(draft, mac(n), draft.now);
    for (const command of ["timeSchedule", "readSettings"] as const)
      addLogEntry(draft, draft.device(id), { command, status: "ok", error: null });
  }
  return groupIds[0]!;
}
