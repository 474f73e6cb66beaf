import type { ReactNode } from "react";
import { Defs, LinearGradient, Stop } from "react-native-svg";

type ColorGradientProps = { id: string; colors: readonly string[]; x2: number; y2: number };

/** Defines evenly spaced `colors` from a shape's top left to the fractions `x2` and `y2` of its box. */
export function ColorGradient({ id, colors, x2, y2 }: ColorGradientProps): ReactNode {
  // Android's gradient shader needs at least two stops.
  const stopColors = colors.length === 1 ? [colors[0], colors[0]] : colors;
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={x2} y2={y2}>
        {stopColors.map((color, index) => (
          <Stop key={index} offset={index / (stopColors.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}
