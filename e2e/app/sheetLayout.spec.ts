import { expect, type Locator } from "@playwright/test";

import { test } from "./fixtures";

const KEYBOARD_HEIGHT = 260;
const NAVIGATION_BAR_HEIGHT = 24;

async function getBottom(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().bottom);
}

for (const viewport of [
  { width: 412, height: 915 },
  { width: 320, height: 640 },
]) {
  for (const { openButton, confirmButton } of [
    { openButton: "Save as new", confirmButton: "Save" },
    { openButton: "Colour 1, #FFC53D", confirmButton: "Done" },
  ]) {
    test(`at ${viewport.height} dp the keyboard covers neither the field nor ${confirmButton}`, async ({
      app,
      page,
    }) => {
      const keyboardTop = viewport.height - NAVIGATION_BAR_HEIGHT - KEYBOARD_HEIGHT;
      await page.setViewportSize(viewport);
      await app.launchApp({ path: `/editor?keyboardHeight=${KEYBOARD_HEIGHT}` });
      await app.pressButton(openButton);

      await page.getByRole("textbox").click();

      await expect
        .poll(() => getBottom(app.getControl("button", confirmButton)))
        .toBeLessThanOrEqual(keyboardTop);
      await expect(page.getByRole("textbox")).toBeInViewport({ ratio: 1 });
    });
  }
}

test("a sheet that is taller than the rotated window stays on screen", async ({ app, page }) => {
  await app.launchApp({ path: "/editor?fontScale=2" });
  await app.pressButton("Colour 1, #FFC53D");
  await app.getControl("button", "Done").hover();

  await page.setViewportSize({ width: 780, height: 360 });

  await expect(app.getControl("heading", "Head colour")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("textbox")).toBeInViewport({ ratio: 1 });
});
