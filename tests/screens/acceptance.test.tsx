import { act, screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";

import { phone } from "../support/Phone";
import { mac } from "../support/samples";

jest.useFakeTimers();

const EMPTY = "No lamps yet — tap Scan to add a controller";

test("1. an empty start shows the empty message and Scan", async () => {
  await phone.install(0);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Scan" })).toBeEnabled();
});

test("2. a denied permission is explained, with a way to the settings, and no scan runs", async () => {
  await phone.install(1);
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await act(async () => phone.street.setPhone({ permission: "denied" }));
  await phone.tap("Scan");
  await phone.wait(3000);
  expect(screen.getByText(/needs it to find and reach your lamps/)).toBeOnTheScreen();
  expect(screen.queryByTestId(/^found-/)).toBeNull();
  await phone.tap("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("3 and 4. an added lamp shows its firmware on Home, and cannot be added again", async () => {
  await phone.install(7);
  await phone.set(7, { firmware: "3.0.9" });
  await phone.bind(7);
  expect(screen.getByTestId(`device-${mac(7)}`)).toHaveTextContent(/Pole 7.*Firmware 3\.0\.9/);

  await phone.tap("Scan");
  await phone.wait(1500);
  const row = within(screen.getByTestId(`found-${mac(7)}`));
  expect(row.getByText("Added")).toBeOnTheScreen();
  await phone.tapText(mac(7));
  expect([screen.queryByText("Add lamp"), screen.getByText("Unbind")]).toEqual([null, expect.anything()]);
});

test("5. the add control is disabled at four segments", async () => {
  await phone.installGroup(1);
  await phone.tap("Lamp Control", "Add segment", "Add segment");
  expect(phone.control("Add segment")).toBeEnabled();
  await phone.tap("Add segment", "Add segment");
  expect(phone.control("Add segment")).toBeDisabled();
  expect(screen.getAllByLabelText(/^Time \d hours$/)).toHaveLength(4);
});

test("6. segments of 800 min give an error, and nothing is sent", async () => {
  await phone.installGroup(1);
  const before = phone.street.frames();
  await phone.tap("Lamp Control", "Add segment");
  phone.type("Time 2 hours", "1");
  phone.type("Time 2 minutes", "20");
  await phone.tap("Save");
  await phone.wait(5000);
  expect(screen.getByText(/Not saved.*800 min; the limit is 720 min/)).toBeOnTheScreen();
  expect(phone.street.frames()).toEqual(before);
});

test("7. a Photo schedule is stored, shows as the mode, and is ok in the log", async () => {
  await phone.installGroup(1);
  await phone.tap("Lamp Control", "Photo");
  const titles = ["Run time 1", "Run time 2", "Run time 3", "Run time 4", "Morning lighting"];
  titles.forEach((title, index) => {
    phone.type(`${title} hours`, "2");
    phone.type(`${title} minutes`, String(index));
    phone.type(`${title} brightness`, ` ${90 - index * 10} %`);
  });
  await phone.tap("Save");
  await phone.wait(3000);
  expect(phone.lamp(1).photo).toEqual(
    [120, 121, 122, 123, 124].map((durationMin, index) => ({ durationMin, brightness: 90 - index * 10 })),
  );

  await phone.relaunch();
  expect(screen.getByTestId(/^group-/)).toHaveTextContent(/Photo.*1 of 1 confirmed/);
  await phone.tapText("Main Street");
  await phone.tap("Command log");
  expect(screen.getAllByTestId("log-entry")[2]).toHaveTextContent(/Photo schedule.*ok/);
  await phone.tap("Back", "Lamp Control");
  expect(phone.control("Morning lighting brightness")).toHaveDisplayValue("50");
});

test("8. Intelligent shows on the badge once the lamp has acknowledged it", async () => {
  await phone.installLamp();
  await phone.tap("Power Mode", "Intelligent");
  expect(screen.getByTestId("lamp-badges")).not.toHaveTextContent(/Intelligent/);
  await phone.wait(2000);
  expect(screen.getByTestId("lamp-badges")).toHaveTextContent(/Intelligent/);
  expect(phone.lamp(1).powerMode).toBe("intelligent");
});

test("9. Sync brings a clock that is 5 min behind to within 2 s", async () => {
  await phone.installLamp();
  await phone.set(1, { clockOffsetS: -300 });
  await phone.tap("Clock Sync");
  await phone.wait(2000);
  expect(screen.getByText(/^(5 min|5 min 1 s|4 min 59 s) behind$/)).toBeOnTheScreen();
  await phone.tap("Sync");
  await phone.wait(2500);
  expect(screen.getByText(/^[012] s( behind| ahead)?$/)).toBeOnTheScreen();
  expect(Math.abs(phone.lamp(1).clockOffsetS)).toBeLessThanOrEqual(2);
});

test("10. a lamp without current fails its test after 5 s, and the history keeps it", async () => {
  await phone.installLamp();
  await phone.set(1, { zeroCurrent: true });
  await phone.tap("Test", "Start");
  await phone.wait(5500);
  expect([screen.queryByTestId("verdict"), phone.lamp(1).lit]).toEqual([null, true]);
  await phone.wait(1700);
  expect(screen.getByTestId("verdict")).toHaveTextContent(/Fail/);

  await phone.relaunch();
  await phone.tap("Pole 1", "Test");
  // The other result is from the check that ended its binding.
  const [newest, ...older] = screen.getAllByTestId("test-result");
  expect(newest).toHaveTextContent(/Fail · 0\.00 A/);
  expect(older).toHaveLength(1);
});

test("11. a write to three lamps with one off gives 2 ok and 1 timeout, with Retry", async () => {
  await phone.installGroup(3);
  await phone.set(2, { reachable: false });
  await phone.tap("Lamp Control", "Save");
  await phone.wait(10_000);
  expect(screen.getByTestId("run-summary")).toHaveTextContent("2 ok · 1 timeout");
  expect(screen.getByTestId(`member-${mac(2)}`)).toHaveTextContent(
    /Waiting.*Still needs: schedule, clock.*timeout/s,
  );
  expect([1, 2, 3].map((n) => phone.lamp(n).mode)).toEqual(["time", null, "time"]);

  await phone.set(2, { reachable: true });
  await phone.tap("Retry");
  expect(screen.queryByTestId("run-summary")).toBeNull();
  await phone.wait(2500);
  expect(screen.getByTestId("group-status")).toHaveTextContent(/3 of 3 confirmed/);
  expect(phone.lamp(2).mode).toBe("time");
});

test("12. export, delete everything and import restores groups, devices and schedules exactly", async () => {
  await phone.installGroup(1);
  await phone.tap("Lamp Control", "Save", "Back");
  await phone.wait(2500);
  await act(async () => phone.street.load([1, 2].map((n) => ({ hwId: mac(n) }))));
  await phone.bind(2, "港北通り");
  await phone.tapText("港北通り");
  await phone.tap("Lamp Control", "Photo", "Save");
  await phone.wait(2500);
  await phone.tap("Back", "Settings", "Group settings", "Move 港北通り up", "Back");
  const exported = JSON.parse(await phone.exportFile());
  expect([exported.groups[0].name, exported.devices.length, exported.photoSegments.length]).toEqual([
    "港北通り",
    2,
    10,
  ]);

  await phone.tap(
    "Group settings",
    "Delete Main Street",
    "Delete",
    "Delete 港北通り",
    "Delete",
    "Back",
    "Back",
  );
  for (const name of ["Pole 1", "Pole 2"]) {
    await phone.tap(name, "Unbind", "Unbind");
    await phone.wait(2500);
  }
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();

  await phone.tap("Settings");
  await phone.importFile(JSON.stringify(exported));
  await phone.relaunch();
  await phone.tap("Settings");
  expect(JSON.parse(await phone.exportFile())).toEqual({ ...exported, exportedAt: expect.any(String) });
});
