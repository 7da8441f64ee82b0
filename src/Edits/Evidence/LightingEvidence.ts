import { heldValue, sameValue, wantedValue } from "../../Lamps/LightingValues";
import type { Device, LightingSetting, LightingValue, SettingNotes } from "../../Lamps/Records";
import { groupOf, notesOf, type Site } from "../../Lamps/Site";
import type { SiteDraft } from "../../Storage/SiteDraft";
import { setHeldValue } from "../ScheduleEdits";
import type { LightingWrite, SentWrite } from "./SettingWrite";
import { clearUnkept } from "./UnkeptSettings";

/** The lamp's own setting, now that it is known to hold `value`. */
function ownSettingAfter(
  site: Site,
  device: Device,
  setting: LightingSetting,
  value: LightingValue,
): SettingNotes["own"] {
  const { own, alsoExpected, isOrdered, checkedAt } = notesOf(site, device.id)[setting];
  const onRecord = heldValue(site, device, setting);
  if (sameValue(value, wantedValue(site, groupOf(site, device), setting))) return undefined;
  if (sameValue(value, own?.value)) return own;
  if (sameValue(value, alsoExpected?.value))
    return alsoExpected?.origin ? { value, origin: alsoExpected.origin } : own;
  const hasRecord = onRecord !== undefined || checkedAt !== undefined;
  return isOrdered || !hasRecord || sameValue(value, onRecord) ? own : { value, origin: "elsewhere" };
}

/** The lamp has acknowledged or reported this value. `undefined` is a blank. */
export function recordLighting(
  draft: SiteDraft,
  deviceId: string,
  setting: LightingSetting,
  value: LightingValue | undefined,
): void {
  const { site } = draft;
  const device = draft.device(deviceId);
  const notes = notesOf(site, deviceId)[setting];
  const own = value ? ownSettingAfter(site, device, setting, value) : notes.own;
  const intended = own?.value ?? wantedValue(site, groupOf(site, device), setting);
  const wasReset = !value && (notes.wasReset || heldValue(site, device, setting) !== undefined);
  setHeldValue(draft, deviceId, setting, value);
  draft.editNotes(deviceId, {
    [setting]: {
      checkedAt: draft.now,
      own,
      isOrdered: (notes.isOrdered && !sameValue(value, intended)) || undefined,
      wasReset: wasReset || undefined,
    },
  });
}

/** Gives false if the lamp has not kept the write that it just acknowledged. */
export function recordLightingReport(
  draft: SiteDraft,
  deviceId: string,
  setting: LightingSetting,
  reported: LightingValue | undefined,
  written: SentWrite<LightingWrite> | undefined,
): boolean {
  const isKept = !written || sameValue(reported, written.value);
  if (!isKept) {
    // Undoes the acknowledgement, unless the user has ordered something since.
    const { own, isOrdered } = written.notesBefore;
    if (!notesOf(draft.site, deviceId)[setting].isOrdered)
      draft.editSettingNotes(deviceId, setting, { own, isOrdered });
    setHeldValue(draft, deviceId, setting, reported);
  } else if (reported && !sameValue(reported, heldValue(draft.site, draft.device(deviceId), setting))) {
    clearUnkept(draft, deviceId, setting, "dropped");
  }
  recordLighting(draft, deviceId, setting, reported);
  return isKept;
}
