import type { Size } from "../src/geometry/types";
import { PHONE_SIZE } from "./simulatedDisplay";
import { IS_FRAME_ENABLED } from "./urlOptions";

const MIN_FRAMED_WIDTH = 820;
const MIN_FRAMED_HEIGHT = 560;
const FRAME_MARGIN = 20;

/** Returns the simulated display for a browser window: a phone in a frame, or the whole window. */
export function getPhoneLayout({ width, height }: Size): Size & { isFramed: boolean } {
  const isFramed = IS_FRAME_ENABLED && width >= MIN_FRAMED_WIDTH && height >= MIN_FRAMED_HEIGHT;
  if (!isFramed) return { isFramed, width, height };
  return {
    isFramed,
    width: PHONE_SIZE.width,
    height: Math.min(PHONE_SIZE.height, height - 2 * FRAME_MARGIN),
  };
}
