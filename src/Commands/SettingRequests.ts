import type { SettingWrite } from "../Edits/Evidence/SettingWrite";
import { intendedValue } from "../Lamps/LightingValues";
import { meshAddressFor } from "../Lamps/MeshAddress";
import type { Device, Setting } from "../Lamps/Records";
import { notesOf, type Site } from "../Lamps/Site";
import type { LampProtocol, Request } from "../Protocol/LampProtocol";

/** The one map from settings to commands. */
export function requestFor(write: SettingWrite): Request {
  if (write.setting === "clock") return { command: "setClock" };
  if (write.setting === "mesh")
    return write.place ? { command: "meshAdd", ...write.place } : { command: "meshLeave" };
  const { value } = write;
  if (typeof value === "string") return { command: "powerMode", powerMode: value };
  return value.mode === "time"
    ? { command: "timeSchedule", schedule: value }
    : { command: "photoSchedule", schedule: value };
}

/** The write that gives the lamp what it is meant to have, if it is meant to have anything. */
export function intendedWrite(site: Site, device: Device, setting: Setting): SettingWrite | undefined {
  const { groupId } = device;
  if (setting === "clock") return { setting };
  if (setting === "mesh")
    return groupId === null
      ? undefined
      : { setting, place: { groupId, address: meshAddressFor(site, device, groupId) } };
  const value = intendedValue(site, device, setting);
  return value && { setting, value };
}

export const MESH_LEAVE: SettingWrite = { setting: "mesh", place: null };

/** As far as is known. A lamp that refused is asked again all the same. */
export function canReadBack(site: Site, protocol: LampProtocol, deviceId: string | undefined): boolean {
  return protocol.canReadSettings && !notesOf(site, deviceId ?? "").refusesReadBack;
}
