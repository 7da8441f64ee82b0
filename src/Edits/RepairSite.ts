import {
  bareValue,
  heldSchedule,
  heldValue,
  sameValue,
  wantedSchedule,
  wantedValue,
} from "../Lamps/LightingValues";
import { freeGroupName } from "../Lamps/Names";
import { LIGHTING_SETTINGS, SETTINGS, type Device, type Setting } from "../Lamps/Records";
import { storedSchedule } from "../Lamps/Schedule";
import { groupOf, membersOf, phoneNotesOf, type Site } from "../Lamps/Site";
import type { StoredPart } from "../Storage/SiteBuilder";
import type { SiteDraft } from "../Storage/SiteDraft";
import { removeLampRecords } from "./DeviceEdits";
import { addBlankGroup } from "./GroupEdits";

function scheduleOwnerIds(site: Site, type: "group" | "device"): string[] {
  return [...site.timeSegments.keys(), ...site.photoSegments.keys()].flatMap((key) =>
    key.startsWith(`${type}:`) ? key.slice(type.length + 1) : [],
  );
}

/** A group's id is all that its members and schedules need, so a lost group comes back under it. */
function restoreLostGroups(draft: SiteDraft): Set<string> {
  const { site } = draft;
  const named = [
    ...[...site.devices.values()].flatMap(({ groupId }) => groupId ?? []),
    ...scheduleOwnerIds(site, "group"),
  ];
  const lostIds = new Set(named.filter((id) => !site.groups.has(id)));
  for (const id of lostIds) {
    addBlankGroup(draft, id, freeGroupName(draft.site, "Recovered group", id));
    const members = membersOf(site, id);
    const mostlyPhoto = members.filter(({ mode }) => mode === "photo").length > members.length / 2;
    if (mostlyPhoto || !storedSchedule(site, { type: "group", id }, "time"))
      draft.editGroup(id, { mode: "photo" });
  }
  return lostIds;
}

/** Without its notes or its group's wishes, a lamp's different value may be its own, so nothing overwrites it unasked. */
function keepDifferentValues(draft: SiteDraft, device: Device): void {
  for (const setting of LIGHTING_SETTINGS) {
    const held = heldValue(draft.site, device, setting);
    const wanted = wantedValue(draft.site, groupOf(draft.site, device), setting);
    if (held && wanted && !sameValue(held, wanted))
      draft.editSettingNotes(device.id, setting, {
        own: { value: bareValue(held), origin: "alone" },
        isOrdered: undefined,
      });
  }
}

function mayHaveLostSchedule(site: Site, device: Device): boolean {
  const group = groupOf(site, device);
  return (
    (group !== undefined && !wantedSchedule(site, group)) ||
    (device.mode !== null && !heldSchedule(site, device))
  );
}

/** Makes what was intact whole again, and puts in doubt all that can no longer be proved. */
export function repairSite(draft: SiteDraft, damagedParts: StoredPart[]): void {
  const lostGroupIds = restoreLostGroups(draft);
  const parts = new Set<string>([...damagedParts, ...(lostGroupIds.size > 0 ? ["groups"] : [])]);
  if (parts.size === 0) return;
  const { site } = draft;
  for (const device of site.devices.values()) {
    const lostItsBasis = !site.lampNotes.has(device.id) || lostGroupIds.has(device.groupId ?? "");
    if (lostItsBasis) keepDifferentValues(draft, device);
    const lostSchedule =
      (parts.has("timeSegments") || parts.has("photoSegments")) && mayHaveLostSchedule(site, device);
    const doubted: readonly Setting[] =
      lostItsBasis || parts.has("journal") ? SETTINGS : lostSchedule ? ["schedule"] : [];
    for (const setting of doubted) draft.editSettingNotes(device.id, setting, { doubt: "damage" });
  }
  draft.editPhoneNotes({
    damagedParts: [...new Set([...(phoneNotesOf(site).damagedParts ?? []), ...parts])],
  });
}

/** Until then, a lost lamp's history waits for an import to bring the lamp back. */
export function dismissDamage(draft: SiteDraft): void {
  const { site } = draft;
  const ids = [site.lampNotes, site.findings, site.readings, site.defaults, site.testResults].flatMap(
    (records) => [...records.keys()],
  );
  removeLampRecords(
    draft,
    new Set([...ids, ...scheduleOwnerIds(site, "device")].filter((id) => !site.devices.has(id))),
  );
  draft.editPhoneNotes({ damagedParts: undefined });
}
