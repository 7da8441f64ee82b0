import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { groupsFile } from "./groupsFile";
import { phone } from "./Phone";
import { mac, range } from "./samples";

export const member = (n: number) => screen.getByTestId(`member-${mac(n)}`);
export const summary = () => screen.getByTestId("run-summary");
export const starts = (lamps = 6) => range(lamps).map((n) => phone.lamp(n).time[0]?.startMinute);
export const brightnessOf = (n: number) => phone.lamp(n).time[0]?.brightness;
export const filledButtons = () =>
  screen
    .getAllByRole("button")
    .filter(({ props }) => StyleSheet.flatten(props.style).backgroundColor === "#ffcc00")
    .map(({ props }) => props.accessibilityLabel);

export async function importGroups(lamps: number, groups: number) {
  await phone.install(lamps);
  await phone.tap("Settings");
  await phone.importFile(groupsFile(lamps, groups));
  await phone.tap("Back");
}

/** Ends on the first group's page, with every lamp confirmed. */
export async function installGroups(lamps: number, groups: number) {
  await importGroups(lamps, groups);
  await phone.tap("Update as I walk");
  await phone.wait(3000 + 700 * lamps);
  await phone.tapText("Street 1");
}

export async function save(fields: Record<string, string>, ...taps: string[]) {
  await phone.tap("Lamp Control");
  for (const [name, text] of Object.entries(fields)) phone.type(name, text);
  await phone.tap(...taps);
  await phone.wait(5000);
}

export const festival = (answer = "Save anyway") =>
  save({ "Start time": "1600" }, "Also apply to", "All other groups", "Save", answer);

export async function dimAlone(n: number) {
  await phone.tapText(`Pole ${n}`);
  await save({ "Time 1 brightness": "20" }, "Save");
  await phone.tap("Back");
}
