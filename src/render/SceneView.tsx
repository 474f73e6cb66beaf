import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";

import { sampleKeyframes } from "../timeline/keyframes";
import type { Scene, SceneLayer } from "./scene";
import { HeadView } from "./HeadView";
import { StrokeTiles } from "./StrokeTiles";

type Props = { scene: Scene; phase: DerivedValue<number> };

function LayerView({ scene, layer, phase }: Props & { layer: SceneLayer }): ReactElement {
  const { keyframes } = layer;
  const perimeterLength = scene.perimeter.length;
  const state = useDerivedValue(() => sampleKeyframes(keyframes, phase.get()));
  // Separate numbers notify separately: a change of opacity alone updates no tile.
  const position = useDerivedValue(() => state.get().position);
  const headOpacity = useDerivedValue(() => state.get().headOpacity);
  const headDistance = useDerivedValue(() => position.get() * perimeterLength);
  const strokeStyle = useAnimatedStyle(() => ({ opacity: state.get().opacity }));

  const hasHead = keyframes.some((keyframe) => keyframe.headOpacity > 0);
  const headProps = { scene, layer, position, opacity: headOpacity };
  return (
    <>
      {layer.strokes.map((stroke) => (
        <Animated.View key={stroke.kind} style={[StyleSheet.absoluteFill, strokeStyle]}>
          <StrokeTiles stroke={stroke} position={position} headDistance={headDistance} />
        </Animated.View>
      ))}
      {hasHead && <HeadView {...headProps} isClockwise />}
      {hasHead && layer.isMirrored && <HeadView {...headProps} isClockwise={false} />}
    </>
  );
}

/** Draws `scene` at `phase`. A change of `phase` causes no React render. */
export function SceneView({ scene, phase }: Props): ReactElement[] {
  return scene.layers.map((layer, index) => (
    <LayerView key={index} scene={scene} layer={layer} phase={phase} />
  ));
}
