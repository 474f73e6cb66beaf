import { expect } from "@playwright/test";

import { createLook } from "../../test/looks";
import { test } from "./fixtures";
import { pauseClock } from "./pauseClock";

test("a look saved as Night has the same settings after a reload", async ({ app, page }) => {
  const readSettings = () =>
    page
      .getByRole("slider")
      .or(page.getByRole("radio", { checked: true }))
      .allInnerTexts();
  await app.launchApp();
  await app.pressButton("Editor");
  await app.getControl("radio", "Twin").click();
  await app.dragSlider("Thickness", 0.8);
  const expectedSettings = await readSettings();
  await app.pressButton("Save as new");
  await page.getByRole("textbox").fill("Night");
  await app.pressButton("Save");
  await expect(page.getByText("Saved “Night”")).toBeVisible();

  await page.reload();

  await app.pressButton("Looks");
  await expect(app.getControl("radio", "Night")).toBeChecked();
  await app.pressButton("Back");
  await app.pressButton("Editor");
  await expect.poll(readSettings).toEqual(expectedSettings);
});

test("rotating keeps the draft, the open sheet and the typed name", async ({ app, page }) => {
  await app.launchApp({ path: "/editor" });
  await app.getControl("radio", "Flow").click();
  await app.pressButton("Save as new");
  await page.getByRole("textbox").fill("🌊 Tide");

  await page.setViewportSize({ width: 915, height: 412 });
  await app.pressButton("Save");

  await expect(app.getControl("slider", "Active look")).toContainText("🌊 Tide");
  await expect(app.getControl("radio", "Flow")).toBeChecked();
});

test("a double tap on Apply does not press Home's Editor button below it", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launchApp();
  const { x, y } = await app.getPoint(app.getControl("button", "Editor"), 0.5, 0.85);
  await app.pressButton("Editor");
  await app.getControl("button", "Apply").hover();
  await pauseClock(page);

  await page.mouse.click(x, y);
  await page.clock.runFor(150);
  await page.mouse.click(x, y);
  await page.clock.runFor(500);

  await expect(app.getControl("slider", "Active look")).toBeVisible();
});

test("a double tap on Delete does not confirm the deletion", async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp({ path: "/looks", looks: [createLook({ name: "Night" })] });
  await app.pressButton("More options for Night");
  const { x, y } = await app.getPoint(app.getControl("button", "Delete"), 0.8);
  await pauseClock(page);

  await page.mouse.click(x, y);
  await page.clock.runFor(280);
  await page.mouse.click(x, y);
  await page.clock.runFor(1000);

  await expect(app.getControl("heading", "Delete “Night”?")).toBeVisible();
});

test("a tap on the backdrop closes a sheet and returns the screen", async ({ app }) => {
  await app.launchApp({ path: "/looks" });
  await app.pressButton("More options for Ember");

  await app.pressButton("Close");

  await app.getControl("radio", "Frost").click();
  await expect(app.getControl("radio", "Frost")).toBeChecked();
});

for (const delayMs of [0, 20, 120]) {
  test(`Back ${delayMs} ms after a sheet opens leaves no sheet behind`, async ({ app, page }) => {
    await page.clock.install();
    await app.launchApp({ path: "/looks" });
    await pauseClock(page);
    await app.pressButton("More options for Ember");
    await page.clock.runFor(delayMs);

    await page.keyboard.press("Escape");
    await page.clock.resume();

    await expect(page.getByText("Duplicate")).toBeHidden();
  });
}

test("a swipe down closes a sheet", async ({ app, page }) => {
  await app.launchApp({ path: "/looks" });
  await app.pressButton("More options for Ember");

  await app.startDrag(app.getControl("heading", "Ember"), { x: 0, y: 130 });
  await page.mouse.up();

  await expect(page.getByText("Duplicate")).toBeHidden();
});

test("granting the permission replaces the preview with the overlay", async ({ app, page }) => {
  await app.launchApp();

  await app.getControl("switch", "Light everywhere").click();
  await app.getControl("switch", "Draw over apps").click();
  await app.pressButton("Return to Rimlight");

  await expect(page.getByTestId("overlay-window").getByTestId("edge-preview")).toHaveCount(1);
  await expect(page.getByTestId("edge-preview")).toHaveCount(1);
});
