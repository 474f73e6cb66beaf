import styled from "styled-components/native";

type GapProps = { $gap?: number };

export const Column = styled.View<GapProps>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Row = styled.View<GapProps>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 0 }) => $gap}px;
`;

/** Puts its children at both ends, or on two lines where they do not fit on one. */
export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
`;

/** Takes the remaining space of its parent. */
export const FlexColumn = styled(Column)`
  flex: 1;
`;

export const Circle = styled.View<{ $size: number; $color: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ $color }) => $color};
  align-items: center;
  justify-content: center;
`;

export const Card = styled.View`
  background-color: ${({ theme }) => theme.colors.surface};
  border-radius: ${({ theme }) => theme.radii.card}px;
  overflow: hidden;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export const PaddedCard = styled(Card)`
  padding: 8px 0;
`;
