import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";

import { App } from "../../src/App";
import { processStartup } from "../../src/Assembly/useStartup";
import type { LampSetup } from "../../src/Simulator/SimulatedLamp";
import type { Street } from "../../src/Simulator/Street";
import { phoneFiles } from "./fakeFiles";
import { mac, range } from "./samples";

/** The whole app on the simulator and Jest's fake timers, used through its screens. */
export const phone = {
  get street() {
    return (globalThis as unknown as { street: Street }).street;
  },

  async install(lamps: number) {
    await AsyncStorage.clear();
    await phone.launch();
    await act(async () => phone.street.load(range(lamps).map((n) => ({ hwId: mac(n) }))));
  },

  /** A new process: the engine and every timer of the last launch die with it. */
  async launch() {
    // Clearing the timers also sets the fake date back.
    const now = Date.now();
    jest.clearAllTimers();
    jest.advanceTimersByTime(now - Date.now());
    processStartup.setState(undefined, true);
    render(<App />);
    await phone.wait(50);
  },

  async relaunch() {
    screen.unmount();
    await phone.launch();
  },

  /** Takes up another phone on the same street, a new one unless its data is given. Gives this one's data. */
  async changeTo(data: [string, string][] = []) {
    await phone.wait(500);
    screen.unmount();
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("simulated-lamps:"));
    const own = (await AsyncStorage.multiGet(keys)) as [string, string][];
    await AsyncStorage.multiRemove(keys);
    for (const [key, value] of data) await AsyncStorage.setItem(key, value);
    await phone.launch();
    return own;
  },

  async wait(ms: number) {
    for (let left = ms; left > 0; left -= 500)
      await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 500)));
  },

  /** A lamp's row has no label, so that a screen reader says all of its text. */
  control: (name: string) => screen.queryAllByLabelText(name).at(-1) ?? screen.getByText(name),

  async tap(...names: string[]) {
    for (const name of names) {
      await act(async () => void fireEvent.press(phone.control(name)));
      await phone.wait(50);
    }
  },

  async tapText(text: string) {
    await act(async () => void fireEvent.press(screen.getByText(text)));
    await phone.wait(50);
  },

  type: (name: string, text: string) => fireEvent.changeText(phone.control(name), text),

  set: (n: number, change: Partial<LampSetup>) => act(async () => phone.street.set(mac(n), change)),

  lamp: (n: number) => phone.street.lamp(mac(n)),

  /** Names a new group or picks one, or else leaves the suggested one. */
  async bind(n: number, newGroup?: string, group?: string) {
    await phone.tap("Scan");
    await phone.wait(1300);
    await act(
      async () => void fireEvent.press(within(screen.getByTestId(`found-${mac(n)}`)).getByText("SLC-200")),
    );
    await phone.wait(2000);
    phone.type("Name", `Pole ${n}`);
    if (newGroup) {
      await phone.tap("New group");
      phone.type("Group name", newGroup);
    }
    await phone.tap(...(group ? [group] : []), "Save");
    await phone.wait(3500);
  },

  /** Ends on the page of a group that has them all. */
  async installGroup(lamps: number) {
    await phone.install(lamps);
    for (const n of range(lamps)) await phone.bind(n, n === 1 ? "Main Street" : undefined);
    await phone.tapText("Main Street");
  },

  /** Ends on the page of the one, ungrouped lamp. */
  async installLamp() {
    await phone.install(1);
    await phone.bind(1);
    await phone.tap("Pole 1");
  },

  async exportFile() {
    await phone.tap("Export config");
    return phoneFiles.shared.at(-1)!;
  },

  async importFile(file: string | Uint8Array) {
    phoneFiles.toPick = Buffer.from(file);
    await phone.tap("Import config");
  },
};
