import { useId, type ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";

import { ColorGradient } from "../../ui/ColorGradient";

const PHONE_OUTLINE = { x: 9, y: 9, width: 30, height: 50, rx: 9 };

/** Stacked translucent strokes stand in for a blur filter, which is slow on Android. */
const GLOW_WIDTHS = [16, 13, 10, 8, 6, 4.5];

/** A phone-shaped thumbnail whose outline glows in `colors`. */
export function LookSwatch({ colors }: { colors: string[] }): ReactNode {
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;
  return (
    <Svg width={48} height={68}>
      <ColorGradient id={gradientId} colors={colors} x2={0.45} y2={1} />
      {GLOW_WIDTHS.map((width) => (
        <Rect
          key={width}
          {...PHONE_OUTLINE}
          fill="none"
          stroke={gradient}
          strokeWidth={width}
          strokeOpacity={0.035}
        />
      ))}
      <Rect
        {...PHONE_OUTLINE}
        fill={gradient}
        fillOpacity={0.2}
        stroke={gradient}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
