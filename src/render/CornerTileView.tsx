import type { ReactElement } from "react";
import Animated, { useAnimatedProps, type DerivedValue } from "react-native-reanimated";
import { LinearGradient } from "react-native-svg";

import type { CornerTile } from "./scene";
import { ArcShape } from "./ArcShape";
import { ClipView } from "./ClipView";
import { RasterSvg } from "./RasterSvg";
import { StaticArcShape } from "./StaticArcShape";
import { useTileHeadDistance } from "./useTileHeadDistance";

const AnimatedLinearGradient = Animated.createAnimatedComponent(LinearGradient);

type Props = { tile: CornerTile; headDistance: DerivedValue<number> };

function AnimatedArcShape({ tile, headDistance }: Props): ReactElement {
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
  return <ArcShape tile={tile} renderGradient={renderGradient} />;
}

/** The only kind of tile that is rasterized again as the head moves. */
export function CornerTileView({ tile, headDistance }: Props): ReactElement {
  return (
    <ClipView box={tile.box}>
      <RasterSvg raster={tile.raster} origin={tile.box}>
        {tile.staticHeadDistance === null ? (
          <AnimatedArcShape tile={tile} headDistance={headDistance} />
        ) : (
          <StaticArcShape tile={tile} headDistance={tile.staticHeadDistance} />
        )}
      </RasterSvg>
    </ClipView>
  );
}
