import { expect, test } from "@playwright/test";

import { Installer, pole, streetFile } from "./Installer";

test("bind three lamps, write a schedule with one off, retry, and find it all after a reload", async ({
  page,
}) => {
  const user = await Installer.arrive(page);
  await user.bind(1, "Main Street");
  await user.bind(2);
  await user.bind(3);
  await user.openGroup("Main Street");
  await user.tap("Simulated street", "Faults", "Switched on", "Done", "Simulated street", "Lamp Control");
  await user.control("Start time").fill("1930");
  await user.control("Save").dblclick();
  await expect(user.byId("run-summary")).toHaveText("2 ok · 1 timeout");
  await expect(user.byId(`result-${pole(3)}`)).toContainText("timeout");
  await expect(user.byId("group-status")).toContainText("2 of 3 confirmed");
  expect((await user.lamp(3)).mode).toBeNull();

  await user.setLamp(3, { reachable: true });
  await user.tap("Retry");
  await expect(user.byId("run-summary")).toHaveText("3 ok");
  await page.reload();
  await user.openGroup("Main Street");
  await expect(user.byId("group-status")).toContainText("3 of 3 confirmed");
  for (const n of [1, 2, 3])
    expect((await user.lamp(n)).time).toEqual([{ startMinute: 1170, durationMin: 720, brightness: 100 }]);
  expect(user.complaints).toEqual([]);
});

test("move to a second phone by export and import", async ({ page, browser }) => {
  const first = await Installer.arrive(page);
  await first.bind(1, "Улица <b>Мира</b> 🌙");
  await first.openGroup("Улица");
  await first.tap("Lamp Control", "Save");
  await expect(first.byId("run-summary")).toHaveText("1 ok");
  await first.tap("Back", "Settings");
  const file = await first.exportFile();

  const second = await Installer.arrive(await (await browser.newContext()).newPage());
  await second.tap("Settings");
  await second.importFile(file.slice(0, 300));
  await expect(second.text("cut short")).toBeVisible();
  await second.importFile(`\uFEFF${file.replaceAll("\n", "\r\n")}`);
  await expect(second.text("Imported 1 group and 1 lamp")).toBeVisible();
  expect({ ...JSON.parse(await second.exportFile()), exportedAt: "" }).toEqual({
    ...JSON.parse(file),
    exportedAt: "",
  });

  await second.tap("Back");
  await second.openGroup("Улица <b>Мира</b> 🌙");
  await expect(second.byId(`member-${pole(1)}`)).toContainText(/Unsure.*from a file/);
  await second.tap("Update as I walk");
  await expect(second.byId("group-status")).toContainText("1 of 1 confirmed");
  expect((await second.lamp(1)).mode).toBe("time");
});

test("drag a group to the top", async ({ page }) => {
  const user = await Installer.arrive(page);
  await user.tap("Settings");
  await user.importFile(streetFile(0, ["North", "East", "South"]));
  await user.tap("Group settings");
  await user.control("Drag South").hover();
  await page.mouse.down();
  await expect(user.byId("order-g2")).toHaveCSS("border-top-color", "rgb(117, 90, 0)");
  const top = (await user.control("Drag North").boundingBox())!;
  await page.mouse.move(top.x + 20, top.y + 5, { steps: 30 });
  await page.mouse.up();
  await expect(user.byId(/^order-/)).toContainText(["South", "North", "East"]);
  await page.reload();
  await expect(user.byId(/^group-/)).toContainText(["South", "North", "East"]);
});
