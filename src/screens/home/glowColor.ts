import { parseHexColor } from "../../look/colors";

const MAX_INTENSITY = 0.62;
const GAMMA = 2.2;

/** Returns `hexColor` dimmed to a relative luminance of at most `maxLuminance`. */
export function getGlowColor(hexColor: string, maxLuminance: number): string {
  const { red, green, blue } = parseHexColor(hexColor);
  const luminance =
    0.2126 * (red / 255) ** GAMMA +
    0.7152 * (green / 255) ** GAMMA +
    0.0722 * (blue / 255) ** GAMMA;
  const intensity = Math.min(MAX_INTENSITY, (maxLuminance / luminance) ** (1 / GAMMA));
  return `rgb(${[red, green, blue].map((channel) => Math.round(channel * intensity)).join(", ")})`;
}
