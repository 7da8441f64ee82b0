import { fallbackLampName } from "./Names";
import type { Device } from "./Records";
import type { Site } from "./Site";

/** Poles are numbered in turn, or by twos along one side of a road. */
const LONGEST_STEP = 2;

function partsOf(device: Device | undefined): { stem: string; digits: string; tail: string } {
  const name = device && device.name !== fallbackLampName(device.hwId) ? device.name : "";
  const [, stem = "Pole ", digits = "0", tail = ""] = /^(.*?)(\d{1,9})(\D*)$/.exec(name) ?? [];
  return { stem, digits, tail };
}

/** What the installer most likely wants next: after Pole 9 and Pole 7, Pole 5 in the same group. */
export function suggestBinding(site: Site): { name: string; groupId: string | null } {
  const devices = [...site.devices.values()];
  const [before, { stem, digits, tail }] = [partsOf(devices.at(-2)), partsOf(devices.at(-1))];
  const lastStep = Number(digits) - Number(before.digits);
  const isSeries = devices.length > 1 && before.stem === stem && before.tail === tail;
  const step = isSeries && lastStep !== 0 && Math.abs(lastStep) <= LONGEST_STEP ? lastStep : 1;
  const padded = devices.map(partsOf).filter((each) => each.stem === stem && /^0\d/.test(each.digits));
  const width = padded.some((each) => each.digits.length === digits.length) ? digits.length : 0;
  const taken = new Set(devices.map((device) => device.name));
  const freeName = (by: number): string | undefined => {
    for (let number = Number(digits) + by; number > 0; number += by) {
      const name = stem + String(number).padStart(width, "0") + tail;
      if (!taken.has(name)) return name;
    }
    return undefined;
  };
  return { name: freeName(step) ?? freeName(1) ?? "", groupId: devices.at(-1)?.groupId ?? null };
}
