import { expect, test, type Page } from "@playwright/test";
import { range } from "es-toolkit";

import { getCirclePoint } from "../../src/geometry/perimeter";
import type { Effect } from "../../src/look/look";
import { createLook } from "../../test/looks";
import { PHONE_DENSITY } from "../../tools/chromium";
import { capturePreview } from "../harness/capturePreview";
import { createAreaProbes, getColor } from "./smoothness";

const SIZE = { width: 240, height: 240 };
const CENTER = { x: 120, y: 120 };

/** The line spans radii 12 to 16, and the halo ends at 40. */
const RING = {
  holeRingOn: true,
  holeX: CENTER.x,
  holeY: CENTER.y,
  holeRadius: 12,
  thickness: 4,
  haloSize: 12,
};

function captureRing(page: Page, effect: Effect, phase: number) {
  const look = createLook({ ...RING, effect, colors: ["#00FF00"] });
  return capturePreview(page, { look, size: SIZE, rotation: 0, phase });
}

test("the ring lights nothing inside the hole or beyond its halo", async ({ page }) => {
  const image = await captureRing(page, "flow", 0.3);

  const probes = createAreaProbes(image, ({ x, y }) => {
    const radius = Math.hypot(x - CENTER.x, y - CENTER.y);
    return radius < 11 || (radius > 40.5 && radius < 70);
  });
  expect(probes.filter(({ pixel }) => getColor(image, pixel)[1] > 1)).toHaveLength(0);
});

for (const { effect, phase, expectedSectorIndices } of [
  { effect: "comet", phase: 0.25, expectedSectorIndices: [3] },
  { effect: "twin", phase: 1 / 3, expectedSectorIndices: [2, 10] },
] as const) {
  test(`the ring of ${effect} is brightest at its heads`, async ({ page }) => {
    const image = await captureRing(page, effect, phase);

    const brightSectorIndices = range(12).filter((sectorIndex) => {
      const { x, y } = getCirclePoint(CENTER, 14, (sectorIndex / 12) * 2 * Math.PI);
      return getColor(image, { x: x * PHONE_DENSITY, y: y * PHONE_DENSITY })[1] > 250;
    });
    expect(brightSectorIndices).toEqual(expectedSectorIndices);
  });
}
