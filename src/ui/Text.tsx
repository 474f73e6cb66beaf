import type { ReactNode } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import styled from "styled-components/native";

import type { ColorName, Theme } from "./theme";

type TextVariant = keyof Theme["typography"];
type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

const LINE_HEIGHT_FACTOR = 1.35;

const ThemedText = styled.Text<{ $variant: TextVariant; $color: ColorName }>(
  ({ theme, $variant, $color }) => {
    const { size, weight } = theme.typography[$variant];
    return `
    color: ${theme.colors[$color]};
    font-size: ${size}px;
    font-weight: ${weight};
    line-height: ${Math.round(size * LINE_HEIGHT_FACTOR)}px;
    flex-shrink: 1;
  `;
  },
);

export function Text({ variant = "body", color = "primary", ...props }: TextProps): ReactNode {
  return <ThemedText $variant={variant} $color={color} {...props} />;
}

export const CenteredText = styled(Text)`
  text-align: center;
`;
