import type { Destination } from "../../Commands/Actions/SiteActions";
import { sortByName } from "../../Lamps/Names";
import { overrideOf, valuesAfterMove } from "../../Lamps/Overrides";
import type { Device } from "../../Lamps/Records";
import { useEngine } from "../../Providers/EngineProvider";
import { askBeforeChoice } from "../Control/askBeforeChoice";

/** Moves lamps, after asking if that replaces settings of their own. Gives false on Cancel. */
export function useMove(): (devices: Device[], destination: Destination) => Promise<boolean> {
  const { store, siteActions } = useEngine();
  return async (devices, destination) => {
    const { site } = store;
    const settingsFromId = destination && ("id" in destination ? destination.id : destination.modelId);
    const group = site.groups.get(settingsFromId ?? "");
    const overrides = sortByName(destination ? devices : []).flatMap(
      (device) => overrideOf(store, device, valuesAfterMove(site, device, group)) ?? [],
    );
    const answer = await askBeforeChoice(site, { yes: "Move anyway", overrides });
    if (!answer) return false;
    await siteActions.move(
      devices.map(({ id }) => id),
      destination,
      answer,
    );
    return true;
  };
}
