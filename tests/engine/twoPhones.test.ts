import * as fc from "fast-check";

import { choicesOf } from "../../src/Lamps/Choices";
import { CHOICE_FIELDS } from "../../src/Lamps/Records";
import { orderedGroups } from "../../src/Lamps/Site";
import { groupTarget } from "../../src/Lamps/Target";
import { keyOfValue, type SettingValue } from "../../src/Lamps/Values";
import { recordsOf } from "../../src/Transfer/ImportPlan";
import { describeOutcome } from "../../src/Wording/ImportText";
import { awayFromLamps, phoneWith, swapFiles, twoPhones } from "../support/phones";
import { addController, playStep, POLES, siteSteps } from "../support/randomSite";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const addresses = (world: World, lamps: number) =>
  new Set(range(lamps).map((n) => world.lamp(n).meshAddress));
const groupNames = (world: World) => orderedGroups(world.site).map(({ name }) => name);
const poleNames = (world: World) => [...world.site.devices.values()].map(({ name }) => name).sort();
const planOf = (world: World, text: string) => world.files.planImport(Buffer.from(text));
const isReportedDone = (world: World, n: number) => world.status(n).reportedDoneAt !== undefined;
const writes = (world: World) => range(world.street.lamps.size).flatMap((n) => world.writesTo(n));

async function outcomeOf(world: World, text: string) {
  const plan = planOf(world, text);
  const conflicts = new Map(plan.conflicts.map(({ key }) => [key, "newer" as const]));
  return describeOutcome(await world.files.applyImport(plan, { conflicts })).lines;
}

describe("an imported lamp", () => {
  test("that is already right is read, not rewritten", async () => {
    const [, second] = await twoPhones(2);
    expect(second.explanation(1)).toMatch(/^Known only from a file, reported done [^·]*$/);
    await second.catchUp();
    expect([second.words(), second.got(1)]).toEqual([["Confirmed", "Confirmed"], ["readSettings"]]);
  });

  test("that has changed since the file was made is left, and reads Changed", async () => {
    const [first, second] = await twoPhones(2);
    await first.save(DUSK);
    await second.catchUp();
    expect([second.words(), second.holds(1)]).toEqual([["Changed", "Changed"], DUSK]);
    await second.import(first.export(), "newer");
    expect(second.words()).toEqual(["Confirmed", "Confirmed"]);
  });

  test("with a setting of its own reads Custom after a walk", async () => {
    const [first] = await twoPhones(1);
    await first.save(SHORT, first.alone(1));
    const third = await first.secondPhone();
    await third.import(first.export());
    expect([await third.catchUp(), third.words(), third.holds(1)]).toEqual([["ok"], ["Custom"], SHORT]);
  });

  test.each(["replace", "newer"] as const)(
    "gets the office's new schedule over this phone's own (%s)",
    async (choice) => {
      const [installer, office] = await twoPhones(1);
      await installer.save(SHORT);
      await installer.clock.advance(60_000);
      office.engine.queue.stop(await office.lamps.saveSchedule(office.group, DUSK));
      await installer.import(office.export(), choice);
      await installer.catchUp();
      expect([installer.holds(1), installer.words()]).toEqual([DUSK, ["Confirmed"]]);
    },
  );
});

describe("the office", () => {
  test("reads what was reported done, which is never Confirmed", async () => {
    const [installer, office] = await twoPhones(6);
    installer.set(6, { reachable: false });
    await installer.save(DUSK);
    await office.import(installer.export(), "newer");
    expect(range(6).filter((n) => isReportedDone(office, n))).toEqual(range(5));
    expect(office.words()).toEqual(Array(6).fill("Unsure"));
    await awayFromLamps(office, () => office.save(SHORT));
    expect(range(6).filter((n) => isReportedDone(office, n))).toEqual([]);
  });

  test("keeps its rename and its move when an installer has only walked past", async () => {
    const [office, installer] = await twoPhones(4, 2);
    await office.edits.renameLamp(office.device(1).id, "Gate");
    await awayFromLamps(office, () => office.move([2], office.groupIds[1]!));
    await installer.check();
    await swapFiles(office, installer);
    await installer.catchUp();
    for (const phone of [office, installer])
      expect([phone.device(1).name, phone.device(2).groupId]).toEqual(["Gate", office.groupIds[1]]);
    expect([office.lamp(2).meshId, office.writesTo(2)]).toEqual([office.lamp(4).meshId, ["meshAdd"]]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])(
    "has both installers' streets reported done, though one walked past the other's (%i, %i)",
    async (...order) => {
      const office = await World.withGroup(4, undefined, 2);
      const installers = [await phoneWith(office), await phoneWith(office, "cccccccc")];
      await installers[0]!.save(DUSK);
      await installers[1]!.save(SHORT, groupTarget(office.groupIds[1]!));
      await installers[1]!.check();
      for (const place of order) await office.import(installers[place]!.export(), "newer");
      expect(range(4).filter((n) => isReportedDone(office, n))).toEqual(range(4));
      office.forgetFrames();
      await office.catchUp();
      expect([range(4).map((n) => office.holds(n)), office.words(), writes(office)]).toEqual([
        [DUSK, DUSK, SHORT, SHORT],
        Array(4).fill("Confirmed"),
        [],
      ]);
    },
  );

  test("'s first schedule is not written over what one installer has made of it", async () => {
    const office = await World.withGroup(2);
    await awayFromLamps(office, () => office.save(EVENING));
    const [first, second] = [await phoneWith(office), await phoneWith(office, "cccccccc")];
    await first.save(SHORT);
    await second.catchUp();
    expect([second.holds(1), second.words()]).toEqual([SHORT, ["Changed", "Changed"]]);
    expect(second.explanation(1)).toMatch(/^Changed elsewhere/);
  });

  test("forgets a drifted clock and a missed lamp once a newer file has them right", async () => {
    const [office, installer] = await twoPhones(2);
    office.street.alter(mac(1), { clockOffsetS: 600 });
    office.set(2, { reachable: false });
    await office.ended(office.lamps.readClock(office.group));
    await office.save(SHORT, office.alone(2));
    expect([office.status(1).reason, office.explanation(2)]).toEqual([
      "clockDrifted",
      expect.stringMatching(/range/),
    ]);
    office.set(2, { reachable: true });
    await installer.import(office.export(), "newer");
    await installer.check();
    await office.import(installer.export(), "newer");
    for (const n of [1, 2]) expect(office.explanation(n)).toMatch(/^Known only from a file, reported done/);
    for (const n of [1, 2]) expect(office.explanation(n)).not.toMatch(/drifted|range/);
    office.forgetFrames();
    await office.catchUp();
    expect([writes(office), office.holds(2)]).toEqual([[], SHORT]);
  });

  test("takes a file's answers for lamps that have never answered it, with no question", async () => {
    const office = await World.open(2);
    await awayFromLamps(office, async () => {
      office.group = groupTarget(await office.edits.createGroup("Main Street"));
      for (const n of [1, 2]) await office.bind(n);
      await office.save(EVENING);
    });
    const installer = await phoneWith(office);
    await installer.catchUp();
    expect(await office.import(installer.export())).toEqual([]);
    expect([isReportedDone(office, 1), office.address(1)]).toEqual([true, office.lamp(1).meshAddress]);
  });
});

test("three phones agree after one turn of a ring, though a schedule was tried and put back", async () => {
  const [first, second] = await twoPhones(2);
  await first.save(SHORT);
  const third = await phoneWith(first, "cccccccc");
  await first.save(EVENING);
  first.forgetFrames();
  const ring = [first, second, third];
  for (const place of [0, 1, 2, 0, 1, 2]) {
    await ring[(place + 1) % 3]!.import(ring[place]!.export(), "newer");
    await ring[(place + 1) % 3]!.catchUp();
  }
  expect([writes(first), first.holds(1)]).toEqual([[], EVENING]);
  expect(ring.flatMap((phone) => phone.words())).toEqual(Array(6).fill("Confirmed"));
});

test("findings reach the repair crew, and its repair comes back", async () => {
  const [office, crew] = await twoPhones(6);
  const dark = (phone: World) => range(6).filter((n) => phone.faults(n).includes("dark"));
  for (const n of range(5)) office.set(n, { zeroCurrent: true });
  await office.check();
  expect(await outcomeOf(crew, office.export())).toEqual([
    "5 need a visit: Pole 1, Pole 2, Pole 3 and 2 more.",
  ]);
  expect([dark(crew), crew.site.readings.size]).toEqual([range(5), 0]);
  crew.set(5, { zeroCurrent: false });
  await crew.ended(crew.lamps.check(crew.device(5).id));
  expect(await outcomeOf(office, crew.export())).toEqual(["Off the list for a visit: Pole 5."]);
  expect(dark(office)).toEqual(range(4));
});

test("a lamp that was moved elsewhere is left there after an export and import", async () => {
  const [first] = await twoPhones(2);
  first.street.alter(mac(1), { meshId: 1234, meshAddress: 7 });
  await first.check();
  const third = await phoneWith(first, "cccccccc");
  await third.catchUp();
  expect([third.lamp(1).meshId, third.explanation(1)]).toEqual([
    1234,
    expect.stringMatching(/^Moved elsewhere/),
  ]);
});

test("an older file changes nothing, and leaves lamps Confirmed", async () => {
  const [first] = await twoPhones(2);
  const older = first.export();
  await first.save(SHORT);
  const before = first.site;
  expect(await outcomeOf(first, older)).toEqual([]);
  expect([first.site, first.words()]).toEqual([before, ["Confirmed", "Confirmed"]]);
});

test("a name that is saved unchanged does not beat a real rename", async () => {
  const [first, second] = await twoPhones(1);
  await first.edits.renameLamp(first.device(1).id, "Gate");
  await first.edits.renameGroup(first.group.id, "Elm Road");
  await first.clock.advance(60_000);
  await second.edits.renameLamp(second.device(1).id, "Pole 1");
  await second.edits.renameGroup(second.group.id, "Main Street");
  await swapFiles(first, second);
  for (const phone of [first, second])
    expect([poleNames(phone), groupNames(phone)]).toEqual([["Gate"], ["Elm Road"]]);
});

test("40 lamps that are the same raise no question", async () => {
  const [first, second] = await twoPhones(40);
  await second.catchUp();
  expect(await first.import(second.export())).toEqual([]);
  expect(first.words()).toEqual(Array(40).fill("Confirmed"));
});

test("the outcome warns of lamps that two phones named alike", async () => {
  const first = await World.open(2);
  first.group = groupTarget(await first.edits.createGroup("Main Street"));
  const second = await phoneWith(first);
  await first.bind(1);
  await second.bind(2);
  await second.edits.renameLamp(second.device(2).id, "Pole 1");
  expect(await outcomeOf(first, second.export())).toContain(
    "2 lamps share a name within a group: Pole 1, Pole 1.",
  );
});

describe("a difference", () => {
  test("has its newer side, unless the file gives no date or one in the future", async () => {
    const [first, second] = await twoPhones(1);
    await first.save(SHORT);
    const differencesIn = (text: string) =>
      planOf(second, text).conflicts.flatMap(({ differences }) =>
        differences.map(({ field, newer }) => [field, newer]),
      );
    expect(differencesIn(first.export())).toEqual([["time", "file"]]);
    const dropDates = (key: string, value: unknown) =>
      /^(chosenAt|\w+EditedAt)$/.test(key) ? undefined : value;
    const undated = JSON.stringify(JSON.parse(first.export()), dropDates);
    for (const text of [undated, first.export().replaceAll('"2027-', '"2028-')])
      expect(differencesIn(text)).toEqual([["time", undefined]]);
  });

  test("that is replaced with an older value is a new choice, which travels", async () => {
    const [first, second] = await twoPhones(1);
    const older = first.export();
    await first.save(SHORT);
    await second.import(first.export(), "newer");
    await first.import(older, "replace");
    await second.import(first.export(), "newer");
    await second.catchUp();
    expect([second.holds(1), second.words()]).toEqual([EVENING, ["Confirmed"]]);
  });

  test("that is replaced with no schedule at all leaves none to send, on any phone", async () => {
    const first = await World.withGroup(1);
    const blank = first.export();
    await awayFromLamps(first, () => first.save(SHORT));
    const second = await phoneWith(first);
    await first.import(blank, "replace");
    await second.import(first.export(), "newer");
    for (const phone of [first, second, await phoneWith(second, "cccccccc")]) {
      await phone.catchUp();
      expect([phone.holds(1), phone.words()]).toEqual([undefined, ["No schedule"]]);
    }
  });

  test("that is skipped dates nothing, while the file's newer observations come in", async () => {
    const [first, second] = await twoPhones(1);
    await second.save(SHORT);
    const { groups } = first.site;
    await first.import(second.export(), "skip");
    expect([first.site.groups.get(first.group.id)!.chosenAt, first.words()]).toEqual([
      groups.get(first.group.id)!.chosenAt,
      ["Unsure"],
    ]);
    await first.catchUp();
    expect([first.holds(1), first.words()]).toEqual([SHORT, ["Changed"]]);
  });

  test("that the file wins ends this phone's order for the value that lost", async () => {
    const [first, second] = await twoPhones(1);
    await awayFromLamps(first, () => first.save(SHORT));
    await second.save(DUSK);
    await first.import(second.export(), "newer");
    first.alterSchedule(1, EVENING);
    await first.catchUp();
    expect([first.holds(1), first.words()]).toEqual([EVENING, ["Changed"]]);
  });
});

describe("a removal", () => {
  /** The first phone has unbound Pole 1 and deleted the group of Poles 3 and 4, with no lamp in range. */
  async function afterRemovals() {
    const [first, second] = await twoPhones(4, 2);
    await awayFromLamps(first, async () => {
      await first.edits.unbindAnyway(first.device(1));
      await first.edits.deleteGroup(first.groupIds[1]!);
    });
    return [first, second] as const;
  }
  const removed = [{ name: "Street 2" }, { name: "Pole 1" }];

  test("is not undone by an older file without a yes", async () => {
    const [first, second] = await afterRemovals();
    expect(planOf(first, second.export())).toMatchObject({ conflicts: [], removedOnPhone: removed });
    await first.import(second.export(), "newer");
    await first.catchUp();
    expect([groupNames(first), first.device(1), first.lamp(3).meshId]).toEqual([
      ["Main Street"],
      undefined,
      null,
    ]);
  });

  test("that is undone owes no leave, gives a group its members back, and does not return", async () => {
    const [first, second] = await afterRemovals();
    const withRemovals = first.export();
    await first.import(second.export(), "newer", { restores: true });
    await first.catchUp();
    expect([first.words(), writes(first), first.device(3).groupId]).toEqual([
      Array(4).fill("Confirmed"),
      [],
      second.groupIds[1],
    ]);
    expect([planOf(first, withRemovals).removedInFile, JSON.parse(first.export()).removals]).toEqual([
      [],
      undefined,
    ]);
  });

  test("travels only with a yes, and then on to a third phone", async () => {
    const [first, second] = await afterRemovals();
    const third = await phoneWith(second, "cccccccc");
    expect(planOf(second, first.export())).toMatchObject({ conflicts: [], removedInFile: removed });
    await second.import(first.export(), "newer");
    await second.catchUp();
    expect([second.words(), writes(second)]).toEqual([Array(4).fill("Confirmed"), []]);

    await second.import(first.export(), "newer", { removes: true });
    await third.import(second.export(), "newer", { removes: true });
    await third.catchUp();
    expect([groupNames(third), poleNames(third)]).toEqual([["Main Street"], ["Pole 2", "Pole 3", "Pole 4"]]);
    expect([third.lamp(3).meshId, third.holds(3)]).toEqual([null, EVENING]);
  });

  test("keeps its date on the way, so a lamp that was bound again since is not asked about", async () => {
    const [first, second] = await afterRemovals();
    const withRemovals = first.export();
    await first.clock.advance(1000);
    await first.bind(1);
    await second.import(withRemovals, "newer", { removes: true });
    expect(planOf(first, second.export()).removedInFile).toEqual([]);
  });

  test("does not name the lamp", async () => {
    const [first] = await twoPhones(1);
    await first.ended(first.edits.unbind(first.device(1)));
    expect(JSON.parse(first.export()).removals).toHaveLength(1);
    expect(first.export()).not.toMatch(/AA:BB|Pole/);
  });
});

describe("mesh addresses", () => {
  test("differ when two phones each bind half a street, and are the same for a lamp that both bind", async () => {
    const first = await World.open(12);
    first.group = groupTarget(await first.edits.createGroup("Main Street"));
    const second = await first.secondPhone();
    await second.import(first.export());
    for (const n of range(12)) await (n <= 6 ? first : second).bind(n);
    await second.bind(1);
    expect([addresses(first, 12).size, first.address(1)]).toEqual([12, first.lamp(1).meshAddress]);
  });

  test("that clash are settled alike by both phones: the lower hwId keeps its own", async () => {
    const [first, second] = await twoPhones(3);
    for (const n of [1, 3]) first.street.alter(mac(n), { meshAddress: 2 });
    await first.ended(first.lamps.readClock(first.group));
    expect([first.words(), first.status(3).reason]).toEqual([
      ["Confirmed", "Confirmed", "Waiting"],
      "addressClash",
    ]);
    await second.import(first.export());
    for (const phone of [second, first]) await phone.catchUp();
    expect([first.lamp(1).meshAddress, addresses(first, 3).size, first.writesTo(3)]).toEqual([
      2,
      3,
      ["meshAdd"],
    ]);
    expect([first.words(), second.words()]).toEqual(Array(2).fill(Array(3).fill("Confirmed")));
  });

  test("avoid the one that a lamp removed anyway still holds", async () => {
    const [first, second] = await twoPhones(2);
    await first.edits.unbindAnyway(first.device(2));
    first.street.alter(mac(1), { meshAddress: first.lamp(2).meshAddress });
    await second.ended(second.lamps.readClock(second.alone(1)));
    await first.import(
      JSON.stringify({
        ...JSON.parse(second.export()),
        devices: [JSON.parse(second.export()).devices[0]],
        timeSegments: [],
      }),
    );
    await first.catchUp();
    expect(addresses(first, 2).size).toBe(2);
  });
});

describe("an owed leave", () => {
  test("goes with the file, and is delivered by whichever phone", async () => {
    const [first] = await twoPhones(1);
    await first.edits.deleteGroup(first.group.id);
    const third = await first.secondPhone();
    await third.import(first.export());
    await third.ended(third.lamps.readData(third.alone(1)));
    expect([third.lamp(1).meshAddress, JSON.parse(third.export()).owedLeaves]).toEqual([null, undefined]);
  });

  test("outlasts an unbinding", async () => {
    const [first] = await twoPhones(1);
    await first.edits.unbindAnyway(first.device(1));
    await first.bind(1, null);
    expect(first.lamp(1).meshAddress).toBeNull();
  });

  test("is dropped for a lamp that has joined another mesh since", async () => {
    const [first, second] = await twoPhones(2, 2);
    await first.edits.removeAnyway(first.device(1).id);
    await second.ended(second.move([1], second.device(2).groupId));
    await first.catchUp();
    expect([first.lamp(1).meshId, first.status(1).owed]).toEqual([first.lamp(2).meshId, []]);
  });
});

test("another phone's group of the same name is another group, and its street is left alone", async () => {
  const first = await World.open(2);
  const second = await first.secondPhone();
  for (const [n, phone] of [first, second].entries()) {
    phone.group = groupTarget(await phone.edits.createGroup(["Main Street", "main street"][n]!));
    await phone.bind(n + 1);
    await phone.save([EVENING, DUSK][n]!);
  }
  first.forgetFrames();
  expect(await outcomeOf(first, second.export())).toContain(
    "Groups of the same name were both kept: see main street (2).",
  );
  expect(await second.import(first.export())).toEqual([]);
  await first.catchUp();
  expect([groupNames(first), groupNames(second), first.holds(2), writes(first)]).toEqual([
    ["Main Street", "main street (2)"],
    ["main street (2)", "Main Street"],
    DUSK,
    [],
  ]);
});

test("a pole whose controller one phone has replaced is still one pole on the other", async () => {
  const [first, second] = await twoPhones(1);
  first.street.load([{ hwId: mac(2) }]);
  const older = second.export();
  await first.ended(first.edits.replaceController(first.device(1), mac(2)));
  await first.import(older, "newer");
  await second.import(first.export(), "newer");
  for (const phone of [first, second])
    expect([...phone.site.devices.values()]).toMatchObject([{ name: "Pole 1", hwId: mac(2) }]);
});

describe("a replaced controller that is fitted to another pole", () => {
  async function refitted() {
    const [first, second] = await twoPhones(1);
    await first.ended(first.edits.replaceController(first.device(1), mac(addController(first))));
    await first.bind(1);
    await first.edits.renameLamp(first.device(1).id, "Pole 9");
    return [first, second] as const;
  }

  test("makes two poles on both phones", async () => {
    const [first, second] = await refitted();
    await swapFiles(first, second);
    for (const phone of [first, second])
      expect([poleNames(phone), phone.device(1).name]).toEqual([["Pole 1", "Pole 9"], "Pole 9"]);
  });

  test("stays where it is after a Skip, and the outcome says so", async () => {
    const [first, second] = await refitted();
    const outcome = await second.files.applyImport(planOf(second, first.export()), { conflicts: new Map() });
    expect([poleNames(second), describeOutcome(outcome).lines]).toEqual([
      ["Pole 1"],
      ["The file's controller for Pole 9 is on another pole here, and stays there."],
    ]);
  });
});

test("Take the newer of all obeys its four laws, whatever three phones have done", async () => {
  const choicesOn = ({ site }: World) =>
    Object.fromEntries(
      recordsOf(site).flatMap((record) =>
        CHOICE_FIELDS.map((field) => [
          `${record.id} ${field}`,
          {
            value: keyOfValue(choicesOf(site, record)[field] as SettingValue),
            at: record.chosenAt[field] ?? "",
          },
        ]),
      ),
    );
  const turns = fc.tuple(siteSteps, fc.infiniteStream(fc.nat(2)));
  const property = fc.asyncProperty(turns, async ([steps, whoseTurn]) => {
    const [first, second] = await twoPhones(POLES, 2);
    const original = first.export();
    const phones = [first, second, await phoneWith(first, "cccccccc")];
    for (const step of steps)
      if (step.kind !== "unbind" && step.kind !== "deleteGroup")
        await playStep(phones[whoseTurn.next().value]!, step);
    const files = phones.map((phone) => phone.export());
    const before = phones.map(choicesOn);
    const newest = Object.fromEntries(
      Object.keys(before[0]!).map((key) => [
        key,
        before.map((each) => each[key]!).reduce((a, b) => (b.at > a.at ? b : a)),
      ]),
    );

    for (const [place, phone] of phones.entries()) {
      const { observations } = phone.site;
      for (const file of [original, files[place]!]) await phone.import(file, "newer");
      expect(phone.site.observations).toEqual(observations);

      for (const file of place === 1 ? [...files].reverse() : files) await phone.import(file, "newer");
      expect(choicesOn(phone)).toEqual(newest);
      const merged = phone.site;
      for (const file of files) await phone.import(file, "newer");
      expect(phone.site).toEqual(merged);
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 40 });
});
