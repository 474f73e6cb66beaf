import type { ReactElement } from "react";
import { RadialGradient } from "react-native-svg";

import type { Point } from "../geometry/types";
import type { RgbColor } from "../look/colors";
import type { AlphaProfile } from "../timeline/timeline";
import { getProfileRadius } from "./strokeContext";
import { convertProfileToStops, renderStops } from "./gradientStops";

type Props = { id: string; center: Point; color: RgbColor; profile: AlphaProfile };

/** Defines a gradient of `color` whose alpha is `profile` at the distance from `center`. */
export function ProfileGradient({ id, center, color, profile }: Props): ReactElement {
  return (
    <RadialGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      cx={center.x}
      cy={center.y}
      r={getProfileRadius({ profile })}
    >
      {renderStops(convertProfileToStops(profile, color))}
    </RadialGradient>
  );
}
