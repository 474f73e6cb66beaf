import { clamp } from "es-toolkit/math/clamp";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import ColorPicker, {
  BrightnessSlider,
  Panel2,
  type ColorPickerRef,
} from "reanimated-color-picker";
import { useTheme } from "styled-components/native";

import { normalizeHexColor } from "../../look/colors";

/** Height of the rest of the sheet, with the hex field below the spectrum or beside it. */
const STACKED_SHEET_HEIGHT = 500;
const SIDE_BY_SIDE_SHEET_HEIGHT = 220;

type ColorSpectrumProps = {
  ref: Ref<ColorPickerRef>;
  initialColor: string;
  onChange: (color: string) => void;
};

/** The hue and saturation square with its brightness slider. `ref.setColor` moves both thumbs. */
export function ColorSpectrum({ ref, initialColor, onChange }: ColorSpectrumProps): ReactNode {
  const { t } = useTranslation();
  const { colors, layout, radii, touchTargetSize, window } = useTheme();
  const reservedHeight = layout.isLandscape ? SIDE_BY_SIDE_SHEET_HEIGHT : STACKED_SHEET_HEIGHT;
  return (
    <ColorPicker
      ref={ref}
      value={initialColor}
      thumbSize={32}
      boundedThumb
      thumbShape="circle"
      thumbInnerStyle={{
        borderWidth: 3,
        borderColor: colors.primary,
        boxShadow: `0 1px 4px ${colors.scrim}`,
      }}
      colorAnnouncementFormat="hex"
      style={{ gap: 12 }}
      onChangeJS={({ hex }) => onChange(normalizeHexColor(hex))}
    >
      <Panel2
        accessibilityLabel={t("picker.panel")}
        accessibilityHint={t("picker.panelHint")}
        style={{
          height: clamp(window.height - reservedHeight, 120, 250),
          borderRadius: radii.field,
        }}
      />
      <BrightnessSlider
        accessibilityLabel={t("picker.brightness")}
        adaptSpectrum
        sliderThickness={touchTargetSize}
        thumbSize={touchTargetSize}
        style={{ borderRadius: touchTargetSize / 2 }}
      />
    </ColorPicker>
  );
}
