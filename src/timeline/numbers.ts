/** Returns `stepCount + 1` evenly spaced fractions from 0 to 1. */
export function createFractions(stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => index / stepCount);
}

export function interpolateLinearly(start: number, end: number, fraction: number): number {
  "worklet";
  return start + (end - start) * fraction;
}

/** Rounds `value` to five decimals, which keeps the serialized timeline short. */
export function roundValue(value: number): number {
  return Math.round(value * 1e5) / 1e5;
}

/** Returns `value` modulo 1, in [0, 1) for negative values too. */
export function wrapFraction(value: number): number {
  "worklet";
  return value - Math.floor(value);
}
