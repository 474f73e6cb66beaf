import { parseHexColor } from "../look/colors";
import { createFractions, interpolateLinearly, roundValue, wrapFraction } from "./numbers";
import type { GradientStop, RgbaColor } from "./timeline";

/** In levels of 255. */
const MAX_INTERPOLATION_ERROR = 1.5;

/** Spreads `colors` evenly from offset 0 to `length` while alpha falls from 1 to `endAlpha`. */
function spreadColors(colors: string[], length: number, endAlpha: number): GradientStop[] {
  const stopColors = colors.length === 1 ? [colors[0], colors[0]] : colors;
  return stopColors.map((color, index) => {
    const fraction = index / (stopColors.length - 1);
    return {
      offset: roundValue(fraction * length),
      ...parseHexColor(color),
      alpha: roundValue(interpolateLinearly(1, endAlpha, fraction)),
    };
  });
}

/**
 * Creates a tail whose `colors` span offsets 0 to `colorLength` and whose alpha falls linearly to 0
 * at `fadeLength`, which must be at least `colorLength`.
 */
export function createTailStops(
  colors: string[],
  colorLength: number,
  fadeLength: number = colorLength,
): GradientStop[] {
  const stops = spreadColors(colors, colorLength, 1 - colorLength / fadeLength);
  const lastStop = stops[stops.length - 1];
  if (fadeLength > colorLength) stops.push({ ...lastStop, offset: fadeLength, alpha: 0 });
  if (fadeLength < 1) stops.push({ ...lastStop, offset: 1, alpha: 0 });
  return stops;
}

/** Creates an opaque gradient whose last color blends into its first. */
export function createLoopStops(colors: string[]): GradientStop[] {
  return spreadColors([...colors, colors[0]], 1, 1);
}

function interpolateStops(start: GradientStop, end: GradientStop, fraction: number): GradientStop {
  return {
    offset: interpolateLinearly(start.offset, end.offset, fraction),
    red: interpolateLinearly(start.red, end.red, fraction),
    green: interpolateLinearly(start.green, end.green, fraction),
    blue: interpolateLinearly(start.blue, end.blue, fraction),
    alpha: interpolateLinearly(start.alpha, end.alpha, fraction),
  };
}

/** Returns the color of the repeating gradient `stops` at any `offset`. */
export function sampleStops(stops: GradientStop[], offset: number): RgbaColor {
  const wrappedOffset = wrapFraction(offset);
  let endIndex = 1;
  while (stops[endIndex].offset < wrappedOffset) endIndex++;
  const start = stops[endIndex - 1];
  const end = stops[endIndex];
  const fraction = (wrappedOffset - start.offset) / (end.offset - start.offset);
  const { red, green, blue, alpha } = interpolateStops(start, end, fraction);
  return { red, green, blue, alpha };
}

/**
 * Adds stops until interpolating premultiplied colors gives the same picture as interpolating
 * unpremultiplied ones. Without them, the former loses the color of a transparent stop.
 */
export function subdivideStops(stops: GradientStop[]): GradientStop[] {
  return stops.flatMap((end, index) => {
    if (index === 0) return [end];
    const start = stops[index - 1];
    const colorChange = Math.max(
      Math.abs(end.red - start.red),
      Math.abs(end.green - start.green),
      Math.abs(end.blue - start.blue),
    );
    // The two differ most at the midpoint, and the difference falls with the square of the count.
    const midpointError = (colorChange * Math.abs(end.alpha - start.alpha)) / 4;
    const segmentCount = Math.ceil(Math.sqrt(midpointError / MAX_INTERPOLATION_ERROR));
    const fractions = createFractions(segmentCount).slice(1, -1);
    return [...fractions.map((fraction) => interpolateStops(start, end, fraction)), end];
  });
}
