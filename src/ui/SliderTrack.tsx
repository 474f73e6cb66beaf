import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

export const TRACK_HEIGHT = 32;

const ACTIVE_SCALE_Y = 1.2;
const FILL_DURATION_MS = 80;
const SCALE_DURATION_MS = 150;

type SliderTrackProps = { width: number; fraction: number; isActive: SharedValue<boolean> };

const Capsule = styled.View<{ $color: string }>`
  height: ${TRACK_HEIGHT}px;
  border-radius: ${TRACK_HEIGHT / 2}px;
  background-color: ${({ $color }) => $color};
  overflow: hidden;
`;

/** At `fraction` 0 the fill is a disc, so that the slider always shows where it is. */
export function SliderTrack({ width, fraction, isActive }: SliderTrackProps): ReactNode {
  const { colors } = useTheme();
  const fillOffset = (fraction - 1) * (width - TRACK_HEIGHT);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(fillOffset, { duration: FILL_DURATION_MS }) }],
  }));
  const trackStyle = useAnimatedStyle(() => {
    const scaleY = isActive.get() ? ACTIVE_SCALE_Y : 1;
    return { transform: [{ scaleY: withTiming(scaleY, { duration: SCALE_DURATION_MS }) }] };
  });
  return (
    <Animated.View style={trackStyle}>
      <Capsule $color={colors.control}>
        <Animated.View style={fillStyle}>
          <Capsule $color={colors.primary} />
        </Animated.View>
      </Capsule>
    </Animated.View>
  );
}
