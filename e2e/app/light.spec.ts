import { expect, type Page } from "@playwright/test";

import { findBrightestSample, findHead, measureHeadAdvance, sampleEdge } from "./edgePixels";
import { FRAME_FLUSH_MS, pauseClock } from "./pauseClock";
import { test } from "./fixtures";

// Time is simulated, so no result depends on the machine's speed.
const COMET_TAIL_LAP_MS = 4000;
const HALO_DEPTH = 7;

test.beforeEach(({ page }) => page.clock.install());

async function findTwinHeads(page: Page) {
  const samples = await sampleEdge(page);
  return {
    right: findBrightestSample(samples.filter(({ position }) => position < 0.5)).position,
    left: findBrightestSample(samples.filter(({ position }) => position > 0.5)).position,
  };
}

function expectPosition(position: number, expectedPosition: number) {
  expect(Math.abs(position - expectedPosition)).toBeLessThan(0.02);
}

test("a fresh install shows Comet tail's gold head on the edge", async ({ app, page }) => {
  await app.launchApp();

  const { red, green, blue } = await findHead(page);

  expect(Math.hypot(red - 0xff, green - 0xc5, blue - 0x3d)).toBeLessThan(12);
});

test("Comet tail's head laps clockwise", async ({ app, page }) => {
  await app.launchApp();
  await pauseClock(page);

  expectPosition(
    await measureHeadAdvance(page, () => page.clock.runFor(COMET_TAIL_LAP_MS / 4)),
    0.25,
  );
});

test("Twin's two heads leave the top center and meet at the bottom center", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.getControl("radio", "Twin").click();
  await expect(app.getControl("radio", "Twin")).toBeChecked();
  await pauseClock(page);
  let position = (await findTwinHeads(page)).right - 0.5;

  for (const expectedPosition of [0.03, 0.25, 0.47]) {
    await page.clock.runFor(Math.round((expectedPosition - position) * COMET_TAIL_LAP_MS));
    position = expectedPosition;

    const { right, left } = await findTwinHeads(page);
    expectPosition(right, expectedPosition);
    expectPosition(left, 1 - expectedPosition);
  }
});

test("dragging the colors into reverse order makes the head violet", async ({ app, page }) => {
  await app.launchApp({ path: "/editor" });

  await app.startDrag(app.getControl("button", "Reorder colour 1"), { x: 0, y: 120 });
  await page.mouse.up();
  await expect(app.getControl("button", "Colour 3, #FFC53D")).toBeVisible();
  await app.startDrag(app.getControl("button", "Reorder colour 2"), { x: 0, y: -60 });
  await page.mouse.up();

  await expect(app.getControl("button", "Colour 2, #FFFFFF")).toBeVisible();
  await expect(async () => {
    const { red, green, blue } = await findHead(page);
    expect(Math.hypot(red - 0x8b, green - 0x5c, blue - 0xff)).toBeLessThan(12);
  }).toPass({ timeout: 10_000 });
});

for (const { speed, sliderFraction, lapMs } of [
  { speed: 10, sliderFraction: 0.98, lapMs: 1200 },
  { speed: 1, sliderFraction: 0.02, lapMs: 12_000 },
]) {
  test(`at speed ${speed} half a lap takes ${lapMs / 2} ms`, async ({ app, page }) => {
    await app.launchApp({ path: "/editor" });

    await app.dragSlider("Speed", sliderFraction);
    await pauseClock(page);

    expectPosition(await measureHeadAdvance(page, () => page.clock.runFor(lapMs / 2)), 0.5);
  });
}

test("an edit does not restart the lap", async ({ app, page }) => {
  await app.launchApp({ path: "/editor" });
  await pauseClock(page);

  const advance = await measureHeadAdvance(page, async () => {
    await app.pressButton("Remove colour 2");
    await page.clock.runFor(COMET_TAIL_LAP_MS / 10);
  });

  expectPosition(advance, 0.1);
});

test("switching the halo off leaves only the line", async ({ app, page }) => {
  const getHaloBrightness = async () =>
    findBrightestSample(await sampleEdge(page, HALO_DEPTH)).brightness;
  await app.launchApp({ path: "/editor" });
  expect(await getHaloBrightness()).toBeGreaterThan(80);

  await app.getControl("switch", "Soft halo").click();

  await expect.poll(getHaloBrightness).toBe(0);
  expect((await findHead(page)).brightness).toBeGreaterThan(240);
});

test("the light is not dimmed by an open sheet", async ({ app, page }) => {
  await app.launchApp({ path: "/editor" });

  await app.pressButton("Colour 1, #FFC53D");
  await app.getControl("button", "Done").hover();

  expect((await findHead(page)).brightness).toBeGreaterThan(240);
});

test("the preview stops while the app is in the background", async ({ app, page }) => {
  await app.launchApp();
  await pauseClock(page);

  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await page.clock.runFor(FRAME_FLUSH_MS);

  expect(await measureHeadAdvance(page, () => page.clock.runFor(1000))).toBe(0);
});
