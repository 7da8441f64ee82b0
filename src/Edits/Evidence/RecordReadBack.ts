import { usableSchedule, type SettingsReport } from "../../Lamps/LampReports";
import { SETTINGS, type LightingSetting, type Setting } from "../../Lamps/Records";
import type { SiteDraft } from "../../Storage/SiteDraft";
import { recordClockReport, recordResetIfClockShowsOne } from "./ClockEvidence";
import { recordLightingReport } from "./LightingEvidence";
import { recordMeshReport } from "./MeshEvidence";
import type { LightingWrite, MeshWrite, SentWrite } from "./SettingWrite";
import { markUnkept } from "./UnkeptSettings";

export interface ReadBack {
  /** `undefined` for a lamp that can report only its clock. */
  report: SettingsReport | undefined;
  driftS: number | null;
  /** What it has acknowledged on this connection and has not been asked about since, oldest first. */
  written: SentWrite[];
  /** Nothing has been written or read back on this connection before. */
  isFirstContact: boolean;
}

/** Judges each setting by itself. Gives those that the lamp acknowledged and did not keep. */
export function recordReadBack(
  draft: SiteDraft,
  deviceId: string,
  { report, driftS, written, isFirstContact }: ReadBack,
): Setting[] {
  const lastWrite = <Write extends SentWrite>(setting: Write["setting"]): Write | undefined =>
    written.filter((write): write is Write => write.setting === setting).at(-1);
  const judgeLighting = (setting: LightingSetting): boolean => {
    if (!report) return true;
    const reported =
      setting === "schedule" ? usableSchedule(report.schedule) : (report.powerMode ?? undefined);
    return recordLightingReport(
      draft,
      deviceId,
      setting,
      reported,
      lastWrite<SentWrite<LightingWrite>>(setting),
    );
  };
  const isKept: Record<Setting, boolean> = {
    schedule: judgeLighting("schedule"),
    powerMode: judgeLighting("powerMode"),
    clock: recordClockReport(draft, deviceId, driftS, lastWrite("clock") !== undefined),
    mesh: !report || recordMeshReport(draft, deviceId, report.mesh, lastWrite<SentWrite<MeshWrite>>("mesh")),
  };
  if (report) draft.editNotes(deviceId, { reportedDoneAt: undefined });
  else if (isFirstContact) recordResetIfClockShowsOne(draft, deviceId, driftS);

  const dropped = SETTINGS.filter((setting) => !isKept[setting]);
  for (const setting of dropped) markUnkept(draft, deviceId, setting, "dropped");
  return dropped;
}
