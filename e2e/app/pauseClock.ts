import type { Page } from "@playwright/test";

/** Stops the page's clock, which `page.clock.install` must have replaced before the launch. */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}
