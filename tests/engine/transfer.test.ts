import { readdirSync, readFileSync } from "node:fs";

import * as fc from "fast-check";

import { bindDevice } from "../../src/Edits/DeviceEdits";
import { choicesOf } from "../../src/Lamps/Choices";
import * as Limits from "../../src/Lamps/Limits";
import { VERDICT_KINDS } from "../../src/Lamps/Observations";
import { DATED_FIELDS } from "../../src/Lamps/Records";
import { orderedGroups, removalKey } from "../../src/Lamps/Site";
import { recordsOf } from "../../src/Transfer/ImportPlan";
import { stillWrittenOf } from "../support/olderExport";
import { playSteps, siteSteps } from "../support/randomSite";
import { DUSK, EVENING, mac, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const CLEAN = readFileSync("tests/fixtures/export-v1.json", "utf8");

type Fields = Record<string, unknown>;
type File = Fields & Record<"groups" | "devices" | "timeSegments" | "photoSegments", Fields[]>;

function edited(edit: (file: File) => unknown, text = CLEAN) {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
}

async function imported(text: string, lamps = 0) {
  const world = await World.open(lamps, { idPrefix: "33333333" });
  expect(await world.import(text)).toEqual([]);
  return world;
}

const undated = (text: string) => ({ ...JSON.parse(text), exportedAt: undefined });
const choices = ({ site }: World) =>
  new Map(recordsOf(site).map((record) => [record.id, choicesOf(site, record)]));

test("export, delete everything and import restores any site, as does a new phone", async () => {
  const property = fc.asyncProperty(siteSteps, async (steps) => {
    const world = await playSteps(steps);
    const [text, before] = [world.export(), choices(world)];
    const second = await world.secondPhone();
    expect(await second.import(text)).toEqual([]);
    await second.restart();
    expect(undated(second.export())).toEqual(undated(text));
    expect(choices(second)).toMatchObject(before);

    for (const device of world.site.devices.values()) await world.edits.unbindAnyway(device);
    for (const id of world.site.groups.keys()) await world.edits.deleteGroup(id);
    expect(await world.import(text)).toEqual([]);
    expect(undated(world.export())).toEqual(undated(text));
  });
  await fc.assert(property, { seed: 20270106, numRuns: 40 });
});

test.each(readdirSync("tests/fixtures").filter((name) => name.startsWith("export-")))(
  "%s imports whole",
  async (name) => {
    const text = readFileSync(`tests/fixtures/${name}`, "utf8");
    const world = await World.open(0);
    await world.clock.advance(Math.max(0, Date.parse(JSON.parse(text).exportedAt) - world.clock.now()));
    await world.import(text);
    await world.restart();
    expect(JSON.parse(world.export())).toMatchObject(stillWrittenOf(name.replace(".json", "")));
    const { site } = world;
    expect([await world.import(text), world.site]).toEqual([[], site]);
  },
);

test("what a file says of its lamps reads Unsure until they answer", async () => {
  const world = await imported(CLEAN, 4);
  expect(world.words()).toEqual(Array(4).fill("Unsure"));
  await world.catchUp();
  expect(world.words()).toEqual(["Confirmed", "Custom", "Confirmed", "Confirmed"]);
  expect([world.holds(1), world.holds(2)]).toEqual([EVENING, DUSK]);
});

test("a file with only the specified fields is valid, and its settings count as chosen", async () => {
  const text = edited((file) => {
    for (const group of file.groups)
      for (const field of ["powerModeChosen", "lastMeshAddress"]) delete group[field];
    for (const device of file.devices)
      for (const field of ["mode", "powerMode", "customSchedule", "customPowerMode"]) delete device[field];
  });
  const world = await imported(text, 4);
  await world.catchUp();
  expect([world.holds(2), world.lamp(2).powerMode]).toEqual([EVENING, "medium"]);
});

describe("an edit by hand", () => {
  async function editedExport() {
    const world = await World.withGroup(2, undefined, 2);
    await world.save(SHORT);
    await world.ended(world.lamps.setPowerMode(world.group, "low"));
    const text = edited((file) => {
      Object.assign(file.groups[0]!, { name: "Elm Road", powerMode: "medium" });
      file.timeSegments[0]!.brightness = 75;
      file.devices[1]!.groupId = world.group.id;
    }, world.export());
    return [world, text] as const;
  }

  test.each(["the same phone", "a new phone"])("reaches the lamps from %s", async (phone) => {
    const [first, text] = await editedExport();
    const world = phone === "a new phone" ? await first.secondPhone() : first;
    await world.import(text, "newerElseReplace");
    await world.catchUp();
    const brighter = { ...SHORT, segments: [{ durationMin: 90, brightness: 75 }] };
    expect(range(2).map((n) => [world.holds(n), world.lamp(n).powerMode, world.lamp(n).meshId])).toEqual(
      Array(2).fill([brighter, "medium", world.lamp(1).meshId]),
    );
    expect([orderedGroups(world.site)[0]!.name, world.words()]).toEqual([
      "Elm Road",
      ["Confirmed", "Confirmed"],
    ]);
  });

  test("is asked about, since its date is the phone's own", async () => {
    const [world, text] = await editedExport();
    const differences = (await world.import(text, "skip")).flatMap((conflict) => conflict.differences);
    expect(differences.map(({ field, newer }) => [field, newer])).toEqual(
      ["name", "time", "powerMode", "groupId"].map((field) => [field, undefined]),
    );
  });
});

test("the largest site that the app can hold exports to a file that imports", async () => {
  const longId = (n: number) => String(n).padStart(64, "x");
  const world = await World.open(0);
  await world.engine.store.change((draft) => {
    const at = draft.now;
    const withIds = <S extends typeof EVENING | typeof DUSK>(schedule: S, owner: number) => ({
      ...schedule,
      segments: schedule.segments.map((each, place) => ({ ...each, id: longId(owner * 10 + place) })),
    });
    const owner = (n: number) => ({
      id: longId(n),
      powerMode: "intelligent" as const,
      mode: "time" as const,
      chosenAt: Object.fromEntries(DATED_FIELDS.map((field) => [field, at])),
      olderChoices: range(Limits.KEPT_OLDER_CHOICES).map((each) => ({ checksum: -2e9 - each, until: at })),
    });
    for (const n of range(Limits.MAX_GROUPS)) {
      const name = "🏮".repeat(Limits.MAX_GROUP_NAME - 3) + n;
      draft.put("groups", longId(n), { ...owner(n), name, sortOrder: n, createdAt: at });
      draft.put("segments", `group:${longId(n)}`, { time: withIds(EVENING, -n), photo: withIds(DUSK, -n) });
    }
    const since = new Date(Date.parse(at) + 1).toISOString();
    const sent = Object.fromEntries(range(Limits.KEPT_SENT_VALUES).map((each) => [-2e9 - each, since]));
    const history = { since, otherSeenAt: at, factoryAt: at, sent };
    const seen = <Value>(value: Value) => ({ value, lost: value, at, ...history });
    for (const n of range(Limits.MAX_LAMPS)) {
      draft.put("devices", longId(n), {
        ...owner(n),
        name: "🏮".repeat(Limits.MAX_LAMP_NAME),
        hwId: mac(n),
        groupId: longId(1),
        formerHwIds: range(Limits.KEPT_FORMER_HW_IDS).map((each) => mac(each * 10_000 + n)),
      });
      draft.put("segments", `lamp:${longId(n)}`, { time: withIds(EVENING, n), photo: DUSK });
      draft.put("observations", mac(n), {
        schedule: seen(withIds({ ...DUSK, segments: [...DUSK.segments].fill(SHORT.segments[0]!) }, n)),
        powerMode: seen("medium" as const),
        clock: { value: -600, at },
        mesh: seen({ groupId: longId(2), address: 60_000 + n }),
        firmware: "港".repeat(Limits.MAX_TEXT_FROM_LAMP),
        answeredAt: at,
        syncedAt: at,
      });
      draft.put(
        "verdicts",
        mac(n),
        Object.fromEntries(VERDICT_KINDS.map((kind) => [kind, { isFault: false, at }])),
      );
    }
    for (const n of range(Limits.KEPT_OWED_LEAVES))
      draft.put("observations", mac(2000 + n), {
        mesh: { value: { groupId: longId(1), address: 50_000 + n } },
      });
    for (const n of range(Limits.KEPT_REMOVALS))
      draft.put("removals", removalKey("group", longId(5000 + n)), { at });
  });
  const text = world.export();
  const withoutDate = (exported: string) => exported.replace(/"exportedAt".*/, "");
  expect(withoutDate((await imported(text)).export()) === withoutDate(text)).toBe(true);
});

const reversed = (value: unknown): unknown => {
  if (Array.isArray(value)) return value.map(reversed).reverse();
  return value && typeof value === "object"
    ? Object.fromEntries(
        Object.entries(value)
          .map(([key, inner]) => [key, reversed(inner)])
          .reverse(),
      )
    : value;
};
const respell = (spelling: (iso: string) => string) => CLEAN.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, spelling);

test.each([
  ["a BOM and CRLF", `\uFEFF${CLEAN.replaceAll("\n", "\r\n")}`],
  ["keys and records in another order", JSON.stringify(reversed(JSON.parse(CLEAN)))],
  ["lower-case MACs", CLEAN.replace(/AA:BB:CC[:\w]+/g, (hwId) => hwId.toLowerCase())],
  [
    "MACs with dashes and spaces",
    CLEAN.replace(/AA:BB:CC[:\w]+/g, (hwId) => ` ${hwId.replaceAll(":", "-")} `),
  ],
  ["capitalised modes", CLEAN.replaceAll('"medium"', '"Medium"').replaceAll('"time"', '"TIME"')],
  ["dates with +00:00 and a space", respell((iso) => iso.replace("T", " ").replace("Z", "+00:00"))],
  [
    "dates in another zone",
    respell((iso) => new Date(Date.parse(iso) + 5.5 * 3_600_000).toISOString().replace("Z", "+0530")),
  ],
  ["dates in the basic form", respell((iso) => iso.replace(/[-:]/g, "").toLowerCase())],
  ["fields that the app does not know", edited((file) => (file.devices[0]!.note = "by the gate"))],
])("a file with %s gives the same site", async (_, text) => {
  expect(text).not.toBe(CLEAN);
  expect((await imported(text)).site).toEqual((await imported(CLEAN)).site);
});

test.each<[string | Uint8Array, string]>([
  ["", "The file is empty."],
  [CLEAN.slice(0, 900), "cut short"],
  [Buffer.from(CLEAN).subarray(0, Buffer.from(CLEAN).indexOf("港") + 1), "cut short"],
  ["[".repeat(10_000_000), "nested more than 64 levels deep"],
  [`[${"[],".repeat(3_000_000)}0]`, "more than 400000 values"],
  [
    edited((file) => (file.devices[0]!.ownSchedule = { value: { ...DUSK, segments: [] }, origin: "alone" })),
    "ownSchedule is not valid (Too small",
  ],
  [
    edited((file) => (file.owedLeaves = [{ hwId: "x", groupId: null, meshAddress: 1 }])),
    "Owed leave 1: hwId must be a MAC",
  ],
  [
    Buffer.from(`\uFEFF${CLEAN}`, "utf16le"),
    "not UTF-8 text. Pick a file from Export config, and not a report",
  ],
  ["[1, 2]", "not a Street Lamp Control export"],
  [edited((file) => (file.version = 2)), "version 2, from a newer app"],
  [edited((file) => (file.version = "one")), "version must be the number 1; it is “one”"],
  [edited((file) => Object.assign(file, { devices: null })), "no list of devices"],
  [edited((file) => file.groups.push(7 as never)), "Group 3 is not a record"],
  [edited((file) => (file.devices = Array(1001).fill(0))), "1001 devices; the limit is 1000"],
  [edited((file) => (file.groups[0]!.name = "x".repeat(31))), "name must have 1 to 30 characters"],
  [
    edited((file) => (file.groups[0]!.mode = "dusk")),
    "Group 1 (“Main Street”): mode must be one of time, photo; it is “dusk”",
  ],
  [
    edited((file) => (file.groups[0]!.createdAt = "2027-01-06T20:15")),
    "createdAt must be an ISO date with its time zone",
  ],
  [edited((file) => (file.groups[0]!.createdAt = "2027-02-30T20:15Z")), "createdAt must be an ISO date"],
  [edited((file) => delete file.devices[1]!.hwId), "Device 2 (“Pole 2”): hwId is missing"],
  [
    edited((file) => (file.devices[1]!.hwId = "5F2A0000-0000-4000-8000-AABBCC000001")),
    "hwId must be a MAC address",
  ],
  [
    edited((file) => (file.devices[1]!.hwId = mac(1).toLowerCase())),
    `Device 2 (“Pole 2”): duplicate hwId “${mac(1)}”, as in Device 1`,
  ],
  [edited((file) => (file.devices[1]!.id = file.devices[0]!.id)), "duplicate id"],
  [edited((file) => (file.devices[1]!.groupId = "gone")), "groupId “gone” is no group in this file"],
  [edited((file) => (file.timeSegments[0]!.ownerId = "gone")), "ownerId “gone” is no group in this file"],
  [
    edited((file) => (file.timeSegments[0]!.brightness = 101)),
    "Time segment 1 of group “Main Street”: brightness must be a whole number from 0 to 100; it is 101",
  ],
  [
    edited((file) => (file.timeSegments[0]!.durationMin = "300")),
    "durationMin must be a whole number from 0 to 720; it is “300”",
  ],
  [
    edited((file) => (file.timeSegments[3]!.durationMin = 200)),
    "group “Main Street”: The total duration is 13 h 20 min",
  ],
  [
    edited((file) => (file.timeSegments[1]!.startMinute = 1300)),
    "segment 2 must start where segment 1 ends, at 23:00",
  ],
  [edited((file) => (file.timeSegments[1]!.index = 1)), "two segments have index 1"],
  [edited((file) => file.photoSegments.splice(4, 1)), "the segment with index 5 is missing"],
])("bad file %# is refused and changes nothing", async (text, message) => {
  const world = await World.withGroup(1);
  const before = world.site;
  await expect(world.import(text)).rejects.toThrow(message);
  expect(world.site).toBe(before);
});

describe("importing over a site", () => {
  test.each([
    ["replace", SHORT],
    ["skip", DUSK],
  ] as const)("asks only about what differs (%s)", async (answer, schedule) => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    const text = world.export();
    expect(await world.import(text)).toEqual([]);
    await world.save(DUSK);
    expect(await world.import(text, answer)).toMatchObject([{ onPhone: { name: "Main Street" } }]);
    await world.catchUp();
    expect([world.holds(1), world.words()]).toEqual([schedule, ["Confirmed"]]);
  });

  test("keeps a replaced lamp's history, and puts new groups after the phone's own", async () => {
    const world = await World.withGroup(1, { idPrefix: "44444444" });
    await world.edits.renameGroup(world.group.id, "Mine");
    await world.ended(world.lamps.readData(world.group));
    await world.import(CLEAN);
    expect([
      world.site.readings.size,
      world.site.readings.has(world.device(1).id),
      world.log(1).some(({ command }) => command === "readData"),
    ]).toEqual([1, true, true]);
    expect(orderedGroups(world.site).map(({ name }) => name)).toEqual(["Mine", "Main Street", "港北通り"]);
  });

  test("owes a new join to a lamp whose address is taken, and renames ids that are", async () => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    const text = edited((file) => (file.devices[0]!.hwId = mac(2)), world.export());
    world.street.load([{ hwId: mac(1) }, { hwId: mac(2) }]);
    expect(await world.import(text)).toEqual([]);
    expect([world.status(1).owed, world.status(2).reason]).toEqual([[], "addressClash"]);
    await world.catchUp();
    expect([null, world.address(1)]).not.toContain(world.lamp(2).meshAddress);
    expect((await imported(world.export())).site.devices.size).toBe(2);
  });

  test("numbers a second group of one name, and names one that cannot be seen", async () => {
    for (const [name, expected] of [
      ["MAIN STREET", "MAIN STREET (2)"],
      ["\u200B", "Unnamed group"],
    ]) {
      const world = await imported(edited((file) => (file.groups[1]!.name = name)));
      expect(orderedGroups(world.site).map((group) => group.name)).toEqual(["Main Street", expected]);
    }
  });

  test("leaves room for a new group after the highest sort order, and reads its own dates", async () => {
    const world = await imported(
      edited((file) =>
        Object.assign(file.groups[1]!, {
          sortOrder: Number.MAX_SAFE_INTEGER,
          createdAt: "9999-12-31T23:59:59-01:00",
        }),
      ),
    );
    await world.edits.createGroup("Last");
    await world.restart();
    expect(orderedGroups((await imported(world.export())).site).map(({ name }) => name)).toEqual([
      "Main Street",
      "港北通り",
      "Last",
    ]);
  });

  test("is refused when the two together pass a limit", async () => {
    const world = await World.open(0, { idPrefix: "55555555" });
    await world.engine.store.change((draft) =>
      range(998).forEach((n) => bindDevice(draft, mac(100 + n), "Pole")),
    );
    await expect(world.import(CLEAN)).rejects.toThrow("would make 1003 lamps; the limit is 1000");
  });
});

test("a Time group that has only a Photo schedule keeps it in the next export", async () => {
  const world = await World.withGroup(0);
  await world.save(DUSK);
  const text = edited((file) => (file.groups[0]!.mode = "time"), world.export());
  const again = JSON.parse((await imported(text)).export());
  expect([again.groups[0].mode, again.photoSegments]).toEqual(["time", JSON.parse(text).photoSegments]);
});
