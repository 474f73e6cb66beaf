import { createBox, createSquare, createUniformRaster, padBox, roundToPixel } from "./raster";
import type { Box, Circle, RadialFalloff, RingTile } from "./scene";
import { cutGradient } from "./slidingGradient";
import {
  getProfileRadius,
  getTexelLength,
  hasOpaqueStops,
  type StrokeContext,
} from "./strokeContext";
import { createOverlappingWedges } from "./wedges";

const WEDGE_COUNT = 48;

/** The halo has a hard edge at the camera hole, which larger texels would blur. */
const MAX_TEXEL_LENGTH = 1.25;

/** Returns `bounds`, or for a mirrored stroke the half of it that the head of `sign` travels in. */
function getClipBox(stroke: StrokeContext, bounds: Box, sign: number): Box {
  const snap = (length: number): number => roundToPixel(length, stroke.density);
  const centerX = bounds.x + bounds.width / 2;
  const startX = stroke.motion.isMirrored ? centerX : bounds.x;
  return createBox(
    { x: snap(startX), y: snap(bounds.y) },
    { x: snap(centerX + (sign * bounds.width) / 2), y: snap(bounds.y + bounds.height) },
  );
}

/** Creates a disc with half a turn of the gradient on either side of the head, for each head. */
export function createRingTiles(stroke: StrokeContext, { center, radius }: Circle): RingTile[] {
  const texelLength = Math.min(getTexelLength(stroke), MAX_TEXEL_LENGTH);
  const profileRadius = getProfileRadius(stroke);
  const band = { innerRadius: radius - stroke.thickness / 2, outerRadius: radius + profileRadius };
  const bounds = createSquare(center, band.outerRadius + texelLength);
  const falloff: RadialFalloff = {
    // The wedges reach the bounds, where an antialiased edge of the box would leave them visible.
    box: padBox(bounds, texelLength),
    center,
    profile: [
      { distance: Math.max(band.innerRadius - texelLength / 2, 0), alpha: 0 },
      { distance: band.innerRadius + texelLength / 2, alpha: stroke.profile[0].alpha },
      ...stroke.profile.map(({ distance, alpha }) => ({ distance: radius + distance, alpha })),
    ],
  };
  const pathLength = 2 * Math.PI * radius;
  const pathRange = { start: -pathLength / 2, end: pathLength / 2 };
  const gradient = cutGradient(stroke, pathLength, pathRange);

  return (stroke.motion.isMirrored ? [1, -1] : [1]).map((sign) => {
    const sweep = {
      center,
      // The visible halo lies outside the path, so the wedges are made to agree there.
      radius: stroke.kind === "halo" ? radius + profileRadius / 4 : radius,
      startAngle: -sign * Math.PI,
      endAngle: sign * Math.PI,
      pathRange,
      wedgeCount: WEDGE_COUNT,
    };
    const wedges = createOverlappingWedges(sweep, band, texelLength);
    return {
      box: getClipBox(stroke, bounds, sign),
      raster: createUniformRaster(bounds, texelLength, stroke.density),
      gradient,
      wedges,
      mask: { wedges: hasOpaqueStops(stroke) ? [] : wedges, falloffs: [falloff] },
      sign,
    };
  });
}
