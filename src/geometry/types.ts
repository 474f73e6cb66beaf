export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Bounds = { left: number; top: number; right: number; bottom: number };
export type CornerRadii = {
  topLeft: number;
  topRight: number;
  bottomRight: number;
  bottomLeft: number;
};

/** Android's `Surface.ROTATION_*`. At 1 the natural top edge is on the left. */
export type Rotation = 0 | 1 | 2 | 3;
