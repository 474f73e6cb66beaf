import type { ReactElement } from "react";
import Animated, { useAnimatedProps, type DerivedValue } from "react-native-reanimated";
import { LinearGradient } from "react-native-svg";

import type { CornerTile } from "./scene";
import { ArcShape } from "./ArcShape";
import { ClipView } from "./ClipView";
import { RasterSvg } from "./RasterSvg";
import { useTileHeadDistance } from "./useTileHeadDistance";

const AnimatedLinearGradient = Animated.createAnimatedComponent(LinearGradient);

type Props = { tile: CornerTile; headDistance: DerivedValue<number> };

/** The only kind of tile that is rasterized again as the head moves. */
export function CornerTileView({ tile, headDistance }: Props): ReactElement {
  const { leadLength, trailLength } = tile.gradient;
  const distance = useTileHeadDistance(headDistance, tile.unlitInterval);
  // `Stop` has no native view, so the gradient's end points move instead of its stops.
  const animatedProps = useAnimatedProps(() => ({
    x1: distance.get() + leadLength,
    x2: distance.get() - trailLength,
  }));

  const renderGradient = (id: string, stops: ReactElement[]): ReactElement => (
    <AnimatedLinearGradient id={id} gradientUnits="userSpaceOnUse" animatedProps={animatedProps}>
      {stops}
    </AnimatedLinearGradient>
  );
  return (
    <ClipView box={tile.box}>
      <RasterSvg raster={tile.raster} origin={tile.box}>
        <ArcShape tile={tile} renderGradient={renderGradient} />
      </RasterSvg>
    </ClipView>
  );
}
