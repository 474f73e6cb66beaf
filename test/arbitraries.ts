import * as fc from "fast-check";

import type { Rotation } from "../src/geometry/types";
import {
  MAX_COLOR_COUNT,
  MIN_COLOR_COUNT,
  SETTING_RANGES,
  type NumericRange,
} from "../src/look/limits";
import { EFFECTS, type LookSettings } from "../src/look/look";

export const PROPERTY_SEED = 20_270_109;

/** Generates uniformly distributed multiples of 0.01; `fc.double` favors values near zero. */
function createDecimalArbitrary({ min, max }: Pick<NumericRange, "min" | "max">) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, "0").toUpperCase()}`);

export const lookSettingsArbitrary: fc.Arbitrary<LookSettings> = fc.record(
  {
    effect: fc.constantFrom(...EFFECTS),
    colors: fc.array(colorArbitrary, { minLength: MIN_COLOR_COUNT, maxLength: MAX_COLOR_COUNT }),
    speed: fc.integer(SETTING_RANGES.speed),
    thickness: createDecimalArbitrary(SETTING_RANGES.thickness),
    tailLength: fc.integer(SETTING_RANGES.tailLength),
    haloOn: fc.boolean(),
    haloSize: createDecimalArbitrary(SETTING_RANGES.haloSize),
    cornerTop: createDecimalArbitrary(SETTING_RANGES.cornerTop),
    cornerBottom: createDecimalArbitrary(SETTING_RANGES.cornerBottom),
    holeRingOn: fc.boolean(),
    holeX: createDecimalArbitrary({ min: 0, max: 412 }),
    holeY: createDecimalArbitrary({ min: 0, max: 100 }),
    holeRadius: createDecimalArbitrary(SETTING_RANGES.holeRadius),
  },
  { noNullPrototype: true },
);

const screenSideArbitrary = createDecimalArbitrary({ min: 100, max: 1600 });
export const screenSizeArbitrary = fc.record({
  width: screenSideArbitrary,
  height: screenSideArbitrary,
});

export const ROTATIONS: Rotation[] = [0, 1, 2, 3];
export const rotationArbitrary = fc.constantFrom(...ROTATIONS);
