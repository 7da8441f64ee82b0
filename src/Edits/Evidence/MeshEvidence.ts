import type { MeshPlace } from "../../Lamps/LampReports";
import { losersOfAddressClashes } from "../../Lamps/MeshAddress";
import { membersOf, notesOf } from "../../Lamps/Site";
import type { SiteDraft } from "../../Storage/SiteDraft";
import { changeGroupOnList, oweLeave } from "../DeviceEdits";
import type { MeshWrite } from "./SettingWrite";
import { clearUnkept } from "./UnkeptSettings";

export function markAddressClashes(draft: SiteDraft, groupId: string): void {
  const losers = losersOfAddressClashes(draft.site, groupId);
  for (const { id } of membersOf(draft.site, groupId))
    draft.editNotes(id, { hasAddressClash: losers.has(id) || undefined });
}

/** The lamp has acknowledged or reported this place. `null` is no mesh. */
export function recordMeshPlace(draft: SiteDraft, deviceId: string, place: MeshPlace | null): void {
  const { hwId, groupId, meshAddress } = draft.device(deviceId);
  const { mesh, isLeaving } = notesOf(draft.site, deviceId);
  const leave = draft.site.owedLeaves.get(hwId);
  const isInOwnMesh = groupId !== null && place !== null && place.isMeshOf(groupId);
  const isInFormerMesh =
    !isInOwnMesh &&
    place !== null &&
    leave !== undefined &&
    (leave.groupId === null || place.isMeshOf(leave.groupId));
  const hasRecord = groupId === null || meshAddress !== null || mesh.checkedAt !== undefined;
  const isInOtherMesh = place !== null && !isInOwnMesh && !isInFormerMesh && hasRecord && !mesh.isOrdered;
  const wasReset =
    place === null && groupId !== null && !isLeaving && (mesh.wasReset || meshAddress !== null);

  if (!isInFormerMesh) draft.remove("owedLeaves", hwId);
  else if (leave.meshAddress !== place.address)
    oweLeave(draft, hwId, { ...leave, meshAddress: place.address });
  draft.editDevice(deviceId, { meshAddress: isInOwnMesh ? place.address : null });
  draft.editNotes(deviceId, {
    mesh: {
      checkedAt: draft.now,
      isOrdered: (mesh.isOrdered && !isInOwnMesh) || undefined,
      wasReset: wasReset || undefined,
    },
    isInOtherMesh: isInOtherMesh || undefined,
  });
  if (isLeaving && !isInOwnMesh) changeGroupOnList(draft, deviceId, null);
  if (groupId !== null) markAddressClashes(draft, groupId);
}

export function recordMeshWrite(draft: SiteDraft, deviceId: string, { place }: MeshWrite): void {
  const { hwId, groupId } = draft.device(deviceId);
  // The lamp may have been moved while the join was in the air.
  if (place && place.groupId !== groupId)
    oweLeave(draft, hwId, { groupId: place.groupId, meshAddress: place.address });
  draft.editDevice(deviceId, { meshAddress: null });
  recordMeshPlace(
    draft,
    deviceId,
    place && { address: place.address, isMeshOf: (id) => id === place.groupId },
  );
}

/** Gives false if the lamp has not kept the join or leave that it just acknowledged. */
export function recordMeshReport(
  draft: SiteDraft,
  deviceId: string,
  reported: MeshPlace | null,
  written: MeshWrite | undefined,
): boolean {
  const sent = written?.place;
  const isKept =
    !written || (sent ? reported?.address === sent.address && reported.isMeshOf(sent.groupId) : !reported);
  if (!isKept) {
    // Wherever it is, it is there by its own fault and not by another phone's doing.
    draft.editDevice(deviceId, { meshAddress: null });
    if (reported)
      oweLeave(draft, draft.device(deviceId).hwId, { groupId: null, meshAddress: reported.address });
  }
  recordMeshPlace(draft, deviceId, reported);
  const { groupId, meshAddress } = draft.device(deviceId);
  const { hasAddressClash, isLeaving } = notesOf(draft.site, deviceId);
  const isWhereItBelongs =
    groupId === null ? !reported : meshAddress !== null && !hasAddressClash && !isLeaving;
  if (isKept && isWhereItBelongs) clearUnkept(draft, deviceId, "mesh", "dropped");
  return isKept;
}
