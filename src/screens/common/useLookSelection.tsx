import { useCallback, useState, type ReactNode } from "react";

import { useRootStore } from "../../state/hooks";
import { selectHasEditsBesidesEffect } from "../../state/selectors";
import { playHaptic } from "../../ui/haptics";
import { ReplaceEditsSheet } from "./ReplaceEditsSheet";
import { useFeedback } from "./useFeedback";

type LookSelection = {
  /** Activates the look, after a prompt if that would drop applied edits. */
  requestActivation: (id: string) => void;
  /** The prompt, which the screen must render. */
  replaceEditsSheet: ReactNode;
};

export function useLookSelection(): LookSelection {
  const store = useRootStore();
  const { reportFailure } = useFeedback();
  const [pendingLookId, setPendingLookId] = useState<string | null>(null);

  const activateLook = useCallback(
    (id: string) => {
      setPendingLookId(null);
      store
        .getState()
        .activateLook(id)
        .catch((error) => reportFailure(error, "error.apply"));
    },
    [store, reportFailure],
  );

  const requestActivation = useCallback(
    (id: string) => {
      playHaptic("selection");
      store
        .getState()
        .recoverAppliedEdits()
        .then(() => {
          if (selectHasEditsBesidesEffect(store.getState())) setPendingLookId(id);
          else activateLook(id);
        })
        .catch((error) => reportFailure(error, "error.apply"));
    },
    [store, activateLook, reportFailure],
  );

  const replaceEditsSheet = pendingLookId !== null && (
    <ReplaceEditsSheet
      onReplace={() => activateLook(pendingLookId)}
      onCancel={() => setPendingLookId(null)}
    />
  );
  return { requestActivation, replaceEditsSheet };
}
