import { format } from "date-fns/format";

import type { FindingKind } from "../Lamps/LampHealth";
import { NOT_MEASURED } from "../Lamps/LampReports";
import { MINUTES_PER_DAY } from "../Lamps/Limits";
import type { Drift, Verdict } from "../Lamps/Observations";
import type { Command, Device, Mode, PowerMode, Setting, TestResult } from "../Lamps/Records";
import { groupOf, type Site } from "../Lamps/Site";
import type { Target } from "../Lamps/Target";

export const MODE_NAMES: Record<Mode, string> = { time: "Time", photo: "Photo" };

export const POWER_MODE_NAMES: Record<PowerMode, string> = {
  high: "High",
  medium: "Medium",
  low: "Low",
  intelligent: "Intelligent",
};

/** In percent of the full output. */
export const POWER_CAPS: Partial<Record<PowerMode, number>> = { medium: 70, low: 40 };

export const SETTING_NAMES: Record<Setting, string> = {
  schedule: "schedule",
  powerMode: "power mode",
  clock: "clock",
  mesh: "place in the group",
};

export const COMMAND_NAMES: Record<Command, string> = {
  timeSchedule: "Time schedule",
  photoSchedule: "Photo schedule",
  powerMode: "Power mode",
  setClock: "Set clock",
  readClock: "Read clock",
  readData: "Read data",
  readDefaults: "Read defaults",
  startTest: "Start test",
  readTest: "Read test",
  meshAdd: "Mesh join",
  meshLeave: "Mesh leave",
  readSettings: "Read settings",
};

export const VERDICT_NAMES: Record<TestResult["verdict"], string> = {
  pass: "Pass",
  fail: "Fail",
  timeout: "Timeout",
};

export const FINDING_NAMES: Record<FindingKind, string> = {
  dark: "Dark",
  notAnswering: "Not answering",
  lowBattery: "Low battery",
  batteryTooHigh: "Battery too high",
  wontKeepSettings: "Won't keep settings",
  notCheckedYet: "Not checked yet",
};

export const CLOCK_NOT_SET = "Clock not set";

export function figure(value: number | null, decimals: number, unit: string): string {
  return value === null ? NOT_MEASURED : `${value.toFixed(decimals)} ${unit}`;
}

export function volts(value: number | null): string {
  return figure(value, 2, "V");
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function needVisitText(count: number): string {
  return `${count} ${count === 1 ? "needs" : "need"} a visit`;
}

export function nameOfTarget(site: Site, { kind, id }: Target): string {
  if (kind === "site") return "All lamps";
  return kind === "controller" ? id : ((kind === "group" ? site.groups : site.devices).get(id)?.name ?? "");
}

export function nameOfTargets(site: Site, targets: Target[]): string {
  return targets.length > 1
    ? `${targets.length} groups`
    : targets.map((target) => nameOfTarget(site, target)).join();
}

export function describePlace(site: Site, device: Device): string {
  return `${groupOf(site, device)?.name ?? "In no group"} · ${device.hwId}`;
}

export const NAMES_IN_A_WARNING = 20;

/** "Pole 1, Pole 2, Pole 3 and 9 more" */
export function someNames(named: { name: string }[], atMost = 3): string {
  const shown = named.slice(0, atMost).map(({ name }) => name);
  return shown.join(", ") + (named.length > shown.length ? ` and ${named.length - shown.length} more` : "");
}

/** Each with its group's name, if they are of several groups. */
export function lampNames(site: Site, entries: { device: Device }[]): string {
  const lamps = entries.map(({ device }) => device);
  const isMixed = lamps.some(({ groupId }) => groupId !== lamps[0]?.groupId);
  const named = lamps.map((lamp) => ({ name: `${lamp.name} (${groupOf(site, lamp)?.name ?? "no group"})` }));
  return someNames(isMixed ? named : lamps, NAMES_IN_A_WARNING);
}

export function timeOfDay(minute: number): string {
  const inDay = minute % MINUTES_PER_DAY;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

export function timeSpan(start: number, end: number): string {
  return `${timeOfDay(start)} to ${timeOfDay(end)}${end >= MINUTES_PER_DAY ? " next day" : ""}`;
}

export function duration(minutes: number): string {
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(" ") || "0 min";
}

export function dateTime(isoTime: string): string {
  return format(isoTime, "d MMM yyyy, HH:mm");
}

export function dayAndMonth(isoTime: string): string {
  return format(isoTime, "d MMM");
}

export function dayWithYear(isoTime: string): string {
  return format(isoTime, "d MMM yyyy");
}

export function dateTimeToSecond(isoTime: string): string {
  return format(isoTime, "d MMM yyyy, HH:mm:ss");
}

/** A local time is shown as it stands, untouched by the phone's zone and its daylight-saving gaps. */
export function localTimeText(localTime: number): string {
  return new Date(localTime).toISOString().replace("T", " ").replace(/\..*/, "");
}

const DRIFT_UNITS: [seconds: number, say: (count: number) => string][] = [
  [365.25 * 86400, (count) => counted(count, "year")],
  [86400, (count) => counted(count, "day")],
  [3600, (count) => `${count} h`],
  [60, (count) => `${count} min`],
  [1, (count) => `${count} s`],
];

/** In its two largest units: "5 min 2 s behind", "27 years 6 days behind". */
export function driftText(seconds: number): string {
  if (seconds === 0) return "0 s";
  let left = Math.abs(seconds);
  const largest = DRIFT_UNITS.findIndex(([size]) => left >= size);
  const parts = DRIFT_UNITS.slice(largest, largest + 2).flatMap(([size, say]) => {
    const count = Math.floor(left / size);
    left -= count * size;
    return count > 0 ? [say(count)] : [];
  });
  return `${parts.join(" ")} ${seconds < 0 ? "behind" : "ahead"}`;
}

export function describeCorrection({ seconds }: Drift): string {
  return `Was ${seconds === null ? "not set" : driftText(seconds)}`;
}

export function dateOfVerdict({ at, isReported }: Verdict): string {
  return `${isReported ? "Reported " : ""}${dateTime(at)}`;
}
