// All that the judge reads of a phone: what its screens are given to show.

import { resultOf, type Run } from "../../../src/Commands/Run";
import { summarizeRun } from "../../../src/Commands/RunSummary";
import { summarizeLamp, tallyLamps } from "../../../src/Lamps/LampSummary";
import type { Target } from "../../../src/Lamps/Target";
import { explainStatus } from "../../../src/Wording/StatusText";
import type { World } from "../World";

export type Screens = ReturnType<typeof screensOf>;
export type LampRow = NonNullable<ReturnType<Screens["rows"]["get"]>>;

export const isToBeUpdated = (row: LampRow | undefined) => row?.word === "Waiting" || row?.word === "Unsure";

export function screensOf(world: World) {
  const { site, context } = world.engine.store;
  const lamps = [...site.devices.values()].map((device) => summarizeLamp({ site, context }, device));
  const rows = lamps.map(({ device, status, findings }) => {
    const { word, owed, unsure, elsewhere, asOf, reportedDoneAt } = status;
    const text = explainStatus({ site, context }, { device, status, findings });
    const isUnanswered = text.includes("No answer yet");
    const isLeaving = device.groupId !== null && !status.needs.mesh.chosen.value;
    return [
      device.hwId,
      { isUnanswered, isLeaving, word, owed, unsure, elsewhere, asOf, reportedDoneAt, text, findings },
    ] as const;
  });
  return { rows: new Map(rows), tally: tallyLamps(site, lamps) };
}

export function resultRowsOf(run: Run) {
  return [...run.lamps].map(([hwId, progress]) => ({
    hwId,
    isBound: progress.lamp.id !== undefined,
    hasEnded: progress.stage === "ended",
    result: resultOf(progress),
  }));
}

export function summaryOf(world: World, run: Run, page: Target) {
  return summarizeRun(world.engine.store, run, page);
}

/** It is waiting in a run, or can be retried there. */
export function isOpenInARun(world: World, hwId: string) {
  return world.engine.runs
    .getState()
    .some(({ lamps }) => lamps.has(hwId) && resultOf(lamps.get(hwId))?.status !== "ok");
}

/** Its row then shows the write or the leave that the user has just asked for. */
export function isBeingSentTo(world: World, hwId: string) {
  return world.engine.runs
    .getState()
    .some(
      ({ operation, lamps }) => /^write|leave|unbind/.test(operation) && lamps.get(hwId)?.stage === "sending",
    );
}

/** The log's last entry for a read-back of the lamp, if the lamp answered it. */
export function lastReadBackId(world: World, n: number) {
  const entry = world.device(n) && world.log(n).find(({ command }) => command === "readSettings");
  return entry?.status === "ok" ? entry.id : undefined;
}

export function hasUnsavedData(world: World) {
  return world.engine.store.unsavedReason.getState() !== undefined;
}
