import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SETTING_RANGES } from "../../look/limits";
import { useRootState } from "../../state/hooks";
import { selectNaturalDisplaySize } from "../../state/selectors";
import { Divider } from "../../ui/layout";
import { Stepper } from "../../ui/Stepper";
import { SwitchRow } from "../../ui/SwitchRow";
import { useDraftField } from "./useDraftField";

function RingStepper({
  setting,
  max,
}: {
  setting: "holeX" | "holeY" | "holeRadius";
  max: number;
}): ReactNode {
  const { t } = useTranslation();
  const field = useDraftField(setting);
  return (
    <>
      <Divider />
      <Stepper
        {...field}
        label={t(`editor.${setting}`)}
        valueText={t("unit.dp", { value: field.value })}
        range={{ ...SETTING_RANGES.holeRadius, max }}
      />
    </>
  );
}

export function RingControls(): ReactNode {
  const { t } = useTranslation();
  const isRingOn = useDraftField("holeRingOn").value;
  const setDraftRingOn = useRootState((state) => state.setDraftRingOn);
  const { width, height } = useRootState(selectNaturalDisplaySize);
  return (
    <>
      <SwitchRow label={t("editor.holeRingOn")} isOn={isRingOn} onChange={setDraftRingOn} />
      {isRingOn && (
        <>
          <RingStepper setting="holeX" max={Math.floor(width)} />
          <RingStepper setting="holeY" max={Math.floor(height)} />
          <RingStepper setting="holeRadius" max={SETTING_RANGES.holeRadius.max} />
        </>
      )}
    </>
  );
}
