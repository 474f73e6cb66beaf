import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import type { Point } from "../geometry/types";
import type { Raster } from "./scene";

type Props = {
  raster: Raster;
  /** The parent view's top left corner in the preview's coordinates. */
  origin: Point;
  children: ReactNode;
};

/**
 * Draws `children`, which use the preview's coordinates. Android rasterizes an `Svg` at its layout
 * size, so a small layout and a scale transform give a bitmap of reduced resolution.
 */
export function RasterSvg({ raster: { bounds, size }, origin, children }: Props): ReactElement {
  const transform = [
    { translateX: bounds.x - origin.x + (bounds.width - size.width) / 2 },
    { translateY: bounds.y - origin.y + (bounds.height - size.height) / 2 },
    { scaleX: bounds.width / size.width },
    { scaleY: bounds.height / size.height },
  ];
  // `Svg` truncates a numeric width or height to whole dp, so the wrapper holds the size.
  return (
    <View style={{ position: "absolute", left: 0, top: 0, ...size, transform }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}
