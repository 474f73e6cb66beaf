import { range } from "es-toolkit/math/range";

import { sampleStops } from "../timeline/gradients";
import { wrapFraction } from "../timeline/numbers";
import type { SlidingGradient, UnlitInterval } from "./scene";
import type { StrokeContext } from "./strokeContext";

/** Path distances in the head's direction of travel; `start` is less than `end`. */
export type PathRange = { start: number; end: number };

/** Wedges and bitmap filtering read the gradient outside a tile's range. A fraction of the path. */
const GRADIENT_MARGIN = 0.05;

/** A head distance that moves the gradient out of every tile. */
export const HIDDEN_HEAD_DISTANCE = -20_000;

/** Cuts a stretch from the stroke's repeating gradient, because Android's gradients only clamp. */
export function cutGradient(
  stroke: StrokeContext,
  pathLength: number,
  rangeFromHead: PathRange,
): SlidingGradient {
  const period = stroke.motion.repeatLength * pathLength;
  const leadLength = rangeFromHead.end + GRADIENT_MARGIN * pathLength;
  const trailLength = GRADIENT_MARGIN * pathLength - rangeFromHead.start;
  const startOffset = -leadLength / period;
  const endOffset = trailLength / period;

  const innerStops = range(Math.floor(startOffset), Math.ceil(endOffset))
    .flatMap((repetition) =>
      stroke.stops.map((stop) => ({
        ...stop,
        offset: (repetition + stop.offset - startOffset) / (endOffset - startOffset),
      })),
    )
    .filter(({ offset }) => offset > 0 && offset < 1);
  const startStop = { ...sampleStops(stroke.stops, startOffset), offset: 0 };
  const endStop = { ...sampleStops(stroke.stops, endOffset), offset: 1 };
  // At HIDDEN_HEAD_DISTANCE a tile is filled with the first stop, so that one is transparent.
  const stops = [{ ...startStop, alpha: 0 }, startStop, ...innerStops, endStop];
  return { stops, leadLength, trailLength };
}

/** Creates the gradient that covers `tileRange` at every position of the stroke's keyframes. */
export function createSlidingGradient(
  stroke: StrokeContext,
  pathLength: number,
  tileRange: PathRange,
): SlidingGradient {
  const headDistances = stroke.motion.keyframes.map(({ position }) => position * pathLength);
  return cutGradient(stroke, pathLength, {
    start: tileRange.start - Math.max(...headDistances),
    end: tileRange.end - Math.min(...headDistances),
  });
}

/** Returns the head distance that all of the stroke's keyframes share, or null if they differ. */
export function getStaticHeadDistance(stroke: StrokeContext, pathLength: number): number | null {
  const [{ position }, ...laterKeyframes] = stroke.motion.keyframes;
  const isStatic = laterKeyframes.every((keyframe) => keyframe.position === position);
  return isStatic ? position * pathLength : null;
}

export function getUnlitInterval(
  stroke: StrokeContext,
  pathLength: number,
  tileRange: PathRange,
): UnlitInterval {
  const period = stroke.motion.repeatLength * pathLength;
  const transparentStops = stroke.stops.filter(({ alpha }) => alpha === 0);
  if (transparentStops.length === 0) return { start: 0, length: 0, period };

  const start = tileRange.end + transparentStops[0].offset * period;
  const end = tileRange.start + transparentStops[transparentStops.length - 1].offset * period;
  return { start, length: Math.max(end - start, 0), period };
}

/** Returns `headDistance` while a tile is lit and a constant otherwise, which stops its updates. */
export function getTileHeadDistance(headDistance: number, unlitInterval: UnlitInterval): number {
  "worklet";
  const { start, length, period } = unlitInterval;
  const isUnlit = wrapFraction((headDistance - start) / period) * period < length;
  return isUnlit ? HIDDEN_HEAD_DISTANCE : headDistance;
}
