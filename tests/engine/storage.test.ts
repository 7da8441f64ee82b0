import { bindDevice } from "../../src/Edits/DeviceEdits";
import { addLogEntry } from "../../src/Edits/HistoryEdits";
import {
  KEPT_LOG_ENTRIES,
  MAX_GROUPS,
  MAX_LAMP_NAME,
  MAX_LAMPS,
  MAX_TEXT_FROM_LAMP,
} from "../../src/Lamps/Limits";
import { SETTINGS } from "../../src/Lamps/Records";
import { COLLECTIONS } from "../../src/Lamps/Site";
import { groupTarget } from "../../src/Lamps/Target";
import { loadSite } from "../../src/Storage/LoadSite";
import { fillSite } from "../support/largeSite";
import { MemoryStorage } from "../support/MemoryStorage";
import { DEFAULTS, DUSK, EVENING, mac, range } from "../support/samples";
import { KEYS, World } from "../support/World";

const QUIET_MS = 5000;
const stored = async (world: World) => (await loadSite(world.storage, KEYS)).site;

async function siteOf(lamps: number, groups: number, idPrefix?: string, name?: (n: number) => string) {
  const world = await World.open(0, { idPrefix });
  if (groups > 0) await world.engine.store.change((draft) => fillSite(draft, lamps, groups, name));
  await world.clock.advance(QUIET_MS);
  return world;
}

test("a folded site is one versioned key of JSON per collection", async () => {
  const world = await siteOf(20, 1);
  expect([...world.storage.values.keys()].sort()).toEqual(
    [...COLLECTIONS, "journalRange"].map((name) => `site:v2:${name}`).sort(),
  );
  expect(JSON.parse(world.storage.values.get("site:v2:devices")!)).toHaveLength(21);
  expect(await stored(world)).toEqual(world.site);
});

describe.each(["fails", "is the app's last"] as const)("when any one write %s", (fault) => {
  const groupId = (world: World) => world.device(1).groupId!;
  let otherPhonesFile: string;
  beforeAll(async () => void (otherPhonesFile = (await siteOf(130, 2, "11111111")).export()));

  test.each<[string, number, (world: World) => Promise<unknown>]>([
    ["the very first change", 0, (world) => world.import(otherPhonesFile)],
    [
      "binding into a new group",
      2,
      (world) =>
        world.edits.bind({ hwId: mac(99), name: "", defaults: DEFAULTS, group: { newName: "Quay" } }),
    ],
    [
      "saving a schedule for two groups",
      2,
      (world) =>
        world.lamps.saveSchedule(groupTarget(groupId(world)), DUSK, {
          alsoGroupIds: [...world.site.groups.keys()].slice(1),
        }),
    ],
    [
      "moving a lamp",
      2,
      (world) => world.edits.join([...world.site.groups.keys()][1]!, [world.device(1).id], world.alone(1)),
    ],
    ["unbinding", 2, (world) => world.edits.unbindAnyway(world.device(1))],
    ["deleting the only group, whose key shrinks", 1, (world) => world.edits.deleteGroup(groupId(world))],
    ["a large import over known lamps", 2, (world) => world.import(otherPhonesFile)],
  ])("%s is wholly there or wholly absent", async (_, groups, change) => {
    const unharmed = await siteOf(60, groups);
    const before = unharmed.site;
    let writes = 0;
    unharmed.storage.beforeWrite = () => writes++;
    await change(unharmed);
    await unharmed.clock.advance(QUIET_MS);
    expect(writes).toBeGreaterThan(1);

    for (const doomed of range(writes)) {
      const world = await siteOf(60, groups);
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
      await world.clock.advance(QUIET_MS);
      expect(await stored(world)).toEqual(world.site);
    }
  });
});

test("a kill at any write of a run never leaves a lamp's record ahead of the lamp", async () => {
  for (const doomed of range(30)) {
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

test("a record that could not be loaded is not stored", async () => {
  const world = await World.withGroup(1);
  const before = world.site;
  const change = world.engine.store.change((draft) =>
    draft.editGroup(world.group.id, { sortOrder: 2 ** 53 }),
  );
  await expect(change).rejects.toThrow("Could not save on this phone: groups sortOrder");
  expect(await stored(world)).toEqual(before);
});

test("data from a newer version asks for an update, and nothing is written", async () => {
  const storage = new MemoryStorage([...(await siteOf(1, 1)).storage.values, ["site:v3:groups", "[]"]]);
  const world = new World({ storage });
  await expect(world.restart()).rejects.toThrow("Update the app");
  await world.clock.advance(QUIET_MS);
  expect(world.storage.values).toEqual(storage.values);
});

test("at every limit, with the longest names, errors and notes, no value passes 1.8 MB", async () => {
  const world = await siteOf(MAX_LAMPS, MAX_GROUPS, undefined, () => "💡".repeat(MAX_LAMP_NAME));
  const longIds = world.export().replace(/"00000000-/g, `"${"x".repeat(36)}-`);
  const long = await World.open(0);
  await long.import(longIds);
  const error = "語".repeat(MAX_TEXT_FROM_LAMP);
  for (const each of [world, long]) {
    await each.engine.store.change((draft) => {
      for (const device of [...draft.site.devices.values()]) {
        draft.editNotes(device.id, { lastError: error, reportedDoneAt: draft.now });
        for (const setting of SETTINGS) {
          const held = {
            schedule: { value: DUSK, origin: "elsewhere" },
            powerMode: { value: "intelligent", origin: "elsewhere" },
          } as const;
          const own = held[setting as "schedule"];
          draft.editSettingNotes(device.id, setting, {
            checkedAt: draft.now,
            doubt: "unanswered",
            isOrdered: true,
            own,
            alsoExpected: own,
          });
        }
        for (let count = 0; count < 3; count++)
          addLogEntry(draft, device, { command: "photoSchedule", status: "failed", error });
      }
    });
    await each.clock.advance(QUIET_MS);
    expect([each.site.commandLog.size, each.storage.values.size]).toEqual([
      KEPT_LOG_ENTRIES,
      COLLECTIONS.length + 1,
    ]);
    expect(each.storage.largestBytes).toBeLessThan(1_800_000);
  }
  await expect(world.engine.store.change((draft) => bindDevice(draft, mac(5000), ""))).rejects.toThrow(
    "1000 lamps, which is the limit",
  );
});
