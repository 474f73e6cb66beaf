import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "styled-components/native";

import type { Effect } from "../look/look";
import type { ColorName } from "./theme";

const PHONE_OUTLINE = { x: 5.5, y: 2.5, width: 13, height: 19, rx: 4 };

const DIM_OUTLINE = <Rect {...PHONE_OUTLINE} strokeOpacity={0.35} />;

const ARTWORK: Record<Effect, ReactNode> = {
  comet: (
    <>
      {DIM_OUTLINE}
      <Path d="M11 2.5h3.5a4 4 0 0 1 4 4V14" />
      <Circle cx={18.5} cy={14.5} r={1.2} fill="currentColor" />
    </>
  ),
  twin: (
    <>
      {DIM_OUTLINE}
      <Path d="M5.5 7v8M18.5 7v8" />
      <Circle cx={5.5} cy={15.5} r={1.2} fill="currentColor" />
      <Circle cx={18.5} cy={15.5} r={1.2} fill="currentColor" />
    </>
  ),
  bolt: (
    <>
      {DIM_OUTLINE}
      <Path
        d="M13.2 6.5 8.8 12.8h2.7l-.7 4.7 4.4-6.3h-2.7z"
        fill="currentColor"
        strokeWidth={0.4}
      />
    </>
  ),
  pulse: (
    <>
      {DIM_OUTLINE}
      <Path d="M2 12.5h5.5l2.5-5 3.5 9 2.5-4h6" />
    </>
  ),
  flow: <Rect {...PHONE_OUTLINE} strokeDasharray={[10, 4.28]} strokeDashoffset={9.6} />,
  steady: <Rect {...PHONE_OUTLINE} />,
};

export function EffectIcon({
  effect,
  color = "primary",
}: {
  effect: Effect;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24" color={colors[color]}>
      <G
        // On Android a reused shape keeps the props of the previous artwork.
        key={effect}
        fill="none"
        stroke="currentColor"
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {ARTWORK[effect]}
      </G>
    </Svg>
  );
}
