import { randomUUID } from "expo-crypto";

import { MAX_COLOR_COUNT, MIN_COLOR_COUNT } from "../look/limits";
import type { Look, LookSettings } from "../look/look";
import { selectActiveLook, selectDeviceCalibration } from "./selectors";
import type { SliceContext } from "./store";

const INITIAL_RING_RADIUS = 12;

/** `id` identifies a row while it is edited or moved, since two rows may have one color. */
export type ColorEntry = { id: string; color: string };

export type Draft = {
  look: Look;
  /** `look.colors` with their row ids. */
  colorEntries: ColorEntry[];
  /** The user look that Save overwrites; null for a built-in or new look. */
  sourceLookId: string | null;
  /** The values last opened, applied or saved. The draft is dirty while `look` differs from them. */
  baseline: LookSettings;
};

export type DraftSlice = {
  /** Null while the Editor is closed. */
  draft: Draft | null;
  /** Copies the active look with its applied edits. */
  openDraft: (options: { isNewLook: boolean }) => void;
  closeDraft: () => void;
  editDraft: (edits: Partial<Omit<LookSettings, "colors">>) => void;
  /** Ignores a list whose length is outside the color count limits. */
  setDraftColors: (colorEntries: ColorEntry[]) => void;
  setDraftRingOn: (holeRingOn: boolean) => void;
  resetDraftCalibration: () => void;
  /** Records that `settings` need no discard prompt. */
  updateDraftBaseline: (settings: Partial<LookSettings>) => void;
};

export function createColorEntry(color: string): ColorEntry {
  return { id: randomUUID(), color };
}

export function createDraftSlice({ getState, setState }: SliceContext): DraftSlice {
  /** Does nothing without a draft: a gesture or a write can complete after the Editor has closed. */
  function updateDraft(createPatch: (draft: Draft) => Partial<Draft>): void {
    const { draft } = getState();
    if (draft !== null) setState({ draft: { ...draft, ...createPatch(draft) } });
  }

  return {
    draft: null,

    openDraft: ({ isNewLook }) => {
      const look = selectActiveLook(getState());
      const sourceLookId = isNewLook || look.builtIn ? null : look.id;
      const colorEntries = look.colors.map(createColorEntry);
      setState({ draft: { look, colorEntries, sourceLookId, baseline: look } });
    },

    closeDraft: () => setState({ draft: null }),

    editDraft: (edits) => updateDraft(({ look }) => ({ look: { ...look, ...edits } })),

    setDraftColors: (colorEntries) => {
      if (colorEntries.length < MIN_COLOR_COUNT || colorEntries.length > MAX_COLOR_COUNT) return;
      const colors = colorEntries.map(({ color }) => color);
      updateDraft(({ look }) => ({ colorEntries, look: { ...look, colors } }));
    },

    setDraftRingOn: (holeRingOn) =>
      updateDraft(({ look }) => {
        const needsRadius = holeRingOn && look.holeRadius === 0;
        const holeRadius = needsRadius ? INITIAL_RING_RADIUS : look.holeRadius;
        return { look: { ...look, holeRingOn, holeRadius } };
      }),

    resetDraftCalibration: () =>
      updateDraft(({ look }) => {
        const calibration = selectDeviceCalibration(getState());
        // The ring switch is a preference, so it stays on if the device reports a hole to trace.
        const holeRingOn = look.holeRingOn && calibration.holeRadius > 0;
        return { look: { ...look, ...calibration, holeRingOn } };
      }),

    updateDraftBaseline: (settings) =>
      updateDraft(({ baseline }) => ({ baseline: { ...baseline, ...settings } })),
  };
}
