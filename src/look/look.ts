import * as z from "zod";

import { HEX_COLOR_PATTERN } from "./colors";
import { MAX_COLOR_COUNT, MIN_COLOR_COUNT, SETTING_RANGES, type NumericRange } from "./limits";
import { getNameError } from "./names";

export const EFFECTS = ["comet", "twin", "bolt", "pulse", "flow", "steady"] as const;
export type Effect = (typeof EFFECTS)[number];

function createRangeSchema({ min, max }: NumericRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const appearanceSchema = z.object({
  effect: z.enum(EFFECTS),
  colors: z.array(z.string().regex(HEX_COLOR_PATTERN)).min(MIN_COLOR_COUNT).max(MAX_COLOR_COUNT),
  speed: createRangeSchema(SETTING_RANGES.speed).int(),
  thickness: createRangeSchema(SETTING_RANGES.thickness),
  tailLength: createRangeSchema(SETTING_RANGES.tailLength).int(),
  haloOn: z.boolean(),
  haloSize: createRangeSchema(SETTING_RANGES.haloSize),
});

export const calibrationSchema = z.object({
  cornerTop: createRangeSchema(SETTING_RANGES.cornerTop),
  cornerBottom: createRangeSchema(SETTING_RANGES.cornerBottom),
  holeRingOn: z.boolean(),
  holeX: z.number(),
  holeY: z.number(),
  holeRadius: createRangeSchema(SETTING_RANGES.holeRadius),
});

const lookSettingsSchema = appearanceSchema.extend(calibrationSchema.shape);

export const lookSchema = lookSettingsSchema.extend({
  id: z.string().min(1),
  name: z.string().refine((name) => getNameError(name) === null),
  builtIn: z.boolean(),
  createdAt: z.int(),
  updatedAt: z.int(),
});

/** The settings that do not depend on the device. */
export type Appearance = z.infer<typeof appearanceSchema>;

/** The settings that fit a look to the display, in dp for its natural orientation. */
export type Calibration = z.infer<typeof calibrationSchema>;

/** Every value that affects the rendered light. */
export type LookSettings = z.infer<typeof lookSettingsSchema>;

export type Look = z.infer<typeof lookSchema>;

/** The part of a look that does not depend on the device. */
export type LookSummary = Appearance & Pick<Look, "id" | "name">;
