import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, within } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";

import { phone } from "../support/Phone";
import { mac } from "../support/samples";

jest.useFakeTimers();

const AMBER = "#8f4f00";
const GREY = "#5c5c60";

describe("Scan & Add", () => {
  test("says that Bluetooth is off, then listens for 15 s once it is on", async () => {
    await phone.install(2);
    await act(async () => phone.street.setPhone({ bluetooth: "off" }));
    await phone.tap("Scan");
    await phone.wait(20_000);
    expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen();
    await act(async () => phone.street.setPhone({ bluetooth: "on" }));
    await phone.wait(14_000);
    expect(screen.getByText(/^Listening/)).toBeOnTheScreen();
    await phone.wait(3000);
    expect(screen.getByText("2 controllers found")).toBeOnTheScreen();
  });

  test("lights a lamp before it is bound, and suggests the next name in the last group", async () => {
    await phone.install(8);
    await phone.bind(7, "Main Street");
    await phone.wait(30_000);
    await phone.tap("Scan");
    await phone.wait(1500);
    await phone.tap(`Identify ${mac(8)}`);
    await phone.wait(2000);
    expect([phone.lamp(8).lit, phone.lamp(7).lit]).toEqual([true, false]);
    expect(screen.getByTestId(`found-${mac(8)}`)).toHaveTextContent(/Should be lit now/);
    await phone.set(7, { fault: "refuse" });
    await phone.tap(`Identify ${mac(7)}`);
    await phone.wait(2000);
    expect(screen.getByTestId(`found-${mac(7)}`)).toHaveTextContent(/Added.*Controller is locked/s);
    await phone.tapText(mac(8));
    expect(phone.control("Name")).toHaveDisplayValue("Pole 8");
    expect(phone.control("Main Street")).toBeChecked();
  });

  test("marks the strongest, fades a silent one, and starts afresh on coming back", async () => {
    await phone.install(3);
    await phone.set(2, { rssi: -40 });
    await phone.set(3, { rssi: -50 });
    const rows = () => screen.getAllByTestId(/^found-/).map(({ props }) => props.testID);
    await phone.tap("Scan");
    await phone.wait(1500);
    expect(screen.getByTestId(`found-${mac(2)}`)).toHaveTextContent(/Strongest/);
    await phone.set(2, { reachable: false });
    await phone.wait(4000);
    expect(rows()).toEqual([2, 3, 1].map((n) => `found-${mac(n)}`));
    expect(screen.getByTestId(`found-${mac(2)}`)).toHaveTextContent(/Silent/);
    const nameOf = (n: number) => within(screen.getByTestId(`found-${mac(n)}`)).getByText("SLC-200");
    expect(nameOf(2)).toHaveStyle({ color: "#5c5c60" });
    expect(nameOf(3)).toHaveStyle({ color: "#141414" });
    expect(screen.getByTestId(`found-${mac(3)}`)).toHaveTextContent(/Strongest/);
    await phone.tap("Use strongest");
    await phone.wait(3000);
    expect(screen.getByText("Add lamp")).toBeOnTheScreen();
    expect(new Set(phone.street.frames().map(({ hwId }) => hwId))).toEqual(new Set([mac(3)]));
    await phone.tap("Back");
    await phone.wait(1500);
    expect(rows()).toEqual([3, 1].map((n) => `found-${mac(n)}`));
  });

  test("does not bind a controller that gave no version", async () => {
    await phone.install(1);
    await phone.set(1, { fault: "drop" });
    await phone.tap("Scan");
    await phone.wait(1500);
    await phone.tapText(mac(1));
    await phone.wait(2500);
    expect(screen.getByText("Connection lost — retry")).toBeOnTheScreen();
    expect(phone.control("Save")).toBeDisabled();
    await phone.set(1, { fault: null });
    await phone.tap("Retry");
    await phone.wait(2500);
    expect(phone.control("Save")).toBeEnabled();
  });
});

describe("Lamp Control", () => {
  test("stores one lamp's schedule at once, and its page has the Retry", async () => {
    await phone.installLamp();
    await phone.set(1, { reachable: false });
    await phone.tap("Lamp Control");
    phone.type("Start time", "۲۲۱۵");
    await phone.tap("Save");
    await phone.wait(10_000);
    expect(screen.getByTestId("lamp-status")).toHaveTextContent(/Waiting/);
    expect(screen.getByTestId("lamp-badges")).not.toHaveTextContent(/Time/);
    await phone.set(1, { reachable: true });
    await phone.tap("Retry");
    await phone.wait(2500);
    expect(phone.lamp(1).time[0]!.startMinute).toBe(22 * 60 + 15);
    expect(screen.getByTestId("lamp-badges")).toHaveTextContent(/Time/);
  });

  test("sends what was saved while Bluetooth was off, and nothing that was discarded", async () => {
    await phone.installLamp();
    await act(async () => phone.street.setPhone({ bluetooth: "off" }));
    await phone.tap("Lamp Control", "Save", "Lamp Control");
    phone.type("Time 1 brightness", "35");
    await phone.tap("Discard", "Discard");
    await act(async () => phone.street.setPhone({ bluetooth: "on" }));
    await phone.wait(5000);
    expect(phone.lamp(1).time).toMatchObject([{ brightness: 100 }]);
  });

  test("shows the true total, and asks before a schedule that never lights", async () => {
    await phone.installGroup(1);
    await phone.tap("Lamp Control");
    phone.type("Time 1 hours", "13");
    phone.type("Time 1 minutes", "20");
    expect(screen.getByText(/total duration is 13 h 20 min/)).toBeOnTheScreen();
    for (const field of ["hours", "minutes"]) phone.type(`Time 1 ${field}`, "0");
    await phone.tap("Save");
    await phone.wait(2500);
    expect([screen.getByText(/never lights/), phone.lamp(1).mode]).toEqual([expect.anything(), null]);
  });

  test("marks an ungrouped lamp on Home when its write goes unanswered", async () => {
    await phone.installLamp();
    await phone.set(1, { fault: "lostAck" });
    await phone.tap("Power Mode", "Low", "Back");
    await phone.wait(15_000);
    expect(screen.getByTestId(`device-${mac(1)}`)).toHaveTextContent(/Unsure/);
  });

  test("asks before typed changes are dropped, and before a custom schedule is replaced", async () => {
    await phone.installGroup(1);
    await phone.tapText("Pole 1");
    await phone.tap("Lamp Control", "Photo", "Save");
    await phone.wait(2500);
    await phone.tap("Back", "Lamp Control");
    phone.type("Time 1 brightness", "35");
    await phone.tap("Back", "Keep editing", "Save");
    expect(screen.getByText(/^This replaces the custom schedule of Pole 1\./)).toBeOnTheScreen();
    await phone.wait(2500);
    expect(phone.lamp(1).mode).toBe("photo");
    await phone.tap("Save anyway");
    await phone.wait(2500);
    expect(phone.lamp(1)).toMatchObject({ mode: "time", time: [{ brightness: 35 }] });
  });

  test("shows a failed save, keeps the form and sends nothing", async () => {
    await phone.installGroup(1);
    await phone.tap("Lamp Control");
    await phone.wait(4000);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));
    await phone.tap("Save");
    await phone.wait(2500);
    expect(screen.getByText("Could not save on this phone: disk full")).toBeOnTheScreen();
    expect([phone.control("Start time"), phone.lamp(1).mode]).toEqual([expect.anything(), null]);
  });
});

describe("a run", () => {
  test("keeps the screen awake, pauses in the background, and can be stopped from another page", async () => {
    await phone.installGroup(1);
    const appStateBecomes = (state: "active" | "background") =>
      act(async () =>
        jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
      );
    jest.mocked(useKeepAwake).mockClear();
    await phone.tap("Power Mode", "Low", "Back");
    await appStateBecomes("background");
    await phone.wait(20_000);
    expect(useKeepAwake).toHaveBeenCalled();
    await phone.tap("Stop");
    await appStateBecomes("active");
    await phone.wait(3000);
    expect(phone.lamp(1).powerMode).toBeNull();
    expect(screen.getByTestId(/^group-/)).toHaveTextContent(/Low.*0 of 1 confirmed/);
  });

  test("of Read Data lists the lowest battery first", async () => {
    await phone.installGroup(2);
    await phone.set(2, { batteryV: 11.5 });
    await phone.wait(30_000);
    await phone.tap("Read Data", "Refresh");
    await phone.wait(3000);
    expect(screen.getAllByTestId(/^finding-/)[0]).toHaveTextContent(/Pole 2.*11\.50 V · 0\.0 W.*ok/s);
  });
});

test("Mesh Setting removes a dead lamp anyway, and adds several at once", async () => {
  await phone.installGroup(2);
  await phone.set(2, { reachable: false });
  await phone.tap("Mesh Setting", "Remove Pole 2", "Remove", "Remove Pole 1", "Remove");
  await phone.wait(10_000);
  expect([phone.lamp(1).meshAddress, phone.lamp(2).meshAddress]).toEqual([null, expect.any(Number)]);
  await phone.tap("Remove anyway");
  expect(screen.queryByLabelText(/^Remove/)).toBeNull();
  await phone.set(2, { reachable: true });
  await phone.tap("Add lamps", "All listed", "Add 2 lamps");
  await phone.wait(3000);
  expect(screen.getByTestId("run-summary")).toHaveTextContent("2 ok");
  for (const n of [1, 2])
    expect(screen.getByTestId(`mesh-${mac(n)}`)).toHaveTextContent(
      new RegExp(`Mesh address ${phone.lamp(n).meshAddress}`),
    );
});

test("Mesh Setting shows no timeout for a join that catching up has made since", async () => {
  await phone.installGroup(1);
  await phone.tap("Mesh Setting", "Remove Pole 1", "Remove");
  await phone.wait(2500);
  await phone.set(1, { reachable: false });
  await phone.tap("Add lamps", "All listed", "Add 1 lamp");
  await phone.wait(10_000);
  await phone.set(1, { reachable: true });
  await phone.tap("Back", "Update as I walk");
  await phone.wait(2500);
  await phone.tap("Mesh Setting");
  expect(screen.getByTestId(`mesh-${mac(1)}`)).toHaveTextContent(/Mesh address/);
  expect(screen.queryByText(/timeout/)).toBeNull();
});

describe("one lamp", () => {
  test("is renamed, moved to a new group, and unbound although it is dead", async () => {
    await phone.installLamp();
    await phone.tap("Rename");
    phone.type("Name", " ");
    await phone.tap("Save");
    expect(screen.getByText("The name must have 1 to 100 characters.")).toBeOnTheScreen();
    phone.type("Name", "Corner");
    await phone.tap("Save", "Move to group", "New group");
    phone.type("Name", "Harbour");
    await phone.tap("Save");
    await phone.wait(2500);
    expect([phone.lamp(1).meshAddress, screen.getByText("Harbour")]).toEqual([
      expect.any(Number),
      expect.anything(),
    ]);
    await phone.set(1, { reachable: false });
    await act(async () => phone.street.setPhone({ bluetooth: "off" }));
    await phone.tap("Unbind", "Unbind");
    expect(phone.control("Unbind anyway")).toBeOnTheScreen();
    await act(async () => phone.street.setPhone({ bluetooth: "on" }));
    await phone.tap("Back");
    await phone.wait(11_000);
    expect(screen.getByText(/It is still bound/)).toBeOnTheScreen();
    await phone.tapText("Harbour");
    await phone.tapText("Corner");
    await phone.tap("Unbind anyway", "Back");
    expect(screen.getByTestId(/^group-/)).toHaveTextContent(/Harbour.*0 lamps/);
  });

  test("whose clock a power cut reset to 2000 shows its drift in amber, in years", async () => {
    await phone.installLamp();
    await phone.set(1, { clockOffsetS: Math.round((Date.UTC(2000, 0, 1, 14) - Date.now()) / 1000) });
    await phone.tap("Clock Sync");
    await phone.wait(2000);
    expect(screen.getByText(/^\d+ years.* behind$/)).toHaveStyle({ color: AMBER });
    expect(screen.getByText(/^2000-01-0\d /)).toBeOnTheScreen();
  });

  test("whose clock is not set says so in amber", async () => {
    await phone.installLamp();
    await act(async () => phone.street.reset(mac(1)));
    await phone.tap("Clock Sync");
    await phone.wait(2000);
    expect(screen.getByText("Clock not set")).toHaveStyle({ color: AMBER });
  });

  test("shows its last reading greyed while it is offline, and Refresh comes back by itself", async () => {
    await phone.installLamp();
    await phone.set(1, { fullMeter: false });
    await phone.tap("Read Data");
    await phone.wait(3000);
    expect(screen.getByText("97.81 kg, estimated")).not.toHaveStyle({ color: GREY });
    expect(screen.queryByText("Panel")).toBeNull();
    await phone.set(1, { reachable: false });
    await phone.wait(6000);
    expect(screen.getByText("12.60 V")).toHaveStyle({ color: GREY });
    expect(phone.control("Refresh")).toBeDisabled();
    await phone.set(1, { reachable: true, batteryV: 11.5 });
    await phone.wait(1000);
    await phone.tap("Refresh");
    await phone.wait(2500);
    expect(screen.getByText("11.50 V")).not.toHaveStyle({ color: GREY });
  });

  test("is left alone after a test that was started again on a later opening of the page", async () => {
    await phone.installLamp();
    await phone.set(1, { fault: "refuse" });
    await phone.tap("Test", "Start");
    await phone.wait(2500);
    await phone.set(1, { fault: null });
    await phone.tap("Back", "Test", "Start");
    await phone.wait(3000);
    await phone.tap("Back");
    await phone.wait(500);
    const frames = phone.street.frames().length;
    await phone.wait(5000);
    expect([phone.lamp(1).lit, phone.street.frames().length]).toEqual([true, frames]);
  });

  test("is left alone once its live test is closed", async () => {
    await phone.installLamp();
    await phone.tap("Test", "Start");
    await phone.wait(4000);
    expect(screen.getByText("Live state")).toBeOnTheScreen();
    await phone.tap("Back");
    await phone.wait(500);
    const frames = phone.street.frames().length;
    await phone.wait(5000);
    expect(phone.street.frames()).toHaveLength(frames);
  });
});

describe("Settings", () => {
  test.each([
    ["User guide", "Find the poles to repair"],
    ["User agreement", "No warranty"],
    ["Privacy policy", "What is stored"],
  ])("shows the %s", async (name, heading) => {
    await phone.install(0);
    await phone.tap("Settings", name);
    expect(screen.getByText(heading)).toBeOnTheScreen();
  });
});
