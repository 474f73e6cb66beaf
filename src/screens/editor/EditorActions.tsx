import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootState } from "../../state/hooks";
import { selectDraft } from "../../state/selectors";
import { ActionButton, ActionRow } from "../../ui/Button";
import { useFeedback } from "../common/useFeedback";
import { useSubmit } from "../common/useSubmit";
import { useDraftActions } from "./useDraftActions";

export function EditorActions({ onSaveAsNew }: { onSaveAsNew: () => void }): ReactNode {
  const { t } = useTranslation();
  const canOverwrite = useRootState((state) => selectDraft(state).sourceLookId !== null);
  const { applyDraft, saveDraft } = useDraftActions();
  const { reportFailure } = useFeedback();
  const submitAction = useSubmit((error) => reportFailure(error, "error.save"));
  return (
    <ActionRow>
      {canOverwrite && (
        <ActionButton label={t("action.save")} onPress={() => submitAction(saveDraft)} />
      )}
      <ActionButton label={t("action.saveAsNew")} onPress={onSaveAsNew} />
      <ActionButton
        label={t("action.apply")}
        variant="primary"
        $buttonCount={canOverwrite ? undefined : 2}
        onPress={() => submitAction(applyDraft)}
      />
    </ActionRow>
  );
}
