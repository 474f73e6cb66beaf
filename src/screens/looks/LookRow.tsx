import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import type { LookSummary } from "../../look/look";
import { EffectIcon } from "../../ui/EffectIcon";
import { playHaptic } from "../../ui/haptics";
import { BadgeIcon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Divider, FlexColumn } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { LookSwatch } from "./LookSwatch";

export type LookRowHandlers = {
  onActivate: (id: string) => void;
  onOpenMenu: (id: string) => void;
};

type LookRowProps = LookRowHandlers & {
  look: LookSummary;
  isActive: boolean;
  isFirst: boolean;
  isLast: boolean;
};

/** Rows of a virtualized list share no parent, so the first and last draw the card's corners. */
const Container = styled.View<{ $isActive: boolean; $isFirst: boolean; $isLast: boolean }>(
  ({ theme, $isActive, $isFirst, $isLast }) => {
    const topRadius = $isFirst ? theme.radii.card : 0;
    const bottomRadius = $isLast ? theme.radii.card : 0;
    return `
      justify-content: center;
      overflow: hidden;
      border-radius: ${topRadius}px ${topRadius}px ${bottomRadius}px ${bottomRadius}px;
      background-color: ${$isActive ? theme.colors.selectedSurface : theme.colors.surface};
    `;
  },
);

const RowTouchable = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 2px 52px 2px 8px;
`;

const Labels = styled(FlexColumn)`
  margin-left: -4px;
  padding: 8px 0;
`;

const MenuButton = styled(IconButton)`
  position: absolute;
  right: 4px;
`;

export const LookRow = memo(function LookRow({
  look,
  isActive,
  isFirst,
  isLast,
  onActivate,
  onOpenMenu,
}: LookRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, effect, colors } = look;
  const summary = t("look.summary", { effect: t(`effect.${effect}`), count: colors.length });

  function handleLongPress(): void {
    playHaptic("longPress");
    onOpenMenu(id);
  }

  return (
    <Container $isActive={isActive} $isFirst={isFirst} $isLast={isLast}>
      {!isFirst && <Divider />}
      <RowTouchable
        role="radio"
        aria-label={name}
        aria-checked={isActive}
        accessibilityHint={summary}
        onPress={() => onActivate(id)}
        onLongPress={handleLongPress}
      >
        <LookSwatch colors={colors} />
        <Labels>
          <Text>{name}</Text>
          <Text variant="secondary" color="secondary">
            {summary}
          </Text>
        </Labels>
        {isActive && <BadgeIcon name="check" size={20} />}
        <EffectIcon effect={effect} color="secondary" />
      </RowTouchable>
      <MenuButton
        icon="more_vert"
        label={t("looks.menu", { name })}
        isFilled={false}
        onPress={() => onOpenMenu(id)}
      />
    </Container>
  );
});
