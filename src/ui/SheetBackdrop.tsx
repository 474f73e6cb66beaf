import { useBottomSheet, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useTheme } from "styled-components/native";

import { useInputGuard } from "./useInputGuard";

/** Unlike the library's backdrop, it blocks touches from its first frame and ignores a double tap. */
export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useBottomSheet();
  const pointerEvents = useInputGuard(true);
  // `animatedIndex` runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, { backgroundColor: colors.scrim }, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t("action.close")}
        style={{ flex: 1, pointerEvents }}
        onPress={() => sheet.close()}
      />
    </Animated.View>
  );
}
