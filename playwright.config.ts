import { defineConfig } from "@playwright/test";

import { PHONE_SIZE } from "./dev/simulatedDisplay";
import { findChromium, PHONE_DENSITY } from "./tools/chromium";

const APP_URL = "http://127.0.0.1:4171";
const HARNESS_URL = "http://127.0.0.1:4172";
const WEB_EXPORTS = [
  { directory: "build/web/app", url: APP_URL },
  { directory: "build/web/harness", url: HARNESS_URL },
];

/** These also need the Kotlin compiler. */
const PARITY_TESTS = "parity.spec.ts";

const executablePath = findChromium();
const appOptions = {
  baseURL: APP_URL,
  viewport: PHONE_SIZE,
  locale: "en-GB",
  launchOptions: { executablePath },
};
const harnessOptions = {
  baseURL: HARNESS_URL,
  // An emulated fractional deviceScaleFactor draws seams that a real display does not have.
  viewport: null,
  launchOptions: { executablePath, args: [`--force-device-scale-factor=${PHONE_DENSITY}`] },
};

export default defineConfig({
  outputDir: "build/playwright",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  webServer: WEB_EXPORTS.map(({ directory, url }) => ({
    command: `serve ${directory} --single --no-clipboard --listen tcp://${new URL(url).host}`,
    env: { NO_UPDATE_CHECK: "1" },
    url,
    reuseExistingServer: !process.env.CI,
  })),
  projects: [
    { name: "app", testDir: "e2e/app", use: appOptions },
    { name: "screenshots", testDir: "e2e/screenshots", use: appOptions },
    { name: "renderer", testDir: "e2e/renderer", testIgnore: PARITY_TESTS, use: harnessOptions },
    { name: "parity", testDir: "e2e/renderer", testMatch: PARITY_TESTS, use: harnessOptions },
  ],
});
