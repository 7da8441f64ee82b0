import { act, fireEvent, isHiddenFromAccessibility, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Modal, TextInput } from "react-native";

import { App } from "../../src/App";
import { phoneFiles } from "../support/fakeFiles";
import { android } from "../support/fakeKeepAwake";
import { phone } from "../support/Phone";
import { readWorkbook } from "../support/readWorkbook";

jest.useFakeTimers();

/** As Android calls the handlers: the last to be added goes first, until one takes the key. */
function fakeBackKey() {
  const handlers: (() => unknown)[] = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
    handlers.unshift(handler as () => unknown);
    return { remove: () => void handlers.splice(handlers.indexOf(handler as () => unknown), 1) };
  });
  return async () => {
    // A dialog is a window of its own, and gets the key before the app does.
    const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
    let isTaken = dialog !== undefined;
    await act(
      async () =>
        void (dialog ? fireEvent(dialog, "requestClose") : (isTaken = handlers.some((handler) => handler()))),
    );
    await phone.wait(50);
    return isTaken;
  };
}

test("Android's Back key closes a sheet, asks before typed changes are dropped, and leaves the app from Home", async () => {
  const pressBack = fakeBackKey();
  await phone.installGroup(1);
  await phone.tap("Power Mode");
  await pressBack();
  expect(screen.queryByLabelText("Intelligent")).toBeNull();
  await phone.tap("Lamp Control");
  phone.type("Start time", "2100");
  await pressBack();
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  await pressBack();
  expect(phone.control("Start time")).toHaveDisplayValue("2100");
  await pressBack();
  await phone.tap("Discard");
  expect([await pressBack(), await pressBack(), phone.lamp(1).mode]).toEqual([true, false, null]);
});

test("a walk goes on, on the one engine, when Android mounts the app anew", async () => {
  await phone.installGroup(1);
  await phone.tap("Lamp Control", "Save");
  await phone.wait(2500);
  await phone.set(1, { reachable: false });
  await phone.tap("Power Mode", "Low", "Stop", "Update as I walk");
  const { street } = phone;
  screen.unmount();
  render(<App />);
  await phone.set(1, { reachable: true });
  await phone.wait(3000);
  expect([phone.street === street, phone.lamp(1).powerMode]).toEqual([true, "low"]);
  expect(screen.getByTestId(/^group-/)).toHaveTextContent(/1 of 1 confirmed/);
});

test("the screen stays on in mid-walk when Android replaces the activity, and sleeps after Stop", async () => {
  await phone.installGroup(1);
  await phone.set(1, { reachable: false });
  await phone.tap("Power Mode", "Low", "Stop", "Update as I walk");
  expect(android.activity).toEqual({ keepsScreenOn: true });
  android.activity = undefined;
  screen.unmount();
  android.activity = { keepsScreenOn: false };
  render(<App />);
  await phone.wait(500);
  expect(android.activity).toEqual({ keepsScreenOn: true });
  await phone.tap("Stop");
  expect(android.activity).toEqual({ keepsScreenOn: false });
});

test("the screen stays on for as long as Scan listens", async () => {
  await phone.install(1);
  await phone.tap("Scan");
  await phone.wait(5000);
  expect(android.activity).toEqual({ keepsScreenOn: true });
  await phone.wait(12_000);
  expect(android.activity).toEqual({ keepsScreenOn: false });
  await phone.tap("Scan again", "Back");
  expect(android.activity).toEqual({ keepsScreenOn: false });
});

test("a shared file outlasts later shares for a day, and Settings says when the last was made", async () => {
  await phone.install(0);
  phoneFiles.disk.set("file:///cache/another-library's", new Uint8Array());
  await phone.tap("Settings");
  expect(screen.getByText("Never exported from this phone")).toBeOnTheScreen();
  const cacheAfterShare = async (hoursLater: number) => {
    for (const [uri, at] of phoneFiles.modifiedAt)
      phoneFiles.modifiedAt.set(uri, at - hoursLater * 3_600_000);
    await phone.exportFile();
    return [...phoneFiles.disk.keys()];
  };
  await cacheAfterShare(0);
  const [foreign, first, second] = await cacheAfterShare(0);
  const ownFile = expect.stringMatching(/\/street-lamps-[\d-]+\.json$/);
  expect([foreign, first, second]).toEqual([expect.stringContaining("another"), ownFile, ownFile]);
  const later = await cacheAfterShare(23);
  expect(later).toEqual([foreign, first, second, ownFile]);
  expect(await cacheAfterShare(2)).toEqual([foreign, later[3], ownFile]);
  expect(screen.getByText(/^Last file made/)).toBeOnTheScreen();
});

test("Share report says that it is working before it starts", async () => {
  await phone.installGroup(1);
  phoneFiles.lastShare = undefined;
  await act(async () => void fireEvent.press(phone.control("Share report")));
  expect([screen.getByText("Making the report…"), phoneFiles.lastShare]).toEqual([
    expect.anything(),
    undefined,
  ]);
  await phone.wait(1000);
  expect([screen.queryByText("Making the report…"), phoneFiles.lastShare]).toEqual([null, expect.anything()]);
});

test("the report reaches the share sheet as a whole workbook, with its type for Android and for iOS", async () => {
  await phone.installGroup(2);
  await phone.tap("Share report");
  const { bytes, ...share } = phoneFiles.lastShare!;
  expect(share).toEqual({
    uri: expect.stringMatching(/\/street-lamps-report-Main-Street-[\d-]+\.xlsx$/),
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  });
  expect(await readWorkbook(bytes)).toMatchObject([{ Pole: "Pole 1" }, { Pole: "Pole 2" }]);
});

test("the slider is hidden from screen readers beside a named field, and answers a tap on iOS", async () => {
  await phone.installGroup(1);
  await phone.tap("Lamp Control");
  const slider = screen.UNSAFE_root.findAll(({ type }) => String(type) === "RNCSlider")[0]!;
  expect([slider.props.tapToSeek, isHiddenFromAccessibility(slider)]).toEqual([true, true]);
  expect(phone.control("Time 1 brightness")).toBeOnTheScreen();
  expect(
    screen.UNSAFE_root.findAll(({ props }) => props.fullScreenSwipeEnabled === false).length,
  ).toBeGreaterThan(0);
});

test("the keyboard hides the activity bar until it goes", async () => {
  const keyboard = (event: string) =>
    act(async () => void DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 476, height: 336 } }));
  const hasBar = () => screen.queryByLabelText("Stop") !== null;
  await phone.installGroup(1);
  await phone.set(1, { reachable: false });
  await phone.tap("Power Mode", "Low", "Lamp Control");
  const field = phone.control("Start time");
  expect(hasBar()).toBe(true);
  await keyboard("keyboardDidShow");
  expect(hasBar()).toBe(false);
  // A field that was mounted anew would have lost the focus.
  expect(phone.control("Start time") === field).toBe(true);
  await keyboard("keyboardDidHide");
  expect(hasBar()).toBe(true);
});

test("a dialog's field takes the focus once its window is shown, and not before", async () => {
  await phone.installLamp();
  await phone.tap("Rename");
  const focus = jest.mocked(screen.UNSAFE_getAllByType(TextInput)[0]!.instance.focus).mockClear();
  expect(phone.control("Name").props.autoFocus).toBeUndefined();
  fireEvent(screen.UNSAFE_getByType(Modal), "show");
  expect(focus).toHaveBeenCalledTimes(1);
});

describe("a screen reader", () => {
  const said = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  /** What is said during `steps` and the 20 s after them. */
  async function heard(steps: () => Promise<unknown>) {
    said.mockClear();
    await steps();
    await phone.wait(20_000);
    // Android would say these a second time.
    expect(screen.UNSAFE_root.findAll(({ props }) => props["aria-live"])).toHaveLength(0);
    return said.mock.calls.map(([text]) => text);
  }

  test("hears a run's end once, on its page or as a toast, and not again on coming back", async () => {
    await phone.installGroup(2);
    expect(await heard(() => phone.tap("Power Mode", "Low"))).toEqual([
      "Main Street: 2 ok. Power mode write",
    ]);
    await phone.set(2, { reachable: false });
    expect(await heard(() => phone.tap("Power Mode", "High", "Back"))).toEqual([
      "Main Street: 1 ok · 1 timeout. Power mode write",
    ]);
    expect(await heard(() => phone.tapText("Main Street"))).toEqual([]);
  });

  test("hears one lamp's saved schedule, and its test's verdict", async () => {
    await phone.installLamp();
    expect(await heard(() => phone.tap("Lamp Control", "Save"))).toEqual(["Pole 1: 1 ok. Schedule write"]);
    expect(await heard(() => phone.tap("Test", "Start"))).toEqual(["Pole 1: 1 ok. Lamp test", "Pass"]);
  });

  test("hears a field's error and a refused file", async () => {
    await phone.install(0);
    await phone.tap("Settings");
    expect(await heard(() => phone.importFile("no JSON"))).toEqual([
      expect.stringMatching(/^Nothing was imported\. \w/),
    ]);
    await phone.tap("Group settings", "New group");
    const [error, ...more] = await heard(() => phone.tap("Save"));
    expect(screen.getByText(error!)).toHaveProp("role", "alert");
    expect(more).toEqual([]);
  });

  test("hears what a scan found or what stops it, and no countdown", async () => {
    await phone.install(2);
    expect(await heard(() => phone.tap("Scan"))).toEqual(["2 controllers found"]);
    await act(async () => phone.street.setPhone({ bluetooth: "off" }));
    await phone.tap("Back");
    expect(await heard(() => phone.tap("Scan"))).toEqual([expect.stringMatching(/^Bluetooth is off\. /)]);
  });
});
