import { sampleStops } from "./gradients";
import { createFractions, interpolateLinearly, roundValue, wrapFraction } from "./numbers";
import type { GradientStop } from "./timeline";

/** In standard deviations, as is every `deviation` below. */
const KERNEL_RADIUS = 3;
const KERNEL_SAMPLE_COUNT = 72;

const KERNEL = Array.from({ length: KERNEL_SAMPLE_COUNT }, (_, index) => {
  const fraction = (index + 0.5) / KERNEL_SAMPLE_COUNT;
  const deviation = interpolateLinearly(-KERNEL_RADIUS, KERNEL_RADIUS, fraction);
  return { deviation, weight: Math.exp(-(deviation ** 2) / 2) };
});
const KERNEL_WEIGHT_SUM = KERNEL.reduce((sum, { weight }) => sum + weight, 0);

// The blurred gradient is curved only around the head and the tail's end, so stops are added there.
const HEAD_DEVIATIONS = createFractions(12).map((fraction) =>
  interpolateLinearly(-KERNEL_RADIUS, KERNEL_RADIUS, fraction),
);
const TAIL_END_DEVIATIONS = [-KERNEL_RADIUS / 2, KERNEL_RADIUS / 2, KERNEL_RADIUS];

function createBlurredStop(stops: GradientStop[], offset: number, sigma: number): GradientStop {
  const premultipliedSum = { red: 0, green: 0, blue: 0, alpha: 0 };
  for (const { deviation, weight } of KERNEL) {
    const color = sampleStops(stops, offset + deviation * sigma);
    const weightedAlpha = weight * color.alpha;
    premultipliedSum.red += weightedAlpha * color.red;
    premultipliedSum.green += weightedAlpha * color.green;
    premultipliedSum.blue += weightedAlpha * color.blue;
    premultipliedSum.alpha += weightedAlpha;
  }
  const divisor = premultipliedSum.alpha || 1;
  return {
    offset,
    red: Math.round(premultipliedSum.red / divisor),
    green: Math.round(premultipliedSum.green / divisor),
    blue: Math.round(premultipliedSum.blue / divisor),
    alpha: roundValue(premultipliedSum.alpha / KERNEL_WEIGHT_SUM),
  };
}

/** Renderers interpolate unpremultiplied, so a transparent stop takes a visible neighbor's color. */
function recolorTransparentStops(stops: GradientStop[]): GradientStop[] {
  return stops.map((stop, index) => {
    if (stop.alpha > 0) return stop;
    const neighbors = stops.slice(Math.max(index - 1, 0), index + 2);
    const colorSource = neighbors.find(({ alpha }) => alpha > 0) ?? stop;
    return { ...colorSource, offset: stop.offset, alpha: 0 };
  });
}

/**
 * Applies a Gaussian blur along the repeating gradient `stops`. `sigma` is in offset units.
 * An opaque gradient has no edge to soften and is returned unchanged.
 */
export function blurStops(stops: GradientStop[], sigma: number): GradientStop[] {
  const tailEnd = stops.find(({ alpha }) => alpha === 0);
  if (tailEnd === undefined) return stops;

  const addedOffsets = [
    ...HEAD_DEVIATIONS.map((deviation) => deviation * sigma),
    ...TAIL_END_DEVIATIONS.map((deviation) => tailEnd.offset + deviation * sigma),
  ].map((offset) => roundValue(wrapFraction(offset)));
  const offsets = new Set([...stops.map(({ offset }) => offset), ...addedOffsets]);
  const blurredStops = Array.from(offsets)
    .sort((left, right) => left - right)
    .map((offset) => createBlurredStop(stops, offset, sigma));
  return recolorTransparentStops(blurredStops);
}
