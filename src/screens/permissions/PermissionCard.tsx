import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useRootState } from "../../state/hooks";
import type { Permission } from "../../state/overlaySlice";
import { Button } from "../../ui/Button";
import { Icon, type IconName } from "../../ui/Icon";
import { Card, Circle, FlexColumn, WrappingRow } from "../../ui/layout";
import { StatusText } from "../../ui/StatusText";
import { Text } from "../../ui/Text";
import { useOpenSettings } from "../common/useOpenSettings";

const Container = styled(Card)`
  flex-direction: row;
  gap: 14px;
  padding: 16px 16px 14px 18px;
`;

const StatusRow = styled(WrappingRow)`
  margin-top: 8px;
  gap: 8px;
`;

export function PermissionCard({
  permission,
  icon,
}: {
  permission: Permission;
  icon: IconName;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isGranted = useRootState((state) => state.permissions[permission]);
  const openSettings = useOpenSettings();
  const name = t(`permissions.${permission}`);
  return (
    <Container role="group" aria-label={name}>
      <Circle $size={48} $color={colors.control}>
        <Icon name={icon} />
      </Circle>
      <FlexColumn $gap={3}>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="secondary" color="secondary">
          {t(`permissions.${permission}Body`)}
        </Text>
        <StatusRow aria-live="polite">
          <StatusText
            tone={isGranted ? "success" : "warning"}
            message={t(isGranted ? "permissions.granted" : "permissions.notGranted")}
          />
          <Button
            label={t("action.openSettings")}
            aria-label={t("permissions.openSettingsFor", { name })}
            variant={isGranted ? "secondary" : "primary"}
            onPress={() => openSettings(permission)}
          />
        </StatusRow>
      </FlexColumn>
    </Container>
  );
}
