import { Resvg } from "@resvg/resvg-js";
import { readFileSync } from "node:fs";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** The side of the square `viewBox` of assets/mark.svg. */
const MARK_SIZE = 108;
const NOTIFICATION_ICON_SIZE = 24;
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAYER_IDS = ["background", "foreground", "monochrome"] as const;

export type Icon = {
  /** Relative to `PROJECT_ROOT`. */
  outputPath: string;
  layerId: (typeof LAYER_IDS)[number];
  /** The side of the centered square of the mark that the image shows. */
  cropSize: number;
  sizePx: number;
};

export const ICONS: Icon[] = [
  ...LAYER_IDS.map((layerId): Icon => ({
    outputPath: `assets/icon-${layerId}.png`,
    layerId,
    cropSize: MARK_SIZE,
    sizePx: MARK_SIZE * DENSITY_SCALES.xxxhdpi,
  })),
  { outputPath: "assets/splash.png", layerId: "foreground", cropSize: 80, sizePx: 704 },
  ...Object.entries(DENSITY_SCALES).map(([density, scale]): Icon => ({
    outputPath: `modules/edge-overlay/android/src/main/res/drawable-${density}/edge_overlay_notification.png`,
    layerId: "monochrome",
    cropSize: 57.6,
    sizePx: NOTIFICATION_ICON_SIZE * scale,
  })),
];

/** Returns `icon` as a PNG. */
export function renderIcon({ layerId, cropSize, sizePx }: Icon): Buffer {
  const markSvg = readFileSync(path.join(PROJECT_ROOT, "assets/mark.svg"), "utf8");
  const cropOffset = (MARK_SIZE - cropSize) / 2;
  const viewBox = `${cropOffset} ${cropOffset} ${cropSize} ${cropSize}`;
  const layerSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">
      <defs>${markSvg}</defs>
      <use href="#${layerId}" />
    </svg>`;
  return new Resvg(layerSvg, { font: { loadSystemFonts: false } }).render().asPng();
}
