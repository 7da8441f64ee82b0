import { useConfirm } from "../../Components/ConfirmHost";
import { losingCustomTo } from "../../Lamps/LampStatus";
import type { Device } from "../../Lamps/Records";
import type { Owner } from "../../Lamps/Site";
import { someNames } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";

/** Moves lamps into a group, after asking if that replaces settings of their own. Gives false on a no. */
export function useJoin(owner: Owner): (groupId: string, devices: Device[]) => Promise<boolean> {
  const { store, siteActions } = useEngine();
  const confirm = useConfirm();
  return async (groupId, devices) => {
    const group = store.site.groups.get(groupId);
    const losing = group ? losingCustomTo(store.site, group, devices) : [];
    const text = `The group's settings will replace those made for ${someNames(losing)} alone.`;
    if (losing.length > 0 && !(await confirm({ title: "Replace custom settings?", text, yes: "Replace" })))
      return false;
    await siteActions.join(
      groupId,
      devices.map(({ id }) => id),
      owner,
    );
    return true;
  };
}
