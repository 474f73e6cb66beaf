import type { Point, Size } from "../geometry/types";
import type { Box, Raster } from "./scene";

/** Android uploads each `Svg` as one texture, and some GPUs accept no side above 4,096 pixels. */
const MAX_RASTER_SIDE_PX = 4000;

/** Keeps floating-point error from rounding a whole number up to the next one. */
const ROUNDING_TOLERANCE = 1e-6;

export function roundToPixel(length: number, density: number): number {
  return Math.round(length * density) / density;
}

export function ceilToPixel(length: number, density: number): number {
  return Math.ceil(length * density - ROUNDING_TOLERANCE) / density;
}

export function floorToPixel(length: number, density: number): number {
  return Math.floor(length * density + ROUNDING_TOLERANCE) / density;
}

export function translatePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** Creates the box that has `first` and `second` as opposite corners. */
export function createBox(first: Point, second: Point): Box {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y),
  };
}

export function padBox({ x, y, width, height }: Box, padding: number): Box {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

export function createSquare(center: Point, halfSide: number): Box {
  return padBox(createBox(center, center), halfSide);
}

/** Creates a raster over `bounds` in which one bitmap pixel covers about `texelSize`. */
export function createRaster(bounds: Box, texelSize: Size, density: number): Raster {
  const getSide = (length: number, texelLength: number): number =>
    ceilToPixel(Math.min(length / texelLength, MAX_RASTER_SIDE_PX) / density, density);
  const width = getSide(bounds.width, texelSize.width);
  return { bounds, size: { width, height: getSide(bounds.height, texelSize.height) } };
}

export function createUniformRaster(bounds: Box, texelLength: number, density: number): Raster {
  return createRaster(bounds, { width: texelLength, height: texelLength }, density);
}
