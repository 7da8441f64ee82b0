import type { Device } from "./Records";
import type { Site } from "./Site";

export interface LampTarget {
  kind: "lamp";
  id: string;
}

export interface GroupTarget {
  kind: "group";
  id: string;
}

/** Every bound lamp. */
export const WHOLE_SITE = { kind: "site", id: "" } as const;

export type GroupOrLamp = GroupTarget | LampTarget;
export type GroupOrSite = GroupTarget | typeof WHOLE_SITE;

/** The lamps that something is for. A controller that is not bound yet goes by its hwId. */
export type Target = GroupOrLamp | typeof WHOLE_SITE | { kind: "controller"; id: string };

export const lampTarget = (id: string): LampTarget => ({ kind: "lamp", id });
export const groupTarget = (id: string): GroupTarget => ({ kind: "group", id });
export const controllerTarget = (hwId: string): Target => ({ kind: "controller", id: hwId });

/** Where a lamp's settings are chosen, unless it has its own. */
export function groupOrLampOf({ id, groupId }: Device): GroupOrLamp {
  return groupId === null ? lampTarget(id) : groupTarget(groupId);
}

export function sameTarget(a: Target, b: Target): boolean {
  return a.kind === b.kind && a.id === b.id;
}

export function includesLamp(targets: readonly Target[], device: Device): boolean {
  return targets.some(
    ({ kind, id }) => kind === "site" || (kind === "group" ? device.groupId : device.id) === id,
  );
}

export function lampsOf(site: Site, targets: readonly Target[]): Device[] {
  return [...site.devices.values()].filter((device) => includesLamp(targets, device));
}

/** The same lamps, with no target named twice. */
export function mergeTargets<T extends Target>(targets: readonly T[]): T[] {
  const site = targets.find(({ kind }) => kind === "site");
  return site ? [site] : targets.filter((a, place) => targets.findIndex((b) => sameTarget(a, b)) === place);
}
