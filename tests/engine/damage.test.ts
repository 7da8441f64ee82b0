import { COLLECTIONS, phoneNotesOf, type Collection } from "../../src/Lamps/Site";
import { groupTarget } from "../../src/Lamps/Target";
import { MemoryStorage } from "../support/MemoryStorage";
import { DUSK, EVENING, range, seededRandom, SHORT } from "../support/samples";
import { World } from "../support/World";

const LAMPS = 6;
const HISTORY: Collection[] = [
  "commandLog",
  "readings",
  "testResults",
  "defaults",
  "verdicts",
  "earlierSchedules",
  "removals",
  "phoneNotes",
];
const REPAIRED = ["observations", "lampNotes", "phoneNotes"];
const QUIET_MS = 5000;

/** A lamp of every status, with records in every collection, and journal entries that each decide a status. */
async function usedSite() {
  const world = await World.withGroup(LAMPS, undefined, 2);
  await world.edits.deleteGroup(await world.edits.createGroup("Gone"));
  await world.save(DUSK);
  await world.save(EVENING);
  await world.save(DUSK, groupTarget(world.device(4).groupId!));
  await world.save(SHORT, world.alone(2));
  await world.edits.removeAnyway(world.device(6).id);
  await world.files.noteExported();
  world.set(5, { fault: "lostAck" });
  await world.save(SHORT, world.alone(5));
  await world.check(world.group);
  const journalKeys = () => [...world.storage.values.keys()].filter((key) => key.includes("journal:"));
  while (journalKeys().length > 0)
    await world.edits
      .renameLamp(world.device(1).id, `Pole ${world.storage.writtenBytes}`)
      .then(() => world.clock.advance(1));

  world.engine.queue.stop(await world.lamps.setPowerMode(groupTarget(world.device(4).groupId!), "low"));
  world.set(3, { fault: "lostAck" });
  await world.lamps.setPowerMode(world.alone(3), "low");
  await world.clock.until(() => world.lamp(3).powerMode === "low");
  await world.restart();
  expect(world.words()).toEqual(["Confirmed", "Custom", "Unsure", "Waiting", "Unsure", "Waiting"]);
  expect([journalKeys().length > 2, COLLECTIONS.filter((name) => world.site[name].size === 0)]).toEqual([
    true,
    [],
  ]);
  return world;
}

type Damage = (text: string, random: () => number) => string | undefined;
const garble =
  (replace: (char: string) => string): Damage =>
  (text, random) => {
    const places = [...text.matchAll(/\w/g)].map(({ index }) => index);
    const place = places[Math.floor(random() * places.length)]!;
    return text.slice(0, place) + replace(text[place]!) + text.slice(place + 1);
  };
const DAMAGES: Record<string, Damage> = {
  removed: () => undefined,
  emptied: () => "",
  "cut by 9 bytes": (text) => text.slice(0, -9),
  "cut anywhere": (text, random) => text.slice(0, Math.floor(random() * (text.length - 3))),
  "garbled, still JSON": garble((char) => (char === "7" ? "8" : "7")),
  "garbled with a quote": garble(() => '"'),
};

test.each(Object.keys(DAMAGES))(
  "with any one key %s, the app opens, keeps what was intact, and confirms no lamp anew",
  async (kind) => {
    const whole = await usedSite();
    const random = seededRandom(20270106);
    const original = whole.storage.values;
    for (const key of range(kind.includes("garbled") ? 4 : 1).flatMap(() => [...original.keys()])) {
      const damaged = DAMAGES[kind]!(original.get(key)!, random);
      const storage = new MemoryStorage(original);
      if (damaged === undefined) storage.values.delete(key);
      else storage.values.set(key, damaged);
      const world = new World({ storage, idPrefix: "dddddddd" }, whole.clock);
      await world.restart();
      const part = key.split(":")[2]!;
      const about = `${key} ${kind}`;
      const words = () => range(LAMPS).map((n) => world.device(n) && world.status(n).word);

      expect([about, phoneNotesOf(world.site).damagedParts]).toEqual([about, [part.replace("Range", "")]]);
      const gained = range(LAMPS).filter(
        (n) =>
          words()[n - 1] === "Confirmed" && world.device(n).groupId && whole.status(n).word !== "Confirmed",
      );
      expect([about, gained]).toEqual([about, []]);
      if (HISTORY.includes(part as Collection)) expect([about, words()]).toEqual([about, whole.words()]);
      // A repair may add doubts and its notice, and the journal has a say in any collection.
      for (const name of COLLECTIONS.filter((each) => ![part, ...REPAIRED].includes(each))) {
        // A lost schedule takes its date with it.
        if (part.startsWith("journal") || (part === "segments" && ["groups", "devices"].includes(name)))
          expect([about, name, world.site[name].size >= whole.site[name].size - 1]).toEqual([
            about,
            name,
            true,
          ]);
        else expect([about, name, world.site[name]]).toEqual([about, name, whole.site[name]]);
      }
      if (kind.includes("garbled") && part in whole.site)
        expect(world.site[part as Collection].size).toBeGreaterThanOrEqual(
          whole.site[part as Collection].size - 1,
        );

      const opened = world.site;
      await world.clock.advance(QUIET_MS);
      await world.restart();
      expect([about, world.site]).toEqual([about, opened]);
      if (damaged) expect([...world.storage.values.values()]).toContain(damaged);
      await world.edits.dismissDamage();
      await world.restart();
      expect(phoneNotesOf(world.site).damagedParts).toBeUndefined();
    }
  },
);

test("a kill at any write of a repair confirms no lamp anew", async () => {
  const whole = await usedSite();
  whole.storage.values.delete("site:v3:observations");
  for (const doomed of range(12)) {
    const world = new World({ storage: whole.storage }, whole.clock);
    let count = 0;
    void world.restart();
    world.storage.beforeWrite = () => ++count === doomed && new Promise(() => {});
    await world.clock.advance(QUIET_MS);
    await world.restart();
    expect(range(5).map((n) => world.status(n).word)).not.toContain("Confirmed");
  }
});

test.each(["devices", "groups", "observations", "lampNotes", "segments"])(
  "without its %s the site goes on from an export and a walk, history and all",
  async (name) => {
    const world = await usedSite();
    const file = world.export();
    for (const n of range(LAMPS)) world.set(n, { fault: null });
    world.storage.values.delete(`site:v3:${name}`);
    await world.restart();
    await world.import(file, "newer");
    await world.edits.dismissDamage();
    await world.catchUp();
    expect([world.status(1).word, world.status(2).word, world.holds(2)]).toEqual([
      "Confirmed",
      "Custom",
      SHORT,
    ]);
    expect([
      world.site.groups.get(world.group.id)!.name,
      world.site.testResults.get(world.device(1).id),
    ]).toMatchObject(["Main Street", [{ verdict: "pass" }]]);
  },
);

test.each(["groups", "segments", "observations", "lampNotes"])(
  "without its %s, a lamp's own setting is not overwritten",
  async (name) => {
    const world = await usedSite();
    world.storage.values.delete(`site:v3:${name}`);
    await world.restart();
    await world.catchUp();
    expect(world.holds(2)).toEqual(SHORT);
  },
);

/** Folds the journal into the collections, as a repair of the log does. */
async function fold(world: World) {
  world.storage.values.delete("site:v3:commandLog");
  await world.restart();
  await world.edits.dismissDamage();
  await world.clock.advance(QUIET_MS);
}

test("a group's lost schedule is not taken for a change made elsewhere", async () => {
  const world = await World.withGroup(2);
  await world.save(EVENING);
  await fold(world);
  world.storage.values.delete("site:v3:segments");
  await world.restart();
  expect(world.status(1).elsewhere).toEqual([]);
  await world.catchUp();
  expect([world.holds(1), world.words()]).toEqual([EVENING, ["No schedule", "No schedule"]]);
});

test("a lost own schedule is not replaced by the one that its group chose later", async () => {
  const world = await World.withGroup(1);
  await world.save(SHORT, world.alone(1));
  await world.ended(world.lamps.saveSchedule(world.group, EVENING, { keepsOwn: true }));
  await fold(world);
  const segments = world.storage.values.get("site:v3:segments")!;
  world.storage.values.set("site:v3:segments", segments.replace('"lamp:', '"lump:'));
  await world.restart();
  expect(world.words()).toEqual(["Unsure"]);
  await world.catchUp();
  expect([world.holds(1), world.words()]).toEqual([SHORT, ["Changed"]]);
});

test.each([DUSK, SHORT])(
  "with any journal entry of a $mode Save lost, a catch-up brings no old schedule back",
  async (schedule) => {
    const saved = async () => {
      const world = await World.withGroup(2);
      await world.save(EVENING);
      await fold(world);
      await world.save(schedule);
      return world;
    };
    const entries = [...(await saved()).storage.values.keys()].filter((key) => key.includes("journal:"));
    expect((await saved()).storage.values.get(entries[0]!)).toContain('"segments"');
    for (const key of entries) {
      const world = await saved();
      world.storage.values.delete(key);
      await world.restart();
      expect(world.words()).toEqual(["Unsure", "Unsure"]);
      await world.catchUp();
      expect([key, world.holds(1), world.holds(2)]).toEqual([key, schedule, schedule]);
    }
  },
);

test.each(["lampNotes", "observations"])(
  "a Save that missed a lamp outlives the loss of the %s",
  async (name) => {
    const world = await World.withGroup(1);
    await world.save(EVENING);
    world.set(1, { reachable: false });
    await world.save(DUSK);
    await fold(world);
    world.storage.values.delete(`site:v3:${name}`);
    await world.restart();
    expect([world.words(), world.device(1).mode]).toEqual([["Unsure"], null]);
    world.set(1, { reachable: true });
    await world.catchUp();
    expect([world.holds(1), world.words()]).toEqual([DUSK, ["Confirmed"]]);
  },
);

test.each([
  ["dated", {}],
  ["undated, as after a migration", { chosenAt: {} }],
])("a recovered group takes the newer of all from an export whose choices are %s", async (_, change) => {
  const world = await World.withGroup(1);
  await world.save(DUSK);
  await world.save(EVENING);
  await world.ended(world.lamps.setPowerMode(world.group, "low"));
  await world.engine.store.change((draft) => draft.editGroup(world.group.id, change));
  const file = world.export();
  await fold(world);
  world.storage.values.delete("site:v3:groups");
  await world.restart();
  const { name, mode, chosenAt } = world.site.groups.get(world.group.id)!;
  expect([name, mode, chosenAt]).toEqual(["Recovered group", null, {}]);
  await world.import(file, "newer");
  expect(world.site.groups.get(world.group.id)).toMatchObject({
    name: "Main Street",
    mode: "time",
    powerMode: "low",
  });
});

test("the mode that a repair fills in gives way to one that another phone chose before the damage", async () => {
  const world = await World.holding(EVENING, 1);
  const office = await world.secondPhone();
  await office.import(world.export());
  office.engine.queue.stop(await office.lamps.saveSchedule(office.group, DUSK));
  await world.clock.advance(60_000);
  await fold(world);
  world.storage.values.delete("site:v3:groups");
  await world.restart();
  expect([world.site.groups.get(world.group.id)!.mode, world.holds(1)]).toEqual(["time", EVENING]);
  await world.import(office.export(), "newer");
  await world.catchUp();
  expect([world.words(), world.holds(1)]).toEqual([["Confirmed"], DUSK]);
});
