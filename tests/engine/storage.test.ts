import { readFileSync } from "node:fs";

import { bindDevice } from "../../src/Edits/DeviceEdits";
import { addLogEntry } from "../../src/Edits/HistoryEdits";
import { KEPT_LOG_ENTRIES, MAX_GROUPS, MAX_LAMP_NAME, MAX_LAMPS } from "../../src/Lamps/Limits";
import { COLLECTIONS } from "../../src/Lamps/Site";
import { loadSite } from "../../src/Storage/LoadSite";
import { fillSite } from "../support/largeSite";
import { MemoryStorage } from "../support/MemoryStorage";
import { DEFAULTS, DUSK, EVENING, mac, range } from "../support/samples";
import { KEYS, World } from "../support/World";

const QUIET_MS = 5000;
const stored = async (world: World) => (await loadSite(world.storage, KEYS)).site;

async function siteOf(lamps: number, groups: number, idPrefix?: string, name?: (n: number) => string) {
  const world = await World.open(0, { idPrefix });
  await world.engine.store.change((draft) => fillSite(draft, lamps, groups, name));
  await world.clock.advance(QUIET_MS);
  return world;
}

test("a quiet site is one versioned key per collection", async () => {
  const world = await siteOf(2, 1);
  expect([...world.storage.values.keys()].sort()).toEqual(
    COLLECTIONS.map((name) => `site:v1:${name}`).sort(),
  );
  expect(await stored(world)).toEqual(world.site);
});

describe.each(["fails", "is the app's last"] as const)("when any one write %s", (fault) => {
  const groupId = (world: World) => world.device(1).groupId!;
  let otherPhonesFile: Uint8Array;
  beforeAll(
    async () =>
      void (otherPhonesFile = Buffer.from((await siteOf(130, 2, "11111111")).edits.exportFile().text)),
  );

  test.each<[string, (world: World) => Promise<unknown>]>([
    [
      "binding into a new group",
      (world) => world.edits.bind({ hwId: mac(9), name: "", defaults: DEFAULTS, group: { newName: "Quay" } }),
    ],
    [
      "saving a schedule",
      (world) =>
        world.lamps.saveSchedule({ type: "group", id: groupId(world) }, DUSK, { ...EVENING, startMinute: 5 }),
    ],
    [
      "moving a lamp",
      (world) => world.edits.join([...world.site.groups.keys()][1]!, [world.device(1).id], world.alone(1)),
    ],
    ["unbinding", (world) => world.edits.unbindAnyway(world.device(1))],
    ["deleting a group", (world) => world.edits.deleteGroup(groupId(world))],
    [
      "a large import over known lamps",
      (world) => {
        const plan = world.edits.planImport(otherPhonesFile);
        return world.edits.applyImport(plan, new Set(plan.conflicts.map(({ key }) => key)));
      },
    ],
  ])("%s is wholly there or wholly absent", async (_, change) => {
    const unharmed = await siteOf(3, 2);
    const before = unharmed.site;
    let writes = 0;
    unharmed.storage.beforeWrite = () => writes++;
    await change(unharmed);
    await unharmed.clock.advance(QUIET_MS);
    expect(writes).toBeGreaterThan(3);

    for (const doomed of range(writes)) {
      const world = await siteOf(3, 2);
      let count = 0;
      world.storage.beforeWrite = () =>
        ++count === doomed &&
        (fault === "fails" ? Promise.reject(new Error("disk full")) : new Promise(() => {}));
      let saved = false;
      change(world).then(
        () => (saved = true),
        (error) => expect(error.message).toBe("Could not save on this phone: disk full"),
      );
      await world.clock.advance(QUIET_MS);
      const expected = saved ? unharmed.site : before;
      expect(world.site).toEqual(expected);

      await world.restart();
      expect(world.site).toEqual(expected);
      await world.edits.createGroup("Afterwards");
      expect(await stored(world)).toEqual(world.site);
      await world.clock.advance(QUIET_MS);
      expect(await stored(world)).toEqual(world.site);
    }
  });
});

test("a kill at any write of a run never leaves a lamp's record ahead of the lamp", async () => {
  for (const doomed of range(12)) {
    const world = await World.withGroup(2);
    let count = 0;
    world.storage.beforeWrite = () => ++count === doomed && new Promise(() => {});
    void world.lamps.saveSchedule(world.group, EVENING);
    await world.clock.advance(20_000);
    await world.restart();
    for (const n of [1, 2]) {
      if (world.device(n).mode) expect(world.holds(n)).toEqual(EVENING);
      else if (world.holds(n)) expect(world.status(n).word).toBe("Unsure");
      expect(world.log(n).map(({ status }) => status)).not.toContain("pending");
    }
  }
});

test.each([
  ["site:v1:devices", '{"version":1,"through":1,"records":[["d",{"id', "damaged (devices)"],
  ["site:v1:devices", '{"version":1,"through":1,"records":[["d",{"id":5}]]}', "damaged (devices)"],
  ["site:v1:groups", '{"version":1,"through":1,"records":[]}', "a lamp's group is missing"],
  ["site:v1:groups", "", "damaged (groups)"],
  ["site:v1:journal:9:0", '{"version":1,"parts":2,"changes":[]}', "damaged (recent changes)"],
  ["site:v1:groups", '{"version":2}', "newer version"],
  ["site:v2:groups", "[]", "newer version"],
])("%s holding %j is reported, and nothing is written", async (key, value, message) => {
  const storage = new MemoryStorage([...(await siteOf(1, 1)).storage.values, [key, value]]);
  const world = new World({ storage });
  await expect(world.restart()).rejects.toThrow(message);
  await world.clock.advance(QUIET_MS);
  expect(world.storage.values).toEqual(storage.values);
});

test("at every limit, with the longest names and errors, no value passes 1.8 MB", async () => {
  const world = await siteOf(MAX_LAMPS, MAX_GROUPS, undefined, () => "💡".repeat(MAX_LAMP_NAME));
  const error = "\u0001".repeat(58);
  await world.engine.store.change((draft) => {
    for (const deviceId of draft.site.devices.keys()) {
      draft.editNotes(deviceId, { lastError: error });
      for (let count = 0; count < 3; count++)
        addLogEntry(draft, { deviceId, command: "photoSchedule", status: "failed", error });
    }
  });
  const longIds = world.edits.exportFile().text.replace(/"00000000-/g, `"${"x".repeat(36)}-`);
  for (const { id } of world.site.groups.values()) await world.edits.deleteGroup(id);
  const plan = world.edits.planImport(Buffer.from(longIds));
  await world.edits.applyImport(plan, new Set(plan.conflicts.map(({ key }) => key)));
  await world.clock.advance(QUIET_MS);

  expect([world.site.commandLog.size, world.site.testResults.size]).toEqual([KEPT_LOG_ENTRIES, MAX_LAMPS]);
  expect(world.storage.largestBytes).toBeLessThan(1_800_000);
  await expect(world.engine.store.change((draft) => bindDevice(draft, mac(5000), ""))).rejects.toThrow(
    "1000 lamps, which is the limit",
  );
});

test("a data set of storage version 1 opens whole", async () => {
  const values: Record<string, string> = JSON.parse(readFileSync("tests/fixtures/stored-v1.json", "utf8"));
  const world = await World.open(4, {
    storage: new MemoryStorage(Object.entries(values)),
    idPrefix: "22222222",
  });
  expect(JSON.parse(world.edits.exportFile().text)).toEqual({
    ...JSON.parse(readFileSync("tests/fixtures/export-v1.json", "utf8")),
    exportedAt: expect.any(String),
  });
  expect(world.words()).toEqual(["Confirmed", "Custom", "Unsure", "Waiting"]);
  expect(world.site.readings.get(world.device(1).id)).toMatchObject([{ batteryV: 12.6 }]);
  expect(world.site.testResults.get(world.device(1).id)).toMatchObject([{ verdict: "pass" }]);
  expect(world.site.defaults.get(world.device(1).id)!.json).toContain("Rated power");
  expect(world.log(4)[0]).toMatchObject({ command: "timeSchedule", status: "timeout" });
});
