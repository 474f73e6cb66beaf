import { createLook } from "../../test/looks";
import { compileTimeline } from "./compileTimeline";
import { getIdleDurationMs, sampleKeyframes } from "./keyframes";

const KEYFRAMES = [
  { phase: 0, position: 0, opacity: 0, headOpacity: 1 },
  { phase: 0.5, position: 0.25, opacity: 1, headOpacity: 1 },
  { phase: 1, position: 0.75, opacity: 0.5, headOpacity: 0 },
];

test("sampleKeyframes interpolates between the surrounding keyframes", () => {
  expect(sampleKeyframes(KEYFRAMES, 0.75)).toEqual({
    position: 0.5,
    opacity: 0.75,
    headOpacity: 0.5,
  });
});

test("sampleKeyframes returns the last keyframe at phase 1", () => {
  expect(sampleKeyframes(KEYFRAMES, 1)).toEqual({ position: 0.75, opacity: 0.5, headOpacity: 0 });
});

test("sampleKeyframes holds a single keyframe", () => {
  expect(sampleKeyframes([KEYFRAMES[0]], 0.6)).toEqual({ position: 0, opacity: 0, headOpacity: 1 });
});

test.each([
  { effect: "comet", phase: 0.2, expectedMs: 0 },
  { effect: "twin", phase: 0, expectedMs: 0 },
  { effect: "pulse", phase: 0.5, expectedMs: 0 },
  { effect: "flow", phase: 0.2, expectedMs: 0 },
  { effect: "bolt", phase: 0.2, expectedMs: 6000 },
  { effect: "bolt", phase: 0.7, expectedMs: 0 },
  { effect: "steady", phase: 0.2, expectedMs: Infinity },
] as const)(
  "$effect at phase $phase is idle for $expectedMs ms",
  ({ effect, phase, expectedMs }) => {
    const timeline = compileTimeline(createLook({ effect, speed: 1 }));

    expect(getIdleDurationMs(timeline, phase)).toBeCloseTo(expectedMs);
  },
);
