import type { Perimeter } from "../geometry/perimeter";
import type { Point, Size } from "../geometry/types";
import type { AlphaProfile, GradientStop, Layer } from "../timeline/timeline";

/** A rectangle in the preview's coordinates. */
export type Box = Point & Size;

/** The bitmap of one `Svg`: laid out at `size`, then stretched over `bounds` by a transform. */
export type Raster = { bounds: Box; size: Size };

/**
 * The part of a stroke's repeating gradient that can pass through one tile. Its axis is the path
 * distance from the top center in the head's direction of travel.
 */
export type SlidingGradient = {
  /** Offset 0 is `leadLength` ahead of the head, and offset 1 is `trailLength` behind it. */
  stops: GradientStop[];
  leadLength: number;
  trailLength: number;
};

/** The head distances at which a tile is transparent: `length` from `start`, every `period`. */
export type UnlitInterval = { start: number; length: number; period: number };

/** A slice of an arc. `pathData` has the gradient's axis as x, and `matrix` maps it to the preview. */
export type Wedge = { pathData: string; matrix: [number, number, number, number, number, number] };

/** Inside `box`, multiplies alpha by `profile` at the distance from `center`. */
export type RadialFalloff = { box: Box; center: Point; profile: AlphaProfile };

/** Multiplies alpha by `profile` at the distance from `start`. The profile ends at `end`. */
export type LinearFalloff = { start: Point; end: Point; profile: AlphaProfile };

/** `box` lies on the pixel grid and clips the tile's raster. */
type Tile = { box: Box; raster: Raster; gradient: SlidingGradient };

/** Alpha is the gradient's in `wedges`, or 1 if there are none, times every one of `falloffs`. */
export type ArcMask = { wedges: Wedge[]; falloffs: RadialFalloff[] };

/** A gradient bent around a center. With a `mask`, `wedges` are opaque and carry only the color. */
export type ArcTile = Tile & { wedges: Wedge[]; mask: ArcMask | null };

/** `staticHeadDistance` is null if the layer's position changes. */
export type CornerTile = ArcTile & {
  unlitInterval: UnlitInterval;
  staticHeadDistance: number | null;
};

/** `raster` is placed for a head at distance 0, and `direction` is the unit vector it moves along. */
export type EdgeTile = Tile & {
  direction: Point;
  unlitInterval: UnlitInterval;
  fillBox: Box;
  gradientStart: Point;
  gradientEnd: Point;
  falloff: LinearFalloff | null;
};

/** `raster` is drawn for a head at position 0. `sign` is 1 for clockwise travel, otherwise -1. */
export type RingTile = ArcTile & { sign: number };

export type StrokeKind = "halo" | "line";

export type SceneStroke = {
  kind: StrokeKind;
  edges: EdgeTile[];
  corners: CornerTile[];
  rings: RingTile[];
};

export type Circle = { center: Point; radius: number };

export type SceneLayer = Pick<Layer, "isMirrored" | "keyframes" | "head"> & {
  /** The layer's path, or null for the perimeter. */
  ringPath: Circle | null;
  strokes: SceneStroke[];
};

/** A timeline laid out as tiles for one preview size, rotation and density. */
export type Scene = { perimeter: Perimeter; density: number; layers: SceneLayer[] };
