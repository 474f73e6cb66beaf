import { useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import { Defs, LinearGradient, Mask, Rect, type LinearGradientProps } from "react-native-svg";

import type { Point } from "../geometry/types";
import type { EdgeTile } from "./scene";
import { ClipView } from "./ClipView";
import { BLACK, convertProfileToStops, renderLuminanceStops, renderStops } from "./gradientStops";
import { RasterSvg } from "./RasterSvg";
import { useTileHeadDistance } from "./useTileHeadDistance";

type Props = { tile: EdgeTile; headDistance: DerivedValue<number> };

function getAxisProps(start: Point, end: Point): LinearGradientProps {
  return { gradientUnits: "userSpaceOnUse", x1: start.x, y1: start.y, x2: end.x, y2: end.y };
}

/** A clipping view over a long static strip, which only a transform moves. */
export function EdgeTileView({ tile, headDistance }: Props): ReactElement {
  const id = useId();
  const { direction, falloff, fillBox } = tile;
  const distance = useTileHeadDistance(headDistance, tile.unlitInterval);
  const stripStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: direction.x * distance.get() },
      { translateY: direction.y * distance.get() },
    ],
  }));

  return (
    <ClipView box={tile.box}>
      <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
        <RasterSvg raster={tile.raster} origin={tile.box}>
          <Defs>
            <LinearGradient
              id={`${id}color`}
              {...getAxisProps(tile.gradientStart, tile.gradientEnd)}
            >
              {renderStops(tile.gradient.stops)}
            </LinearGradient>
            {falloff !== null && (
              <>
                <LinearGradient id={`${id}falloff`} {...getAxisProps(falloff.start, falloff.end)}>
                  {renderLuminanceStops(convertProfileToStops(falloff.profile, BLACK))}
                </LinearGradient>
                <Mask id={`${id}mask`} maskUnits="userSpaceOnUse" {...fillBox}>
                  <Rect {...fillBox} fill={`url(#${id}falloff)`} />
                </Mask>
              </>
            )}
          </Defs>
          <Rect
            {...fillBox}
            fill={`url(#${id}color)`}
            mask={falloff === null ? undefined : `url(#${id}mask)`}
          />
        </RasterSvg>
      </Animated.View>
    </ClipView>
  );
}
