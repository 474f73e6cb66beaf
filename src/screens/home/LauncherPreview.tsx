import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { ColorGradient } from "../../ui/ColorGradient";
import { TRANSITION_DURATION_MS } from "../../ui/theme";
import { useBackHandler } from "../../ui/useBackHandler";
import { LauncherSketch } from "./LauncherSketch";

const WALLPAPER_COLORS = ["#0B1020", "#1B2340", "#2A2144", "#0E0C18"];

/**
 * Fades a sketched home screen in over Home while the look is held. A screen reader opens it with
 * an action and has nothing to release, so a tap or Back calls `onClose`.
 */
export function LauncherPreview({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const gradientId = useId();
  useBackHandler(onClose);
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%">
        <ColorGradient id={gradientId} colors={WALLPAPER_COLORS} x2={0.4} y2={1} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Pressable
        role="button"
        aria-label={t("home.hideLauncher")}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      >
        <LauncherSketch />
      </Pressable>
    </Animated.View>
  );
}
