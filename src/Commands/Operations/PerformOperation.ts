import { unbindDevice } from "../../Edits/DeviceEdits";
import { messageOf } from "../../Lamps/Problem";
import type { ConnectedLamp } from "../ConnectedLamp";
import { LampFailed, PausedByPhone, type LampResult } from "../LampResult";
import { settingWrittenBy, type Operation } from "../Operation";
import { checkLamp } from "./CheckLamp";
import { readClock, readData, readDefaults } from "./ReadLamp";
import { lightLamp, testLamp } from "./TestLamp";
import {
  catchUp,
  leaveMesh,
  sendOwedSettings,
  syncClock,
  writeGroupValue,
  writeValueForLampAlone,
} from "./UpdateLamp";

async function doWhatItIsFor(lamp: ConnectedLamp, operation: Operation): Promise<unknown> {
  switch (operation.type) {
    case "writeSchedule":
    case "writePowerMode":
      if (operation.valueForLampAlone) return writeValueForLampAlone(lamp, operation.valueForLampAlone);
      return writeGroupValue(lamp, settingWrittenBy(operation.type));
    case "catchUp":
      return catchUp(lamp);
    case "join":
      // A replacement controller has not told its version yet.
      if (lamp.device?.lastSeenAt === null && lamp.device.firmware === null) await readDefaults(lamp);
      return catchUp(lamp);
    case "check":
      return checkLamp(lamp);
    case "syncClock":
      await syncClock(lamp);
      return lamp.found.driftS !== undefined && readClock(lamp);
    case "readClock":
      return readClock(lamp);
    case "readData":
      return readData(lamp, operation.withDefaults);
    case "test":
      return testLamp(lamp);
    case "leave":
      return leaveMesh(lamp);
    case "unbind":
      await leaveMesh(lamp);
      return lamp.record(
        (draft, { id, groupId }) => !lamp.failure && groupId === null && unbindDevice(draft, id),
      );
    case "inspect":
      return readDefaults(lamp);
    case "identify":
      return lightLamp(lamp);
  }
}

/** Gives `undefined` if the phone cut the work short, which is then to be done again. Never throws. */
export async function performOperation(
  lamp: ConnectedLamp,
  operation: Operation,
): Promise<LampResult | undefined> {
  const { found } = lamp;
  try {
    await lamp.connection.logIn();
    await doWhatItIsFor(lamp, operation);
  } catch (error) {
    if (error instanceof PausedByPhone) return undefined;
    return {
      ...(error instanceof LampFailed ? error.failure : { status: "failed", reason: messageOf(error) }),
      found,
    };
  }
  const result: LampResult = { ...(lamp.failure ?? { status: "ok" }), found };
  // Any contact brings out what a bound lamp holds, and delivers an owed leave. Neither is what the result is about.
  if (lamp.device) await sendOwedSettings(lamp, []).catch(() => undefined);
  return result;
}
