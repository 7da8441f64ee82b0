import type { Command } from "fast-check";

import { FAULTS, FLAT_BATTERY_V } from "../../../src/Simulator/SimulatedLamp";
import { EVENING } from "../samples";
import type { Moves, Scene } from "./Scene";

const COMMANDS = [
  ...["timeSchedule", "photoSchedule", "powerMode", "setClock", "meshAdd", "meshLeave"],
  ...["readClock", "readData", "readDefaults", "startTest", "readTest", "readSettings"],
] as Command[];
const HOUR = 3_600_000;

/** What goes wrong with a lamp, the radio or the phone. */
export const TROUBLES: Moves = {
  fault: ({ world, lamp, pick }) => world.set(lamp.n, { fault: pick(FAULTS) }),
  loseAcks: ({ world, lamp }) => world.set(lamp.n, { fault: "lostAck" }),
  leaveRange: ({ world, lamp }) => world.set(lamp.n, { reachable: false }),
  mend: ({ world, lamp }) => world.set(lamp.n, { fault: null, reachable: true, refuses: [], ignores: [] }),
  wearOut: ({ world, lamp, pick }) =>
    world.set(lamp.n, {
      zeroCurrent: pick([true, false]),
      ...pick([
        { batteryV: FLAT_BATTERY_V, loadedBatteryV: null },
        { batteryV: 13, loadedBatteryV: 10.2 },
        { batteryV: 17, loadedBatteryV: 14 },
        { batteryV: 12.6, loadedBatteryV: null },
        { batteryV: 12.6, loadedBatteryV: 12.2 },
      ]),
    }),
  nightOrDay: ({ judge, world, pick }) => {
    const stuckLoad = pick([true, true, false]);
    for (const { n } of judge.lamps) world.set(n, { stuckLoad });
  },
  lackCommand({ world, lamp, pick }) {
    const commands = [pick(COMMANDS), pick(COMMANDS)].slice(pick([0, 1, 1]));
    world.set(
      lamp.n,
      pick([
        { refuses: commands, ignores: [] },
        { refuses: [], ignores: commands },
      ]),
    );
  },
  bluetooth: ({ world, pick }) => world.street.setPhone({ bluetooth: pick(["on", "on", "off"]) }),
  background: ({ world, pick }) => world.engine.setForeground(pick([true, true, false])),
  travel({ judge, world, pick }) {
    world.clock.offsetMin = pick([60, 120]);
    // The app looks at the zone once a minute, and whenever it comes to the front.
    for (const phone of judge.phones) phone.world.engine.queue.followSite();
  },
  fillDisk({ world, pick }) {
    let writesLeft = pick([0, 1, 2, 3]);
    world.storage.beforeWrite = () => writesLeft-- === 0 && Promise.reject(new Error("disk full"));
  },
  kill: ({ judge, phone }) => judge.restart(phone),
};

export const WRONG_CLOCKS: Moves = {
  jumpPhoneClock({ judge, phone, world, pick }) {
    const errorMs = pick([0, 10_000, 3 * HOUR, -3 * HOUR]);
    // A phone can tell that its clock was set back, but not that it was set forward.
    if (errorMs > world.clockErrorMs + 60_000)
      for (const lamp of judge.lamps) judge.noteChangeUnseen(lamp, [phone]);
    judge.clocks.noteError(errorMs);
    world.clockErrorMs = errorMs;
  },
};

/** Nobody else can reach a lamp while a phone is linked to it. */
function byStranger(change: (scene: Scene) => unknown) {
  return (scene: Scene) => {
    const { judge, world, lamp } = scene;
    if (world.street.linkedLamps.has(lamp.real) || judge.now <= lamp.appliesLastWriteAt) return;
    change(scene);
    lamp.noteState(lamp.real, judge.now);
    judge.noteChangeUnseen(lamp);
  };
}

export const CHANGES_ELSEWHERE: Moves = {
  reset: byStranger(({ world, lamp }) => world.street.reset(lamp.hwId)),
  alterSchedule: byStranger(({ world, lamp, pick }) =>
    world.alterSchedule(
      lamp.n,
      pick([EVENING, { ...EVENING, startMinute: 33 }, { ...EVENING, startMinute: 44 }]),
    ),
  ),
  alterPowerMode: byStranger(({ world, lamp, pick }) =>
    world.street.alter(lamp.hwId, { powerMode: pick(["intelligent", "intelligent", "low"]) }),
  ),
  alterAddress: byStranger(
    ({ world, lamp }) => lamp.real.memory.meshId && world.street.alter(lamp.hwId, { meshAddress: 7 }),
  ),
  alterMesh: byStranger(({ world, lamp }) => world.street.alter(lamp.hwId, { meshId: 99, meshAddress: 7 })),
};
