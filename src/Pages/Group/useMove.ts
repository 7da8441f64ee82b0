import type { Destination } from "../../Commands/Actions/SiteActions";
import { useAsk } from "../../Components/ConfirmHost";
import { overridesAmong } from "../../Forms/SaveWarnings";
import { valuesOfGroup } from "../../Lamps/Overrides";
import type { Device } from "../../Lamps/Records";
import { useEngine } from "../../Providers/EngineProvider";
import { askBeforeChoice } from "../Control/askBeforeChoice";

/** Moves lamps, after asking if that replaces settings of their own. Gives false on Cancel. */
export function useMove(): (devices: Device[], destination: Destination) => Promise<boolean> {
  const { store, siteActions } = useEngine();
  const ask = useAsk();
  return async (devices, destination) => {
    const { site } = store;
    const settingsFromId = destination && ("id" in destination ? destination.id : destination.modelId);
    const values = valuesOfGroup(site, site.groups.get(settingsFromId ?? ""));
    const overrides = destination ? overridesAmong(store, devices, values) : [];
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
