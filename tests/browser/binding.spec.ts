import { expect, test } from "@playwright/test";

import { Installer, pole } from "./Installer";

const POLES = [1, 2, 3, 4, 5, 6];
const FAULTS = { 3: { zeroCurrent: true }, 5: { batteryV: 10.4 } } as Record<number, object>;

test("one pass binds, schedules and checks a new street, and its report names the poles to repair", async ({
  page,
}) => {
  const user = await Installer.arrive(page);
  await user.loadStreet(POLES.map((n) => ({ hwId: pole(n), positionM: (n - 1) * 30, ...FAULTS[n] })));
  await user.setPhone({ positionM: 0 });

  await user.tap("Scan");
  await user.press(user.byId(`found-${pole(2)}`));
  await expect(user.text("Should be lit now")).toBeVisible();
  expect([(await user.lamp(1)).lit, (await user.lamp(2)).lit]).toEqual([false, true]);
  await user.tap("Back");

  for (const n of POLES) {
    await user.setPhone({ positionM: (n - 1) * 30 });
    await expect(user.byId(`found-${pole(n)}`)).toContainText("Strongest");
    await user.tap("Use strongest");
    await expect(user.text("Should be lit now")).toBeVisible();
    expect((await user.lamp(n)).lit).toBe(true);
    if (n === 1) {
      await user.control("Name").fill("007");
      await user.tap("New group");
      await user.control("Group name").fill("Harbour Road");
    }
    await user.tap("Save and next");
    if (n === 1) {
      await user.control("Time 1 brightness").fill("80");
      await user.tap("Save");
    }
    if (n === 3) await expect(page.getByRole("alert").getByText("009: Dark")).toBeVisible();
    if (n === 5) await expect(page.getByRole("alert").getByText("011: Low battery")).toBeVisible();
  }
  await expect(user.text("012: checked, no fault")).toBeVisible();
  expect(user.taps).toBe(2 * POLES.length + 5);

  const lamps = await Promise.all(POLES.map((n) => user.lamp(n)));
  expect(lamps).toMatchObject(
    POLES.map(() => ({
      mode: "time",
      time: [{ startMinute: 1080, durationMin: 720, brightness: 80 }],
      clockOffsetS: expect.closeTo(0, -1),
      meshAddress: expect.any(Number),
    })),
  );
  expect(new Set(lamps.map(({ meshAddress }) => meshAddress)).size).toBe(POLES.length);

  await user.tap("Back", "2 need a visit");
  await expect(user.byId(/^visit-/)).toHaveText([/009.*Dark/, /011.*Low battery, 10\.40 V/]);
  const rows = await user.shareReport();
  expect(rows.map((row) => [row.Pole, row.hwId, row.Result, row.Findings])).toEqual([
    ["007", pole(1), "OK", null],
    ["008", pole(2), "OK", null],
    ["009", pole(3), "Repair", "Dark"],
    ["010", pole(4), "OK", null],
    ["011", pole(5), "Repair", "Low battery"],
    ["012", pole(6), "OK", null],
  ]);
  for (const row of rows)
    expect(row).toMatchObject({
      Source: "This phone",
      Schedule: expect.stringContaining("12 h at 80%"),
      "Check date": expect.any(Date),
    });
  expect([rows[2]!["Test current amps"], rows[4]!["Battery volts"]]).toEqual([0, 10.4]);
  expect(user.complaints).toEqual([]);
});

test("the demo's spare replaces a dark pole's controller, and a check follows", async ({ page }) => {
  const user = await Installer.arrive(page);
  await user.setLamp(3, { zeroCurrent: true });
  await user.bind(3);
  await user.press(user.byId(`device-${pole(3)}`));
  await expect(user.text("Needs a visit")).toBeVisible();
  await user.tap("Replace controller");
  await user.press(user.byId(/^found-/).filter({ hasText: "Spare" }));
  await user.tap("Replace");
  await expect(user.byId("run-summary")).toHaveText("1 ok");
  await expect(user.text("Needs a visit")).toBeHidden();
  expect(await user.framesTo(99)).toContain("startTest");
});

test("a failed Refresh is seen on a small phone without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const user = await Installer.arrive(page);
  await user.bind(3);
  await user.press(user.byId(`device-${pole(3)}`));
  await user.tap("Read Data");
  await expect(user.text(/^Reading$/)).toBeVisible();
  await user.setLamp(3, { fault: "drop" });
  await user.tap("Refresh");
  await expect(user.text("Connection lost — retry")).toBeInViewport({ ratio: 1 });
  await expect(user.text("Last reading")).toBeInViewport();
});
