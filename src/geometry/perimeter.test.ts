import { range, sum } from "es-toolkit";
import * as fc from "fast-check";

import {
  lookSettingsArbitrary,
  PROPERTY_SEED,
  rotationArbitrary,
  screenSizeArbitrary,
} from "../../test/arbitraries";
import { createPerimeter, getPerimeterPoint, type Perimeter } from "./perimeter";

const SHAPE = { thickness: 4, cornerTop: 42, cornerBottom: 12 };
const SIZE = { width: 400, height: 900 };
const PERIMETER = createPerimeter(SHAPE, SIZE, 0);

const perimeterArbitrary = fc
  .tuple(lookSettingsArbitrary, screenSizeArbitrary, rotationArbitrary)
  .map((parameters) => createPerimeter(...parameters));

function getStepLengths(perimeter: Perimeter, stepCount: number) {
  return range(stepCount).map((index) => {
    const start = getPerimeterPoint(perimeter, index / stepCount);
    const end = getPerimeterPoint(perimeter, (index + 1) / stepCount);
    return Math.hypot(end.x - start.x, end.y - start.y);
  });
}

test("the length equals that of a finely sampled path", () => {
  expect(sum(getStepLengths(PERIMETER, 10_000))).toBeCloseTo(PERIMETER.length, 2);
});

test.each([
  { position: 0, x: 200, y: 2 },
  { position: 0.5, x: 200, y: 898 },
  { position: 1, x: 200, y: 2 },
])("position $position is at $x, $y", ({ position, x, y }) => {
  expect(getPerimeterPoint(PERIMETER, position)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test("the path runs clockwise", () => {
  expect(getPerimeterPoint(PERIMETER, 0.25).x).toBeCloseTo(398);
});

test("the head moves at constant speed along sides and corners", () => {
  const stepLengths = getStepLengths(PERIMETER, 5000);

  expect(Math.min(...stepLengths) / Math.max(...stepLengths)).toBeCloseTo(1, 3);
});

test.each([
  { rotation: 0, expectedRadii: [42, 12, 12, 42] },
  { rotation: 1, expectedRadii: [12, 12, 42, 42] },
  { rotation: 2, expectedRadii: [12, 42, 42, 12] },
  { rotation: 3, expectedRadii: [42, 42, 12, 12] },
] as const)(
  "the radii follow the hardware at rotation $rotation",
  ({ rotation, expectedRadii }) => {
    const { corners } = createPerimeter(SHAPE, SIZE, rotation);

    expect(corners.map(({ outerRadius }) => outerRadius)).toEqual(expectedRadii);
  },
);

test("a radius below half the thickness gives a sharp corner", () => {
  const { corners } = createPerimeter({ ...SHAPE, cornerTop: 1 }, SIZE, 0);

  expect(corners[0].pathRadius).toBe(0);
});

test("a radius is clamped to half the shorter side", () => {
  const { corners } = createPerimeter(SHAPE, { width: 60, height: 900 }, 0);

  expect(corners[0].outerRadius).toBe(30);
});

test("the path of any look on any screen is continuous", () => {
  const stepCount = 500;
  const property = fc.property(perimeterArbitrary, (perimeter) => {
    const longestStep = Math.max(...getStepLengths(perimeter, stepCount));

    expect(longestStep).toBeLessThan(perimeter.length / stepCount + 1e-9);
  });
  fc.assert(property, { seed: PROPERTY_SEED });
});
