import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Modal } from "react-native";

import { App } from "../../src/App";
import { phoneFiles } from "../support/fakeFiles";
import { phone } from "../support/Phone";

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

test("only the latest file stays in the cache, and Settings says when it was made", async () => {
  await phone.install(0);
  phoneFiles.disk.set("file:///cache/another-library's", new Uint8Array());
  await phone.tap("Settings");
  expect(screen.getByText("Never exported from this phone")).toBeOnTheScreen();
  for (const ms of [61_000, 0, 0]) await phone.exportFile().then(() => phone.wait(ms));
  expect([...phoneFiles.disk.keys()]).toEqual([
    expect.stringContaining("another"),
    expect.stringMatching(/street-lamps-.*json$/),
  ]);
  expect(screen.getByText(/^Last file made/)).toBeOnTheScreen();
});

test("the slider has a name that the native side takes, and answers a tap on iOS", async () => {
  await phone.installGroup(1);
  await phone.tap("Lamp Control");
  expect(phone.control("Time 1 dimmer").props).toMatchObject({
    accessibilityLabel: "Time 1 dimmer",
    tapToSeek: true,
  });
  expect(
    screen.UNSAFE_root.findAll(({ props }) => props.fullScreenSwipeEnabled === false).length,
  ).toBeGreaterThan(0);
});
