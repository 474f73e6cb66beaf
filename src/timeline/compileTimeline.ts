import { parseHexColor } from "../look/colors";
import type { LookSettings } from "../look/look";
import { getLapPeriodMs } from "../look/speed";
import { blurStops } from "./blurStops";
import { createEffectAnimation, type EffectLayer } from "./effects";
import { createGlowingHeadProfile, createHaloProfile, createLineProfile } from "./profiles";
import type { Layer, Ring, Stroke, Timeline } from "./timeline";

/** A typical phone's perimeter. It only scales the halo's blur along the path. */
const NOMINAL_PERIMETER_LENGTH = 2600;

function getRing({ holeRingOn, holeX, holeY, holeRadius }: LookSettings): Ring | null {
  return holeRingOn && holeRadius > 0 ? { x: holeX, y: holeY, radius: holeRadius } : null;
}

function getHaloPathLength(settings: LookSettings, path: Layer["path"]): number {
  if (path === "perimeter") return NOMINAL_PERIMETER_LENGTH;
  return 2 * Math.PI * (settings.holeRadius + (settings.thickness + settings.haloSize) / 2);
}

function createLayer(settings: LookSettings, effectLayer: EffectLayer, path: Layer["path"]): Layer {
  const { thickness, haloOn, haloSize } = settings;
  const { stops, ...motion } = effectLayer;
  const color = parseHexColor(settings.colors[0]);
  const line: Stroke = { stops, profile: createLineProfile(thickness) };
  if (!haloOn) return { path, ...motion, strokes: [line], head: { color, profile: line.profile } };

  const sigma = haloSize / getHaloPathLength(settings, path) / motion.repeatLength;
  const halo: Stroke = {
    stops: blurStops(stops, sigma),
    profile: createHaloProfile(thickness, haloSize),
  };
  const head = { color, profile: createGlowingHeadProfile(thickness, haloSize) };
  return { path, ...motion, strokes: [halo, line], head };
}

export function compileTimeline(settings: LookSettings): Timeline {
  const animation = createEffectAnimation(settings);
  const ring = getRing(settings);
  const paths: Layer["path"][] = ring === null ? ["perimeter"] : ["perimeter", "ring"];
  return {
    periodMs: getLapPeriodMs(settings.effect, settings.speed) * animation.lapCount,
    maxFramesPerSecond: animation.maxFramesPerSecond,
    thickness: settings.thickness,
    cornerTop: settings.cornerTop,
    cornerBottom: settings.cornerBottom,
    ring,
    layers: paths.flatMap((path) =>
      animation.layers.map((effectLayer) => createLayer(settings, effectLayer, path)),
    ),
  };
}
