import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ColorPickerRef } from "reanimated-color-picker";
import styled from "styled-components/native";

import { isHexColor, normalizeHexColor } from "../../look/colors";
import { DialogActions } from "../../ui/DialogActions";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/TextField";
import { useKeyboardHeight } from "../../ui/useKeyboardHeight";
import { ColorDisc } from "./ColorDisc";
import { ColorSpectrum } from "./ColorSpectrum";
import { QuickSwatches } from "./QuickSwatches";

type ColorFormProps = {
  color: string;
  /** Receives each valid color as it is picked. */
  onChange: (color: string) => void;
  onDone: () => void;
  onCancel: () => void;
};

const Panes = styled.View`
  flex-direction: ${({ theme }) => (theme.layout.isLandscape ? "row" : "column")};
  row-gap: 12px;
  column-gap: 20px;
`;

const Pane = styled.View<{ $weight: number }>`
  gap: 12px;
  justify-content: space-between;
  ${({ theme, $weight }) => (theme.layout.isLandscape ? `flex: ${$weight};` : "")}
`;

function ColorForm({ color, onChange, onDone, onCancel }: ColorFormProps): ReactNode {
  const { t } = useTranslation();
  const spectrumRef = useRef<ColorPickerRef>(null);
  const [initialColor] = useState(color);
  const [hexText, setHexText] = useState(color);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const isValid = isHexColor(hexText);

  function changeHexText(text: string): void {
    setHexText(text);
    if (isHexColor(text)) onChange(text);
  }

  function enterColor(text: string): void {
    const normalizedText = normalizeHexColor(text);
    changeHexText(normalizedText);
    if (isHexColor(normalizedText)) spectrumRef.current?.setColor(normalizedText);
  }

  return (
    <Panes>
      {/* Without the spectrum, the field and its buttons fit above the keyboard. */}
      <Pane $weight={3} style={{ display: isKeyboardVisible ? "none" : "flex" }}>
        <ColorSpectrum ref={spectrumRef} initialColor={initialColor} onChange={changeHexText} />
      </Pane>
      <Pane $weight={4}>
        <TextField
          label={t("picker.hex")}
          value={hexText}
          errorMessage={isValid ? undefined : t("picker.invalidHex")}
          leading={<ColorDisc $size={32} $color={color} />}
          // Letters and digits on one layout, without suggestions.
          keyboardType="visible-password"
          autoCapitalize="characters"
          autoCorrect={false}
          // On Android, a layout pass while this is set would select a partly typed code.
          selectTextOnFocus={isValid}
          onChangeText={enterColor}
        />
        <QuickSwatches value={hexText} onChange={enterColor} />
        <DialogActions
          confirmLabel={t("action.done")}
          canConfirm={isValid}
          onCancel={onCancel}
          onConfirm={onDone}
        />
      </Pane>
    </Panes>
  );
}

export function ColorPickerSheet({
  title,
  ...formProps
}: ColorFormProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} hasDraggableContent onClose={formProps.onCancel}>
      <ColorForm {...formProps} />
    </Sheet>
  );
}
