import { round } from "es-toolkit/math/round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SETTING_RANGES } from "../../look/limits";
import { getLapPeriodMs } from "../../look/speed";
import { PaddedCard } from "../../ui/layout";
import { SectionHeader } from "../../ui/SectionHeader";
import { Slider } from "../../ui/Slider";
import { LengthSlider } from "./LengthSlider";
import { useDraftField } from "./useDraftField";

function SpeedSlider(): ReactNode {
  const { t } = useTranslation();
  const speed = useDraftField("speed");
  const effect = useDraftField("effect").value;
  const seconds = round(getLapPeriodMs(effect, speed.value) / 1000, 1);
  const valueKey =
    effect === "bolt" || effect === "pulse" ? "editor.cycleDuration" : "editor.lapDuration";
  return (
    <Slider
      {...speed}
      label={t("editor.speed")}
      valueText={t(valueKey, { speed: speed.value, seconds })}
      range={SETTING_RANGES.speed}
      disabledReason={
        effect === "steady" ? t("editor.noMotion", { effect: t(`effect.${effect}`) }) : undefined
      }
    />
  );
}

function TailLengthSlider(): ReactNode {
  const { t } = useTranslation();
  const tailLength = useDraftField("tailLength");
  const effect = useDraftField("effect").value;
  const hasTail = effect === "comet" || effect === "twin";
  return (
    <Slider
      {...tailLength}
      label={t("editor.tailLength")}
      valueText={t("unit.percent", { value: tailLength.value })}
      range={SETTING_RANGES.tailLength}
      disabledReason={hasTail ? undefined : t("editor.noTail", { effect: t(`effect.${effect}`) })}
    />
  );
}

export function MotionSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("editor.motionSection")} />
      <PaddedCard>
        <SpeedSlider />
        <LengthSlider setting="thickness" />
        <TailLengthSlider />
      </PaddedCard>
    </>
  );
}
