import { renderHook } from "@testing-library/react-native";

import { createLook } from "../../test/looks";
import type { Look } from "../look/look";
import { compileTimeline } from "../timeline/compileTimeline";
import { useTimelinePhase } from "./useTimelinePhase";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** At speed 1, one lap takes 12 s. */
function createProps(overrides: Partial<Look>, isPaused = false) {
  return { timeline: compileTimeline(createLook({ speed: 1, ...overrides })), isPaused };
}

/** Runs the hook on a display of `refreshRate`. Vsync timestamps have 0.2 ms of jitter. */
async function renderPhase(initialProps: ReturnType<typeof createProps>, refreshRate = 60) {
  const vsyncIntervalMs = 1000 / refreshRate;
  let callbackCount = 0;
  globalThis.requestAnimationFrame = (callback) => {
    const vsyncIndex = Math.floor((performance.now() + 0.5) / vsyncIntervalMs) + 1;
    const delayMs = Math.round(vsyncIndex * vsyncIntervalMs) - performance.now();
    const runCallback = () => {
      callbackCount++;
      callback(vsyncIndex * vsyncIntervalMs + (vsyncIndex % 3) * 0.1);
    };
    return Number(setTimeout(runCallback, delayMs));
  };
  globalThis.cancelAnimationFrame = (requestId) => clearTimeout(requestId ?? undefined);

  const { result, rerender, unmount } = renderHook(
    ({ timeline, isPaused }: typeof initialProps) => useTimelinePhase(timeline, isPaused),
    { initialProps },
  );
  const getPhase = () => result.current.get();

  /** Returns the times at which the phase changes and the frame callbacks in `durationMs`. */
  async function recordFrames(durationMs: number) {
    const frameTimesMs = [];
    callbackCount = 0;
    for (let timeMs = 0; timeMs < durationMs; timeMs++) {
      const previousPhase = getPhase();
      await jest.advanceTimersByTimeAsync(1);
      if (getPhase() !== previousPhase) frameTimesMs.push(timeMs);
    }
    return { frameTimesMs, callbackCount };
  }

  await jest.advanceTimersByTimeAsync(100);
  return { getPhase, recordFrames, rerender, unmount };
}

describe.each([
  { effect: "comet", refreshRate: 60, expectedFrameRate: 60 },
  { effect: "comet", refreshRate: 90, expectedFrameRate: 45 },
  { effect: "comet", refreshRate: 120, expectedFrameRate: 60 },
  { effect: "comet", refreshRate: 144, expectedFrameRate: 48 },
  { effect: "flow", refreshRate: 60, expectedFrameRate: 30 },
  { effect: "flow", refreshRate: 90, expectedFrameRate: 30 },
  { effect: "pulse", refreshRate: 120, expectedFrameRate: 30 },
] as const)("$effect at $refreshRate Hz", ({ effect, refreshRate, expectedFrameRate }) => {
  test(`draws ${expectedFrameRate} evenly spaced frames a second`, async () => {
    const { recordFrames } = await renderPhase(createProps({ effect }), refreshRate);

    const { frameTimesMs } = await recordFrames(1000);

    const intervalsMs = frameTimesMs.slice(1).map((timeMs, index) => timeMs - frameTimesMs[index]);
    expect(frameTimesMs).toHaveLength(expectedFrameRate);
    expect(Math.max(...intervalsMs) - Math.min(...intervalsMs)).toBeLessThanOrEqual(1);
  });

  test("advances half a period in half the period's time", async () => {
    const props = createProps({ effect, speed: 6 });
    const { getPhase } = await renderPhase(props, refreshRate);
    const startPhase = getPhase();

    await jest.advanceTimersByTimeAsync(props.timeline.periodMs / 2);

    expect(getPhase() - startPhase).toBeCloseTo(0.5, 3);
  });
});

test.each([
  { state: "Steady", props: createProps({ effect: "steady" }) },
  { state: "Bolt's rest", props: createProps({ effect: "bolt" }) },
  { state: "a paused preview", props: createProps({ effect: "comet" }, true) },
])("$state runs no frame callback", async ({ props }) => {
  const { recordFrames } = await renderPhase(props);

  expect(await recordFrames(500)).toEqual({ frameTimesMs: [], callbackCount: 0 });
});

test("Bolt draws only the 30% of each period in which it strikes", async () => {
  const { recordFrames } = await renderPhase(createProps({ effect: "bolt", speed: 6 }));

  const { frameTimesMs } = await recordFrames(4000);

  // Each of the two strikes has 36 frames, and up to two more at its boundaries.
  expect(frameTimesMs.length).toBeGreaterThanOrEqual(72);
  expect(frameTimesMs.length).toBeLessThanOrEqual(76);
});

test("a change of effect ends Bolt's rest at once", async () => {
  const { recordFrames, rerender } = await renderPhase(createProps({ effect: "bolt" }));

  rerender(createProps({ effect: "comet" }));

  expect((await recordFrames(100)).frameTimesMs.length).toBeGreaterThan(3);
});

test("a change of speed continues from the current phase", async () => {
  const { getPhase, rerender } = await renderPhase(createProps({ speed: 1 }));
  await jest.advanceTimersByTimeAsync(3000);
  const startPhase = getPhase();

  rerender(createProps({ speed: 2 }));
  await jest.advanceTimersByTimeAsync(600);

  expect(getPhase() - startPhase).toBeCloseTo(0.1, 2);
});

test("a change of speed during Bolt's rest keeps the time rested at the old speed", async () => {
  const { getPhase, rerender } = await renderPhase(createProps({ effect: "bolt", speed: 1 }));
  await jest.advanceTimersByTimeAsync(2900);

  rerender(createProps({ effect: "bolt", speed: 2 }));
  await jest.advanceTimersByTimeAsync(100);

  expect(getPhase()).toBeCloseTo(0.25, 1);
});

test("20 edits a second lose no time", async () => {
  const { getPhase, rerender } = await renderPhase(createProps({}));
  const startPhase = getPhase();

  for (let tailLength = 21; tailLength <= 80; tailLength++) {
    rerender(createProps({ tailLength }));
    await jest.advanceTimersByTimeAsync(50);
  }

  expect(getPhase() - startPhase).toBeCloseTo(0.25, 3);
});

test("the time of a pause does not advance the phase", async () => {
  const { getPhase, rerender } = await renderPhase(createProps({}));
  rerender(createProps({}, true));
  await jest.advanceTimersByTimeAsync(6000);
  const pausedPhase = getPhase();

  rerender(createProps({}));
  await jest.advanceTimersByTimeAsync(1200);

  expect(getPhase() - pausedPhase).toBeCloseTo(0.1, 2);
});

test.each(["comet", "bolt"] as const)("unmounting %s stops its frame callbacks", async (effect) => {
  const { recordFrames, unmount } = await renderPhase(createProps({ effect, speed: 10 }));

  unmount();
  await jest.advanceTimersByTimeAsync(50);

  expect((await recordFrames(1200)).callbackCount).toBe(0);
});
