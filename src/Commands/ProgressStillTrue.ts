import { healthFaultsOf } from "../Lamps/LampHealth";
import { isClockWrong, lampStatus, needsUpdate } from "../Lamps/LampStatus";
import { heldValue, sameValue } from "../Lamps/LightingValues";
import type { Device } from "../Lamps/Records";
import { findingsOf, notesOf, type Site } from "../Lamps/Site";
import type { PhoneTime } from "../Time/Clock";
import { settingWrittenBy, type Operation } from "./Operation";
import { resultOf, type LampProgress, type Run } from "./Run";

/** Whether the lamp's record now says otherwise than an ok for this operation did. */
function isOkOverturned(site: Site, operation: Operation, device: Device, time: PhoneTime): boolean {
  const notes = notesOf(site, device.id);
  const isOwedSomething = (): boolean => needsUpdate(lampStatus(site, device, time));
  switch (operation.type) {
    case "writeSchedule":
    case "writePowerMode": {
      const setting = settingWrittenBy(operation.type);
      return operation.valueForLampAlone
        ? !sameValue(operation.valueForLampAlone, heldValue(site, device, setting))
        : notes[setting].own !== undefined || isOwedSomething();
    }
    case "catchUp":
    case "join":
      return isOwedSomething();
    case "check":
      return healthFaultsOf(site, device.id).length > 0 || isOwedSomething();
    case "test":
      return findingsOf(site, device.id).test?.verdict === "fail";
    case "syncClock":
      return notes.drift !== undefined && isClockWrong(notes.drift.seconds);
    default:
      return false;
  }
}

/** A lamp's part of a run, unless it is an ok that no longer holds. */
export function progressStillTrue(
  site: Site,
  { operation, lamps }: Run,
  device: Device,
  time: PhoneTime,
): LampProgress | undefined {
  const progress = lamps.get(device.hwId);
  const isOutdated = resultOf(progress)?.status === "ok" && isOkOverturned(site, operation, device, time);
  return isOutdated ? undefined : progress;
}
