import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { IconButton } from "../../ui/IconButton";
import { WrappingRow } from "../../ui/layout";
import { Text } from "../../ui/Text";

/** Above the ambient glow, which is a later sibling and overlaps the header. */
const Container = styled(WrappingRow)`
  z-index: 1;
  padding-left: 6px;
`;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <Container>
      <Text role="heading" variant="heading">
        {t("app.name")}
      </Text>
      <IconButton
        icon="verified_user"
        label={t("permissions.title")}
        onPress={() => router.navigate("/permissions")}
      />
    </Container>
  );
}
