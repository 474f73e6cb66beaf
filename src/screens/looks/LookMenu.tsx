import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Look } from "../../look/look";
import { useRootStore } from "../../state/hooks";
import { Card, Divider } from "../../ui/layout";
import { RowButton } from "../../ui/RowButton";
import { Sheet } from "../../ui/Sheet";
import { InlineError } from "../../ui/StatusText";
import { NameSheet } from "../common/NameSheet";
import { useFeedback } from "../common/useFeedback";
import { useSheetSubmit } from "../common/useSubmit";
import { DeleteLookSheet } from "./DeleteLookSheet";

/** The action sheet of `look` and the sheets that its actions lead to. */
export function LookMenu({ look, onClose }: { look: Look; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const store = useRootStore();
  const { showSuccess } = useFeedback();
  const { submitAction, errorMessage } = useSheetSubmit("error.save");
  const [step, setStep] = useState<"actions" | "rename" | "delete">("actions");

  async function duplicateLook(): Promise<void> {
    const { name } = await store.getState().duplicateLook(look.id);
    showSuccess(t("notice.duplicated", { name }));
    onClose();
  }

  async function renameLook(typedName: string): Promise<void> {
    const { name } = await store.getState().renameLook(look.id, typedName);
    if (name !== look.name) showSuccess(t("notice.renamed", { name }));
    onClose();
  }

  if (step === "rename")
    return <NameSheet currentName={look.name} onSave={renameLook} onClose={onClose} />;
  if (step === "delete") return <DeleteLookSheet look={look} onClose={onClose} />;

  const duplicateButton = (
    <RowButton
      icon="content_copy"
      label={t("action.duplicate")}
      onPress={() => submitAction(duplicateLook)}
    />
  );
  return (
    <Sheet title={look.name} onClose={onClose}>
      {look.builtIn ? (
        <Card>{duplicateButton}</Card>
      ) : (
        <Card>
          <RowButton icon="edit" label={t("action.rename")} onPress={() => setStep("rename")} />
          <Divider />
          {duplicateButton}
          <Divider />
          <RowButton
            icon="delete"
            label={t("action.delete")}
            color="error"
            onPress={() => setStep("delete")}
          />
        </Card>
      )}
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
    </Sheet>
  );
}
