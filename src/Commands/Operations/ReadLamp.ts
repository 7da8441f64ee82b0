import type { LampDefaults } from "../../Edits/HistoryEdits";
import type { Owner } from "../../Lamps/Site";
import type { Operation } from "../Operation";
import type { Step } from "../ConnectedLamp";
import { owedLeave, plain } from "./Steps";

export function readClockErrand(owner: Owner): Operation {
  return { kind: "readClock", owner, command: "readClock", steps: [plain("readClock"), owedLeave] };
}

export function readDataErrand(owner: Owner): Operation {
  const reads = owner.type === "device" ? [plain("readData"), plain("readDefaults")] : [plain("readData")];
  return { kind: "readData", owner, command: "readData", steps: [...reads, owedLeave] };
}

/** Reads the version of a controller that is not bound yet. */
export function inspectErrand(hwId: string, onRead: (defaults: LampDefaults) => void): Operation {
  const read: Step = async (visit) => {
    const { defaults } = await visit.send({ command: "readDefaults" });
    if (defaults) onRead(defaults);
  };
  return { kind: "inspect", owner: { type: "device", id: hwId }, command: "readDefaults", steps: [read] };
}
