import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import type { ColorEntry } from "../../state/draftSlice";
import type { Direction } from "../../ui/accessibility";
import { playHaptic } from "../../ui/haptics";
import { ColorRow, DRAG_HANDLE_WIDTH } from "./ColorRow";

/** Limits the list's pan gesture to the handles, so that a drag elsewhere scrolls the page. */
const DRAG_HIT_SLOP = { left: 0, width: DRAG_HANDLE_WIDTH };

/** The new order applies when this spring ends; the default one takes 0.8 s. */
const DROP_SPRING = { mass: 0.2, stiffness: 500, damping: 20, energyThreshold: 1e-4 };

type ColorListProps = {
  entries: ColorEntry[];
  onReorder: (entries: ColorEntry[]) => void;
  onEdit: (entry: ColorEntry) => void;
  onRemove: (entry: ColorEntry) => void;
};

export function ColorList({ entries, onReorder, onEdit, onRemove }: ColorListProps): ReactNode {
  const { t } = useTranslation();
  const [dropCount, setDropCount] = useState(0);

  function moveEntry(entry: ColorEntry, direction: Direction): void {
    const targetIndex = entries.indexOf(entry) + direction;
    const reorderedEntries = entries.filter(({ id }) => id !== entry.id);
    reorderedEntries.splice(targetIndex, 0, entry);
    onReorder(reorderedEntries);
    AccessibilityInfo.announceForAccessibility(t("colors.moved", { position: targetIndex + 1 }));
  }

  return (
    <DraggableFlatList
      // On Android a row whose index is unchanged keeps its drag offset until the list remounts.
      key={dropCount}
      data={entries}
      keyExtractor={({ id }) => id}
      scrollEnabled={false}
      activationDistance={1}
      dragHitSlop={DRAG_HIT_SLOP}
      animationConfig={DROP_SPRING}
      onDragBegin={() => playHaptic("selection")}
      onPlaceholderIndexChange={() => playHaptic("tick")}
      onDragEnd={({ data }) => {
        onReorder(data);
        setDropCount(dropCount + 1);
      }}
      renderItem={({ item, drag, isActive }) => (
        <ColorRow
          color={item.color}
          index={entries.indexOf(item)}
          count={entries.length}
          isDragging={isActive}
          onDragStart={drag}
          onMove={(direction) => moveEntry(item, direction)}
          onEdit={() => onEdit(item)}
          onRemove={() => onRemove(item)}
        />
      )}
    />
  );
}
