import type { ReactNode } from "react";
import styled from "styled-components/native";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonProps = TouchableProps & { icon: IconName; label: string; isFilled?: boolean };

const RoundTouchable = styled(Touchable)<{ $isFilled: boolean }>`
  width: ${({ theme }) => theme.touchTargetSize}px;
  height: ${({ theme }) => theme.touchTargetSize}px;
  border-radius: ${({ theme }) => theme.touchTargetSize / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.control : "transparent")};
`;

export function IconButton({ icon, label, isFilled = true, ...props }: IconButtonProps): ReactNode {
  return (
    <RoundTouchable $isFilled={isFilled} aria-label={label} {...props}>
      <Icon name={icon} color={isFilled ? "primary" : "secondary"} />
    </RoundTouchable>
  );
}
