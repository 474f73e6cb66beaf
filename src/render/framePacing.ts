import { wrapFraction } from "../timeline/numbers";

/** Absorbs jitter in vsync timestamps. It is well below the shortest vsync interval. */
const TIMESTAMP_TOLERANCE_MS = 1;

/**
 * Returns whether to draw at a vsync that is `elapsedMs` after the last drawn frame. No remainder
 * is carried over, so frames are a constant number of vsyncs apart: a limit of 60 gives 45 at 90 Hz.
 */
export function isFrameDue(elapsedMs: number, maxFramesPerSecond: number): boolean {
  "worklet";
  return elapsedMs >= 1000 / maxFramesPerSecond - TIMESTAMP_TOLERANCE_MS;
}

export function advancePhase(phase: number, elapsedMs: number, periodMs: number): number {
  "worklet";
  return wrapFraction(phase + elapsedMs / periodMs);
}
