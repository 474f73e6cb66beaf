import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import type { Direction } from "../../ui/accessibility";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Row, WrappingRow } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ColorDisc } from "./ColorDisc";

export const DRAG_HANDLE_WIDTH = 52;

type ColorRowProps = {
  color: string;
  index: number;
  count: number;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (direction: Direction) => void;
  onEdit: () => void;
  onRemove: () => void;
};

const Container = styled(Row)<{ $isDragging: boolean }>`
  padding-right: 2px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme, $isDragging }) => ($isDragging ? theme.colors.raised : "transparent")};
`;

const DragHandle = styled.Pressable`
  align-self: stretch;
  width: ${DRAG_HANDLE_WIDTH}px;
  align-items: center;
  justify-content: center;
`;

const EditButton = styled(Touchable)`
  flex: 1;
  min-height: 56px;
  flex-direction: row;
  align-items: center;
  gap: 14px;
`;

const Labels = styled(WrappingRow)`
  flex: 1;
`;

/** Returns the end of the light that the color at `index` is at; null for the others and a sole color. */
export function getColorRole(index: number, count: number): "head" | "tail" | null {
  if (count === 1) return null;
  if (index === 0) return "head";
  return index === count - 1 ? "tail" : null;
}

export function ColorRow({
  color,
  index,
  count,
  isDragging,
  onDragStart,
  onMove,
  onEdit,
  onRemove,
}: ColorRowProps): ReactNode {
  const { t } = useTranslation();
  const position = index + 1;
  const colorRole = getColorRole(index, count);
  const moveActions = [
    ...(position > 1 ? [{ name: "moveUp", label: t("colors.moveUp") }] : []),
    ...(position < count ? [{ name: "moveDown", label: t("colors.moveDown") }] : []),
  ];
  return (
    <Container $isDragging={isDragging}>
      <DragHandle
        role="button"
        aria-label={t("colors.reorder", { position })}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)
        }
        onPressIn={onDragStart}
      >
        <Icon name="drag_indicator" color={isDragging ? "primary" : "secondary"} />
      </DragHandle>
      <EditButton aria-label={t("colors.edit", { position, color })} onPress={onEdit}>
        <ColorDisc $size={32} $color={color} />
        <Labels>
          <Text>{color}</Text>
          {colorRole && (
            <Text variant="secondary" color="secondary">
              {t(`colors.${colorRole}`)}
            </Text>
          )}
        </Labels>
      </EditButton>
      <IconButton
        icon="close"
        label={t("colors.remove", { position })}
        isFilled={false}
        onPress={onRemove}
      />
    </Container>
  );
}
