import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { Circle } from "../src/ui/layout";
import { Text } from "../src/ui/Text";
import { CAMERA_RADIUS, getCameraCenter } from "./simulatedDisplay";

const StatusBar = styled.Pressable`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  height: ${({ theme }) => theme.window.insets.top}px;
  padding: 8px 0 0 34px;
  justify-content: center;
`;

const GestureHandle = styled.View`
  position: absolute;
  bottom: 10px;
  align-self: center;
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.secondary};
  pointer-events: none;
`;

export function SystemBars({ onStatusBarPress }: { onStatusBarPress: () => void }): ReactNode {
  const { colors, window } = useTheme();
  const { x, y } = getCameraCenter(window);
  return (
    <>
      <Circle
        $size={2 * CAMERA_RADIUS}
        $color={colors.sheet}
        style={{ position: "absolute", left: x - CAMERA_RADIUS, top: y - CAMERA_RADIUS }}
      />
      <StatusBar aria-hidden onPress={onStatusBarPress}>
        <Text variant="label">9:41</Text>
      </StatusBar>
      <GestureHandle />
    </>
  );
}
