import { bindDevice } from "../../src/Edits/DeviceEdits";
import { KEPT_LOG_ENTRIES, MAX_GROUPS, MAX_LAMP_NAME, MAX_LAMPS } from "../../src/Lamps/Limits";
import { COLLECTIONS, type Site } from "../../src/Lamps/Site";
import { groupTarget } from "../../src/Lamps/Target";
import { GuardedStorage } from "../../src/Storage/GuardedStorage";
import { loadSite } from "../../src/Storage/LoadSite";
import { fillSite, makeRecordsLargest } from "../support/largeSite";
import { MemoryStorage } from "../support/MemoryStorage";
import { DEFAULTS, DUSK, EVENING, mac, range } from "../support/samples";
import { KEYS, World } from "../support/World";

const QUIET_MS = 5000;
const stored = async (world: World) => (await loadSite(world.storage, KEYS, world.clock)).site;

async function siteOf(lamps: number, groups: number, idPrefix?: string, name?: (n: number) => string) {
  const world = await World.open(0, { idPrefix });
  if (groups > 0) await world.engine.store.change((draft) => fillSite(draft, lamps, groups, name));
  await world.clock.advance(QUIET_MS);
  return world;
}

test("a folded site is one versioned key of JSON per collection", async () => {
  const world = await siteOf(20, 1);
  expect([...world.storage.values.keys()].sort()).toEqual(
    [...COLLECTIONS, "journalRange"].map((name) => `site:v3:${name}`).sort(),
  );
  expect(JSON.parse(world.storage.values.get("site:v3:devices")!)).toHaveLength(21);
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
        world.edits.bind({ hwId: mac(99), name: "Gate", defaults: DEFAULTS, group: { newName: "Quay" } }),
    ],
    [
      "saving a schedule for two groups",
      2,
      (world) =>
        world.lamps.saveSchedule(groupTarget(groupId(world)), DUSK, {
          alsoGroupIds: [...world.site.groups.keys()].slice(1),
        }),
    ],
    ["moving a lamp", 2, (world) => world.move([1], [...world.site.groups.keys()][1]!)],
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
      if (world.observed(n).schedule?.value) expect(world.holds(n)).toEqual(EVENING);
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
  const storage = new MemoryStorage([...(await siteOf(1, 1)).storage.values, ["site:v4:groups", "[]"]]);
  const world = new World({ storage });
  await expect(world.restart()).rejects.toThrow("Update the app");
  await world.clock.advance(QUIET_MS);
  expect(world.storage.values).toEqual(storage.values);
});

test("at every limit, with the worst of every record, no value passes 1.8 MB", async () => {
  const world = await siteOf(MAX_LAMPS, MAX_GROUPS, undefined, () => "💡".repeat(MAX_LAMP_NAME));
  const long = await World.open(0);
  await long.import(world.export().replace(/"00000000-/g, `"${"x".repeat(36)}-`));
  for (const each of [world, long]) {
    await each.engine.store.change(makeRecordsLargest);
    await each.clock.advance(QUIET_MS);
    expect(each.site.commandLog.size).toBe(KEPT_LOG_ENTRIES);
    expect([...each.storage.values.keys()].filter((key) => key.includes("journal:"))).toEqual([]);
    expect(each.storage.largestBytes).toBeLessThan(1_800_000);
  }
  await expect(world.engine.store.change((draft) => bindDevice(draft, mac(5000), "Gate"))).rejects.toThrow(
    "1000 lamps, which is the limit",
  );
});

describe("a collection that is too long for one key", () => {
  /** Few records, so that the test is quick. */
  const putRecords = (world: World, count: number, letter: string) =>
    world.engine.store.change((draft) => {
      for (const id of [...draft.site.defaults.keys()].slice(count)) draft.remove("defaults", id);
      for (const n of range(count))
        if (n === 1 || !draft.site.defaults.has(`${n}`))
          draft.put("defaults", `${n}`, { json: letter.repeat(400_000), readAt: draft.now });
      draft.remove("defaults", "2");
    });
  async function longSite() {
    const world = await World.open(0);
    await putRecords(world, 9, "a");
    await world.clock.advance(QUIET_MS);
    return world;
  }
  const continuations = (world: World) =>
    [...world.storage.values.keys()].filter((key) => key.includes("defaults:"));
  const outline = ({ defaults }: Site) => [...defaults].map(([id, { json }]) => `${id} ${json[0]}`);

  test("is whole after a kill at any write, and leaves no key behind when it shrinks", async () => {
    for (const doomed of range(6)) {
      const world = await longSite();
      expect(continuations(world)).toHaveLength(2);
      await putRecords(world, 6, "b");
      const before = outline(world.site);
      let count = 0;
      world.storage.beforeWrite = () => ++count === doomed && new Promise(() => {});
      await world.clock.advance(QUIET_MS);
      await world.restart();
      await world.clock.advance(QUIET_MS);
      expect([outline(await stored(world)), continuations(world).length]).toEqual([before, 1]);
    }
  });

  test("is found damaged without one of its keys", async () => {
    const world = await longSite();
    world.storage.values.delete(continuations(world).at(-1)!);
    const { site, damagedParts } = await loadSite(world.storage, KEYS, world.clock);
    expect([site.defaults.size, damagedParts]).toEqual([6, ["defaults"]]);
  });

  test("keeps its further keys' records, and a copy, when its first key is cut", async () => {
    const world = await longSite();
    const further = continuations(world).map((key) => world.storage.values.get(key));
    const first = KEYS.collection("defaults");
    world.storage.values.set(first, world.storage.values.get(first)!.slice(0, 9));
    await world.restart();
    await world.clock.advance(QUIET_MS);
    expect([...(await stored(world)).defaults.keys()].sort()).toEqual(["5", "6", "7", "8", "9"]);
    const copies = [...world.storage.values].flatMap(([key, text]) => (KEYS.isDamagedCopy(key) ? text : []));
    expect(further.every((text) => copies.includes(text!))).toBe(true);
  });
});

describe("after a read that fails as on iOS", () => {
  async function unreadableSite() {
    const { storage, clock, site } = await siteOf(20, 1);
    storage.unreadableKeys.add("site:v3:devices");
    return { storage, clock, site, guarded: new GuardedStorage(storage) };
  }

  test("trying again opens no empty site, a copy has the rest, and the next start has every lamp", async () => {
    const { storage, clock, site, guarded } = await unreadableSite();
    await expect(loadSite(guarded, KEYS, clock)).rejects.toThrow("Failed to read");
    await expect(loadSite(guarded, KEYS, clock)).rejects.toThrow("Close the app fully");
    expect((await guarded.readWhatCanBeRead(() => true)).get("site:v3:groups")).toContain("Street 1");
    expect((await loadSite(storage.afterKill(), KEYS, clock)).site).toEqual(site);
  });

  test("while a copy is saved, nothing more is written", async () => {
    const { storage, clock, site, guarded } = await unreadableSite();
    expect((await guarded.readWhatCanBeRead(() => true)).get("site:v3:devices")).toBeNull();
    await expect(guarded.setItem("site:v3:journal:9", "[]")).rejects.toThrow("Close the app fully");
    await expect(guarded.multiRemove(["site:v3:groups"])).rejects.toThrow("Close the app fully");
    expect((await loadSite(storage.afterKill(), KEYS, clock)).site).toEqual(site);
  });
});

test("after a read that fails and drops no key, trying again opens the site", async () => {
  const { storage, clock, site } = await siteOf(20, 1);
  const guarded = new GuardedStorage(storage);
  jest.spyOn(storage, "multiGet").mockRejectedValueOnce(new Error("database is locked"));
  await expect(loadSite(guarded, KEYS, clock)).rejects.toThrow("database is locked");
  expect((await loadSite(guarded, KEYS, clock)).site).toEqual(site);
});

describe("Unbind erases the lamp from the storage", () => {
  /** Its records are in the collections, in the journal and in damaged copies. */
  async function usedLamp() {
    const world = await World.withGroup(2);
    await world.edits.renameLamp(world.device(1).id, "Mayor's Gate");
    await world.save(EVENING);
    await world.check();
    await world.edits.removeAnyway(world.device(1).id);
    await world.move([1], world.group.id);
    await world.clock.until(() => world.isIdle);
    for (const name of ["commandLog", "devices", "observations"]) {
      const key = `site:v3:${name}`;
      world.storage.values.set(key, world.storage.values.get(key)!.replace(/^\[\n\[/, "[\n#"));
    }
    await world.restart();
    await world.clock.advance(QUIET_MS);
    await world.save(DUSK, world.alone(1));
    const { id, hwId, name } = world.device(1);
    const keysWith = (text: string) =>
      [...world.storage.values].flatMap(([key, value]) => (value?.includes(text) ? key : []));
    expect(keysWith(hwId).join()).toMatch(/damaged.*journal|journal.*damaged/);
    return { world, keysWith, traces: () => [id, name, hwId].flatMap(keysWith) };
  }

  test("at once, and leaves the other lamp in the damaged copies", async () => {
    const { world, keysWith, traces } = await usedLamp();
    await world.clock.finish(world.edits.unbind(world.device(1)));
    await world.clock.advance(QUIET_MS);
    expect([world.device(1), traces()]).toEqual([undefined, []]);
    expect(keysWith(world.hwId(2)).join()).toContain("damaged");
  });

  test("but for the mesh place that it has yet to leave, also after a kill at any write", async () => {
    for (const doomed of range(30)) {
      const { world, traces } = await usedLamp();
      const address = world.address(1);
      await world.edits.unbindAnyway(world.device(1));
      let count = 0;
      world.storage.beforeWrite = () => ++count === doomed && new Promise(() => {});
      await world.clock.advance(QUIET_MS);
      await world.restart();
      await world.clock.advance(QUIET_MS);
      expect([doomed, traces()]).toEqual([doomed, ["site:v3:observations"]]);
      expect(world.observed(1)).toEqual({
        mesh: expect.objectContaining({ value: { groupId: world.group.id, address } }),
      });
    }
  });
});
