import * as fc from "fast-check";

import {
  lookSettingsArbitrary,
  PROPERTY_SEED,
  rotationArbitrary,
  screenSizeArbitrary,
} from "../../test/arbitraries";
import { createLook } from "../../test/looks";
import { getPerimeterPoint } from "../geometry/perimeter";
import type { Point } from "../geometry/types";
import { compileTimeline } from "../timeline/compileTimeline";
import { sampleStops } from "../timeline/gradients";
import { sampleKeyframes } from "../timeline/keyframes";
import { createFractions } from "../timeline/numbers";
import { createScene } from "./createScene";
import type { Box } from "./scene";
import { getTileHeadDistance, HIDDEN_HEAD_DISTANCE } from "./slidingGradient";

const TOLERANCE = 1e-6;

const viewportArbitrary = fc.record({
  size: screenSizeArbitrary,
  rotation: rotationArbitrary,
  density: fc.constantFrom(1, 1.875, 2.625, 2.8125, 3.5),
});

const phaseArbitrary = fc.integer({ min: 1, max: 9972 }).map((value) => value / 9973);

/** Generates every stroke of a scene, with its timeline's data and the head's position. */
const strokesArbitrary = fc
  .tuple(lookSettingsArbitrary.map(compileTimeline), viewportArbitrary, phaseArbitrary)
  .map(([timeline, viewport, phase]) => {
    const { layers, perimeter, density } = createScene(timeline, viewport);
    return timeline.layers.flatMap((layer, layerIndex) =>
      layers[layerIndex].strokes.map((stroke, strokeIndex) => {
        const { position } = sampleKeyframes(layer.keyframes, phase);
        const getAlpha = (pathPosition: number) => {
          const travel = layer.isMirrored ? Math.min(pathPosition, 1 - pathPosition) : pathPosition;
          return sampleStops(
            layer.strokes[strokeIndex].stops,
            (position - travel) / layer.repeatLength,
          ).alpha;
        };
        const samples = (layer.path === "perimeter" ? createFractions(101).slice(1, -1) : []).map(
          (pathPosition) => ({
            point: getPerimeterPoint(perimeter, pathPosition),
            alpha: getAlpha(pathPosition),
          }),
        );
        const tiles = [...stroke.edges, ...stroke.corners, ...stroke.rings];
        return { ...stroke, tiles, samples, density, headDistance: position * perimeter.length };
      }),
    );
  });

type GeneratedStroke =
  typeof strokesArbitrary extends fc.Arbitrary<(infer Stroke)[]> ? Stroke : never;

function checkAnyStroke(check: (stroke: GeneratedStroke) => void) {
  fc.assert(
    fc.property(strokesArbitrary, (strokes) => strokes.forEach(check)),
    { seed: PROPERTY_SEED },
  );
}

function containsPoint(box: Box, { x, y }: Point) {
  const margins = [x - box.x, y - box.y, box.x + box.width - x, box.y + box.height - y];
  return Math.min(...margins) > -TOLERANCE;
}

function isOverlapping(first: Box, second: Box) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > TOLERANCE && height > TOLERANCE;
}

describe("for any look on any screen", () => {
  test("every number is finite", () => {
    checkAnyStroke(({ tiles }) => {
      const text = JSON.stringify(tiles, (_, value) =>
        typeof value === "number" ? `${value}` : value,
      );

      expect(text).not.toMatch(/NaN|Infinity/);
    });
  });

  test("the tiles cover the whole path", () => {
    checkAnyStroke(({ tiles, samples }) => {
      const uncoveredSamples = samples.filter(
        ({ point }) => !tiles.some(({ box }) => containsPoint(box, point)),
      );

      expect(uncoveredSamples).toEqual([]);
    });
  });

  test("no two tiles overlap", () => {
    checkAnyStroke(({ tiles }) => {
      const boxes = tiles.map(({ box }) => box);

      expect(
        boxes.filter((box) => boxes.some((other) => other !== box && isOverlapping(box, other))),
      ).toEqual([]);
    });
  });

  test("tiles and bitmaps lie on the pixel grid", () => {
    checkAnyStroke(({ tiles, density }) => {
      const errorsPx = tiles
        .flatMap(({ box, raster }) => [...Object.values(box), ...Object.values(raster.size)])
        .map((length) => Math.abs(length * density - Math.round(length * density)));

      expect(Math.max(...errorsPx)).toBeLessThan(TOLERANCE);
    });
  });

  test("every bitmap has sides of 1 to 4,096 pixels", () => {
    checkAnyStroke(({ tiles, density }) => {
      const sides = tiles.flatMap(({ raster }) => Object.values(raster.size));

      expect(Math.round(Math.min(...sides) * density)).toBeGreaterThanOrEqual(1);
      expect(Math.max(...sides) * density).toBeLessThan(4096);
    });
  });

  test("a tile is hidden only while its part of the path is transparent", () => {
    checkAnyStroke(({ edges, corners, samples, headDistance }) => {
      const hiddenTiles = [...edges, ...corners].filter(
        ({ unlitInterval }) =>
          getTileHeadDistance(headDistance, unlitInterval) === HIDDEN_HEAD_DISTANCE,
      );
      const hiddenSamples = samples.filter(({ point }) =>
        hiddenTiles.some(({ box }) => containsPoint(box, point)),
      );

      expect(hiddenSamples.filter(({ alpha }) => alpha > 0)).toEqual([]);
    });
  });

  test("the strips show the timeline's alpha at every point of the edges", () => {
    checkAnyStroke(({ edges, samples, headDistance }) => {
      const errors = edges.flatMap(({ box, gradient, gradientStart, direction }) =>
        samples
          .filter(({ point }) => containsPoint(box, point))
          .map(({ point, alpha }) => {
            const distance =
              headDistance +
              (gradientStart.x - point.x) * direction.x +
              (gradientStart.y - point.y) * direction.y;
            const offset = distance / (gradient.leadLength + gradient.trailLength);
            return Math.abs(sampleStops(gradient.stops, offset).alpha - alpha);
          }),
      );

      expect(Math.max(0, ...errors)).toBeLessThan(TOLERANCE);
    });
  });

  test("only the halo's corners use a mask", () => {
    checkAnyStroke(({ kind, corners }) => {
      for (const { mask } of corners) expect(mask !== null).toBe(kind === "halo");
    });
  });

  test("the halo's corners have about half the display's resolution or less", () => {
    checkAnyStroke(({ kind, corners, density }) => {
      for (const { raster } of kind === "halo" ? corners : []) {
        expect(raster.size.width).toBeLessThanOrEqual(raster.bounds.width / 2 + 1 / density);
      }
    });
  });
});

test.each([
  { rotation: 0, size: { width: 400, height: 900 }, expectedCenter: { x: 50, y: 20 } },
  { rotation: 1, size: { width: 900, height: 400 }, expectedCenter: { x: 20, y: 350 } },
  { rotation: 2, size: { width: 400, height: 900 }, expectedCenter: { x: 350, y: 880 } },
  { rotation: 3, size: { width: 900, height: 400 }, expectedCenter: { x: 880, y: 50 } },
] as const)(
  "the ring follows the camera hole at rotation $rotation",
  ({ rotation, size, expectedCenter }) => {
    const timeline = compileTimeline(createLook({ holeRingOn: true, holeX: 50, holeY: 20 }));

    const { layers } = createScene(timeline, { size, rotation, density: 2 });

    expect(layers[1].ringPath?.center).toEqual(expectedCenter);
  },
);
