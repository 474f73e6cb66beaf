import { clamp } from "es-toolkit/math/clamp";

import type { NumericRange } from "./limits";

/** Returns the multiple of the range's step that is nearest to `value` and inside the range. */
export function snapToRange(value: number, { min, max, step }: NumericRange): number {
  return clamp(Math.round(value / step) * step, min, max);
}

/** Moves `value` by one step. A measured value between two steps keeps its offset, to 0.01. */
export function stepInRange(
  value: number,
  direction: 1 | -1,
  { min, max, step }: NumericRange,
): number {
  return clamp(Math.round((value + direction * step) * 100) / 100, min, max);
}
