import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { Installer } from "./Installer";
import { tour } from "./tour";

for (const [colorScheme, width, height] of [
  ["light", 320, 568],
  ["dark", 320, 568],
  ["dark", 390, 844],
] as const) {
  test(`every screen is accessible and fits, ${colorScheme} at ${width} wide, and no request leaves the page`, async ({
    page,
  }, info) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    const user = await Installer.arrive(page);
    await tour(user, async (screen) => {
      await page.screenshot({ path: info.outputPath(`${screen}.png`) });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      expect
        .soft(
          serious.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${screen} ${id}: ${html.slice(0, 200)}`),
          ),
        )
        .toEqual([]);

      const misfits = await page
        .locator("button, input, [role=radio], [role=checkbox], [role=tab]")
        .evaluateAll((controls) =>
          controls.flatMap((control) => {
            const { width, height, left, right } = control.getBoundingClientRect();
            const scrollsSideways = (element: Element | null): boolean =>
              element !== null &&
              (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
            const isInside = (left >= 0 && right <= innerWidth + 0.5) || scrollsSideways(control);
            const fits = width >= 47.5 && height >= 47.5 && isInside;
            return width === 0 || fits ? [] : control.getAttribute("aria-label");
          }),
        );
      expect.soft(misfits, `controls of ${screen} that are clipped or under 48 px`).toEqual([]);
    });
    expect(user.complaints).toEqual([]);
  });
}
