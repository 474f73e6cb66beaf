import { expect, test, type Page } from "@playwright/test";

import { AppDriver } from "../app/AppDriver";
import { DETAIL_STATES, MAIN_STATES } from "./states";

const OUTPUT_DIRECTORY = "build/screenshots";
const TRANSITION_DELAY_MS = 900;
const MIN_TARGET_SIZE = 48;

const PHONE = {
  viewport: { width: 412, height: 915 },
  locale: "en-GB",
  fontScale: 1,
  states: MAIN_STATES,
};

const DEVICES = {
  phone: { ...PHONE, states: [...MAIN_STATES, ...DETAIL_STATES] },
  small: { ...PHONE, viewport: { width: 320, height: 640 } },
  landscape: { ...PHONE, viewport: { width: 915, height: 412 } },
  tablet: { ...PHONE, viewport: { width: 800, height: 1280 } },
  "tablet-landscape": { ...PHONE, viewport: { width: 1280, height: 800 } },
  german: { ...PHONE, viewport: { width: 360, height: 780 }, locale: "de-DE" },
  japanese: { ...PHONE, locale: "ja-JP" },
  "large-font": { ...PHONE, fontScale: 2 },
};

/** Returns the names of the controls that are too small to tap or extend past the window's sides. */
function findUnusableControls(page: Page) {
  const controls = page
    .getByRole("button")
    .or(page.getByRole("radio"))
    .or(page.getByRole("switch"))
    .or(page.getByRole("slider"));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => {
          const { left, right, width, height } = element.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize || left < 0 || right > innerWidth;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

for (const [deviceName, { viewport, locale, fontScale, states }] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ viewport, locale, deviceScaleFactor: 2 });

    for (const { name, path = "/", looks, appState, steps = [] } of states) {
      test(name, async ({ page }) => {
        const app = new AppDriver(page);
        await app.launchApp({
          path: `${path}?frame=off&fontScale=${fontScale}`,
          looks,
          appState: { firstRunDone: true, ...appState },
        });
        for (const runStep of steps) await runStep(app);
        await page.waitForTimeout(TRANSITION_DELAY_MS);

        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${deviceName}/${name}.png` });

        expect(await findUnusableControls(page)).toEqual([]);
      });
    }
  });
}
