import type { Device, Round } from "./Records";
import { findingsOf, phoneNotesOf, type Site } from "./Site";
import { groupTarget, includesLamp, lampsOf, WHOLE_SITE, type GroupOrSite } from "./Target";

export interface RoundProgress {
  round: Round;
  targets: GroupOrSite[];
  total: number;
  unchecked: Device[];
}

function targetsOf({ groupIds }: Round): GroupOrSite[] {
  return groupIds?.map(groupTarget) ?? [WHOLE_SITE];
}

function isChecked(site: Site, round: Round, device: Device): boolean {
  return findingsOf(site, device.id).checkedInRoundId === round.id;
}

export function awaitsCheck(site: Site, device: Device): boolean {
  const { round } = phoneNotesOf(site);
  return round !== undefined && includesLamp(targetsOf(round), device) && !isChecked(site, round, device);
}

/** The maintenance round, running or paused, if it has lamps left. */
export function openRoundOf(site: Site): RoundProgress | undefined {
  const { round } = phoneNotesOf(site);
  if (!round) return undefined;
  const targets = targetsOf(round);
  const lamps = lampsOf(site, targets);
  const unchecked = lamps.filter((device) => !isChecked(site, round, device));
  return unchecked.length > 0 ? { round, targets, total: lamps.length, unchecked } : undefined;
}
