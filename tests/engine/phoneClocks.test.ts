// Phones whose clocks differ lose no edit and no finding.

import { MINUTE } from "../../src/Time/Clock";
import { awayFromLamps, phoneWith, swapFiles, twoPhones } from "../support/phones";
import { DUSK, EVENING, SHORT } from "../support/samples";

const HOUR = 60 * MINUTE;

test("a phone that is 2 min fast has its finding and its writes taken at once", async () => {
  const [office, fast] = await twoPhones(2);
  fast.clockErrorMs = 2 * MINUTE;
  fast.set(1, { zeroCurrent: true });
  await fast.save(DUSK);
  await fast.check();
  await office.import(fast.export(), "newer");
  expect([office.faults(1), office.status(2).reportedDoneAt]).toEqual([["dark"], expect.any(String)]);

  office.set(1, { zeroCurrent: false });
  await office.ended(office.lamps.check(office.device(1).id));
  await swapFiles(office, fast);
  expect([office.faults(1), fast.faults(1)]).toEqual([[], []]);
});

test("what a phone that is 10 min fast wrote is left after a Skip", async () => {
  const [phone, fast] = await twoPhones(1);
  fast.clockErrorMs = 10 * MINUTE;
  await fast.save(DUSK);
  await phone.check();
  await phone.import(fast.export(), "skip");
  await phone.catchUp();
  expect(phone.holds(1)).toEqual(DUSK);
});

test("a stranger's change just after a fast phone's choice is not taken for an older value", async () => {
  const [phone, fast] = await twoPhones(1);
  fast.clockErrorMs = HOUR;
  await awayFromLamps(fast, () => fast.save(DUSK));
  await phone.import(fast.export(), "newer");
  phone.alterSchedule(1, SHORT);
  await phone.check();
  expect(phone.holds(1)).toEqual(SHORT);
});

test("a slow phone's correction of a schedule that it took with Replace wins on both", async () => {
  const [office, slow] = await twoPhones(1);
  slow.clockErrorMs = -HOUR;
  await office.save(SHORT);
  await slow.import(office.export(), "replace");
  await slow.save(DUSK);
  await swapFiles(office, slow);
  for (const phone of [office, slow]) await phone.catchUp();
  expect([office.holds(1), office.status(1).elsewhere]).toEqual([DUSK, []]);
});

test("a correction stays when the fast phone's file comes again three hours later", async () => {
  const [phone, fast] = await twoPhones(1);
  fast.clockErrorMs = HOUR;
  await fast.save(SHORT);
  const file = fast.export();
  await phone.import(file, "newer");
  await phone.save(EVENING);
  await phone.clock.advance(3 * HOUR);
  await phone.import(file, "newer");
  await phone.catchUp();
  expect([phone.holds(1), phone.words()]).toEqual([EVENING, ["Confirmed"]]);
});

test.each([
  [23 * HOUR, false, ["dark"]],
  [25 * HOUR, true, []],
])("a file from %i ms ahead is said to come from a wrong clock: %s", async (errorMs, isWrong, faults) => {
  const [phone, fast] = await twoPhones(1);
  fast.clockErrorMs = errorMs;
  fast.set(1, { zeroCurrent: true });
  await fast.check();
  expect(phone.files.planImport(Buffer.from(fast.export())).isClockWrong).toBe(isWrong);
  await phone.import(fast.export(), "newer");
  expect(phone.faults(1)).toEqual(faults);
});

test("of a Photo Save and a later Time Save, the later wins whole", async () => {
  const [first, second] = await twoPhones(1);
  const office = await phoneWith(first, "cccccccc");
  await first.save(DUSK);
  await second.save(SHORT);
  for (const phone of [first, second]) await office.import(phone.export(), "newer");
  expect(office.status(1).reportedDoneAt).toBeDefined();
  await office.catchUp();
  expect([office.holds(1), office.words()]).toEqual([SHORT, ["Confirmed"]]);
});

test("a group that is brought back is dated after a fast phone's file, so a second import changes nothing", async () => {
  const [fast, slow] = await twoPhones(1);
  const id = await fast.edits.createGroup("Harbour");
  const first = fast.export();
  await slow.import(first, "newer");
  for (const phone of [fast, slow]) await phone.edits.deleteGroup(id);
  fast.clockErrorMs = 3_600_000;
  await fast.import(first, "newer", { restores: true });
  await slow.import(fast.export(), "newer", { restores: true });
  const once = slow.site.groups.get(id);
  await slow.import(fast.export(), "newer", { restores: true });
  expect([once?.name, slow.site.groups.get(id)]).toEqual(["Harbour", once]);
});
