import type { OperationType } from "../../Commands/Operation";
import { boundDevice, resultOf, unfinishedLamps, type Run } from "../../Commands/Run";
import { sortByName } from "../../Lamps/Names";
import type { Site } from "../../Lamps/Site";
import { someNames } from "../../Wording/Phrases";

export const OPERATION_TITLES: Record<OperationType, string> = {
  writeSchedule: "Schedule write",
  writePowerMode: "Power mode write",
  syncClock: "Setting the clock",
  readClock: "Reading the clock",
  readData: "Reading data",
  test: "Lamp test",
  catchUp: "Updating lamps",
  check: "Checking lamps",
  join: "Sending its settings",
  leave: "Leaving the group",
  unbind: "Leaving the mesh",
  inspect: "Reading the version",
  identify: "Lighting the lamp",
};

const ENDINGS = ["ok", "failed", "timeout", "stopped"] as const;

/** "2 ok · 1 timeout" */
export function summaryOf(run: Run): string {
  const statuses = [...run.lamps.values()].map((progress) => resultOf(progress)?.status);
  return ENDINGS.map((ending) => [statuses.filter((status) => status === ending).length, ending] as const)
    .flatMap(([count, ending]) => (count > 0 || ending === "ok" ? `${count} ${ending}` : []))
    .join(" · ");
}

/** As opposed to lamps that were only not reached. */
export function hasFailedLamp(run: Run): boolean {
  return [...run.lamps.values()].some((progress) => resultOf(progress)?.status === "failed");
}

export function progressOf(run: Run): { done: number; total: number } {
  return { done: run.lamps.size - unfinishedLamps(run).length, total: run.lamps.size };
}

/** "Pole 3, Pole 7, Pole 9 and 2 more", or nothing if every lamp is ok. */
export function namesNotOk(site: Site, run: Run): string {
  const lamps = [...run.lamps.values()].flatMap((progress) =>
    resultOf(progress)?.status === "ok" ? [] : (boundDevice(site, progress.lamp) ?? []),
  );
  return someNames(sortByName(lamps));
}
