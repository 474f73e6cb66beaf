import { clamp } from "es-toolkit/math/clamp";
import { range } from "es-toolkit/math/range";
import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useTheme } from "styled-components/native";

import { Row } from "../../ui/layout";
import { TRANSITION_DURATION_MS } from "../../ui/theme";

const VISIBLE_DOT_COUNT = 7;
const DOT_SIZE = 6;
const SELECTED_DOT_WIDTH = 18;

function Dot({ isSelected, isSmall }: { isSelected: boolean; isSmall: boolean }): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const timing = { duration: TRANSITION_DURATION_MS };
    return {
      width: withTiming(isSelected ? SELECTED_DOT_WIDTH : DOT_SIZE, timing),
      opacity: withTiming(isSelected ? 1 : 0.35, timing),
      transform: [{ scale: withTiming(isSmall ? 0.6 : 1, timing) }],
    };
  });
  const shapeStyle = {
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.primary,
  };
  return <Animated.View style={[shapeStyle, animatedStyle]} />;
}

/** A window of dots around `index`. A smaller dot at an end shows that more pages lie beyond it. */
export function PageIndicator({ index, count }: { index: number; count: number }): ReactNode {
  const firstIndex = clamp(index - Math.floor(VISIBLE_DOT_COUNT / 2), 0, count - VISIBLE_DOT_COUNT);
  const lastIndex = firstIndex + VISIBLE_DOT_COUNT - 1;
  return (
    <Row $gap={DOT_SIZE} aria-hidden>
      {range(firstIndex, lastIndex + 1).map((dotIndex) => (
        <Dot
          key={dotIndex}
          isSelected={dotIndex === index}
          isSmall={
            (dotIndex === firstIndex && firstIndex > 0) ||
            (dotIndex === lastIndex && lastIndex < count - 1)
          }
        />
      ))}
    </Row>
  );
}
