import { expect, test } from "@playwright/test";
import { range } from "es-toolkit";

import { getPerimeterPoint } from "../../src/geometry/perimeter";
import { rotateSize } from "../../src/geometry/rotation";
import type { Point, Rotation } from "../../src/geometry/types";
import type { Look } from "../../src/look/look";
import { createScene } from "../../src/render/createScene";
import { compileTimeline } from "../../src/timeline/compileTimeline";
import { sampleKeyframes } from "../../src/timeline/keyframes";
import { createLook, getBuiltInLook } from "../../test/looks";
import { PHONE_DENSITY } from "../../tools/chromium";
import { capturePreview } from "../harness/capturePreview";
import { captureBitmapPreview } from "./captureBitmapPreview";
import {
  convertToPoint,
  createAreaProbes,
  createJoinProbes,
  findLargestDifference,
  getDepth,
} from "./smoothness";

/** A phone's size. The odd pixel counts put the top center inside a pixel. */
const NATURAL_SIZE = { width: 1079 / PHONE_DENSITY, height: 2339 / PHONE_DENSITY };

/** In levels of 255. It allows for dithering; a gap of one pixel measures twice the brightness. */
const MAX_SECOND_DIFFERENCE = 10;

/** The line's antialiased edges are steps by design. */
const EDGE_MARGIN = 1;

const { colors: SIX_COLORS } = getBuiltInLook("Candy chase");

/** Each phase puts a head, if there is one, in or near a corner. */
const CASES: (Partial<Look> & { phase: number; rotation?: Rotation })[] = [
  { effect: "comet", cornerTop: 40, cornerBottom: 40, thickness: 3, haloSize: 12, phase: 0.395 },
  { effect: "comet", cornerTop: 0, cornerBottom: 0, thickness: 12, haloSize: 24, phase: 0.397 },
  { effect: "comet", cornerTop: 80, cornerBottom: 80, thickness: 12, haloSize: 2, phase: 0.1 },
  { effect: "twin", cornerTop: 0, cornerBottom: 80, thickness: 1, haloSize: 24, phase: 0.8 },
  {
    effect: "twin",
    cornerTop: 80,
    cornerBottom: 9,
    thickness: 7.5,
    haloSize: 24,
    phase: 0.7,
    rotation: 1,
  },
  {
    effect: "bolt",
    cornerTop: 13,
    cornerBottom: 55,
    thickness: 12,
    haloSize: 12,
    phase: 0.806,
    rotation: 3,
  },
  { effect: "flow", cornerTop: 80, cornerBottom: 0, thickness: 12, haloSize: 24, phase: 0.3 },
  {
    effect: "pulse",
    cornerTop: 3,
    cornerBottom: 80,
    thickness: 4,
    haloSize: 2,
    phase: 0.3,
    rotation: 2,
  },
];

function createExample({ phase, rotation = 0, ...overrides }: (typeof CASES)[number]) {
  const look = createLook({ colors: SIX_COLORS, tailLength: 100, ...overrides });
  const size = rotateSize(NATURAL_SIZE, rotation);
  const { perimeter, layers } = createScene(compileTimeline(look), {
    size,
    rotation,
    density: PHONE_DENSITY,
  });
  const heads = layers.flatMap(({ keyframes, isMirrored }) => {
    const { position, headOpacity } = sampleKeyframes(keyframes, phase);
    const positions = isMirrored ? [position, 1 - position] : [position];
    return headOpacity === 0 ? [] : positions.map((value) => getPerimeterPoint(perimeter, value));
  });
  const isOutsideHeads = ({ x, y }: Point) =>
    heads.every((head) => Math.hypot(x - head.x, y - head.y) > look.thickness + EDGE_MARGIN);

  function isInSmoothArea(point: Point) {
    const depth = getDepth(perimeter, point);
    const isInLine = depth > EDGE_MARGIN && depth < look.thickness - EDGE_MARGIN;
    const haloDepth = depth - look.thickness;
    // The falloff of a thin halo is itself steeper than the limit.
    const isInHalo =
      look.haloSize >= 12 && haloDepth > EDGE_MARGIN && haloDepth < 2 * look.haloSize + EDGE_MARGIN;
    return (isInLine || isInHalo) && isOutsideHeads(point);
  }

  const joinProbes = layers
    .flatMap(({ strokes }) => strokes.flatMap(({ edges }) => edges.flatMap(createJoinProbes)))
    .filter(({ pixel }) => {
      const point = convertToPoint(pixel);
      return (
        isOutsideHeads(point) && Math.abs(getDepth(perimeter, point) - look.thickness) > EDGE_MARGIN
      );
    });
  return { request: { look, size, rotation, phase }, joinProbes, isInSmoothArea };
}

for (const [mode, capture] of [
  ["as vectors", capturePreview],
  ["as bitmaps", captureBitmapPreview],
] as const) {
  test.describe(`drawn ${mode}`, () => {
    for (const testCase of CASES) {
      const { effect, cornerTop, cornerBottom, thickness, haloSize } = testCase;
      const name = `${effect} with radii ${cornerTop} and ${cornerBottom}, thickness ${thickness} and halo ${haloSize}`;

      test(`${name} has no seam or band`, async ({ page }) => {
        const { request, joinProbes, isInSmoothArea } = createExample(testCase);

        const image = await capture(page, request);

        const joinDifference = findLargestDifference(image, joinProbes);
        const areaDifference = findLargestDifference(
          image,
          createAreaProbes(image, isInSmoothArea),
        );
        expect(joinDifference).toBeLessThanOrEqual(MAX_SECOND_DIFFERENCE);
        expect(areaDifference).toBeLessThanOrEqual(MAX_SECOND_DIFFERENCE);
      });
    }

    test("the widest halo has no crease on the diagonal of a sharp corner", async ({ page }) => {
      const look = createLook({
        effect: "steady",
        colors: ["#FFFFFF"],
        cornerTop: 0,
        thickness: 1,
        haloSize: 24,
      });

      const image = await capture(page, { look, size: NATURAL_SIZE, rotation: 0, phase: 0 });

      // A crease is a change of slope, which only shows over several pixels.
      const probes = range(16, 140).map((x) => ({ pixel: { x, y: x }, stride: { x: 8, y: -8 } }));
      expect(findLargestDifference(image, probes)).toBeLessThanOrEqual(MAX_SECOND_DIFFERENCE);
    });
  });
}
