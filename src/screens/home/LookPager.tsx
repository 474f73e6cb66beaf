import type { PropsWithChildren, ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import styled from "styled-components/native";

import type { Direction } from "../../ui/accessibility";
import { DRAG_THRESHOLD } from "../../ui/gestures";

const SWIPE_DISTANCE = 56;
const HOLD_DELAY_MS = 350;

/** A flick counts as the distance that its velocity would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

/** The offset at which the page is fully transparent. */
const FADE_DISTANCE = 140;
const SLIDE_TIMING = { duration: 250, easing: Easing.out(Easing.quad) };

type LookPagerProps = PropsWithChildren<{
  onSwipe: (direction: Direction) => void;
  onHoldChange: (isHeld: boolean) => void;
}>;

const GestureArea = styled.View`
  flex-grow: 1;
  justify-content: center;
  padding: 12px 0;
`;

/** The area that is swiped to change the look and held to preview it. `children` follow the swipe. */
export function LookPager({ onSwipe, onHoldChange, children }: LookPagerProps): ReactNode {
  const offset = useSharedValue(0);

  const swipe = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < SWIPE_DISTANCE) {
        offset.set(withTiming(0, SLIDE_TIMING));
        return;
      }
      const direction = distance < 0 ? 1 : -1;
      scheduleOnRN(onSwipe, direction);
      offset.set(
        withSequence(
          withTiming(direction * FADE_DISTANCE, { duration: 0 }),
          withTiming(0, SLIDE_TIMING),
        ),
      );
    });

  // A pan that starts after a hold, unlike a long press, continues when the finger moves.
  const hold = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => onHoldChange(true))
    .onEnd(() => onHoldChange(false));

  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offset.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(swipe, hold)} touchAction="pan-y">
      <GestureArea>
        <Animated.View style={pageStyle}>{children}</Animated.View>
      </GestureArea>
    </GestureDetector>
  );
}
