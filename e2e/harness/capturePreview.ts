import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import type { Size } from "../../src/geometry/types";
import type { PreviewRequest } from "./previewRequest";

/** Reanimated starts a mapper in one frame and propagates its value in the following ones. */
const SETTLE_FRAME_COUNT = 3;

/** Loads the harness from the page's base URL, unless `page` already shows it. */
export async function openHarness(page: Page): Promise<void> {
  const isHarnessReady = (): boolean => "renderPreview" in window;
  if (await page.evaluate(isHarnessReady)) return;
  await page.goto("/");
  await page.waitForFunction(isHarnessReady);
}

/** Shows `request` in the harness and waits until its animated values are applied. */
export async function showPreview(page: Page, request: PreviewRequest): Promise<void> {
  await openHarness(page);
  await page.evaluate(
    async ({ request, frameCount }) => {
      await window.renderPreview(request);
      for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
    },
    { request, frameCount: SETTLE_FRAME_COUNT },
  );
}

/** Returns the device pixels of the area of `size` dp at the page's top left corner. */
export async function captureScreen(page: Page, size: Size): Promise<PNG> {
  const density = await page.evaluate(() => window.devicePixelRatio);
  // A screenshot's clip is in whole dp, so the image is cropped to device pixels afterwards.
  const clip = { x: 0, y: 0, width: Math.ceil(size.width), height: Math.ceil(size.height) };
  const screenshot = PNG.sync.read(await page.screenshot({ clip, fullPage: true }));
  const image = new PNG({
    width: Math.round(size.width * density),
    height: Math.round(size.height * density),
  });
  PNG.bitblt(screenshot, image, 0, 0, image.width, image.height);
  return image;
}

/** Returns the preview for `request` on black, in device pixels. */
export async function capturePreview(page: Page, request: PreviewRequest): Promise<PNG> {
  await showPreview(page, request);
  return captureScreen(page, request.size);
}
