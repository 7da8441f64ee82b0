import type { Device } from "../Lamps/Records";
import { openRoundOf } from "../Lamps/Round";
import { phoneNotesOf } from "../Lamps/Site";
import { mergeTargets, type GroupOrSite } from "../Lamps/Target";
import type { SiteDraft } from "../Storage/SiteDraft";

/** Starts a round, or goes on with the open one and widens it. Gives all that it now covers. */
export function startOrWidenRound(draft: SiteDraft, target: GroupOrSite): GroupOrSite[] {
  const open = openRoundOf(draft.site);
  const targets = mergeTargets([...(open?.targets ?? []), target]);
  const groupIds = targets.some(({ kind }) => kind === "site") ? null : targets.map(({ id }) => id);
  draft.editPhoneNotes({ round: { id: open?.round.id ?? draft.newId(), groupIds } });
  return targets;
}

/** The last lamp's check ends the round. */
export function markChecked(draft: SiteDraft, deviceId: string): void {
  const checkedInRoundId = phoneNotesOf(draft.site).round?.id;
  draft.editFindings(deviceId, { checkedInRoundId, wasClockChecked: true });
  if (!openRoundOf(draft.site)) draft.editPhoneNotes({ round: undefined });
}

export function finishRound(draft: SiteDraft, isBeingChecked: (device: Device) => boolean): void {
  for (const device of openRoundOf(draft.site)?.unchecked ?? []) {
    if (!isBeingChecked(device)) draft.editFindings(device.id, { notAnsweringAt: draft.now });
  }
  draft.editPhoneNotes({ round: undefined });
}
