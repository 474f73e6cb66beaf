import type { ReactNode } from "react";
import type { PressableProps } from "react-native";
import styled, { useTheme } from "styled-components/native";

export type TouchableProps = Omit<PressableProps, "children"> & { children?: ReactNode };

const ClippingPressable = styled.Pressable`
  overflow: hidden;
  opacity: ${({ theme, disabled }) => (disabled ? theme.disabledOpacity : 1)};
`;

const PressedLayer = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => theme.colors.ripple};
  opacity: 0.6;
  pointer-events: none;
`;

/** The base of every pressable control: button role, ripple, pressed and disabled states. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const theme = useTheme();
  return (
    <ClippingPressable
      role="button"
      android_ripple={{ color: theme.colors.ripple, foreground: true }}
      {...props}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressedLayer />}
          {children}
        </>
      )}
    </ClippingPressable>
  );
}
