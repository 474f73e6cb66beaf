import { createPerimeter, type Perimeter } from "../geometry/perimeter";
import { invertRotation, rotatePoint, rotateSize } from "../geometry/rotation";
import type { Rotation, Size } from "../geometry/types";
import type { Timeline } from "../timeline/timeline";
import { createCornerTiles } from "./cornerTiles";
import { createEdgeTiles } from "./edgeTiles";
import { roundToPixel } from "./raster";
import { createRingTiles } from "./ringTiles";
import type { Circle, Scene, SceneLayer, SceneStroke } from "./scene";
import type { StrokeContext } from "./strokeContext";

/** `size` is as currently rotated, and `density` is in pixels per dp. */
export type Viewport = { size: Size; rotation: Rotation; density: number };

function getRingPath({ ring, thickness }: Timeline, { size, rotation }: Viewport): Circle | null {
  if (ring === null) return null;
  const naturalSize = rotateSize(size, invertRotation(rotation));
  return { center: rotatePoint(ring, naturalSize, rotation), radius: ring.radius + thickness / 2 };
}

function createStroke(
  stroke: StrokeContext,
  perimeter: Perimeter,
  ringPath: Circle | null,
): SceneStroke {
  const { kind } = stroke;
  if (ringPath !== null) {
    return { kind, edges: [], corners: [], rings: createRingTiles(stroke, ringPath) };
  }
  const edges = createEdgeTiles(stroke, perimeter);
  return { kind, edges, corners: createCornerTiles(stroke, perimeter), rings: [] };
}

export function createScene(timeline: Timeline, viewport: Viewport): Scene {
  const { thickness } = timeline;
  const { size, rotation, density } = viewport;
  const snappedSize = {
    width: roundToPixel(size.width, density),
    height: roundToPixel(size.height, density),
  };
  const perimeter = createPerimeter(timeline, snappedSize, rotation);

  const layers = timeline.layers.map((layer): SceneLayer => {
    const { isMirrored, keyframes, head } = layer;
    const ringPath = layer.path === "ring" ? getRingPath(timeline, viewport) : null;
    const strokes = layer.strokes.map((stroke, index) => {
      const kind = index === layer.strokes.length - 1 ? "line" : "halo";
      const context: StrokeContext = { ...stroke, kind, motion: layer, thickness, density };
      return createStroke(context, perimeter, ringPath);
    });
    return { isMirrored, keyframes, head, ringPath, strokes };
  });
  return { perimeter, density, layers };
}
