import type { Destination } from "../../Commands/Actions/SiteActions";
import { useAsk } from "../../Components/ConfirmHost";
import { sortByName } from "../../Lamps/Names";
import { overrideOf, valuesAfterMove } from "../../Lamps/Overrides";
import type { Device } from "../../Lamps/Records";
import { useEngine } from "../../Providers/EngineProvider";
import { askBeforeChoice } from "../Control/askBeforeChoice";

/** Moves lamps, after asking if that replaces settings of their own. Gives false on Cancel. */
export function useMove(): (devices: Device[], destination: Destination) => Promise<boolean> {
  const { store, siteActions } = useEngine();
  const ask = useAsk();
  return async (devices, destination) => {
    const { site, context } = store;
    const settingsFromId = destination && ("id" in destination ? destination.id : destination.modelId);
    const group = site.groups.get(settingsFromId ?? "");
    const overrides = sortByName(destination ? devices : []).flatMap(
      (device) => overrideOf(site, device, valuesAfterMove(site, device, group), context) ?? [],
    );
    const answer = await askBeforeChoice(ask, { yes: "Move anyway", overrides });
    if (!answer) return false;
    await siteActions.move(
      devices.map(({ id }) => id),
      destination,
      answer,
    );
    return true;
  };
}
