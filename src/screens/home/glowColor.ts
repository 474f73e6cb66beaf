import { parseHexColor } from "../../look/colors";

const MAX_INTENSITY = 0.58;
const GAMMA = 2.2;

/** Keeps the contrast of Home's text above 4.5:1 over the glow of any color. */
const MAX_LUMINANCE = 0.105;

/** Returns `hexColor` dimmed for use behind text. */
export function getGlowColor(hexColor: string): string {
  const { red, green, blue } = parseHexColor(hexColor);
  const luminance =
    0.2126 * (red / 255) ** GAMMA +
    0.7152 * (green / 255) ** GAMMA +
    0.0722 * (blue / 255) ** GAMMA;
  const intensity = Math.min(MAX_INTENSITY, (MAX_LUMINANCE / luminance) ** (1 / GAMMA));
  return `rgb(${[red, green, blue].map((channel) => Math.round(channel * intensity)).join(", ")})`;
}
