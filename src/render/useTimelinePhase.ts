import { useEffect } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { getIdleDurationMs } from "../timeline/keyframes";
import type { Timeline } from "../timeline/timeline";
import { advancePhase, isFrameDue } from "./framePacing";

type Playback = {
  phase: SharedValue<number>;
  /** The vsync timestamp that `phase` belongs to; null while playback is stopped. */
  phaseTimestampMs: SharedValue<number | null>;
  frameRequestId: SharedValue<number | null>;
};

/** A frame arrives up to one vsync after its request, so an idle period ends this much earlier. */
const WAKE_LEAD_MS = 16;

/** Advances the phase on the UI thread until the timeline is idle, then calls `onIdle`. */
function runFrameLoop(
  timeline: Timeline,
  { phase, phaseTimestampMs, frameRequestId }: Playback,
  onIdle: (durationMs: number) => void,
): void {
  "worklet";
  function handleFrame(timestampMs: number): void {
    const previousTimestampMs = phaseTimestampMs.get();
    const elapsedMs = timestampMs - (previousTimestampMs ?? timestampMs);
    if (previousTimestampMs === null || isFrameDue(elapsedMs, timeline.maxFramesPerSecond)) {
      phaseTimestampMs.set(timestampMs);
      phase.set(advancePhase(phase.get(), elapsedMs, timeline.periodMs));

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
  const phaseTimestampMs = useSharedValue<number | null>(null);
  const frameRequestId = useSharedValue<number | null>(null);
  const isPlaying = !isPaused && getIdleDurationMs(timeline, 0) !== Infinity;

  useEffect(() => {
    if (isPlaying) return startPlayback(timeline, { phase, phaseTimestampMs, frameRequestId });
    // Scheduled, so that it follows the cancellation of the previous frame loop.
    scheduleOnUI(() => phaseTimestampMs.set(null));
    return undefined;
  }, [timeline, isPlaying, phase, phaseTimestampMs, frameRequestId]);

  return phase;
}
