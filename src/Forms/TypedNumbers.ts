import { tidy } from "../Lamps/Search";

/** Minutes since midnight for "18:30", "18.30", "1830", "18" or "6:30 pm". "7:5" could mean two times. */
export function readTimeOfDay(text: string): number | undefined {
  const match = /^(\d{1,2}?)(?: *[:.,٫h]? *(\d\d))? *(?:([ap])\.?m\.?)?$/.exec(tidy(text));
  if (!match) return undefined;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return undefined;
  return (half ? (hour % 12) + (half === "p" ? 12 : 0) : hour) * 60 + minute;
}

/** A whole number, with or without its unit. */
export function readWholeNumber(text: string, unit: string): number | undefined {
  const digits = new RegExp(`^0*(\\d{1,6}) *(?:${unit})?$`).exec(tidy(text))?.[1];
  return digits === undefined ? undefined : Number(digits);
}
