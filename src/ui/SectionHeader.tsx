import type { ReactNode } from "react";
import styled from "styled-components/native";

import { WrappingRow } from "./layout";
import { Text } from "./Text";

const Container = styled(WrappingRow)`
  padding: 18px 16px 9px;
`;

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Container>
      <Text role="heading" variant="label" color="secondary">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="secondary">
          {detail}
        </Text>
      )}
    </Container>
  );
}
