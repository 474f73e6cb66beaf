import type { Appearance, Effect } from "../look/look";
import { createLoopStops, createTailStops } from "./gradients";
import { createFractions, roundValue } from "./numbers";
import type { GradientStop, Keyframe, LayerMotion } from "./timeline";

export type EffectLayer = LayerMotion & { stops: GradientStop[] };

export type EffectAnimation = {
  /** Duration of one run through the keyframes, in lap periods. */
  lapCount: number;
  maxFramesPerSecond: number;
  layers: EffectLayer[];
};

/** A sharp head needs the full rate; a smooth gradient looks the same at half of it. */
const FULL_FRAME_RATE = 60;
const HALF_FRAME_RATE = 30;

const BOLT_REST_OPACITY = 0.15;
const PULSE_MIN_OPACITY = 0.3;
const PULSE_SEGMENT_COUNT = 32;

/** `tailLength` is a percentage of half the path. */
function getTailPathFraction(tailLength: number): number {
  return tailLength / 100 / 2;
}

/** Creates a headless layer that lights the whole path. */
function createOutlineLayer(
  colors: string[],
  keyframes: Omit<Keyframe, "headOpacity">[],
): EffectLayer {
  return {
    isMirrored: false,
    repeatLength: 1,
    stops: createLoopStops(colors),
    keyframes: keyframes.map((keyframe) => ({ ...keyframe, headOpacity: 0 })),
  };
}

function createComet({ colors, tailLength }: Appearance): EffectAnimation {
  const layer: EffectLayer = {
    isMirrored: false,
    repeatLength: 1,
    stops: createTailStops(colors, getTailPathFraction(tailLength)),
    keyframes: [
      { phase: 0, position: 0, opacity: 1, headOpacity: 1 },
      { phase: 1, position: 1, opacity: 1, headOpacity: 1 },
    ],
  };
  return { lapCount: 1, maxFramesPerSecond: FULL_FRAME_RATE, layers: [layer] };
}

function createTwin({ colors, tailLength }: Appearance): EffectAnimation {
  // The gradient repeats after half the path, so old tails finish while new heads start.
  const repeatLength = 0.5;
  const layer: EffectLayer = {
    isMirrored: true,
    repeatLength,
    stops: createTailStops(colors, getTailPathFraction(tailLength) / repeatLength),
    keyframes: [
      { phase: 0, position: 0, opacity: 1, headOpacity: 0 },
      { phase: 0.01, position: 0.005, opacity: 1, headOpacity: 1 },
      { phase: 0.99, position: 0.495, opacity: 1, headOpacity: 1 },
      { phase: 1, position: 0.5, opacity: 1, headOpacity: 0 },
    ],
  };
  return { lapCount: 0.5, maxFramesPerSecond: FULL_FRAME_RATE, layers: [layer] };
}

function createBolt({ colors }: Appearance): EffectAnimation {
  const restLayer = createOutlineLayer(colors, [
    { phase: 0, position: 0, opacity: BOLT_REST_OPACITY },
  ]);
  // The colors span one side, half the path, and reach half opacity there. No repetition is in view.
  const repeatLength = 2;
  const strikeLayer: EffectLayer = {
    isMirrored: true,
    repeatLength,
    stops: createTailStops(colors, 0.5 / repeatLength, 1 / repeatLength),
    keyframes: [
      { phase: 0, position: 0, opacity: 0, headOpacity: 0 },
      { phase: 0.7, position: 0, opacity: 0, headOpacity: 0 },
      { phase: 0.706, position: 0.02, opacity: 1, headOpacity: 1 },
      { phase: 0.85, position: 0.5, opacity: 1, headOpacity: 1 },
      { phase: 1, position: 0.5, opacity: 0, headOpacity: 0 },
    ],
  };
  return { lapCount: 1, maxFramesPerSecond: FULL_FRAME_RATE, layers: [restLayer, strikeLayer] };
}

function createPulse({ colors }: Appearance): EffectAnimation {
  const keyframes = createFractions(PULSE_SEGMENT_COUNT).map((phase) => {
    const intensity = 0.5 - 0.5 * Math.cos(2 * Math.PI * phase);
    const opacity = roundValue(PULSE_MIN_OPACITY + (1 - PULSE_MIN_OPACITY) * intensity);
    return { phase, position: 0, opacity };
  });
  const layer = createOutlineLayer(colors, keyframes);
  return { lapCount: 1, maxFramesPerSecond: HALF_FRAME_RATE, layers: [layer] };
}

function createFlow({ colors }: Appearance): EffectAnimation {
  const layer = createOutlineLayer(colors, [
    { phase: 0, position: 0, opacity: 1 },
    { phase: 1, position: 1, opacity: 1 },
  ]);
  return { lapCount: 1, maxFramesPerSecond: HALF_FRAME_RATE, layers: [layer] };
}

function createSteady({ colors }: Appearance): EffectAnimation {
  const layer = createOutlineLayer(colors, [{ phase: 0, position: 0, opacity: 1 }]);
  return { lapCount: 1, maxFramesPerSecond: HALF_FRAME_RATE, layers: [layer] };
}

const EFFECT_FACTORIES: Record<Effect, (appearance: Appearance) => EffectAnimation> = {
  comet: createComet,
  twin: createTwin,
  bolt: createBolt,
  pulse: createPulse,
  flow: createFlow,
  steady: createSteady,
};

export function createEffectAnimation(appearance: Appearance): EffectAnimation {
  return EFFECT_FACTORIES[appearance.effect](appearance);
}
