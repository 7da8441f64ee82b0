import { addReading, saveDefaults } from "../../Edits/HistoryEdits";
import { plausibleDefaults, plausibleMeasurements } from "../../Lamps/LampReports";
import { observationsOf } from "../../Lamps/Site";
import type { LampContact } from "../LampContact";
import type { SettingsContact } from "../SettingsContact";
import { PASS_ABOVE_A, recordBattery } from "./TestLamp";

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
  const { clock, litUntil } = lamp.setup;
  const { batteryV: volts, loadW } = reading;
  const wasLit = clock.monotonicMs() < (litUntil.get(lamp.connection.hwId) ?? -Infinity);
  if (volts === null) return;
  const isUnderLoad = loadW === null ? wasLit : loadW > PASS_ABOVE_A * volts;
  lamp.found.battery = { ...lamp.found.battery, reading: { volts, isUnderLoad } };
}

/** What an earlier link found is not read again. */
export async function readLimitsAndData(lamp: LampContact): Promise<void> {
  if (!lamp.found.defaults) await readDefaults(lamp);
  if (!lamp.found.reading) await readMeasurements(lamp);
  recordBattery(lamp);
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
