import { isEqual } from "es-toolkit/predicate/isEqual";
import { memo, type ReactElement } from "react";
import type { DerivedValue } from "react-native-reanimated";

import { CornerTileView } from "./CornerTileView";
import { EdgeTileView } from "./EdgeTileView";
import { RingTileView } from "./RingTileView";
import type { SceneStroke } from "./scene";

type Props = {
  stroke: SceneStroke;
  position: DerivedValue<number>;
  headDistance: DerivedValue<number>;
};

/** Every edit creates a new scene, but one of speed, halo or ring leaves some strokes unchanged. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.position === next.position &&
    previous.headDistance === next.headDistance &&
    isEqual(previous.stroke, next.stroke)
  );
}

export const StrokeTiles = memo(function StrokeTiles(props: Props): ReactElement {
  const { stroke, position, headDistance } = props;
  return (
    <>
      {stroke.edges.map((tile, index) => (
        <EdgeTileView key={index} tile={tile} headDistance={headDistance} />
      ))}
      {stroke.corners.map((tile, index) => (
        <CornerTileView key={index} tile={tile} headDistance={headDistance} />
      ))}
      {stroke.rings.map((tile, index) => (
        <RingTileView key={index} tile={tile} position={position} />
      ))}
    </>
  );
}, arePropsEqual);
