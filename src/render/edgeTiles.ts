import { clamp } from "es-toolkit/math/clamp";

import type { Perimeter } from "../geometry/perimeter";
import type { Point } from "../geometry/types";
import { getCornerLayouts, getStrokeDepth, mirrorRange } from "./cornerLayout";
import { createBox, createRaster, roundToPixel, translatePoint } from "./raster";
import type { EdgeTile, LinearFalloff } from "./scene";
import { createSlidingGradient, getUnlitInterval, type PathRange } from "./slidingGradient";
import {
  getProfileRadius,
  getTexelLength,
  hasOpaqueStops,
  type StrokeContext,
} from "./strokeContext";

/** A straight part of the screen's edge. Path distance d is at `origin + d * direction`. */
type Segment = { origin: Point; direction: Point; inwardNormal: Point; pathRange: PathRange };

/** Clockwise travel along the top, right, bottom and left sides. */
const SIDE_DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

const OPAQUE_TEXEL_LENGTH = 8;

/** Returns the length that one bitmap pixel covers along the stroke. */
function getLengthwiseTexelLength(stroke: StrokeContext): number {
  if (hasOpaqueStops(stroke)) return OPAQUE_TEXEL_LENGTH;
  // A halo is blurred along the path, and the head's disc covers the line's only hard edge.
  return stroke.kind === "halo" ? 2 * getTexelLength(stroke) : stroke.thickness / 4;
}

/** Returns the side that leads to each corner. The top side starts at a negative distance. */
function getSides(stroke: StrokeContext, perimeter: Perimeter): Segment[] {
  const layouts = getCornerLayouts(stroke, perimeter);
  return layouts.map(({ vertex, size, clockwiseRange }, index) => {
    const direction = SIDE_DIRECTIONS[index];
    const start =
      index === 0
        ? layouts[3].clockwiseRange.end - perimeter.length
        : layouts[index - 1].clockwiseRange.end;
    return {
      origin: translatePoint(vertex, direction, -size - clockwiseRange.start),
      direction,
      inwardNormal: SIDE_DIRECTIONS[(index + 1) % 4],
      pathRange: { start, end: clockwiseRange.start },
    };
  });
}

/** Splits `segment` at the pixel boundary nearest to `distance`. */
function splitSegment(segment: Segment, distance: number, density: number): Segment[] {
  const { start, end } = segment.pathRange;
  const boundary = clamp(start + roundToPixel(distance - start, density), start, end);
  return [
    { ...segment, pathRange: { start, end: boundary } },
    { ...segment, pathRange: { start: boundary, end } },
  ];
}

/** Measures `segment` counterclockwise from the clockwise distance `originDistance`. */
function reverseSegment(segment: Segment, originDistance: number): Segment {
  const { origin, direction, inwardNormal, pathRange } = segment;
  return {
    origin: translatePoint(origin, direction, originDistance),
    direction: { x: -direction.x, y: -direction.y },
    inwardNormal,
    pathRange: mirrorRange(pathRange, originDistance),
  };
}

function getSegments(stroke: StrokeContext, perimeter: Perimeter): Segment[] {
  const sides = getSides(stroke, perimeter);
  if (!stroke.motion.isMirrored) return sides;

  const [top, right, bottom, left] = sides;
  const [topLeft, topRight] = splitSegment(top, 0, stroke.density);
  const [bottomRight, bottomLeft] = splitSegment(bottom, perimeter.length / 2, stroke.density);
  return [
    topRight,
    right,
    bottomRight,
    reverseSegment(bottomLeft, perimeter.length),
    reverseSegment(left, perimeter.length),
    reverseSegment(topLeft, 0),
  ];
}

function createFalloff(stroke: StrokeContext, edgePoint: Point, normal: Point): LinearFalloff {
  const start = translatePoint(edgePoint, normal, stroke.thickness / 2);
  const end = translatePoint(start, normal, getProfileRadius(stroke));
  return { start, end, profile: stroke.profile };
}

function createEdgeTile(stroke: StrokeContext, perimeter: Perimeter, segment: Segment): EdgeTile {
  const { origin, direction, inwardNormal, pathRange } = segment;
  const getPoint = (distance: number, inset: number): Point =>
    translatePoint(translatePoint(origin, direction, distance), inwardNormal, inset);

  const isHalo = stroke.kind === "halo";
  const depth = getStrokeDepth(stroke, perimeter);
  const gradient = createSlidingGradient(stroke, perimeter.length, pathRange);
  const gradientStart = getPoint(gradient.leadLength, 0);
  const bounds = createBox(gradientStart, getPoint(-gradient.trailLength, depth));
  const lineBox = createBox(gradientStart, getPoint(-gradient.trailLength, stroke.thickness));
  const texelSize =
    direction.y === 0
      ? { width: getLengthwiseTexelLength(stroke), height: getTexelLength(stroke) }
      : { width: getTexelLength(stroke), height: getLengthwiseTexelLength(stroke) };
  return {
    box: createBox(getPoint(pathRange.start, 0), getPoint(pathRange.end, depth)),
    raster: createRaster(bounds, texelSize, stroke.density),
    gradient,
    direction,
    unlitInterval: getUnlitInterval(stroke, perimeter.length, pathRange),
    fillBox: isHalo ? bounds : lineBox,
    gradientStart,
    gradientEnd: getPoint(-gradient.trailLength, 0),
    falloff: isHalo ? createFalloff(stroke, gradientStart, inwardNormal) : null,
  };
}

export function createEdgeTiles(stroke: StrokeContext, perimeter: Perimeter): EdgeTile[] {
  return getSegments(stroke, perimeter)
    .filter(({ pathRange }) => roundToPixel(pathRange.end - pathRange.start, stroke.density) > 0)
    .map((segment) => createEdgeTile(stroke, perimeter, segment));
}
