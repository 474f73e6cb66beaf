import { useId, type ReactElement } from "react";
import { Defs, G, Mask, Path, Rect } from "react-native-svg";

import type { ArcMask, ArcTile, Wedge } from "./scene";
import { BLACK, renderLuminanceStops, renderOpaqueStops, renderStops } from "./gradientStops";
import { ProfileGradient } from "./ProfileGradient";

type Props = {
  tile: ArcTile;
  /** Defines a horizontal linear gradient in user space that follows the head. */
  renderGradient: (id: string, stops: ReactElement[]) => ReactElement;
};

function renderWedges(wedges: Wedge[], gradientId: string): ReactElement[] {
  return wedges.map(({ pathData, matrix }, index) => (
    <Path key={index} d={pathData} transform={matrix} fill={`url(#${gradientId})`} />
  ));
}

/** Overlapping wedges must be opaque, so they carry only the color and a mask carries all alpha. */
function MaskedArc({ tile, mask, renderGradient }: Props & { mask: ArcMask }): ReactElement {
  const id = useId();
  const { gradient, wedges, raster } = tile;
  const isOpaque = mask.wedges.length === 0;
  return (
    <>
      {/* Android does not register a gradient that is declared inside Mask. */}
      <Defs>
        {renderGradient(`${id}color`, renderOpaqueStops(gradient.stops))}
        {!isOpaque && renderGradient(`${id}alpha`, renderLuminanceStops(gradient.stops))}
        {mask.falloffs.map(({ center, profile }, index) => (
          <ProfileGradient
            key={index}
            id={`${id}falloff${index}`}
            center={center}
            color={BLACK}
            profile={profile.map(({ distance, alpha }) => ({ distance, alpha: 1 - alpha }))}
          />
        ))}
        <Mask id={`${id}mask`} maskUnits="userSpaceOnUse" {...raster.bounds}>
          {isOpaque ? (
            <Rect {...raster.bounds} fill="white" />
          ) : (
            renderWedges(mask.wedges, `${id}alpha`)
          )}
          {mask.falloffs.map(({ box }, index) => (
            <Rect key={index} {...box} fill={`url(#${id}falloff${index})`} />
          ))}
        </Mask>
      </Defs>
      <G mask={`url(#${id}mask)`}>{renderWedges(wedges, `${id}color`)}</G>
    </>
  );
}

function UnmaskedArc({ tile, renderGradient }: Props): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>{renderGradient(id, renderStops(tile.gradient.stops))}</Defs>
      {renderWedges(tile.wedges, id)}
    </>
  );
}

export function ArcShape(props: Props): ReactElement {
  const { mask } = props.tile;
  return mask === null ? <UnmaskedArc {...props} /> : <MaskedArc {...props} mask={mask} />;
}
