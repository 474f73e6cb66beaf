import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

const CardTouchable = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 14px;
  padding: 18px 16px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const EmptySwatch = styled.View`
  width: 32px;
  height: 52px;
  align-items: center;
  justify-content: center;
  border: 1px dashed ${({ theme }) => theme.colors.outline};
  border-radius: 10px;
`;

export function EmptyUserLooks({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardTouchable aria-label={t("looks.empty")} onPress={onPress}>
      <EmptySwatch>
        <Icon name="add" size={18} color="secondary" />
      </EmptySwatch>
      <Text variant="secondary" color="secondary">
        {t("looks.empty")}
      </Text>
    </CardTouchable>
  );
}
