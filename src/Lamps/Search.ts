import type { LampSummary } from "./LampSummary";
import type { Group } from "./Records";

/** Letter case, accents and runs of spaces make no difference. */
function foldText(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").replace(/\s+/g, " ").trim().toLowerCase();
}

function foldHwId(text: string): string {
  return text.replace(/[\s:.-]/g, "").toLowerCase();
}

/** Gives the function that finds groups by name, and lamps by name and then by hwId. */
export function createSiteSearch(
  groups: Group[],
  lamps: LampSummary[],
): (typed: string) => { groups: Group[]; lamps: LampSummary[] } {
  const entries = lamps.map((lamp) => ({
    lamp,
    name: foldText(lamp.device.name),
    hwId: foldHwId(lamp.device.hwId),
  }));
  return (typed) => {
    const [text, id] = [foldText(typed), foldHwId(typed)];
    const byName = entries.filter(({ name }) => name.includes(text));
    const byHwId = entries.filter(({ name, hwId }) => id !== "" && hwId.includes(id) && !name.includes(text));
    return {
      groups: groups.filter(({ name }) => foldText(name).includes(text)),
      lamps: [...byName, ...byHwId].map(({ lamp }) => lamp),
    };
  };
}
