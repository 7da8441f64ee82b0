// An order is the user's say that a lamp gets a setting, whatever it has been given meanwhile.

import { followsClock, wasSyncedInFuture } from "../Lamps/LampStatus";
import { intendedValue, wantedValue } from "../Lamps/LightingValues";
import { LIGHTING_SETTINGS, type Device, type LightingSetting } from "../Lamps/Records";
import { groupOf, notesOf } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import { setHeldValue } from "./ScheduleEdits";

/** Ends the lamp's own setting in favour of its group's. */
export function orderGroupValue(draft: SiteDraft, device: Device, setting: LightingSetting): void {
  const { alsoExpected } = notesOf(draft.site, device.id)[setting];
  draft.editSettingNotes(device.id, setting, {
    isOrdered: wantedValue(draft.site, groupOf(draft.site, device), setting) !== undefined,
    own: undefined,
    alsoExpected: alsoExpected && { value: alsoExpected.value },
  });
}

export function orderClockSync(draft: SiteDraft, deviceId: string): void {
  draft.editSettingNotes(deviceId, "clock", { isOrdered: true });
}

export function orderMeshJoin(draft: SiteDraft, deviceId: string): void {
  draft.editSettingNotes(deviceId, "mesh", { isOrdered: true });
  draft.editNotes(deviceId, { isLeaving: undefined });
}

/** "Use the group's settings". */
export function orderAllOfGroup(draft: SiteDraft, deviceId: string): void {
  for (const setting of LIGHTING_SETTINGS) orderGroupValue(draft, draft.device(deviceId), setting);
  orderMeshJoin(draft, deviceId);
}

/** For a lamp that cannot be asked what it holds. A doubted value that it is not meant to have is forgotten. */
export function orderEverythingAgain(draft: SiteDraft, device: Device): void {
  const notes = notesOf(draft.site, device.id);
  for (const setting of LIGHTING_SETTINGS) {
    if (intendedValue(draft.site, device, setting))
      draft.editSettingNotes(device.id, setting, { isOrdered: true });
    else if (notes[setting].doubt) {
      setHeldValue(draft, device.id, setting, undefined);
      draft.editNotes(device.id, { [setting]: {} });
    }
  }
  draft.editSettingNotes(
    device.id,
    "mesh",
    device.groupId === null ? { doubt: undefined } : { isOrdered: true },
  );
}

/** Stored, because a sync lies in the future only until the corrected clock catches up with it. */
export function orderSyncsAfterClockCorrection(draft: SiteDraft): void {
  const { site } = draft;
  const now = draft.clock.now();
  for (const device of site.devices.values()) {
    if (wasSyncedInFuture(device, notesOf(site, device.id), now) && followsClock(site, device))
      orderClockSync(draft, device.id);
  }
}
