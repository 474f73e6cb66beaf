import { useId, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import styled from "styled-components/native";

import { getGlowColor } from "./glowColor";

const CROSS_FADE_DURATION_MS = 250;

/** The glow is smooth, so its bitmap is drawn at a fraction of its size and scaled up. */
const UPSCALE_FACTOR = 3;

/** These limits keep the contrast of white text above 4.5:1 over the glow of any colors. */
const BASE_LUMINANCE = 0.08;
const HIGHLIGHT_LUMINANCE = 0.16;

const FALLOFF_STOPS = Array.from({ length: 13 }, (_, index) => {
  const offset = index / 12;
  return { offset, opacity: (1 - offset ** 2) ** 2.5 };
});

/** `x`, `y` and `radius` are fractions of the view's size. */
type GlowProps = { color: string; opacity: number; x: number; y: number; radius: number };

const UpscaledView = styled.View`
  margin: auto;
  width: ${100 / UPSCALE_FACTOR}%;
  height: ${100 / UPSCALE_FACTOR}%;
  transform: scale(${UPSCALE_FACTOR});
`;

function RadialGlow({ color, opacity, x, y, radius }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={x * 100}
          cy={y * 100}
          r={radius * 100}
        >
          {FALLOFF_STOPS.map((stop) => (
            <Stop
              key={stop.offset}
              offset={stop.offset}
              stopColor={color}
              stopOpacity={opacity * stop.opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Fills its parent with a static glow of `colors` that reaches black before the parent's edges. */
export function AmbientGlow({ colors }: { colors: string[] }): ReactNode {
  const headColor = colors[0];
  const tailColor = colors[colors.length - 1];
  return (
    <Animated.View
      key={headColor + tailColor}
      entering={FadeIn.duration(CROSS_FADE_DURATION_MS)}
      exiting={FadeOut.duration(CROSS_FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <UpscaledView>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <RadialGlow
            color={getGlowColor(tailColor, BASE_LUMINANCE)}
            opacity={1}
            x={0.5}
            y={0.5}
            radius={0.5}
          />
          <RadialGlow
            color={getGlowColor(headColor, HIGHLIGHT_LUMINANCE)}
            opacity={0.55}
            x={0.41}
            y={0.43}
            radius={0.29}
          />
        </Svg>
      </UpscaledView>
    </Animated.View>
  );
}
