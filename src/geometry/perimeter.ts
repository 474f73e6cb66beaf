import { rotateCornerRadii } from "./rotation";
import type { Point, Rotation, Size } from "./types";

/** `cornerTop` and `cornerBottom` are the line's outer radii in the natural orientation. */
export type LineShape = { thickness: number; cornerTop: number; cornerBottom: number };

export type PerimeterCorner = {
  /** Radius of the line's outer edge, clamped to fit the screen. */
  outerRadius: number;
  /** Radius of the path, which is the line's center. */
  pathRadius: number;
  /** Center of the path's arc. */
  center: Point;
  /** Direction from `center` to the start of the arc, in radians clockwise from 12 o'clock. */
  startAngle: number;
  /** Path length from the top center to the start of the arc. */
  startDistance: number;
  /** Path length from the top center to the end of the arc. */
  endDistance: number;
};

/** A rounded rectangle inset by half the line's thickness. It runs clockwise from the top center. */
export type Perimeter = Size & {
  inset: number;
  length: number;
  /** Clockwise from the top right. */
  corners: PerimeterCorner[];
};

export const QUARTER_TURN = Math.PI / 2;

/** Creates the path for a screen whose current `size` and `rotation` are given. */
export function createPerimeter(shape: LineShape, size: Size, rotation: Rotation): Perimeter {
  const { width, height } = size;
  const { cornerTop, cornerBottom } = shape;
  const inset = shape.thickness / 2;
  const radii = rotateCornerRadii(
    {
      topLeft: cornerTop,
      topRight: cornerTop,
      bottomRight: cornerBottom,
      bottomLeft: cornerBottom,
    },
    rotation,
  );
  const cornerLayouts = [
    { radius: radii.topRight, isRight: true, isBottom: false, nextSideLength: height },
    { radius: radii.bottomRight, isRight: true, isBottom: true, nextSideLength: width },
    { radius: radii.bottomLeft, isRight: false, isBottom: true, nextSideLength: height },
    { radius: radii.topLeft, isRight: false, isBottom: false, nextSideLength: width / 2 },
  ];

  const corners: PerimeterCorner[] = [];
  // Path length at which the current straight side would reach the end of its screen edge.
  let sideEndDistance = width / 2;
  for (const { radius, isRight, isBottom, nextSideLength } of cornerLayouts) {
    const outerRadius = Math.min(radius, width / 2, height / 2);
    const pathRadius = Math.max(outerRadius - inset, 0);
    const centerInset = inset + pathRadius;
    const startDistance = sideEndDistance - centerInset;
    const endDistance = startDistance + pathRadius * QUARTER_TURN;
    corners.push({
      outerRadius,
      pathRadius,
      center: {
        x: isRight ? width - centerInset : centerInset,
        y: isBottom ? height - centerInset : centerInset,
      },
      startAngle: corners.length * QUARTER_TURN,
      startDistance,
      endDistance,
    });
    sideEndDistance = endDistance - centerInset + nextSideLength;
  }
  return { width, height, inset, length: sideEndDistance, corners };
}

/** `angle` is in radians, clockwise from 12 o'clock. */
export function getCirclePoint(center: Point, radius: number, angle: number): Point {
  "worklet";
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

/** Returns the point `distance` along the clockwise tangent of `corner` at `angle`. */
function getTangentPoint(corner: PerimeterCorner, angle: number, distance: number): Point {
  "worklet";
  const { x, y } = getCirclePoint(corner.center, corner.pathRadius, angle);
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

/** Returns the point at `position`, a fraction from 0 to 1 of the path's length. */
export function getPerimeterPoint(perimeter: Perimeter, position: number): Point {
  "worklet";
  const distance = position * perimeter.length;
  const { corners } = perimeter;
  const corner = corners.find(({ endDistance }) => distance <= endDistance) ?? corners[3];
  if (distance <= corner.startDistance) {
    return getTangentPoint(corner, corner.startAngle, distance - corner.startDistance);
  }
  if (distance >= corner.endDistance) {
    return getTangentPoint(corner, corner.startAngle + QUARTER_TURN, distance - corner.endDistance);
  }
  const angle = corner.startAngle + (distance - corner.startDistance) / corner.pathRadius;
  return getCirclePoint(corner.center, corner.pathRadius, angle);
}
