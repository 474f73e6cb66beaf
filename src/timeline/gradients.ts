import { parseHexColor } from "../look/colors";
import { interpolateLinearly, roundValue, wrapFraction } from "./numbers";
import type { GradientStop, RgbaColor } from "./timeline";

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

export function interpolateStops(
  start: GradientStop,
  end: GradientStop,
  fraction: number,
): GradientStop {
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
