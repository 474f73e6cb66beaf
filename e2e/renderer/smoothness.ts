import { range } from "es-toolkit";
import type { PNG } from "pngjs";

import type { Perimeter } from "../../src/geometry/perimeter";
import type { Point } from "../../src/geometry/types";
import type { EdgeTile } from "../../src/render/scene";
import { PHONE_DENSITY } from "../../tools/chromium";

/** A pixel and the offset to its neighbor, both in pixels. */
export type Probe = { pixel: Point; stride: Point };

export function getColor(image: PNG, { x, y }: Point) {
  const index = 4 * (Math.floor(y) * image.width + Math.floor(x));
  return Array.from(image.data.subarray(index, index + 3));
}

/** Returns the second difference in levels of 255: 0 on a ramp, and a step's height at a step. */
function getSecondDifference(image: PNG, { pixel, stride }: Probe) {
  const index = 4 * (pixel.y * image.width + pixel.x);
  const offset = 4 * (stride.y * image.width + stride.x);
  const getDifference = (center: number) =>
    Math.abs(image.data[center - offset] - 2 * image.data[center] + image.data[center + offset]);
  return Math.max(getDifference(index), getDifference(index + 1), getDifference(index + 2));
}

export function findLargestDifference(image: PNG, probes: Probe[]) {
  if (probes.length === 0) throw new Error("probes is empty");
  return probes.reduce((largest, probe) => Math.max(largest, getSecondDifference(image, probe)), 0);
}

/** Returns the center of `pixel` in dp. */
export function convertToPoint({ x, y }: Point): Point {
  return { x: (x + 0.5) / PHONE_DENSITY, y: (y + 0.5) / PHONE_DENSITY };
}

/** Returns how far `point` lies inside the line's outer edge. */
export function getDepth({ width, height, corners }: Perimeter, { x, y }: Point) {
  const [topRight, bottomRight, bottomLeft, topLeft] = corners;
  const [top, bottom] = x < width / 2 ? [topLeft, bottomLeft] : [topRight, bottomRight];
  const { outerRadius } = y < height / 2 ? top : bottom;
  const excessX = outerRadius - Math.min(x, width - x);
  const excessY = outerRadius - Math.min(y, height - y);
  const isInCorner = excessX > 0 && excessY > 0;
  return outerRadius - (isInCorner ? Math.hypot(excessX, excessY) : Math.max(excessX, excessY));
}

/** Returns a probe along the path for each pixel at either end of `tile`. */
export function createJoinProbes({ box, direction }: EdgeTile): Probe[] {
  const [left, top, right, bottom] = [box.x, box.y, box.x + box.width, box.y + box.height].map(
    (length) => Math.round(length * PHONE_DENSITY),
  );
  const [columns, rows] =
    direction.y === 0 ? [[left, right], range(top, bottom)] : [range(left, right), [top, bottom]];
  return columns.flatMap((x) => rows.map((y) => ({ pixel: { x, y }, stride: direction })));
}

/** Returns a horizontal and a vertical probe for each inner pixel whose center `isIncluded`. */
export function createAreaProbes(image: PNG, isIncluded: (point: Point) => boolean): Probe[] {
  const strides = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ];
  return range(1, image.height - 1).flatMap((y) =>
    range(1, image.width - 1)
      .filter((x) => isIncluded(convertToPoint({ x, y })))
      .flatMap((x) => strides.map((stride) => ({ pixel: { x, y }, stride }))),
  );
}
