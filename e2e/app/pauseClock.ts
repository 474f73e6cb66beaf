import type { Page } from "@playwright/test";

/** `pauseAt` needs a time that is still in the future when its command reaches the page. */
const PAUSE_LEAD_MS = 5000;

/** Covers the light's throttle and the frames in which a change reaches the page. */
export const FRAME_FLUSH_MS = 100;

/** Stops the page's clock, which `page.clock.install` must have replaced before the launch. */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  await page.clock.runFor(FRAME_FLUSH_MS);
}
