import type { ReactNode } from "react";
import styled from "styled-components/native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import type { ColorName } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

type RowButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ColorName;
  isCentered?: boolean;
};

const RowTouchable = styled(Touchable)<{ $isCentered: boolean }>`
  min-height: ${({ $isCentered }) => ($isCentered ? 52 : 64)}px;
  padding: 8px 16px;
  flex-direction: row;
  align-items: center;
  justify-content: ${({ $isCentered }) => ($isCentered ? "center" : "flex-start")};
  gap: ${({ $isCentered }) => ($isCentered ? 8 : 16)}px;
`;

/** A full-width row of a card: a menu item or, when centered, the card's own action. */
export function RowButton({
  icon,
  label,
  color,
  isCentered = false,
  ...props
}: RowButtonProps): ReactNode {
  return (
    <RowTouchable $isCentered={isCentered} aria-label={label} {...props}>
      <Icon name={icon} size={isCentered ? 20 : 22} color={color} />
      <Text variant={isCentered ? "button" : "body"} color={color}>
        {label}
      </Text>
    </RowTouchable>
  );
}
