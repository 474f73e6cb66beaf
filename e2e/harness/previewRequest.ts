import type { Rotation, Size } from "../../src/geometry/types";
import type { LookSettings } from "../../src/look/look";

export type PreviewRequest = {
  look: LookSettings;
  /** In dp, as currently rotated. */
  size: Size;
  rotation: Rotation;
  /** A fraction of the timeline's period, or the state of a preview that keeps its own phase. */
  phase: number | "playing" | "paused";
};

declare global {
  interface Window {
    /** Resolves once the harness page has committed `request`. */
    renderPreview: (request: PreviewRequest) => Promise<void>;
  }
}
