import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, within } from "@testing-library/react-native";

import { phoneFiles } from "../support/fakeFiles";
import { phone } from "../support/Phone";
import { readWorkbook } from "../support/readWorkbook";
import { mac } from "../support/samples";

jest.useFakeTimers();

const RED = "#b3261e";
const member = (n: number) => screen.getByTestId(`member-${mac(n)}`);

describe("a round", () => {
  test("survives a restart, ends in a list with reasons, and is shared as a report", async () => {
    await phone.installGroup(4);
    await phone.tap("Lamp Control", "Save");
    await phone.wait(4000);
    await phone.set(2, { zeroCurrent: true });
    await phone.set(3, { batteryV: 10.4 });
    await phone.set(4, { reachable: false });
    await phone.wait(10_000);
    await phone.tap("Check as I walk");
    await phone.wait(9000);
    await phone.relaunch();
    expect(screen.getByTestId("site-status")).toHaveTextContent(/3 of 4 checked since.*Finish/s);
    expect(screen.getAllByText(/\d+ of \d+|\d+\/\d+|waiting/)).toHaveLength(1);
    await phone.tap("Check as I walk");
    await phone.wait(9000);
    await phone.tap("Finish", "Pole 4", "Finish");
    expect(screen.getByTestId("round-finished")).toHaveTextContent(/3 of 4 checked/);
    expect(screen.queryByTestId("run-summary")).toBeNull();
    await phone.relaunch();
    await phone.tapText("Main Street");
    expect(member(2)).toHaveTextContent(/Dark.*Confirmed/s);
    await phone.tap("3 need a visit");
    const reasons = ["Dark", "Low battery, 10.40 V under load", "Not answering"];
    expect(screen.getAllByTestId(/^visit-/)).toHaveLength(3);
    for (const [place, reason] of reasons.entries())
      expect(screen.getByTestId(`visit-${mac(place + 2)}`)).toHaveTextContent(
        new RegExp(`${reason}\\d+ \\w+ 20\\d\\d`),
      );
    await phone.tap("Share report");
    expect((await readWorkbook(phoneFiles.lastShare!.bytes))[1]).toMatchObject({
      Pole: "Pole 2",
      Findings: "Dark",
      Verdict: "Fail",
    });
  });

  test("on lamps that cannot report their settings asks once before it sends them again", async () => {
    await phone.installGroup(1);
    await phone.set(1, { readsBack: false });
    await phone.tap("Power Mode", "Low");
    await phone.wait(3000);
    await act(async () => phone.street.alter(mac(1), { powerMode: "high" }));
    await phone.tap("Check as I walk");
    expect(screen.getByText(/Changes made elsewhere will be replaced/)).toBeOnTheScreen();
    await phone.tap("Send again", "Stop", "Check as I walk");
    await phone.wait(4000);
    expect(phone.lamp(1).powerMode).toBe("low");
  });
});

test("Also apply to names the custom lamps that it replaces, and Home walks every group", async () => {
  await phone.install(3);
  for (const n of [1, 2, 3]) await phone.bind(n, `Street ${n}`);
  await phone.tapText("Street 2");
  await phone.tapText("Pole 2");
  await phone.tap("Lamp Control", "Photo", "Save");
  await phone.wait(2500);
  for (const n of [2, 3]) await phone.set(n, { reachable: false });
  await phone.tap("Back", "Back");
  await phone.tapText("Street 1");
  await phone.tap("Lamp Control", "Also apply to", "All other groups", "Save");
  expect(screen.getByText(/This replaces the custom schedule of Pole 2\./)).toBeOnTheScreen();
  await phone.tap("Save anyway", "Back");
  await phone.wait(10_000);
  expect(screen.getByTestId("site-status")).toHaveTextContent(/2 lamps waiting in 2 groups/);
  expect(screen.getAllByText("18:00–06:00")).toHaveLength(3);
  await phone.tap("Update as I walk");
  for (const n of [2, 3]) await phone.set(n, { reachable: true });
  await phone.wait(4000);
  expect([[1, 2, 3].map((n) => phone.lamp(n).mode), screen.queryByTestId("site-status")]).toEqual([
    Array(3).fill("time"),
    null,
  ]);
});

test("Home says why lamps are waiting when summer time begins", async () => {
  await phone.installGroup(1);
  await phone.tap("Lamp Control", "Save", "Back");
  await phone.wait(2500);
  const offset = jest
    .spyOn(Date.prototype, "getTimezoneOffset")
    .mockReturnValue(new Date().getTimezoneOffset() - 60);
  await phone.wait(60_000);
  expect(screen.getByTestId("site-status")).toHaveTextContent(
    /1 lamp waiting in 1 group.*Summer time began/s,
  );
  offset.mockRestore();
});

test("search finds a group or lamp by name or hwId, and Scan opens a lamp that is added", async () => {
  await phone.installGroup(2);
  await phone.tap("Back");
  const found = (typed: string) => (
    phone.type("Search", typed),
    screen.queryAllByTestId(/^(group|device)-/).map(({ props }) => props.testID.replace(/^group-.*/, "group"))
  );
  expect([found(" MAÏN  st"), found("pole 2"), found("cc-00-00-01"), found("quay")]).toEqual([
    ["group"],
    [`device-${mac(2)}`],
    [`device-${mac(1)}`],
    [],
  ]);
  await phone.tap("Clear", "Scan");
  await phone.wait(1500);
  await phone.tapText(mac(2));
  expect(screen.getByTestId("lamp-status")).toHaveTextContent(/No schedule/);
});

describe("a group's findings", () => {
  test("of Test stay red after a single test, a Start from out of range and a restart", async () => {
    await phone.installGroup(2);
    await phone.set(2, { zeroCurrent: true });
    await phone.tap("Test", "Start");
    await phone.wait(8000);
    expect(screen.getByTestId("run-summary")).toHaveTextContent("1 ok · 1 failed");
    expect(screen.getByTestId("run-summary")).toHaveStyle({ color: RED });
    await phone.tapText("Pole 2");
    await phone.tap("Test", "Start");
    await phone.wait(8000);
    await phone.tap("Back", "Back");
    await phone.set(2, { reachable: false });
    await phone.tap("Start");
    await phone.wait(10_000);
    await phone.relaunch();
    await phone.tapText("Main Street");
    await phone.tap("Test");
    expect(screen.getByText("Fail · 0.00 A")).toHaveStyle({ color: RED });
  });

  test.each([
    ["Read Data", /^Low battery, .*10\.40 V/],
    ["Clock Sync", /^Drift (5 min|4 min 59 s|5 min 1 s) behind/],
  ])("of %s are there when the page opens again, and nothing is sent", async (page, finding) => {
    await phone.installGroup(2);
    await phone.set(2, { batteryV: 10.4, clockOffsetS: -300 });
    await phone.tap(page, "Refresh");
    await phone.wait(3500);
    await phone.relaunch();
    await phone.tapText("Main Street");
    const frames = phone.street.frames().length;
    await phone.tap(page);
    await phone.wait(3500);
    expect([
      within(screen.getAllByTestId(/^finding-/)[0]!).getByText(finding),
      phone.street.frames().length,
    ]).toEqual([expect.anything(), frames]);
  });
});

describe("a member's own page", () => {
  test("saves the group's schedule from an unedited form, warns before Custom, and undoes it", async () => {
    await phone.installGroup(1);
    await phone.tap("Lamp Control", "Photo", "Save");
    await phone.wait(2500);
    await phone.tap("Lamp Control", "Time", "Save", "Stop");
    await phone.tapText("Pole 1");
    await phone.tap("Lamp Control");
    expect(screen.queryByText(/makes this lamp Custom/)).toBeNull();
    await phone.tap("Save");
    await phone.wait(2500);
    expect([phone.lamp(1).mode, screen.getByText("Confirmed")]).toEqual(["time", expect.anything()]);

    await phone.tap("Lamp Control");
    phone.type("Time 1 brightness", "35");
    expect(screen.getByText(/makes this lamp Custom/)).toBeOnTheScreen();
    await phone.tap("Save");
    await phone.wait(2500);
    expect(screen.getByTestId("lamp-status")).toHaveTextContent(/Custom/);
    await phone.tap("Use the group's settings");
    await phone.wait(2500);
    expect([phone.lamp(1).time[0]!.brightness, screen.getByText("Confirmed")]).toEqual([
      100,
      expect.anything(),
    ]);
  });

  test("replaces its controller", async () => {
    await phone.installGroup(1);
    await phone.tap("Lamp Control", "Save", "Power Mode", "Low");
    await phone.wait(3500);
    await act(async () => phone.street.load([{ hwId: mac(9) }]));
    await phone.tapText("Pole 1");
    await phone.tap("Replace controller");
    await phone.wait(1500);
    await phone.tapText(mac(9));
    await phone.tap("Replace");
    await phone.wait(3000);
    expect([phone.lamp(9).powerMode, screen.getByText(mac(9)), screen.getByText("Confirmed")]).toEqual([
      "low",
      expect.anything(),
      expect.anything(),
    ]);
  });

  test("warns of a name that another lamp of the group has", async () => {
    await phone.installGroup(2);
    await phone.tapText("Pole 2");
    await phone.tap("Rename");
    phone.type("Name", "pole 1");
    expect(screen.getByText("Another lamp of this group is already named “Pole 1”.")).toBeOnTheScreen();
  });
});

test("a damaged log costs the log alone, with a notice, and data from a newer app asks for an update", async () => {
  await phone.installGroup(1);
  const key = "simulated-lamps:v3:commandLog";
  const cut = (await AsyncStorage.getItem(key))!.slice(0, -9);
  await AsyncStorage.setItem(key, cut);
  await phone.relaunch();
  expect(screen.getByText(/the command log\. Your groups, lamps and settings are whole/)).toBeOnTheScreen();
  expect(screen.getByTestId(/^group-/)).toHaveTextContent(/Main Street.*1 lamp/s);
  await phone.tap("Save a copy of the data", "Continue");
  expect([
    Object.values(JSON.parse(phoneFiles.shared.at(-1)!)).includes(cut),
    screen.queryByText(/damaged/),
  ]).toEqual([true, null]);

  await AsyncStorage.setItem("simulated-lamps:v4:groups", "[]");
  await phone.relaunch();
  expect([screen.getByText(/Update the app/), screen.queryByText(/reinstall/)]).toEqual([
    expect.anything(),
    null,
  ]);
  await AsyncStorage.removeItem("simulated-lamps:v4:groups");
  await phone.tap("Try again");
  expect(phone.control("Scan")).toBeOnTheScreen();
});

describe("an ok is gone once its lamp has said otherwise", () => {
  const findReset = async () => {
    await act(async () => phone.street.reset(mac(1)));
    await phone.tap("Read Data");
    await phone.wait(2000);
    await phone.tap("Refresh");
    await phone.wait(3500);
    await phone.tap("Back");
  };

  test.each([
    ["its own power mode", ["Power Mode", "High"]],
    ["its group's settings", ["Power Mode", "High", "Stop", "Use the group's settings"]],
  ])("on the lamp's page, after %s", async (_, taps) => {
    await phone.installGroup(1);
    await phone.tap("Power Mode", "Low", "Stop");
    await phone.tapText("Pole 1");
    await phone.tap(...taps);
    await phone.wait(2500);
    expect(screen.getByTestId(`result-${mac(1)}`)).toHaveTextContent(/ok/);
    await findReset();
    expect(screen.getByText(/Was reset/)).toBeOnTheScreen();
    expect([screen.queryByTestId(`result-${mac(1)}`), phone.lamp(1).powerMode]).toEqual([null, null]);
  });

  test("in Mesh Setting, after a join", async () => {
    await phone.installGroup(1);
    await phone.tap("Mesh Setting", "Remove Pole 1", "Remove");
    await phone.wait(2500);
    await phone.tap("Add lamps", "All listed", "Add 1 lamp");
    await phone.wait(2500);
    expect(screen.getByTestId(`result-${mac(1)}`)).toHaveTextContent(/ok/);
    await phone.tap("Back");
    await findReset();
    await phone.tap("Mesh Setting");
    expect(screen.getByText("Has not joined the group yet")).toBeOnTheScreen();
    expect([screen.queryByTestId(`result-${mac(1)}`), phone.lamp(1).meshAddress]).toEqual([null, null]);
  });

  test("in a group's Clock Sync", async () => {
    await phone.installGroup(1);
    await phone.tap("Clock Sync", "Sync");
    await phone.wait(3500);
    expect(screen.getByTestId(`result-${mac(1)}`)).toHaveTextContent(/ok/);
    await phone.tap("Back");
    await findReset();
    await phone.tap("Clock Sync");
    expect(screen.getByText("Clock not set")).toBeOnTheScreen();
    expect(screen.queryByTestId(`result-${mac(1)}`)).toBeNull();
  });

  test("in a group's Test and in the lamp's, when the other has found it dark", async () => {
    const testIt = async (zeroCurrent: boolean) => {
      await phone.set(1, { zeroCurrent });
      await phone.tap("Start");
      await phone.wait(8000);
      expect(screen.getByTestId(`result-${mac(1)}`)).toHaveTextContent(zeroCurrent ? /failed/ : /ok/);
    };
    await phone.installGroup(1);
    await phone.tap("Test");
    await testIt(false);
    await phone.tapText("Pole 1");
    await phone.tap("Test");
    await testIt(true);
    await phone.tap("Back", "Back");
    expect(screen.getByText("Fail · 0.00 A")).toBeOnTheScreen();
    expect(screen.queryByTestId(`result-${mac(1)}`)).toBeNull();

    await phone.tapText("Pole 1");
    await phone.tap("Test");
    await testIt(false);
    await phone.tap("Back", "Back");
    await testIt(true);
    await phone.tapText("Pole 1");
    await phone.tap("Test");
    expect([screen.queryByTestId("verdict"), screen.queryByTestId(`result-${mac(1)}`)]).toEqual([null, null]);
  });
});
