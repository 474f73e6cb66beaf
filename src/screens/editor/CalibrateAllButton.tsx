import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Calibration } from "../../look/look";
import { pickCalibration } from "../../look/settings";
import { useRootState, useRootStore } from "../../state/hooks";
import { selectActiveLook, selectDraft } from "../../state/selectors";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { RowButton } from "../../ui/RowButton";
import { useFeedback } from "../common/useFeedback";
import { useSheetSubmit, useSubmit } from "../common/useSubmit";

/** Stores the draft's calibration for the built-in looks and, after a confirmation, the user's. */
export function CalibrateAllButton(): ReactNode {
  const { t } = useTranslation();
  const store = useRootStore();
  const userLookCount = useRootState((state) => state.userLooks.length);
  const { showSuccess, reportFailure } = useFeedback();
  const submitAction = useSubmit((error) => reportFailure(error, "error.calibrate"));
  const confirmation = useSheetSubmit("error.calibrate");
  const [isConfirming, setIsConfirming] = useState(false);

  async function storeCalibration(
    calibrateLooks: (calibration: Calibration) => Promise<void>,
  ): Promise<void> {
    await calibrateLooks(pickCalibration(selectDraft(store.getState()).look));
    // Calibration values that the active look now has are no longer unsaved changes.
    store.getState().updateDraftBaseline(pickCalibration(selectActiveLook(store.getState())));
  }

  async function calibrateBuiltInLooks(): Promise<void> {
    await storeCalibration(store.getState().calibrateBuiltInLooks);
    if (userLookCount > 0) setIsConfirming(true);
    else showSuccess(t("notice.calibrated"));
  }

  async function calibrateUserLooks(): Promise<void> {
    await storeCalibration(store.getState().calibrateUserLooks);
    setIsConfirming(false);
    showSuccess(t("notice.calibrated"));
  }

  return (
    <>
      <RowButton
        icon="done_all"
        label={t("calibration.useForAll")}
        isCentered
        onPress={() => submitAction(calibrateBuiltInLooks)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("calibration.confirmTitle")}
          message={t("calibration.confirmBody", { count: userLookCount })}
          errorMessage={confirmation.errorMessage}
          cancelLabel={t("calibration.skip")}
          confirmLabel={t("calibration.replace")}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => confirmation.submitAction(calibrateUserLooks)}
        />
      )}
    </>
  );
}
