import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SETTING_RANGES, type NumericRange } from "../../look/limits";
import { useRootState } from "../../state/hooks";
import { selectNaturalDisplaySize } from "../../state/selectors";
import { Divider } from "../../ui/layout";
import { Stepper } from "../../ui/Stepper";
import { SwitchRow } from "../../ui/SwitchRow";
import { useDraftField } from "./useDraftField";

const POSITION_STEP = 0.5;

type RingStepperProps = { setting: "holeX" | "holeY" | "holeRadius"; range: NumericRange };

/** Keeps the ring's center on a display side of `sideLength`. */
function createPositionRange(sideLength: number): NumericRange {
  return { min: 0, max: Math.floor(sideLength), step: POSITION_STEP };
}

function RingStepper({ setting, range }: RingStepperProps): ReactNode {
  const { t } = useTranslation();
  const field = useDraftField(setting);
  return (
    <>
      <Divider />
      <Stepper
        {...field}
        label={t(`editor.${setting}`)}
        valueText={t("unit.dp", { value: field.value })}
        range={range}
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
          <RingStepper setting="holeX" range={createPositionRange(width)} />
          <RingStepper setting="holeY" range={createPositionRange(height)} />
          <RingStepper setting="holeRadius" range={SETTING_RANGES.holeRadius} />
        </>
      )}
    </>
  );
}
