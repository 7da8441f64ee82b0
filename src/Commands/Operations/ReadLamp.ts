import { judgeBatteryAtRest } from "../../Edits/HealthEdits";
import { addReading, saveDefaults } from "../../Edits/HistoryEdits";
import { plausibleDefaults, plausibleMeasurements } from "../../Lamps/LampReports";
import { observationsOf } from "../../Lamps/Site";
import type { LampContact } from "../LampContact";
import type { SettingsContact } from "../SettingsContact";

async function readDefaults(lamp: LampContact): Promise<void> {
  const reply = await lamp.read("readDefaults");
  if (!reply) return;
  const defaults = (lamp.found.defaults = plausibleDefaults(reply));
  lamp.recordSoon((draft, device) => saveDefaults(draft, device, defaults));
}

async function readMeasurements(lamp: LampContact): Promise<void> {
  const reply = await lamp.read("readData");
  if (!reply) return;
  const reading = (lamp.found.reading = plausibleMeasurements(reply));
  lamp.recordSoon((draft, { id }) => addReading(draft, id, reading));
}

/** A battery is judged by the limits that its lamp reports with it. What an earlier link found is not read again. */
export async function readLimitsAndData(lamp: LampContact): Promise<void> {
  if (!lamp.found.defaults) await readDefaults(lamp);
  if (!lamp.found.reading) await readMeasurements(lamp);
  const { defaults, reading } = lamp.found;
  if (defaults && reading)
    lamp.recordSoon((draft, { hwId }) => judgeBatteryAtRest(draft, hwId, reading.batteryV, defaults));
}

export async function readData(lamp: LampContact): Promise<void> {
  await readLimitsAndData(lamp);
  lamp.fail(lamp.missed.get("readData"));
}

/** A replacement that missed its first contact has not told its version yet. */
export async function readVersionOfReplacement(lamp: LampContact): Promise<void> {
  const { device } = lamp;
  const { site } = lamp.setup.store;
  if (device?.formerHwIds?.length && !observationsOf(site, device.hwId).firmware) await readDefaults(lamp);
}

/** Every read-back has the clock in it. */
export async function readClock(lamp: SettingsContact): Promise<void> {
  if (!lamp.told) await lamp.readBack();
  if (lamp.found.driftS === undefined) lamp.fail(lamp.missed.get("readClock"));
}
