import { z } from "zod";

import { cleanLampText, plausible, plausibleMeasurements } from "../../Lamps/LampReports";
import { SETTINGS, type Command, type LightingSetting } from "../../Lamps/Records";
import { sameValue } from "../../Lamps/Values";
import {
  oldDeviceSchema,
  oldHeldValue,
  oldSchedule,
  type OldCollection,
  type OldFindings,
  type OldLampNotes,
  type OldSettingNotes,
  type OldSite,
} from "./OldRecords";

export const format1DeviceSchema = oldDeviceSchema.extend({
  customSchedule: z.boolean().default(false),
  customPowerMode: z.boolean().default(false),
});
type Format1Device = z.infer<typeof format1DeviceSchema>;

export const format1NotesSchema = z.object({
  doubts: z.partialRecord(z.enum(SETTINGS), z.enum(["unanswered", "file"])).default({}),
  leaveOwed: z.boolean().default(false),
  syncAsked: z.boolean().default(false),
  syncUtcOffsetMin: z.number().nullish(),
  drift: z.object({ seconds: z.number(), readAt: z.string() }).nullish(),
  lastError: z.string().nullish(),
});
type Format1Notes = z.infer<typeof format1NotesSchema>;

function lightingNotes(
  site: OldSite,
  device: Format1Device,
  setting: LightingSetting,
  { doubts: { [setting]: doubt } }: Format1Notes,
): OldSettingNotes {
  const group = site.groups.get(device.groupId ?? "");
  const held = oldHeldValue(site, device, setting);
  const [isCustom, wanted] =
    setting === "schedule"
      ? [device.customSchedule, group && oldSchedule(site, `group:${group.id}`, group.mode)]
      : [device.customPowerMode, group?.powerModeChosen ? group.powerMode : undefined];
  const isOwn = isCustom && held !== undefined && !sameValue(held, wanted);
  return {
    // A doubt about a setting that nobody wants did not show, and today only one from a file does not.
    doubt: doubt && !isCustom && wanted === undefined ? "file" : doubt,
    own: isOwn ? { value: held, origin: "alone" } : undefined,
    isOrdered: !isCustom && doubt !== "file",
  };
}

/** Format 1 dates a lamp as a whole, so each setting's own date is taken from the log. */
function notesFor(
  site: OldSite,
  device: Format1Device,
  notes: Format1Notes,
  acknowledgedAt: (command: Command) => string | undefined,
): OldLampNotes {
  const { doubts, syncAsked, syncUtcOffsetMin, drift, lastError } = notes;
  const isJoined = device.meshAddress !== null;
  return {
    schedule: {
      ...lightingNotes(site, device, "schedule", notes),
      checkedAt: device.mode ? acknowledgedAt(`${device.mode}Schedule`) : undefined,
    },
    powerMode: { ...lightingNotes(site, device, "powerMode", notes), checkedAt: acknowledgedAt("powerMode") },
    clock: { doubt: doubts.clock, isOrdered: syncAsked, checkedAt: device.lastSyncAt ?? undefined },
    mesh: {
      doubt: doubts.mesh,
      isOrdered: !isJoined,
      checkedAt: isJoined ? acknowledgedAt("meshAdd") : undefined,
    },
    clockUtcOffsetMin: syncUtcOffsetMin ?? undefined,
    drift: drift ?? undefined,
    lastError: lastError ? cleanLampText(lastError) : undefined,
  };
}

function findingsFor(site: OldSite, deviceId: string): OldFindings {
  const test = site.testResults
    .get(deviceId)
    ?.find(({ verdict, peakCurrentA }) => verdict !== "timeout" && plausible(peakCurrentA, "A") !== null);
  const [battery] = (site.readings.get(deviceId) ?? []).flatMap(({ batteryV, takenAt }) =>
    batteryV === null ? [] : { volts: batteryV, at: takenAt },
  );
  const cutOff = /"Battery cut-off":"([\d.]+) V"/.exec(site.defaults.get(deviceId)?.json ?? "")?.[1];
  return { test, battery, batteryCutOffV: plausible(Number(cutOff), "V") ?? undefined };
}

/** Turns the checked records of format 1 into those of format 2, in place. */
export function migrateFormat1(
  tables: Record<OldCollection, Map<string, unknown>>,
  noteDamage: (collection: OldCollection) => void,
): void {
  const storedNotes = tables.lampNotes as Map<string, Format1Notes>;
  tables.lampNotes = new Map();
  const site = tables as OldSite;

  const acknowledgements = new Map<string, string>();
  for (const { deviceId, command, status, sentAt } of site.commandLog.values())
    if (status === "ok") acknowledgements.set(`${deviceId} ${command}`, sentAt);
  for (const readings of site.readings.values())
    for (const reading of readings) Object.assign(reading, plausibleMeasurements(reading));

  for (const [id, device] of tables.devices as Map<string, Format1Device>) {
    device.firmware &&= cleanLampText(device.firmware);
    site.findings.set(id, findingsFor(site, id));
    // Only a lamp that was never in a group and never written to has no notes.
    const needsNotes = device.groupId !== null || device.mode !== null || device.powerMode !== null;
    const notes = storedNotes.get(id) ?? (needsNotes ? undefined : format1NotesSchema.parse({}));
    if (!notes) {
      noteDamage("lampNotes");
      continue;
    }
    if (device.mode && !oldHeldValue(site, device, "schedule") && !notes.doubts.schedule)
      noteDamage(`${device.mode}Segments`);
    site.lampNotes.set(
      id,
      notesFor(site, device, notes, (command) => acknowledgements.get(`${id} ${command}`)),
    );
    if (device.groupId === null && (notes.leaveOwed || device.meshAddress !== null))
      site.owedLeaves.set(device.hwId, { groupId: null, meshAddress: device.meshAddress });
  }
  if (site.devices.size === 0 && storedNotes.size > 0) noteDamage("devices");
}
