export const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}$/;

/** Channels are 0 to 255. */
export type RgbColor = { red: number; green: number; blue: number };

/** Trims and upper-cases `text` and gives it one leading `#`. The result may still be invalid. */
export function normalizeHexColor(text: string): string {
  return `#${text
    .replace(/^[\s#]+/, "")
    .trim()
    .toUpperCase()}`;
}

export function isHexColor(text: string): boolean {
  return HEX_COLOR_PATTERN.test(text);
}

/** `hexColor` must match `HEX_COLOR_PATTERN`. */
export function parseHexColor(hexColor: string): RgbColor {
  return {
    red: Number.parseInt(hexColor.slice(1, 3), 16),
    green: Number.parseInt(hexColor.slice(3, 5), 16),
    blue: Number.parseInt(hexColor.slice(5, 7), 16),
  };
}
