import type { ReactNode } from "react";
import styled from "styled-components/native";

import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

const Container = styled(Row)`
  padding: 8px 16px;
  gap: 12px;
`;

/** A line of secondary information behind an icon. */
export function Note({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <Container>
      <Icon name={icon} size={20} color="secondary" />
      <Text variant="secondary" color="secondary">
        {message}
      </Text>
    </Container>
  );
}
