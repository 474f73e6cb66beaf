import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Rect } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import type { Look } from "../../look/look";
import { countCodePoints } from "../../look/names";
import { ColorGradient } from "../../ui/ColorGradient";
import { CenteredText } from "../../ui/Text";
import type { Theme } from "../../ui/theme";

const COLOR_BAR_SIZE = { width: 96, height: 5 };

/** Average glyph width as a fraction of the font size. */
const GLYPH_WIDTH_FACTOR = 0.58;

const Container = styled.View`
  align-items: center;
  gap: 8px;
`;

const Overline = styled(CenteredText)`
  text-transform: uppercase;
  letter-spacing: 1.5px;
  opacity: 0.85;
`;

const Name = styled(CenteredText)`
  align-self: stretch;
  letter-spacing: -0.5px;
  margin: 0 16px 4px;
`;

/** Returns the largest type that sets `name` on one line, a smaller one for two lines, or the smallest. */
function getNameVariant(
  name: string,
  { layout, typography, window }: Theme,
): keyof Theme["typography"] {
  const lineWidth = layout.isLandscape ? layout.columnWidth : layout.contentWidth;
  const singleLineSize =
    lineWidth / (countCodePoints(name) * GLYPH_WIDTH_FACTOR * window.fontScale);
  if (typography.display.size <= singleLineSize) return "display";
  return typography.displaySmall.size <= 2 * singleLineSize ? "displaySmall" : "title";
}

export function LookTitle({ name, colors }: Pick<Look, "name" | "colors">): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const gradientId = useId();
  return (
    <Container>
      <Overline variant="caption">{t("home.activeLook")}</Overline>
      <Name variant={getNameVariant(name, theme)}>{name}</Name>
      <Svg {...COLOR_BAR_SIZE}>
        <ColorGradient id={gradientId} colors={colors} x2={1} y2={0} />
        <Rect {...COLOR_BAR_SIZE} rx={COLOR_BAR_SIZE.height / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </Container>
  );
}
