import { lightingOf, ownerOf } from "../Lamps/Choices";
import { SETTINGS } from "../Lamps/Records";
import { devicesByHwId, groupOf, phoneNotesOf, segmentsKey, type Owner, type Site } from "../Lamps/Site";
import type { StoredPart } from "../Storage/StoredTables";
import type { SiteDraft } from "../Storage/SiteDraft";
import { putChoices } from "./ChoiceEdits";
import { removeLampRecords } from "./DeviceEdits";
import { addBlankGroup, tellGroupNamesApart } from "./GroupEdits";
import { editObservation } from "./ObservationEdits";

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
    addBlankGroup(draft, id, "Recovered group");
    const { time, photo } = site.segments.get(segmentsKey({ kind: "group", id })) ?? {};
    if (!time || !photo) draft.editGroup(id, { mode: (time ?? photo)?.mode ?? null });
  }
  if (lostIds.size > 0) tellGroupNamesApart(draft);
  return lostIds;
}

/** A lost schedule counts as never chosen, so that any file's is newer. Gives the keys of their owners. */
function undateLostSchedules(draft: SiteDraft): Set<string> {
  const losers = new Set<string>();
  for (const record of [...draft.site.groups.values(), ...draft.site.devices.values()]) {
    const key = segmentsKey(ownerOf(record));
    if (draft.site.segments.has(key)) continue;
    if (record.mode && !lightingOf(draft.site, record, "schedule").value) losers.add(key);
    putChoices(draft, ownerOf(record), {}, { time: undefined, photo: undefined });
  }
  return losers;
}

/** Makes what was intact whole again, and puts in doubt all that can no longer be proved. It chooses nothing. */
export function repairSite(draft: SiteDraft, damagedParts: StoredPart[]): void {
  const lostGroupIds = restoreLostGroups(draft);
  const parts = new Set<string>([...damagedParts, ...(lostGroupIds.size > 0 ? ["groups"] : [])]);
  if (parts.size === 0) return;
  const lostSchedules = parts.has("segments") ? undateLostSchedules(draft) : new Set<string>();
  const { site } = draft;
  for (const device of site.devices.values()) {
    const group = groupOf(site, device);
    const lostItsBasis =
      parts.has("journal") ||
      lostGroupIds.has(device.groupId ?? "") ||
      (parts.has("observations") && !site.observations.has(device.hwId));
    const lostSchedule = [device, group].some(
      (each) => each && lostSchedules.has(segmentsKey(ownerOf(each))),
    );
    // An order was for a choice that may be lost, and an older one must not go out in its place.
    if (lostItsBasis || lostSchedule) draft.editNotes(device.hwId, { orderedAt: undefined });
    for (const setting of lostItsBasis ? SETTINGS : lostSchedule ? (["schedule"] as const) : [])
      editObservation(draft, device.hwId, setting, { doubt: "damage" });
  }
  draft.editPhoneNotes({
    damagedParts: [...new Set([...(phoneNotesOf(site).damagedParts ?? []), ...parts])],
  });
}

/** Until then, what was known of a lost lamp waits for an import to bring the lamp back. */
export function dismissDamage(draft: SiteDraft): void {
  const { site } = draft;
  const bound = devicesByHwId(site);
  for (const collection of ["observations", "verdicts", "lampNotes"] as const) {
    for (const [hwId, record] of [...site[collection]]) {
      if (bound.has(hwId)) continue;
      if ("mesh" in record && record.mesh?.value) draft.put("observations", hwId, { mesh: record.mesh });
      else draft.remove(collection, hwId);
    }
  }
  const ids = [site.readings, site.defaults, site.testResults].flatMap((records) => [...records.keys()]);
  removeLampRecords(
    draft,
    new Set([...ids, ...idsWithSegments(site, "lamp")].filter((id) => !site.devices.has(id))),
  );
  draft.editPhoneNotes({ damagedParts: undefined });
}
