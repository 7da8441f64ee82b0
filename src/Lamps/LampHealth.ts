import type { Findings } from "./Records";
import { findingsOf, type Site } from "./Site";

const LOW_BATTERY_MARGIN = 1.05;

const HEALTH_FAULTS = ["dark", "notAnswering", "lowBattery", "wontKeepSettings"] as const;

/** A reason to send somebody to the pole. */
export interface HealthFault {
  kind: (typeof HEALTH_FAULTS)[number];
  foundAt: string;
}

export function isBatteryLow({ battery, batteryCutOffV }: Findings): boolean {
  if (!battery || batteryCutOffV === undefined) return false;
  // In whole millivolts, so that a battery exactly at the limit is not under it by a rounding error.
  return Math.round(battery.volts * 1000) < Math.round(batteryCutOffV * LOW_BATTERY_MARGIN * 1000);
}

/** Worst first. */
export function healthFaultsOf(site: Site, deviceId: string): HealthFault[] {
  const findings = findingsOf(site, deviceId);
  const dates: Record<HealthFault["kind"], string | undefined> = {
    dark: findings.test?.verdict === "fail" ? findings.test.startedAt : undefined,
    notAnswering: findings.notAnsweringAt,
    lowBattery: isBatteryLow(findings) ? findings.battery?.at : undefined,
    wontKeepSettings: Object.values(findings.unkept ?? {})
      .map(({ at }) => at)
      .sort()
      .at(-1),
  };
  return HEALTH_FAULTS.flatMap((kind) => (dates[kind] === undefined ? [] : { kind, foundAt: dates[kind] }));
}
