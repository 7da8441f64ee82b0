import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { bindDevice, setMembership } from "../../src/Edits/DeviceEdits";
import { createGroup, placeGroup, wantPowerMode, wantSchedule } from "../../src/Edits/GroupEdits";
import { saveSchedule } from "../../src/Edits/ScheduleEdits";
import { POWER_MODES, type Schedule } from "../../src/Lamps/Records";
import { orderedGroups, type Site } from "../../src/Lamps/Site";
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

const exportedParts = ({ groups, devices, timeSegments, photoSegments }: Site) => ({
  groups,
  devices,
  timeSegments,
  photoSegments,
});

test("export then import restores any valid site exactly", async () => {
  const name = (maxLength: number) => fc.string({ unit: "binary", maxLength });
  const segment = (max: number) => fc.record({ durationMin: fc.nat(max), brightness: fc.nat(100) });
  const time = fc.record({
    mode: fc.constant("time" as const),
    startMinute: fc.nat(1439),
    segments: fc.array(segment(180), { minLength: 1, maxLength: 4 }),
  });
  const photo = fc.record({
    mode: fc.constant("photo" as const),
    segments: fc.tuple(...range(4).map(() => segment(180)), segment(720)),
  });
  const settings = {
    schedules: fc.array(fc.oneof(time, photo), { maxLength: 3 }),
    powerMode: fc.option(fc.constantFrom(...POWER_MODES), { freq: 2 }),
  };
  const isoTime = fc.option(
    fc
      .date({ min: new Date(0), max: new Date("2100"), noInvalidDate: true })
      .map((date) => date.toISOString()),
  );
  const groups = fc.array(fc.record({ name: name(28), place: fc.nat(4), ...settings }), { maxLength: 5 });
  const devices = fc.array(
    fc.record({
      name: name(99),
      group: fc.nat(6),
      joined: fc.boolean(),
      custom: fc.boolean(),
      firmware: fc.option(fc.stringMatching(/^[!-~]{0,20}$/)),
      isoTime,
      ...settings,
    }),
    { maxLength: 8 },
  );

  const property = fc.asyncProperty(groups, devices, async (groupPlans, devicePlans) => {
    const world = await World.open(0);
    await world.engine.store.change((draft) => {
      const groupIds = groupPlans.map((plan, index) => {
        const id = createGroup(draft, `${index} ${plan.name}`);
        placeGroup(draft, id, plan.place);
        for (const schedule of plan.schedules) wantSchedule(draft, id, schedule as Schedule);
        if (plan.powerMode) wantPowerMode(draft, id, plan.powerMode);
        return id;
      });
      devicePlans.forEach((plan, index) => {
        const id = bindDevice(draft, mac(999 - index), `${index}${plan.name}`);
        setMembership(draft, id, groupIds[plan.group] ?? null);
        for (const schedule of plan.schedules)
          saveSchedule(draft, { type: "device", id }, schedule as Schedule);
        draft.editDevice(id, {
          mode: plan.schedules.at(-1)?.mode ?? null,
          powerMode: plan.powerMode,
          meshAddress: plan.joined && plan.group < groupIds.length ? index + 1 : null,
          firmware: plan.firmware,
          lastSyncAt: plan.isoTime,
        });
        if (plan.custom)
          draft.editSettingNotes(id, "schedule", { own: { value: SHORT, origin: "elsewhere" } });
      });
    });
    const text = world.export();
    const second = await imported(text);
    await second.restart();
    expect(exportedParts(second.site)).toEqual(exportedParts(world.site));
    expect(second.export()).toBe(text);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 100 });
});

test("the export file of version 1 imports whole, and its claims read Unsure until the lamps answer", async () => {
  const world = await imported(CLEAN, 4);
  expect(JSON.parse(world.export())).toEqual({
    ...JSON.parse(CLEAN.replace(/,\s*"lastMeshAddress": \d+/g, "")),
    exportedAt: expect.any(String),
  });
  expect(world.words()).toEqual(Array(4).fill("Unsure"));
  expect(world.status(1).unsure.map(({ doubt }) => doubt)).toEqual(Array(4).fill("file"));
  await world.catchUp();
  expect(world.words()).toEqual(["Confirmed", "Custom", "Confirmed", "Confirmed"]);
  expect([world.holds(1), world.holds(2)]).toEqual([EVENING, DUSK]);
});

test("a file without the app's added fields is valid, and its settings count as chosen", async () => {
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
    "ownSchedule is not a valid setting",
  ],
  [
    edited((file) => (file.owedLeaves = [{ hwId: "x", groupId: null, meshAddress: 1 }])),
    "Owed leave 1: hwId must be a MAC",
  ],
  [Buffer.from(`\uFEFF${CLEAN}`, "utf16le"), "not UTF-8"],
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
  test.each([true, false])("asks about known lamps and changed groups (replace: %s)", async (replace) => {
    const world = await World.withGroup(1);
    await world.save(SHORT);
    const text = world.export();
    expect((await world.import(text, "skip")).map(({ type }) => type)).toEqual(["lamp"]);
    await world.save(DUSK);
    expect((await world.import(text, replace ? "replace" : "skip")).map(({ type }) => type)).toEqual([
      "group",
      "lamp",
    ]);
    expect([world.site.groups.get(world.group.id)!.mode, world.status(1).word]).toEqual(
      replace ? ["time", "Unsure"] : ["photo", "Unsure"],
    );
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
    expect([null, world.device(1).meshAddress]).not.toContain(world.lamp(2).meshAddress);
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
      range(998).forEach((n) => bindDevice(draft, mac(100 + n), "")),
    );
    await expect(world.import(CLEAN)).rejects.toThrow("would make 1003 lamps; the limit is 1000");
  });
});
