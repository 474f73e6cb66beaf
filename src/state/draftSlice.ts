import { randomUUID } from "expo-crypto";

import { MAX_COLOR_COUNT, MIN_COLOR_COUNT } from "../look/limits";
import type { Look, LookSettings } from "../look/look";
import { selectActiveLook, selectDeviceCalibration, selectDraft } from "./selectors";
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
  return {
    draft: null,

    openDraft: ({ isNewLook }) => {
      const look = selectActiveLook(getState());
      const sourceLookId = isNewLook || look.builtIn ? null : look.id;
      const colorEntries = look.colors.map(createColorEntry);
      setState({ draft: { look, colorEntries, sourceLookId, baseline: look } });
    },

    closeDraft: () => setState({ draft: null }),

    editDraft: (edits) => {
      const draft = selectDraft(getState());
      setState({ draft: { ...draft, look: { ...draft.look, ...edits } } });
    },

    setDraftColors: (colorEntries) => {
      if (colorEntries.length < MIN_COLOR_COUNT || colorEntries.length > MAX_COLOR_COUNT) return;
      const draft = selectDraft(getState());
      const colors = colorEntries.map(({ color }) => color);
      setState({ draft: { ...draft, colorEntries, look: { ...draft.look, colors } } });
    },

    setDraftRingOn: (holeRingOn) => {
      const { holeRadius } = selectDraft(getState()).look;
      const needsRadius = holeRingOn && holeRadius === 0;
      getState().editDraft({
        holeRingOn,
        holeRadius: needsRadius ? INITIAL_RING_RADIUS : holeRadius,
      });
    },

    resetDraftCalibration: () => {
      const calibration = selectDeviceCalibration(getState());
      // The ring switch is a preference, so it stays on if the device reports a hole to trace.
      const holeRingOn = selectDraft(getState()).look.holeRingOn && calibration.holeRadius > 0;
      getState().editDraft({ ...calibration, holeRingOn });
    },

    updateDraftBaseline: (settings) => {
      const { draft } = getState();
      if (draft === null) return;
      setState({ draft: { ...draft, baseline: { ...draft.baseline, ...settings } } });
    },
  };
}
