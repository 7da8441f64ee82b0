// The record of a write, from before its first frame to the lamp's word on it.

import type { Observation } from "../Lamps/Observations";
import type { Device, Setting } from "../Lamps/Records";
import { notesOf, observationsOf } from "../Lamps/Site";
import { sendsWith } from "../Lamps/ValueHistory";
import type { SettingValue } from "../Lamps/Values";
import type { SiteDraft } from "../Storage/SiteDraft";
import { editObservation, recordHeld, recordSync, type HeldValues } from "./ObservationEdits";

/**
 * From here on the lamp may hold either value, whatever becomes of the app. With `unlists`, the write is a leave that
 * ends its membership. Gives the edit that takes this back.
 */
export function noteWrite(
  draft: SiteDraft,
  hwId: string,
  { setting, value, unlists }: { setting: Setting; value: SettingValue | null; unlists?: boolean },
): (later: SiteDraft) => void {
  const observed: Observation<SettingValue> = observationsOf(draft.site, hwId)[setting] ?? {};
  const { leaveSentAt } = notesOf(draft.site, hwId);
  const sent = setting === "clock" ? undefined : sendsWith(observed, value, draft.dateFor(hwId));
  editObservation(draft, hwId, setting, { doubt: "unanswered", sent });
  if (unlists) draft.editNotes(hwId, { leaveSentAt: draft.dateFor(hwId) });
  return (later) => {
    editObservation(later, hwId, setting, { doubt: observed.doubt, sent: observed.sent });
    if (unlists) later.editNotes(hwId, { leaveSentAt });
  };
}

/** The lamp refused writes of these, or acknowledged and dropped them. */
export function recordUnkept(draft: SiteDraft, hwId: string, settings: Iterable<Setting>): void {
  for (const setting of settings) editObservation(draft, hwId, setting, { unkeptAt: draft.dateFor(hwId) });
}

/** A lamp that was seen to have the wrong time is not taken at its word for it, nor, if it `canBeRead`, one that drops a setting. */
export function recordAcknowledged(
  draft: SiteDraft,
  device: Device,
  values: HeldValues,
  canBeRead: boolean,
): void {
  const observations = observationsOf(draft.site, device.hwId);
  const held: HeldValues = Object.fromEntries(
    Object.entries(values).filter(([setting]) => !(canBeRead && observations[setting as Setting]?.unkeptAt)),
  );
  if (held.clock !== undefined) {
    recordSync(draft, device.hwId);
    if (observations.clock?.value === null) held.clock = null;
  }
  recordHeld(draft, device, held);
}
