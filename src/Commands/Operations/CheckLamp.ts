import { recordCheck, recordUnchecked } from "../../Edits/HealthEdits";
import { setOrder } from "../../Edits/Orders";
import { datesOfLamp } from "../../Lamps/HeldDates";
import { findingsOf } from "../../Lamps/LampHealth";
import { isClockWrong } from "../../Lamps/LampNeeds";
import { SETTINGS } from "../../Lamps/Records";
import { dateAfter } from "../../Time/Dates";
import { FINDING_NAMES } from "../../Wording/Phrases";
import { finalFailure } from "../LampResult";
import type { SettingsContact } from "../SettingsContact";
import { readLimitsAndData } from "./ReadLamp";
import { testLamp } from "./TestLamp";

async function checkSettings(lamp: SettingsContact): Promise<void> {
  await lamp.readBack();
  // Setting the time harms nothing, so it also shows whether a lamp that refuses to be read takes a write at all.
  if (isClockWrong(lamp.found.driftS ?? null))
    await lamp.record((draft, { hwId }) => setOrder(draft, hwId, "clock", true));
  await lamp.settle(SETTINGS);
}

/** What the lamp is owed, its limits, battery and test, and its settings and clock. It goes on where a broken link left it. */
export async function checkLamp(lamp: SettingsContact): Promise<void> {
  const { found } = lamp;
  const { store, clock } = lamp.setup;
  const startedAt = (found.checkStartedAt ??= dateAfter(
    clock.now(),
    datesOfLamp(store.site, lamp.connection.hwId),
  ));
  const checkSettingsOnce = async (): Promise<unknown> => !lamp.told && checkSettings(lamp);
  if (!lamp.isSettled(SETTINGS)) await checkSettings(lamp);
  // Before the test, whose load would pull the battery down.
  await readLimitsAndData(lamp);
  if (!found.verdict) await testLamp(lamp, checkSettingsOnce);
  await checkSettingsOnce();
  const findings = await lamp.record((draft, device) => {
    const parts = [found.driftS, found.defaults, found.reading, found.verdict];
    if (parts.some((part) => part !== undefined)) recordCheck(draft, device.hwId, startedAt);
    else recordUnchecked(draft, device.hwId);
    return findingsOf(draft.site, device);
  });
  found.isChecked = true;
  if (findings?.length)
    lamp.failure = finalFailure(findings.map(({ kind }) => FINDING_NAMES[kind]).join(", "));
}
