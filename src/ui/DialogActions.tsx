import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { ActionButton, ActionRow, type ButtonVariant } from "./Button";

export type DialogActionsProps = {
  cancelLabel?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  canConfirm?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
};

/** Equal widths, unless a label needs more than half the row. */
const HalfWidthButton = styled(ActionButton)`
  min-width: 48%;
`;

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
      <HalfWidthButton label={cancelLabel ?? t("action.cancel")} onPress={onCancel} />
      <HalfWidthButton
        label={confirmLabel}
        variant={confirmVariant}
        disabled={!canConfirm}
        onPress={onConfirm}
      />
    </ActionRow>
  );
}
