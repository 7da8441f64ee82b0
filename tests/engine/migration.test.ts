import { readFileSync } from "node:fs";

import { openRoundOf } from "../../src/Lamps/Round";
import { phoneNotesOf } from "../../src/Lamps/Site";
import { MemoryStorage } from "../support/MemoryStorage";
import { DUSK, EVENING, range } from "../support/samples";
import { World } from "../support/World";

const QUIET_MS = 5000;
const fixture = (name: string) => JSON.parse(readFileSync(`tests/fixtures/${name}.json`, "utf8"));
const version1 = () => new MemoryStorage(Object.entries<string>(fixture("stored-v1")));

/** An hour after the data was stored. */
async function open(storage: MemoryStorage) {
  const world = new World({ storage, idPrefix: "22222222" });
  world.street.load(range(4).map((n) => ({ hwId: world.hwId(n) })));
  await world.clock.advance(3_600_000);
  await world.restart();
  return world;
}

function expectWhole(world: World) {
  const { groups, ...file } = fixture("export-v1");
  for (const group of groups) delete group.lastMeshAddress;
  expect(JSON.parse(world.export())).toMatchObject({ ...file, groups, exportedAt: expect.any(String) });
  expect(world.words()).toEqual(["Confirmed", "Custom", "Unsure", "Waiting"]);
  expect(world.site.readings.get(world.device(1).id)).toMatchObject([{ batteryV: 12.6 }]);
  expect(world.site.testResults.get(world.device(1).id)).toMatchObject([{ verdict: "pass" }]);
  expect(world.site.defaults.get(world.device(1).id)!.json).toContain("Rated power");
  expect(world.site.findings.get(world.device(1).id)).toMatchObject({
    test: { verdict: "pass" },
    batteryCutOffV: 10.8,
  });
  expect(world.log(4)[0]).toMatchObject({ command: "timeSchedule", status: "timeout" });
  expect(phoneNotesOf(world.site).damagedParts).toBeUndefined();
}

test("stored data of format 1 opens whole, and its owed writes still go out", async () => {
  const world = await open(version1());
  expectWhole(world);
  for (const n of range(4)) world.alterSchedule(n, DUSK);
  await world.catchUp();
  expect(range(4).map((n) => world.holds(n))).toEqual([DUSK, DUSK, EVENING, EVENING]);
});

test.each(["fails", "is the app's last"])(
  "its migration loses nothing when any one write %s",
  async (fault) => {
    const writes = 13 + version1().values.size;
    for (const doomed of range(writes + 1)) {
      const world = await open(version1());
      let count = 0;
      world.storage.beforeWrite = () =>
        ++count === doomed &&
        (fault === "fails" ? Promise.reject(new Error("disk full")) : new Promise(() => {}));
      await world.clock.advance(QUIET_MS);
      expect(count).toBe(Math.min(doomed, writes));
      await world.restart();
      expectWhole(world);
      await world.clock.advance(QUIET_MS);
      expect([...world.storage.values.keys()].filter((key) => key.includes(":v1:"))).toEqual([]);
      await world.restart();
      expectWhole(world);
    }
  },
);

test.each([
  ["commandLog", "cut", ["Confirmed", "Custom", "Unsure", "Waiting"]],
  ["lampNotes", "removed", ["Unsure", "Custom", "Unsure", "Unsure"]],
  ["timeSegments", "removed", Array(4).fill("Unsure")],
  ["journal:75:0", "removed", Array(4).fill("Unsure")],
])("format 1 with its %s %s opens with a notice", async (name, damage, words) => {
  const storage = version1();
  const key = `site:v1:${name}`;
  if (damage === "cut") storage.values.set(key, storage.values.get(key)!.slice(0, -9));
  else storage.values.delete(key);
  const world = await open(storage);
  await world.restart();
  expect([world.words(), phoneNotesOf(world.site).damagedParts![0]]).toEqual([words, name.split(":")[0]]);
});

test("stored data of format 2 opens whole, and so does its export", async () => {
  const world = await open(new MemoryStorage(Object.entries<string>(fixture("stored-v2"))));
  const file = { ...fixture("export-v1-from-stored-v2"), exportedAt: expect.any(String) };
  expect([JSON.parse(world.export()), phoneNotesOf(world.site).damagedParts]).toEqual([file, undefined]);
  expect(range(6).map((n) => world.status(n).word)).toEqual([
    "Confirmed",
    "Custom",
    "Unsure",
    "Waiting",
    "Unsure",
    "Waiting",
  ]);
  expect(world.site.testResults.get(world.device(1).id)).toMatchObject([{ verdict: "pass" }]);

  const second = await world.secondPhone();
  await second.import(JSON.stringify(fixture("export-v1-from-stored-v2")));
  expect(JSON.parse(second.export())).toEqual(file);
});

test("stored data of format 2 with a paused round opens whole, and so does its export", async () => {
  const world = await open(new MemoryStorage(Object.entries<string>(fixture("stored-v2-round"))));
  const controllers = range(22).filter((n) => world.device(n));
  expect(controllers.map((n) => [n, world.status(n).word, ...world.faults(n)].join(" "))).toEqual([
    // Main Street follows its Time schedule, and also stores a Photo schedule and a power mode.
    "1 Confirmed", // healthy
    "2 Confirmed dark", // gave no current
    "3 Confirmed lowBattery", // at 10.4 V
    "4 Confirmed notAnswering", // missed by an earlier round, which was finished
    "5 Waiting wontKeepSettings", // acknowledged a clock sync and dropped it
    "6 Custom", // its schedule was changed elsewhere
    "7 Custom", // moved elsewhere, into a stranger's mesh
    "8 Custom", // has its own schedule
    "9 Waiting", // was reset, and has only been read since
    "10 Unsure", // a schedule for it alone went unanswered
    "11 Unsure", // a leave went unanswered
    "12 Unsure", // known only from another phone's file
    "14 Confirmed", // keeps the mesh address that 15 also has
    "15 Waiting", // must give up that address
    "16 Waiting wontKeepSettings", // refused a clock sync
    // Harbour Road follows a Photo schedule.
    "17 Confirmed", // holds the latest Save
    "18 Waiting", // was out of range for that Save, so its order is pending
    // Church Car Park was renamed, and has no schedule.
    "19 Confirmed", // in its mesh
    "20 Confirmed", // in no group
    "22 Confirmed", // Pole 13 of Main Street, in place of controller 13
  ]);
  // Controller 13 was replaced and 21 was unbound, both out of range.
  expect([...world.site.owedLeaves.keys()]).toEqual([world.hwId(13), world.hwId(21)]);
  // The round covers the whole site, and has checked 1, 2, 3, 6, 7 and 8.
  expect(openRoundOf(world.site)).toMatchObject({ total: 20, unchecked: { length: 14 } });

  const exported = fixture("export-v1-from-stored-v2-round");
  const file = { ...exported, exportedAt: expect.any(String) };
  expect([JSON.parse(world.export()), phoneNotesOf(world.site).damagedParts]).toEqual([file, undefined]);
  const second = await world.secondPhone("cccccccc");
  await second.import(JSON.stringify(exported));
  expect(controllers.map((n) => second.device(n).name)).toEqual(controllers.map((n) => world.device(n).name));
});
