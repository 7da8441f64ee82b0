import { EVENING, range } from "./samples";
import { World } from "./World";

export async function phoneWith(first: World, idPrefix?: string) {
  const phone = await first.secondPhone(idPrefix);
  await phone.import(first.export());
  return phone;
}

/** Two phones that know one confirmed street. */
export async function twoPhones(lamps: number, groups = 1) {
  const first = await World.holding(EVENING, lamps, undefined, groups);
  return [first, await phoneWith(first)] as const;
}

/** Does something on a phone that no lamp is in range of. */
export async function awayFromLamps(world: World, action: () => Promise<unknown>) {
  const poles = range(world.street.lamps.size);
  for (const n of poles) world.set(n, { reachable: false });
  await action();
  await world.clock.until(() => world.isIdle);
  for (const n of poles) world.set(n, { reachable: true });
}

export async function swapFiles(first: World, second: World) {
  const files = [first.export(), second.export()] as const;
  await first.import(files[1], "newer");
  await second.import(files[0], "newer");
}
