import type { ReactElement } from "react";
import { Stop } from "react-native-svg";

import type { RgbColor } from "../look/colors";
import type { AlphaProfile, GradientStop } from "../timeline/timeline";
import { simplifyStops, subdivideStops } from "./resampleStops";
import { getProfileRadius } from "./strokeContext";

export const BLACK: RgbColor = { red: 0, green: 0, blue: 0 };

// Gradients read their children's props directly, so these functions cannot be components.
export function renderStops(stops: GradientStop[]): ReactElement[] {
  // Android interpolates premultiplied colors, unlike SVG and the timeline.
  return subdivideStops(stops).map(({ offset, red, green, blue, alpha }, index) => (
    <Stop
      key={index}
      offset={offset}
      stopColor={`rgb(${Math.round(red)},${Math.round(green)},${Math.round(blue)})`}
      stopOpacity={alpha}
    />
  ));
}

/** Renders the colors of `stops` without their alpha. */
export function renderOpaqueStops(stops: GradientStop[]): ReactElement[] {
  return renderStops(simplifyStops(stops.map((stop) => ({ ...stop, alpha: 1 }))));
}

/** Renders the alpha of `stops` as opaque gray levels, for a luminance mask. */
export function renderLuminanceStops(stops: GradientStop[]): ReactElement[] {
  const grayStops = stops.map(({ offset, alpha }) => {
    const level = 255 * alpha;
    return { offset, red: level, green: level, blue: level, alpha: 1 };
  });
  return renderStops(simplifyStops(grayStops));
}

/** Converts `profile` to stops of `color`, with offset 1 at its last distance. */
export function convertProfileToStops(profile: AlphaProfile, color: RgbColor): GradientStop[] {
  const radius = getProfileRadius({ profile });
  return profile.map(({ distance, alpha }) => ({ ...color, offset: distance / radius, alpha }));
}
