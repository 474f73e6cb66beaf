const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

export const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(channels: number[]) {
  const linearChannels = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => sum + weight * linearChannels[index], 0);
}

/** Returns the WCAG contrast ratio of two colors, each given as red, green and blue from 0 to 255. */
export function getContrastRatio(first: number[], second: number[]) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
