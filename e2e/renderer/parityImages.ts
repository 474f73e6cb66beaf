import type { CanvasKit } from "canvaskit-wasm";
import { PNG } from "pngjs";

import type { Recording } from "../../tools/kotlin/recordFrames";
import {
  createRasterSurface,
  createReplayRenderer,
  readPixels,
} from "../../tools/kotlin/replayFrames";
import type { DisplayGeometry } from "../../tools/kotlin/sceneProgram";

const BYTES_PER_PIXEL = 4;
const COLOR_CHANNEL_COUNT = 3;

/** Darker pixels cannot differ by much, so counting them as lit would only lower the mean. */
const MIN_LIT_LEVEL = 8;

/** Returns frame `frameIndex` of `recording` on black. */
export function rasterizeFrame(
  canvasKit: CanvasKit,
  recording: Recording,
  frameIndex: number,
  { widthPx, heightPx }: DisplayGeometry,
): PNG {
  const surface = createRasterSurface(canvasKit, widthPx, heightPx);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.BLACK);
  createReplayRenderer(canvasKit, recording)(canvas, frameIndex);
  const image = new PNG({ width: widthPx, height: heightPx });
  image.data.set(readPixels(canvasKit, canvas, widthPx, heightPx));
  surface.dispose();
  return image;
}

/** Returns the mean channel difference, 0 to 255, over pixels lit in either image; NaN if none is. */
export function getMeanLitDifference(first: PNG, second: PNG): number {
  let differenceSum = 0;
  let litPixelCount = 0;
  for (let pixelOffset = 0; pixelOffset < first.data.length; pixelOffset += BYTES_PER_PIXEL) {
    let pixelDifference = 0;
    let maxLevel = 0;
    for (let offset = pixelOffset; offset < pixelOffset + COLOR_CHANNEL_COUNT; offset++) {
      pixelDifference += Math.abs(first.data[offset] - second.data[offset]);
      maxLevel = Math.max(maxLevel, first.data[offset], second.data[offset]);
    }
    if (maxLevel < MIN_LIT_LEVEL) continue;
    differenceSum += pixelDifference / COLOR_CHANNEL_COUNT;
    litPixelCount++;
  }
  return differenceSum / litPixelCount;
}
