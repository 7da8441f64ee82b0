import type { Device } from "../Lamps/Records";
import { foldText, wordsOf } from "../Lamps/Search";
import { someNames } from "../Wording/Phrases";

export const RANGE_ENDS = ["From", "To"] as const;
export type RangeEnd = (typeof RANGE_ENDS)[number];
export type TypedRange = Record<RangeEnd, string>;

export interface RangeProblem {
  end: RangeEnd;
  text: string;
  /** More typing may still mend it. */
  isUnfinished: boolean;
  isAmbiguous?: boolean;
}

export interface RangeReading {
  lamps: Device[];
  problem?: RangeProblem;
}

/** Best first: all of a name's parts were typed, or its last ones, or some. */
const FITS: ((name: string, typed: string) => boolean)[] = [
  (name, typed) => name === typed,
  (name, typed) => name.endsWith(typed),
  (name, typed) => name.includes(`${typed} `),
];

/** Gives the function that reads a range of these lamps, which are in the order of their list. */
export function createRangeReader(lamps: Device[]): (typed: TypedRange) => RangeReading {
  let keys: string[] | undefined;
  const keyOf = (name: string): string => ` ${wordsOf(name)}`;

  const placeOf = (end: RangeEnd, typed: string): number | RangeProblem => {
    const which = end === "From" ? "first" : "last";
    if (typed === "") return { end, text: `${end}: type the ${which} lamp's name.`, isUnfinished: true };
    const [key, names] = [keyOf(typed), (keys ??= lamps.map(({ name }) => keyOf(name)))];
    const fitting = FITS.map((fits) => lamps.filter((_, place) => fits(names[place] ?? "", key)));
    const found = fitting.find((some) => some.length > 0) ?? [];
    const exact = found.filter(({ name }) => foldText(name) === foldText(typed));
    const [only, ...others] = exact.length > 0 ? exact : found;
    if (only && others.length === 0) return lamps.indexOf(only);
    const text = only
      ? `${end}: “${typed}” fits ${others.length + 1} lamps (${someNames([only, ...others])}). Type more of the name, narrow the list with Search, or tick the lamps.`
      : `${end}: no lamp in this list is named “${typed}”.`;
    return {
      end,
      text,
      isAmbiguous: only !== undefined,
      isUnfinished: !only && names.some((name) => name.includes(key)),
    };
  };

  return ({ From, To }) => {
    if ((From + To).trim() === "") return { lamps: [] };
    const [first, last] = [placeOf("From", From.trim()), placeOf("To", To.trim())];
    if (typeof first !== "number") return { lamps: [], problem: first };
    if (typeof last !== "number") return { lamps: [], problem: last };
    return { lamps: lamps.slice(Math.min(first, last), Math.max(first, last) + 1) };
  };
}
