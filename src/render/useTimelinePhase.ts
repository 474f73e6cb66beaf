import { useEffect } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { getIdleDurationMs } from "../timeline/keyframes";
import type { Timeline } from "../timeline/timeline";
import { advancePhase, isFrameDue } from "./framePacing";

/** Time after `timestampMs` counts at `periodMs`, even if the timeline changes during a rest. */
type Frame = { timestampMs: number; periodMs: number };

type Playback = {
  phase: SharedValue<number>;
  /** The frame that set `phase`; null while playback is stopped. */
  lastFrame: SharedValue<Frame | null>;
  frameRequestId: SharedValue<number | null>;
};

/** A frame arrives up to one vsync after its request, so an idle period ends this much earlier. */
const WAKE_LEAD_MS = 16;

/** Advances the phase on the UI thread until the timeline is idle, then calls `onIdle`. */
function runFrameLoop(
  timeline: Timeline,
  { phase, lastFrame, frameRequestId }: Playback,
  onIdle: (durationMs: number) => void,
): void {
  "worklet";
  function handleFrame(timestampMs: number): void {
    const frame = { timestampMs, periodMs: timeline.periodMs };
    const previousFrame = lastFrame.get() ?? frame;
    const elapsedMs = timestampMs - previousFrame.timestampMs;
    if (lastFrame.get() === null || isFrameDue(elapsedMs, timeline.maxFramesPerSecond)) {
      lastFrame.set(frame);
      phase.set(advancePhase(phase.get(), elapsedMs, previousFrame.periodMs));

      const idleDurationMs = getIdleDurationMs(timeline, phase.get()) - WAKE_LEAD_MS;
      if (idleDurationMs > 0) {
        scheduleOnRN(onIdle, idleDurationMs);
        return;
      }
    }
    frameRequestId.set(requestAnimationFrame(handleFrame));
  }
  frameRequestId.set(requestAnimationFrame(handleFrame));
}

function cancelFrameLoop({ frameRequestId }: Playback): void {
  "worklet";
  const requestId = frameRequestId.get();
  if (requestId !== null) cancelAnimationFrame(requestId);
}

/** Plays `timeline` and returns the function that stops it. */
function startPlayback(timeline: Timeline, playback: Playback): () => void {
  let isStopped = false;
  let wakeTimeout: ReturnType<typeof setTimeout> | undefined;

  // The timer runs on the JavaScript thread because the UI runtime's setTimeout polls every frame.
  function scheduleWake(durationMs: number): void {
    if (!isStopped) wakeTimeout = setTimeout(requestFrames, durationMs);
  }
  function requestFrames(): void {
    scheduleOnUI(runFrameLoop, timeline, playback, scheduleWake);
  }

  requestFrames();
  return () => {
    isStopped = true;
    clearTimeout(wakeTimeout);
    scheduleOnUI(cancelFrameLoop, playback);
  };
}

/** Returns the phase of `timeline`. It continues from its value after a pause or a new timeline. */
export function useTimelinePhase(timeline: Timeline, isPaused: boolean): SharedValue<number> {
  const phase = useSharedValue(0);
  const lastFrame = useSharedValue<Frame | null>(null);
  const frameRequestId = useSharedValue<number | null>(null);
  const isPlaying = !isPaused && getIdleDurationMs(timeline, 0) !== Infinity;

  useEffect(() => {
    if (isPlaying) return startPlayback(timeline, { phase, lastFrame, frameRequestId });
    // Scheduled, so that it follows the cancellation of the previous frame loop.
    scheduleOnUI(() => lastFrame.set(null));
    return undefined;
  }, [timeline, isPlaying, phase, lastFrame, frameRequestId]);

  return phase;
}
