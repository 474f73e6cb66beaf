import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Look } from "../../look/look";
import { useRootStore } from "../../state/hooks";
import { selectDraft } from "../../state/selectors";
import { useActivateSavedLook } from "../common/useActivateSavedLook";
import { useFeedback } from "../common/useFeedback";

/** Each makes the draft active and closes the Editor. If it rejects, the draft stays open. */
type DraftActions = {
  applyDraft: () => Promise<void>;
  saveDraft: () => Promise<void>;
  saveDraftAsNew: (name: string) => Promise<void>;
};

export function useDraftActions(): DraftActions {
  const { t } = useTranslation();
  const store = useRootStore();
  const navigation = useNavigation();
  const activateSavedLook = useActivateSavedLook();
  const { showSuccess } = useFeedback();
  const { applyEdits, createLook, overwriteLook, updateDraftBaseline } = store.getState();

  async function commitDraft(persistLook: (look: Look) => Promise<void>): Promise<void> {
    const { look } = selectDraft(store.getState());
    await persistLook(look);
    // The user may have left during the write; going back again would close another screen.
    if (!navigation.isFocused()) return;
    updateDraftBaseline(look);
    navigation.goBack();
  }

  return {
    applyDraft: () =>
      commitDraft(async (look) => {
        await applyEdits(look);
        showSuccess(t("notice.applied"));
      }),
    saveDraft: () => commitDraft((look) => overwriteLook(look.id, look).then(activateSavedLook)),
    saveDraftAsNew: (name) => commitDraft((look) => createLook(name, look).then(activateSavedLook)),
  };
}
