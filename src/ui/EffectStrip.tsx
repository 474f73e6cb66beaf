import { chunk } from "es-toolkit/array/chunk";
import { clamp } from "es-toolkit/math/clamp";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutRectangle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import { EFFECTS, type Effect } from "../look/look";
import { EffectIcon } from "./EffectIcon";
import { playHaptic } from "./haptics";
import { Card } from "./layout";
import { CenteredText } from "./Text";
import { TRANSITION_DURATION_MS } from "./theme";
import { Touchable } from "./Touchable";

const MAX_PADDING = 6;

type EffectStripProps = { value: Effect; onChange: (effect: Effect) => void };

const ChipRow = styled.View`
  flex-direction: row;
`;

const Chip = styled(Touchable)`
  flex: 1;
  padding: ${({ theme }) => (theme.layout.isShort ? 6 : 10)}px 0;
  gap: 4px;
  align-items: center;
  border-radius: ${({ theme }) => theme.radii.field}px;
`;

function SelectionIndicator({ x, y, width, height }: LayoutRectangle): ReactNode {
  const { colors, radii } = useTheme();
  const slideStyle = useAnimatedStyle(() => {
    const timing = { duration: TRANSITION_DURATION_MS };
    return {
      transform: [{ translateX: withTiming(x, timing) }, { translateY: withTiming(y, timing) }],
    };
  });
  const shapeStyle = { width, height, borderRadius: radii.field, backgroundColor: colors.primary };
  return (
    <Animated.View style={[{ position: "absolute", left: 0, top: 0 }, shapeStyle, slideStyle]} />
  );
}

/** The six effects as radio chips, in two rows where one row would make them too small. */
export function EffectStrip({ value, onChange }: EffectStripProps): ReactNode {
  const { t } = useTranslation();
  const { touchTargetSize, radii, window, layout } = useTheme();
  const [bounds, setBounds] = useState<LayoutRectangle | null>(null);

  const width = bounds?.width ?? layout.contentWidth;
  const minChipWidth = touchTargetSize * Math.max(window.fontScale, 1);
  const columnCount = width >= EFFECTS.length * minChipWidth ? EFFECTS.length : EFFECTS.length / 2;
  const padding = clamp((width - columnCount * touchTargetSize) / 2, 0, MAX_PADDING);
  const rows = chunk(EFFECTS, columnCount);
  const chipWidth = (width - 2 * padding) / columnCount;
  const chipHeight = ((bounds?.height ?? 0) - 2 * padding) / rows.length;
  const selectedIndex = EFFECTS.indexOf(value);

  function selectEffect(effect: Effect): void {
    playHaptic("selection");
    onChange(effect);
  }

  return (
    <Card
      role="radiogroup"
      aria-label={t("effect.title")}
      style={{ padding, borderRadius: radii.field + padding }}
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      {chipHeight > 0 && (
        <SelectionIndicator
          x={padding + (selectedIndex % columnCount) * chipWidth}
          y={padding + Math.floor(selectedIndex / columnCount) * chipHeight}
          width={chipWidth}
          height={chipHeight}
        />
      )}
      {rows.map((effects) => (
        <ChipRow key={effects[0]}>
          {effects.map((effect) => (
            <Chip
              key={effect}
              role="radio"
              aria-checked={effect === value}
              onPress={() => selectEffect(effect)}
            >
              <EffectIcon effect={effect} color={effect === value ? "onPrimary" : "primary"} />
              <CenteredText
                variant="caption"
                color={effect === value ? "onPrimary" : "primary"}
                numberOfLines={1}
              >
                {t(`effect.${effect}`)}
              </CenteredText>
            </Chip>
          ))}
        </ChipRow>
      ))}
    </Card>
  );
}
