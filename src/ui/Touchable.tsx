import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import styled, { useTheme } from "styled-components/native";

export type TouchableProps = Omit<PressableProps, "children" | "style"> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const PressedLayer = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => theme.colors.ripple};
  opacity: 0.6;
  pointer-events: none;
`;

/** The base of every pressable control: button role, ripple, pressed and disabled states. */
export function Touchable({ children, style, ...props }: TouchableProps): ReactNode {
  const theme = useTheme();
  const opacity = props.disabled ? theme.disabledOpacity : 1;
  return (
    <Pressable
      role="button"
      android_ripple={{ color: theme.colors.ripple, foreground: true }}
      style={[style, { overflow: "hidden", opacity }]}
      {...props}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressedLayer />}
          {children}
        </>
      )}
    </Pressable>
  );
}
