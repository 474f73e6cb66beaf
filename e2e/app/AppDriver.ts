import { expect, type Locator, type Page } from "@playwright/test";

import type { FakeDeviceState } from "../../dev/FakeOverlay";
import type { Look } from "../../src/look/look";
import type { AppState } from "../../src/storage/appState";

const STABILITY_DELAY_MS = 250;

export type LaunchOptions = {
  path?: string;
  /** A string is stored as it is. */
  looks?: Look[] | string;
  appState?: Partial<AppState>;
};

/** Operates the dev entry in Chromium as a user would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launchApp({ path = "/", looks, appState }: LaunchOptions = {}): Promise<void> {
    const storedValues = {
      "looks.v1": typeof looks === "string" ? looks : JSON.stringify(looks),
      "appstate.v1": JSON.stringify(appState),
    };
    await this.page.goto("/metadata.json");
    await this.page.evaluate((values) => {
      localStorage.clear();
      for (const [key, value] of Object.entries(values)) {
        if (value !== undefined) localStorage.setItem(key, value);
      }
    }, storedValues);
    await this.page.goto(path);
    await this.waitUntilInteractive();
  }

  /** A screen or sheet ignores touches for a moment after it appears. */
  async waitUntilInteractive(): Promise<void> {
    await this.page.getByRole("button").first().click({ trial: true });
  }

  getControl(role: Parameters<Page["getByRole"]>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getControl("button", name).click();
  }

  /** Returns the point at the given fractions of the width and height of `locator`, scrolled into view. */
  async getPoint(
    locator: Locator,
    xFraction: number = 0.5,
    yFraction: number = 0.5,
  ): Promise<{ x: number; y: number }> {
    // `hover` can succeed before a sheet starts to slide, so the position must also stay constant.
    await expect(async () => {
      await locator.hover();
      const initialBox = await locator.boundingBox();
      await this.page.waitForTimeout(STABILITY_DELAY_MS);
      expect(await locator.boundingBox()).toEqual(initialBox);
      expect(await locator.evaluate((element) => element.matches(":hover"))).toBe(true);
    }).toPass();
    const box = await locator.boundingBox();
    if (box === null) throw new Error(`${locator.toString()} is not visible`);
    return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
  }

  /** Presses the center of `locator` and moves by `offset` without releasing. */
  async startDrag(locator: Locator, offset: { x: number; y: number }): Promise<void> {
    const { x, y } = await this.getPoint(locator);
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + offset.x, y + offset.y, { steps: 12 });
  }

  /** Drags the slider named `name` from its middle to `fraction` of its width. */
  async dragSlider(name: string, fraction: number, stepCount: number = 12): Promise<void> {
    const slider = this.getControl("slider", name);
    const start = await this.getPoint(slider, 0.5, 0.7);
    const end = await this.getPoint(slider, fraction, 0.7);
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(end.x, end.y, { steps: stepCount });
    await this.page.mouse.up();
  }

  async setDeviceState(state: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate((patch) => window.fakeOverlay.device.setState(patch), state);
  }

  async failStorageWrites(): Promise<void> {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = (key) => {
        throw new Error(`Injected failure of setItem("${key}")`);
      };
    });
  }
}
