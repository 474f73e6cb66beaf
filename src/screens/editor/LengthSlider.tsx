import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SETTING_RANGES } from "../../look/limits";
import { Slider } from "../../ui/Slider";
import { useDraftField } from "./useDraftField";

type LengthSetting = "thickness" | "haloSize" | "cornerTop" | "cornerBottom";

export function LengthSlider({ setting }: { setting: LengthSetting }): ReactNode {
  const { t } = useTranslation();
  const field = useDraftField(setting);
  return (
    <Slider
      {...field}
      label={t(`editor.${setting}`)}
      valueText={t("unit.dp", { value: field.value })}
      range={SETTING_RANGES[setting]}
    />
  );
}
