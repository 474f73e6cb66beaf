import type { ReactNode } from "react";
import { ScrollView } from "react-native-gesture-handler";
import styled from "styled-components/native";

type ScrollingColumnsProps = {
  header: ReactNode;
  first: ReactNode;
  second: ReactNode;
  paddingBottom: number;
};

const Columns = styled.View`
  flex-direction: ${({ theme }) => (theme.layout.hasTwoColumns ? "row" : "column")};
  column-gap: ${({ theme }) => theme.columnGap}px;
`;

const AdaptiveColumn = styled.View`
  ${({ theme }) => (theme.layout.hasTwoColumns ? "flex: 1;" : "")}
`;

/**
 * Scrolls `header` above `first` and `second`, which are side by side in a wide window and stacked
 * in a narrow one. Both layouts are one element tree, so rotating keeps the state of the children.
 */
export function ScrollingColumns({
  header,
  first,
  second,
  paddingBottom,
}: ScrollingColumnsProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={{ paddingTop: 10, paddingBottom }}
      showsVerticalScrollIndicator={false}
      fadingEdgeLength={24}
    >
      {header}
      <Columns>
        <AdaptiveColumn>{first}</AdaptiveColumn>
        <AdaptiveColumn>{second}</AdaptiveColumn>
      </Columns>
    </ScrollView>
  );
}
