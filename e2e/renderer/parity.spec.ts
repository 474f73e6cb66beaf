import { expect, test } from "@playwright/test";
import initializeCanvasKit, { type CanvasKit } from "canvaskit-wasm";
import * as fc from "fast-check";

import { getDisplaySize } from "../../src/geometry/displayCalibration";
import { lookSettingsArbitrary, PROPERTY_SEED } from "../../test/arbitraries";
import { createLook } from "../../test/looks";
import { recordFrames, type Recording } from "../../tools/kotlin/recordFrames";
import { capturePreview } from "../harness/capturePreview";
import { PARITY_CASES } from "./parityCases";
import { getMeanLitDifference, rasterizeFrame } from "./parityImages";

/** In levels of 255. A line without a halo is largely antialiased edge, where rasterizers differ. */
const MAX_DIFFERENCE = 2;
const MAX_DIFFERENCE_WITHOUT_HALO = 4;

let canvasKit: CanvasKit;
let recordings: Recording[];

// One worker runs the whole file, so the Kotlin core is compiled once.
test.describe.configure({ mode: "default" });

test.beforeAll(async () => {
  canvasKit = await initializeCanvasKit();
  recordings = recordFrames(PARITY_CASES.map(({ request }) => request));
});

PARITY_CASES.forEach(({ title, request: { look, display, phases } }, caseIndex) => {
  test(`the overlay matches the preview for ${title}`, async ({ page }) => {
    const { rotation } = display;
    const size = getDisplaySize(display);
    const maxDifference = look.haloOn ? MAX_DIFFERENCE : MAX_DIFFERENCE_WITHOUT_HALO;

    for (const [frameIndex, phase] of phases.entries()) {
      const previewImage = await capturePreview(page, { look, size, rotation, phase });
      const overlayImage = rasterizeFrame(canvasKit, recordings[caseIndex], frameIndex, display);

      const difference = getMeanLitDifference(previewImage, overlayImage);

      const label = `mean difference at phase ${phase}`;
      test.info().annotations.push({ type: label, description: difference.toFixed(2) });
      expect(difference, label).toBeLessThanOrEqual(maxDifference);
    }
  });
});

test("the Kotlin core builds a scene from the JSON of any valid look", () => {
  const { display } = PARITY_CASES[0].request;
  const requests = fc
    .sample(lookSettingsArbitrary, { seed: PROPERTY_SEED, numRuns: 200 })
    .map((settings) => ({ look: createLook(settings), display, phases: [] }));

  expect(recordFrames(requests)).toHaveLength(requests.length);
});
