import { addReading, saveDefaults } from "../../Edits/HistoryEdits";
import { cleanLampText, plausible, plausibleMeasurements } from "../../Lamps/LampReports";
import { findingsOf } from "../../Lamps/Site";
import type { ConnectedLamp } from "../ConnectedLamp";
import { finalFailure } from "../LampResult";

export async function readDefaults(lamp: ConnectedLamp): Promise<void> {
  const reply = await lamp.read("readDefaults");
  if (!reply) return;
  const defaults = {
    firmware: cleanLampText(reply.firmware),
    batteryCutOffV: plausible(reply.batteryCutOffV, "V"),
    parameters: reply.parameters,
  };
  lamp.found.defaults = defaults;
  await lamp.record((draft, { id }) => saveDefaults(draft, id, defaults));
}

/** A battery is judged by the lamp's own cut-off, so its defaults are also read while that is unknown. */
export async function readData(lamp: ConnectedLamp, withDefaults: boolean): Promise<void> {
  const reply = await lamp.read("readData");
  if (!reply) return;
  const measured = plausibleMeasurements(reply);
  lamp.found.batteryV = measured.batteryV;
  await lamp.record((draft, { id }) => addReading(draft, id, measured));
  if (withDefaults || findingsOf(lamp.site, lamp.device?.id ?? "").batteryCutOffV === undefined)
    await readDefaults(lamp);
}

/** Every read-back has the clock in it. */
export async function readClock(lamp: ConnectedLamp): Promise<void> {
  if (!lamp.isReadBack) await lamp.readBack();
  if (lamp.found.driftS === undefined) return lamp.fail(finalFailure("It did not tell its time"));
  await lamp.record((draft, { id }) => draft.editFindings(id, { wasClockChecked: true }));
}
