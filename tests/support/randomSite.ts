import * as fc from "fast-check";

import { POWER_MODES, type Schedule } from "../../src/Lamps/Records";
import { orderedGroups } from "../../src/Lamps/Site";
import { groupTarget } from "../../src/Lamps/Target";
import { DUSK, EVENING, mac, range, SHORT } from "./samples";
import { World } from "./World";

export const POLES = 4;

const segment = (max: number) => fc.record({ durationMin: fc.nat(max), brightness: fc.nat(100) });
const schedule: fc.Arbitrary<Schedule> = fc.oneof(
  fc.constantFrom<Schedule>(EVENING, SHORT, DUSK),
  fc.record({
    mode: fc.constant("time" as const),
    startMinute: fc.nat(1439),
    segments: fc.array(segment(180), { minLength: 1, maxLength: 4 }),
  }),
  fc.record({
    mode: fc.constant("photo" as const),
    segments: fc.tuple(...range(4).map(() => segment(180)), segment(720)),
  }),
);

const KINDS = [
  ...["saveGroup", "saveLamp", "powerGroup", "powerLamp", "renameLamp", "renameGroup", "move", "ungroup"],
  ...["alterSchedule", "alterPowerMode", "alterMesh", "toggleReach", "check", "catchUp", "replace"],
  ...["unbind", "deleteGroup"],
] as const;

const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  pole: fc.nat(POLES - 1),
  group: fc.nat(1),
  schedule,
  powerMode: fc.constantFrom(...POWER_MODES),
  name: fc.string({ unit: "binary", maxLength: 20 }),
});
export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** What a user, and strangers, may do to a street. */
export const siteSteps = fc.array(step, { maxLength: 14, size: "max" });

/** Stands a new controller in the street, and gives its number. */
export function addController({ street }: World) {
  const saved = street.save();
  street.restore({ ...saved, lamps: [...saved.lamps, { hwId: mac(street.lamps.size + 1) } as never] });
  return street.lamps.size;
}

export async function playStep(world: World, { kind, pole, group, schedule, powerMode, name }: Step) {
  const device = [...world.site.devices.values()].at(pole % world.site.devices.size);
  const groupId = orderedGroups(world.site).at(group % world.site.groups.size)?.id;
  if (!device || !groupId) return;
  const n = parseInt(device.hwId.slice(-2), 16);
  const target = kind.endsWith("Group") ? groupTarget(groupId) : world.alone(n);
  const actions: Record<string, () => unknown> = {
    save: () => world.lamps.saveSchedule(target, schedule),
    power: () => world.lamps.setPowerMode(target, powerMode),
    renameLamp: () => world.edits.renameLamp(device.id, `L${name}`),
    renameGroup: () => world.edits.renameGroup(groupId, `${groupId.slice(-2)}${name}`),
    move: () => world.move([n], groupId),
    ungroup: () => world.move([n], null),
    alterSchedule: () => (world.alterSchedule(n, schedule), world.lamps.check(device.id)),
    alterPowerMode: () => (world.street.alter(device.hwId, { powerMode }), world.lamps.check(device.id)),
    alterMesh: () => (
      world.street.alter(device.hwId, { meshId: 1234, meshAddress: 7 }),
      world.lamps.check(device.id)
    ),
    toggleReach: () => world.set(n, { reachable: !world.street.lamps.get(device.hwId)!.reachable }),
    check: () => world.lamps.check(device.id),
    catchUp: () => world.catchUp(),
    replace: () => world.edits.replaceController(device, mac(addController(world))),
    unbind: () => world.edits.unbindAnyway(device),
    deleteGroup: () => world.edits.deleteGroup(groupId),
  };
  await (actions[kind] ?? actions[kind.replace(/Group|Lamp/, "")])!();
  await world.clock.until(() => world.isIdle);
  await world.clock.advance(1000);
}

export async function playSteps(steps: Step[]) {
  const world = await World.withGroup(POLES, undefined, 2);
  await world.save(EVENING);
  await world.ended(world.lamps.setPowerMode(world.group, "medium"));
  for (const each of steps) await playStep(world, each);
  return world;
}
