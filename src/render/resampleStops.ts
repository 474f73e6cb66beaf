import { interpolateStops } from "../timeline/gradients";
import { createFractions } from "../timeline/numbers";
import type { GradientStop } from "../timeline/timeline";

/** In levels of 255. */
const MAX_COLOR_ERROR = 1;

/** Returns the largest difference in a color channel, in levels of 255. */
export function getColorDistance(first: GradientStop, second: GradientStop): number {
  return Math.max(
    Math.abs(second.red - first.red),
    Math.abs(second.green - first.green),
    Math.abs(second.blue - first.blue),
  );
}

/**
 * Adds stops until interpolating premultiplied colors gives the same picture as interpolating
 * unpremultiplied ones. Without them, the former loses the color of a transparent stop.
 */
export function subdivideStops(stops: GradientStop[]): GradientStop[] {
  return stops.flatMap((end, index) => {
    if (index === 0) return [end];
    const start = stops[index - 1];
    // The two differ most at the midpoint, and the difference falls with the square of the count.
    const midpointError = (getColorDistance(start, end) * Math.abs(end.alpha - start.alpha)) / 4;
    const segmentCount = Math.ceil(Math.sqrt(midpointError / MAX_COLOR_ERROR));
    if (segmentCount <= 1) return [end];
    const fractions = createFractions(segmentCount).slice(1, -1);
    return [...fractions.map((fraction) => interpolateStops(start, end, fraction)), end];
  });
}

/** Returns whether the first and last of the opaque `stops` reproduce those between them. */
function isLinear(stops: GradientStop[]): boolean {
  const start = stops[0];
  const end = stops[stops.length - 1];
  return stops.slice(1, -1).every((stop) => {
    const fraction = (stop.offset - start.offset) / (end.offset - start.offset);
    return getColorDistance(stop, interpolateStops(start, end, fraction)) <= MAX_COLOR_ERROR;
  });
}

/** Removes those of the opaque `stops` that interpolation between their neighbors reproduces. */
export function simplifyStops(stops: GradientStop[]): GradientStop[] {
  const keptIndices = [0];
  for (let index = 1; index < stops.length - 1; index++) {
    const lastKeptIndex = keptIndices[keptIndices.length - 1];
    if (!isLinear(stops.slice(lastKeptIndex, index + 2))) keptIndices.push(index);
  }
  return [...keptIndices, stops.length - 1].map((index) => stops[index]);
}
