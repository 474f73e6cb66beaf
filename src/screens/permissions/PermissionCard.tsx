import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useRootState } from "../../state/hooks";
import type { Permission } from "../../state/overlaySlice";
import { Button } from "../../ui/Button";
import { Icon, type IconName } from "../../ui/Icon";
import { Card, Circle, FlexColumn, Row, WrappingRow } from "../../ui/layout";
import { StatusText } from "../../ui/StatusText";
import { Text } from "../../ui/Text";
import { useOpenSettings } from "../common/useOpenSettings";

const ICON_SIZE = 48;
const ICON_GAP = 14;

/** Below this width the status and its button need the space under the icon too. */
const MIN_INDENTED_CARD_WIDTH = 360;

const Container = styled(Card)`
  gap: 12px;
  padding: 16px 16px 14px 18px;
`;

const Description = styled(Row)`
  align-items: flex-start;
  gap: ${ICON_GAP}px;
`;

const StatusRow = styled(WrappingRow)`
  gap: 8px;
  padding-left: ${({ theme: { layout, window } }) => (layout.columnWidth / window.fontScale >= MIN_INDENTED_CARD_WIDTH ? ICON_SIZE + ICON_GAP : 0)}px;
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
      <Description>
        <Circle $size={ICON_SIZE} $color={colors.control}>
          <Icon name={icon} />
        </Circle>
        <FlexColumn $gap={3}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="secondary" color="secondary">
            {t(`permissions.${permission}Body`)}
          </Text>
        </FlexColumn>
      </Description>
      <StatusRow aria-live="polite" collapsable={false}>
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
    </Container>
  );
}
