import { z } from "zod";

import { MAX_GROUP_NAME, MAX_LAMP_NAME } from "./Limits";
import { Problem } from "./Problem";
import { membersOf, type Site } from "./Site";

function nameSchema(max: number): z.ZodString {
  const error = `must have 1 to ${max} characters`;
  // Counted in code points, so that a character outside the basic plane is one and not two.
  const fits = (name: string): boolean => name !== "" && name.length <= 2 * max && [...name].length <= max;
  return z.string({ error }).trim().refine(fits, { error });
}

export const groupNameSchema = nameSchema(MAX_GROUP_NAME);
export const lampNameSchema = nameSchema(MAX_LAMP_NAME);

/** What two names must share to be taken for the same by somebody reading them. */
export function comparableName(name: string): string {
  return name
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .replace(/[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, "")
    .trim()
    .toLowerCase();
}

function schemaProblem(schema: z.ZodString, typed: string, field: string): string | undefined {
  const issue = schema.safeParse(typed).error?.issues[0];
  if (issue) return `${field} ${issue.message}.`;
  return comparableName(typed) === "" ? `${field} must have a character that can be seen.` : undefined;
}

function namesake<T extends { id: string; name: string }>(
  records: Iterable<T>,
  name: string,
  ownId?: string,
): T | undefined {
  const wanted = comparableName(name);
  return [...records].find((record) => record.id !== ownId && comparableName(record.name) === wanted);
}

export function lampNameProblem(typed: string): string | undefined {
  return schemaProblem(lampNameSchema, typed, "The name");
}

/** Two lamps may share a name, but the user should know. */
export function lampNameWarning(
  site: Site,
  typed: string,
  groupId: string | null,
  ownId?: string,
): string | undefined {
  const twin = namesake(membersOf(site, groupId), typed, ownId);
  const lamp = groupId === null ? "ungrouped lamp" : "lamp of this group";
  return twin && `Another ${lamp} is already named “${twin.name}”.`;
}

export function groupNameProblem(site: Site, typed: string, ownId?: string): string | undefined {
  const problem = schemaProblem(groupNameSchema, typed, "The group name");
  const twin = problem ? undefined : namesake(site.groups.values(), typed, ownId);
  return twin ? `There is already a group named “${twin.name}”.` : problem;
}

/** For a name that did not come through a form: itself, or with a number if another group has it. */
export function freeGroupName(site: Site, name: string, ownId: string): string {
  const stem = comparableName(name) === "" ? "Unnamed group" : name;
  const taken = new Set(
    [...site.groups.values()].flatMap((group) => (group.id === ownId ? [] : comparableName(group.name))),
  );
  let candidate = stem;
  for (let number = 2; taken.has(comparableName(candidate)); number++) {
    const ending = ` (${number})`;
    candidate = [...stem].slice(0, MAX_GROUP_NAME - ending.length).join("") + ending;
  }
  return candidate;
}

function accepted(typed: string, problem: string | undefined): string {
  if (problem) throw new Problem(problem);
  return typed.trim();
}

export function checkedLampName(typed: string): string {
  return accepted(typed, lampNameProblem(typed));
}

export function checkedGroupName(site: Site, typed: string, ownId?: string): string {
  return accepted(typed, groupNameProblem(site, typed, ownId));
}

export function fallbackLampName(hwId: string): string {
  return `Lamp ${hwId.slice(-5)}`;
}

/** What the installer most likely wants next: after Pole 7, Pole 8 in the same group. */
export function suggestBinding(site: Site): { name: string; groupId: string | null } {
  const devices = [...site.devices.values()];
  const last = devices.at(-1);
  const [, stem = "Pole ", digits = "0", tail = ""] = /^(.*?)(\d{1,9})(\D*)$/.exec(last?.name ?? "") ?? [];
  const taken = new Set(devices.map((device) => device.name));
  for (let number = Number(digits) + 1; ; number++) {
    const name = stem + String(number).padStart(digits.length, "0") + tail;
    if (!taken.has(name)) return { name, groupId: last?.groupId ?? null };
  }
}

const collator = new Intl.Collator(undefined, { numeric: true });
let ranks = new Map<string, number>();

/**
 * As people count: Pole 2 before Pole 10. Lists are sorted at every result and Hermes collates through
 * a native call, so names are ranked once and again only when a new one appears.
 */
export function sortByName<T extends { name: string }>(items: T[]): T[] {
  if (items.some(({ name }) => !ranks.has(name))) {
    const names = new Set([...ranks.keys(), ...items.map(({ name }) => name)]);
    ranks = new Map([...names].sort(collator.compare).map((name, rank) => [name, rank]));
  }
  return [...items].sort((a, b) => (ranks.get(a.name) ?? 0) - (ranks.get(b.name) ?? 0));
}
