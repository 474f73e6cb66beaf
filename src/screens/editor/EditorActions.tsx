import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootState } from "../../state/hooks";
import { selectDraft } from "../../state/selectors";
import { ActionButton, ActionRow } from "../../ui/Button";
import { useFeedback } from "../common/useFeedback";
import { useSubmit } from "../common/useSubmit";
import { useDraftActions } from "./useDraftActions";

const MIN_APPLY_BUTTON_WIDTH = 104;

export function EditorActions({ onSaveAsNew }: { onSaveAsNew: () => void }): ReactNode {
  const { t } = useTranslation();
  const canOverwrite = useRootState((state) => selectDraft(state).sourceLookId !== null);
  const { applyDraft, saveDraft } = useDraftActions();
  const { reportFailure } = useFeedback();
  const submitSave = useSubmit((error) => reportFailure(error, "error.save"));
  const submitApply = useSubmit((error) => reportFailure(error, "error.apply"));
  return (
    <ActionRow>
      {canOverwrite && (
        <ActionButton label={t("action.save")} onPress={() => submitSave(saveDraft)} />
      )}
      <ActionButton label={t("action.saveAsNew")} onPress={onSaveAsNew} />
      <ActionButton
        label={t("action.apply")}
        variant="primary"
        style={{ minWidth: MIN_APPLY_BUTTON_WIDTH }}
        onPress={() => submitApply(applyDraft)}
      />
    </ActionRow>
  );
}
