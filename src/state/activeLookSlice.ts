import type { Calibration, Look, LookSettings } from "../look/look";
import { createSnapshot, pickChangedCalibration } from "../look/settings";
import type { AppState } from "../storage/appState";
import {
  selectActiveLook,
  selectDeviceCalibration,
  selectIsEdited,
  selectSourceLook,
} from "./selectors";
import type { SliceContext } from "./store";

export type ActiveLookSlice = {
  /** What the light shows: the draft or the active look, throttled. Null until launch completes. */
  displayedLook: Look | null;
  /** Drops any applied edits. */
  activateLook: (id: string) => Promise<void>;
  /** Applies `edits` over the active look without saving a look. */
  applyEdits: (edits: Partial<LookSettings>) => Promise<void>;
  calibrateBuiltInLooks: (calibration: Calibration) => Promise<void>;
};

export function createActiveLookSlice({ getState, runExclusively }: SliceContext): ActiveLookSlice {
  return {
    displayedLook: null,

    activateLook: (id) =>
      runExclusively(() => getState().writeAppState({ activeLookId: id, appliedDraft: null })),

    applyEdits: (edits) =>
      runExclusively(() => {
        const state = getState();
        const sourceLook = selectSourceLook(state);
        const appliedDraft = createSnapshot({ ...selectActiveLook(state), ...edits }, sourceLook);
        return state.writeAppState({ activeLookId: sourceLook.id, appliedDraft });
      }),

    calibrateBuiltInLooks: (calibration) =>
      runExclusively(() => {
        const state = getState();
        const sourceLook = selectSourceLook(state);
        const patch: Partial<AppState> = {
          calibration: pickChangedCalibration(calibration, selectDeviceCalibration(state)),
        };
        // Calibration values in the applied edits would hide the new ones.
        if (sourceLook.builtIn && selectIsEdited(state)) {
          patch.appliedDraft = createSnapshot(
            { ...selectActiveLook(state), ...calibration },
            { ...sourceLook, ...calibration },
          );
        }
        return state.writeAppState(patch);
      }),
  };
}
