import { useNavigation } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { IconButton } from "../../ui/IconButton";
import { FlexColumn, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";

const Container = styled(Row)`
  gap: 14px;
  padding-bottom: 6px;
`;

export function ScreenHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Container>
      <IconButton icon="arrow_back" label={t("action.back")} onPress={() => navigation.goBack()} />
      <FlexColumn>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </FlexColumn>
      {children}
    </Container>
  );
}
