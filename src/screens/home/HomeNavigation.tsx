import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useRootState } from "../../state/hooks";
import type { IconName } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { selectLookPosition } from "./lookOrder";
import { PageIndicator } from "./PageIndicator";

const BUTTON_SIZE = 56;

const Container = styled.View`
  flex-direction: row;
  justify-content: space-between;
  padding-top: ${({ theme }) => (theme.layout.isShort ? 0 : 8)}px;
`;

const Destination = styled.View`
  align-items: center;
  gap: 5px;
`;

const LargeIconButton = styled(IconButton)`
  width: ${BUTTON_SIZE}px;
  height: ${BUTTON_SIZE}px;
  border-radius: ${BUTTON_SIZE / 2}px;
`;

const IndicatorArea = styled.View`
  height: ${BUTTON_SIZE}px;
  justify-content: center;
`;

function NavigationButton({
  icon,
  label,
  href,
}: {
  icon: IconName;
  label: string;
  href: Href;
}): ReactNode {
  return (
    <Destination>
      <LargeIconButton icon={icon} label={label} onPress={() => router.navigate(href)} />
      <Text variant="caption" color="secondary" aria-hidden>
        {label}
      </Text>
    </Destination>
  );
}

export function HomeNavigation(): ReactNode {
  const { t } = useTranslation();
  const position = useRootState(selectLookPosition);
  return (
    <Container>
      <NavigationButton icon="style" label={t("looks.title")} href="/looks" />
      <IndicatorArea>
        <PageIndicator {...position} />
      </IndicatorArea>
      <NavigationButton icon="tune" label={t("editor.title")} href="/editor" />
    </Container>
  );
}
