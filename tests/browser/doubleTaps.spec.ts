import { expect, test } from "@playwright/test";

import { Installer, pole, streetFile } from "./Installer";

test.use({ hasTouch: true });

// A bounce, and a slow second tap in a glove.
for (const gapMs of [40, 300]) {
  test(`a double tap ${gapMs} ms apart does one thing, on every control that changes something`, async ({
    page,
  }) => {
    const user = await Installer.arrive(page);
    user.doubleTapGapMs = gapMs;
    const summary = (text: string) => expect(user.byId("run-summary")).toHaveText(text);
    const count = async (n: number, command: string) =>
      (await user.framesTo(n)).filter((each) => each === command).length;
    let downloads = 0;
    page.on("download", () => downloads++);

    await test.step("binding", async () => {
      await user.loadStreet([1, 2, 3, 4, 5].map((n) => ({ hwId: pole(n) })));
      await user.tap("Scan", `Identify ${pole(1)}`);
      await expect(user.text("Should be lit now")).toBeVisible();
      await user.press(user.byId(`found-${pole(1)}`));
      await user.tap("No group", "Save");
      await expect(user.byId(/^device-/)).toHaveCount(1);
      await expect(user.control("Stop")).toBeHidden();
      // Identify, the tap on its row, and its check.
      expect([await count(1, "startTest"), await user.byId(/^found-/).count()]).toEqual([3, 0]);
    });

    await test.step("import and export", async () => {
      await user.tap("Settings");
      await user.importFile(streetFile(4, ["Harbour Road", "Old Town", "Quay"]));
      await user.tap("Replace");
      await expect(user.text("Imported 3 groups and 3 lamps")).toBeVisible();
      await user.importFile(streetFile(4, ["Harbour Road"]).replaceAll("Pole", "Mast"));
      await user.tap("Skip");
      await expect(user.text("(2 of 4)")).toBeVisible();
      await user.tap("Apply to all");
      await expect(user.control("Apply to all")).toBeChecked();
      await user.tap("Skip");
      await expect(user.text("No setting or status has changed")).toBeVisible();
      await user.importFile(await user.exportFile());
      await expect(user.text("No setting or status has changed")).toBeVisible();
      expect(downloads).toBe(1);
    });

    await test.step("group settings", async () => {
      await user.tap("Group settings", "Move Harbour Road down");
      await expect(user.byId(/^order-/)).toContainText(["Old Town", "Harbour Road", "Quay"]);
      await user.tap("Move Quay up", "New group");
      await user.control("Name").fill("Depot");
      await user.tap("Save", "Rename Depot");
      await user.control("Name").fill("Weir");
      await user.tap("Save", "Delete Quay", "Delete");
      await expect(user.byId(/^order-/)).toHaveText([/Old Town/, /Harbour Road/, /Weir/]);
      await user.tap("Back");
      await expect(user.control("Export config")).toBeVisible();
      await user.tap("Back", "Update as I walk");
      await summary("4 ok");
    });

    await test.step("a group's writes", async () => {
      await user.openGroup("Harbour Road");
      await user.tap("Lamp Control", "Add segment", "Add segment", "Remove Time 2");
      await expect(page.getByLabel(/^Time \d hours$/)).toHaveCount(2);
      await user.tap("Also apply to", "Weir");
      await expect(user.control("Weir")).toBeChecked();
      await user.setLamp(4, { fault: "refuse" });
      await user.tap("Save");
      await summary("3 ok · 1 failed");
      await user.tap("Retry");
      await expect.poll(() => count(4, "timeSchedule")).toBe(2);
      await summary("3 ok · 1 failed");
      await user.setLamp(4, { fault: null });
      await user.tap("Update as I walk");
      await summary("1 ok");
      await user.tap("Power Mode", "Intelligent");
      await summary("4 ok");
      await user.tap("Clock Sync", "Sync");
      await summary("4 ok");
      await user.tap("Back", "Test", "Start");
      await summary("4 ok");
      const counts = await Promise.all(
        ["timeSchedule", "powerMode", "setClock", "startTest"].map((command) => count(2, command)),
      );
      expect([counts, await count(4, "timeSchedule")]).toEqual([[1, 2, 2, 1], 3]);
    });

    await test.step("a round", async () => {
      await user.setLamp(4, { reachable: false });
      await user.tap("Back", "Check as I walk");
      await expect(user.text("3 of 4 checked")).toBeVisible();
      await user.tap("Stop");
      await user.tap("Finish", "Pole 4");
      await expect(user.control("Pole 4")).toBeChecked();
      await user.tap("Finish");
      await expect(user.byId("needs-visit")).toContainText("1 needs a visit");
      await user.tap("Share report");
      await expect.poll(() => downloads).toBe(2);
    });

    await test.step("the mesh", async () => {
      await user.tap("Mesh Setting", "Remove Pole 3", "Remove");
      await summary("1 ok");
      await user.tap("Remove Pole 4", "Remove", "Remove anyway");
      await expect(page.getByLabel(/^Remove Pole/)).toHaveCount(2);
      await user.tap("Add lamps", "Pole 3", "Add 1 lamp");
      await summary("1 ok");
      expect(await Promise.all([1, 2, 3].map((n) => count(n, "meshLeave")))).toEqual([0, 0, 1]);
      await user.tap("Back");
    });

    await test.step("one lamp", async () => {
      await user.openMember(1);
      await user.tap("Power Mode", "Low");
      await expect(user.byId("lamp-status")).toContainText("Custom");
      await user.tap("Use the group's settings");
      await expect(user.byId("lamp-status")).toContainText("Confirmed");
      await user.tap("Lamp Control", "Photo", "Save");
      await expect(user.byId("lamp-status")).toContainText("Custom");
      await user.tap("Move to group", "Weir", "Move anyway");
      await expect(user.byId("lamp-status")).toContainText("Confirmed");
      await user.tap("Replace controller");
      await user.press(user.byId(`found-${pole(5)}`));
      await user.tap("Replace");
      await expect.poll(async () => (await user.lamp(5)).meshAddress).not.toBeNull();
      await user.setLamp(5, { fault: "refuse" });
      await user.tap("Unbind", "Unbind", "Unbind anyway");
      await expect(user.byId("group-status")).toContainText("2 of 2 confirmed");
    });
    expect([downloads, user.complaints]).toEqual([2, []]);
  });
}

test("a finger that starts on a slider scrolls the form and leaves the brightness alone", async ({
  page,
}) => {
  const user = await Installer.arrive(page);
  await user.tap("Settings");
  await user.importFile(streetFile(1));
  await user.tap("Back");
  await user.openGroup("Harbour Road");
  await user.tap("Lamp Control", "Photo");
  const slider = user.control("Run time 2 dimmer");
  const { x, y, width, height } = (await slider.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const drag = async (dx: number, dy: number, fromY: number) => {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = [
        { x: x + width * 0.2 + (dx * step) / 10, y: fromY + height / 2 + (dy * step) / 10 },
      ];
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints,
      });
    }
    await page.waitForTimeout(200);
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  };
  await drag(0, -120, y);
  await expect.poll(async () => (await slider.boundingBox())!.y).toBeLessThan(y - 50);
  await expect(user.control("Run time 2 brightness")).toHaveValue("70");
  await drag(width, 0, (await slider.boundingBox())!.y);
  await expect(user.control("Run time 2 brightness")).toHaveValue("100");
});
