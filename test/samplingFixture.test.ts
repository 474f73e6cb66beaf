import { mapValues } from "es-toolkit";

import { getDisplaySize, getNaturalSize } from "../src/geometry/displayCalibration";
import { createPerimeter, getPerimeterPoint } from "../src/geometry/perimeter";
import { rotatePoint } from "../src/geometry/rotation";
import { compileTimeline } from "../src/timeline/compileTimeline";
import { getIdleDurationMs, sampleKeyframes } from "../src/timeline/keyframes";
import { ROTATIONS } from "./arbitraries";
// SamplingFixtureTest.kt checks the Kotlin core against the same file.
import fixture from "./fixtures/sampling.json";
import { createLook } from "./looks";

const DECIMAL_COUNT = 3;

function createDisplayInfo(display: (typeof fixture.rings)[number]["display"]) {
  const rotation = ROTATIONS[display.rotation];
  return { ...display, rotation, cornerRadiiPx: null, cutoutBoundsPx: null };
}

function expectFieldsCloseTo(actual: object, expected: Record<string, number>) {
  expect(actual).toEqual(mapValues(expected, (value) => expect.closeTo(value, DECIMAL_COUNT)));
}

describe.each(fixture.perimeters)("perimeter with $name", ({ shape, display, length, points }) => {
  const displayInfo = createDisplayInfo(display);
  const perimeter = createPerimeter(shape, getDisplaySize(displayInfo), displayInfo.rotation);

  test("has the fixture's length", () => {
    expect(perimeter.length).toBeCloseTo(length, DECIMAL_COUNT);
  });

  test("passes through the fixture's points", () => {
    for (const { position, ...expectedPoint } of points) {
      expectFieldsCloseTo(getPerimeterPoint(perimeter, position), expectedPoint);
    }
  });
});

test.each(fixture.rings)(
  "the ring has the fixture's center at rotation $display.rotation",
  ({ hole, display, center }) => {
    const displayInfo = createDisplayInfo(display);

    expect(rotatePoint(hole, getNaturalSize(displayInfo), displayInfo.rotation)).toEqual(center);
  },
);

describe.each(fixture.animations)("animation with $name", ({ periodMs, keyframes, samples }) => {
  test("has the fixture's states", () => {
    for (const { phase, idleDurationMs, ...expectedState } of samples) {
      expectFieldsCloseTo(sampleKeyframes(keyframes, phase), expectedState);
    }
  });

  test("has the fixture's idle durations", () => {
    const baseTimeline = compileTimeline(createLook());
    const timeline = {
      ...baseTimeline,
      periodMs,
      layers: [{ ...baseTimeline.layers[0], keyframes }],
    };

    for (const { phase, idleDurationMs } of samples) {
      expect(getIdleDurationMs(timeline, phase)).toBeCloseTo(idleDurationMs ?? Infinity);
    }
  });
});
