// Keeps a run true to the site: which lamps it is for, and how long their results stand.

import type { Knowledge } from "../Lamps/Choices";
import { findingsOf } from "../Lamps/LampHealth";
import { lampNeeds, isUnsure } from "../Lamps/LampNeeds";
import { addressRivalsOf } from "../Lamps/MeshAddress";
import { COLLECTIONS_BY_HW_ID, devicesByHwId, type Collection, type Site } from "../Lamps/Site";
import { includesLamp } from "../Lamps/Target";
import { keyOfValue } from "../Lamps/Values";
import type { Change } from "../Storage/SiteDraft";
import { OPERATIONS } from "./Operations/OperationTable";
import { waitingFrom } from "./ProgressRules";
import {
  boundDevice,
  isActiveWalk,
  type Basis,
  type LampProgress,
  type LampReference,
  type Run,
  failureOf,
} from "./Run";
import type { RunChange } from "./RunList";

type Request = Pick<Run, "operation" | "targets" | "walks">;

const CHOICES: Collection[] = ["groups", "devices", "segments"];

export function basisOf(known: Knowledge, { operation }: Request, lamp: LampReference): Basis {
  const { site } = known;
  const device = boundDevice(site, lamp);
  const all = device && lampNeeds(known, device);
  const needs = OPERATIONS[operation].settings.flatMap((setting) => all?.[setting] ?? []);
  return {
    choices: needs.map(({ chosen }) => keyOfValue(chosen.value)).join(),
    states: needs.map((need) => need.state + isUnsure(need)).join(),
    findings: (device ? findingsOf(site, device) : []).map(({ kind }) => kind).join(),
    observations: device && site.observations.get(lamp.hwId),
  };
}

function isInScope(site: Site, { targets }: Request, lamp: LampReference): boolean {
  const device = boundDevice(site, lamp);
  return lamp.id === undefined || (device !== undefined && includesLamp(targets, device));
}

export function isDue(known: Knowledge, run: Request, lamp: LampReference): boolean {
  const device = boundDevice(known.site, lamp);
  const rule = OPERATIONS[run.operation].isDue;
  return isInScope(known.site, run, lamp) && (!device || !rule || rule(known, device, run.walks));
}

/** A newer choice came while a write was under way, so its result would be about another value. */
export function isOvertaken({ operation }: Request, atStart: Basis, atEnd: Basis): boolean {
  const { forces } = OPERATIONS[operation];
  return forces !== undefined && forces !== "mesh" && atStart.choices !== atEnd.choices;
}

/** A result stands until a setting that it is about changes. A failure also goes when the lamp is observed again. */
function stillStands(known: Knowledge, run: Run, progress: LampProgress): boolean {
  const { lamp, stage, basis } = progress;
  if (stage === "sending") return lamp.id === undefined || boundDevice(known.site, lamp) !== undefined;
  if (!isInScope(known.site, run, lamp)) return false;
  const { choices, states, findings, observations } = basisOf(known, run, lamp);
  const { forces } = OPERATIONS[run.operation];
  if (stage !== "ended") return isDue(known, run, lamp) && (choices === basis.choices || !forces);
  if (choices !== basis.choices || states !== basis.states) return false;
  if (failureOf(progress)) return observations === basis.observations;
  return forces !== undefined || findings === basis.findings;
}

/** Drops those of the lamps whose progress no longer stands and, on a walk, takes in those that are due. */
export function upkeepOf(known: Knowledge, run: Run, hwIds: Iterable<string>, now: number): RunChange {
  const change = { set: [] as LampProgress[], drop: [] as string[] };
  for (const hwId of hwIds) {
    const progress = run.lamps.get(hwId);
    if (progress && stillStands(known, run, progress)) continue;
    if (progress) change.drop.push(hwId);
    const device = isActiveWalk(run) ? devicesByHwId(known.site).get(hwId) : undefined;
    if (!device || !isDue(known, run, device)) continue;
    const basis = basisOf(known, run, device);
    if (run.leftAlone.get(hwId) !== basis.choices) change.set.push(waitingFrom(device, basis, now));
  }
  return change;
}

/** The lamps that these changes can matter to, or `undefined` for all of them. */
export function hwIdsAffectedBy(site: Site, changes: Change[]): Set<string> | undefined {
  if (changes.some(([collection]) => CHOICES.includes(collection))) return undefined;
  return new Set(
    changes.flatMap(([collection, hwId]) => {
      const device = COLLECTIONS_BY_HW_ID.includes(collection) ? devicesByHwId(site).get(hwId) : undefined;
      return device ? [hwId, ...addressRivalsOf(site, device)] : [];
    }),
  );
}
