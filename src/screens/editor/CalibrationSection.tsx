import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootState } from "../../state/hooks";
import { Card, Divider } from "../../ui/layout";
import { RowButton } from "../../ui/RowButton";
import { SectionHeader } from "../../ui/SectionHeader";
import { CalibrateAllButton } from "./CalibrateAllButton";
import { LengthSlider } from "./LengthSlider";
import { RingControls } from "./RingControls";

export function CalibrationSection(): ReactNode {
  const { t } = useTranslation();
  const resetDraftCalibration = useRootState((state) => state.resetDraftCalibration);
  return (
    <>
      <SectionHeader title={t("editor.calibrationSection")} />
      <Card style={{ paddingTop: 8 }}>
        <LengthSlider setting="cornerTop" />
        <LengthSlider setting="cornerBottom" />
        <RingControls />
        <Divider />
        <RowButton
          icon="restart_alt"
          label={t("calibration.reset")}
          isCentered
          onPress={resetDraftCalibration}
        />
        <Divider />
        <CalibrateAllButton />
      </Card>
    </>
  );
}
