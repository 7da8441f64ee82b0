import type { Setting } from "../../Lamps/Records";
import { findingsOf, type Site } from "../../Lamps/Site";
import type { SiteDraft } from "../../Storage/SiteDraft";

type HowUnkept = "refused" | "dropped";

export function howUnkept(site: Site, deviceId: string, setting: Setting): HowUnkept | undefined {
  return findingsOf(site, deviceId).unkept?.[setting]?.how;
}

/** A refusal does not replace a drop, which only a read-back can clear. */
export function markUnkept(draft: SiteDraft, deviceId: string, setting: Setting, how: HowUnkept): void {
  const finding = {
    how: howUnkept(draft.site, deviceId, setting) === "dropped" ? "dropped" : how,
    at: draft.now,
  };
  draft.editFindings(deviceId, {
    unkept: { ...findingsOf(draft.site, deviceId).unkept, [setting]: finding },
  });
}

export function clearUnkept(draft: SiteDraft, deviceId: string, setting: Setting, how: HowUnkept): void {
  if (howUnkept(draft.site, deviceId, setting) !== how) return;
  const unkept = { ...findingsOf(draft.site, deviceId).unkept };
  delete unkept[setting];
  draft.editFindings(deviceId, { unkept });
}
