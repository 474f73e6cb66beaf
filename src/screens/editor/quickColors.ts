/** One more than `MAX_COLOR_COUNT`, so an unused one always exists. */
export const QUICK_COLORS = [
  { name: "white", color: "#FFFFFF" },
  { name: "gold", color: "#FFC53D" },
  { name: "orange", color: "#FF6A13" },
  { name: "pink", color: "#FF4FA3" },
  { name: "violet", color: "#8B5CFF" },
  { name: "blue", color: "#3D8BFF" },
  { name: "green", color: "#39FF88" },
] as const;

export function findUnusedQuickColor(usedColors: string[]): string {
  const [{ color }] = QUICK_COLORS.filter((quickColor) => !usedColors.includes(quickColor.color));
  return color;
}
