import type { LampDefaults, Measurements } from "../Lamps/LampReports";
import { KEPT_LOG_ENTRIES, KEPT_READINGS, KEPT_TESTS } from "../Lamps/Limits";
import type { Device, LogEntry, TestResult } from "../Lamps/Records";
import { observationsOf } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";

export const INTERRUPTED = "Interrupted";
const CO2_KG_PER_KWH = 0.785;

export type LogEnding = Pick<LogEntry, "status" | "error">;

export function addLogEntry(
  draft: SiteDraft,
  device: Device,
  entry: LogEnding & Pick<LogEntry, "command">,
): string {
  const id = draft.newId();
  const groupId = device.groupId ?? observationsOf(draft.site, device.hwId).mesh?.value?.groupId ?? undefined;
  draft.put("commandLog", id, { id, deviceId: device.id, groupId, ...entry, sentAt: draft.now });
  draft.keepNewest("commandLog", KEPT_LOG_ENTRIES);
  return id;
}

export function closeLogEntry(draft: SiteDraft, id: string, ending: LogEnding): void {
  const entry = draft.site.commandLog.get(id);
  if (entry) draft.put("commandLog", id, { ...entry, ...ending });
}

/** At start-up, an open entry can only be one that the app's last run left behind. */
export function closeInterruptedEntries(draft: SiteDraft): void {
  for (const { id, status } of draft.site.commandLog.values()) {
    if (status === "pending") closeLogEntry(draft, id, { status: "failed", error: INTERRUPTED });
  }
}

export function addReading(draft: SiteDraft, deviceId: string, measured: Measurements): void {
  const { energyKWh, co2Kg } = measured;
  const estimate = co2Kg === null && energyKWh !== null ? energyKWh * CO2_KG_PER_KWH : null;
  const reading = {
    id: draft.newId(),
    takenAt: draft.dateFor(draft.device(deviceId).hwId),
    ...measured,
    co2Kg: co2Kg ?? estimate,
    co2Estimated: estimate !== null,
  };
  const earlier = draft.site.readings.get(deviceId) ?? [];
  draft.put("readings", deviceId, [reading, ...earlier].slice(0, KEPT_READINGS));
}

/** No number of timeouts pushes out the last verdict that was measured. */
export function addTestResult(draft: SiteDraft, deviceId: string, result: Omit<TestResult, "id">): void {
  const history = [{ id: draft.newId(), ...result }, ...(draft.site.testResults.get(deviceId) ?? [])];
  const lastMeasured = history.findIndex(({ verdict }) => verdict !== "timeout");
  history.splice(lastMeasured === KEPT_TESTS ? KEPT_TESTS - 1 : KEPT_TESTS, 1);
  draft.put("testResults", deviceId, history);
}

export function saveDefaults(draft: SiteDraft, { id, hwId }: Device, defaults: LampDefaults): void {
  const { firmware, parameters, ...limits } = defaults;
  draft.editObservations(hwId, { firmware: firmware || undefined, answeredAt: draft.dateFor(hwId) });
  draft.put("defaults", id, { json: JSON.stringify(parameters), readAt: draft.now, ...limits });
}
