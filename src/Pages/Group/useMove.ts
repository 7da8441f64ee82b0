import { useConfirm } from "../../Components/ConfirmHost";
import { wantedValue, withOwnSetting } from "../../Lamps/LightingValues";
import { LIGHTING_SETTINGS, type Device } from "../../Lamps/Records";
import type { GroupOrLamp } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { NAMES_IN_A_WARNING, someNames } from "../../Wording/Phrases";

/** Moves lamps into a group, after asking if that replaces settings of their own. Gives false on a no. */
export function useJoin(target: GroupOrLamp): (groupId: string, devices: Device[]) => Promise<boolean> {
  const { store, siteActions } = useEngine();
  const confirm = useConfirm();
  return async (groupId, devices) => {
    const { site } = store;
    const chosen = LIGHTING_SETTINGS.filter((setting) =>
      wantedValue(site, site.groups.get(groupId), setting),
    );
    const losing = withOwnSetting(site, devices, chosen);
    const text = `The group's settings will replace the custom settings of ${someNames(losing, NAMES_IN_A_WARNING)}.`;
    if (losing.length > 0 && !(await confirm({ title: "Replace custom settings?", text, yes: "Replace" })))
      return false;
    await siteActions.join(
      groupId,
      devices.map(({ id }) => id),
      target,
    );
    return true;
  };
}
