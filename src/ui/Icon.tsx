import { SymbolView, type AndroidSymbol } from "expo-symbols";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "styled-components/native";

import { Circle } from "./layout";
import type { ColorName } from "./theme";

export type IconName = AndroidSymbol;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative Material Symbol. The control around it supplies the accessible name. */
export function Icon({ name, size = 22, color = "primary" }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <SymbolView
        name={{ android: name, web: name }}
        // The glyph is text, which Android multiplies by the font scale.
        size={size / theme.window.fontScale}
        style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
        tintColor={theme.colors[color]}
      />
    </View>
  );
}

/** A dark symbol on a disc of `color`. */
export function BadgeIcon({ name, size = 18, color = "primary" }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <Circle $size={size} $color={theme.colors[color]}>
      <Icon name={name} size={size - 4} color="onPrimary" />
    </Circle>
  );
}
