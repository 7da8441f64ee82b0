import { z } from "zod";

import { cleanLampText, plausible, plausibleMeasurements } from "../Lamps/LampReports";
import { bareValue, heldValue, sameValue, wantedValue } from "../Lamps/LightingValues";
import {
  deviceSchema,
  groupSchema,
  SETTINGS,
  type Command,
  type Device,
  type Findings,
  type LampNotes,
  type LightingSetting,
  type SettingNotes,
} from "../Lamps/Records";
import { groupOf, type Collection, type Site } from "../Lamps/Site";
import type { SiteBuilder } from "./SiteBuilder";

const customFlagsSchema = z.object({ customSchedule: z.boolean(), customPowerMode: z.boolean() });

const oldNotesSchema = z.object({
  doubts: z.partialRecord(z.enum(SETTINGS), z.enum(["unanswered", "file"])).default({}),
  leaveOwed: z.boolean().default(false),
  syncAsked: z.boolean().default(false),
  syncUtcOffsetMin: z.number().nullish(),
  drift: z.object({ seconds: z.number(), readAt: z.string() }).nullish(),
  lastError: z.string().nullish(),
});
type OldNotes = z.infer<typeof oldNotesSchema>;

/** Format 1 dates a lamp as a whole, so each setting's own date is taken from the log. */
type AcknowledgedAt = (command: Command) => string | undefined;

function lightingNotes(
  site: Site,
  device: Device,
  setting: LightingSetting,
  old: OldNotes,
  isCustom: boolean,
): SettingNotes {
  const held = heldValue(site, device, setting);
  const wanted = wantedValue(site, groupOf(site, device), setting);
  const doubt = old.doubts[setting];
  const isOwn = isCustom && held !== undefined && !sameValue(held, wanted);
  const isOwed = !isCustom && wanted !== undefined && (doubt !== undefined || !sameValue(held, wanted));
  return {
    // A doubt about a setting that nobody wants did not show, and today only one from a file does not.
    doubt: doubt && !isCustom && wanted === undefined ? "file" : doubt,
    own: isOwn ? { value: bareValue(held), origin: "alone" } : undefined,
    isOrdered: (isOwed && doubt !== "file") || undefined,
  };
}

function notesFor(
  site: Site,
  device: Device,
  old: OldNotes,
  stored: unknown,
  acknowledgedAt: AcknowledgedAt,
): LampNotes {
  const flags = customFlagsSchema.safeParse(stored).data;
  return {
    schedule: {
      ...lightingNotes(site, device, "schedule", old, flags?.customSchedule ?? false),
      checkedAt: device.mode ? acknowledgedAt(`${device.mode}Schedule`) : undefined,
    },
    powerMode: {
      ...lightingNotes(site, device, "powerMode", old, flags?.customPowerMode ?? false),
      checkedAt: acknowledgedAt("powerMode"),
    },
    clock: { doubt: old.doubts.clock, isOrdered: old.syncAsked, checkedAt: device.lastSyncAt ?? undefined },
    mesh: {
      doubt: old.doubts.mesh,
      isOrdered: device.groupId !== null && device.meshAddress === null,
      checkedAt: acknowledgedAt("meshAdd"),
    },
    clockUtcOffsetMin: old.syncUtcOffsetMin ?? undefined,
    drift: old.drift ?? undefined,
    lastError: old.lastError ? cleanLampText(old.lastError) : undefined,
  };
}

function findingsFor(site: Site, deviceId: string): Findings {
  const test = site.testResults
    .get(deviceId)
    ?.find(({ verdict, peakCurrentA }) => verdict !== "timeout" && plausible(peakCurrentA, "A") !== null);
  const [battery] = (site.readings.get(deviceId) ?? []).flatMap(({ batteryV, takenAt }) =>
    batteryV === null ? [] : { volts: batteryV, at: takenAt },
  );
  const cutOff = /"Battery cut-off":"([\d.]+) V"/.exec(site.defaults.get(deviceId)?.json ?? "")?.[1];
  return {
    test: test && { startedAt: test.startedAt, verdict: test.verdict, peakCurrentA: test.peakCurrentA },
    battery,
    batteryCutOffV: plausible(Number(cutOff), "V") ?? undefined,
  };
}

/** Turns the records of format 1 in `builder` into today's. Each lamp keeps its status. */
export function migrateVersion1(
  builder: SiteBuilder,
  storageKeyOf: (collection: Collection) => string,
): Site {
  const storedNotes = new Map(builder.tables.lampNotes);
  builder.tables.lampNotes.clear();
  const site = builder.build(storageKeyOf);
  const noteDamage = (collection: Collection): void =>
    builder.noteDamage(collection, storageKeyOf(collection));

  const acknowledgements = new Map<string, string>();
  for (const { deviceId, command, status, sentAt } of site.commandLog.values())
    if (status === "ok") acknowledgements.set(`${deviceId} ${command}`, sentAt);
  for (const [id, group] of site.groups) builder.apply(["groups", id, groupSchema.parse(group)]);
  for (const [id, readings] of site.readings)
    builder.apply([
      "readings",
      id,
      readings.map((reading) => ({ ...reading, ...plausibleMeasurements(reading) })),
    ]);

  for (const [id, stored] of site.devices) {
    const device = {
      ...deviceSchema.parse(stored),
      firmware: stored.firmware && cleanLampText(stored.firmware),
    };
    builder.apply(["devices", id, device]);
    builder.apply(["findings", id, findingsFor(site, id)]);
    // Only a lamp that was never in a group and never written to has no notes.
    const needsNotes = device.groupId !== null || device.mode !== null || device.powerMode !== null;
    const old = oldNotesSchema.safeParse(storedNotes.get(id) ?? (needsNotes ? undefined : {})).data;
    if (!old) {
      noteDamage("lampNotes");
      continue;
    }
    if (device.mode && !heldValue(site, device, "schedule") && !old.doubts.schedule)
      noteDamage(`${device.mode}Segments`);
    const acknowledgedAt: AcknowledgedAt = (command) => acknowledgements.get(`${id} ${command}`);
    builder.apply(["lampNotes", id, notesFor(site, device, old, stored, acknowledgedAt)]);
    if (device.groupId === null && (old.leaveOwed || device.meshAddress !== null))
      builder.apply(["owedLeaves", device.hwId, { groupId: null, meshAddress: device.meshAddress }]);
  }
  if (site.devices.size === 0 && storedNotes.size > 0) noteDamage("devices");
  return site;
}
