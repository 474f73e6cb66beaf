import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import { playHaptic } from "./haptics";
import { Circle, FlexColumn } from "./layout";
import { Text } from "./Text";
import { TRANSITION_DURATION_MS } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

type SwitchRowProps = TouchableProps & {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 2 / 3;

const RowTouchable = styled(Touchable)`
  min-height: 56px;
  padding: 8px 16px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: 52px;
  padding: 2px;
  border-radius: 16px;
  border: 2px solid ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : "transparent")};
`;

function SwitchGraphic({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => {
    const timing = { duration: TRANSITION_DURATION_MS };
    return {
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timing) },
        { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, timing) },
      ],
    };
  });
  return (
    <Track $isOn={isOn}>
      <Animated.View style={[{ width: THUMB_SIZE }, thumbStyle]}>
        <Circle $size={THUMB_SIZE} $color={isOn ? colors.onPrimary : colors.secondary} />
      </Animated.View>
    </Track>
  );
}

/** A row that toggles wherever it is pressed. `children` replace the visible `label`. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  children,
  ...props
}: SwitchRowProps): ReactNode {
  function toggleValue(): void {
    playHaptic("selection");
    onChange(!isOn);
  }
  return (
    <RowTouchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggleValue}
      {...props}
    >
      <FlexColumn>{children ?? <Text>{label}</Text>}</FlexColumn>
      <SwitchGraphic isOn={isOn} />
    </RowTouchable>
  );
}
