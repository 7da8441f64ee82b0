import { isClockWrong } from "../../Lamps/LampStatus";
import { LIGHTING_SETTINGS } from "../../Lamps/Records";
import { notesOf } from "../../Lamps/Site";
import type { SiteDraft } from "../../Storage/SiteDraft";
import { orderClockSync, orderEverythingAgain } from "../Orders";
import { recordLighting } from "./LightingEvidence";
import { recordMeshPlace } from "./MeshEvidence";
import { clearUnkept } from "./UnkeptSettings";

/** More than any change of time zone. */
const DAYS_OFF_S = 36 * 3600;

/** A drift that was measured to be wrong stays until it is measured again. */
export function recordClockSet(draft: SiteDraft, deviceId: string): void {
  const { drift } = notesOf(draft.site, deviceId);
  draft.editDevice(deviceId, { lastSyncAt: draft.now });
  draft.editNotes(deviceId, {
    clock: { checkedAt: draft.now },
    clockUtcOffsetMin: draft.clock.utcOffsetMin(),
    drift: drift && isClockWrong(drift.seconds) ? drift : undefined,
  });
}

/** `driftS` is `null` for a clock that is not set. Gives false if the lamp has not kept a time it was just given. */
export function recordClockReport(
  draft: SiteDraft,
  deviceId: string,
  driftS: number | null,
  wasJustSet: boolean,
): boolean {
  draft.editNotes(deviceId, { drift: { seconds: driftS, readAt: draft.now } });
  draft.editSettingNotes(deviceId, "clock", { doubt: undefined });
  if (isClockWrong(driftS)) {
    if (wasJustSet) orderClockSync(draft, deviceId);
    return !wasJustSet;
  }
  draft.editNotes(deviceId, { clockUtcOffsetMin: draft.clock.utcOffsetMin() });
  draft.editSettingNotes(deviceId, "clock", { checkedAt: draft.now });
  clearUnkept(draft, deviceId, "clock", "dropped");
  return true;
}

/** For a lamp that cannot report its settings, a clock that is unset or days off is the one sign of a reset. */
export function recordResetIfClockShowsOne(draft: SiteDraft, deviceId: string, driftS: number | null): void {
  if (driftS !== null && Math.abs(driftS) < DAYS_OFF_S) return;
  for (const setting of LIGHTING_SETTINGS) recordLighting(draft, deviceId, setting, undefined);
  recordMeshPlace(draft, deviceId, null);
  orderEverythingAgain(draft, draft.device(deviceId));
  orderClockSync(draft, deviceId);
}
