import { createFractions, roundValue } from "./numbers";
import type { AlphaProfile } from "./timeline";

/** Half the width of a hard edge's alpha ramp in dp: half a pixel at a density of 2.625. */
export const ANTIALIAS_RADIUS = 0.19;

const HALO_OPACITY = 0.5;
const HEAD_GLOW_OPACITY = 0.6;
const FALLOFF_FRACTIONS = createFractions(12);

export function createLineProfile(thickness: number): AlphaProfile {
  return [
    { distance: roundValue(thickness / 2 - ANTIALIAS_RADIUS), alpha: 1 },
    { distance: roundValue(thickness / 2 + ANTIALIAS_RADIUS), alpha: 0 },
  ];
}

/** Approximates a blurred stroke of width `thickness + 2 * haloSize` with a smoothstep falloff. */
export function createHaloProfile(thickness: number, haloSize: number): AlphaProfile {
  return FALLOFF_FRACTIONS.map((fraction) => ({
    distance: roundValue(thickness / 2 + 2 * haloSize * fraction),
    alpha: roundValue(HALO_OPACITY * (1 - fraction ** 2 * (3 - 2 * fraction))),
  }));
}

/** Creates an opaque disc of diameter `thickness` with a cubic falloff over `2 * haloSize`. */
export function createGlowingHeadProfile(thickness: number, haloSize: number): AlphaProfile {
  const [innerEdge, outerEdge] = createLineProfile(thickness);
  const glow = FALLOFF_FRACTIONS.map((fraction) => ({
    distance: roundValue(outerEdge.distance + 2 * haloSize * fraction),
    alpha: roundValue(HEAD_GLOW_OPACITY * (1 - fraction) ** 3),
  }));
  return [innerEdge, ...glow];
}
