import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DEFAULT_LOOK } from "../../look/builtInLooks";
import type { Look } from "../../look/look";
import { useRootStore } from "../../state/hooks";
import { selectIsEdited, selectSourceLook } from "../../state/selectors";
import type { RootState } from "../../state/store";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { useFeedback } from "../common/useFeedback";
import { useSheetSubmit } from "../common/useSubmit";

function selectLookUsage(state: RootState, id: string): "inactive" | "active" | "edited" {
  if (selectSourceLook(state).id !== id) return "inactive";
  return selectIsEdited(state) ? "edited" : "active";
}

export function DeleteLookSheet({
  look: { id, name },
  onClose,
}: {
  look: Look;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const store = useRootStore();
  const { showSuccess } = useFeedback();
  const { submitAction, errorMessage } = useSheetSubmit("error.delete");
  // Read once, so the message does not change between the deletion and the sheet's closing.
  const [usage] = useState(() => selectLookUsage(store.getState(), id));

  async function deleteLook(): Promise<void> {
    await store.getState().deleteLook(id);
    showSuccess(t("notice.deleted", { name }));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t("delete.title", { name })}
      message={t(`delete.${usage}`, { defaultName: DEFAULT_LOOK.name })}
      errorMessage={errorMessage}
      confirmLabel={t("action.delete")}
      confirmVariant="destructive"
      onConfirm={() => submitAction(deleteLook)}
      onCancel={onClose}
    />
  );
}
