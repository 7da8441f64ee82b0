import { act, screen } from "@testing-library/react-native";

import { brightnessOf, dimAlone, installGroups, member, save, starts } from "../support/groupScreens";
import { groupsFile, startOf } from "../support/groupsFile";
import { phone } from "../support/Phone";
import { mac, range } from "../support/samples";

jest.useFakeTimers();

const switchOff = (n: number) =>
  act(async () =>
    phone.street.alter(mac(n), { time: [{ startMinute: 1080, durationMin: 720, brightness: 0 }] }),
  );

async function checkAll() {
  await phone.tap("Check as I walk");
  await phone.wait(8000);
}

async function exportFromHome() {
  await phone.tap("Settings");
  const file = await phone.exportFile();
  await phone.tap("Back");
  return file;
}

test("two installers who each save a schedule for one new street end with all six lamps on the later", async () => {
  await phone.install(6);
  await phone.tap("Settings", "Group settings", "New group");
  phone.type("Name", "Quay");
  await phone.tap("Save", "Back");
  const blank = await phone.exportFile();
  const saveAndBind = async (start: string, poles: number[]) => {
    await phone.tap("Back");
    await phone.tapText("Quay");
    await save({ "Start time": start }, "Save", "Back");
    for (const n of poles) await phone.bind(n, undefined, "Quay");
  };

  // The first installer saves first, but binds after the second has saved.
  await saveAndBind("1800", []);
  const first = await phone.changeTo();
  await phone.tap("Settings");
  await phone.importFile(blank);
  await saveAndBind("1830", [4, 5, 6]);
  const file = await exportFromHome();
  await phone.changeTo(first);
  for (const n of [1, 2, 3]) await phone.bind(n, undefined, "Quay");
  expect(starts()).toEqual([1080, 1080, 1080, 1110, 1110, 1110]);

  await phone.tap("Settings");
  await phone.importFile(file);
  await phone.tap("Take the newer of all", "Back", "Update as I walk");
  await phone.wait(8000);
  expect(starts()).toEqual(Array(6).fill(1110));
  expect(screen.getByText("6 of 6 confirmed")).toBeOnTheScreen();
});

test("a stranger's change that a round finds is on Home after a restart, and two taps restore it", async () => {
  await installGroups(3, 1);
  await dimAlone(3);
  await switchOff(2);
  await checkAll();
  expect(member(2)).toHaveTextContent(/Changed.*at 0%/s);
  expect(screen.getByTestId("group-status")).toHaveTextContent(/2 of 3 confirmed/);
  await phone.relaunch();
  expect(screen.getByTestId("site-changed")).toHaveTextContent(/1 lamp changed elsewhere/);

  await phone.tap("1 lamp changed elsewhere");
  expect(screen.getByText(/^Pole 2\..*import their file first/s)).toBeOnTheScreen();
  expect(brightnessOf(2)).toBe(0);
  await phone.tap("Restore");
  await phone.wait(4000);
  expect([range(3).map(brightnessOf), screen.queryByTestId("site-changed")]).toEqual([[100, 100, 20], null]);
});

test("a festival over a resident's lamp, and its Undo, leave the resident's setting on it", async () => {
  await installGroups(2, 1);
  await dimAlone(2);
  await save({ "Start time": "1600" }, "Save", "Save anyway");
  expect([starts(2), brightnessOf(2)]).toEqual([[960, 960], 100]);
  await phone.tap("Lamp Control", "Earlier schedules", "Undo last Save");
  expect(screen.getByText(/gives back the custom schedule of Pole 2/)).toBeOnTheScreen();
  await phone.tap("Undo last Save");
  await phone.wait(4000);
  expect([starts(2), range(2).map(brightnessOf)]).toEqual([Array(2).fill(startOf(1)), [100, 20]]);
  expect(screen.getByTestId("group-status")).toHaveTextContent(/2 of 2 confirmed/);
  await phone.tap("Lamp Control", "Earlier schedules");
  expect(screen.queryByText("Undo last Save")).toBeNull();
});

test("Restore leads to Power Mode where none is chosen", async () => {
  await phone.installGroup(1);
  await save({}, "Save");
  await act(async () => phone.street.alter(mac(1), { powerMode: "low" }));
  await checkAll();
  await phone.tapText("Pole 1");
  await phone.tap("Restore");
  expect(screen.getByText(/Pole 1 has no power mode to go back to/)).toBeOnTheScreen();
  await phone.tap("Power Mode", "High", "Save anyway");
  await phone.wait(4000);
  expect(phone.lamp(1).powerMode).toBe("high");
});

test("a lamp's page keeps a changed value as its own, but not in another mesh", async () => {
  await installGroups(2, 1);
  for (const n of [1, 2]) await switchOff(n);
  await act(async () => phone.street.alter(mac(2), { meshId: 7 }));
  await checkAll();
  await phone.tapText("Pole 2");
  expect(screen.queryByText("Keep as its own")).toBeNull();
  await phone.tap("Back");
  await phone.tapText("Pole 1");
  await phone.tap("Keep as its own", "Back", "1 lamp changed elsewhere", "Restore");
  await phone.wait(4000);
  expect(range(2).map(brightnessOf)).toEqual([0, 100]);
});

test("a file from a clock that is days ahead raises a question before anything is imported", async () => {
  await phone.install(1);
  const file = JSON.parse(groupsFile(1, 1));
  file.devices[0].lastSeenAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
  await phone.tap("Settings");
  await phone.importFile(JSON.stringify(file));
  expect(screen.getByText("One of the two clocks is wrong")).toBeOnTheScreen();
  await phone.tap("Cancel");
  expect(screen.queryByText(/^Imported/)).toBeNull();
  await phone.importFile(JSON.stringify(file));
  await phone.tap("Import anyway");
  expect(screen.getByText("Imported 1 group and 1 lamp")).toBeOnTheScreen();
});
