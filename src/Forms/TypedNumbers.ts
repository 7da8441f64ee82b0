const DIGIT = /\p{Nd}/u;

/** Unicode has each script's digits in a run that starts at its zero. */
function valueOfDigit(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}

/** Digits of any script and full-width signs become plain ones, and the marks of writing direction go. */
export function tidy(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, (digit) => String(valueOfDigit(digit)))
    .trim()
    .toLowerCase();
}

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
