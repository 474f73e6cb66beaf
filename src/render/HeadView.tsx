import { useId, type ReactElement } from "react";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import { Defs, Rect } from "react-native-svg";

import { getCirclePoint, getPerimeterPoint } from "../geometry/perimeter";
import { ceilToPixel, createSquare, createUniformRaster } from "./raster";
import type { Scene, SceneLayer } from "./scene";
import { getProfileRadius } from "./strokeContext";
import { ProfileGradient } from "./ProfileGradient";
import { RasterSvg } from "./RasterSvg";

type Props = {
  scene: Scene;
  layer: SceneLayer;
  isClockwise: boolean;
  position: DerivedValue<number>;
  opacity: DerivedValue<number>;
};

const CENTER = { x: 0, y: 0 };

/** A static disc, which only a transform moves along the layer's path. */
export function HeadView({ scene, layer, isClockwise, position, opacity }: Props): ReactElement {
  const id = useId();
  const { perimeter, density } = scene;
  const { head, ringPath } = layer;
  const radius = ceilToPixel(getProfileRadius(head), density);
  const raster = createUniformRaster(createSquare(CENTER, radius), 1 / density, density);

  const headStyle = useAnimatedStyle(() => {
    const pathPosition = isClockwise ? position.get() : 1 - position.get();
    const { x, y } =
      ringPath === null
        ? getPerimeterPoint(perimeter, pathPosition)
        : getCirclePoint(ringPath.center, ringPath.radius, 2 * Math.PI * pathPosition);
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View
      testID="edge-preview-head"
      style={[{ position: "absolute", left: -radius, top: -radius, ...raster.size }, headStyle]}
    >
      <RasterSvg raster={raster} origin={raster.bounds}>
        <Defs>
          <ProfileGradient id={id} center={CENTER} color={head.color} profile={head.profile} />
        </Defs>
        <Rect {...raster.bounds} fill={`url(#${id})`} />
      </RasterSvg>
    </Animated.View>
  );
}
