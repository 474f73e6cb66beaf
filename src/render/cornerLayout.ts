import type { Perimeter } from "../geometry/perimeter";
import type { Point } from "../geometry/types";
import { ceilToPixel, floorToPixel, translatePoint } from "./raster";
import type { Circle } from "./scene";
import type { PathRange } from "./slidingGradient";
import { getProfileRadius, type StrokeContext } from "./strokeContext";

/** The square between a corner of the screen, `vertex`, and the `pivot` that a stroke turns about. */
export type CornerLayout = {
  vertex: Point;
  pivot: Point;
  size: number;
  /** The signs of the offset from `vertex` to `pivot`. */
  diagonal: Point;
  /** The circle of the line's outer edge. */
  outerEdge: Circle;
  startAngle: number;
  clockwiseRange: PathRange;
};

/** Clockwise from the top right corner. */
const INWARD_DIAGONALS: Point[] = [
  { x: -1, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
];

/** Rounds `depth` up to a pixel, and limits it so that opposite tiles do not overlap. */
function fitDepth(depth: number, { width, height }: Perimeter, density: number): number {
  return Math.min(ceilToPixel(depth, density), floorToPixel(Math.min(width, height) / 2, density));
}

/** Returns how far the stroke's tiles extend inwards from the screen's edge. */
export function getStrokeDepth(stroke: StrokeContext, perimeter: Perimeter): number {
  return fitDepth(perimeter.inset + getProfileRadius(stroke), perimeter, stroke.density);
}

/** The pivot lies outside the stroke even at a small corner radius, so a wide halo has no crease. */
export function getCornerLayouts(stroke: StrokeContext, perimeter: Perimeter): CornerLayout[] {
  const depth = getStrokeDepth(stroke, perimeter);
  return perimeter.corners.map((corner, cornerIndex) => {
    const diagonal = INWARD_DIAGONALS[cornerIndex];
    const vertex = {
      x: diagonal.x < 0 ? perimeter.width : 0,
      y: diagonal.y < 0 ? perimeter.height : 0,
    };
    const size = Math.max(fitDepth(corner.outerRadius, perimeter, stroke.density), depth);
    const radius = Math.min(corner.outerRadius, size);
    const straightLength = size - perimeter.inset - corner.pathRadius;
    return {
      vertex,
      pivot: translatePoint(vertex, diagonal, size),
      size,
      diagonal,
      outerEdge: { center: translatePoint(vertex, diagonal, radius), radius },
      startAngle: corner.startAngle,
      clockwiseRange: {
        start: corner.startDistance - straightLength,
        end: corner.endDistance + straightLength,
      },
    };
  });
}

/** Converts clockwise distances to those of the head that travels counterclockwise. */
export function mirrorRange({ start, end }: PathRange, pathLength: number): PathRange {
  return { start: pathLength - end, end: pathLength - start };
}
