import { expect } from "@playwright/test";
import { PNG } from "pngjs";

import { getContrastRatio, MIN_TEXT_CONTRAST } from "../../test/contrast";
import { createLook } from "../../test/looks";
import { test } from "./fixtures";

test("the Edited shortcut is readable over the glow of a white look", async ({ app }) => {
  const look = createLook({ colors: ["#FFFFFF"] });
  await app.launchApp({ looks: [look], appState: { activeLookId: look.id } });
  await app.getControl("radio", "Twin").click();

  const screenshot = await app
    .getControl("button", /Edited/)
    .screenshot({ style: "* { color: transparent !important }" });

  const greenChannels = PNG.sync.read(screenshot).data.filter((_, index) => index % 4 === 1);
  const gray = Math.max(...greenChannels);
  expect(getContrastRatio([255, 255, 255], [gray, gray, gray])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
