import { choicesOf, chosenLighting, lightingOf, ownerOf } from "../Lamps/Choices";
import { lampNeeds } from "../Lamps/LampNeeds";
import { MODES, SETTINGS, type Device, type Group } from "../Lamps/Records";
import {
  COLLECTIONS_BY_HW_ID,
  devicesByHwId,
  groupOf,
  phoneNotesOf,
  segmentsKey,
  type Owner,
  type Site,
} from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import type { StoredPart } from "../Storage/StoredTables";
import { putChoices } from "./ChoiceEdits";
import { removeLampRecords } from "./DeviceEdits";
import { addBlankGroup, tellGroupNamesApart } from "./GroupEdits";
import { editObservation } from "./ObservationEdits";

/** Without a date, it is no choice, and any file's name replaces it. */
export const RECOVERED_GROUP_NAME = "Recovered group";

function idsWithSegments(site: Site, kind: Owner["kind"]): string[] {
  const prefix = segmentsKey({ kind, id: "" });
  return [...site.segments.keys()].flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
}

/** A group's id is all that its members and schedules need. Its mode is not guessed between two schedules. */
function restoreLostGroups(draft: SiteDraft): Set<string> {
  const { site } = draft;
  const named = [
    ...[...site.devices.values()].flatMap(({ groupId }) => groupId ?? []),
    ...idsWithSegments(site, "group"),
  ];
  const lostIds = new Set(named.filter((id) => !site.groups.has(id)));
  for (const id of lostIds) {
    addBlankGroup(draft, id, RECOVERED_GROUP_NAME);
    const { time, photo } = site.segments.get(segmentsKey({ kind: "group", id })) ?? {};
    if (!time || !photo) draft.editGroup(id, { mode: (time ?? photo)?.mode ?? null });
  }
  if (lostIds.size > 0) tellGroupNamesApart(draft);
  return lostIds;
}

function hasLostSchedule(site: Site, record: Group | Device | undefined): boolean {
  return !!record?.mode && !lightingOf(site, record, "schedule").value;
}

/** A lost schedule counts as never chosen, so that any file's is newer. */
function undateLostSchedules(draft: SiteDraft): void {
  for (const record of [...draft.site.groups.values(), ...draft.site.devices.values()]) {
    const choices = choicesOf(draft.site, record);
    for (const mode of MODES)
      if (!choices[mode] && record.chosenAt[mode])
        putChoices(draft, ownerOf(record), {}, { [mode]: undefined });
  }
}

function doubtLamp(draft: SiteDraft, device: Device, parts: Set<string>, lostGroupIds: Set<string>): void {
  const { site } = draft;
  const { hwId } = device;
  const lostChoices = parts.has("journal") || lostGroupIds.has(device.groupId ?? "");
  const lostRecord = (["observations", "lampNotes"] as const).some(
    (collection) => parts.has(collection) && !site[collection].has(hwId),
  );
  const lostSchedule = [device, groupOf(site, device)].some((owner) => hasLostSchedule(site, owner));
  // An order or a write was for a choice that may be lost, and an older one must not go out in its place.
  if (lostChoices || lostSchedule) {
    draft.editNotes(hwId, { orderedAt: undefined });
    for (const setting of SETTINGS) {
      const { chosen, observed } = lampNeeds(draft, device)[setting];
      const otherSeenAt = chosen.value === undefined ? undefined : observed.otherSeenAt;
      editObservation(draft, hwId, setting, { sent: undefined, otherSeenAt });
    }
  }
  // Nor must its group's schedule, in place of its own.
  if (hasLostSchedule(site, device))
    editObservation(draft, hwId, "schedule", { otherSeenAt: chosenLighting(site, device, "schedule").at });
  for (const setting of SETTINGS)
    if (lostChoices || lostRecord || (lostSchedule && setting === "schedule"))
      editObservation(draft, hwId, setting, { doubt: "damage" });
}

/** Makes what was intact whole again, and puts in doubt all that can no longer be proved. It chooses nothing. */
export function repairSite(draft: SiteDraft, damagedParts: StoredPart[]): void {
  const lostGroupIds = restoreLostGroups(draft);
  const parts = new Set<string>([...damagedParts, ...(lostGroupIds.size > 0 ? ["groups"] : [])]);
  if (parts.size === 0) return;
  undateLostSchedules(draft);
  for (const device of draft.site.devices.values()) doubtLamp(draft, device, parts, lostGroupIds);
  draft.editPhoneNotes({
    damagedParts: [...new Set([...(phoneNotesOf(draft.site).damagedParts ?? []), ...parts])],
  });
}

/** Until then, what was known of a lost lamp waits for an import to bring the lamp back. */
export function dismissDamage(draft: SiteDraft): void {
  const { site } = draft;
  const bound = devicesByHwId(site);
  for (const collection of COLLECTIONS_BY_HW_ID)
    for (const hwId of [...site[collection].keys()]) if (!bound.has(hwId)) draft.remove(collection, hwId);
  for (const [hwId, { mesh }] of site.observations)
    if (!bound.has(hwId) && mesh?.value) draft.put("observations", hwId, { mesh });
  const ids = [
    ...[site.readings, site.defaults, site.testResults].flatMap((records) => [...records.keys()]),
    ...[...site.commandLog.values()].map(({ deviceId }) => deviceId),
    ...idsWithSegments(site, "lamp"),
  ];
  removeLampRecords(draft, new Set(ids.filter((id) => !site.devices.has(id))));
  draft.editPhoneNotes({ damagedParts: undefined });
}
