import { expect, test, type Browser } from "@playwright/test";

import type { Street } from "../../src/Simulator/Street";
import { Installer, pole, streetFile } from "./Installer";

declare const street: Street;

const POLES = [1, 2, 3, 4];

async function newPhone(browser: Browser) {
  const context = await browser.newContext({ viewport: { width: 360, height: 640 } });
  return Installer.arrive(await context.newPage());
}

/** Each page simulates its own street, so the lamps are handed on as they are. */
async function goToStreet(arriving: Installer, leaving: Installer) {
  const saved = await leaving.page.evaluate(() => ({ ...street.save(), frames: [] }));
  await arriving.page.evaluate((given) => street.restore(given), saved);
}

async function withSettings<T>(user: Installer, action: () => Promise<T>) {
  await user.tap("Settings");
  const result = await action();
  await user.tap("Back");
  return result;
}

const exportOf = (user: Installer) => withSettings(user, () => user.exportFile());

function importInto(user: Installer, file: string, outcome: RegExp, ...answers: string[]) {
  return withSettings(user, async () => {
    await user.importFile(file);
    await user.tap(...answers);
    await expect(user.text(outcome)).toBeVisible();
  });
}

async function setStreet(user: Installer, name: string, mode: string) {
  await user.openGroup(name);
  await user.tap("Lamp Control", mode, "Save");
  await expect(user.byId("group-status")).toContainText("2 of 2 confirmed");
  await expect(user.control("Stop")).toBeHidden();
  await user.tap("Back");
}

test("the office and two installers trade files, and nobody's work is lost or done twice", async ({
  browser,
}) => {
  const [office, first, second] = [await newPhone(browser), await newPhone(browser), await newPhone(browser)];
  await office.loadStreet([]);
  const site = JSON.parse(streetFile(4, ["Harbour Road", "Old Town"]));
  for (const device of site.devices.slice(2)) device.groupId = "g1";
  await importInto(office, JSON.stringify(site), /^Imported 2 groups and 4 lamps/);
  const plan = await exportOf(office);
  for (const installer of [first, second])
    await importInto(installer, plan, /^Imported 2 groups and 4 lamps/);

  await test.step("the office renames a pole while each installer sets a street", async () => {
    await office.openGroup("Harbour Road");
    await office.openMember(1);
    await office.tap("Rename");
    await office.control("Name").fill("Gate");
    await office.tap("Save", "Back", "Back");
    await first.loadStreet(POLES.map((n) => ({ hwId: pole(n), zeroCurrent: n === 2 })));
    await setStreet(first, "Harbour Road", "Photo");
    await goToStreet(second, first);
    await setStreet(second, "Old Town", "Time");
  });

  await test.step("the second also checks the first's street, and finds a dark lamp", async () => {
    await second.tap("Check as I walk");
    await expect(second.text(/1 needs a visit/)).toBeVisible();
    await expect(second.control("Stop")).toBeHidden();
    expect((await second.lamp(1)).mode).toBe("photo");
  });

  await test.step("the office takes the newer of both files", async () => {
    await importInto(office, await exportOf(second), /1 needs a visit: Pole 2/, "Take the newer of all");
    await importInto(office, await exportOf(first), /reports 2 lamps as done/, "Take the newer of all");
    await expect(office.byId("site-status")).toContainText("4 of 4 reported done");
  });

  await test.step("its file gives the first installer everything, and no lamp is written again", async () => {
    await importInto(first, await exportOf(office), /Old Town, Gate/, "Take the newer of all");
    await goToStreet(first, second);
    await first.tap("Update as I walk");
    for (const name of ["Harbour Road", "Old Town"])
      await expect(first.byId(/^group-/).filter({ hasText: name })).toContainText("2 of 2 confirmed");
    for (const n of POLES) {
      expect((await first.framesTo(n)).filter((command) => !command.startsWith("read"))).toEqual([]);
      expect((await first.lamp(n)).mode).toBe(n <= 2 ? "photo" : "time");
    }
  });
  expect([office, first, second].flatMap((user) => user.complaints)).toEqual([]);
});

test("each of an import's questions starts at its top", async ({ browser }) => {
  const user = await newPhone(browser);
  await user.page.setViewportSize({ width: 360, height: 300 });
  await importInto(user, streetFile(2), /^Imported/);
  await user.tap("Settings");
  await user.importFile(streetFile(2).replaceAll("Pole", "Mast"));
  await user.control("Cancel import").scrollIntoViewIfNeeded();
  await expect(user.text("Pole 1 (1 of 2)")).not.toBeInViewport({ ratio: 1 });
  await user.tap("Skip");
  await expect(user.text("Pole 2 (2 of 2)")).toBeInViewport({ ratio: 1 });
});
