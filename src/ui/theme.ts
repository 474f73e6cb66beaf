import type { EdgeInsets } from "react-native-safe-area-context";

/** The app's window in dp. `fontScale` is the system font size setting. */
export type WindowMetrics = {
  width: number;
  height: number;
  insets: EdgeInsets;
  fontScale: number;
};

const TOKENS = {
  colors: {
    background: "#000000",
    sheet: "#17171C",
    raised: "#2E2E36",
    scrim: "rgba(0, 0, 0, 0.65)",
    surface: "rgba(255, 255, 255, 0.08)",
    control: "rgba(255, 255, 255, 0.12)",
    selectedSurface: "rgba(255, 255, 255, 0.15)",
    divider: "rgba(255, 255, 255, 0.06)",
    ripple: "rgba(140, 140, 150, 0.24)",
    outline: "rgba(255, 255, 255, 0.4)",
    primary: "#FFFFFF",
    secondary: "rgba(255, 255, 255, 0.66)",
    onPrimary: "#000000",
    success: "#5BE49B",
    warning: "#FFC457",
    error: "#FF7A85",
  },
  radii: { card: 24, sheet: 28, field: 18 },
  typography: {
    display: { size: 46, weight: 300 },
    displaySmall: { size: 32, weight: 300 },
    title: { size: 24, weight: 500 },
    heading: { size: 17, weight: 500 },
    body: { size: 16, weight: 400 },
    button: { size: 15, weight: 500 },
    label: { size: 14, weight: 500 },
    secondary: { size: 14, weight: 400 },
    caption: { size: 12, weight: 500 },
  },
  columnGap: 16,
  touchTargetSize: 48,
  disabledOpacity: 0.4,
} as const;

export const TRANSITION_DURATION_MS = 200;

const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 700;
const MIN_TWO_COLUMN_WIDTH = 600;
const MAX_COLUMN_WIDTH = 520;

type Layout = {
  /** Distance from each window edge to the content, which leaves the edge to the light. */
  padding: EdgeInsets;
  contentWidth: number;
  /** Equal to `contentWidth` unless the window has two columns. */
  columnWidth: number;
  maxColumnWidth: number;
  hasTwoColumns: boolean;
  isLandscape: boolean;
  isShort: boolean;
};

export type Theme = typeof TOKENS & { window: WindowMetrics; layout: Layout };
export type ColorName = keyof Theme["colors"];

function createLayout({ width, height, insets }: WindowMetrics): Layout {
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const safeWidth = width - insets.left - insets.right;
  const minSideMargin = width < NARROW_WINDOW_WIDTH ? 16 : 24;
  const contentWidth = Math.min(safeWidth - 2 * minSideMargin, 2 * MAX_COLUMN_WIDTH);
  const sideMargin = (safeWidth - contentWidth) / 2;
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  return {
    padding: {
      top: insets.top + (isShort ? 4 : 12),
      bottom: insets.bottom + (isShort ? 4 : 12),
      left: insets.left + sideMargin,
      right: insets.right + sideMargin,
    },
    contentWidth,
    columnWidth: hasTwoColumns ? (contentWidth - TOKENS.columnGap) / 2 : contentWidth,
    maxColumnWidth: MAX_COLUMN_WIDTH,
    hasTwoColumns,
    isLandscape: hasTwoColumns && width > height,
    isShort,
  };
}

export function createTheme(window: WindowMetrics): Theme {
  return { ...TOKENS, window, layout: createLayout(window) };
}

declare module "styled-components/native" {
  export interface DefaultTheme extends Theme {}
}
