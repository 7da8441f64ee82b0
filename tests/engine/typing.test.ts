import { openingForms, readForm, type SegmentFields } from "../../src/Forms/ScheduleForm";
import { readTimeOfDay } from "../../src/Forms/TypedNumbers";
import { totalMinutesOf } from "../../src/Lamps/Schedule";
import { driftText, timeSpan } from "../../src/Wording/Phrases";
import { MODBUS } from "../support/modbus/ModbusControllers";
import { World } from "../support/World";

const row = (hours: string, minutes = "0", brightness = "50"): SegmentFields => ({
  hours,
  minutes,
  brightness,
});
const context = { now: 0, utcOffsetMin: 0, keptSchedule: <S>(schedule: S) => schedule };
const readRows = (...rows: SegmentFields[]) =>
  readForm({ mode: rows.length === 5 ? "photo" : "time", start: "18:00", rows }, context);

test.each([
  "7:05",
  "07.05",
  "0705",
  "705",
  " 07 : 05 ",
  "7,05",
  "7h05",
  "7:05 AM",
  "０７：０５",
  "۰۷۰۵",
  "\u200F٧:٠٥",
  "७.०५",
])("%j is five past seven", (text) => {
  expect(readTimeOfDay(text)).toBe(425);
});

test.each([
  ["18", 1080],
  ["۱۸۳۰", 1110],
  ["6 pm", 1080],
  ["12am", 0],
  ["0", 0],
  ["2359", 1439],
])("%j is minute %i", (text, minute) => {
  expect(readTimeOfDay(text)).toBe(minute);
});

test.each(["7:5", "", "24:00", "18:60", "75", "13 pm", "-1", "18:305", "dusk"])(
  "the start %j is refused by name",
  (start) => {
    expect(readForm({ mode: "time", start, rows: [row("1")] }, context).problem).toMatch(
      /^Start time: .*00:00 to 23:59/,
    );
  },
);

test.each([
  [row("1.5"), "Time 1 hours: type a whole number from 0 to 12."],
  [row("", ""), "Time 1 hours: type a whole number from 0 to 12."],
  [row("1", "-5"), "Time 1 minutes: type a whole number from 0 to 720."],
  [row("13", "20"), "The total duration is 13 h 20 min, or 800 min; the limit is 720 min (12 h)."],
  [row("1", "0", "101"), "Time 1 brightness: type a whole number from 0 to 100."],
  [row("1", "0", "1e2"), "Time 1 brightness: type a whole number from 0 to 100."],
  [row("1", "0", ""), "Time 1 brightness: type a whole number from 0 to 100."],
])("%j is neither clamped nor rounded", (fields, problem) => {
  expect(readRows(fields).problem).toBe(problem);
});

test("blanks, units and minutes past 59 are read as meant", () => {
  const { schedule, problem } = readRows(row("", "90", " 80 % "), row("2 h", "", "0"), row("0"));
  expect(problem).toBeUndefined();
  expect(schedule.segments.map(Object.values)).toEqual([
    [90, 80],
    [120, 0],
    [0, 50],
  ]);
});

test.each(["time", "photo"] as const)(
  "the %s schedule that a new form suggests lights for the whole 12 h",
  async (mode) => {
    const world = await World.withGroup(0);
    const { schedule } = readForm(
      openingForms({ site: world.site, context }, world.group).forms[mode],
      context,
    );
    expect([totalMinutesOf(schedule), schedule.segments.every(({ brightness }) => brightness > 0)]).toEqual([
      720,
      true,
    ]);
  },
);

test("a value that the controller would round is said before Save, and stays as typed", async () => {
  const world = await World.withGroup(1, { controllers: MODBUS });
  const read = (brightness: string) =>
    readForm({ mode: "time", start: "18:00", rows: [row("5", "0", brightness)] }, world.engine.store.context);
  const { schedule, controllerNote } = read("34");
  expect([schedule.segments[0]!.brightness, read("30").controllerNote]).toEqual([34, undefined]);
  expect(controllerNote).toContain("5 h at 30%");
  await world.save(schedule);
  expect(world.holds(1)!.segments).toEqual([{ durationMin: 300, brightness: 30 }]);
});

test("the morning lighting is outside the total", () => {
  expect(readRows(row("3"), row("3"), row("3"), row("3"), row("12")).problem).toBeUndefined();
  expect(readRows(row("3"), row("3"), row("3"), row("3", "1"), row("0")).problem).toMatch("721 min");
  expect(readRows(row("3"), row("3"), row("3"), row("3"), row("12", "1")).problem).toBe(
    "Morning lighting lasts 12 h 1 min; the limit is 12 h.",
  );
});

test("times and drifts read as people say them", () => {
  expect([timeSpan(1080, 1380), timeSpan(1380, 1500)]).toEqual(["18:00 to 23:00", "23:00 to 01:00 next day"]);
  expect([0, 1, -300, 3661, -86400 * 9868].map(driftText)).toEqual([
    "0 s",
    "1 s ahead",
    "5 min behind",
    "1 h 1 min ahead",
    "27 years 6 days behind",
  ]);
});
