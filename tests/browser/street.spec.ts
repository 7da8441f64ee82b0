import { expect, test } from "@playwright/test";

import { Installer, pole, streetFile } from "./Installer";

const poles = (count: number) => Array.from({ length: count }, (_, place) => place + 1);

async function openStreet(user: Installer, lamps: number, isSpreadOut: boolean) {
  await user.loadStreet(
    poles(lamps).map((n) => ({ hwId: pole(n), positionM: isSpreadOut ? (n - 1) * 30 : null })),
  );
  await user.tap("Settings");
  await user.importFile(streetFile(lamps));
  await user.tap("Back");
  await user.openGroup("Harbour Road");
}

test("save once, see the lamps without scrolling, walk forty poles, and end at 40 of 40", async ({
  page,
}) => {
  const user = await Installer.arrive(page);
  await openStreet(user, 40, true);
  await user.tap("Lamp Control", "Photo", "Save");
  await expect(user.byId("run-summary")).toHaveText("5 ok · 35 timeout");
  await expect(user.byId("street-drawing")).toBeInViewport({ ratio: 1 });
  await expect(user.byId(/^member-/).first()).toBeInViewport({ ratio: 1 });
  const fills = await page
    .getByRole("button")
    .filter({ visible: true })
    .evaluateAll((buttons) => buttons.map((button) => getComputedStyle(button).backgroundColor));
  expect(fills.filter((fill) => fill === "rgb(255, 204, 0)")).toHaveLength(1);

  await user.tap("Update as I walk", "Simulated street");
  for (let confirmed = 5; confirmed <= 40; confirmed += 5) {
    await expect(user.byId("group-status")).toContainText(`${confirmed} of 40 confirmed`);
    await user.tap(...Array(5).fill("Walk to the next pole"));
  }
  await expect(user.byId("run-summary")).toHaveText("35 ok");
  for (const n of poles(40)) expect(await user.lamp(n)).toMatchObject({ mode: "photo", powerMode: "medium" });
  expect(user.complaints).toEqual([]);
});

test("after a partial write and with a pole to repair, a small phone has two whole lamps in view", async ({
  page,
}, info) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const user = await Installer.arrive(page);
  await openStreet(user, 12, true);
  await user.setLamp(2, { zeroCurrent: true });
  await user.tap("Check as I walk");
  await expect(user.text("5 of 12 checked")).toBeVisible();
  await user.tap("Finish", "Finish", "Lamp Control", "Photo", "Save");
  await expect(user.byId("run-summary")).toHaveText("5 ok · 7 timeout");
  await page.screenshot({ path: info.outputPath("group.png") });
  await expect(user.byId("needs-visit")).toBeInViewport({ ratio: 1 });
  for (const n of [2, 6]) await expect(user.byId(`member-${pole(n)}`)).toBeInViewport({ ratio: 1 });
});

test("the Power Mode sheet is still there after Cancel on its question", async ({ page }) => {
  const user = await Installer.arrive(page);
  await openStreet(user, 1, false);
  await user.openMember(1);
  await user.tap("Power Mode", "Low", "Back", "Power Mode", "High", "Cancel", "Intelligent", "Save anyway");
  await expect.poll(async () => (await user.lamp(1)).powerMode).toBe("intelligent");
});

test("the list stays put when a write ends during a walk", async ({ page }) => {
  const user = await Installer.arrive(page);
  await openStreet(user, 20, true);
  await user.tap("Update as I walk", "Power Mode", "Low");
  await user.byId(`member-${pole(14)}`).scrollIntoViewIfNeeded();
  await expect(user.text("and 1 more")).toBeHidden();
  await expect(user.byId("street-drawing")).not.toBeInViewport();
});

test("of six confirmed lamps, two changed by another phone read Changed and one that was reset is restored", async ({
  page,
}) => {
  const user = await Installer.arrive(page);
  await openStreet(user, 6, false);
  await user.tap("Lamp Control", "Save");
  await expect(user.byId("group-status")).toContainText("6 of 6 confirmed");
  await expect(user.control("Stop")).toBeHidden();
  await user.alterLamp(2, { powerMode: "low" });
  await user.alterLamp(3, { mode: "time", time: [{ startMinute: 1200, durationMin: 60, brightness: 10 }] });
  await user.resetLamp(5);

  await user.tap("Read Data");
  await expect(user.byId("run-summary")).toHaveText("6 ok");
  await user.tap("Back");
  await expect(user.byId("group-status")).toContainText("3 of 6 confirmed");
  await expect(user.byId(`member-${pole(5)}`)).toContainText(/Waiting.*Was reset/);
  await expect(user.byId(`result-${pole(5)}`)).toBeHidden();
  await user.tap("Update as I walk");
  await expect(user.byId("group-status")).toContainText("4 of 6 confirmed");
  for (const n of [2, 3])
    await expect(user.byId(`member-${pole(n)}`)).toContainText(/Changed.*Changed elsewhere/);
  expect(await Promise.all([2, 3, 5].map((n) => user.lamp(n)))).toMatchObject([
    { powerMode: "low" },
    { time: [{ brightness: 10 }] },
    {
      powerMode: "medium",
      time: [{ startMinute: 1080, durationMin: 720 }],
      clockOffsetS: expect.closeTo(0, -1),
    },
  ]);
});

test("the README's round finds the demo's three faults, across a reload, and gives a report", async ({
  page,
}) => {
  const user = await Installer.arrive(page);
  await user.tap("Simulated street", "Add all lamps", "Check as I walk");
  await expect(user.text("5 of 12 checked")).toBeVisible();
  await page.reload();
  await user.tap("Check as I walk", "Simulated street");
  for (const checked of [9, 11]) {
    await user.tap(...Array(5).fill("Walk to the next pole"));
    await expect(user.text(`${checked} of 12 checked`)).toBeVisible();
  }
  await user.tap("Finish", "Finish", "3 need a visit");
  await expect(user.byId(/^visit-/)).toHaveText([
    /Pole 5.*Low battery, 10\.40 V/,
    /Pole 7.*Dark/,
    /Pole 10.*Not answering/,
  ]);
  const rows = await user.shareReport();
  expect([rows.length, rows[6], user.complaints]).toEqual([
    12,
    expect.objectContaining({ Result: "Repair", Pole: "Pole 7", Findings: "Dark", Verdict: "Fail" }),
    [],
  ]);
});

test("the report's notice is in full view before the work begins", async ({ page }) => {
  const user = await Installer.arrive(page);
  await user.tap("Simulated street", "Add all lamps");
  await page.evaluate(`window.CompressionStream = class extends CompressionStream {
    constructor(format) {
      super(format);
      const toast = document.querySelector('[data-testid="toastAnimatedContainer"]');
      window.atFirstWork ??= [toast.textContent, getComputedStyle(toast).opacity];
    }
  }; 0`);
  await user.shareReport();
  expect(await page.evaluate("atFirstWork")).toEqual([expect.stringContaining("Making the report"), "1"]);
});

test("a round survives Stop and a restart, and an early Finish lists only the pole that was walked past", async ({
  page,
}) => {
  const user = await Installer.arrive(page);
  await openStreet(user, 40, true);
  await user.setLamp(3, { reachable: false });
  await user.setLamp(7, { zeroCurrent: true });
  await user.tap("Check as I walk");
  await expect(user.text(/^4 of 40 checked since \d+ \w+$/)).toBeVisible();
  await user.tap("Stop");
  await expect(user.byId("needs-visit")).toBeHidden();

  await page.reload();
  await user.openGroup("Harbour Road");
  await expect(user.text("4 of 40 checked")).toBeVisible();
  await user.setPhone({ positionM: 120 });
  await user.tap("Check as I walk");
  await expect.poll(() => user.framesTo(7)).toContain("readTest");
  // The dark lamp's test is still under way.
  await user.tap("Finish");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/Pole 3/]);
  await expect(page.getByRole("checkbox").first()).toBeChecked();
  await user.tap("Finish");
  await expect(user.byId("needs-visit")).toContainText("2 need a visit");
  await expect(user.byId("round-status")).toBeHidden();
  await user.tap("2 need a visit");
  await expect(user.byId(/^visit-/)).toHaveText([/Pole 3.*Not answering/, /Pole 7.*Dark/]);
  const rows = await user.shareReport();
  expect(rows.filter(({ Result }) => Result === "Repair").map(({ Pole }) => Pole)).toEqual([
    "Pole 3",
    "Pole 7",
  ]);
  expect((await user.framesTo(4)).filter((command) => command === "startTest")).toHaveLength(1);
  expect(user.complaints).toEqual([]);
});

test("Finish asks about a thousand unchecked lamps with its buttons in view", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const user = await Installer.arrive(page);
  await openStreet(user, 1000, true);
  await user.tap("Check as I walk");
  await expect(user.text("5 of 1000 checked")).toBeVisible();
  await user.tap("Finish");
  for (const name of ["Pole 6", "Back", "Finish"])
    await expect(user.control(name)).toBeInViewport({ ratio: 1 });
  await user.tap("Pole 6", "Finish");
  await expect(user.byId("needs-visit")).toContainText("1 needs a visit");
});

test("a lamp's page says why its Save cannot be sent from a small phone whose permission is denied", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const user = await Installer.arrive(page);
  await openStreet(user, 1, false);
  await user.setPhone({ permission: "denied" });
  await user.openMember(1);
  await user.tap("Lamp Control", "Photo", "Save");
  await expect(user.control("Open settings")).toBeVisible();
  await user.setPhone({ permission: "granted" });
  await expect(user.byId("run-summary")).toHaveText("1 ok");
  expect((await user.lamp(1)).mode).toBe("photo");
});
