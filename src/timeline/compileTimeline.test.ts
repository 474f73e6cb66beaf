import * as fc from "fast-check";

import { lookSettingsArbitrary, PROPERTY_SEED } from "../../test/arbitraries";
import { createLook } from "../../test/looks";
import { compileTimeline } from "./compileTimeline";
import { sampleStops } from "./gradients";
import type { Timeline } from "./timeline";

function checkAnyTimeline(check: (timeline: Timeline) => void) {
  fc.assert(fc.property(lookSettingsArbitrary.map(compileTimeline), check), {
    seed: PROPERTY_SEED,
  });
}

test.each([
  { effect: "comet", speed: 1, expectedMs: 12_000 },
  { effect: "comet", speed: 10, expectedMs: 1200 },
  { effect: "twin", speed: 1, expectedMs: 6000 },
  { effect: "bolt", speed: 6, expectedMs: 2000 },
  { effect: "pulse", speed: 4, expectedMs: 3000 },
  { effect: "flow", speed: 1, expectedMs: 48_000 },
] as const)(
  "$effect at speed $speed repeats after $expectedMs ms",
  ({ effect, speed, expectedMs }) => {
    expect(compileTimeline(createLook({ effect, speed })).periodMs).toBe(expectedMs);
  },
);

describe("the halo", () => {
  const [halo] = compileTimeline(createLook({ thickness: 4, haloSize: 10 })).layers[0].strokes;

  test("has 50% opacity at the line", () => {
    expect(halo.profile[0]).toEqual({ distance: 2, alpha: 0.5 });
  });

  test("is thickness + 2 * haloSize wide at half of that opacity", () => {
    expect(halo.profile).toContainEqual({ distance: 12, alpha: 0.25 });
  });

  test("is blurred along the path, so it has half its alpha at the head", () => {
    expect(sampleStops(halo.stops, 0).alpha).toBeCloseTo(0.5, 1);
  });

  test("leaves only the line and a head without glow when it is off", () => {
    const [layer] = compileTimeline(createLook({ thickness: 4, haloOn: false })).layers;
    const profile = [
      { distance: 1.81, alpha: 1 },
      { distance: 2.19, alpha: 0 },
    ];

    expect(layer).toMatchObject({ strokes: [{ profile }], head: { profile } });
  });
});

describe("the ring", () => {
  test("repeats the perimeter's layers around the hole", () => {
    const { ring, layers } = compileTimeline(createLook({ holeRingOn: true }));

    expect(ring).toEqual({ x: 206, y: 28, radius: 12 });
    expect(layers).toMatchObject([
      { path: "perimeter" },
      { path: "ring", keyframes: layers[0].keyframes },
    ]);
  });

  test.each([
    { holeRingOn: false, holeRadius: 12 },
    { holeRingOn: true, holeRadius: 0 },
  ])("is absent for %j", (overrides) => {
    expect(compileTimeline(createLook(overrides))).toMatchObject({
      ring: null,
      layers: [{ path: "perimeter" }],
    });
  });
});

test("any timeline survives JSON, so its numbers are finite", () => {
  checkAnyTimeline((timeline) => {
    expect(JSON.parse(JSON.stringify(timeline))).toEqual(timeline);
  });
});

test("the stops of any stroke ascend strictly from 0 to 1", () => {
  checkAnyTimeline(({ layers }) => {
    for (const { stops } of layers.flatMap(({ strokes }) => strokes)) {
      const offsets = stops.map(({ offset }) => offset);
      const innerOffsets = Array.from(new Set(offsets)).filter(
        (offset) => offset > 0 && offset < 1,
      );
      expect(offsets).toEqual([0, ...innerOffsets.sort((left, right) => left - right), 1]);
    }
  });
});
