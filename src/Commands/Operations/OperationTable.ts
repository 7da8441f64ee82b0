import { unbindDevices } from "../../Edits/DeviceEdits";
import { setOrder } from "../../Edits/Orders";
import type { Knowledge } from "../../Lamps/Choices";
import { findingsOf } from "../../Lamps/LampHealth";
import { lampNeeds } from "../../Lamps/LampNeeds";
import { lampStatus, needsUpdate } from "../../Lamps/LampStatus";
import { SETTINGS, type Command, type Device, type LightingSetting, type Setting } from "../../Lamps/Records";
import { countsAsChecked } from "../../Lamps/Round";
import type { Operation } from "../Run";
import type { SettingsContact } from "../SettingsContact";
import { checkLamp } from "./CheckLamp";
import { readClock, readData, readLimitsAndData, readVersionOfReplacement } from "./ReadLamp";
import { lightLamp, testLamp } from "./TestLamp";

interface OperationRule {
  title: string;
  /** The settings that its result is about. */
  settings: readonly Setting[];
  /** It sends that setting whatever the lamp holds, so a newer choice of it withdraws the request. */
  forces?: Setting;
  /** What the log names for a lamp that got no frame. Without it, the first thing that the lamp is owed. */
  command?: Command;
  /** Without it, there is always something to do. */
  isDue?: (known: Knowledge, device: Device, walks: boolean) => boolean;
  perform: (lamp: SettingsContact) => Promise<unknown>;
}

function isOwedUpdate(known: Knowledge, device: Device): boolean {
  return needsUpdate(lampStatus(known, device));
}

/** The lamp gets all that it is owed, on the one link. */
function write(title: string, setting: LightingSetting): OperationRule {
  return {
    title,
    settings: [setting],
    forces: setting,
    isDue: (known, device) => lampNeeds(known, device)[setting].state !== "free",
    perform(lamp) {
      lamp.forced.add(setting);
      return lamp.settle(SETTINGS, [setting]);
    },
  };
}

async function leaveMesh(lamp: SettingsContact, unlists: boolean): Promise<void> {
  if (lamp.device?.groupId) await lamp.write("mesh", { unlists });
  lamp.fail(lamp.skipped.get("mesh"));
  await lamp.settle([], unlists || !lamp.device?.groupId ? ["mesh"] : []);
}

/** All that differs from one operation to another. */
export const OPERATIONS: Record<Operation, OperationRule> = {
  writeSchedule: write("Schedule write", "schedule"),
  writePowerMode: write("Power mode write", "powerMode"),
  update: {
    title: "Updating lamps",
    settings: SETTINGS,
    isDue: isOwedUpdate,
    perform: (lamp) => readVersionOfReplacement(lamp).then(() => lamp.settle(SETTINGS)),
  },
  check: {
    title: "Checking lamps",
    settings: SETTINGS,
    isDue: (known, device, walks) =>
      !walks ||
      !countsAsChecked(known.site, device, known.context.now) ||
      findingsOf(known.site, device).length > 0 ||
      isOwedUpdate(known, device),
    perform: checkLamp,
  },
  syncClock: {
    title: "Setting the clock",
    settings: ["clock"],
    command: "setClock",
    async perform(lamp) {
      await lamp.record((draft, { hwId }) => setOrder(draft, hwId, "clock", true));
      // So that the record shows how far off it was.
      if (!lamp.told) await lamp.readBack();
      await lamp.settle(["clock"]);
    },
  },
  readClock: { title: "Reading the clock", settings: [], command: "readClock", perform: readClock },
  readData: { title: "Reading data", settings: [], command: "readData", perform: readData },
  test: { title: "Lamp test", settings: [], command: "startTest", perform: testLamp },
  identify: { title: "Lighting the lamp", settings: [], command: "startTest", perform: lightLamp },
  inspect: {
    title: "Reading the version",
    settings: [],
    // The battery is read at rest, for the check that follows the binding.
    perform: (lamp) => readLimitsAndData(lamp).then(() => lightLamp(lamp)),
  },
  leave: {
    title: "Leaving the group",
    settings: ["mesh"],
    forces: "mesh",
    command: "meshLeave",
    perform: (lamp) => leaveMesh(lamp, true),
  },
  unbind: {
    title: "Leaving the mesh",
    settings: ["mesh"],
    forces: "mesh",
    command: "meshLeave",
    async perform(lamp) {
      await leaveMesh(lamp, false);
      await lamp.record((draft, device) => !lamp.failure && unbindDevices(draft, [device]));
    },
  },
};
