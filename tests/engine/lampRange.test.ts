import { createRangeReader } from "../../src/Forms/LampRange";
import { sortByName } from "../../src/Lamps/Names";
import type { Device } from "../../src/Lamps/Records";
import { range } from "../support/samples";

function read(names: string[], From: string, To: string) {
  const lamps = sortByName(names.map((name) => ({ name }) as Device));
  const { lamps: found, problem } = createRangeReader(lamps)({ From, To });
  return problem?.text ?? found.map(({ name }) => name);
}

const POLES = range(20).map((n) => `Pole ${n}`);

test.each([
  ["Pole 9", "Pole 11"],
  ["  pOLE   9 ", "pole11"],
  ["9", "11"],
  ["11", "9"],
  ["٩", "０１１"],
])("“%s” to “%s” is Pole 9, 10 and 11", (from, to) => {
  expect(read(POLES, from, to)).toEqual(["Pole 9", "Pole 10", "Pole 11"]);
});

test.each([
  [["HR-004", "HR-005", "HR-006"], "hr 5", "6", ["HR-005", "HR-006"]],
  [["Allée 1", "Allée 2", "Quay 1"], "allee 2", "quay 1", ["Allée 2", "Quay 1"]],
  [["7", "8", "Pole 7"], "7", "8", ["7", "8"]],
  [["P-07", "P-8", "P7"], "p-07", "P-07", ["P-07"]],
  [["Pole 7", "Pole 7a", "Pole 8"], "7", "7A", ["Pole 7", "Pole 7a"]],
  [["Pole 1", "Pole 2", "Pole3", "Pole 4"], "1", "3", ["Pole 1", "Pole 2", "Pole3"]],
  [["HR 16 North", "HR 17 North", "HR 160 North"], "HR 16", "HR 17", ["HR 16 North", "HR 17 North"]],
  [["★", "☂"], "★", "★", ["★"]],
])("among %j, “%s” to “%s” is %j", (names, from, to, expected) => {
  expect(read(names, from, to)).toEqual(expected);
});

test.each([
  [POLES, "Pole 21", "Pole 3", "From: no lamp in this list is named “Pole 21”."],
  [POLES, "Pole 3", " ", "To: type the last lamp's name."],
  [POLES, "", "3", "From: type the first lamp's name."],
  [["East 1", "West 1", "West 2"], "1", "2", "From: “1” fits 2 lamps (East 1, West 1)."],
  [["Pole 1", "Pole 2", "pole 2"], "1", "Pole 2", "To: “Pole 2” fits 2 lamps"],
])("a wrong range names its cause (%#)", (names, from, to, cause) => {
  expect(read(names, from, to)).toContain(cause);
});
