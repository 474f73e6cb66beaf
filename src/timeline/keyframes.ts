import { interpolateLinearly } from "./numbers";
import type { Keyframe, LayerState, Timeline } from "./timeline";

/** Returns the state at `phase`, from 0 to 1. */
export function sampleKeyframes(keyframes: Keyframe[], phase: number): LayerState {
  "worklet";
  const endIndex = keyframes.findIndex((keyframe) => keyframe.phase > phase);
  if (endIndex === -1) {
    const { position, opacity, headOpacity } = keyframes[keyframes.length - 1];
    return { position, opacity, headOpacity };
  }
  const start = keyframes[endIndex - 1];
  const end = keyframes[endIndex];
  const fraction = (phase - start.phase) / (end.phase - start.phase);
  return {
    position: interpolateLinearly(start.position, end.position, fraction),
    opacity: interpolateLinearly(start.opacity, end.opacity, fraction),
    headOpacity: interpolateLinearly(start.headOpacity, end.headOpacity, fraction),
  };
}

/** Returns the phase, at or after `phase`, from which `keyframes` next change; Infinity if never. */
function getNextChangePhase(keyframes: Keyframe[], phase: number): number {
  "worklet";
  const endIndex = keyframes.findIndex((keyframe) => keyframe.phase > phase);
  if (endIndex === -1) return Infinity;
  const start = keyframes[endIndex - 1];
  const end = keyframes[endIndex];
  const isConstant =
    start.position === end.position &&
    start.opacity === end.opacity &&
    start.headOpacity === end.headOpacity;
  return isConstant ? end.phase : phase;
}

/**
 * Returns how long the picture stays unchanged after `phase`, which is in [0, 1): 0 while any layer
 * changes and Infinity for a static timeline.
 */
export function getIdleDurationMs(timeline: Timeline, phase: number): number {
  "worklet";
  const changePhases = timeline.layers.map(({ keyframes }) => getNextChangePhase(keyframes, phase));
  return (Math.min(...changePhases) - phase) * timeline.periodMs;
}
