import { z } from "zod";

import { MAX_GROUP_NAME, MAX_LAMP_NAME } from "./Limits";
import { Problem } from "./Problem";
import type { Device, Group } from "./Records";
import { wordsOf } from "./Search";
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
    .replace(/[\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu, "")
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

/** By id. Of two groups that were given one name on two phones, the younger has a number. */
export function distinctGroupNames(groups: Group[]): Map<string, string> {
  const taken = new Set<string>();
  const age = ({ createdAt, id }: Group): string => createdAt + id;
  return new Map(
    [...groups]
      .sort((a, b) => (age(a) < age(b) ? -1 : 1))
      .map(({ id, name, chosenName = name }) => {
        let candidate = chosenName;
        for (let number = 2; taken.has(comparableName(candidate)); number++) {
          const ending = ` (${number})`;
          candidate = [...chosenName].slice(0, MAX_GROUP_NAME - ending.length).join("") + ending;
        }
        taken.add(comparableName(candidate));
        return [id, candidate];
      }),
  );
}

/** The lamps that share their name with another of their group. */
export function lampsWithNamesake(lamps: Iterable<Device>): Device[] {
  const byName = new Map<string, Device[]>();
  for (const device of lamps) {
    const key = `${device.groupId} ${comparableName(device.name)}`;
    if (!byName.get(key)?.push(device)) byName.set(key, [device]);
  }
  return [...byName.values()].filter((alike) => alike.length > 1).flat();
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

const collator = new Intl.Collator(undefined, { numeric: true });
let ranks = new Map<string, number>();

/**
 * As people count: Pole 2 before Pole3 and Pole 10. Lists are sorted at every result and Hermes collates through
 * a native call, so names are ranked once and again only when a new one appears.
 */
export function sortByName<T extends { name: string }>(items: T[]): T[] {
  if (items.some(({ name }) => !ranks.has(name))) {
    const names = new Set([...ranks.keys(), ...items.map(({ name }) => name)]);
    const inOrder = [...names]
      .map((name) => ({ name, words: wordsOf(name) }))
      .sort((a, b) => collator.compare(a.words, b.words) || collator.compare(a.name, b.name));
    ranks = new Map(inOrder.map(({ name }, rank) => [name, rank]));
  }
  return [...items].sort((a, b) => (ranks.get(a.name) ?? 0) - (ranks.get(b.name) ?? 0));
}
