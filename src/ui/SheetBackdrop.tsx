import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useTheme } from "styled-components/native";

/** `animatedIndex` runs from -1 (closed) to 0 (open). */
type SheetBackdropProps = { animatedIndex: SharedValue<number>; onClose: () => void };

export function SheetBackdrop({ animatedIndex, onClose }: SheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  function handlePress(): void {
    // A tap beside a field means "hide the keyboard" and must not drop the typed text.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t("action.close")}
        style={{ flex: 1 }}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
