import { getCirclePoint, QUARTER_TURN, type Perimeter } from "../geometry/perimeter";
import type { Point } from "../geometry/types";
import { createFractions } from "../timeline/numbers";
import { getCornerLayouts, mirrorRange, type CornerLayout } from "./cornerLayout";
import { createBox, createUniformRaster, padBox, translatePoint } from "./raster";
import type { ArcTile, Circle, CornerTile, RadialFalloff } from "./scene";
import { createSlidingGradient, getUnlitInterval } from "./slidingGradient";
import {
  getProfileRadius,
  getTexelLength,
  hasOpaqueStops,
  type StrokeContext,
} from "./strokeContext";
import { createAbuttingWedges, createOverlappingWedges, type Sweep } from "./wedges";

type CornerShape = Omit<ArcTile, "gradient">;

const ARC_FRACTIONS = createFractions(24);

// An opaque gradient spreads its colors over the whole path; only a tail changes within a corner.
const OPAQUE_WEDGE_COUNT = 3;
const HALO_WEDGE_COUNT = 12;
const MIN_LINE_WEDGE_COUNT = 4;

function getWedgeCount(stroke: StrokeContext): number {
  if (hasOpaqueStops(stroke)) return OPAQUE_WEDGE_COUNT;
  if (stroke.kind === "halo") return HALO_WEDGE_COUNT;
  // One wedge per dp of thickness keeps the gradients of adjacent wedges within 1 dp of each other.
  return Math.max(Math.ceil(stroke.thickness), MIN_LINE_WEDGE_COUNT);
}

function createSweep(stroke: StrokeContext, pathLength: number, layout: CornerLayout): Sweep {
  const { startAngle, clockwiseRange } = layout;
  const endAngle = startAngle + QUARTER_TURN;
  const sweep: Sweep = {
    center: layout.pivot,
    radius: layout.size - stroke.thickness / 2,
    startAngle,
    endAngle,
    pathRange: clockwiseRange,
    wedgeCount: getWedgeCount(stroke),
  };
  const isCounterclockwise = stroke.motion.isMirrored && layout.vertex.x === 0;
  if (!isCounterclockwise) return sweep;
  const pathRange = mirrorRange(clockwiseRange, pathLength);
  return { ...sweep, startAngle: endAngle, endAngle: startAngle, pathRange };
}

function sampleQuarterCircle({ center, radius }: Circle, startAngle: number): Point[] {
  return ARC_FRACTIONS.map((fraction) =>
    getCirclePoint(center, radius, startAngle + fraction * QUARTER_TURN),
  );
}

function createLineShape(stroke: StrokeContext, layout: CornerLayout, sweep: Sweep): CornerShape {
  const { vertex, pivot, size, outerEdge, startAngle } = layout;
  const innerEdge = { center: pivot, radius: size - stroke.thickness };
  const outline = [
    getCirclePoint(pivot, size, startAngle),
    ...sampleQuarterCircle(outerEdge, startAngle),
    getCirclePoint(pivot, size, startAngle + QUARTER_TURN),
    ...sampleQuarterCircle(innerEdge, startAngle).reverse(),
  ];
  const box = createBox(vertex, pivot);
  return {
    box,
    raster: createUniformRaster(box, getTexelLength(stroke), stroke.density),
    wedges: createAbuttingWedges(sweep, outline, stroke.density),
    falloffs: [],
  };
}

function createHaloShape(stroke: StrokeContext, layout: CornerLayout, sweep: Sweep): CornerShape {
  const { vertex, pivot, size, outerEdge } = layout;
  const { profile } = stroke;
  const texelLength = getTexelLength(stroke);
  const box = createBox(vertex, pivot);
  // Bilinear filtering reads one texel beyond the box.
  const bounds = padBox(box, texelLength);

  const innerFalloff: RadialFalloff = {
    box: bounds,
    center: pivot,
    profile: profile
      .map(({ distance, alpha }) => ({ distance: Math.max(sweep.radius - distance, 0), alpha }))
      .reverse(),
  };
  const outerFalloff: RadialFalloff = {
    box: createBox(translatePoint(vertex, layout.diagonal, -texelLength), outerEdge.center),
    center: outerEdge.center,
    profile: profile.map(({ distance, alpha }) => ({
      distance: outerEdge.radius + distance - profile[0].distance,
      alpha: alpha / profile[0].alpha,
    })),
  };

  const profileRadius = getProfileRadius(stroke);
  const band = {
    innerRadius: sweep.radius - profileRadius,
    outerRadius: Math.SQRT2 * (size - outerEdge.radius) + getProfileRadius(outerFalloff),
  };
  // Most of the visible halo lies inside the path, so the wedges are made to agree there.
  const haloSweep = { ...sweep, radius: sweep.radius - profileRadius / 4 };
  return {
    box,
    raster: createUniformRaster(bounds, texelLength, stroke.density),
    wedges: createOverlappingWedges(haloSweep, band, texelLength),
    falloffs: [innerFalloff, outerFalloff],
  };
}

export function createCornerTiles(stroke: StrokeContext, perimeter: Perimeter): CornerTile[] {
  const createShape = stroke.kind === "halo" ? createHaloShape : createLineShape;
  return getCornerLayouts(stroke, perimeter).map((layout) => {
    const sweep = createSweep(stroke, perimeter.length, layout);
    return {
      ...createShape(stroke, layout, sweep),
      gradient: createSlidingGradient(stroke, perimeter.length, sweep.pathRange),
      unlitInterval: getUnlitInterval(stroke, perimeter.length, sweep.pathRange),
    };
  });
}
