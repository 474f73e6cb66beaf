import * as z from "zod";

import { DEFAULT_LOOK } from "../look/builtInLooks";
import { calibrationSchema } from "../look/look";
import { snapshotSchema } from "../look/settings";

export const PHONE_CORNER_RADIUS = 32;

const { cornerTop, cornerBottom, holeX, holeY, holeRadius } = calibrationSchema.shape;

/** A missing or invalid field takes its default and does not affect the others. */
export const appStateSchema = z.object({
  activeLookId: z.string().catch(DEFAULT_LOOK.id),
  appliedDraft: snapshotSchema.nullable().catch(null),
  /** The user's corrections to the device defaults, for built-in looks. */
  calibration: calibrationSchema.partial().catch({}),
  firstRunDone: z.boolean().catch(false),
  notificationPromptShown: z.boolean().catch(false),
  /** The native side owns these two; they are its last report. */
  overlayEnabled: z.boolean().catch(false),
  overlayStatus: z.enum(["off", "running", "needsPermission", "pausedScreenOff"]).catch("off"),
  deviceCornerDefault: cornerTop.catch(PHONE_CORNER_RADIUS),
  deviceCornerBottomDefault: cornerBottom.catch(PHONE_CORNER_RADIUS),
  cutoutX: holeX.nullable().catch(null),
  cutoutY: holeY.nullable().catch(null),
  cutoutR: holeRadius.nullable().catch(null),
});

export type AppState = z.infer<typeof appStateSchema>;

export const DEFAULT_APP_STATE: AppState = appStateSchema.parse({});
