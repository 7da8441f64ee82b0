import { latest } from "../Time/Dates";
import type { Observation, Verdict } from "./Observations";
import { SETTINGS, type Device } from "./Records";
import { observationsOf, verdictsOf, type Site } from "./Site";

const CUT_OFF_MARGIN = 1.05;
/** A cold battery is charged higher. */
const CHARGE_MARGIN = 1.1;

/** Worst first. */
const FINDING_KINDS = [
  "dark",
  "notAnswering",
  "lowBattery",
  "batteryTooHigh",
  "wontKeepSettings",
  "notCheckedYet",
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** A reason to send somebody to the pole. */
export interface Finding {
  kind: FindingKind;
  foundAt: string;
  /** Known only from a file. */
  isReported: boolean;
}

export function isAboutBattery({ kind }: Finding): boolean {
  return kind === "lowBattery" || kind === "batteryTooHigh";
}

// In whole millivolts, so that a battery exactly at a limit is not past it by a rounding error.

export function isBatteryLow(volts: number, cutOffV: number): boolean {
  return Math.round(volts * 1000) < Math.round(cutOffV * CUT_OFF_MARGIN * 1000);
}

export function isBatteryTooHigh(volts: number, chargeLimitV: number): boolean {
  return Math.round(volts * 1000) > Math.round(chargeLimitV * CHARGE_MARGIN * 1000);
}

function unkeptVerdict({ unkeptAt, heardAt, value }: Observation<unknown> = {}): Verdict | undefined {
  if (unkeptAt === undefined) return undefined;
  return { isFault: true, at: unkeptAt, isReported: value !== undefined && heardAt === undefined };
}

/** Worst first. */
export function findingsOf(site: Site, { hwId, formerHwIds, chosenAt }: Device): Finding[] {
  const { light, batteryAtRest, batteryUnderLoad, batteryCharge, check, walkedPast, unchecked } = verdictsOf(
    site,
    hwId,
  );
  const observations = observationsOf(site, hwId);
  const sinceCheck = (verdict?: Verdict): Verdict | undefined =>
    latest(verdict?.at) > latest(check?.at) ? verdict : undefined;
  const missed = sinceCheck(walkedPast);
  const hasAnswered = missed !== undefined && latest(observations.answeredAt) > missed.at;
  const replaced =
    formerHwIds?.length && !check && chosenAt.hwId ? { isFault: true, at: chosenAt.hwId } : undefined;
  const evidence: Record<FindingKind, (Verdict | undefined)[]> = {
    dark: [light],
    notAnswering: hasAnswered ? [] : [missed],
    lowBattery: [batteryAtRest, batteryUnderLoad],
    batteryTooHigh: [batteryCharge],
    wontKeepSettings: SETTINGS.map((setting) => unkeptVerdict(observations[setting])),
    notCheckedYet: missed ? (hasAnswered ? [missed] : []) : [sinceCheck(unchecked), replaced],
  };
  return FINDING_KINDS.flatMap((kind) => {
    const faults = evidence[kind].filter((verdict) => verdict?.isFault);
    const foundAt = latest(...faults.map((fault) => fault?.at));
    return faults.length > 0 ? { kind, foundAt, isReported: faults.every((fault) => fault?.isReported) } : [];
  });
}

/** What the last check could not judge, for want of a figure or a limit. */
export function unjudgedParts(site: Site, { hwId }: Device): ("light" | "battery")[] {
  const { check, light, batteryAtRest, batteryUnderLoad } = verdictsOf(site, hwId);
  const judgedAt = { light: latest(light?.at), battery: latest(batteryAtRest?.at, batteryUnderLoad?.at) };
  return (["light", "battery"] as const).filter((part) => judgedAt[part] < latest(check?.at));
}
