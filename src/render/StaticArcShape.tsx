import type { ReactElement } from "react";
import { LinearGradient } from "react-native-svg";

import { ArcShape } from "./ArcShape";
import type { ArcTile } from "./scene";

type Props = { tile: ArcTile; headDistance: number };

/** An arc without animated props, which on Android would invalidate it at every React commit. */
export function StaticArcShape({ tile, headDistance }: Props): ReactElement {
  const { leadLength, trailLength } = tile.gradient;
  const renderGradient = (id: string, stops: ReactElement[]): ReactElement => (
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={headDistance + leadLength}
      x2={headDistance - trailLength}
    >
      {stops}
    </LinearGradient>
  );
  return <ArcShape tile={tile} renderGradient={renderGradient} />;
}
