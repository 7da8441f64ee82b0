import { readFile, writeFile } from "node:fs/promises";

import { test } from "@playwright/test";

import { Installer } from "./Installer";
import { tour } from "./tour";

/** Each picture is a strip of screens. */
const STRIPS = {
  overview: ["home", "group", "round", "needs-visit"],
  binding: ["empty", "scan", "add-lamp", "scan-next"],
  schedules: ["time", "also-apply", "earlier", "power"],
  moves: ["mesh", "move-lamps", "walk", "finish"],
  groups: ["group-clocks", "group-data", "group-test", "log"],
  lamp: ["lamp", "clock", "test", "data"],
  settings: ["search", "settings", "conflict", "damage"],
};

for (const colorScheme of ["dark", "light"] as const) {
  test(`${colorScheme} pictures`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    const shots = new Map<string, string>();
    await tour(await Installer.arrive(page), async (screen) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(400);
      shots.set(screen, (await page.screenshot()).toString("base64"));
    });
    await page.goto("about:blank");
    await page.setViewportSize({ width: 4 * 390 + 3 * 16, height: 844 });
    for (const [name, screens] of Object.entries(STRIPS)) {
      const images = screens.map(
        (screen) => `<img style="border-radius:18px" src="data:image/png;base64,${shots.get(screen)}">`,
      );
      await page.setContent(`<body style="margin:0;display:flex;gap:16px">${images.join("")}</body>`);
      await page.screenshot({ path: `docs/media/${name}-${colorScheme}.png`, omitBackground: true });
    }
  });
}

test("app icon and splash", async ({ page }) => {
  const drawing = await readFile("assets/lamp.svg", "utf8");
  await page.setViewportSize({ width: 1024, height: 1024 });
  await page.setContent(`<body style="margin:0;overflow:hidden">${drawing}</body>`);
  await writeFile("assets/lamp.png", await page.screenshot({ omitBackground: true }));
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:#141414"><div style="scale:1.5">${drawing}</div></body>`,
  );
  await writeFile("assets/icon.png", await page.screenshot());
});
