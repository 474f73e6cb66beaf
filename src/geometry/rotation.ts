import type { CornerRadii, Point, Rotation, Size } from "./types";

const INVERSE_ROTATIONS: Record<Rotation, Rotation> = { 0: 0, 1: 3, 2: 2, 3: 1 };

/** Returns the rotation that converts values at `rotation` back to the natural orientation. */
export function invertRotation(rotation: Rotation): Rotation {
  return INVERSE_ROTATIONS[rotation];
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the coordinates of a hardware `point` after a display of `size` turns by `rotation`. */
export function rotatePoint(point: Point, size: Size, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x: point.x, y: point.y };
    case 1:
      return { x: point.y, y: size.width - point.x };
    case 2:
      return { x: size.width - point.x, y: size.height - point.y };
    case 3:
      return { x: size.height - point.y, y: point.x };
  }
}

/** Returns the radius at each visible corner after a display with `radii` turns by `rotation`. */
export function rotateCornerRadii(radii: CornerRadii, rotation: Rotation): CornerRadii {
  const clockwiseRadii = [radii.topLeft, radii.topRight, radii.bottomRight, radii.bottomLeft];
  return {
    topLeft: clockwiseRadii[rotation],
    topRight: clockwiseRadii[(rotation + 1) % 4],
    bottomRight: clockwiseRadii[(rotation + 2) % 4],
    bottomLeft: clockwiseRadii[(rotation + 3) % 4],
  };
}
