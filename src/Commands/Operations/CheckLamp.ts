import { howUnkept } from "../../Edits/Evidence/UnkeptSettings";
import { markChecked } from "../../Edits/RoundEdits";
import { healthFaultsOf } from "../../Lamps/LampHealth";
import { isClockWrong } from "../../Lamps/LampStatus";
import { SETTINGS } from "../../Lamps/Records";
import { awaitsCheck } from "../../Lamps/Round";
import { HEALTH_FAULT_NAMES } from "../../Wording/Phrases";
import type { ConnectedLamp } from "../ConnectedLamp";
import { readData } from "./ReadLamp";
import { testLamp } from "./TestLamp";
import { catchUp, syncClock } from "./UpdateLamp";

/** Setting the time harms nothing, so it also shows whether a lamp that refuses things takes a write at all. */
function needsClockSet(lamp: ConnectedLamp, deviceId: string): boolean {
  const { driftS = null } = lamp.found;
  return (
    isClockWrong(driftS) || SETTINGS.some((setting) => howUnkept(lamp.site, deviceId, setting) === "refused")
  );
}

async function examine(lamp: ConnectedLamp, deviceId: string): Promise<void> {
  if (needsClockSet(lamp, deviceId)) await syncClock(lamp);
  // Before the test, whose load would pull the battery down.
  await readData(lamp, false);
  await testLamp(lamp);
  await lamp.record((draft, { id }) => {
    const toldNothing = lamp.found.verdict === undefined || lamp.found.batteryV === undefined;
    if (toldNothing && healthFaultsOf(draft.site, id).length === 0)
      draft.editFindings(id, { notAnsweringAt: draft.now });
    markChecked(draft, id);
  });
}

/** The maintenance round at one pole: what it is owed, then its settings, clock, battery and test. */
export async function checkLamp(lamp: ConnectedLamp): Promise<void> {
  await catchUp(lamp);
  const { device } = lamp;
  if (!device) return;
  if (awaitsCheck(lamp.site, device)) await examine(lamp, device.id);
  const faults = healthFaultsOf(lamp.site, device.id).map(({ kind }) => HEALTH_FAULT_NAMES[kind]);
  if (faults.length > 0) lamp.fail({ status: "failed", reason: faults.join(", ") });
}
