import { useLocalSearchParams } from "expo-router";
import { useLayoutEffect, type ReactNode } from "react";

import { useRootState, useRootStore } from "../../state/hooks";
import { PaddedScreen } from "../common/Screen";
import { DraftForm } from "./DraftForm";

/** Owns the draft: it exists exactly while this screen is mounted. */
export function EditorScreen(): ReactNode {
  const store = useRootStore();
  const isNewLook = useLocalSearchParams().look === "new";
  const hasDraft = useRootState((state) => state.draft !== null);

  useLayoutEffect(() => {
    const { openDraft, closeDraft } = store.getState();
    openDraft({ isNewLook });
    return closeDraft;
  }, [store, isNewLook]);

  return <PaddedScreen>{hasDraft && <DraftForm isNewLook={isNewLook} />}</PaddedScreen>;
}
