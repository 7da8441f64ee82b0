import { readFileSync } from "node:fs";

import { COLLECTION_SCHEMAS, COLLECTIONS, phoneNotesOf } from "../../src/Lamps/Site";
import { meshIdOf } from "../../src/Protocol/StandIn/Requests";
import { encodeList } from "../../src/Storage/ChecksummedList";
import { MemoryStorage } from "../support/MemoryStorage";
import { stillWrittenOf } from "../support/olderExport";
import { DUSK, EVENING, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const QUIET_MS = 5000;
const fixture = (name: string) => JSON.parse(readFileSync(`tests/fixtures/${name}.json`, "utf8"));
const stored = (name: string) => new MemoryStorage(Object.entries<string>(fixture(name)));
const polesOf = (world: World) => range(22).filter((n) => world.device(n));
const wordsOf = (world: World) => polesOf(world).map((n) => world.status(n).word);

/** An hour after the data was stored. */
async function open(storage: MemoryStorage, lamps = 22) {
  const world = new World({ storage, idPrefix: "22222222" });
  world.street.load(range(lamps).map((n) => ({ hwId: world.hwId(n) })));
  await world.clock.advance(3_600_000);
  await world.restart();
  return world;
}

/** Puts the simulated lamp where the record has it, in its group's mesh. */
function join(world: World, n: number) {
  world.street.alter(world.hwId(n), {
    meshId: meshIdOf(world.device(n).groupId!),
    meshAddress: world.address(n),
  });
}

describe.each([
  ["stored-v1", "export-v1", ["Confirmed", "Custom", "Unsure", "Waiting", "No schedule"]],
  [
    "stored-v2",
    "export-v1-from-stored-v2",
    ["Confirmed", "Changed", "Unsure", "Waiting", "Unsure", "Waiting"],
  ],
  ["stored-v2-round", "export-v1-from-stored-v2-round", undefined],
])("%s", (name, exportName, words) => {
  test("opens whole: it exports all that it did, and asks nothing about that export", async () => {
    const world = await open(stored(name));
    if (words) expect(wordsOf(world)).toEqual(words);
    expect(phoneNotesOf(world.site).damagedParts).toBeUndefined();
    for (const collection of COLLECTIONS)
      for (const record of world.site[collection].values()) COLLECTION_SCHEMAS[collection].parse(record);
    expect(world.site.testResults.get(world.device(1).id)![0]).toMatchObject({ verdict: "pass" });

    const { groups, devices, timeSegments, photoSegments, owedLeaves = [] } = stillWrittenOf(exportName);
    const exported = JSON.parse(world.export());
    expect(exported).toMatchObject({
      groups,
      devices,
      timeSegments: expect.arrayContaining(timeSegments),
      photoSegments,
    });
    expect(exported.owedLeaves ?? []).toEqual(owedLeaves);

    const before = wordsOf(world);
    expect(await world.import(JSON.stringify(fixture(exportName)), "newer")).toEqual([]);
    expect(wordsOf(world)).toEqual(before);
  });

  test("dates no choice that had no date", async () => {
    const world = await open(stored(name));
    expect([...world.site.devices.values()].flatMap(({ chosenAt }) => Object.values(chosenAt))).toEqual([]);
    for (const { id, mode, nameEditedAt, scheduleEditedAt, powerModeEditedAt } of fixture(exportName).groups)
      expect(world.site.groups.get(id)!.chosenAt).toEqual({
        name: nameEditedAt,
        mode: scheduleEditedAt,
        [mode]: scheduleEditedAt,
        powerMode: powerModeEditedAt,
      });
  });

  test.each(["fails", "is the app's last"])(
    "loses nothing when any one write of its migration %s",
    async (fault) => {
      const whole = await open(stored(name));
      const writes = COLLECTIONS.length + 1 + stored(name).values.size;
      for (const doomed of range(writes + 1)) {
        const world = await open(stored(name));
        let count = 0;
        world.storage.beforeWrite = () =>
          ++count === doomed &&
          (fault === "fails" ? Promise.reject(new Error("disk full")) : new Promise(() => {}));
        await world.clock.advance(0);
        expect(count).toBe(Math.min(doomed, writes));
        await world.restart();
        expect(world.site).toEqual(whole.site);
        await world.clock.advance(QUIET_MS);
        expect([...world.storage.values.keys()].filter((key) => !key.includes(":v3:"))).toEqual([]);
        await world.restart();
        expect(world.site).toEqual(whole.site);
      }
    },
  );
});

describe("stored data of format 2 with a paused round", () => {
  test("keeps each status and finding, the owed leaves and the round", async () => {
    const world = await open(stored("stored-v2-round"));
    expect(polesOf(world).map((n) => [n, world.status(n).word, ...world.faults(n)].join(" "))).toEqual([
      // Main Street follows its Time schedule, and also stores a Photo schedule and a power mode.
      "1 Confirmed", // healthy
      "2 Confirmed dark", // gave no current
      "3 Confirmed lowBattery", // at 10.4 V
      "4 Confirmed notAnswering", // missed by an earlier round, which was finished
      "5 Waiting wontKeepSettings", // acknowledged a clock sync and dropped it
      "6 Changed", // its schedule was changed elsewhere
      "7 Changed", // moved elsewhere, into a stranger's mesh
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
      "19 No schedule", // in its mesh
      "20 No schedule", // in no group
      "22 Confirmed", // Pole 13 of Main Street, in place of controller 13
    ]);
    expect([6, 7, 8, 9].map((n) => world.explanation(n))).toEqual(
      ["Changed elsewhere", "Moved elsewhere", "Its own", "Was reset"].map((text) =>
        expect.stringContaining(text),
      ),
    );
    expect(world.explanation(18)).toContain("Not in range");
    // Controller 13 was replaced and 21 was unbound, both out of range.
    expect([13, 21].map((n) => world.observed(n).mesh?.value?.address)).toEqual([
      expect.any(Number),
      expect.any(Number),
    ]);
    const { unchecked } = world.round();
    expect(polesOf(world).filter((n) => !unchecked.includes(world.device(n)))).toEqual([1, 2, 3, 6, 7, 8]);
  });

  test("sends what was ordered, finishes the leave, and leaves what may be the lamp's own", async () => {
    const world = await open(stored("stored-v2-round"));
    for (const n of [1, 6, 10, 11, 12, 18]) join(world, n);
    for (const n of [1, 7, 10, 12, 18]) world.alterSchedule(n, SHORT);
    const changed = world.observed(6).schedule!.value!;
    world.alterSchedule(6, changed);
    world.street.alter(world.hwId(7), { meshId: 99, meshAddress: 7 });
    await world.check();
    expect(
      [1, 6, 7, 10, 12].flatMap((n) => world.writesTo(n).filter((each) => /Schedule|mesh/.test(each))),
    ).toEqual([]);
    expect(world.holds(18)!.mode).toBe("photo");
    expect([world.lamp(11).meshId, world.device(11).groupId]).toEqual([null, null]);
  });
});

describe("stored data of format 2", () => {
  const recordsOf = (text: string): [string, object][] =>
    JSON.parse(text)
      .slice(1)
      .map(([, item]: unknown[]) => item);

  /** The fixture with a paused round, in which the schedule of Pole 1, which is Confirmed, has these notes. */
  async function openWithScheduleNotes(schedule: object) {
    const storage = stored("stored-v2-round");
    const { id } = (await open(storage)).device(1);
    const notes = new Map(recordsOf(storage.values.get("site:v2:lampNotes")!)).get(id);
    const [, last] = JSON.parse(storage.values.get("site:v2:journalRange")!);
    const lastEntry = `site:v2:journal:${last}`;
    const changes = [...recordsOf(storage.values.get(lastEntry)!), ["lampNotes", id, { ...notes, schedule }]];
    storage.values.set(lastEntry, encodeList(changes));
    const world = await open(storage);
    join(world, 1);
    world.alterSchedule(1, SHORT);
    return world;
  }

  test.each([
    [
      "its group's earlier one, which went unanswered,",
      { doubt: "unanswered", alsoExpected: { value: SHORT } },
      EVENING,
    ],
    [
      "one that it had before a file said otherwise",
      { doubt: "file", alsoExpected: { value: SHORT } },
      EVENING,
    ],
    [
      "one that went to it alone after an order",
      { doubt: "unanswered", isOrdered: true, alsoExpected: { value: SHORT, origin: "alone" } },
      SHORT,
    ],
    ["a stranger's, under an order that never showed,", { isOrdered: true }, SHORT],
  ])("knows what to do with a lamp that turns out to hold %s", async (_, notes, schedule) => {
    const world = await openWithScheduleNotes(notes);
    await world.check();
    expect(world.holds(1)).toEqual(schedule);
  });
});

test("stored data of format 1 keeps its history, and its owed writes still go out", async () => {
  const world = await open(stored("stored-v1"), 4);
  const { id } = world.device(1);
  expect(world.site.readings.get(id)).toMatchObject([{ batteryV: 12.6 }]);
  expect(world.site.defaults.get(id)).toMatchObject({
    json: expect.stringContaining("Rated power"),
    batteryCutOffV: 10.8,
  });
  expect(world.site.verdicts.get(world.hwId(1))).toMatchObject({
    light: { isFault: false },
    batteryAtRest: { figure: 12.6 },
  });
  expect(world.log(4)[0]).toMatchObject({ command: "timeSchedule", status: "timeout" });
  for (const n of range(4)) {
    world.alterSchedule(n, DUSK);
    world.street.alter(world.hwId(n), { powerMode: "medium" });
    join(world, n);
  }
  await world.catchUp();
  expect(range(4).map((n) => world.holds(n))).toEqual([DUSK, DUSK, EVENING, EVENING]);
});

test.each([
  ["v1:commandLog", "cut", "commandLog", ["Confirmed", "Custom", "Unsure", "Waiting", "No schedule"]],
  ["v1:lampNotes", "removed", "observations", ["Unsure", "Custom", "Unsure", "Unsure", "No schedule"]],
  ["v1:timeSegments", "removed", "segments", ["Unsure", "Unsure", "Unsure", "Unsure", "No schedule"]],
  ["v1:journal:75:0", "removed", "journal", Array(5).fill("Unsure")],
])("%s, when %s, opens with a notice", async (name, damage, part, words) => {
  const storage = stored("stored-v1");
  const key = `site:${name}`;
  if (damage === "cut") storage.values.set(key, storage.values.get(key)!.slice(0, -9));
  else storage.values.delete(key);
  const world = await open(storage);
  await world.restart();
  expect([wordsOf(world), phoneNotesOf(world.site).damagedParts![0]]).toEqual([words, part]);
});

test("format 2 with any one key cut opens with a notice, keeps a copy, and overwrites no lamp's own schedule", async () => {
  const whole = await open(stored("stored-v2-round"));
  const own = whole.observed(8).schedule!.value!;
  for (const [key, text] of stored("stored-v2-round").values) {
    const storage = stored("stored-v2-round");
    storage.values.set(key, text!.slice(0, 9));
    const world = await open(storage);
    await world.clock.advance(QUIET_MS);
    await world.restart();
    expect([key, phoneNotesOf(world.site).damagedParts]).toEqual([key, [expect.any(String)]]);
    expect([...world.storage.values.values()]).toContain(text!.slice(0, 9));
    if (key === "site:v2:devices") continue;
    const gained = polesOf(world).filter(
      (n) => world.status(n).word === "Confirmed" && whole.status(n).word !== "Confirmed",
    );
    expect([key, gained]).toEqual([key, []]);
    join(world, 8);
    world.alterSchedule(8, own);
    await world.catchUp();
    expect([key, world.writesTo(8).filter((command) => command.endsWith("Schedule"))]).toEqual([key, []]);
  }
});

describe("stored data of format 1", () => {
  /** The fixture, with one more journal entry that changes Pole 1, which is Confirmed in it. */
  async function openWithPole1(device: object, notes: object) {
    const values: Record<string, string> = fixture("stored-v1");
    const changes = Object.entries({ devices: device, lampNotes: notes }).map(([collection, change]) => {
      const [id, record] = JSON.parse(values[`site:v1:${collection}`]!).records[0];
      return [collection, id, { ...record, ...change }];
    });
    values["site:v1:journal:79:0"] = JSON.stringify({ version: 1, parts: 1, changes });
    const world = await open(new MemoryStorage(Object.entries(values)), 4);
    world.alterSchedule(1, EVENING);
    world.street.alter(world.hwId(1), { powerMode: "medium", meshId: 7, meshAddress: 3 });
    return world;
  }

  test.each([
    ["its address", { meshAddress: 3 }, { leaveOwed: false }],
    ["a note", { meshAddress: null }, { leaveOwed: true }],
  ])("keeps a leave that is owed by %s", async (_, device, notes) => {
    const world = await openWithPole1({ groupId: null, ...device }, notes);
    expect(world.status(1).word).toBe("Waiting");
    await world.catchUp();
    expect([world.writesTo(1), world.lamp(1).meshAddress]).toEqual([["meshLeave"], null]);
  });

  test("keeps a file's doubt a doubt, and makes no order of it", async () => {
    const world = await openWithPole1({}, { doubts: { schedule: "file" } });
    expect(world.status(1).word).toBe("Unsure");
    world.alterSchedule(1, DUSK);
    await world.catchUp();
    expect([world.holds(1), world.status(1).word]).toEqual([DUSK, "Changed"]);
  });
});

test("stored data of format 3 opens whole, with its round, findings and last Save", async () => {
  const world = await open(stored("stored-v3"));
  expect(JSON.parse(world.export())).toMatchObject(stillWrittenOf("export-v1-from-stored-v3"));
  expect(phoneNotesOf(world.site).damagedParts).toBeUndefined();
  expect(polesOf(world).map((n) => [world.status(n).word, ...world.faults(n)].join())).toEqual([
    "Confirmed",
    "Custom",
    "Changed",
    "Confirmed,dark",
    "Confirmed,lowBattery",
    "Unsure",
    "No schedule",
    "Waiting",
  ]);
  expect(world.round().unchecked).toHaveLength(2);
  await world.ended(world.lamps.undoLastSave(world.device(1).groupId!));
  expect([world.holds(1), world.holds(4)]).toEqual([DUSK, DUSK]);
});
