import { expect, test } from "@playwright/test";
import { sumBy } from "es-toolkit";

import type { Look } from "../../src/look/look";
import { createLook } from "../../test/looks";
import { PHONE_DENSITY } from "../../tools/chromium";
import { captureScreen } from "../harness/capturePreview";
import type { PreviewRequest } from "../harness/previewRequest";
import { SimulatedDisplay } from "../harness/SimulatedDisplay";
import { getColor } from "./smoothness";

const SIZE = { width: 240, height: 400 };

function createRequest(overrides: Partial<Look>): PreviewRequest {
  return {
    look: createLook({ speed: 10, ...overrides }),
    size: SIZE,
    rotation: 0,
    phase: "playing",
  };
}

test("a frame changes no Svg larger than a corner", async ({ page }) => {
  const display = await SimulatedDisplay.open(page, 60);
  await display.start(createRequest({ effect: "flow", holeRingOn: true }));

  const svgs = (await display.recordVsyncs(100)).flatMap(({ changedSvgs }) => changedSvgs);

  expect(Math.max(...svgs.flatMap(({ widthPx, heightPx }) => [widthPx, heightPx]))).toBe(
    40 * PHONE_DENSITY,
  );
});

test("a short tail changes at most one corner in a frame", async ({ page }) => {
  const display = await SimulatedDisplay.open(page, 60);
  await display.start(createRequest({ tailLength: 5, haloOn: false }));

  const records = await display.recordVsyncs(600);

  expect(Math.max(...records.map(({ changedSvgs }) => changedSvgs.length))).toBe(1);
});

test("Pulse animates without changing an Svg", async ({ page }) => {
  const display = await SimulatedDisplay.open(page, 60);
  await display.start(createRequest({ effect: "pulse" }));

  const frames = (await display.recordVsyncs(200)).filter(({ hasChanged }) => hasChanged);

  expect(frames).toHaveLength(6);
  expect(sumBy(frames, ({ changedSvgs }) => changedSvgs.length)).toBe(0);
});

test("an edit shows its color at the head's position before the next frame", async ({ page }) => {
  const display = await SimulatedDisplay.open(page, 60);
  await display.start(createRequest({ colors: ["#FF0000"], tailLength: 20 }));
  const [
    {
      headCenters: [head],
    },
  ] = (await display.recordVsyncs(200)).slice(-1);

  await display.render(createRequest({ colors: ["#0000FF"], tailLength: 100, haloOn: false }));

  // The head is on the right side, moving down.
  const image = await captureScreen(page, SIZE);
  const [behind, ahead] = [head.y - 8, head.y + 8].map((y) =>
    getColor(image, { x: head.x * PHONE_DENSITY, y: y * PHONE_DENSITY }),
  );
  expect(behind).toEqual([0, 0, expect.closeTo(252, -1)]);
  expect(ahead).toEqual([0, 0, 0]);
});

test("React commits once for an edit and never for a frame", async ({ page }) => {
  const display = await SimulatedDisplay.open(page, 60);
  await display.start(createRequest({ thickness: 3 }));

  await display.render(createRequest({ thickness: 4 }));
  const records = await display.recordVsyncs(100);

  expect(records.map(({ reactCommitCount }) => reactCommitCount)).toEqual([1, 0, 0, 0, 0, 0]);
});
