import type { ReactNode } from "react";
import styled from "styled-components/native";

import { useAnnouncement } from "./accessibility";
import { BadgeIcon } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

export type StatusTone = "success" | "warning" | "error";

const ShrinkingRow = styled(Row)`
  flex-shrink: 1;
  gap: 8px;
`;

export function StatusIcon({ tone }: { tone: StatusTone }): ReactNode {
  return <BadgeIcon name={tone === "success" ? "check" : "exclamation"} color={tone} />;
}

export function StatusText({ tone, message }: { tone: StatusTone; message: string }): ReactNode {
  return (
    <ShrinkingRow>
      <StatusIcon tone={tone} />
      <Text variant="secondary" color={tone}>
        {message}
      </Text>
    </ShrinkingRow>
  );
}

const Alert = styled.View`
  padding: 0 12px;
`;

export function InlineError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Alert role="alert" accessible>
      <StatusText tone="error" message={message} />
    </Alert>
  );
}
