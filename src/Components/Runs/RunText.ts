import type { RunKind } from "../../Commands/Operation";
import type { LampResult, RunView } from "../../Commands/RunView";

export const RUN_TITLES: Record<RunKind, string> = {
  schedule: "Schedule write",
  powerMode: "Power mode write",
  syncClock: "Setting the clock",
  readClock: "Reading the clock",
  readData: "Reading data",
  test: "Lamp test",
  catchUp: "Catching up",
  walk: "Walking the street",
  join: "Joining the group",
  leave: "Leaving the group",
  unbind: "Leaving the mesh",
  inspect: "Reading the version",
  identify: "Lighting the lamp",
};

const ENDINGS: LampResult["status"][] = ["ok", "failed", "timeout", "stopped"];

/** "2 ok · 1 timeout" */
export function summaryOf(run: RunView): string {
  const results = [...run.results.values()];
  return ENDINGS.map((ending) => [results.filter(({ status }) => status === ending).length, ending] as const)
    .flatMap(([count, ending]) => (count > 0 || ending === "ok" ? `${count} ${ending}` : []))
    .join(" · ");
}

export function progressOf(run: RunView): { done: number; total: number } {
  return { done: run.results.size - run.unfinished, total: run.results.size };
}
