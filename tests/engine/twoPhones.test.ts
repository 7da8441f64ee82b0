import { tallyLamps, summarizeLamp } from "../../src/Lamps/LampSummary";
import { orderedGroups } from "../../src/Lamps/Site";
import { groupTarget } from "../../src/Lamps/Target";
import { phoneTimeOf } from "../../src/Time/Clock";
import { explainTally } from "../../src/Wording/StatusText";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const addresses = (world: World, lamps: number) =>
  new Set(range(lamps).map((n) => world.lamp(n).meshAddress));
const groupNames = (world: World) => orderedGroups(world.site).map(({ name }) => name);

/** Two phones that know one confirmed street. */
async function twoPhones(lamps: number, groups = 1) {
  const first = await World.withGroup(lamps, undefined, groups);
  await first.ended(
    first.lamps.saveSchedule(first.group, EVENING, { alsoGroupIds: [...first.site.groups.keys()].slice(1) }),
  );
  const second = await first.secondPhone();
  await second.import(first.export());
  first.forgetFrames();
  return [first, second] as const;
}

describe("an imported lamp", () => {
  test("that is already right is read, not rewritten", async () => {
    const [, second] = await twoPhones(2);
    expect(second.explanation(1)).toMatch(/^Known only from a file, reported done [^·]*$/);
    await second.catchUp();
    expect([second.words(), second.got(1)]).toEqual([["Confirmed", "Confirmed"], ["readSettings"]]);
  });

  test("that has changed since the file was made is left, and reads Custom", async () => {
    const [first, second] = await twoPhones(2);
    await first.save(DUSK);
    await second.catchUp();
    expect([second.words(), second.holds(1)]).toEqual([["Custom", "Custom"], DUSK]);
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

test("the office reads what was reported done, which is never Confirmed", async () => {
  const [installer, office] = await twoPhones(6);
  installer.set(6, { reachable: false });
  await installer.save(DUSK);
  await office.import(installer.export(), "newer");
  const tally = () =>
    tallyLamps(
      [...office.site.devices.values()].map((device) =>
        summarizeLamp(office.site, device, phoneTimeOf(office.clock)),
      ),
    );
  expect([explainTally(tally()), tally().confirmed]).toEqual([
    expect.stringMatching(/^5 of 6 reported done, \d Jan$/),
    0,
  ]);
  office.engine.queue.stop(await office.lamps.saveSchedule(office.group, SHORT));
  expect(explainTally(tally())).toBe("");
});

test("taking the newer of two installers' files leaves both streets as last set", async () => {
  const [first, second] = await twoPhones(4, 2);
  const office = await first.secondPhone("cccccccc");
  await office.import(first.export());
  const otherGroup = groupTarget(first.device(3).groupId!);
  await first.save(DUSK);
  await second.save(SHORT, otherGroup);
  await second.ended(second.lamps.setPowerMode(first.group, "low"));
  for (const phone of [first, second]) await office.import(phone.export(), "newer");
  expect(orderedGroups(office.site)).toMatchObject([{ mode: "photo", powerMode: "low" }, { mode: "time" }]);
  first.forgetFrames();
  await office.catchUp();
  expect([range(4).map((n) => office.holds(n)), office.words()]).toEqual([
    [DUSK, DUSK, SHORT, SHORT],
    Array(4).fill("Confirmed"),
  ]);
});

test("a conflict says what differs and which side is newer, unless a date is missing or in the future", async () => {
  const [first, second] = await twoPhones(1);
  await first.save(SHORT);
  const conflictsOf = (text: string) => second.files.planImport(Buffer.from(text)).conflicts;
  expect(conflictsOf(first.export())).toMatchObject([
    {
      type: "group",
      canTakeNewer: true,
      differences: [{ label: "Time schedule", inFile: "Time from 20:00: 1 h 30 min at 40%", newer: "file" }],
    },
    { type: "lamp", inFile: { hwId: mac(1) }, newer: "file", differences: [{ label: "Schedule" }] },
  ]);
  const undated = first.export().replace(/"(scheduleEditedAt|lastSeenAt)": "[^"]*"/g, '"$1": null');
  for (const text of [undated, first.export().replaceAll('"2027-', '"2028-')])
    expect(conflictsOf(text).map(({ canTakeNewer }) => canTakeNewer)).toEqual([false, false]);
});

describe("Skip", () => {
  test("changes no record and no order", async () => {
    const [first] = await twoPhones(2, 2);
    const older = first.export();
    await first.edits.placeGroup(first.group.id, 1);
    const before = first.site;
    expect(await first.files.applyImport(first.files.planImport(Buffer.from(older)), new Map())).toEqual({
      groupIds: [],
      devices: [],
    });
    expect(first.site).toEqual(before);
  });

  test("leaves a lamp Unsure if the file disagrees about it, and the lamp settles that", async () => {
    const [first, second] = await twoPhones(1);
    first.street.alter(mac(1), { meshAddress: 7 });
    await second.catchUp();
    await first.import(second.export(), "skip");
    expect(first.words()).toEqual(["Unsure"]);
    await first.catchUp();
    expect([first.words(), first.device(1).meshAddress]).toEqual([["Confirmed"], 7]);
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
    expect([addresses(first, 12).size, first.device(1).meshAddress]).toEqual([12, first.lamp(1).meshAddress]);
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
    expect([third.lamp(1).meshAddress, third.site.owedLeaves.size]).toEqual([null, 0]);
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
    await second.ended(second.edits.join(second.device(2).groupId!, [second.device(1).id], second.alone(1)));
    await first.catchUp();
    expect([first.lamp(1).meshId, first.status(1).isOwedLeave]).toEqual([first.lamp(2).meshId, false]);
  });
});

test.each(["replace", "skip"] as const)(
  "another phone's group of the same name raises a question, and makes one group (%s)",
  async (choice) => {
    const first = await World.open(2);
    const second = await first.secondPhone();
    for (const [n, phone] of [first, second].entries())
      await phone.bind(n + 1, await phone.edits.createGroup(["Main Street", "main street"][n]!));
    expect(await first.import(second.export(), choice)).toMatchObject([
      { type: "group", name: "Main Street" },
    ]);
    await first.catchUp();
    expect([groupNames(first), first.words()]).toEqual([
      [choice === "skip" ? "Main Street" : "main street"],
      ["Confirmed", "Confirmed"],
    ]);
    expect(first.lamp(1).meshId).toBe(first.lamp(2).meshId);
  },
);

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
