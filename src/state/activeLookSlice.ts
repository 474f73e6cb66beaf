import type { Look, LookSettings } from "../look/look";
import { createSnapshot } from "../look/settings";
import { selectActiveLook, selectSourceLook } from "./selectors";
import type { SliceContext } from "./store";

export type ActiveLookSlice = {
  /** What the light shows: the draft or the active look, throttled. Null until launch completes. */
  displayedLook: Look | null;
  /** Drops any applied edits. */
  activateLook: (id: string) => Promise<void>;
  /** Applies `edits` over the active look without saving a look. */
  applyEdits: (edits: Partial<LookSettings>) => Promise<void>;
};

export function createActiveLookSlice({ getState, runExclusively }: SliceContext): ActiveLookSlice {
  return {
    displayedLook: null,

    activateLook: (id) =>
      runExclusively(() => getState().writeAppState({ activeLookId: id, appliedDraft: null })),

    applyEdits: async (edits) => {
      await getState().recoverAppliedEdits();
      await runExclusively(() => {
        const state = getState();
        const sourceLook = selectSourceLook(state);
        const appliedDraft = createSnapshot({ ...selectActiveLook(state), ...edits }, sourceLook);
        return state.writeAppState({ activeLookId: sourceLook.id, appliedDraft });
      });
    },
  };
}
