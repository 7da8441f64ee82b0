// An order is this phone's say that a lamp gets what is chosen, whatever it has been given meanwhile.

import { doubtAbout, isUnsure, lampNeeds, wasSyncedInFuture } from "../Lamps/LampNeeds";
import { LIGHTING_SETTINGS, type Device, type LightingSetting, type Setting } from "../Lamps/Records";
import { notesOf, observationsOf } from "../Lamps/Site";
import { sameValue } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";

export function setOrder(draft: SiteDraft, hwId: string, setting: Setting, isOrdered: boolean): void {
  const { orderedAt } = notesOf(draft.site, hwId);
  if (isOrdered || orderedAt?.[setting] !== undefined)
    draft.editNotes(hwId, {
      orderedAt: { ...orderedAt, [setting]: isOrdered ? draft.dateFor(hwId) : undefined },
    });
}

/** A lamp that is known to hold the value stays owed nothing. */
export function orderUnlessHeld(draft: SiteDraft, deviceId: string, setting: LightingSetting): void {
  const device = draft.device(deviceId);
  const { chosen, observed } = lampNeeds(draft, device)[setting];
  const isHeld = !doubtAbout(observed) && sameValue(observed.value, chosen.value);
  setOrder(draft, device.hwId, setting, chosen.value !== undefined && !isHeld);
}

/** While a join is ordered, so is any setting that its contact finds to differ. Leaving orders nothing new. */
export function orderJoin(draft: SiteDraft, deviceId: string): void {
  const { hwId, groupId } = draft.device(deviceId);
  draft.editNotes(hwId, { leaveSentAt: undefined });
  setOrder(draft, hwId, "mesh", groupId !== null);
  const { orderedAt } = notesOf(draft.site, hwId);
  for (const setting of LIGHTING_SETTINGS)
    if (groupId !== null || orderedAt?.[setting] !== undefined) orderUnlessHeld(draft, deviceId, setting);
}

/** Also what it is known to hold. Where nobody has chosen a value, one that is in doubt is forgotten. */
export function orderEverything(draft: SiteDraft, device: Device): void {
  orderJoin(draft, device.id);
  const needs = lampNeeds(draft, device);
  for (const setting of [...LIGHTING_SETTINGS, "mesh"] as const) {
    const need = needs[setting];
    if (need.chosen.value) setOrder(draft, device.hwId, setting, true);
    else if (need.state !== "owed" && need.state !== "elsewhere" && isUnsure(need))
      draft.editObservations(device.hwId, { [setting]: undefined });
  }
}

/** Stored, because a sync lies in the future only until the corrected clock catches up with it. */
export function orderSyncsAfterClockCorrection(draft: SiteDraft): void {
  const { site, context } = draft;
  for (const device of site.devices.values()) {
    if (!wasSyncedInFuture(observationsOf(site, device.hwId), context.now)) continue;
    const { state, isOrdered } = lampNeeds(draft, device).clock;
    if (state === "owed" && !isOrdered) setOrder(draft, device.hwId, "clock", true);
  }
}
