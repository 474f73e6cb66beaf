import type { ReactNode } from "react";
import styled from "styled-components/native";

import { useAnnouncement } from "./accessibility";
import { Button } from "./Button";
import { WrappingRow } from "./layout";
import { Text } from "./Text";
import type { ColorName } from "./theme";

type ActionPromptProps = {
  message: string;
  color: ColorName;
  actionLabel: string;
  onPress: () => void;
};

const Container = styled(WrappingRow)`
  padding: 12px 12px 12px 20px;
  gap: 10px;
`;

const Message = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ theme }) => 110 * theme.window.fontScale}px;
`;

/** A card row with a message and the button that resolves it. */
export function ActionPrompt({
  message,
  color,
  actionLabel,
  onPress,
}: ActionPromptProps): ReactNode {
  useAnnouncement(message);
  return (
    <Container>
      <Message>
        <Text variant="secondary" color={color}>
          {message}
        </Text>
      </Message>
      <Button label={actionLabel} variant="primary" onPress={onPress} />
    </Container>
  );
}
