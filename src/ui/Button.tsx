import type { ReactNode } from "react";
import styled from "styled-components/native";

import { Row } from "./layout";
import { CenteredText } from "./Text";
import type { ColorName } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

export type ButtonVariant = "primary" | "secondary" | "destructive" | "secondaryDestructive";

type ButtonProps = TouchableProps & { label: string; variant?: ButtonVariant };

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName; text: ColorName }> = {
  primary: { fill: "primary", text: "onPrimary" },
  secondary: { fill: "control", text: "primary" },
  destructive: { fill: "error", text: "onPrimary" },
  secondaryDestructive: { fill: "control", text: "error" },
};

const Capsule = styled(Touchable)<{ $fill: ColorName }>`
  min-height: ${({ theme }) => theme.touchTargetSize}px;
  max-width: 100%;
  padding: 8px 16px;
  border-radius: 26px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

export function Button({ label, variant = "secondary", ...props }: ButtonProps): ReactNode {
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Capsule $fill={fill} {...props}>
      <CenteredText variant="button" color={text}>
        {label}
      </CenteredText>
    </Capsule>
  );
}

/** A row of `ActionButton`s, which wraps where their labels do not fit. */
export const ActionRow = styled(Row)`
  flex-wrap: wrap;
  align-items: stretch;
  gap: 10px;
`;

/** The part of an `ActionRow`'s width that its gaps leave to the buttons. */
const BUTTON_AREA_PERCENT = 96;

/** Takes at least an equal share of a row of `$buttonCount` buttons, if that is given. */
export const ActionButton = styled(Button)<{ $buttonCount?: number }>`
  flex-grow: 1;
  min-width: ${({ $buttonCount = Infinity }) => BUTTON_AREA_PERCENT / $buttonCount}%;
  min-height: 52px;
`;
