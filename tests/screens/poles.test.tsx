import { act, screen } from "@testing-library/react-native";

import { phone } from "../support/Phone";
import { mac } from "../support/samples";

jest.useFakeTimers();

const GREY = "#5c5c60";
const GREEN = "#17692a";

async function tapController(n: number) {
  await phone.wait(1300);
  await phone.tapText(mac(n));
  await phone.wait(2000);
}

const rowOf = (n: number) => screen.getByTestId(`found-${mac(n)}`);

describe("binding", () => {
  test("lights the tapped controller, offers a new group's schedule once, and takes two taps a pole", async () => {
    await phone.install(3);
    await phone.tap("Scan");
    await tapController(1);
    expect([1, 2].map((n) => phone.lamp(n).lit)).toEqual([true, false]);
    await phone.tap("New group");
    phone.type("Group name", "Main Street");
    await phone.tap("Save and next");
    phone.type("Time 1 brightness", "60");
    await phone.tap("Save");
    await tapController(2);
    await phone.tap("Save and next");
    await phone.wait(4000);
    expect(screen.getByText("Pole 2: checked, no fault")).toBeOnTheScreen();
    expect(screen.getByText(/^Listening, 5\d s left/)).toBeOnTheScreen();
    for (const n of [1, 2])
      expect(phone.lamp(n)).toMatchObject({ time: [{ brightness: 60 }], meshAddress: expect.any(Number) });
    await phone.tap("Back");
    expect(screen.getByTestId(/^group-/)).toHaveTextContent(/2 of 2 confirmed/);
  });

  test("says Dark on the page that is open, through a change of page, and lists the pole", async () => {
    await phone.install(2);
    await phone.set(1, { zeroCurrent: true });
    await phone.tap("Scan");
    await tapController(1);
    await phone.tap("Save and next");
    await tapController(2);
    while (!screen.queryByText("Pole 1: Dark") && phone.lamp(1).lit) await phone.wait(100);
    await phone.tap("Save");
    await phone.wait(1000);
    expect(screen.getByText("Pole 1: Dark")).toBeOnTheScreen();
    await phone.tap("1 needs a visit");
    expect(screen.getByTestId(`visit-${mac(1)}`)).toHaveTextContent(/Pole 1.*Dark/);
  });

  test("keeps a flat battery in view on Scan after its toast has gone", async () => {
    await phone.install(1);
    await phone.set(1, { batteryV: 10.4 });
    await phone.tap("Scan");
    await tapController(1);
    await phone.tap("Save and next");
    await phone.wait(20_000);
    expect(screen.getByText("Pole 1: Low battery")).toBeOnTheScreen();
  });

  test("says so when a tap on its bulb left no reading of the battery at rest", async () => {
    await phone.install(1);
    await phone.set(1, { batteryV: 17, loadedBatteryV: 14 });
    await phone.tap("Scan");
    await phone.wait(1300);
    await phone.tap(`Identify ${mac(1)}`);
    await phone.wait(2000);
    await tapController(1);
    await phone.tap("Save and next");
    await phone.wait(5000);
    expect(screen.getByText("Battery read only while lit")).toBeOnTheScreen();
  });

  test("is not green for a sound lamp that has no schedule, even with a power mode of its own", async () => {
    await phone.install(1);
    await phone.tap("Scan");
    await tapController(1);
    await phone.tap("Save and next");
    await phone.wait(5000);
    expect(screen.getByText("Pole 1: checked, no fault · No schedule")).not.toHaveStyle({ color: GREEN });
    await phone.tap("Back", "Pole 1", "Power Mode", "Low");
    await phone.wait(3000);
    expect(phone.lamp(1)).toMatchObject({ mode: null, powerMode: "low" });
    expect(phone.control("Set a schedule")).toBeOnTheScreen();
    await phone.tap("Back");
    expect(screen.getByTestId(`device-${mac(1)}`)).toHaveTextContent(/No schedule/);
  });

  test("takes the suggested name for a blank one, also after Identify, and drops a corrected error", async () => {
    await phone.install(1);
    await phone.tap("Scan");
    await tapController(1);
    await phone.tap("Identify");
    await phone.wait(2000);
    phone.type("Name", "x".repeat(101));
    await phone.tap("Save");
    expect(screen.getByText(/1 to 100 characters/)).toBeOnTheScreen();
    phone.type("Name", " ");
    expect(screen.queryByText(/1 to 100 characters/)).toBeNull();
    await phone.tap("Save");
    expect(screen.getByTestId(`device-${mac(1)}`)).toHaveTextContent(/Pole 1/);
  });

  test("drops Identify's error once the controller is heard, or answers", async () => {
    await phone.install(1);
    await phone.tap("Scan");
    await phone.wait(1300);
    await phone.set(1, { reachable: false });
    await phone.tap(`Identify ${mac(1)}`);
    await phone.wait(10_000);
    expect(rowOf(1)).toHaveTextContent(/Not in range/);
    await phone.set(1, { reachable: true, fault: "refuse" });
    await phone.wait(1500);
    expect(rowOf(1)).not.toHaveTextContent(/Not in range/);
    await phone.tap(`Identify ${mac(1)}`);
    await phone.wait(2000);
    expect(rowOf(1)).toHaveTextContent(/locked/);
    await phone.set(1, { fault: null });
    await tapController(1);
    expect(screen.getByText("Should be lit now")).toBeOnTheScreen();
    expect(screen.getByText(/or this one and its lamp is dark/)).toBeOnTheScreen();
    await phone.tap("Back");
    await phone.wait(1500);
    expect(rowOf(1)).not.toHaveTextContent(/locked/);
  });

  test("marks no controller as the strongest once a walk would go unnoticed", async () => {
    await phone.install(2);
    await phone.tap("Scan");
    await phone.wait(27_000);
    expect(screen.queryByText(/Strongest/)).toBeNull();
    expect(rowOf(1)).toHaveTextContent(/Was -\d+ dBm/);
    expect(phone.control("Use strongest")).toBeDisabled();
    await phone.tap("Scan again");
    await phone.wait(1500);
    expect(phone.control("Use strongest")).toBeEnabled();
  });
});

describe("a lamp's page", () => {
  test("lights the lamp, and says how far off its clock was and that its battery was not judged", async () => {
    await phone.install(1);
    await phone.set(1, { clockOffsetS: -330, cutOffV: null });
    await phone.bind(1);
    await phone.wait(31_000);
    await phone.tap("Pole 1");
    expect(screen.getByText(/^Was 5 min \d+ s behind/)).toBeOnTheScreen();
    expect(screen.getByText("Not judged")).toBeOnTheScreen();
    expect(phone.lamp(1).lit).toBe(false);
    await phone.tap("Identify");
    await phone.wait(2000);
    expect([phone.lamp(1).lit, screen.getByText("Should be lit now")]).toEqual([true, expect.anything()]);
  });

  test("leads from No schedule to its group's, and says how a setting of its own differs", async () => {
    await phone.installGroup(1);
    await phone.tapText("Pole 1");
    expect(screen.getByTestId("lamp-status")).toHaveTextContent(/No schedule/);
    await phone.tap("Set the group's schedule", "Save");
    await phone.wait(3000);
    expect(screen.getByTestId("lamp-status")).toHaveTextContent(/Confirmed/);
    await phone.tap("Lamp Control");
    phone.type("Time 1 brightness", "35");
    await phone.tap("Save");
    await phone.wait(3000);
    expect(screen.getByText(/Its own: .* at 35%/)).toBeOnTheScreen();
    expect(phone.control("Use the group's settings")).toHaveTextContent(/at 100%/);
  });

  test("sends a write that was dropped when Update this lamp is tapped", async () => {
    await phone.installLamp();
    await phone.set(1, { fault: "drop" });
    await phone.tap("Power Mode", "Low");
    await phone.wait(4000);
    expect(screen.getByTestId(`result-${mac(1)}`)).toHaveTextContent(/failed.*Connection lost/);
    await phone.set(1, { fault: null });
    await phone.tap("Update this lamp");
    await phone.wait(3000);
    expect([phone.lamp(1).powerMode, screen.queryByLabelText("Retry")]).toEqual(["low", null]);
  });

  test("is headed by a dark lamp's fault", async () => {
    await phone.installGroup(1);
    await phone.set(1, { zeroCurrent: true });
    await phone.tap("Lamp Control", "Save", "Pole 1", "Check this pole");
    await phone.wait(12_000);
    expect(screen.getAllByText(/^(Dark|Confirmed)$/).map(({ children }) => children[0])).toEqual([
      "Dark",
      "Confirmed",
    ]);
  });

  test("offers to list a pole that gives Check this pole no answer", async () => {
    await phone.installLamp();
    await phone.set(1, { reachable: false });
    await phone.tap("Check this pole");
    await phone.wait(10_000);
    expect(screen.queryByText("Not answering")).toBeNull();
    await phone.tap("List as Not answering");
    expect(screen.queryByLabelText("List as Not answering")).toBeNull();
    await phone.tap("Back", "1 needs a visit");
    expect(screen.getByTestId(`visit-${mac(1)}`)).toHaveTextContent(/Not answering/);
  });

  test("clears a mended battery with Check this pole", async () => {
    await phone.install(1);
    await phone.set(1, { loadedBatteryV: 10.2 });
    await phone.bind(1);
    await phone.wait(31_000);
    await phone.tap("Pole 1");
    expect(screen.getByText(/^Low battery, .*10\.20 V under load/)).toBeOnTheScreen();
    await phone.set(1, { loadedBatteryV: 12.2 });
    await phone.tap("Check this pole");
    await phone.wait(4000);
    expect(screen.queryByText("Needs a visit")).toBeNull();
  });

  test("asks before Check this pole sends the settings to a lamp that cannot report them", async () => {
    await phone.installGroup(1);
    await phone.set(1, { readsBack: false });
    await phone.tap("Lamp Control", "Save");
    await phone.wait(4000);
    await act(async () => phone.street.alter(mac(1), { mode: null, time: [] }));
    await phone.tapText("Pole 1");
    await phone.tap("Check this pole");
    expect(screen.getByText(/^Pole 1 cannot report its settings/)).toBeOnTheScreen();
    await phone.tap("Cancel");
    await phone.wait(4000);
    expect(phone.lamp(1).mode).toBeNull();
    await phone.tap("Check this pole", "Send again");
    await phone.wait(4000);
    expect(phone.lamp(1).mode).toBe("time");
  });

  test("calls what only a file has told reported", async () => {
    await phone.install(1);
    await phone.set(1, { zeroCurrent: true });
    await phone.bind(1);
    await phone.wait(6000);
    await phone.tap("Settings");
    const file = await phone.exportFile();
    screen.unmount();
    await phone.install(0);
    await phone.tap("Settings");
    await phone.importFile(file);
    await phone.tap("Back", "Pole 1");
    expect(screen.getByText("Dark, reported")).toBeOnTheScreen();
    expect(screen.getByText(/^reported \d/i)).toHaveStyle({ color: GREY });
    await phone.tap("Test");
    expect(screen.getByTestId("test-result")).toHaveTextContent(/Fail.*Reported \d/);
  });

  test("does not speak of a join after an Unbind that got no answer", async () => {
    await phone.installGroup(1);
    await phone.set(1, { fault: "silent" });
    await phone.tapText("Pole 1");
    await phone.tap("Unbind", "Unbind");
    await phone.wait(15_000);
    expect(screen.getByText(/^No answer yet to: place in the group/)).toBeOnTheScreen();
  });
});

test("a group's Test says ok once, and greys the earlier Pass of a lamp that it missed", async () => {
  await phone.installGroup(2);
  await phone.set(2, { reachable: false });
  await phone.tap("Test", "Start");
  await phone.wait(15_000);
  expect(screen.getByTestId("run-summary")).toHaveTextContent("1 ok · 1 timeout");
  expect(screen.getByTestId(`finding-${mac(2)}`)).toHaveTextContent(/Pass/);
  expect(screen.getByText(/^Pass/)).toHaveStyle({ color: GREY });
});

test.each([
  ["Test", "Start"],
  ["Read Data", "Refresh"],
])("%s names a battery finding, for a group and for one lamp", async (page, button) => {
  await phone.installGroup(1);
  await phone.set(1, { batteryV: 17 });
  await phone.tap(page, button);
  await phone.wait(4000);
  expect(screen.getByText("Battery too high, 17.00 V")).toBeOnTheScreen();
  await phone.tap("Pole 1", page);
  expect(screen.getByText("Battery too high, 17.00 V")).toBeOnTheScreen();
});

test("a group's Sync says how far off a clock was", async () => {
  await phone.installGroup(1);
  await phone.set(1, { clockOffsetS: -1830 });
  await phone.tap("Clock Sync", "Sync");
  await phone.wait(4000);
  expect(screen.getByTestId(`finding-${mac(1)}`)).toHaveTextContent(/Drift [01] s.*Was 30 min \d+ s behind/s);
  expect(Math.abs(phone.lamp(1).clockOffsetS)).toBeLessThanOrEqual(1);
});

describe("a page that is opened again", () => {
  test("of Test has the history, and no verdict, ok or live state", async () => {
    await phone.installLamp();
    await phone.tap("Test", "Start");
    await phone.wait(4000);
    expect(screen.getByTestId("verdict")).toHaveTextContent(/Pass/);
    await phone.tap("Back", "Test");
    for (const testID of ["verdict", "run-summary"]) expect(screen.queryByTestId(testID)).toBeNull();
    expect(screen.queryByText("On")).toBeNull();
    expect(screen.getAllByTestId("test-result")[0]).toHaveTextContent(/Pass.*\d\d:\d\d/);
  });

  test.each([
    ["Test", "Start", /\d A$/, GREEN],
    ["Clock Sync", "Refresh", /^Drift/, "#141414"],
    ["Read Data", "Refresh", /^12\.\d+ V/, "#141414"],
  ])("of a group's %s is dated and grey, and sends nothing", async (page, button, result, liveColour) => {
    await phone.installGroup(1);
    await phone.tap(page, button);
    await phone.wait(4000);
    expect(screen.getByText(result)).toHaveStyle({ color: liveColour });
    const frames = phone.street.frames().length;
    await phone.tap("Back", page);
    await phone.wait(4000);
    expect(screen.getByText(result)).toHaveStyle({ color: GREY });
    expect(screen.getByTestId(`finding-${mac(1)}`)).toHaveTextContent(/\d{4}, \d\d:\d\d/);
    expect([screen.queryByText(/\bok\b/), phone.street.frames().length]).toEqual([null, frames]);
  });
});

test("a group's Test says so once the group is empty, and Start sends nothing", async () => {
  await phone.installGroup(1);
  await phone.tap("Test", "Pole 1", "Unbind", "Unbind");
  await phone.wait(3000);
  const frames = phone.street.frames();
  await phone.tap("Start");
  await phone.wait(3000);
  expect(screen.getByText("This group has no lamps yet.")).toBeOnTheScreen();
  expect(phone.street.frames()).toEqual(frames);
});

test("a failed Refresh greys the reading that it could not renew", async () => {
  await phone.installLamp();
  await phone.tap("Read Data");
  await phone.wait(3000);
  await phone.set(1, { fault: "drop" });
  await phone.tap("Refresh");
  await phone.wait(3000);
  expect(screen.getByText("Connection lost — retry")).toBeOnTheScreen();
  expect(screen.getByText("Last reading")).toBeOnTheScreen();
});

describe("Finish", () => {
  async function checkWithout(lamps: number, unheard: number[]) {
    await phone.installGroup(lamps);
    for (const n of unheard) await phone.set(n, { reachable: false });
    await phone.tap("Check as I walk");
    await phone.wait(8000);
  }
  const ticks = () => screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);

  test("takes back the tick of a lamp that is checked while it asks", async () => {
    await checkWithout(4, [2, 4]);
    await phone.tap("Finish");
    expect(screen.getByText("1 pole will be listed as Not answering.")).toBeOnTheScreen();
    await phone.set(2, { reachable: true });
    await phone.wait(6000);
    expect(phone.control("Pole 2: checked now")).toBeDisabled();
    expect(screen.getByText("No pole will be listed as Not answering.")).toBeOnTheScreen();
    await phone.tap("Finish");
    expect(screen.queryByTestId("needs-visit")).toBeNull();
  });

  test("puts the likely poles first and ticked, has a way back, and lists only what is ticked", async () => {
    await checkWithout(5, [1, 3, 5]);
    expect(screen.getByText(/^2 of 5 checked since \d+ \w+$/)).toBeOnTheScreen();
    await phone.tap("Finish");
    expect(ticks()).toEqual(["Pole 3", "Pole 1", "Pole 5"]);
    expect(screen.getAllByRole("checkbox", { checked: true })).toEqual([phone.control("Pole 3")]);
    await phone.tap("Back");
    expect(screen.getByText(/^2 of 5 checked/)).toBeOnTheScreen();
    await phone.tap("Finish", "Pole 5", "Finish");
    expect(screen.queryByTestId("round-status")).toBeNull();
    await phone.tap("2 need a visit");
    expect(screen.getAllByTestId(/^visit-/).map(({ props }) => props.testID)).toEqual(
      [3, 5].map((n) => `visit-${mac(n)}`),
    );
  });

  test("blames nobody for a round that Bluetooth never let start", async () => {
    await phone.installGroup(2);
    await act(async () => phone.street.setPhone({ bluetooth: "off" }));
    await phone.tap("Check as I walk", "Finish");
    expect(screen.getByText("No pole will be listed as Not answering.")).toBeOnTheScreen();
    await phone.tap("Finish");
    for (const testID of ["round-status", "needs-visit"]) expect(screen.queryByTestId(testID)).toBeNull();
  });

  test("closes its question when the last lamp is checked meanwhile", async () => {
    await checkWithout(3, [2]);
    await phone.tap("Finish");
    await phone.set(2, { reachable: true });
    await phone.wait(5000);
    expect([screen.queryByRole("checkbox"), screen.queryByTestId("needs-visit")]).toEqual([null, null]);
  });

  test("leaves a pole on the list until Check this pole finds it well", async () => {
    await checkWithout(3, [2]);
    await phone.tap("Finish", "Finish", "1 needs a visit", "Check this pole");
    await phone.wait(10_000);
    expect(screen.getByTestId(`visit-${mac(2)}`)).toHaveTextContent(/Not answering.*timeout/s);
    await phone.set(2, { reachable: true });
    await phone.tap("Check this pole");
    await phone.wait(4000);
    expect(screen.queryByTestId(/^visit-/)).toBeNull();
  });
});
