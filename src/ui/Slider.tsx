import type { ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import styled from "styled-components/native";

import type { NumericRange } from "../look/limits";
import { snapToRange } from "../look/ranges";
import { getAdjustableProps } from "./accessibility";
import { DRAG_THRESHOLD } from "./gestures";
import { playHaptic } from "./haptics";
import { WrappingRow } from "./layout";
import { SliderTrack, TRACK_HEIGHT } from "./SliderTrack";
import { Text } from "./Text";
import { useMeasuredWidth } from "./useMeasuredWidth";

export type NumericControlProps = {
  label: string;
  value: number;
  valueText: string;
  range: NumericRange;
  onChange: (value: number) => void;
};

type SliderProps = NumericControlProps & {
  /** Disables the slider and replaces `valueText`. */
  disabledReason?: string;
};

const Container = styled.View`
  padding: 6px 16px 0;
`;

const TouchArea = styled.View<{ $isEnabled: boolean }>`
  height: ${({ theme }) => theme.touchTargetSize}px;
  justify-content: center;
  opacity: ${({ theme, $isEnabled }) => ($isEnabled ? 1 : theme.disabledOpacity / 2)};
`;

export function Slider({
  label,
  value,
  valueText,
  range,
  onChange,
  disabledReason,
}: SliderProps): ReactNode {
  const { width, onLayout } = useMeasuredWidth();
  const isActive = useSharedValue(false);
  const isEnabled = disabledReason === undefined;
  const span = range.max - range.min;

  function changeValue(exactValue: number): void {
    const nextValue = snapToRange(exactValue, range);
    if (!isEnabled || nextValue === value) return;
    playHaptic("tick");
    onChange(nextValue);
  }

  function moveToPointer({ x }: { x: number }): void {
    changeValue(range.min + (span * (x - TRACK_HEIGHT / 2)) / (width - TRACK_HEIGHT));
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => isActive.set(true))
    .onStart(moveToPointer)
    .onUpdate(moveToPointer)
    .onFinalize(() => isActive.set(false));
  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(moveToPointer);

  const adjustableProps = getAdjustableProps({
    label,
    valueText: disabledReason ?? valueText,
    onAdjust: (direction) => changeValue(value + direction * range.step),
  });

  return (
    <Container {...adjustableProps} aria-disabled={!isEnabled}>
      <WrappingRow $gap={4}>
        <Text color={isEnabled ? "primary" : "secondary"}>{label}</Text>
        <Text variant="secondary" color="secondary">
          {disabledReason ?? valueText}
        </Text>
      </WrappingRow>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <TouchArea $isEnabled={isEnabled} onLayout={onLayout}>
          {width > 0 && (
            <SliderTrack width={width} fraction={(value - range.min) / span} isActive={isActive} />
          )}
        </TouchArea>
      </GestureDetector>
    </Container>
  );
}
