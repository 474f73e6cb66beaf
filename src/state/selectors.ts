import { DEFAULT_HOLE_Y, getNaturalSize } from "../geometry/displayCalibration";
import type { Size } from "../geometry/types";
import { BUILT_IN_LOOKS, DEFAULT_LOOK, resolveBuiltInLook } from "../look/builtInLooks";
import type { Calibration, Look } from "../look/look";
import { getChangedKeys } from "../look/settings";
import type { Draft } from "./draftSlice";
import type { RootState } from "./store";

export function selectNaturalDisplaySize(state: RootState): Size {
  return getNaturalSize(state.displayInfo);
}

export function selectDeviceCalibration(state: RootState): Calibration {
  const { appState } = state;
  return {
    cornerTop: appState.deviceCornerDefault,
    cornerBottom: appState.deviceCornerBottomDefault,
    holeRingOn: false,
    holeX: appState.cutoutX ?? Math.round(selectNaturalDisplaySize(state).width) / 2,
    holeY: appState.cutoutY ?? DEFAULT_HOLE_Y,
    holeRadius: appState.cutoutR ?? 0,
  };
}

function selectBuiltInCalibration(state: RootState): Calibration {
  return { ...selectDeviceCalibration(state), ...state.appState.calibration };
}

export function selectLookById(state: RootState, id: string): Look | undefined {
  const builtInLook = BUILT_IN_LOOKS.find((look) => look.id === id);
  if (builtInLook === undefined) return state.userLooks.find((look) => look.id === id);
  return resolveBuiltInLook(builtInLook, selectBuiltInCalibration(state));
}

/** Returns the active look without its applied edits. */
export function selectSourceLook(state: RootState): Look {
  return (
    selectLookById(state, state.appState.activeLookId) ??
    resolveBuiltInLook(DEFAULT_LOOK, selectBuiltInCalibration(state))
  );
}

/** Returns the active look with its applied edits. */
export function selectActiveLook(state: RootState): Look {
  const { activeLookId, appliedDraft } = state.appState;
  const sourceLook = selectSourceLook(state);
  // The edits of a missing look do not apply to the fallback.
  return sourceLook.id === activeLookId ? { ...sourceLook, ...appliedDraft } : sourceLook;
}

function selectEditedKeys(state: RootState): string[] {
  return getChangedKeys(selectActiveLook(state), selectSourceLook(state));
}

export function selectIsEdited(state: RootState): boolean {
  return selectEditedKeys(state).length > 0;
}

/** An effect is one tap to restore, so only other edits are worth a confirmation. */
export function selectHasEditsBesidesEffect(state: RootState): boolean {
  return selectEditedKeys(state).some((key) => key !== "effect");
}

export function selectIsStorageUnreadable(state: RootState): boolean {
  return state.areLooksUnreadable || state.isAppStateUnreadable;
}

export function selectDraft({ draft }: RootState): Draft {
  if (draft === null) throw new Error("draft is null: openDraft must be called first");
  return draft;
}

export function selectIsDraftDirty({ draft }: RootState): boolean {
  return draft !== null && getChangedKeys(draft.look, draft.baseline).length > 0;
}

export function selectIsOverlayRunning({ statusReport }: RootState): boolean {
  return statusReport.status === "running" || statusReport.status === "pausedScreenOff";
}
