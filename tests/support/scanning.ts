import { SEARCH_START, searchForLamps } from "../../src/Commands/Discovery";
import { devicesByHwId } from "../../src/Lamps/Site";
import { signalAt } from "../../src/Simulator/Signal";
import type { RadioTimings } from "../../src/Simulator/SimulatedRadio";
import { POLE_GAP_M } from "../../src/Simulator/Street";
import { range } from "./samples";
import { World } from "./World";

export const positionOf = (pole: number) => (pole - 1) * POLE_GAP_M;

/** Twelve unbound controllers of one name, with the phone under the fourth. */
export async function newStreet(timings?: Partial<RadioTimings>) {
  const world = await World.open(12, { timings });
  world.spreadOut();
  world.street.setPhone({ positionM: positionOf(4) });
  return world;
}

/** What the Scan page would show, by pole number. */
export function openScan(world: World, justBound?: number) {
  const { scan, isLinked } = world.engine;
  const poleOf = (hwId?: string) => range(world.street.lamps.size).find((n) => world.hwId(n) === hwId);
  let state = SEARCH_START;
  searchForLamps(scan, world.clock, (next) => (state = next), {
    isBound: (hwId) => devicesByHwId(world.site).has(hwId),
    isLinked,
    justBoundHwId: justBound === undefined ? undefined : world.hwId(justBound),
  });
  return {
    rows: () => state.found.map(({ hwId }) => poleOf(hwId)),
    silent: () => state.found.filter(({ isSilent }) => isSilent).map(({ hwId }) => poleOf(hwId)),
    strongest: () => poleOf(state.strongestHwId),
    nearest: () => poleOf(state.nearestHwId),
    isListening: () => state.secondsLeft > 0,
  };
}

/** Each tells whether the scan came out right, on a street from `newStreet`. */
export const SCAN_CASES = {
  async "Scan opened under a pole, marked after 2 s"(world: World) {
    const scan = openScan(world);
    await world.clock.advance(2000);
    return scan.strongest() === 4;
  },
  async "Save and next, a 20 s wait, marked on arrival at the next pole"(world: World) {
    await world.bind(4, null);
    const scan = openScan(world, 4);
    await world.clock.advance(20_000);
    await world.moveTo(positionOf(5));
    return scan.isListening() && scan.strongest() === 5;
  },
  async "Scan opened, marked on arrival 90 m on"(world: World) {
    const scan = openScan(world);
    await world.moveTo(positionOf(7));
    return scan.strongest() === 7;
  },
  async "Scan opened 10 m before a pole, marked on arrival 70 m on"(world: World) {
    world.street.setPhone({ positionM: positionOf(5) - 10 });
    const scan = openScan(world);
    await world.moveTo(positionOf(7));
    return scan.strongest() === 7;
  },
  async "Standing still, the scan ends after 15 s"(world: World) {
    const scan = openScan(world);
    await world.clock.advance(16_000);
    return !scan.isListening() && !(await world.clock.advance(20_000, scan.isListening));
  },
};

/** Poles 7 to 12 stand 8 m across the road from poles 1 to 6. The phone is under the fourth. */
function putOnBothSides(world: World) {
  const { street } = world;
  for (const n of range(6)) world.set(n + 6, { positionM: positionOf(n) });
  street.rssiOf = ({ hwId, positionM, rssi }) => {
    const acrossM = hwId > world.hwId(6) ? 8 : 0;
    return signalAt(Math.hypot(positionM! - street.phone.positionM, acrossM), rssi);
  };
}

/** The pole across the road is only 7 dB weaker, so these have no goal. */
export const BOTH_SIDES_CASES = {
  async "Both sides, 8 m apart: the pole overhead is marked after 3 s"(world: World) {
    putOnBothSides(world);
    const scan = openScan(world);
    await world.clock.advance(3000);
    return scan.strongest() === 4;
  },
  async "Both sides: the same, with the pole across the road added"(world: World) {
    putOnBothSides(world);
    await world.bind(10, null);
    const scan = openScan(world);
    await world.clock.advance(3000);
    return scan.strongest() === 4;
  },
};

export async function timesRight(
  isRight: (world: World) => Promise<boolean>,
  seeds: number,
  timingsOf: (seed: number) => Partial<RadioTimings>,
) {
  let count = 0;
  for (const seed of range(seeds)) count += Number(await isRight(await newStreet(timingsOf(seed))));
  return count;
}
