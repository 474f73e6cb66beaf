import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useRootState } from "../../state/hooks";
import { selectIsOverlayRunning } from "../../state/selectors";
import { ActionPrompt } from "../../ui/ActionPrompt";
import { Text } from "../../ui/Text";
import { useOpenSettings } from "../common/useOpenSettings";

const Container = styled.View`
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;

const Hint = styled(Text)`
  padding: 0 20px 14px;
`;

/** Tells the user what keeps the overlay from working fully, if anything, and offers the remedy. */
export function OverlayPrompt({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { status, hasStartFailed } = useRootState((state) => state.statusReport);
  const lacksNotification = useRootState(
    (state) => selectIsOverlayRunning(state) && !state.permissions.notifications,
  );
  const openSettings = useOpenSettings();

  if (status === "needsPermission") {
    return (
      <Container>
        <ActionPrompt
          message={t("overlay.permissionRequest")}
          color="secondary"
          actionLabel={t("action.openSettings")}
          onPress={() => openSettings("drawOverApps")}
        />
        <Hint variant="caption" color="secondary">
          {t("overlay.restrictedSettings")}
        </Hint>
      </Container>
    );
  }
  if (hasStartFailed) {
    return (
      <Container>
        <ActionPrompt
          message={t("overlay.startFailed")}
          color="error"
          actionLabel={t("action.retry")}
          onPress={onRetry}
        />
      </Container>
    );
  }
  if (lacksNotification) {
    return (
      <Container>
        <ActionPrompt
          message={t("overlay.noNotifications")}
          color="warning"
          actionLabel={t("action.openSettings")}
          onPress={() => openSettings("notifications")}
        />
      </Container>
    );
  }
  return null;
}
