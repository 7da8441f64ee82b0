import { z } from "zod";

import { KEPT_LOG_ENTRIES, KEPT_READINGS, KEPT_TESTS } from "../Lamps/Limits";
import type { LogEntry, TestResult } from "../Lamps/Records";
import type { SiteDraft, Site } from "../Lamps/Site";

export const INTERRUPTED = "Interrupted";
const CO2_KG_PER_KWH = 0.785;

export interface Measurements {
  batteryV: number;
  loadW: number;
  energyKWh: number;
  co2Kg: number | null;
  panelV: number | null;
  raw: string;
}

export interface LampDefaults {
  firmware: string;
  /** Label and value with its unit, since each kind of controller has parameters of its own. */
  parameters: Record<string, string>;
}

export function addLogEntry(draft: SiteDraft, entry: Omit<LogEntry, "id" | "sentAt">): string {
  const id = draft.newId();
  draft.put("commandLog", id, { id, ...entry, sentAt: draft.now });
  for (const oldest of draft.site.commandLog.keys()) {
    if (draft.site.commandLog.size <= KEPT_LOG_ENTRIES) break;
    draft.remove("commandLog", oldest);
  }
  return id;
}

export function closeLogEntry(draft: SiteDraft, id: string, end: Pick<LogEntry, "status" | "error">): void {
  const entry = draft.site.commandLog.get(id);
  if (entry) draft.put("commandLog", id, { ...entry, ...end });
}

/** At start-up, an open entry can only be one that the app's last run left behind. */
export function closeInterruptedEntries(draft: SiteDraft): void {
  for (const { id, status } of draft.site.commandLog.values()) {
    if (status === "pending") closeLogEntry(draft, id, { status: "failed", error: INTERRUPTED });
  }
}

/** Newest first. */
export function logOf(site: Site, deviceIds: ReadonlySet<string>): LogEntry[] {
  return [...site.commandLog.values()].filter((entry) => deviceIds.has(entry.deviceId)).reverse();
}

export function addReading(draft: SiteDraft, deviceId: string, measured: Measurements): void {
  const reading = {
    id: draft.newId(),
    takenAt: draft.now,
    ...measured,
    co2Kg: measured.co2Kg ?? measured.energyKWh * CO2_KG_PER_KWH,
    co2Estimated: measured.co2Kg === null,
  };
  const earlier = draft.site.readings.get(deviceId) ?? [];
  draft.put("readings", deviceId, [reading, ...earlier].slice(0, KEPT_READINGS));
}

export function addTestResult(draft: SiteDraft, deviceId: string, result: Omit<TestResult, "id">): void {
  const earlier = draft.site.testResults.get(deviceId) ?? [];
  draft.put("testResults", deviceId, [{ id: draft.newId(), ...result }, ...earlier].slice(0, KEPT_TESTS));
}

export function saveDefaults(
  draft: SiteDraft,
  deviceId: string,
  { firmware, parameters }: LampDefaults,
): void {
  draft.editDevice(deviceId, { firmware });
  draft.put("defaults", deviceId, { json: JSON.stringify(parameters), readAt: draft.now });
}

export function readParameters(json: string): [label: string, value: string][] {
  return Object.entries(z.record(z.string(), z.string()).parse(JSON.parse(json)));
}
