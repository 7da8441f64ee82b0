import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { standInProtocol } from "../../src/Protocol/StandIn/StandInProtocol";
import {
  brightnessOf,
  dimAlone,
  festival,
  filledButtons,
  importGroups,
  installGroups,
  member,
  save,
  starts,
  summary,
} from "../support/groupScreens";
import { startOf } from "../support/groupsFile";
import { phone } from "../support/Phone";
import { mac, range } from "../support/samples";

jest.useFakeTimers();
afterEach(() => delete standInProtocol.keptSchedule);

const SIX = range(6);

async function pickEarlier(place: number) {
  await phone.tap("Earlier schedules");
  await act(async () => void fireEvent.press(screen.getByTestId(`earlier-${place}`)));
}

async function openMove(from: string, to: string) {
  await phone.tap("Mesh Setting", "Move lamps");
  phone.type("From", from);
  phone.type("To", to);
}

describe("a year of six groups", () => {
  test("after a festival and a restart, Undo last Save gives each its own schedule back", async () => {
    await installGroups(6, 6);
    await festival();
    expect(starts()).toEqual(Array(6).fill(16 * 60));
    await phone.relaunch();
    await phone.tapText("Street 4");
    await phone.tap("Lamp Control", "Earlier schedules", "Undo last Save");
    expect(screen.getByText(/Street 1: Time 18:10–04:10 at 100%.*Street 6: Time 19:00/s)).toBeOnTheScreen();
    await phone.tap("Undo last Save");
    await phone.wait(5000);
    expect(starts()).toEqual(SIX.map(startOf));
    expect(summary()).toHaveTextContent("1 ok");
  });

  test("last winter's schedule goes to all, but for a Custom member that is kept", async () => {
    await installGroups(7, 6);
    await festival();
    await phone.tap("Back");
    await phone.tapText("Street 6");
    await dimAlone(7);
    await phone.tap("Back");
    await phone.tapText("Street 1");
    await phone.tap("Lamp Control");
    await pickEarlier(0);
    await phone.tap("Also apply to", "All other groups", "Save");
    expect(
      screen.getByText(/Street 2, .* Street 6: Time 16:00–02:00 at 100%.*custom schedule of Pole 7\./s),
    ).toBeOnTheScreen();
    await phone.tap("Keep their own");
    await phone.wait(5000);
    expect(starts()).toEqual(Array(6).fill(startOf(1)));
    expect(phone.lamp(7).time).toEqual([{ startMinute: 16 * 60, durationMin: 600, brightness: 20 }]);
  });

  test("one power mode goes to all after one question, and to one group at once", async () => {
    await installGroups(6, 6);
    const held = () => SIX.map((n) => phone.lamp(n).powerMode);
    await phone.tap("Power Mode", "High");
    await phone.wait(3000);
    await phone.tap("Power Mode", "Also apply to", "All other groups", "Low");
    expect(screen.getByText(/power mode of.*Street 2, .* Street 6: Medium/s)).toBeOnTheScreen();
    await phone.tap("Cancel");
    await phone.wait(3000);
    expect(held()).toEqual(["high", ...Array(5).fill("medium")]);
    await phone.tap("Low", "Save anyway");
    await phone.wait(5000);
    expect(held()).toEqual(Array(6).fill("low"));
  });

  test("Cancel at a Save's question stores and sends nothing, and keeps the form", async () => {
    await installGroups(6, 6);
    await festival("Cancel");
    expect([starts(), phone.control("Start time").props.value]).toEqual([SIX.map(startOf), "1600"]);
    await phone.relaunch();
    expect(screen.queryByText("16:00–02:00")).toBeNull();
  });

  test("an earlier schedule asks before it takes the place of what was typed", async () => {
    await installGroups(1, 1);
    await save({ "Start time": "1600" }, "Save");
    await phone.tap("Lamp Control");
    phone.type("Start time", "1715");
    await pickEarlier(0);
    expect(phone.control("Start time").props.value).toBe("1715");
    await phone.tap("Use it");
    expect(phone.control("Start time").props.value).toBe("18:10");
  });
});

describe("Move lamps", () => {
  test("splits a street by a range, and one walk joins the new group with no schedule rewritten", async () => {
    await installGroups(6, 1);
    for (const n of [5, 6]) await phone.set(n, { reachable: false });
    const framesBefore = phone.street.frames().length;
    await openMove("pole6", "4");
    await phone.tap("New group");
    phone.type("Group name", "East");
    await phone.tap("Move");
    await phone.wait(12_000);
    expect(screen.getByTestId("group-status")).toHaveTextContent(/1 of 3 confirmed/);
    for (const badge of ["18:10–04:10", "Medium"]) expect(screen.getByText(badge)).toBeOnTheScreen();
    expect(filledButtons()).toEqual(["Update as I walk"]);
    await phone.tap("Update as I walk");
    for (const n of [5, 6]) await phone.set(n, { reachable: true });
    await phone.wait(5000);

    const meshes = SIX.map((n) => phone.lamp(n).meshId);
    expect(meshes).toEqual([...Array(3).fill(meshes[0]), ...Array(3).fill(meshes[5])]);
    expect([new Set(meshes).size, starts()]).toEqual([2, Array(6).fill(startOf(1))]);
    const commands = phone.street.frames().map(({ command }) => command);
    expect(commands.slice(framesBefore)).not.toContain("timeSchedule");
    expect(screen.getByTestId("group-status")).toHaveTextContent(/3 of 3 confirmed/);
  });

  test.each([
    ["Keep their own", 20, /Custom/],
    ["Move anyway", 100, /Confirmed/],
  ])("names a Custom member, and obeys %s", async (answer, brightness, word) => {
    await installGroups(4, 2);
    await dimAlone(2);
    await openMove("1", "2");
    await phone.tap("Street 2", "Move");
    expect(screen.getByText(/^This replaces the custom schedule of Pole 2\./)).toBeOnTheScreen();
    await phone.tap(answer);
    await phone.wait(5000);
    expect([phone.lamp(1).time, brightnessOf(2)]).toEqual([phone.lamp(3).time, brightness]);
    expect(phone.lamp(2).meshId).toBe(phone.lamp(3).meshId);
    expect(member(2)).toHaveTextContent(word);
  });

  test("moves only the lamps of a range that a search shows", async () => {
    await installGroups(3, 1);
    await openMove("1", "3");
    phone.type("Search", "pole 2");
    await phone.tap("No group", "Move");
    await phone.wait(5000);
    expect(range(3).map((n) => phone.lamp(n).meshAddress !== null)).toEqual([true, false, true]);
  });

  test("moves a range, less one lamp found by search, into no group", async () => {
    await installGroups(3, 1);
    await openMove("1", "3");
    phone.type("Search", "pole 2");
    await phone.tap("Pole 2", "Clear", "No group", "Move");
    await phone.wait(5000);
    expect(range(3).map((n) => phone.lamp(n).meshAddress !== null)).toEqual([false, true, false]);
    expect(screen.getAllByTestId(/^device-/)).toHaveLength(2);
  });

  test("names the cause of a wrong range or name, until it is corrected", async () => {
    await installGroups(3, 1);
    await openMove("Pole 1", "Pole 9");
    await phone.tap("Pole 2", "New group");
    expect(screen.getByText("To: no lamp in this list is named “Pole 9”.")).toBeOnTheScreen();
    expect(phone.control("Move")).toBeDisabled();
    phone.type("To", "Pole 2");
    phone.type("Group name", "street 1");
    await phone.tap("Move");
    expect(screen.getByRole("alert")).toHaveTextContent("There is already a group named “Street 1”.");
    phone.type("Group name", "West");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("Add lamps takes a range too", async () => {
    await installGroups(6, 2);
    await phone.tap("Mesh Setting", "Add lamps");
    phone.type("From", "4");
    phone.type("To", "5");
    await phone.tap("Add 2 lamps");
    await phone.wait(5000);
    expect(starts()).toEqual([...Array(5).fill(startOf(1)), startOf(2)]);
    expect(summary()).toHaveTextContent("2 ok");
  });
});

test("a Custom lamp's move to a new group asks over the name dialog, in the one Modal", async () => {
  await installGroups(2, 1);
  await dimAlone(2);
  await phone.tapText("Pole 2");
  await phone.tap("Move to group", "New group");
  phone.type("Name", "Quay");
  await phone.tap("Save");
  expect(screen.queryByLabelText("Name")).toBeNull();
  await phone.tap("Keep their own");
  await phone.wait(4000);
  expect([brightnessOf(2), phone.lamp(2).meshId === phone.lamp(1).meshId]).toEqual([20, false]);
});

test("Add lamps says when a name fits lamps of two groups, and a search settles which is meant", async () => {
  await installGroups(3, 3);
  await phone.tap("Back");
  await phone.tapText("Street 3");
  await phone.tapText("Pole 3");
  await phone.tap("Rename");
  phone.type("Name", "\u2800");
  await phone.tap("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/a character that can be seen/);
  phone.type("Name", "Pole 2");
  expect(screen.queryByRole("alert")).toBeNull();
  await phone.tap("Save", "Back", "Back");
  await phone.tapText("Street 1");
  await phone.tap("Mesh Setting", "Add lamps");
  for (const end of ["From", "To"]) phone.type(end, "2");
  expect(screen.getByRole("alert")).toHaveTextContent(/^From: “2” fits 2 lamps/);
  phone.type("Search", "street 3");
  await phone.tap("Add 1 lamp");
  await phone.wait(4000);
  expect(starts(3)).toEqual([1, 2, 1].map(startOf));
});

describe("Group Detail", () => {
  test("has one filled button and one Retry after a partial write", async () => {
    await installGroups(3, 1);
    await phone.set(3, { reachable: false });
    await save({ "Time 1 brightness": "10" }, "Save");
    await phone.wait(6000);
    expect(summary()).toHaveTextContent("2 ok · 1 timeout");
    expect([/Pole 3/, /Not in range/].map((text) => screen.getAllByText(text).length)).toEqual([1, 1]);
    expect([filledButtons(), screen.getAllByText("Retry").length]).toEqual([["Update as I walk"], 1]);
    await phone.set(3, { reachable: true });
    await phone.tap("Retry");
    await phone.wait(3000);
    expect(range(3).map(brightnessOf)).toEqual([10, 10, 10]);
  });

  test("speaks only of the power mode while a schedule is still owed", async () => {
    await installGroups(2, 1);
    await phone.set(2, { reachable: false });
    await save({ "Time 1 brightness": "10" }, "Save");
    await phone.tap("Power Mode", "Medium");
    await phone.wait(12_000);
    expect(screen.getByText("Not reached, but already on this power mode: 1 lamp")).toBeOnTheScreen();
    expect(member(2)).toHaveTextContent(/Waiting.*Still needs: schedule/s);
    expect(range(2).map(brightnessOf)).toEqual([10, 100]);
  });

  test("leaves a lamp that was only stopped to the walk", async () => {
    await installGroups(3, 1);
    await phone.set(3, { reachable: false });
    await phone.tap("Power Mode", "Low");
    await phone.wait(4000);
    await phone.tap("Stop");
    expect(summary()).toHaveTextContent("2 ok · 1 stopped");
    expect([screen.queryByText("Retry"), filledButtons()]).toEqual([null, ["Update as I walk"]]);
  });

  test("counts only its own lamps of a Save for several groups", async () => {
    await installGroups(3, 3);
    await phone.set(2, { reachable: false });
    await festival();
    await phone.wait(6000);
    expect([summary().props.children, screen.queryByText(/Pole 2/)]).toEqual(["1 ok", null]);
    expect(screen.getByText("Missed in other groups: 1 lamp")).toBeOnTheScreen();
    await phone.set(2, { reachable: true });
    await phone.tap("Update as I walk");
    await phone.wait(3000);
    expect(starts(3)).toEqual([960, 960, 960]);
  });

  test("never calls a sound lamp Unsure while it is being written", async () => {
    await installGroups(1, 1);
    await phone.tap("Power Mode", "Low");
    while (!screen.queryByTestId("run-summary")) {
      expect(member(1)).not.toHaveTextContent(/Unsure/);
      await phone.wait(20);
    }
    expect(phone.lamp(1).powerMode).toBe("low");
  });

  test("says what differs on a lamp that was dimmed elsewhere, and Keep their own spares it", async () => {
    await installGroups(2, 1);
    const time = [{ startMinute: startOf(1), durationMin: 600, brightness: 30 }];
    await act(async () => phone.street.alter(mac(2), { time }));
    await phone.tap("Check as I walk");
    await phone.wait(8000);
    expect(member(2)).toHaveTextContent(/Changed.*Changed elsewhere.*30%/s);
    await save({ "Time 1 brightness": "80" }, "Save", "Keep their own");
    expect(range(2).map(brightnessOf)).toEqual([80, 30]);
  });

  test("asks before a power mode goes to a lamp that was moved elsewhere", async () => {
    await installGroups(2, 1);
    await act(async () => phone.street.alter(mac(2), { meshId: 7 }));
    await phone.tap("Check as I walk");
    await phone.wait(8000);
    await phone.tap("Power Mode", "Low");
    expect(screen.getByText(/^It also goes to Pole 2, moved elsewhere\./)).toBeOnTheScreen();
    await phone.tap("Keep their own");
    await phone.wait(4000);
    expect(range(2).map((n) => phone.lamp(n).powerMode)).toEqual(["low", "medium"]);
  });

  test("of an empty group offers nothing to start", async () => {
    await importGroups(0, 1);
    await phone.tapText("Street 1");
    expect(screen.getByTestId("group-status")).toHaveTextContent(/No lamps yet/);
    for (const name of ["Clock Sync", "Test", "Read Data"]) expect(phone.control(name)).toBeDisabled();
    expect(screen.queryByText(/as I walk/)).toBeNull();
  });

  test("tells two lamps of one name apart", async () => {
    await installGroups(2, 1);
    await phone.tapText("Pole 2");
    await phone.tap("Rename");
    phone.type("Name", "Pole 1");
    await phone.tap("Save", "Back");
    for (const n of [1, 2]) expect(within(member(n)).getByText(`Pole 1 (00:0${n})`)).toBeOnTheScreen();
  });
});

test("Mesh Setting shows no earlier ok for a dead lamp that is removed anyway", async () => {
  await installGroups(2, 1);
  await phone.set(2, { reachable: false });
  await phone.tap("Mesh Setting", "Remove Pole 1", "Remove");
  await phone.wait(3000);
  expect(summary()).toHaveTextContent("1 ok");
  await phone.tap("Remove Pole 2", "Remove");
  await phone.wait(11_000);
  expect(screen.getByTestId(`result-${mac(2)}`)).toHaveTextContent(/timeout/);
  await phone.tap("Remove anyway");
  expect(screen.queryByTestId("run-summary")).toBeNull();
  expect(screen.getByTestId(`mesh-${mac(2)}`)).toHaveTextContent(/Has not left its old group yet/);
  expect(range(2).map((n) => phone.lamp(n).meshAddress === null)).toEqual([true, false]);
});

describe("Lamp Control", () => {
  test("reopens a member's own Time schedule after its Photo", async () => {
    await installGroups(1, 1);
    await dimAlone(1);
    await phone.tapText("Pole 1");
    await save({}, "Photo", "Save");
    expect(phone.lamp(1).mode).toBe("photo");
    await phone.tap("Lamp Control", "Time");
    expect(phone.control("Time 1 brightness").props.value).toBe("20");
  });

  test("says before Save what a coarser controller will keep, or that it cannot", async () => {
    standInProtocol.keptSchedule = (schedule) => {
      if (schedule.segments.length > 1) throw new Error("This controller keeps one segment.");
      const segments = schedule.segments.map((each) => ({
        ...each,
        brightness: Math.round(each.brightness / 10) * 10,
      }));
      return { ...schedule, segments };
    };
    await installGroups(1, 1);
    await phone.tap("Lamp Control");
    phone.type("Time 1 brightness", "37");
    expect(screen.getByText(/will keep this as .* at 40%/)).toBeOnTheScreen();
    expect(phone.control("Time 1 brightness").props.value).toBe("37");
    await phone.tap("Add segment");
    expect(screen.getByText("This controller keeps one segment.")).toBeOnTheScreen();
    await phone.tap("Save");
    await phone.wait(3000);
    expect([screen.getByText(/^Not saved/), brightnessOf(1)]).toEqual([expect.anything(), 100]);
  });
});

describe("Home", () => {
  test("draws each group's brightness", async () => {
    await installGroups(2, 2);
    await save({ "Time 1 brightness": "10" }, "Save", "Back");
    const night = (id: string) => within(screen.getByTestId(`group-${id}`)).getByRole("img");
    expect(night("g1")).toHaveAccessibleName(/at 10%/);
    expect(night("g2")).toHaveAccessibleName(/at 100%/);
  });

  test("leads from a group without a schedule to Lamp Control", async () => {
    await phone.installGroup(1);
    expect(filledButtons()).toEqual(["Set a schedule"]);
    await phone.tap("Back");
    expect(screen.getByText("0 of 1 confirmed")).toHaveStyle({ color: "#8f4f00" });
    await phone.tap("Main Street", "Set a schedule", "Save");
    await phone.wait(3000);
    expect([phone.lamp(1).mode, screen.queryByText("Set a schedule")]).toEqual(["time", null]);
  });

  test("leads with reported done, and leaves Update as I walk unfilled", async () => {
    await installGroups(2, 1);
    await phone.tap("Back", "Settings");
    const file = await phone.exportFile();
    screen.unmount();
    await phone.install(0);
    await phone.tap("Settings");
    await phone.importFile(file);
    await phone.tap("Back");
    expect(screen.getByTestId("site-status")).toHaveTextContent(/2 of 2 reported done.*Update as I walk/s);
    expect(filledButtons()).toEqual(["Scan"]);
  });

  test("goes on with a round after a restart, over every lamp", async () => {
    await installGroups(4, 2);
    await phone.set(2, { reachable: false });
    await phone.tap("Power Mode", "Low", "Stop", "Check as I walk");
    await phone.wait(6000);
    await phone.relaunch();
    expect(filledButtons()).toEqual(["Check as I walk"]);
    await phone.tap("Check as I walk");
    await phone.wait(8000);
    const tested = phone.street
      .frames()
      .flatMap(({ hwId, command }) => (command === "startTest" ? hwId : []));
    expect(tested.sort()).toEqual([1, 3, 4].map(mac));
  });

  test("forgets a search when a lamp is bound", async () => {
    await phone.install(2);
    await phone.bind(1);
    phone.type("Search", "quay");
    await phone.bind(2);
    expect(screen.getByTestId(`device-${mac(2)}`)).toBeOnTheScreen();
  });
});
