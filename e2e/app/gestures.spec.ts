import { expect } from "@playwright/test";

import type { AppDriver } from "./AppDriver";
import { pauseClock } from "./pauseClock";
import { test } from "./fixtures";

async function dragThicknessByTouch(app: AppDriver, offset: { x: number; y: number }) {
  const { x, y } = await app.getPoint(app.getControl("slider", "Thickness"), 0.5, 0.7);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    const touchPoints = [{ x: x + offset.x * fraction, y: y + offset.y * fraction }];
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

for (const { offsetX, expectedName } of [
  { offsetX: -140, expectedName: "Ember" },
  { offsetX: 140, expectedName: "Voltage" },
]) {
  test(`a swipe of ${offsetX} dp on Home activates ${expectedName}`, async ({ app, page }) => {
    await page.clock.install();
    await app.launchApp();
    // With the clock paused, a slow machine cannot turn the swipe into a hold.
    await pauseClock(page);
    const activeLook = app.getControl("slider", "Active look");

    await app.startDrag(activeLook, { x: offsetX, y: 0 });
    await page.mouse.up();
    await page.clock.resume();

    await expect(activeLook).toContainText(expectedName);
  });
}

test("holding Home shows the launcher until the release", async ({ app, page }) => {
  await app.launchApp();
  const launcher = app.getControl("button", "Close the home screen preview");

  await app.startDrag(app.getControl("slider", "Active look"), { x: 0, y: 0 });
  await expect(launcher).toBeVisible();
  await page.mouse.up();

  await expect(launcher).toBeHidden();
});

test("dragging the picker's square changes the hex code", async ({ app, page }) => {
  await app.launchApp({ path: "/editor" });
  await app.pressButton("Colour 1, #FFC53D");

  await app.startDrag(page.getByLabel("Hue and saturation"), { x: -200, y: -150 });

  await expect(page.getByRole("textbox")).toHaveValue("#FF0000");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a vertical drag on a slider scrolls the page and keeps the value", async ({ app }) => {
    await app.launchApp({ path: "/editor" });

    await dragThicknessByTouch(app, { x: 10, y: -300 });

    await expect(app.getControl("radio", "Comet")).not.toBeInViewport();
    await expect(app.getControl("slider", "Thickness")).toHaveAttribute("aria-valuetext", "3 dp");
  });

  test("a horizontal drag on a slider changes the value and does not scroll", async ({ app }) => {
    await app.launchApp({ path: "/editor" });

    await dragThicknessByTouch(app, { x: 180, y: -25 });

    await expect(app.getControl("slider", "Thickness")).toHaveAttribute("aria-valuetext", "12 dp");
    await expect(app.getControl("radio", "Comet")).toBeInViewport({ ratio: 1 });
  });
});
