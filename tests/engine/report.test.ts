import { strFromU8, unzipSync } from "fflate";

import { choose } from "../../src/Edits/ChoiceEdits";
import { WHOLE_SITE, type GroupOrSite } from "../../src/Lamps/Target";
import { readWorkbook } from "../support/readWorkbook";
import { DUSK, EVENING, range, SHORT } from "../support/samples";
import { World } from "../support/World";

const DAY_MS = 86_400_000;
const EVENING_TEXT = "Time schedule from 18:00: 5 h at 100%, 2 h at 60%, 3 h at 20%, 2 h at 80%";
const NO_FIGURES = {
  "Test current amps": null,
  "Battery volts under load": null,
  "Battery volts": null,
  "Panel volts": null,
  "Load watts": null,
};

// Hermes has none, so on a phone the library compresses with its own code.
Object.assign(globalThis, { CompressionStream: undefined });

afterEach(() => jest.restoreAllMocks());

async function report(world: World, target: GroupOrSite = WHOLE_SITE) {
  return readWorkbook((await world.files.reportFile(target)).bytes);
}

async function results(world: World) {
  return (await report(world)).map((row) => [row.Result, row.Source]);
}

async function scheduled(lamps: number) {
  const world = await World.withGroup(lamps);
  await world.save(EVENING);
  return world;
}

/** The whole days from the first date to the second. */
function daysBetween(first: unknown, second: unknown) {
  return Math.round(((second as Date).getTime() - (first as Date).getTime()) / DAY_MS);
}

test("a checked pole is OK, with its settings in words, its figures as numbers and its dates as dates", async () => {
  const world = await scheduled(1);
  await world.ended(world.lamps.setPowerMode(world.group, "high"));
  world.set(1, { batteryV: 12.8, loadedBatteryV: 12, panelV: 18.25, firmware: "2.10" });
  await world.check();
  const file = await world.files.reportFile(WHOLE_SITE);
  expect(file.name).toMatch(/^street-lamps-report-[\d-]+\.xlsx$/);
  const [row] = await readWorkbook(file.bytes);
  expect(Object.keys(row!).slice(0, 2)).toEqual(["Result", "Pole"]);
  expect(row).toEqual({
    Result: "OK",
    Pole: "Pole 1",
    Group: "Main Street",
    Source: "This phone",
    "Check date": expect.any(Date),
    "Not judged": null,
    Findings: null,
    "Findings date": null,
    "Findings detail": null,
    Status: "Confirmed",
    "Status detail": null,
    "Status date": expect.any(Date),
    Schedule: EVENING_TEXT,
    "Power mode": "High",
    Verdict: "Pass",
    "Verdict date": expect.any(Date),
    "Test current amps": 2.5,
    "Battery volts under load": 12,
    "Battery volts": 12.8,
    "Panel volts": 18.25,
    "Load watts": 0,
    "Battery date": expect.any(Date),
    "Clock corrected seconds": null,
    "Clock drift seconds": expect.any(Number),
    "Clock date": expect.any(Date),
    Firmware: "2.10",
    hwId: world.hwId(1),
    "Last answer": expect.any(Date),
  });
});

test("rows go by group and then by name, and a group's report has only its own", async () => {
  const world = await World.withGroup(4, undefined, 2);
  await world.ended(world.move([1], null));
  await world.edits.renameLamp(world.device(3).id, "Pole 10");
  expect((await report(world)).map((row) => [row.Group, row.Pole])).toEqual([
    ["Main Street", "Pole 2"],
    ["Street 2", "Pole 4"],
    ["Street 2", "Pole 10"],
    [null, "Pole 1"],
  ]);
  expect(await report(world, world.group)).toMatchObject([{ Pole: "Pole 2" }]);
  expect(await report(await World.open(0))).toEqual([]);
});

describe("the result", () => {
  test("is Update with no schedule, Not checked until a whole check, and then OK", async () => {
    const world = await World.withGroup(1);
    expect(await report(world)).toMatchObject([{ Result: "Update", Status: "No schedule" }]);
    await world.save(EVENING);
    expect(await report(world)).toMatchObject([{ Result: "Not checked", Source: null, "Check date": null }]);
    await world.check();
    expect(await results(world)).toEqual([["OK", "This phone"]]);
  });

  test("puts Repair before Update, and the schedule is the one that the lamp holds", async () => {
    const world = await scheduled(4);
    world.set(1, { zeroCurrent: true });
    await world.check();
    for (const n of [1, 2]) world.set(n, { reachable: false });
    world.set(3, { fault: "lostAck" });
    await world.save(DUSK);
    expect(await report(world)).toMatchObject([
      { Result: "Repair", Status: "Waiting", Schedule: EVENING_TEXT },
      { Result: "Update", Status: "Waiting", Schedule: EVENING_TEXT },
      { Result: "Update", Status: "Unsure", Schedule: null },
      { Result: "OK", Schedule: expect.stringMatching(/^Photo schedule from dusk: 4 h at 100%.*morning/) },
    ]);
  });

  test("is Update for a lamp that was changed elsewhere, and OK for one that holds its own schedule", async () => {
    const world = await scheduled(2);
    world.alterSchedule(1, SHORT);
    await world.save(SHORT, world.alone(2));
    await world.check();
    expect(await report(world)).toMatchObject([
      { Result: "Update", "Status detail": expect.stringMatching(/^Changed elsewhere/) },
      { Result: "OK", "Status detail": expect.stringMatching(/^Its own/) },
    ]);
  });

  test("is never OK with a part that was not judged, and the earlier Pass is gone", async () => {
    const world = await scheduled(2);
    await world.check();
    await world.clock.advance(5 * DAY_MS);
    world.set(1, { cutOffV: null });
    world.set(2, { measuresCurrent: false });
    await world.check();
    expect(await report(world)).toMatchObject([
      { Result: "Not checked", "Not judged": "battery", Verdict: "Pass" },
      { Result: "Not checked", "Not judged": "light", Verdict: null, "Test current amps": null },
    ]);
  });

  test("is Repair for a pole that was walked past, and Not checked once it answers again", async () => {
    const world = await scheduled(1);
    await world.check();
    await world.clock.advance(5 * DAY_MS);
    await world.finish(WHOLE_SITE, [1]);
    expect(await report(world)).toMatchObject([
      { Result: "Repair", Findings: "Not answering", Verdict: null },
    ]);
    await world.save(SHORT);
    expect(await report(world)).toMatchObject([
      { Result: "Not checked", Findings: "Not checked yet", Verdict: null },
    ]);
  });
});

describe("health", () => {
  test("a battery that sags, a dead panel with a stuck load and a dark lamp show their figures", async () => {
    const world = await scheduled(3);
    await world.ended(world.lamps.setPowerMode(world.group, "high"));
    world.set(1, { batteryV: 13.8, loadedBatteryV: 10.2, cutOffV: 10.8 });
    world.set(2, { fullMeter: true, panelV: 0, stuckLoad: true });
    world.set(3, { zeroCurrent: true });
    await world.check();
    expect(await report(world)).toMatchObject([
      { Result: "Repair", Findings: "Low battery", "Battery volts": 13.8, "Battery volts under load": 10.2 },
      { "Panel volts": 0, "Load watts": 30 },
      { Result: "Repair", Verdict: "Fail", "Test current amps": 0, "Battery volts under load": null },
    ]);
  });

  test("two findings each keep their date", async () => {
    const world = await scheduled(1);
    world.set(1, { zeroCurrent: true });
    await world.check();
    await world.clock.advance(5 * DAY_MS);
    await world.finish(WHOLE_SITE, [1]);
    const [row] = await report(world);
    expect(row).toMatchObject({
      Findings: "Dark; Not answering",
      "Findings detail": expect.stringMatching(
        /^Dark \(\d Jan 2027, .*\); Not answering \(\d\d Jan 2027, .*\)$/,
      ),
    });
    expect(daysBetween(row!["Verdict date"], row!["Findings date"])).toBe(5);
  });

  test("a clock that is 11 h out at every round is reported each time, and not after a round that found it right", async () => {
    const world = await scheduled(1);
    const corrected = [];
    for (const clockOffsetS of [39_600, -39_600, 0]) {
      await world.clock.advance(5 * DAY_MS);
      world.set(1, { clockOffsetS });
      await world.check();
      const [row] = await report(world);
      expect(row).toMatchObject({ Result: "OK", "Clock drift seconds": expect.closeTo(0, -0.7) });
      corrected.push(row!["Clock corrected seconds"]);
    }
    expect(corrected).toEqual([expect.closeTo(39_600, -1), expect.closeTo(-39_600, -1), null]);
  });

  test("a new controller shows nothing of the former one", async () => {
    const world = await scheduled(1);
    await world.check();
    world.street.load([{ hwId: world.hwId(2), reachable: false, batteryV: 13.1 }]);
    await world.ended(world.edits.replaceController(world.device(1), world.hwId(2)));
    expect(await report(world)).toMatchObject([
      {
        ...NO_FIGURES,
        Verdict: null,
        Firmware: null,
        Schedule: null,
        "Check date": null,
        "Battery date": null,
      },
    ]);
    world.set(2, { reachable: true });
    await world.check();
    expect(await report(world)).toMatchObject([{ Result: "OK", Pole: "Pole 1", "Battery volts": 13.1 }]);
  });

  test("a lamp that was just bound has the figures of its binding", async () => {
    const world = await scheduled(1);
    world.street.load([{ hwId: world.hwId(2), batteryV: 13.1 }]);
    await world.bind(2);
    expect((await report(world))[1]).toMatchObject({ Result: "OK", Verdict: "Pass", "Battery volts": 13.1 });
  });
});

describe("what a file reported", () => {
  test("has its results and dates, and no figures", async () => {
    const world = await scheduled(2);
    world.set(2, { zeroCurrent: true });
    await world.check();
    const office = await world.secondPhone();
    await office.import(world.export());
    const dates = (await report(world)).map((row) => ({
      "Check date": row["Check date"],
      "Verdict date": row["Verdict date"],
      "Findings date": row["Findings date"],
    }));
    expect(await report(office)).toMatchObject([
      { ...NO_FIGURES, ...dates[0], Result: "OK", Source: "A file", Verdict: "Pass", Schedule: EVENING_TEXT },
      { ...NO_FIGURES, ...dates[1], Result: "Repair", Source: "A file", Verdict: "Fail" },
    ]);
    await office.catchUp();
    expect((await results(office))[0]).toEqual(["OK", "This phone and a file"]);
    await office.check();
    expect(await results(office)).toEqual([
      ["OK", "This phone"],
      ["Repair", "This phone"],
    ]);
  });

  test("takes the place of this phone's older Pass and figures", async () => {
    const world = await scheduled(1);
    await world.check();
    const other = await world.secondPhone();
    await other.import(world.export());
    await world.clock.advance(5 * DAY_MS);
    world.set(1, { zeroCurrent: true, batteryV: 10.4 });
    await other.check();
    await world.import(other.export());
    const [row] = await report(world);
    expect(row).toMatchObject({ ...NO_FIGURES, Result: "Repair", Source: "A file", Verdict: "Fail" });
    expect(row!["Battery date"]).toBeNull();
  });

  test("takes the place of a clock that this phone found unset", async () => {
    const world = await scheduled(1);
    const other = await world.secondPhone();
    await other.import(world.export());
    world.street.reset(world.hwId(1));
    await world.ended(world.lamps.readClock(world.group));
    expect(await report(world)).toMatchObject([{ "Clock drift seconds": "Clock not set" }]);
    await other.check();
    await world.import(other.export());
    expect(await report(world)).toMatchObject([{ Result: "OK", "Clock drift seconds": null }]);
  });
});

describe("in a spreadsheet", () => {
  test("it opens on a client's eight columns with a filter, and prints them under the totals", async () => {
    const world = await scheduled(3);
    await world.edits.renameGroup(world.group.id, "Quay & Dock/2");
    world.set(2, { zeroCurrent: true });
    await world.check();
    const { name, bytes } = await world.files.reportFile(world.group);
    expect(name).toMatch(/^street-lamps-report-Quay-Dock-2-2027/);
    expect(
      Object.keys((await readWorkbook(bytes))[0]!)
        .slice(0, 8)
        .join(),
    ).toBe("Result,Pole,Group,Findings,Schedule,Power mode,Battery volts,Check date");
    const part = (path: string) => strFromU8(unzipSync(bytes)[`xl/${path}.xml`]!);
    const sheet = part("worksheets/sheet1");
    expect(sheet.match(/<col [^>]*>/g)!.map((column) => column.includes("hidden"))).toEqual(
      range(28).map((n) => n > 8),
    );
    expect(sheet).toContain('<autoFilter ref="A1:AB4"');
    expect(sheet).toContain("Quay &amp;&amp; Dock/2, 6 Jan 2027");
    expect(sheet).toContain("3 poles: 1 Repair, 0 Update, 0 Not checked, 2 OK");
    expect(part("workbook")).toContain("Poles!$A$1:$H$4");
    const [ok, repair, alsoOk] = [2, 3, 4].map((row) => sheet.match(`<c r="A${row}"[^>]* s="(\\d+)"`)![1]);
    expect([ok === alsoOk, ok === repair]).toEqual([true, false]);
  });

  test("every name is that text in one cell", async () => {
    const names = ["007", "3/4", "12.10", "1E5", "x;=1+1;", "=1+1", "-5", "TRUE", "#N/A", "#12", "__proto__"];
    names.push('<b>&"A"', "a\u0001b\rc\nd\te", "_x000D_", "_x0041\u0002", "a\uFFFFb", "Straße ۱۸ 💡");
    const world = await World.withGroup(names.length);
    await world.engine.store.change((draft) => {
      for (const n of range(names.length)) choose(draft, world.device(n), { name: names[n - 1] });
    });
    const poles = new Map((await report(world)).map((row) => [row.hwId, row.Pole]));
    expect(range(names.length).map((n) => poles.get(world.hwId(n)))).toEqual(names);
  });

  test("each date is in the local time of its own day", async () => {
    const world = await scheduled(1);
    await world.check();
    await world.clock.advance(5 * DAY_MS);
    await world.finish(WHOLE_SITE, [1]);
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function (this: Date) {
      return this.getUTCDate() < 10 ? -60 : -120;
    });
    const [row] = await report(world);
    expect([row!["Check date"], row!["Findings date"]].map((date) => (date as Date).toISOString())).toEqual([
      expect.stringMatching(/^2027-01-06T21:1/),
      expect.stringMatching(/^2027-01-11T22:1/),
    ]);
  });
});
