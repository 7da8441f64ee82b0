import { COLLECTIONS, phoneNotesOf, type Collection } from "../../src/Lamps/Site";
import { groupTarget } from "../../src/Lamps/Target";
import { MemoryStorage } from "../support/MemoryStorage";
import { DUSK, EVENING, range, seededRandom, SHORT } from "../support/samples";
import { World } from "../support/World";

const LAMPS = 6;
const HISTORY: Collection[] = ["commandLog", "readings", "testResults", "defaults", "findings", "phoneNotes"];
const QUIET_MS = 5000;

/** A lamp of every status, with records in every collection, and journal entries that each decide a status. */
async function usedSite() {
  const world = await World.withGroup(LAMPS, undefined, 2);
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
  expect([journalKeys().length, COLLECTIONS.filter((name) => world.site[name].size === 0)]).toEqual([3, []]);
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
      for (const name of COLLECTIONS.filter((each) => ![part, "lampNotes", "phoneNotes"].includes(each))) {
        if (part.startsWith("journal"))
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
  whole.storage.values.delete("site:v2:lampNotes");
  for (const doomed of range(10)) {
    const world = new World({ storage: whole.storage }, whole.clock);
    let count = 0;
    void world.restart();
    world.storage.beforeWrite = () => ++count === doomed && new Promise(() => {});
    await world.clock.advance(QUIET_MS);
    await world.restart();
    expect(range(5).map((n) => world.status(n).word)).not.toContain("Confirmed");
  }
});

test.each(["devices", "groups", "lampNotes", "timeSegments"])(
  "without its %s the site goes on from an export and a walk, history and all",
  async (name) => {
    const world = await usedSite();
    const file = world.export();
    for (const n of range(LAMPS)) world.set(n, { fault: null });
    world.storage.values.delete(`site:v2:${name}`);
    await world.restart();
    await world.import(file);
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

test("without its notes, a lamp's own setting is still not overwritten", async () => {
  const world = await usedSite();
  world.storage.values.delete("site:v2:lampNotes");
  await world.restart();
  await world.catchUp();
  expect([world.status(2).word, world.holds(2)]).toEqual(["Custom", SHORT]);
});
