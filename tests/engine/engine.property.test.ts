import * as fc from "fast-check";

import { meshIdOf } from "../../src/Protocol/StandIn/Requests";
import { MINUTE } from "../../src/Time/Clock";
import { MODBUS, MODBUS_WITH_READ_BACK } from "../support/modbus/ModbusControllers";
import { modbusMeshIdOf } from "../support/modbus/ModbusProtocol";
import { ACTIONS } from "../support/moves/Actions";
import { LAMPS, Play, type Variant } from "../support/moves/Play";
import { CHANGES_ELSEWHERE, TROUBLES, WRONG_CLOCKS } from "../support/moves/Troubles";
import { range } from "../support/samples";
import { STAND_IN, World } from "../support/World";

const FIRST = { controllers: STAND_IN, meshIdOf, brightnessStep: 1, writesInParts: false };
const SECOND = { meshIdOf: modbusMeshIdOf, brightnessStep: 10, writesInParts: true };
const ALONE = { phones: 1, moves: { ...ACTIONS, ...TROUBLES, ...WRONG_CLOCKS } };
const AMONG_OTHERS = { ...ACTIONS, ...TROUBLES, ...CHANGES_ELSEWHERE };

const VARIANTS: Record<string, Variant> = {
  "one phone on the stand-in protocol": { ...FIRST, ...ALONE },
  "one phone on a protocol that cannot read back": { ...SECOND, ...ALONE, controllers: MODBUS },
  "one phone on a protocol that logs in and rounds": {
    ...SECOND,
    controllers: MODBUS_WITH_READ_BACK,
    phones: 1,
    moves: AMONG_OTHERS,
  },
  "three phones that trade files": { ...FIRST, phones: 3, moves: AMONG_OTHERS },
  "three phones whose clocks differ by minutes": {
    ...FIRST,
    phones: 3,
    moves: AMONG_OTHERS,
    clockErrorsMs: [0, 2 * MINUTE, -10 * MINUTE],
  },
  "three phones whose clocks differ by hours": {
    ...FIRST,
    phones: 3,
    moves: AMONG_OTHERS,
    clockErrorsMs: [0, -60 * MINUTE, 120 * MINUTE],
  },
  "two phones whose clocks go wrong": { ...FIRST, phones: 2, moves: { ...AMONG_OTHERS, ...WRONG_CLOCKS } },
  "two phones on a protocol that writes a schedule in parts": {
    ...SECOND,
    controllers: MODBUS_WITH_READ_BACK,
    phones: 2,
    moves: AMONG_OTHERS,
  },
};

/** Of one of the lamps. */
const ODDITIES = fc.constantFrom(
  {},
  {},
  { applyDelayMs: 400 },
  { applyDelayMs: 900 },
  { applyDelayMs: 2500 },
  { readsBack: false },
);

const FREQUENT = ["saveSchedule", "setPowerMode", "updateAsIWalk", "checkAsIWalk", "move", "mend"];
const TRADING = ["applyImport", "applyImport", "applyImport", "exportFile"];

/** Each case has a few favourite moves, since a rare fault takes the same few several times over. */
function stepsOf({ moves, phones }: Variant) {
  const names = Object.keys(moves);
  const frequent = fc.constantFrom(...FREQUENT, ...(phones > 1 ? TRADING : []));
  return fc.subarray(names, { minLength: 3, maxLength: 8 }).chain((favourites) => {
    const step = fc.record({
      name: fc.oneof(
        { arbitrary: frequent, weight: 2 },
        { arbitrary: fc.constantFrom(...favourites), weight: 2 },
        { arbitrary: fc.constantFrom(...names), weight: 1 },
      ),
      phone: fc.nat(phones - 1),
      n: fc.constantFrom(1, 2, 2, 2, ...range(LAMPS)),
      groupPlace: fc.constantFrom(0, 0, 0, 1, 1, 9),
      isForGroup: fc.boolean(),
      choice: fc.nat(999),
      thenMs: fc.constantFrom(0, 150, 700, 1250, 1400, 1550, 2000, 4500, 12_000),
    });
    return fc.array(fc.noBias(step), { maxLength: 80, size: "max" });
  });
}

test("every action of the engine is a move", async () => {
  const world = await World.open(0);
  const actions = [world.lamps, world.walks, world.edits, world.files].flatMap((each) =>
    Object.getOwnPropertyNames(Object.getPrototypeOf(each)),
  );
  const partsOfOthers = [
    ...["constructor", "planImport", "finishQuestion", "lampsThatCannotBeRead", "chooseAndWrite"],
    ...[
      "walk",
      "isAnsweringWalk",
      "endRound",
      "listChecksCutShort",
      "countTowardsRound",
      "isMovedElsewhere",
      "startLeave",
    ],
  ];
  expect(actions.filter((name) => !(name in ACTIONS) && !partsOfOthers.includes(name))).toEqual([]);
});

test.each(Object.entries(VARIANTS))(
  "with %s, the rules hold, no screen is untrue, and a round settles everything",
  async (_, variant) => {
    const property = fc.asyncProperty(stepsOf(variant), ODDITIES, async (steps, oddity) => {
      const play = await Play.open(variant, oddity);
      for (const step of steps) await play.step(step);
      await play.settle(steps.length);
    });
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 20270106),
      numRuns: Number(process.env.RUNS ?? 25),
      // Shrinking a failure takes minutes.
      endOnFailure: !process.env.SHRINK,
    });
  },
);
