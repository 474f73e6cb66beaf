import type { Point } from "./types";

/** The points whose coordinate on `axis` is at least `limit` (`sign` 1) or at most `limit` (-1). */
export type HalfPlane = { axis: "x" | "y"; limit: number; sign: number };

/** Returns the part of `polygon` that lies in `halfPlane`; no points if there is none. */
export function clipPolygon(polygon: Point[], { axis, limit, sign }: HalfPlane): Point[] {
  const clippedPolygon: Point[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const startDepth = sign * (start[axis] - limit);
    const endDepth = sign * (end[axis] - limit);
    if (startDepth >= 0) clippedPolygon.push(start);
    if (startDepth * endDepth < 0) {
      const fraction = startDepth / (startDepth - endDepth);
      clippedPolygon.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
  });
  return clippedPolygon;
}
