import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { logFailure } from "../../state/errors";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { Circle, Column } from "../../ui/layout";
import { CenteredText } from "../../ui/Text";

const Content = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 24px;
  padding: ${({ theme }) => theme.layout.padding.top}px 32px;
  background-color: ${({ theme }) => theme.colors.background};
`;

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function retryRender(): void {
    retry().catch(logFailure);
  }

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <Content>
        <Circle $size={80} $color={colors.surface}>
          <Icon name="light_off" size={36} />
        </Circle>
        <Column $gap={8}>
          <CenteredText role="heading" variant="title">
            {t("error.crashTitle")}
          </CenteredText>
          <CenteredText color="secondary">{t("error.crashBody")}</CenteredText>
        </Column>
        <Button
          label={t("action.retry")}
          variant="primary"
          style={{ minWidth: 160 }}
          onPress={retryRender}
        />
      </Content>
    </ScrollView>
  );
}
