export type NumericRange = { readonly min: number; readonly max: number; readonly step: number };

/** Valid range of each numeric setting. `step` is the increment of its Editor control. */
export const SETTING_RANGES = {
  speed: { min: 1, max: 10, step: 1 },
  thickness: { min: 1, max: 12, step: 0.5 },
  tailLength: { min: 5, max: 100, step: 1 },
  cornerTop: { min: 0, max: 80, step: 1 },
  cornerBottom: { min: 0, max: 80, step: 1 },
  haloSize: { min: 2, max: 24, step: 1 },
  holeRadius: { min: 0, max: 40, step: 0.5 },
} as const satisfies Record<string, NumericRange>;

export const MIN_COLOR_COUNT = 1;
export const MAX_COLOR_COUNT = 6;

/** In Unicode code points. */
export const MAX_NAME_LENGTH = 30;

/** Keeps `looks.v1` far below AsyncStorage's 2 MB row limit on Android. */
export const MAX_USER_LOOK_COUNT = 1000;
