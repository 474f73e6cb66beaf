import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton, ActionRow, type ButtonVariant } from "./Button";

export type DialogActionsProps = {
  cancelLabel?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  canConfirm?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
};

export function DialogActions({
  cancelLabel,
  confirmLabel,
  confirmVariant = "primary",
  canConfirm = true,
  onCancel,
  onConfirm,
}: DialogActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionRow>
      <ActionButton $buttonCount={2} label={cancelLabel ?? t("action.cancel")} onPress={onCancel} />
      <ActionButton
        $buttonCount={2}
        label={confirmLabel}
        variant={confirmVariant}
        disabled={!canConfirm}
        onPress={onConfirm}
      />
    </ActionRow>
  );
}
