import { MAX_TEXT_FROM_LAMP } from "./Limits";
import { scheduleSchema, type PowerMode, type Schedule } from "./Records";
import { fitsTheNight } from "./Schedule";

// What a lamp can tell, whatever its protocol. `null` is a figure that it did not measure.

export interface Measurements {
  batteryV: number | null;
  loadW: number | null;
  energyKWh: number | null;
  co2Kg: number | null;
  panelV: number | null;
  /** The reply's bytes, in hex. */
  raw: string;
}

export interface LampDefaults {
  firmware: string;
  batteryCutOffV: number | null;
  batteryChargeLimitV?: number | null;
  /** Label and value with its unit, since each kind of controller has parameters of its own. */
  parameters: Record<string, string>;
}

export interface TestSample {
  lit: boolean;
  currentA: number | null;
  voltageV: number | null;
}

/** The battery's voltage at the last reading and the last test of one piece of work. */
export type BatteryFigures = Partial<Record<"reading" | "test", { volts: number; isUnderLoad: boolean }>>;

export interface MeshPlace {
  address: number;
  /** A lamp knows its mesh by a number that only the protocol can match to a group. */
  isMeshOf(groupId: string): boolean;
}

/** `null` is a setting that the lamp does not have. */
export interface SettingsReport {
  schedule: Schedule | null;
  powerMode: PowerMode | null;
  mesh: MeshPlace | null;
  localTime: number | null;
}

export const NOT_MEASURED = "Not measured";

/** Far above any street lamp, and below what a register full of ones decodes to. */
const HIGHEST_PLAUSIBLE = { V: 300, A: 30, W: 3000, kWh: 1e6, kg: 1e6 };

export function plausible(value: number | null, unit: keyof typeof HIGHEST_PLAUSIBLE): number | null {
  return value !== null && value >= 0 && value <= HIGHEST_PLAUSIBLE[unit] ? value : null;
}

export function plausibleMeasurements(measured: Measurements): Measurements {
  return {
    batteryV: plausible(measured.batteryV, "V"),
    loadW: plausible(measured.loadW, "W"),
    energyKWh: plausible(measured.energyKWh, "kWh"),
    co2Kg: plausible(measured.co2Kg, "kg"),
    panelV: plausible(measured.panelV, "V"),
    raw: measured.raw,
  };
}

export function plausibleDefaults(defaults: LampDefaults): LampDefaults {
  return {
    firmware: cleanLampText(defaults.firmware),
    batteryCutOffV: plausible(defaults.batteryCutOffV, "V"),
    batteryChargeLimitV: plausible(defaults.batteryChargeLimitV ?? null, "V"),
    parameters: defaults.parameters,
  };
}

/** A schedule that no form could have made is as good as none. */
export function usableSchedule(schedule: Schedule | null): Schedule | undefined {
  return schedule && scheduleSchema.safeParse(schedule).success && fitsTheNight(schedule)
    ? schedule
    : undefined;
}

/** Without padding, control characters, or the marks that stand for bytes which were no text. */
export function cleanLampText(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cf}\uFFFD]/gu, "")
    .trim()
    .slice(0, MAX_TEXT_FROM_LAMP);
}
