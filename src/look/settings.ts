import { pick } from "es-toolkit/object/pick";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type * as z from "zod";

import { appearanceSchema, calibrationSchema, type Calibration, type LookSettings } from "./look";

const APPEARANCE_KEYS = appearanceSchema.keyof().options;
const CALIBRATION_KEYS = calibrationSchema.keyof().options;
const SETTING_KEYS = [...APPEARANCE_KEYS, ...CALIBRATION_KEYS];

export const snapshotSchema = appearanceSchema.extend(calibrationSchema.partial().shape);

/** Unsaved edits of a look. Unedited calibration values are absent, so they follow the display. */
export type SettingsSnapshot = z.infer<typeof snapshotSchema>;

export function pickSettings(settings: LookSettings): LookSettings {
  return pick(settings, SETTING_KEYS);
}

export function pickCalibration(calibration: Calibration): Calibration {
  return pick(calibration, CALIBRATION_KEYS);
}

export function getChangedKeys(
  settings: LookSettings,
  baseline: LookSettings,
): (keyof LookSettings)[] {
  return SETTING_KEYS.filter((key) => !isEqual(settings[key], baseline[key]));
}

/** Returns the values of `calibration` that differ from `baseline`. */
export function pickChangedCalibration(
  calibration: Calibration,
  baseline: Calibration,
): Partial<Calibration> {
  const changedKeys = CALIBRATION_KEYS.filter((key) => calibration[key] !== baseline[key]);
  return pick(calibration, changedKeys);
}

/** Returns null if `settings` equals `source`. */
export function createSnapshot(
  settings: LookSettings,
  source: LookSettings,
): SettingsSnapshot | null {
  if (getChangedKeys(settings, source).length === 0) return null;
  return { ...pick(settings, APPEARANCE_KEYS), ...pickChangedCalibration(settings, source) };
}
