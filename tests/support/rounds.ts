import { groupTarget, WHOLE_SITE } from "../../src/Lamps/Target";
import { meshIdOf } from "../../src/Protocol/StandIn/Requests";
import { POLE_GAP_M } from "../../src/Simulator/Street";
import { fillSite } from "./largeSite";
import { EVENING, range, seededRandom } from "./samples";
import { World } from "./World";

export const VAN_PACE = 10;
export const OUT_OF_RANGE_M = 76;

export function pickPoles(count: number, lamps: number, random: () => number) {
  return range(lamps)
    .map((n) => ({ n, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .slice(0, count)
    .map(({ n }) => n);
}

/** 30% of advertisements, and 10% of frames each way. */
export function loseFrames(world: World, random: () => number) {
  world.radio.timings.isLost = (what) => random() < (what === "advertisement" ? 0.3 : 0.1);
}

/** One pass along 120 poles, of which six are dark and three dead. Each count is of lamps. */
export async function checkFromVan(seed: number) {
  const world = await World.withGroup(120);
  await world.save(EVENING);
  world.spreadOut();
  world.street.setPhone({ positionM: -OUT_OF_RANGE_M });
  const random = seededRandom(seed);
  const dark = pickPoles(9, 120, random);
  const dead = dark.splice(6);
  for (const n of dark) world.set(n, { zeroCurrent: true });
  for (const n of dead) world.set(n, { reachable: false });
  loseFrames(world, random);
  await world.walks.checkAsIWalk(WHOLE_SITE);
  await world.moveTo(119 * POLE_GAP_M + OUT_OF_RANGE_M, VAN_PACE);
  const { unchecked, likelyWalkedPastIds } = world.walks.finishQuestion(WHOLE_SITE);
  const ticked = range(120).filter((n) => likelyWalkedPastIds.includes(world.device(n).id));
  return {
    live: 120 - dead.length,
    checked: 120 - unchecked.length,
    dark: dark.length,
    darkFound: dark.filter((n) => world.faults(n).includes("dark")).length,
    good: 120 - dark.length - dead.length,
    goodTicked: ticked.filter((n) => !dark.includes(n) && !dead.includes(n)).length,
  };
}

/** A site with full histories, along one road. */
export async function longUsedStreet(lamps: number) {
  const world = await World.open(lamps);
  const target = groupTarget(await world.engine.store.change((draft) => fillSite(draft, lamps, lamps / 20)));
  world.spreadOut();
  await world.clock.advance(5000);
  return { world, target };
}

/** Processor time, the simulator's included, for each lamp of a round in which the lamps need no write. */
export async function msPerLampOfRound(lamps: number) {
  const { world, target } = await longUsedStreet(lamps);
  for (const n of range(lamps)) {
    world.alterSchedule(n, EVENING);
    world.street.alter(world.hwId(n), { powerMode: "medium", meshId: meshIdOf(target.id), meshAddress: n });
  }
  const before = process.cpuUsage();
  await world.walks.checkAsIWalk(target);
  await world.moveTo(lamps * POLE_GAP_M, 5);
  const { user, system } = process.cpuUsage(before);
  if (!world.isIdle) throw new Error("The round has left lamps unchecked");
  return (user + system) / 1000 / lamps;
}
