// One trade of files and one walk put every lamp on what is chosen, whoever wrote it and in whatever order.

import { groupTarget } from "../../src/Lamps/Target";
import { awayFromLamps, phoneWith, swapFiles, twoPhones } from "../support/phones";
import { DUSK, EVENING, mac, SHORT } from "../support/samples";
import { World } from "../support/World";

describe("the office changes a group, and an installer who has not heard of it", () => {
  const actions: Record<string, (installer: World) => Promise<unknown>> = {
    "binds a lamp into it": async (installer) => {
      await installer.edits.unbindAnyway(installer.device(1));
      await installer.bind(1);
    },
    "moves a lamp in": async (installer) => {
      await installer.ended(installer.move([1], installer.groupIds[1]!));
      await installer.ended(installer.move([1], installer.group.id));
    },
    "taps Use the group's settings": async (installer) => {
      await installer.save(SHORT, installer.alone(1));
      await installer.ended(installer.lamps.returnToGroupSettings(installer.device(1).id));
    },
  };

  test.each(Object.keys(actions))("%s", async (name) => {
    const [installer, office] = await twoPhones(2, 2);
    await installer.ended(installer.lamps.setPowerMode(installer.group, "high"));
    await awayFromLamps(office, async () => {
      await office.lamps.saveSchedule(office.group, DUSK);
      await office.lamps.setPowerMode(office.group, "low");
    });
    await actions[name]!(installer);
    await installer.import(office.export(), "newer");
    await installer.catchUp();
    expect([installer.holds(1), installer.lamp(1).powerMode]).toEqual([DUSK, "low"]);
  });
});

test("a pole that the office moved gets its new group, though its old one was saved later", async () => {
  const [installer, office] = await twoPhones(2, 2);
  await awayFromLamps(office, () => office.move([1], office.groupIds[1]!));
  await installer.save(DUSK);
  await installer.import(office.export(), "newer");
  await installer.catchUp();
  expect([installer.holds(1), installer.lamp(1).meshId]).toEqual([EVENING, installer.lamp(2).meshId]);
});

test.each([null, "lostAck"] as const)(
  "a schedule that was taken back, and then written by another phone (fault: %s), is put back by a walk",
  async (fault) => {
    const [first, second] = await twoPhones(1);
    await second.catchUp();
    await awayFromLamps(first, () => first.save(SHORT));
    await second.import(first.export(), "newer");
    await first.save(EVENING);
    second.set(1, { fault });
    await second.ended(second.lamps.saveSchedule(second.group, SHORT));
    second.set(1, { fault: null });
    expect(first.holds(1)).toEqual(SHORT);
    await swapFiles(first, second);
    await first.catchUp();
    expect([first.holds(1), first.words()]).toEqual([EVENING, ["Confirmed"]]);
  },
);

test("a mesh that was read before its group was known is not taken for a stranger's", async () => {
  const [first, second] = await twoPhones(1);
  const harbour = await first.edits.createGroup("Harbour");
  await awayFromLamps(first, () => first.move([1], harbour));
  const file = first.export();
  await first.catchUp();
  await second.catchUp();
  await second.import(file, "newer");
  expect(second.status(1).elsewhere).toEqual([]);
  second.forgetFrames();
  await second.catchUp();
  expect([second.status(1).owed, second.status(1).elsewhere, second.writesTo(1)]).toEqual([[], [], []]);
});

test("a value whose choice is newer than the one kept with Skip is left, also after an export", async () => {
  const [first, second] = await twoPhones(1);
  await second.save(SHORT);
  await first.import(second.export(), "skip");
  for (const phone of [await phoneWith(first, "cccccccc"), first]) await phone.catchUp();
  expect(first.holds(1)).toEqual(SHORT);
});

test("that value is left too if the other phone has since taken the lamp out of its group and put it back", async () => {
  const [first, second] = await twoPhones(1);
  await second.save(SHORT);
  await second.edits.removeAnyway(second.device(1).id);
  await second.clock.advance(1000);
  await second.edits.move([second.device(1).id], first.group);
  await second.catchUp();
  await first.import(second.export(), "skip");
  await first.catchUp();
  expect([first.holds(1), first.words()]).toEqual([SHORT, ["Changed"]]);
});

test("Keep their own does not make the group's new value an older choice of the lamp", async () => {
  const world = await World.holding(EVENING, 1);
  world.alterSchedule(1, SHORT);
  await world.check();
  await world.ended(world.lamps.saveSchedule(world.group, DUSK, { keepsOwn: true }));
  await world.clock.advance(1000);
  world.alterSchedule(1, DUSK);
  await world.check();
  expect([world.holds(1), world.words()]).toEqual([DUSK, ["Changed"]]);
});

test("an old file does not make a stranger's value ours, though we once sent the same", async () => {
  const [first] = await twoPhones(1);
  const old = first.export();
  await first.save(DUSK);
  first.alterSchedule(1, EVENING);
  await first.check();
  await first.import(old, "newer");
  await first.catchUp();
  expect([first.holds(1), first.status(1).elsewhere]).toEqual([EVENING, ["schedule"]]);
});

test("a new lamp's factory schedule stays owed until a schedule is chosen, on whichever phone", async () => {
  const installer = await World.open(1);
  installer.group = groupTarget(await installer.edits.createGroup("Main Street"));
  const office = await phoneWith(installer);
  await office.save(EVENING);
  installer.street.alter(mac(1), { mode: "photo", photo: DUSK.segments });
  await installer.bind(1);
  await swapFiles(installer, office);
  await office.catchUp();
  expect(office.holds(1)).toEqual(EVENING);
});
