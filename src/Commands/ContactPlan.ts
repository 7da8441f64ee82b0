import { isUnsure, type LampNeeds } from "../Lamps/LampNeeds";
import { mayBeSentUnread } from "../Lamps/OverwriteRules";
import { SETTINGS, type Setting } from "../Lamps/Records";
import type { SettingValues } from "../Lamps/Values";
import type { Request } from "../Protocol/LampProtocol";

/** How far one contact has come. */
export interface ContactState {
  /** To be written even if the lamp is known to hold them. */
  forced: Set<Setting>;
  /** Not to be sent again, since the lamp refused, ignored or dropped a write. */
  skipped: ReadonlyMap<Setting, unknown>;
  /** Acknowledged and not read back yet. */
  acknowledged: ReadonlyMap<Setting, unknown>;
  /** What its last read-back gave. */
  told?: "settings" | "clock" | "nothing";
}

const REQUESTS: { [S in Setting]: (value: SettingValues[S]) => Request } = {
  schedule: (schedule) =>
    schedule.mode === "time" ? { command: "timeSchedule", schedule } : { command: "photoSchedule", schedule },
  powerMode: (powerMode) => ({ command: "powerMode", powerMode }),
  clock: () => ({ command: "setClock" }),
  mesh: ({ groupId, address }) => ({ command: "meshAdd", groupId: groupId ?? "", address: address ?? 0 }),
};

/** The one map from settings to commands. Only the mesh can be chosen as none. */
export function requestFor<S extends Setting>(setting: S, value: SettingValues[S] | null): Request {
  return value === null ? { command: "meshLeave" } : REQUESTS[setting](value);
}

/** The next setting to write, or a read-back. Any contact delivers an owed leave, whatever its `scope`. */
export function nextStep(
  needs: LampNeeds,
  scope: readonly Setting[],
  { forced, skipped, acknowledged, told }: ContactState,
  canReadBack: boolean,
): Setting | "readBack" | undefined {
  const settings = SETTINGS.filter(
    (setting) => scope.includes(setting) || needs[setting].chosen.value === null,
  );
  const isOpenQuestion = (setting: Setting): boolean =>
    isUnsure(needs[setting]) ||
    (setting !== "clock" && needs[setting].state === "owed" && !needs[setting].isOrdered);
  // Setting the clock of a lamp that cannot tell more would hide a reset, and a join would hide that it is new.
  const mustAsk = !canReadBack || needs.mesh.observed.value === undefined || settings.some(isOpenQuestion);
  if (!told && acknowledged.size === 0 && mustAsk) return "readBack";

  const toWrite = settings.find((setting) => {
    if (skipped.has(setting) || acknowledged.has(setting) || needs[setting].chosen.value === undefined)
      return false;
    if (forced.has(setting)) return true;
    return told === "settings" ? needs[setting].state === "owed" : mayBeSentUnread(needs, setting);
  });
  return toWrite ?? (!told || acknowledged.size > 0 ? "readBack" : undefined);
}
