import { clamp } from "es-toolkit/math/clamp";

import { getCirclePoint, QUARTER_TURN, type Perimeter } from "../geometry/perimeter";
import type { Point } from "../geometry/types";
import { createFractions, interpolateLinearly } from "../timeline/numbers";
import { getCornerLayouts, mirrorRange, type CornerLayout } from "./cornerLayout";
import { createBox, createUniformRaster, padBox, translatePoint } from "./raster";
import type { ArcTile, Circle, CornerTile, RadialFalloff, Wedge } from "./scene";
import { createSlidingGradient, getStaticHeadDistance, getUnlitInterval } from "./slidingGradient";
import {
  getProfileRadius,
  getTexelLength,
  hasOpaqueStops,
  type StrokeContext,
} from "./strokeContext";
import {
  countColorWedges,
  createAbuttingWedges,
  createOverlappingWedges,
  type Sweep,
} from "./wedges";

type CornerShape = Omit<ArcTile, "gradient">;

const ARC_FRACTIONS = createFractions(24);

const MIN_WEDGE_COUNT = 3;

/** The count for the steep change of alpha at the head. */
const MAX_WEDGE_COUNT = 16;

/** A mask's cost grows with its area, most of which is empty around a thin halo. */
const MAX_HALO_SIDE_PX = 64;

function createSweep(stroke: StrokeContext, pathLength: number, layout: CornerLayout): Sweep {
  const { startAngle, clockwiseRange } = layout;
  const endAngle = startAngle + QUARTER_TURN;
  const pathFraction = (clockwiseRange.end - clockwiseRange.start) / pathLength;
  const sweep: Sweep = {
    center: layout.pivot,
    radius: layout.size - stroke.thickness / 2,
    startAngle,
    endAngle,
    pathRange: clockwiseRange,
    wedgeCount: clamp(countColorWedges(stroke, pathFraction), MIN_WEDGE_COUNT, MAX_WEDGE_COUNT),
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
  // With one wedge per dp of thickness, the head's edge is within 1 dp of its position in each.
  const headWedgeCount = hasOpaqueStops(stroke) ? 0 : Math.ceil(stroke.thickness);
  const wedgeCount = Math.max(sweep.wedgeCount, headWedgeCount);
  const box = createBox(vertex, pivot);
  return {
    box,
    raster: createUniformRaster(box, getTexelLength(stroke), stroke.density),
    wedges: createAbuttingWedges({ ...sweep, wedgeCount }, outline, stroke.density),
    mask: null,
  };
}

/** The halo's inner contours are circles about the pivot; its outer ones follow the line's edge. */
function createHaloFalloffs(
  stroke: StrokeContext,
  layout: CornerLayout,
  padding: number,
): RadialFalloff[] {
  const { vertex, diagonal, pivot, size, outerEdge } = layout;
  const { profile, thickness } = stroke;
  const innerFalloff: RadialFalloff = {
    box: padBox(createBox(vertex, pivot), padding),
    center: pivot,
    profile: profile
      .map(({ distance, alpha }) => ({
        distance: Math.max(size - thickness / 2 - distance, 0),
        alpha,
      }))
      .reverse(),
  };
  const outerFalloff: RadialFalloff = {
    box: createBox(translatePoint(vertex, diagonal, -padding), outerEdge.center),
    center: outerEdge.center,
    profile: profile.map(({ distance, alpha }) => ({
      distance: outerEdge.radius + (distance - profile[0].distance),
      alpha: alpha / profile[0].alpha,
    })),
  };
  return [innerFalloff, outerFalloff];
}

function createHaloShape(stroke: StrokeContext, layout: CornerLayout, sweep: Sweep): CornerShape {
  const { vertex, pivot, size, outerEdge } = layout;
  const texelLength = Math.max(getTexelLength(stroke), size / MAX_HALO_SIDE_PX);
  const profileRadius = getProfileRadius(stroke);
  const diagonalRadius = sweep.radius + (Math.SQRT2 - 1) * (size - outerEdge.radius);
  const band = {
    innerRadius: sweep.radius - profileRadius,
    outerRadius: diagonalRadius + profileRadius,
  };
  // The wedges agree at the alpha-weighted middle of the halo that lies inside the line.
  const radius = interpolateLinearly(diagonalRadius, band.innerRadius, 1 / 4);
  const createWedges = (wedgeCount: number): Wedge[] =>
    createOverlappingWedges({ ...sweep, radius, wedgeCount }, band, texelLength);

  const box = createBox(vertex, pivot);
  return {
    box,
    // Bilinear filtering reads one texel beyond the box.
    raster: createUniformRaster(padBox(box, texelLength), texelLength, stroke.density),
    wedges: createWedges(sweep.wedgeCount),
    mask: {
      wedges: hasOpaqueStops(stroke) ? [] : createWedges(MAX_WEDGE_COUNT),
      falloffs: createHaloFalloffs(stroke, layout, texelLength),
    },
  };
}

export function createCornerTiles(stroke: StrokeContext, perimeter: Perimeter): CornerTile[] {
  const createShape = stroke.kind === "halo" ? createHaloShape : createLineShape;
  return getCornerLayouts(stroke, perimeter).map((layout) => {
    const sweep = createSweep(stroke, perimeter.length, layout);
    return {
      ...createShape(stroke, layout, sweep),
      gradient: createSlidingGradient(stroke, perimeter.length, sweep.pathRange),
      staticHeadDistance: getStaticHeadDistance(stroke, perimeter.length),
      unlitInterval: getUnlitInterval(stroke, perimeter.length, sweep.pathRange),
    };
  });
}
