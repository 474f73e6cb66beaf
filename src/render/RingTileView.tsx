import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

import type { RingTile } from "./scene";
import { ClipView } from "./ClipView";
import { RasterSvg } from "./RasterSvg";
import { StaticArcShape } from "./StaticArcShape";

type Props = { tile: RingTile; position: DerivedValue<number> };

/** A clipping view over a static disc, which only a transform rotates. */
export function RingTileView({ tile, position }: Props): ReactElement {
  const { box, raster, sign } = tile;
  // A view rotates about its own center, so it is first moved to be concentric with the disc.
  const origin = {
    x: raster.bounds.x + (raster.bounds.width - box.width) / 2,
    y: raster.bounds.y + (raster.bounds.height - box.height) / 2,
  };
  const translateX = origin.x - box.x;
  const translateY = origin.y - box.y;
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${sign * position.get() * 360}deg` }],
  }));

  return (
    <ClipView box={box}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ translateX }, { translateY }] }]}>
        <Animated.View style={[StyleSheet.absoluteFill, discStyle]}>
          <RasterSvg raster={raster} origin={origin}>
            <StaticArcShape tile={tile} headDistance={0} />
          </RasterSvg>
        </Animated.View>
      </View>
    </ClipView>
  );
}
