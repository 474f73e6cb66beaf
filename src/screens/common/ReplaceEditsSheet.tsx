import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootState } from "../../state/hooks";
import { selectActiveLook } from "../../state/selectors";
import { ActionButton } from "../../ui/Button";
import { DialogActions } from "../../ui/DialogActions";
import { Column } from "../../ui/layout";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { NameSheet } from "./NameSheet";
import { useFeedback } from "./useFeedback";

type ReplaceEditsSheetProps = {
  /** Called after the applied edits were saved as a new look or discarded. */
  onReplace: () => void;
  onCancel: () => void;
};

export function ReplaceEditsSheet({ onReplace, onCancel }: ReplaceEditsSheetProps): ReactNode {
  const { t } = useTranslation();
  const activeLook = useRootState(selectActiveLook);
  const createLook = useRootState((state) => state.createLook);
  const { showSuccess } = useFeedback();
  const [isNaming, setIsNaming] = useState(false);

  async function saveEdits(name: string): Promise<void> {
    const savedLook = await createLook(name, activeLook);
    showSuccess(t("notice.saved", { name: savedLook.name }));
    onReplace();
  }

  if (isNaming) return <NameSheet onSave={saveEdits} onClose={onCancel} />;
  return (
    <Sheet title={t("replace.title")} onClose={onCancel}>
      <Text color="secondary">{t("replace.body", { name: activeLook.name })}</Text>
      <Column $gap={10}>
        <ActionButton
          label={t("action.saveAsNew")}
          variant="primary"
          onPress={() => setIsNaming(true)}
        />
        <DialogActions
          confirmLabel={t("action.discard")}
          confirmVariant="secondaryDestructive"
          onCancel={onCancel}
          onConfirm={onReplace}
        />
      </Column>
    </Sheet>
  );
}
