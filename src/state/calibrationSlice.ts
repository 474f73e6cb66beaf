import type { Calibration } from "../look/look";
import { createSnapshot, pickChangedCalibration } from "../look/settings";
import { selectActiveLook, selectDeviceCalibration, selectSourceLook } from "./selectors";
import type { SliceContext } from "./store";

/** Applies one calibration to many looks. */
export type CalibrationSlice = {
  calibrateBuiltInLooks: (calibration: Calibration) => Promise<void>;
  calibrateUserLooks: (calibration: Calibration) => Promise<void>;
};

export function createCalibrationSlice(context: SliceContext): CalibrationSlice {
  const { lookStore, getState, setState, runExclusively } = context;

  /** Removes the calibration values of the applied edits, which would hide the source look's. */
  async function calibrateAppliedEdits(calibration: Calibration): Promise<void> {
    const state = getState();
    const sourceLook = selectSourceLook(state);
    if (sourceLook.id !== state.appState.activeLookId || state.appState.appliedDraft === null)
      return;
    const appliedDraft = createSnapshot({ ...selectActiveLook(state), ...calibration }, sourceLook);
    await state.writeAppState({ appliedDraft });
  }

  return {
    calibrateBuiltInLooks: (calibration) =>
      runExclusively(async () => {
        const corrections = pickChangedCalibration(
          calibration,
          selectDeviceCalibration(getState()),
        );
        await getState().writeAppState({ calibration: corrections });
        if (selectSourceLook(getState()).builtIn) await calibrateAppliedEdits(calibration);
      }),

    calibrateUserLooks: (calibration) =>
      runExclusively(async () => {
        await getState().reloadUserLooks();
        const patch = { ...calibration, updatedAt: Date.now() };
        const userLooks = getState().userLooks.map((look) => ({ ...look, ...patch }));
        await lookStore.save(...userLooks);
        setState({ userLooks });
        if (!selectSourceLook(getState()).builtIn) await calibrateAppliedEdits(calibration);
      }),
  };
}
