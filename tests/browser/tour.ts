import { expect } from "@playwright/test";

import { pole, streetFile, type Installer } from "./Installer";

/** Does an installer's evening of work, and stops at every screen. */
export async function tour(user: Installer, look: (screen: string) => Promise<void>) {
  const summary = (text: string) => expect(user.byId("run-summary")).toHaveText(text);
  await look("empty");

  await user.setPhone({ permission: "denied" });
  await user.tap("Scan");
  await expect(user.control("Open settings")).toBeVisible();
  await look("denied");
  await user.setPhone({ permission: "granted" });
  await user.byId(`found-${pole(1)}`).click();
  await user.tap("New group");
  await user.control("Group name").fill("Harbour Road");
  await expect(user.text("2.4.1")).toBeVisible();
  await look("add-lamp");
  await user.tap("Save");
  for (const n of [2, 3, 4]) await user.bind(n);
  await user.tap("Scan");
  await expect(user.byId(/^found-/)).toHaveCount(5);
  await look("scan");
  await user.byId(`found-${pole(5)}`).click();
  await user.tap("No group", "Save");

  await user.openGroup("Harbour Road");
  await user.tap("Clock Sync");
  await summary("4 ok");
  await look("group-clocks");
  await user.tap("Back", "Lamp Control", "Photo");
  await look("photo");
  await user.tap("Time", "Add segment", "Add segment");
  await user.control("Time 2 hours").fill("4");
  await user.control("Time 2 brightness").fill("30");
  await user.control("Time 3 hours").fill("9");
  await user.control("Time 3 brightness").fill("170");
  await user.tap("Save");
  await look("invalid");
  await user.control("Time 3 hours").fill("2");
  await user.control("Time 3 brightness").fill("70");
  await user.control("Start time").fill("18:00");
  await look("time");
  await user.setLamp(3, { reachable: false });
  await user.tap("Save");
  await summary("3 ok · 1 timeout");
  await look("group");
  await user.byId(`member-${pole(4)}`).scrollIntoViewIfNeeded();
  await look("members");

  await user.tap("Power Mode");
  await expect(user.control("Intelligent")).toBeInViewport({ ratio: 1 });
  await look("power");
  await user.tap("Intelligent");
  await summary("3 ok · 1 timeout");
  await user.tap("Update as I walk", "Simulated street");
  await look("walk");
  await user.tap("Faults");
  await look("faults");
  await user.tap("Done", "Simulated street", "Stop", "Read Data");
  await summary("3 ok · 1 timeout");
  await look("group-data");
  await user.setLamp(4, { zeroCurrent: true });
  await user.tap("Back", "Test", "Start");
  await summary("3 ok · 1 timeout");
  await look("group-test");
  await user.tap("Back", "Command log");
  await look("log");
  await user.tap("Back", "Mesh Setting", "Remove Pole 3");
  await expect(user.control("Remove anyway")).toBeVisible();
  await look("mesh");
  await user.tap("Add lamps", "Pole 5");
  await look("add-members");
  await user.tap("Back", "Back");

  await user
    .byId(`member-${pole(2)}`)
    .getByRole("button")
    .first()
    .click();
  await look("lamp");
  await user.setLamp(2, { clockOffsetS: -302 });
  await user.tap("Clock Sync");
  await summary("1 ok");
  await look("clock");
  await user.tap("Back", "Test", "Start");
  await expect(user.byId("verdict")).toContainText("Pass");
  await look("test");
  await user.tap("Back", "Read Data");
  await summary("1 ok");
  await look("data");
  await user.tap("Back", "Move to group");
  await look("move");
  await user.tap("Back", "Unbind");
  await look("confirm");
  await user.tap("Cancel", "Back", "Back", "Settings");

  await user.importFile(streetFile(2, ["Old Town", "Ring Road North, depot to weir"]));
  await look("conflict");
  await user.tap("Apply to all", "Skip");
  await expect(user.text("Imported 2 groups")).toBeVisible();
  await look("settings");
  await user.tap("Group settings");
  await look("groups");
  await user.tap("Rename Old Town");
  await look("rename");
  await user.tap("Cancel", "Back", "User guide");
  await look("guide");
  await user.tap("Back", "Back");
  await look("home");
}
