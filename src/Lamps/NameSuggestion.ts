import { fallbackLampName } from "./Names";
import { membersOf, type Site } from "./Site";

/** Poles are numbered in turn, or by twos along one side of a road. */
const LONGEST_STEP = 2;

/** Its numbers are at the odd places. */
function partsOf(name: string): string[] {
  return name.split(/(\d{1,9})/);
}

/** The place of the one number in which two names differ, if that is all. */
function changedPlace(a: string[], b: string[]): number | undefined {
  const [place, other] = a.flatMap((part, each) => (part === b[each] ? [] : each));
  return a.length === b.length && other === undefined && place !== undefined && place % 2 === 1
    ? place
    : undefined;
}

/** The last name, the place of the number that has been changing, and by how much it last did. */
function seriesOf([last = partsOf("Pole 0"), ...earlier]: string[][]): [
  parts: string[],
  place: number,
  step: number,
] {
  // After Pole 12 and Pole 13, Pole 13a stands outside the series.
  const withoutLetter = [...last.slice(0, -1), last.at(-1)?.replace(/^\p{L}$/u, "") ?? ""];
  for (const parts of [last, withoutLetter])
    for (const before of earlier) {
      const place = changedPlace(parts, before);
      if (place !== undefined) return [parts, place, Number(parts[place]) - Number(before[place])];
    }
  return [last, last.length - 2, 1];
}

/** What the installer most likely wants next in this group: after Pole 9 and Pole 7, Pole 5. */
export function suggestName(site: Site, groupId: string | null): string {
  const members = membersOf(site, groupId);
  const lamps = members.length > 0 ? members : [...site.devices.values()];
  const numbered = lamps.filter(({ name, hwId }) => /\d/.test(name) && name !== fallbackLampName(hwId));
  const names = numbered.map(({ name }) => partsOf(name)).reverse();
  const [parts, place, step] = seriesOf(names);
  const digits = parts[place] ?? "";
  const isPadded = names.some(
    (each) => each[0] === parts[0] && each[place]?.length === digits.length && /^0\d/.test(each[place]),
  );
  const taken = new Set(lamps.map(({ name }) => name));
  const freeName = (by: number): string | undefined => {
    for (let number = Number(digits) + by; number > 0; number += by) {
      const name = parts
        .map((part, each) =>
          each === place ? String(number).padStart(isPadded ? digits.length : 0, "0") : part,
        )
        .join("");
      if (!taken.has(name)) return name;
    }
    return undefined;
  };
  return freeName(step !== 0 && Math.abs(step) <= LONGEST_STEP ? step : 1) ?? freeName(1) ?? "";
}
