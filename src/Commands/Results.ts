import { addLogEntry } from "../Edits/HistoryEdits";
import { owedTo } from "../Lamps/LampStatus";
import { notesOf, type SiteDraft } from "../Lamps/Site";
import { NOT_HEARD, type Miss, type Outcome } from "./LampResult";
import type { Job } from "./Run";
import { boundDevice } from "./ConnectedLamp";

/** For a lamp that got no frame, so that nothing else has logged it. */
export function noteUnreached(draft: SiteDraft, { run: { operation }, lamp }: Job, miss: Miss): void {
  const device = boundDevice(draft.site, lamp);
  if (!device) return;
  const command =
    typeof operation.command === "function" ? operation.command(draft.site, device) : operation.command;
  addLogEntry(draft, { deviceId: device.id, command, status: miss.status, error: miss.error });
  draft.editNotes(device.id, { lastError: miss.error });
  if (miss.error !== NOT_HEARD) draft.editDevice(device.id, { lastSeenAt: draft.now });
  operation.onUnreached?.(draft, device);
}

export function noteVisited(draft: SiteDraft, { lamp }: Job, outcome: Outcome): void {
  const device = boundDevice(draft.site, lamp);
  if (!device) return;
  draft.editDevice(device.id, { lastSeenAt: draft.now });
  if ("error" in outcome) return draft.editNotes(device.id, { lastError: outcome.error });
  // A good reading does not explain why a lamp is still owed something, so its error stays until then.
  const settled =
    outcome.status === "ok" && owedTo(draft.site, device, draft.clock.utcOffsetMin()).length === 0;
  if (settled && notesOf(draft.site, device.id).lastError !== null)
    draft.editNotes(device.id, { lastError: null });
}
