import { range } from "es-toolkit/math/range";

import { getCirclePoint } from "../geometry/perimeter";
import { clipPolygon, type HalfPlane } from "../geometry/polygon";
import type { Point } from "../geometry/types";
import { interpolateLinearly, roundValue } from "../timeline/numbers";
import { roundToPixel, translatePoint } from "./raster";
import { getColorDistance } from "./resampleStops";
import type { Circle, Wedge } from "./scene";
import type { PathRange } from "./slidingGradient";
import type { StrokeContext } from "./strokeContext";

/**
 * Maps `pathRange` to the angles from `startAngle` to `endAngle`. SVG has no angular gradient, so
 * each wedge approximates it with a linear one, which is exact at `radius`.
 */
export type Sweep = Circle & {
  startAngle: number;
  endAngle: number;
  pathRange: PathRange;
  wedgeCount: number;
};

/** Covers a pixel's diagonal, so that no pixel on a boundary is only partly filled. */
const OVERLAP_TEXEL_COUNT = 1.5;

/** In levels of 255. The step between two wedges is a small fraction of this change. */
const MAX_COLOR_CHANGE_PER_WEDGE = 16;

/** Returns the number of wedges that the stroke's steepest color change needs over `pathFraction`. */
export function countColorWedges({ stops, motion }: StrokeContext, pathFraction: number): number {
  const slopes = stops.slice(1).map((end, index) => {
    const start = stops[index];
    const visibleChange = getColorDistance(start, end) * Math.max(start.alpha, end.alpha);
    return visibleChange / ((end.offset - start.offset) * motion.repeatLength);
  });
  return Math.ceil((Math.max(...slopes) * pathFraction) / MAX_COLOR_CHANGE_PER_WEDGE);
}

/** Wedge n spans the values n to n + 1 of `wedgeIndex`. */
function getAngle(sweep: Sweep, wedgeIndex: number): number {
  return interpolateLinearly(sweep.startAngle, sweep.endAngle, wedgeIndex / sweep.wedgeCount);
}

/** Returns the unit vector in the direction of travel at `angle`. */
function getTangent(sweep: Sweep, angle: number): Point {
  const sign = Math.sign(sweep.endAngle - sweep.startAngle);
  return { x: sign * Math.cos(angle), y: sign * Math.sin(angle) };
}

/** Expresses `polygon` on the gradient's axis, so that all wedges can share one gradient. */
function createWedge(sweep: Sweep, wedgeIndex: number, polygon: Point[]): Wedge {
  const { center, radius, pathRange, wedgeCount } = sweep;
  const wedgeLength = (pathRange.end - pathRange.start) / wedgeCount;
  const wedgeAngle = Math.abs(sweep.endAngle - sweep.startAngle) / wedgeCount;
  const scale = (2 * radius * Math.sin(wedgeAngle / 2)) / wedgeLength;
  const tangent = getTangent(sweep, getAngle(sweep, wedgeIndex + 0.5));
  const middleDistance = pathRange.start + (wedgeIndex + 0.5) * wedgeLength;
  const origin = translatePoint(center, tangent, -middleDistance * scale);

  const coordinates = polygon.map((point) => {
    const x = point.x - origin.x;
    const y = point.y - origin.y;
    const distance = (x * tangent.x + y * tangent.y) / scale;
    return `${roundValue(distance)} ${roundValue(y * tangent.x - x * tangent.y)}`;
  });
  return {
    pathData: `M${coordinates.join("L")}Z`,
    matrix: [scale * tangent.x, scale * tangent.y, -tangent.y, tangent.x, origin.x, origin.y],
  };
}

/** Covers the band from `innerRadius` to `outerRadius` with wedges that need an opaque fill. */
export function createOverlappingWedges(
  sweep: Sweep,
  { innerRadius, outerRadius }: { innerRadius: number; outerRadius: number },
  texelLength: number,
): Wedge[] {
  const overlap = OVERLAP_TEXEL_COUNT * texelLength;
  const halfWedgeAngle = (sweep.endAngle - sweep.startAngle) / sweep.wedgeCount / 2;
  const radii = [
    Math.max(innerRadius - overlap, 0),
    (outerRadius + overlap) / Math.cos(halfWedgeAngle),
  ];
  const getBoundary = (wedgeIndex: number, shift: number): Point[] => {
    const angle = getAngle(sweep, wedgeIndex);
    return radii.map((radius) =>
      translatePoint(getCirclePoint(sweep.center, radius, angle), getTangent(sweep, angle), shift),
    );
  };

  // Each wedge extends under the one behind it, which is drawn later.
  return range(sweep.wedgeCount)
    .map((wedgeIndex) => {
      const endShift = wedgeIndex === sweep.wedgeCount - 1 ? overlap : 0;
      const endBoundary = getBoundary(wedgeIndex + 1, endShift).reverse();
      return createWedge(sweep, wedgeIndex, [...getBoundary(wedgeIndex, -overlap), ...endBoundary]);
    })
    .reverse();
}

/** Returns the side ahead of the pixel row or column that is nearest to the start of a wedge. */
function getHalfPlaneAhead(sweep: Sweep, wedgeIndex: number, density: number): HalfPlane {
  const angle = getAngle(sweep, wedgeIndex);
  const tangent = getTangent(sweep, angle);
  const axis = Math.abs(tangent.x) > Math.abs(tangent.y) ? "x" : "y";
  const limit = roundToPixel(getCirclePoint(sweep.center, sweep.radius, angle)[axis], density);
  return { axis, limit, sign: Math.sign(tangent[axis]) };
}

/**
 * Cuts `outline` into wedges along pixel rows and columns. No pixel belongs to two of them, so a
 * translucent fill has no antialiasing seam and needs no mask.
 */
export function createAbuttingWedges(sweep: Sweep, outline: Point[], density: number): Wedge[] {
  const lastIndex = sweep.wedgeCount - 1;
  // Cutting from both ends towards the middle leaves each adjacent edge with a single wedge.
  const wedgeIndices = range(sweep.wedgeCount).map((order) =>
    order % 2 === 0 ? order / 2 : lastIndex - (order - 1) / 2,
  );

  const wedges: Wedge[] = [];
  const addWedge = (wedgeIndex: number, polygon: Point[]): void => {
    if (polygon.length > 0) wedges.push(createWedge(sweep, wedgeIndex, polygon));
  };
  let remainder = outline;
  for (const wedgeIndex of wedgeIndices.slice(0, -1)) {
    const isInFirstHalf = wedgeIndex < lastIndex / 2;
    const ahead = getHalfPlaneAhead(sweep, isInFirstHalf ? wedgeIndex + 1 : wedgeIndex, density);
    const behind = { ...ahead, sign: -ahead.sign };
    addWedge(wedgeIndex, clipPolygon(remainder, isInFirstHalf ? behind : ahead));
    remainder = clipPolygon(remainder, isInFirstHalf ? ahead : behind);
  }
  addWedge(wedgeIndices[lastIndex], remainder);
  return wedges;
}
