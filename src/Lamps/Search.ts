import type { Device, Group } from "./Records";

/** Letter case, accents and runs of spaces make no difference. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").replace(/\s+/g, " ").trim().toLowerCase();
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
