// Running a site's groups through a year: changing them, changing them back, and splitting them.

import { undoTexts } from "../../src/Forms/SaveWarnings";
import { choicesOf } from "../../src/Lamps/Choices";
import { earlierSchedulesOf, undoOfLastSave } from "../../src/Lamps/EarlierSchedules";
import { groupTarget, WHOLE_SITE } from "../../src/Lamps/Target";
import { awayFromLamps, twoPhones } from "../support/phones";
import { DUSK, EVENING, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const DAY = 86_400_000;

const startingAt = (hour: number) => ({ ...SHORT, startMinute: hour * 60 });
const held = (world: World) => range(world.street.lamps.size).map((n) => world.holds(n));
const earlier = (world: World) =>
  earlierSchedulesOf(world.site, world.group.id).map(({ schedule }) => schedule);
const toUndo = (world: World) =>
  undoOfLastSave(world.site, world.group.id).groups.map(({ group }) => group.name);
const toAll = (world: World) => ({ alsoGroupIds: world.groupIds.slice(1) });

/** One pass from a pole to the last. */
async function walk(world: World, firstPole = 1) {
  world.street.setPhone({ positionM: (firstPole - 1) * 30 });
  world.walks.updateAsIWalk([WHOLE_SITE]);
  await world.moveTo((world.street.lamps.size - 1) * 30, 10);
  await world.clock.until(() => world.isIdle);
}

describe("Undo last Save", () => {
  test("gives six groups their own schedules back after a festival, across a restart", async () => {
    const world = await World.withGroup(12, undefined, 6);
    const own = [DUSK, ...range(5).map((n) => startingAt(15 + n))];
    for (const [place, id] of world.groupIds.entries()) await world.save(own[place]!, groupTarget(id));
    world.spreadOut();
    await world.ended(world.lamps.saveSchedule(world.group, EVENING, toAll(world)));
    await walk(world);
    expect(held(world)).toEqual(Array(12).fill(EVENING));

    await world.restart();
    expect(toUndo(world)).toHaveLength(6);
    await world.ended(world.lamps.undoLastSave(world.groupIds[3]!));
    await walk(world);
    expect(world.words()).toEqual(Array(12).fill("Confirmed"));
    expect(held(world)).toEqual(own.flatMap((schedule) => [schedule, schedule]));
  });

  test("leaves a group that has changed since, and one that had no schedule", async () => {
    const world = await World.withGroup(3, undefined, 3);
    const [, second] = world.groupIds;
    await world.ended(world.lamps.saveSchedule(world.group, EVENING, { alsoGroupIds: [second!] }));
    await world.ended(world.lamps.saveSchedule(world.group, DUSK, toAll(world)));
    await world.save(SHORT, groupTarget(second!));
    expect(toUndo(world)).toEqual(["Main Street"]);
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect(held(world)).toEqual([EVENING, SHORT, DUSK]);
  });

  test("leaves a group that an import has changed since", async () => {
    const world = await World.holding(EVENING, 2, undefined, 2);
    await world.ended(world.lamps.saveSchedule(world.group, DUSK, toAll(world)));
    const office = await world.secondPhone();
    await office.import(world.export());
    await office.save(SHORT, groupTarget(world.groupIds[1]!));
    await world.import(office.export(), "newer");
    expect(toUndo(world)).toEqual(["Main Street"]);
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect(held(world)).toEqual([EVENING, SHORT]);
  });

  test("is refused where there is nothing to go back to", async () => {
    const world = await World.holding(EVENING, 1);
    await expect(world.lamps.undoLastSave(world.group.id)).rejects.toThrow("no Save to undo");
    expect(held(world)).toEqual([EVENING]);
  });

  test("looks past a Save that changed nothing, and is gone once it is used", async () => {
    const world = await World.holding(EVENING, 1);
    for (const schedule of [DUSK, DUSK]) await world.save(schedule);
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect([held(world), toUndo(world), earlier(world)]).toEqual([[EVENING], [], [DUSK]]);
  });

  test("takes back a Save that was repeated for more groups, with the first", async () => {
    const world = await World.holding(EVENING, 3, undefined, 3);
    await world.save(SHORT);
    await world.ended(world.lamps.saveSchedule(world.group, SHORT, toAll(world)));
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect(held(world)).toEqual(Array(3).fill(EVENING));
  });

  test("gives back the Photo schedule that a Time group had stored", async () => {
    const world = await World.withGroup(1);
    await world.ended(world.lamps.saveSchedule(world.group, EVENING, { spare: DUSK }));
    await world.save({ ...DUSK, segments: DUSK.segments.map((each) => ({ ...each, brightness: 100 })) });
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect([held(world), choicesOf(world.site, world.site.groups.get(world.group.id)!).photo]).toEqual([
      [EVENING],
      DUSK,
    ]);
  });

  test.each([
    ["was kept", true, DUSK],
    ["was overridden", false, DUSK],
    ["was the Save's own", false, SHORT],
  ])("ends with a member on its own schedule, which %s", async (_, keepsOwn, festival) => {
    const world = await World.holding(EVENING, 2);
    await world.save(SHORT, world.alone(2));
    await world.ended(world.lamps.saveSchedule(world.group, festival, { keepsOwn }));
    await world.restart();
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect([held(world), world.words()]).toEqual([
      [EVENING, SHORT],
      ["Confirmed", "Custom"],
    ]);
  });

  test("gives back no own schedule to a lamp whose schedule or group was chosen since", async () => {
    const world = await World.holding(EVENING, 4, undefined, 2);
    for (const n of [1, 2]) await world.save(SHORT, world.alone(n));
    await world.ended(world.lamps.saveSchedule(world.group, DUSK, toAll(world)));
    await world.save(startingAt(22), world.alone(1));
    await world.ended(world.move([2], world.groupIds[1]!));
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect(held(world)).toEqual([startingAt(22), EVENING, EVENING, EVENING]);
  });

  test("names the groups that it leaves, and the Changed lamps that it overwrites", async () => {
    const world = await World.holding(EVENING, 6, undefined, 3);
    await world.ended(world.lamps.saveSchedule(world.group, DUSK, toAll(world)));
    await world.save(SHORT, groupTarget(world.groupIds[1]!));
    await world.edits.move([world.device(6).id], { newName: "Quay", modelId: world.groupIds[2] });
    world.alterSchedule(1, SHORT);
    await world.check();
    expect(undoTexts(world.engine.store, undoOfLastSave(world.site, world.group.id))).toEqual([
      expect.stringContaining("Main Street, Street 3: Time 18:00"),
      "It overwrites Pole 1, changed elsewhere.",
      expect.stringMatching(/^It leaves Street 2, Quay:/),
    ]);
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect(held(world)).toEqual([EVENING, EVENING, SHORT, SHORT, EVENING, DUSK]);
  });

  test("stays owed to every lamp once the Save has gone out in a file", async () => {
    const [field, office] = await twoPhones(2);
    await office.catchUp();
    await awayFromLamps(office, () => office.save(DUSK));
    await office.files.noteExported();
    await field.import(office.export(), "newer");
    await field.catchUp();
    await awayFromLamps(office, () => office.lamps.undoLastSave(office.group.id));
    expect([office.words(), held(office)]).toEqual([
      ["Waiting", "Waiting"],
      [DUSK, DUSK],
    ]);
    await office.catchUp();
    expect(held(office)).toEqual([EVENING, EVENING]);
  });

  test("owes nothing to the lamps that the Save never reached", async () => {
    const world = await World.holding(EVENING, 6);
    world.spreadOut();
    await world.save(DUSK);
    await world.ended(world.lamps.undoLastSave(world.group.id));
    expect([world.words(), held(world)]).toEqual([Array(6).fill("Confirmed"), Array(6).fill(EVENING)]);
  });
});

describe("Earlier schedules", () => {
  test("bring last winter's back to six groups, and spare the lamp at a bedroom window", async () => {
    const world = await World.holding(EVENING, 12, undefined, 6);
    const winterBegan = world.site.groups.get(world.group.id)!.chosenAt.time;
    await world.save(SHORT, world.alone(7));
    await world.clock.advance(DAY);
    const summerBegan = new Date(world.clock.now()).toISOString();
    await world.ended(world.lamps.saveSchedule(world.group, DUSK, { ...toAll(world), keepsOwn: true }));
    await world.restart();
    world.spreadOut();

    const [winter] = earlierSchedulesOf(world.site, world.group.id);
    expect(winter).toEqual({ schedule: EVENING, from: winterBegan, until: summerBegan });
    await world.ended(
      world.lamps.saveSchedule(world.group, winter!.schedule, { ...toAll(world), keepsOwn: true }),
    );
    await walk(world);
    expect(held(world)).toEqual(range(12).map((n) => (n === 7 ? SHORT : EVENING)));
  });

  test("are the five latest different ones, without the one in force", async () => {
    const world = await World.withGroup(1);
    for (const hour of [14, 15, 16, 17, 18, 17, 17, 19, 20, 19]) await world.save(startingAt(hour));
    expect(earlier(world).slice(0, 4)).toEqual([20, 17, 18, 16].map(startingAt));
    await world.save(DUSK);
    expect([earlier(world), held(world)]).toEqual([[19, 20, 17, 18, 16].map(startingAt), [DUSK]]);
  });

  test("include one that an import replaced, and travel in no file", async () => {
    const installer = await World.holding(EVENING, 1);
    const office = await installer.secondPhone();
    await office.import(installer.export());
    for (const schedule of [SHORT, DUSK]) await office.save(schedule);
    await installer.import(office.export(), "newer");
    expect([earlier(installer), earlier(office), toUndo(installer)]).toEqual([
      [EVENING],
      [SHORT, EVENING],
      [],
    ]);
    await installer.save(earlier(installer)[0]!);
    expect(held(installer)).toEqual([EVENING]);
  });
});

test("one power mode reaches six groups in one walk, and no schedule is written", async () => {
  const world = await World.holding(EVENING, 12, undefined, 6);
  world.spreadOut();
  await world.ended(world.lamps.setPowerMode(world.group, "intelligent", toAll(world)));
  await walk(world);
  expect(range(12).map((n) => world.writesTo(n))).toEqual(Array(12).fill(["powerMode"]));
  expect(range(12).map((n) => world.lamp(n).powerMode)).toEqual(Array(12).fill("intelligent"));
});

test("200 lamps are split in half with their settings, by one walk that only joins", async () => {
  const world = await World.withGroup(200);
  world.engine.queue.stop(await world.lamps.setPowerMode(world.group, "medium"));
  await world.ended(world.lamps.saveSchedule(world.group, EVENING, { spare: DUSK }));
  world.forgetFrames();
  world.spreadOut();
  const { groupId, runId } = await world.edits.move(
    range(100).map((n) => world.device(100 + n).id),
    { newName: "North", modelId: world.group.id },
  );
  await world.ended(runId);
  expect(choicesOf(world.site, world.site.groups.get(groupId!)!)).toMatchObject({
    mode: "time",
    time: EVENING,
    photo: DUSK,
    powerMode: "medium",
  });
  await walk(world, 95);

  expect(world.words()).toEqual(Array(200).fill("Confirmed"));
  expect(range(200).map((n) => world.writesTo(n))).toEqual([
    ...Array(100).fill([]),
    ...Array(100).fill(["meshAdd"]),
  ]);
  expect(range(200).filter((n) => world.lamp(n).meshId === world.lamp(1).meshId)).toEqual(range(100));
  expect(new Set(range(200).map((n) => world.lamp(n).meshId)).size).toBe(2);
  expect(held(world)).toEqual(Array(200).fill(EVENING));
});
