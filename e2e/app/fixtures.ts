import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";

/** The web build of @gorhom/bottom-sheet logs this for every scroll view. */
const IGNORED_LIBRARY_MESSAGE = "could not find scrollable ref!";

/** Provides `app`, and fails a test during which the page logs an error or warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const messages: string[] = [];
    page.on("pageerror", (error) => messages.push(error.message));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) messages.push(message.text());
    });
    await provideFixture(new AppDriver(page));
    expect(messages.filter((message) => message !== IGNORED_LIBRARY_MESSAGE)).toEqual([]);
  },
});
