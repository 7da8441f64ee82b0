import { choose } from "../../src/Edits/ChoiceEdits";
import { bindDevice, moveDevice } from "../../src/Edits/DeviceEdits";
import { createGroup } from "../../src/Edits/GroupEdits";
import { judgeBattery, judgeLight, recordCheck } from "../../src/Edits/HealthEdits";
import { addLogEntry, addReading, addTestResult, saveDefaults } from "../../src/Edits/HistoryEdits";
import { recordDrift, recordHeld, recordSync } from "../../src/Edits/ObservationEdits";
import {
  KEPT_EARLIER_SCHEDULES,
  KEPT_FORMER_HW_IDS,
  KEPT_OLDER_CHOICES,
  KEPT_OWED_LEAVES,
  KEPT_READINGS,
  KEPT_REMOVALS,
  KEPT_SENT_VALUES,
  KEPT_TESTS,
  MAX_TEXT_FROM_LAMP,
} from "../../src/Lamps/Limits";
import { VERDICT_KINDS } from "../../src/Lamps/Observations";
import { DATED_FIELDS, SETTINGS } from "../../src/Lamps/Records";
import { removalKey, segmentsKey } from "../../src/Lamps/Site";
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
    const reading = { volts: measured.batteryV, isUnderLoad: false };
    judgeBattery(
      draft,
      mac(n),
      { reading, test: { volts: test.batteryV, isUnderLoad: test.verdict === "pass" } },
      defaults,
    );
    judgeLight(draft, mac(n), test);
    recordCheck(draft, mac(n), draft.now);
    for (const command of ["timeSchedule", "readSettings"] as const)
      addLogEntry(draft, draft.device(id), { command, status: "ok", error: null });
  }
  return groupIds[0]!;
}

/** Gives every record all the fields that it can have, with ids as long as the site's own. */
export function makeRecordsLargest(draft: SiteDraft) {
  const at = draft.now;
  const groupId = [...draft.site.groups.keys()][0]!;
  const text = "語".repeat(MAX_TEXT_FROM_LAMP);
  const each = <Key extends string, Value>(keys: readonly Key[], value: Value) =>
    Object.fromEntries(keys.map((key) => [key, value]));
  const [time, photo] = [EVENING, DUSK].map((schedule) => ({
    ...schedule,
    segments: schedule.segments.map((segment) => ({ id: groupId, ...segment })),
  })) as [typeof EVENING, typeof DUSK];
  const choices = {
    mode: "photo" as const,
    powerMode: "intelligent" as const,
    chosenAt: each(DATED_FIELDS, at),
    olderChoices: range(KEPT_OLDER_CHOICES).map(() => ({ checksum: -(2 ** 31), until: at })),
  };
  const sent = Object.fromEntries(range(KEPT_SENT_VALUES).map((n) => [-2e9 - n, at]));
  const history = { at, heardAt: at, since: at, otherSeenAt: at, factoryAt: at, sent };
  const worst = <Value>(value: Value) => ({
    value,
    lost: value,
    ...history,
    doubt: "unanswered" as const,
    unkeptAt: at,
  });
  const place = { groupId, address: 65_535 };

  for (const id of [...draft.site.groups.keys()]) {
    draft.editGroup(id, choices);
    draft.put("segments", segmentsKey({ kind: "group", id }), { time, photo });
    draft.put("earlierSchedules", id, {
      replaced: range(KEPT_EARLIER_SCHEDULES).map(() => ({ schedule: DUSK, from: at, until: at })),
      lastSave: { id, before: photo, after: photo },
    });
  }
  for (const device of [...draft.site.devices.values()]) {
    const { id, hwId } = device;
    draft.editDevice(id, { ...choices, formerHwIds: range(KEPT_FORMER_HW_IDS).map(() => hwId) });
    draft.put("segments", segmentsKey({ kind: "lamp", id }), { time, photo });
    const drift = { seconds: -999_999_999, at };
    draft.put("observations", hwId, {
      schedule: worst(photo),
      powerMode: worst("intelligent"),
      clock: { ...worst(-720), lost: undefined },
      mesh: worst(place),
      firmware: text,
      answeredAt: at,
      syncedAt: at,
      drift,
      correctedDrift: drift,
    });
    draft.put(
      "verdicts",
      hwId,
      each(VERDICT_KINDS, { isFault: false, at, figure: 12.345, isReported: true }),
    );
    draft.put("lampNotes", hwId, {
      orderedAt: each(SETTINGS, at),
      leaveSentAt: at,
      refusesReadBack: true,
      lastFailure: { reason: text, at },
      walk: { outcome: "answered", at },
    });
    for (let count = 0; count < 3; count++)
      addLogEntry(draft, device, { command: "photoSchedule", status: "failed", error: text });
  }
  for (const n of range(KEPT_OWED_LEAVES))
    draft.put("observations", mac(10_000 + n), { mesh: { value: place, ...history } });
  for (const n of range(KEPT_REMOVALS)) draft.put("removals", removalKey("group", `${groupId}${n}`), { at });
}
