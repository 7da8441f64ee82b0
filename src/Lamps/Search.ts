import type { Device, Group } from "./Records";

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

/** Letter case, accents and runs of spaces make no difference. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").replace(/\s+/g, " ").trim().toLowerCase();
}

/** Words and numbers alone, so that "hr 5" is "HR-005" and "pole7" is "Pole 7". */
export function wordsOf(name: string): string {
  const parts = foldText(tidy(name)).match(/\d+|\p{L}+/gu) ?? [name.trim()];
  return parts.map((part) => part.replace(/^0+(?=\d)/, "")).join(" ");
}

function foldHwId(text: string): string {
  return text.replace(/[\s:.-]/g, "").toLowerCase();
}

export function findGroups(groups: Group[], typed: string): Group[] {
  return groups.filter(({ name }) => foldText(name).includes(foldText(typed)));
}

/** Gives the function that finds lamps by name or by `alsoBy`, and after those by hwId. */
export function createLampSearch(
  lamps: Device[],
  alsoBy: (device: Device) => string = () => "",
): (typed: string) => Device[] {
  let entries: { device: Device; name: string; hwId: string }[] | undefined;
  return (typed) => {
    const [text, id] = [foldText(typed), foldHwId(typed)];
    if (text === "") return lamps;
    entries ??= lamps.map((device) => ({
      device,
      name: foldText(`${alsoBy(device)} ${device.name}`),
      hwId: foldHwId(device.hwId),
    }));
    const byName = entries.filter(({ name }) => name.includes(text));
    const byHwId = entries.filter(({ name, hwId }) => id !== "" && hwId.includes(id) && !name.includes(text));
    return [...byName, ...byHwId].map(({ device }) => device);
  };
}
