import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_COLOR_COUNT, MIN_COLOR_COUNT } from "../../look/limits";
import { createColorEntry, type ColorEntry } from "../../state/draftSlice";
import { useRootState } from "../../state/hooks";
import { selectDraft } from "../../state/selectors";
import { Card, Column } from "../../ui/layout";
import { RowButton } from "../../ui/RowButton";
import { SectionHeader } from "../../ui/SectionHeader";
import { InlineError } from "../../ui/StatusText";
import { INPUT_GUARD_MS } from "../../ui/useInputGuard";
import { ColorList } from "./ColorList";
import { ColorPickerSheet } from "./ColorPickerSheet";
import { getColorRole } from "./ColorRow";
import { findUnusedQuickColor } from "./quickColors";

/** `previousEntries` is what Cancel restores. */
type PickerTarget = { index: number; previousEntries: ColorEntry[] };

export function ColorsSection(): ReactNode {
  const { t } = useTranslation();
  const entries = useRootState((state) => selectDraft(state).colorEntries);
  const setEntries = useRootState((state) => state.setDraftColors);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const [wasRemovalBlocked, setWasRemovalBlocked] = useState(false);
  const lastRemovalTimeMs = useRef(-Infinity);

  function addColor(): void {
    const color = findUnusedQuickColor(entries.map((entry) => entry.color));
    setEntries([...entries, createColorEntry(color)]);
    setPickerTarget({ index: entries.length, previousEntries: entries });
    setWasRemovalBlocked(false);
  }

  function removeColor(removedEntry: ColorEntry): void {
    // The next row moves under the finger, so a double tap would remove two colors.
    if (performance.now() - lastRemovalTimeMs.current < INPUT_GUARD_MS) return;
    lastRemovalTimeMs.current = performance.now();
    setWasRemovalBlocked(entries.length === MIN_COLOR_COUNT);
    setEntries(entries.filter((entry) => entry !== removedEntry));
  }

  function renderPicker({ index, previousEntries }: PickerTarget): ReactNode {
    const { id, color } = entries[index];
    const colorRole = getColorRole(index, entries.length);
    return (
      <ColorPickerSheet
        title={
          colorRole ? t(`picker.${colorRole}Title`) : t("picker.title", { position: index + 1 })
        }
        color={color}
        onChange={(newColor) =>
          setEntries(entries.map((entry) => (entry.id === id ? { id, color: newColor } : entry)))
        }
        onDone={() => setPickerTarget(null)}
        onCancel={() => {
          setPickerTarget(null);
          setEntries(previousEntries);
        }}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t("colors.title")}
        detail={t("colors.count", { current: entries.length, max: MAX_COLOR_COUNT })}
      />
      <Column $gap={10}>
        <Card>
          <ColorList
            entries={entries}
            onReorder={setEntries}
            onEdit={(entry) =>
              setPickerTarget({ index: entries.indexOf(entry), previousEntries: entries })
            }
            onRemove={removeColor}
          />
          <RowButton
            icon="add"
            label={t("colors.add")}
            isCentered
            disabled={entries.length === MAX_COLOR_COUNT}
            onPress={addColor}
          />
        </Card>
        {wasRemovalBlocked && <InlineError message={t("colors.minimum")} />}
      </Column>
      {/* The store can remove a cancelled new color one render before `pickerTarget` is cleared. */}
      {pickerTarget && pickerTarget.index < entries.length && renderPicker(pickerTarget)}
    </>
  );
}
